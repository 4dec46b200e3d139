import { dropOffer, Feed, type FeedOrder, getFeed, sendOffer } from '@river-ferry/contract/taxi';
import { topic } from '@river-ferry/contract/topics';
import { isoUtc, SECOND } from '@river-ferry/domain/time';
import type { Pending } from '../outbox-item.ts';
import { defineValue } from '../resource.ts';

/** Saved, so that an order seen before a dead zone can be bid on inside it. */
export const feedResource = defineValue({
  name: 'feed',
  schema: Feed,
  fetch: ({ api }) => api(getFeed),
  refreshOn: ['feed'],
  topics: ({ userId }) => [topic('order_feed', userId)],
  minInterval: SECOND / 2,
  actions: [sendOffer, dropOffer],
  overlay: (saved, pending) => saved && { ...saved, items: saved.items.map((order) => pending.reduce(withBid, order)) },
});

function withBid(order: FeedOrder, item: Pending<typeof sendOffer | typeof dropOffer>): FeedOrder {
  const { offer } = order;
  if (item.payload.orderId !== order.id) return order;
  if (item.action === 'offer.drop') {
    return offer?.id === item.payload.offerId ? { ...order, offer: { ...offer, status: 'void' } } : order;
  }
  const { id, price, etaMin } = item.payload;
  if (offer?.id === id) return order;
  return { ...order, offer: { id, price, etaMin, status: 'sent', cancelFee: 0, createdAt: isoUtc(item.createdAt) } };
}
