import { getOwnTerms, saveOwnTerms } from '@river-ferry/contract/office/carrier-terms';
import { cancelVoyage, changeVoyage, previewVoyageChange } from '@river-ferry/contract/office/disruptions';
import { deleteLine, getLine, listLines, previewLine, saveLine } from '@river-ferry/contract/office/lines';
import {
  addCrew,
  deleteVessel,
  getVessel,
  listVessels,
  previewVessel,
  removeCrew,
  saveVessel,
} from '@river-ferry/contract/office/vessels';
import {
  addVoyage as addSingle,
  deleteVoyage,
  getManifest,
  getOfficeVoyage,
  listOfficeVoyages,
  setPlacesOnSale,
  setVoyageTariff,
} from '@river-ferry/contract/office/voyages';
import { getVoyage } from '@river-ferry/contract/trips';
import { HOUR } from '@river-ferry/domain/time';
import { expect, test } from 'vitest';
import {
  addOperatorOf,
  addPerson,
  addPier,
  addVoyage,
  adult,
  auditedActions,
  buy,
  childDocument,
  createWorld,
  hold,
  lineInput,
  pay,
  vesselInput,
} from '../../testing/index.ts';

async function scene(options = {}) {
  const world = await createWorld();
  const voyage = await addVoyage(world, options);
  return {
    world,
    voyage,
    params: { id: voyage.id },
    operator: await addOperatorOf(world, voyage),
    passenger: await addPerson(world),
  };
}

test('a single voyage is added once, needs a free vessel, and can be deleted until it is booked', async () => {
  const { world, voyage, operator, passenger, params } = await scene();
  const add = (date, clientId = world.random.uuid()) =>
    operator.api(addSingle, { body: { ...lineInput(voyage.vesselId, [voyage.from, voyage.to]), date, clientId } });
  const clientId = world.random.uuid();
  const added = await add('2027-06-10', clientId);
  expect((await add('2027-06-10', clientId)).id).toBe(added.id);
  expect(added.stops[1].arriveAt).toBe('2027-06-10T12:00:00+03:00');
  await expect(add('2027-06-10')).rejects.toMatchObject({ code: 'vessel_busy', facts: { voyageId: added.id } });
  await expect(add('2027-05-31')).rejects.toMatchObject({ code: 'leaves_in_the_past' });

  await operator.api(deleteVoyage, { params: added });
  await hold(world, passenger, voyage);
  await expect(operator.api(deleteVoyage, { params })).rejects.toMatchObject({ code: 'voyage_cannot_be_deleted' });
  expect(await auditedActions(world, operator)).toEqual(['voyage.add', 'voyage.delete']);
});

test('new fares leave a hold at its price', async () => {
  const { world, voyage, operator, passenger, params } = await scene();
  const held = await hold(world, passenger, voyage);
  const fare = { from: 0, to: 1, adult: 70_000, child: 0, concession: 0 };
  await operator.api(setVoyageTariff, { params, body: { fares: [fare], returnRule: [] } });
  expect(await pay(world, passenger, held)).toMatchObject({ total: 55_000, returnRule: held.returnRule });
  expect(await hold(world, passenger, voyage)).toMatchObject({ total: 70_000, returnRule: [] });
  await expect(
    operator.api(setVoyageTariff, { params, body: { fares: [{ ...fare, to: 2 }], returnRule: [] } }),
  ).rejects.toMatchObject({ code: 'no_such_stop' });
});

test('places go off sale and come back by leg, and never from under a ticket', async () => {
  const { world, voyage, operator, passenger, params } = await scene({ stops: 4 });
  const set = (placeIds, from, to, onSale) =>
    operator.api(setPlacesOnSale, { params, body: { clientId: world.random.uuid(), placeIds, from, to, onSale } });
  const take = (from) =>
    hold(world, passenger, voyage, { placeIds: ['1A'], from: voyage.piers[from].id, to: voyage.piers[from + 1].id });
  await set(['1A'], 0, 2, false);
  await set(['1A'], 1, 3, false);
  await set(['1A'], 1, 2, true);
  await expect(take(0)).rejects.toMatchObject({ code: 'place_taken' });
  await expect(take(2)).rejects.toMatchObject({ code: 'place_taken' });
  await take(1);
  await expect(set(['1B', '1A'], 0, 3, false)).rejects.toMatchObject({
    code: 'place_taken',
    facts: { placeIds: ['1A'] },
  });
  await expect(set(['99Z'], 0, 3, false)).rejects.toMatchObject({ code: 'unknown_place' });
  await set(['1A'], 0, 3, true);
  expect((await operator.api(getOfficeVoyage, { params })).claims).toEqual([
    { from: 1, to: 2, state: 'held', placeIds: ['1A'] },
  ]);
});

test('the manifest has everyone with a ticket, lap children too, and no holds', async () => {
  const { world, voyage, operator, passenger, params } = await scene();
  const document = { type: 'passport', number: '4500123456', fullName: 'Test Parent', birthDate: '1990-01-01' };
  await buy(world, passenger, voyage, {
    travellers: [adult(world, { document, placeId: '2B', lapChild: { document: childDocument(world, '2025-01-01') } })],
  });
  await hold(world, passenger, voyage);
  expect((await operator.api(getManifest, { params })).items).toMatchObject([
    { fullName: 'Test Parent', documentNumber: '4500 123456', placeId: '2B', isAboard: false },
    { fullName: 'Test Child', placeId: null },
  ]);
  expect(await operator.api(getOfficeVoyage, { params })).toMatchObject({ sold: 2, held: 1, aboard: 0, peak: 2 });
});

test('the list pages through equal departures and goes by the day at the first pier', async () => {
  const { world, voyage, operator } = await scene();
  const east = [await addPier(world, { timeZone: 'Asia/Yakutsk' }), await addPier(world)];
  const twin = await addVoyage(world, { carrier: voyage.carrierId });
  const afterMidnight = await addVoyage(world, { carrier: voyage.carrierId, stops: east, departsIn: 33 * HOUR });
  const idsOf = async (query) => {
    const page = await operator.api(listOfficeVoyages, { query: { ...query, limit: 1 } });
    return [
      ...page.items.map(({ id }) => id),
      ...(page.nextCursor ? await idsOf({ ...query, cursor: page.nextCursor }) : []),
    ];
  };
  expect(await idsOf({ from: '2027-06-02', to: '2027-06-02' })).toEqual([voyage.id, twin.id].sort());
  expect(await idsOf({ from: '2027-06-03' })).toEqual([afterMidnight.id]);
  expect(await idsOf({ vesselId: twin.vesselId })).toEqual([twin.id]);
  world.clock.advance(31 * HOUR);
  expect(await idsOf({})).toEqual([afterMidnight.id]);
  await expect(idsOf({ cursor: 'nonsense' })).rejects.toMatchObject({ code: 'invalid_request' });
});

test('a carrier’s terms reach its passengers and no other carrier', async () => {
  const { world, voyage, operator, passenger, params } = await scene();
  const rival = await addOperatorOf(world, await addVoyage(world));
  const body = {
    ...(await operator.api(getOwnTerms)),
    childUnderAge: 12,
    supportPhone: '8 900 123-45-67',
    concessionText: 'Пенсионеры',
  };
  await operator.api(saveOwnTerms, { body });
  expect(
    (await passenger.api(getVoyage, { params, query: { from: voyage.from, to: voyage.to } })).carrier,
  ).toMatchObject({ childUnderAge: 12, supportPhone: '+79001234567' });
  expect((await rival.api(getOwnTerms)).childUnderAge).toBe(14);
  await expect(operator.api(saveOwnTerms, { body: { ...body, lapChildMaxAge: 12 } })).rejects.toMatchObject({
    code: 'invalid_request',
  });
  expect(await auditedActions(world, operator)).toEqual(['carrier.terms']);
});

test('another carrier finds nothing, and a cashier or a passenger is turned away', async () => {
  const { world, voyage, operator, passenger, params } = await scene();
  const theirs = await addVoyage(world);
  const rival = await addOperatorOf(world, theirs);
  const cashier = await addPerson(world, { staff: { carrierId: voyage.carrierId, role: 'cashier' } });
  const [line, vessel] = [{ id: world.random.uuid() }, { id: voyage.vesselId }];
  const ours = lineInput(voyage.vesselId, [voyage.from, voyage.to]);
  await operator.api(saveLine, { params: line, body: ours });
  const withTheirVessel = { ...ours, vesselId: theirs.vesselId };
  const swap = { kind: 'swap', vesselId: voyage.vesselId };
  const attempts = [
    ...[getOfficeVoyage, getManifest, deleteVoyage].map((route) => [route, params]),
    ...[getLine, deleteLine].map((route) => [route, line]),
    ...[getVessel, deleteVessel].map((route) => [route, vessel]),
    ...[previewVessel, saveVessel].map((route) => [route, vessel, vesselInput(4)]),
    ...[previewLine, saveLine].flatMap((route) => [
      [route, line, withTheirVessel],
      [route, { id: world.random.uuid() }, ours],
    ]),
    ...[previewVoyageChange, changeVoyage].flatMap((route) => [
      [route, params, { change: { kind: 'cancel' } }],
      [route, { id: theirs.id }, { change: swap }],
    ]),
    [cancelVoyage, params, { reason: 'Not mine' }],
    [setVoyageTariff, params, ours],
    [setPlacesOnSale, params, { placeIds: ['1A'], from: 0, to: 1, onSale: false }],
    [addSingle, undefined, { ...ours, date: '2027-07-01' }],
    [addCrew, vessel, { phone: rival.phone }],
    [removeCrew, { ...vessel, userId: operator.userId }],
  ];
  for (const [person, code] of [
    [rival, 'not_found'],
    [cashier, 'forbidden'],
    [passenger, 'forbidden'],
  ]) {
    for (const [route, params, body] of attempts) {
      const request = { params, body: body && { ...body, clientId: world.random.uuid() } };
      await expect(person.api(route, request), `${route.method} ${route.path}`).rejects.toMatchObject({ code });
    }
  }
  expect((await rival.api(listOfficeVoyages, { query: {} })).items.map(({ id }) => id)).toEqual([theirs.id]);
  expect((await rival.api(listOfficeVoyages, { query: { lineId: line.id } })).items).toEqual([]);
  expect((await rival.api(listVessels)).items.map(({ id }) => id)).toEqual([theirs.vesselId]);
  expect((await rival.api(listLines)).items).toEqual([]);
});
