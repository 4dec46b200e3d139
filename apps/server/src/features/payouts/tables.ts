import { sql } from 'drizzle-orm';
import { check, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { carriers } from '../carriers/tables.ts';
import { payoutColumns } from '../earnings/tables.ts';

/** Transfers of a carrier's online takings, made at the bank and recorded by an administrator. */
export const carrierPayouts = pgTable(
  'carrier_payouts',
  {
    id: uuid().primaryKey(),
    carrierId: uuid()
      .notNull()
      .references(() => carriers.id),
    ...payoutColumns,
  },
  (table) => [index().on(table.carrierId, table.id), check('carrier_payout_is_money', sql`amount <> 0`)],
);
