import { getMe } from '@river-ferry/contract/accounts';
import { sendActions } from '@river-ferry/contract/actions';
import { listDocuments, saveDocument } from '@river-ferry/contract/documents';
import { action } from '@river-ferry/contract/route';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { DatabaseDown } from '../../infra/database/database.ts';
import { handleAction } from '../../infra/handlers.ts';
import { act, addPeople, addPerson, adult, createWorld } from '../../testing/index.ts';
import { attentionItems } from '../attention/tables.ts';

const queued = (world, name, payload) => ({
  clientId: world.random.uuid(),
  action: name,
  payload,
  createdAt: '2027-06-01T05:00:00Z',
});
const send = async (person, actions) => (await person.api(sendActions, { body: { actions } })).results;

test('actions run alone and in order, and a refusal blocks none behind it', async () => {
  const world = await createWorld();
  const person = await addPerson(world);
  const results = await send(person, [
    queued(world, 'profile.update', { name: 'First' }),
    queued(world, 'profile.update', { email: 'no address' }),
    queued(world, 'no.such', {}),
    { ...queued(world, 'profile.update', { name: 'Never' }), clientId: 'x' },
    queued(world, 'profile.update', { name: 'Bad\u0000' }),
    queued(world, 'profile.update', { name: 'Last' }),
  ]);
  expect(results.map((result) => result.ok || result.error.message)).toEqual([
    true,
    'email: Not an e-mail address',
    'action: There is no such action',
    expect.stringMatching(/^clientId: /),
    'name: Must not contain control characters',
    true,
  ]);
  expect((await person.api(getMe)).name).toBe('Last');
});

test('an item that is no action at all is refused alone', async () => {
  const world = await createWorld();
  const person = await addPerson(world);
  const good = queued(world, 'profile.update', { name: 'Last' });
  const actions = [null, { action: 'profile.update', payload: {} }, { clientId: world.random.uuid(), action: 7 }, good];
  const refused = { ok: false, error: { code: 'invalid_request' } };
  expect(await send(person, actions)).toMatchObject([
    refused,
    refused,
    { ...refused, clientId: actions[2].clientId },
    { ok: true },
  ]);
});

test('an outage of the database never counts against an action', async () => {
  const save = action({ name: 'test.save', payload: z.object({}), result: z.object({}) });
  let isDown = true;
  const run = async () => (isDown ? Promise.reject(new DatabaseDown(new Error('Connection terminated'))) : {});
  const world = await createWorld({ features: [{ actions: [handleAction(save, run)] }] });
  world.app.log.level = 'silent';
  const person = await addPerson(world);
  const batch = [queued(world, 'test.save', {})];
  for (let attempt = 0; attempt < 6; attempt += 1) expect(await send(person, batch)).toEqual([]);
  isDown = false;
  expect(await send(person, batch)).toMatchObject([{ ok: true }]);
});

test('a replayed action gives its first result and does nothing more', async () => {
  const world = await createWorld();
  const person = await addPerson(world);
  const first = queued(world, 'profile.update', { name: 'First' });
  await send(person, [first, queued(world, 'profile.update', { name: 'Second' })]);
  expect(await send(person, [first, { ...first, payload: { name: 'Other' } }])).toMatchObject([
    { ok: true },
    { error: { code: 'client_id_reused' } },
  ]);
  expect((await person.api(getMe)).name).toBe('Second');
});

test('an action that crashes holds the queue four times, then goes whole to the attention list', async () => {
  const crash = action({ name: 'test.crash', payload: z.object({ secret: z.string() }), result: z.object({}) });
  const world = await createWorld({
    features: [{ actions: [handleAction(crash, () => Promise.reject(new Error('A bug')))] }],
  });
  world.app.log.level = 'silent';
  const person = await addPerson(world);
  const batch = [
    queued(world, 'profile.update', { name: 'Before' }),
    queued(world, 'test.crash', { secret: 'kept whole' }),
    queued(world, 'profile.update', { name: 'After' }),
  ];
  for (let attempt = 1; attempt < 5; attempt += 1) expect(await send(person, batch)).toMatchObject([{ ok: true }]);
  expect(await send(person, batch)).toMatchObject([{ ok: true }, { error: { code: 'action_failed' } }, { ok: true }]);

  const [item] = await world.app.read(async ({ db }) => db.select().from(attentionItems));
  expect(JSON.stringify(item)).not.toContain('kept whole');
  expect(JSON.parse(world.app.keyring.open(item.sealed))).toEqual(batch[1]);
});

test('a document is saved, edited and kept from strangers', async () => {
  const world = await createWorld();
  const [owner, stranger] = await addPeople(world, 2);
  const document = { id: world.random.uuid(), ...adult(world).document, number: '45-10 123456' };
  await act(world, owner, saveDocument, document);
  await act(world, owner, saveDocument, { ...document, fullName: 'Edited Name' });
  await expect(act(world, stranger, saveDocument, document)).rejects.toMatchObject({ code: 'id_taken' });
  await expect(act(world, owner, saveDocument, { ...document, birthDate: '2030-01-01' })).rejects.toMatchObject({
    code: 'born_in_future',
  });
  await send(stranger, [queued(world, 'document.delete', { id: document.id })]);
  expect((await owner.api(listDocuments)).items).toMatchObject([
    { number: '4510 123456', fullName: 'Edited Name', version: 2 },
  ]);
  expect((await stranger.api(listDocuments)).items).toEqual([]);
});
