import { holdPlaces } from '@river-ferry/contract/bookings';
import { deleteDocument, listDocuments, saveDocument } from '@river-ferry/contract/documents';
import { Done } from '@river-ferry/contract/fields';
import { action } from '@river-ferry/contract/route';
import { DAY, HOUR, MINUTE, SECOND } from '@river-ferry/domain/time';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { handleAction } from '../../../server/src/infra/handlers.ts';
import { addPerson, addVoyage, createWorld } from '../../../server/src/testing/index.ts';
import { isUnsent } from './outbox-item.ts';
import { documentsResource } from './resources/documents.ts';
import { Fleet } from './testing/fleet.ts';
import { createFleet } from './testing/index.ts';

const say = action({ name: 'test.say', payload: z.object({ text: z.string() }), result: Done });

/** A server that writes down every `say` that it carries out. */
async function setUp() {
  const heard = [];
  const crashes = { left: 0 };
  const listener = handleAction(say, async (_, { payload }) => {
    if (payload.text === 'crash' && crashes.left-- > 0) throw new Error('Crashed on purpose');
    heard.push(payload.text);
    return {};
  });
  const world = await createWorld({ features: [{ actions: [listener] }] });
  world.app.log.level = 'silent';
  const fleet = createFleet(world);
  const person = await addPerson(world);
  const phone = await fleet.addPhone(person);
  const queue = (text, options?) => phone.account.outbox.enqueue(say, { text }, options);
  const states = () => phone.account.outbox.items.map(({ state }) => state);
  return { world, fleet, person, phone, heard, crashes, queue, states };
}

function passport(world, details = {}) {
  const id = world.random.uuid();
  return { id, type: 'passport', number: '4510 123456', fullName: 'Test Holder', birthDate: '1990-01-01', ...details };
}

const batchesOf = (phone) =>
  phone.network.requests.filter(({ url }) => url === '/api/actions').map(({ body }) => JSON.parse(body).actions.length);

describe('delivery', () => {
  test('queue jams: with the first reply lost, all three arrive once and in order', async () => {
    const { fleet, phone, heard, queue, states } = await setUp();
    phone.setSignal('down');
    await fleet.settle();
    for (const text of ['arrived', 'hello', 'started']) await queue(text);
    phone.network.spoilNext('/api/actions', { lose: 'reply' });
    phone.setSignal('up');
    await fleet.settle();
    expect(states()).toEqual(['queued', 'queued', 'queued']);

    await fleet.pass(5 * SECOND);
    expect(heard).toEqual(['arrived', 'hello', 'started']);
    expect(states()).toEqual(['done', 'done', 'done']);
  });

  test('sent twice: an app killed in the middle of sending delivers one copy', async () => {
    const { fleet, phone, heard, queue, states } = await setUp();
    phone.network.spoilNext('/api/actions', { delayReply: SECOND });
    await queue('hello');
    await fleet.settle();
    await phone.restart();
    await fleet.settle();
    expect(batchesOf(phone)).toEqual([1, 1]);
    expect(heard).toEqual(['hello']);
    expect(states()).toEqual(['done']);
  });

  test('300 queued actions go in two requests, and long ones in smaller batches', async () => {
    const { fleet, phone, heard, queue } = await setUp();
    phone.setSignal('down');
    await fleet.settle();
    const texts = Array.from({ length: 300 }, (_, index) => `scan ${index}`);
    for (const text of texts) await queue(text);
    phone.setSignal('up');
    await fleet.settle();
    expect(batchesOf(phone)).toEqual([200, 100]);
    expect(heard).toEqual(texts);

    phone.setSignal('down');
    await fleet.settle();
    for (let count = 0; count < 60; count++) await queue('я'.repeat(10_000));
    phone.setSignal('up');
    await fleet.settle();
    expect(heard).toHaveLength(360);
  });

  test.each([401, 404, 429, 502])('a page with status %i from something on the way is no refusal', async (answer) => {
    const { fleet, phone, heard, queue, states } = await setUp();
    phone.network.faultFor = ({ url }) => (url === '/api/actions' ? { answer } : undefined);
    await queue('hello');
    await fleet.pass(10 * MINUTE);
    expect(states()).toEqual(['queued']);
    expect(phone.account.status).toBe('signed_in');
    // Waits grow to between 15 and 30 s and stay there.
    expect(batchesOf(phone).length).toBeGreaterThanOrEqual(20);
    expect(batchesOf(phone).length).toBeLessThanOrEqual(46);

    phone.network.faultFor = () => undefined;
    await fleet.pass(30 * SECOND);
    expect(heard).toEqual(['hello']);
  });

  test('a passing failure holds back later actions, and one that keeps crashing is refused at last', async () => {
    const { fleet, heard, crashes, queue, states } = await setUp();
    crashes.left = 2;
    await Promise.all([queue('before'), queue('crash'), queue('after')]);
    await fleet.pass(MINUTE);
    expect(heard).toEqual(['before', 'crash', 'after']);

    crashes.left = 100;
    await Promise.all([queue('crash'), queue('last')]);
    await fleet.pass(2 * MINUTE);
    expect(states().slice(3)).toEqual(['refused', 'done']);
  });

  test('a bad payload is refused before it is queued', async () => {
    const { world, phone, states } = await setUp();
    const bad = phone.account.outbox.enqueue(saveDocument, passport(world, { number: '12' }));
    await expect(bad).rejects.toMatchObject({ code: 'invalid_request' });
    expect(states()).toEqual([]);
  });

  test('a hold can use a document that is still queued', async () => {
    const { world, phone } = await setUp();
    const { id: voyageId, from, to } = await addVoyage(world);
    const document = passport(world);
    phone.network.spoilNext('/api/actions', { lose: 'request' });
    await phone.account.outbox.enqueue(saveDocument, document);
    const travellers = [{ fareType: 'adult', documentId: document.id }];
    const body = { clientId: world.random.uuid(), voyageId, from, to, travellers };
    expect(await phone.account.api(holdPlaces, { body })).toMatchObject({ status: 'held' });
  });
});

describe('what the screen shows', () => {
  test('a refusal is undone, blocks nothing and keeps its reason until dismissed', async () => {
    const { world, fleet, phone, states } = await setUp();
    const names = async () => (await phone.show(documentsResource)).data.map(({ fullName }) => fullName);
    phone.setSignal('down');
    const unborn = passport(world, { fullName: 'Unborn', birthDate: '2100-01-01' });
    const clientId = await phone.account.outbox.enqueue(saveDocument, unborn);
    await phone.account.outbox.enqueue(saveDocument, passport(world, { fullName: 'Born' }));
    expect(await names()).toEqual(['Unborn', 'Born']);

    phone.setSignal('up');
    await fleet.pass(5 * SECOND);
    world.clock.advance(3 * DAY);
    await phone.restart();
    await fleet.settle();
    expect(await names()).toEqual(['Born']);
    expect(phone.account.outbox.items).toMatchObject([{ state: 'refused', error: { code: 'born_in_future' } }]);

    await phone.account.outbox.dismiss(clientId);
    await phone.restart();
    expect(states()).toEqual([]);
  });

  test('nothing flickers when a refresh that began before the action ends after it', async () => {
    const { world, fleet, phone } = await setUp();
    const documents = phone.account.open(documentsResource);
    phone.network.spoilNext('/api/documents', { delayReply: 2 * SECOND });
    void documents.refresh();
    await fleet.settle();
    await phone.account.outbox.enqueue(saveDocument, passport(world));
    const counts = new Set();
    documents.changed.listen(() => counts.add(documents.view().data.length));
    await fleet.pass(5 * SECOND);
    expect([...counts]).toEqual([1]);
    expect(documents.view().data[0].version).toBe(1);
  });

  test('a delivered action stays on screen through days with no refresh and a restart', async () => {
    const { world, fleet, phone, states } = await setUp();
    phone.network.faultFor = ({ url }) => (url === '/api/documents' ? { lose: 'request' } : undefined);
    await phone.account.outbox.enqueue(saveDocument, passport(world));
    await fleet.settle();
    world.clock.advance(3 * DAY);
    await phone.restart();
    await fleet.settle();
    expect(states()).toEqual(['done']);
    expect((await phone.show(documentsResource)).data).toHaveLength(1);
  });
});

describe('an action that asks before it goes out late', () => {
  async function withStaleOrder() {
    const context = await setUp();
    const { world, fleet, phone, queue } = context;
    phone.setSignal('down');
    await fleet.settle();
    const order = await queue('order', { subject: 'A', askAfter: 10 * MINUTE });
    await queue('about the order', { subject: 'A' });
    await queue('something else');
    world.clock.advance(HOUR);
    await phone.restart();
    phone.setSignal('up');
    await fleet.settle();
    return { ...context, order };
  }

  test('holds up only its own actions, and goes with them once confirmed', async () => {
    const { fleet, phone, heard, states, order } = await withStaleOrder();
    expect(heard).toEqual(['something else']);
    expect(states()).toEqual(['held', 'queued', 'done']);
    await phone.account.outbox.confirm(order);
    await fleet.settle();
    expect(heard).toEqual(['something else', 'order', 'about the order']);
  });

  test('takes its own actions with it when discarded', async () => {
    const { fleet, phone, heard, states, order } = await withStaleOrder();
    expect(await phone.account.outbox.discard(order)).toBe(true);
    await fleet.pass(MINUTE);
    expect(heard).toEqual(['something else']);
    expect(states()).toEqual(['done']);
  });

  test('is held only after its time, and can not be taken back while the server may have it', async () => {
    const { fleet, phone, queue, states } = await setUp();
    phone.network.faultFor = ({ url }) => (url === '/api/actions' ? { lose: 'request' } : undefined);
    const order = await queue('order', { askAfter: MINUTE });
    await fleet.pass(MINUTE);
    expect(states()).toEqual(['queued']);
    expect(await phone.account.outbox.discard(order)).toBe(false);
    await fleet.pass(1);
    expect(states()).toEqual(['held']);
  });
});

describe('generated histories', () => {
  const fault = fc.oneof(
    fc.constantFrom({}, { lose: 'request' }, { lose: 'reply' }, { repeat: true }, { answer: 502 }),
    fc.record({ delayRequest: fc.nat(40 * SECOND) }),
    fc.record({ delayReply: fc.nat(40 * SECOND) }),
  );
  const step = fc.oneof(
    { weight: 3, arbitrary: fc.constant({ kind: 'say' }) },
    { weight: 3, arbitrary: fc.record({ kind: fc.constantFrom('save', 'save', 'delete'), slot: fc.nat(2) }) },
    { weight: 3, arbitrary: fc.record({ kind: fc.constant('wait'), time: fc.nat(20 * SECOND) }) },
    fc.record({ kind: fc.constant('signal'), signal: fc.constantFrom('up', 'up', 'down', 'hanging', 'portal') }),
    fc.record({ kind: fc.constant('crash'), afterStatements: fc.nat(15) }),
    fc.constant({ kind: 'cut socket' }),
  );

  test('under drops, repeats, delays and crashes, actions land once and in order and the screen never slips back', async () => {
    const { world, heard } = await setUp();
    const steps = fc.array(step, { minLength: 15, maxLength: 40 });
    const property = fc.asyncProperty(
      steps,
      fc.array(fault, { minLength: 20, maxLength: 60 }),
      async (steps, faults) => {
        const fleet = new Fleet(world);
        const person = await addPerson(world);
        const phone = await fleet.addPhone(person);
        const otherPhone = await fleet.addPhone(person, { blocksSockets: true });
        const ids = [0, 1, 2].map(() => world.random.uuid());
        const said = [];
        const meant = new Map();
        const namesOf = (documents) => new Map(documents.map(({ id, fullName }) => [id, fullName]));
        const shownOn = async (device) => namesOf((await device.show(documentsResource)).data);
        const faultsLeft = [...faults];
        phone.network.faultFor = () => faultsLeft.shift();
        heard.length = 0;

        for (const [index, { kind, slot, time, signal, afterStatements }] of steps.entries()) {
          const { outbox } = phone.account;
          const [id, text] = [ids[slot], `Step ${index}`];
          if (kind === 'say') await outbox.enqueue(say, { text }).then(() => said.push(text));
          if (kind === 'save') await outbox.enqueue(saveDocument, passport(world, { id, fullName: text }));
          if (kind === 'save') meant.set(id, text);
          if (kind === 'delete') await outbox.enqueue(deleteDocument, { id }).then(() => meant.delete(id));
          if (kind === 'wait') await fleet.pass(time);
          if (kind === 'signal') phone.setSignal(signal);
          if (kind === 'cut socket') phone.network.cutSockets();
          if (kind === 'crash') {
            phone.kill({ afterStatements });
            await fleet.pass(2 * SECOND);
            await phone.restart();
          }
          expect(await shownOn(phone)).toEqual(meant);
        }

        faultsLeft.length = 0;
        phone.setSignal('up');
        await fleet.pass(90 * SECOND);
        expect(heard).toEqual(said);
        expect(phone.account.outbox.items.filter((item) => isUnsent(item) || item.error)).toEqual([]);
        expect(namesOf((await person.api(listDocuments)).items)).toEqual(meant);
        expect(await shownOn(phone)).toEqual(meant);
        expect(await shownOn(otherPhone)).toEqual(meant);
        await fleet.close();
      },
    );
    await fc.assert(property, { seed: 1, numRuns: Number(process.env.SYNC_HISTORIES ?? 15), endOnFailure: true });
  });
});
