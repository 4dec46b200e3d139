import { getEarnings } from '@river-ferry/contract/earnings';
import { listNotifications } from '@river-ferry/contract/notifications';
import { findCancelledRides, recordTookPlace } from '@river-ferry/contract/office/cancelled-rides';
import { listAttention, settleAttention } from '@river-ferry/contract/office/today';
import { finishRide, startRide } from '@river-ferry/contract/shared-rides';
import { listOrders, payOrder } from '@river-ferry/contract/taxi';
import { DAY, HOUR } from '@river-ferry/domain/time';
import { describe, expect, it } from 'vitest';
import { addPerson, mailTo } from '../../testing/index.ts';
import { at, sharedRideScene } from '../../testing/ride-scene.ts';
import { findFaults } from '../checks/index.ts';

describe('a ride that syncs after it was cancelled and refunded', () => {
  async function refundUnheard() {
    const scene = await sharedRideScene();
    const { world, ride, piers, buy } = scene;
    const [pair, absent] = [await buy(piers.midway, 2), await buy()];
    await world.advance(HOUR + DAY);
    const admin = await addPerson(world, { isAdmin: true });
    const record = (settlement, fare = 100_000) =>
      admin.api(recordTookPlace, {
        params: { kind: 'shared', id: ride.id },
        body: { clientId: world.random.uuid(), settlement, fare, note: 'Rang both' },
      });
    const ordersOf = async ({ person }) => (await person.api(listOrders, { query: {} })).items;
    const open = async () => (await admin.api(listAttention, { query: {} })).items;
    return { ...scene, pair, absent, admin, record, ordersOf, open };
  }

  async function sailUnheard() {
    const scene = await refundUnheard();
    for (const index of [0, 1]) await scene.pair.board(index);
    for (const [action, time] of [
      [startRide, '10:01'],
      [finishRide, '10:50'],
    ])
      await expect(scene.press(action, time)).rejects.toMatchObject({
        code: 'ride_out_of_order',
        facts: { context: 'reported' },
      });
    return scene;
  }

  it('reaches staff once, and recording it makes the fares of those carried due', async () => {
    const { world, ride, pair, absent, admin, record, ordersOf, own, earned, open } = await sailUnheard();
    expect(await open()).toMatchObject([{ kind: 'started_after_cancel' }]);
    expect((await own()).afterCancel).toBe('reported');
    expect((await admin.api(findCancelledRides, { query: {}, body: { id: ride.id } })).items).toMatchObject([
      { kind: 'shared', fare: 100_000, passengers: [{ id: pair.person.userId }], report: { startedAt: at('10:01') } },
    ]);
    await expect(record('due', 150_000)).rejects.toMatchObject({ code: 'fare_changed' });
    await record('due');
    await expect(record('due')).rejects.toMatchObject({ code: 'not_cancelled' });

    expect(await open()).toEqual([]);
    expect(await own()).toMatchObject({ status: 'done', startedAt: at('10:01'), finishedAt: at('10:50') });
    expect(await ordersOf(absent)).toEqual([]);
    const [order] = await ordersOf(pair);
    expect(order).toMatchObject({
      sharedRideId: ride.id,
      status: 'finished',
      due: 100_000,
      pax: 2,
      pickup: { pier: { name: 'Midway' } },
    });
    expect(await pair.heard()).toContain('Your cancelled ride took place');
    const payment = await pair.person.api(payOrder, {
      params: order,
      body: { clientId: world.random.uuid(), method: 'card' },
    });
    await world.bank.decide(payment.id, 'succeeded');
    expect(await earned()).toMatchObject([{ gross: 100_000, settlement: 'online', finishedAt: at('10:50') }]);
    expect((await mailTo(world, pair.person.email)).map(({ subject }) => subject).join()).toContain(
      'Shared ride receipt',
    );
    expect(await world.app.read(findFaults)).toEqual([]);
  });

  it('counts as one shared ride in the earnings, however many parties are billed, and takes what syncs later', async () => {
    const { ride, captain, pair, record, press, own, earned, open } = await refundUnheard();
    await record('due', 150_000);
    await pair.board();
    await press(startRide, '10:01');
    await press(finishRide, '10:50');

    expect(await open()).toEqual([]);
    expect(await own()).toMatchObject({ status: 'done', afterCancel: 'recorded' });
    expect(await earned()).toMatchObject(Array(2).fill({ kind: 'shared', partOf: ride.id }));
    const { periods } = await captain.api(getEarnings, { query: { count: 1, until: '2027-06-01' } });
    expect(periods).toMatchObject([{ rides: 1, fares: { unpaid: 150_000 } }]);
  });

  it('a party that is checked in only after the others were billed reaches staff', async () => {
    const { absent, record, open } = await sailUnheard();
    await record('due');
    await absent.board();
    expect(await open()).toMatchObject([
      { kind: 'returned_but_boarded', facts: { code: absent.booking.tickets[0].code } },
    ]);
  });

  it('tells the captain if staff leave it cancelled', async () => {
    const { world, ride, captain, admin, own, open } = await sailUnheard();
    const [item] = await open();
    await admin.api(settleAttention, {
      params: item,
      body: { clientId: world.random.uuid(), remedy: 'close', note: 'No' },
    });
    expect(await own()).toMatchObject({ status: 'cancelled', afterCancel: 'declined' });
    expect((await captain.api(listNotifications, { query: {} })).items[0]).toMatchObject({
      title: 'The ride stays cancelled',
      opens: { path: `/ride/${ride.id}` },
    });
  });

  it('can be recorded as paid directly', async () => {
    const { pair, record, ordersOf, earned } = await sailUnheard();
    await record('direct');
    expect(await ordersOf(pair)).toMatchObject([{ due: 0, settlement: 'direct' }]);
    expect(await earned()).toMatchObject([{ settlement: 'direct' }]);
  });
});
