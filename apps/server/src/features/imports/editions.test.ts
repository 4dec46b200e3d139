import { importTimetable } from '@river-ferry/contract/office/imports';
import { expect, test } from 'vitest';
import {
  addCarrier,
  addOperatorOf,
  addPerson,
  addPier,
  addVesselOf,
  buy,
  createWorld,
  hold,
  mailTo,
  vesselInput,
} from '../../testing/index.ts';
import { voyageDesk } from '../../testing/timetables.ts';

const HEADER = 'Date;Vessel;From;To;Departs;Arrives;Adult;Child;Concession';
const row = (day, { vessel = 'Meteor', to = 'Birch', hour = 8, adult = 550, month = 7 } = {}) =>
  `${day}.${month}.2027;${vessel};Alder;${to};${hour}:00;${hour + 1}:00;${adult};275;300`;
const rows = (days, details = {}) => days.map((day) => row(day, details));

async function office() {
  const world = await createWorld();
  const operator = await addOperatorOf(world, { carrierId: await addCarrier(world) });
  const ids = {};
  for (const name of ['Alder', 'Birch', 'Cedar']) ids[name] = (await addPier(world, { name, nameEn: name })).id;
  for (const name of ['Meteor', 'Valdai', 'Raketa'])
    ids[name] = await addVesselOf(world, operator, vesselInput(8, { name }));
  const desk = voyageDesk(world, operator);
  const passenger = await addPerson(world);
  const journey = async (departure) => ({ ...(await desk.leaving(departure)), from: ids.Alder, to: ids.Birch });
  return {
    ...{ world, desk, ids, passenger, journey },
    send: (lines, query = {}) =>
      operator.api(importTimetable, { query, body: Buffer.from([HEADER, ...lines].join('\n')) }),
    days: async () => (await desk.departures()).map((departure) => departure.replace('T08:00', '')).join(),
    sell: async (departure) => buy(world, passenger, await journey(departure)),
  };
}

const told = ({ revision }) =>
  revision.voyages.map(({ departAt, fate, reason }) => [departAt.slice(8, 16), fate, reason].filter(Boolean).join(' '));

test.for([
  ['a mistyped last day', [1, 2, 3, 14], [1, 2, 3, 4], '01,02,03,04'],
  ['a mistyped first day', [1, 12, 13], [12, 13, 14], '12,13,14'],
  ['a day that was one too late', [1, 2, 3, 5], [1, 2, 3, 4], '01,02,03,04'],
  ['a mistyped day among the others', [1, 2, 6, 9], [1, 2, 3, 9], '01,02,03,09'],
  ['the weekdays alone', [1, 2, 3, 4, 5, 6, 7], [1, 2, 5, 6, 7], '01,02,03,04,05,06,07'],
  ['a file that has moved on and filled a gap', [1, 2, 4, 5], [2, 3, 4, 5, 6], '01,02,03,04,05,06'],
  ['a file that has moved on', [1, 2, 3, 4], [2, 3, 4, 5], '01,02,03,04,05'],
  ['the first days alone', [1, 2, 3, 4], [1, 2, 3], '01,02,03,04'],
  ['a few rows out of many', [1, 2, 3, 4, 5, 6], [1, 6], '01,02,03,04,05,06'],
  ['the next days', [1, 2, 3], [3, 4, 5], '01,02,03,04,05'],
])('importing again: %s', async ([, first, second, onSale]) => {
  const { send, days } = await office();
  await send(rows(first));
  await send(rows(second));
  expect(await days()).toBe(onSale);
});

test('a mistyped voyage is named before it goes, and stays if it is sold or the file is said to be separate', async () => {
  const { send, sell, days } = await office();
  await send(rows([1, 2, 3, 14]));
  const corrected = rows([1, 2, 3, 4]);
  expect(told(await send(corrected, { dryRun: true }))).toEqual(['04T08:00 new', '14T08:00 removed']);
  expect(told(await send(corrected, { dryRun: true, addOnly: true }))).toEqual(['04T08:00 new']);
  await sell('14T08:00');
  expect(told(await send(corrected, { dryRun: true }))).toEqual(['04T08:00 new', '14T08:00 kept sold']);
  expect((await send(corrected)).warnings).toMatchObject([{ code: 'missing_booked' }]);
  expect(await days()).toBe('01,02,03,04,14');
});

test('a mistyped voyage that was only ever held is cancelled', async () => {
  const { world, passenger, send, days, journey } = await office();
  await send(rows([1, 2, 3, 14]));
  await hold(world, passenger, await journey('14T08:00'));
  await world.advance(3_600_000);
  await send(rows([1, 2, 3, 4]));
  expect(await days()).toBe('01,02,03,04,14 cancelled');
});

test('files for another month or route remove nothing, nor does an edition that leaves a route out', async () => {
  const { desk, send } = await office();
  await send([...rows([1, 2, 3]), row(2, { to: 'Cedar', hour: 12 })]);
  await send(rows([1, 2, 3], { month: 8 }));
  await send(rows([1, 2, 3], { to: 'Cedar', hour: 16 }));
  await send(rows([1, 2, 3], { adult: 600 }));
  expect(await desk.list()).toHaveLength(10);
});

test('a row that is only left out is named, and goes when asked, while the way back from another file stays', async () => {
  const { desk, send } = await office();
  await send(rows([1, 2, 3, 4]));
  await send([1, 2, 3, 4].map((day) => `${day}.7.2027;Meteor;Birch;Alder;15:00;16:00;550;275;300`));
  expect(told(await send(rows([1, 2, 4]), { dryRun: true }))).toEqual(['03T08:00 kept not_listed']);
  expect(await send(rows([1, 2, 4]), { removeMissing: true })).toMatchObject({ removedCount: 1 });
  expect(await desk.list()).toHaveLength(7);
});

test.for([
  ['most days of the first', [1, 2, 3, 4, 5, 6, 7], [1, 2, 5, 6, 7]],
  ['one of two days', [1, 2], [1]],
  ['many more days than the first', [2], [1, 2, 3]],
])('a second boat on %s is added with a warning', async ([, first, second]) => {
  const { desk, send } = await office();
  await send(rows(first));
  expect((await send(rows(second, { vessel: 'Valdai' }))).warnings).toMatchObject([{ code: 'second_boat' }]);
  expect(await desk.list()).toHaveLength(first.length + second.length);
});

test('a vessel and a date corrected at once leave one voyage for each row', async () => {
  const { desk, send, days } = await office();
  await send(rows([1, 2, 3, 14]));
  await send(rows([1, 2, 3, 4], { vessel: 'Valdai' }));
  expect(await days()).toBe('01,02,03,04');
  expect(new Set((await desk.list()).map(({ vesselName }) => vesselName))).toEqual(new Set(['Valdai']));
});

test('a vessel corrected in every row changes the voyages in place, and revives no cancelled one', async () => {
  const { desk, send } = await office();
  await send(rows([1, 2, 3]));
  await desk.cancel((await desk.leaving('02T08:00')).id);
  const before = await desk.list();
  const corrected = rows([1, 2, 3], { vessel: 'Valdai' });
  const { revision } = await send(corrected, { dryRun: true });
  expect(revision.differences[0]).toEqual({ part: 'vessel', was: 'Meteor', now: 'Valdai', keptFor: null });
  await send(corrected);
  expect(await desk.list()).toMatchObject(
    before.map(({ id, status }) => ({ id, status, vesselName: status === 'cancelled' ? 'Meteor' : 'Valdai' })),
  );
});

test('a second boat on a few of the departures is added, as it is on all of them when the operator says so', async () => {
  const { desk, send } = await office();
  await send(rows([1, 2, 3, 4]));
  expect(await send([row(2, { vessel: 'Valdai' })])).toMatchObject({ counts: { new: 1, changed: 0 } });
  await send(rows([1, 2, 3, 4], { vessel: 'Raketa' }), { addOnly: true });
  expect(await desk.list()).toHaveLength(9);
});

test('a corrected pier changes its voyage in place', async () => {
  const { desk, send } = await office();
  await send([row(1), row(2, { to: 'Cedar' })]);
  const { id } = await desk.leaving('02T08:00');
  await send(rows([1, 2]));
  expect((await desk.open(id)).stops[1].name).toBe('Birch');
});

test('new times go to the unsold voyages of a day, and the sold one is named', async () => {
  const { desk, send, sell } = await office();
  const at = (...hours) => [row(1), ...hours.map((hour) => row(2, { hour }))];
  await send(at(8, 12, 16));
  await sell('02T12:00');
  expect((await send(at(13, 17))).warnings).toMatchObject([{ code: 'missing_booked' }]);
  expect(await desk.departures()).toEqual(['01T08:00', '02T12:00', '02T13:00', '02T17:00']);
});

test('importing again undoes no swap, delay or fare that was set on a voyage', async () => {
  const { desk, send, ids } = await office();
  await send(rows([1, 2]));
  const { id } = await desk.leaving('01T08:00');
  await desk.change(id, { kind: 'swap', vesselId: ids.Raketa });
  await desk.setAdultFare(id, 100);
  await desk.change(id, { kind: 'delay', stop: 0, delayMin: 20 }, 'Fog');
  expect(await send(rows([1, 2]))).toMatchObject({ counts: { unchanged: 2 } });

  await send([row(1, { hour: 10, adult: 600 }), row(2)]);
  await send([row(1, { hour: 10, adult: 600, vessel: 'Valdai' }), row(2, { vessel: 'Valdai' })]);
  expect(await desk.departures()).toEqual(['01T10:20', '02T08:00']);
  expect(await desk.open(id)).toMatchObject({ vesselName: 'Raketa', notice: 'Fog', fares: [{ adult: 100 }] });
});

test('a file with other times in every row adds to the first, or moves its voyages when told to remove them', async () => {
  const { desk, send } = await office();
  await send(rows([1, 2]));
  const before = await desk.list();
  const afternoons = rows([1, 2], { hour: 15 });
  expect(await send(afternoons, { dryRun: true })).toMatchObject({
    counts: { new: 2 },
    missingCount: 2,
    removedCount: 0,
  });
  await send(afternoons, { removeMissing: true });
  expect(await desk.departures()).toEqual(['01T15:00', '02T15:00']);
  expect(await desk.list()).toMatchObject(before.map(({ id }) => ({ id })));
});

test('a file that moves a sold voyage mails no old reason, and its delay outlives the same file', async () => {
  const { world, desk, passenger, send, sell } = await office();
  await send(rows([1, 2]));
  const { trip } = await sell('01T08:00');
  await desk.change(trip.id, { kind: 'delay', stop: 0, delayMin: 20 }, 'Fog');
  await world.advance(10_000);
  const moved = [row(1, { hour: 10 }), row(2)];
  await send(moved, { changeSold: true });
  await world.advance(10_000);
  const letters = (await mailTo(world, passenger.email)).map(({ text }) => text);
  expect(letters.filter((text) => text.includes('10:20'))).toHaveLength(1);
  expect(letters.filter((text) => text.includes('Fog'))).toHaveLength(1);

  await desk.change(trip.id, { kind: 'delay', stop: 0, delayMin: 180 }, 'Storm');
  await send(moved, { changeSold: true });
  expect(await desk.departures()).toEqual(['01T11:00', '02T08:00']);
});
