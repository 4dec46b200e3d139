import { DAY, HOUR } from '@river-ferry/domain/time';
import { addTo } from '../../../infra/groups.ts';
import { forEachPaced } from '../../../infra/pace.ts';
import { instantIn } from '../../../infra/zones.ts';
import { isoDay } from '../days.ts';
import { UnreadableFile } from '../findings.ts';
import { LIMITS } from '../limits.ts';
import { endOf, itemAt, startOf } from '../timetable.ts';
import type { Pattern } from './pattern.ts';
import { runsOn, type Service } from './services.ts';

/** One trip on one day: add `shift` to its pattern's times for instants. */
export interface Run {
  pattern: Pattern;
  shift: number;
  day: number;
  /** Its start within the day in seconds, when it is one of a frequency's repeats. */
  repeat?: number;
  isApproximate: boolean;
}

export const departureOf = (run: Run): number => startOf(run.pattern) + run.shift;
export const arrivalOf = (run: Run): number => endOf(run.pattern) + run.shift;

export function keyOf({ pattern: { trip }, day, repeat }: Run): string {
  return ['gtfs', trip.route.agency.name, trip.id, isoDay(day), repeat ?? ''].join('|');
}

/** GTFS counts from noon less twelve hours, which is not midnight on a day when the clocks change. */
export function serviceDayStart(day: number, timeZone: string): number {
  return instantIn(timeZone, isoDay(day), '12:00') - 12 * HOUR;
}

function* runsOf(pattern: Pattern, day: number, dayStart: number): Generator<Run> {
  const { repeats } = pattern.trip;
  if (repeats.length === 0) yield { pattern, day, shift: dayStart, isApproximate: pattern.hasEstimates };
  const seen = new Set<number>();
  for (const { start, end, headway, isExact } of repeats) {
    for (let repeat = start; repeat < end; repeat += headway) {
      if (seen.has(repeat)) continue;
      seen.add(repeat);
      const shift = dayStart + repeat * 1000 - pattern.startsAt;
      yield { pattern, day, repeat, shift, isApproximate: pattern.hasEstimates || !isExact };
    }
  }
}

/** How long after the start of its service day a pattern can still be under way. */
function reachOf(pattern: Pattern): number {
  const lastStart = pattern.trip.repeats.reduce((latest, { end }) => Math.max(latest, end * 1000), pattern.startsAt);
  return lastStart + endOf(pattern) - pattern.startsAt;
}

export interface Unrolled {
  runs: Run[];
  /** Earlier than asked when `mayShorten` allowed it and the feed had more. */
  until: number;
}

/**
 * Unrolls the calendar over a window and a day either side, so that a sailing on the window's edge is seen whole.
 * With `mayShorten` the window ends at the midnight by which enough has been gathered.
 */
export async function unroll(
  patterns: Pattern[],
  services: Map<string, Service>,
  window: { from: number; until: number; mayShorten: boolean },
): Promise<Unrolled> {
  const byService = new Map<Service | undefined, Pattern[]>();
  let reach = 0;
  for (const pattern of patterns) {
    addTo(byService, services.get(pattern.trip.serviceId), pattern);
    reach = Math.max(reach, reachOf(pattern));
  }
  const runs: Run[] = [];
  let { until } = window;
  let calls = 0;

  function* runsOnDay(day: number): Generator<Run> {
    const dayStarts = new Map<string, number>();
    for (const [service, served] of byService) {
      for (const pattern of service && runsOn(service, day) ? served : []) {
        const { timeZone } = pattern.trip.route.agency;
        const dayStart = dayStarts.get(timeZone) ?? serviceDayStart(day, timeZone);
        dayStarts.set(timeZone, dayStart);
        if (dayStart + reachOf(pattern) >= window.from - DAY && dayStart < until + DAY) {
          yield* runsOf(pattern, day, dayStart);
        }
      }
    }
  }

  for (let day = Math.floor((window.from - reach) / DAY) - 2; day <= until / DAY + 2; day++) {
    await forEachPaced(
      runsOnDay(day),
      (run) => {
        calls += run.pattern.calls.length;
        if (runs.push(run) > LIMITS.voyages || calls > LIMITS.keptRows) {
          throw new UnreadableFile('too_many_voyages', { limit: LIMITS.voyages });
        }
      },
      5_000,
    );
    if (window.mayShorten && until === window.until && runs.length > LIMITS.voyagesByDefault) {
      const midnight = serviceDayStart(day, itemAt(patterns, 0).trip.route.agency.timeZone);
      if (midnight > window.from) until = Math.min(until, midnight);
    }
  }
  return { runs, until };
}
