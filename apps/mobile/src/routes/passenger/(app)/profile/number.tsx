export { NumberScreen as default } from '../../../../features/sign-in/number-screen.tsx';
