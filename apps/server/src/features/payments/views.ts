import type { Payment, Refund } from '@river-ferry/contract/payments';
import type { PaymentRow, RefundRow } from './tables.ts';

export function paymentView({ id, method, status, amount, refundedAmount, payUrl, failure }: PaymentRow): Payment {
  return { id, method, status, amount, refundedAmount, payUrl, failure };
}

export function refundView({ id, ticketId, amount, status, reason }: RefundRow): Refund {
  return { id, ticketId, amount, status, reason };
}
