import { taxiRefusals } from '@river-ferry/contract/taxi';
import { chargeOf, mayDispute } from '@river-ferry/domain/taxi';
import type { Instant } from '@river-ferry/domain/time';
import { and, eq } from 'drizzle-orm';
import type { Tx } from '../../infra/scope.ts';
import { afterStatuses } from './moments.ts';
import { settleOtherwise } from './money.ts';
import { notifyBoth, notifyCaptain } from './notices.ts';
import { lockOrder, lockOwnOrder, saveOrder } from './store.ts';
import { orders } from './tables.ts';

export async function openDispute(
  tx: Tx,
  passengerId: string,
  { orderId, reason }: { orderId: string; reason: string },
  actedAt: Instant,
): Promise<void> {
  const { order } = await lockOwnOrder(tx, passengerId, 'passenger', orderId);
  if (!mayDispute(order, order.disputeStatus !== null)) throw taxiRefusals.not_disputable();
  const isOwnAndOpen = and(eq(orders.passengerId, passengerId), eq(orders.disputeStatus, 'open'));
  if ((await tx.db.$count(orders, isOwnAndOpen)) > 0) throw taxiRefusals.dispute_open();
  const disputedAt = afterStatuses(order, actedAt, tx.now);
  await saveOrder(tx, order, { disputeStatus: 'open', disputeReason: reason, disputedAt });
  await notifyCaptain(tx, order, 'disputed', chargeOf(order));
}

/**
 * An administrator's verdict on the charge: `upheld` makes it due again, `waived` drops it and refunds it if paid.
 * What the captain took by hand, the captain is told to give back.
 */
export async function settleDispute(
  tx: Tx,
  orderId: string,
  verdict: 'upheld' | 'waived',
  answer: string | null,
): Promise<void> {
  const { order: before } = await lockOrder(tx, orderId);
  if (before.disputeStatus !== 'open') throw taxiRefusals.dispute_settled();
  const order = await saveOrder(tx, before, { disputeStatus: verdict, disputeAnswer: answer });
  const isDirect = order.settlement === 'direct';
  if (verdict === 'waived' && !isDirect) await settleOtherwise(tx, order, 'waived', tx.now);
  await notifyBoth(tx, order, verdict === 'waived' && isDirect ? 'waived_direct' : verdict);
}
