export { BoardingReminders, Notices } from './notices.tsx';
export { PunctualityBanner } from './punctuality-banner.tsx';
