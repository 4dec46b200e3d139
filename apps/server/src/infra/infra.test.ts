import { getReady } from '@river-ferry/contract/service';
import { MINUTE } from '@river-ferry/domain/time';
import { expect, test } from 'vitest';
import { users } from '../features/accounts/tables.ts';
import { addPerson, createWorld } from '../testing/index.ts';
import { insertInto } from './database/prepared.ts';
import { enqueue, handleJob, jobKind, resumeJobs } from './jobs/queue.ts';
import { serverFacts } from './tables.ts';
import { instantIn, isoIn } from './zones.ts';

test('a queued write that fails undoes its transaction, names its cause and publishes nothing', async () => {
  const { app } = await createWorld();
  const insertFacts = insertInto(serverFacts);
  const heard = [];
  app.hub.subscribe('user:x', { onEvent: (_, event) => heard.push(event) });
  const work = app.transaction(async (tx) => {
    tx.queue(insertFacts, [{ name: 'new', value: '1' }]);
    tx.queue(insertFacts, [{ name: 'mode', value: 'twice' }]);
    tx.publish('user:x', { kind: 'changed', what: 'user' });
  });
  await expect(work).rejects.toMatchObject({ code: '23505' });
  expect(await app.read(async ({ db }) => db.select().from(serverFacts))).not.toContainEqual({
    name: 'new',
    value: '1',
  });
  expect(heard).toEqual([]);
  await app.transaction(async (tx) => tx.queue(insertFacts, [{ name: 'new', value: '1' }]));
});

test("a query's error holds none of its parameters", async () => {
  const world = await createWorld();
  const { phone, userId } = await addPerson(world);
  for (const id of [userId, phone]) {
    const error = await world.app
      .transaction(async (tx) => tx.db.insert(users).values({ id, phone, createdAt: tx.now }))
      .catch((caught) => caught);
    expect(error.name).toBe('QueryError');
    expect(`${error.stack} ${JSON.stringify(error)} ${error.cause}`).not.toContain(phone);
  }
});

test('a job is retried with growing pauses until it gives up and tells', async () => {
  const kind = jobKind('test.fails', 'messages');
  const [runs, told] = [[], []];
  const run = async ({ clock }) => {
    runs.push(clock.now());
    throw new Error('Down');
  };
  const world = await createWorld({
    features: [{ jobs: [handleJob(kind, run, { after: 4, tell: async (_, payload) => told.push(payload) })] }],
  });
  await world.app.transaction(async (tx) => enqueue(tx, kind, { n: 1 }));
  for (let second = 0; second < 20; second += 1) {
    await world.settle();
    world.clock.advance(1000);
  }
  await world.advance(600 * MINUTE);
  expect(runs.map((at) => (at - runs[0]) / 1000)).toEqual([0, 2, 6, 14]);
  expect(told).toEqual([{ n: 1 }]);
});

test('a lone server resumes at once the job that it died in, and leaves later ones to their time', async () => {
  const kind = jobKind('test.hangs', 'messages');
  const runs = [];
  const run = (_, { n }) => (runs.push(n) === 1 ? new Promise(() => {}) : Promise.resolve());
  const world = await createWorld({ features: [{ jobs: [handleJob(kind, run)] }] });
  await world.app.transaction(async (tx) => {
    enqueue(tx, kind, { n: 'cut short' });
    enqueue(tx, kind, { n: 'later' }, { runAt: tx.now + MINUTE });
  });
  void world.settle();
  await expect.poll(() => runs.length).toBe(1);
  expect(await world.workers.drain()).toBe(0);

  await world.app.transaction(resumeJobs);
  await world.settle();
  expect(runs).toEqual(['cut short', 'cut short']);
});

test('a database refuses the other mode and a strange key, and takes a new key beside the old', async () => {
  const world = await createWorld();
  const sealed = world.app.keyring.seal('4510 123456');
  const masterKey = Buffer.alloc(32, 2);
  await expect(world.addInstance({ settings: { mode: 'serve' } })).rejects.toThrow('belongs to "river-ferry demo"');
  await expect(world.addInstance({ settings: { masterKey } })).rejects.toThrow('master key');
  await world.addInstance({ settings: { masterKey, previousMasterKey: world.app.settings.masterKey } });
  expect((await world.addInstance({ settings: { masterKey } })).app.keyring.open(sealed)).toBe('4510 123456');
});

test('bad requests get a refusal that names the cause, and the API describes itself', async () => {
  const world = await createWorld();
  const post = (payload, type = 'application/json') =>
    world.server.inject({ method: 'POST', url: '/api/auth/code', headers: { 'content-type': type }, payload });
  expect((await post('{"phone":')).json()).toMatchObject({
    code: 'invalid_request',
    message: expect.stringContaining('JSON'),
  });
  expect((await post('x'.repeat(2 ** 20 + 1))).json()).toMatchObject({ code: 'too_large', maxBytes: 2 ** 20 });
  expect((await post('<a/>', 'text/xml')).statusCode).toBe(415);
  expect((await world.server.inject('/api/nothing')).json()).toMatchObject({ code: 'not_found' });
  expect((await world.server.inject('/api/bookings/%zz')).json()).toMatchObject({ code: 'invalid_request' });

  const { paths } = (await world.server.inject('/api/docs/json')).json();
  expect(JSON.stringify(paths['/api/bookings'].post.requestBody)).toContain('travellers');
  expect((await world.server.inject('/api/ready')).statusCode).toBe(503);
  world.start();
  expect((await world.apiFor(null)(getReady)).mode).toBe('demo');
});

test('a wall time that a clock change repeats is its first, and one that it skips moves on', () => {
  const zone = 'Europe/Budapest';
  expect(isoIn(zone, instantIn(zone, '2026-10-25', '02:30'))).toBe('2026-10-25T02:30:00+02:00');
  expect(isoIn(zone, instantIn(zone, '2026-03-29', '02:30'))).toBe('2026-03-29T03:30:00+02:00');
  expect(isoIn(zone, instantIn(zone, '2026-03-29', '12:00'))).toBe('2026-03-29T12:00:00+02:00');
});
