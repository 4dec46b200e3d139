import { signOut } from '@river-ferry/contract/accounts';
import { scanTicket } from '@river-ferry/contract/boarding';
import { signOutOtherDevices } from '@river-ferry/contract/devices';
import { saveDocument } from '@river-ferry/contract/documents';
import { listAttention } from '@river-ferry/contract/office/today';
import { deleteMyAccount } from '@river-ferry/contract/privacy';
import { MINUTE, SECOND } from '@river-ferry/domain/time';
import { expect, test } from 'vitest';
import * as t from '../../../server/src/testing/index.ts';
import { wipedSetting } from './phone.ts';
import { createFleet, everythingOn } from './testing/index.ts';

/** A crew member with a saved passport, who is also signed in elsewhere. */
async function setUp() {
  const world = await t.createWorld();
  const fleet = createFleet(world);
  const voyage = await t.addVoyage(world);
  const mate = await t.addPerson(world, { name: 'Private Mate', crewOf: voyage.vesselId });
  const passport = { type: 'passport', number: '4510123456', fullName: 'Private Mate', birthDate: '1990-01-01' };
  await t.act(world, mate, saveDocument, { id: world.random.uuid(), ...passport });
  const [{ code }] = (await t.buy(world, await t.addPerson(world), voyage)).tickets;
  const session = await t.onAnotherPhone(world, mate);
  const phone = await fleet.addPhone(session, { app: 'captain' });
  await fleet.settle();
  const operator = await t.addOperatorOf(world, voyage);
  const attention = async () => (await operator.api(listAttention, { query: {} })).items;

  async function scanOffline() {
    phone.setSignal('down');
    await fleet.settle();
    await phone.account.outbox.enqueue(scanTicket, { tripId: voyage.id, code, admitted: true });
  }
  return { world, voyage, fleet, mate, session, phone, code, attention, scanOffline };
}

test.each([
  ['account_deleted', deleteMyAccount],
  ['signed_out_elsewhere', signOutOtherDevices],
])('an open app wipes itself at once for %s', async (cause, route) => {
  const { fleet, mate, phone } = await setUp();
  expect(await everythingOn(phone)).toContain('Private');
  await mate.api(route);
  await fleet.pass(SECOND);
  expect([phone.account.status, phone.phone.settings.get(wipedSetting)]).toEqual(['signed_out', cause]);
  expect(await everythingOn(phone)).not.toContain('Private');
  expect([...phone.keychain.keys()]).toEqual([]);
});

test('a plain 401 wipes nothing and hands nothing over', async () => {
  const { fleet, session, phone, attention, scanOffline } = await setUp();
  await scanOffline();
  await session.api(signOut);
  phone.setSignal('up');
  await fleet.pass(MINUTE);
  expect([phone.account.status, phone.account.outbox.items.length, await attention()]).toEqual(['expired', 1, []]);
  expect(await everythingOn(phone)).toContain('Private');
});

test('an unsent scan reaches the attention list once, wherever the wipe is cut short', async () => {
  for (let afterStatements = 1, wasKilled = true; wasKilled; afterStatements += 4) {
    const { fleet, mate, phone, code, attention, scanOffline } = await setUp();
    await scanOffline();
    await mate.api(deleteMyAccount);
    phone.kill({ afterStatements });
    phone.setSignal('up');
    await fleet.pass(SECOND);
    wasKilled = !phone.isRunning;
    await phone.restart();
    await fleet.pass(2 * MINUTE);
    expect(await attention()).toMatchObject([{ kind: 'work_not_sent', facts: { codes: [code] } }]);
    expect(await everythingOn(phone)).not.toMatch(new RegExp(`Private|${code}`));
    await fleet.close();
  }
});

test("an expired session's unsent scan reaches the attention list when a crewmate signs in on the phone", async () => {
  const { world, voyage, fleet, session, phone, code, attention, scanOffline } = await setUp();
  await scanOffline();
  await session.api(signOut);
  phone.setSignal('up');
  await fleet.pass(MINUTE);
  await phone.signIn(await t.addPerson(world, { crewOf: voyage.vesselId }));
  await phone.restart();
  await fleet.pass(2 * MINUTE);
  expect(await attention()).toMatchObject([{ kind: 'work_not_sent', facts: { codes: [code] } }]);
  expect(await everythingOn(phone)).not.toMatch(new RegExp(`Private|${code}`));
});
