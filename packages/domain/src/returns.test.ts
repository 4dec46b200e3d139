import fc from 'fast-check';
import { expect, test } from 'vitest';
import { percentOf } from './money.ts';
import { describeReturnRule } from './return-words.ts';
import { quoteReturn } from './returns.ts';
import { HOUR, SECOND } from './time.ts';

const rule = [
  { hoursBefore: 2, refundPct: 50 },
  { hoursBefore: 0, refundPct: 0 },
  { hoursBefore: 24, refundPct: 90 },
];
const quote = (left, ticket = {}) =>
  quoteReturn({ status: 'valid', fare: 12_345, isLapChild: false, rule, leavesAt: left, delayMin: 0, ...ticket }, 0);

test.each([
  [24 * HOUR, { refundPct: 90, refund: 11_111, obstacle: null }],
  [24 * HOUR - SECOND, { refundPct: 50, refund: 6173, obstacle: null }],
  [2 * HOUR, { refundPct: 50 }],
  [2 * HOUR - 1, { refundPct: 0, refund: 0, obstacle: 'too_late' }],
  [0, { refund: 0, obstacle: 'departed' }],
])('with %i ms left, whatever the order of the rows', (left, expected) => {
  expect(quote(left)).toMatchObject(expected);
});

test('no matching row gives nothing', () => {
  expect(quote(HOUR, { rule: [{ hoursBefore: 2, refundPct: 100 }] }).obstacle).toBe('too_late');
});

test("an hour's delay or an earlier departure gives everything back until the vessel leaves", () => {
  expect([59, 60, -1].map((delayMin) => quote(HOUR, { delayMin }).refundPct)).toEqual([0, 100, 100]);
  expect(quote(0, { delayMin: 60 }).obstacle).toBe('departed');
});

test("used, returned and lap tickets can't be returned", () => {
  const tickets = [{ status: 'used' }, { status: 'refunded' }, { isLapChild: true }];
  expect(tickets.map((ticket) => quote(30 * HOUR, ticket).obstacle)).toEqual(['used', 'already_returned', 'lap_child']);
});

test('a percentage is the nearest kopeck, half going up', () => {
  const nearest = fc.property(fc.nat(600_000_000), fc.nat(100), (amount, percent) => {
    const error = percentOf(amount, percent) * 100 - amount * percent;
    return error > -50 && error <= 50;
  });
  fc.assert(nearest, { seed: 1 });
});

test('a rule reads in plain words', () => {
  expect(describeReturnRule(rule, 'en')).toEqual([
    'Until 24 h before departure: 90 % refunded',
    'Until 2 h before departure: 50 % refunded',
    'Later: no refund',
  ]);
  expect(describeReturnRule([{ hoursBefore: 0, refundPct: 100 }], 'ru')).toEqual(['До отправления: полный возврат']);
  expect(describeReturnRule([], 'en')).toEqual(['No refund on return']);
});

test('a return is a sum that the provider can send, leaves one that it can keep, and never costs the passenger', () => {
  const sendable = fc.property(
    fc.integer({ min: 100, max: 30_000 }),
    fc.integer({ min: 1, max: 100 }),
    (fare, refundPct) => {
      const { refund } = quote(HOUR, { fare, rule: [{ hoursBefore: 0, refundPct }] });
      const extra = refund - percentOf(fare, refundPct);
      return refund >= 100 && (refund === fare || fare - refund >= 100) && extra >= 0 && extra < 200;
    },
  );
  fc.assert(sendable, { seed: 1, numRuns: 2000 });
});
