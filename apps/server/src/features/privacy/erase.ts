import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Tx } from '../../infra/scope.ts';
import { answers } from '../../infra/tables.ts';
import { endSessions, updateUser } from '../accounts/index.ts';
import { accountLinks, authenticators, challenges, knownDevices, signIns, users } from '../accounts/tables.ts';
import { attentionItems } from '../attention/tables.ts';
import { bookings } from '../bookings/tables.ts';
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
import { forgetTravellers } from './retention.ts';

/** Bookings, rides, payments and the ledger stay, with their amounts and nothing that names a person. */
export async function eraseAccount(tx: Tx, userId: string): Promise<void> {
  const { db } = tx;
  const ownBookings = db.select({ id: bookings.id }).from(bookings).where(eq(bookings.userId, userId));
  const ownOrders = db.select({ id: orders.id }).from(orders).where(eq(orders.passengerId, userId));

  await endSessions(tx, userId, undefined, 'account_deleted');
  await forgetTravellers(tx, eq(bookings.userId, userId));
  for (const subjects of [ownBookings, ownOrders]) {
    await db
      .update(payments)
      .set({ receipt: sql`jsonb_set(${payments.receipt}::jsonb, '{email}', '""')` })
      .where(inArray(payments.subjectId, subjects));
  }
  await db
    .update(orders)
    .set({ disputeReason: sql`case when dispute_status is not null then '' end`, positions: {} })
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
  const waysIn = [knownDevices, challenges, accountLinks, authenticators];
  for (const table of [documents, notifications, shareLinks, staff, crew, ...waysIn]) {
    await db.delete(table).where(eq(table.userId, userId));
  }
  // Their ids stay, so that a wiped phone's handover can tell what had already arrived.
  await db
    .update(answers)
    .set({ outcome: { result: null } })
    .where(eq(answers.userId, userId));
  await updateUser(tx, userId, {
    phone: null,
    lostPhone: null,
    fixedCodeHash: null,
    name: null,
    email: null,
    isAdmin: false,
  });
}
