import { getBooking, getReturnQuote, returnTicket } from '@river-ferry/contract/bookings';
import { keepOnLine, listLineKeeps, listVoyageKeeps } from '@river-ferry/contract/office/keeps';
import { previewLine, saveLine } from '@river-ferry/contract/office/lines';
import { collectStock } from '@river-ferry/contract/pier-sales';
import { figuresOf } from '@river-ferry/contract/shown';
import { HOUR, MINUTE, SECOND } from '@river-ferry/domain/time';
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
  lineInput,
  mailTo,
  vesselInput,
} from '../../testing/index.ts';
import { voyageDesk } from '../../testing/timetables.ts';

const later = (time, minutes) =>
  new Date(Date.parse(`2027-01-01T${time}Z`) + minutes * MINUTE).toISOString().slice(11, 16);

/** From 2 to 4 June, from Alder to Cedar in an hour. */
async function scene() {
  const world = await createWorld();
  const operator = await addOperatorOf(world, { carrierId: await addCarrier(world) });
  const piers = {};
  for (const name of ['Ash', 'Alder', 'Birch', 'Cedar'])
    piers[name] = (await addPier(world, { name, nameEn: name })).id;
  const usual = lineInput(await addVesselOf(world, operator, vesselInput(8, { name: 'Meteor' })), [
    piers.Alder,
    piers.Cedar,
  ]);
  const params = { id: world.random.uuid() };
  function lineOf({
    starts = ['10:00'],
    stops = { Alder: 0, Cedar: 60 },
    adult = 55_000,
    lastDay = '2027-06-04',
    ...rest
  }) {
    const calls = Object.entries(stops).map(([name, minutes]) => {
      const time = later(starts[0], minutes);
      return { pierId: piers[name], arrive: time, depart: time, extraDays: 0 };
    });
    const fares = calls.flatMap((_, from) =>
      calls.flatMap((_, to) => (to > from ? [{ from, to, adult, child: 100, concession: 100 }] : [])),
    );
    return { ...usual, calls, fares, otherStarts: starts.slice(1), season: { ...usual.season, lastDay }, ...rest };
  }
  const passenger = await addPerson(world);
  const desk = voyageDesk(world, operator);
  return {
    ...{ world, operator, passenger, piers, desk, params, lineOf, usual },
    /** As the back office does it, so each save must also match its preview. */
    async save(changes = {}) {
      const request = { params, body: lineOf(changes) };
      const outcome = await operator.api(previewLine, request);
      await operator.api(saveLine, { ...request, shown: { figures: figuresOf(saveLine, outcome) } });
      return outcome;
    },
    preview: (changes = {}) => operator.api(previewLine, { params, body: lineOf(changes) }),
    sell: async (departure) =>
      buy(world, passenger, { ...(await desk.leaving(departure)), from: piers.Alder, to: piers.Cedar }),
    addSpare: (seats = 8) => addVesselOf(world, operator, vesselInput(seats, { name: 'Valdai' })),
  };
}

const WITH_BIRCH = { Alder: 0, Birch: 30, Cedar: 60 };
const told = ({ revision }) =>
  revision.voyages.map(({ departAt, fate, reason }) => [departAt.slice(8, 16), fate, reason].filter(Boolean).join(' '));
const faresOf = ({ fares }) => fares.map(({ from, to, adult }) => `${from}-${to} ${adult}`).sort();

test('every day gets its new departures, whatever is sold, cancelled or gone that day', async () => {
  const { world, desk, save, sell } = await scene();
  await save({ starts: ['08:00', '12:00', '16:00'] });
  await sell('03T12:00');
  await desk.cancel((await desk.leaving('04T16:00')).id);
  const evening = await desk.leaving('03T16:00');
  await world.advance(24 * HOUR);

  const outcome = await save({ starts: ['13:15', '16:30'] });
  expect(await desk.departures()).toEqual([
    ...['02T08:00', '02T13:15', '02T16:30'],
    ...['03T12:00', '03T13:15', '03T16:30'],
    ...['04T13:15', '04T16:00 cancelled', '04T16:30'],
  ]);
  expect(told(outcome)).toContain('03T12:00 kept sold');
  expect((await desk.leaving('03T16:30')).id).toBe(evening.id);
});

test('a departure is left out, and said to be, while its vessel is on a sold voyage', async () => {
  const { desk, save, sell } = await scene();
  await save();
  await sell('03T10:00');
  expect(told(await save({ starts: ['10:30'] }))).toEqual([
    '02T10:00 changed',
    '03T10:00 kept sold',
    '03T10:30 omitted vessel_busy',
    '04T10:00 changed',
  ]);
  await desk.cancel((await desk.leaving('03T10:00')).id);
  expect(await save({ starts: ['10:30'] })).toMatchObject({ added: 1 });
});

test('a sold voyage in the way of one new departure leaves its day the other', async () => {
  const { desk, save, sell } = await scene();
  const stops = { Alder: 0, Cedar: 150 };
  await save({ stops, starts: ['08:00', '12:00', '16:00'], lastDay: '2027-06-02' });
  await sell('02T12:00');
  expect(told(await save({ stops, starts: ['13:15', '16:30'], lastDay: '2027-06-02' }))).toEqual([
    ...['02T08:00 removed', '02T12:00 kept sold'],
    ...['02T13:15 omitted vessel_busy', '02T16:00 changed'],
  ]);
  expect(await desk.departures()).toEqual(['02T12:00', '02T16:30']);
});

test('an arrival just before the departure is warned of, and a night’s or a long day’s voyage is not', async () => {
  const { preview } = await scene();
  const warnings = async (start, minutes) =>
    (await preview({ starts: [start], stops: { Alder: 0, Cedar: minutes } })).nextDayWarnings;
  expect(await warnings('08:00', -10)).toMatchObject([{ name: 'Cedar', minutes: 23 * 60 + 50 }]);
  expect(await warnings('22:00', 8 * 60)).toEqual([]);
  expect(await warnings('06:00', 14 * 60)).toEqual([]);
});

test('a new stop keeps what was set on an unsold voyage, and a cancelled one stays cancelled', async () => {
  const { desk, save, addSpare } = await scene();
  await save({ stops: WITH_BIRCH });
  const [{ id }, vesselId] = [await desk.leaving('02T10:00'), await addSpare()];
  await desk.change(id, { kind: 'swap', vesselId });
  await desk.setAdultFare(id, 100);
  await desk.block(id, '1A', 0, 2);
  await desk.block(id, '1B', 1, 2);
  await desk.change(id, { kind: 'drop_stop', stop: 1 });
  await desk.change(id, { kind: 'delay', stop: 0, delayMin: 20 }, 'Fog');
  await desk.cancel((await desk.leaving('03T10:00')).id);

  await save({ starts: ['09:30'], stops: { Ash: 0, Alder: 30, Birch: 60, Cedar: 90 }, adult: 70_000 });
  expect(await desk.departures()).toEqual(['02T09:50', '03T10:00 cancelled', '04T09:30']);
  const voyage = await desk.open(id);
  expect(voyage).toMatchObject({ vesselId, notice: 'Fog' });
  expect(voyage.stops.map(({ delayMin, dropped }) => [delayMin, dropped])).toEqual([
    [20, false],
    [20, false],
    [20, true],
    [20, false],
  ]);
  expect(faresOf(voyage)).toEqual(['0-1 70000', '0-2 70000', '0-3 70000', '1-2 100', '1-3 100', '2-3 100']);
  expect(voyage.claims).toMatchObject([
    { from: 0, to: 3, placeIds: ['1A'] },
    { from: 2, to: 3, placeIds: ['1B'] },
  ]);
});

test('a sold voyage keeps its stops and goes on taking the fares between them', async () => {
  const { desk, save, sell } = await scene();
  await save();
  await sell('02T10:00');
  await save({ stops: WITH_BIRCH });
  await save({ stops: WITH_BIRCH, adult: 70_000 });
  expect(faresOf(await desk.leaving('02T10:00'))).toEqual(['0-1 70000']);
  await save({ stops: WITH_BIRCH, starts: ['15:00'], adult: 80_000 });
  expect(faresOf(await desk.leaving('02T10:00'))).toEqual(['0-1 80000']);
});

test('a returned ticket still names its piers once its voyage has gained a stop', async () => {
  const { world, passenger, desk, save, sell } = await scene();
  await save();
  const { id, tickets, trip } = await sell('04T10:00');
  const params = { id: tickets[0].id };
  const { refund } = await passenger.api(getReturnQuote, { params });
  await passenger.api(returnTicket, { params, body: { clientId: world.random.uuid(), refund } });
  await save({ stops: WITH_BIRCH });
  expect((await desk.open(trip.id)).stops).toHaveLength(3);
  expect((await passenger.api(getBooking, { params: { id } })).trip.to).toMatchObject({ name: 'Cedar' });
});

test('a lapsed hold to a stop that goes keeps a cancelled copy, and the voyage goes on with what was set on it', async () => {
  const { world, passenger, piers, desk, save } = await scene();
  await save({ stops: WITH_BIRCH });
  const { id } = await desk.leaving('04T10:00');
  await desk.setAdultFare(id, 60_000);
  await desk.block(id, '2D', 0, 2);
  await hold(world, passenger, { id, from: piers.Alder, to: piers.Birch });
  await world.advance(HOUR);
  const letters = await mailTo(world, passenger.email);

  expect((await save()).revision.voyages.at(-1)).toMatchObject({ id, isReplaced: true });
  const voyage = await desk.leaving('04T10:00');
  expect(faresOf(voyage)).toEqual(['0-1 60000']);
  expect(voyage.claims).toMatchObject([{ from: 0, to: 1, placeIds: ['2D'] }]);
  expect((await save()).revision.voyages).toEqual([]);
  await world.advance(MINUTE);
  expect(await mailTo(world, passenger.email)).toEqual(letters);
});

test('fares set back to the line’s follow it again, and a line that passes through a voyage’s own does not take them', async () => {
  const { desk, save } = await scene();
  await save();
  const [first, second] = [await desk.leaving('02T10:00'), await desk.leaving('03T10:00')];
  for (const { id } of [first, second]) await desk.setAdultFare(id, 60_000);
  await desk.setAdultFare(first.id, 55_000);
  await save({ adult: 60_000 });
  await save({ adult: 70_000 });
  expect([await desk.open(first.id), await desk.open(second.id)].map(faresOf)).toEqual([['0-1 70000'], ['0-1 60000']]);
});

test('places off sale go over to another vessel that has them, and hold back one that has not', async () => {
  const { desk, save, addSpare } = await scene();
  await save();
  await desk.block((await desk.leaving('02T10:00')).id, '1A', 0, 1);
  await desk.block((await desk.leaving('03T10:00')).id, '2D', 0, 1);
  const outcome = await save({ vesselId: await addSpare(4) });
  expect(told(outcome)).toEqual(['02T10:00 changed', '03T10:00 kept places_off_sale', '04T10:00 changed']);
  expect(await desk.leaving('02T10:00')).toMatchObject({ vesselName: 'Valdai', claims: [{ placeIds: ['1A'] }] });
});

test('kept places follow a new stop, and a voyage whose places are on a crew’s phone stays as it is', async () => {
  const { world, operator, desk, save, params, usual } = await scene();
  const mate = await addPerson(world, { crewOf: usual.vesselId });
  await save({ lastDay: '2027-06-20' });
  const body = { clientId: world.random.uuid(), userId: mate.userId, from: 0, to: 1, count: 2 };
  await operator.api(keepOnLine, { params, body });
  await mate.api(collectStock, { body: { phoneId: world.random.uuid() } });

  const season = { ...usual.season, lastDay: '2027-06-21', except: ['2027-06-02'] };
  expect(told(await save({ stops: WITH_BIRCH, season }))[0]).toBe('02T10:00 kept on_crew_phone');
  await world.advance(10 * SECOND);
  expect((await operator.api(listLineKeeps, { params })).items).toMatchObject([{ from: 0, to: 2 }]);
  for (const [departure, to] of [
    ['02T10:00', 1],
    ['20T10:00', 2],
    ['21T10:00', 2],
  ]) {
    const voyage = await desk.leaving(departure);
    expect(voyage.claims).toMatchObject([{ state: 'kept', from: 0, to }]);
    expect((await operator.api(listVoyageKeeps, { params: voyage })).items).toMatchObject([
      { to, unsold: ['1A', '1B'] },
    ]);
  }
});

test('the preview gives old and new values once, and names all that a removed voyage loses', async () => {
  const { desk, save, preview, addSpare } = await scene();
  await save();
  const { id } = await desk.leaving('04T10:00');
  await desk.change(id, { kind: 'swap', vesselId: await addSpare() });
  await desk.setAdultFare(id, 100);
  await desk.block(id, '1A', 0, 1);
  await desk.change(id, { kind: 'delay', stop: 0, delayMin: 20 }, 'Fog');

  const { voyages, differences } = (await preview({ starts: ['11:00'], adult: 70_000, lastDay: '2027-06-03' }))
    .revision;
  expect(differences).toMatchObject([
    { was: [{ depart: '10:00' }, { arrive: '11:00' }], now: [{ depart: '11:00' }, { arrive: '12:00' }] },
    { pairs: [{ from: { name: 'Alder' }, was: { adult: 55_000 }, now: { adult: 70_000 } }] },
  ]);
  const loses = {
    vesselName: 'Valdai',
    fares: [{ adult: 100 }],
    delay: { minutes: 20, reason: 'Fog' },
    placeIds: ['1A'],
  };
  expect(voyages).toMatchObject([{ differences: [0, 1] }, { differences: [0, 1] }, { id, fate: 'removed', loses }]);
});

test('a save is refused whole when a voyage would lose something that the preview did not name', async () => {
  const { operator, desk, save, preview, params, lineOf } = await scene();
  await save();
  const edit = { starts: ['11:00'], lastDay: '2027-06-03' };
  const shown = { figures: figuresOf(saveLine, await preview(edit)) };
  await desk.setAdultFare((await desk.leaving('04T10:00')).id, 100);
  const saving = operator.api(saveLine, { params, body: lineOf(edit), shown });
  await expect(saving).rejects.toMatchObject({ code: 'figures_changed' });
  expect(await desk.departures()).toEqual(['02T10:00', '03T10:00', '04T10:00']);
});

test('a season longer than one batch is revised whole', async () => {
  const { save } = await scene();
  const season = { starts: ['08:00', '12:00', '16:00'], lastDay: '2027-09-30' };
  await save(season);
  const edit = { ...season, starts: ['09:00', '13:00'], stops: WITH_BIRCH };
  expect(await save(edit)).toMatchObject({ added: 0, changed: 242, removed: 121 });
  expect((await save(edit)).revision.voyages).toEqual([]);
});
