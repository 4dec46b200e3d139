import { returnTicket } from '@river-ferry/contract/bookings';
import { getEarnings } from '@river-ferry/contract/earnings';
import { addPayout, getPayee, listPayees, listPayouts } from '@river-ferry/contract/office/payouts';
import { HOUR } from '@river-ferry/domain/time';
import { expect, test } from 'vitest';
import * as t from '../../testing/index.ts';
import { addRide, payForOrder } from '../../testing/taxi.ts';

test('a carrier is owed its online takings less refunds, promised ones too, and less payouts', async () => {
  const world = await t.createWorld();
  const [admin, passenger, voyage] = [await t.addAdmin(world), await t.addPerson(world), await t.addVoyage(world)];
  const params = { kind: 'carrier', id: voyage.carrierId };
  const pay = (amount, more = {}) =>
    admin.api(addPayout, { params, body: { clientId: world.random.uuid(), amount, note: 'Transfer', ...more } });
  const { tickets } = await t.buy(world, passenger, voyage, { travellers: 2 });
  await passenger.api(returnTicket, { params: tickets[0], body: { clientId: world.random.uuid(), refund: 49_500 } });
  expect(await admin.api(getPayee, { params })).toMatchObject({ owed: 60_500, unearned: 60_500, paidOut: 0 });
  await world.advance(40 * HOUR);
  expect(await admin.api(getPayee, { params })).toMatchObject({ owed: 60_500, unearned: 0 });

  const once = { clientId: world.random.uuid() };
  await pay(60_000, once);
  await pay(60_000, once);
  await expect(pay(501)).rejects.toMatchObject({ code: 'more_than_owed', facts: { owed: 500 } });
  await pay(1000, { isAdvance: true });
  expect((await admin.api(listPayees, { params })).items).toMatchObject([{ owed: -500, paidOut: 61_000 }]);
  expect((await admin.api(listPayouts, { params, query: {} })).items).toHaveLength(2);
});

test('a captain’s payout shows in their earnings, less its correction', async () => {
  const world = await t.createWorld();
  const admin = await t.addAdmin(world);
  const { captain, passenger, orderId } = await addRide(world, 'finished', { price: 100_000 });
  await payForOrder(world, passenger, orderId);
  const params = { kind: 'captain', id: captain.userId };
  await admin.api(addPayout, { params, body: { clientId: world.random.uuid(), amount: 70_000, note: 'Transfer' } });
  await admin.api(addPayout, { params, body: { clientId: world.random.uuid(), amount: -10_000, note: 'A slip' } });
  const balance = { owed: 40_000, paidOut: 60_000 };
  expect((await admin.api(listPayees, { params })).items).toMatchObject([balance]);
  expect((await captain.api(getEarnings, { query: {} })).balance).toMatchObject(balance);
});
