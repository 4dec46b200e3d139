import { KEEP_STATES } from '@river-ferry/domain/pier-sales';
import { sql } from 'drizzle-orm';
import { index, integer, json, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../infra/database/columns.ts';
import { users } from '../accounts/tables.ts';
import { carriers } from '../carriers/tables.ts';
import { lines } from '../lines/tables.ts';
import type { Trip } from '../trips/tables.ts';

const seller = {
  carrierId: uuid()
    .notNull()
    .references(() => carriers.id),
  userId: uuid()
    .notNull()
    .references(() => users.id),
};

/** One person's money from their first sale until it is counted. Its totals are the ledger's rows that name it. */
export const shifts = pgTable(
  'shifts',
  {
    id: uuid().primaryKey(),
    ...seller,
    kind: text({ enum: ['window', 'aboard'] }).notNull(),
    openedAt: instant().notNull(),
    closedAt: instant(),
    closedBy: uuid(),
    countedCash: integer(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.carrierId, table.kind).where(sql`closed_at is null`),
    index().on(table.carrierId, table.id),
  ],
);

export type ShiftRow = typeof shifts.$inferSelect;

const wish = {
  ...seller,
  from: integer('from_stop').notNull(),
  to: integer('to_stop').notNull(),
  count: integer().notNull(),
};

/** Makes a keep on each voyage of a line. */
export const lineKeeps = pgTable('line_keeps', {
  id: uuid().primaryKey(),
  lineId: uuid()
    .notNull()
    .references(() => lines.id, { onDelete: 'cascade' }),
  ...wish,
});

export type LineKeepRow = typeof lineKeeps.$inferSelect;

export type KeptVoyage = Pick<Trip, 'vesselId' | 'vesselName' | 'capacity' | 'layoutId' | 'stops' | 'returnRule'>;

/** Places for one crew phone. The unsold ones are the `kept` claims that have this id for their booking's. */
export const keeps = pgTable(
  'keeps',
  {
    id: uuid().primaryKey(),
    /** No foreign key: a sale that was queued under this keep must be heard even if the voyage is gone. */
    tripId: uuid().notNull(),
    lineKeepId: uuid().references(() => lineKeeps.id, { onDelete: 'set null' }),
    ...wish,
    state: text({ enum: KEEP_STATES }).notNull(),
    /** Null until a phone has collected it. */
    phoneId: uuid(),
    /** As the phone got it, for a sale that arrives after the voyage is gone. */
    voyage: json().$type<KeptVoyage>(),
  },
  (table) => [
    index().on(table.tripId),
    index().on(table.userId, table.state),
    uniqueIndex().on(table.lineKeepId, table.tripId),
  ],
);

export type KeepRow = typeof keeps.$inferSelect;
