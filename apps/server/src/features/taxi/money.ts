import { paymentRefusals } from '@river-ferry/contract/payments';
import { taxiRefusals } from '@river-ferry/contract/taxi';
import { formats } from '@river-ferry/domain/format';
import type { RefundReason } from '@river-ferry/domain/payments';
import { amountDue, chargeOf, isFarePayable, type Settlement } from '@river-ferry/domain/taxi';
import type { Caller } from '../../infra/feature.ts';
import { enqueue, jobKind } from '../../infra/jobs/queue.ts';
import type { Tx } from '../../infra/scope.ts';
import { dateIn } from '../../infra/zones.ts';
import { requireEmail } from '../accounts/index.ts';
import { type Bill, NO_VAT, type Payable, startRefund } from '../payments/index.ts';
import type { Trail } from '../payments/tables.ts';
import { notifyCaptain } from './notices.ts';
import { outOfOrder } from './ride.ts';
import { lockOrder, lockOwnOrder, placeName, readOwnOrder, saveOrder } from './store.ts';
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
  const what = order.status === 'cancelled' ? 'Отмена водного такси' : 'Водное такси';
  const day = formats.ru.date(dateIn(order.timeZone, order.createdAt), 'full');
  const description = `${what} ${placeName(order.pickup).name} — ${placeName(order.dropoff).name}, ${day}`;
  const receipt = { email: requireEmail(caller), vatCode: NO_VAT, items: [{ description, amount }] };
  return { ...trailOfOrder(order), description, receipt };
}

// A charge never changes once it can be paid, so a payment always matches it.
export const orderPayable: Payable = {
  purpose: 'order',
  bill: billForOrder,
  async lock(tx, payment) {
    const { order } = await lockOrder(tx, payment.subjectId);
    return {
      async receive() {
        if (order.settlement) return REFUND_REASON[order.settlement];
        await saveOrder(tx, order, { settlement: 'online', paymentId: payment.id });
        enqueue(tx, orderPaidJob, { orderId: order.id, paymentId: payment.id });
        if (isFarePayable(order.status)) await notifyCaptain(tx, order, 'paid', payment.amount);
        return null;
      },
    };
  },
};

/** Settles a locked order without the provider, and gives back what was paid through it. */
export async function settleOtherwise(tx: Tx, order: OrderRow, settlement: 'direct' | 'waived'): Promise<void> {
  const { paymentId } = order;
  await saveOrder(tx, order, { settlement, paymentId: null });
  if (paymentId)
    startRefund(tx, trailOfOrder(order), { paymentId, amount: chargeOf(order), reason: REFUND_REASON[settlement] });
}

export async function takeDirectly(tx: Tx, captainId: string, orderId: string): Promise<void> {
  const record = await lockOwnOrder(tx, captainId, 'captain', orderId);
  if (!isFarePayable(record.order.status)) throw outOfOrder(record, tx.now);
  if (record.order.settlement !== 'direct') await settleOtherwise(tx, record.order, 'direct');
}
