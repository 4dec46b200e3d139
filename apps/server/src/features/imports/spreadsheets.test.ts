import { exportGtfs, getImportTemplate, importTimetable } from '@river-ferry/contract/office/imports';
import type { RequestOf } from '@river-ferry/contract/route';
import { topic } from '@river-ferry/contract/topics';
import { searchVoyages } from '@river-ferry/contract/trips';
import { saloonLayout } from '@river-ferry/domain/layout';
import { wallClock } from '@river-ferry/domain/time';
import { expect, test } from 'vitest';
import { addCarrier, addPerson, addPier, buy, createWorld, refetch } from '../../testing/index.ts';
import { auditLog } from '../audit/tables.ts';
import { changeTrip } from '../bookings/index.ts';
import { lockTrip } from '../trips/index.ts';
import { createVessel } from '../vessels/index.ts';

type Query = RequestOf<typeof importTimetable>['query'];

const HEADER = 'Date;Vessel;From;To;Departs;Arrives;Adult;Child;Concession';
const row = (departs: string, arrives: string, { vessel = 'Meteor', adult = '550', date = '05.06.2027' } = {}) =>
  `${date};${vessel};Kazan;Самара;${departs};${arrives};${adult};275;300`;
const MORNING = row('8:00', '10:00');
const NOON = row('12:00', '14:00');

async function office() {
  const world = await createWorld();
  const from = (await addPier(world, { name: 'Казань', nameEn: 'Kazan' })).id;
  const to = (await addPier(world, { name: 'Самара', nameEn: 'Samara', timeZone: 'Europe/Samara' })).id;
  async function addOperator(...vesselNames: string[]) {
    const carrierId = await addCarrier(world);
    for (const name of vesselNames) {
      await world.app.transaction((tx) => createVessel(tx, { carrierId, name, layout: saloonLayout(8, 4) }));
    }
    const person = await addPerson(world, { staff: { carrierId, role: 'operator' } });
    const send = (rows: string[], query: Query = {}) =>
      person.api(importTimetable, { query, body: Buffer.from([HEADER, ...rows].join('\r\n')) });
    return { ...person, carrierId, send };
  }
  const operator = await addOperator('Meteor', 'Valdai');
  const passenger = await addPerson(world);
  const search = async () =>
    (await passenger.api(searchVoyages, { query: { from, to, date: '2027-06-05', adult: 1 } })).items;
  return {
    world,
    operator,
    passenger,
    addOperator,
    search,
    send: operator.send,
    onSale: async () =>
      (await search()).map((item) => `${item.vesselName} ${wallClock(item.departAt).time} ${item.lowestPrice / 100}`),
    buyFirst: async () => buy(world, passenger, { ...(await search())[0], from, to } as never),
  };
}

test('a dry run answers with voyages and problems, and saves nothing', async () => {
  const { world, operator, onSale } = await office();
  const reply = await world.server.inject({
    method: 'POST',
    url: '/api/office/imports?dryRun=true',
    headers: { authorization: `Bearer ${operator.token}`, 'content-type': 'application/octet-stream' },
    payload: Buffer.from([HEADER, row('22:00', '6:00', { adult: '1 250,50' }), row('x', '9:00')].join('\n')),
  });
  expect(reply.json()).toMatchObject({
    voyages: [
      {
        vesselName: 'Meteor',
        stops: [
          { pierName: 'Казань', departAt: '2027-06-05T22:00:00+03:00' },
          { pierName: 'Самара', arriveAt: '2027-06-06T06:00:00+04:00' },
        ],
        fares: { adult: 125_050, child: 27_500, concession: 30_000 },
      },
    ],
    problems: [{ row: 3, column: 'Departs', message: expect.stringContaining('“x” is not a time') }],
  });
  expect(await onSale()).toEqual([]);
});

test("an unreadable file is refused in the operator's language", async () => {
  const { operator } = await office();
  const attempt = operator.api(importTimetable, { query: { dryRun: true, language: 'ru' }, body: Buffer.alloc(9) });
  await expect(attempt).rejects.toMatchObject({ status: 422, message: expect.stringContaining('Это не файл CSV') });
});

test('saving is all or nothing, reports progress and is logged', async () => {
  const { world, operator, send, onSale } = await office();
  await expect(send([MORNING, row('x', '14:00')])).rejects.toMatchObject({ code: 'import_has_problems' });
  expect(await onSale()).toEqual([]);

  const events: unknown[] = [];
  world.app.hub.subscribe(topic('user', operator.userId), {
    onEvent: (_, event) => events.push(event),
    onRecheck() {},
  });
  const past = row('8:00', '10:00', { date: '01.05.2027' });
  expect(await send([MORNING, NOON, past])).toMatchObject({ warnings: [{ code: 'past_voyages', row: 4 }] });
  expect(await onSale()).toEqual(['Meteor 08:00 550', 'Meteor 12:00 550']);
  expect(events).toMatchObject([{ data: { done: 2, total: 2 } }]);
  expect(await world.app.read(async ({ db }) => db.select().from(auditLog))).toMatchObject([
    {
      action: 'timetable.import',
      actorId: operator.userId,
      carrierId: operator.carrierId,
      facts: { added: 2, changed: 0, removed: 0 },
    },
  ]);
});

test('importing again updates fares, times and vessels, and doubles nothing', async () => {
  const { send, search, onSale } = await office();
  const evening = row('18:00', '20:00');
  await Promise.all([send([MORNING, NOON, evening]), send([MORNING, NOON, evening])]);
  const ids = (await search()).map(({ id }) => id);
  const edition = [row('8:00', '10:00', { adult: '600' }), row('15:00', '17:00'), evening.replace('Meteor', 'Valdai')];
  expect((await send(edition, { dryRun: true })).voyages[1]?.movedFrom).toBe('2027-06-05T12:00:00+03:00');
  await send(edition);
  expect(await onSale()).toEqual(['Meteor 08:00 600', 'Meteor 15:00 550', 'Valdai 18:00 550']);
  expect((await search()).map(({ id }) => id)).toEqual(ids);
});

test('a second file adds to the first, and dropped voyages go only when asked and never booked', async () => {
  const { send, onSale, buyFirst } = await office();
  await send([MORNING]);
  await send([NOON]);
  await buyFirst();
  expect(await send([row('18:00', '20:00')])).toMatchObject({ missingCount: 1 });
  expect(await onSale()).toHaveLength(3);
  const { warnings } = await send([row('18:00', '20:00')], { removeMissing: true });
  expect(warnings.map(({ code }) => code)).toEqual(['missing_booked', 'missing_removed']);
  expect(await onSale()).toEqual(['Meteor 08:00 550', 'Meteor 18:00 550']);
});

test('a voyage with tickets changes only when asked, and then as a delay that its passengers see', async () => {
  const { send, onSale, buyFirst, passenger } = await office();
  await send([MORNING, NOON]);
  const booking = await buyFirst();
  const edition = [row('9:15', '11:30', { adult: '700' }), NOON];
  expect(await send(edition)).toMatchObject({
    counts: { kept: 1 },
    soldCount: 1,
    warnings: [{ code: 'kept_sold', row: 2 }],
  });
  expect(await refetch(passenger, booking)).toEqual(booking);

  await send(edition, { changeSold: true });
  expect(await onSale()).toEqual(['Meteor 09:15 700', 'Meteor 12:00 550']);
  expect(await refetch(passenger, booking)).toMatchObject({
    trip: {
      from: { departAt: '2027-06-05T09:15:00+03:00', delayMin: 75 },
      to: { arriveAt: '2027-06-05T11:30:00+04:00' },
    },
    tickets: [{ fare: 55_000 }],
  });
  expect(await send(edition)).toMatchObject({ counts: { unchanged: 2 } });

  const swapped = await send([MORNING.replace('Meteor', 'Valdai'), NOON], { changeSold: true });
  expect(swapped.warnings).toMatchObject([{ code: 'kept_booked' }]);
});

test('importing again neither revives a cancelled voyage nor undoes a delay', async () => {
  const { world, send, search, onSale } = await office();
  await send([MORNING, NOON]);
  const [first, second] = await search();
  await world.app.transaction(async (tx) => {
    await changeTrip(tx, (await lockTrip(tx, String(first?.id))).trip, { status: 'cancelled' });
    const { trip } = await lockTrip(tx, String(second?.id));
    await changeTrip(tx, trip, { stops: trip.stops.map((stop) => ({ ...stop, delayMin: 20 })) });
  });
  await send([MORNING, row('12:00', '14:00', { adult: '600' })]);
  expect(await onSale()).toEqual(['Meteor 12:20 600']);
});

test('a vessel in two places at once is caught, within the file and against saved voyages', async () => {
  const { send } = await office();
  await send([MORNING]);
  const back = '05.06.2027;Meteor;Samara;Kazan;9:30;9:30;1;1;1';
  const rows = [back, NOON, row('12:30', '14:30'), row('12:00', '14:00', { vessel: 'Valdai' })];
  const { problems } = await send([MORNING, ...rows], { dryRun: true });
  expect(problems).toMatchObject([
    { row: 3, code: 'vessel_busy', message: expect.stringContaining('5 June 2027 08:00') },
    { row: 5, code: 'vessel_twice', message: expect.stringContaining('row 4') },
  ]);
});

test("a carrier reaches neither another's vessels nor its voyages, and nobody else reaches imports", async () => {
  const { world, send, onSale, addOperator, passenger, operator } = await office();
  await send([MORNING, NOON]);
  const rival = await addOperator('Meteor');
  const borrowed = await rival.send([row('8:00', '10:00', { vessel: 'Valdai' })], { dryRun: true });
  expect(borrowed.problems).toMatchObject([{ code: 'unknown_vessel' }]);
  await rival.send([row('8:00', '10:00', { adult: '1' })], { removeMissing: true, changeSold: true });
  expect((await onSale()).sort()).toEqual(['Meteor 08:00 1', 'Meteor 08:00 550', 'Meteor 12:00 550']);

  const cashier = await addPerson(world, { staff: { carrierId: operator.carrierId, role: 'cashier' } });
  for (const { api } of [passenger, cashier]) {
    await expect(api(importTimetable, { query: {}, body: Buffer.from(HEADER) })).rejects.toMatchObject({ status: 403 });
    await expect(api(exportGtfs)).rejects.toMatchObject({ status: 403 });
  }
});

test('each template has the header that the importer reads', async () => {
  const { api } = (await office()).operator;
  for (const language of ['ru', 'en'] as const) {
    for (const format of ['xlsx', 'csv'] as const) {
      const { bytes: body } = await api(getImportTemplate, { query: { language, format } });
      expect((await api(importTimetable, { query: { dryRun: true }, body })).problems).toMatchObject([
        { code: 'no_rows' },
      ]);
    }
  }
});
