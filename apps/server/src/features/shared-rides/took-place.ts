import { tookPlaceRefusals } from '@river-ferry/contract/office/cancelled-rides';
import { sharedRideRefusals } from '@river-ferry/contract/shared-rides';
import type { Pin } from '@river-ferry/contract/taxi';
import { happenedAt } from '@river-ferry/domain/action-time';
import { withMarkTimes } from '@river-ferry/domain/marks';
import { type Kopecks, sumOf } from '@river-ferry/domain/money';
import { pinBeside } from '@river-ferry/domain/pins';
import { EARLIEST_START, mayStartAt } from '@river-ferry/domain/shared-ride';
import type { Instant } from '@river-ferry/domain/time';
import { type Landing, stopAt } from '@river-ferry/domain/trip';
import { and, desc, eq, exists, inArray, isNotNull, lte, or, type SQL, sql } from 'drizzle-orm';
import { RecordedRefusal } from '../../infra/once.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import {
  type CancelledRideRow,
  type CancelledRides,
  closeAttention,
  noteSailedAfterCancel,
  readSailingReports,
  type SailingReport,
} from '../attention/index.ts';
import { changeTrip, tellOwner } from '../bookings/index.ts';
import { bookings } from '../bookings/tables.ts';
import { refunds } from '../payments/tables.ts';
import { billForRide, notifyLeftCancelled } from '../taxi/index.ts';
import { tellCaptain } from '../trips/index.ts';
import { type Trip, trips } from '../trips/tables.ts';
import { checkInTimes, type Party, readParties } from './passengers.ts';
import { lockOwnRide, lockRide, type Ride, readRide, readRides } from './store.ts';
import { sharedRides } from './tables.ts';

interface Carried extends Party {
  ticketIds: string[];
  fare: Kopecks;
}

/**
 * Those whom the cancellation refunded and the boat is taken to have carried: the parties that were checked in or, if
 * the captain checked nobody in, all that bought before it left.
 */
async function readCarried(scope: Scope, trip: Trip, leftAt: Instant = trip.departAt): Promise<Carried[]> {
  const parties = await readParties(scope, trip);
  const met = parties.filter((party) => checkInTimes([party]).length > 0);
  const aboard = met.length > 0 ? met : parties.filter(({ soldAt }) => soldAt <= leftAt);
  const bookingIds = aboard.map(({ booking }) => booking.id);
  const given = await scope.db
    .select()
    .from(refunds)
    .where(and(inArray(refunds.subjectId, bookingIds), eq(refunds.reason, 'trip_cancelled')));
  return aboard.flatMap((party) => {
    const own = given.filter(({ subjectId, ticketId }) => subjectId === party.booking.id && ticketId !== null);
    return own.length > 0
      ? [{ ...party, ticketIds: own.map(({ ticketId }) => String(ticketId)), fare: sumOf(own, ({ amount }) => amount) }]
      : [];
  });
}

async function setAfterCancel(tx: Tx, trip: Trip, afterCancel: Ride['afterCancel']): Promise<void> {
  await tx.db.update(sharedRides).set({ afterCancel }).where(eq(sharedRides.tripId, trip.id));
  tellCaptain(tx, trip);
}

/** Refuses a captain's word that they made a ride which was cancelled before it arrived, and passes it on to staff. */
export function sailedAfterCancel(trip: Trip, said: Pick<SailingReport, 'startedAt' | 'finishedAt'>): RecordedRefusal {
  return new RecordedRefusal(
    sharedRideRefusals.ride_out_of_order({ status: 'cancelled', context: 'reported' }),
    async (tx) => {
      const captainId = String(trip.captainId);
      // It may read as cancelled a moment before the sweep has refunded it.
      const ride = await lockOwnRide(tx, captainId, trip.id);
      if (ride.status !== 'cancelled') return;
      if (ride.trip.status !== 'cancelled') await changeTrip(tx, ride.trip, { status: 'cancelled' });
      if (ride.afterCancel === null) await setAfterCancel(tx, trip, 'reported');
      await noteSailedAfterCancel(tx, trip.id, { captainId, ...said });
    },
  );
}

function pinOf(point: Landing): Pin {
  return pinBeside(point, point.pierId === null ? null : { ...point, id: point.pierId });
}

export const cancelledSharedRides: CancelledRides = {
  async find(scope, { id, userIds, cursor, limit }) {
    const { db } = scope;
    const isBookedBy = (ids: string[]): SQL =>
      exists(
        db
          .select({ id: bookings.id })
          .from(bookings)
          .where(and(eq(bookings.tripId, trips.id), inArray(bookings.userId, ids))),
      );
    const isPastCursor = sql`(${trips.departAt}, ${trips.id}) < (
      select last.depart_at, last.id from trips last where last.id = ${cursor})`;
    const found = await db
      .select()
      .from(trips)
      .where(
        and(
          isNotNull(trips.captainId),
          eq(trips.status, 'cancelled'),
          lte(trips.departAt, scope.now + EARLIEST_START),
          id ? eq(trips.id, id) : undefined,
          userIds && or(inArray(trips.captainId, userIds), isBookedBy(userIds)),
          cursor ? isPastCursor : undefined,
        ),
      )
      .orderBy(desc(trips.departAt), desc(trips.id))
      .limit(limit);
    const reports = await readSailingReports(
      scope,
      found.map((trip) => trip.id),
    );
    const rows: CancelledRideRow[] = [];
    for (const trip of found) {
      const carried = await readCarried(scope, trip, reports.get(trip.id)?.startedAt);
      const [from, to] = [stopAt(trip.stops, 0), stopAt(trip.stops, trip.stops.length - 1)];
      rows.push({
        ...{ id: trip.id, from, to, at: trip.departAt, timeZone: from.timeZone, cancelCause: null },
        fare: sumOf(carried, ({ fare }) => fare),
        captainId: String(trip.captainId),
        passengerIds: [...new Set(carried.map(({ booking }) => String(booking.userId)))],
      });
    }
    return rows;
  },

  /** The refunds stand, so each party is billed afresh. */
  async record(tx, id, how) {
    const { trip, captainId, commissionPct } = await lockOwnRide(tx, (await readRide(tx, id)).captainId, id);
    if (trip.status !== 'cancelled' || !mayStartAt(trip.departAt, tx.now)) throw tookPlaceRefusals.not_cancelled();
    const carried = await readCarried(tx, trip, how.startedAt);
    const fare = sumOf(carried, (party) => party.fare);
    if (how.fare !== fare) throw tookPlaceRefusals.fare_changed({ fare });

    const first = stopAt(trip.stops, 0);
    const startedAt =
      first.departedAt ?? happenedAt(how.startedAt ?? trip.departAt, tx.now, [trip.departAt - EARLIEST_START]);
    const endedAt = happenedAt(how.finishedAt ?? startedAt + trip.arriveAt - trip.departAt, tx.now, [startedAt]);
    const left = withMarkTimes(trip.stops, { stop: 0, field: 'departedAt' }, startedAt, tx.now);
    const stops = withMarkTimes(left, { stop: left.length - 1, field: 'arrivedAt' }, endedAt, tx.now);
    await changeTrip(tx, trip, { status: 'arrived', stops });
    await setAfterCancel(tx, trip, 'recorded');

    const terms = { sharedRideId: id, captainId, commissionPct, startedAt, endedAt, timeZone: first.timeZone };
    for (const { booking, from, to, ticketIds, fare: price } of carried) {
      const party = {
        passengerId: String(booking.userId),
        pickup: pinOf(from),
        dropoff: pinOf(to),
        pax: ticketIds.length,
      };
      await billForRide(tx, { ...terms, ...party, price }, how.settlement);
      tellOwner(tx, booking);
      for (const ticketId of ticketIds) await closeAttention(tx, 'returned_but_boarded', ticketId);
    }
  },

  async decline(tx, id) {
    if ((await readRides(tx, eq(trips.id, id))).length === 0) return;
    const { trip, captainId, status } = await lockRide(tx, id);
    if (status !== 'cancelled') return;
    await setAfterCancel(tx, trip, 'declined');
    await notifyLeftCancelled(tx, captainId, 'ride', id);
  },
};
