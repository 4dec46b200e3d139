import { listBookings, payBooking, returnTicket } from '@river-ferry/contract/bookings';
import { DAY, HOUR, MINUTE, SECOND } from '@river-ferry/domain/time';
import { describe, expect, test } from 'vitest';
import { attentionItems } from '../../../features/attention/tables.ts';
import { addPerson, addVoyage, hold, refetch, startPaying } from '../../../testing/index.ts';
import { createWorldOnYooKassa } from '../../../testing/simulators/yookassa-world.ts';
import { YOOKASSA_SENDERS } from './callbacks.ts';

async function setUp(settings?) {
  const { world, shop } = await createWorldOnYooKassa(settings);
  world.app.log.level = 'silent';
  const person = await addPerson(world);
  const voyage = await addVoyage(world, { carrier: { vatCode: 11 }, departsIn: 5 * DAY });
  const booking = await hold(world, person, voyage, { travellers: 2 });
  const start = (method?) => startPaying(world, person, booking, method);
  const seen = () => refetch(person, booking);
  const attention = () => world.app.read(async ({ db }) => db.select().from(attentionItems));
  async function buyAndReturn() {
    await start();
    await shop.finish(shop.payments[0].id);
    await person.api(returnTicket, {
      params: (await seen()).tickets[0],
      body: { clientId: world.random.uuid(), refund: 49_500 },
    });
    await world.settle();
  }
  return { world, shop, person, start, seen, attention, buyAndReturn };
}

describe('a payment', () => {
  test("carries a fiscal receipt with the carrier's VAT code and no traveller's data", async () => {
    const { shop, person, start, seen } = await setUp();
    shop.options.callbackCopies = 3;
    await start('card');
    expect(await shop.finish(shop.payments[0].id)).toEqual([200, 200, 200]);
    const item = { amount: { value: '550.00' }, vat_code: 11 };
    expect(shop.posted).toMatchObject([
      {
        amount: { value: '1100.00' },
        payment_method_data: { type: 'bank_card' },
        receipt: { customer: { email: person.email }, items: [item, item] },
      },
    ]);
    expect(JSON.stringify(shop.posted)).not.toContain('Test Traveller');
    expect(await seen()).toMatchObject({ status: 'paid', refunds: [] });
  });

  test.each([
    ['en', 'phone', 'en_US', 'riverferry://', 'Open the app'],
    ['ru', 'web', 'ru_RU', '/', 'Открыть приложение'],
  ])(
    'of a payer in %s on the %s asks for that form, and leads back to that app',
    async (language, returnTo, locale, start, label) => {
      const { world, shop } = await createWorldOnYooKassa();
      const person = await addPerson(world, { language });
      const booking = await hold(world, person, await addVoyage(world));
      await person.api(payBooking, {
        params: booking,
        body: { clientId: world.random.uuid(), method: 'card', returnTo },
      });
      const { confirmation } = shop.posted[0];
      expect(confirmation.locale).toBe(locale);
      const page = (await world.server.inject({ url: confirmation.return_url })).body;
      expect(page).toMatch(new RegExp(`<a href="${start}booking/${booking.id}/pay"[^>]*>${label}</a>`));
      const forged = await world.server.inject({ url: '/pay/done?to=web&bill=/evil.example' });
      expect(forged.body).toContain('<a href="/"');
    },
  );

  test('that no way can make is refused before the hold, and one too large for a card is pointed to a transfer', async () => {
    const { world, shop } = await createWorldOnYooKassa();
    const person = await addPerson(world);
    async function holdAt(adult, travellers) {
      const voyage = await addVoyage(world, { prices: { adult, child: adult, concession: adult } });
      return hold(world, person, voyage, { travellers });
    }
    await expect(holdAt(99, 1)).rejects.toMatchObject({ code: 'total_too_small', facts: { total: 99, limit: 100 } });
    await expect(holdAt(17_500_001, 4)).rejects.toMatchObject({
      code: 'total_too_large',
      facts: { limit: 70_000_000 },
    });
    expect((await person.api(listBookings, { query: {} })).items).toEqual([]);

    const large = await holdAt(17_500_000, 4);
    await expect(startPaying(world, person, large, 'card')).rejects.toMatchObject({ code: 'too_large_for_card' });
    expect(shop.posted).toEqual([]);
    expect((await startPaying(world, person, large, 'sbp')).status).toBe('pending');
    expect((await startPaying(world, person, await holdAt(17_500_000, 2), 'card')).status).toBe('pending');
  });

  test('can ask for a QR instead of a redirect', async () => {
    const { shop, start } = await setUp({ sbpConfirmation: 'qr' });
    expect((await start()).payUrl).toBe(shop.payments[0].confirmation.confirmation_data);
  });

  test('waits out a 202 and a 429', async () => {
    const { shop, start } = await setUp();
    shop.failNext('POST /payments', 202, 429);
    expect((await start()).payUrl).toContain(shop.payments[0].id);
  });

  test.each([500, 'late_500', 'lost'])('after %s is sent again, the same, for one charge', async (fault) => {
    const { world, shop, start, seen } = await setUp();
    shop.failNext('POST /payments', fault);
    expect(await start()).toMatchObject({ status: 'pending', payUrl: null });
    await world.advance(3 * SECOND);
    expect(shop.payments).toHaveLength(1);
    expect(await seen()).toMatchObject({
      status: 'held',
      payments: [{ payUrl: expect.stringContaining(shop.payments[0].id) }],
    });
  });

  test('is settled by a callback that comes before any reply', async () => {
    const { shop, start, seen } = await setUp();
    shop.failNext('POST /payments', 'lost');
    await start();
    await shop.finish(shop.payments[0].id);
    expect((await seen()).status).toBe('paid');
  });

  test('is not sent again once its key may be forgotten', async () => {
    const { world, shop, start, seen } = await setUp();
    shop.failNext('POST /payments', 'lost');
    await start();
    await world.advance(DAY);
    expect(shop.payments).toHaveLength(1);
    expect((await seen()).payments).toMatchObject([{ status: 'cancelled' }]);
  });

  test('that the shop may not make fails at once and leaves the hold', async () => {
    const { start, seen } = await setUp({ secretKey: 'live_wrong' });
    expect(await start()).toMatchObject({ status: 'cancelled', failure: 'provider_refused' });
    expect((await seen()).status).toBe('held');
  });

  test('made at minute 59, with its callback lost, still brings tickets', async () => {
    const { world, shop, start, seen } = await setUp();
    shop.options.callbackCopies = 0;
    await start();
    await world.advance(59 * MINUTE);
    await shop.finish(shop.payments[0].id);
    await world.advance(5 * MINUTE);
    expect((await seen()).status).toBe('paid');
  });

  test('left unpaid is watched until it expires', async () => {
    const { world, start, seen } = await setUp();
    await start();
    await world.advance(HOUR);
    expect((await seen()).payments).toMatchObject([{ status: 'cancelled', failure: 'expired_on_confirmation' }]);
  });

  test('whose fiscal receipt fails later goes to staff', async () => {
    const { world, shop, start, attention } = await setUp();
    shop.options.receiptState = 'pending';
    const { id } = await start();
    await shop.finish(shop.payments[0].id);
    await world.advance(HOUR);
    expect(await attention()).toEqual([]);
    shop.payments[0].receipt_registration = 'canceled';
    await world.advance(HOUR);
    expect(await attention()).toMatchObject([{ kind: 'receipt_failed', subjectId: id }]);
  });
});

describe('a callback', () => {
  const post = (shop, object) =>
    fetch(shop.options.callbackUrl, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ event: 'payment.succeeded', object }),
    });

  test('is not believed', async () => {
    const { shop, start, seen } = await setUp();
    await start();
    expect((await post(shop, { ...shop.payments[0], status: 'succeeded' })).status).toBe(200);
    expect((await post(shop, { id: 'unknown' })).status).toBe(200);
    expect((await post(shop, { id: '../refunds' })).status).toBe(400);
    expect((await seen()).status).toBe('held');
  });

  test('is asked for again if it could not be checked', async () => {
    const { shop, start } = await setUp();
    await start();
    shop.failNext('GET /payments', 500);
    expect(await shop.finish(shop.payments[0].id)).toEqual([500]);
  });

  test("is taken only from YooKassa's addresses", async () => {
    const { shop } = await setUp({ callbackSenders: YOOKASSA_SENDERS });
    expect((await post(shop, { id: 'any' })).status).toBe(403);
  });
});

describe('a refund', () => {
  test('in part carries a receipt for the refunded sum, and is not done until YooKassa says so', async () => {
    const { shop, seen, buyAndReturn } = await setUp();
    shop.options.refundsStayPending = true;
    await buyAndReturn();
    expect(shop.posted[1].receipt.items).toMatchObject([{ amount: { value: '495.00' }, vat_code: 11 }]);
    expect((await seen()).refunds).toMatchObject([{ status: 'pending' }]);
    await shop.finish(shop.refunds[0].id);
    expect((await seen()).payments).toMatchObject([{ refundedAmount: 49_500 }]);
  });

  test('retried after its key is forgotten is not made twice', async () => {
    const { world, shop, seen, buyAndReturn } = await setUp();
    shop.failNext('POST /refunds', 'lost');
    await buyAndReturn();
    await world.advance(2 * DAY);
    expect(shop.refunds).toHaveLength(1);
    expect((await seen()).refunds).toMatchObject([{ status: 'succeeded' }]);
  });

  test('whose reply is lost and whose look-up is refused is neither failed nor made twice', async () => {
    const { world, shop, seen, attention, buyAndReturn } = await setUp();
    shop.failNext('POST /refunds', 'lost');
    await buyAndReturn();
    shop.failNext('GET /refunds', 401);
    await world.advance(MINUTE);
    expect([await attention(), (await seen()).refunds[0].status]).toEqual([[], 'pending']);
    await world.advance(MINUTE);
    expect(shop.refunds).toHaveLength(1);
    expect((await seen()).refunds).toMatchObject([{ status: 'succeeded' }]);
  });

  test('cancelled with no callback is found by polling: a timeout is sent anew, and the rest goes to staff', async () => {
    const { world, shop, seen, attention, buyAndReturn } = await setUp();
    shop.options.refundsStayPending = true;
    await buyAndReturn();
    await shop.finish(shop.refunds[0].id, 'rejected_by_timeout');
    await world.advance(MINUTE);
    await world.advance(MINUTE);
    expect(await attention()).toEqual([]);
    await shop.finish(shop.refunds[1].id, 'insufficient_funds');
    await world.advance(MINUTE);
    expect(await attention()).toMatchObject([{ kind: 'refund_failed', facts: { failure: 'insufficient_funds' } }]);
    expect((await seen()).payments).toMatchObject([{ refundedAmount: 0 }]);
  });
});
