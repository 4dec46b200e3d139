import { fileURLToPath } from 'node:url';
import { changed, TOPIC_KINDS, topic } from '@river-ferry/contract/topics';
import { globSync } from 'tinyglobby';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { openWorld } from '../testing/open-world.ts';
import { openSocket } from '../testing/sockets.ts';
import { httpRequestFor, isRoute, nameOf, send } from './probe.ts';
import { PROBES, TOPIC_PROBES } from './probes/index.ts';
import { MIXED_PROBES, RIVAL_PROBES } from './probes/rival.ts';
import { INSIDERS, OUTSIDERS, setScene } from './scene.ts';
import { writesBetween } from './snapshot.ts';

/** Any other refusal would mean that the request got past the guard, and failed only by luck. */
const DENIALS = ['forbidden', 'not_found', 'id_taken', 'not_a_captain'];
const EVERYONE = [...OUTSIDERS, ...INSIDERS];

let world;
let scene;
let start;
let origin;

beforeAll(async () => {
  world = await openWorld();
  scene = await setScene(world);
  start = await scene.snapshots.take();
  origin = await world.listen();
  world.start();
  await world.workers.stop();
});
afterEach(() => scene.snapshots.restore(start));
afterAll(() => world.close());

const namesOf = (targets) => targets.map(nameOf).sort();
const secretsIn = (text, secrets = scene.secrets) => secrets.filter((secret) => text.includes(secret));
const isOffice = ({ path }) => path?.startsWith('/api/office');

function isAdmitted(role, { access = 'user' }) {
  return {
    public: true,
    user: role !== 'nobody',
    office: /operator|admin/i.test(role),
    cashier: /cashier|operator/i.test(role),
    operator: /operator/i.test(role),
    admin: role === 'admin',
  }[access];
}

/** The ways in which this role may be turned away. */
function denialsFor(role, target) {
  if (role === 'nobody') return ['not_signed_in'];
  if (!isAdmitted(role, target)) return ['forbidden'];
  return isOffice(target) ? ['not_found'] : DENIALS;
}

/** The secrets that a reply tells, beyond those that its request held. */
function leaksIn(text, target, request) {
  const secrets = [...scene.secrets, ...(isOffice(target) ? scene.carrierMarks : [])];
  const sent = secretsIn(`${decodeURIComponent(request.url)} ${request.body}`, secrets);
  return secretsIn(text, secrets).filter((secret) => !sent.includes(secret));
}

test('all that the contract declares is served once, and has a probe', async () => {
  const cwd = fileURLToPath(new URL('../../../../packages/contract/src', import.meta.url));
  const files = globSync(['**/*.ts', '!**/*.test.ts'], { cwd, absolute: true });
  const exported = (await Promise.all(files.map((file) => import(file)))).flatMap(Object.values);
  const isTarget = (value) =>
    value?.constructor === Object && (isRoute(value) || ('payload' in value && 'result' in value));
  const declared = namesOf([...new Set(exported.filter(isTarget))]);

  const { features } = world.app;
  const served = features.flatMap(({ endpoints = [], actions = [] }) => [
    ...endpoints.map(({ route }) => route),
    ...actions.map(({ action }) => action),
  ]);
  expect(namesOf(served)).toEqual(declared);
  expect(namesOf(served.filter((target) => isOffice(target) && isAdmitted('passenger', target)))).toEqual([]);
  const probed = namesOf(PROBES.map(({ target }) => target));
  expect(
    declared.filter((name) => !probed.includes(name)),
    'Add these to guards/probes',
  ).toEqual([]);

  const guarded = features.flatMap(({ topics = [] }) => topics.map(({ kind }) => kind));
  expect(new Set(guarded)).toEqual(new Set(TOPIC_KINDS));
});

test('each secret is plain to see in what its owners are shown', async () => {
  let shown = '';
  for (const { target, allowed, prepare } of PROBES.filter((probe) => probe.target.method === 'GET')) {
    shown += (await send(scene, allowed[0], httpRequestFor(world, target, await prepare(scene)))).text;
    await scene.snapshots.restore(start);
  }
  expect(secretsIn(shown)).toEqual(scene.secrets);
});

test.each([...PROBES, ...RIVAL_PROBES].filter(({ secret }) => !secret).map((probe) => [nameOf(probe.target), probe]))(
  '%s',
  async (_, { target, reach, allowed, prepare }) => {
    const request = httpRequestFor(world, target, await prepare(scene));
    const before = await scene.snapshots.take();
    const faults = [];

    for (const role of ['nobody', ...EVERYONE.filter((each) => !allowed.includes(each))]) {
      const mayPass = reach === 'own' && isAdmitted(role, target);
      // An insider's own data is part of the scene, so only an outsider can show that nothing else comes with it.
      if (mayPass && INSIDERS.includes(role)) continue;

      const { refusal, text } = await send(scene, role, request);
      const isAnswered = isOffice(target) ? refusal === null : refusal !== 'crashed';
      if (mayPass ? !isAnswered : !denialsFor(role, target).includes(refusal)) faults.push(`${role} got ${text}`);
      for (const secret of leaksIn(text, target, request)) faults.push(`${role} saw ${secret}`);
      if (!mayPass) continue;

      const { gone, added } = writesBetween(before, await scene.snapshots.take());
      const { userId = 'nobody' } = scene.people[role] ?? {};
      const isOwn = (row) => row.includes(userId) || row.includes('Other Lines');
      for (const row of [...gone.filter((row) => !isOwn(row)), ...added.filter(isAboutInsider)])
        faults.push(`${role} wrote ${row}`);
      if (gone.length + added.length > 0) await scene.snapshots.restore(before);
    }
    expect(faults).toEqual([]);
    expect(writesBetween(before, await scene.snapshots.take())).toEqual({ gone: [], added: [] });

    for (const role of allowed) {
      await scene.snapshots.restore(before);
      expect({ role, ...(await send(scene, role, request)) }).toMatchObject({ refusal: null });
    }
  },
);

test.each(PROBES.filter(({ secret }) => secret).map((probe) => [nameOf(probe.target), probe]))(
  '%s opens to its secret, and to no session without it',
  async (_, { target, secret, prepare }) => {
    const { body } = await prepare(scene);
    const before = await scene.snapshots.take();
    for (const role of ['nobody', ...EVERYONE]) {
      const forged = httpRequestFor(world, target, { body: { ...body, [secret]: scene.people[role]?.token ?? '' } });
      const { refusal, text } = await send(scene, role, forged);
      expect([refusal, secretsIn(text)]).toEqual([
        expect.stringMatching(/^(challenge_ended|link_ended|not_found)$/),
        [],
      ]);
    }
    expect(writesBetween(before, await scene.snapshots.take())).toEqual({ gone: [], added: [] });
    expect(await send(scene, 'nobody', httpRequestFor(world, target, { body }))).toMatchObject({ refusal: null });
  },
);

test.each(MIXED_PROBES.map((probe) => [nameOf(probe.target), probe]))(
  "%s refuses one carrier's row beside another's",
  async (_, { target, allowed: [sender], prepare }) => {
    const request = httpRequestFor(world, target, await prepare(scene));
    const before = await scene.snapshots.take();
    const { refusal, text } = await send(scene, sender, request);
    expect([refusal, leaksIn(text, target, request)]).toEqual(['not_found', []]);
    expect(writesBetween(before, await scene.snapshots.take())).toEqual({ gone: [], added: [] });
  },
);

/** An offer is meant to notify its order's passenger, and a gangway logs whatever it was shown. */
function isAboutInsider(row) {
  return !/^(notifications|jobs|scans) /.test(row) && secretsIn(row).length > 0;
}

test.each(TOPIC_KINDS)('topic %s', async (kind) => {
  const { allowed, id } = TOPIC_PROBES[kind];
  const name = topic(kind, await id(scene));
  const sockets = await Promise.all(EVERYONE.map((role) => openSocket(origin, scene.people[role].token)));
  await Promise.all(sockets.map((socket) => socket.subscribe(name)));
  const anonymous = await openSocket(origin);
  await expect(anonymous.subscribe(name)).rejects.toThrow('not_signed_in');

  world.app.hub.publish(name, changed('anything'));
  const heard = await Promise.all(sockets.map((socket) => socket.eventsOn(name)));
  const listeners = EVERYONE.filter((_, index) => heard[index].length > 0);
  expect(new Set(listeners)).toEqual(new Set(allowed === 'anyone signed in' ? EVERYONE : allowed));
  for (const { wire } of sockets) wire.close();
});
