export { ScanScreen as default } from '../../../../../features/boarding/scan-screen.tsx';
