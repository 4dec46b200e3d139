import {
  DELETION_OBSTACLES,
  type DeletionObstacle,
  type Obstacles,
  UNSETTLED_MONEY,
  type UnsettledMoney,
} from '@river-ferry/contract/privacy';
import { and, eq, gt, inArray, isNotNull, isNull, lte, ne, or, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Scope } from '../../infra/scope.ts';
import { users } from '../accounts/tables.ts';
import { bookings } from '../bookings/tables.ts';
import { captains } from '../captains/tables.ts';
import { readBalance } from '../earnings/index.ts';
import { isOverdue } from '../payments/index.ts';
import { payments, refunds } from '../payments/tables.ts';
import { shifts } from '../pier-sales/tables.ts';
import { isUnstartedRide } from '../shared-rides/index.ts';
import { readDebts } from '../taxi/index.ts';
import { isRiding, isSearching, orders } from '../taxi/tables.ts';
import { isUnfinished, trips } from '../trips/tables.ts';

export async function readObstacles(scope: Scope, userId: string): Promise<Obstacles> {
  const { db, now } = scope;
  const hasAny = async (table: PgTable, ...where: (SQL | undefined)[]): Promise<boolean> =>
    (await db.$count(table, and(...where))) > 0;

  const isAhead = and(isUnfinished, gt(trips.arriveAt, now));
  const isLive = or(
    inArray(bookings.status, ['paid', 'partly_refunded']),
    and(eq(bookings.status, 'held'), gt(bookings.heldUntil, now)),
  );
  const booked = db
    .select({ id: bookings.tripId })
    .from(bookings)
    .where(and(eq(bookings.userId, userId), isLive));
  const isOrdering = or(isRiding, and(isSearching, gt(orders.expiresAt, now)));
  // Payments and refunds are indexed by what they are for, not by who pays.
  const bought = db
    .select({ id: bookings.id })
    .from(bookings)
    .where(eq(bookings.userId, userId))
    .unionAll(db.select({ id: orders.id }).from(orders).where(eq(orders.passengerId, userId)));

  const pending = await db
    .select({ createdAt: payments.createdAt })
    .from(payments)
    .where(and(inArray(payments.subjectId, bought), eq(payments.status, 'pending')));
  const money: Record<UnsettledMoney, boolean> = {
    payment_pending: pending.some((payment) => !isOverdue(payment, now)),
    payment_with_staff: pending.some((payment) => isOverdue(payment, now)),
    refund_pending: await hasAny(refunds, inArray(refunds.subjectId, bought), ne(refunds.status, 'succeeded')),
    ride_never_started: await hasAny(trips, isUnstartedRide, lte(trips.arriveAt, now), inArray(trips.id, booked)),
    dispute_open: await hasAny(orders, eq(orders.passengerId, userId), eq(orders.disputeStatus, 'open')),
    shift_open: await hasAny(shifts, eq(shifts.userId, userId), isNull(shifts.closedAt)),
    fare_owed: (await readDebts(scope, userId)).length > 0,
    earnings_unsettled: (await readBalance(scope, userId)).owed !== 0,
  };
  const unsettled = UNSETTLED_MONEY.filter((cause) => money[cause]);

  const found: Record<DeletionObstacle, boolean> = {
    upcoming_trip:
      (await hasAny(trips, isAhead, inArray(trips.id, booked))) ||
      (await hasAny(trips, isAhead, eq(trips.captainId, userId))),
    active_ride:
      (await hasAny(orders, eq(orders.passengerId, userId), isOrdering)) ||
      (await hasAny(captains, eq(captains.id, userId), isNotNull(captains.rideId))),
    unsettled_money: unsettled.length > 0,
    last_admin:
      (await hasAny(users, eq(users.isAdmin, true), eq(users.id, userId))) &&
      !(await hasAny(users, eq(users.isAdmin, true), ne(users.id, userId))),
  };
  return { obstacles: DELETION_OBSTACLES.filter((obstacle) => found[obstacle]), unsettled };
}
