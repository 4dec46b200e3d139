import { type RoublesProblem, readRoubles } from '@river-ferry/domain/roubles';
import { DAY } from '@river-ferry/domain/time';
import { dayNumber } from '../days.ts';

/** A cell as CSV or Excel gives it. Excel's dates and times come as a Date whose UTC fields are what the cell shows. */
export type Cell = string | number | boolean | Date | null | undefined;

export type CellProblem = 'bad_date' | 'month_first' | 'bad_time' | 'number_for_time' | RoublesProblem;
export type Reading<T> = { value: T } | { problem: CellProblem };

/** A time of day, and its day when the cell names one too. */
export interface ClockTime {
  seconds: number;
  day?: number;
}

const EXCEL_DAY_ZERO = -25_569;
const MAC_DAY_ZERO = -24_107;
const YEAR_2000 = 10_957;
const YEAR_2100 = 47_482;

/** Excel keeps time as a fraction of a day, so 08:00 may arrive a millisecond short. */
const wholeSeconds = (cell: Date): number => Math.round(cell.getTime() / 1000) * 1000;

export function cellText(cell: Cell): string {
  if (cell instanceof Date) {
    if (Number.isNaN(cell.getTime())) return '#';
    const [date = '', time = ''] = new Date(wholeSeconds(cell)).toISOString().split(/[T.]/);
    // A bare time falls on the first day of Excel's calendar.
    if (date < '1905') return time;
    return time === '00:00:00' ? date : `${date} ${time}`;
  }
  return String(cell ?? '')
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

const MONTHS = ['ru', 'en'].flatMap((language) =>
  [{ day: 'numeric' } as const, {}].flatMap((context) => {
    // Russian months take another form after a day's number.
    const format = new Intl.DateTimeFormat(language, { ...context, month: 'long', timeZone: 'UTC' });
    return Array.from({ length: 12 }, (_, index) => ({
      month: index + 1,
      name: format
        .format(Date.UTC(2000, index))
        .replace(/[\d\s]/g, '')
        .toLowerCase(),
    }));
  }),
);

function monthOf(text: string): number {
  if (/^\d+$/.test(text)) return Number(text);
  return MONTHS.find(({ name }) => name.startsWith(text))?.month ?? 0;
}

const DATE_FORMS = [
  /^(?<year>\d{4}) ?([-./]) ?(?<month>\d\d?) ?\2 ?(?<day>\d\d?)$/,
  /^(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<day>\d\d?) ?([-./]) ?(?<month>\d\d?) ?\2 ?(?<year>\d\d|\d{4})$/,
  /^(?<day>\d\d?)[-./ ]+(?<month>\p{L}{3,})[-.,/ ]+(?<year>\d\d|\d{4})$/u,
  /^(?<month>\p{L}{3,})\.? (?<day>\d\d?),? (?<year>\d{4})$/u,
];

/** By name, each weekday's place in the week that 1970 began with. */
const WEEKDAYS = new Map(
  ['ru', 'en'].flatMap((language) =>
    (['long', 'short'] as const).flatMap((weekday) => {
      const format = new Intl.DateTimeFormat(language, { weekday, timeZone: 'UTC' });
      return Array.from({ length: 7 }, (_, day) => [format.format(day * DAY).toLowerCase(), day] as const);
    }),
  ),
);

/** Excel's long date starts with the weekday, which must then be the right one. */
function dateOfText(text: string): Reading<number> {
  const [start = '', word = ''] = /^(\p{L}+)[., ]+/u.exec(text) ?? [];
  const weekday = WEEKDAYS.get(word.toLowerCase());
  if (weekday === undefined) return dateOfParts(text);
  const date = dateOfParts(text.slice(start.length));
  return 'value' in date && date.value % 7 !== weekday ? { problem: 'bad_date' } : date;
}

function dateOfParts(text: string): Reading<number> {
  const bare = text.toLowerCase().replace(/ ?(г|года)?\.?$/, '');
  const parts = DATE_FORMS.map((form) => form.exec(bare)?.groups).find(Boolean);
  if (!parts?.year || !parts.month) return { problem: 'bad_date' };
  const year = Number(parts.year.padStart(4, '20'));
  const [month, day] = [monthOf(parts.month), Number(parts.day)];
  const value = dayNumber(year, month, day);
  if (value !== undefined) return inCentury(value);
  return { problem: dayNumber(year, day, month) === undefined ? 'bad_date' : 'month_first' };
}

const inCentury = (value: number): Reading<number> =>
  value >= YEAR_2000 && value < YEAR_2100 ? { value } : { problem: 'bad_date' };

/** A date as days since 1970. With dots or slashes, the day comes first. */
export function readDate(cell: Cell, countsFrom1904 = false): Reading<number> {
  const isSerial = typeof cell === 'number' && Number.isInteger(cell) && cell < 100_000;
  if (isSerial) return inCentury(cell + (countsFrom1904 ? MAC_DAY_ZERO : EXCEL_DAY_ZERO));
  return dateOfText(cellText(cell).replace(/[T ]0?0:00(:00(\.0+)?)?Z?$/, ''));
}

const TIME_FORM =
  /^(?:(?<date>.{6,})[t ])??(?<hours>\d\d?)(?<mark>[:.-])(?<minutes>[0-5]\d)(?::(?<seconds>[0-5]\d)(?:\.0+)?)?(?: ?(?<half>[ap])\.?m\.?)?$/;

function timeOfCell(instant: number): Reading<ClockTime> {
  if (instant >= YEAR_2000 * DAY) return { value: { seconds: (instant % DAY) / 1000, day: Math.floor(instant / DAY) } };
  const elapsed = instant - (instant >= MAC_DAY_ZERO * DAY ? MAC_DAY_ZERO : EXCEL_DAY_ZERO) * DAY;
  // A formula such as 22:00 + 8:00 shows 6:00 and holds 30 hours, which is the next morning.
  return elapsed >= 0 && elapsed < 2 * DAY ? { value: { seconds: elapsed / 1000 } } : { problem: 'bad_time' };
}

/** Below 1 it is a time cell that lost its format. But 8.3 could be 08:30 or 08:18, and 0.25 could be 00:25 or 06:00. */
function timeOfNumber(cell: number): Reading<ClockTime> {
  const seconds = Math.round((cell * DAY) / 1000);
  const mayBeTyped = /^0\.[0-5]\d?$/.test(String(cell));
  const isFraction = cell >= 0 && cell < 1 && seconds % 60 === 0;
  return isFraction && !mayBeTyped ? { value: { seconds } } : { problem: 'number_for_time' };
}

export function readTime(cell: Cell): Reading<ClockTime> {
  if (typeof cell === 'number') return timeOfNumber(cell);
  if (cell instanceof Date) return timeOfCell(wholeSeconds(cell));
  const parts = TIME_FORM.exec(cellText(cell).toLowerCase())?.groups;
  if (!parts) return { problem: /^\d+([.,]\d+)?$/.test(cellText(cell)) ? 'number_for_time' : 'bad_time' };
  if (parts.hours === '0' && parts.mark === '.') return { problem: 'number_for_time' };
  let hours = Number(parts.hours);
  if (parts.half) {
    if (hours < 1 || hours > 12) return { problem: 'bad_time' };
    hours = (hours % 12) + (parts.half === 'p' ? 12 : 0);
  }
  const seconds = hours * 3600 + Number(parts.minutes) * 60 + Number(parts.seconds ?? 0);
  if (seconds > DAY / 1000) return { problem: 'bad_time' };
  if (!parts.date) return { value: { seconds } };
  const date = dateOfText(parts.date);
  return 'value' in date ? { value: { seconds, day: date.value } } : { problem: 'bad_time' };
}

/** Roubles, as kopecks. */
export function readFare(cell: Cell): Reading<number> {
  if (cell instanceof Date) return { problem: 'bad_fare' };
  if (typeof cell !== 'number') return readRoubles(cellText(cell));
  // A formula's result can be off by a hair: 1250 * 0.7 is 874.9999999999999.
  return readRoubles(cell.toFixed(6));
}
