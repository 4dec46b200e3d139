export { ChatButton } from './chat-button.tsx';
export { ChatScreen } from './chat-screen.tsx';
export { useIsChatOpen } from './chat-state.ts';
