import { settleCommand } from '@river-ferry/contract/commands';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { openWorld } from '../testing/open-world.ts';
import { httpRequestFor, isRoute, nameOf, send } from './probe.ts';
import { PROBES } from './probes/index.ts';
import { setScene } from './scene.ts';
import { writesBetween } from './snapshot.ts';

const NOTHING = { gone: [], added: [] };

/** Routes with no `clientId` whose repeat adds rows to these tables, and why that does no harm. */
const HARMLESS_REPEATS = {
  'POST /api/auth/proof/letter': { tables: ['local_mail'], why: 'Asking again means a new code, five a day at most' },
  'PUT /api/office/accounts/:id/phone': { tables: ['jobs'], why: 'The owner is told each time that someone vouches' },
  'POST /api/photos': { tables: ['photos'], why: 'A photo is shown nowhere until a save names its id' },
};

let world;
let scene;
let start;

beforeAll(async () => {
  world = await openWorld();
  scene = await setScene(world);
  start = await scene.snapshots.take();
});
afterEach(() => scene.snapshots.restore(start));
afterAll(() => world.close());

const needsClientId = (schema) => schema?.options?.every(needsClientId) ?? Boolean(schema?.shape?.clientId);
const isCommand = ({ target }) => isRoute(target) && needsClientId(target.body);
const isPlainChange = (probe) => isRoute(probe.target) && probe.target.method !== 'GET' && !isCommand(probe);
const named = (probes) => probes.map((probe) => [nameOf(probe.target), probe]);
const settle = (role, id) => scene.people[role].api(settleCommand, { params: { id } });
const writesSince = async (before) => writesBetween(before, await scene.snapshots.take());

describe.each(named(PROBES.filter(isCommand)))('the command %s', (_, { target, allowed: [role], prepare }) => {
  test('takes effect once, and a repeat or a settling gives its first answer', async () => {
    const parts = await prepare(scene);
    const request = httpRequestFor(world, target, parts);
    // A clientId is its sender's alone, so nobody else can close it.
    await settle('stranger', parts.body.clientId);
    const first = await send(scene, role, request);
    expect(first.refusal).toBeNull();
    const after = await scene.snapshots.take();

    expect(await send(scene, role, request)).toEqual(first);
    expect(await settle(role, parts.body.clientId)).toEqual({ outcome: 'done', reply: JSON.parse(first.text) });
    expect(await settle('stranger', parts.body.clientId)).toMatchObject({ error: { code: 'never_arrived' } });
    expect(await writesSince(after)).toEqual(NOTHING);
  });

  test('does nothing when it comes after it was settled', async () => {
    const parts = await prepare(scene);
    const before = await scene.snapshots.take();
    expect(await settle(role, parts.body.clientId)).toMatchObject({ error: { code: 'never_arrived' } });
    expect((await send(scene, role, httpRequestFor(world, target, parts))).refusal).toBe('never_arrived');
    expect(await writesSince(before)).toEqual(NOTHING);
  });
});

test('a route that takes a clientId is tried as a command', async () => {
  const takesOne = ({ target }) => isRoute(target) && target.body?.safeParse({}).error?.message.includes('clientId');
  expect(named(PROBES.filter(isCommand)).map(([name]) => name)).toEqual(
    named(PROBES.filter(takesOne)).map(([name]) => name),
  );
});

test.each(named(PROBES.filter(isPlainChange)))(
  '%s, which is no command, is harmless to repeat',
  async (name, { target, allowed: [role], prepare }) => {
    const request = httpRequestFor(world, target, await prepare(scene));
    expect((await send(scene, role, request)).refusal).toBeNull();
    const after = await scene.snapshots.take();
    expect((await send(scene, role, request)).refusal).not.toBe('crashed');

    const { gone, added } = await writesSince(after);
    const countIn = (rows, table) => rows.filter((row) => row.startsWith(`${table} `)).length;
    const grown = [...new Set(added.map((row) => row.split(' ')[0]))].filter(
      // The audit log is meant to show each request.
      (table) => !table.startsWith('audit') && countIn(added, table) > countIn(gone, table),
    );
    expect(grown.sort(), 'Give it a clientId, or a reason in HARMLESS_REPEATS').toEqual(
      HARMLESS_REPEATS[name]?.tables ?? [],
    );
  },
);
