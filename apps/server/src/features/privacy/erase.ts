import { topic } from '@river-ferry/contract/topics';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Tx } from '../../infra/scope.ts';
import { answers } from '../../infra/tables.ts';
import { updateUser } from '../accounts/index.ts';
import { sessions, signIns, users } from '../accounts/tables.ts';
import { attentionItems } from '../attention/tables.ts';
import { personNamed } from '../bookings/index.ts';
import { bookings, tickets } from '../bookings/tables.ts';
import { boatPositions, captains } from '../captains/tables.ts';
import { staff } from '../carriers/tables.ts';
import { messages } from '../chat/tables.ts';
import { documents } from '../documents/tables.ts';
import { shareLinks } from '../links/tables.ts';
import { notifications } from '../notifications/tables.ts';
import { payments } from '../payments/tables.ts';
import { photos } from '../photos/tables.ts';
import { voidOffersOf } from '../taxi/index.ts';
import { offers, orders } from '../taxi/tables.ts';
import { crew } from '../vessels/tables.ts';

/** Bookings, rides, payments and the ledger stay, with their amounts and nothing that names a person. */
export async function eraseAccount(tx: Tx, userId: string): Promise<void> {
  const { db } = tx;
  const ownBookings = db.select({ id: bookings.id }).from(bookings).where(eq(bookings.userId, userId));
  const ownOrders = db.select({ id: orders.id }).from(orders).where(eq(orders.passengerId, userId));

  await db
    .update(tickets)
    .set({ ...personNamed(null), phone: null, version: sql`${tickets.version} + 1` })
    .where(inArray(tickets.bookingId, ownBookings));
  for (const subjects of [ownBookings, ownOrders]) {
    await db
      .update(payments)
      .set({ receipt: sql`jsonb_set(${payments.receipt}::jsonb, '{email}', '""')` })
      .where(inArray(payments.subjectId, subjects));
  }
  await db
    .update(orders)
    .set({ disputeReason: sql`case when dispute_status is not null then '' end` })
    .where(eq(orders.passengerId, userId));
  await db.delete(messages).where(eq(messages.senderId, userId));

  await db
    .update(captains)
    .set({ status: 'blocked', statusNote: null, online: false, regNumber: '', sealedLicence: tx.keyring.seal('') })
    .where(eq(captains.id, userId));
  await voidOffersOf(tx, userId);
  // The stored answer to accepting an offer shows every bidder's card.
  const bidFor = db
    .select({ id: orders.passengerId })
    .from(orders)
    .innerJoin(offers, eq(offers.orderId, orders.id))
    .where(eq(offers.captainId, userId));
  await db
    .delete(answers)
    .where(and(inArray(answers.userId, bidFor), sql`strpos(${answers.outcome}::text, ${userId}) > 0`));
  await db.update(orders).set({ positions: {} }).where(eq(orders.captainId, userId));
  await db.delete(boatPositions).where(eq(boatPositions.captainId, userId));
  await db.delete(photos).where(and(eq(photos.ownerId, userId), eq(photos.purpose, 'boat')));

  await db
    .update(attentionItems)
    .set({ sealed: null })
    .where(and(eq(attentionItems.kind, 'action_failed'), sql`${attentionItems.facts} ->> 'userId' = ${userId}`));
  await db
    .delete(signIns)
    .where(inArray(signIns.phone, db.select({ phone: users.phone }).from(users).where(eq(users.id, userId))));
  for (const table of [documents, notifications, answers, sessions, shareLinks, staff, crew]) {
    await db.delete(table).where(eq(table.userId, userId));
  }
  await updateUser(tx, userId, { phone: null, name: null, email: null, isAdmin: false });
  tx.recheck(topic('user', userId));
}
