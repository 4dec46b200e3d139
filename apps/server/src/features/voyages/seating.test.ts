import { holdPlaces } from '@river-ferry/contract/bookings';
import { changeVoyage, previewVoyageChange } from '@river-ferry/contract/office/disruptions';
import { saveVessel } from '@river-ferry/contract/office/vessels';
import { sellAtWindow } from '@river-ferry/contract/office/window';
import { seatRows } from '@river-ferry/domain/layout';
import { HOUR, MINUTE } from '@river-ferry/domain/time';
import { expect, test } from 'vitest';
import {
  addOperatorOf,
  addPerson,
  addVesselOf,
  addVoyage,
  adult,
  auditedActions,
  buy,
  childDocument,
  createWorld,
  hold,
  holdChange,
  mailTo,
  refetch,
  startPaying,
  vesselInput,
} from '../../testing/index.ts';
import { findFaults } from '../checks/index.ts';

const cabins = (ids, berths = 2, supplement = 30_000) => ids.map((id) => ({ kind: 'cabin', id, berths, supplement }));
const layoutOf = (...rows) => ({ decks: [{ name: '', nameEn: '', rows }] });

async function scene(layout) {
  const world = await createWorld();
  const voyage = await addVoyage(world, { layout });
  const [operator, passenger] = [await addOperatorOf(world, voyage), await addPerson(world)];
  const params = { id: voyage.id };
  let spares = 0;
  return {
    world,
    voyage,
    operator,
    passenger,
    child: (more = {}) => ({ fareType: 'child', document: childDocument(world), ...more }),
    swapTo: async (layout) => ({
      kind: 'swap',
      vesselId: await addVesselOf(world, operator, vesselInput(20, { name: `Spare ${++spares}`, layout })),
    }),
    preview: (change) => operator.api(previewVoyageChange, { params, body: { change } }),
    apply: (change) => operator.api(changeVoyage, { params, body: { clientId: world.random.uuid(), change } }),
  };
}

test('on a vessel with a cabin fewer, a stranger moves so that a child stays with their parent', async () => {
  const { world, voyage, passenger, child, swapTo, preview, apply } = await scene(
    layoutOf(cabins(['101', '102', '103'])),
  );
  for (const placeId of ['101-1', '102-1']) await buy(world, await addPerson(world), voyage, { placeIds: [placeId] });
  // A child on an adult's fare is still a child.
  const travellers = [adult(world, { placeId: '103-1' }), child({ placeId: '103-2', fareType: 'adult' })];
  const family = await buy(world, passenger, voyage, { travellers });
  const change = await swapTo(layoutOf(cabins(['101', '102'])));
  const { tickets } = await preview(change);
  expect(tickets.filter(({ newPlaceId }) => newPlaceId)).toHaveLength(3);
  expect(tickets.flatMap(({ seatingNotes }) => seatingNotes)).toEqual([]);
  await apply(change);
  expect(new Set((await refetch(passenger, family)).tickets.map(({ cabinId }) => cabinId)).size).toBe(1);
  expect(await world.app.read(findFaults)).toEqual([]);
});

test('a cheaper cabin of the same number refunds the difference, once', async () => {
  const { world, voyage, passenger, swapTo, preview, apply } = await scene(layoutOf(cabins(['101'])));
  const booking = await buy(world, passenger, voyage, { placeIds: ['101-1'] });
  const change = await swapTo(layoutOf(cabins(['101'], 2, 10_000)));
  expect((await preview(change)).tickets).toMatchObject([{ newPlaceId: null, refund: 20_000 }]);
  await apply(change);
  await apply(await swapTo(layoutOf(cabins(['101'], 4, 10_000))));
  await world.settle();
  expect(await refetch(passenger, booking)).toMatchObject({
    tickets: [{ placeId: '101-1', supplement: 10_000 }],
    payments: [{ refundedAmount: 20_000 }],
  });
});

test('a swap that leaves a child among strangers waits for a hand, and says that the party is split', async () => {
  const { world, voyage, passenger, child, swapTo, preview, apply } = await scene(layoutOf(cabins(['1'], 3)));
  const family = await buy(world, passenger, voyage, { travellers: [adult(world), child(), child()] });
  const change = await swapTo(layoutOf(cabins(['7', '8'])));
  const alone = (await preview(change)).tickets.filter(({ needsHand }) => needsHand);
  expect(alone).toMatchObject([{ seatingNotes: ['split', 'child_apart'] }]);
  await expect(apply(change)).rejects.toMatchObject({ code: 'child_without_adult' });
  await apply({ ...change, places: [{ ticketId: family.tickets[2].id, placeId: '8-2' }] });
  expect((await refetch(passenger, family)).placeIds).toEqual(['7-1', '7-2', '8-2']);
});

test('an operator changes places by hand, and only those who move are told', async () => {
  const { world, voyage, operator, passenger, preview, apply } = await scene(layoutOf(...seatRows(4, 4)));
  const [neighbour, bystander] = [await addPerson(world), await addPerson(world)];
  const [mine, theirs] = [
    await buy(world, passenger, voyage, { placeIds: ['1A'] }),
    await buy(world, neighbour, voyage, { placeIds: ['1B'] }),
  ];
  await buy(world, bystander, voyage, { placeIds: ['1C', '1D'] });
  const set = (...pairs) => ({
    kind: 'reseat',
    places: pairs.map(([{ tickets }, placeId]) => ({ ticketId: tickets[0].id, placeId })),
  });
  await expect(apply(set([mine, '1A']))).rejects.toMatchObject({ code: 'nothing_changes' });
  await expect(preview(set([mine, '9Z']))).rejects.toMatchObject({ code: 'unknown_place' });
  await expect(preview(set([mine, '1B'], [theirs, '1B']))).rejects.toMatchObject({ code: 'place_taken' });
  await expect(preview(set([{ tickets: [mine] }, '1B']))).rejects.toMatchObject({ code: 'not_found' });

  expect((await preview(set([mine, '1B']))).tickets.map(({ newPlaceId }) => newPlaceId).sort()).toEqual(['1A', '1B']);
  await apply(set([mine, '1B']));
  expect((await refetch(neighbour, theirs)).placeIds).toEqual(['1A']);
  expect((await mailTo(world, passenger.email)).at(-1).text).toContain('was 1A');
  expect(await mailTo(world, bystander.email)).toHaveLength(1);
  expect(await auditedActions(world, operator)).toEqual(['voyage.reseat']);
  expect(await world.app.read(findFaults)).toEqual([]);
});

test('a later change that moves nobody says nothing of an earlier place', async () => {
  const { world, voyage, operator, passenger, swapTo, apply } = await scene(layoutOf(...seatRows(8, 4)));
  await buy(world, passenger, voyage, { placeIds: ['2A'] });
  const lastLetter = async () => (await mailTo(world, passenger.email)).at(-1).text;
  await apply(await swapTo(layoutOf(...seatRows(4, 4))));
  expect(await lastLetter()).toContain('was 2A');
  await apply({ kind: 'delay', stop: 0, delayMin: 10 });
  expect(await lastLetter()).not.toContain('was 2A');
  const second = await swapTo(layoutOf(...seatRows(3, 4)));
  await apply(second);
  expect(await lastLetter()).toMatch(/Spare 2/);
  expect(await lastLetter()).not.toContain('was 2A');

  const letters = (await mailTo(world, passenger.email)).length;
  await operator.api(saveVessel, { params: { id: second.vesselId }, body: vesselInput(2, { name: 'Spare 2' }) });
  expect(await mailTo(world, passenger.email)).toHaveLength(letters);
});

test('one berth chosen for a family puts all three in its cabin, and a change of date keeps them in berths', async () => {
  const layout = layoutOf(cabins(['1', '2'], 4), ...seatRows(8, 4));
  const { world, voyage, passenger, child } = await scene(layout);
  const travellers = [adult(world, { placeId: '2-1' }), adult(world), child()];
  const old = await buy(world, passenger, voyage, { travellers });
  expect(old).toMatchObject({ placeIds: ['2-1', '2-2', '2-3'], seatingNotes: [] });

  const change = async (layout, days) => {
    const later = await addVoyage(world, { stops: voyage.piers, departsIn: days * 24 * HOUR, layout });
    return holdChange(world, passenger, old, later, { refund: old.total * 0.9 });
  };
  expect((await change(layout, 3)).placeIds.join()).toMatch(/^(\d)-1,\1-2,\1-3$/);
  expect((await change(layoutOf(...seatRows(8, 4)), 4)).seatingNotes).toEqual(['seat_for_berth']);
});

test('a party that must split is told so with its hold, and at the window before the sale', async () => {
  const { world, voyage, operator, passenger } = await scene(layoutOf(...seatRows(12, 4)));
  await buy(world, await addPerson(world), voyage, { placeIds: ['1B', '1D', '2A', '2B', '2C', '2D', '3A', '3C'] });
  expect((await hold(world, passenger, voyage, { travellers: 2 })).seatingNotes).toEqual(['split']);

  const { id: voyageId, from, to } = voyage;
  const sale = { voyageId, from, to, tender: 'cash', travellers: [{ fareType: 'adult' }, { fareType: 'adult' }] };
  const sell = (seatingNotes) =>
    operator.api(sellAtWindow, { body: { ...sale, clientId: world.random.uuid(), seatingNotes } });
  await expect(sell([])).rejects.toMatchObject({
    code: 'seating_falls_short',
    facts: { seatingNotes: ['split'], total: 110_000 },
  });
  await expect(sell(['split'])).resolves.toBeDefined();
});

test('free tickets, bought or by a change of date, are not issued until the party is told that it must split', async () => {
  const world = await createWorld();
  const [passenger, other] = [await addPerson(world), await addPerson(world)];
  const free = { layout: layoutOf(...seatRows(4, 4)), prices: { adult: 0, child: 0, concession: 0 } };
  const voyage = await addVoyage(world, free);
  const later = await addVoyage(world, { ...free, stops: voyage.piers, departsIn: 72 * HOUR });
  for (const each of [voyage, later]) await hold(world, other, each, { placeIds: ['1B', '1C'] });
  const { id: voyageId, from, to } = voyage;
  const wish = { voyageId, from, to, travellers: [adult(world), adult(world)] };
  const take = (seatingNotes) =>
    passenger.api(holdPlaces, { body: { ...wish, clientId: world.random.uuid(), seatingNotes } });
  const untold = { code: 'seating_falls_short', facts: { seatingNotes: ['split'], total: 0 } };

  await expect(take([])).rejects.toMatchObject(untold);
  const old = await take(['split']);
  const change = (seatingNotes) => holdChange(world, passenger, old, later, { refund: 0, seatingNotes });
  await expect(change([])).rejects.toMatchObject(untold);
  expect((await refetch(passenger, old)).status).toBe('paid');
  expect((await change(['split'])).status).toBe('paid');
});

test('a child whose berth was bought later moves with the account’s adult', async () => {
  const { world, voyage, passenger, child, swapTo, apply } = await scene(layoutOf(cabins(['1'])));
  const parent = await buy(world, passenger, voyage, { placeIds: ['1-1'] });
  const later = await buy(world, passenger, voyage, { travellers: [child({ placeId: '1-2' })] });
  await apply(await swapTo(layoutOf(cabins(['7', '8']), ...seatRows(4, 4))));
  expect([(await refetch(passenger, parent)).placeIds, (await refetch(passenger, later)).placeIds]).toEqual([
    ['7-1'],
    ['7-2'],
  ]);
});

test('a late payment does not buy a cabin that a swap has made cheaper', async () => {
  const { world, voyage, passenger, swapTo, apply } = await scene(layoutOf(cabins(['1'])));
  const held = await hold(world, passenger, voyage);
  const payment = await startPaying(world, passenger, held);
  world.clock.advance(15 * MINUTE);
  await apply(await swapTo(layoutOf(cabins(['1'], 2, 10_000))));
  await world.bank.decide(payment.id, 'succeeded');
  expect(await refetch(passenger, held)).toMatchObject({ tickets: [], refunds: [{ amount: held.total }] });
});
