import { randomUUID } from 'node:crypto';
import { uploadPhoto } from '@river-ferry/contract/photos';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signIn } from '../support/account.ts';
import { startDemo } from '../support/demo.ts';
import { signedIn } from './support.ts';

const KAZAN = { lat: 55.771, lon: 49.092 };
const SVIYAZHSK = { lat: 55.772, lon: 48.668 };
const PATIENTLY = { timeout: 20_000, interval: 200 };

let demo;
let captains;

beforeAll(async () => {
  demo = await startDemo({ bots: true });
  captains = await Promise.all(demo.accounts.captains.map((phone) => signedIn(demo.urls.captain, phone)));
});
afterAll(() => demo?.stop());

async function act(call, action, payload) {
  const clientId = randomUUID();
  const createdAt = new Date(await demo.now()).toISOString();
  const { results } = await call('POST /api/actions', { actions: [{ clientId, action, payload, createdAt }] });
  expect(results).toMatchObject([{ clientId, ok: true }]);
  return clientId;
}

async function placeOrder() {
  const [passenger, id] = [await signedIn(demo.urls.passenger), randomUUID()];
  await act(passenger, 'order.create', { id, pickup: KAZAN, dropoff: SVIYAZHSK, pax: 4 });
  return { passenger, id, order: () => passenger(`GET /api/orders/${id}`) };
}

test("the demo's captains bid, and a cancellation in arriving costs its fee", async () => {
  const { passenger, id, order } = await placeOrder();
  const [won, lost] = [randomUUID(), randomUUID()];
  for (const [index, offerId] of [won, lost].entries()) {
    expect(await captains[index]('PUT /api/captain/presence', { online: true, ...KAZAN })).toMatchObject({
      online: true,
      ...KAZAN,
    });
    await act(captains[index], 'offer.send', { id: offerId, orderId: id, price: 150_000 + index, etaMin: 4 });
  }
  const accepted = await passenger(`POST /api/orders/${id}/accept`, { clientId: randomUUID(), offerId: won });
  expect(accepted).toMatchObject({ id, status: 'accepted', price: 150_000, fee: 0, payments: [] });
  expect(accepted.offers.find((offer) => offer.id === lost)).toMatchObject({ price: 150_001, status: 'void' });

  await act(captains[0], 'ride.status', { orderId: id, status: 'arriving' });
  const clientId = await act(captains[0], 'message.send', { orderId: id, text: 'Я у причала' });
  expect((await passenger(`GET /api/orders/${id}/messages`)).items).toMatchObject([
    {
      id: expect.any(String),
      senderId: (await captains[0]('GET /api/me')).id,
      text: 'Я у причала',
      sentAt: expect.any(String),
      clientId,
    },
  ]);
  await act(passenger, 'order.cancel', { orderId: id, fee: 30_000 });
  const payment = await passenger(`POST /api/orders/${id}/payments`, { clientId: randomUUID(), method: 'card' });
  expect(payment).toMatchObject({ status: 'pending', payUrl: expect.any(String) });
  await expect.poll(order, PATIENTLY).toMatchObject({
    status: 'cancelled',
    fee: 30_000,
    payments: [{ id: payment.id, status: 'succeeded', amount: 30_000 }],
  });
});

test('a simulated captain bids and takes the ride to its end', async () => {
  const { passenger, id, order } = await placeOrder();
  await expect.poll(order, PATIENTLY).toMatchObject({ status: 'offered' });
  const [{ id: offerId, price }] = (await order()).offers;
  await passenger(`POST /api/orders/${id}/accept`, { clientId: randomUUID(), offerId });
  for (const status of ['arriving', 'on_board', 'finished']) {
    await demo.advance(40);
    await expect.poll(order, PATIENTLY).toMatchObject({ status, price });
  }
});

test('a published shared ride is found beside the seeded one, and is full once its seat is paid', async () => {
  const [passenger, id] = [await signedIn(demo.urls.passenger), randomUUID()];
  const points = [
    { ...KAZAN, name: 'Казань' },
    { ...SVIYAZHSK, name: 'Свияжск' },
  ];
  const departAt = '2027-06-02T15:00:00+03:00';
  await act(captains[1], 'sharedRide.publish', { id, points, departAt, seats: 1, seatPrice: 40_000 });
  const { items: piers } = await passenger('GET /api/piers');
  const [from, to] = points.map(({ name }) => piers.find((pier) => pier.name === name).id);
  const rides = async () => (await passenger(`GET /api/shared-rides?from=${from}&to=${to}&date=2027-06-02`)).items;
  const seeded = { departAt: '2027-06-02T11:00:00+03:00', status: 'open' };
  expect(await rides()).toMatchObject([seeded, { id, departAt, seatPrice: 40_000, freeSeats: 1, status: 'open' }]);

  const booking = await passenger('POST /api/bookings', { clientId: randomUUID(), sharedRideId: id, seats: 1 });
  await passenger(`POST /api/bookings/${booking.id}/payments`, { clientId: randomUUID(), method: 'sbp' });
  await expect.poll(rides, PATIENTLY).toMatchObject([seeded, { id, freeSeats: 0, status: 'full' }]);
});

test('the built server takes a photo', async () => {
  const body = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'blue' } })
    .png()
    .toBuffer();
  const { api, token } = await signIn(demo);
  const { url } = await api(uploadPhoto, { query: {}, body });
  const response = await fetch(demo.urls.captain + url, { headers: { authorization: `Bearer ${token}` } });
  expect((await sharp(await response.arrayBuffer()).metadata()).format).toBe('jpeg');
});
