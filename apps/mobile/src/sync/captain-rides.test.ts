import { changeRide, listOwnRides } from '@river-ferry/contract/shared-rides';
import { cancelOrder, markPaidDirectly, setRideStatus } from '@river-ferry/contract/taxi';
import { DAY, MINUTE, SECOND } from '@river-ferry/domain/time';
import { expect, test } from 'vitest';
import { act, createWorld } from '../../../server/src/testing/index.ts';
import { addSharedRide } from '../../../server/src/testing/shared-rides.ts';
import { addRide, fetchOrder } from '../../../server/src/testing/taxi.ts';
import { distinctRefusals } from './outbox-item.ts';
import { captainOrdersResource } from './resources/captain-orders.ts';
import { ownRidesResource, termsSeen } from './resources/own-rides.ts';
import { createFleet } from './testing/index.ts';

test('a ride made with no signal and cancelled meanwhile is one refusal, dismissed at once', async () => {
  const world = await createWorld();
  const fleet = createFleet(world);
  const { orderId, passenger, captain } = await addRide(world, 'accepted');
  const phone = await fleet.addPhone(captain);
  const { outbox } = phone.account;
  await phone.setSignal('down');
  for (const status of ['arriving', 'on_board', 'finished'])
    await outbox.enqueue(setRideStatus, { orderId, status }, { subject: orderId });
  await outbox.enqueue(markPaidDirectly, { orderId }, { subject: orderId });
  await act(world, passenger, cancelOrder, { orderId });
  await phone.setSignal('up');
  await fleet.pass(40 * SECOND);

  const told = distinctRefusals(outbox.items);
  expect(told).toMatchObject([{ error: { code: 'order_cancelled', context: 'reported' } }]);
  await outbox.dismiss(told[0].clientId);
  expect(outbox.items).toEqual([]);
});

test('a ride older than those that the phone keeps stays open on its screen, and can be marked as paid', async () => {
  const world = await createWorld();
  const fleet = createFleet(world);
  const { orderId, passenger, captain } = await addRide(world, 'finished');
  world.clock.advance(2 * DAY);
  for (let left = 10; left > 0; left -= 1) await addRide(world, 'finished', { captain });
  const phone = await fleet.addPhone(captain);
  const orders = phone.account.open(captainOrdersResource);
  orders.hold(orderId);
  await fleet.pass(6 * MINUTE);
  expect(orders.rowView(orderId).data).toMatchObject({ due: 100_000 });

  await phone.account.outbox.enqueue(markPaidDirectly, { orderId }, { subject: orderId });
  await fleet.pass(5 * SECOND);
  expect((await fetchOrder(passenger, orderId)).settlement).toBe('direct');
  expect(orders.rowView(orderId).data).toMatchObject({ due: 0 });
});

/** A captain's phone that has read a shared ride and then lost its signal. */
async function editingOffline() {
  const world = await createWorld();
  const fleet = createFleet(world);
  const ride = await addSharedRide(world);
  const phone = await fleet.addPhone(ride.captain);
  const { outbox } = phone.account;
  const rides = phone.account.open(ownRidesResource);
  rides.hold();
  await fleet.pass(5 * SECOND);
  await phone.setSignal('down');
  function edit(changes) {
    const [shown] = rides.view().data;
    const plan = { ...shown, isLocalTime: true, ...changes, seen: termsSeen(shown, outbox.items) };
    return outbox.enqueue(changeRide, plan, { subject: ride.id });
  }
  async function sync() {
    await phone.setSignal('up');
    await fleet.pass(40 * SECOND);
    const [stands] = (await ride.captain.api(listOwnRides)).items;
    return { stands, refusals: outbox.items.flatMap(({ error }) => error?.code ?? []) };
  }
  return { world, ride, edit, sync };
}

test("edits of a shared ride never undo another phone's, which may be one that says nothing of what it saw", async () => {
  const { world, ride, edit, sync } = await editingOffline();
  await edit({ seats: 4 });
  await edit({ seats: 5 });
  await act(world, ride.captain, changeRide, { ...ride.plan, seatPrice: 70_000 });
  expect(await sync()).toMatchObject({
    stands: { seats: 3, seatPrice: 70_000 },
    refusals: ['record_changed', 'record_changed'],
  });
});

test("a phone's own queued edits, taken or refused, don't make its next one stale", async () => {
  const { ride, edit, sync } = await editingOffline();
  const [start, end] = ride.plan.points;
  // The clock face counts, and the offset is a wrong guess.
  await edit({ points: [{ ...end, name: 'Old mill' }, start], departAt: '2027-06-03T10:00:00+07:00' });
  await edit({ departAt: '2037-06-03T10:00:00+03:00' });
  await edit({ departAt: '2027-06-04T10:00:00+03:00', seats: 4 });
  const { stands, refusals } = await sync();
  expect(refusals).toEqual(['departure_out_of_range']);
  expect(stands).toMatchObject({ seats: 4, departAt: expect.stringContaining('2027-06-04T10:00') });
});
