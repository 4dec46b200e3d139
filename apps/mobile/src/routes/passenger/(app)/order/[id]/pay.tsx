export { OrderPayScreen as default } from '../../../../../features/taxi/order-pay-screen.tsx';
