import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { signIn } from '../support/account.ts';
import { startDemo } from '../support/demo.ts';
import { callerAt, checkOut, departureTimes, search, signedIn } from './support.ts';

let demo;
let origin;
let guest;
let passenger;

beforeAll(async () => {
  demo = await startDemo({ now: '2027-06-01T03:00:00Z' });
  origin = demo.urls.passenger;
  guest = callerAt(origin);
  passenger = await signedIn(origin);
});
afterAll(() => demo?.stop());

const toGorodets = (date) => search(passenger, 'Нижний Новгород', 'Городец', date);

test('each of the three origins serves the API, which takes a token everywhere but auth and ready', async () => {
  for (const url of Object.values(demo.urls)) {
    expect(await callerAt(url)('GET /api/ready')).toMatchObject({ mode: 'demo' });
    for (const path of ['piers', 'news', 'me']) {
      await expect(callerAt(url)(`GET /api/${path}`)).rejects.toMatchObject({ status: 401, code: 'not_signed_in' });
    }
  }
  await expect(guest('GET /demo/nothing')).rejects.toMatchObject({ status: 404, code: 'not_found' });
});

test('each of the three origins serves the WebSocket', async () => {
  const { token } = await signIn(demo);
  for (const url of Object.values(demo.urls)) {
    const socket = new WebSocket(`${url}/api/socket`);
    await once(socket, 'open');
    socket.send(JSON.stringify({ type: 'hello', token }));
    expect(JSON.parse((await once(socket, 'message'))[0])).toMatchObject({ type: 'ready' });
    socket.close();
  }
});

test('it listens on loopback only', async () => {
  const own = Object.values(networkInterfaces()).flat();
  // Linux answers on all of 127/8, unless a server is bound to one address.
  const others = ['127.0.0.2', ...own.filter((a) => !a.internal && a.family === 'IPv4').map((a) => a.address)];
  for (const address of others) {
    const attempt = fetch(`http://${address}:${new URL(origin).port}/api/ready`, { signal: AbortSignal.timeout(2000) });
    await expect(attempt).rejects.toThrow();
  }
});

test('the demo accounts have their roles', async () => {
  const accounts = await guest('GET /demo/accounts');
  const me = async (role) => (await signedIn(origin, accounts[role]))('GET /api/me');
  const [admin, operator, otherOperator, cashier] = await Promise.all(
    ['admin', 'operator', 'otherOperator', 'cashier'].map(me),
  );
  expect(admin.isAdmin).toBe(true);
  expect(operator).toMatchObject({ isAdmin: false, staff: { role: 'operator' } });
  expect(cashier.staff).toEqual({ role: 'cashier', carrierId: operator.staff.carrierId });
  expect(otherOperator.staff.role).toBe('operator');
  expect(otherOperator.staff.carrierId).not.toBe(operator.staff.carrierId);
  expect(accounts.captains.length).toBeGreaterThanOrEqual(2);
});

test('loopback is spared the per-address limit on codes', async () => {
  for (let number = 0; number < 310; number++) {
    const phone = `+7922${String(number).padStart(7, '0')}`;
    expect(await guest('POST /api/auth/code', { phone })).toMatchObject({ phone });
  }
});

test('there are 17 piers, news in both languages and a map that needs no outside host', async () => {
  const { items: piers } = await passenger('GET /api/piers');
  expect(piers).toHaveLength(17);
  expect(piers.find((pier) => pier.nameEn === 'Samara')).toMatchObject({
    name: 'Самара',
    lat: 53.187,
    lon: 50.077,
    timeZone: 'Europe/Samara',
  });
  expect((await passenger('GET /api/news')).items[0]).toMatchObject({
    title: expect.stringMatching(/Волге/),
    titleEn: expect.stringMatching(/Volga/),
  });
  const style = await (await fetch((await guest('GET /api/ready')).mapStyleUrl)).text();
  expect(JSON.parse(style).sources.piers.data.coordinates).toHaveLength(17);
  expect(style).not.toMatch(/https?:/);
});

test.each([
  ['Нижний Новгород', 'Городец', ['08:00', '12:00', '16:20'], '02T09:10:00+03:00', 45],
  ['Городец', 'Нижний Новгород', ['09:30', '13:40', '18:00'], '02T10:40:00+03:00', 45],
  ['Нижний Новгород', 'Ярославль', ['09:20'], '02T18:50:00+03:00', 120],
  ['Ярославль', 'Нижний Новгород', ['07:00'], '02T16:50:00+03:00', 120],
  ['Казань', 'Чебоксары', ['08:00'], '02T11:00:00+03:00', 120],
  ['Чебоксары', 'Казань', ['15:00'], '02T18:00:00+03:00', 120],
  ['Казань', 'Ульяновск', ['07:00', '19:00'], '02T12:00:00+04:00', 120],
  ['Казань', 'Самара', ['19:00'], '03T14:30:00+04:00', 94],
])('%s to %s sails at %j', async (from, to, times, arrival, freePlaces) => {
  const found = await search(passenger, from, to, '2027-06-02');
  expect(departureTimes(found)).toEqual(times);
  expect(found.items[0]).toMatchObject({ arriveAt: `2027-06-${arrival}`, freePlaces });
  expect(found.nextDate).toBe('2027-06-03');
});

test("the night ship has cabins, and yesterday's is still on sale further down", async () => {
  const { from, to, items } = await search(passenger, 'Тольятти', 'Самара', '2027-06-01');
  const places = await passenger(`GET /api/voyages/${items[0].id}/places?from=${from}&to=${to}`);
  expect(places.items).toContainEqual({ placeId: '101-4', kind: 'cabin', cabinId: '101', state: 'free' });
});

test('the bank confirms and refunds by itself, under the return rule, and both are mailed', async () => {
  const buyer = await signedIn(origin, '+79001112233');
  const { bookingId } = await checkOut(buyer, await toGorodets('2027-06-03'));
  const booking = () => buyer(`GET /api/bookings/${bookingId}`);
  await expect.poll(booking).toMatchObject({ status: 'paid', total: 55_000, payments: [{ status: 'succeeded' }] });
  const mail = async () => (await guest('GET /demo/mail')).items.filter(({ to }) => to === '79001112233@example.com');
  await expect.poll(mail).toHaveLength(1);

  const path = `/api/tickets/${(await booking()).tickets[0].id}/return`;
  expect(await buyer(`GET ${path}`)).toMatchObject({ refund: 49_500, refundPct: 90 });
  await buyer(`POST ${path}`, { clientId: randomUUID(), refund: 49_500 });
  await expect.poll(booking).toMatchObject({ status: 'refunded', payments: [{ refundedAmount: 49_500 }] });

  await expect.poll(mail).toMatchObject([
    { subject: expect.any(String), text: expect.stringMatching(/550\s₽/) },
    { subject: expect.any(String), text: expect.stringMatching(/495\s₽/) },
  ]);
  const [receipt] = await mail();
  const page = await fetch(origin + receipt.htmlUrl);
  expect(page.headers.get('content-security-policy')).toContain('sandbox');
  expect(await page.text()).toContain('src="data:image/png;base64,');
  const pdf = receipt.attachments.find(({ contentType }) => contentType === 'application/pdf');
  expect(await (await fetch(origin + pdf.url)).text()).toMatch(/^%PDF/);
});

test('with auto off a payment waits, and is settled before the reply', async () => {
  await guest('PUT /demo/bank', { auto: false });
  const buyer = await signedIn(origin);
  const { bookingId, paymentId } = await checkOut(buyer, await toGorodets('2027-06-04'));
  const booking = () => buyer(`GET /api/bookings/${bookingId}`);
  await guest('POST /demo/clock', { advanceSeconds: 60 });
  expect(await booking()).toMatchObject({ status: 'held', tickets: [], payments: [{ status: 'pending' }] });

  await guest(`POST /demo/bank/${paymentId}`, { status: 'cancelled' });
  expect(await booking()).toMatchObject({ status: 'held', payments: [{ status: 'cancelled' }] });
  const retry = await buyer(`POST /api/bookings/${bookingId}/payments`, { clientId: randomUUID(), method: 'card' });
  await guest(`POST /demo/bank/${retry.id}`, { status: 'succeeded' });
  expect(await booking()).toMatchObject({ status: 'paid', tickets: [{ status: 'valid', fare: 55_000 }] });

  await expect(guest(`POST /demo/bank/${randomUUID()}`, { status: 'succeeded' })).rejects.toMatchObject({
    status: 404,
  });
  expect((await fetch(`${origin}/demo/pay/nonsense`)).status).toBe(404);
  await guest('PUT /demo/bank', { auto: true });
});

// Last, since it moves the clock that the others share.
test('the clock only goes forward, and the timetable stays 30 days ahead of it', async () => {
  await expect(guest('POST /demo/clock', { advanceSeconds: -1 })).rejects.toMatchObject({ status: 400 });
  expect(await toGorodets('2027-07-01')).toMatchObject({ items: { length: 3 }, nextDate: null });

  const { now } = await guest('POST /demo/clock', { advanceSeconds: 2 * 86_400 });
  expect(now).toMatch(/^2027-06-03T03:/);
  for (const date of ['2027-07-01', '2027-07-02', '2027-07-03']) expect((await toGorodets(date)).items).toHaveLength(3);

  await guest('POST /demo/clock', { advanceSeconds: 60 * 86_400 });
  for (const date of ['2027-08-02', '2027-09-01']) expect((await toGorodets(date)).items).toHaveLength(3);
});
