import { sendActions } from '@river-ferry/contract/actions';
import { positionReport } from '@river-ferry/contract/captains';
import { CLOSE_CODES, MAX_FRAME_BYTES } from '@river-ferry/contract/realtime';
import { isNotNull } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { jobs } from '../infra/tables.ts';
import { openWorld } from '../testing/open-world.ts';
import { openSocket } from '../testing/sockets.ts';
import { PICKUP } from '../testing/taxi.ts';
import { brokenVersions, DEEP, MALFORMED, schemasOf } from './broken.ts';
import { httpRequestFor, isRoute, nameOf, send } from './probe.ts';
import { PROBES } from './probes/index.ts';
import { setScene } from './scene.ts';
import { writesBetween } from './snapshot.ts';

const NO_WRITES = { gone: [], added: [] };
const OVERSIZED = JSON.stringify({ text: 'x'.repeat(2 ** 20) });

let world;
let scene;
let start;
let ids;

beforeAll(async () => {
  world = await openWorld();
  scene = await setScene(world);
  start = await scene.snapshots.take();
  ids = [scene.voyage.id, scene.sharedRide.id, scene.held.id, scene.sale.id, scene.orderId, scene.voyage.to];
  world.start();
  await world.workers.stop();
});
afterEach(() => scene.snapshots.restore(start));
afterAll(() => world.close());

/** Requests that are no use to any route. */
function garbageFor(target, valid) {
  const request = httpRequestFor(world, target, valid);
  const withBody = (body, headers) => ({ ...request, body, headers: { ...request.headers, ...headers } });
  if (!isRoute(target)) {
    const marked = httpRequestFor(world, target, { body: 'PAYLOAD' });
    return DEEP.map((deep) => ({ ...marked, body: marked.body.replace('"PAYLOAD"', `[${deep}]`) }));
  }
  if (target.upload) {
    const files = [
      Buffer.alloc(0),
      valid.body.subarray(0, 20),
      Buffer.from('PK\x03\x04\0\0\0\0'),
      Buffer.alloc(999, 255),
    ];
    return [...files.map((file) => withBody(file)), withBody('{}', { 'content-type': 'application/json' })];
  }
  const urls = Object.values(valid.params ?? {}).flatMap((value) =>
    ['%', '%ED%A0%80'].map((bytes) => ({ ...request, url: request.url.replace(value, bytes) })),
  );
  if (!target.body) return urls;
  const bodies = [...MALFORMED, DEEP[0], `[${DEEP[1]}]`, OVERSIZED, Buffer.from([0x22, 0xff, 0xfe, 0x22])];
  return [...urls, ...bodies.map((body) => withBody(body)), withBody(request.body, { 'content-type': 'text/xml' })];
}

async function failedJobs() {
  await world.settle();
  const failed = await world.app.read(async ({ db }) => db.select().from(jobs).where(isNotNull(jobs.lastError)));
  return failed.map(({ kind, lastError }) => `${kind} failed: ${lastError}`);
}

test.each(PROBES.map((probe) => [nameOf(probe.target), probe]))('%s', async (_, { target, allowed, prepare }) => {
  const valid = await prepare(scene);
  await world.settle();
  const before = await scene.snapshots.take();
  const faults = [];

  // The contract turns these away. Each is parsed here, and one for each field and complaint also goes over HTTP.
  const invalid = new Map(garbageFor(target, valid).map((request, index) => [`garbage ${index}`, request]));
  const plausible = [];
  for (const { label, field, parts } of brokenVersions(target, valid, ids)) {
    const [issue] = schemasOf(target).flatMap(
      ([part, schema]) => schema.safeParse(parts[part] ?? {}).error?.issues ?? [],
    );
    if (issue) invalid.set(`${field}: ${issue.code}`, httpRequestFor(world, target, parts));
    else plausible.push({ label, request: httpRequestFor(world, target, parts) });
  }
  for (const [label, request] of invalid) {
    const { refusal, text } = await send(scene, allowed[0], request);
    if (refusal === null || refusal === 'crashed') faults.push(`${label} got ${text.slice(0, 200)}`);
  }
  expect(writesBetween(before, await scene.snapshots.take())).toEqual(NO_WRITES);

  // These reach the handler. It may take one, and then the jobs that follow must bear it too.
  for (const { label, request } of plausible) {
    const { refusal } = await send(scene, allowed[0], request);
    if (refusal === 'crashed') faults.push(`${label} crashed`);
    if (target.method === 'GET') continue;
    const { gone, added } = writesBetween(before, await scene.snapshots.take());
    const isKeptForStaff = refusal === 'action_failed' && added.every((row) => row.startsWith('attention_items '));
    const isCountedGuess = refusal === 'wrong_code';
    if (refusal === null) faults.push(...(await failedJobs()).map((failure) => `${label}: ${failure}`));
    else if (gone.length + added.length > 0 && !isKeptForStaff && !isCountedGuess)
      faults.push(`${label} was refused, but wrote`);
    await scene.snapshots.restore(before);
  }
  expect(faults).toEqual([]);
  expect(writesBetween(before, await scene.snapshots.take())).toEqual(NO_WRITES);
});

test('a deeply nested field that the contract does not name is dropped unread', async () => {
  for (const deep of DEEP) {
    const action = `{"clientId":"${world.random.uuid()}","action":"profile.update","payload":{"extra":${deep}}}`;
    const request = { ...httpRequestFor(world, sendActions, { body: {} }), body: `{"actions":[${action}]}` };
    expect(await send(scene, 'passenger', request)).toMatchObject({ refusal: null });
  }
});

test('a broken frame is refused or ends its socket in an orderly way, and writes nothing', async () => {
  const origin = await world.listen();
  const { token, userId } = scene.people.stranger;
  const topics = [`user:${userId}`];
  const frames = [
    { type: 'hello', token },
    { type: 'subscribe', topics },
    { type: 'unsubscribe', topics },
    { type: 'report', name: positionReport.name, payload: { ...PICKUP, heading: 90 } },
  ];
  const texts = [
    ...frames.flatMap((body) =>
      [...brokenVersions(positionReport, { body }, [])].map(({ parts }) => JSON.stringify(parts.body) ?? ''),
    ),
    ...MALFORMED,
    ...DEEP,
    `{"type":"report","name":"position","payload":${'['.repeat(4000)}${']'.repeat(4000)}}`,
    Buffer.from([0xff, 0xfe]),
  ];

  for (const text of texts) {
    const socket = await openSocket(origin, text.includes('"hello"') ? undefined : token);
    socket.wire.send(text);
    const code = await socket.sync().then(
      () => null,
      () => socket.closed,
    );
    const expected = Buffer.byteLength(text) > MAX_FRAME_BYTES ? [1009] : [null, CLOSE_CODES.notSignedIn];
    expect(expected, text.slice(0, 80)).toContain(code);
    socket.wire.close();
    await socket.closed;
  }
  await world.runChores();
  expect(writesBetween(start, await scene.snapshots.take())).toEqual(NO_WRITES);
});
