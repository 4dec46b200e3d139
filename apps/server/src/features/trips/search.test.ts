import { listPiers } from '@river-ferry/contract/piers';
import { getVoyage, listDestinations, listVoyageDays, searchVoyages } from '@river-ferry/contract/trips';
import { DAY, HOUR } from '@river-ferry/domain/time';
import { expect, test } from 'vitest';
import { addPerson, addPier, addVoyage, alterTrip, createWorld, hold } from '../../testing/index.ts';

async function setUp() {
  const world = await createWorld({ now: '2027-06-01T00:00:00+03:00' });
  const person = await addPerson(world);
  const stops = [await addPier(world), await addPier(world, { timeZone: 'Europe/Ulyanovsk' })];
  const route = { from: stops[0].id, to: stops[1].id };
  const search = (date, more = {}) => person.api(searchVoyages, { query: { ...route, date, ...more } });
  return { world, person, stops, route, search };
}

test("a day is the origin pier's, and each time is its own pier's", async () => {
  const { world, person, stops, search } = await setUp();
  const night = await addVoyage(world, { stops, departsIn: DAY + HOUR / 2, legTime: 4 * HOUR });
  const morning = await addVoyage(world, { stops, departsIn: 7 * HOUR, legTime: 4 * HOUR });
  expect(await search('2027-06-01')).toMatchObject({
    items: [{ id: morning.id, departAt: '2027-06-01T07:00:00+03:00', arriveAt: '2027-06-01T12:00:00+04:00' }],
    nextDate: '2027-06-02',
  });
  expect(await search('2027-06-02')).toMatchObject({
    items: [{ id: night.id, departAt: '2027-06-02T00:30:00+03:00' }],
    nextDate: null,
  });
  expect((await person.api(listPiers)).items.map((pier) => pier.utcOffsetMinutes).sort()).toEqual([180, 240]);
});

test('voyages come by departure with live free places; sold-out ones stay, departed and cancelled ones go', async () => {
  const { world, person, stops, search } = await setUp();
  const [late, early, cancelled] = [
    await addVoyage(world, { stops, departsIn: 9 * HOUR, seats: 5 }),
    await addVoyage(world, { stops, departsIn: 8 * HOUR, seats: 2 }),
    await addVoyage(world, { stops, departsIn: 10 * HOUR }),
  ];
  await alterTrip(world, cancelled, () => ({ status: 'cancelled' }));
  await hold(world, person, early, { travellers: 2 });
  expect((await search('2027-06-01', { adult: 2, child: 1 })).items).toMatchObject([
    { id: early.id, freePlaces: 0, lowestPrice: 55_000, partyPrice: 137_500, vesselName: 'Test Vessel' },
    { id: late.id, freePlaces: 5 },
  ]);
  world.clock.advance(8 * HOUR);
  expect((await search('2027-06-01')).items).toMatchObject([{ id: late.id }]);
});

test('an empty day names the next one, and the strip of days has the lowest prices', async () => {
  const { world, person, stops, route, search } = await setUp();
  await addVoyage(world, { stops, departsIn: 3 * DAY });
  await addVoyage(world, { stops, departsIn: 3 * DAY + HOUR, prices: { adult: 40_000, child: 1, concession: 1 } });
  expect(await search('2027-06-01')).toEqual({ items: [], nextDate: '2027-06-04' });
  expect(await search('2027-06-04', { from: route.to, to: route.from })).toEqual({ items: [], nextDate: null });
  expect((await person.api(listVoyageDays, { query: { ...route, start: '2027-06-01' } })).items).toEqual([
    { date: '2027-06-04', lowestPrice: 40_000 },
  ]);
  await expect(search('2027-02-30')).rejects.toThrow(/^date: /);
});

test('a shuttle that calls twice is offered twice, and each call can be booked', async () => {
  const { world, person, stops, route, search } = await setUp();
  const voyage = await addVoyage(world, { stops: [...stops, ...stops], departsIn: 8 * HOUR });
  expect((await search('2027-06-01')).items.map(({ fromStop }) => fromStop)).toEqual([0, 2]);
  const second = await person.api(getVoyage, { params: voyage, query: { ...route, fromStop: 2 } });
  expect(second).toMatchObject({
    from: { departAt: '2027-06-01T10:00:00+03:00' },
    fares: { adult: 55_000 },
    carrier: { childUnderAge: 14 },
  });
});

test('destinations are the later piers of voyages that have yet to leave', async () => {
  const { world, person } = await setUp();
  const { piers } = await addVoyage(world, { stops: 3, departsIn: HOUR });
  const reachable = async ({ id }) => (await person.api(listDestinations, { query: { from: id } })).items;
  expect(await reachable(piers[0])).toEqual([piers[1].id, piers[2].id].sort());
  world.clock.advance(HOUR);
  expect(await Promise.all(piers.map(reachable))).toEqual([[], [piers[2].id], []]);
});
