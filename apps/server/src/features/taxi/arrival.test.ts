import { sendPosition } from '@river-ferry/contract/captains';
import { listDisputes } from '@river-ferry/contract/office/captains';
import { cancelOrder, disputeOrder, reportNoShow, setRideStatus } from '@river-ferry/contract/taxi';
import { isoUtc, MINUTE, SECOND } from '@river-ferry/domain/time';
import { describe, expect, it } from 'vitest';
import { act, addAdmin, createWorld } from '../../testing/index.ts';
import { addRide, fetchOrder, kmNorth, toldOf } from '../../testing/taxi.ts';

async function rideFrom(km) {
  const world = await createWorld();
  const ride = await addRide(world, 'accepted');
  const { orderId, captain } = ride;
  const sailTo = (to) => captain.api(sendPosition, { body: kmNorth(to) });
  const step = (status, position, options) =>
    act(world, captain, setRideStatus, { orderId, status, position }, options);
  await sailTo(km);
  return { world, ...ride, sailTo, step, noShow: () => act(world, captain, reportNoShow, { orderId }) };
}

describe('"I have arrived"', () => {
  it('from over 1 km away starts no fee and no wait, and the passenger is not told that the boat is there', async () => {
    const { world, orderId, passenger, step, noShow } = await rideFrom(1.01);
    await step('arriving');
    await world.advance(30 * MINUTE);
    await expect(noShow()).rejects.toMatchObject({ code: 'no_show_too_soon' });
    expect(await fetchOrder(passenger, orderId)).toMatchObject({ status: 'arriving', fee: 0, waitingSince: null });
    expect((await toldOf(world, passenger, orderId)).join()).toMatch(/over 1 km away/);
    expect(await act(world, passenger, cancelOrder, { orderId, fee: 20_000 })).toEqual({ fee: 0 });
  });

  it('starts both once the boat is there, and tells the passenger then', async () => {
    const { world, orderId, passenger, sailTo, step, noShow } = await rideFrom(12);
    await step('arriving');
    world.clock.advance(20 * MINUTE);
    await sailTo(0.2);
    await world.advance(SECOND);
    expect((await fetchOrder(passenger, orderId)).fee).toBe(20_000);
    expect((await toldOf(world, passenger, orderId)).at(-1)).toMatch(/^Your boat has arrived/);
    world.clock.advance(10 * MINUTE - SECOND - 1);
    await expect(noShow()).rejects.toMatchObject({ code: 'no_show_too_soon' });
    world.clock.advance(1);
    await noShow();
    expect((await fetchOrder(passenger, orderId)).due).toBe(20_000);
  });

  it('counts a boat that has come without waiting for a sweep', async () => {
    const { world, orderId, passenger, sailTo, step } = await rideFrom(12);
    await step('arriving');
    await sailTo(0);
    await expect(act(world, passenger, cancelOrder, { orderId })).rejects.toMatchObject({ code: 'fee_changed' });
  });

  it.each([
    ['no known position', 5 * MINUTE, undefined, 20_000],
    ['a far position at the press, out of signal', 5 * MINUTE, kmNorth(3), 0],
    ['a near position at the press, after a far report', MINUTE, kmNorth(0), 20_000],
  ])('goes by %s', async (_, silence, position, fee) => {
    const { world, orderId, passenger, step } = await rideFrom(12);
    world.clock.advance(silence);
    await step('arriving', position);
    expect((await fetchOrder(passenger, orderId)).fee).toBe(fee);
  });

  it('is not believed over a far report because its clock is slow', async () => {
    const { world, orderId, passenger, sailTo, step } = await rideFrom(12);
    const createdAt = isoUtc(world.clock.now());
    world.clock.advance(30 * MINUTE);
    await sailTo(12);
    await step('arriving', kmNorth(0), { createdAt });
    expect((await fetchOrder(passenger, orderId)).fee).toBe(0);
  });
});

it("keeps the boat's position at each status, for the judge of a dispute alone", async () => {
  const { world, orderId, passenger, captain, sailTo, step } = await rideFrom(12);
  await step('arriving');
  await sailTo(7);
  await step('on_board', kmNorth(0.1));
  world.clock.advance(10 * MINUTE);
  await step('finished');
  await act(world, passenger, disputeOrder, { orderId, reason: 'He was late' });

  const [{ positions }] = (await (await addAdmin(world)).api(listDisputes, { query: {} })).items;
  expect(positions).toEqual({ accepted: kmNorth(1), arrived: kmNorth(12), started: kmNorth(0.1) });
  for (const person of [passenger, captain]) {
    const headers = { authorization: `Bearer ${person.token}` };
    const reply = await (await world.transport({ method: 'GET', url: `/api/orders/${orderId}`, headers })).text();
    expect(reply).toContain(orderId);
    expect(reply).not.toContain(String(kmNorth(12).lat));
  }
});
