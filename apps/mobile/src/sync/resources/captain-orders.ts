import { commonRefusals } from '@river-ferry/contract/refusal';
import {
  cancelOrder,
  getOrder,
  listCaptainOrders,
  markPaidDirectly,
  Order,
  reportNoShow,
  setRideStatus,
} from '@river-ferry/contract/taxi';
import { amountDue, isFarePayable, mayCancel, nextStep } from '@river-ferry/domain/taxi';
import { isoWithOffset, wallClock } from '@river-ferry/domain/time';
import type { Pending } from '../outbox-item.ts';
import { compareText, defineList } from '../resource.ts';

const ACTIONS = [setRideStatus, markPaidDirectly, reportNoShow, cancelOrder];
/** Older rides are in the earnings. */
const LATEST = 10;

/** The latest orders that this captain won, newest first. */
export const captainOrdersResource = defineList({
  name: 'captain-orders',
  schema: Order,
  key: (order) => order.id,
  compare: (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt) || compareText(b.id, a.id),
  fetch: async ({ api }) => (await api(listCaptainOrders, { query: { limit: LATEST } })).items,
  async fetchRow({ api, key, userId }) {
    const order = await api(getOrder, { params: { id: key } });
    // The same events tell of the orders that this user makes as a passenger.
    if (order.captain?.id !== userId) throw commonRefusals.not_found({ what: 'order' });
    return order;
  },
  refreshOn: ['order'],
  actions: ACTIONS,
  overlay: (saved, pending) => saved.map((order) => pending.reduce(layOver, order)),
});

function layOver(order: Order, item: Pending<(typeof ACTIONS)[number]>): Order {
  if (item.payload.orderId !== order.id) return order;
  const changed = { ...order, ...changesOf(order, item) };
  return { ...changed, due: amountDue(changed) };
}

/** The arrival's times are left to the server, which says whether the boat is there and the wait has begun. */
function changesOf(order: Order, item: Pending<(typeof ACTIONS)[number]>): Partial<Order> {
  const endedAt = isoWithOffset(item.createdAt, wallClock(order.createdAt).offsetMinutes);
  switch (item.action) {
    case 'ride.status': {
      const { status } = item.payload;
      return nextStep(order.status) === status ? { status, ...(status === 'finished' && { endedAt }) } : {};
    }
    case 'ride.paidDirectly':
      return isFarePayable(order.status) ? { settlement: 'direct' } : {};
    case 'ride.noShow':
      return order.status === 'arriving'
        ? { status: 'cancelled', cancelCause: 'no_show', fee: order.cancelFee, endedAt }
        : {};
    case 'order.cancel':
      return mayCancel(order.status) ? { status: 'cancelled', cancelCause: 'captain', fee: 0, endedAt } : {};
  }
}
