import { holdPlaces } from '@river-ferry/contract/bookings';
import { getSharedRide, searchSharedRides } from '@river-ferry/contract/shared-rides';
import { getBoatPosition, listMessages, sendMessage } from '@river-ferry/contract/taxi';
import { distanceKm } from '@river-ferry/domain/geo';
import { HOUR, SECOND } from '@river-ferry/domain/time';
import { expect, it } from 'vitest';
import { act, addPerson, addPier, createWorld, pay } from '../../testing/index.ts';
import { acceptBid, fetchOrder, orderTaxi, PICKUP } from '../../testing/taxi.ts';
import { seedCaptains } from '../seed/captains.ts';
import { planSharedRides } from '../seed/shared-rides.ts';
import { simulatedCaptains } from './index.ts';

async function worldWithBots() {
  const world = await createWorld({ features: [simulatedCaptains()] });
  await world.app.transaction(seedCaptains);
  return world;
}

it('bids, sails to the pickup, answers the chat and finishes within two minutes', async () => {
  const world = await worldWithBots();
  const passenger = await addPerson(world);
  const id = await orderTaxi(world, passenger, { pax: 5 });
  for (let step = 0; step < 4; step += 1) await world.advance(3 * SECOND);
  const { offers } = await fetchOrder(passenger, id);
  expect(new Set(offers.map(({ captain }) => captain.id)).size).toBe(3);

  await acceptBid(world, passenger, id, offers[0].id);
  await act(world, passenger, sendMessage, { orderId: id, text: 'Мы у кассы' });
  const [statuses, distances] = [new Set(), []];
  for (let step = 0; step < 20; step += 1) {
    await world.advance(5 * SECOND);
    statuses.add((await fetchOrder(passenger, id)).status);
    const { position } = await passenger.api(getBoatPosition, { params: { id } });
    if (position) distances.push(distanceKm(position, PICKUP));
  }
  expect([...statuses]).toEqual(['accepted', 'arriving', 'on_board', 'finished']);
  expect(distances[1]).toBeLessThan(distances[0]);
  expect(distances).toContain(0);
  const { items } = await passenger.api(listMessages, { params: { id }, query: {} });
  expect(items.map(({ text }) => text)).toEqual(['Мы у кассы', 'Принял. Уже иду к вам.']);
});

it('keeps shared rides on sale and runs them on time', async () => {
  const world = await worldWithBots();
  const from = await addPier(world, { lat: 55.771, lon: 49.092 });
  const to = await addPier(world, { lat: 55.772, lon: 48.668 });
  await world.app.transaction((tx) => planSharedRides(tx, ['2027-05-31', '2027-06-01', '2027-06-02']));
  const passenger = await addPerson(world);
  const found = await passenger.api(searchSharedRides, { query: { from: from.id, to: to.id, date: '2027-06-01' } });
  expect(found).toMatchObject({ items: [{ departAt: '2027-06-01T11:00:00+03:00' }], nextDate: '2027-06-02' });

  const params = { id: found.items[0].id };
  const body = { clientId: world.random.uuid(), sharedRideId: params.id, seats: 1 };
  await pay(world, passenger, await passenger.api(holdPlaces, { body }));
  await world.advance(2 * HOUR);
  expect((await passenger.api(getSharedRide, { params })).status).toBe('departed');
  await world.advance(2 * HOUR);
  expect((await passenger.api(getSharedRide, { params })).status).toBe('done');
});
