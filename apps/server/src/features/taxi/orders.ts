import { commonRefusals } from '@river-ferry/contract/refusal';
import { MAX_ORDERS_PER_HOUR, type NewOrder, type Pin, taxiRefusals } from '@river-ferry/contract/taxi';
import type { Point } from '@river-ferry/domain/geo';
import { pinBeside } from '@river-ferry/domain/pins';
import { amountDue, ORDER_LIFETIME, orderStatusAt } from '@river-ferry/domain/taxi';
import { HOUR } from '@river-ferry/domain/time';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { App } from '../../infra/feature.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { bookings } from '../bookings/tables.ts';
import { readSurroundings } from '../piers/index.ts';
import { tellFeedsOf } from './feed.ts';
import { notifyBidders, notifyCaptain, notifyPassenger } from './notices.ts';
import { closeOffers } from './offers.ts';
import { lockOrder, saveOrder, tellOrder } from './store.ts';
import { isOrderActive, isSearching, isUnsettled, type OrderRow, offers, orders } from './tables.ts';

/** Every captain in range sees a new order; only the nearest have their phones ring. */
const CAPTAINS_NOTIFIED = 10;

/** The passenger's commands take turns, so these checks can't race. */
async function requireClearSlate(tx: Tx, passengerId: string): Promise<void> {
  const isOwn = eq(orders.passengerId, passengerId);
  const [active] = await tx.db.select().from(orders).where(and(isOwn, isOrderActive));
  if (active && orderStatusAt(active, tx.now) !== 'expired') throw taxiRefusals.order_active({ orderId: active.id });
  if (active) await expire(tx, active.id);

  const debt = (await readDebts(tx, passengerId)).find((order) => order.disputeStatus !== 'open');
  if (debt) throw taxiRefusals.unpaid_order({ orderId: debt.id, due: amountDue(debt) });
  if ((await tx.db.$count(orders, and(isOwn, gt(orders.createdAt, tx.now - HOUR)))) >= MAX_ORDERS_PER_HOUR)
    throw taxiRefusals.too_many_orders();
}

/** Ended orders whose fare or fee is still due, disputed ones too. */
export async function readDebts(scope: Scope, passengerId: string): Promise<OrderRow[]> {
  return scope.db
    .select()
    .from(orders)
    .where(and(eq(orders.passengerId, passengerId), sql`(${isUnsettled})`))
    .orderBy(orders.createdAt);
}

export async function placeOrder(tx: Tx, passengerId: string, { id, pickup, dropoff, pax }: NewOrder): Promise<void> {
  await requireClearSlate(tx, passengerId);
  // Payments find what they are for by id alone, and a phone chooses this one.
  if ((await tx.db.$count(bookings, eq(bookings.id, id))) > 0) throw commonRefusals.id_taken();
  const { pierAt, zoneAt } = await readSurroundings(tx);
  const pinAt = (point: Point): Pin => pinBeside(point, pierAt(point));
  const route = { pickup: pinAt(pickup), dropoff: pinAt(dropoff), timeZone: zoneAt(pickup) };
  const times = { createdAt: tx.now, expiresAt: tx.now + ORDER_LIFETIME };
  const [order] = await tx.db
    .insert(orders)
    .values({ id, passengerId, pax, status: 'searching', ...route, ...times })
    .onConflictDoNothing({ target: orders.id })
    .returning();
  if (!order) throw commonRefusals.id_taken();
  tellOrder(tx, order);
  const nearest = (await tellFeedsOf(tx, order)).slice(0, CAPTAINS_NOTIFIED);
  await Promise.all(nearest.map((captainId) => notifyCaptain(tx, { id, captainId }, 'order')));
}

/** Takes a locked, open order off the feeds, voids its offers and tells their captains why. */
export async function withdraw(tx: Tx, order: OrderRow, why: 'bid_cancelled' | 'bid_expired'): Promise<void> {
  await notifyBidders(tx, await closeOffers(tx, eq(offers.orderId, order.id)), why);
  await tellFeedsOf(tx, order);
}

/** Gives the order, unless someone else has ended it first. */
async function expire(tx: Tx, orderId: string): Promise<OrderRow | null> {
  const { order } = await lockOrder(tx, orderId);
  if (order.status !== 'searching') return null;
  await withdraw(tx, order, 'bid_expired');
  return saveOrder(tx, order, { status: 'expired', endedAt: order.expiresAt });
}

/** Reads and writes already treat a lapsed order as expired. Sweeping it is what makes phones hear of it. */
export async function sweepLapsedOrders(app: App): Promise<void> {
  const lapsed = await app.read(async ({ db, now }) =>
    db
      .select({ id: orders.id })
      .from(orders)
      .where(and(isSearching, lte(orders.expiresAt, now))),
  );
  for (const { id } of lapsed) {
    await app.transaction(async (tx) => {
      const order = await expire(tx, id);
      if (order) await notifyPassenger(tx, order, 'expired');
    });
  }
}
