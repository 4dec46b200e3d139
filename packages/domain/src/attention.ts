/** What can land on the back office's attention list. Each comment names the item's subject. */
export const ATTENTION_KINDS = [
  /** A refund. */
  'refund_failed',
  /** A payment whose amount or currency at the provider is not ours. */
  'payment_mismatch',
  /** A payment that the provider has not ended in a day. */
  'payment_stuck',
  /** A refund whose outcome is not known. It is still being asked for. */
  'refund_stuck',
  /** A payment or refund whose fiscal receipt was not registered. */
  'receipt_failed',
  /** A ticket. */
  'double_scan',
  /** A ticket. */
  'returned_but_boarded',
  /** A job, which can be run again. */
  'mail_gave_up',
  /** A trip, some of whose passengers have had no SMS about its disruption. */
  'sms_not_sent',
  /** An action's `clientId`; the whole action is sealed in the item. */
  'action_failed',
  /** A taxi order or a shared ride. */
  'started_after_cancel',
  /** A booking sold aboard with no network. */
  'sale_conflict',
  /** The `clientId` of the first of a wiped phone's unsent scans and sales, which are sealed in the item. */
  'work_not_sent',
] as const;
export type AttentionKind = (typeof ATTENTION_KINDS)[number];

/** `retry` runs the failed work again, `paid_outside` records a refund made by other means, `close` only takes note. */
export const REMEDIES = ['retry', 'paid_outside', 'close'] as const;
export type Remedy = (typeof REMEDIES)[number];

/** The likeliest first. A failed refund can't just be closed: the passenger is still owed the money. */
export function remediesFor(kind: AttentionKind): Remedy[] {
  if (kind === 'refund_failed') return ['retry', 'paid_outside'];
  return kind === 'mail_gave_up' || kind === 'payment_stuck' ? ['retry', 'close'] : ['close'];
}

/** Where money was put right by hand, the note is its only trace. */
export function needsNote(kind: AttentionKind, remedy: Remedy): boolean {
  if (kind === 'payment_stuck') return remedy === 'close';
  return remedy === 'paid_outside' || kind === 'payment_mismatch' || kind === 'returned_but_boarded';
}
