import type { RefundReason } from '@river-ferry/domain/payments';
import { DAY, type Instant } from '@river-ferry/domain/time';
import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import { prepared, type Slots } from '../../infra/database/prepared.ts';
import type { App } from '../../infra/feature.ts';
import { deleteJob, enqueue, jobKind } from '../../infra/jobs/queue.ts';
import type { Tx } from '../../infra/scope.ts';
import type { ProviderPayment } from '../../providers/payments/payment-service.ts';
import { closeAttention, raiseAttention } from '../attention/index.ts';
import { watchReceipt } from './fiscal-receipts.ts';
import { tellPayer, writeLedger } from './ledger.ts';
import type { Payable } from './payable.ts';
import { startRefund } from './refunds.ts';
import { type PaymentRow, payments } from './tables.ts';

type Link = Pick<ProviderPayment, 'providerId' | 'payUrl'> & { id: string };

export interface TurnedBack extends Pick<PaymentRow, 'purpose' | 'subjectId' | 'amount'> {
  userId: string;
  reason: RefundReason;
}

/** Money came that buys nothing. The payer must hear now: the refund's receipt may be days away. */
export const paymentTurnedBackJob = jobKind<TurnedBack>('payment.turned_back', 'messages');

/** The provider ends an unpaid payment after an hour. By this time staff have been told of one that it hasn't. */
export function isOverdue({ createdAt }: Pick<PaymentRow, 'createdAt'>, now: Instant): boolean {
  return now - createdAt >= DAY;
}

const nextVersion = sql`${payments.version} + 1`;
const linked = (slot: Slots<Link>) => ({
  providerId: sql`${slot.providerId}`,
  payUrl: sql`coalesce(${payments.payUrl}, ${slot.payUrl})`,
  version: nextVersion,
});

export const findPayment = prepared((db, slot: Slots<{ id: string }>) =>
  db.select().from(payments).where(eq(payments.id, slot.id)),
);

const saveLink = prepared((db, slot: Slots<Link>) =>
  db
    .update(payments)
    .set(linked(slot))
    .where(and(eq(payments.id, slot.id), isNull(payments.providerId))),
);

// The callback, the poll and the create reply may all bring the same news. This guard lets one of them through.
const markSucceeded = prepared((db, slot: Slots<Link>) =>
  db
    .update(payments)
    .set({ ...linked(slot), status: 'succeeded', failure: null })
    .where(and(eq(payments.id, slot.id), ne(payments.status, 'succeeded')))
    .returning({ id: payments.id }),
);

/** The one way in which a payment changes: it takes on what the provider has just said of it. */
export async function settle(
  app: App,
  payable: Payable,
  payment: PaymentRow,
  remote: ProviderPayment,
): Promise<PaymentRow> {
  const link = { id: payment.id, providerId: remote.providerId, payUrl: payment.payUrl ?? remote.payUrl };
  if (payment.status === 'succeeded') return payment;

  if (remote.status === 'cancelled') {
    await app.transaction((tx) => cancelPayment(tx, payment, remote.failure));
    return { ...payment, status: 'cancelled', failure: remote.failure };
  }
  if (remote.status === 'pending') {
    if (payment.providerId === null) {
      await app.read((scope) => saveLink(scope, link));
      tellPayer(app.hub, payment);
    }
    return { ...payment, ...link };
  }
  if (remote.amount !== payment.amount || remote.currency !== 'RUB') {
    await app.transaction((tx) => reportMismatch(tx, payment, remote));
    return { ...payment, status: 'cancelled', failure: 'amount_mismatch' };
  }

  await app.transaction(async (tx) => {
    const [subject, [isFirst]] = await Promise.all([payable.lock(tx, payment), markSucceeded(tx, link)]);
    if (!isFirst) return;
    writeLedger(tx, payment, { amount: payment.amount, tender: 'online', paymentId: payment.id });
    tx.queue(deleteJob, payment);
    if (isOverdue(payment, tx.now)) await closeAttention(tx, 'payment_stuck', payment.id);
    tellPayer(tx, payment);
    watchReceipt(tx, 'payment', payment, remote);
    const reason = await subject.receive();
    if (!reason) return;
    const { id: paymentId, userId, purpose, subjectId, amount } = payment;
    startRefund(tx, payment, { paymentId, amount, reason });
    if (userId) enqueue(tx, paymentTurnedBackJob, { userId, purpose, subjectId, amount, reason });
  });
  return { ...payment, ...link, status: 'succeeded' };
}

/** A failure never overwrites a success. */
export async function cancelPayment(tx: Tx, payment: PaymentRow, failure: string | null): Promise<void> {
  await tx.db
    .update(payments)
    .set({ status: 'cancelled', failure, version: nextVersion })
    .where(and(eq(payments.id, payment.id), eq(payments.status, 'pending')));
  if (isOverdue(payment, tx.now)) await closeAttention(tx, 'payment_stuck', payment.id);
  tellPayer(tx, payment);
}

async function reportMismatch(tx: Tx, payment: PaymentRow, remote: ProviderPayment): Promise<void> {
  await cancelPayment(tx, payment, 'amount_mismatch');
  const { providerId, amount, currency } = remote;
  await raiseAttention(tx, {
    kind: 'payment_mismatch',
    subjectId: payment.id,
    tripId: payment.tripId,
    facts: { providerId, amount, currency, expected: payment.amount },
  });
}
