import type { Kopecks } from '@river-ferry/domain/money';
import type { RefundReason } from '@river-ferry/domain/payments';
import { and, eq, sql } from 'drizzle-orm';
import { insertInto, prepared, type Slots } from '../../infra/database/prepared.ts';
import type { App } from '../../infra/feature.ts';
import { enqueue, jobKind } from '../../infra/jobs/queue.ts';
import type { Tx } from '../../infra/scope.ts';
import type { PaymentService, ProviderRefund } from '../../providers/payments/payment-service.ts';
import { ProviderRefused } from '../../providers/providers.ts';
import { closeAttention, raiseAttention } from '../attention/index.ts';
import { watchReceipt } from './fiscal-receipts.ts';
import { tellPayer, trailOf, writeLedger } from './ledger.ts';
import { type PaymentRow, payments, type RefundRow, refunds, type Trail } from './tables.ts';

export interface RefundOrder {
  /** Null for money taken at the pier: the refund then waits at the window as owed. */
  paymentId: string | null;
  ticketId?: string;
  amount: Kopecks;
  reason: RefundReason;
}

export const sendRefundJob = jobKind<{ refundId: string }>('refund.send', 'money');
/** The provider has confirmed a refund, and the payer is due a receipt. */
export const refundConfirmedJob = jobKind<{ refundId: string }>('refund.confirmed', 'mail');

const insertRefunds = insertInto(refunds);
const promiseBack = prepared((db, slot: Slots<{ paymentId: string; amount: Kopecks }>) =>
  db
    .update(payments)
    .set({ promisedBack: sql`${payments.promisedBack} + ${slot.amount}`, version: sql`${payments.version} + 1` })
    .where(eq(payments.id, slot.paymentId)),
);

/** Call it under the trip's or order's lock. A constraint keeps a payment's refunds within its amount. */
export function startRefund(tx: Tx, trail: Trail, { paymentId, ticketId, amount, reason }: RefundOrder): string {
  const id = tx.random.uuid();
  const status = paymentId === null ? 'owed' : 'pending';
  tx.queue(insertRefunds, [
    { ...trailOf(trail), id, paymentId, ticketId, amount, reason, status, idempotencyKey: id, createdAt: tx.now },
  ]);
  if (paymentId !== null) {
    tx.queue(promiseBack, { paymentId, amount });
    enqueue(tx, sendRefundJob, { refundId: id });
  }
  return id;
}

/** Sends a refused refund again, under a new key. False if it is not a refused one. */
export async function retryRefund(tx: Tx, refundId: string): Promise<boolean> {
  const [refund] = await tx.db
    .update(refunds)
    .set({ status: 'pending', idempotencyKey: tx.random.uuid(), providerId: null, failure: null })
    .where(and(eq(refunds.id, refundId), eq(refunds.status, 'failed')))
    .returning();
  if (!refund) return false;
  enqueue(tx, sendRefundJob, { refundId });
  tellPayer(tx, refund);
  return true;
}

/** Records that staff paid a refused refund by other means. False if it is not a refused one. */
export async function settleRefundOutside(tx: Tx, refundId: string, paidBy: string): Promise<boolean> {
  const [refund] = await tx.db
    .update(refunds)
    .set({ status: 'succeeded' })
    .where(and(eq(refunds.id, refundId), eq(refunds.status, 'failed')))
    .returning();
  if (!refund?.paymentId) return false;
  // Nothing more is promised; the new version makes the payer's phone take the change.
  tx.queue(promiseBack, { paymentId: refund.paymentId, amount: 0 });
  writeLedger(tx, refund, { amount: -refund.amount, tender: 'outside', refundId, takenBy: paidBy });
  tellPayer(tx, refund);
  return true;
}

/** Sends a refund, or asks after it. True while the provider is still at work on it. */
export async function advanceRefund(app: App, by: { id: string } | { providerId: string }): Promise<boolean> {
  const [found] = await app.read(async ({ db }) =>
    db
      .select({ refund: refunds, payment: payments })
      .from(refunds)
      .innerJoin(payments, eq(payments.id, refunds.paymentId))
      .where('id' in by ? eq(refunds.id, by.id) : eq(refunds.providerId, by.providerId)),
  );
  if (found?.refund.status !== 'pending') return false;
  const answer = await askAbout(app.providers.payments, found.refund, found.payment);
  await app.transaction((tx) => recordAnswer(tx, found.refund, found.payment, answer));
  return answer.status === 'pending' || answer.isWorthRetrying;
}

type Answer = Omit<ProviderRefund, 'providerId' | 'amount'> & { providerId: string | null };

async function askAbout(provider: PaymentService, refund: RefundRow, payment: PaymentRow): Promise<Answer> {
  if (refund.providerId !== null) return provider.getRefund(refund.providerId);
  const { id: refundId, idempotencyKey, amount } = refund;
  const items = [{ description: payment.description, amount }];
  const receipt = amount === payment.amount ? null : { ...payment.receipt, items };
  try {
    return await provider.refund({
      refundId,
      idempotencyKey,
      providerPaymentId: String(payment.providerId),
      amount,
      paid: payment.amount,
      receipt,
    });
  } catch (error) {
    if (!(error instanceof ProviderRefused)) throw error;
    return { providerId: null, status: 'cancelled', failure: error.message, isWorthRetrying: false, receipt: 'none' };
  }
}

async function recordAnswer(tx: Tx, refund: RefundRow, payment: PaymentRow, answer: Answer): Promise<void> {
  const status = answer.isWorthRetrying ? 'pending' : answer.status === 'cancelled' ? 'failed' : answer.status;
  const afresh = answer.isWorthRetrying && { providerId: null, idempotencyKey: tx.random.uuid() };
  const [isNews] = await tx.db
    .update(refunds)
    .set({ status, providerId: answer.providerId, failure: answer.failure, ...afresh })
    .where(
      and(eq(refunds.id, refund.id), eq(refunds.status, 'pending'), eq(refunds.idempotencyKey, refund.idempotencyKey)),
    )
    .returning({ id: refunds.id });
  if (!isNews || status === 'pending') return;

  const { id: refundId, carrierId, tripId, amount } = refund;
  const confirmed = status === 'succeeded' ? amount : 0;
  await tx.db
    .update(payments)
    .set({ refundedAmount: sql`${payments.refundedAmount} + ${confirmed}`, version: sql`${payments.version} + 1` })
    .where(eq(payments.id, payment.id));
  await closeAttention(tx, 'refund_stuck', refundId);
  tellPayer(tx, refund);
  if (status === 'failed') {
    const facts = { amount, failure: answer.failure };
    return raiseAttention(tx, { kind: 'refund_failed', subjectId: refundId, carrierId, tripId, facts });
  }
  writeLedger(tx, refund, { amount: -amount, tender: 'online', paymentId: payment.id, refundId });
  enqueue(tx, refundConfirmedJob, { refundId });
  watchReceipt(tx, 'refund', refund, answer);
}
