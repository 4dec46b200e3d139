import { getCaptain } from '@river-ferry/contract/captains';
import { startRide } from '@river-ferry/contract/shared-rides';
import { cancelOrder, markPaidDirectly, setRideStatus } from '@river-ferry/contract/taxi';
import { MINUTE } from '@river-ferry/domain/time';
import { expect, it } from 'vitest';
import { balances } from '../../testing/books.ts';
import { act, addPeople, addPerson, createWorld } from '../../testing/index.ts';
import { addSharedRide, holdSeats } from '../../testing/shared-rides.ts';
import { acceptBid, addCaptain, addRide, bid, fetchOrder, orderTaxi, startPayingOrder } from '../../testing/taxi.ts';
import { blockCaptain } from '../captain-review/index.ts';

const ROUNDS = 8;

async function race(...attempts) {
  const outcomes = await Promise.allSettled(attempts);
  return outcomes.map((outcome) => (outcome.status === 'fulfilled' ? 'ok' : outcome.reason.code));
}

it('gives one captain to one of two passengers, on two instances; the other keeps their other offer', async () => {
  const world = await createWorld();
  const second = await world.addInstance();
  for (let round = 0; round < ROUNDS; round += 1) {
    const [wanted, spare] = [await addCaptain(world), await addCaptain(world)];
    const orders = [];
    for (const [index, person] of (await addPeople(world, 2)).entries()) {
      const passenger = index === 0 ? person : { ...person, api: second.apiFor(person.token) };
      const id = await orderTaxi(world, passenger);
      orders.push({ passenger, id, offerId: await bid(world, wanted, id), spareId: await bid(world, spare, id) });
    }
    const outcomes = await race(
      ...orders.map(({ passenger, id, offerId }) => acceptBid(world, passenger, id, offerId)),
    );
    expect([...outcomes].sort()).toEqual(['captain_taken', 'ok']);
    const loser = orders[outcomes.indexOf('captain_taken')];
    expect((await fetchOrder(loser.passenger, loser.id)).offers).toMatchObject([
      { status: 'void' },
      { status: 'sent' },
    ]);
    await acceptBid(world, loser.passenger, loser.id, loser.spareId);
  }
});

it("lets passengers take different captains at once although each voids the others' offers", async () => {
  const world = await createWorld();
  const passengers = await addPeople(world, 6);
  const captains = await Promise.all(passengers.map(() => addCaptain(world)));
  const ids = await Promise.all(passengers.map((passenger) => orderTaxi(world, passenger)));
  const offerIds = await Promise.all(ids.map((id) => Promise.all(captains.map((captain) => bid(world, captain, id)))));
  const outcomes = await race(...passengers.map((passenger, n) => acceptBid(world, passenger, ids[n], offerIds[n][n])));
  expect(outcomes).toEqual(passengers.map(() => 'ok'));
});

it('takes one of many orders from one passenger, and one of two offers accepted on one order', async () => {
  const world = await createWorld();
  const passenger = await addPerson(world);
  const ids = Array.from({ length: 5 }, () => world.random.uuid());
  const placed = await race(...ids.map((id) => orderTaxi(world, passenger, { id })));
  expect([...placed].sort()).toEqual(['ok', ...Array(4).fill('order_active')]);
  const id = ids[placed.indexOf('ok')];
  const offerIds = [await bid(world, await addCaptain(world), id), await bid(world, await addCaptain(world), id)];
  const accepted = await race(...offerIds.map((offerId) => acceptBid(world, passenger, id, offerId)));
  expect(accepted.sort()).toEqual(['ok', 'order_closed']);
});

it('gives a captain either the taxi ride or their shared ride', async () => {
  const world = await createWorld();
  for (let round = 0; round < ROUNDS; round += 1) {
    const { id: rideId, captain } = await addSharedRide(world, {
      departsIn: 10 * MINUTE,
      captain: await addCaptain(world),
    });
    const passenger = await addPerson(world);
    const id = await orderTaxi(world, passenger);
    const offerId = await bid(world, captain, id);
    const outcomes = await race(acceptBid(world, passenger, id, offerId), act(world, captain, startRide, { rideId }));
    expect([
      ['ok', 'captain_on_ride'],
      ['captain_taken', 'ok'],
    ]).toContainEqual(outcomes);
    expect((await captain.api(getCaptain)).captain.activeRide.id).toBe(outcomes[0] === 'ok' ? id : rideId);
  }
});

it('never charges a free cancellation that crosses "arrived"', async () => {
  const world = await createWorld();
  for (let round = 0; round < ROUNDS; round += 1) {
    const { orderId, passenger, captain } = await addRide(world, 'accepted');
    const outcomes = await race(
      act(world, passenger, cancelOrder, { orderId, fee: 0 }),
      act(world, captain, setRideStatus, { orderId, status: 'arriving' }),
    );
    expect([
      ['ok', 'order_cancelled'],
      ['fee_changed', 'ok'],
    ]).toContainEqual(outcomes);
    expect((await fetchOrder(passenger, orderId)).due).toBe(0);
  }
});

it('leaves no ride to a captain who is blocked as their offer is accepted', async () => {
  const world = await createWorld();
  for (let round = 0; round < ROUNDS; round += 1) {
    const [passenger, captain] = [await addPerson(world), await addCaptain(world)];
    const id = await orderTaxi(world, passenger);
    const offerId = await bid(world, captain, id);
    await race(
      acceptBid(world, passenger, id, offerId),
      world.app.transaction((tx) => blockCaptain(tx, captain.userId, 'Unsafe')),
    );
    expect(['searching', 'cancelled']).toContain((await fetchOrder(passenger, id)).status);
    expect((await captain.api(getCaptain)).captain).toMatchObject({ status: 'blocked', activeRide: null });
  }
});

it('refunds once a payment that crosses "paid to me directly"', async () => {
  const world = await createWorld();
  for (let round = 0; round < ROUNDS; round += 1) {
    const { orderId, passenger, captain } = await addRide(world, 'finished');
    const { id } = await startPayingOrder(world, passenger, orderId);
    await Promise.all([world.bank.decide(id, 'succeeded'), act(world, captain, markPaidDirectly, { orderId })]);
    await world.settle();
    expect(await fetchOrder(passenger, orderId)).toMatchObject({
      settlement: 'direct',
      refunds: [{ amount: 100_000 }],
    });
  }
  expect(await balances(world)).toEqual({ ledger: 0, bank: 0 });
});

it('holds the last two seats of a shared ride for exactly two of twenty', async () => {
  const world = await createWorld();
  const ride = await addSharedRide(world, { seats: 2 });
  const outcomes = await race(...(await addPeople(world, 20)).map((person) => holdSeats(world, person, ride)));
  expect(outcomes.sort()).toEqual(['ok', 'ok', ...Array(18).fill('too_few_places')]);
});
