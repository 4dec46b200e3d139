import type { Kopecks } from '@river-ferry/domain/money';
import {
  MAX_ONLINE_SUM,
  MAX_PAYMENT,
  MIN_ONLINE_SUM,
  PAYMENT_METHODS,
  PAYMENT_STATUSES,
  type PaymentMethod,
  REFUND_REASONS,
  REFUND_STATUSES,
  totalObstacle,
} from '@river-ferry/domain/payments';
import { z } from 'zod';
import { Command, Id, Money } from './fields.ts';
import { type Refusal, refusals } from './refusal.ts';

export const MAX_PAYMENT_ATTEMPTS = 30;
/** Links that start with it open the installed passenger app. */
export const PASSENGER_APP_SCHEME = 'riverferry';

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

export const PaymentRequest = Command.extend({
  method: z.enum(PAYMENT_METHODS),
  returnTo: z.enum(['web', 'phone']).optional().describe("Which app the provider's page leads back to"),
});
export type PaymentRequest = z.infer<typeof PaymentRequest>;

const OverLimit = z.object({ total: Money, limit: Money });

export const paymentRefusals = refusals({
  total_too_small: { status: 422, message: 'Under {limit} kopecks cannot be paid online.', facts: OverLimit },
  total_too_large: { status: 422, message: 'Over {limit} kopecks cannot be paid online at once.', facts: OverLimit },
  too_large_for_card: {
    status: 422,
    message: 'A card takes at most {limit} kopecks. Pay by transfer.',
    facts: OverLimit,
  },
  already_paid: { status: 409, message: 'This is already paid.' },
  too_many_payments: { status: 409, message: `No more than ${MAX_PAYMENT_ATTEMPTS} attempts to pay are taken.` },
});

/** The refusal of a total that can't be paid online, in this way or in any. */
export function totalRefusal(total: Kopecks, method?: PaymentMethod): Refusal | null {
  const obstacle = totalObstacle(total);
  if (obstacle)
    return paymentRefusals[obstacle]({ total, limit: total < MIN_ONLINE_SUM ? MIN_ONLINE_SUM : MAX_ONLINE_SUM });
  const limit = MAX_PAYMENT[method ?? 'sbp'];
  return total > limit ? paymentRefusals.too_large_for_card({ total, limit }) : null;
}
