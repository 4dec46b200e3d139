import { sendPosition, setPresence } from '@river-ferry/contract/captains';
import * as taxi from '@river-ferry/contract/taxi';
import { changed } from '@river-ferry/contract/topics';
import { SECOND } from '@river-ferry/domain/time';
import { expect, it } from 'vitest';
import { act, addPerson, createWorld } from '../../testing/index.ts';
import { openSocket } from '../../testing/sockets.ts';
import { acceptBid, addCaptain, addRide, bid, kmNorth, orderTaxi, startPayingOrder } from '../../testing/taxi.ts';
import { blockCaptain } from '../captain-review/index.ts';
import { boatPositions } from '../captains/tables.ts';

const report = (km) => ({ type: 'report', name: 'position', payload: { ...kmNorth(km), heading: 180 } });

it('shows a stranger, an administrator and a rival bidder nothing of a ride, by request or by topic', async () => {
  const world = await createWorld();
  const [passenger, captain, rival] = [await addPerson(world), await addCaptain(world), await addCaptain(world)];
  const id = await orderTaxi(world, passenger);
  const rivalsOffer = await bid(world, rival, id);
  await acceptBid(world, passenger, id, await bid(world, captain, id));
  const origin = await world.listen();
  const topics = [
    `taxi_order:${id}`,
    `messages:${id}`,
    `boat_position:${captain.userId}`,
    `order_feed:${captain.userId}`,
  ];

  for (const outsider of [await addPerson(world), await addPerson(world, { isAdmin: true }), rival]) {
    const attempts = [
      ...[taxi.getOrder, taxi.getBoatPosition, taxi.listMessages].map(
        (route) => () => outsider.api(route, { params: { id } }),
      ),
      () => acceptBid(world, outsider, id, rivalsOffer),
      () => startPayingOrder(world, outsider, id),
      ...[
        taxi.cancelOrder,
        taxi.rateOrder,
        taxi.disputeOrder,
        taxi.setRideStatus,
        taxi.reportNoShow,
        taxi.markPaidDirectly,
        taxi.sendMessage,
      ].map(
        (action) => () =>
          act(world, outsider, action, { orderId: id, rating: 1, reason: 'No', status: 'arriving', text: 'Hello' }),
      ),
    ];
    for (const attempt of attempts) await expect(attempt()).rejects.toMatchObject({ code: 'not_found' });
    for (const list of [taxi.listOrders, taxi.listCaptainOrders])
      expect((await outsider.api(list, { query: {} })).items).toEqual([]);
    expect(await (await openSocket(origin, outsider.token)).subscribe(...topics)).toEqual([]);
  }
  expect(await (await openSocket(origin, passenger.token)).subscribe(...topics)).toEqual(topics.slice(0, 3));
  expect(await (await openSocket(origin, captain.token)).subscribe(...topics)).toEqual([
    topics[0],
    topics[1],
    topics[3],
  ]);
});

it("shows a boat to its ride's passenger from accepting to finishing, by socket and by polling", async () => {
  const world = await createWorld();
  const [passenger, captain] = [await addPerson(world), await addCaptain(world)];
  const origin = await world.listen();
  const [watcher, boat] = [await openSocket(origin, passenger.token), await openSocket(origin, captain.token)];
  const topic = `boat_position:${captain.userId}`;
  const id = await orderTaxi(world, passenger);
  const poll = async () => (await passenger.api(taxi.getBoatPosition, { params: { id } })).position;
  const offerId = await bid(world, captain, id);
  expect([await watcher.subscribe(topic), await poll()]).toEqual([[], null]);

  await acceptBid(world, passenger, id, offerId);
  await watcher.subscribe(topic);
  boat.send(report(0.7));
  boat.send({ ...report(0), payload: { lat: 95, lon: 0 } });
  await boat.sync();
  expect(boat.framesOf('refused')).toMatchObject([{ error: { code: 'invalid_request' } }]);
  await world.advance(SECOND);
  expect(await poll()).toEqual({ ...kmNorth(0.7), heading: 180, at: '2027-06-01T06:00:00.000Z' });

  // A report that waits for its batch must not overwrite a later one.
  boat.send(report(0.5));
  await boat.sync();
  world.clock.advance(SECOND);
  await captain.api(sendPosition, { body: kmNorth(0.3) });
  await world.advance(SECOND);
  expect(await poll()).toMatchObject(kmNorth(0.3));

  for (const status of ['arriving', 'on_board', 'finished'])
    await act(world, captain, taxi.setRideStatus, { orderId: id, status });
  boat.send(report(9));
  await boat.sync();
  await addRide(world, 'accepted', { captain });
  expect(await watcher.eventsOn(topic)).toMatchObject(
    [0.7, 0.5, 0.3].map((km) => ({ what: 'position', data: kmNorth(km) })),
  );
  expect(watcher.framesOf('dropped').map((frame) => frame.topic)).toEqual([topic, topic]);
  expect(await poll()).toBeNull();
});

it('keeps no position of a captain who is offline, or of someone who is no captain', async () => {
  const world = await createWorld();
  const captain = await addCaptain(world);
  await captain.api(setPresence, { body: { online: false, ...kmNorth(1) } });
  for (const person of [captain, await addPerson(world)]) await person.api(sendPosition, { body: kmNorth(2) });
  expect(await world.app.read(async ({ db }) => db.select().from(boatPositions))).toEqual([]);
});

it('announces offers, statuses and messages on their topics, and drops the feed of a blocked captain', async () => {
  const world = await createWorld();
  const [passenger, captain, far] = [
    await addPerson(world),
    await addCaptain(world),
    await addCaptain(world, { at: kmNorth(20) }),
  ];
  const origin = await world.listen();
  const [phone, bridge, farBridge] = await Promise.all(
    [passenger, captain, far].map(({ token }) => openSocket(origin, token)),
  );
  const [feed, farFeed] = [`order_feed:${captain.userId}`, `order_feed:${far.userId}`];
  await bridge.subscribe(feed);
  await farBridge.subscribe(farFeed);
  const id = await orderTaxi(world, passenger);
  expect([await bridge.eventsOn(feed), await farBridge.eventsOn(farFeed)]).toEqual([[changed('feed')], []]);

  await phone.subscribe(`taxi_order:${id}`);
  const offerId = await bid(world, captain, id);
  expect(await phone.eventsOn(`taxi_order:${id}`)).toEqual([changed('order', id)]);
  await acceptBid(world, passenger, id, offerId);
  await phone.subscribe(`messages:${id}`);
  await act(world, captain, taxi.sendMessage, { orderId: id, text: 'Coming' });
  expect(await phone.eventsOn(`messages:${id}`)).toEqual([changed('messages', id)]);

  await world.app.transaction((tx) => blockCaptain(tx, far.userId, 'Licence expired'));
  await farBridge.sync();
  expect(farBridge.framesOf('dropped')).toMatchObject([{ topic: farFeed }]);
});
