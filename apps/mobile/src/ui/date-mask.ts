import type { CalendarDate } from '@river-ferry/domain/time';

const ISO_DATE = /^(\d{4})-(\d\d)-(\d\d)$/;

/** Shapes digits into DD.MM.YYYY as they are typed, and a pasted or stored `YYYY-MM-DD` too. */
export function maskDate(typed: string): string {
  const [day = '', month, ...year] = typed.trim().replace(ISO_DATE, '$3.$2.$1').split(/\D+/);
  // Only the last part spills over into the next, so that editing the middle of a date shifts nothing.
  if (month === undefined) return day.length > 2 ? maskDate(`${day.slice(0, 2)}.${day.slice(2)}`) : day;
  if (year.length === 0 && month.length > 2) return maskDate(`${day}.${month.slice(0, 2)}.${month.slice(2)}`);
  const parts = [day.slice(0, 2), month.slice(0, 2)];
  return [...parts, ...(year.length > 0 ? [year.join('').slice(0, 4)] : [])].join('.');
}

/** `YYYY-MM-DD` once all three parts are there; until then the text itself, which no date schema accepts. */
export function unmaskDate(masked: string): CalendarDate | string {
  const [, day, month, year] = /^(\d\d?)\.(\d\d?)\.(\d{4})$/.exec(masked) ?? [];
  return day && month ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` : masked;
}
