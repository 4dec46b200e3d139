import { bookingRefusals } from '@river-ferry/contract/bookings';
import { bookingStatusAt, type HoldEndCause, MAX_LIVE_HOLDS } from '@river-ferry/domain/booking';
import { ABANDONED_HOLDS_COUNT_FOR, MAX_UNPAID_PLACES, nextHoldAt } from '@river-ferry/domain/hold-limits';
import { sumOf } from '@river-ferry/domain/money';
import { type Instant, MINUTE } from '@river-ferry/domain/time';
import { and, eq, gt, sql } from 'drizzle-orm';
import { atInstant } from '../../infra/database/columns.ts';
import { prepared, type Slots } from '../../infra/database/prepared.ts';
import { secondsUntil } from '../../infra/quota.ts';
import type { Scope } from '../../infra/scope.ts';
import { isUnpaid } from './places.ts';
import { bookings } from './tables.ts';

/** A lapse has no cause. */
const OWNERS_DOING: readonly (HoldEndCause | null)[] = [null, 'released', 'replaced'];

const findUnpaid = prepared((db, slot: Slots<{ userId: string; since: Instant }>) =>
  db
    .select({
      tripId: bookings.tripId,
      status: bookings.status,
      createdAt: bookings.createdAt,
      heldUntil: bookings.heldUntil,
      endedAt: bookings.endedAt,
      endCause: bookings.endCause,
      places: sql<number>`(select count(place_id)::int from tickets where booking_id = bookings.id)`,
      wasDeclined: sql<boolean>`exists(select from payments where subject_id = bookings.id and payments.status = 'cancelled')`,
    })
    .from(bookings)
    .where(and(eq(bookings.userId, slot.userId), isUnpaid, gt(bookings.heldUntil, atInstant(slot.since)))),
);

type UnpaidHolds = Awaited<ReturnType<typeof findUnpaid>>;

/** The account's live holds, and those that ended unpaid lately. */
export function readUnpaidHolds(scope: Scope, userId: string): Promise<UnpaidHolds> {
  return findUnpaid(scope, { userId, since: scope.now - ABANDONED_HOLDS_COUNT_FOR });
}

/** Holding is free, so these limits are all that stops a few accounts from keeping a vessel off sale. */
export function requireMayHold(unpaid: UnpaidHolds, tripId: string, places: number, now: Instant): void {
  const live = unpaid.filter((hold) => bookingStatusAt(hold, now) === 'held');
  if (live.length >= MAX_LIVE_HOLDS) throw bookingRefusals.too_many_holds();

  const here = unpaid.filter((hold) => hold.tripId === tripId);
  const held = sumOf(here, (hold) => (live.includes(hold) ? hold.places : 0));
  if (held + places > MAX_UNPAID_PLACES) throw bookingRefusals.too_many_unpaid_places({ held, max: MAX_UNPAID_PLACES });

  const abandoned = here
    .filter((hold) => !live.includes(hold) && OWNERS_DOING.includes(hold.endCause))
    .map((hold) => ({ ...hold, endedAt: hold.endedAt ?? Math.min(now, hold.heldUntil) }));
  const until = nextHoldAt(abandoned, now);
  if (until === null) return;
  const minutes = Math.ceil((until - now) / MINUTE);
  throw bookingRefusals.holding_paused({ minutes, retryAfterSeconds: secondsUntil(until, now) });
}
