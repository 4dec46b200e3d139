import { exportGtfs, importTimetable } from '@river-ferry/contract/office/imports';
import { listPiers } from '@river-ferry/contract/piers';
import { searchVoyages } from '@river-ferry/contract/trips';
import { saloonLayout } from '@river-ferry/domain/layout';
import { DAY, wallClock } from '@river-ferry/domain/time';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import {
  addCarrier,
  addPerson,
  addPier,
  addVoyage,
  createWorld,
  hold,
  TEST_RULE,
  type TestPerson,
  type World,
} from '../../testing/index.ts';
import { trips } from '../trips/tables.ts';
import { seedFeed } from './index.ts';
import { feedZip, pairTrips, publishedFeeds, SMALL_FEED, stopTimes } from './testing/feeds.ts';

const TERMS = { adult: 50_000, child: 25_000, concession: 0, seats: 1, returnRule: '24:90,0:0' };
const TWO_DAYS = { firstDay: '2027-06-02', lastDay: '2027-06-03' };

const addOperator = async (world: World, carrierId?: string) =>
  addPerson(world, { staff: { carrierId: carrierId ?? (await addCarrier(world)), role: 'operator' } });

async function search(person: TestPerson, fromName: string, toName: string, date: string) {
  const { items: piers } = await person.api(listPiers);
  const [from = '', to = ''] = [fromName, toName].map((name) => piers.find((pier) => pier.nameEn === name)?.id);
  const { items } = await person.api(searchVoyages, { query: { from, to, date, adult: 1 } });
  return items.map((item) => ({ ...item, from, to }));
}

test('a feed previews with no parameters, shows no fare of 0, and is saved only once the operator gives the rest', async () => {
  const world = await createWorld();
  const { api } = await addOperator(world);
  const preview = await api(importTimetable, { query: { dryRun: true }, body: feedZip() });
  expect(preview).toMatchObject({ problems: [], needs: ['fares', 'layout', 'returnRule'], newVessels: ['River line'] });
  expect(preview.voyages).toHaveLength(214);
  expect(preview.voyages[1]).toMatchObject({
    fares: { adult: null, child: null, concession: null },
    stops: [
      { pierName: 'Alder' },
      { arriveAt: '2027-06-02T08:20:00+02:00', departAt: '2027-06-02T08:25:00+02:00' },
      {},
    ],
  });

  const withoutChildFare = api(importTimetable, { query: { ...TERMS, child: undefined }, body: feedZip() });
  await expect(withoutChildFare).rejects.toMatchObject({ code: 'import_incomplete', facts: { needs: ['fares'] } });
  const blankFare = api(importTimetable, { query: { ...TERMS, child: '' }, body: feedZip() });
  await expect(blankFare).rejects.toMatchObject({ code: 'invalid_request' });
  expect((await api(listPiers)).items).toEqual([]);
});

test('a broken feed is named by file and line, and imports nothing', async () => {
  const world = await createWorld();
  const { api } = await addOperator(world);
  const body = feedZip({ 'stop_times.txt': SMALL_FEED['stop_times.txt'].replace(',b,', ',z,') });
  await expect(api(importTimetable, { query: TERMS, body })).rejects.toThrow(
    'stop_times.txt, line 3, stop_id: “z” is not in stops.txt.',
  );
  expect((await api(listPiers)).items).toEqual([]);
});

test('a sailing listed as pairs sells its one seat once, and only between listed pairs', async () => {
  const world = await createWorld();
  const operator = await addOperator(world);
  const body = feedZip(pairTrips('a 08:00 b 08:20', 'a 08:00 c 09:00', 'a 08:00 d 09:30', 'b 08:25 c 08:55'));
  await operator.api(importTimetable, { query: { ...TERMS, ...TWO_DAYS }, body });
  const find = (from: string, to: string) => search(operator, from, to, '2027-06-02');
  const [through] = await find('Alder', 'Cedar');
  await hold(world, await addPerson(world), through as never);

  expect(await find('Alder', 'Birch')).toMatchObject([{ id: through?.id, freePlaces: 0 }]);
  expect(await find('Birch', 'Cedar')).toMatchObject([{ freePlaces: 0, arriveAt: '2027-06-02T08:55:00+02:00' }]);
  expect(await find('Birch', 'Dogwood')).toEqual([]);
});

test('a new edition with other trip ids updates the same voyages, piers and vessels', async () => {
  const world = await createWorld();
  await addPier(world, { name: 'Ольха', nameEn: 'ALDER', lat: 50.01, lon: 8, timeZone: 'Europe/Berlin' });
  await addPier(world, { name: 'Берёза', nameEn: 'Birch', lat: 10, lon: 10 });
  const { api } = await addOperator(world);
  const save = (...pairs: string[]) =>
    api(importTimetable, { query: { ...TERMS, ...TWO_DAYS }, body: feedZip(pairTrips(...pairs)) });

  expect(await save('a 08:00 b 09:00', 'a 08:30 b 09:30')).toMatchObject({ counts: { new: 4 }, newPiers: ['Birch'] });
  expect(await save('a 06:00 b 07:00', 'a 08:00 b 09:00', 'a 08:30 b 09:45')).toMatchObject({
    counts: { new: 2, unchanged: 2, changed: 2 },
    newPiers: [],
    newVessels: [],
  });
  expect(await world.app.read(({ db }) => db.$count(trips))).toBe(6);
});

test("a feed cannot borrow the layout of another carrier's vessel", async () => {
  const world = await createWorld();
  const { vesselId } = await addVoyage(world);
  const { api } = await addOperator(world);
  const attempt = api(importTimetable, { query: { ...TERMS, layoutOf: vesselId }, body: feedZip() });
  await expect(attempt).rejects.toMatchObject({ code: 'not_found' });
});

test('an export reads back as the same timetable, and holds nothing of other carriers', async () => {
  const world = await createWorld({ now: '2027-10-29T06:00:00Z' });
  const carrierIds = [await addCarrier(world), await addCarrier(world)];
  const [first, second] = [await addOperator(world, carrierIds[0]), await addOperator(world, carrierIds[1])];
  await expect(first.api(exportGtfs)).rejects.toMatchObject({ code: 'nothing_to_export' });
  await addVoyage(world);
  const query = { ...TERMS, firstDay: '2027-10-30', lastDay: '2027-11-01' };
  const pairs = pairTrips(
    'a 08:00 b 08:20',
    'a 08:00 c 09:00',
    'b 08:25 c 08:55',
    'b 08:25 d 09:30',
    'd 24:30 a 27:00',
  );
  await first.api(importTimetable, { query, body: feedZip(pairs) });
  const loop = stopTimes('t,12:00:00,,a,1', 't,12:20:00,12:30:00,b,2,1', 't,12:50:00,,c,3', 't,13:00:00,,a,4');
  const agency = SMALL_FEED['agency.txt'].replace('Test Lines', 'Loop Lines');
  await first.api(importTimetable, { query, body: feedZip({ 'agency.txt': agency, 'stop_times.txt': loop }) });

  const body = (await first.api(exportGtfs)).bytes;
  const again = await first.api(importTimetable, { query: { ...TERMS, dryRun: true }, body });
  expect(again).toMatchObject({ counts: { new: 0, changed: 0, unchanged: 9 }, warnings: [] });
  await second.api(importTimetable, { query: TERMS, body });
  const saved = await world.app.read(async ({ db }) => db.select().from(trips).orderBy(trips.departAt));
  const [original, copy] = carrierIds.map((id) =>
    saved.filter((trip) => trip.carrierId === id).map(({ vesselName, stops, fares }) => ({ vesselName, stops, fares })),
  );
  expect(copy).toEqual(original);
});

test('an export lists a daily departure once, and two boats that leave together twice', async () => {
  const world = await createWorld();
  const { api } = await addOperator(world);
  const query = { ...TERMS, firstDay: '2027-06-02', lastDay: '2027-06-30', mergePairs: false };
  await api(importTimetable, { query, body: feedZip(pairTrips('a 08:00 b 09:00', 'a 08:00 b 09:00')) });

  const body = (await api(exportGtfs)).bytes;
  expect(strFromU8(unzipSync(body)['trips.txt']).trim().split('\n').slice(1)).toHaveLength(2);
  const again = await api(importTimetable, { query: { ...TERMS, dryRun: true }, body });
  expect(again.counts).toMatchObject({ new: 0, changed: 0, unchanged: 58 });
});

test.for([0, 1, 2, 3, 4, 5])(
  'published feed, row %i: search gives the expected departures',
  async (index, { skip }) => {
    skip(publishedFeeds.areAbsent, publishedFeeds.absenceNote);
    const row = publishedFeeds.expected()[index];
    if (!row) throw new Error('expected.json is short of rows');
    const now = Date.parse(`${row.date}T12:00Z`) - DAY;
    const world = await createWorld({ now: new Date(now).toISOString() });
    const carrierId = await addCarrier(world);
    const terms = {
      carrierId,
      layout: saloonLayout(100, 4),
      prices: { adult: 1, child: 1, concession: 1 },
      returnRule: TEST_RULE,
    };
    await world.app.transaction((tx) =>
      seedFeed(tx, publishedFeeds.paths[row.feed], { ...terms, until: now + 2 * DAY }),
    );
    const found = await search(await addPerson(world), row.from, row.to, row.date);
    expect(found.map(({ departAt }) => wallClock(departAt).time)).toEqual(row.departures);
  },
);
