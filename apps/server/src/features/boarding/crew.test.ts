import { getPassengerList, listCrewTrips, markVoyage, scanTicket } from '@river-ferry/contract/boarding';
import { getReturnQuote, returnTicket } from '@river-ferry/contract/bookings';
import { listNotifications } from '@river-ferry/contract/notifications';
import { DAY, HOUR, isoUtc, MINUTE } from '@river-ferry/domain/time';
import { describe, expect, test } from 'vitest';
import { act, addPerson, addVoyage, adult, buy, createWorld, hold, refetch } from '../../testing/index.ts';
import { changeTrip } from '../bookings/index.ts';
import { createTrips, lockTrip, readTrip } from '../trips/index.ts';

async function setUp() {
  const world = await createWorld();
  const voyage = await addVoyage(world, { stops: 3 });
  const passenger = await addPerson(world);
  const mate = await addPerson(world, { crewOf: voyage.vesselId });
  return {
    world,
    voyage,
    passenger,
    mate,
    list: (since?) => mate.api(getPassengerList, { params: voyage, query: { tally: since?.tally.join('.') } }),
    mark: async (stop, mark, options?) =>
      (await act(world, mate, markVoyage, { tripId: voyage.id, stop, mark }, options)).status,
    heard: async (person) =>
      (await person.api(listNotifications, { query: {} })).items.map(({ title }) => title).reverse(),
  };
}

describe('the passenger list', () => {
  test('has names, places, ages and keys, and neither documents nor holds', async () => {
    const { world, voyage, passenger, list } = await setUp();
    const traveller = adult(world, { placeId: '2B' });
    const { tickets } = await buy(world, passenger, voyage, { travellers: [traveller] });
    await hold(world, passenger, voyage);

    const whole = await list();
    expect(whole.tickets).toMatchObject([{ fullName: 'Test Traveller', placeId: '2B', age: 37, from: 0, to: 2 }]);
    expect(whole.keys.map(({ id }) => id)).toContain(tickets[0].qr.split('.')[1]);
    expect(JSON.stringify(whole)).not.toMatch(new RegExp(`${traveller.document.number.slice(4)}|1990-01-01`));
  });

  test('sends only the parts that a sale, a return or a scan has changed', async () => {
    const { world, voyage, passenger, mate, list } = await setUp();
    const [returned, scanned] = (await buy(world, passenger, voyage, { travellers: 10 })).tickets;
    const before = await list();
    expect((await list(before)).tickets).toEqual([]);

    await passenger.api(returnTicket, { params: returned, body: { clientId: world.random.uuid(), refund: 99_000 } });
    await act(world, mate, scanTicket, { tripId: voyage.id, code: scanned.code });
    const [sold] = (await buy(world, passenger, voyage)).tickets;
    const { tickets } = await list(before);
    const statusOf = ({ code }) => tickets.find((ticket) => ticket.code === code).status;
    expect([returned, scanned, sold].map(statusOf)).toEqual(['refunded', 'used', 'valid']);
    expect(new Set(tickets.map(({ part }) => part)).size).toBeLessThanOrEqual(3);
  });

  test('is for the crew alone, until a day after the trip', async () => {
    const { world, voyage, passenger, mate, list } = await setUp();
    await expect(passenger.api(getPassengerList, { params: voyage, query: {} })).rejects.toMatchObject({ status: 404 });
    world.clock.advance(32 * HOUR + DAY - 1);
    expect((await list()).trip.id).toBe(voyage.id);
    world.clock.advance(1);
    await expect(list()).rejects.toMatchObject({ status: 404 });
    expect((await mate.api(listCrewTrips)).items).toEqual([]);
  });
});

test('a crew with hundreds of voyages gets the nearest and those with passengers; a captain gets their ride', async () => {
  const { world, voyage, passenger, mate, list } = await setUp();
  const { trip } = await world.app.read((scope) => readTrip(scope, voyage.id));
  const earlier = Array.from({ length: 200 }, (_, index) => ({
    ...trip,
    id: undefined,
    stops: trip.stops.map((stop) => ({ ...stop, departAt: stop.departAt - (index + 1) * MINUTE })),
  }));
  const ride = { ...trip, id: undefined, kind: 'shared', carrierId: null, vesselId: null, captainId: passenger.userId };
  const [rideId] = await world.app.transaction((tx) => createTrips(tx, [ride, ...earlier]));
  await buy(world, passenger, voyage, { travellers: 2 });

  const { items } = await mate.api(listCrewTrips);
  const whole = await list();
  expect(items).toHaveLength(151);
  expect(items.at(-1)).toMatchObject({
    id: voyage.id,
    passengers: 2,
    listVersion: whole.tally.reduce((sum, each) => sum + each, whole.trip.version),
  });
  expect((await passenger.api(listCrewTrips)).items).toMatchObject([{ id: rideId, kind: 'shared' }]);
  await expect(act(world, passenger, markVoyage, { tripId: rideId, stop: 0, mark: 'departed' })).rejects.toMatchObject({
    code: 'not_found',
  });
});

describe('marks', () => {
  test('take the voyage from stop to stop and tell those whom each stop concerns', async () => {
    const { world, voyage, passenger, mate, mark, heard } = await setUp();
    const later = await addPerson(world);
    const { tickets } = await buy(world, passenger, voyage, { to: voyage.piers[1].id });
    await buy(world, later, voyage, { from: voyage.piers[1].id });

    expect(await mark(0, 'boarding')).toBe('boarding');
    await act(world, mate, scanTicket, { tripId: voyage.id, code: tickets[0].code });
    expect([await mark(0, 'departed'), await mark(0, 'departed'), await mark(0, 'boarding')]).toEqual(
      Array(3).fill('departed'),
    );
    expect(await heard(later)).toEqual([]);
    expect([await mark(1, 'arrived'), await mark(2, 'arrived')]).toEqual(['departed', 'arrived']);
    expect((await heard(passenger)).sort()).toEqual([
      'Boarding has started',
      'You have arrived',
      'Your vessel has left',
    ]);
    expect(await heard(later)).toEqual(['Boarding has started']);
  });

  test('a departure closes sales, holds and returns at that stop, and later stops stay on sale', async () => {
    const { world, voyage, passenger, mark } = await setUp();
    const { tickets } = await buy(world, passenger, voyage);
    const held = await hold(world, passenger, voyage);
    await mark(0, 'departed');
    await expect(hold(world, passenger, voyage)).rejects.toMatchObject({ code: 'not_on_sale' });
    expect((await refetch(passenger, held)).status).toBe('expired');
    expect((await passenger.api(getReturnQuote, { params: tickets[0] })).obstacle).toBe('departed');
    expect((await hold(world, passenger, voyage, { from: voyage.piers[1].id })).status).toBe('held');
  });

  test('one that waited for a signal shows when it was made, closes sales from its arrival and calls nobody to the pier', async () => {
    const { world, voyage, passenger, mark, list, heard } = await setUp();
    await buy(world, passenger, voyage);
    const createdAt = isoUtc(world.clock.now() - HOUR);
    await mark(0, 'boarding', { createdAt });
    await mark(0, 'departed', { createdAt });
    expect((await list()).trip.stops[0]).toMatchObject({
      departedAt: '2027-06-01T08:00:00+03:00',
      leavesAt: '2027-06-01T09:00:00+03:00',
    });
    expect(await heard(passenger)).toEqual([]);
  });

  test('stay in the order of the route, whatever the phones’ clocks say', async () => {
    const { world, mark, list } = await setUp();
    const at = (minutes) => ({ createdAt: isoUtc(world.clock.now() + minutes * MINUTE) });
    await mark(1, 'arrived', at(-30));
    await mark(0, 'departed', at(600));
    await mark(1, 'departed', at(-600));
    await mark(2, 'arrived', at(600));
    const times = (await list()).trip.stops.flatMap(({ arrivedAt, departedAt }) => [arrivedAt, departedAt]);
    expect(times.map((time) => time?.slice(11, 16))).toEqual([
      undefined,
      '08:30',
      '08:30',
      '08:30',
      '09:00',
      undefined,
    ]);
  });

  test('give each booking the stage of its own journey, at a middle stop too', async () => {
    const { world, voyage, passenger, mark } = await setUp();
    const middle = voyage.piers[1].id;
    const booked = [
      await buy(world, passenger, voyage, { to: middle }),
      await buy(world, passenger, voyage, { from: middle }),
    ];
    const stages = async () =>
      (await Promise.all(booked.map((each) => refetch(passenger, each)))).map(({ trip }) => trip.stage);
    expect(await stages()).toEqual(['waiting', 'waiting']);
    for (const [stop, made, expected] of [
      [0, 'boarding', ['boarding', 'waiting']],
      [0, 'departed', ['departed', 'approaching']],
      [1, 'arrived', ['arrived', 'boarding']],
      [1, 'departed', ['arrived', 'departed']],
      [2, 'arrived', ['arrived', 'arrived']],
    ]) {
      await mark(stop, made);
      expect(await stages()).toEqual(expected);
    }
  });

  test('are refused for a stop that is not served and for a cancelled voyage', async () => {
    const { world, voyage, mark } = await setUp();
    await expect(mark(3, 'arrived')).rejects.toMatchObject({ code: 'stop_not_served' });
    await world.app.transaction(async (tx) =>
      changeTrip(tx, (await lockTrip(tx, voyage.id)).trip, { status: 'cancelled' }),
    );
    await expect(mark(0, 'boarding')).rejects.toMatchObject({ code: 'mark_on_cancelled_voyage' });
  });
});
