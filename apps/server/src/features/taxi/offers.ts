import { commonRefusals } from '@river-ferry/contract/refusal';
import { MAX_OFFERS_PER_CAPTAIN, type NewOffer, taxiRefusals } from '@river-ferry/contract/taxi';
import { happenedAt } from '@river-ferry/domain/action-time';
import { bidObstacle, cancelFeeOf, isOpen } from '@river-ferry/domain/taxi';
import type { Instant } from '@river-ferry/domain/time';
import { and, eq, inArray, or, type SQL } from 'drizzle-orm';
import type { Caller } from '../../infra/feature.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { lockCaptain, occupyCaptain, requireVerified, tellFeed, updateCaptain } from '../captains/index.ts';
import { readServiceSettings } from '../service-settings/index.ts';
import { bidderOf, tellFeedsOf } from './feed.ts';
import { positionsWith } from './moments.ts';
import { type Bid, notifyBidders, notifyCaptain, notifyPassenger } from './notices.ts';
import { lockOrder, type OrderRecord, readOrder, readOwnOrder, saveOrder, statusOf, tellOrder } from './store.ts';
import { isSent, type OfferRow, offers, orders } from './tables.ts';

/** Ends live offers. Their rows are locked in id order, since two acceptances may void each other's. */
export async function closeOffers(
  tx: Tx,
  which: SQL | undefined,
  status: 'void' | 'declined' = 'void',
): Promise<Bid[]> {
  const live = tx.db.select({ id: offers.id }).from(offers).where(and(isSent, which)).orderBy(offers.id).for('update');
  const closed = await tx.db
    .update(offers)
    .set({ status })
    .from(orders)
    .where(and(inArray(offers.id, live), eq(orders.id, offers.orderId)))
    .returning({
      orderId: offers.orderId,
      captainId: offers.captainId,
      price: offers.price,
      passengerId: orders.passengerId,
    });
  for (const { orderId, captainId, passengerId } of closed) {
    tellOrder(tx, { id: orderId, passengerId, captainId: null });
    tellFeed(tx, captainId);
  }
  return closed;
}

/** Call it under the captain's lock. */
export async function voidOffersOf(tx: Tx, captainId: string): Promise<void> {
  await closeOffers(tx, eq(offers.captainId, captainId));
}

function requireOpen(record: OrderRecord, now: Instant): void {
  const status = statusOf(record, now);
  if (!isOpen(status)) throw taxiRefusals.order_closed({ status });
}

export async function makeOffer(tx: Tx, caller: Caller, offer: NewOffer, actedAt: Instant): Promise<void> {
  const captainId = caller.userId;
  const captain = await lockCaptain(tx, captainId);
  requireVerified(captain);
  const [record, { cancelFeePct, commissionPct }] = await Promise.all([
    lockOrder(tx, offer.orderId),
    readServiceSettings(tx),
  ]);
  const { order } = record;
  // An offer may have waited out a dead zone, so the position need only have been fresh when it was made.
  // A time before the order existed comes from a wrong clock and proves nothing.
  const madeAt = actedAt < order.createdAt ? tx.now : actedAt;
  const obstacle = bidObstacle(bidderOf(captain, captain.position), order, madeAt);
  if (obstacle) throw taxiRefusals.cannot_bid({ obstacle });
  requireOpen(record, tx.now);
  if (record.offers.filter((made) => made.captainId === captainId).length >= MAX_OFFERS_PER_CAPTAIN)
    throw taxiRefusals.too_many_offers();

  await closeOffers(tx, and(eq(offers.captainId, captainId), eq(offers.orderId, order.id)));
  const row: OfferRow = {
    ...offer,
    captainId,
    number: record.offers.length + 1,
    status: 'sent',
    cancelFee: cancelFeeOf(offer.price, cancelFeePct),
    commissionPct,
    createdAt: happenedAt(actedAt, tx.now, [order.createdAt]),
  };
  const [isNew] = await tx.db.insert(offers).values(row).onConflictDoNothing({ target: offers.id }).returning();
  if (!isNew) throw commonRefusals.id_taken();
  if (captain.dutySignedInAt !== caller.signedInAt)
    await updateCaptain(tx, captain, { dutySignedInAt: caller.signedInAt });
  tellOrder(tx, order);
  tellFeed(tx, captainId);
  await notifyPassenger(tx, order, 'offer', offer.price);
}

function offerIn(record: OrderRecord, offerId: string): OfferRow {
  const offer = record.offers.find(({ id }) => id === offerId);
  if (!offer) throw commonRefusals.not_found({ what: 'offer' });
  return offer;
}

export async function dropOwnOffer(tx: Tx, userId: string, orderId: string, offerId: string): Promise<void> {
  const record = await lockOrder(tx, orderId);
  const isPassenger = record.order.passengerId === userId;
  const offer = record.offers.find(({ id, captainId }) => id === offerId && (isPassenger || captainId === userId));
  if (!offer) throw commonRefusals.not_found({ what: 'order' });
  if (offer.status === 'accepted') throw taxiRefusals.order_closed({ status: statusOf(record, tx.now) });
  const closed = await closeOffers(tx, eq(offers.id, offerId), isPassenger ? 'declined' : 'void');
  if (isPassenger) await notifyBidders(tx, closed, 'bid_declined');
}

/** Locks the captain, then the order. Whatever voids an offer holds one of the two, so this one can't slip away. */
export async function accept(tx: Tx, passengerId: string, orderId: string, offerId: string): Promise<OrderRecord> {
  const { captainId } = offerIn(await readOwnOrder(tx, passengerId, 'passenger', orderId), offerId);
  const captain = await lockCaptain(tx, captainId);
  const record = await lockOrder(tx, orderId);
  requireOpen(record, tx.now);
  const { status, price, etaMin, cancelFee, commissionPct } = offerIn(record, offerId);
  if (captain.rideId !== null) throw taxiRefusals.captain_taken();
  if (status !== 'sent') throw taxiRefusals.offer_gone();

  await tx.db.update(offers).set({ status: 'accepted' }).where(eq(offers.id, offerId));
  const closed = await closeOffers(tx, or(eq(offers.orderId, orderId), eq(offers.captainId, captainId)));
  await notifyBidders(
    tx,
    closed.filter((bid) => bid.captainId !== captainId),
    'bid_lost',
  );
  await occupyCaptain(tx, captain, 'taxi', orderId);
  const terms = { acceptedOfferId: offerId, captainId, price, etaMin, cancelFee, commissionPct };
  const positions = positionsWith(record.order, 'accepted', { actedAt: tx.now }, captain.position);
  const order = await saveOrder(tx, record.order, { ...terms, status: 'accepted', acceptedAt: tx.now, positions });
  await tellFeedsOf(tx, order);
  await notifyCaptain(tx, order, 'accepted', price);
  return readOrder(tx, orderId);
}

export async function hasOfferFrom(scope: Scope, passengerId: string, captainId: string): Promise<boolean> {
  const [found] = await scope.db
    .select({ id: offers.id })
    .from(orders)
    .innerJoin(offers, eq(offers.orderId, orders.id))
    .where(
      and(
        eq(orders.passengerId, passengerId),
        eq(offers.captainId, captainId),
        inArray(offers.status, ['sent', 'accepted']),
      ),
    )
    .limit(1);
  return found !== undefined;
}
