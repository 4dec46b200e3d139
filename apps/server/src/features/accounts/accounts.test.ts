import { getMe, requestCode, signOut, updateMe, verifyCode } from '@river-ferry/contract/accounts';
import { DAY, HOUR, MINUTE, SECOND } from '@river-ferry/domain/time';
import { expect, test, vi } from 'vitest';
import { DEFAULT_LIMITS } from '../../infra/settings.ts';
import { FIXED_CODE } from '../../providers/sign-in-codes/fixed-code.ts';
import { addPerson, createWorld } from '../../testing/index.ts';
import { sessions, signIns, users } from './tables.ts';

const PHONE = '+79001234567';

async function setUp(options?) {
  const world = await createWorld(options);
  const api = world.apiFor(null);
  const ask = (phone = PHONE) => api(requestCode, { body: { phone } });
  const guess = (code = FIXED_CODE, phone = PHONE) => api(verifyCode, { body: { phone, code } });
  return { world, ask, guess };
}

test('a new user signs in, however the number is typed, and gives a name and consent', async () => {
  const { world, ask, guess } = await setUp();
  await ask('8 900 123-45-67');
  const { token, user } = await guess('123 456', '9001234567');
  expect(user).toMatchObject({ phone: PHONE, name: null, role: 'passenger', hasConsent: false });
  const me = await world.apiFor(token)(updateMe, {
    body: { name: ' Test User ', email: 'user@example.com', consent: true },
  });
  expect(me).toMatchObject({ id: user.id, name: 'Test User', hasConsent: true, version: user.version + 1 });

  const stored = await world.app.read(async ({ db }) => [
    await db.select().from(users),
    await db.select().from(sessions),
    await db.select().from(signIns),
  ]);
  expect(stored[0]).toMatchObject([{ consentVersion: 1, consentAt: world.clock.now() }]);
  expect(JSON.stringify(stored)).not.toContain(token);
  expect(stored[2][0].codeHash).not.toContain(FIXED_CODE);
});

test('a code works once, and for five minutes', async () => {
  const { world, ask, guess } = await setUp();
  await expect(guess()).rejects.toMatchObject({ code: 'code_expired' });
  await ask();
  world.clock.advance(5 * MINUTE - 1);
  const outcomes = await Promise.allSettled([guess(), guess(), guess()]);
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  await ask();
  world.clock.advance(5 * MINUTE);
  await expect(guess()).rejects.toMatchObject({ code: 'code_expired' });
});

test('a code dies after five wrong guesses, and a number after twenty in a day', async () => {
  const { world, ask, guess } = await setUp();
  for (let round = 0; round < 4; round += 1) {
    await ask();
    for (const guessesLeft of [4, 3, 2, 1, 0])
      await expect(guess('000000')).rejects.toMatchObject({ code: 'wrong_code', facts: { guessesLeft } });
    await expect(guess()).rejects.toMatchObject({ code: round < 3 ? 'code_expired' : 'too_many_guesses' });
    world.clock.advance(HOUR);
  }
  await expect(ask()).rejects.toMatchObject({ status: 429, code: 'too_many_guesses' });
  world.clock.advance(DAY - 4 * HOUR);
  await ask();
  expect((await guess()).user.phone).toBe(PHONE);
});

test('codes are a minute apart, unless a sign-in ends the wait, and five an hour', async () => {
  const { world, ask, guess } = await setUp();
  await ask();
  world.clock.advance(59 * SECOND);
  await expect(ask()).rejects.toMatchObject({ code: 'resend_too_soon', facts: { retryAfterSeconds: 1 } });
  world.clock.advance(SECOND);
  for (let more = 0; more < 4; more += 1) {
    await ask();
    await guess();
  }
  await expect(ask()).rejects.toMatchObject({ code: 'too_many_codes', facts: { retryAfterSeconds: 3540 } });
  world.clock.advance(59 * MINUTE);
  await ask();
});

test('the SMS bill is guarded by country, by address and by day, whose cap raises an alarm', async () => {
  const { world, ask } = await setUp({
    settings: { signIn: { ...DEFAULT_LIMITS.signIn, codesPerAddressHour: 2, codesPerDay: 3 } },
  });
  const alarm = vi.spyOn(world.app.log, 'error').mockReturnValue();
  await expect(ask('+77011234567')).rejects.toMatchObject({ code: 'country_not_served' });
  await expect(ask('12345')).rejects.toThrow('phone: Not a phone number');
  await ask('+79000000001');
  await ask('+79000000002');
  await expect(ask('+79000000003')).rejects.toMatchObject({ code: 'rate_limited', facts: { retryAfterSeconds: 3600 } });
  world.clock.advance(HOUR);
  await ask('+79000000003');
  expect(alarm).not.toHaveBeenCalled();
  await expect(ask('+79000000004')).rejects.toMatchObject({
    code: 'rate_limited',
    facts: { retryAfterSeconds: 23 * 3600 },
  });
  expect(alarm).toHaveBeenCalledOnce();
});

test("an IPv6 network counts as one address, so one host can't use up the day's codes", async () => {
  const { world } = await setUp({ settings: { signIn: { ...DEFAULT_LIMITS.signIn, codesPerAddressHour: 2 } } });
  const statuses = [];
  for (const [index, remoteAddress] of ['2001:db8::1', '2001:db8::2', '2001:db8::3', '2001:db8:1::1'].entries()) {
    const payload = { phone: `+7900000000${index}` };
    statuses.push(
      (await world.server.inject({ method: 'POST', url: '/api/auth/code', remoteAddress, payload })).statusCode,
    );
  }
  expect(statuses).toEqual([200, 200, 429, 200]);
});

test('a code that could not be sent can be asked for again at once', async () => {
  let failures = 1;
  const deliver = async () => {
    if (failures-- > 0) throw new Error('The gateway is down');
  };
  const { ask, guess } = await setUp({
    providers: ({ signInCodes }) => ({ signInCodes: { ...signInCodes, deliver } }),
  });
  await expect(ask()).rejects.toThrow("Couldn't send code, try again");
  await ask();
  expect((await guess()).user.phone).toBe(PHONE);
});

test('a session lasts until it is ended', async () => {
  const { world } = await setUp();
  const person = await addPerson(world);
  await world.advance(100 * DAY);
  expect((await person.api(getMe)).id).toBe(person.userId);
  await person.api(signOut);
  await expect(person.api(getMe)).rejects.toMatchObject({ status: 401 });
  await expect(world.apiFor(null)(getMe)).rejects.toMatchObject({ status: 401, code: 'not_signed_in' });
});

test('pasted text loses its unseen marks, and a name of nothing else is refused', async () => {
  const { api } = await addPerson(await createWorld());
  const pasted = { name: '\u202ATest Name\u202C ', email: '\u200Bname@example.com\uFEFF' };
  expect(await api(updateMe, { body: pasted })).toMatchObject({ name: 'Test Name', email: 'name@example.com' });
  await expect(api(updateMe, { body: { name: '\u200B' } })).rejects.toMatchObject({ code: 'invalid_request' });
});
