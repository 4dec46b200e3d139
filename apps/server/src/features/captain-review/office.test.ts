import {
  approveCaptain,
  barCaptain,
  decideDispute,
  findCaptains,
  getOfficeCaptain,
  listDisputes,
} from '@river-ferry/contract/office/captains';
import { disputeOrder } from '@river-ferry/contract/taxi';
import { expect, test } from 'vitest';
import * as t from '../../testing/index.ts';
import { addCaptain, addRide, fetchOrder, goOnline } from '../../testing/taxi.ts';
import { onboard } from '../captains/index.ts';

test('only the papers that the administrator saw are verified, and a block holds at once', async () => {
  const world = await t.createWorld();
  const [admin, captain] = [await t.addAdmin(world), await addCaptain(world, { isVerified: false })];
  await addCaptain(world);
  const params = { id: captain.userId };
  const { items } = await admin.api(findCaptains, { query: {}, body: { status: 'pending', text: 'boat CAPT' } });
  expect(items).toMatchObject([{ ...params, licenceNumber: 'TEST-1', phone: captain.phone }]);

  const papers = { boatName: 'Other', capacity: 40, regNumber: 'TEST 2', licenceNumber: 'TEST-2', photoId: null };
  await world.app.transaction((tx) => onboard(tx, captain.userId, papers));
  await expect(admin.api(approveCaptain, { params, body: items[0] })).rejects.toMatchObject({
    code: 'captain_changed',
  });
  await admin.api(approveCaptain, { params, body: await admin.api(getOfficeCaptain, { params }) });
  await goOnline(captain);
  await admin.api(barCaptain, { params, body: { clientId: world.random.uuid(), reason: 'No life jackets' } });
  await expect(goOnline(captain)).rejects.toMatchObject({ code: 'captain_blocked' });
  expect(await t.auditedActions(world, admin)).toEqual(['captain.block', 'captain.verify']);
});

test.each([
  ['upheld', 100_000],
  ['waived', 0],
])('a dispute that is %s leaves %i due', async (verdict, due) => {
  const world = await t.createWorld();
  const admin = await t.addAdmin(world);
  const { orderId, passenger, captain } = await addRide(world, 'finished');
  await t.act(world, passenger, disputeOrder, { orderId, reason: 'Late' });
  const list = async (state) => (await admin.api(listDisputes, { query: { state } })).items;
  expect(await list('open')).toMatchObject([{ id: orderId, charge: 100_000, captainPhone: captain.phone }]);
  await admin.api(decideDispute, {
    params: { id: orderId },
    body: { clientId: world.random.uuid(), verdict, answer: 'Checked' },
  });
  expect(await fetchOrder(passenger, orderId)).toMatchObject({ due, dispute: { status: verdict, answer: 'Checked' } });
  expect([(await list('open')).length, (await list('settled')).length]).toEqual([0, 1]);
});
