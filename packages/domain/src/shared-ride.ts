import { type Point, passesOf, sailingMinutes } from './geo.ts';
import { DAY, HOUR, type Instant, MINUTE } from './time.ts';
import { type Landing, plannedStop, type Stop, type TripStatus } from './trip.ts';

export const MATCH_RADIUS_KM = 3;
export const MAX_RIDE_POINTS = 10;
export const MAX_UPCOMING_RIDES = 100;
export const MAX_DAYS_AHEAD = 180;
/** Starting ends sales and returns, so it can't come long before the time that passengers were promised. */
export const EARLIEST_START = HOUR;
export const ABANDONED_AFTER = DAY;

export const SHARED_RIDE_STATUSES = ['open', 'full', 'departed', 'done', 'cancelled'] as const;
export type SharedRideStatus = (typeof SHARED_RIDE_STATUSES)[number];

export interface RideState {
  status: TripStatus;
  departAt: Instant;
  seats: number;
  paidSeats: number;
  hasScan: boolean;
}

/** Where a passenger gets on or off. */
export interface RidePoint extends Landing {
  /** Along the route: 0 is its first point, and 1.5 halfway along its second stretch. */
  position: number;
  /** An estimate, except at the first point. */
  at: Instant;
}

export interface OwnPoints {
  from: RidePoint;
  to: RidePoint;
}

export function isWaiting(status: TripStatus): boolean {
  return status === 'scheduled' || status === 'boarding';
}

/** A ride with no start and no scan is cancelled a day after its time, whether or not that is recorded yet. */
export function sharedRideStatusAt(ride: RideState, now: Instant): SharedRideStatus {
  if (ride.status === 'arrived') return 'done';
  if (ride.status === 'departed' || ride.status === 'cancelled') return ride.status;
  if (!ride.hasScan && now >= ride.departAt + ABANDONED_AFTER) return 'cancelled';
  return ride.paidSeats >= ride.seats ? 'full' : 'open';
}

export function isPublishableTime(departAt: Instant, now: Instant): boolean {
  return departAt > now && departAt <= now + MAX_DAYS_AHEAD * DAY;
}

export function mayStartAt(departAt: Instant, now: Instant): boolean {
  return now >= departAt - EARLIEST_START;
}

/** True when the route passes the origin and, later, the destination. */
export function servesJourney(route: readonly Point[], origin: Point, destination: Point): boolean {
  const boarding = Math.min(...passesOf(route, origin, MATCH_RADIUS_KM));
  return passesOf(route, destination, MATCH_RADIUS_KM).some((landing) => landing > boarding);
}

/** Only the first time is promised; the later ones are estimates. */
export function timedStops(landings: readonly Landing[], departAt: Instant): Stop[] {
  let time = departAt;
  return landings.map((landing, index) => {
    const previous = landings[index - 1];
    if (previous) time += sailingMinutes(previous, landing) * MINUTE;
    return plannedStop(landing, time, time);
  });
}
