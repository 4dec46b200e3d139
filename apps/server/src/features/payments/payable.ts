import type { RefundReason } from '@river-ferry/domain/payments';
import type { Tx } from '../../infra/scope.ts';
import type { PaymentRow, Trail } from './tables.ts';

/** Something that can be paid for: a booking, or a taxi order's fare or fee. */
export interface Payable {
  purpose: Trail['purpose'];
  /** Locks the trip or order. The payment's own lock comes after it. */
  lock(tx: Tx, payment: PaymentRow): Promise<LockedPayable>;
}

export interface LockedPayable {
  /** Called once for each payment that succeeds. It delivers what was bought, or says why all the money goes back. */
  receive(): Promise<RefundReason | null>;
}
