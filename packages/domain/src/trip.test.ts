import { expect, test } from 'vitest';
import { HOUR, isoWithOffset, MINUTE, wallClock } from './time.ts';
import { canCarry, directLegs, isOnSale, leavesAt, plannedStop, servedEnds, statusByClock } from './trip.ts';

const stopsAt = (piers, changes = {}) =>
  [...piers].map((pierId, index) => ({ ...plannedStop({ pierId }, index * HOUR, index * HOUR), ...changes[index] }));

test('a vessel leaves at its time plus the delay, or at the first mark that proves it gone', () => {
  expect(leavesAt(stopsAt('ABC', { 1: { delayMin: 20 } }), 1)).toBe(80 * MINUTE);
  expect(leavesAt(stopsAt('ABC', { 1: { delayMin: 20, departedAt: 70 * MINUTE } }), 1)).toBe(70 * MINUTE);
  expect(leavesAt(stopsAt('ABC', { 2: { arrivedAt: 50 * MINUTE } }), 1)).toBe(50 * MINUTE);
  expect(leavesAt(stopsAt('ABC', { 1: { arrivedAt: 50 * MINUTE } }), 1)).toBe(HOUR);
});

test('sales close at that instant, and later stops stay open', () => {
  const trip = { status: 'departed', stops: stopsAt('ABCD') };
  expect([HOUR - 1, HOUR].map((now) => isOnSale(trip, { from: 1, to: 3 }, now))).toEqual([true, false]);
  expect(isOnSale(trip, { from: 2, to: 3 }, HOUR)).toBe(true);
});

test('a dropped stop strands those who start or end there, not those who pass it', () => {
  const trip = { status: 'scheduled', stops: stopsAt('ABC', { 1: { dropped: true } }) };
  expect(
    [
      [0, 1],
      [1, 2],
      [0, 2],
    ].map(([from, to]) => canCarry(trip, { from, to })),
  ).toEqual([false, false, true]);
});

test('a cancellation spares those already delivered', () => {
  const trip = { status: 'cancelled', stops: stopsAt('ABC', { 1: { arrivedAt: HOUR } }) };
  expect([1, 2].map((to) => canCarry(trip, { from: 0, to }))).toEqual([true, false]);
});

test('a loop sells each pair by its shortest way', () => {
  const stops = stopsAt('ABAC');
  const every = stops.flatMap((_, from) => stops.map((_, to) => ({ from, to })).filter(({ to }) => to > from));
  expect(directLegs(stops, every).map(({ from, to }) => `${from}${to}`)).toEqual(['01', '12', '13', '23']);
});

test.each([240, -210, 0])('a time written at offset %i reads back', (offset) => {
  const instant = Date.parse('2027-06-01T21:30:00Z');
  const iso = isoWithOffset(instant, offset);
  expect([Date.parse(iso), wallClock(iso).offsetMinutes]).toEqual([instant, offset]);
});

test('a voyage is named by the stops that it still serves', () => {
  const calls = [true, false, true, false, true].map((dropped, index) => ({ dropped, index }));
  expect(servedEnds(calls).map(({ index }) => index)).toEqual([1, 3]);
});

test.each([
  ['scheduled', 99, 'scheduled'],
  ['scheduled', 100, 'due_out'],
  ['boarding', 100, 'boarding'],
  ['departed', 199, 'departed'],
  ['scheduled', 200, 'due_in'],
  ['departed', 200, 'due_in'],
  ['arrived', 200, 'arrived'],
  ['cancelled', 200, 'cancelled'],
])('a voyage marked %s reads at %i as %s', (status, now, expected) => {
  expect(statusByClock(status, { departAt: 100, arriveAt: 200 }, now)).toBe(expected);
});
