/** What can land on the back office's attention list. Each comment names the item's subject. */
export const ATTENTION_KINDS = [
  /** A refund. */
  'refund_failed',
  /** A payment whose amount or currency at the provider is not ours. */
  'payment_mismatch',
  /** A payment or refund whose fiscal receipt was not registered. */
  'receipt_failed',
  /** A ticket. */
  'double_scan',
  /** A ticket. */
  'returned_but_boarded',
  /** A job, which can be run again. */
  'mail_gave_up',
  /** An action's `clientId`; the whole action is sealed in the item. */
  'action_failed',
  /** A taxi order. */
  'started_after_cancel',
  /** A booking sold aboard with no network. */
  'sale_conflict',
] as const;
export type AttentionKind = (typeof ATTENTION_KINDS)[number];
