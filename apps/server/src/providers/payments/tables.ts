import { PAYMENT_METHODS, PAYMENT_STATUSES } from '@river-ferry/domain/payments';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../infra/database/columns.ts';

/** The pretend bank's books. */
export const bankPayments = pgTable('bank_payments', {
  /** The idempotency key, which is our payment's id. */
  id: uuid().primaryKey(),
  method: text({ enum: PAYMENT_METHODS }).notNull(),
  amount: integer().notNull(),
  description: text().notNull(),
  returnUrl: text().notNull(),
  status: text({ enum: PAYMENT_STATUSES }).notNull(),
  /** When it succeeds by itself; null while it waits to be told. */
  succeedsAt: instant(),
  createdAt: instant().notNull(),
});

export const bankRefunds = pgTable(
  'bank_refunds',
  {
    id: uuid().primaryKey(),
    paymentId: uuid()
      .notNull()
      .references(() => bankPayments.id),
    amount: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.paymentId)],
);
