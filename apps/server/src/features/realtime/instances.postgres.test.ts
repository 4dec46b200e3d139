import { signOut, updateMe } from '@river-ferry/contract/accounts';
import { CLOSE_CODES } from '@river-ferry/contract/realtime';
import { changed, topic } from '@river-ferry/contract/topics';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { systemTimers } from '../../infra/clock.ts';
import { addPerson, createWorld } from '../../testing/index.ts';
import { openSocket } from '../../testing/sockets.ts';

/** The socket is on one instance, and requests go to the other. */
async function setUp() {
  const world = await createWorld({ timers: systemTimers });
  const person = await addPerson(world);
  await world.app.hub.flush();
  const socket = await openSocket(await (await world.addInstance()).listen(), person.token);
  const own = topic('user', person.userId);
  await socket.subscribe(own);
  return { world, person, socket, own };
}

test('a change on one instance reaches a socket on another', async () => {
  const { person, socket, own } = await setUp();
  await person.api(updateMe, { body: { name: 'New Name' } });
  await expect.poll(() => socket.framesOf('event')).toEqual([{ type: 'event', topic: own, event: changed('user') }]);
});

test('a burst larger than one NOTIFY arrives whole and in order', async () => {
  const { world, socket, own } = await setUp();
  const numbers = Array.from({ length: 500 }, (_, index) => index);
  for (const data of numbers) world.app.hub.publish(own, { kind: 'data', what: 'count', data });
  await expect.poll(() => socket.framesOf('event').map(({ event }) => event.data)).toEqual(numbers);
});

test('signing out on one instance closes the socket on another', async () => {
  const { person, socket } = await setUp();
  await person.api(signOut);
  expect(await socket.closed).toBe(CLOSE_CODES.notSignedIn);
});

test('after the channel between instances breaks, sockets are told to catch up and events flow again', async () => {
  const { world, socket, own } = await setUp();
  await world.app.read(({ db }) =>
    db.execute(sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query = 'listen river_ferry'`),
  );
  await expect.poll(() => socket.framesOf('gap')).toHaveLength(1);
  world.app.hub.publish(own, changed('user'));
  await expect.poll(() => socket.framesOf('event')).toHaveLength(1);
});

test('an instance that could not send its events makes the others catch up', async () => {
  const { world, socket, own } = await setUp();
  await world.app.read(({ db }) =>
    db.execute(sql`select pg_terminate_backend(pid, 10000) from pg_stat_activity
      where datname = current_database() and query like 'select pg_notify%'`),
  );
  world.app.hub.publish(own, changed('user'));
  // On a slow machine the channel may be back before the event leaves.
  await expect.poll(() => [...socket.framesOf('gap'), ...socket.framesOf('event')]).toHaveLength(1);
});
