import { scanTicket } from '@river-ferry/contract/boarding';
import { getReturnQuote, returnTicket } from '@river-ferry/contract/bookings';
import { getCaptain } from '@river-ferry/contract/captains';
import {
  cancelRide,
  changeRide,
  finishRide,
  getSharedRide,
  listOwnRides,
  searchSharedRides,
  startRide,
} from '@river-ferry/contract/shared-rides';
import { getFeed } from '@river-ferry/contract/taxi';
import { DAY, HOUR, isoUtc, MINUTE } from '@river-ferry/domain/time';
import { describe, expect, it } from 'vitest';
import { balances } from '../../testing/books.ts';
import { act, addPerson, addPier, createWorld, pay, refetch } from '../../testing/index.ts';
import { addSharedRide, holdSeats } from '../../testing/shared-rides.ts';
import { addCaptain, addRide, bid, fetchOrder, kmNorth, orderTaxi } from '../../testing/taxi.ts';
import { changeServiceSettings } from '../service-settings/index.ts';

const view = ({ id, captain }) => captain.api(getSharedRide, { params: { id } });
const press = (world, ride, action) => act(world, ride.captain, action, { rideId: ride.id });

async function buySeats(world, ride, seats = 1) {
  const passenger = await addPerson(world);
  return { passenger, booking: await pay(world, passenger, await holdSeats(world, passenger, ride, seats)) };
}

describe('publishing', () => {
  it('refuses what the boat, the clock or the rules do not allow', async () => {
    const world = await createWorld();
    const captain = await addCaptain(world, { capacity: 4 });
    const cases = [
      [{ seats: 5 }, 'seats_over_capacity'],
      [{ seats: 0 }, 'invalid_request'],
      [{ seatPrice: 99 }, 'invalid_request'],
      [{ departsIn: 0 }, 'departure_out_of_range'],
      [{ departsIn: 181 * DAY }, 'departure_out_of_range'],
      [{ points: [kmNorth(0)] }, 'invalid_request'],
      [{ points: [kmNorth(0), kmNorth(0)] }, 'invalid_request'],
      [{ points: [kmNorth(0), { lat: 100, lon: 0 }] }, 'invalid_request'],
      [{ id: (await addSharedRide(world)).id }, 'id_taken'],
      [{ captain: await addCaptain(world, { isVerified: false }) }, 'captain_not_verified'],
      [{ captain: await addPerson(world) }, 'not_a_captain'],
    ];
    for (const [details, code] of cases)
      await expect(addSharedRide(world, { captain, ...details })).rejects.toMatchObject({ code });
    expect((await captain.api(listOwnRides)).items).toEqual([]);
  });

  it('fixes price, time and route once a seat is held, and still takes more seats', async () => {
    const world = await createWorld();
    const ride = await addSharedRide(world, { points: [kmNorth(0), kmNorth(10), kmNorth(20)] });
    const change = (details) => act(world, ride.captain, changeRide, { ...ride.plan, ...details });
    const passenger = await addPerson(world);
    const held = await holdSeats(world, passenger, ride);
    const shorter = { points: [kmNorth(0), kmNorth(10)] };
    for (const details of [{ seatPrice: 60_000 }, { departAt: isoUtc(world.clock.now() + DAY) }, shorter, { seats: 2 }])
      await expect(change(details)).rejects.toMatchObject({ code: 'ride_has_bookings' });
    await change({ seats: 5 });
    expect(await view(ride)).toMatchObject({ seats: 5, freeSeats: 4, seatPrice: 50_000 });

    await world.advance(15 * MINUTE);
    await change({ ...shorter, seatPrice: 60_000 });
    expect(await view(ride)).toMatchObject({ seatPrice: 60_000, points: shorter.points });
    expect((await refetch(passenger, held)).status).toBe('expired');
  });

  it('takes a free ride, whose seats need no payment', async () => {
    const world = await createWorld();
    const ride = await addSharedRide(world, { seatPrice: 0, seats: 1 });
    const booking = await holdSeats(world, await addPerson(world), ride);
    expect(booking).toMatchObject({ status: 'paid', payments: [], tickets: [{ fare: 0, status: 'valid' }] });
    expect((await ride.captain.api(getSharedRide, { params: ride })).status).toBe('full');
  });
});

describe('search', () => {
  it("finds rides that pass the origin and then the destination within 3 km, on the origin's day", async () => {
    const world = await createWorld();
    const from = await addPier(world, { ...kmNorth(0), timeZone: 'Europe/Samara' });
    const to = await addPier(world, kmNorth(20));
    const captain = await addCaptain(world);
    const publish = async (kms, departsIn = HOUR) =>
      (await addSharedRide(world, { captain, points: kms.map(kmNorth), departsIn })).id;
    const matching = [
      await publish([2.9, 17.1]),
      await publish([-10, 30], 2 * HOUR),
      await publish([20, 0, 20], 14 * HOUR - 1),
    ];
    for (const kms of [
      [3.1, 20],
      [0, 16.9],
      [20, 0],
    ])
      await publish(kms);
    await publish([0, 20], 14 * HOUR);
    await act(world, captain, cancelRide, { rideId: await publish([0, 20]) });

    const search = () => captain.api(searchSharedRides, { query: { from: from.id, to: to.id, date: '2027-06-01' } });
    const found = await search();
    expect(found.items.map(({ id }) => id)).toEqual(matching);
    expect(found.nextDate).toBe('2027-06-02');
    expect(found.items[0].departAt).toBe('2027-06-01T11:00:00+04:00');
    expect(found.items[2].points[0]).toMatchObject({ name: to.name, nameEn: to.nameEn, pierId: to.id });
    world.clock.advance(HOUR);
    expect((await search()).items.map(({ id }) => id)).toEqual(matching.slice(1));
  });
});

describe('seats', () => {
  it('is full only when every seat is paid, and open again after a return', async () => {
    const world = await createWorld();
    const ride = await addSharedRide(world);
    await expect(holdSeats(world, ride.captain, ride)).rejects.toMatchObject({ code: 'own_ride' });
    await buySeats(world, ride, 2);
    const last = await addPerson(world, { name: 'Last Passenger' });
    const held = await holdSeats(world, last, ride);
    expect(await view(ride)).toMatchObject({ status: 'open', freeSeats: 0 });
    expect((await ride.captain.api(listOwnRides)).items).toMatchObject([
      {
        paidSeats: 2,
        heldSeats: 1,
        bookings: [
          { name: 'Test Passenger', seats: 2 },
          { name: null, status: 'held' },
        ],
      },
    ]);
    const { tickets } = await pay(world, last, held);
    expect((await view(ride)).status).toBe('full');
    await last.api(returnTicket, {
      params: { id: tickets[0].id },
      body: { clientId: world.random.uuid(), refund: 50_000 },
    });
    expect(await view(ride)).toMatchObject({ status: 'open', freeSeats: 1 });
  });

  it('are returned under the rule that was set when the ride was published', async () => {
    const world = await createWorld();
    const { passenger, booking } = await buySeats(world, await addSharedRide(world));
    const sharedRideReturnRule = [{ hoursBefore: 0, refundPct: 30 }];
    await world.app.transaction((tx) => changeServiceSettings(tx, { sharedRideReturnRule }));
    const quote = async () =>
      (await passenger.api(getReturnQuote, { params: { id: booking.tickets[0].id } })).refundPct;
    world.clock.advance(3 * HOUR);
    expect(await quote()).toBe(100);
    world.clock.advance(1);
    expect(await quote()).toBe(0);
    expect((await view(await addSharedRide(world))).returnRule).toEqual(sharedRideReturnRule);
  });
});

describe('running', () => {
  it("is the captain's one active ride from start to finish", async () => {
    const world = await createWorld();
    const captain = await addCaptain(world);
    const [ride, other] = [
      await addSharedRide(world, { captain, departsIn: HOUR }),
      await addSharedRide(world, { captain, departsIn: HOUR }),
    ];
    const later = await addSharedRide(world, { captain, departsIn: HOUR + 1 });
    await expect(press(world, later, startRide)).rejects.toMatchObject({ code: 'too_early_to_start' });
    await expect(press(world, ride, finishRide)).rejects.toMatchObject({ code: 'ride_out_of_order' });
    const stranger = await addCaptain(world);
    for (const action of [startRide, finishRide, cancelRide])
      await expect(press(world, { ...ride, captain: stranger }, action)).rejects.toMatchObject({ code: 'not_found' });

    const passenger = await addPerson(world);
    const orderId = await orderTaxi(world, passenger);
    await bid(world, captain, orderId);
    await press(world, ride, startRide);
    expect((await fetchOrder(passenger, orderId)).offers).toMatchObject([{ status: 'void' }]);
    expect((await captain.api(getFeed)).obstacle).toBe('on_ride');
    await expect(press(world, other, startRide)).rejects.toMatchObject({ code: 'captain_on_ride' });
    await expect(holdSeats(world, passenger, ride)).rejects.toMatchObject({ code: 'not_on_sale' });
    await expect(view({ ...ride, captain: stranger })).rejects.toMatchObject({ code: 'not_found' });

    await press(world, ride, finishRide);
    await expect(press(world, ride, cancelRide)).rejects.toMatchObject({ facts: { status: 'done' } });
    await addRide(world, 'accepted', { captain });
    await expect(press(world, other, startRide)).rejects.toMatchObject({ code: 'captain_on_ride' });
  });

  it('refunds everyone in full when it is cancelled, even under way', async () => {
    const world = await createWorld();
    const ride = await addSharedRide(world, { departsIn: HOUR });
    const { passenger, booking } = await buySeats(world, ride, 2);
    world.clock.advance(HOUR);
    await press(world, ride, startRide);
    await press(world, ride, cancelRide);
    await world.settle();
    expect(await refetch(passenger, booking)).toMatchObject({
      status: 'refunded',
      payments: [{ refundedAmount: 100_000 }],
    });
    expect((await ride.captain.api(getCaptain)).captain.activeRide).toBeNull();
  });

  it('is cancelled and refunded 24 hours after its time, unless it had a start or a scan', async () => {
    const world = await createWorld();
    const [abandoned, scanned, started] = await Promise.all(
      [1, 2, 3].map(() => addSharedRide(world, { departsIn: HOUR })),
    );
    const stranded = await buySeats(world, abandoned);
    const aboard = await buySeats(world, scanned);
    await act(world, scanned.captain, scanTicket, { tripId: scanned.id, code: aboard.booking.tickets[0].code });
    await press(world, started, startRide);
    await world.advance(HOUR + DAY - 1);
    expect((await view(abandoned)).status).toBe('open');

    world.clock.advance(1);
    const statuses = async () =>
      (await Promise.all([abandoned, scanned, started].map(view))).map(({ status }) => status);
    expect(await statuses()).toEqual(['cancelled', 'done', 'departed']);
    await expect(press(world, abandoned, startRide)).rejects.toMatchObject({ code: 'ride_out_of_order' });
    await act(world, abandoned.captain, scanTicket, { tripId: abandoned.id, code: stranded.booking.tickets[0].code });
    await world.advance(0);
    expect(await statuses()).toEqual(['cancelled', 'done', 'departed']);
    expect((await refetch(stranded.passenger, stranded.booking)).status).toBe('refunded');
    expect(await balances(world)).toEqual({ ledger: 50_000, bank: 50_000 });
  });
});

it("cancelling a shared ride that has a taxi order's id leaves the captain on that order", async () => {
  const world = await createWorld();
  const { orderId, captain } = await addRide(world, 'on_board');
  await press(world, await addSharedRide(world, { id: orderId, captain }), cancelRide);
  expect((await captain.api(getCaptain)).captain.activeRide).toEqual({ kind: 'taxi', id: orderId });
});
