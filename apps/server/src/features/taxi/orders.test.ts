import { setPresence } from '@river-ferry/contract/captains';
import { listNotifications } from '@river-ferry/contract/notifications';
import { cancelOrder, createOrder, dropOffer, getFeed, listOrders, sendOffer } from '@river-ferry/contract/taxi';
import { MAX_FARE } from '@river-ferry/domain/taxi';
import { isoUtc, MINUTE } from '@river-ferry/domain/time';
import { describe, expect, it } from 'vitest';
import { act, addPerson, addPier, addVoyage, createWorld, hold } from '../../testing/index.ts';
import {
  acceptBid,
  addCaptain,
  addRide,
  bid,
  fetchOrder,
  goOnline,
  kmNorth,
  orderTaxi,
  PICKUP,
} from '../../testing/taxi.ts';

const feedIds = async (captain) => (await captain.api(getFeed)).items.map(({ id }) => id);

describe('ordering', () => {
  it("names a pin after a pier within 1 km, and keeps time in the nearest pier's zone", async () => {
    const world = await createWorld();
    const pier = await addPier(world, { ...kmNorth(0.5), timeZone: 'Europe/Samara' });
    const passenger = await addPerson(world);
    expect(await fetchOrder(passenger, await orderTaxi(world, passenger))).toMatchObject({
      status: 'searching',
      price: null,
      pickup: { ...PICKUP, pier: { id: pier.id, name: pier.name } },
      dropoff: { pier: null },
      createdAt: '2027-06-01T10:00:00+04:00',
      expiresAt: '2027-06-01T10:10:00+04:00',
    });
  });

  it('refuses bad orders and offers by name, and changes nothing', async () => {
    const world = await createWorld();
    const [passenger, captain] = [await addPerson(world), await addCaptain(world)];
    const invalid = (path) => ({ code: 'invalid_request', message: expect.stringContaining(path) });
    await expect(orderTaxi(world, passenger, { pickup: { lat: 91, lon: 0 } })).rejects.toMatchObject(
      invalid('pickup.lat'),
    );
    await expect(orderTaxi(world, passenger, { dropoff: { lat: 0, lon: 181 } })).rejects.toMatchObject(
      invalid('dropoff.lon'),
    );
    await expect(orderTaxi(world, passenger, { dropoff: PICKUP })).rejects.toMatchObject(invalid('same as the pickup'));
    await expect(orderTaxi(world, passenger, { pax: 0 })).rejects.toMatchObject(invalid('pax'));
    expect((await passenger.api(listOrders, { query: {} })).items).toEqual([]);

    const orderId = await orderTaxi(world, passenger);
    for (const price of [0, -100, 100.5, MAX_FARE + 1])
      await expect(bid(world, captain, orderId, price)).rejects.toMatchObject(invalid('price'));
    expect(await fetchOrder(passenger, orderId)).toMatchObject({ status: 'searching', offers: [] });
  });

  it("keeps a passenger to one active order, and won't let another's id be taken over", async () => {
    const world = await createWorld();
    const [passenger, other] = [await addPerson(world), await addPerson(world)];
    const orderId = await orderTaxi(world, passenger);
    await expect(orderTaxi(world, passenger)).rejects.toMatchObject({ code: 'order_active', facts: { orderId } });
    await expect(orderTaxi(world, other, { id: orderId })).rejects.toMatchObject({ code: 'id_taken' });
    const booking = await hold(world, passenger, await addVoyage(world));
    await expect(orderTaxi(world, other, { id: booking.id })).rejects.toMatchObject({ code: 'id_taken' });
  });

  it('expires an order ten minutes after it arrives, offers or not, with no job run', async () => {
    const world = await createWorld();
    const [passenger, captain] = [await addPerson(world), await addCaptain(world)];
    const order = { id: world.random.uuid(), pickup: PICKUP, dropoff: kmNorth(5), pax: 1 };
    await act(world, passenger, createOrder, order, { createdAt: isoUtc(world.clock.now() - 30 * MINUTE) });
    const offerId = await bid(world, captain, order.id);
    world.clock.advance(10 * MINUTE - 1);
    await goOnline(captain);
    expect((await fetchOrder(passenger, order.id)).status).toBe('offered');

    world.clock.advance(1);
    expect(await fetchOrder(passenger, order.id)).toMatchObject({ status: 'expired', offers: [{ status: 'void' }] });
    expect(await feedIds(captain)).toEqual([]);
    await expect(bid(world, captain, order.id)).rejects.toMatchObject({ code: 'order_closed' });
    await expect(acceptBid(world, passenger, order.id, offerId)).rejects.toMatchObject({ code: 'order_closed' });
    expect((await fetchOrder(passenger, await orderTaxi(world, passenger))).status).toBe('searching');
  });

  it('tells the captain of an order, and the passenger of an offer and of expiry', async () => {
    const world = await createWorld();
    const [passenger, captain] = [await addPerson(world, { language: 'ru' }), await addCaptain(world)];
    await bid(world, captain, await orderTaxi(world, passenger), 125_000);
    await world.advance(10 * MINUTE);
    const titles = async (person) =>
      (await person.api(listNotifications, { query: {} })).items.map(({ title }) => title);
    expect(await titles(passenger)).toEqual(['Время заказа истекло', 'Новое предложение: 1\u00A0250\u00A0₽']);
    expect(await titles(captain)).toContain('New order nearby');
  });

  it('pages a history whose ids are in no order', async () => {
    const world = await createWorld();
    const passenger = await addPerson(world);
    const ids = ['b', 'c', 'a'].map((digit) => `${digit.repeat(8)}-0000-4000-8000-000000000000`);
    for (const id of ids) {
      await act(world, passenger, cancelOrder, { orderId: await orderTaxi(world, passenger, { id }) });
      world.clock.advance(1);
    }
    const first = await passenger.api(listOrders, { query: { limit: 2 } });
    const rest = await passenger.api(listOrders, { query: { cursor: String(first.nextCursor) } });
    expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual(ids.reverse());
    expect(rest.nextCursor).toBeNull();
  });
});

describe('the feed', () => {
  it('shows an order to exactly those who may bid on it', async () => {
    const world = await createWorld();
    const passenger = await addCaptain(world);
    const near = await addCaptain(world, { at: kmNorth(14.99), capacity: 2 });
    const barred = {
      own_order: passenger,
      too_far: await addCaptain(world, { at: kmNorth(15.01) }),
      boat_too_small: await addCaptain(world, { capacity: 1 }),
      offline: await addCaptain(world, { at: null }),
      on_ride: (await addRide(world, 'accepted')).captain,
    };
    const orderId = await orderTaxi(world, passenger);
    expect((await near.api(getFeed)).items).toMatchObject([
      { id: orderId, distanceKm: expect.closeTo(14.99), offer: null },
    ]);
    for (const [obstacle, captain] of Object.entries(barred)) {
      expect(await feedIds(captain)).toEqual([]);
      await expect(bid(world, captain, orderId)).rejects.toMatchObject({ code: 'cannot_bid', facts: { obstacle } });
    }
    const pending = await addCaptain(world, { isVerified: false });
    await expect(goOnline(pending)).rejects.toMatchObject({ code: 'captain_not_verified' });
    await expect(bid(world, pending, orderId)).rejects.toMatchObject({ code: 'captain_not_verified' });
    await expect(bid(world, await addPerson(world), orderId)).rejects.toMatchObject({ code: 'not_a_captain' });
  });

  it('needs a position under two minutes old, but takes an offer that waited out a dead zone', async () => {
    const world = await createWorld();
    const captain = await addCaptain(world);
    const orderId = await orderTaxi(world, await addPerson(world));
    const createdAt = isoUtc(world.clock.now());
    world.clock.advance(2 * MINUTE - 1);
    expect(await feedIds(captain)).toEqual([orderId]);
    world.clock.advance(1);
    expect(await captain.api(getFeed)).toMatchObject({ items: [], obstacle: 'no_position' });
    await expect(bid(world, captain, orderId)).rejects.toMatchObject({ facts: { obstacle: 'no_position' } });
    const offer = { id: world.random.uuid(), orderId, price: 50_000, etaMin: 3 };
    await expect(act(world, captain, sendOffer, offer, { createdAt: '2020-01-01T00:00:00Z' })).rejects.toMatchObject({
      facts: { obstacle: 'no_position' },
    });
    expect(await act(world, captain, sendOffer, offer, { createdAt })).toEqual({ id: offer.id });
  });
});

describe('offers', () => {
  it("replaces a captain's last offer, and never accepts a price that the passenger didn't see", async () => {
    const world = await createWorld();
    const [passenger, captain] = [await addPerson(world), await addCaptain(world)];
    const orderId = await orderTaxi(world, passenger);
    const first = await bid(world, captain, orderId, 50_000);
    const second = await bid(world, captain, orderId, 61_725);
    expect((await captain.api(getFeed)).items).toMatchObject([{ offer: { id: second, status: 'sent' } }]);
    await expect(acceptBid(world, passenger, orderId, first)).rejects.toMatchObject({ code: 'offer_gone' });
    expect(await acceptBid(world, passenger, orderId, second)).toMatchObject({
      status: 'accepted',
      price: 61_725,
      offers: [{ status: 'void' }, { status: 'accepted', cancelFee: 12_345 }],
    });
  });

  it("voids the rivals' offers and the winner's other ones, raising each order's version", async () => {
    const world = await createWorld();
    const [passenger, other] = [await addPerson(world), await addPerson(world)];
    const [winner, rival] = [await addCaptain(world), await addCaptain(world)];
    const [orderId, otherId] = [await orderTaxi(world, passenger), await orderTaxi(world, other)];
    const won = await bid(world, winner, orderId);
    await bid(world, rival, orderId);
    const elsewhere = await bid(world, winner, otherId);
    const before = await fetchOrder(other, otherId);

    expect((await acceptBid(world, passenger, orderId, won)).offers).toMatchObject([
      { status: 'accepted' },
      { status: 'void' },
    ]);
    const after = await fetchOrder(other, otherId);
    expect(after).toMatchObject({ status: 'searching', offers: [{ status: 'void' }] });
    expect(after.version).toBeGreaterThan(before.version);
    await expect(acceptBid(world, other, otherId, elsewhere)).rejects.toMatchObject({ code: 'captain_taken' });
    expect((await fetchOrder(winner, orderId)).offers).toMatchObject([{ id: won }]);
  });

  it('ends an offer that is declined, taken back, or whose captain goes offline', async () => {
    const world = await createWorld();
    const passenger = await addPerson(world);
    const [one, two, three] = [await addCaptain(world), await addCaptain(world), await addCaptain(world)];
    const orderId = await orderTaxi(world, passenger);
    const [declined, withdrawn] = [await bid(world, one, orderId), await bid(world, two, orderId)];
    await bid(world, three, orderId);
    await expect(act(world, two, dropOffer, { orderId, offerId: declined })).rejects.toMatchObject({
      code: 'not_found',
    });
    await act(world, passenger, dropOffer, { orderId, offerId: declined });
    await act(world, two, dropOffer, { orderId, offerId: withdrawn });
    await three.api(setPresence, { body: { online: false } });
    expect(await fetchOrder(passenger, orderId)).toMatchObject({
      status: 'searching',
      offers: [{ status: 'declined' }, { status: 'void' }, { status: 'void' }],
    });
  });
});
