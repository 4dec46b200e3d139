import { type Kopecks, percentOf } from './money.ts';
import type { Settlement } from './taxi.ts';
import { addDays, type CalendarDate } from './time.ts';

export const PERIODS = ['day', 'week', 'month'] as const;
export type Period = (typeof PERIODS)[number];

/** Weeks start on Monday. */
export function periodStart(period: Period, date: CalendarDate): CalendarDate {
  if (period === 'month') return `${date.slice(0, 7)}-01`;
  return period === 'week' ? addDays(date, -((new Date(date).getUTCDay() + 6) % 7)) : date;
}

export function nextPeriodStart(period: Period, date: CalendarDate): CalendarDate {
  return periodStart(period, addDays(periodStart(period, date), { day: 1, week: 7, month: 31 }[period]));
}

/** The first days of `count` periods, oldest first, ending with the one that holds `date`. */
export function periodsUpTo(period: Period, date: CalendarDate, count: number): CalendarDate[] {
  const starts: CalendarDate[] = [];
  for (let day = date; starts.length < count; day = addDays(periodStart(period, day), -1))
    starts.unshift(periodStart(period, day));
  return starts;
}

export interface Takings {
  /** The fare, less refunds. */
  gross: Kopecks;
  commission: Kopecks;
  net: Kopecks;
}

export function takingsOf(fare: Kopecks, commissionPct: number, settlement: Settlement | null = null): Takings {
  const gross = settlement === 'waived' ? 0 : fare;
  const commission = percentOf(gross, commissionPct);
  return { gross, commission, net: gross - commission };
}
