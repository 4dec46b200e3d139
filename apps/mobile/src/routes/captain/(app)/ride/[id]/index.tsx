export { RideScreen as default } from '../../../../../features/own-rides/ride-screen.tsx';
