import { listCrewTrips, markVoyage } from '@river-ferry/contract/boarding';
import { getReturnQuote, returnTicket } from '@river-ferry/contract/bookings';
import { cancelVoyage, changeVoyage, previewVoyageChange } from '@river-ferry/contract/office/disruptions';
import { saveVessel } from '@river-ferry/contract/office/vessels';
import { getOfficeVoyage, setPlacesOnSale } from '@river-ferry/contract/office/voyages';
import { saloonLayout } from '@river-ferry/domain/layout';
import { HOUR } from '@river-ferry/domain/time';
import { expect, test } from 'vitest';
import {
  act,
  addOperatorOf,
  addPerson,
  addVesselOf,
  addVoyage,
  auditedActions,
  balances,
  buy,
  createWorld,
  hold,
  mailTo,
  pay,
  refetch,
  vesselInput,
} from '../../testing/index.ts';
import { findFaults } from '../checks/index.ts';

async function scene(options = {}) {
  const world = await createWorld();
  const voyage = await addVoyage(world, { stops: 4, layout: saloonLayout(18, 6), ...options });
  const [operator, passenger] = [await addOperatorOf(world, voyage), await addPerson(world)];
  const params = { id: voyage.id };
  return {
    world,
    voyage,
    operator,
    passenger,
    params,
    leg: (from, to) => ({ from: voyage.piers[from].id, to: voyage.piers[to].id }),
    preview: (change) => operator.api(previewVoyageChange, { params, body: { change } }),
    apply: (change, reason = '') =>
      operator.api(changeVoyage, { params, body: { clientId: world.random.uuid(), change, reason } }),
  };
}

test('cancelling refunds what the preview showed, once, and ends holds', async () => {
  const { world, voyage, operator, passenger, params, preview } = await scene();
  const booking = await buy(world, passenger, voyage, { travellers: 3 });
  const held = await hold(world, passenger, voyage);
  await passenger.api(returnTicket, {
    params: booking.tickets[0],
    body: { clientId: world.random.uuid(), refund: 148_500 },
  });

  const shown = await preview({ kind: 'cancel' });
  expect(shown.tickets.map((ticket) => ticket.refund)).toEqual([165_000, 165_000]);
  expect(shown.holdsEnded).toBe(1);
  expect((await refetch(passenger, booking)).trip.status).toBe('scheduled');

  const body = { clientId: world.random.uuid(), reason: 'Storm warning' };
  const [first, again] = await Promise.all([1, 2].map(() => operator.api(cancelVoyage, { params, body })));
  expect(first).toMatchObject({ id: voyage.id, status: 'cancelled', sold: 0 });
  expect(again).toEqual(first);
  await expect(
    operator.api(cancelVoyage, { params, body: { ...body, clientId: world.random.uuid() } }),
  ).rejects.toMatchObject({ code: 'voyage_is_over' });

  expect((await mailTo(world, passenger.email)).filter((mail) => mail.text.includes('Storm warning'))).toHaveLength(1);
  expect((await refetch(passenger, held)).status).toBe('failed');
  expect(await balances(world)).toEqual({ ledger: 16_500, bank: 16_500 });
  expect(await auditedActions(world, operator)).toEqual(['voyage.cancel']);
});

test('a delay holds from its stop on, counts from the timetable and may allow a full return', async () => {
  const { world, voyage, passenger, leg, preview, apply } = await scene();
  await buy(world, passenger, voyage, leg(0, 1));
  const later = await buy(world, passenger, voyage, leg(2, 3));

  expect((await preview({ kind: 'delay', stop: 2, delayMin: 59 })).tickets).toMatchObject([
    { from: 2, refund: null, mayReturnInFull: false },
  ]);
  await apply({ kind: 'delay', stop: 2, delayMin: 59 });
  const { stops } = await apply({ kind: 'delay', stop: 2, delayMin: 60 }, 'Fog');
  expect(stops.map((stop) => stop.delayMin)).toEqual([0, 0, 60, 60]);
  expect((await refetch(passenger, later)).trip).toMatchObject({ notice: 'Fog', from: { delayMin: 60 } });
  expect((await passenger.api(getReturnQuote, { params: later.tickets[0] })).refundPct).toBe(100);
});

test('a delay keeps its reason through later changes, and each letter gives only its own', async () => {
  const { world, voyage, operator, passenger, apply } = await scene();
  await buy(world, passenger, voyage);
  const noticeAfter = async (change, reason) => (await apply(change, reason)).notice;
  const swap = async (name) => ({
    kind: 'swap',
    vesselId: await addVesselOf(world, operator, vesselInput(40, { name })),
  });
  const delay = (delayMin) => ({ kind: 'delay', stop: 0, delayMin });

  expect(await noticeAfter(delay(30), 'Fog')).toBe('Fog');
  expect(await noticeAfter(delay(40))).toBe('Fog');
  expect(await noticeAfter(await swap('Second'))).toBe('Fog');
  expect(await noticeAfter(await swap('Third'), 'Engine')).toBe('Fog\n\nEngine');
  expect(await noticeAfter(delay(60), 'Thick fog')).toBe('Thick fog');
  expect(await noticeAfter(delay(0))).toBeNull();
  const reasons = (await mailTo(world, passenger.email)).flatMap(
    ({ text }) => /Reason given: (.*)/.exec(text)?.[1] ?? [],
  );
  expect(reasons.sort()).toEqual(['Engine', 'Fog', 'Thick fog']);
});

test.each([
  { first: 90, refundPct: 100 },
  { first: -30, refundPct: 100 },
  { first: 59, refundPct: 90 },
])('a shift of $first minutes that is taken back leaves a return at $refundPct %', async ({ first, refundPct }) => {
  const { world, voyage, passenger, apply } = await scene();
  const { tickets } = await buy(world, passenger, voyage);
  await apply({ kind: 'delay', stop: 0, delayMin: first });
  await apply({ kind: 'delay', stop: 0, delayMin: 10 });
  await apply({ kind: 'delay', stop: 0, delayMin: 0 });
  expect(await passenger.api(getReturnQuote, { params: tickets[0] })).toMatchObject({ refundPct });
});

test('a delay after boarding is mailed to those who will arrive later, and to nobody who has got off', async () => {
  const { world, voyage, passenger, leg, apply } = await scene();
  const delivered = await addPerson(world);
  await buy(world, passenger, voyage, leg(0, 3));
  await buy(world, delivered, voyage, leg(0, 1));
  const crew = await addPerson(world, { crewOf: voyage.vesselId });
  await act(world, crew, markVoyage, { tripId: voyage.id, stop: 1, mark: 'arrived' });

  await apply({ kind: 'delay', stop: 1, delayMin: 90 }, 'The lock is closed');
  const [, letter] = await mailTo(world, passenger.email);
  expect(letter?.subject).toMatch(/^Arrival time changed/);
  expect(letter?.text).toMatch(/now arrives .*19:30.*The lock is closed/s);
  expect(await mailTo(world, delivered.email)).toHaveLength(1);
});

test('impossible changes are refused by their cause', async () => {
  const { world, voyage, apply } = await scene({ departsIn: HOUR });
  const codeOf = (change) =>
    apply(change).then(
      () => 'done',
      (refusal) => refusal.code,
    );
  expect(await codeOf({ kind: 'delay', stop: 0, delayMin: -60 })).toBe('leaves_in_the_past');
  expect(await codeOf({ kind: 'delay', stop: 2, delayMin: -61 })).toBe('arrives_before_leaving');
  expect(await codeOf({ kind: 'delay', stop: 0, delayMin: 0 })).toBe('nothing_changes');
  expect(await codeOf({ kind: 'drop_stop', stop: 4 })).toBe('no_such_stop');
  expect(await codeOf({ kind: 'end_early', stop: 0 })).toBe('too_few_stops_left');
  expect(await codeOf({ kind: 'swap', vesselId: voyage.vesselId })).toBe('nothing_changes');

  await act(world, await addPerson(world, { crewOf: voyage.vesselId }), markVoyage, {
    tripId: voyage.id,
    stop: 1,
    mark: 'arrived',
  });
  expect(await codeOf({ kind: 'drop_stop', stop: 1 })).toBe('stop_is_behind');
  expect(await codeOf({ kind: 'delay', stop: 0, delayMin: 5 })).toBe('stop_is_behind');
  expect(await codeOf({ kind: 'delay', stop: 1, delayMin: 5 })).toBe('done');
  expect((await apply({ kind: 'end_early', stop: 1 })).status).toBe('arrived');
});

test('dropping a stop and ending early refund only those who can no longer be carried', async () => {
  const { world, voyage, passenger, leg, apply } = await scene();
  const bookings = [];
  for (const [from, to] of [
    [0, 1],
    [1, 2],
    [0, 2],
    [0, 3],
  ])
    bookings.push(await buy(world, passenger, voyage, leg(from, to)));
  const statuses = () => Promise.all(bookings.map(async (booking) => (await refetch(passenger, booking)).status));

  await apply({ kind: 'drop_stop', stop: 1 });
  expect(await statuses()).toEqual(['refunded', 'refunded', 'paid', 'paid']);
  await apply({ kind: 'end_early', stop: 2 });
  expect(await statuses()).toEqual(['refunded', 'refunded', 'paid', 'refunded']);
  await world.settle();
  expect(await balances(world)).toEqual({ ledger: 110_000, bank: 110_000 });
});

test('a swap keeps codes, moves parties and holds as previewed, and hands the voyage to the other crew', async () => {
  const { world, voyage, operator, passenger, params, preview, apply } = await scene();
  const vesselId = await addVesselOf(world, operator, vesselInput(8));
  const [oldCrew, newCrew] = [
    await addPerson(world, { crewOf: voyage.vesselId }),
    await addPerson(world, { crewOf: vesselId }),
  ];
  const staying = await buy(world, passenger, voyage, { placeIds: ['1A'] });
  const moving = await buy(world, passenger, voyage, { placeIds: ['3E', '3F'] });
  const held = await hold(world, passenger, voyage, { placeIds: ['3A'] });
  const tooMany = await hold(world, passenger, voyage, { placeIds: ['1E', '1F', '2E', '2F'] });
  await operator.api(setPlacesOnSale, {
    params,
    body: { clientId: world.random.uuid(), placeIds: ['2D', '3D'], from: 0, to: 3, onSale: false },
  });

  const shown = await preview({ kind: 'swap', vesselId });
  expect(shown).toMatchObject({ holdsEnded: 1, offSaleEnded: ['3D'] });
  const swapped = await apply({ kind: 'swap', vesselId });

  const { tickets, trip } = await refetch(passenger, moving);
  expect(trip.vesselName).toBe('Spare Vessel');
  expect(tickets.map(({ code, placeId, previousPlaceId }) => [code, previousPlaceId, placeId])).toEqual([
    [moving.tickets[0].code, '3E', '1C'],
    [moving.tickets[1].code, '3F', '1D'],
  ]);
  expect(shown.tickets.flatMap((ticket) => ticket.newPlaceId ?? []).sort()).toEqual(['1C', '1D']);
  expect((await refetch(passenger, staying)).tickets[0]).toMatchObject({ placeId: '1A', previousPlaceId: null });
  expect((await refetch(passenger, tooMany)).status).toBe('failed');
  expect((await pay(world, passenger, held)).tickets[0].placeId).toBe('1B');
  expect(swapped.claims.find(({ state }) => state === 'blocked').placeIds).toEqual(['2D']);
  await expect(hold(world, passenger, voyage, { placeIds: ['1C'] })).rejects.toMatchObject({ code: 'place_taken' });
  expect((await oldCrew.api(listCrewTrips)).items).toHaveLength(0);
  expect((await newCrew.api(listCrewTrips)).items).toHaveLength(1);
});

test('a swap is refused when the passengers do not fit or the vessel is elsewhere; a delay only warns', async () => {
  const { world, voyage, operator, passenger, params, preview, apply } = await scene();
  await buy(world, passenger, voyage, { travellers: 3 });
  const small = await addVesselOf(world, operator, vesselInput(2));
  await expect(apply({ kind: 'swap', vesselId: small })).rejects.toMatchObject({
    code: 'passengers_do_not_fit',
    facts: { people: 3, places: 2 },
  });
  const overlapping = await addVoyage(world, { carrier: voyage.carrierId, departsIn: 32 * HOUR });
  await expect(apply({ kind: 'swap', vesselId: overlapping.vesselId })).rejects.toMatchObject({ code: 'vessel_busy' });
  expect((await operator.api(getOfficeVoyage, { params })).vesselId).toBe(voyage.vesselId);

  const next = await addVoyage(world, { carrier: voyage.carrierId, departsIn: 33 * HOUR });
  await apply({ kind: 'swap', vesselId: next.vesselId });
  expect((await preview({ kind: 'delay', stop: 0, delayMin: 1 })).clash.id).toBe(next.id);
});

test('passengers are moved into their own vessel’s new layout, and told', async () => {
  const { world, voyage, operator, passenger, apply } = await scene();
  const booking = await buy(world, passenger, voyage, { placeIds: ['3F'] });
  await operator.api(saveVessel, { params: { id: voyage.vesselId }, body: vesselInput(4) });
  await apply({ kind: 'swap', vesselId: voyage.vesselId }, 'Refitted saloon');
  expect((await refetch(passenger, booking)).tickets[0]).toMatchObject({ placeId: '1A', previousPlaceId: '3F' });
  expect((await mailTo(world, passenger.email)).filter((mail) => mail.text.includes('Refitted saloon'))).toHaveLength(
    1,
  );
});

test('a supplement of under a rouble comes back as the least sum that the provider moves', async () => {
  const rows = [[{ kind: 'cabin', id: '7', berths: 2, supplement: 50 }]];
  const { world, voyage, operator, passenger, apply } = await scene({
    stops: 2,
    layout: { decks: [{ name: '', nameEn: '', rows }] },
  });
  const booking = await buy(world, passenger, voyage, { placeIds: ['7-1'] });
  await apply({ kind: 'swap', vesselId: await addVesselOf(world, operator, vesselInput(4)) });
  await world.settle();
  expect(await refetch(passenger, booking)).toMatchObject({
    tickets: [{ fare: 54_950, supplement: 0 }],
    payments: [{ refundedAmount: 100 }],
  });
  expect(await world.app.read(findFaults)).toEqual([]);
});

test('a move from a berth to a seat gives the supplement back once, and a later return counts only the rest', async () => {
  const rows = [[{ kind: 'cabin', id: '7', berths: 2, supplement: 30_000 }]];
  const { world, voyage, operator, passenger, preview, apply } = await scene({
    stops: 2,
    layout: { decks: [{ name: '', nameEn: '', rows }] },
  });
  const booking = await buy(world, passenger, voyage, { placeIds: ['7-1'] });
  const held = await hold(world, passenger, voyage);
  const vesselId = await addVesselOf(world, operator, vesselInput(4));
  expect(await preview({ kind: 'swap', vesselId })).toMatchObject({
    tickets: [{ newPlaceId: '1A', refund: 30_000 }],
    holdsEnded: 1,
  });
  await apply({ kind: 'swap', vesselId });
  const other = { decks: [{ name: '', nameEn: '', rows: [[{ kind: 'seat', id: '9Z' }]] }] };
  await apply({
    kind: 'swap',
    vesselId: await addVesselOf(world, operator, vesselInput(1, { name: 'Other', layout: other })),
  });
  await world.settle();

  expect(await refetch(passenger, booking)).toMatchObject({
    status: 'paid',
    placeIds: ['9Z'],
    tickets: [{ fare: 55_000, supplement: 0 }],
    payments: [{ refundedAmount: 30_000 }],
  });
  expect((await refetch(passenger, held)).status).toBe('failed');
  expect((await passenger.api(getReturnQuote, { params: booking.tickets[0] })).refund).toBe(49_500);
  expect(await world.app.read(findFaults)).toEqual([]);
  await apply({ kind: 'cancel' });
  await world.settle();
  expect(await balances(world)).toEqual({ ledger: 0, bank: 0 });
});
