import {
  PAYMENT_METHODS,
  PAYMENT_STATUSES,
  REFUND_REASONS,
  REFUND_STATUSES,
  TENDERS,
} from '@river-ferry/domain/payments';
import { sql } from 'drizzle-orm';
import { check, index, integer, json, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../infra/database/columns.ts';
import type { NewPayment, Receipt } from '../../providers/payments/payment-service.ts';

/** What money is for and whose it is. These ids have no foreign keys: payments knows nothing of what it pays for. */
const trail = {
  purpose: text({ enum: ['booking', 'order'] }).notNull(),
  subjectId: uuid().notNull(),
  /** Null for a sale at the pier. */
  userId: uuid(),
  tripId: uuid(),
  carrierId: uuid(),
  captainId: uuid(),
};

/** One attempt to pay through the provider. */
export const payments = pgTable(
  'payments',
  {
    id: uuid().primaryKey(),
    ...trail,
    attempt: integer().notNull(),
    method: text({ enum: PAYMENT_METHODS }).notNull(),
    status: text({ enum: PAYMENT_STATUSES }).notNull(),
    amount: integer().notNull(),
    /** Every refund asked for, confirmed or not. */
    promisedBack: integer().notNull().default(0),
    refundedAmount: integer().notNull().default(0),
    /** Kept so that a retry sends the provider the very same request. */
    description: text().notNull(),
    receipt: json().$type<Receipt>().notNull(),
    form: json().$type<Pick<NewPayment, 'returnUrl' | 'language'>>(),
    providerId: text(),
    payUrl: text(),
    failure: text(),
    version: integer().notNull().default(1),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.subjectId),
    check('refunds_within_payment', sql`refunded_amount <= promised_back and promised_back <= amount`),
  ],
);

export type PaymentRow = typeof payments.$inferSelect;
export type Trail = Pick<PaymentRow, keyof typeof trail>;

export const refunds = pgTable(
  'refunds',
  {
    id: uuid().primaryKey(),
    ...trail,
    /** Null for money taken at the pier, which goes back at the window. */
    paymentId: uuid().references(() => payments.id),
    ticketId: uuid(),
    amount: integer().notNull(),
    reason: text({ enum: REFUND_REASONS }).notNull(),
    status: text({ enum: REFUND_STATUSES }).notNull(),
    idempotencyKey: uuid().notNull(),
    providerId: text(),
    failure: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.subjectId),
    index().on(table.providerId),
    index('owed_refunds').on(table.subjectId).where(sql`status = 'owed'`),
    check('refund_is_money', sql`amount > 0`),
  ],
);

export type RefundRow = typeof refunds.$inferSelect;

/** Every kopeck taken (positive) or given back (negative). A trigger keeps it append-only. */
export const ledger = pgTable(
  'ledger',
  {
    id: uuid().primaryKey(),
    at: instant().notNull(),
    amount: integer().notNull(),
    /** `outside` is a refund that the provider refused and staff made by other means. */
    tender: text({ enum: [...TENDERS, 'outside'] }).notNull(),
    ...trail,
    paymentId: uuid(),
    refundId: uuid(),
    /** Who took or paid out the money at the pier. */
    takenBy: uuid(),
    shiftId: uuid(),
  },
  (table) => [
    uniqueIndex().on(table.paymentId).where(sql`refund_id is null`),
    uniqueIndex().on(table.refundId).where(sql`refund_id is not null`),
    index().on(table.carrierId, table.at),
    index().on(table.captainId, table.at).where(sql`captain_id is not null`),
    index().on(table.takenBy, table.at).where(sql`taken_by is not null`),
    index().on(table.subjectId).where(sql`taken_by is not null`),
    index().on(table.shiftId).where(sql`shift_id is not null`),
    check('money_has_a_source', sql`case when tender = 'online' then payment_id else taken_by end is not null`),
  ],
);
