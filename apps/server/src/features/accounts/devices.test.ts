import { getMe, signOut } from '@river-ferry/contract/accounts';
import { sendActions } from '@river-ferry/contract/actions';
import { scanTicket } from '@river-ferry/contract/boarding';
import { handOverUnsent, listDevices, signOutDevice, signOutOtherDevices } from '@river-ferry/contract/devices';
import { listAttention, settleAttention } from '@river-ferry/contract/office/today';
import { deleteMyAccount } from '@river-ferry/contract/privacy';
import { HOUR } from '@river-ferry/domain/time';
import { expect, test, vi } from 'vitest';
import { signInBySms } from '../../testing/accounts.ts';
import * as t from '../../testing/index.ts';
import { openSocket } from '../../testing/sockets.ts';

const TABLET = { key: 'k'.repeat(32), app: 'captain', model: 'iPad' };
const wipeFor = (world, token) =>
  world
    .apiFor(token)(getMe)
    .catch(({ code, facts }) => [code, facts.wipe]);

test('a user sees their devices, and one that they sign out is told to wipe, over HTTP and the socket', async () => {
  const world = await t.createWorld();
  const person = await t.addPerson(world);
  world.clock.advance(HOUR);
  const { token } = await signInBySms(world, person.phone, TABLET);
  const socket = await openSocket(await world.listen(), token);
  await socket.subscribe(`user:${person.userId}`);
  const { items } = await person.api(listDevices);
  expect(items).toMatchObject([
    { app: 'captain', model: 'iPad', isCurrent: false },
    { model: null, isCurrent: true },
  ]);

  await person.api(signOutDevice, { params: items[0] });
  expect(await wipeFor(world, token)).toEqual(['not_signed_in', 'signed_out_elsewhere']);
  await vi.waitFor(() =>
    expect(socket.frames.at(-1)).toMatchObject({ type: 'refused', error: { wipe: 'signed_out_elsewhere' } }),
  );
  expect((await person.api(listDevices)).items).toHaveLength(1);
});

test('deleting the account wipes its devices, and a token that ended otherwise is a plain 401', async () => {
  const world = await t.createWorld();
  const person = await t.addPerson(world);
  const [other, left] = [await signInBySms(world, person.phone), await signInBySms(world, person.phone)];
  await world.apiFor(left.token)(signOut);
  await person.api(deleteMyAccount);
  expect(await wipeFor(world, other.token)).toEqual(['not_signed_in', 'account_deleted']);
  for (const token of [left.token, 'unknown'])
    expect(await wipeFor(world, token)).toEqual(['not_signed_in', undefined]);
});

test("a wiped phone's scans and sales reach its carrier's attention list once, and are not carried out", async () => {
  const world = await t.createWorld();
  const [voyage, foreign] = [await t.addVoyage(world), await t.addVoyage(world, { carrier: { name: 'Other Lines' } })];
  const [mate, buyer] = [await t.addPerson(world, { crewOf: voyage.vesselId }), await t.addPerson(world)];
  const booking = await t.buy(world, buyer, voyage, { travellers: [t.adult(world), t.adult(world)] });
  const queued = (action, payload) => ({ clientId: world.random.uuid(), action, payload });
  const [arrived, unsent] = booking.tickets.map(({ code }) => queued(scanTicket.name, { tripId: voyage.id, code }));
  const tickets = [{ fareType: 'adult', placeId: '5A', fare: 55_000, code: booking.tickets[0].code }];
  const sale = queued('ticket.sellAboard', { tripId: voyage.id, from: 0, to: 1, tender: 'cash', tickets });
  const stray = queued(scanTicket.name, { tripId: foreign.id, code: 'text' });
  await mate.api(sendActions, { body: { actions: [arrived] } });
  const handOver = () =>
    world.apiFor(null)(handOverUnsent, { body: { token: mate.token, actions: [arrived, unsent, sale, stray] } });
  await expect(handOver()).rejects.toMatchObject({ code: 'not_found' });

  const other = world.apiFor((await signInBySms(world, mate.phone)).token);
  await other(signOutOtherDevices);
  await other(deleteMyAccount);
  await handOver();
  const listOf = async (person) => (await person.api(listAttention, { query: {} })).items;
  const operator = await t.addOperatorOf(world, voyage);
  const [item] = await listOf(operator);
  expect(item).toMatchObject({
    kind: 'work_not_sent',
    facts: { codes: [unsent.payload.code], placeIds: ['5A'], amount: 55_000 },
  });
  expect((await t.refetch(buyer, booking)).tickets.map(({ status }) => status)).toEqual(['used', 'valid']);
  expect(await listOf(await t.addOperatorOf(world, foreign))).toEqual([]);
  expect(await listOf(await t.addAdmin(world))).toHaveLength(1);

  await operator.api(settleAttention, { params: item, body: { clientId: world.random.uuid(), remedy: 'close' } });
  await handOver();
  expect(await listOf(operator)).toEqual([]);
});
