export { ExchangeSeatsScreen as default } from '../../../../features/checkout/seats-screen.tsx';
