import { happenedAt } from './action-time.ts';
import { hasLeft, hasReached } from './disruptions.ts';
import type { Instant } from './time.ts';
import {
  isOver,
  type Leg,
  type MarkField,
  type Passage,
  stopAt,
  type Stop as TimedStop,
  type TripStatus,
} from './trip.ts';

/** `boarding` opens the first stop. At any later one, arriving does. */
export const MARKS = ['boarding', 'departed', 'arrived'] as const;
export type Mark = (typeof MARKS)[number];

export interface StopMark {
  stop: number;
  mark: Mark;
}

interface MarkedStop<Time> {
  arrivedAt: Time | null;
  departedAt: Time | null;
  dropped: boolean;
}

interface Progress<Stop = MarkedStop<unknown>> {
  status: TripStatus;
  stops: readonly Stop[];
}

function servedStops({ stops }: Progress): number[] {
  return stops.flatMap((stop, index) => (stop.dropped ? [] : [index]));
}

/** The stop that the vessel is at or heading for. A mark at a later stop proves that the earlier ones were left. */
export function currentStop(trip: Progress): number {
  const reached = trip.stops.reduce((furthest, stop, index) => {
    if (stop.departedAt !== null) return index + 1;
    return stop.arrivedAt === null ? furthest : index;
  }, 0);
  const served = servedStops(trip);
  return served.find((index) => index >= reached) ?? served.at(-1) ?? 0;
}

/** What the crew marks next. Null once the voyage is over. */
export function nextMark(trip: Progress): StopMark | null {
  if (isOver(trip)) return null;
  const stop = currentStop(trip);
  if (trip.status === 'scheduled') return { stop, mark: 'boarding' };
  const isAlongside = trip.status === 'boarding' || trip.stops[stop]?.arrivedAt !== null;
  return { stop, mark: isAlongside && stop !== servedStops(trip).at(-1) ? 'departed' : 'arrived' };
}

/**
 * The trip after a mark, or null when the mark changes nothing. Marks from several phones may come twice or out of
 * order, so the first time stands and the status never goes back.
 */
export function withMark<Time, Stop extends MarkedStop<Time>>(
  trip: Progress<Stop>,
  { stop, mark }: StopMark,
  at: Time,
): { status: TripStatus; stops: Stop[] } | null {
  const served = servedStops(trip);
  if (trip.status === 'cancelled' || !served.includes(stop)) return null;
  const isLast = stop === served.at(-1);
  if (stop === served[0] && mark !== 'departed' && !isLast) {
    return trip.status === 'scheduled' ? { status: 'boarding', stops: [...trip.stops] } : null;
  }
  const field = mark === 'departed' && !isLast ? 'departedAt' : 'arrivedAt';
  const status = isLast || trip.status === 'arrived' ? 'arrived' : 'departed';
  if (trip.stops[stop]?.[field] !== null && status === trip.status) return null;
  const stops = trip.stops.map((each, index) => (index === stop ? { ...each, [field]: each[field] ?? at } : each));
  return { status, stops };
}

/**
 * The stops with one more mark, made at `actedAt` by a phone and reaching the server at `now`. It is kept in order with
 * the marks before and after it on the route, whatever that phone's clock said.
 */
export function withMarkTimes(
  stops: readonly TimedStop[],
  { stop: index, field }: { stop: number; field: MarkField },
  actedAt: Instant,
  now: Instant,
): TimedStop[] {
  const marks = stops.flatMap(({ arrivedAt, departedAt }) => [arrivedAt, departedAt]);
  const own = 2 * index + Number(field === 'departedAt');
  const latest = Math.min(now, ...marks.slice(own + 1).filter((mark) => mark !== null));
  const at = happenedAt(actedAt, latest, marks.slice(0, own));
  return stops.map((stop, position) => {
    if (position !== index || stop[field] !== null) return stop;
    return { ...stop, [field]: at, ...(at < now && { heardAt: { ...stop.heardAt, [field]: now } }) };
  });
}

/** `withMark` for the server, which keeps both of a mark's times. */
export function withQueuedMark(
  trip: Passage,
  mark: StopMark,
  actedAt: Instant,
  now: Instant,
): { status: TripStatus; stops: TimedStop[] } | null {
  const marked = withMark(trip, mark, now);
  if (!marked) return null;
  const [was, is] = [stopAt(trip.stops, mark.stop), stopAt(marked.stops, mark.stop)];
  const field = (['arrivedAt', 'departedAt'] as const).find((each) => was[each] !== is[each]);
  return field ? { ...marked, stops: withMarkTimes(trip.stops, { stop: mark.stop, field }, actedAt, now) } : marked;
}

/** `approaching`: the vessel is under way, and has yet to come to the passenger's stop. */
export const JOURNEY_STAGES = ['waiting', 'approaching', 'boarding', 'departed', 'arrived'] as const;
export type JourneyStage = (typeof JOURNEY_STAGES)[number];

/** By the crew's marks alone: a time that has passed proves nothing. */
export function journeyStage(trip: Progress, { from, to }: Leg): JourneyStage {
  if (trip.status === 'arrived' || hasReached(trip.stops, to)) return 'arrived';
  if (hasLeft(trip.stops, from)) return 'departed';
  const isAlongside = trip.status === 'boarding' || stopAt(trip.stops, from).arrivedAt !== null;
  if (isAlongside && currentStop(trip) === from) return 'boarding';
  return trip.status === 'departed' ? 'approaching' : 'waiting';
}
