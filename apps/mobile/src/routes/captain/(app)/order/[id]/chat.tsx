export { OrderChatScreen as default } from '../../../../../features/captain-orders/order-screen.tsx';
