import { paymentRefusals } from '@river-ferry/contract/payments';
import { taxiRefusals } from '@river-ferry/contract/taxi';
import { happenedAt } from '@river-ferry/domain/action-time';
import { formats } from '@river-ferry/domain/format';
import type { RefundReason } from '@river-ferry/domain/payments';
import { pinName } from '@river-ferry/domain/pins';
import { amountDue, chargeOf, isFarePayable, isOwedBackByCaptain, type Settlement } from '@river-ferry/domain/taxi';
import type { Instant } from '@river-ferry/domain/time';
import type { Caller } from '../../infra/feature.ts';
import { enqueue, jobKind } from '../../infra/jobs/queue.ts';
import type { Tx } from '../../infra/scope.ts';
import { dateIn } from '../../infra/zones.ts';
import { requireEmail } from '../accounts/index.ts';
import { type Bill, NO_VAT, type Payable, startRefund } from '../payments/index.ts';
import type { Trail } from '../payments/tables.ts';
import { notifyBoth, notifyCaptain } from './notices.ts';
import { refuseIfOvertaken } from './overtaken.ts';
import { outOfOrder } from './ride.ts';
import { lockOrder, lockOwnOrder, readOwnOrder, saveOrder } from './store.ts';
import type { OrderRow } from './tables.ts';

/** A ride's fare or fee is paid, and the passenger is due a receipt. */
export const orderPaidJob = jobKind<{ orderId: string; paymentId: string }>('order.paid', 'mail');

/** Why money for a charge that is already settled goes back. */
const REFUND_REASON: Record<Settlement, RefundReason> = {
  online: 'paid_twice',
  direct: 'paid_directly',
  waived: 'charge_waived',
};

function trailOfOrder({ id, passengerId, captainId }: OrderRow): Trail {
  return { purpose: 'order', subjectId: id, userId: passengerId, tripId: null, carrierId: null, captainId };
}

async function billForOrder(tx: Tx, caller: Caller, orderId: string): Promise<Bill> {
  const { order } = await readOwnOrder(tx, caller.userId, 'passenger', orderId);
  if (order.settlement === 'online' || order.settlement === 'direct') throw paymentRefusals.already_paid();
  const amount = amountDue(order);
  if (amount === 0) throw taxiRefusals.nothing_due();

  // In Russian, as a fiscal receipt must be.
  const ride = order.sharedRideId ? 'Попутная поездка' : 'Водное такси';
  const what = order.status === 'cancelled' ? 'Отмена водного такси' : ride;
  const day = formats.ru.date(dateIn(order.timeZone, order.createdAt), 'full');
  const description = `${what} ${pinName(order.pickup).name} — ${pinName(order.dropoff).name}, ${day}`;
  const receipt = { email: requireEmail(caller), vatCode: NO_VAT, items: [{ description, amount }] };
  return { ...trailOfOrder(order), description, receipt };
}

export const orderPayable: Payable = {
  purpose: 'order',
  bill: billForOrder,
  async lock(tx, payment) {
    const { order } = await lockOrder(tx, payment.subjectId);
    return {
      async receive() {
        if (order.settlement) return REFUND_REASON[order.settlement];
        // It was for the fee of a ride that has since been recorded as made.
        if (payment.amount !== chargeOf(order)) return REFUND_REASON.waived;
        await saveOrder(tx, order, { settlement: 'online', settledAt: tx.now, paymentId: payment.id });
        enqueue(tx, orderPaidJob, { orderId: order.id, paymentId: payment.id });
        if (isFarePayable(order.status)) await notifyCaptain(tx, order, 'paid', payment.amount);
        return null;
      },
    };
  },
};

/** Gives back what was paid through the provider for a locked order's charge. */
export function refundCharge(tx: Tx, order: OrderRow, because: 'direct' | 'waived'): void {
  const { paymentId } = order;
  if (paymentId)
    startRefund(tx, trailOfOrder(order), { paymentId, amount: chargeOf(order), reason: REFUND_REASON[because] });
}

/** Settles a locked order without the provider. */
export function settleOtherwise(
  tx: Tx,
  order: OrderRow,
  settlement: 'direct' | 'waived',
  settledAt: Instant,
): Promise<OrderRow> {
  refundCharge(tx, order, settlement);
  return saveOrder(tx, order, { settlement, settledAt, paymentId: null });
}

export async function takeDirectly(tx: Tx, captainId: string, orderId: string, actedAt: Instant): Promise<void> {
  const record = await lockOwnOrder(tx, captainId, 'captain', orderId);
  const { order: before } = record;
  refuseIfOvertaken(before, { isPaidDirectly: true });
  if (!isFarePayable(before.status)) throw outOfOrder(record, tx.now);
  if (before.settlement === 'direct') return;
  const order = await settleOtherwise(tx, before, 'direct', happenedAt(actedAt, tx.now, [before.startedAt]));
  if (isOwedBackByCaptain(order.settlement, order.disputeStatus)) await notifyBoth(tx, order, 'waived_direct');
}
