export { ExchangeReviewScreen as default } from '../../../../features/checkout/exchange-review-screen.tsx';
