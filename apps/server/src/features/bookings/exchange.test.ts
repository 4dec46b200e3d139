import { scanTicket } from '@river-ferry/contract/boarding';
import { releaseHold, returnTicket } from '@river-ferry/contract/bookings';
import { HOUR, MINUTE } from '@river-ferry/domain/time';
import { expect, test } from 'vitest';
import {
  act,
  addPerson,
  addVoyage,
  adult,
  alterTrip,
  balances,
  buy,
  childDocument,
  createWorld,
  hold,
  holdChange,
  mailTo,
  pay,
  refetch,
  startPaying,
} from '../../testing/index.ts';
import { findFaults } from '../checks/index.ts';

const FREE = { adult: 0, child: 0, concession: 0 };

/** A 550 ₽ ticket that brings back 90 % until 24 h before it leaves, and a later voyage to change to. */
async function scene({ first = {}, second = {}, party = () => 1 } = {}) {
  const world = await createWorld();
  const person = await addPerson(world);
  const voyage = await addVoyage(world, first);
  const later = await addVoyage(world, { stops: voyage.piers, departsIn: 78 * HOUR, ...second });
  const old = await buy(world, person, voyage, { travellers: party(world) });
  const change = (terms = {}, to = later) => holdChange(world, person, old, to, { refund: 49_500, ...terms });
  async function outcome(booking) {
    await world.settle();
    expect(await world.app.read(findFaults)).toEqual([]);
    const { ledger, bank } = await balances(world);
    expect(ledger).toBe(bank);
    const sum = ({ status, refunds }) => [status, ...refunds.map(({ reason, amount }) => `${reason} ${amount}`)];
    return { old: sum(await refetch(person, old)), new: sum(await refetch(person, booking)) };
  }
  return { world, person, voyage, later, old, change, outcome };
}

test('the old ticket stands until the new one is paid, and then goes back under its rule', async () => {
  const { world, person, old, change, outcome } = await scene();
  const held = await change({ tickets: [{ ticketId: old.tickets[0].id, placeId: '2B' }] });
  expect(held).toMatchObject({ total: 55_000, placeIds: ['2B'], exchange: { bookingId: old.id, refund: 49_500 } });
  expect(await outcome(held)).toEqual({ old: ['paid'], new: ['held'] });

  await pay(world, person, held);
  expect(await outcome(held)).toEqual({ old: ['refunded', 'returned 49500'], new: ['paid'] });
});

test('one of a party moves with their lap child, and their documents come along', async () => {
  const party = (world) => [adult(world), adult(world, { lapChild: { document: childDocument(world, '2025-01-01') } })];
  const { world, person, later, old, change } = await scene({ party });
  const terms = { tickets: [{ ticketId: old.tickets[1].id }] };
  const held = await change(terms);
  await expect(change(terms)).rejects.toMatchObject({ code: 'document_in_use', facts: { bookingId: held.id } });

  const { tickets, voyageId } = await pay(world, person, await change({ ...terms, replaces: held.id }));
  expect(voyageId).toBe(later.id);
  expect(tickets.map(({ fullName, lapOf }) => [fullName, lapOf])).toEqual([
    ['Test Traveller', null],
    ['Test Child', tickets[0].id],
  ]);
  expect((await refetch(person, old)).tickets.map(({ status }) => status)).toEqual(['valid', 'refunded', 'refunded']);
});

test('a child who has outgrown the lap by the new date is refused', async () => {
  const party = (world) => [adult(world, { lapChild: { document: childDocument(world, '2021-06-03') } })];
  const { change } = await scene({ party });
  await expect(change()).rejects.toMatchObject({ code: 'too_old_for_lap', facts: { traveller: 0, isLapChild: true } });
});

test('the promised refund holds for as long as the hold, although the rule has moved on', async () => {
  const { world, person, change, outcome } = await scene({ first: { departsIn: 24 * HOUR + MINUTE } });
  const held = await change();
  await world.advance(15 * MINUTE - 1);
  await pay(world, person, held);
  expect(await outcome(held)).toEqual({ old: ['refunded', 'returned 49500'], new: ['paid'] });
});

test('a delay that allows a full return improves on the promise', async () => {
  const { world, person, voyage, change, outcome } = await scene();
  const held = await change();
  await alterTrip(world, voyage, ({ stops }) => ({ stops: stops.map((stop) => ({ ...stop, delayMin: 60 })) }));
  await pay(world, person, held);
  expect(await outcome(held)).toEqual({ old: ['refunded', 'returned 55000'], new: ['paid'] });
});

test('the hold ends when the old vessel leaves', async () => {
  const returnRule = [{ hoursBefore: 0, refundPct: 90 }];
  const { voyage, change } = await scene({ first: { departsIn: 5 * MINUTE, returnRule } });
  expect(Date.parse((await change()).heldUntil)).toBe(voyage.departAt);
});

test.each([
  ['the same terms', 30 * HOUR, false, { old: ['refunded', 'returned 49500'], new: ['paid'] }],
  ['worse terms', 24 * HOUR + MINUTE, false, { old: ['paid'], new: ['expired', 'exchange_failed 55000'] }],
  ['a place that is gone', 30 * HOUR, true, { old: ['paid'], new: ['expired', 'places_gone 55000'] }],
])('a late payment meets %s', async (_, departsIn, isTaken, expected) => {
  const { world, person, later, change, outcome } = await scene({ first: { departsIn } });
  const held = await change();
  const payment = await startPaying(world, person, held);
  await world.advance(15 * MINUTE);
  if (isTaken) await hold(world, await addPerson(world), later, { placeIds: held.placeIds });
  await world.bank.decide(payment.id, 'succeeded');
  expect(await outcome(held)).toEqual(expected);
});

test.each([
  [
    'returned',
    ({ world, person, old }) =>
      person.api(returnTicket, { params: old.tickets[0], body: { clientId: world.random.uuid(), refund: 49_500 } }),
    ['refunded', 'returned 49500'],
  ],
  [
    'cancelled',
    ({ world, voyage }) => alterTrip(world, voyage, () => ({ status: 'cancelled' })),
    ['refunded', 'trip_cancelled 55000'],
  ],
  [
    'used',
    async ({ world, voyage, old }) =>
      act(world, await addPerson(world, { crewOf: voyage.vesselId }), scanTicket, {
        tripId: voyage.id,
        code: old.tickets[0].code,
      }),
    ['paid'],
  ],
])('if the old ticket is %s meanwhile, the new payment goes back in full', async (_, spoil, expectedOld) => {
  const given = await scene({ second: { seats: 1 } });
  const { world, person, later, change, outcome } = given;
  const held = await change();
  const payment = await startPaying(world, person, held);
  await spoil(given);
  await expect(startPaying(world, person, held, 'card')).rejects.toMatchObject({ code: 'exchange_ended' });

  await world.bank.decide(payment.id, 'succeeded');
  expect(await outcome(held)).toEqual({ old: expectedOld, new: ['failed', 'exchange_failed 55000'] });
  expect((await mailTo(world, person.email)).map(({ text }) => text).join()).toContain('could no longer be changed');
  expect((await hold(world, await addPerson(world), later)).placeIds).toEqual(held.placeIds);
});

test('paying twice returns the old ticket once', async () => {
  const { world, person, change, outcome } = await scene();
  const held = await change();
  const attempts = [await startPaying(world, person, held), await startPaying(world, person, held, 'card')];
  for (const { id } of attempts) await world.bank.decide(id, 'succeeded');
  expect(await outcome(held)).toEqual({ old: ['refunded', 'returned 49500'], new: ['paid', 'paid_twice 55000'] });
});

test('giving up the hold leaves the old ticket as it was', async () => {
  const { world, person, change, outcome } = await scene();
  const held = await change();
  await person.api(releaseHold, { params: held, body: { clientId: world.random.uuid() } });
  expect(await outcome(held)).toEqual({ old: ['paid'], new: ['failed'] });
});

test('a change to a free voyage is made at once, and once', async () => {
  const { world, change, outcome } = await scene({ second: { prices: FREE } });
  const clientId = world.random.uuid();
  const changed = await change({ clientId });
  expect(await change({ clientId })).toEqual(changed);
  expect(await outcome(changed)).toEqual({ old: ['refunded', 'returned 49500'], new: ['paid'] });
});

test('a change is refused on terms that were not shown, or with tickets that are not the caller’s to give', async () => {
  const { world, person, voyage, later, old, change } = await scene();
  const stranger = await addPerson(world);
  const theirs = await buy(world, stranger, voyage);
  const ticketId = old.tickets[0].id;
  const refusalOf = (request) => request.catch(({ code }) => code);

  expect(await refusalOf(change({ refund: 55_000 }))).toBe('refund_changed');
  expect(await refusalOf(change({}, voyage))).toBe('not_exchangeable');
  expect(await refusalOf(change({ tickets: [{ ticketId }, { ticketId }], refund: 99_000 }))).toBe('invalid_request');
  expect(await refusalOf(change({ tickets: [{ ticketId: theirs.tickets[0].id }] }))).toBe('not_found');
  expect(await refusalOf(holdChange(world, person, theirs, later, { refund: 49_500 }))).toBe('not_found');
  await world.advance(29 * HOUR);
  await expect(change({ refund: 0 })).rejects.toMatchObject({
    code: 'not_returnable',
    facts: { obstacle: 'too_late' },
  });
});
