import { distanceKm } from '@river-ferry/domain/geo';
import type { Findings } from '../findings.ts';
import { LIMITS } from '../limits.ts';
import { type Call, itemAt, type TimetablePier } from '../timetable.ts';
import type { StopTime, Trip } from './trips.ts';

/** A trip's calls, timed in milliseconds from the start of its service day. */
export interface Pattern {
  trip: Trip;
  calls: Call[];
  /** The stop_sequence of its first and last stop. */
  ends: [number, number];
  /** The departure from its first stop, which a frequency times. A later berth of that pier may be left after it. */
  startsAt: number;
  hasEstimates: boolean;
}

type PlacedStopTime = StopTime & { pier: TimetablePier };

const at = (stopTime: StopTime, column: string) => ({ file: 'stop_times.txt', row: stopTime.line, column });

function isInOrder(stopTimes: StopTime[], findings: Findings): boolean {
  const before = findings.problemCount;
  let clock = 0;
  for (const [index, stopTime] of stopTimes.entries()) {
    const { arrive, depart, sequence } = stopTime;
    if (sequence === stopTimes[index - 1]?.sequence) {
      findings.problem(at(stopTime, 'stop_sequence'), 'repeated_sequence', { value: String(sequence) });
    } else if (arrive === undefined || depart === undefined) {
      if (index === 0 || index === stopTimes.length - 1)
        findings.problem(at(stopTime, 'arrival_time'), 'time_needed', {});
    } else {
      if (arrive < clock) findings.problem(at(stopTime, 'arrival_time'), 'time_goes_back', {});
      // Nobody leaves from the last stop or arrives at the first, so a stray time there harms nothing.
      else if (depart < arrive && index > 0 && index < stopTimes.length - 1) {
        findings.problem(at(stopTime, 'departure_time'), 'leaves_before_arriving', {});
      }
      clock = depart;
    }
  }
  return findings.problemCount === before;
}

/** Shares the time between two timed stops among the legs by their length, to the minute. */
function estimate(stopTimes: PlacedStopTime[], index: number): number {
  const first = stopTimes.findLastIndex((stopTime, other) => other < index && stopTime.depart !== undefined);
  const last = stopTimes.findIndex((stopTime, other) => other > index && stopTime.arrive !== undefined);
  const lengthTo = (end: number): number =>
    stopTimes.slice(first, end).reduce((sum, { pier }, leg) => {
      return sum + distanceKm(pier, itemAt(stopTimes, first + leg + 1).pier);
    }, 0);
  const share = lengthTo(index) / lengthTo(last) || 0;
  const start = itemAt(stopTimes, first).depart ?? 0;
  const duration = (itemAt(stopTimes, last).arrive ?? 0) - start;
  return start + Math.min(duration, Math.round((duration * share) / 60) * 60);
}

/** Undefined when the trip is at fault, or carries nobody from one pier to another. */
export function patternOf(
  trip: Trip,
  piers: Map<string, TimetablePier | undefined>,
  findings: Findings,
): Pattern | undefined {
  const origin = { file: 'trips.txt', row: trip.line };
  if (trip.isFlexible) return findings.warn(origin, 'trip_on_demand', { value: trip.id });
  if (trip.stopTimes.length > LIMITS.callsPerVoyage) {
    return findings.problem(origin, 'too_many_calls', { limit: LIMITS.callsPerVoyage });
  }
  trip.stopTimes.sort((a, b) => a.sequence - b.sequence);
  if (trip.hasFaults || !isInOrder(trip.stopTimes, findings)) return undefined;
  const stopTimes = trip.stopTimes.map((stopTime) => ({ ...stopTime, pier: piers.get(stopTime.stopId) }));
  if (!stopTimes.every((stopTime): stopTime is PlacedStopTime => stopTime.pier !== undefined)) return undefined;

  const calls: Call[] = [];
  for (const [index, { pier, arrive, depart, mayBoard, mayAlight }] of stopTimes.entries()) {
    const arriveAt = (arrive ?? estimate(stopTimes, index)) * 1000;
    const departAt = depart === undefined ? arriveAt : depart * 1000;
    const previous = calls.at(-1);
    if (previous?.pier === pier) {
      // Two berths of one pier in a row are one call.
      if (mayBoard || !previous.mayBoard) previous.departAt = departAt;
      previous.mayBoard ||= mayBoard;
      previous.mayAlight ||= mayAlight;
    } else calls.push({ pier, arriveAt, departAt, mayBoard, mayAlight });
  }
  const carriesSomeone = calls.some(
    (from, index) => from.mayBoard && calls.slice(index + 1).some((to) => to.mayAlight && to.pier !== from.pier),
  );
  if (!carriesSomeone) return findings.warn(origin, 'trip_carries_nobody', { value: trip.id });

  const [first, last] = [itemAt(calls, 0), itemAt(calls, -1)];
  Object.assign(first, { arriveAt: first.departAt, mayAlight: false });
  Object.assign(last, { departAt: last.arriveAt, mayBoard: false });
  const ends: Pattern['ends'] = [itemAt(stopTimes, 0).sequence, itemAt(stopTimes, -1).sequence];
  const startsAt = (itemAt(stopTimes, 0).depart ?? 0) * 1000;
  return {
    trip,
    calls,
    ends,
    startsAt,
    hasEstimates: stopTimes.some(({ arrive, isEstimate }) => isEstimate || arrive === undefined),
  };
}
