import { and, eq } from 'drizzle-orm';
import { prepared, type Slots } from '../../infra/database/prepared.ts';
import type { TopicGuard } from '../../infra/feature.ts';
import { findCaptain } from '../captains/index.ts';
import { findOrderRow, isParty } from './store.ts';
import { isRiding, orders } from './tables.ts';

const findRide = prepared((db, slot: Slots<{ passengerId: string; captainId: string }>) =>
  db
    .select({ id: orders.id })
    .from(orders)
    .where(and(isRiding, eq(orders.captainId, slot.captainId), eq(orders.passengerId, slot.passengerId))),
);

export const taxiTopics: TopicGuard[] = [
  {
    kind: 'taxi_order',
    mayFollow: async (scope, { userId }, id) =>
      (await findOrderRow(scope, { id })).some((order) => isParty(order, userId, 'either')),
  },
  {
    kind: 'boat_position',
    mayFollow: async (scope, { userId }, captainId) =>
      (await findRide(scope, { passengerId: userId, captainId })).length > 0,
  },
  {
    kind: 'order_feed',
    mayFollow: async (scope, { userId }, id) => id === userId && (await findCaptain(scope, id))?.status === 'verified',
  },
];
