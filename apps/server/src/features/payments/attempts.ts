import type { payBooking } from '@river-ferry/contract/bookings';
import { MAX_PAYMENT_ATTEMPTS, paymentRefusals, totalRefusal } from '@river-ferry/contract/payments';
import type { payOrder } from '@river-ferry/contract/taxi';
import { sumOf } from '@river-ferry/domain/money';
import { type Instant, MINUTE, SECOND } from '@river-ferry/domain/time';
import { count, eq } from 'drizzle-orm';
import { insertInto, prepared, type Slots } from '../../infra/database/prepared.ts';
import type { App, Call, Endpoint } from '../../infra/feature.ts';
import { handle } from '../../infra/handlers.ts';
import { enqueue, jobKind } from '../../infra/jobs/queue.ts';
import { once } from '../../infra/once.ts';
import type { Tx } from '../../infra/scope.ts';
import { ProviderRefused } from '../../providers/providers.ts';
import { tellPayer, trailOf } from './ledger.ts';
import type { Payable } from './payable.ts';
import { RETURN_PATH, returnUrlFor } from './return-page.ts';
import { cancelPayment, findPayment, settle } from './settle.ts';
import { type PaymentRow, payments } from './tables.ts';
import { paymentView } from './views.ts';

type PaymentRoute = typeof payBooking | typeof payOrder;

/** It has the payment's id, so that settling can remove it. */
export const watchPaymentJob = jobKind<{ paymentId: string }>('payment.watch', 'money');

const insertPayments = insertInto(payments);
const countAttempts = prepared((db, slot: Slots<{ subjectId: string }>) =>
  db.select({ attempts: count() }).from(payments).where(eq(payments.subjectId, slot.subjectId)),
);

export function handlePayment(route: PaymentRoute, payable: Payable): Endpoint {
  return {
    ...handle(route, async (app, call) => paymentView(await startPayment(app, route, payable, call))),
    recall: async (app, id) => paymentView(await readPayment(app, String(id))),
  };
}

async function readPayment(app: App, id: string): Promise<PaymentRow> {
  const [payment] = await app.read((scope) => findPayment(scope, { id }));
  if (!payment) throw new Error(`Payment ${id} is missing`);
  return payment;
}

/** The attempt and its watcher are committed before the provider hears of it, so a crash can't lose its money. */
async function startPayment(
  app: App,
  { path }: PaymentRoute,
  payable: Payable,
  call: Call<PaymentRoute>,
): Promise<PaymentRow> {
  const { caller, params, body } = call;
  let created: PaymentRow | undefined;
  const id = await once(
    app,
    { userId: caller.userId, clientId: body.clientId, path, content: [payable.purpose, params.id, body] },
    async (tx) => {
      created = await recordAttempt(tx, payable, call);
      return created.id;
    },
  );
  const payment = created?.id === id ? created : await readPayment(app, id);
  if (payment.providerId !== null || payment.status !== 'pending') return payment;

  return askProvider(app, payable, payment).catch((err: unknown) => {
    // The outcome is unknown. The watcher asks again with the same key, and the app finds the link by polling.
    app.log.warn({ err, paymentId: id }, 'The provider did not answer');
    return payment;
  });
}

async function recordAttempt(
  tx: Tx,
  payable: Payable,
  { caller, params, body }: Call<PaymentRoute>,
): Promise<PaymentRow> {
  const [bill, [earlier]] = await Promise.all([
    payable.bill(tx, caller, params.id),
    countAttempts(tx, { subjectId: params.id }),
  ]);
  const attempt = (earlier?.attempts ?? 0) + 1;
  if (attempt > MAX_PAYMENT_ATTEMPTS) throw paymentRefusals.too_many_payments();
  const amount = sumOf(bill.receipt.items, (item) => item.amount);
  const refusal = totalRefusal(amount, body.method);
  if (refusal) throw refusal;
  const { language } = caller;
  const payment: PaymentRow = {
    ...trailOf(bill),
    id: tx.random.uuid(),
    attempt,
    method: body.method,
    status: 'pending',
    amount,
    promisedBack: 0,
    refundedAmount: 0,
    description: bill.description,
    receipt: bill.receipt,
    form: { returnUrl: returnUrlFor(tx.settings, bill, language, body.returnTo), language },
    providerId: null,
    payUrl: null,
    failure: null,
    version: 1,
    createdAt: tx.now,
  };
  tx.queue(insertPayments, [payment]);
  enqueue(tx, watchPaymentJob, { paymentId: payment.id }, { id: payment.id, runAt: nextLook(tx.now, tx.now) });
  tellPayer(tx, payment);
  return payment;
}

export async function askProvider(app: App, payable: Payable, payment: PaymentRow): Promise<PaymentRow> {
  const provider = app.providers.payments;
  if (payment.providerId !== null) return settle(app, payable, payment, await provider.getStatus(payment.providerId));
  try {
    const { id: paymentId, method, amount, description, receipt, createdAt } = payment;
    const form = payment.form ?? { returnUrl: `${app.settings.publicUrl}${RETURN_PATH}` };
    const remote = await provider.createPayment({
      paymentId,
      method,
      amount,
      description,
      ...form,
      receipt,
      createdAt,
    });
    return await settle(app, payable, payment, remote);
  } catch (err) {
    if (!(err instanceof ProviderRefused)) throw err;
    app.log.error({ err, paymentId: payment.id }, 'The provider refused to create a payment');
    await app.transaction((tx) => cancelPayment(tx, payment, 'provider_refused'));
    return { ...payment, status: 'cancelled', failure: 'provider_refused' };
  }
}

/** Often while someone is probably waiting, and seldom later. */
export function nextLook(createdAt: Instant, now: Instant): Instant {
  return now + Math.min(5 * MINUTE, Math.max(3 * SECOND, Math.round((now - createdAt) / 10)));
}
