export { TravellersScreen as default } from '../../../../features/checkout/travellers-screen.tsx';
