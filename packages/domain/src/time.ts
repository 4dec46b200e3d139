/** Milliseconds since 1970 on the server's clock. */
export type Instant = number;
/** `YYYY-MM-DD`. */
export type CalendarDate = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export interface WallClock {
  date: CalendarDate;
  /** `HH:MM`. */
  time: string;
  offsetMinutes: number;
}

/** Writes an instant with its pier's offset, so that a phone needs no zone database to show it. */
export function isoWithOffset(instant: Instant, offsetMinutes: number): string {
  const local = new Date(instant + offsetMinutes * MINUTE).toISOString().replace(/(\.000)?Z$/, '');
  const size = Math.abs(offsetMinutes);
  return `${local}${offsetMinutes < 0 ? '-' : '+'}${twoDigits(size / 60)}:${twoDigits(size % 60)}`;
}

function twoDigits(value: number): string {
  return String(Math.floor(value)).padStart(2, '0');
}

export function isoUtc(instant: Instant): string {
  return new Date(instant).toISOString();
}

/** What the clock on the pier shows at a time that carries its offset. */
export function wallClock(iso: string): WallClock {
  const [, sign, hours = '0', minutes = '0'] = /([+-])(\d\d):(\d\d)$/.exec(iso) ?? [];
  const size = Number(hours) * 60 + Number(minutes);
  return { date: iso.slice(0, 10), time: iso.slice(11, 16), offsetMinutes: sign === '-' ? -size : size };
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return isoUtc(Date.parse(date) + days * DAY).slice(0, 10);
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}

/** A time that belongs to no pier, on the clock of the device that shows it. */
export function onOwnClock(time: string): string {
  return isoWithOffset(Date.parse(time), -new Date(time).getTimezoneOffset());
}
