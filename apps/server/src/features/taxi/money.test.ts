import { cancelOrder, disputeOrder, markPaidDirectly, setRideStatus } from '@river-ferry/contract/taxi';
import { describe, expect, it } from 'vitest';
import { balances } from '../../testing/books.ts';
import { act, createWorld } from '../../testing/index.ts';
import { addRide, fetchOrder, orderTaxi, payForOrder, startPayingOrder } from '../../testing/taxi.ts';
import { settleDispute } from './index.ts';

const refunded = (reason) => [{ amount: 100_000, status: 'succeeded', reason }];
const settle = (world, orderId, verdict) =>
  world.app.transaction((tx) => settleDispute(tx, orderId, verdict, 'Checked'));

describe('paying', () => {
  it('takes the accepted price from boarding on, once, and shows the payment to the passenger only', async () => {
    const world = await createWorld();
    const { orderId, passenger, captain } = await addRide(world, 'arriving');
    await expect(startPayingOrder(world, passenger, orderId)).rejects.toMatchObject({ code: 'nothing_due' });
    await act(world, captain, setRideStatus, { orderId, status: 'on_board' });
    const [first, second] = [
      await startPayingOrder(world, passenger, orderId),
      await startPayingOrder(world, passenger, orderId),
    ];
    await world.bank.decide(first.id, 'succeeded');
    await world.bank.decide(second.id, 'succeeded');
    await world.settle();

    expect(await fetchOrder(passenger, orderId)).toMatchObject({
      due: 0,
      settlement: 'online',
      payments: [{ amount: 100_000, refundedAmount: 0 }, { refundedAmount: 100_000 }],
      refunds: refunded('paid_twice'),
    });
    expect(await fetchOrder(captain, orderId)).toMatchObject({ settlement: 'online', payments: [], refunds: [] });
    await expect(startPayingOrder(world, passenger, orderId)).rejects.toMatchObject({ code: 'already_paid' });
    expect(await balances(world)).toEqual({ ledger: 100_000, bank: 100_000 });
  });

  it.each(['before', 'after'])('refunds an online payment that lands %s "paid to me directly"', async (when) => {
    const world = await createWorld();
    const { orderId, passenger, captain } = await addRide(world, 'finished');
    const payment = await startPayingOrder(world, passenger, orderId);
    if (when === 'before') await world.bank.decide(payment.id, 'succeeded');
    await act(world, captain, markPaidDirectly, { orderId });
    await act(world, captain, markPaidDirectly, { orderId });
    if (when === 'after') await world.bank.decide(payment.id, 'succeeded');
    await world.settle();
    expect(await fetchOrder(passenger, orderId)).toMatchObject({
      due: 0,
      settlement: 'direct',
      refunds: refunded('paid_directly'),
    });
    expect(await balances(world)).toEqual({ ledger: 0, bank: 0 });
  });

  it('lets only the captain say that it was paid directly, and only from boarding on', async () => {
    const world = await createWorld();
    const { orderId, passenger, captain } = await addRide(world, 'arriving');
    await expect(act(world, captain, markPaidDirectly, { orderId })).rejects.toMatchObject({
      code: 'status_out_of_order',
    });
    await act(world, captain, setRideStatus, { orderId, status: 'on_board' });
    await expect(act(world, passenger, markPaidDirectly, { orderId })).rejects.toMatchObject({ code: 'not_found' });
  });

  it('takes no new order until a fare or a fee is paid', async () => {
    const world = await createWorld();
    const { orderId, passenger } = await addRide(world, 'finished');
    await expect(orderTaxi(world, passenger)).rejects.toMatchObject({
      code: 'unpaid_order',
      facts: { orderId, due: 100_000 },
    });
    await payForOrder(world, passenger, orderId);

    const next = await addRide(world, 'arriving', { passenger });
    await act(world, passenger, cancelOrder, { orderId: next.orderId, fee: 20_000 });
    await expect(orderTaxi(world, passenger)).rejects.toMatchObject({ code: 'unpaid_order', facts: { due: 20_000 } });
    await payForOrder(world, passenger, next.orderId);
    await orderTaxi(world, passenger);
    expect(await balances(world)).toEqual({ ledger: 120_000, bank: 120_000 });
  });
});

describe('disputes', () => {
  it('lift the block while open, one at a time, and bring it back when the charge is upheld', async () => {
    const world = await createWorld();
    const { orderId, passenger } = await addRide(world, 'finished');
    const dispute = (id) => act(world, passenger, disputeOrder, { orderId: id, reason: 'I paid in cash' });
    await dispute(orderId);
    const next = await addRide(world, 'finished', { passenger });
    await expect(dispute(next.orderId)).rejects.toMatchObject({ code: 'dispute_open' });
    await payForOrder(world, passenger, next.orderId);

    await settle(world, orderId, 'upheld');
    expect(await fetchOrder(passenger, orderId)).toMatchObject({
      due: 100_000,
      dispute: { status: 'upheld', answer: 'Checked' },
    });
    await expect(orderTaxi(world, passenger)).rejects.toMatchObject({ code: 'unpaid_order', facts: { orderId } });
    await expect(dispute(orderId)).rejects.toMatchObject({ code: 'not_disputable' });
    await expect(settle(world, orderId, 'waived')).rejects.toMatchObject({ code: 'dispute_settled' });
  });

  it.each(['before', 'after'])('refund a payment that lands %s the charge is waived', async (when) => {
    const world = await createWorld();
    const { orderId, passenger } = await addRide(world, 'finished');
    const payment = await startPayingOrder(world, passenger, orderId);
    if (when === 'before') await world.bank.decide(payment.id, 'succeeded');
    await act(world, passenger, disputeOrder, { orderId, reason: 'We never left the pier' });
    await settle(world, orderId, 'waived');
    if (when === 'after') await world.bank.decide(payment.id, 'succeeded');
    await world.settle();
    expect(await fetchOrder(passenger, orderId)).toMatchObject({
      due: 0,
      settlement: 'waived',
      refunds: refunded('charge_waived'),
    });
    expect(await balances(world)).toEqual({ ledger: 0, bank: 0 });
    await orderTaxi(world, passenger);
  });
});
