import { isOver, type TripStatus } from './trip.ts';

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
