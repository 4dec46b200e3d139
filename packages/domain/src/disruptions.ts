import { shifted } from './returns.ts';
import type { Instant } from './time.ts';
import { expectedArrival, expectedDeparture, isOver, type Passage, type Stop, servedEnds, stopAt } from './trip.ts';

export type ScheduleChange =
  /** `delayMin` counts from the timetable, replaces an earlier delay and holds for every later stop. */
  | { kind: 'delay'; stop: number; delayMin: number }
  | { kind: 'drop_stop'; stop: number }
  /** `stop` becomes the last. */
  | { kind: 'end_early'; stop: number }
  | { kind: 'cancel' };

export type ScheduleProblem =
  | 'voyage_is_over'
  | 'no_such_stop'
  | 'stop_is_behind'
  | 'too_few_stops_left'
  | 'leaves_in_the_past'
  | 'arrives_before_leaving'
  | 'nothing_changes';

type Marks = Pick<Stop, 'dropped'> & Record<'arrivedAt' | 'departedAt', unknown>;

/** By the crew's marks, not the clock: a late vessel is still at its pier. */
export function hasLeft(stops: readonly Marks[], index: number): boolean {
  const later = stops.slice(index + 1);
  return stopAt(stops, index).departedAt !== null || later.some((stop) => (stop.arrivedAt ?? stop.departedAt) !== null);
}

/** Passengers for this stop have been delivered. */
export function hasReached(stops: readonly Marks[], index: number): boolean {
  return hasLeft(stops, index) || (index > 0 && stopAt(stops, index).arrivedAt !== null);
}

/** The voyage after the change, or why it can't be made. */
export function withScheduleChange(trip: Passage, change: ScheduleChange, now: Instant): Passage | ScheduleProblem {
  if (isOver(trip)) return 'voyage_is_over';
  if (change.kind === 'cancel') return { stops: trip.stops, status: 'cancelled' };
  if (trip.stops[change.stop]?.dropped ?? true) return 'no_such_stop';
  if (change.kind === 'delay') return delayed(trip, change.stop, change.delayMin, now);
  return without(trip, (index) => (change.kind === 'drop_stop' ? index === change.stop : index > change.stop));
}

function delayed(
  { status, stops: before }: Passage,
  from: number,
  delayMin: number,
  now: Instant,
): Passage | ScheduleProblem {
  if (hasLeft(before, from)) return 'stop_is_behind';
  if (before.slice(from).every((stop) => stop.delayMin === delayMin)) return 'nothing_changes';
  const stops = before.map((stop, index) => (index < from ? stop : shifted(stop, delayMin)));
  const [was, is] = [stopAt(before, from), stopAt(stops, from)];
  if (delayMin < was.delayMin && expectedDeparture(is) <= now) return 'leaves_in_the_past';
  const previous = stops
    .slice(0, from)
    .filter((stop) => !stop.dropped)
    .at(-1);
  if (previous && expectedArrival(is) < expectedDeparture(previous)) return 'arrives_before_leaving';
  return { status, stops };
}

function without({ status, stops: before }: Passage, isDropped: (index: number) => boolean): Passage | ScheduleProblem {
  const dropping = [...before.keys()].filter((index) => isDropped(index) && !stopAt(before, index).dropped);
  if (dropping.length === 0) return 'nothing_changes';
  if (dropping.some((index) => hasReached(before, index))) return 'stop_is_behind';
  const stops = before.map((stop, index) => (isDropped(index) ? { ...stop, dropped: true } : stop));
  const served = [...stops.keys()].filter((index) => !stopAt(stops, index).dropped);
  if (served.length < 2) return 'too_few_stops_left';
  return { stops, status: hasReached(stops, Math.max(...served)) ? 'arrived' : status };
}

/** From the first stop that is served to the last. */
export function dutySpan(stops: readonly Stop[]): { departAt: Instant; arriveAt: Instant } {
  const [first, last] = servedEnds(stops);
  return { departAt: expectedDeparture(first), arriveAt: expectedArrival(last) };
}

const MOST_REASONS = 5;
const PARAGRAPH = '\n\n';

/**
 * What a voyage tells its passengers after a change. A reason stays for as long as its delay or dropped stop does, and
 * the new one joins it. A cancellation, or a delay that replaces the only other, speaks for itself.
 */
export function noticeAfter(
  before: Pick<Passage, 'stops'> & { notice: string | null },
  change: ScheduleChange | { kind: 'swap' },
  reason: string,
): string | null {
  const isReplaced = (index: number): boolean =>
    change.kind === 'delay' && index >= change.stop && (reason !== '' || change.delayMin === 0);
  const stands = before.stops.some((stop, index) => stop.dropped || (stop.delayMin !== 0 && !isReplaced(index)));
  const earlier = stands && change.kind !== 'cancel' ? (before.notice?.split(PARAGRAPH) ?? []) : [];
  return [...new Set([...earlier, reason])].filter(Boolean).slice(-MOST_REASONS).join(PARAGRAPH) || null;
}
