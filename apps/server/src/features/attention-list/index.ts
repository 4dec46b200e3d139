import {
  type AttentionItem,
  attentionRefusals,
  listAttention,
  settleAttention,
} from '@river-ferry/contract/office/today';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { needsNote, type Remedy, remediesFor } from '@river-ferry/domain/attention';
import { isoUtc } from '@river-ferry/domain/time';
import { and, eq, gt, isNull, or, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Call, Caller, Feature } from '../../infra/feature.ts';
import { handleCommand, handleRead } from '../../infra/handlers.ts';
import { deleteJob, runJobNow } from '../../infra/jobs/queue.ts';
import { pageFrom } from '../../infra/paging.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { isoIn } from '../../infra/zones.ts';
import { users } from '../accounts/tables.ts';
import { attentionItems as items } from '../attention/tables.ts';
import { auditAdmin } from '../audit/index.ts';
import { bookings } from '../bookings/tables.ts';
import { leaveCancelled } from '../cancelled-rides/index.ts';
import { retryRefund, settleRefundOutside, settleStuckPayment } from '../payments/index.ts';
import { payments, refunds } from '../payments/tables.ts';
import { orders } from '../taxi/tables.ts';
import { trips } from '../trips/tables.ts';
import { labelOf } from '../voyages/index.ts';

function ownedBy({ isAdmin, staff }: Caller): SQL {
  const where = or(
    isAdmin ? isNull(items.carrierId) : undefined,
    staff?.role === 'operator' ? eq(items.carrierId, staff.carrierId) : undefined,
  );
  if (!where) throw commonRefusals.forbidden();
  return where;
}

const fact = (name: string): SQL => sql`(${items.facts} ->> ${name}::text)::uuid`;

function withPierTimes(facts: Record<string, unknown>, timeZone: string): Record<string, unknown> {
  const local = (time: unknown): string | undefined =>
    typeof time === 'string' ? isoIn(timeZone, Date.parse(time)) : undefined;
  return { ...facts, scannedAt: local(facts.scannedAt), againAt: local(facts.againAt) };
}

async function readOpenItems(scope: Scope, where: SQL | undefined, limit: number): Promise<AttentionItem[]> {
  const sender = alias(users, 'sender');
  const bookingOrOrder = sql`coalesce(
    ${refunds.subjectId}, ${payments.subjectId}, ${fact('bookingId')}, ${fact('about')}, ${items.subjectId})`;
  const rows = await scope.db
    .select({
      item: items,
      stops: trips.stops,
      bookingId: bookings.id,
      passengerPhone: users.phone,
      senderPhone: sender.phone,
    })
    .from(items)
    .leftJoin(trips, eq(trips.id, items.tripId))
    .leftJoin(refunds, eq(refunds.id, items.subjectId))
    .leftJoin(payments, eq(payments.id, items.subjectId))
    // The subject of an action that failed is an id of the sender's choosing, which may be anything.
    .leftJoin(bookings, and(eq(bookings.id, bookingOrOrder), eq(bookings.tripId, items.tripId)))
    .leftJoin(orders, and(eq(orders.id, bookingOrOrder), isNull(items.carrierId)))
    .leftJoin(users, eq(users.id, sql`coalesce(${bookings.userId}, ${orders.passengerId})`))
    .leftJoin(sender, eq(sender.id, sql`coalesce(${fact('userId')}, ${fact('captainId')})`))
    .where(and(isNull(items.settledAt), where))
    .orderBy(items.id)
    .limit(limit);
  return rows.map(({ item, stops, bookingId, ...phones }) => ({
    ...item,
    ...phones,
    facts: withPierTimes(item.facts, stops?.[0]?.timeZone ?? 'UTC'),
    createdAt: isoUtc(item.createdAt),
    voyage: stops && labelOf({ id: item.carrierId && item.tripId, stops }),
    bookingId: item.carrierId && bookingId,
    sent: item.sealed && scope.keyring.open(item.sealed),
  }));
}

async function apply(tx: Tx, caller: Caller, item: typeof items.$inferSelect, remedy: Remedy): Promise<void> {
  const { kind, subjectId: id } = item;
  if (kind === 'mail_gave_up') await (remedy === 'retry' ? runJobNow(tx, id) : deleteJob(tx, { id }));
  if (kind === 'started_after_cancel') await leaveCancelled(tx, id);
  if (kind === 'payment_stuck') await settleStuckPayment(tx, id, remedy === 'retry');
  if (kind === 'refund_failed')
    await (remedy === 'retry' ? retryRefund(tx, id) : settleRefundOutside(tx, id, caller.userId));
}

async function settle(tx: Tx, { caller, params, body: { remedy, note } }: Call<typeof settleAttention>): Promise<void> {
  const isIt = and(eq(items.id, params.id), ownedBy(caller));
  const [item] = await tx.db.select().from(items).where(isIt).for('update');
  if (!item) throw commonRefusals.not_found({ what: 'item' });
  if (item.settledAt !== null) throw attentionRefusals.already_settled();
  if (!remediesFor(item.kind).includes(remedy)) throw attentionRefusals.wrong_remedy();
  if (note === '' && needsNote(item.kind, remedy)) throw attentionRefusals.note_required();
  await tx.db.update(items).set({ settledAt: tx.now, settledBy: caller.userId, note, sealed: null }).where(isIt);
  await apply(tx, caller, item, remedy);
  const facts = { kind: item.kind, amount: Number(item.facts.amount) || undefined, note };
  auditAdmin(tx, caller, `attention.${remedy}`, item.id, facts, item.carrierId);
}

export const attentionListFeature: Feature = {
  endpoints: [
    handleRead(listAttention, async (scope, { caller, query: { cursor, limit } }) => {
      const where = and(ownedBy(caller), cursor ? gt(items.id, cursor) : undefined);
      return pageFrom(await readOpenItems(scope, where, limit + 1), limit);
    }),
    handleCommand(settleAttention, async (tx, call) => {
      await settle(tx, call);
      return {};
    }),
  ],
};
