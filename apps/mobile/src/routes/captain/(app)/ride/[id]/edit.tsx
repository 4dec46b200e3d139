export { ChangeRideScreen as default } from '../../../../../features/own-rides/plan-screen.tsx';
