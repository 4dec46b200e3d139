import { updateMe } from '@river-ferry/contract/accounts';
import { holdPlaces, listBookings, releaseHold } from '@river-ferry/contract/bookings';
import { deleteDocument, saveDocument } from '@river-ferry/contract/documents';
import { listPlaces, searchVoyages } from '@river-ferry/contract/trips';
import { HOUR, MINUTE } from '@river-ferry/domain/time';
import { describe, expect, test } from 'vitest';
import { answers } from '../../infra/tables.ts';
import {
  act,
  addPeople,
  addPerson,
  addVoyage,
  adult,
  buy,
  childDocument,
  createWorld,
  hold,
  refetch,
  startPaying,
} from '../../testing/index.ts';
import { updateUser } from '../accounts/index.ts';
import { tickets } from './tables.ts';

async function setUp(options?) {
  const world = await createWorld();
  const [a, b] = await addPeople(world, 2);
  const voyage = await addVoyage(world, options);
  const stateOf = async (placeId, { from = voyage.from, to = voyage.to } = {}) => {
    const { items } = await b.api(listPlaces, { params: voyage, query: { from, to } });
    return items.find((place) => place.placeId === placeId).state;
  };
  return { world, a, b, voyage, stateOf };
}

describe('a hold', () => {
  test('prices each traveller and shows no ticket yet', async () => {
    const { world, a, voyage } = await setUp();
    const certificate = { type: 'other', number: 'ПУ 12', fullName: 'Test Pensioner', birthDate: '1950-01-01' };
    const travellers = [
      adult(world),
      { fareType: 'child', document: childDocument(world) },
      { fareType: 'concession', document: certificate },
    ];
    const booking = await hold(world, a, voyage, { travellers });
    expect(booking).toMatchObject({
      status: 'held',
      total: 112_500,
      tickets: [],
      heldUntil: '2027-06-01T06:15:00.000Z',
    });
    expect(new Set(booking.placeIds).size).toBe(3);
    expect(await refetch(a, booking)).toEqual(booking);
  });

  test('is all or nothing', async () => {
    const { world, a, b, voyage } = await setUp({ seats: 2 });
    await expect(hold(world, a, voyage, { travellers: 3 })).rejects.toMatchObject({
      code: 'too_few_places',
      facts: { wanted: 3, free: 2 },
    });
    expect((await hold(world, b, voyage, { travellers: 2 })).placeIds).toEqual(['1A', '1B']);
  });

  test('names the place that has gone', async () => {
    const { world, a, b, voyage, stateOf } = await setUp();
    await hold(world, a, voyage, { placeIds: ['2B'] });
    await expect(hold(world, b, voyage, { placeIds: ['2A', '2B'] })).rejects.toMatchObject({
      code: 'place_taken',
      facts: { placeIds: ['2B'] },
    });
    await expect(hold(world, b, voyage, { placeIds: ['99Z'] })).rejects.toMatchObject({ code: 'unknown_place' });
    expect(await stateOf('2A')).toBe('free');
  });

  test('ends at its instant, before any job has run', async () => {
    const { world, a, b, voyage, stateOf } = await setUp();
    const booking = await hold(world, a, voyage, { placeIds: ['1A'] });
    world.clock.advance(15 * MINUTE - 1);
    expect(await stateOf('1A')).toBe('held');
    world.clock.advance(1);
    expect(await stateOf('1A')).toBe('free');
    expect((await refetch(a, booking)).status).toBe('expired');
    await expect(startPaying(world, a, booking)).rejects.toMatchObject({ code: 'hold_ended' });
    expect((await hold(world, b, voyage, { placeIds: ['1A'] })).status).toBe('held');
    expect((await a.api(listBookings, { query: {} })).items).toEqual([]);
  });

  test('never lasts past the departure, after which only later stops sell', async () => {
    const { world, a, voyage } = await setUp({ departsIn: 5 * MINUTE, stops: 3 });
    expect(Date.parse((await hold(world, a, voyage)).heldUntil)).toBe(voyage.departAt);
    world.clock.advance(5 * MINUTE);
    await expect(hold(world, a, voyage)).rejects.toMatchObject({ code: 'not_on_sale' });
    expect((await hold(world, a, voyage, { from: voyage.piers[1].id })).status).toBe('held');
  });

  test('takes a place only for its legs', async () => {
    const { world, a, b, voyage, stateOf } = await setUp({ stops: 3 });
    const middle = voyage.piers[1].id;
    await buy(world, a, voyage, { placeIds: ['4A'], to: middle });
    expect([await stateOf('4A'), await stateOf('4A', { from: middle })]).toEqual(['sold', 'free']);
    expect((await hold(world, b, voyage, { placeIds: ['4A'], from: middle })).total).toBe(55_000);
    await expect(hold(world, b, voyage, { from: voyage.to, to: voyage.from })).rejects.toMatchObject({
      code: 'route_not_sold',
    });
  });

  test('is limited to three for a user, and a released one makes room', async () => {
    const { world, a, voyage } = await setUp();
    const [first] = [await hold(world, a, voyage), await hold(world, a, voyage), await hold(world, a, voyage)];
    await expect(hold(world, a, voyage)).rejects.toMatchObject({ code: 'too_many_holds' });
    expect((await a.api(releaseHold, { params: first, body: { clientId: world.random.uuid() } })).status).toBe(
      'failed',
    );
    expect((await hold(world, a, voyage)).status).toBe('held');
  });

  test('of the last five places can be replaced by one of four, and stands if the new one fails', async () => {
    const { world, a, b, voyage } = await setUp({ seats: 5 });
    const party = Array.from({ length: 6 }, () => adult(world));
    const five = await hold(world, a, voyage, { travellers: party.slice(0, 5) });
    await expect(hold(world, a, voyage, { travellers: party, replaces: five.id })).rejects.toMatchObject({
      code: 'too_few_places',
    });
    await expect(hold(world, b, voyage, { replaces: five.id })).rejects.toMatchObject({ code: 'not_found' });
    expect((await refetch(a, five)).status).toBe('held');
    expect((await hold(world, a, voyage, { travellers: party.slice(0, 4), replaces: five.id })).placeIds).toHaveLength(
      4,
    );
    expect((await refetch(a, five)).status).toBe('failed');
  });

  test('with a total of 0 issues its tickets at once', async () => {
    const { world, a, voyage } = await setUp({ prices: { adult: 0, child: 0, concession: 0 } });
    const booking = await hold(world, a, voyage);
    expect(booking).toMatchObject({ status: 'paid', payments: [], tickets: [{ status: 'valid', fare: 0 }] });
    expect(await refetch(a, booking)).toEqual(booking);
  });

  test("adds a berth's supplement to its fare", async () => {
    const rows = [
      [
        { kind: 'cabin', id: '7', berths: 2, supplement: 100_000 },
        { kind: 'seat', id: '1A' },
      ],
    ];
    const { world, a, voyage } = await setUp({ layout: { decks: [{ name: 'Палуба', nameEn: 'Deck', rows }] } });
    expect((await hold(world, a, voyage)).placeIds).toEqual(['1A']);
    const { items } = await a.api(searchVoyages, { query: voyage });
    expect(items).toMatchObject([{ lowestPrice: 155_000, freePlaces: 2, hasCabins: true }]);
    expect((await buy(world, a, voyage, { placeIds: ['7-2'] })).tickets).toMatchObject([
      { fare: 155_000, cabinId: '7' },
    ]);
  });

  test('needs a name and consent, and paying needs an e-mail address', async () => {
    const { world, a, voyage } = await setUp();
    await a.api(updateMe, { body: { email: null } });
    await expect(startPaying(world, a, await hold(world, a, voyage))).rejects.toMatchObject({ code: 'email_required' });
    await world.app.transaction((tx) => updateUser(tx, a.userId, { consentVersion: null }));
    await expect(hold(world, a, voyage)).rejects.toMatchObject({ code: 'profile_incomplete' });
  });

  test("is a stranger's missing row", async () => {
    const { world, a, b, voyage } = await setUp();
    const booking = await hold(world, a, voyage);
    await expect(refetch(b, booking)).rejects.toMatchObject({ status: 404 });
    await expect(startPaying(world, b, booking)).rejects.toMatchObject({ status: 404 });
  });

  test('names the field that is wrong', async () => {
    const { world, a, voyage } = await setUp();
    const travellers = [adult(world, { document: { ...adult(world).document, number: '12' } })];
    await expect(hold(world, a, voyage, { travellers })).rejects.toThrow(/travellers\.0\.document\.number: A passport/);
    await expect(hold(world, a, voyage, { travellers: 11 })).rejects.toThrow(/travellers: .*10/);
    await expect(
      a.api(holdPlaces, { body: { clientId: world.random.uuid(), sharedRideId: voyage.id, seats: 'two' } }),
    ).rejects.toThrow(/^seats: /);
  });
});

describe('travellers', () => {
  test("a child's age counts on the date at the boarding pier", async () => {
    // 00:30 on 2 June in Moscow, still 1 June in UTC.
    const { world, a, voyage } = await setUp({ departsIn: 15.5 * HOUR });
    const child = (birthDate) => ({ travellers: [{ fareType: 'child', document: childDocument(world, birthDate) }] });
    await expect(hold(world, a, voyage, child('2013-06-02'))).rejects.toMatchObject({
      code: 'too_old_for_child_fare',
      facts: { traveller: 0 },
    });
    expect((await hold(world, a, voyage, child('2013-06-03'))).total).toBe(27_500);
  });

  test("follow their carrier's rules", async () => {
    const { world, a, voyage } = await setUp({ carrier: { needsSexAndCitizenship: true } });
    await expect(
      hold(world, a, voyage, { travellers: [adult(world, { fareType: 'concession' })] }),
    ).rejects.toMatchObject({ code: 'concession_needs_certificate' });
    await expect(hold(world, a, voyage)).rejects.toMatchObject({ code: 'sex_and_citizenship_required' });
    const document = { ...adult(world).document, sex: 'female', citizenship: 'RU' };
    expect((await hold(world, a, voyage, { travellers: [{ fareType: 'adult', document }] })).status).toBe('held');
  });

  test('a document holds one place on a leg within an account, however it is typed', async () => {
    const { world, a, b, voyage } = await setUp({ stops: 3 });
    const typed = (number) => [adult(world, { document: { ...adult(world).document, number } })];
    const middle = voyage.piers[1].id;
    const first = await buy(world, a, voyage, { travellers: typed('4510 123456'), to: middle });
    await expect(hold(world, a, voyage, { travellers: typed('45-10 №123456') })).rejects.toMatchObject({
      code: 'document_in_use',
      facts: { bookingId: first.id },
    });
    await expect(
      hold(world, b, voyage, { travellers: [...typed('4510123456'), ...typed('4510123456')] }),
    ).rejects.toMatchObject({ facts: { traveller: 1, bookingId: null } });
    expect((await hold(world, a, voyage, { travellers: typed('4510123456'), from: middle })).status).toBe('held');
    expect((await hold(world, b, voyage, { travellers: typed('4510123456') })).status).toBe('held');
  });

  test('a lap child rides free with no place, but counts toward the capacity', async () => {
    const { world, a, b, voyage } = await setUp({ seats: 3 });
    const withLap = (birthDate) => ({
      travellers: [adult(world, { lapChild: { document: childDocument(world, birthDate) } })],
    });
    await expect(hold(world, a, voyage, withLap('2021-06-02'))).rejects.toMatchObject({
      code: 'too_old_for_lap',
      facts: { isLapChild: true },
    });
    const {
      total,
      tickets: [grownUp, child],
    } = await buy(world, a, voyage, withLap('2021-06-03'));
    expect([total, child]).toMatchObject([55_000, { fareType: 'child', fare: 0, placeId: null, lapOf: grownUp.id }]);
    expect((await b.api(searchVoyages, { query: voyage })).items[0].freePlaces).toBe(1);
    await expect(hold(world, b, voyage, withLap('2026-01-01'))).rejects.toMatchObject({
      code: 'too_few_places',
      facts: { wanted: 2, free: 1 },
    });
  });

  test('a ticket keeps its traveller when the document goes, and no number is stored in the clear', async () => {
    const { world, a, b, voyage } = await setUp();
    const { id } = await act(world, a, saveDocument, {
      id: world.random.uuid(),
      ...adult(world).document,
      number: '4510 654321',
      fullName: 'Saved Name',
    });
    const travellers = [{ fareType: 'adult', documentId: id }];
    await expect(hold(world, b, voyage, { travellers })).rejects.toMatchObject({ code: 'not_found' });
    const booking = await buy(world, a, voyage, { travellers });
    await act(world, a, deleteDocument, { id });
    expect((await refetch(a, booking)).tickets[0].fullName).toBe('Saved Name');
    const stored = await world.app.read(async ({ db }) => [
      await db.select().from(tickets),
      await db.select().from(answers),
    ]);
    expect(JSON.stringify(stored)).not.toContain('654321');
    expect(world.app.keyring.open(stored[0][0].sealedNumber)).toBe('4510 654321');
  });
});

describe('a clientId', () => {
  test('repeated, even at once, gives the first result and holds once', async () => {
    const { world, a, voyage } = await setUp();
    const request = { clientId: world.random.uuid(), travellers: [adult(world)] };
    const copies = await Promise.all([1, 2, 3, 4].map(() => hold(world, a, voyage, request)));
    expect(copies).toEqual(Array(4).fill(copies[0]));
    expect((await a.api(searchVoyages, { query: voyage })).items[0].freePlaces).toBe(19);
  });

  test('is refused with other content, and belongs to one user', async () => {
    const { world, a, voyage } = await setUp();
    const clientId = world.random.uuid();
    await hold(world, a, voyage, { clientId });
    await expect(hold(world, a, voyage, { clientId })).rejects.toMatchObject({ code: 'client_id_reused' });
    expect((await hold(world, await addPerson(world), voyage, { clientId })).status).toBe('held');
  });

  test('keeps its refusal for 90 days', async () => {
    const { world, a, b, voyage } = await setUp({ seats: 1, departsIn: 100 * 24 * HOUR });
    await hold(world, b, voyage);
    const request = { clientId: world.random.uuid(), travellers: [adult(world)] };
    await expect(hold(world, a, voyage, request)).rejects.toMatchObject({ status: 409, code: 'too_few_places' });
    await world.advance(90 * 24 * HOUR);
    await expect(hold(world, a, voyage, request)).rejects.toMatchObject({ status: 409, code: 'too_few_places' });
    await world.advance(1);
    expect((await hold(world, a, voyage, request)).status).toBe('held');
  });
});
