import { once } from 'node:events';
import { createServer } from 'node:http';
import { signOut } from '@river-ferry/contract/accounts';
import { listNotifications, markNotificationsShown } from '@river-ferry/contract/notifications';
import { setPushToken } from '@river-ferry/contract/push';
import { HOUR, MINUTE, SECOND } from '@river-ferry/domain/time';
import { pino } from 'pino';
import { Pool } from 'undici';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { createExpoPush } from '../../providers/push/expo-push.ts';
import { addPerson, createWorld } from '../../testing/index.ts';
import { startExpoPush } from '../../testing/simulators/expo-push.ts';
import { notify } from '../notifications/index.ts';

const expo = await startExpoPush();
// A pool connects to its own origin, whichever one the SDK names.
const httpAgent = new Pool(expo.baseUrl);
afterAll(expo.close);
beforeEach(() => {
  expo.delivered.length = 0;
  expo.ticketErrors.clear();
  expo.receiptErrors.clear();
});

const token = 'ExponentPushToken[device-1]';

async function setUp() {
  const world = await createWorld({
    providers: () => ({ push: createExpoPush({ httpAgent }, pino({ level: 'silent' })) }),
  });
  const person = await addPerson(world);
  await person.api(setPushToken, { body: { app: 'passenger', token } });
  const queue = (app = 'passenger', body = 'Body') =>
    world.app.transaction((tx) =>
      notify(tx, person.userId, {
        type: 'boarding',
        refId: person.userId,
        title: { en: 'Title', ru: '' },
        body: { en: body, ru: '' },
        opens: { app, path: '/trips' },
      }),
    );
  async function tell(...args) {
    await queue(...args);
    await world.advance(3 * SECOND);
  }
  const unshown = async () => (await person.api(listNotifications, { query: {} })).items;
  return { world, person, queue, tell, unshown };
}

test("what no open app has shown is pushed to that app's devices for the rest of its hour, and not shown again", async () => {
  const { world, person, queue, tell, unshown } = await setUp();
  await tell('passenger', 'long '.repeat(300));
  expect(expo.delivered).toMatchObject([
    { to: token, title: 'Title', data: { path: '/trips' }, ttl: 3597, priority: 'high', channelId: 'trips' },
  ]);
  expect(await unshown()).toEqual([]);

  await queue();
  await person.api(markNotificationsShown, { body: { ids: (await unshown()).map(({ id }) => id) } });
  await world.advance(MINUTE);
  await tell('captain');
  expect(expo.delivered).toHaveLength(1);
});

test('a failure is retried within the hour, and not after it', async () => {
  const { world, tell } = await setUp();
  expo.failNext(500);
  await tell();
  expo.ticketErrors.set(token, 'MessageRateExceeded');
  await world.advance(MINUTE);
  expo.ticketErrors.clear();
  await world.advance(MINUTE);
  expect(expo.delivered).toMatchObject([{ ttl: 3477 }]);

  expo.failNext(503);
  await tell();
  await world.advance(HOUR);
  expect(expo.delivered).toHaveLength(1);
});

test.each([
  ['pushed', ['Cancelled'], ({ world }) => world.advance(3 * SECOND)],
  [
    'shown by an open app',
    [],
    async ({ person, unshown }) => person.api(markNotificationsShown, { body: { ids: [(await unshown())[0].id] } }),
  ],
  ['still waiting', ['Cancelled'], () => undefined],
])('a push that failed is dropped once later word of the same thing is %s', async (_, pushed, follow) => {
  const scene = await setUp();
  expo.failNext(500);
  await scene.tell('passenger', 'Delayed');
  await scene.queue('passenger', 'Cancelled');
  await follow(scene);
  await scene.world.advance(MINUTE);
  expect(expo.delivered.map(({ body }) => body)).toEqual(pushed);
  expect(await scene.unshown()).toEqual([]);
});

test('a call that Expo never answers fails', async () => {
  const silent = createServer().listen(0, '127.0.0.1');
  await once(silent, 'listening');
  onTestFinished(() => void silent.close().closeAllConnections());
  const httpAgent = new Pool(`http://127.0.0.1:${silent.address().port}`);
  const push = createExpoPush({ httpAgent, timeout: 50 }, pino({ level: 'silent' }));
  const timedOut = { cause: { code: 'UND_ERR_HEADERS_TIMEOUT' } };
  await Promise.all([
    expect(push.send({ tokens: [token], title: '', body: '', path: '/', lifeSeconds: 1 })).rejects.toMatchObject(
      timedOut,
    ),
    expect(push.findDeadTokens({ receipt: token })).rejects.toMatchObject(timedOut),
  ]);
});

test.each([
  ['ticketErrors', 0],
  ['receiptErrors', 1],
])('a token reported dead in %s is not used again', async (where, deliveries) => {
  const { world, tell, unshown } = await setUp();
  expo[where].set(token, 'DeviceNotRegistered');
  await tell();
  await world.advance(15 * MINUTE);
  expo[where].clear();
  await tell();
  expect(expo.delivered).toHaveLength(deliveries);
  expect(await unshown()).toHaveLength(2 - deliveries);
});

test.each([
  ['signs out', ({ person }) => person.api(signOut)],
  [
    'passes to someone else',
    async ({ world }) => (await addPerson(world)).api(setPushToken, { body: { app: 'passenger', token } }),
  ],
])('a device that %s gets no more pushes', async (_, leave) => {
  const scene = await setUp();
  await leave(scene);
  await scene.tell();
  expect(expo.delivered).toEqual([]);
});
