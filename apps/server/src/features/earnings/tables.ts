import type { EarnedRide } from '@river-ferry/contract/earnings';
import { RIDE_KINDS } from '@river-ferry/domain/captain';
import { SETTLEMENTS } from '@river-ferry/domain/taxi';
import { sql } from 'drizzle-orm';
import { bigint, boolean, check, index, integer, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../infra/database/columns.ts';
import { users } from '../accounts/tables.ts';
import { captains } from '../captains/tables.ts';

/** What each finished ride, or cancellation fee, brought its captain. Rewritten when its money changes. */
export const earnings = pgTable(
  'earnings',
  {
    /** The order's or the trip's. */
    id: uuid().notNull(),
    captainId: uuid()
      .notNull()
      .references(() => captains.id),
    kind: text({ enum: RIDE_KINDS }).notNull(),
    /** The shared ride of which this is one party's fare, billed as an order. Its parts count as one ride. */
    partOf: uuid(),
    isFee: boolean().notNull(),
    route: json().$type<Pick<EarnedRide, 'from' | 'to'>>().notNull(),
    passengers: integer().notNull(),
    endedAt: instant().notNull(),
    timeZone: text().notNull(),
    gross: integer().notNull(),
    commission: integer().notNull(),
    settlement: text({ enum: SETTLEMENTS }),
  },
  (table) => [primaryKey({ columns: [table.id, table.kind] }), index().on(table.captainId, table.endedAt, table.id)],
);

export type EarningRow = typeof earnings.$inferSelect;

/** A transfer made outside the service's provider, as an administrator records it. */
export const payoutColumns = {
  /** Negative when it was the service that was paid. */
  amount: bigint({ mode: 'number' }).notNull(),
  note: text().notNull(),
  recordedBy: uuid()
    .notNull()
    .references(() => users.id),
  at: instant().notNull(),
};

export const payouts = pgTable(
  'captain_payouts',
  {
    id: uuid().primaryKey(),
    captainId: uuid()
      .notNull()
      .references(() => captains.id),
    ...payoutColumns,
  },
  (table) => [index().on(table.captainId, table.at), check('captain_payout_is_money', sql`amount <> 0`)],
);
