import { sendActions } from '@river-ferry/contract/actions';
import { getCaptain } from '@river-ferry/contract/captains';
import {
  cancelOrder,
  listCaptainOrders,
  listMessages,
  rateOrder,
  reportNoShow,
  sendMessage,
  setRideStatus,
} from '@river-ferry/contract/taxi';
import { DAY, MINUTE } from '@river-ferry/domain/time';
import { describe, expect, it } from 'vitest';
import { act, addPerson, createWorld } from '../../testing/index.ts';
import { acceptBid, addCaptain, addRide, bid, fetchOrder, orderTaxi } from '../../testing/taxi.ts';
import { attentionItems } from '../attention/tables.ts';
import { changeServiceSettings } from '../service-settings/index.ts';

const activeRide = async (captain) => (await captain.api(getCaptain)).captain.activeRide;
const chatOf = async (person, id, query = {}) => (await person.api(listMessages, { params: { id }, query })).items;

describe('statuses', () => {
  it('takes them only in order and only from the captain, and finishes unpaid', async () => {
    const world = await createWorld();
    const { orderId, passenger, captain } = await addRide(world, 'accepted');
    const step = (person, status) => act(world, person, setRideStatus, { orderId, status });
    await expect(step(captain, 'on_board')).rejects.toMatchObject({
      code: 'status_out_of_order',
      facts: { status: 'accepted' },
    });
    await expect(step(captain, 'cancelled')).rejects.toMatchObject({ code: 'invalid_request' });
    await expect(step(passenger, 'arriving')).rejects.toMatchObject({ code: 'not_found' });
    expect((await fetchOrder(passenger, orderId)).status).toBe('accepted');
    expect(await activeRide(captain)).toEqual({ kind: 'taxi', id: orderId });

    await step(captain, 'arriving');
    await step(captain, 'on_board');
    await expect(step(captain, 'arriving')).rejects.toMatchObject({ code: 'status_out_of_order' });
    await step(captain, 'finished');
    expect((await captain.api(listCaptainOrders, { query: {} })).items).toMatchObject([
      { id: orderId, status: 'finished', price: 100_000, due: 100_000 },
    ]);
    expect(await activeRide(captain)).toBeNull();
  });

  it('finishes a ride that its captain forgot, a day after its start', async () => {
    const world = await createWorld();
    const { orderId, passenger, captain } = await addRide(world, 'on_board');
    await world.advance(DAY - 1);
    expect((await fetchOrder(passenger, orderId)).status).toBe('on_board');
    await world.advance(1);
    expect(await fetchOrder(passenger, orderId)).toMatchObject({ status: 'finished', due: 100_000 });
    expect(await activeRide(captain)).toBeNull();
  });

  it('gives a replayed queue its stored answers, so that each action arrives once and in order', async () => {
    const world = await createWorld();
    const { orderId, passenger, captain } = await addRide(world, 'accepted');
    const actions = [
      { action: 'ride.status', payload: { orderId, status: 'arriving' } },
      { action: 'message.send', payload: { orderId, text: 'At the pier' } },
      { action: 'ride.status', payload: { orderId, status: 'on_board' } },
    ].map((queued) => ({ ...queued, clientId: world.random.uuid() }));
    await captain.api(sendActions, { body: { actions: actions.slice(0, 2) } });
    const { results } = await captain.api(sendActions, { body: { actions } });
    expect(results.map(({ ok }) => ok)).toEqual([true, true, true]);
    expect(await fetchOrder(passenger, orderId)).toMatchObject({ status: 'on_board', incomingMessages: 1 });
    expect(await chatOf(passenger, orderId)).toMatchObject([
      { senderId: captain.userId, clientId: actions[1].clientId },
    ]);
  });

  it('refuses a "started" that comes after the passenger cancelled, and tells staff', async () => {
    const world = await createWorld();
    const { orderId, passenger, captain } = await addRide(world, 'accepted');
    await act(world, passenger, cancelOrder, { orderId, fee: 0 });
    for (const status of ['arriving', 'on_board'])
      await expect(act(world, captain, setRideStatus, { orderId, status })).rejects.toMatchObject({
        code: 'order_cancelled',
      });
    const items = await world.app.read(async ({ db }) => db.select().from(attentionItems));
    expect(items).toMatchObject([{ kind: 'started_after_cancel', subjectId: orderId }]);
  });
});

describe('cancelling', () => {
  it('is free through accepted, whatever fee the phone showed', async () => {
    const world = await createWorld();
    const { orderId, passenger, captain } = await addRide(world, 'accepted');
    expect(await act(world, passenger, cancelOrder, { orderId, fee: 20_000 })).toEqual({ fee: 0 });
    expect(await fetchOrder(passenger, orderId)).toMatchObject({
      status: 'cancelled',
      cancelCause: 'passenger',
      fee: 0,
      due: 0,
    });
    expect(await activeRide(captain)).toBeNull();

    const next = await orderTaxi(world, passenger);
    await bid(world, captain, next);
    await act(world, passenger, cancelOrder, { orderId: next });
    expect(await fetchOrder(passenger, next)).toMatchObject({ status: 'cancelled', offers: [{ status: 'void' }] });
  });

  it('costs in arriving the fee shown with the offer, and only once it is confirmed', async () => {
    const world = await createWorld();
    const [passenger, captain] = [await addPerson(world), await addCaptain(world)];
    const orderId = await orderTaxi(world, passenger);
    const offerId = await bid(world, captain, orderId);
    await world.app.transaction((tx) => changeServiceSettings(tx, { cancelFeePct: 50 }));
    await acceptBid(world, passenger, orderId, offerId);
    await act(world, captain, setRideStatus, { orderId, status: 'arriving' });

    await expect(act(world, passenger, cancelOrder, { orderId, fee: 0 })).rejects.toMatchObject({
      code: 'fee_changed',
      facts: { fee: 20_000 },
    });
    expect(await fetchOrder(passenger, orderId)).toMatchObject({ status: 'arriving', fee: 20_000, due: 0 });
    await act(world, passenger, cancelOrder, { orderId, fee: 20_000 });
    expect(await fetchOrder(passenger, orderId)).toMatchObject({ status: 'cancelled', fee: 20_000, due: 20_000 });
    expect((await fetchOrder(captain, (await addRide(world, 'arriving', { captain })).orderId)).fee).toBe(50_000);
  });

  it('costs nothing when the fee would be too small to pay, since that debt would bar the next order', async () => {
    const world = await createWorld();
    const { orderId, passenger } = await addRide(world, 'arriving', { price: 450 });
    expect(await act(world, passenger, cancelOrder, { orderId, fee: 90 })).toEqual({ fee: 0 });
    expect(await fetchOrder(passenger, orderId)).toMatchObject({ due: 0, offers: [{ cancelFee: 0 }] });
  });

  it('is free when the captain does it, and open to nobody once aboard', async () => {
    const world = await createWorld();
    const { orderId, passenger, captain } = await addRide(world, 'arriving');
    await act(world, captain, cancelOrder, { orderId, fee: 20_000 });
    expect(await fetchOrder(passenger, orderId)).toMatchObject({ cancelCause: 'captain', fee: 0, due: 0 });

    const aboard = await addRide(world, 'on_board', { passenger, captain });
    for (const person of [passenger, captain]) {
      const cancelling = act(world, person, cancelOrder, { orderId: aboard.orderId, fee: 20_000 });
      await expect(cancelling).rejects.toMatchObject({ code: 'status_out_of_order' });
    }
  });

  it('charges the fee for a no-show after ten minutes of waiting', async () => {
    const world = await createWorld();
    const { orderId, passenger, captain } = await addRide(world, 'arriving');
    world.clock.advance(10 * MINUTE - 1);
    await expect(act(world, captain, reportNoShow, { orderId })).rejects.toMatchObject({ code: 'no_show_too_soon' });
    world.clock.advance(1);
    await act(world, captain, reportNoShow, { orderId });
    expect(await fetchOrder(passenger, orderId)).toMatchObject({
      status: 'cancelled',
      cancelCause: 'no_show',
      due: 20_000,
    });
  });
});

describe('chat', () => {
  it('runs from accepting until a day after the ride, with messages of up to 1,000 characters', async () => {
    const world = await createWorld();
    const lone = await addPerson(world);
    const early = { orderId: await orderTaxi(world, lone), text: 'Anyone?' };
    await expect(act(world, lone, sendMessage, early)).rejects.toMatchObject({ code: 'chat_closed' });

    const { orderId, passenger, captain } = await addRide(world, 'finished');
    const say = (person, text) => act(world, person, sendMessage, { orderId, text });
    for (const text of ['я'.repeat(1001), '  ', 'a\u0000'])
      await expect(say(passenger, text)).rejects.toMatchObject({ code: 'invalid_request' });
    await say(passenger, 'я'.repeat(1000));
    world.clock.advance(DAY - 1);
    await say(captain, '<b>Your bag</b>\nis here');
    world.clock.advance(1);
    await expect(say(passenger, 'Late')).rejects.toMatchObject({ code: 'chat_closed' });
    expect((await chatOf(captain, orderId)).map(({ number }) => number)).toEqual([1, 2]);
    expect(await chatOf(passenger, orderId, { after: 1 })).toMatchObject([{ text: '<b>Your bag</b>\nis here' }]);
  });
});

describe('ratings', () => {
  it("takes one from 1 to 5 for a finished ride, and shows the mean on the captain's offers", async () => {
    const world = await createWorld();
    const { orderId, passenger, captain } = await addRide(world, 'on_board');
    const rate = (person, rating) => act(world, person, rateOrder, { orderId, rating });
    await expect(rate(passenger, 5)).rejects.toMatchObject({ code: 'status_out_of_order' });
    await act(world, captain, setRideStatus, { orderId, status: 'finished' });
    await expect(rate(passenger, 6)).rejects.toMatchObject({ code: 'invalid_request' });
    await expect(rate(captain, 5)).rejects.toMatchObject({ code: 'not_found' });
    await rate(passenger, 5);
    await expect(rate(passenger, 1)).rejects.toMatchObject({ code: 'already_rated' });

    const next = await addRide(world, 'finished', { captain });
    await act(world, next.passenger, rateOrder, { orderId: next.orderId, rating: 4 });
    expect((await fetchOrder(next.passenger, next.orderId)).offers[0].captain).toMatchObject({
      rating: 4.5,
      ratingCount: 2,
    });
  });
});
