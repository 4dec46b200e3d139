export { OrderChatScreen as default } from '../../../../../features/taxi/order-chat-screen.tsx';
