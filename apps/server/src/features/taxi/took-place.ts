import { tookPlaceRefusals } from '@river-ferry/contract/office/cancelled-rides';
import { happenedAt } from '@river-ferry/domain/action-time';
import { pinName } from '@river-ferry/domain/pins';
import { and, eq, inArray, isNotNull, or } from 'drizzle-orm';
import type { CancelledRides } from '../attention/index.ts';
import { refundCharge } from './money.ts';
import { notifyBoth, notifyLeftCancelled } from './notices.ts';
import { findOrderRow, lockOrder, readOrders, saveOrder } from './store.ts';
import { orders } from './tables.ts';

/** The fare takes the place of any fee, and can be disputed afresh. */
const WITHOUT_FEE = {
  cancelCause: null,
  fee: 0,
  paymentId: null,
  disputeStatus: null,
  disputeReason: null,
  disputeAnswer: null,
  disputedAt: null,
};

export const cancelledTaxiRides: CancelledRides = {
  async find(scope, { id, userIds, cursor, limit }) {
    const where = and(
      eq(orders.status, 'cancelled'),
      isNotNull(orders.captainId),
      id ? eq(orders.id, id) : undefined,
      userIds && or(inArray(orders.passengerId, userIds), inArray(orders.captainId, userIds)),
    );
    return (await readOrders(scope, where, limit, cursor)).map(({ order }) => ({
      id: order.id,
      from: pinName(order.pickup),
      to: pinName(order.dropoff),
      at: order.createdAt,
      timeZone: order.timeZone,
      cancelCause: order.cancelCause,
      fare: order.price ?? 0,
      captainId: String(order.captainId),
      passengerIds: [order.passengerId],
    }));
  },

  async record(tx, id, how) {
    const { order: before } = await lockOrder(tx, id);
    if (before.status !== 'cancelled' || before.price === null) throw tookPlaceRefusals.not_cancelled();
    if (how.fare !== before.price) throw tookPlaceRefusals.fare_changed({ fare: before.price });
    // With no word from the captain's phone, the cancellation is the nearest time that is known.
    const said = how.startedAt ?? how.finishedAt ?? before.endedAt ?? tx.now;
    const startedAt = happenedAt(said, tx.now, [before.acceptedAt, before.arrivedAt]);
    const endedAt = happenedAt(how.finishedAt ?? startedAt, tx.now, [startedAt]);
    const isDirect = how.settlement === 'direct';
    const { ended: _whenCancelled, ...positions } = before.positions;

    refundCharge(tx, before, 'waived');
    const order = await saveOrder(tx, before, {
      ...WITHOUT_FEE,
      ...{ startedAt, endedAt, positions, endReceivedAt: tx.now },
      status: 'finished',
      afterCancel: 'recorded',
      settlement: isDirect ? 'direct' : null,
      settledAt: isDirect ? endedAt : null,
    });
    await notifyBoth(tx, order, `recorded_${how.settlement}`);
  },

  async decline(tx, id) {
    if ((await findOrderRow(tx, { id })).length === 0) return;
    const { order } = await lockOrder(tx, id);
    if (order.status !== 'cancelled') return;
    await saveOrder(tx, order, { afterCancel: 'declined' });
    await notifyLeftCancelled(tx, String(order.captainId), 'order', id);
  },
};
