import { scanTicket } from '@river-ferry/contract/boarding';
import { returnTicket } from '@river-ferry/contract/bookings';
import { getEarnings, listEarnedRides } from '@river-ferry/contract/earnings';
import { finishRide, startRide } from '@river-ferry/contract/shared-rides';
import { cancelOrder, disputeOrder, markPaidDirectly } from '@river-ferry/contract/taxi';
import { HOUR } from '@river-ferry/domain/time';
import { expect, it } from 'vitest';
import { act, addPerson, addPier, createWorld, pay } from '../../testing/index.ts';
import { addSharedRide, holdSeats } from '../../testing/shared-rides.ts';
import { addCaptain, addRide, payForOrder } from '../../testing/taxi.ts';
import { changeServiceSettings } from '../service-settings/index.ts';
import { settleDispute } from '../taxi/index.ts';
import { recordPayout } from './index.ts';

const change = (world, settings) => world.app.transaction((tx) => changeServiceSettings(tx, settings));
const today = (captain) => captain.api(getEarnings, { query: { count: 1 } });

it('counts finished rides net of commission, and shows each kind of money apart', async () => {
  const world = await createWorld();
  await change(world, { commissionPct: 10, payInstructions: '40817' });
  const captain = await addCaptain(world);
  const ride = (status, price) => addRide(world, status, { captain, price });

  const direct = await ride('finished', 20_000);
  await act(world, captain, markPaidDirectly, direct);
  expect((await today(captain)).balance.owed).toBe(-2000);
  const online = await ride('finished', 12_345);
  await payForOrder(world, online.passenger, online.orderId);
  await ride('finished', 40_000);
  const waived = await ride('finished', 70_000);
  await payForOrder(world, waived.passenger, waived.orderId);
  await act(world, waived.passenger, disputeOrder, { orderId: waived.orderId, reason: 'Wrong pier' });
  await world.app.transaction((tx) => settleDispute(tx, waived.orderId, 'waived', null));
  const cancelled = await ride('arriving', 50_000);
  await act(world, cancelled.passenger, cancelOrder, { orderId: cancelled.orderId, fee: 10_000 });
  await payForOrder(world, cancelled.passenger, cancelled.orderId);
  const underWay = await ride('on_board', 90_000);
  await payForOrder(world, underWay.passenger, underWay.orderId);

  await change(world, { commissionPct: 50 });
  const recordedBy = (await addPerson(world, { isAdmin: true })).userId;
  await world.app.transaction((tx) =>
    recordPayout(tx, { captainId: captain.userId, amount: 5000, note: 'June', recordedBy }),
  );
  expect(await today(captain)).toMatchObject({
    periods: [
      {
        rides: 4,
        net: 65_110,
        commission: 7235,
        online: 11_110,
        direct: 18_000,
        unpaid: 36_000,
        fares: { online: 12_345, direct: 20_000, unpaid: 40_000 },
      },
    ],
    balance: { owed: 11_110 + 9000 - 2000 - 5000, unpaid: 36_000, direct: 20_000, fees: 9000, paidOut: 5000 },
    payouts: [{ amount: 5000, note: 'June' }],
    payInstructions: '40817',
  });
  expect(await today(await addCaptain(world))).toMatchObject({
    periods: [{ rides: 0 }],
    balance: { owed: 0 },
    payouts: [],
  });
});

it('counts a shared ride once finished, less its refunds', async () => {
  const world = await createWorld();
  await change(world, { commissionPct: 10, sharedRideReturnRule: [{ hoursBefore: 0, refundPct: 80 }] });
  const { id: rideId, captain } = await addSharedRide(world, { id: world.random.uuid(), departsIn: HOUR });
  const passenger = await addPerson(world);
  const { tickets } = await pay(world, passenger, await holdSeats(world, passenger, { id: rideId }, 2));
  await passenger.api(returnTicket, {
    params: { id: tickets[0].id },
    body: { clientId: world.random.uuid(), refund: 40_000 },
  });
  await holdSeats(world, passenger, { id: rideId });
  await act(world, captain, scanTicket, { tripId: rideId, code: tickets[1].code });
  await act(world, captain, startRide, { rideId });
  expect((await today(captain)).balance.owed).toBe(0);
  await act(world, captain, finishRide, { rideId });
  expect((await captain.api(listEarnedRides, { query: { period: 'day', date: '2027-06-01' } })).items).toMatchObject([
    { id: rideId, kind: 'shared', passengers: 1, gross: 60_000, commission: 6000, net: 54_000 },
  ]);
});

it("splits days, weeks from Monday and months at midnight in the captain's zone", async () => {
  const world = await createWorld({ now: '2027-10-31T23:59:59.999+04:00' });
  await addPier(world, { timeZone: 'Europe/Samara' });
  const sunday = await addRide(world, 'finished', { price: 10_000 });
  const { captain } = sunday;
  world.clock.advance(1);
  const monday = [await addRide(world, 'finished', { captain }), await addRide(world, 'finished', { captain })];

  const totals = async (period) =>
    (await captain.api(getEarnings, { query: { period, count: 2 } })).periods.map(({ start, end, net }) => [
      start,
      end,
      net,
    ]);
  expect(await totals('day')).toEqual([
    ['2027-10-31', '2027-10-31', 10_000],
    ['2027-11-01', '2027-11-01', 200_000],
  ]);
  expect(await totals('week')).toEqual([
    ['2027-10-25', '2027-10-31', 10_000],
    ['2027-11-01', '2027-11-07', 200_000],
  ]);
  expect(await totals('month')).toEqual([
    ['2027-10-01', '2027-10-31', 10_000],
    ['2027-11-01', '2027-11-30', 200_000],
  ]);

  const query = { period: 'week', date: '2027-11-04', limit: 1 };
  const first = await captain.api(listEarnedRides, { query });
  const second = await captain.api(listEarnedRides, { query: { ...query, cursor: first.nextCursor } });
  expect([...second.items, ...first.items].map(({ id }) => id)).toEqual(monday.map(({ orderId }) => orderId));
  expect(second).toMatchObject({ nextCursor: null, items: [{ finishedAt: '2027-11-01T00:00:00+04:00' }] });
});
