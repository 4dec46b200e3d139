import { getPassengerList, scanTicket, undoCheckIn } from '@river-ferry/contract/boarding';
import { getReturnQuote, returnTicket } from '@river-ferry/contract/bookings';
import { isoUtc, MINUTE } from '@river-ferry/domain/time';
import { describe, expect, test } from 'vitest';
import {
  act,
  addPerson,
  addVoyage,
  adult,
  buy,
  childDocument,
  createWorld,
  hold,
  refetch,
} from '../../testing/index.ts';
import { onAnotherPhone } from '../../testing/people.ts';
import { attentionItems } from '../attention/tables.ts';
import { tickets } from '../bookings/tables.ts';
import { scans } from './tables.ts';

async function setUp(travellers = (_world) => 1) {
  const world = await createWorld();
  const voyage = await addVoyage(world, { stops: 3 });
  const passenger = await addPerson(world);
  const mate = await addPerson(world, { crewOf: voyage.vesselId });
  const bosun = await addPerson(world, { crewOf: voyage.vesselId });
  const booking = await buy(world, passenger, voyage, { travellers: travellers(world) });
  const [ticket] = booking.tickets;
  const ago = (minutes) => ({ createdAt: isoUtc(world.clock.now() - minutes * MINUTE) });
  const rowsOf = (table) => world.app.read(async ({ db }) => db.select().from(table));
  return {
    world,
    voyage,
    passenger,
    booking,
    ticket,
    mate,
    bosun,
    rowsOf,
    scan: (payload = {}, by = mate, minutesAgo = 0) =>
      act(world, by, scanTicket, { tripId: voyage.id, code: ticket.qr, ...payload }, ago(minutesAgo)),
    undo: (by = mate, minutesAgo = 0, payload = {}) =>
      act(world, by, undoCheckIn, { tripId: voyage.id, code: ticket.code, ...payload }, ago(minutesAgo)),
    giveBack: () =>
      passenger.api(returnTicket, { params: ticket, body: { clientId: world.random.uuid(), refund: 99_000 } }),
    statuses: async () => (await refetch(passenger, booking)).tickets.map(({ status }) => status),
    openItems: async () => (await rowsOf(attentionItems)).filter((item) => !item.settledAt).map(({ kind }) => kind),
  };
}

describe('verdicts', () => {
  test('the first scan is accepted and the second is already used, with the time of the first', async () => {
    const { world, scan, statuses, passenger, ticket, openItems } = await setUp();
    expect(await scan()).toEqual({ verdict: 'accepted', usedAt: '2027-06-01T09:00:00+03:00' });
    await world.advance(5 * MINUTE);
    expect(await scan()).toEqual({ verdict: 'already_used', usedAt: '2027-06-01T09:00:00+03:00' });
    expect(await statuses()).toEqual(['used']);
    expect((await passenger.api(getReturnQuote, { params: ticket })).obstacle).toBe('used');
    expect(await openItems()).toEqual([]);
  });

  test('a typed code may have any case, spaces, dashes and Cyrillic twins', async () => {
    const { scan, ticket } = await setUp();
    const twins = { A: 'А', C: 'С', E: 'Е', H: 'Н', K: 'К', M: 'М', P: 'Р', T: 'Т', X: 'Х', Y: 'У' };
    const typed = [...ticket.code].map((letter) => twins[letter] ?? letter).join('');
    const code = ` ${typed.slice(0, 4)}-${typed.slice(4, 8)} ${typed.slice(8)}\n`.toLowerCase();
    expect((await scan({ code })).verdict).toBe('accepted');
  });

  test('returned, wrong trip, unpaid and nonsense are told apart, board nobody and are all kept', async () => {
    const { world, voyage, passenger, scan, giveBack, rowsOf } = await setUp();
    const other = await buy(world, passenger, await addVoyage(world));
    await hold(world, passenger, voyage);
    const unpaid = (await rowsOf(tickets)).find(({ status }) => status === 'reserved');
    await giveBack();

    const verdicts = [(await scan()).verdict];
    for (const code of [other.tickets[0].qr, unpaid.code, 'https://example.com/\u0000', '']) {
      verdicts.push((await scan({ code, admitted: true })).verdict);
    }
    expect(verdicts).toEqual(['returned', 'wrong_trip', 'unknown', 'unknown', 'unknown']);
    expect((await rowsOf(tickets)).filter(({ usedAt }) => usedAt)).toEqual([]);
    expect((await rowsOf(scans)).map(({ verdict }) => verdict).sort()).toEqual(verdicts.sort());
  });

  test('a ticket for another stop is refused, by position or by pier, until the crew admits it', async () => {
    const { voyage, scan, statuses, rowsOf } = await setUp();
    expect((await scan({ stop: 1 })).verdict).toBe('wrong_stop');
    expect((await scan({ stop: voyage.piers[1].id })).verdict).toBe('wrong_stop');
    expect(await statuses()).toEqual(['valid']);

    expect((await scan({ stop: 1, admitted: true, reason: 'Missed the first stop' })).verdict).toBe('accepted');
    expect(await statuses()).toEqual(['used']);
    expect((await rowsOf(scans)).filter(({ boarded }) => boarded)).toMatchObject([
      { stop: 1, verdict: 'wrong_stop', reason: 'Missed the first stop' },
    ]);
  });

  test('somebody whom a phone turned away is not checked in when that scan syncs', async () => {
    const { voyage, scan, statuses } = await setUp();
    expect(await scan({ turnedAway: true })).toEqual({ verdict: 'accepted', usedAt: null });
    expect(await statuses()).toEqual(['valid']);
    expect((await scan({ stop: voyage.from })).verdict).toBe('accepted');
  });

  test("only the vessel's crew may scan or undo", async () => {
    const { world, passenger, scan, undo, statuses } = await setUp();
    const otherCrew = await addPerson(world, { crewOf: (await addVoyage(world)).vesselId });
    for (const stranger of [passenger, otherCrew]) {
      await expect(scan({}, stranger)).rejects.toMatchObject({ code: 'not_found' });
      await expect(undo(stranger)).rejects.toMatchObject({ code: 'not_found' });
    }
    expect(await statuses()).toEqual(['valid']);
  });

  test('a lap child boards with their adult, and scanning both raises no alarm', async () => {
    const { booking, scan, undo, statuses, openItems } = await setUp((world) => [
      adult(world, { lapChild: { document: childDocument(world, '2025-01-01') } }),
      adult(world),
    ]);
    await scan({ admitted: true });
    expect(await statuses()).toEqual(['used', 'used', 'valid']);
    await scan({ code: booking.tickets[1].qr, admitted: true });
    expect(await openItems()).toEqual([]);
    await undo();
    expect(await statuses()).toEqual(['valid', 'valid', 'valid']);
  });
});

describe('scans made with no signal', () => {
  test.each([
    [10, 5],
    [5, 10],
  ])('of two accepted scans the earlier stands (%i and %i minutes ago)', async (first, second) => {
    const { scan, mate, bosun, openItems, rowsOf } = await setUp();
    await scan({ admitted: true }, mate, first);
    expect(await scan({ admitted: true }, bosun, second)).toEqual({
      verdict: 'already_used',
      usedAt: '2027-06-01T08:50:00+03:00',
    });
    expect(await openItems()).toEqual(['double_scan']);
    expect(await rowsOf(scans)).toHaveLength(2);
  });

  test('Offline scan lost: a ticket scanned offline and returned online shows aboard, and the carrier is told', async () => {
    const { voyage, mate, scan, undo, giveBack, openItems, rowsOf } = await setUp();
    await giveBack();
    expect((await scan({ admitted: true }, mate, 3)).verdict).toBe('returned');
    expect((await mate.api(getPassengerList, { params: voyage, query: {} })).tickets).toMatchObject([
      { status: 'refunded', usedAt: '2027-06-01T08:57:00+03:00' },
    ]);
    expect(await rowsOf(attentionItems)).toMatchObject([{ kind: 'returned_but_boarded', carrierId: voyage.carrierId }]);
    await undo();
    expect(await openItems()).toEqual([]);
  });

  test('a scan racing a return: one of them wins, never both', async () => {
    for (const scanFirst of [true, false]) {
      const { scan, giveBack, statuses } = await setUp();
      const early = scanFirst ? scan() : null;
      const [returned, scanned] = await Promise.allSettled([giveBack(), early ?? scan()]);
      expect([
        ['accepted', 'rejected', 'used'],
        ['returned', 'fulfilled', 'refunded'],
      ]).toContainEqual([scanned.value.verdict, returned.status, ...(await statuses())]);
    }
  });

  test('two phones scanning at once get one acceptance between them', async () => {
    const { scan, mate, bosun } = await setUp();
    const results = await Promise.all([scan({}, mate), scan({}, bosun)]);
    expect(results.map(({ verdict }) => verdict).sort()).toEqual(['accepted', 'already_used']);
  });
});

describe('undoing a check-in', () => {
  test('makes the ticket good again and keeps the scan', async () => {
    const { scan, undo, bosun, statuses, rowsOf } = await setUp();
    await scan();
    await undo(bosun);
    expect(await statuses()).toEqual(['valid']);
    expect(await rowsOf(scans)).toMatchObject([{ undoneBy: bosun.userId }]);
    expect((await scan()).verdict).toBe('accepted');
  });

  test.each([10, 1])(
    "with one account on two phones, it leaves the other's scan (its own made %i minutes ago)",
    async (ago) => {
      const { world, scan, undo, mate, statuses } = await setUp();
      const second = await onAnotherPhone(world, mate);
      await scan({ admitted: true }, mate, 9);
      await scan({ admitted: true }, second, ago);
      expect(await undo(second, 5)).toEqual({ usedAt: '2027-06-01T08:51:00+03:00' });
      expect(await statuses()).toEqual(['used']);
      expect(await undo(mate)).toEqual({ usedAt: null });
      expect(await statuses()).toEqual(['valid']);
    },
  );

  test("another phone's scan goes only when it is the one that the undo names", async () => {
    const { world, scan, undo, mate, statuses } = await setUp();
    const second = await onAnotherPhone(world, mate);
    const stands = { usedAt: '2027-06-01T08:51:00+03:00' };
    await scan({ admitted: true }, mate, 9);
    await scan({ admitted: true }, second, 8);
    for (const checkedInAt of [null, null, '2027-06-01T08:40:00+03:00'])
      expect(await undo(second, 0, { checkedInAt })).toEqual(stands);
    expect(await undo(second, 0, { checkedInAt: stands.usedAt })).toEqual({ usedAt: null });
    expect(await statuses()).toEqual(['valid']);
  });

  test("a late undo leaves another phone's real boarding alone", async () => {
    const { scan, undo, mate, bosun, openItems } = await setUp();
    await scan({}, bosun, 9);
    await scan({ admitted: true }, mate, 10);
    await undo(mate, 8);
    expect(await scan()).toEqual({ verdict: 'already_used', usedAt: '2027-06-01T08:51:00+03:00' });
    expect(await openItems()).toEqual([]);
  });
});
