import { PAYMENT_METHODS, PAYMENT_STATUSES, REFUND_REASONS, REFUND_STATUSES } from '@river-ferry/domain/payments';
import { z } from 'zod';
import { Command, Id, Money } from './fields.ts';
import { refusals } from './refusal.ts';

export const MAX_PAYMENT_ATTEMPTS = 30;

export const Payment = z.object({
  id: Id,
  method: z.enum(PAYMENT_METHODS),
  status: z.enum(PAYMENT_STATUSES),
  amount: Money,
  refundedAmount: Money.describe('Refunds that the provider has confirmed'),
  payUrl: z.string().nullable().describe('Feeds both the QR and the button. Null while the provider has not answered'),
  failure: z.string().nullable().describe("The provider's reason for a cancelled payment"),
});
export type Payment = z.infer<typeof Payment>;

export const Refund = z.object({
  id: Id,
  ticketId: Id.nullable(),
  amount: Money,
  status: z.enum(REFUND_STATUSES),
  reason: z.enum(REFUND_REASONS),
});
export type Refund = z.infer<typeof Refund>;

export const PaymentRequest = Command.extend({ method: z.enum(PAYMENT_METHODS) });
export type PaymentRequest = z.infer<typeof PaymentRequest>;

export const paymentRefusals = refusals({
  already_paid: { status: 409, message: 'This is already paid.' },
  too_many_payments: { status: 409, message: `No more than ${MAX_PAYMENT_ATTEMPTS} attempts to pay are taken.` },
});
