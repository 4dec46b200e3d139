import { getEarnings, listEarnedRides } from '@river-ferry/contract/earnings';
import { listAudit } from '@river-ferry/contract/office/audit';
import { findCancelledRides, recordTookPlace } from '@river-ferry/contract/office/cancelled-rides';
import { listAttention, settleAttention } from '@river-ferry/contract/office/today';
import { cancelOrder, disputeOrder, markPaidDirectly, setRideStatus } from '@river-ferry/contract/taxi';
import { HOUR, isoUtc, MINUTE } from '@river-ferry/domain/time';
import { describe, expect, it } from 'vitest';
import { balances } from '../../testing/books.ts';
import { act, addAdmin, createWorld } from '../../testing/index.ts';
import { addRide, fetchOrder, orderTaxi, payForOrder, startPayingOrder, toldOf } from '../../testing/taxi.ts';

/** The passenger cancels an hour after accepting, while the captain's phone has no signal. */
async function overtaken(status = 'accepted') {
  const world = await createWorld();
  const [admin, ride] = [await addAdmin(world), await addRide(world, status)];
  const { orderId, passenger, captain } = ride;
  const start = world.clock.now();
  world.clock.advance(HOUR);
  await act(world, passenger, cancelOrder, { orderId, fee: 20_000 });
  const queue = [
    [5, setRideStatus, { status: 'arriving' }],
    [8, setRideStatus, { status: 'on_board' }],
    [30, markPaidDirectly],
    [30, setRideStatus, { status: 'finished' }],
  ];
  async function sync(part = queue) {
    const codes = [];
    for (const [minutes, action, more] of part) {
      const sending = act(
        world,
        captain,
        action,
        { orderId, ...more },
        { createdAt: isoUtc(start + minutes * MINUTE) },
      );
      codes.push(
        await sending.then(
          () => 'ok',
          ({ code }) => code,
        ),
      );
    }
    return codes;
  }
  const record = (settlement, fare = 100_000) =>
    admin.api(recordTookPlace, {
      params: { kind: 'taxi', id: orderId },
      body: { clientId: world.random.uuid(), settlement, fare, note: 'Rang both' },
    });
  const waiting = async () => (await admin.api(listAttention, { query: {} })).items;
  const find = async (body) => (await admin.api(findCancelledRides, { query: {}, body })).items;
  return { world, admin, ...ride, start, queue, sync, record, waiting, find };
}

describe('a taxi ride that was made offline and cancelled meanwhile', () => {
  it('reaches staff once, with all that the captain marked', async () => {
    const { orderId, passenger, captain, start, sync, waiting, find } = await overtaken();
    expect(await sync()).toEqual(Array(4).fill('order_cancelled'));
    expect(await waiting()).toMatchObject([{ kind: 'started_after_cancel', subjectId: orderId }]);
    expect((await fetchOrder(captain, orderId)).afterCancel).toBe('reported');
    const [{ report, ...ride }] = await find({ id: orderId });
    expect(ride).toMatchObject({ kind: 'taxi', fare: 100_000, passengers: [{ phone: passenger.phone }] });
    expect([Date.parse(report.startedAt), Date.parse(report.finishedAt), report.isPaidDirectly]).toEqual([
      start + 8 * MINUTE,
      start + 30 * MINUTE,
      true,
    ]);
    expect(await find({ text: captain.phone })).toHaveLength(1);
    expect(await find({ text: 'Nobody' })).toEqual([]);
  });

  it('is recorded as paid directly, at its own times, once, with both sides told', async () => {
    const { world, admin, orderId, passenger, captain, start, sync, record, waiting } = await overtaken();
    await sync();
    await expect(record('direct', 1)).rejects.toMatchObject({ code: 'fare_changed' });
    await record('direct');
    const order = await fetchOrder(passenger, orderId);
    expect(order).toMatchObject({ status: 'finished', settlement: 'direct', due: 0, cancelCause: null });
    expect(Date.parse(order.endedAt)).toBe(start + 30 * MINUTE);
    expect((await captain.api(getEarnings, { query: {} })).balance.direct).toBe(100_000);
    expect((await toldOf(world, passenger, orderId)).at(-1)).toMatch(/you paid the captain 1 000 ₽/);
    expect((await toldOf(world, captain, orderId)).at(-1)).toMatch(/^Your ride is recorded/);
    expect(await waiting()).toEqual([]);
    expect((await admin.api(listAudit, { query: {} })).items).toMatchObject([{ action: 'ride.took_place' }]);
    await expect(record('due')).rejects.toMatchObject({ code: 'not_cancelled' });
  });

  it("is recorded as due before the captain's phone is heard from, whose queue then goes through", async () => {
    const { world, orderId, passenger, sync, record } = await overtaken();
    await record('due');
    await expect(orderTaxi(world, passenger)).rejects.toMatchObject({ code: 'unpaid_order', facts: { due: 100_000 } });
    expect(await sync()).toEqual(Array(4).fill('ok'));
    expect((await fetchOrder(passenger, orderId)).settlement).toBe('direct');
  });

  it.each(['before', 'after'])('gives back a fee that is paid %s, and charges the fare in its place', async (when) => {
    const { world, orderId, passenger, captain, start, record } = await overtaken('arriving');
    const payment = await startPayingOrder(world, passenger, orderId);
    if (when === 'before') await world.bank.decide(payment.id, 'succeeded');
    await act(world, passenger, disputeOrder, { orderId, reason: 'No boat came' });
    await record('due');
    if (when === 'after') await world.bank.decide(payment.id, 'succeeded');
    await world.settle();
    expect(await fetchOrder(passenger, orderId)).toMatchObject({
      due: 100_000,
      dispute: null,
      refunds: [{ amount: 20_000 }],
    });
    await payForOrder(world, passenger, orderId);
    expect(await balances(world)).toEqual({ ledger: 100_000, bank: 100_000 });
    expect((await captain.api(getEarnings, { query: {} })).balance).toMatchObject({ owed: 100_000, fees: 0 });
    const query = { period: 'month', date: isoUtc(start).slice(0, 10) };
    expect((await captain.api(listEarnedRides, { query })).items).toHaveLength(1);
  });

  it('stays cancelled if staff close it: the captain is told, and the rest of their queue raises nothing', async () => {
    const { world, admin, orderId, captain, queue, sync, waiting } = await overtaken();
    await sync(queue.slice(0, 2));
    const [{ id }] = await waiting();
    await admin.api(settleAttention, { params: { id }, body: { clientId: world.random.uuid(), remedy: 'close' } });
    await sync(queue.slice(2));
    expect(await waiting()).toEqual([]);
    expect(await fetchOrder(captain, orderId)).toMatchObject({ status: 'cancelled', afterCancel: 'declined' });
    expect((await toldOf(world, captain, orderId)).at(-1)).toMatch(/^The ride stays cancelled/);
  });
});
