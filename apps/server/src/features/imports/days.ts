import { DAY } from '@river-ferry/domain/time';

/** A calendar date as a count of days since 1970, or undefined when there is no such date. */
export function dayNumber(year: number, month: number, day: number): number | undefined {
  const date = new Date(Date.UTC(year, month - 1, day));
  const isReal = date.getUTCFullYear() === year && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isReal ? date.getTime() / DAY : undefined;
}

export const isoDay = (day: number): string => new Date(day * DAY).toISOString().slice(0, 10);
