import { getReturnQuote, returnTicket } from '@river-ferry/contract/bookings';
import { listAttention, settleAttention } from '@river-ferry/contract/office/today';
import { HOUR } from '@river-ferry/domain/time';
import { expect, test } from 'vitest';
import { ProviderRefused } from '../../providers/providers.ts';
import * as t from '../../testing/index.ts';
import { raiseAttention } from '../attention/index.ts';
import { ledger } from '../payments/tables.ts';

async function setUp() {
  const down = { bank: false, mail: false };
  const world = await t.createWorld({
    providers: ({ mail }) => ({
      mail: { ...mail, send: (letter) => (down.mail ? Promise.reject(new Error('down')) : mail.send(letter)) },
    }),
  });
  const refund = world.bank.refund.bind(world.bank);
  world.bank.refund = (request) => (down.bank ? Promise.reject(new ProviderRefused('no_funds')) : refund(request));
  const voyage = await t.addVoyage(world, { departsIn: 100 * HOUR });
  const [operator, passenger] = [await t.addOperatorOf(world, voyage), await t.addPerson(world)];
  const list = async (who = operator) => (await who.api(listAttention, { query: {} })).items;
  const settle = ({ id }, remedy, note = '', who = operator) =>
    who.api(settleAttention, { params: { id }, body: { clientId: world.random.uuid(), remedy, note } });
  async function failRefund() {
    const booking = await t.buy(world, passenger, voyage);
    const params = { id: booking.tickets[0].id };
    down.bank = true;
    const { refund } = await passenger.api(getReturnQuote, { params });
    await passenger.api(returnTicket, { params, body: { clientId: world.random.uuid(), refund } });
    await world.settle();
    return booking;
  }
  return { world, down, voyage, operator, passenger, list, settle, failRefund };
}

test('a refused refund can be sent again until it goes through, but never just closed', async () => {
  const { world, down, voyage, passenger, list, settle, failRefund } = await setUp();
  const booking = await failRefund();
  const [first] = await list();
  expect(first).toMatchObject({
    kind: 'refund_failed',
    bookingId: booking.id,
    passengerPhone: passenger.phone,
    voyage: { id: voyage.id },
    facts: { amount: 49_500, failure: 'no_funds' },
  });
  await expect(settle(first, 'close')).rejects.toMatchObject({ code: 'wrong_remedy' });
  await settle(first, 'retry');
  await world.settle();
  await expect(settle(first, 'retry')).rejects.toMatchObject({ code: 'already_settled' });

  down.bank = false;
  await settle((await list())[0], 'retry');
  await world.settle();
  expect(await list()).toEqual([]);
  expect(await t.balances(world)).toEqual({ ledger: 5500, bank: 5500 });
});

test('a refund made by other means is in the ledger under a name, and the online rows still match the bank', async () => {
  const { world, operator, passenger, list, settle, failRefund } = await setUp();
  const booking = await failRefund();
  const before = await t.refetch(passenger, booking);
  const [item] = await list();
  await expect(settle(item, 'paid_outside')).rejects.toMatchObject({ code: 'note_required' });
  await settle(item, 'paid_outside', 'Transfer 17');

  const after = await t.refetch(passenger, booking);
  expect(after.refunds).toMatchObject([{ status: 'succeeded' }]);
  expect(after.version).toBeGreaterThan(before.version);
  expect(await t.balances(world)).toEqual({ ledger: 55_000, bank: 55_000 });
  expect(await world.app.read(async ({ db }) => db.select().from(ledger))).toContainEqual(
    expect.objectContaining({ amount: -49_500, tender: 'outside', takenBy: operator.userId }),
  );
  expect(await t.auditedActions(world, operator)).toEqual(['attention.paid_outside']);
});

test('mail that gave up is sent when it is run again', async () => {
  const { world, down, voyage, passenger, list, settle } = await setUp();
  down.mail = true;
  const booking = await t.buy(world, passenger, voyage);
  for (let hour = 0; hour < 21; hour += 1) await world.advance(HOUR);
  const [item] = await list();
  expect(item).toMatchObject({ kind: 'mail_gave_up', bookingId: booking.id });
  down.mail = false;
  await settle(item, 'retry');
  expect(await t.mailTo(world, passenger.email)).toHaveLength(1);
});

test('what has no carrier is the administrator’s, and a cashier has no list', async () => {
  const { world, voyage, passenger, list, settle, failRefund } = await setUp();
  await failRefund();
  const admin = await t.addAdmin(world);
  await world.app.transaction((tx) =>
    raiseAttention(tx, {
      kind: 'action_failed',
      subjectId: tx.random.uuid(),
      facts: { action: 'order.create', userId: passenger.userId },
      sealed: tx.keyring.seal('{"pax":2}'),
    }),
  );
  const [own, ...others] = await list(admin);
  expect([own, ...others]).toMatchObject([{ kind: 'action_failed', sent: '{"pax":2}', senderPhone: passenger.phone }]);
  expect(await list()).toMatchObject([{ kind: 'refund_failed' }]);
  await expect(settle(own, 'close')).rejects.toMatchObject({ code: 'not_found' });
  await settle(own, 'close', '', admin);
  const cashier = await t.addPerson(world, { staff: { carrierId: voyage.carrierId, role: 'cashier' } });
  await expect(list(cashier)).rejects.toMatchObject({ code: 'forbidden' });
});
