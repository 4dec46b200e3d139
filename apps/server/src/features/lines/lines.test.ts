import { cancelVoyage, changeVoyage } from '@river-ferry/contract/office/disruptions';
import { deleteLine, getLine, listLines, previewLine, saveLine } from '@river-ferry/contract/office/lines';
import { getOfficeVoyage, listOfficeVoyages, setVoyageTariff } from '@river-ferry/contract/office/voyages';
import { searchVoyages } from '@river-ferry/contract/trips';
import { HOUR } from '@river-ferry/domain/time';
import { expect, test } from 'vitest';
import {
  addCarrier,
  addOperatorOf,
  addPerson,
  addPier,
  addVesselOf,
  auditedActions,
  buy,
  createWorld,
  hold,
  lineInput,
  refetch,
  startPaying,
  vesselInput,
} from '../../testing/index.ts';

async function scene() {
  const world = await createWorld();
  const operator = await addOperatorOf(world, { carrierId: await addCarrier(world) });
  const [from, to] = [(await addPier(world)).id, (await addPier(world)).id];
  const line = lineInput(await addVesselOf(world, operator, vesselInput(8)), [from, to]);
  const params = { id: world.random.uuid() };
  const voyages = async () => (await operator.api(listOfficeVoyages, { query: { from: '2027-06-01' } })).items;
  return {
    world,
    operator,
    line,
    params,
    voyages,
    passenger: await addPerson(world),
    save: (changes = {}) => operator.api(saveLine, { params, body: { ...line, ...changes } }),
    nth: async (index) => ({ id: (await voyages())[index].id, from, to }),
    departures: async () =>
      (await voyages()).map(
        ({ stops, status }) => stops[0].departAt.slice(8, 16) + (status === 'cancelled' ? ' cancelled' : ''),
      ),
    leavingAt: (depart) => [{ ...line.calls[0], depart }, line.calls[1]],
  };
}

test('a season makes its voyages at once, on each pier’s clock, and saving it again changes nothing', async () => {
  const { world, operator, passenger, line, params, save, voyages } = await scene();
  const samara = await addPier(world, { timeZone: 'Europe/Samara' });
  const night = {
    calls: [
      { ...line.calls[0], depart: '19:00' },
      { ...line.calls[1], arrive: '23:50', depart: '00:10' },
      { pierId: samara.id, arrive: '08:00', depart: '08:00' },
    ],
    fares: [{ ...line.fares[0], to: 2 }],
    season: {
      firstDay: '2027-05-01',
      lastDay: '2027-06-30',
      weekdays: [5],
      except: ['2027-06-11'],
      also: ['2027-06-14'],
    },
  };
  expect(await operator.api(previewLine, { params, body: { ...line, ...night } })).toMatchObject({
    added: 4,
    clashCount: 0,
  });
  expect(await voyages()).toEqual([]);
  await save(night);
  expect(await save(night)).toMatchObject({ added: 0, changed: 0, removed: 0, keptCount: 0 });

  const query = { from: line.calls[0].pierId, to: samara.id, date: '2027-06-14', adult: 1 };
  expect((await passenger.api(searchVoyages, { query })).items).toMatchObject([
    { departAt: '2027-06-14T19:00:00+03:00', arriveAt: '2027-06-15T08:00:00+04:00', lowestPrice: 55_000 },
  ]);
  expect((await operator.api(listLines)).items).toMatchObject([{ name: 'Test Line', voyagesAhead: 4 }]);
  expect((await operator.api(getLine, { params })).season).toEqual(night.season);
  expect(await auditedActions(world, operator)).toEqual(['line.save', 'line.save', 'vessel.save']);
});

test('an edit moves and removes only voyages without tickets or holds', async () => {
  const { world, line, passenger, save, nth, departures, leavingAt } = await scene();
  await save();
  const booking = await buy(world, passenger, await nth(1));
  await hold(world, passenger, await nth(4));

  const outcome = await save({
    calls: leavingAt('11:00'),
    fares: [{ ...line.fares[0], adult: 70_000 }],
    season: { ...line.season, lastDay: '2027-06-04' },
  });
  expect(outcome).toMatchObject({ added: 0, changed: 4, removed: 1, kept: [{ reason: 'sold' }, { reason: 'sold' }] });
  expect(await departures()).toEqual(['02T11:00', '03T10:00', '04T11:00', '06T10:00']);
  expect(await refetch(passenger, booking)).toMatchObject({ status: 'paid', total: 55_000, trip: booking.trip });
  expect((await hold(world, passenger, await nth(1))).total).toBe(70_000);
});

test('a voyage keeps its time while a payment for a lapsed hold may still buy a ticket on it', async () => {
  const { world, passenger, save, nth, leavingAt } = await scene();
  await save();
  const booking = await hold(world, passenger, await nth(1));
  const payment = await startPaying(world, passenger, booking);
  await world.advance(HOUR / 2);

  expect(await save({ calls: leavingAt('08:00') })).toMatchObject({ changed: 4, kept: [{ reason: 'sold' }] });
  await world.bank.decide(payment.id, 'succeeded');
  expect(await refetch(passenger, booking)).toMatchObject({ status: 'paid', trip: booking.trip });
});

test('a voyage that was once booked to a stop that goes is cancelled, not deleted, and made anew', async () => {
  const { world, operator, line, params, passenger, save, nth, departures } = await scene();
  const season = { ...line.season, lastDay: '2027-06-03' };
  await save({ season });
  await hold(world, passenger, await nth(0));
  await world.advance(HOUR);
  const calls = [line.calls[0], { ...line.calls[1], pierId: (await addPier(world)).id }];
  const { revision } = await operator.api(previewLine, { params, body: { ...line, season, calls } });
  await save({ season, calls });
  expect(revision.voyages.map(({ fate, isReplaced }) => [fate, isReplaced])).toEqual([
    ['changed', true],
    ['changed', undefined],
  ]);
  expect((await departures()).sort()).toEqual(['02T10:00', '02T10:00 cancelled', '03T10:00']);
  await expect(operator.api(deleteLine, { params })).rejects.toMatchObject({ code: 'line_has_bookings' });
});

test('what was done to one voyage outlives an edit of its line, and a voyage under way is not doubled', async () => {
  const { world, operator, line, save, nth, departures, leavingAt } = await scene();
  await save();
  const clientId = () => world.random.uuid();
  const spare = await addVesselOf(world, operator, vesselInput(8, { name: 'Other' }));
  const [cancelled, delayed, swapped, repriced] = [await nth(1), await nth(2), await nth(3), await nth(4)];
  await operator.api(cancelVoyage, { params: cancelled, body: { clientId: clientId(), reason: 'Regatta' } });
  await operator.api(changeVoyage, {
    params: delayed,
    body: { clientId: clientId(), change: { kind: 'delay', stop: 0, delayMin: 15 } },
  });
  await operator.api(changeVoyage, {
    params: swapped,
    body: { clientId: clientId(), change: { kind: 'swap', vesselId: spare } },
  });
  await operator.api(setVoyageTariff, {
    params: repriced,
    body: { ...line, fares: [{ ...line.fares[0], adult: 100 }] },
  });
  await world.advance(25.5 * HOUR);

  const { kept } = await save({ calls: leavingAt('11:00'), fares: [{ ...line.fares[0], adult: 70_000 }] });
  expect(kept.map(({ reason }) => reason)).toEqual(['cancelled', 'own_fares']);
  expect(await departures()).toEqual([
    '02T10:00',
    '03T10:00 cancelled',
    '03T11:00',
    '04T11:15',
    '05T11:00',
    '06T11:00',
  ]);
  expect(await operator.api(getOfficeVoyage, { params: swapped })).toMatchObject({
    vesselId: spare,
    fares: [{ adult: 70_000 }],
  });
  expect((await operator.api(getOfficeVoyage, { params: repriced })).fares[0].adult).toBe(100);
});

test('a vessel in two places is shown and refused, within a line and between lines', async () => {
  const { world, operator, line, params, save, voyages } = await scene();
  await expect(save({ otherStarts: ['11:59'] })).rejects.toMatchObject({ code: 'vessel_busy' });
  expect(await save({ otherStarts: ['12:00'] })).toMatchObject({ added: 10 });

  const second = { params: { id: world.random.uuid() }, body: line };
  expect(await operator.api(previewLine, second)).toMatchObject({ clashCount: 5 });
  await expect(operator.api(saveLine, second)).rejects.toMatchObject({ code: 'vessel_busy' });
  await operator.api(deleteLine, { params });
  expect(await voyages()).toEqual([]);
  expect(await operator.api(saveLine, second)).toMatchObject({ added: 5 });
});

test('a line that cannot sail is refused by its cause', async () => {
  const { world, line, save, leavingAt } = await scene();
  const codeOf = (changes) =>
    save(changes).then(
      () => 'saved',
      (refusal) => refusal.code,
    );
  const hourly = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:00`);
  expect(await codeOf({ calls: leavingAt('12:00') })).toBe('leg_takes_no_time');
  expect(await codeOf({ season: { ...line.season, weekdays: [] } })).toBe('season_is_empty');
  expect(await codeOf({ season: { ...line.season, lastDay: '2028-05-01' }, otherStarts: hourly })).toBe(
    'too_many_voyages',
  );
  expect(await codeOf({ season: { ...line.season, lastDay: '2027-06-01' } })).toBe('invalid_request');
  expect(await codeOf({ fares: [] })).toBe('invalid_request');
  expect(await codeOf({ calls: [line.calls[0], { ...line.calls[1], pierId: world.random.uuid() }] })).toBe('not_found');
});
