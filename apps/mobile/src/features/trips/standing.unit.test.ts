import { HOUR, isoWithOffset, MINUTE } from '@river-ferry/domain/time';
import { expect, test } from 'vitest';
import { standingsOf } from './standing.ts';

const DEPARTS = Date.parse('2027-06-02T08:00:00+03:00');
const ARRIVES = DEPARTS + HOUR;
const BEFORE = DEPARTS - 5 * HOUR;
const at = (instant) => isoWithOffset(instant, 180);

function booking({ status = 'paid', trip = 'scheduled', tickets = ['valid'], payments = [], to = {} } = {}) {
  return {
    status,
    heldUntil: at(BEFORE + 15 * MINUTE),
    tickets: tickets.map((state) => ({ status: state })),
    payments: payments.map((state) => ({ status: state })),
    trip: {
      status: trip,
      from: { departAt: at(DEPARTS), dropped: false },
      to: { arriveAt: at(ARRIVES), arrivedAt: null, dropped: false, ...to },
    },
  };
}

const REFUNDED = { status: 'refunded', tickets: ['refunded'] };

test.each([
  ['a live hold', { status: 'held' }, BEFORE, ['held', true]],
  ['a hold at its last instant', { status: 'held' }, BEFORE + 15 * MINUTE, undefined],
  ['a late payment that went back', { status: 'expired', payments: ['succeeded'] }, BEFORE, ['unpaid', false]],
  ['a ticket for a vessel running late unannounced', {}, ARRIVES + HOUR, ['booked', true]],
  ['a party that is half aboard', { tickets: ['used', 'valid'] }, DEPARTS, ['booked', true]],
  ['a party aboard', { tickets: ['used', 'refunded'], status: 'partly_refunded' }, DEPARTS, ['aboard', true]],
  ['an arrival that the crew marked', { to: { arrivedAt: at(ARRIVES) } }, ARRIVES, ['completed', false]],
  ['an arrival that nobody marked', {}, ARRIVES + 2 * HOUR, ['completed', false]],
  ['a returned ticket', REFUNDED, BEFORE, ['returned', false]],
  ['a cancellation, before its hour', { ...REFUNDED, trip: 'cancelled' }, BEFORE, ['cancelled', true]],
  ['a dropped stop, after its hour', { ...REFUNDED, to: { dropped: true } }, DEPARTS, ['cancelled', false]],
  [
    'a trip cut short past our stop',
    { trip: 'cancelled', to: { arrivedAt: at(ARRIVES) } },
    ARRIVES,
    ['completed', false],
  ],
])('%s', (_, facts, now, expected) => {
  const [standing] = standingsOf([booking(facts)], now);
  expect(standing && [standing.phase, standing.isUpcoming]).toEqual(expected);
});
