import { DAY, MINUTE } from '@river-ferry/domain/time';
import { enqueue, handleJob, jobKind } from '../../infra/jobs/queue.ts';
import type { Tx } from '../../infra/scope.ts';
import type { Hint, ReceiptState } from '../../providers/payments/payment-service.ts';
import { raiseAttention } from '../attention/index.ts';
import type { Trail } from './tables.ts';

const LOOK_EVERY = 10 * MINUTE;
const PATIENCE = 3 * DAY;

type Subject = Pick<Trail, 'carrierId' | 'tripId'> & { id: string };

const watchReceiptJob = jobKind<Hint & Subject>('receipt.watch', 'money');

/** No callback ever says that a fiscal receipt failed, so one that isn't registered yet is polled. */
export function watchReceipt(
  tx: Tx,
  about: Hint['about'],
  { id, carrierId, tripId }: Subject,
  { providerId, receipt }: { providerId: string | null; receipt: ReceiptState },
): void {
  if (providerId === null || receipt === 'none' || receipt === 'registered') return;
  enqueue(tx, watchReceiptJob, { about, providerId, id, carrierId, tripId }, { runAt: tx.now + LOOK_EVERY });
}

export const receiptWatcher = handleJob(watchReceiptJob, async (app, { about, providerId, id, ...owner }, job) => {
  const { payments } = app.providers;
  const { receipt, amount } = await (about === 'payment'
    ? payments.getStatus(providerId)
    : payments.getRefund(providerId));
  const now = app.clock.now();
  if (receipt === 'pending' && now - job.createdAt < PATIENCE) return now + LOOK_EVERY;
  if (receipt === 'pending' || receipt === 'failed') {
    const facts = { about, providerId, amount };
    await app.transaction((tx) => raiseAttention(tx, { kind: 'receipt_failed', subjectId: id, ...owner, facts }));
  }
  return undefined;
});
