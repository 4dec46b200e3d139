export { PaymentScreen } from './payment-screen.tsx';
export { PriceLines, Total } from './price-lines.tsx';
export { RefundNotice } from './refund-notice.tsx';
export { ResumePayment } from './resume-payment.tsx';
export { TotalNotice } from './total-notice.tsx';
export { usePaymentPolling } from './use-polling.ts';
