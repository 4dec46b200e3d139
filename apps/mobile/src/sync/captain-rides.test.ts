import { cancelOrder, markPaidDirectly, setRideStatus } from '@river-ferry/contract/taxi';
import { DAY, MINUTE, SECOND } from '@river-ferry/domain/time';
import { expect, test } from 'vitest';
import { act, createWorld } from '../../../server/src/testing/index.ts';
import { addRide, fetchOrder } from '../../../server/src/testing/taxi.ts';
import { distinctRefusals } from './outbox-item.ts';
import { captainOrdersResource } from './resources/captain-orders.ts';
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
