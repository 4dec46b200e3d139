export { BookingPayScreen as default } from '../../../../../features/checkout/booking-pay-screen.tsx';
