import type { Pier } from '@river-ferry/contract/piers';
import { addDays, type CalendarDate, daysBetween, isoWithOffset, MINUTE, wallClock } from '@river-ferry/domain/time';
import { useNow } from '../../data/index.ts';

export const STRIP_DAYS = 21;
const STRIP_STEP = 14;
const DAYS_BEFORE = 3;

/** The date at a pier, by the server's clock. */
export function useTodayAt(pier: Pick<Pier, 'utcOffsetMinutes'> | undefined): CalendarDate {
  return wallClock(isoWithOffset(useNow(MINUTE), pier?.utcOffsetMinutes ?? 0)).date;
}

/** The strip's first day. It moves a fortnight at a time, so a tap on a nearby day needs no new prices. */
export function stripStart(today: CalendarDate, chosen: CalendarDate): CalendarDate {
  const steps = Math.floor(daysBetween(today, chosen) / STRIP_STEP);
  return addDays(today, Math.max(0, steps * STRIP_STEP - DAYS_BEFORE));
}
