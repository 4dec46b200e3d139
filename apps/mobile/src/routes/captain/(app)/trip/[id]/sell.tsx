export { SellScreen as default } from '../../../../../features/selling/sell-screen.tsx';
