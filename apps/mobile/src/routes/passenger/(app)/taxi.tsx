export { TaxiScreen as default } from '../../../features/taxi/taxi-screen.tsx';
