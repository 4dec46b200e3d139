/** What each kind of fault means. The `id` of a fault is that of the row named first. */
export const FAULTS = {
  place_sold_twice: 'A ticket shares its place with another on some leg',
  ticket_without_place: 'A ticket does not hold its place, which could be sold again',
  place_without_ticket: 'A booking keeps a place that none of its tickets has',
  payment_off_ledger: "A payment's ledger rows do not add up to what was taken and given back",
  refund_off_ledger: "A refund's ledger row is missing, premature or of another amount",
  sale_off_ledger: "A pier sale's ledger rows do not add up to its price",
  refunds_miscounted: "A payment's totals disagree with its refunds",
  payment_undelivered: 'A payment did not end in tickets, a ride or a refund of the same worth',
  tickets_unpaid: 'A booking has tickets that nobody paid for',
  ride_unpaid: 'An order counts as paid online, but nobody paid',
  ride_mispriced: 'An order does not cost its accepted offer',
  payment_unwatched: 'A payment is pending, and no job is watching it',
  refund_unwatched: 'A refund is unfinished, and neither a job nor staff have it',
  payment_not_at_provider: 'A payment succeeded here, but not for that amount at the provider',
  payment_only_at_provider: 'The provider has taken a payment that is unknown, failed or of another amount here',
  refund_not_at_provider: 'A refund succeeded here, but not for that amount at the provider',
  refund_only_at_provider: 'The provider has made a refund that is unknown, failed or of another amount here',
} as const;

export interface Fault {
  kind: keyof typeof FAULTS;
  id: string;
  /** Ids and kopecks. Never personal data. */
  facts: Record<string, unknown>;
}
