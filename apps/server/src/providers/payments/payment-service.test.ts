import { HOUR } from '@river-ferry/domain/time';
import { describe, expect, test } from 'vitest';
import { createWorld } from '../../testing/index.ts';
import { createWorldOnYooKassa } from '../../testing/simulators/yookassa-world.ts';
import { ProviderRefused } from '../providers.ts';

const services = {
  'the pretend bank': async () => {
    const world = await createWorld();
    return { world, finish: (id, reason) => world.bank.decide(id, reason ? 'cancelled' : 'succeeded') };
  },
  YooKassa: async () => {
    const { world, shop } = await createWorldOnYooKassa();
    return { world, finish: shop.finish };
  },
};

describe.each(Object.entries(services))('%s, as a PaymentService', (_, open) => {
  async function setUp() {
    const { world, finish } = await open();
    const service = world.app.providers.payments;
    const receipt = (amount) => ({ email: 'payer@example.com', vatCode: 1, items: [{ description: 'Билет', amount }] });
    const request = (method = 'sbp') => ({
      paymentId: world.random.uuid(),
      method,
      amount: 125_005,
      description: 'Билет',
      returnUrl: 'http://localhost/pay/done',
      receipt: receipt(125_005),
      createdAt: world.clock.now(),
    });
    async function paid() {
      const { providerId } = await service.createPayment(request());
      await finish(providerId);
      return providerId;
    }
    function refundOf(providerPaymentId, amount) {
      const id = world.random.uuid();
      return {
        refundId: id,
        idempotencyKey: id,
        providerPaymentId,
        amount,
        receipt: amount === 125_005 ? null : receipt(amount),
      };
    }
    return { world, service, finish, request, paid, refundOf };
  }

  test.each(['sbp', 'card'])('creates a pending %s payment with a link, once for a key', async (method) => {
    const { service, request } = await setUp();
    const asked = request(method);
    const created = await service.createPayment(asked);
    expect(created).toMatchObject({
      paymentId: asked.paymentId,
      status: 'pending',
      amount: 125_005,
      currency: 'RUB',
      payUrl: expect.stringMatching(/^http/),
    });
    expect(await service.createPayment(asked)).toEqual(created);
    expect(await service.getStatus(created.providerId)).toEqual(created);
  });

  test('reports how a payment ended, by callback and when asked', async () => {
    const { service, finish, request } = await setUp();
    const hints = [];
    service.onCallback(async (hint) => void hints.push(hint));
    const [good, bad] = [await service.createPayment(request()), await service.createPayment(request())];
    await finish(good.providerId);
    await finish(bad.providerId, 'general_decline');
    expect(hints).toEqual([good, bad].map(({ providerId }) => ({ about: 'payment', providerId })));
    expect((await service.getStatus(good.providerId)).status).toBe('succeeded');
    expect(await service.getStatus(bad.providerId)).toMatchObject({ status: 'cancelled', failure: 'general_decline' });
  });

  test('refunds in full or in parts, once for a key, and never more than was paid', async () => {
    const { service, paid, refundOf } = await setUp();
    expect(await service.refund(refundOf(await paid(), 125_005))).toMatchObject({
      status: 'succeeded',
      amount: 125_005,
    });
    const payment = await paid();
    const part = refundOf(payment, 100_000);
    const first = await service.refund(part);
    expect(await service.refund(part)).toEqual(first);
    expect(await service.getRefund(first.providerId)).toEqual(first);
    await expect(service.refund(refundOf(payment, 25_006))).rejects.toThrow(ProviderRefused);
    expect((await service.refund(refundOf(payment, 25_005))).status).toBe('succeeded');
  });

  test('refuses to refund what is unpaid, and to report what is unknown', async () => {
    const { world, service, request, refundOf } = await setUp();
    const { providerId } = await service.createPayment(request());
    await expect(service.refund(refundOf(providerId, 125_005))).rejects.toThrow(ProviderRefused);
    await expect(service.getStatus(world.random.uuid())).rejects.toThrow(ProviderRefused);
  });

  test("lists a period's books, however long", async () => {
    const { world, service, request, paid, refundOf } = await setUp();
    const earlier = await paid();
    world.clock.advance(HOUR);
    for (let count = 0; count < 101; count += 1) await service.createPayment(request());
    await service.refund(refundOf(earlier, 500));
    const books = await service.readBooks(world.clock.now(), world.clock.now() + 1);
    expect([books.payments.length, books.refunds.map(({ amount }) => amount)]).toEqual([101, [500]]);
  });
});
