import { happenedAt } from '@river-ferry/domain/action-time';
import { isPositionFresh } from '@river-ferry/domain/captain';
import type { Point } from '@river-ferry/domain/geo';
import type { RideMoment } from '@river-ferry/domain/taxi';
import type { Instant } from '@river-ferry/domain/time';
import type { Scope } from '../../infra/scope.ts';
import { findCaptain } from '../captains/index.ts';
import type { PositionRow } from '../captains/tables.ts';
import type { OrderRow } from './tables.ts';

/** When a button was pressed and where the boat was then, by the phone. */
export interface Press {
  actedAt: Instant;
  position?: Point;
}

/** When something happened that follows every status that the order has had. */
export function afterStatuses(order: OrderRow, actedAt: Instant, now: Instant): Instant {
  return happenedAt(actedAt, now, [order.createdAt, order.acceptedAt, order.arrivedAt, order.startedAt, order.endedAt]);
}

export async function lastPosition(scope: Scope, { captainId }: OrderRow): Promise<PositionRow | null> {
  return captainId ? ((await findCaptain(scope, captainId))?.position ?? null) : null;
}

/** The order's positions with one more: the phone's own, or else the last reported if that is of the same time. */
export function positionsWith(
  order: OrderRow,
  moment: RideMoment,
  { actedAt, position }: Press,
  last: PositionRow | null,
): OrderRow['positions'] {
  const isOfThatTime = last && isPositionFresh(last.at, actedAt) && isPositionFresh(actedAt, last.at);
  const boat = position ?? (isOfThatTime ? last : null);
  return boat ? { ...order.positions, [moment]: { lat: boat.lat, lon: boat.lon } } : order.positions;
}
