import { taxiRefusals } from '@river-ferry/contract/taxi';
import { chargeOf, mayDispute } from '@river-ferry/domain/taxi';
import { and, eq } from 'drizzle-orm';
import type { Tx } from '../../infra/scope.ts';
import { settleOtherwise } from './money.ts';
import { notifyPassenger } from './notices.ts';
import { lockOrder, lockOwnOrder, saveOrder } from './store.ts';
import { orders } from './tables.ts';

export async function openDispute(tx: Tx, passengerId: string, orderId: string, reason: string): Promise<void> {
  const { order } = await lockOwnOrder(tx, passengerId, 'passenger', orderId);
  if (!mayDispute(order, order.disputeStatus !== null)) throw taxiRefusals.not_disputable();
  const isOwnAndOpen = and(eq(orders.passengerId, passengerId), eq(orders.disputeStatus, 'open'));
  if ((await tx.db.$count(orders, isOwnAndOpen)) > 0) throw taxiRefusals.dispute_open();
  await saveOrder(tx, order, { disputeStatus: 'open', disputeReason: reason, disputedAt: tx.now });
}

/** An administrator's verdict on the charge: `upheld` makes it due again, `waived` drops it and refunds it if paid. */
export async function settleDispute(
  tx: Tx,
  orderId: string,
  verdict: 'upheld' | 'waived',
  answer: string | null,
): Promise<void> {
  const { order: before } = await lockOrder(tx, orderId);
  if (before.disputeStatus !== 'open') throw taxiRefusals.dispute_settled();
  const order = await saveOrder(tx, before, { disputeStatus: verdict, disputeAnswer: answer });
  if (verdict === 'waived' && order.settlement !== 'direct') await settleOtherwise(tx, order, 'waived');
  await notifyPassenger(tx, order, verdict, chargeOf(order));
}
