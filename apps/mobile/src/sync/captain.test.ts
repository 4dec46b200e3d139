import { scanTicket } from '@river-ferry/contract/boarding';
import { holdPlaces, returnTicket } from '@river-ferry/contract/bookings';
import { setPresence } from '@river-ferry/contract/captains';
import { cancelRide, listOwnRides, publishRide, startRide } from '@river-ferry/contract/shared-rides';
import {
  cancelOrder,
  getBoatPosition,
  markPaidDirectly,
  sendMessage,
  sendOffer,
  setRideStatus,
} from '@river-ferry/contract/taxi';
import { HOUR, isoUtc, MINUTE, SECOND } from '@river-ferry/domain/time';
import { expect, test } from 'vitest';
import { saveRelayedPositions } from '../../../server/src/features/captains/positions.ts';
import { act, addPerson, addPier, createWorld, pay } from '../../../server/src/testing/index.ts';
import { addCaptain, addRide, fetchOrder, kmNorth, orderTaxi, PICKUP } from '../../../server/src/testing/taxi.ts';
import { positionSender } from './positions.ts';
import { captainResource } from './resources/captain.ts';
import { captainOrdersResource } from './resources/captain-orders.ts';
import { feedResource } from './resources/feed.ts';
import { messagesResource } from './resources/messages.ts';
import { ownRidesResource } from './resources/own-rides.ts';
import { createFleet } from './testing/index.ts';

async function onRide(options = {}) {
  const world = await createWorld();
  const fleet = createFleet(world);
  const ride = await addRide(world, 'accepted');
  const { orderId } = ride;
  const helm = await fleet.addPhone(ride.captain, { app: 'captain', ...options });
  const pier = await fleet.addPhone(ride.passenger);
  const order = async () => (await helm.show(captainOrdersResource)).data[0];
  const chat = async (phone) => (await phone.show(messagesResource, orderId)).data.map(({ text }) => text);
  const press = (action, details = {}) => helm.account.outbox.enqueue(action, { orderId, ...details });
  await Promise.all([order(), chat(helm), chat(pier), helm.show(captainResource)]);
  await fleet.settle();
  return { ...ride, world, fleet, helm, pier, order, chat, press };
}

const states = (phone) => phone.account.outbox.items.map(({ state }) => state);

test('Queue jams: the reply to "arrived", a message and "started" is lost, and all arrive once, in order', async () => {
  const { fleet, helm, pier, passenger, orderId, order, chat, press } = await onRide();
  helm.setSignal('down');
  await fleet.settle();
  await press(setRideStatus, { status: 'arriving' });
  await press(sendMessage, { text: 'By the steps' });
  await press(setRideStatus, { status: 'on_board' });
  expect((await order()).status).toBe('on_board');

  helm.network.spoilNext('/api/actions', { lose: 'reply' });
  helm.setSignal('up');
  await fleet.pass(MINUTE);

  expect(helm.network.requests.filter(({ url }) => url === '/api/actions')).toHaveLength(2);
  expect(states(helm)).toEqual(['done', 'done', 'done']);
  expect((await fetchOrder(passenger, orderId)).status).toBe('on_board');
  expect([await chat(pier), await chat(helm)]).toEqual([['By the steps'], ['By the steps']]);
});

test('Sent twice: the app is killed while a queued message is on its way, and both phones show one', async () => {
  const { fleet, helm, pier, chat, press } = await onRide();
  helm.setSignal('down');
  await fleet.settle();
  await press(sendMessage, { text: 'Five minutes' });

  helm.network.spoilNext('/api/actions', { delayReply: 2 * SECOND });
  helm.setSignal('up');
  await fleet.pass(SECOND);
  expect([states(helm), await chat(pier)]).toEqual([['queued'], ['Five minutes']]);
  await helm.restart();
  expect(await chat(helm)).toEqual(['Five minutes']);
  await fleet.pass(MINUTE);

  expect(states(helm)).toEqual(['done']);
  expect([await chat(pier), await chat(helm)]).toEqual([['Five minutes'], ['Five minutes']]);
});

test('a whole ride made with no signal survives a restart, and is undone if the passenger had cancelled', async () => {
  const { world, fleet, helm, passenger, orderId, order, press } = await onRide();
  helm.setSignal('down');
  await fleet.settle();
  for (const status of ['arriving', 'on_board', 'finished']) await press(setRideStatus, { status });
  await press(markPaidDirectly);
  await helm.restart();
  expect(await order()).toMatchObject({ status: 'finished', settlement: 'direct', due: 0 });
  expect((await helm.show(captainResource)).data.activeRide).toBeNull();

  await act(world, passenger, cancelOrder, { orderId });
  helm.setSignal('up');
  await fleet.pass(MINUTE);
  expect(await order()).toMatchObject({ status: 'cancelled', cancelCause: 'passenger', settlement: null });
  expect(helm.account.outbox.items.map(({ error }) => error.code)).toEqual(Array(4).fill('order_cancelled'));
});

test("an order that the captain makes as a passenger never shows among the captain's rides", async () => {
  const { world, fleet, helm, captain, orderId } = await onRide();
  await orderTaxi(world, captain);
  await fleet.settle();
  expect((await helm.show(captainOrdersResource)).data.map(({ id }) => id)).toEqual([orderId]);
});

test('one position goes out in 5 s, none is kept for later, and none goes once off duty', async () => {
  const { fleet, helm, passenger, captain, orderId, press } = await onRide({ blocksSockets: true });
  const send = positionSender(helm.account);
  const sent = () => helm.network.requests.filter(({ url }) => url === '/api/captain/position').length;
  async function sail(seconds) {
    for (let second = 0; second < seconds; second++) {
      await send(kmNorth(2 + second / 100));
      await fleet.pass(SECOND);
    }
  }

  await sail(11);
  expect(sent()).toBe(3);
  expect((await passenger.api(getBoatPosition, { params: { id: orderId } })).position).toMatchObject(kmNorth(2.1));

  helm.setSignal('down');
  await fleet.settle();
  await sail(11);
  helm.setSignal('up');
  await fleet.pass(20 * SECOND);
  expect(sent()).toBe(3);

  await captain.api(setPresence, { body: { online: false } });
  await fleet.pass(20 * SECOND);
  await sail(1);
  expect(sent()).toBe(4);
  await press(cancelOrder);
  await sail(11);
  expect(sent()).toBe(4);
});

test('sailing into range shows an order, and an offer made with no signal replaces the last', async () => {
  const world = await createWorld();
  const fleet = createFleet(world);
  const passenger = await addPerson(world);
  const helm = await fleet.addPhone(await addCaptain(world, { at: kmNorth(16) }), { app: 'captain' });
  const orderId = await orderTaxi(world, passenger);
  const feed = async () => (await helm.show(feedResource)).data?.items;
  await Promise.all([feed(), helm.show(captainResource)]);
  await fleet.settle();
  expect(await feed()).toEqual([]);

  const send = positionSender(helm.account);
  for (let report = 0; report < 3; report++) {
    await send(kmNorth(14));
    await fleet.pass(5 * SECOND);
    await saveRelayedPositions(world.app);
  }
  expect(await feed()).toMatchObject([{ id: orderId, offer: null }]);

  helm.setSignal('down');
  await fleet.settle();
  for (const price of [90_000, 80_000]) {
    await helm.account.outbox.enqueue(sendOffer, { id: world.random.uuid(), orderId, price, etaMin: 30 });
  }
  expect(await feed()).toMatchObject([{ offer: { price: 80_000, status: 'sent' } }]);
  helm.setSignal('up');
  await fleet.pass(20 * SECOND);
  expect((await fetchOrder(passenger, orderId)).offers).toMatchObject([
    { price: 90_000, status: 'void' },
    { price: 80_000, status: 'sent' },
  ]);
});

test('shared rides are published, started and cancelled with no signal, and keep their time when clocks change', async () => {
  const world = await createWorld({ now: '2027-10-30T10:00:00+02:00' });
  const fleet = createFleet(world);
  await addPier(world, { ...PICKUP, timeZone: 'Europe/Berlin' });
  const captain = await addCaptain(world, { at: null });
  const helm = await fleet.addPhone(captain, { app: 'captain' });
  const shown = async () => (await helm.show(ownRidesResource)).data.map(({ status }) => status);
  async function publish(details) {
    const plan = { id: world.random.uuid(), points: [PICKUP, kmNorth(20)], seats: 3, seatPrice: 50_000, ...details };
    await helm.account.outbox.enqueue(publishRide, plan);
    return { rideId: plan.id };
  }

  helm.setSignal('down');
  await fleet.settle();
  await helm.account.outbox.enqueue(startRide, await publish({ departAt: isoUtc(world.clock.now() + HOUR / 2) }));
  await helm.account.outbox.enqueue(cancelRide, await publish({ departAt: isoUtc(world.clock.now() + HOUR) }));
  await publish({ departAt: '2027-11-01T09:30:00+02:00', isLocalTime: true });
  await helm.restart();
  expect(await shown()).toEqual(['departed', 'cancelled', 'open']);

  helm.setSignal('up');
  await fleet.pass(MINUTE);
  expect(await shown()).toEqual(['departed', 'cancelled', 'open']);
  expect((await captain.api(listOwnRides)).items.at(-1).departAt).toBe('2027-11-01T09:30:00+01:00');
});

test("holds, sales, scans and returns reach the captain's list of shared rides at once", async () => {
  const world = await createWorld();
  const fleet = createFleet(world);
  const [captain, passenger] = [await addCaptain(world), await addPerson(world)];
  const id = world.random.uuid();
  const departAt = isoUtc(world.clock.now() + 5 * HOUR);
  await act(world, captain, publishRide, { id, points: [PICKUP, kmNorth(20)], departAt, seats: 3, seatPrice: 50_000 });
  const helm = await fleet.addPhone(captain, { app: 'captain' });
  await helm.show(ownRidesResource);
  const command = (body) => ({ clientId: world.random.uuid(), ...body });
  async function shown() {
    await fleet.settle();
    return (await helm.show(ownRidesResource)).data[0];
  }
  expect(await shown()).toMatchObject({ heldSeats: 0 });

  const held = await passenger.api(holdPlaces, { body: command({ sharedRideId: id, seats: 3 }) });
  expect(await shown()).toMatchObject({ heldSeats: 3, paidSeats: 0 });
  const { tickets } = await pay(world, passenger, held);
  expect(await shown()).toMatchObject({ heldSeats: 0, paidSeats: 3, status: 'full' });
  await passenger.api(returnTicket, { params: { id: tickets[0].id }, body: command({ refund: 50_000 }) });
  expect(await shown()).toMatchObject({ paidSeats: 2, status: 'open' });
  await act(world, captain, scanTicket, { tripId: id, code: tickets[1].code });
  expect(await shown()).toMatchObject({ bookings: [{ boarded: 1 }] });
});
