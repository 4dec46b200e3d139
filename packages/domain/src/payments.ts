import type { Kopecks } from './money.ts';

export const PAYMENT_METHODS = ['sbp', 'card'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** The provider moves no smaller sum, and leaves no smaller one on a payment that is partly refunded. */
export const MIN_ONLINE_SUM: Kopecks = 100;
export const MAX_PAYMENT: Record<PaymentMethod, Kopecks> = { sbp: 70_000_000, card: 35_000_000 };
export const MAX_ONLINE_SUM: Kopecks = Math.max(...Object.values(MAX_PAYMENT));

/** The ways in which this sum can be paid online. */
export function methodsFor(amount: Kopecks): PaymentMethod[] {
  return PAYMENT_METHODS.filter((method) => amount >= MIN_ONLINE_SUM && amount <= MAX_PAYMENT[method]);
}

/** Why no way can take this total, if none can. A total of 0 needs no payment. */
export function totalObstacle(total: Kopecks): 'total_too_small' | 'total_too_large' | null {
  if (total === 0 || methodsFor(total).length > 0) return null;
  return total < MIN_ONLINE_SUM ? 'total_too_small' : 'total_too_large';
}

/** The least refund from `amount` up that the provider can make of something still worth `worth`. */
export function roundRefund(amount: Kopecks, worth: Kopecks): Kopecks {
  if (amount === 0) return 0;
  const sendable = Math.max(amount, MIN_ONLINE_SUM);
  return worth - sendable < MIN_ONLINE_SUM ? worth : sendable;
}

export const PAYMENT_STATUSES = ['pending', 'succeeded', 'cancelled'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

/** How money changed hands: through the provider, or at the pier in cash or on the carrier's own terminal. */
export const TENDERS = ['online', 'cash', 'terminal'] as const;
export type Tender = (typeof TENDERS)[number];

/** `owed` waits at the ticket window; `failed` was refused by the provider and waits for staff. */
export const REFUND_STATUSES = ['pending', 'succeeded', 'failed', 'owed'] as const;

export const REFUND_REASONS = [
  'returned',
  'trip_cancelled',
  'stop_dropped',
  'by_carrier',
  'paid_twice',
  'places_gone',
  'booking_ended',
  'paid_directly',
  'charge_waived',
  'exchange_failed',
  'left_ashore',
] as const;
export type RefundReason = (typeof REFUND_REASONS)[number];
