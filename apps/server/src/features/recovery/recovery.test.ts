import { getMe, signOut, updateMe } from '@river-ferry/contract/accounts';
import { listBookings } from '@river-ferry/contract/bookings';
import { signOutOtherDevices } from '@river-ferry/contract/devices';
import { listDocuments, saveDocument } from '@river-ferry/contract/documents';
import { listNotifications } from '@river-ferry/contract/notifications';
import { findAccounts, giveNumber } from '@river-ferry/contract/office/accounts';
import { getCarrier, saveStaff } from '@river-ferry/contract/office/carriers';
import { cancelVoyage } from '@river-ferry/contract/office/disruptions';
import { getOfficeBooking } from '@river-ferry/contract/office/passengers';
import { addCrew, getVessel } from '@river-ferry/contract/office/vessels';
import * as recovery from '@river-ferry/contract/recovery';
import { DAY, HOUR, MINUTE } from '@river-ferry/domain/time';
import { expect, test } from 'vitest';
import { challengeFor, codeMailedTo, holdNumber, linkIn, signInBySms } from '../../testing/accounts.ts';
import * as t from '../../testing/index.ts';

const NEW_PHONE = '+79001234567';
const device = (letter) => ({ key: letter.repeat(32), app: 'passenger', model: 'Test Phone' });

async function setUp(person?, options?) {
  const world = await t.createWorld(options);
  const owner = await t.addPerson(world, { name: 'Private Name', ...person });
  for (const number of ['4510 123456', '4510 999999']) {
    const passport = { type: 'passport', number, fullName: 'Private Name', birthDate: '1984-03-07' };
    await t.act(world, owner, saveDocument, { id: world.random.uuid(), ...passport });
    world.clock.advance(1);
  }
  const guest = world.apiFor(null);
  const guess = (challenge, digits) => guest(recovery.proveByDocument, { body: { challenge, digits } });
  const takeNumber = async () =>
    guest(recovery.startFresh, { body: { challenge: await challengeFor(world, owner.phone) } });
  return { world, owner, guest, guess, takeNumber };
}

test('after 90 days an SMS code alone opens nothing and tells nothing, though the owner uses the app daily', async () => {
  const { world, owner } = await setUp();
  world.clock.advance(90 * DAY - 3);
  expect((await signInBySms(world, owner.phone)).user.id).toBe(owner.userId);
  world.clock.advance(90 * DAY);
  await owner.api(getMe);
  const refusal = await signInBySms(world, owner.phone).catch((error) => error);
  expect([refusal.status, refusal.code, Object.keys(refusal.facts)]).toEqual([403, 'proof_needed', ['challenge']]);
  await expect(world.apiFor(refusal.facts.challenge)(listDocuments)).rejects.toMatchObject({ status: 401 });
});

test('trips and a crew post are guarded too, and an empty or seeded account is not', async () => {
  const seededPhones = [];
  const { world, owner } = await setUp({}, { settings: { seededPhones } });
  seededPhones.push(owner.phone);
  const voyage = await t.addVoyage(world);
  const [buyer, empty] = await t.addPeople(world, 2);
  const mate = await t.addPerson(world, { crewOf: voyage.vesselId });
  await t.buy(world, buyer, voyage);
  world.clock.advance(300 * DAY);
  for (const { phone } of [buyer, mate])
    await expect(signInBySms(world, phone)).rejects.toMatchObject({ code: 'proof_needed' });
  for (const { phone, userId } of [empty, owner]) expect((await signInBySms(world, phone)).user.id).toBe(userId);
});

test('a device that has signed in before needs no second proof, unless it was signed out from elsewhere', async () => {
  const { world, owner } = await setUp();
  await world.apiFor((await signInBySms(world, owner.phone, device('a'))).token)(signOut);
  world.clock.advance(100 * DAY);
  await challengeFor(world, owner.phone, device('b'));
  await world.apiFor((await signInBySms(world, owner.phone, device('a'))).token)(signOut);
  await owner.api(signOutOtherDevices);
  world.clock.advance(100 * DAY);
  await expect(signInBySms(world, owner.phone, device('a'))).rejects.toMatchObject({ code: 'proof_needed' });
});

test("the oldest document's last digits open the account, once and for half an hour", async () => {
  const { world, owner, guess } = await setUp();
  world.clock.advance(300 * DAY);
  const lapsed = await challengeFor(world, owner.phone);
  world.clock.advance(30 * MINUTE);
  await expect(guess(lapsed, '3456')).rejects.toMatchObject({ code: 'challenge_ended' });
  const challenge = await challengeFor(world, owner.phone);
  await expect(guess(challenge, '9999')).rejects.toMatchObject({ code: 'wrong_digits', facts: { guessesLeft: 4 } });
  const { token } = await guess(challenge, '3456');
  expect((await world.apiFor(token)(listDocuments)).items).toHaveLength(2);
  await expect(guess(challenge, '3456')).rejects.toMatchObject({ code: 'challenge_ended' });
});

test('a guesser has five tries in all, at once or over months, and the owner still gets in by e-mail', async () => {
  const { world, owner, guest, guess } = await setUp();
  world.clock.advance(300 * DAY);
  const first = await challengeFor(world, owner.phone);
  const guesses = Array.from({ length: 8 }, (_, index) => guess(first, `000${index}`).catch(({ code }) => code));
  expect((await Promise.all(guesses)).filter((code) => code === 'wrong_digits')).toHaveLength(5);
  await world.advance(60 * DAY);
  const challenge = await challengeFor(world, owner.phone);
  await expect(guess(challenge, '3456')).rejects.toMatchObject({ code: 'no_document_guesses' });

  await guest(recovery.requestEmailCode, { body: { challenge } });
  const code = await codeMailedTo(world, owner.email);
  expect((await guest(recovery.proveByEmail, { body: { challenge, code } })).user.id).toBe(owner.userId);
});

test('an e-mailed code dies after five guesses, there are five a day, and having no address looks the same', async () => {
  const { world, owner, guest } = await setUp();
  world.clock.advance(300 * DAY);
  const body = { challenge: await challengeFor(world, owner.phone) };
  const guess = (code) => guest(recovery.proveByEmail, { body: { ...body, code } });
  for (let letter = 0; letter < 5; letter += 1) {
    if (letter === 4) await owner.api(updateMe, { body: { email: null } });
    expect(await guest(recovery.requestEmailCode, { body })).toEqual({});
    for (const guessesLeft of [4, 3, 2, 1, 0])
      await expect(guess('000000')).rejects.toMatchObject({ facts: { guessesLeft } });
    await expect(guess(await codeMailedTo(world, owner.email))).rejects.toMatchObject({ code: 'code_expired' });
  }
  expect(await t.mailTo(world, owner.email)).toHaveLength(4);
  await expect(guest(recovery.requestEmailCode, { body })).rejects.toMatchObject({ code: 'rate_limited' });
});

test('a fresh account gets only the number; the old one is told, keeps the rest and is sent no SMS', async () => {
  const texted = [];
  const providers = () => ({ sms: { send: async ({ phone }) => void texted.push(phone) } });
  const { world, owner, takeNumber } = await setUp({ isAdmin: true }, { providers });
  world.clock.advance(300 * DAY);
  const travellers = [t.adult(world, { phone: owner.phone }), t.adult(world, { phone: NEW_PHONE })];
  const voyage = await t.addVoyage(world);
  const booking = await t.buy(world, owner, voyage, { travellers });
  await world.settle();

  const { token, user } = await takeNumber();
  expect(user).toMatchObject({ phone: owner.phone, name: null, email: null, isAdmin: false, staff: null });
  expect((await world.apiFor(token)(listBookings, { query: {} })).items).toEqual([]);
  expect((await signInBySms(world, owner.phone)).user.id).toBe(user.id);

  expect(await owner.api(getMe)).toMatchObject({ hasLostNumber: true, isAdmin: true });
  expect((await t.refetch(owner, booking)).tickets).toHaveLength(2);
  expect((await owner.api(listNotifications, { query: {} })).items[0].title).toMatch(/needs a new phone number/);
  await world.settle();
  expect((await t.mailTo(world, owner.email)).at(-1).subject).toMatch(/needs a new phone number/);
  const operator = await t.addOperatorOf(world, voyage);
  await operator.api(cancelVoyage, {
    params: voyage,
    body: { clientId: world.random.uuid(), reason: 'Fog' },
  });
  await world.settle();
  expect(texted).toEqual([NEW_PHONE]);
  expect((await t.mailTo(world, owner.email)).map(({ text }) => text).join()).toContain('Fog');
  const { buyer } = await operator.api(getOfficeBooking, { params: booking });
  expect(buyer).toEqual({ name: 'Private Name', phone: null, email: owner.email });
});

test('posts given to a reissued number stay in sight on the old account, apart from those of its next owner', async () => {
  const { world, owner, takeNumber } = await setUp();
  world.clock.advance(300 * DAY);
  const voyage = await t.addVoyage(world);
  const [operator, admin] = [await t.addOperatorOf(world, voyage), await t.addAdmin(world)];
  const [vessel, carrier, { phone }] = [{ id: voyage.vesselId }, { id: voyage.carrierId }, owner];
  await operator.api(addCrew, { params: vessel, body: { phone } });
  await admin.api(saveStaff, { params: carrier, body: { phone, role: 'cashier' } });

  const { user } = await takeNumber();
  expect(user.staff).toBeNull();
  await operator.api(addCrew, { params: vessel, body: { phone } });
  expect((await operator.api(getVessel, { params: vessel })).crew).toEqual([
    { userId: user.id, phone, hasLostNumber: false },
    { userId: owner.userId, phone, hasLostNumber: true },
  ]);
  expect((await admin.api(getCarrier, { params: carrier })).members).toContainEqual(
    expect.objectContaining({ userId: owner.userId, phone: null, lostPhone: phone }),
  );
});

test('a signed-in device moves the account, with a code sent to the new number', async () => {
  const { world, owner } = await setUp();
  const [other, oldPhone] = [await t.addPerson(world), owner.phone];
  const move = (body) => owner.api(recovery.changeMyNumber, { body });
  await expect(move(await holdNumber(world, other.phone))).rejects.toMatchObject({ code: 'number_in_use' });
  const body = await holdNumber(world, NEW_PHONE);
  await expect(move({ ...body, code: '000000' })).rejects.toMatchObject({ code: 'wrong_code' });
  expect(await move(body)).toEqual(await move(body));
  await world.settle();
  expect(await t.mailTo(world, owner.email)).toMatchObject([{ text: expect.stringContaining('+7 900 123 45 67') }]);
  expect((await signInBySms(world, NEW_PHONE)).user.id).toBe(owner.userId);
  expect((await signInBySms(world, oldPhone)).user.id).not.toBe(owner.userId);
});

test("a new number that was once a dormant account's is taken from it", async () => {
  const { world, owner } = await setUp();
  world.clock.advance(300 * DAY);
  const mover = await t.addPerson(world);
  await mover.api(recovery.changeMyNumber, { body: await holdNumber(world, owner.phone) });
  expect((await owner.api(getMe)).hasLostNumber).toBe(true);
  expect((await signInBySms(world, owner.phone)).user.id).toBe(mover.userId);
});

test("the letter's link gives a new number once, and a lapsed one can be asked for again", async () => {
  const { world, owner, guest, takeNumber } = await setUp();
  world.clock.advance(300 * DAY);
  await takeNumber();
  const lastLink = async () => linkIn((await world.settle().then(() => t.mailTo(world, owner.email))).at(-1).text);
  const use = async (link) =>
    guest(recovery.changeNumberByLink, { body: { link, ...(await holdNumber(world, NEW_PHONE)) } });
  const lapsed = await lastLink();
  world.clock.advance(7 * DAY);
  await expect(use(lapsed)).rejects.toMatchObject({ code: 'link_ended' });

  await guest(recovery.requestNumberLink, { body: { email: owner.email.toUpperCase() } });
  const link = await lastLink();
  world.clock.advance(HOUR);
  await use(link);
  await expect(use(link)).rejects.toMatchObject({ code: 'link_ended' });
  world.clock.advance(HOUR);
  expect((await signInBySms(world, NEW_PHONE)).user).toMatchObject({ id: owner.userId, hasLostNumber: false });
});

test('an administrator finds the account by its lost number and gives it a new one', async () => {
  const { world, owner, takeNumber } = await setUp();
  world.clock.advance(300 * DAY);
  await takeNumber();
  const admin = await t.addAdmin(world);
  const { items } = await admin.api(findAccounts, { body: { text: owner.phone } });
  expect(items.map(({ hasLostNumber }) => hasLostNumber)).toEqual([true, false]);
  await admin.api(giveNumber, { params: items[0], body: { phone: NEW_PHONE, reason: 'Rang us' } });
  expect((await signInBySms(world, NEW_PHONE)).user.id).toBe(owner.userId);
  expect(await t.auditedActions(world, admin)).toEqual(['account.number']);
});

test('a link is sent whichever form of an international domain is typed', async () => {
  const { world, owner, guest, takeNumber } = await setUp();
  await owner.api(updateMe, { body: { email: 'test@погода.рф' } });
  world.clock.advance(300 * DAY);
  await takeNumber();
  const before = await t.mailTo(world, 'test@погода.рф');
  await guest(recovery.requestNumberLink, { body: { email: 'test@xn--80afd2bbd.xn--p1ai' } });
  expect(await t.mailTo(world, 'test@погода.рф')).toHaveLength(before.length + 1);
});
