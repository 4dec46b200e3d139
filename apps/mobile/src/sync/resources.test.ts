import { getMe } from '@river-ferry/contract/accounts';
import { readHoldEnd, releaseHold, returnTicket } from '@river-ferry/contract/bookings';
import { deleteDocument, saveDocument } from '@river-ferry/contract/documents';
import { deleteNews, saveNews } from '@river-ferry/contract/office/news';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { DAY, HOUR, isoUtc, MINUTE, SECOND } from '@river-ferry/domain/time';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { act, addPerson, addPier, addVoyage, buy, createWorld, hold } from '../../../server/src/testing/index.ts';
import { defineList } from './resource.ts';
import { bookingsResource } from './resources/bookings.ts';
import { documentsResource } from './resources/documents.ts';
import { newsResource } from './resources/news.ts';
import { piersResource } from './resources/piers.ts';
import { createFleet } from './testing/index.ts';

async function setUp(options = {}) {
  const world = await createWorld();
  const fleet = createFleet(world);
  const person = await addPerson(world);
  const phone = await fleet.addPhone(person, options);
  const bookings = () => phone.account.open(bookingsResource);
  return { world, fleet, person, phone, bookings };
}

const listOfNumbers = (options) =>
  defineList({
    name: 'numbers',
    schema: z.object({ n: z.int() }),
    key: ({ n }) => String(n),
    compare: (a, b) => a.n - b.n,
    fetch: async () => Array.from({ length: 1200 }, (_, n) => ({ n })),
    ...options,
  });

const savedRows = async ({ disk }, name) =>
  (await disk.query('select count(*) from rows where collection like ?', [`${name}%`]))[0][0];

test('tickets are stored as soon as they are paid, with no screen open', async () => {
  const { world, fleet, person, phone } = await setUp();
  const { tickets } = await buy(world, person, await addVoyage(world), { travellers: 3 });
  await fleet.settle();
  phone.setSignal('down');
  await phone.restart();
  const { data, status, updatedAt } = await phone.show(bookingsResource);
  expect(data[0].tickets).toEqual(tickets);
  expect({ status, updatedAt }).toEqual({ status: 'ready', updatedAt: world.clock.now() });
});

test('a lower version replaces a saved row only when the server itself has gone back to it', async () => {
  const { world, fleet, person, phone, bookings } = await setUp({ blocksSockets: true });
  const held = await hold(world, person, await addVoyage(world));
  phone.network.spoilNext('/api/bookings', { delayReply: 2 * SECOND });
  const slowRefresh = bookings().refresh();
  await fleet.pass(SECOND);
  await bookings().receive({ ...held, status: 'paid', version: held.version + 1 });
  await bookings().receive(held);
  await fleet.pass(SECOND);
  await slowRefresh;
  expect(bookings().view().data).toMatchObject([{ status: 'paid' }]);

  // The server never had the newer row, as after a restore from a backup.
  await bookings().refresh();
  expect(bookings().view().data).toMatchObject([{ status: 'held' }]);
});

test("a slow list doesn't remove a booking that was saved while it travelled", async () => {
  const { world, fleet, person, phone, bookings } = await setUp({ blocksSockets: true });
  phone.network.spoilNext('/api/bookings', { delayReply: 2 * SECOND });
  void bookings().refresh();
  await fleet.settle();
  await bookings().receive(await buy(world, person, await addVoyage(world)));
  await fleet.pass(3 * SECOND);
  expect(bookings().view().data).toHaveLength(1);
});

test.each([
  [
    'lapsed and was read of',
    'expired',
    ({ world, person, id }) => world.advance(16 * MINUTE).then(() => person.api(readHoldEnd, { params: { id } })),
  ],
  [
    'was released on another phone',
    'failed',
    ({ world, person, id }) => person.api(releaseHold, { params: { id }, body: { clientId: world.random.uuid() } }),
  ],
])('the repeated first answer about a hold that %s does not bring it back', async (_, status, end) => {
  const { world, fleet, person, bookings } = await setUp();
  const firstAnswer = await hold(world, person, await addVoyage(world));
  await end({ world, person, id: firstAnswer.id });
  await fleet.settle();
  await bookings().refresh();
  expect(bookings().view().data).toEqual([]);

  await bookings().save(firstAnswer);
  await fleet.settle();
  expect(bookings().view().data).toMatchObject([{ status }]);
});

test('a refresh removes what the server no longer lists', async () => {
  const { world, fleet, person, phone } = await setUp();
  const id = world.random.uuid();
  await act(world, person, saveDocument, { id, type: 'other', number: '1', fullName: 'Test', birthDate: '1990-01-01' });
  await fleet.settle();
  expect(await savedRows(phone, 'documents')).toBe(1);
  await act(world, person, deleteDocument, { id });
  await fleet.settle();
  expect(await savedRows(phone, 'documents')).toBe(0);
  expect(await phone.show(documentsResource)).toMatchObject({ data: [], status: 'ready' });
});

test('a lapsed hold stays while its screen is open, and a booking of someone else is not found', async () => {
  const { world, fleet, person, bookings } = await setUp();
  const voyage = await addVoyage(world);
  const { id } = await hold(world, person, voyage);
  const release = bookings().hold(id);
  await fleet.settle();
  world.clock.advance(16 * MINUTE);
  await person.api(readHoldEnd, { params: { id } });
  await bookings().refresh();
  await fleet.settle();
  expect(bookings().rowView(id).data.status).toBe('expired');
  release();
  await bookings().refresh();
  expect(bookings().view().data).toEqual([]);

  const foreign = await hold(world, await addPerson(world), voyage);
  bookings().hold(foreign.id);
  await fleet.settle();
  expect(bookings().rowView(foreign.id)).toMatchObject({ data: null, status: 'failed', error: { code: 'not_found' } });
});

test('a long history is fetched whole once; later refreshes stop at what is settled', async () => {
  const { world, fleet, person, phone, bookings } = await setUp({ blocksSockets: true });
  phone.kill();
  const past = await addVoyage(world, { seats: 120 });
  for (let count = 0; count < 115; count++) await buy(world, person, past);
  world.clock.advance(10 * DAY);
  const upcoming = await buy(world, person, await addVoyage(world));
  await phone.restart();
  await fleet.settle();
  expect(bookings().view().data).toHaveLength(116);

  const [{ id }] = upcoming.tickets;
  await person.api(returnTicket, { params: { id }, body: { clientId: world.random.uuid(), refund: 49_500 } });
  phone.network.requests.length = 0;
  await fleet.pass(15 * SECOND);
  expect(phone.network.requests.filter(({ url }) => url.startsWith('/api/bookings'))).toHaveLength(1);
  expect(bookings().view().data).toHaveLength(116);
  expect(bookings().view().data[0].status).toBe('refunded');
});

test('the newest tickets of a long history show although its older pages are lost', async () => {
  const { world, fleet, person, phone, bookings } = await setUp({ blocksSockets: true });
  const voyage = await addVoyage(world);
  phone.network.faultFor = ({ url }) => (url.includes('cursor=') ? { lose: 'reply' } : {});
  for (let count = 0; count < 11; count++) await buy(world, person, voyage);
  await fleet.pass(15 * SECOND);
  expect(bookings().view().data).toHaveLength(10);

  phone.network.faultFor = () => ({});
  await fleet.pass(MINUTE);
  expect(bookings().view().data).toHaveLength(11);
});

test('the bundled piers show until the first refresh', async () => {
  const { world, fleet, person } = await setUp();
  const pier = await addPier(world);
  const phone = await fleet.addPhone();
  phone.setSignal('down');
  await phone.signIn(person);
  expect(phone.account.open(piersResource).view().data).toHaveLength(17);
  await fleet.settle();
  expect((await phone.show(newsResource)).status).toBe('offline');
  phone.setSignal('up');
  await fleet.settle();
  expect((await phone.show(piersResource)).data).toMatchObject([{ id: pier.id }]);
  expect((await phone.show(newsResource)).status).toBe('ready');
});

test('news reaches an open app when it is published, when its time comes and when it is deleted', async () => {
  const { world, fleet, phone } = await setUp();
  const admin = await addPerson(world, { isAdmin: true });
  const feed = phone.account.open(newsResource);
  feed.hold();
  async function titlesAfter(time) {
    await world.advance(time);
    await fleet.settle();
    return feed.view().data.map(({ title }) => title);
  }
  async function publish(title, publishedAt) {
    const params = { id: world.random.uuid() };
    const blank = { kind: 'news', body: 'Text', titleEn: null, bodyEn: null, photoId: null };
    await admin.api(saveNews, { params, body: { ...blank, title, publishedAt } });
    return { params };
  }
  expect(await titlesAfter(10 * SECOND)).toEqual([]);

  const now = await publish('Now', null);
  await publish('Later', isoUtc(world.clock.now() + 30 * SECOND));
  expect(await titlesAfter(10 * SECOND)).toEqual(['Now']);
  expect(await titlesAfter(30 * SECOND)).toEqual(['Later', 'Now']);
  await admin.api(deleteNews, now);
  expect(await titlesAfter(10 * SECOND)).toEqual(['Later']);
});

test('a damaged row is left out, and fetched again', async () => {
  const { world, fleet, person, phone } = await setUp();
  const voyage = await addVoyage(world);
  const [damaged] = [await buy(world, person, voyage), await buy(world, person, voyage)];
  await fleet.settle();
  phone.setSignal('down');
  await phone.disk.query('update rows set json = substr(json, 1, 50) where key = ?', [damaged.id]);
  await phone.restart();
  expect((await phone.show(bookingsResource)).data).toHaveLength(1);
  phone.setSignal('up');
  await fleet.pass(SECOND);
  expect((await phone.show(bookingsResource)).data).toHaveLength(2);
});

test('a collection leaves the phone at its time, with no signal and no screen', async () => {
  const { world, fleet, phone } = await setUp();
  const start = world.clock.now();
  const numbers = listOfNumbers({ expiresAt: (_, hours) => start + hours * HOUR });
  await Promise.all([phone.show(numbers, 1), phone.show(numbers, 2)]);
  await fleet.settle();
  phone.setSignal('down');
  expect(await savedRows(phone, 'numbers')).toBe(2400);

  await fleet.settle();
  world.clock.advance(HOUR);
  await fleet.settle();
  expect(await phone.show(numbers, 1)).toMatchObject({ data: [], status: 'offline' });
  phone.kill();
  world.clock.advance(HOUR);
  await phone.restart();
  expect(await savedRows(phone, 'numbers')).toBe(0);
});

test("a collection that left because the phone's clock jumped comes back", async () => {
  const { world, fleet, phone } = await setUp();
  const tomorrow = world.clock.now() + DAY;
  const numbers = listOfNumbers({ expiresAt: () => tomorrow, fetch: ({ api }) => api(getMe).then(() => [{ n: 1 }]) });
  await phone.show(numbers);
  await fleet.settle();
  phone.skew = 2 * DAY;
  await fleet.pass(MINUTE);
  expect(await savedRows(phone, 'numbers')).toBe(1);
});

test('a collection leaves the phone when access to it ends', async () => {
  const { fleet, phone } = await setUp();
  const answers = [async () => [{ n: 1 }], () => Promise.reject(commonRefusals.not_found({ what: 'trip' }))];
  const numbers = listOfNumbers({ fetch: () => answers.shift()() });
  await phone.show(numbers);
  await fleet.settle();
  expect(await savedRows(phone, 'numbers')).toBe(1);
  await phone.account.open(numbers).refresh();
  expect(await savedRows(phone, 'numbers')).toBe(0);
  expect(await phone.show(numbers)).toMatchObject({ data: [], status: 'failed' });
});

test('a large list is written in a few statements, and an unchanged one keeps its identity', async () => {
  const { phone } = await setUp();
  const numbers = phone.account.open(listOfNumbers({}));
  await numbers.loaded;
  const { query } = phone.disk;
  const inserts = [];
  phone.disk.query = (sql, params) => {
    if (sql.startsWith('insert into "rows"')) inserts.push(sql);
    return query(sql, params);
  };
  await numbers.refresh();
  const { data } = numbers.view();
  await numbers.refresh();
  expect(inserts).toHaveLength(3);
  expect(numbers.view().data).toBe(data);
});

test.each([
  [true, [25, 1200]],
  [false, [1200]],
])('a long list is read back whole, and in part first only if it may show early (%s)', async (showsEarly, sizes) => {
  const { phone } = await setUp();
  const resource = listOfNumbers({ showsEarly, key: ({ n }) => String(n).padStart(4, '0') });
  await phone.account.open(resource).refresh();
  phone.setSignal('down');
  await phone.restart();
  const numbers = phone.account.open(resource);
  const shown = new Set();
  numbers.changed.listen(() => numbers.view().status === 'ready' && shown.add(numbers.view().data));
  await numbers.loaded;
  expect([...shown].map((data) => [data.length, data.at(-1).n])).toEqual(sizes.map((size) => [size, 1199]));
});
