export { RidesScreen as default } from '../../../../features/own-rides/rides-screen.tsx';
