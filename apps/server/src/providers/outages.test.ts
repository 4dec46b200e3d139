import { getReturnQuote, returnTicket } from '@river-ferry/contract/bookings';
import { listNotifications } from '@river-ferry/contract/notifications';
import { cancelVoyage } from '@river-ferry/contract/office/disruptions';
import { listAttention, settleAttention } from '@river-ferry/contract/office/today';
import { deleteMyAccount, getDeletionObstacles } from '@river-ferry/contract/privacy';
import { DAY, HOUR, MINUTE, SECOND } from '@river-ferry/domain/time';
import { describe, expect, test } from 'vitest';
import { findFaults } from '../features/checks/index.ts';
import { addAdmin, addOperatorOf, addPerson, addVoyage, hold, refetch, startPaying } from '../testing/index.ts';
import { createWorldOnGateways } from '../testing/simulators/gateways-world.ts';

async function setUp({ paymentTimeout, travellers = 1, ...voyageOptions } = {}) {
  const gateways = await createWorldOnGateways(paymentTimeout);
  const { world, shop } = gateways;
  const voyage = await addVoyage(world, { departsIn: 20 * DAY, ...voyageOptions });
  const [person, operator, admin] = [await addPerson(world), await addOperatorOf(world, voyage), await addAdmin(world)];
  const booking = await hold(world, person, voyage, { travellers });
  const seen = () => refetch(person, booking);
  const command = (body) => ({ clientId: world.random.uuid(), ...body });
  return {
    ...gateways,
    voyage,
    person,
    operator,
    admin,
    seen,
    start: (method?) => startPaying(world, person, booking, method),
    async pay() {
      await startPaying(world, person, booking);
      await shop.finish(shop.payments.at(-1).id);
    },
    async giveBack() {
      const params = (await seen()).tickets[0];
      const { refund } = await person.api(getReturnQuote, { params });
      await person.api(returnTicket, { params, body: command({ refund }) });
      await world.settle();
    },
    async cancel() {
      await operator.api(cancelVoyage, { params: voyage, body: command({ reason: 'Fog' }) });
      await world.settle();
    },
    attentionOf: async (staff) => (await staff.api(listAttention, { query: {} })).items,
    settle: (staff, item, remedy, note = '') =>
      staff.api(settleAttention, { params: item, body: command({ remedy, note }) }),
    async repeat(times, wait) {
      for (let count = 0; count < times; count += 1) await world.advance(wait);
    },
    faults: () => world.app.read(findFaults),
    unsettled: async () => (await person.api(getDeletionObstacles)).unsettled,
  };
}

describe('an abandoned payment', () => {
  test('ends with its link, and until then the passenger is told why the account must stay', async () => {
    const { world, person, admin, start, seen, unsettled, attentionOf } = await setUp();
    await start();
    await world.advance(20 * MINUTE);
    expect(await unsettled()).toEqual(['payment_pending']);
    await world.advance(40 * MINUTE);
    expect((await seen()).payments).toMatchObject([{ status: 'cancelled', failure: 'expired_on_confirmation' }]);
    expect(await attentionOf(admin)).toEqual([]);
    await person.api(deleteMyAccount);
  });

  async function neverEnding() {
    const scene = await setUp();
    scene.shop.options.linksExpire = false;
    await scene.start();
    await scene.world.advance(DAY - MINUTE);
    expect(await scene.attentionOf(scene.admin)).toEqual([]);
    await scene.world.advance(5 * MINUTE);
    const [item] = await scene.attentionOf(scene.admin);
    return { ...scene, item };
  }

  test('that the provider never ends goes to staff and is polled no more, until they say that it was not paid', async () => {
    const { world, shop, person, admin, item, seen, settle, unsettled, faults } = await neverEnding();
    const facts = { amount: 55_000, providerId: shop.payments[0].id };
    expect(item).toMatchObject({ kind: 'payment_stuck', facts, passengerPhone: person.phone });
    expect(await unsettled()).toEqual(['payment_with_staff']);
    world.clock.advance(30 * DAY);
    expect(await world.workers.drain(['money'])).toBe(0);
    expect(await faults()).toEqual([]);

    await expect(settle(admin, item, 'close')).rejects.toMatchObject({ code: 'note_required' });
    await settle(admin, item, 'close', 'Not in the dashboard');
    expect((await seen()).payments).toMatchObject([{ status: 'cancelled' }]);
    await person.api(deleteMyAccount);
  });

  test('that turns out paid, with its callback lost, brings the tickets when staff ask again', async () => {
    const { world, shop, admin, item, seen, settle, attentionOf, faults } = await neverEnding();
    shop.options.callbackCopies = 0;
    await shop.finish(shop.payments[0].id);
    await settle(admin, item, 'retry');
    await world.settle();
    expect((await seen()).status).toBe('paid');
    expect([await attentionOf(admin), await faults()]).toEqual([[], []]);
  });

  test("leaves staff's list by itself when its callback comes", async () => {
    const { shop, admin, attentionOf } = await neverEnding();
    await shop.finish(shop.payments[0].id, 'expired_on_confirmation');
    expect(await attentionOf(admin)).toEqual([]);
  });
});

describe('a provider that hangs', () => {
  test('leaves the hold, and one charge is made once it answers', async () => {
    const { world, shop, smtp, start, seen } = await setUp({ paymentTimeout: 2 * SECOND });
    shop.failNext('POST /payments', 'hang');
    expect(await start()).toMatchObject({ status: 'pending', payUrl: null });
    expect((await seen()).status).toBe('held');
    await world.advance(3 * SECOND);
    await shop.finish(shop.payments[0].id);
    await world.settle();
    expect([shop.payments.length, (await seen()).status, smtp.received.length]).toEqual([1, 'paid', 1]);
  });

  test('for a day hands the payment to staff with its outcome unknown', async () => {
    const { world, shop, admin, start, seen, attentionOf } = await setUp({ paymentTimeout: 2 * SECOND });
    await start();
    shop.failNext('GET /payments', 'hang');
    await world.advance(DAY);
    expect(await attentionOf(admin)).toMatchObject([{ kind: 'payment_stuck' }]);
    expect((await seen()).payments).toMatchObject([{ status: 'pending' }]);
  });
});

describe('a refund', () => {
  test.each([
    ['GET /refunds', 401, 'lost'],
    ['GET /refunds', 403, 'lost'],
    ['POST /refunds', 403, 500],
  ])('stays unknown while %s gets %i, and nobody is offered to pay it again', async (call, status, first) => {
    const { world, shop, smtp, operator, admin, pay, giveBack, seen, repeat, attentionOf, settle } = await setUp();
    await pay();
    shop.failNext('POST /refunds', first);
    await giveBack();
    shop.failNext(call, ...Array(12).fill(status));
    await repeat(12, HOUR);

    expect((await seen()).refunds).toMatchObject([{ status: 'pending' }]);
    expect(await attentionOf(operator)).toEqual([]);
    const [item, ...others] = await attentionOf(admin);
    expect([item.kind, others]).toEqual(['refund_stuck', []]);
    await expect(settle(admin, item, 'paid_outside', 'Cash')).rejects.toMatchObject({ code: 'wrong_remedy' });

    await world.advance(HOUR);
    expect((await seen()).refunds).toMatchObject([{ status: 'succeeded', amount: 49_500 }]);
    expect([shop.refunds.length, await attentionOf(admin)]).toEqual([1, []]);
    expect(smtp.received.at(-1).mail.text).toMatch(/495/);
  });

  test('that stays unknown comes back to staff after they have taken note of it', async () => {
    const { shop, admin, pay, giveBack, repeat, attentionOf, settle } = await setUp();
    await pay();
    shop.failNext('GET /refunds', ...Array(25).fill(403));
    await giveBack();
    await repeat(10, HOUR);
    await settle(admin, (await attentionOf(admin))[0], 'close');
    await repeat(10, HOUR);
    expect(await attentionOf(admin)).toMatchObject([{ kind: 'refund_stuck' }]);
  });

  test('that is refused shows as held up, until the operator sends it again', async () => {
    const { world, shop, operator, pay, giveBack, seen, attentionOf, settle, faults } = await setUp();
    await pay();
    shop.options.refundsStayPending = true;
    await giveBack();
    await shop.finish(shop.refunds[0].id, 'insufficient_funds');
    await world.advance(MINUTE);
    expect((await seen()).refunds).toMatchObject([{ status: 'failed' }]);
    const [item] = await attentionOf(operator);
    expect(item).toMatchObject({ kind: 'refund_failed', facts: { amount: 49_500, failure: 'insufficient_funds' } });

    shop.options.refundsStayPending = false;
    await settle(operator, item, 'retry');
    await world.settle();
    expect((await seen()).payments).toMatchObject([{ refundedAmount: 49_500 }]);
    expect(await faults()).toEqual([]);
  });

  test.each([
    [10, 500, 100],
    [90, 500, 500],
    [50, 150, 150],
  ])('of %i per cent of %i kopecks is %i, which the provider makes', async (refundPct, adult, refundedAmount) => {
    const prices = { adult, child: adult, concession: adult };
    const { pay, giveBack, seen } = await setUp({ prices, returnRule: [{ hoursBefore: 0, refundPct }] });
    await pay();
    await giveBack();
    expect((await seen()).payments).toMatchObject([{ refundedAmount }]);
  });

  test('of a fare under a rouble is not sent, and staff are told why', async () => {
    const prices = { adult: 60, child: 60, concession: 60 };
    const { shop, operator, pay, giveBack, attentionOf } = await setUp({ prices, travellers: 2 });
    await pay();
    await giveBack();
    expect(shop.posted).toHaveLength(1);
    expect(await attentionOf(operator)).toMatchObject([{ facts: { amount: 60, failure: 'under_minimum' } }]);
  });
});

describe('a gateway that fails', () => {
  test('to take letters delays no ticket, and the operator can send the letter that gave up', async () => {
    const { world, smtp, person, operator, pay, seen, repeat, attentionOf, settle } = await setUp();
    smtp.failNext(...Array(20).fill(451));
    await pay();
    expect((await seen()).tickets).toMatchObject([{ status: 'valid' }]);
    await repeat(20, HOUR);
    const [item] = await attentionOf(operator);
    expect(item).toMatchObject({ kind: 'mail_gave_up', passengerPhone: person.phone });

    await settle(operator, item, 'retry');
    await world.settle();
    expect(smtp.received).toMatchObject([{ to: [person.email] }]);
  });

  test('to send SMS delays no refund or letter, and the operator is told to ring the passengers', async () => {
    const { world, smtp, smsGateway, voyage, person, operator, pay, cancel, seen, repeat, attentionOf } = await setUp();
    await pay();
    smsGateway.failNext(...Array(6).fill({ request: 201 }));
    await cancel();
    expect((await seen()).refunds).toMatchObject([{ status: 'succeeded' }]);
    expect(smtp.received.map(({ mail }) => mail.text).join()).toContain('Fog');
    expect((await person.api(listNotifications, { query: {} })).items).not.toEqual([]);

    await repeat(5, MINUTE);
    expect(smsGateway.sent).toEqual([]);
    expect(await attentionOf(operator)).toMatchObject([{ kind: 'sms_not_sent', voyage: { id: voyage.id } }]);
    await world.advance(HOUR);
    expect(smsGateway.sent).toMatchObject([{ to: person.phone.slice(1) }]);
  });
});
