export { BoardingReminders, Notices } from './notices.tsx';
