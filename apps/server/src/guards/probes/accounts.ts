import * as devices from '@river-ferry/contract/devices';
import { findAccounts, giveNumber, issueAuthenticatorLink } from '@river-ferry/contract/office/accounts';
import * as authenticators from '@river-ferry/contract/office/authenticators';
import * as recovery from '@river-ferry/contract/recovery';
import { SECOND } from '@river-ferry/domain/time';
import { openChallenge } from '../../features/accounts/dormancy.ts';
import { issueLink, openSession, updateUser } from '../../features/accounts/index.ts';
import {
  addAuthenticator,
  authenticatorCode,
  challengeFor,
  codeMailedTo,
  holdNumber,
  linkIn,
  offerLink,
} from '../../testing/accounts.ts';
import { bySecret, own, type Probe, theirs } from '../probe.ts';
import { first, PASSPORT, type Scene } from '../scene.ts';

const NEW_PHONE = '+79990000002';

async function challenged({ world, people: { passenger } }: Scene): Promise<{ challenge: string }> {
  await world.app.transaction((tx) => updateUser(tx, passenger.userId, { signedInAt: 0 }));
  return { challenge: await challengeFor(world, passenger.phone) };
}

export const accountProbes: Probe[] = [
  bySecret(recovery.requestEmailCode, 'challenge', async (scene) => ({ body: await challenged(scene) })),
  bySecret(recovery.proveByEmail, 'challenge', async (scene) => {
    const body = await challenged(scene);
    await scene.world.apiFor(null)(recovery.requestEmailCode, { body });
    return { body: { ...body, code: await codeMailedTo(scene.world, scene.people.passenger.email) } };
  }),
  bySecret(recovery.proveByDocument, 'challenge', async (scene) => ({
    body: { ...(await challenged(scene)), digits: PASSPORT.number.slice(-4) },
  })),
  bySecret(authenticators.proveByAuthenticator, 'challenge', async ({ world, people: { operator } }) => {
    const code = authenticatorCode(await addAuthenticator(world, operator), world.clock.now() + 30 * SECOND);
    return { body: { challenge: await world.app.transaction((tx) => openChallenge(tx, operator.userId)), code } };
  }),
  bySecret(recovery.startFresh, 'challenge', async (scene) => ({ body: await challenged(scene) })),
  own(recovery.changeMyNumber, 'passenger', async ({ world }) => ({ body: await holdNumber(world, NEW_PHONE) })),
  own(recovery.requestNumberLink, 'passenger', ({ people }) => ({ body: { email: people.passenger.email } })),
  bySecret(recovery.changeNumberByLink, 'link', async ({ world, people }) => {
    const { url } = await world.app.transaction((tx) => issueLink(tx, people.passenger.userId, 'number'));
    return { body: { link: linkIn(url), ...(await holdNumber(world, NEW_PHONE)) } };
  }),

  own(devices.listDevices, 'passenger'),
  own(devices.signOutDevice, 'passenger', async ({ people }) => ({
    params: { id: first((await people.passenger.api(devices.listDevices)).items).id },
  })),
  own(devices.signOutOtherDevices, 'passenger'),
  bySecret(devices.handOverUnsent, 'token', async ({ world, people: { crew }, voyage, ticket, command }) => {
    const token = await world.app.transaction((tx) => openSession(tx, crew.userId));
    await crew.api(devices.signOutOtherDevices);
    const scan = command({ action: 'ticket.scan', payload: { tripId: voyage.id, code: ticket.code } });
    return { body: { token, actions: [scan] } };
  }),

  own(authenticators.getSessionNeed, 'operator'),
  own(authenticators.confirmSession, 'operator', async ({ world, people }) => {
    const key = await addAuthenticator(world, people.operator);
    return { body: { code: authenticatorCode(key, world.clock.now() + 30 * SECOND) } };
  }),
  bySecret(authenticators.readAuthenticatorLink, 'link', async ({ world, people }) => ({
    body: { link: (await offerLink(world, people.operator)).link },
  })),
  bySecret(authenticators.setUpAuthenticator, 'link', async ({ world, people }) => {
    const { link, key } = await offerLink(world, people.operator);
    return { body: { link, code: authenticatorCode(key, world.clock.now()) } };
  }),

  theirs(findAccounts, 'admin', ({ people }) => ({ body: { text: people.passenger.phone } })),
  theirs(giveNumber, 'admin', ({ people }) => ({
    params: { id: people.passenger.userId },
    body: { phone: NEW_PHONE, reason: 'Showed a passport' },
  })),
  theirs(issueAuthenticatorLink, 'admin', ({ people }) => ({ params: { id: people.operator.userId } })),
];
