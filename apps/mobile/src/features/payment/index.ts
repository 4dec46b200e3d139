export { PaymentScreen, type PaymentScreenProps } from './payment-screen.tsx';
export { type PriceLine, PriceLines, Total } from './price-lines.tsx';
export { RefundNotice } from './refund-notice.tsx';
export { ResumePayment } from './resume-payment.tsx';
export { usePaymentPolling } from './use-polling.ts';
