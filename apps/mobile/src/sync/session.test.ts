import { getMe, signOut, updateProfile } from '@river-ferry/contract/accounts';
import { listDocuments, saveDocument } from '@river-ferry/contract/documents';
import { MINUTE, SECOND } from '@river-ferry/domain/time';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { FIXED_CODE } from '../../../server/src/providers/sign-in-codes/fixed-code.ts';
import { addPerson, addVoyage, buy, createWorld } from '../../../server/src/testing/index.ts';
import { bookingsResource } from './resources/bookings.ts';
import { documentsResource } from './resources/documents.ts';
import { userResource } from './resources/user.ts';
import { defineSetting } from './settings.ts';
import { createFleet, everythingOn } from './testing/index.ts';

const draft = defineSetting({ name: 'draft', schema: z.string(), initial: '' });
const hint = defineSetting({ name: 'hint', schema: z.boolean(), initial: false, scope: 'device' });

/** A phone with a ticket, a draft and an unsent document, and no signal. */
async function setUp() {
  const world = await createWorld();
  const fleet = createFleet(world);
  const [owner, other] = [await addPerson(world, { name: 'First Owner' }), await addPerson(world)];
  await buy(world, owner, await addVoyage(world));
  const phone = await fleet.addPhone(owner);
  phone.setSignal('down');
  await fleet.settle();
  const id = world.random.uuid();
  const document = { id, type: 'passport', number: '4510123456', fullName: 'First Owner', birthDate: '1990-01-01' };
  await phone.account.outbox.enqueue(saveDocument, document);
  await phone.phone.settings.set(draft, 'First Owner');
  await phone.phone.settings.set(hint, true);

  async function signInAs(person) {
    await phone.phone.requestCode(person.phone);
    await phone.phone.verifyCode(person.phone, FIXED_CODE);
    await fleet.settle();
  }
  async function revoke() {
    await owner.api(signOut);
    phone.setSignal('up');
    await fleet.pass(SECOND);
  }
  return { world, fleet, owner, other, phone, signInAs, revoke };
}

test('a restart with no signal keeps the session, the ticket, the draft and the outbox', async () => {
  const { fleet, phone } = await setUp();
  await phone.restart();
  expect(phone.account.open(userResource).view().data.name).toBe('First Owner');
  expect(phone.phone.settings.get(draft)).toBe('First Owner');
  await fleet.pass(5 * MINUTE);
  expect(phone.account.status).toBe('signed_in');
  expect((await phone.show(bookingsResource)).data[0].tickets).toHaveLength(1);
  expect(phone.account.outbox.items).toHaveLength(1);
});

test('after a 401 the phone falls silent, keeps its data, and resumes for the same user', async () => {
  const { fleet, owner, phone, signInAs, revoke } = await setUp();
  await revoke();
  expect(phone.account.status).toBe('expired');
  phone.network.requests.length = 0;
  await fleet.pass(MINUTE);
  expect(phone.network.requests).toEqual([]);

  await phone.restart();
  expect(phone.account.status).toBe('expired');
  expect((await phone.show(bookingsResource)).data).toHaveLength(1);

  await signInAs(owner);
  expect(phone.account.status).toBe('signed_in');
  expect(phone.phone.settings.get(draft)).toBe('First Owner');
  expect((await phone.account.api(listDocuments)).items).toHaveLength(1);
});

test('a session ended elsewhere is noticed at once through the socket', async () => {
  const { fleet, owner, phone } = await setUp();
  phone.setSignal('up');
  await fleet.settle();
  await owner.api(signOut);
  await fleet.settle();
  expect(phone.account.status).toBe('expired');
});

test('another user gets nothing of the first, and nothing is replayed in their name', async () => {
  const { fleet, other, phone, signInAs, revoke } = await setUp();
  await revoke();
  await signInAs(other);
  await fleet.pass(MINUTE);
  expect((await other.api(listDocuments)).items).toEqual([]);
  expect((await phone.show(bookingsResource)).data).toEqual([]);
  expect(phone.phone.settings.get(draft)).toBe('');
  expect(await everythingOn(phone)).not.toMatch(/First Owner|Test Traveller/);
});

test("a slow reply for the first user doesn't land in the next user's store", async () => {
  const { fleet, other, phone, signInAs } = await setUp();
  phone.setSignal('up');
  await fleet.settle();
  phone.network.spoilNext('/api/documents', { delayReply: 2 * SECOND });
  void phone.account.open(documentsResource).refresh();
  await fleet.settle();
  await phone.phone.signOut();
  await signInAs(other);
  await fleet.pass(5 * SECOND);
  expect(await everythingOn(phone)).not.toContain('First Owner');
});

test.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 12, 14])(
  'a crash %i statements into changing users never mixes the two',
  async (afterStatements) => {
    const { fleet, owner, other, phone } = await setUp();
    phone.kill({ afterStatements });
    void phone.signIn(other);
    await expect.poll(() => phone.isRunning, { interval: 5 }).toBe(false);
    await phone.restart();
    phone.setSignal('up');
    await fleet.pass(SECOND);
    expect((await other.api(listDocuments)).items).toEqual([]);
    if (phone.account.userId !== owner.userId) expect(await everythingOn(phone)).not.toContain('First Owner');
    if (phone.account.status === 'signed_in') expect((await phone.account.api(getMe)).id).toBe(phone.account.userId);
  },
);

test('signing out with no signal wipes the phone now and ends the session later', async () => {
  const { fleet, owner, phone } = await setUp();
  await phone.phone.signOut();
  expect(phone.account.status).toBe('signed_out');
  expect(await everythingOn(phone)).not.toMatch(/First Owner|Test Traveller/);
  expect(phone.phone.settings.get(hint)).toBe(true);

  await phone.restart();
  await fleet.settle();
  expect(phone.account.status).toBe('signed_out');
  phone.setSignal('up');
  await fleet.settle();
  await expect(owner.api(getMe)).rejects.toMatchObject({ code: 'not_signed_in' });
  expect(phone.keychain.size).toBe(0);
});

test('a profile edit shows at once and reaches a second phone', async () => {
  const { fleet, owner, phone } = await setUp();
  const second = await fleet.addPhone(owner);
  await phone.account.outbox.enqueue(updateProfile, { name: 'New Name' });
  await phone.account.outbox.enqueue(updateProfile, { email: null, name: undefined });
  expect((await phone.show(userResource)).data).toMatchObject({ name: 'New Name', email: null, hasConsent: true });
  phone.setSignal('up');
  await fleet.settle();
  expect((await second.show(userResource)).data).toMatchObject({ name: 'New Name', email: null });
});
