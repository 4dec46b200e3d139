import { listEarnedRides } from '@river-ferry/contract/earnings';
import { listDisputes } from '@river-ferry/contract/office/captains';
import {
  cancelOrder,
  disputeOrder,
  listMessages,
  markPaidDirectly,
  reportNoShow,
  sendMessage,
  setRideStatus,
} from '@river-ferry/contract/taxi';
import { DAY, HOUR, isoUtc, MINUTE } from '@river-ferry/domain/time';
import { describe, expect, it } from 'vitest';
import { act, addAdmin, createWorld } from '../../testing/index.ts';
import { addRide, fetchOrder } from '../../testing/taxi.ts';

/** A ride whose people press buttons so many minutes after its acceptance, by their own clocks. */
async function queuedRide(status = 'accepted') {
  const world = await createWorld();
  const ride = await addRide(world, status);
  const { orderId, captain } = ride;
  const start = world.clock.now();
  const press = (person, minutes, action, more = {}) =>
    act(world, person, action, { orderId, ...more }, { createdAt: isoUtc(start + minutes * MINUTE) });
  const minutesOf = (...times) => times.map((time) => (Date.parse(time) - start) / MINUTE);
  const step = (minutes, next) => press(captain, minutes, setRideStatus, { status: next });
  const ridesOn = async (days) => {
    const query = { period: 'day', date: isoUtc(start + 3 * HOUR + days * DAY).slice(0, 10) };
    return (await captain.api(listEarnedRides, { query })).items.length;
  };
  return { world, ...ride, press, step, minutesOf, ridesOn };
}

describe('an action that arrives late', () => {
  it('keeps the time of its press, for both sides, the judge and the day of the earnings', async () => {
    const { world, orderId, passenger, captain, press, step, minutesOf, ridesOn } = await queuedRide();
    world.clock.advance(DAY);
    await step(5, 'arriving');
    await press(captain, 6, sendMessage, { text: 'At the pier' });
    await step(8, 'on_board');
    await step(30, 'finished');
    await press(passenger, 50, disputeOrder, { reason: 'Too slow' });
    await press(captain, 35, markPaidDirectly);

    const { arrivedAt, startedAt, endedAt } = await fetchOrder(passenger, orderId);
    expect(minutesOf(arrivedAt, startedAt, endedAt)).toEqual([5, 8, 30]);
    const [{ sentAt }] = (await passenger.api(listMessages, { params: { id: orderId }, query: {} })).items;
    expect(minutesOf(sentAt)).toEqual([6]);
    const [judged] = (await (await addAdmin(world)).api(listDisputes, { query: {} })).items;
    expect(minutesOf(judged.startedAt, judged.settledAt, judged.disputedAt)).toEqual([8, 35, 50]);
    expect([await ridesOn(0), await ridesOn(1)]).toEqual([1, 0]);
  });

  it('is kept between the status before it and its arrival', async () => {
    const { world, orderId, passenger, step, minutesOf } = await queuedRide();
    world.clock.advance(40 * MINUTE);
    await step(-600, 'arriving');
    await step(600, 'on_board');
    world.clock.advance(MINUTE);
    await step(20, 'finished');
    const { arrivedAt, startedAt, endedAt } = await fetchOrder(passenger, orderId);
    expect(minutesOf(arrivedAt, startedAt, endedAt)).toEqual([0, 40, 40]);
  });

  it('starts the wait for a no-show only when it arrives', async () => {
    const { world, orderId, passenger, captain, press, step, minutesOf } = await queuedRide();
    world.clock.advance(40 * MINUTE);
    await step(1, 'arriving');
    await expect(press(captain, 600, reportNoShow)).rejects.toMatchObject({ code: 'no_show_too_soon' });
    world.clock.advance(15 * MINUTE);
    await press(captain, 51, reportNoShow);
    const { waitingSince, endedAt } = await fetchOrder(passenger, orderId);
    expect(minutesOf(waitingSince, endedAt)).toEqual([40, 51]);
  });

  it('costs a passenger the fee that stands when their cancellation arrives', async () => {
    const { world, orderId, passenger, press, step, minutesOf } = await queuedRide();
    world.clock.advance(10 * MINUTE);
    await step(10, 'arriving');
    world.clock.advance(10 * MINUTE);
    await expect(press(passenger, 2, cancelOrder, { fee: 0 })).rejects.toMatchObject({ code: 'fee_changed' });
    await press(passenger, 12, cancelOrder, { fee: 20_000 });
    expect(minutesOf((await fetchOrder(passenger, orderId)).endedAt)).toEqual([12]);
  });

  it('starts the day that a ride may last, and the day of its chat, when it arrives', async () => {
    const { world, orderId, passenger, press, step } = await queuedRide('arriving');
    world.clock.advance(2 * DAY);
    await step(1, 'on_board');
    await world.advance(HOUR);
    expect((await fetchOrder(passenger, orderId)).status).toBe('on_board');
    await step(20, 'finished');
    await expect(press(passenger, 3000, sendMessage, { text: 'I left a bag' })).resolves.toHaveProperty('id');
  });

  it('puts right the end of a ride that had finished itself meanwhile, once', async () => {
    const { world, orderId, passenger, step, minutesOf, ridesOn } = await queuedRide('on_board');
    await world.advance(DAY);
    expect(await ridesOn(1)).toBe(1);
    await step(25, 'finished');
    expect(minutesOf((await fetchOrder(passenger, orderId)).endedAt)).toEqual([25]);
    expect([await ridesOn(0), await ridesOn(1)]).toEqual([1, 0]);
    await expect(step(5, 'finished')).rejects.toMatchObject({ code: 'status_out_of_order' });
  });
});
