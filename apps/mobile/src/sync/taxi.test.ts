import {
  cancelOrder,
  createOrder,
  listMessages,
  listOrders,
  sendMessage,
  setRideStatus,
} from '@river-ferry/contract/taxi';
import { DAY, SECOND } from '@river-ferry/domain/time';
import { describe, expect, test } from 'vitest';
import { act, addPerson, createWorld } from '../../../server/src/testing/index.ts';
import { addRide, kmNorth, PICKUP } from '../../../server/src/testing/taxi.ts';
import { messagesResource } from './resources/messages.ts';
import { isProvisional, ordersResource } from './resources/orders.ts';
import { createFleet } from './testing/index.ts';

async function onRide(status) {
  const world = await createWorld();
  const fleet = createFleet(world);
  const ride = await addRide(world, status);
  return { world, fleet, ...ride, phone: await fleet.addPhone(ride.passenger) };
}

describe("a passenger's orders", () => {
  test('one made with no signal is there after a restart, and is placed once although the reply is lost', async () => {
    const world = await createWorld();
    const fleet = createFleet(world);
    const passenger = await addPerson(world);
    const phone = await fleet.addPhone(passenger);
    await phone.setSignal('down');
    await phone.account.outbox.enqueue(createOrder, {
      id: world.random.uuid(),
      pickup: PICKUP,
      dropoff: kmNorth(5),
      pax: 3,
    });
    await phone.restart();
    expect((await phone.show(ordersResource)).data.map(isProvisional)).toEqual([true]);

    phone.network.spoilNext('/api/actions', { lose: 'reply' });
    await phone.setSignal('up');
    await fleet.pass(40 * SECOND);
    const { items } = await passenger.api(listOrders, { query: {} });
    expect(items).toMatchObject([{ status: 'searching', pax: 3 }]);
    expect((await phone.show(ordersResource)).data).toEqual(items);
  });

  test('a free cancellation that arrives after the boat is undone on screen, and charges nothing', async () => {
    const { world, fleet, phone, captain, orderId } = await onRide('accepted');
    await phone.show(ordersResource);
    await fleet.settle();
    await phone.setSignal('down');
    await phone.account.outbox.enqueue(cancelOrder, { orderId, fee: 0 });
    expect((await phone.show(ordersResource)).data).toMatchObject([{ status: 'cancelled', due: 0 }]);

    await act(world, captain, setRideStatus, { orderId, status: 'arriving' });
    await phone.setSignal('up');
    await fleet.pass(15 * SECOND);
    expect((await phone.show(ordersResource)).data).toMatchObject([{ status: 'arriving', due: 0 }]);
    expect(phone.account.outbox.items).toMatchObject([{ state: 'refused', error: { code: 'fee_changed' } }]);
  });

  test.each(['passenger', 'captain'])('"the order still stands" goes when the %s ends it', async (who) => {
    const { world, fleet, phone, captain, orderId } = await onRide('arriving');
    await phone.show(ordersResource);
    await fleet.settle();
    const [order] = (await phone.show(ordersResource)).data;
    const refusals = () => phone.account.outbox.items.flatMap(({ error }) => error?.code ?? []);
    await phone.account.outbox.enqueue(cancelOrder, { orderId, fee: 0 }, { subject: orderId });
    await fleet.pass(SECOND);
    expect(refusals()).toEqual(['fee_changed']);

    if (who === 'captain') await act(world, captain, cancelOrder, { orderId });
    else await phone.account.outbox.enqueue(cancelOrder, { orderId, fee: order.cancelFee }, { subject: orderId });
    await fleet.pass(SECOND);
    expect((await phone.show(ordersResource)).data).toMatchObject([{ status: 'cancelled' }]);
    expect(refusals()).toEqual([]);
  });

  test('a refusal goes with the next try at the same goal, and with nothing else', async () => {
    const { world, fleet, phone } = await onRide('accepted');
    const { outbox } = phone.account;
    const place = (goal) =>
      outbox.enqueue(createOrder, { id: world.random.uuid(), pickup: PICKUP, dropoff: kmNorth(5), pax: 1 }, { goal });
    const tries = [];
    for (const goal of ['boat', null, null, 'boat']) {
      tries.push(await place(goal));
      await fleet.pass(SECOND);
    }
    expect(outbox.items).toMatchObject(tries.slice(1).map((clientId) => ({ clientId, state: 'refused' })));
  });
});

describe('a chat', () => {
  test('shows each message once and in the order of the server, whatever was queued or lost', async () => {
    const { world, fleet, phone, passenger, captain, orderId } = await onRide('accepted');
    const texts = async () => (await phone.show(messagesResource, orderId)).data.map(({ text }) => text);
    expect(await texts()).toEqual([]);
    await act(world, captain, sendMessage, { orderId, text: 'First' });
    await fleet.settle();
    expect(await texts()).toEqual(['First']);

    await phone.setSignal('down');
    await phone.account.outbox.enqueue(sendMessage, { orderId, text: 'Queued' });
    await act(world, captain, sendMessage, { orderId, text: 'Meanwhile' });
    expect(await texts()).toEqual(['First', 'Queued']);

    phone.network.spoilNext('/api/actions', { lose: 'reply' });
    await phone.setSignal('up');
    await fleet.pass(40 * SECOND);
    expect(await texts()).toEqual(['First', 'Meanwhile', 'Queued']);
    expect((await passenger.api(listMessages, { params: { id: orderId }, query: {} })).items).toHaveLength(3);
  });

  test('a message that is refused leaves the chat and keeps its reason', async () => {
    const { world, fleet, phone, orderId } = await onRide('finished');
    await world.advance(DAY);
    await phone.account.outbox.enqueue(sendMessage, { orderId, text: 'Too late' });
    await fleet.pass(15 * SECOND);
    expect((await phone.show(messagesResource, orderId)).data).toEqual([]);
    expect(phone.account.outbox.items).toMatchObject([{ state: 'refused', error: { code: 'chat_closed' } }]);
  });
});
