import { SHOWN_PARTS, stampHeaders, stampOf } from '@river-ferry/contract/shown';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { openWorld } from '../testing/open-world.ts';
import { buy } from '../testing/steps.ts';
import { httpRequestFor, nameOf, send } from './probe.ts';
import { PROBES } from './probes/index.ts';
import { STALE_PROBES } from './probes/stale.ts';
import { UNCHECKED } from './probes/unchecked.ts';
import { setScene } from './scene.ts';
import { writesBetween } from './snapshot.ts';

const REFUSALS = { version: 'record_changed', figures: 'figures_changed' };
// The access test holds the probes to the contract, so these are all that it declares.
const CHANGING = [...new Set(PROBES.map(({ target }) => target))].filter(({ method }) => method !== 'GET');

let world;
let scene;
let start;

beforeAll(async () => {
  world = await openWorld();
  scene = await setScene(world);
  start = await scene.snapshots.take();
  world.start();
  await world.workers.stop();
});
afterEach(() => scene.snapshots.restore(start));
afterAll(() => world.close());

test('whatever changes something declares what its sender saw, or why nothing can be stale', () => {
  const undeclared = CHANGING.filter(({ shown }) => !shown).map(nameOf);
  expect(undeclared.sort(), 'Give it `shown`, or a reason in probes/unchecked.ts').toEqual(
    Object.values(UNCHECKED).flat().sort(),
  );
});

/** A person with the target's screen open. */
async function open(target) {
  const {
    allowed: [role],
    prepare,
  } = PROBES.find((probe) => probe.target === target);
  const probe = STALE_PROBES.find((each) => each.target === target) ?? {};
  const request = await prepare(scene);
  const ask = (route, parts) =>
    scene.people[role].api(route, {
      params: request.params,
      ...((route.body || route.upload) && { body: request.body }),
      ...parts,
    });
  const run = (step) => step(ask, scene, request);
  if (probe.adjust) request.body = { ...request.body, ...(await run(probe.adjust)) };

  function submit(shown, changes) {
    const { body } = request;
    const parts = target.upload
      ? request
      : { ...request, body: { ...body, ...changes, ...(body.clientId && scene.command()) } };
    const http = httpRequestFor(world, target, parts);
    return send(scene, role, { ...http, headers: { ...http.headers, ...stampHeaders(shown) } });
  }
  async function look() {
    const stamps = {};
    for (const part of SHOWN_PARTS.filter((part) => target.shown[part])) {
      expect(probe[part], 'Add it to probes/stale.ts').toBeDefined();
      stamps[part] = stampOf(target.shown[part], await run(probe[part].see));
    }
    return stamps;
  }
  return { probe, request, run, submit, look };
}

async function expectRefused(sending, code) {
  const before = await scene.snapshots.take();
  expect(await sending()).toMatchObject({ refusal: code });
  expect(writesBetween(before, await scene.snapshots.take())).toEqual({ gone: [], added: [] });
}

describe.each(CHANGING.filter(({ shown }) => shown).map((target) => [nameOf(target), target]))('%s', (_, target) => {
  const parts = SHOWN_PARTS.filter((part) => target.shown[part]);

  test.each([target.shown.field ?? []].flat())(
    'is refused with another %s, and taken with the right one',
    async (field) => {
      const { request, submit } = await open(target);
      expect(request.body[field], 'Its probe must send it').toBeGreaterThan(0);
      await expectRefused(() => submit({}, { [field]: request.body[field] - 1 }), expect.stringMatching(/_changed$/));
      expect(await submit()).toMatchObject({ refusal: null });
    },
  );

  test.each(parts)('is refused once its %s went stale', async (part) => {
    const { probe, run, submit, look } = await open(target);
    const seen = await look();
    const { meanwhile } = probe[part];
    if (meanwhile) await run(meanwhile);
    else {
      const both = await Promise.all([submit(seen), submit(seen)]);
      expect(both.map(({ refusal }) => refusal).sort()).toEqual([REFUSALS[part], null].sort());
    }
    await expectRefused(() => submit(seen), REFUSALS[part]);
  });

  if (parts.length > 0) {
    test('is taken as it was seen, and a sale makes no version stale', async () => {
      const { submit, look } = await open(target);
      const { version } = await look();
      await buy(world, scene.people.stranger, scene.voyage, { placeIds: ['2B'] });
      expect(await submit({ ...(await look()), version })).toMatchObject({ refusal: null });
    });
  }
});
