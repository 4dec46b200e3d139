import { getReturnQuote, listBookings, payBooking, releaseHold, returnTicket } from '@river-ferry/contract/bookings';
import { MINUTE, SECOND } from '@river-ferry/domain/time';
import { describe, expect, test } from 'vitest';
import { ProviderRefused } from '../../providers/providers.ts';
import {
  addPeople,
  addVoyage,
  alterTrip,
  balances,
  buy,
  createWorld,
  hold,
  mailTo,
  refetch,
  startPaying,
} from '../../testing/index.ts';
import { attentionItems } from '../attention/tables.ts';
import { retryRefund } from './index.ts';
import { ledger } from './tables.ts';

/** `misbehave` gets the bank and gives the calls to replace. */
async function setUp(misbehave = (_bank) => ({})) {
  const world = await createWorld({
    providers: ({ payments }) => ({ payments: { ...payments, ...misbehave(payments) } }),
  });
  const [a, b] = await addPeople(world, 2);
  const voyage = await addVoyage(world);
  const booking = await hold(world, a, voyage, { placeIds: ['1A'] });
  const attention = () => world.app.read(async ({ db }) => db.select().from(attentionItems));
  return { world, a, b, voyage, booking, attention };
}

function losingReply(call, times = 1) {
  let left = times;
  return async (request) => {
    const reply = await call(request);
    if (left-- > 0) throw new Error('Timed out');
    return reply;
  };
}

describe('paying', () => {
  test('issues one set of tickets and one receipt, however often the callback comes', async () => {
    const { world, a, booking } = await setUp();
    const payment = await startPaying(world, a, booking);
    expect(payment).toMatchObject({
      status: 'pending',
      amount: 55_000,
      payUrl: `http://localhost/demo/pay/${payment.id}`,
    });
    await Promise.all([1, 2, 3].map(() => world.bank.decide(payment.id, 'succeeded')));
    await world.advance(20 * MINUTE);
    const paid = await refetch(a, booking);
    expect(paid).toMatchObject({
      status: 'paid',
      payments: [{ status: 'succeeded' }],
      tickets: [{ status: 'valid', placeId: '1A', fare: 55_000 }],
    });
    expect(paid.version).toBeGreaterThan(booking.version);
    expect(await balances(world)).toEqual({ ledger: 55_000, bank: 55_000 });
    expect(await mailTo(world, a.email)).toHaveLength(1);
    await expect(startPaying(world, a, booking)).rejects.toMatchObject({ code: 'already_paid' });
  });

  test('completes after a restart when the server died and the callback was lost', async () => {
    const { world, a, booking } = await setUp(() => ({ onCallback: () => {} }));
    await world.bank.decide((await startPaying(world, a, booking)).id, 'succeeded');
    await world.stop();
    const restarted = await world.addInstance();
    const passenger = { ...a, api: restarted.apiFor(a.token) };
    expect((await refetch(passenger, booking)).status).toBe('held');
    world.clock.advance(3 * SECOND);
    await restarted.workers.drain();
    expect((await refetch(passenger, booking)).tickets).toHaveLength(1);
    expect(await mailTo(world, a.email)).toHaveLength(1);
  });

  test('can be tried again after a decline, for one charge', async () => {
    const { world, a, booking } = await setUp();
    await world.bank.decide((await startPaying(world, a, booking, 'card')).id, 'cancelled');
    expect(await refetch(a, booking)).toMatchObject({
      status: 'held',
      payments: [{ status: 'cancelled', failure: 'general_decline' }],
    });
    await world.bank.decide((await startPaying(world, a, booking, 'card')).id, 'succeeded');
    expect(await refetch(a, booking)).toMatchObject({
      status: 'paid',
      payments: [{ status: 'cancelled' }, { status: 'succeeded' }],
    });
    expect(await balances(world)).toEqual({ ledger: 55_000, bank: 55_000 });
  });

  test('is retried with the same key after a timeout, by the passenger or by the server', async () => {
    const { world, a, booking } = await setUp((bank) => ({ createPayment: losingReply(bank.createPayment, 2) }));
    const request = { params: booking, body: { clientId: world.random.uuid(), method: 'card' } };
    const first = await a.api(payBooking, request);
    expect(first).toMatchObject({ status: 'pending', payUrl: null });
    expect((await a.api(payBooking, request)).id).toBe(first.id);
    await world.advance(3 * SECOND);
    expect(await refetch(a, booking)).toMatchObject({
      status: 'held',
      payments: [{ id: first.id, payUrl: expect.any(String) }],
    });
    expect(await world.bank.recent(10)).toHaveLength(1);
  });

  test('is settled by a callback that beats the reply to its creation', async () => {
    const { world, a, booking } = await setUp((bank) => ({ createPayment: losingReply(bank.createPayment) }));
    await world.bank.decide((await startPaying(world, a, booking)).id, 'succeeded');
    expect((await refetch(a, booking)).status).toBe('paid');
  });

  test('the wrong amount issues nothing and goes to staff', async () => {
    const { world, a, booking, attention } = await setUp((bank) => ({
      getStatus: async (id) => ({ ...(await bank.getStatus(id)), amount: 100 }),
    }));
    await world.bank.decide((await startPaying(world, a, booking)).id, 'succeeded');
    expect(await refetch(a, booking)).toMatchObject({ status: 'held', tickets: [] });
    expect(await attention()).toMatchObject([{ kind: 'payment_mismatch', facts: { amount: 100, expected: 55_000 } }]);
  });

  test('twice keeps the first payment and refunds the other', async () => {
    const { world, a, booking } = await setUp();
    const [transfer, card] = [await startPaying(world, a, booking), await startPaying(world, a, booking, 'card')];
    await world.bank.decide(card.id, 'succeeded');
    await world.bank.decide(transfer.id, 'succeeded');
    await world.settle();
    expect(await refetch(a, booking)).toMatchObject({
      status: 'paid',
      payments: [{ refundedAmount: 55_000 }, { refundedAmount: 0 }],
      refunds: [{ reason: 'paid_twice', status: 'succeeded' }],
    });
    expect(await balances(world)).toEqual({ ledger: 55_000, bank: 55_000 });
  });
});

describe('money that comes after the hold', () => {
  test('buys the same places if they are free', async () => {
    const { world, a, b, voyage, booking } = await setUp();
    const payment = await startPaying(world, a, booking);
    await world.advance(20 * MINUTE);
    await world.bank.decide(payment.id, 'succeeded');
    expect(await refetch(a, booking)).toMatchObject({ status: 'paid', tickets: [{ placeId: '1A' }] });
    await world.advance(20 * MINUTE);
    await expect(hold(world, b, voyage, { placeIds: ['1A'] })).rejects.toMatchObject({ code: 'place_taken' });
  });

  test('goes back once, with an explanation, if someone else has the seat', async () => {
    const { world, a, b, voyage, booking } = await setUp();
    const payment = await startPaying(world, a, booking);
    world.clock.advance(20 * MINUTE);
    const rival = await buy(world, b, voyage, { placeIds: ['1A'] });
    await Promise.all([1, 2].map(() => world.bank.decide(payment.id, 'succeeded')));
    expect(await mailTo(world, a.email)).toMatchObject([{ text: expect.stringContaining('no longer free') }]);
    expect((await a.api(listBookings, { query: {} })).items).toMatchObject([
      { status: 'expired', tickets: [], payments: [{ refundedAmount: 55_000 }], refunds: [{ reason: 'places_gone' }] },
    ]);
    expect((await refetch(b, rival)).tickets).toMatchObject([{ placeId: '1A', status: 'valid' }]);
    expect(await balances(world)).toEqual({ ledger: 55_000, bank: 55_000 });
  });

  test.each([
    [
      'released',
      'booking_ended',
      ({ world, a, booking }) => a.api(releaseHold, { params: booking, body: { clientId: world.random.uuid() } }),
    ],
    ['cancelled', 'trip_cancelled', ({ world, voyage }) => alterTrip(world, voyage, () => ({ status: 'cancelled' }))],
  ])('always goes back for a booking that was %s', async (_, reason, end) => {
    const scene = await setUp();
    const { world, a, booking } = scene;
    const payment = await startPaying(world, a, booking);
    await end(scene);
    await world.bank.decide(payment.id, 'succeeded');
    await world.settle();
    expect(await refetch(a, booking)).toMatchObject({
      status: 'failed',
      tickets: [],
      refunds: [{ reason, amount: 55_000 }],
    });
    expect(await balances(world)).toEqual({ ledger: 0, bank: 0 });
  });
});

describe('a refund', () => {
  async function returnOne({ world, a, voyage }) {
    const booking = await buy(world, a, voyage);
    const params = booking.tickets[0];
    const { refund } = await a.api(getReturnQuote, { params });
    await a.api(returnTicket, { params, body: { clientId: world.random.uuid(), refund } });
    await world.settle();
    return booking;
  }

  test('shows as on its way and is retried, never doubled, until confirmed', async () => {
    const scene = await setUp((bank) => ({ refund: losingReply(bank.refund, 3) }));
    const booking = await returnOne(scene);
    expect(await refetch(scene.a, booking)).toMatchObject({
      status: 'refunded',
      payments: [{ refundedAmount: 0 }],
      refunds: [{ status: 'pending' }],
    });
    for (let retry = 0; retry < 3; retry += 1) await scene.world.advance(MINUTE);
    expect((await refetch(scene.a, booking)).payments[0].refundedAmount).toBe(49_500);
    expect(await balances(scene.world)).toEqual({ ledger: 5500, bank: 5500 });
  });

  test('that the provider refuses goes to staff, who can send it again', async () => {
    let isShort = true;
    const scene = await setUp((bank) => ({
      refund: (request) => (isShort ? Promise.reject(new ProviderRefused('insufficient_funds')) : bank.refund(request)),
    }));
    const booking = await returnOne(scene);
    const [item] = await scene.attention();
    expect(item).toMatchObject({
      kind: 'refund_failed',
      carrierId: scene.voyage.carrierId,
      facts: { failure: 'insufficient_funds' },
    });
    isShort = false;
    await scene.world.app.transaction((tx) => retryRefund(tx, item.subjectId));
    await scene.world.settle();
    expect((await refetch(scene.a, booking)).refunds).toMatchObject([{ status: 'succeeded', amount: 49_500 }]);
  });
});

test('the ledger is append-only', async () => {
  const { world, a, voyage } = await setUp();
  await buy(world, a, voyage);
  await expect(world.app.transaction(async ({ db }) => db.update(ledger).set({ amount: 1 }))).rejects.toThrow(
    'ledger is append-only',
  );
  await expect(world.app.transaction(async ({ db }) => db.delete(ledger))).rejects.toThrow('ledger is append-only');
});
