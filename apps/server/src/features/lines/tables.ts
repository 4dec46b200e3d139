import type { LineInput } from '@river-ferry/contract/office/lines';
import { index, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { carriers } from '../carriers/tables.ts';
import { vessels } from '../vessels/tables.ts';

/** The pattern that a season's voyages are made from. Each voyage keeps its own copy and names it in `lineId`. */
export const lines = pgTable(
  'lines',
  {
    id: uuid().primaryKey(),
    carrierId: uuid()
      .notNull()
      .references(() => carriers.id),
    name: text().notNull(),
    vesselId: uuid()
      .notNull()
      .references(() => vessels.id),
    calls: json().$type<LineInput['calls']>().notNull(),
    otherStarts: json().$type<string[]>().notNull(),
    fares: json().$type<LineInput['fares']>().notNull(),
    returnRule: json().$type<LineInput['returnRule']>().notNull(),
    season: json().$type<LineInput['season']>().notNull(),
  },
  (table) => [index().on(table.carrierId)],
);

export type LineRecord = typeof lines.$inferSelect;
