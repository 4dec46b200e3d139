import { commonRefusals } from '@river-ferry/contract/refusal';
import { changed, topic } from '@river-ferry/contract/topics';
import { pinName } from '@river-ferry/domain/pins';
import { chargeOf, isActive, type OrderStatus, orderStatusAt } from '@river-ferry/domain/taxi';
import type { Instant } from '@river-ferry/domain/time';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../infra/database/database.ts';
import { nestedRows, prepared, type Slots } from '../../infra/database/prepared.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { users } from '../accounts/tables.ts';
import { lockCaptain } from '../captains/index.ts';
import { recordEarning } from '../earnings/index.ts';
import { type PaymentRow, payments, type RefundRow, refunds } from '../payments/tables.ts';
import { type OfferRow, type OrderRow, offers, orders } from './tables.ts';

/** An order with all that belongs to it, from one snapshot. */
export interface OrderRecord {
  order: OrderRow;
  passengerName: string | null;
  offers: OfferRow[];
  payments: PaymentRow[];
  refunds: RefundRow[];
}

/** Whose order it must be. `either` is its passenger or its accepted captain. */
export type Party = 'passenger' | 'captain' | 'either';

const selectRecords = (db: Db, where: SQL | undefined) =>
  db
    .select({
      order: orders,
      passengerName: users.name,
      offers: nestedRows(offers, eq(offers.orderId, orders.id), sql`${offers.number}`),
      payments: nestedRows(payments, eq(payments.subjectId, orders.id), sql`${payments.attempt}`),
      refunds: nestedRows(refunds, eq(refunds.subjectId, orders.id), sql`${refunds.id}`),
    })
    .from(orders)
    .innerJoin(users, eq(users.id, orders.passengerId))
    .where(where);

const findRecord = prepared((db, slot: Slots<{ id: string }>) => selectRecords(db, eq(orders.id, slot.id)));
export const findOrderRow = prepared((db, slot: Slots<{ id: string }>) =>
  db.select().from(orders).where(eq(orders.id, slot.id)),
);
const lockRow = prepared((db, slot: Slots<{ id: string }>) =>
  db.select({ id: orders.id }).from(orders).where(eq(orders.id, slot.id)).for('no key update'),
);

export async function readOrder(scope: Scope, id: string): Promise<OrderRecord> {
  const [record] = await findRecord(scope, { id });
  if (!record) throw commonRefusals.not_found({ what: 'order' });
  return record;
}

/** Newest first, from after the order `cursor`. A phone chooses the ids, so they say nothing of time. */
export async function readOrders(
  scope: Scope,
  where: SQL | undefined,
  limit: number,
  cursor?: string,
): Promise<OrderRecord[]> {
  const isPastCursor = sql`(${orders.createdAt}, ${orders.id}) < (
    select last.created_at, last.id from taxi_orders last where last.id = ${cursor})`;
  return selectRecords(scope.db, and(where, cursor ? isPastCursor : undefined))
    .orderBy(desc(orders.createdAt), desc(orders.id))
    .limit(limit);
}

export function isParty(order: OrderRow, userId: string, party: Party): boolean {
  return (party !== 'captain' && order.passengerId === userId) || (party !== 'passenger' && order.captainId === userId);
}

export async function readOwnOrder(scope: Scope, userId: string, party: Party, id: string): Promise<OrderRecord> {
  const record = await readOrder(scope, id);
  if (!isParty(record.order, userId, party)) throw commonRefusals.not_found({ what: 'order' });
  return record;
}

export async function lockOrder(tx: Tx, id: string): Promise<OrderRecord> {
  const [, record] = await Promise.all([lockRow(tx, { id }), readOrder(tx, id)]);
  return record;
}

/** Locks the order's captain, then the order. Only its passenger gives it a captain, and their commands take turns. */
export async function lockOwnOrder(tx: Tx, userId: string, party: Party, id: string): Promise<OrderRecord> {
  const { order } = await readOwnOrder(tx, userId, party, id);
  if (order.captainId) await lockCaptain(tx, order.captainId);
  return lockOrder(tx, id);
}

export function statusOf({ order, offers: made }: Pick<OrderRecord, 'order' | 'offers'>, now: Instant): OrderStatus {
  const status = orderStatusAt(order, now);
  return status === 'searching' && made.some((offer) => offer.status === 'sent') ? 'offered' : status;
}

export function tellOrder(
  tx: Tx,
  { id, passengerId, captainId }: Pick<OrderRow, 'id' | 'passengerId' | 'captainId'>,
): void {
  const event = changed('order', id);
  tx.publish(topic('taxi_order', id), event);
  tx.publish(topic('user', passengerId), event);
  if (captainId) tx.publish(topic('user', captainId), event);
}

const EARNING_FIELDS = ['status', 'settlement', 'disputeStatus', 'endedAt'] as const;

/** Saves a locked order, and keeps its captain's earnings in step with it. */
export async function saveOrder(
  tx: Tx,
  before: OrderRow,
  changes: Partial<Omit<OrderRow, 'id' | 'version'>>,
): Promise<OrderRow> {
  const written = { ...changes, version: before.version + 1 };
  const order = { ...before, ...written };
  await tx.db.update(orders).set(written).where(eq(orders.id, order.id));
  tellOrder(tx, order);

  const { id, captainId, endedAt, timeZone, commissionPct } = order;
  const hasEarningChanged = EARNING_FIELDS.some((field) => order[field] !== before[field]);
  if (hasEarningChanged && captainId && endedAt !== null && !isActive(order.status) && chargeOf(order) > 0) {
    await recordEarning(tx, {
      ...{ id, captainId, endedAt, timeZone, commissionPct },
      settlement: order.disputeStatus === 'waived' ? 'waived' : order.settlement,
      kind: order.sharedRideId ? 'shared' : 'taxi',
      partOf: order.sharedRideId,
      isFee: order.status === 'cancelled',
      route: { from: pinName(order.pickup), to: pinName(order.dropoff) },
      passengers: order.pax,
      fare: chargeOf(order),
    });
  }
  return order;
}
