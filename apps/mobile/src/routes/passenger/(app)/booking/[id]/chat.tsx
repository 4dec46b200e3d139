export { CaptainChatScreen as default } from '../../../../../features/ticket/captain-chat.tsx';
