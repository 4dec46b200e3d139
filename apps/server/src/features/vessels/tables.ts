import type { Layout } from '@river-ferry/domain/layout';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../infra/database/columns.ts';
import { users } from '../accounts/tables.ts';
import { carriers } from '../carriers/tables.ts';

/** Named by their content and never changed, so editing a vessel can't pull a place from under a ticket. */
export const layouts = pgTable('layouts', {
  id: text().primaryKey(),
  layout: jsonb().$type<Layout>().notNull(),
});

/** A carrier's vessels. */
export const vessels = pgTable(
  'vessels',
  {
    id: uuid().primaryKey(),
    carrierId: uuid()
      .notNull()
      .references(() => carriers.id),
    name: text().notNull(),
    regNumber: text().notNull().default(''),
    /** People aboard, lap children included. */
    capacity: integer().notNull(),
    layoutId: text()
      .notNull()
      .references(() => layouts.id),
    /** Stands for a whole route of an imported feed, so it may be in two places at once. */
    isFromFeed: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.carrierId)],
);

export type Vessel = typeof vessels.$inferSelect;

/** The crew of a voyage is its vessel's. */
export const crew = pgTable(
  'crew',
  {
    vesselId: uuid()
      .notNull()
      .references(() => vessels.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [primaryKey({ columns: [table.vesselId, table.userId] }), index().on(table.userId)],
);
