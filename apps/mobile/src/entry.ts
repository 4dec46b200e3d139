import 'expo-router/entry';
// The system can start the app with no screen, and then no route is ever loaded.
import './features/captain/background.ts';
