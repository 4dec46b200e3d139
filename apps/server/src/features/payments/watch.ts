import { DAY, type Instant } from '@river-ferry/domain/time';
import { eq } from 'drizzle-orm';
import type { App, Job } from '../../infra/feature.ts';
import { deleteJob, enqueue } from '../../infra/jobs/queue.ts';
import type { Tx } from '../../infra/scope.ts';
import { raiseAttention } from '../attention/index.ts';
import { askProvider, nextLook, watchPaymentJob } from './attempts.ts';
import type { Payable } from './payable.ts';
import { advanceRefund } from './refunds.ts';
import { cancelPayment, findPayment, isOverdue } from './settle.ts';
import { type PaymentRow, payments, refunds } from './tables.ts';

/** With a job's back-off, about a quarter of an hour of failures. */
const FAILURES_BEFORE_STAFF = 10;
/** A card's refund takes up to three days. */
const REFUND_OVERDUE_AFTER = 7 * DAY;

/** Asks until the payment ends. One that the provider never ends goes to staff, and stays pending: it may have been paid. */
export async function watchPayment(app: App, payable: Payable, payment: PaymentRow): Promise<Instant | undefined> {
  const isLastLook = isOverdue(payment, app.clock.now());
  const { status } = await askProvider(app, payable, payment).catch((error: unknown) => {
    if (!isLastLook) throw error;
    return payment;
  });
  if (status !== 'pending') return undefined;
  if (!isLastLook) return nextLook(payment.createdAt, app.clock.now());
  await app.transaction(async (tx) => {
    const [locked] = await tx.db.select().from(payments).where(eq(payments.id, payment.id)).for('update');
    if (locked?.status !== 'pending') return;
    const { id, tripId, amount, providerId } = locked;
    await raiseAttention(tx, {
      kind: 'payment_stuck',
      subjectId: id,
      tripId,
      facts: { amount, providerId: providerId ?? id },
    });
  });
  return undefined;
}

/** Staff's word on a payment that never ended: ask the provider once more, or count it as not made. */
export async function settleStuckPayment(tx: Tx, id: string, asksAgain: boolean): Promise<void> {
  const [payment] = await findPayment(tx, { id });
  if (payment?.status !== 'pending') return;
  await deleteJob(tx, { id });
  if (asksAgain) enqueue(tx, watchPaymentJob, { paymentId: id }, { id });
  else await cancelPayment(tx, payment, 'expired_on_confirmation');
}

/** A refund is never given up, since it may have been made. Staff hear that it is late, and are not offered to pay it. */
export async function watchRefund(app: App, id: string, job: Job): Promise<Instant | undefined> {
  const isPending = await advanceRefund(app, { id }).catch(async (error: unknown) => {
    // Again and again, since taking note of the item does not pay the passenger.
    if (job.attempts % FAILURES_BEFORE_STAFF === 0) await reportLateRefund(app, id);
    throw error;
  });
  if (!isPending) return undefined;
  const now = app.clock.now();
  if (now - job.createdAt < REFUND_OVERDUE_AFTER) return nextLook(job.createdAt, now);
  await reportLateRefund(app, id);
  return now + DAY;
}

function reportLateRefund(app: App, id: string): Promise<void> {
  return app.transaction(async (tx) => {
    const [refund] = await tx.db.select().from(refunds).where(eq(refunds.id, id)).for('update');
    if (refund?.status !== 'pending') return;
    await raiseAttention(tx, {
      kind: 'refund_stuck',
      subjectId: id,
      tripId: refund.tripId,
      facts: { amount: refund.amount },
    });
  });
}
