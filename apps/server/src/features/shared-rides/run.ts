import { sharedRideRefusals } from '@river-ferry/contract/shared-rides';
import { sumOf } from '@river-ferry/domain/money';
import { ABANDONED_AFTER, isWaiting, mayStartAt } from '@river-ferry/domain/shared-ride';
import { type Stop, stopAt } from '@river-ferry/domain/trip';
import { and, eq, lte, ne } from 'drizzle-orm';
import type { App } from '../../infra/feature.ts';
import type { Tx } from '../../infra/scope.ts';
import { changeTrip } from '../bookings/index.ts';
import { bookings, tickets } from '../bookings/tables.ts';
import { freeCaptain, lockCaptain, occupyCaptain } from '../captains/index.ts';
import { recordEarning } from '../earnings/index.ts';
import { voidOffersOf } from '../taxi/index.ts';
import { trips } from '../trips/tables.ts';
import { isUnstartedRide, isWaitingRide, lockOwnRide, lockRide, type Ride, readRides } from './store.ts';

function marked(stops: readonly Stop[], index: number, mark: Partial<Stop>): Stop[] {
  return stops.map((stop, position) => (position === index ? { ...stop, ...mark } : stop));
}

export async function start(tx: Tx, captainId: string, rideId: string): Promise<void> {
  const { trip, status } = await lockOwnRide(tx, captainId, rideId);
  if (status !== 'open' && status !== 'full') throw sharedRideRefusals.ride_out_of_order({ status });
  if (!mayStartAt(trip.departAt, tx.now)) throw sharedRideRefusals.too_early_to_start();
  await occupyCaptain(tx, await lockCaptain(tx, captainId), 'shared', rideId);
  await voidOffersOf(tx, captainId);
  await changeTrip(tx, trip, { status: 'departed', stops: marked(trip.stops, 0, { departedAt: tx.now }) });
}

export async function finish(tx: Tx, captainId: string, rideId: string): Promise<void> {
  const { trip, status, paidSeats, commissionPct } = await lockOwnRide(tx, captainId, rideId);
  if (status !== 'departed') throw sharedRideRefusals.ride_out_of_order({ status });
  const last = trip.stops.length - 1;
  await changeTrip(tx, trip, { status: 'arrived', stops: marked(trip.stops, last, { arrivedAt: tx.now }) });
  await freeCaptain(tx, captainId, 'shared', rideId);

  const sold = await tx.db
    .select({ fare: tickets.fare, refunded: tickets.refunded })
    .from(bookings)
    .innerJoin(tickets, eq(tickets.bookingId, bookings.id))
    .where(and(eq(bookings.tripId, rideId), ne(tickets.status, 'reserved')));
  const nameAt = (index: number): Pick<Stop, 'name' | 'nameEn'> => {
    const { name, nameEn } = stopAt(trip.stops, index);
    return { name, nameEn };
  };
  await recordEarning(tx, {
    id: rideId,
    captainId,
    kind: 'shared',
    isFee: false,
    route: { from: nameAt(0), to: nameAt(last) },
    passengers: paidSeats,
    endedAt: tx.now,
    timeZone: stopAt(trip.stops, 0).timeZone,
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

/** Such a ride already reads as cancelled and can't be started. Sweeping it is what sends the refunds. */
export async function sweepAbandonedRides(app: App): Promise<void> {
  const abandoned = await app.read(async ({ db, now }) =>
    db
      .select({ id: trips.id })
      .from(trips)
      .where(and(isUnstartedRide, lte(trips.departAt, now - ABANDONED_AFTER))),
  );
  for (const { id } of abandoned) {
    await app.transaction(async (tx) => {
      const ride = await lockRide(tx, id);
      if (ride.status === 'cancelled' && isWaiting(ride.trip.status)) await callOff(tx, ride);
    });
  }
}
