import { isPositionFresh } from '@river-ferry/domain/captain';
import { isAwayFrom } from '@river-ferry/domain/taxi';
import { and, eq, gte, isNull } from 'drizzle-orm';
import type { App } from '../../infra/feature.ts';
import type { Tx } from '../../infra/scope.ts';
import { boatPositions, type PositionRow } from '../captains/tables.ts';
import { lastPosition, type Press } from './moments.ts';
import { notifyPassenger } from './notices.ts';
import { lockOwnOrder, saveOrder } from './store.ts';
import { isRiding, type OrderRow, orders } from './tables.ts';

/** Judges "I have arrived" by the later of the boat's position at the press and its last report. */
export function isStillAway(tx: Tx, order: OrderRow, press: Press, last: PositionRow | null): boolean {
  const reported = last && isPositionFresh(last.at, tx.now) ? last : null;
  const boat = reported && reported.at > press.actedAt ? reported : (press.position ?? reported);
  return isAwayFrom(order.pickup, boat);
}

/** Starts the fee and the wait of a locked order, if its boat has reached the pickup since "I have arrived". */
export async function noticeBoat(tx: Tx, order: OrderRow): Promise<OrderRow> {
  if (order.status !== 'arriving' || order.waitingSince !== null) return order;
  const boat = await lastPosition(tx, order);
  if (!boat || boat.at < (order.arrivedAt ?? 0) || isAwayFrom(order.pickup, boat)) return order;
  await notifyPassenger(tx, order, 'arriving');
  return saveOrder(tx, order, { waitingSince: boat.at });
}

/** Whatever decides a fee looks for the boat itself. This is what makes phones hear of it. */
export async function noticeBoats(app: App): Promise<void> {
  const awaited = await app.read(async ({ db }) =>
    db
      .select({ id: orders.id, pickup: orders.pickup, boat: boatPositions })
      .from(orders)
      .innerJoin(boatPositions, eq(boatPositions.captainId, orders.captainId))
      .where(
        and(
          isRiding,
          eq(orders.status, 'arriving'),
          isNull(orders.waitingSince),
          gte(boatPositions.at, orders.arrivedAt),
        ),
      ),
  );
  for (const { id, boat } of awaited.filter(({ pickup, boat }) => !isAwayFrom(pickup, boat)))
    await app.transaction(async (tx) => noticeBoat(tx, (await lockOwnOrder(tx, boat.captainId, 'captain', id)).order));
}
