export { SeatsScreen as default } from '../../../../features/checkout/seats-screen.tsx';
