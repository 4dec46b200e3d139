export { TripScreen as default } from '../../../../../features/crew/trip-screen.tsx';
