import { passesOf, sailingMinutes } from './geo.ts';
import { CHAT_AFTER_RIDE } from './taxi.ts';
import { DAY, HOUR, type Instant, MINUTE } from './time.ts';
import { type Landing, plannedStop, type Stop, stopAt, type TripStatus } from './trip.ts';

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

/**
 * A ride that was never started ends a day after its time, whether or not that is recorded yet: as done if somebody was
 * checked in, and otherwise as cancelled.
 */
export function sharedRideStatusAt(ride: RideState, now: Instant): SharedRideStatus {
  if (ride.status === 'arrived') return 'done';
  if (ride.status === 'departed' || ride.status === 'cancelled') return ride.status;
  if (now >= ride.departAt + ABANDONED_AFTER) return ride.hasScan ? 'done' : 'cancelled';
  return ride.paidSeats >= ride.seats ? 'full' : 'open';
}

export function isPublishableTime(departAt: Instant, now: Instant): boolean {
  return departAt > now && departAt <= now + MAX_DAYS_AHEAD * DAY;
}

export function mayStartAt(departAt: Instant, now: Instant): boolean {
  return now >= departAt - EARLIEST_START;
}

/** The route's own point stands in for a pier that it is named after, or that lies beyond an end of the route. */
function pointAt(stops: readonly Stop[], position: number, pier: Landing): RidePoint {
  const nearby = [Math.floor(position), Math.ceil(position)];
  const isEnd = position === 0 || position === stops.length - 1;
  const own = isEnd ? position : nearby.find((index) => stopAt(stops, index).pierId === pier.pierId);
  const { pierId, name, nameEn, lat, lon, timeZone } = own === undefined ? pier : stopAt(stops, own);
  const along = own ?? position;
  const [before, after] = [stopAt(stops, Math.floor(along)), stopAt(stops, Math.ceil(along))];
  const minutes = Math.round(((after.arriveAt - before.departAt) * (along % 1)) / MINUTE);
  return { pierId, name, nameEn, lat, lon, timeZone, position: along, at: before.departAt + minutes * MINUTE };
}

/** Where and when a ride takes somebody from one pier to another. Null unless it passes the first and, later, the second. */
export function pointsBetween(stops: readonly Stop[], origin: Landing, destination: Landing): OwnPoints | null {
  const passes = (pier: Landing): RidePoint[] =>
    passesOf(stops, pier, MATCH_RADIUS_KM).map((position) => pointAt(stops, position, pier));
  const boardings = passes(origin);
  const to = passes(destination).find(({ position }) => boardings.some((from) => from.position < position));
  const from = to && boardings.findLast(({ position }) => position < to.position);
  return from && to ? { from, to } : null;
}

/** A booking that names no points is for the whole route. */
export function pointsOf(stops: readonly Stop[], own: OwnPoints | null): OwnPoints {
  const end = (index: number): RidePoint => pointAt(stops, index, stopAt(stops, index));
  return own ?? { from: end(0), to: end(stops.length - 1) };
}

/** A late start moves every estimate. An early one moves none: the captain waits for the times that were given. */
export function expectedAt(stops: readonly Stop[], point: RidePoint): Instant {
  const { departAt, departedAt } = stopAt(stops, 0);
  const lateMin = point.position === 0 || departedAt === null ? 0 : Math.floor((departedAt - departAt) / MINUTE);
  return point.at + Math.max(0, lateMin) * MINUTE;
}

export type RideStep = 'start' | 'finish';

/**
 * Those who may still come: a start at `at` would leave them at the first point before the time that they were given,
 * and a finish anywhere. Whoever's time has passed has missed the boat.
 */
export function stillDue<T extends { from: Pick<RidePoint, 'position' | 'at'> }>(
  passengers: readonly T[],
  step: RideStep,
  at: Instant,
): T[] {
  return passengers.filter(({ from }) => at < from.at && (step === 'finish' || from.position === 0));
}

/** Until a day after the ride was to end. */
export function rideChatEnd(arriveAt: Instant): Instant {
  return arriveAt + CHAT_AFTER_RIDE;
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
