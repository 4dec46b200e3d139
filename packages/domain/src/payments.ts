export const PAYMENT_METHODS = ['sbp', 'card'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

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
] as const;
export type RefundReason = (typeof REFUND_REASONS)[number];
