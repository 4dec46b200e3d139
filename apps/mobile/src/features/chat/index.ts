export { type Chat, useBookingChat } from './chat.ts';
export { ChatButton, OrderChatButton } from './chat-button.tsx';
export { ChatScreen, OrderChat } from './chat-screen.tsx';
export { useIsChatOpen } from './chat-state.ts';
