export { ReturnScreen as default } from '../../../../../features/ticket/return-screen.tsx';
