import { addDays, type CalendarDate, daysBetween, HOUR, type Instant, MINUTE } from './time.ts';

export const MAX_LINE_STOPS = 25;
export const MAX_SEASON_DAYS = 400;
export const MAX_SEASON_VOYAGES = 5000;
/** A time that is put on the next day, and so comes later than this after the one before, may be a slip of the hand. */
export const LONGEST_NIGHT = 12 * HOUR;

/** A stop of a timetable. Times are `HH:MM` on the pier's own clock. */
export interface Call {
  pierId: string;
  /** Not used at the first stop. */
  arrive: string;
  /** Not used at the last stop. */
  depart: string;
  /** Whole days under way before this stop, for a leg of 24 hours or more. */
  extraDays: number;
}

export interface CallTimes {
  arriveAt: Instant;
  departAt: Instant;
}

export interface Season {
  firstDay: CalendarDate;
  lastDay: CalendarDate;
  /** 1 is Monday and 7 is Sunday. */
  weekdays: readonly number[];
  /** Days without voyages. */
  except: readonly CalendarDate[];
  /** Days with voyages, whatever their weekday. */
  also: readonly CalendarDate[];
}

/** When a pier's clocks show a time on a date. */
export type PierClock = (pierId: string, date: CalendarDate, time: string) => Instant;

/** The instants of a voyage that starts on `date`. A time that would come before the one above it is on the next day. */
export function timesOf(calls: readonly Call[], date: CalendarDate, clock: PierClock): CallTimes[] {
  let day = date;
  let latest: Instant | null = null;

  function next(pierId: string, time: string, extraDays = 0): Instant {
    if (latest !== null) {
      // From the day before, since a pier to the west may not have reached midnight yet.
      day = addDays(day, -1);
      while (clock(pierId, day, time) < latest) day = addDays(day, 1);
      day = addDays(day, extraDays);
    }
    latest = clock(pierId, day, time);
    return latest;
  }

  return calls.map(({ pierId, arrive, depart, extraDays }, index) => {
    const arriveAt = index === 0 ? next(pierId, depart) : next(pierId, arrive, extraDays);
    const isEnd = index === 0 || index === calls.length - 1;
    return { arriveAt, departAt: isEnd ? arriveAt : next(pierId, depart) };
  });
}

/** The same voyage, leaving at another instant. */
export function startingAt(times: readonly CallTimes[], start: Instant): CallTimes[] {
  const shift = start - (times[0]?.departAt ?? start);
  return times.map(({ arriveAt, departAt }) => ({ arriveAt: arriveAt + shift, departAt: departAt + shift }));
}

/** The first stop that is reached in no time, or -1. It is usually a time typed in the wrong zone. */
export function instantLeg(times: readonly CallTimes[]): number {
  return times.findIndex(({ arriveAt }, index) => arriveAt - (times[index - 1]?.departAt ?? 0) < MINUTE);
}

/** How long the leg to a stop, or the stay at it, lasts when it is longer than a night only for running into the next day. */
export function doubtfulWait(calls: readonly Call[], times: readonly CallTimes[], index: number): number | undefined {
  const [call, at, previous, before] = [calls[index], times[index], calls[index - 1], times[index - 1]];
  if (!call || !at || !previous || !before) return undefined;
  const leg = call.extraDays === 0 && call.arrive < previous.depart ? at.arriveAt - before.departAt : 0;
  const stay = call.depart < call.arrive ? at.departAt - at.arriveAt : 0;
  return [leg, stay].find((wait) => wait > LONGEST_NIGHT);
}

export function weekdayOf(date: CalendarDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function daysOf({ firstDay, lastDay, weekdays, except, also }: Season): CalendarDate[] {
  const regular = Array.from({ length: daysBetween(firstDay, lastDay) + 1 }, (_, day) => addDays(firstDay, day)).filter(
    (date) => weekdays.includes(weekdayOf(date)),
  );
  return [...new Set([...regular, ...also])].filter((date) => !except.includes(date)).sort();
}
