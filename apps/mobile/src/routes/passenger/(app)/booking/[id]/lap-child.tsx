export { LapChildScreen as default } from '../../../../../features/ticket/lap-child-screen.tsx';
