import fc from 'fast-check';
import { expect, it } from 'vitest';
import { nextPeriodStart, PERIODS, periodStart, periodsUpTo, takingsOf } from './earnings.ts';
import { addDays } from './time.ts';

it('starts weeks on Monday, also across a new year', () => {
  expect(periodStart('week', '2027-01-03')).toBe('2026-12-28');
  expect(periodStart('week', '2027-01-04')).toBe('2027-01-04');
  expect(periodsUpTo('month', '2028-03-31', 4)).toEqual(['2027-12-01', '2028-01-01', '2028-02-01', '2028-03-01']);
});

it('leaves no day out of the periods and puts none in two', () => {
  const anyDay = fc.integer({ min: 0, max: 3000 }).map((days) => addDays('2026-01-01', days));
  fc.assert(
    fc.property(fc.constantFrom(...PERIODS), anyDay, (period, day) => {
      const [previous, current] = periodsUpTo(period, day, 2);
      expect(nextPeriodStart(period, previous)).toBe(current);
      expect(current <= day && day < nextPeriodStart(period, day)).toBe(true);
    }),
    { seed: 1 },
  );
});

it('rounds the commission half up, and takes none from a waived fare', () => {
  expect(takingsOf(12_345, 50)).toEqual({ gross: 12_345, commission: 6173, net: 6172 });
  expect(takingsOf(12_345, 50, 'waived')).toEqual({ gross: 0, commission: 0, net: 0 });
});
