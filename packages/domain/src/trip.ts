import { type Instant, MINUTE } from './time.ts';

export const TRIP_KINDS = ['voyage', 'shared'] as const;

export const TRIP_STATUSES = ['scheduled', 'boarding', 'departed', 'arrived', 'cancelled'] as const;
export type TripStatus = (typeof TRIP_STATUSES)[number];

/** A ride between two stops of one trip, by their positions. */
export interface Leg {
  from: number;
  to: number;
}

export interface Landing {
  /** Null for a shared ride's point that is no pier. */
  pierId: string | null;
  name: string;
  nameEn: string;
  lat: number;
  lon: number;
  timeZone: string;
}

export type MarkField = 'arrivedAt' | 'departedAt';

export interface Stop extends Landing {
  /** Timetabled; `delayMin` is not included. */
  arriveAt: Instant;
  departAt: Instant;
  /** Announced. Negative for an earlier departure. */
  delayMin: number;
  /** An earlier announcement allowed a full return. */
  wasMoved?: boolean;
  /** When the crew made its marks. */
  arrivedAt: Instant | null;
  departedAt: Instant | null;
  /** When each reached the server, if that was later. Deadlines go by these. */
  heardAt?: Partial<Record<MarkField, Instant>>;
  dropped: boolean;
}

export interface Passage {
  status: TripStatus;
  stops: readonly Stop[];
}

export function plannedStop(landing: Landing, arriveAt: Instant, departAt: Instant): Stop {
  const { pierId, name, nameEn, lat, lon, timeZone } = landing;
  const untouched = { delayMin: 0, arrivedAt: null, departedAt: null, dropped: false };
  return { pierId, name, nameEn, lat, lon, timeZone, arriveAt, departAt, ...untouched };
}

export function stopAt<T>(stops: readonly T[], index: number): T {
  const stop = stops[index];
  if (stop === undefined) throw new RangeError(`The trip has no stop ${index}`);
  return stop;
}

export function servedStops<T extends Pick<Stop, 'dropped'>>(stops: readonly T[]): T[] {
  return stops.filter((stop) => !stop.dropped);
}

/** Where a voyage really starts and ends, which is what names it. */
export function servedEnds<T extends Pick<Stop, 'dropped'>>(stops: readonly T[]): [first: T, last: T] {
  const served = servedStops(stops);
  return [stopAt(served, 0), stopAt(served, served.length - 1)];
}

/** How a voyage stands by the clock where its crew's marks lag behind; a crew need not mark anything. */
export function statusByClock(
  status: TripStatus,
  { departAt, arriveAt }: Record<'departAt' | 'arriveAt', Instant>,
  now: Instant,
): TripStatus | 'due_out' | 'due_in' {
  if (isOver({ status })) return status;
  if (now >= arriveAt) return 'due_in';
  return status === 'scheduled' && now >= departAt ? 'due_out' : status;
}

export function expectedDeparture(stop: Stop): Instant {
  return stop.departAt + stop.delayMin * MINUTE;
}

export function expectedArrival(stop: Stop): Instant {
  return stop.arriveAt + stop.delayMin * MINUTE;
}

export function markHeardAt(stop: Stop, field: MarkField): Instant | null {
  return stop.heardAt?.[field] ?? stop[field];
}

/** When sales and returns close at a stop. A mark at a later stop proves that this one was left. */
export function leavesAt(stops: readonly Stop[], index: number): Instant {
  const stop = stopAt(stops, index);
  let earliest = Math.min(expectedDeparture(stop), markHeardAt(stop, 'departedAt') ?? Infinity);
  for (const later of stops.slice(index + 1)) {
    earliest = Math.min(
      earliest,
      markHeardAt(later, 'arrivedAt') ?? Infinity,
      markHeardAt(later, 'departedAt') ?? Infinity,
    );
  }
  return earliest;
}

/** False when a ticket for this leg can no longer be carried to its destination. */
export function canCarry(trip: Passage, leg: Leg): boolean {
  const wasDelivered = trip.stops.slice(leg.to).some((stop) => (stop.arrivedAt ?? stop.departedAt) !== null);
  if (trip.status === 'cancelled' && !wasDelivered) return false;
  return !stopAt(trip.stops, leg.from).dropped && !stopAt(trip.stops, leg.to).dropped;
}

export function isOver({ status }: Pick<Passage, 'status'>): boolean {
  return status === 'cancelled' || status === 'arrived';
}

export function isOnSale(trip: Passage, leg: Leg, now: Instant): boolean {
  return !isOver(trip) && canCarry(trip, leg) && now < leavesAt(trip.stops, leg.from);
}

export function legsOverlap(one: Leg, other: Leg): boolean {
  return one.from < other.to && other.from < one.to;
}

/**
 * The priced legs worth selling. On a loop a pier comes up twice, and a ride that passes its own
 * start or end on the way is left out in favour of the shorter one inside it.
 */
export function directLegs<T extends Leg>(stops: readonly Stop[], priced: readonly T[]): T[] {
  const pier = (index: number): string | null => stopAt(stops, index).pierId;
  const isInside = (inner: Leg, outer: Leg): boolean =>
    inner !== outer &&
    inner.from >= outer.from &&
    inner.to <= outer.to &&
    pier(inner.from) === pier(outer.from) &&
    pier(inner.to) === pier(outer.to);
  const hasLoop = new Set(stops.map((stop) => stop.pierId)).size < stops.length;
  if (!hasLoop) return [...priced];
  return priced.filter((leg) => pier(leg.from) !== pier(leg.to) && !priced.some((other) => isInside(other, leg)));
}
