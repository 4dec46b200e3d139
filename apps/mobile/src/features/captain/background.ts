// Defines the location task. expo-task-manager forgets a task that it wakes the app for and doesn't find.
import './follow-boat.ts';
