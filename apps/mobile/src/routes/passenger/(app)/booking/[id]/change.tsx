export { ChangeDateScreen as default } from '../../../../../features/search/change-date-screen.tsx';
