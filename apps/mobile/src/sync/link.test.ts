import { getMe, updateMe, updateProfile } from '@river-ferry/contract/accounts';
import { Unreachable } from '@river-ferry/contract/client';
import { report } from '@river-ferry/contract/realtime';
import { HOUR, MINUTE, SECOND } from '@river-ferry/domain/time';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { addPerson, createWorld } from '../../../server/src/testing/index.ts';
import { serviceSetting } from './link.ts';
import { userResource } from './resources/user.ts';
import { createFleet } from './testing/index.ts';

async function setUp(options = {}) {
  const world = await createWorld();
  const fleet = createFleet(world);
  const person = await addPerson(world);
  const phone = await fleet.addPhone(person, options);
  const banners = [];
  phone.phone.link.onlineChanged.listen((isOnline) => banners.push(isOnline ? 'online' : 'offline'));
  phone.network.requests.length = 0;
  const rename = (name) => person.api(updateMe, { body: { name } });
  const shownName = () => phone.account.open(userResource).view().data.name;
  return { world, fleet, person, phone, banners, rename, shownName };
}

test('false "offline": whatever the system says, a server that answers means online', async () => {
  const { fleet, phone, banners } = await setUp();
  await phone.phone.link.probeAfresh();
  phone.network.spoilNext('/api/me', { lose: 'request' });
  await expect(phone.account.api(getMe)).rejects.toThrow(Unreachable);
  await fleet.pass(MINUTE);
  expect(banners).toEqual([]);
  expect(new Set(phone.network.requests.map(({ url }) => url))).toEqual(new Set(['/api/ready', '/api/me']));
});

test.each(['portal', 'hanging'])('a %s link counts as offline, and its end is noticed unprompted', async (signal) => {
  const { fleet, person, phone, banners } = await setUp();
  phone.setSignal(signal);
  await phone.account.outbox.enqueue(updateProfile, { name: 'Queued Name' });
  await fleet.pass(10 * SECOND);
  expect(banners).toEqual(['offline']);
  await fleet.pass(2 * MINUTE);
  expect(phone.account.outbox.items).toMatchObject([{ state: 'queued' }]);

  phone.setSignal('up');
  await fleet.pass(20 * SECOND);
  expect(banners).toEqual(['offline', 'online']);
  expect((await person.api(getMe)).name).toBe('Queued Name');
});

test('an idle phone learns from its heartbeat that the link has died', async () => {
  const { fleet, phone, banners } = await setUp();
  phone.setSignal('hanging');
  await fleet.pass(40 * SECOND);
  expect(banners).toEqual(['offline']);
});

test('on reconnection the outbox goes first, then each resource is refreshed once', async () => {
  const { fleet, phone } = await setUp();
  phone.setSignal('down');
  await fleet.settle();
  await phone.account.outbox.enqueue(updateProfile, { name: 'Queued Name' });
  phone.network.requests.length = 0;
  phone.setSignal('up');
  await fleet.settle();
  const paths = phone.network.requests.map(({ url }) => url.split('?')[0]);
  expect(paths.slice(0, 2)).toEqual(['/api/ready', '/api/actions']);
  expect(paths.slice(2).sort()).toEqual(['/api/bookings', '/api/documents', '/api/me', '/api/notifications']);
});

test('with the socket up, changes come at once and nothing is polled', async () => {
  const { fleet, phone, rename, shownName } = await setUp();
  await fleet.pass(4 * MINUTE);
  expect(phone.network.requests).toEqual([]);
  await rename('Live Name');
  await fleet.settle();
  expect(shownName()).toBe('Live Name');
});

test('a change whose event was never sent still shows within 5 minutes', async () => {
  const { world, fleet, rename, shownName } = await setUp();
  world.app.hub.publish = () => undefined;
  await rename('Unannounced Name');
  await fleet.settle();
  expect(shownName()).toBe('Test Passenger');
  await fleet.pass(5 * MINUTE);
  expect(shownName()).toBe('Unannounced Name');
});

test('with sockets blocked, changes come within 15 s or on returning to the app', async () => {
  const { fleet, phone, banners, rename, shownName } = await setUp({ blocksSockets: true });
  await rename('Polled Name');
  await fleet.pass(14 * SECOND);
  expect(shownName()).toBe('Test Passenger');
  await fleet.pass(SECOND);
  expect(shownName()).toBe('Polled Name');

  await rename('Woken Name');
  phone.phone.wake();
  await fleet.settle();
  expect(shownName()).toBe('Woken Name');
  expect(banners).toEqual([]);
});

test('a change made while the socket was cut is fetched once it is back', async () => {
  const { fleet, phone, rename, shownName } = await setUp();
  phone.network.cutSockets();
  await rename('Missed Name');
  await fleet.settle();
  expect(shownName()).toBe('Test Passenger');
  await fleet.pass(SECOND);
  expect(shownName()).toBe('Missed Name');
});

test("a wrong clock gives the server's time, also after a restart with no signal", async () => {
  const { world, phone } = await setUp({ skew: -7 * HOUR });
  world.start();
  await phone.phone.link.probe();
  expect(phone.phone.link.now()).toBe(world.clock.now());
  phone.setSignal('down');
  world.clock.advance(HOUR);
  await phone.restart();
  expect(phone.phone.link.now()).toBe(world.clock.now());
  expect(phone.phone.settings.get(serviceSetting).mode).toBe('demo');
});

test('a slow reply does not set a right clock back', async () => {
  const { world, fleet, phone } = await setUp({ blocksSockets: true });
  phone.network.spoilNext('/api/me', { delayReply: 2 * SECOND });
  const slow = phone.account.api(getMe);
  await fleet.pass(2 * SECOND);
  await slow;
  expect(phone.phone.link.now()).toBe(world.clock.now());
});

test('a report takes the socket, or HTTP without one, and is never queued', async () => {
  const { fleet, phone } = await setUp();
  const position = report({ name: 'test.position', payload: z.number() });
  const overHttp = [];
  const send = (value) => phone.account.report(position, value, async () => overHttp.push(value));
  await send(1);
  phone.network.blocksSockets = true;
  phone.network.cutSockets();
  await fleet.settle();
  await send(2);
  phone.setSignal('down');
  await fleet.settle();
  await send(3);
  expect(overHttp).toEqual([2]);
  expect(phone.account.outbox.items).toEqual([]);
});
