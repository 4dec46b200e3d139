import { createOrder, type Order } from '@river-ferry/contract/taxi';
import { isActive, type OrderStatus, orderStatusAt } from '@river-ferry/domain/taxi';
import type { Instant } from '@river-ferry/domain/time';
import type { OutboxItem } from '../../sync/outbox-item.ts';
import { isProvisional } from '../../sync/resources/orders.ts';

/** An order's status, or before it has one: `queued` to go out, or `held` for the passenger's word. */
export type Stage = OrderStatus | 'queued' | 'held';

export interface Standing {
  order: Order;
  stage: Stage;
}

export function creationOf(orderId: string, outbox: readonly OutboxItem[]): OutboxItem | undefined {
  return outbox.find(({ action, subject }) => action === createOrder.name && subject === orderId);
}

export function stageOf(order: Order, outbox: readonly OutboxItem[], now: Instant): Stage {
  if (!isProvisional(order))
    return orderStatusAt({ status: order.status, expiresAt: Date.parse(order.expiresAt) }, now);
  const delivery = order.status === 'searching' && creationOf(order.id, outbox)?.state;
  return delivery === 'queued' || delivery === 'held' ? delivery : order.status;
}

export function isCurrent({ stage }: Standing): boolean {
  return stage === 'queued' || stage === 'held' || isActive(stage);
}

/** It must be paid or disputed before the next order. */
export function isOwed(standing: Standing): boolean {
  const { due, dispute } = standing.order;
  return !isCurrent(standing) && due > 0 && dispute?.status !== 'open';
}
