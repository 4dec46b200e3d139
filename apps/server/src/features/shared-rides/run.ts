import { type finishRide, sharedRideRefusals, type startRide } from '@river-ferry/contract/shared-rides';
import { happenedAt } from '@river-ferry/domain/action-time';
import { withMarkTimes } from '@river-ferry/domain/marks';
import { sumOf } from '@river-ferry/domain/money';
import { ABANDONED_AFTER, EARLIEST_START, isWaiting, mayStartAt, stillDue } from '@river-ferry/domain/shared-ride';
import type { Instant } from '@river-ferry/domain/time';
import { type Stop, stopAt } from '@river-ferry/domain/trip';
import { and, eq, lte, ne, or, type SQL } from 'drizzle-orm';
import type { ActionCall, App } from '../../infra/feature.ts';
import type { Tx } from '../../infra/scope.ts';
import { announceMark } from '../boarding/index.ts';
import { changeTrip } from '../bookings/index.ts';
import { bookings, tickets } from '../bookings/tables.ts';
import { freeCaptain, lockCaptain, occupyCaptain } from '../captains/index.ts';
import { recordEarning } from '../earnings/index.ts';
import { voidOffersOf } from '../taxi/index.ts';
import { trips } from '../trips/tables.ts';
import { checkInTimes, type Party, readParties, refundLeftAshore, requireNobodyDue } from './passengers.ts';
import { isRideUnderWay, isWaitingRide, lockOwnRide, lockRide, type Ride, readRides } from './store.ts';
import { sailedAfterCancel } from './took-place.ts';

type Press = ActionCall<typeof startRide | typeof finishRide>;

/** With no signal, a captain can't wait for somebody whose booking never reached the phone. */
function wasShown({ payload: { bookingIds } }: Press, { booking }: Party): boolean {
  return bookingIds?.includes(booking.id) ?? true;
}

/**
 * A start that waited for a signal comes after sales that the captain never heard of, and may have left people behind.
 * They get their money back. A ride that has ended by itself meanwhile only learns its time.
 */
export async function start(tx: Tx, press: Press): Promise<void> {
  const [captainId, rideId, actedAt] = [press.caller.userId, press.payload.rideId, press.actedAt];
  const { trip, status, afterCancel } = await lockOwnRide(tx, captainId, rideId);
  // Staff have heard of the ride before its captain's phone found a signal.
  if (afterCancel === 'recorded') return;
  if (status === 'cancelled' && mayStartAt(trip.departAt, tx.now))
    throw sailedAfterCancel(trip, { startedAt: actedAt });
  if (status === 'cancelled' || stopAt(trip.stops, 0).departedAt !== null)
    throw sharedRideRefusals.ride_out_of_order({ status });
  if (!mayStartAt(trip.departAt, tx.now)) throw sharedRideRefusals.too_early_to_start();

  const parties = await readParties(tx, trip);
  const checkIns = checkInTimes(parties.filter(({ from }) => from.position === 0));
  const leftAt = happenedAt(actedAt, tx.now, [trip.departAt - EARLIEST_START, ...checkIns]);
  const stops = withMarkTimes(trip.stops, { stop: 0, field: 'departedAt' }, leftAt, tx.now);
  if (status === 'done') return void (await changeTrip(tx, trip, { stops }));

  const soldLate = parties.filter(({ soldAt }) => soldAt > leftAt);
  const soldInTime = parties.filter(({ soldAt }) => soldAt <= leftAt);
  const awaited = soldInTime.filter((party) => wasShown(press, party));
  requireNobodyDue(awaited, 'start', tx.now);
  await occupyCaptain(tx, await lockCaptain(tx, captainId), 'shared', rideId);
  await voidOffersOf(tx, captainId);
  refundLeftAshore(tx, trip, [...soldLate, ...stillDue(soldInTime, 'start', leftAt)]);
  const started = await changeTrip(tx, trip, { status: 'departed', stops });
  await announceMark(tx, started, { stop: 0, mark: 'departed' }, leftAt);
}

export async function finish(tx: Tx, press: Press): Promise<void> {
  const { caller, payload, actedAt } = press;
  const ride = await lockOwnRide(tx, caller.userId, payload.rideId);
  const { trip, status, afterCancel } = ride;
  if (afterCancel === 'recorded') return;
  const last = trip.stops.length - 1;
  if (status === 'cancelled' && mayStartAt(trip.departAt, tx.now))
    throw sailedAfterCancel(trip, { finishedAt: actedAt });
  if ((status !== 'departed' && status !== 'done') || stopAt(trip.stops, last).arrivedAt !== null)
    throw sharedRideRefusals.ride_out_of_order({ status });

  const parties = await readParties(tx, trip);
  const earlier = [trip.departAt - EARLIEST_START, stopAt(trip.stops, 0).departedAt, ...checkInTimes(parties)];
  const endedAt = happenedAt(actedAt, tx.now, earlier);
  const stops = withMarkTimes(trip.stops, { stop: last, field: 'arrivedAt' }, endedAt, tx.now);
  if (status === 'done') return void (await changeTrip(tx, trip, { stops }));

  const awaited = parties.filter((party) => wasShown(press, party));
  requireNobodyDue(awaited, 'finish', tx.now);
  const passedBy = parties.filter((party) => !wasShown(press, party) && party.from.position > 0);
  refundLeftAshore(tx, trip, [...passedBy, ...stillDue(parties, 'finish', endedAt)]);
  await conclude(tx, ride, stops, endedAt);
}

/** Ends a locked ride as made, and credits its captain with the fares that stand. */
async function conclude(
  tx: Tx,
  { trip, captainId, commissionPct }: Ride,
  stops: Stop[],
  endedAt: Instant,
): Promise<void> {
  await changeTrip(tx, trip, { status: 'arrived', stops });
  await freeCaptain(tx, captainId, 'shared', trip.id);

  const sold = await tx.db
    .select({ status: tickets.status, fare: tickets.fare, refunded: tickets.refunded })
    .from(bookings)
    .innerJoin(tickets, eq(tickets.bookingId, bookings.id))
    .where(and(eq(bookings.tripId, trip.id), ne(tickets.status, 'reserved')));
  const nameAt = (index: number): Pick<Stop, 'name' | 'nameEn'> => {
    const { name, nameEn } = stopAt(stops, index);
    return { name, nameEn };
  };
  await recordEarning(tx, {
    id: trip.id,
    captainId,
    kind: 'shared',
    isFee: false,
    route: { from: nameAt(0), to: nameAt(stops.length - 1) },
    passengers: sold.filter(({ status }) => status !== 'refunded').length,
    endedAt,
    timeZone: stopAt(stops, 0).timeZone,
    fare: sumOf(sold, ({ fare, refunded }) => fare - refunded),
    commissionPct,
    settlement: 'online',
  });
}

/** Ends the holds and refunds every ticket of a locked ride. */
async function callOff(tx: Tx, { trip }: Ride): Promise<void> {
  await changeTrip(tx, trip, { status: 'cancelled' });
}

export async function cancel(tx: Tx, captainId: string, rideId: string, seatsShown = Infinity): Promise<void> {
  const ride = await lockOwnRide(tx, captainId, rideId);
  if (ride.status === 'done' || ride.status === 'cancelled')
    throw sharedRideRefusals.ride_out_of_order({ status: ride.status });
  // A seat that was returned meanwhile is no reason to keep a ride on sale.
  if (ride.paidSeats > seatsShown) throw sharedRideRefusals.seats_changed({ paidSeats: ride.paidSeats });
  await callOff(tx, ride);
  await freeCaptain(tx, captainId, 'shared', rideId);
}

/**
 * Call it under the captain's lock. A ride whose time has come with people checked in is taken to be on the water,
 * as its "start" may still be in the captain's outbox.
 */
export async function cancelFutureRides(tx: Tx, captainId: string): Promise<void> {
  const waiting = await readRides(tx, and(eq(trips.captainId, captainId), isWaitingRide));
  for (const id of waiting.map(({ trip }) => trip.id).sort()) {
    const ride = await lockRide(tx, id);
    const isOnTheWater = ride.hasScan && ride.trip.departAt <= tx.now;
    if (isWaiting(ride.trip.status) && !isOnTheWater) await callOff(tx, ride);
  }
}

/** With no start, only a check-in shows that the boat came for a party. */
async function endForgotten(tx: Tx, ride: Ride): Promise<void> {
  const { trip } = ride;
  if (ride.status === 'cancelled') return callOff(tx, ride);
  const parties = await readParties(tx, trip);
  const unmet = parties.filter((party) => checkInTimes([party]).length === 0);
  if (isWaiting(trip.status)) refundLeftAshore(tx, trip, unmet);
  const earlier = [stopAt(trip.stops, 0).departedAt, ...checkInTimes(parties)];
  await conclude(tx, ride, trip.stops, happenedAt(trip.arriveAt, tx.now, earlier));
}

/** One that was never started already reads as over. Sweeping it is what moves the money. */
export async function sweepForgottenRides(app: App): Promise<void> {
  const isForgotten = (now: Instant): SQL | undefined =>
    or(
      and(isWaitingRide, lte(trips.departAt, now - ABANDONED_AFTER)),
      and(isRideUnderWay, lte(trips.arriveAt, now - ABANDONED_AFTER)),
    );
  const forgotten = await app.read(async ({ db, now }) =>
    db.select({ id: trips.id, captainId: trips.captainId }).from(trips).where(isForgotten(now)),
  );
  for (const { id, captainId } of forgotten) {
    await app.transaction(async (tx) => {
      const ride = await lockOwnRide(tx, String(captainId), id);
      if ((await tx.db.$count(trips, and(eq(trips.id, id), isForgotten(tx.now)))) > 0) await endForgotten(tx, ride);
    });
  }
}
