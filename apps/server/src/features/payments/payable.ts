import type { RefundReason } from '@river-ferry/domain/payments';
import type { Caller } from '../../infra/feature.ts';
import type { Tx } from '../../infra/scope.ts';
import type { Receipt } from '../../providers/payments/payment-service.ts';
import type { PaymentRow, Trail } from './tables.ts';

/** What is due now. Its amount is the sum of the receipt's items. */
export interface Bill extends Trail {
  description: string;
  receipt: Receipt;
}

/** Something that can be paid for: a booking, or a taxi order's fare or fee. */
export interface Payable {
  purpose: Trail['purpose'];
  /** Refuses unless the caller may pay for the subject now. */
  bill(tx: Tx, caller: Caller, subjectId: string): Promise<Bill>;
  /** Locks the trip or order. The payment's own lock comes after it. */
  lock(tx: Tx, payment: PaymentRow): Promise<LockedPayable>;
}

export interface LockedPayable {
  /** Called once for each payment that succeeds. It delivers what was bought, or says why all the money goes back. */
  receive(): Promise<RefundReason | null>;
}
