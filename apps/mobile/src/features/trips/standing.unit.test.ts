import { HOUR, isoWithOffset, MINUTE } from '@river-ferry/domain/time';
import { expect, test } from 'vitest';
import { amountOf, standingsOf } from './standing.ts';

const DEPARTS = Date.parse('2027-06-02T08:00:00+03:00');
const ARRIVES = DEPARTS + HOUR;
const BEFORE = DEPARTS - 5 * HOUR;
const at = (instant) => isoWithOffset(instant, 180);

function booking({ status = 'paid', trip = 'scheduled', tickets = ['valid'], payments = [], to = {}, ...rest } = {}) {
  const isUnpaid = ['held', 'expired', 'failed'].includes(status);
  return {
    ...rest,
    status,
    heldUntil: at(BEFORE + 15 * MINUTE),
    tickets: (isUnpaid ? [] : tickets).map((state) => (typeof state === 'string' ? { status: state } : state)),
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
  ['a hold at its last instant', { status: 'held' }, BEFORE + 15 * MINUTE, ['ended', true]],
  ['a hold that lapsed after Pay', { status: 'expired', payments: ['pending'] }, ARRIVES, ['ended', true]],
  ['a hold whose end was read', { status: 'failed', isEndRead: true }, BEFORE, undefined],
  [
    'a changed date',
    { ...REFUNDED, tickets: [{ status: 'refunded', changedTo: 'new' }], trip: 'cancelled' },
    BEFORE,
    ['changed', false],
  ],
  [
    'a late payment that went back',
    { status: 'expired', payments: ['succeeded'], isEndRead: true },
    BEFORE,
    ['unpaid', false],
  ],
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

test('a change of date is not offered for payment once its old ticket is returned', () => {
  const old = booking({ ...REFUNDED, id: 'old', tickets: [{ id: 'ticket', status: 'refunded', changedTo: null }] });
  const change = booking({ id: 'new', status: 'held', exchange: { bookingId: 'old', ticketIds: ['ticket'] } });
  expect(standingsOf([change, old], BEFORE).map(({ phase }) => phase)).toEqual(['ended', 'returned']);
});

test('a card shows what still stands, or the refund when nothing does', () => {
  const [kept, gone] = ['valid', 'refunded'].map((status) => ({ status, fare: 550 }));
  const of = (tickets, refunds) => amountOf({ total: 1100, tickets, refunds: refunds.map((amount) => ({ amount })) });
  expect([of([], []), of([kept, gone], [495]), of([gone, gone], [495, 275])]).toEqual([
    { amount: 1100, isRefund: false },
    { amount: 550, isRefund: false },
    { amount: 770, isRefund: true },
  ]);
});

test('a lapsed hold leaves the list once its trip is booked again', () => {
  const all = [booking({ status: 'expired' }), booking({ createdAt: at(BEFORE + HOUR) })];
  expect(standingsOf(all, BEFORE + HOUR).map(({ phase }) => phase)).toEqual(['booked']);
});
