import { markVoyage } from '@river-ferry/contract/boarding';
import { getBooking } from '@river-ferry/contract/bookings';
import { cancelVoyage, changeVoyage } from '@river-ferry/contract/office/disruptions';
import {
  endLineKeep,
  giveUpPhone,
  keepOnLine,
  keepOnVoyage,
  listLineKeeps,
  listVoyageKeeps,
  recallKeep,
} from '@river-ferry/contract/office/keeps';
import { saveLine } from '@river-ferry/contract/office/lines';
import { listAttention } from '@river-ferry/contract/office/today';
import { deleteVoyage, getManifest, listOfficeVoyages } from '@river-ferry/contract/office/voyages';
import { closeShift, findSales, listShifts, returnAtWindow, sellAtWindow } from '@river-ferry/contract/office/window';
import {
  collectStock,
  handBackKeep,
  listOffersAboard,
  sellFreePlaces,
  sellKeptPlaces,
} from '@river-ferry/contract/pier-sales';
import { listPlaces } from '@river-ferry/contract/trips';
import { sumOf } from '@river-ferry/domain/money';
import { newTicketCode } from '@river-ferry/domain/ticket-code';
import { addDays, SECOND } from '@river-ferry/domain/time';
import { describe, expect, test } from 'vitest';
import { alterTrip, balances } from '../../testing/books.ts';
import {
  act,
  addOperatorOf,
  addPerson,
  addVesselOf,
  addVoyage,
  buy,
  createWorld,
  hold,
  lineInput,
  vesselInput,
} from '../../testing/index.ts';
import { attentionItems } from '../attention/tables.ts';
import { findFaults } from '../checks/index.ts';
import { ledger } from '../payments/tables.ts';
import { crew } from '../vessels/tables.ts';

async function setUp() {
  const world = await createWorld();
  const voyage = await addVoyage(world, { stops: 4, seats: 4 });
  const operator = await addOperatorOf(world, voyage);
  const mate = await addPerson(world, { crewOf: voyage.vesselId, name: 'Test Mate' });
  const phoneId = world.random.uuid();
  const command = (route, { id }, body = {}, by = operator) =>
    by.api(route, { params: { id }, body: { clientId: world.random.uuid(), ...body } });
  const newCode = () => newTicketCode(world.random.below);
  return {
    world,
    voyage,
    operator,
    mate,
    command,
    newCode,
    passenger: await addPerson(world),
    keep: (body = {}) => command(keepOnVoyage, voyage, { userId: mate.userId, from: 0, to: 3, count: 2, ...body }),
    stock: (id = phoneId) => mate.api(collectStock, { body: { phoneId: id } }),
    sell: (ticket = {}, by = mate) =>
      act(world, by, sellKeptPlaces, {
        tripId: voyage.id,
        from: 1,
        to: 2,
        tender: 'cash',
        tickets: [{ code: newCode(), fareType: 'adult', placeId: '1A', fare: 55_000, ...ticket }],
      }),
    free: async (trip = voyage) =>
      (await operator.api(listPlaces, { params: { id: trip.id }, query: { from: voyage.from, to: voyage.to } }))
        .freePlaces,
    manifest: async () => (await operator.api(getManifest, { params: voyage })).items,
    conflicts: async () =>
      (await world.app.read(async ({ db }) => db.select().from(attentionItems))).map(({ facts }) => facts.conflicts),
  };
}

describe('kept places', () => {
  test('are never sold online, and go to the first of the person’s phones only', async () => {
    const { world, voyage, passenger, keep, stock, free } = await setUp();
    await expect(keep({ userId: passenger.userId })).rejects.toMatchObject({ code: 'not_in_crew' });
    await expect(keep({ from: 3 })).rejects.toMatchObject({ code: 'no_such_leg' });
    await expect(keep({ count: 5 })).rejects.toMatchObject({ code: 'too_few_places' });
    await keep({ placeIds: ['1D'] });
    expect(await free()).toBe(2);
    await expect(hold(world, passenger, voyage, { placeIds: ['1D'] })).rejects.toMatchObject({ code: 'place_taken' });

    expect((await stock()).trips[0].places.map(({ placeId }) => placeId)).toEqual(['1C', '1D']);
    expect(await stock(world.random.uuid())).toMatchObject({ trips: [], onAnotherPhone: [voyage.id] });
  });

  test('show the crew by number only: anybody’s number can be added to a crew', async () => {
    const { voyage, operator, mate, keep } = await setUp();
    await keep();
    const kept = await operator.api(listVoyageKeeps, { params: voyage });
    expect(kept).toMatchObject({ crew: [{ phone: mate.phone }], items: [{ crewPhone: mate.phone }] });
    expect(JSON.stringify(kept)).not.toContain('Test Mate');
  });

  test('come back at once if no phone has them, and otherwise only when the phone has confirmed', async () => {
    const { world, voyage, operator, mate, command, keep, stock, sell, free, conflicts } = await setUp();
    expect(await command(recallKeep, await keep())).toEqual({ state: 'returned' });
    const kept = await keep();
    await stock();
    expect(await command(recallKeep, kept)).toEqual({ state: 'recalled' });
    expect(await free()).toBe(2);
    expect(await stock()).toMatchObject({ trips: [], recalled: [kept.id] });

    await sell();
    await act(world, mate, handBackKeep, { keepId: kept.id });
    expect([await free(), await conflicts()]).toEqual([3, []]);
    expect((await operator.api(listVoyageKeeps, { params: voyage })).items[1]).toMatchObject({
      state: 'returned',
      unsold: [],
    });
  });

  test('on a lost phone go on sale if recalled, or else to the next phone; a sale that turns up is flagged', async () => {
    const { world, voyage, passenger, command, keep, stock, sell, free, manifest, conflicts } = await setUp();
    const recalled = await keep();
    await keep({ count: 1, placeIds: ['1D'] });
    await stock();
    await command(recallKeep, recalled);
    const newPhone = world.random.uuid();
    expect([await free(), await stock(newPhone)]).toMatchObject([1, { trips: [], onAnotherPhone: [voyage.id] }]);

    await command(giveUpPhone, recalled);
    expect([await free(), await stock(newPhone)]).toMatchObject([3, { trips: [{ places: [{ placeId: '1D' }] }] }]);
    await command(giveUpPhone, recalled);
    expect(await stock()).toMatchObject({ trips: [], recalled: [], onAnotherPhone: [voyage.id] });

    await buy(world, passenger, voyage, { placeIds: ['1A'] });
    expect([(await sell({ placeId: '1B' })).hasConflict, (await sell()).hasConflict]).toEqual([false, true]);
    expect((await manifest()).map(({ placeId }) => placeId)).toEqual(['1A', '1B', '1C']);
    expect([await conflicts(), await world.app.read(findFaults)]).toEqual([[['place_taken']], []]);
  });

  test('on a line they cover its voyages, later ones too, until the operator ends that', async () => {
    const { world, voyage, operator, mate, command, free } = await setUp();
    const line = { id: world.random.uuid() };
    const body = lineInput(voyage.vesselId, [voyage.from, voyage.to]);
    const on = (firstDay, days) => ({
      ...body,
      season: { ...body.season, firstDay, lastDay: addDays(firstDay, days) },
    });
    const freeOnLine = async () =>
      Promise.all(
        (await operator.api(listOfficeVoyages, { query: { from: '2027-06-10' } })).items.map((each) => free(each)),
      );
    await operator.api(saveLine, { params: line, body: on('2027-06-10', 1) });
    const rule = await command(keepOnLine, line, { userId: mate.userId, from: 0, to: 1, count: 3 });
    expect(await freeOnLine()).toEqual([1, 1]);

    await operator.api(saveLine, { params: line, body: on('2027-06-10', 2) });
    await world.advance(10 * SECOND);
    expect(await freeOnLine()).toEqual([1, 1, 1]);
    expect((await operator.api(listLineKeeps, { params: line })).items).toMatchObject([
      { voyages: 3, shortVoyages: 0 },
    ]);

    await operator.api(endLineKeep, { params: rule });
    await world.advance(10 * SECOND);
    expect(await freeOnLine()).toEqual([4, 4, 4]);
  });
});

describe('a queued sale', () => {
  test('counts as boarded, joins the manifest, leaves the other legs kept, and is cash to hand in', async () => {
    const { operator, command, newCode, keep, stock, sell, manifest, conflicts } = await setUp();
    await keep();
    const code = newCode();
    await sell({ code, fullName: 'Village Traveller', lapChild: { code: newCode(), roomOf: '1B' } });
    expect(await manifest()).toMatchObject([
      { fullName: 'Village Traveller', placeId: '1A', isAboard: true },
      { isAboard: true },
    ]);
    expect(await stock()).toMatchObject({ cash: 55_000, recentSales: [code] });
    expect((await stock()).trips[0].places.map(({ placeId, from, to }) => `${placeId} ${from}-${to}`).sort()).toEqual([
      '1A 0-1',
      '1A 2-3',
      '1B 0-1',
      '1B 2-3',
    ]);
    await expect(sell({ code })).rejects.toMatchObject({ code: 'id_taken' });
    expect(await conflicts()).toEqual([]);

    const [shift] = (await operator.api(listShifts, { query: {} })).items;
    expect(await command(closeShift, shift, { cash: 55_000 })).toMatchObject({
      kind: 'aboard',
      sellerName: 'Test Mate',
    });
    expect((await stock()).cash).toBe(0);
  });

  test('for a place that has gone is kept and flagged: in another place, or with none', async () => {
    const { world, voyage, passenger, command, keep, sell, manifest, conflicts } = await setUp();
    await command(recallKeep, await keep());
    await buy(world, passenger, voyage, { placeIds: ['1A', '1B', '1C'] });
    expect([(await sell()).hasConflict, (await sell()).hasConflict]).toEqual([true, true]);
    expect((await manifest()).map(({ placeId }) => placeId)).toEqual(['1A', '1B', '1C', '1D', null]);
    expect(await conflicts()).toEqual([['place_taken'], ['place_taken', 'over_capacity']]);
    expect(await world.app.read(findFaults)).toEqual([]);
  });

  test('stands at the downloaded fare, from a seller who has since left the crew, on a vessel since swapped', async () => {
    const { world, voyage, operator, passenger, command, keep, stock, sell, conflicts } = await setUp();
    await keep();
    await alterTrip(world, voyage, ({ fares }) => ({ fares: fares.map((fare) => ({ ...fare, adult: 70_000 })) }));
    await command(changeVoyage, voyage, {
      change: { kind: 'swap', vesselId: await addVesselOf(world, operator, vesselInput(8)) },
    });
    await world.app.transaction(async (tx) => tx.db.delete(crew));
    await sell();
    expect([(await stock()).cash, await conflicts()]).toEqual([55_000, [['fare_changed']]]);
    await expect(sell({}, passenger)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('on a voyage that was cancelled meanwhile is recorded, and its refund waits at the window', async () => {
    const { world, voyage, operator, command, keep, stock, sell, conflicts } = await setUp();
    await keep();
    await command(cancelVoyage, voyage, { reason: 'Fog' });
    await sell();
    expect([(await stock()).cash, await conflicts()]).toEqual([55_000, [['not_carried']]]);
    expect(await world.app.read(findFaults)).toEqual([]);
    expect((await operator.api(findSales, { body: { onlyOwed: true } })).items).toMatchObject([{ owed: 55_000 }]);
  });

  test('a voyage cannot be deleted from under a phone that may have sold its places', async () => {
    const { voyage, operator, keep, stock, sell } = await setUp();
    await keep();
    await stock();
    await expect(operator.api(deleteVoyage, { params: voyage })).rejects.toMatchObject({
      code: 'voyage_cannot_be_deleted',
    });
    expect((await sell()).hasConflict).toBe(false);
  });

  test('for a voyage deleted after its phone was given up is counted, and its refund waits at the window', async () => {
    const { world, voyage, operator, mate, command, newCode, keep, stock, sell } = await setUp();
    const kept = await keep();
    await stock();
    await command(recallKeep, kept);
    await command(giveUpPhone, kept);
    await operator.api(deleteVoyage, { params: voyage });

    const code = newCode();
    expect((await sell({ code, fullName: 'Village Traveller' })).hasConflict).toBe(true);
    await sell({ placeId: '1B' });
    expect(await stock()).toMatchObject({ cash: 110_000, recentSales: expect.arrayContaining([code]) });
    const entries = await world.app.read(async ({ db }) => db.select().from(ledger));
    expect(entries).toMatchObject(Array(2).fill({ amount: 55_000, takenBy: mate.userId }));
    const { items } = await operator.api(listAttention, { query: {} });
    expect(items[0]).toMatchObject({
      facts: { conflicts: ['not_carried'], amount: 55_000, code },
      senderPhone: mate.phone,
    });
    const owed = await operator.api(getBooking, { params: { id: items[0].bookingId } });
    expect(owed).toMatchObject({ trip: { status: 'cancelled' }, refunds: [{ amount: 55_000, status: 'owed' }] });
    expect(await world.app.read(findFaults)).toEqual([]);
  });
});

test('with a network the crew sells any free place, also under way, until the ride’s last stop is reached', async () => {
  const { world, voyage, mate, passenger, command, keep, stock } = await setUp();
  await keep({ count: 3 });
  const sell = (to, by = mate) =>
    command(sellFreePlaces, voyage, { from: 0, to, tender: 'cash', travellers: [{ fareType: 'adult' }] }, by);
  await act(world, mate, markVoyage, { tripId: voyage.id, stop: 1, mark: 'arrived' });
  expect((await mate.api(listOffersAboard, { params: voyage, query: { from: 0 } })).items).toMatchObject([
    { to: 2, freePlaces: 1 },
    { to: 3, freePlaces: 1 },
  ]);
  await expect(sell(1)).rejects.toMatchObject({ code: 'not_on_sale' });
  await expect(sell(2, passenger)).rejects.toMatchObject({ code: 'not_found' });
  expect((await sell(2)).tickets).toMatchObject([{ placeId: '1D', status: 'used' }]);
  await expect(sell(2)).rejects.toMatchObject({ code: 'too_few_places' });
  expect((await stock()).cash).toBe(110_000);
});

test("on a sold-out voyage, the shift's, the crew's and the provider's totals add up to the ledger", async () => {
  const { world, voyage, operator, passenger, command, keep, sell, free } = await setUp();
  const { id: voyageId, from, to } = voyage;
  const atWindow = (tender) =>
    command(sellAtWindow, {}, { voyageId, from, to, tender, travellers: [{ fareType: 'adult' }] });
  await keep({ count: 1 });
  await command(returnAtWindow, (await atWindow('cash')).tickets[0], { refund: 148_500 });
  await Promise.all([atWindow('cash'), atWindow('terminal'), buy(world, passenger, voyage), sell()]);
  expect(await free()).toBe(0);

  const { items } = await operator.api(listShifts, { query: {} });
  const parts = [(await balances(world)).bank, ...items.flatMap(({ cash, terminal }) => [cash.net, terminal.net])];
  const rows = await world.app.read(async ({ db }) => db.select().from(ledger));
  expect(parts).toEqual([165_000, 55_000, 0, 181_500, 165_000]);
  expect(sumOf(rows, ({ amount }) => amount)).toBe(sumOf(parts, Number));
  expect(await world.app.read(findFaults)).toEqual([]);
});
