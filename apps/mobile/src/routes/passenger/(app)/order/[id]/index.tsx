export { OrderScreen as default } from '../../../../../features/taxi/order-screen.tsx';
