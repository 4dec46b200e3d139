import fc from 'fast-check';
import { expect, test } from 'vitest';
import { headcountAt, verdictOn } from './boarding.ts';
import { currentStop, MARKS, nextMark, withMark } from './marks.ts';

test.each([
  [null, 0, 'unknown'],
  [{ tripId: 'other', from: 0, status: 'refunded' }, 0, 'wrong_trip'],
  [{ tripId: 'trip', from: 1, status: 'refunded' }, 0, 'returned'],
  [{ tripId: 'trip', from: 1, status: 'used' }, 0, 'already_used'],
  [{ tripId: 'trip', from: 1, status: 'valid' }, 0, 'wrong_stop'],
  [{ tripId: 'trip', from: 1, status: 'valid' }, 1, 'accepted'],
  [{ tripId: 'trip', from: 1, status: 'valid' }, undefined, 'accepted'],
])('%j at stop %s is %s', (ticket, stop, verdict) => {
  expect(verdictOn(ticket, { tripId: 'trip', stop })).toBe(verdict);
});

test('the count leaves out no-shows and returns, and takes in whoever is really aboard', () => {
  const ticket = (from, to, status, usedAt = status === 'used' ? 1 : null) => ({ from, to, status, usedAt });
  const tickets = [
    ticket(0, 1, 'used'),
    ticket(0, 3, 'used'),
    ticket(0, 3, 'valid'),
    ticket(1, 2, 'valid'),
    ticket(1, 3, 'refunded'),
    ticket(1, 3, 'refunded', 1),
    ticket(2, 3, 'used'),
  ];
  expect(headcountAt(tickets, 1)).toEqual({ boarding: 2, boarded: 1, alighting: 1, expected: 4, aboard: 3 });
  expect(headcountAt(tickets, 0, 1)).toEqual({ boarding: 3, boarded: 2, alighting: 0, expected: 2, aboard: 2 });
  expect(headcountAt(tickets, 3, 1)).toMatchObject({ alighting: 3, expected: 0 });
});

const voyage = (...dropped) => ({
  status: 'scheduled',
  stops: dropped.map((each) => ({ arrivedAt: null, departedAt: null, dropped: each })),
});

test('the next mark leads through every served stop to the end', () => {
  let trip = voyage(true, false, true, false, false, true);
  const steps = [];
  for (let mark = nextMark(trip); mark; mark = nextMark(trip)) {
    trip = withMark(trip, mark, steps.length);
    steps.push(`${mark.stop} ${mark.mark}: ${trip.status}`);
  }
  expect(steps).toEqual([
    '1 boarding: boarding',
    '1 departed: departed',
    '3 arrived: departed',
    '3 departed: departed',
    '4 arrived: arrived',
  ]);
});

test('marks in any order never send the vessel back, and a repeat changes nothing', () => {
  const marks = fc.array(fc.record({ stop: fc.nat(3), mark: fc.constantFrom(...MARKS) }));
  const order = ['scheduled', 'boarding', 'departed', 'arrived'];
  const holds = fc.property(marks, (sent) => {
    let trip = voyage(false, false, false, false);
    for (const [at, mark] of sent.entries()) {
      const after = withMark(trip, mark, at) ?? trip;
      expect(currentStop(after)).toBeGreaterThanOrEqual(currentStop(trip));
      expect(order.indexOf(after.status)).toBeGreaterThanOrEqual(order.indexOf(trip.status));
      expect(withMark(after, mark, at + 1)).toBeNull();
      trip = after;
    }
  });
  fc.assert(holds, { seed: 1 });
});
