import { updateMe } from '@river-ferry/contract/accounts';
import { listNotifications, markNotificationsShown } from '@river-ferry/contract/notifications';
import { topic } from '@river-ferry/contract/topics';
import { HOUR, MINUTE, SECOND } from '@river-ferry/domain/time';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { handleJob } from '../../infra/jobs/queue.ts';
import { addPerson, createWorld } from '../../testing/index.ts';
import { openSocket } from '../../testing/sockets.ts';
import { notify, pushJob, readUnshown } from './index.ts';
import { notifications } from './tables.ts';

const news = {
  type: 'status',
  refId: '00000000-0000-4000-8000-000000000001',
  title: { en: 'The boat is here', ru: 'Катер подошёл' },
  body: { en: 'Come to the pier', ru: 'Подойдите к причалу' },
  opens: { app: 'passenger', path: '/trips' },
};

const tell = (world, person, changes = {}) =>
  world.app.transaction((tx) => notify(tx, person.userId, { ...news, ...changes }));
const waiting = async (person, app?) => (await person.api(listNotifications, { query: { app } })).items;

test("it goes over the socket and is stored, in the user's language, for them alone", async () => {
  const world = await createWorld();
  const [reader, stranger] = [await addPerson(world, { language: 'ru' }), await addPerson(world)];
  const socket = await openSocket(await world.listen(), reader.token);
  const own = topic('user', reader.userId);
  await socket.subscribe(own);
  await tell(world, reader);

  const [stored] = await waiting(reader);
  expect(stored).toMatchObject({ ...news, title: 'Катер подошёл', body: 'Подойдите к причалу' });
  expect(await socket.eventsOn(own)).toEqual([{ kind: 'data', what: 'notification', data: stored }]);
  expect(await waiting(reader, 'captain')).toEqual([]);
  expect(await waiting(stranger)).toEqual([]);

  await stranger.api(markNotificationsShown, { body: { ids: [stored.id] } });
  expect(await waiting(reader, 'passenger')).toEqual([stored]);
  await reader.api(markNotificationsShown, { body: { ids: [stored.id] } });
  expect(await waiting(reader)).toEqual([]);
});

test('a type that is turned off, or a transaction that fails, tells nobody', async () => {
  const world = await createWorld();
  const person = await addPerson(world);
  await person.api(updateMe, { body: { notifications: { boarding: true, status: true, offer: false } } });
  const socket = await openSocket(await world.listen(), person.token);
  await socket.subscribe(topic('user', person.userId));

  await tell(world, person, { type: 'offer' });
  const failing = world.app.transaction(async (tx) => {
    await notify(tx, person.userId, news);
    throw new Error('Failed on purpose');
  });
  await expect(failing).rejects.toThrow('Failed on purpose');
  expect(await waiting(person)).toEqual([]);
  expect(await socket.eventsOn(topic('user', person.userId))).toEqual([]);
});

test('it lapses at one hour exactly, and is later deleted', async () => {
  const world = await createWorld();
  const person = await addPerson(world);
  await tell(world, person);
  world.clock.advance(HOUR - 1);
  expect(await waiting(person)).toHaveLength(1);
  world.clock.advance(1);
  expect(await waiting(person)).toEqual([]);
  await world.advance(MINUTE);
  expect(await world.app.read(async ({ db }) => db.$count(notifications))).toBe(0);
});

test('the push job finds only what no open app has shown', async () => {
  const pushed = [];
  const pusher = handleJob(pushJob, async (app, { notificationId }) => {
    pushed.push(...(await app.read((scope) => readUnshown(scope, eq(notifications.id, notificationId)))));
  });
  const world = await createWorld({ features: [{ jobs: [pusher] }] });
  const [awake, asleep] = [await addPerson(world), await addPerson(world)];
  await tell(world, awake);
  await tell(world, asleep);
  await world.settle();
  await awake.api(markNotificationsShown, { body: { ids: (await waiting(awake)).map(({ id }) => id) } });
  await world.advance(5 * SECOND);
  expect(pushed).toMatchObject([{ userId: asleep.userId }]);
});
