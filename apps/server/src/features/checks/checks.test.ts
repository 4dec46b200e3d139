import { getReturnQuote, returnTicket } from '@river-ferry/contract/bookings';
import { sellAtWindow } from '@river-ferry/contract/office/window';
import { DAY, MINUTE } from '@river-ferry/domain/time';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import {
  addOperatorOf,
  addPerson,
  addVoyage,
  buy,
  createWorld,
  hold,
  refetch,
  startPaying,
} from '../../testing/index.ts';
import { createWorldOnYooKassa } from '../../testing/simulators/yookassa-world.ts';
import { addRide, payForOrder } from '../../testing/taxi.ts';
import { settleRefundOutside } from '../payments/index.ts';
import { refunds } from '../payments/tables.ts';
import { FAULTS, findFaults, reconcile } from './index.ts';

async function giveBack(world, person, { id }) {
  const { refund } = await person.api(getReturnQuote, { params: { id } });
  await person.api(returnTicket, { params: { id }, body: { clientId: world.random.uuid(), refund } });
}

/** Money in every state: taken, given back, taken twice, at the pier, and still on its way in and out. */
async function busyDay() {
  const world = await createWorld();
  const [person, voyage] = [await addPerson(world), await addVoyage(world, { stops: 3 })];
  const [, middle] = voyage.piers;
  const pair = await buy(world, person, voyage, { travellers: 2 });
  await giveBack(world, person, pair.tickets[0]);

  const firstLeg = await buy(world, person, voyage, { to: middle.id });
  const secondLeg = await hold(world, person, voyage, { from: middle.id, placeIds: firstLeg.placeIds });
  const attempts = [await startPaying(world, person, secondLeg), await startPaying(world, person, secondLeg)];
  for (const { id } of attempts) await world.bank.decide(id, 'succeeded');

  const { id: voyageId, from, to } = voyage;
  const body = {
    clientId: world.random.uuid(),
    voyageId,
    from,
    to,
    travellers: [{ fareType: 'adult' }],
    tender: 'cash',
  };
  const sale = await (await addOperatorOf(world, voyage)).api(sellAtWindow, { body });
  const { orderId, passenger } = await addRide(world, 'finished');
  await payForOrder(world, passenger, orderId);
  await hold(world, person, voyage);
  await world.advance(16 * MINUTE);

  const waiting = await startPaying(world, person, await hold(world, person, voyage));
  const returned = await buy(world, person, voyage);
  await giveBack(world, person, returned.tickets[0]);
  return { world, pair, firstLeg, sale, orderId, waiting, returned };
}

test('a busy day is sound, and each fault planted in it is named', async () => {
  const { world, pair, firstLeg, sale, orderId, waiting, returned } = await busyDay();
  expect(await world.app.read(findFaults)).toEqual([]);

  const [kept, [ticket], [payment]] = [pair.tickets[1], firstLeg.tickets, firstLeg.payments];
  const planted = [
    [
      'place_sold_twice',
      expect.any(String),
      `update tickets set place_id = '${kept.placeId}' where id = '${ticket.id}'`,
    ],
    ['ticket_without_place', ticket.id, `delete from place_claims where ticket_id = '${ticket.id}'`],
    ['place_without_ticket', firstLeg.id, `update tickets set status = 'refunded' where id = '${ticket.id}'`],
    ['payment_off_ledger', payment.id, `delete from ledger where payment_id = '${payment.id}'`],
    ['payment_off_ledger', payment.id, `update payments set status = 'cancelled' where id = '${payment.id}'`],
    ['refund_off_ledger', expect.any(String), 'update ledger set amount = amount + 1 where refund_id is not null'],
    ['sale_off_ledger', sale.id, "update ledger set amount = amount - 1 where tender = 'cash'"],
    ['refunds_miscounted', pair.payments[0].id, `delete from refunds where subject_id = '${pair.id}'`],
    ['payment_undelivered', waiting.id, `update payments set status = 'succeeded' where id = '${waiting.id}'`],
    ['payment_undelivered', expect.any(String), "update taxi_orders set settlement = 'waived'"],
    ['tickets_unpaid', firstLeg.id, `update payments set status = 'cancelled' where id = '${payment.id}'`],
    ['ride_unpaid', orderId, "update payments set status = 'cancelled' where purpose = 'order'"],
    ['ride_mispriced', orderId, 'update offers set price = price - 100'],
    ['payment_unwatched', waiting.id, `delete from jobs where id = '${waiting.id}'`],
    ['refund_unwatched', expect.any(String), "delete from jobs where kind = 'refund.send'"],
    [
      'refund_unwatched',
      expect.any(String),
      `update refunds set status = 'failed' where subject_id = '${returned.id}'`,
    ],
  ];
  for (const [kind, id, statement] of planted) {
    const undone = world.app.transaction(async (tx) => {
      await tx.db.execute(sql`set local session_replication_role = replica`);
      await tx.db.execute(sql.raw(statement));
      throw await findFaults(tx);
    });
    await expect(undone, statement).rejects.toContainEqual(expect.objectContaining({ kind, id }));
  }
  const ownKinds = Object.keys(FAULTS).filter((kind) => !kind.endsWith('_at_provider'));
  expect(new Set(planted.map(([kind]) => kind))).toEqual(new Set(ownKinds));
});

test("a period agrees with the provider's books, money in flight included, until either side is altered", async () => {
  const { world, shop } = await createWorldOnYooKassa();
  const [person, voyage] = [await addPerson(world), await addVoyage(world)];
  const period = { from: world.clock.now(), until: world.clock.now() + DAY };
  const compare = (within = period) => reconcile(world.app.database, world.app.providers.payments, within);
  async function payFor(travellers) {
    const booking = await hold(world, person, voyage, { travellers });
    const { id } = await startPaying(world, person, booking);
    await shop.finish(shop.payments.at(-1).id);
    return id;
  }
  const paymentId = await payFor(2);
  const tickets = await world.app.read(({ db }) => db.select({ id: sql`id` }).from(sql`tickets`).execute());
  await giveBack(world, person, tickets[0]);
  await world.settle();

  // In flight: a refund whose reply is lost, and a payment whose callback is.
  shop.failNext('POST /refunds', 'lost');
  await giveBack(world, person, tickets[1]);
  await world.settle();
  shop.options.callbackCopies = 0;
  await payFor(1);
  expect(await compare()).toEqual({ faults: [], taken: 165_000, givenBack: 99_000, inFlight: 2 });
  await world.advance(MINUTE);
  expect(await compare()).toMatchObject({ faults: [], inFlight: 0 });

  const [[payment], [refund]] = [shop.payments, shop.refunds];
  payment.created_at = new Date(period.until).toISOString();
  expect((await compare()).faults).toEqual([]);

  shop.payments.shift();
  shop.payments.push({ ...shop.payments[0], id: 'stray-payment', metadata: {} });
  refund.status = 'canceled';
  shop.refunds.push({ ...shop.refunds[1], id: 'stray-refund' });
  expect((await compare()).faults).toMatchObject([
    { kind: 'payment_not_at_provider', id: paymentId },
    { kind: 'refund_not_at_provider', facts: { providerId: refund.id, thereStatus: 'cancelled' } },
    { kind: 'payment_only_at_provider', id: 'stray-payment', facts: { amount: 55_000 } },
    { kind: 'refund_only_at_provider', id: 'stray-refund' },
  ]);
  expect((await compare({ from: period.from - DAY, until: period.from })).faults).toEqual([]);
});

test('a refund that the provider refused is no fault, before or after staff pay it by other means', async () => {
  const { world, shop } = await createWorldOnYooKassa();
  const [person, voyage] = [await addPerson(world), await addVoyage(world)];
  const period = { from: world.clock.now(), until: world.clock.now() + DAY };
  const allFaults = async () => [
    ...(await world.app.read(findFaults)),
    ...(await reconcile(world.app.database, world.app.providers.payments, period)).faults,
  ];
  const booking = await hold(world, person, voyage);
  await startPaying(world, person, booking);
  await shop.finish(shop.payments[0].id);
  shop.options.refundsStayPending = true;
  await giveBack(world, person, (await refetch(person, booking)).tickets[0]);
  await world.settle();
  await shop.finish(shop.refunds[0].id, 'rejected_by_payee');
  await world.advance(MINUTE);
  expect(await allFaults()).toEqual([]);

  const settled = await world.app.transaction(async (tx) => {
    const [{ id }] = await tx.db.select().from(refunds);
    return settleRefundOutside(tx, id, person.userId);
  });
  expect(settled).toBe(true);
  expect(await allFaults()).toEqual([]);
});
