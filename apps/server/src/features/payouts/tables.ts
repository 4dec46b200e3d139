import { sql } from 'drizzle-orm';
import { bigint, check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../infra/database/columns.ts';
import { users } from '../accounts/tables.ts';
import { carriers } from '../carriers/tables.ts';

/** Transfers of a carrier's online takings, made at the bank and recorded by an administrator. */
export const carrierPayouts = pgTable(
  'carrier_payouts',
  {
    id: uuid().primaryKey(),
    carrierId: uuid()
      .notNull()
      .references(() => carriers.id),
    /** Negative when the carrier paid the service. */
    amount: bigint({ mode: 'number' }).notNull(),
    note: text().notNull(),
    recordedBy: uuid()
      .notNull()
      .references(() => users.id),
    at: instant().notNull(),
  },
  (table) => [index().on(table.carrierId, table.id), check('carrier_payout_is_money', sql`amount <> 0`)],
);
