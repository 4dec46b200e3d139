import { afterEach, expect, test, vi } from 'vitest';
import { formats } from './format.ts';
import { HOUR, MINUTE, SECOND } from './time.ts';

const { en, ru } = formats;
const spaced = (text) => text.replaceAll('\u00A0', ' ');

afterEach(() => vi.unstubAllEnvs());

test('money shows roubles, and kopecks only when there are some', () => {
  expect([125_000, 6173, 5, 0, -49_500, 123_456_700].map(ru.money).map(spaced)).toEqual([
    '1 250 ₽',
    '61,73 ₽',
    '0,05 ₽',
    '0 ₽',
    '−495 ₽',
    '1 234 567 ₽',
  ]);
  expect(spaced(en.money(6173))).toBe('61.73 ₽');
});

test.each(['Asia/Novosibirsk', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'a phone set to %s shows the clock face and the day of the pier',
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect(en.dateTime('2027-08-17T00:50:00+04:00')).toBe('Tue, 17 Aug, 00:50');
    expect(ru.dateTime('2027-06-01T23:59:00+03:00')).toBe('вт, 1 июн., 23:59');
    expect(ru.date('1990-02-01', 'full')).toBe('1 февраля 1990');
  },
);

test('a zone is named by its offset', () => {
  const times = ['2027-06-01T12:00:00+04:00', '2025-07-15T08:00:00-04:00', '2027-06-01T12:00:00+05:30'];
  expect(times.map(en.zone)).toEqual(['UTC+4', 'UTC−4', 'UTC+5:30']);
});

test('spans of time', () => {
  expect([0, 59.6 * MINUTE, 250 * MINUTE, 26 * HOUR].map(ru.duration).map(spaced)).toEqual([
    '0 мин',
    '1 ч',
    '4 ч 10 мин',
    '1 д 2 ч',
  ]);
  expect([200, 61 * SECOND, 61 * MINUTE].map(en.wait).map(spaced)).toEqual(['1 s', '2 min', '2 h']);
  expect([15 * MINUTE, 59_001, -5].map(en.countdown)).toEqual(['15:00', '1:00', '0:00']);
  expect([59 * SECOND, 119 * MINUTE].map(en.age).map(spaced)).toEqual(['just now', '1 h ago']);
});

test('distances', () => {
  expect([854, 996, 3240, 14_600].map(ru.distance).map(spaced)).toEqual(['850 м', '1,0 км', '3,2 км', '15 км']);
});
