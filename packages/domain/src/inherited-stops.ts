import { shifted } from './returns.ts';
import type { StopMap } from './stop-map.ts';
import { type Instant, MINUTE } from './time.ts';
import { expectedArrival, expectedDeparture, type Stop, stopAt } from './trip.ts';

/** A voyage's stops, with the minutes of each one's delay that a timetable brought and nobody announced. */
export interface Schedule {
  stops: readonly Stop[];
  movedMin?: readonly number[];
}

export function ownDelayAt({ stops, movedMin }: Schedule, index: number): number {
  return stopAt(stops, index).delayMin - (movedMin?.[index] ?? 0);
}

const later = (stop: Stop, minutes: number): Stop => ({
  ...stop,
  arriveAt: stop.arriveAt + minutes * MINUTE,
  departAt: stop.departAt + minutes * MINUTE,
});

/** A timetable may give the times that were announced since, and the delay must not then count twice. */
function includesDelay(saved: Schedule, given: readonly Stop[], map: StopMap): boolean {
  const index = saved.stops.findIndex((_, at) => map[at] !== undefined && ownDelayAt(saved, at) !== 0);
  if (index < 0) return false;
  const [was, is] = [stopAt(saved.stops, index), stopAt(given, Number(map[index]))];
  return index === saved.stops.length - 1
    ? is.arriveAt === expectedArrival(was)
    : is.departAt === expectedDeparture(was);
}

/** The timetable's stops with the voyage's own delay and dropped stops. A new stop is as late as the one before it. */
export function withOwnDisruptions(saved: Schedule, given: readonly Stop[], map: StopMap): readonly Stop[] {
  if (saved.stops.every((stop, index) => !stop.dropped && ownDelayAt(saved, index) === 0)) return given;
  const isIncluded = includesDelay(saved, given, map);
  const served = [...saved.stops.keys()].filter((index) => !stopAt(saved.stops, index).dropped);
  const [first, last] = [Math.min(...served), Math.max(...served)];
  let passed = 0;
  const stops = given.map((stop, position) => {
    const index = map.indexOf(position);
    if (index >= 0) passed = index;
    // A voyage that was cut short is not lengthened by a stop beyond the cut.
    const isCutOff =
      (first > 0 && position < (map[first] ?? 0)) || (last < map.length - 1 && position > (map[last] ?? given.length));
    const delayMin = ownDelayAt(saved, passed);
    const dropped = index >= 0 ? stopAt(saved.stops, index).dropped : isCutOff;
    return { ...later(stop, isIncluded ? -delayMin : 0), delayMin, dropped };
  });
  return stops.filter((stop) => !stop.dropped).length >= 2 ? stops : stops.map((stop) => ({ ...stop, dropped: false }));
}

/** Of two lists with the same piers. Nobody waits for the arrival at the first or the departure from the last. */
export function haveSameTimes(one: readonly Stop[], other: readonly Stop[]): boolean {
  const agree = (time: (stop: Stop) => Instant, index: number): boolean =>
    time(stopAt(one, index)) === time(stopAt(other, index));
  return one.every(
    (_, index) =>
      (index === 0 || agree(expectedArrival, index)) && (index === one.length - 1 || agree(expectedDeparture, index)),
  );
}

/**
 * New times as a delay on a voyage with tickets. Passengers are then told, see what moved, and get the return rights
 * that any other delay or earlier departure gives.
 */
export function asDelay(saved: readonly Stop[], wanted: readonly Stop[]): Required<Schedule> {
  const movedMin = saved.map((stop, index) => Math.round((stopAt(wanted, index).departAt - stop.departAt) / MINUTE));
  const stops = saved.map((stop, index) => {
    const moved = stopAt(movedMin, index);
    const { arriveAt, departAt, delayMin } = later(stopAt(wanted, index), -moved);
    return { ...shifted(stop, moved + delayMin), arriveAt, departAt };
  });
  return { stops, movedMin };
}
