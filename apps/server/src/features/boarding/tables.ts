import { VERDICTS } from '@river-ferry/domain/boarding';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../infra/database/columns.ts';
import { users } from '../accounts/tables.ts';
import { trips } from '../trips/tables.ts';

/** Every scan, whatever its verdict. */
export const scans = pgTable(
  'scans',
  {
    id: uuid().primaryKey(),
    tripId: uuid()
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    /** Null for a text that is no ticket code. The text itself is not kept: it could be anything. */
    code: text(),
    ticketId: uuid(),
    stop: integer(),
    verdict: text({ enum: VERDICTS }).notNull(),
    /** Somebody went aboard on it. */
    boarded: boolean().notNull(),
    reason: text(),
    scannedBy: uuid()
      .notNull()
      .references(() => users.id),
    /** Tells one person's phones apart. */
    sessionId: uuid(),
    /** By the phone. */
    scannedAt: instant().notNull(),
    receivedAt: instant().notNull(),
    undoneAt: instant(),
    undoneBy: uuid(),
  },
  (table) => [index().on(table.tripId, table.ticketId)],
);

export type ScanRow = typeof scans.$inferSelect;
