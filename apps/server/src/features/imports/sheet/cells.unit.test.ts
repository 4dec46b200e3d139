import { MAX_PRICE } from '@river-ferry/domain/money';
import { DAY } from '@river-ferry/domain/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isoDay } from '../days.ts';
import { readDate, readFare, readTime } from './cells.ts';

const SEEDED = { seed: 20270601, numRuns: 300 };
const two = (value: number) => String(value).padStart(2, '0');
/** What the workbook reader makes of Excel's serial number. */
const excelCell = (serial: number) => new Date(Math.floor((serial - 25_569) * DAY));

test('a date reads the same however it is written', () => {
  const dates = fc.integer({ min: Date.parse('2000-01-01') / DAY, max: Date.parse('2099-12-31') / DAY });
  fc.assert(
    fc.property(dates, (value) => {
      const [year = '', month, day] = isoDay(value).split('-');
      const worded = (locale: string, dateStyle: 'full' | 'long' | 'medium') =>
        new Intl.DateTimeFormat(locale, { dateStyle, timeZone: 'UTC' }).format(value * DAY);
      for (const cell of [
        `${day}.${month}.${year}`,
        `${Number(day)}.${Number(month)}.${year.slice(2)}`,
        ` ${day}/${month}/${year} `,
        `${day}.${month}.${year} 0:00`,
        `${year}-${month}-${day}`,
        `${year}-${month}-${day}T00:00:00`,
        ...['ru', 'en-GB', 'en-US'].flatMap((locale) =>
          (['full', 'long', 'medium'] as const).map((style) => worded(locale, style)),
        ),
        `${new Intl.DateTimeFormat('ru', { weekday: 'short', timeZone: 'UTC' }).format(value * DAY)} ${day}.${month}.${year}`,
        value + 25_569,
        excelCell(value + 25_569),
      ]) {
        expect(readDate(cell), String(cell)).toEqual({ value });
      }
    }),
    SEEDED,
  );
});

test('a time reads the same however it is written', () => {
  fc.assert(
    fc.property(fc.nat(23), fc.nat(59), (hours, minutes) => {
      const seconds = hours * 3600 + minutes * 60;
      for (const cell of [
        `${hours}:${two(minutes)}`,
        `${two(hours)}:${two(minutes)}:00`,
        `${two(hours)}.${two(minutes)}`,
        `${hours % 12 || 12}:${two(minutes)} ${hours < 12 ? 'AM' : 'PM'}`,
        // Every 72 minutes until 14:24 the fraction is short enough to have been typed as a time, which is tried below.
        ...(seconds > 0 && seconds < 0.6 * 86_400 && seconds % (72 * 60) === 0 ? [] : [seconds / 86_400]),
        excelCell(seconds / 86_400),
        excelCell(seconds / 86_400 + 1462),
      ]) {
        expect(readTime(cell), String(cell)).toEqual({ value: { seconds } });
      }
    }),
    SEEDED,
  );
});

test('a fare reads as the same kopecks however it is written', () => {
  fc.assert(
    fc.property(fc.nat(MAX_PRICE), (value) => {
      const roubles = value / 100;
      for (const cell of [
        roubles,
        String(roubles),
        String(roubles).replace('.', ','),
        `${roubles.toFixed(2)} руб.`,
        roubles.toLocaleString('ru', { style: 'currency', currency: 'RUB' }),
        roubles.toLocaleString('en', { style: 'currency', currency: 'RUB' }),
        roubles.toLocaleString('de', { minimumFractionDigits: 2 }),
      ]) {
        expect(readFare(cell), String(cell)).toEqual({ value });
      }
    }),
    SEEDED,
  );
});

test('whatever is typed gives a sound value or a problem', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'0123456789.,:-/ ₽e'), maxLength: 12 });
  fc.assert(
    fc.property(
      fc.oneof(typed, fc.string({ unit: 'binary' }), fc.constant('1\ud800'), fc.double(), fc.date(), fc.boolean()),
      (cell) => {
        for (const reading of [readDate(cell), readFare(cell), readTime(cell)]) {
          if ('problem' in reading) continue;
          const value = typeof reading.value === 'number' ? reading.value : reading.value.seconds;
          expect(Number.isInteger(value) && value >= 0).toBe(true);
        }
      },
    ),
    { ...SEEDED, numRuns: 3000 },
  );
});

test.each([
  [readDate, '06/13/2027', 'month_first'],
  [readDate, '31.06.2027', 'bad_date'],
  [readDate, 'Wed, 06/01/2028', 'bad_date'],
  [readDate, '01.06', 'bad_date'],
  [readDate, 1.06, 'bad_date'],
  [readTime, 8.3, 'number_for_time'],
  [readTime, 0.3, 'number_for_time'],
  [readTime, 0.25, 'number_for_time'],
  [readTime, 0.5, 'number_for_time'],
  [readTime, 0.45, 'number_for_time'],
  [readTime, '800', 'number_for_time'],
  [readTime, '0.25', 'number_for_time'],
  [readTime, '25:00', 'bad_time'],
  [readTime, '8:00-9:00', 'bad_time'],
  [readTime, excelCell(8.3), 'bad_time'],
  [readFare, '1,250', 'ambiguous_fare'],
  [readFare, '1.250 ₽', 'ambiguous_fare'],
  [readFare, '12 50', 'bad_fare'],
  [readFare, '-500', 'bad_fare'],
  [readFare, '$15', 'bad_fare'],
  [readFare, 12.345, 'bad_fare'],
  [readFare, excelCell(46_539), 'bad_fare'],
  [readFare, '9000000', 'fare_too_high'],
])('case %#: a cell that could be misread is a problem', (reader, cell, problem) => {
  expect(reader(cell)).toEqual({ problem });
});
