import type { FoundRide, MeetingPoint, OwnSharedRide, SharedRide } from '@river-ferry/contract/shared-rides';
import { type OwnPoints, pointsOf, type RidePoint } from '@river-ferry/domain/shared-ride';
import { DAY, type Instant } from '@river-ferry/domain/time';
import { stopAt } from '@river-ferry/domain/trip';
import { and, eq, gt, inArray, or, sql } from 'drizzle-orm';
import type { Scope } from '../../infra/scope.ts';
import { isoIn } from '../../infra/zones.ts';
import { chatEndOf } from '../bookings/index.ts';
import { bookings, tickets } from '../bookings/tables.ts';
import { readCards } from '../captains/index.ts';
import { isUnfinished, trips } from '../trips/tables.ts';
import { type Ride, readRides } from './store.ts';

const HISTORY = 30 * DAY;

export function journeyOf({ from, to }: OwnPoints): FoundRide['journey'] {
  const shown = (point: RidePoint): MeetingPoint => ({ ...point, at: isoIn(point.timeZone, point.at) });
  return { from: shown(from), to: shown(to) };
}

function rideView({ trip, status, heldSeats, paidSeats }: Ride): Omit<SharedRide, 'captain'> {
  const { timeZone } = stopAt(trip.stops, 0);
  return {
    id: trip.id,
    status,
    points: trip.stops,
    departAt: isoIn(timeZone, trip.departAt),
    arriveAt: isoIn(timeZone, trip.arriveAt),
    seats: trip.capacity,
    freeSeats: trip.capacity - heldSeats - paidSeats,
    seatPrice: stopAt(trip.fares, 0).adult,
    returnRule: trip.returnRule,
  };
}

export async function showRides(scope: Scope, rides: readonly Ride[]): Promise<SharedRide[]> {
  const cardOf = await readCards(
    scope,
    rides.map((ride) => ride.captainId),
  );
  return rides.map((ride) => ({ ...rideView(ride), captain: cardOf(ride.captainId) }));
}

export async function showOwnRides(scope: Scope, captainId: string): Promise<OwnSharedRide[]> {
  const isCurrent = or(gt(trips.departAt, scope.now - HISTORY), isUnfinished);
  const isListed = and(eq(trips.captainId, captainId), isCurrent);
  const isLive = or(
    inArray(bookings.status, ['paid', 'partly_refunded', 'refunded']),
    and(eq(bookings.status, 'held'), gt(bookings.heldUntil, scope.now)),
  );
  const [rides, booked] = await Promise.all([
    readRides(scope, isListed),
    scope.db
      .select({
        id: bookings.id,
        tripId: bookings.tripId,
        status: bookings.status,
        points: bookings.points,
        name: sql<string | null>`min(${tickets.fullName}) filter (where ${tickets.status} in ('valid', 'used'))`,
        seats: sql`count(*) filter (where ${tickets.status} <> 'refunded')`.mapWith(Number),
        boarded: sql`count(*) filter (where ${tickets.status} = 'used')`.mapWith(Number),
      })
      .from(trips)
      .innerJoin(bookings, eq(bookings.tripId, trips.id))
      .innerJoin(tickets, eq(tickets.bookingId, bookings.id))
      .where(and(isListed, isLive))
      .groupBy(bookings.id)
      .orderBy(bookings.id),
  ]);
  return rides.map((ride) => {
    const { trip, heldSeats, paidSeats, afterCancel } = ride;
    const showsNames = scope.now < trip.arriveAt + DAY;
    const [first, last] = [stopAt(trip.stops, 0), stopAt(trip.stops, trip.stops.length - 1)];
    const local = (at: Instant | null): string | null => (at === null ? null : isoIn(first.timeZone, at));
    const own = booked
      .filter(({ tripId }) => tripId === trip.id)
      .map((booking) => ({
        ...booking,
        name: showsNames ? booking.name : null,
        journey: journeyOf(pointsOf(trip.stops, booking.points)),
        chatUntil: local(chatEndOf(trip, booking)),
      }));
    const times = { startedAt: local(first.departedAt), finishedAt: local(last.arrivedAt) };
    return { ...rideView(ride), ...times, heldSeats, paidSeats, afterCancel, bookings: own, version: trip.version };
  });
}
