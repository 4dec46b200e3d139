import type { BoatPosition } from '@river-ferry/contract/captains';
import type { FeedOrder, Order } from '@river-ferry/contract/taxi';
import { sumOf } from '@river-ferry/domain/money';
import { amountDue, feeToCancel } from '@river-ferry/domain/taxi';
import type { Instant } from '@river-ferry/domain/time';
import { eq } from 'drizzle-orm';
import { pageFrom } from '../../infra/paging.ts';
import type { Scope } from '../../infra/scope.ts';
import { isoIn } from '../../infra/zones.ts';
import { type CardFinder, findCaptain, positionView, readCards } from '../captains/index.ts';
import { paymentView, refundView } from '../payments/index.ts';
import { type OrderRecord, readOrders, statusOf } from './store.ts';
import { type OfferRow, type OrderRow, orders } from './tables.ts';

/** What any captain in range may know. It says nothing of the passenger. */
export function requestView(order: OrderRow): Omit<FeedOrder, 'distanceKm' | 'offer'> {
  const { id, pickup, dropoff, pax, timeZone } = order;
  const times = { createdAt: isoIn(timeZone, order.createdAt), expiresAt: isoIn(timeZone, order.expiresAt) };
  return { id, pickup, dropoff, pax, ...times };
}

export function bidView(offer: OfferRow, timeZone: string): NonNullable<FeedOrder['offer']> {
  const { id, status, price, etaMin, cancelFee } = offer;
  return { id, status, price, etaMin, cancelFee, createdAt: isoIn(timeZone, offer.createdAt) };
}

function orderView(record: OrderRecord, viewerId: string, now: Instant, cardOf: CardFinder): Order {
  const { order, offers, payments, refunds } = record;
  const { acceptedOfferId, price, etaMin, cancelFee, settlement, cancelCause, rating, timeZone } = order;
  const status = statusOf(record, now);
  const isCaptain = order.captainId === viewerId;
  const local = (instant: Instant | null): string | null => (instant === null ? null : isoIn(timeZone, instant));
  return {
    ...requestView(order),
    ...{ status, acceptedOfferId, price, etaMin, cancelFee, settlement, cancelCause, rating },
    passenger: { id: order.passengerId, name: record.passengerName ?? '' },
    captain: order.captainId ? cardOf(order.captainId) : null,
    offers: offers
      .filter((offer) => !isCaptain || offer.captainId === viewerId)
      .map((offer) => ({
        ...bidView(offer, timeZone),
        status: status === 'expired' && offer.status === 'sent' ? 'void' : offer.status,
        captain: cardOf(offer.captainId),
      })),
    fee: order.fee || feeToCancel(order),
    due: amountDue(order),
    dispute: order.disputeStatus && {
      status: order.disputeStatus,
      reason: order.disputeReason ?? '',
      answer: order.disputeAnswer,
    },
    payments: isCaptain ? [] : payments.map(paymentView),
    refunds: isCaptain ? [] : refunds.map(refundView),
    incomingMessages: isCaptain ? order.passengerMessages : order.captainMessages,
    acceptedAt: local(order.acceptedAt),
    arrivedAt: local(order.arrivedAt),
    startedAt: local(order.startedAt),
    endedAt: local(status === 'expired' ? order.expiresAt : order.endedAt),
    waitingSince: local(order.waitingSince),
    endReceivedAt: local(order.endReceivedAt),
    afterCancel: order.afterCancel,
    sharedRideId: order.sharedRideId,
    version:
      sumOf([order, ...payments], (part) => part.version) + sumOf(offers, (offer) => (offer.status === 'sent' ? 1 : 2)),
  };
}

/** Null unless the captain is on this very ride: where the boat goes afterwards is their own business. */
export async function readBoatPosition(scope: Scope, order: OrderRow): Promise<BoatPosition | null> {
  const captain = order.captainId ? await findCaptain(scope, order.captainId) : null;
  const isOnThisRide = captain?.rideKind === 'taxi' && captain.rideId === order.id;
  return isOnThisRide && captain.position ? positionView(captain.position) : null;
}

const biddersOf = (record: OrderRecord): string[] => record.offers.map((offer) => offer.captainId);

export async function showOrder(scope: Scope, viewerId: string, record: OrderRecord): Promise<Order> {
  return orderView(record, viewerId, scope.now, await readCards(scope, biddersOf(record)));
}

export async function showOrders(
  scope: Scope,
  viewerId: string,
  role: 'passengerId' | 'captainId',
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<{ items: Order[]; nextCursor: string | null }> {
  const found = await readOrders(scope, eq(orders[role], viewerId), limit + 1, cursor);
  const cardOf = await readCards(scope, found.flatMap(biddersOf));
  const views = found.map((record) => orderView(record, viewerId, scope.now, cardOf));
  return pageFrom(views, limit);
}
