import { getMe } from '@river-ferry/contract/accounts';
import { issueAuthenticatorLink } from '@river-ferry/contract/office/accounts';
import {
  confirmSession,
  getSessionNeed,
  proveByAuthenticator,
  readAuthenticatorLink,
  setUpAuthenticator,
} from '@river-ferry/contract/office/authenticators';
import { getToday } from '@river-ferry/contract/office/today';
import { getPhoto, uploadPhoto } from '@river-ferry/contract/photos';
import { deleteMyAccount } from '@river-ferry/contract/privacy';
import { DAY, HOUR, SECOND } from '@river-ferry/domain/time';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { addAdministrator, resetAuthenticator } from '../../serve/changes.ts';
import {
  addAuthenticator,
  authenticatorCode,
  challengeFor,
  linkIn,
  offerLink,
  signInBySms,
} from '../../testing/accounts.ts';
import * as t from '../../testing/index.ts';
import { authenticators } from '../accounts/tables.ts';

async function setUp() {
  const world = await t.createWorld({ settings: { mode: 'serve' } });
  const voyage = await t.addVoyage(world);
  const [operator, admin] = [await t.addOperatorOf(world, voyage), await t.addAdmin(world)];
  const confirm = ({ api }, key) => api(confirmSession, { body: { code: authenticatorCode(key, world.clock.now()) } });
  async function admit(person) {
    const key = await addAuthenticator(world, person);
    world.clock.advance(30 * SECOND);
    await confirm(person, key);
    return key;
  }
  return { world, voyage, operator, admin, confirm, admit };
}

test("an SMS code alone opens no staff route to an operator or administrator, nor an administrator's view elsewhere", async () => {
  const { world, voyage, admit } = await setUp();
  const both = await t.addPerson(world, { isAdmin: true, staff: { carrierId: voyage.carrierId, role: 'operator' } });
  const routes = world.app.features.flatMap(({ endpoints = [] }) => endpoints.map(({ route }) => route));
  const answers = new Set();
  for (const { method, path } of routes.filter(({ access }) => access !== 'public' && access !== 'user')) {
    const headers = { authorization: `Bearer ${both.token}` };
    answers.add((await world.server.inject({ method, url: path.replace(/:\w+/g, voyage.id), headers })).json().code);
  }
  expect([...answers]).toEqual(['authenticator_needed']);

  const body = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'navy' } })
    .jpeg()
    .toBuffer();
  const params = await (await t.addPerson(world)).api(uploadPhoto, { query: {}, body });
  await expect(both.api(getPhoto, { params })).rejects.toMatchObject({ code: 'not_found' });
  await expect(both.api(uploadPhoto, { query: { purpose: 'news' }, body })).rejects.toMatchObject({
    code: 'forbidden',
  });
  await admit(both);
  expect((await both.api(getPhoto, { params })).contentType).toBe('image/jpeg');
  world.clock.advance(12 * HOUR);
  await expect(both.api(getPhoto, { params })).rejects.toMatchObject({ code: 'not_found' });
  await expect(both.api(getToday)).rejects.toMatchObject({ code: 'sign_in_again' });
});

test('a link sets the authenticator up once, and each code then opens one session', async () => {
  const { world, operator, confirm } = await setUp();
  const needOf = async ({ api }) => (await api(getSessionNeed)).need;
  expect(await needOf(operator)).toBe('authenticator_link');
  const { link, key } = await offerLink(world, operator);
  const finish = (code) => world.apiFor(null)(setUpAuthenticator, { body: { link, code } });
  await expect(finish('000000')).rejects.toMatchObject({ code: 'wrong_code' });
  await finish(authenticatorCode(key, world.clock.now()));
  await expect(world.apiFor(null)(readAuthenticatorLink, { body: { link } })).rejects.toMatchObject({
    code: 'link_ended',
  });
  expect(JSON.stringify(await world.app.read(async ({ db }) => db.select().from(authenticators)))).not.toContain(key);

  world.clock.advance(30 * SECOND);
  const second = { api: world.apiFor((await signInBySms(world, operator.phone)).token) };
  const outcomes = await Promise.all(
    [operator, second].map((each) =>
      confirm(each, key).then(
        () => 'in',
        ({ code }) => code,
      ),
    ),
  );
  expect(outcomes.sort()).toEqual(['code_used', 'in']);
  expect(new Set([await needOf(operator), await needOf(second)])).toEqual(new Set([null, 'authenticator_code']));
});

test('a link lapses in two days, and ten wrong codes in a row end the authenticator', async () => {
  const { world, operator, confirm } = await setUp();
  const key = await addAuthenticator(world, operator);
  const { link } = await offerLink(world, operator);
  for (let guessesLeft = 9; guessesLeft >= 0; guessesLeft -= 1)
    await expect(operator.api(confirmSession, { body: { code: '000000' } })).rejects.toMatchObject({
      facts: { guessesLeft },
    });
  world.clock.advance(2 * DAY);
  await expect(confirm(operator, key)).rejects.toMatchObject({ code: 'no_authenticator' });
  await expect(world.apiFor(null)(readAuthenticatorLink, { body: { link } })).rejects.toMatchObject({
    code: 'link_ended',
  });
});

test('a reset by an administrator or the command line shuts out the old authenticator and its sessions', async () => {
  const { world, operator, admin, admit, confirm } = await setUp();
  const [key] = [await admit(operator), await admit(admin)];
  await operator.api(getToday);
  await admin.api(issueAuthenticatorLink, { params: { id: operator.userId } });
  await expect(operator.api(getToday)).rejects.toMatchObject({ code: 'authenticator_needed' });
  await expect(confirm(operator, key)).rejects.toMatchObject({ code: 'no_authenticator' });
  const params = { id: (await t.addPerson(world)).userId };
  await expect(admin.api(issueAuthenticatorLink, { params })).rejects.toMatchObject({ code: 'not_for_authenticator' });

  expect(linkIn(await world.app.transaction((tx) => addAdministrator(tx, admin.phone)))).toBe('');
  const link = linkIn(await world.app.transaction((tx) => resetAuthenticator(tx, admin.phone)));
  expect(await admin.api(getSessionNeed)).toEqual({ need: 'authenticator_link' });
  expect((await world.apiFor(null)(readAuthenticatorLink, { body: { link } })).uri).toMatch(/^otpauth:\/\/totp\//);
});

test("the last administrator's account can't be deleted with an SMS code either", async () => {
  const { admin } = await setUp();
  await expect(admin.api(deleteMyAccount)).rejects.toMatchObject({ facts: { obstacles: ['last_admin'] } });
  expect((await admin.api(getMe)).isAdmin).toBe(true);
});

test("a dormant operator's or administrator's empty account opens to its authenticator, which guesses can't wear out", async () => {
  const { world, operator, admin } = await setUp();
  const prove = (challenge, code) => world.apiFor(null)(proveByAuthenticator, { body: { challenge, code } });
  const key = await addAuthenticator(world, operator);
  world.clock.advance(91 * DAY);
  for (let days = 3; days > 0; days -= 1) {
    const challenge = await challengeFor(world, operator.phone);
    for (let tries = 5; tries > 0; tries -= 1)
      await expect(prove(challenge, '000000')).rejects.toMatchObject({ code: 'wrong_or_used_code' });
    await expect(prove(challenge, authenticatorCode(key, world.clock.now()))).rejects.toMatchObject({ status: 429 });
    world.clock.advance(DAY + SECOND);
  }
  const { token } = await prove(await challengeFor(world, operator.phone), authenticatorCode(key, world.clock.now()));
  expect(await world.apiFor(token)(getSessionNeed)).toEqual({ need: null });

  // One who has no authenticator yet gets in by its link.
  const challenge = await challengeFor(world, admin.phone);
  await expect(prove(challenge, '000000')).rejects.toMatchObject({ code: 'wrong_or_used_code' });
  const adminsKey = await addAuthenticator(world, admin);
  world.clock.advance(30 * SECOND);
  expect((await prove(challenge, authenticatorCode(adminsKey, world.clock.now()))).user.id).toBe(admin.userId);
});
