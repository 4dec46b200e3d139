export { CorrectScreen as default } from '../../../../../features/ticket/correct-screen.tsx';
