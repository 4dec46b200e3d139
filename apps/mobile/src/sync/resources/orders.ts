import {
  cancelOrder,
  createOrder,
  disputeOrder,
  dropOffer,
  getOrder,
  listOrders,
  Order,
  rateOrder,
} from '@river-ferry/contract/taxi';
import { isActive, mayCancel, ORDER_LIFETIME } from '@river-ferry/domain/taxi';
import { isoUtc, isoWithOffset, wallClock } from '@river-ferry/domain/time';
import type { Pending } from '../outbox-item.ts';
import { awaitsRefund, fetchHistory } from '../paging.ts';
import { compareText, defineList, type FetchContext } from '../resource.ts';

type Change = Pending<typeof cancelOrder | typeof rateOrder | typeof disputeOrder | typeof dropOffer>;

/** An order that only this phone knows of yet. Its times are not the server's, and its pins have no names. */
export function isProvisional(order: Order): boolean {
  return order.version === 0;
}

/** The passenger's taxi orders, newest first. */
export const ordersResource = defineList({
  name: 'orders',
  schema: Order,
  key: (order) => order.id,
  compare: (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt) || compareText(b.id, a.id),
  fetch: (context: FetchContext<readonly Order[], void>) =>
    fetchHistory(context, {
      page: (query) => context.api(listOrders, { query }),
      mayChange: (order) =>
        isActive(order.status) || order.due > 0 || order.dispute?.status === 'open' || awaitsRefund(order),
    }),
  fetchRow: ({ api, key }) => api(getOrder, { params: { id: key } }),
  refreshOn: ['order'],
  actions: [createOrder, cancelOrder, rateOrder, disputeOrder, dropOffer],
  overlay(saved, pending, { userId }) {
    const orders = new Map(saved.map((order) => [order.id, order]));
    for (const item of pending) {
      const id = item.action === 'order.create' ? item.payload.id : item.payload.orderId;
      const order = orders.get(id);
      if (item.action === 'order.create') orders.set(id, order ?? provisional(item, userId));
      else if (order) orders.set(id, changed(order, item));
    }
    return [...orders.values()];
  },
  // It says that the order still stands.
  outlives: (orders, { error, subject }) =>
    error?.code === 'fee_changed' && orders.some(({ id, status }) => id === subject && !isActive(status)),
});

function provisional({ payload, createdAt }: Pending<typeof createOrder>, userId: string): Order {
  return {
    ...payload,
    pickup: { ...payload.pickup, pier: null },
    dropoff: { ...payload.dropoff, pier: null },
    createdAt: isoUtc(createdAt),
    expiresAt: isoUtc(createdAt + ORDER_LIFETIME),
    status: 'searching',
    passenger: { id: userId, name: '' },
    captain: null,
    offers: [],
    acceptedOfferId: null,
    price: null,
    etaMin: null,
    cancelFee: 0,
    fee: 0,
    due: 0,
    settlement: null,
    cancelCause: null,
    dispute: null,
    rating: null,
    payments: [],
    refunds: [],
    incomingMessages: 0,
    acceptedAt: null,
    arrivedAt: null,
    startedAt: null,
    endedAt: null,
    waitingSince: null,
    endReceivedAt: null,
    afterCancel: null,
    sharedRideId: null,
    version: 0,
  };
}

function changed(order: Order, { action, payload, createdAt }: Change): Order {
  switch (action) {
    case 'order.cancel': {
      const { fee } = order;
      if (!mayCancel(order.status) || fee > payload.fee) return order;
      const endedAt = isoWithOffset(createdAt, wallClock(order.createdAt).offsetMinutes);
      return { ...order, status: 'cancelled', cancelCause: 'passenger', fee, due: fee, endedAt };
    }
    case 'order.rate':
      return { ...order, rating: order.rating ?? payload.rating };
    case 'order.dispute':
      return { ...order, dispute: order.dispute ?? { status: 'open', reason: payload.reason, answer: null } };
    case 'offer.drop':
      return {
        ...order,
        offers: order.offers.map((offer) =>
          offer.id === payload.offerId && offer.status === 'sent' ? { ...offer, status: 'declined' } : offer,
        ),
      };
  }
}
