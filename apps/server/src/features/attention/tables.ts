import type { AttentionKind } from '@river-ferry/domain/attention';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../infra/database/columns.ts';

/** What the server can't settle by itself and a person must. */
export const attentionItems = pgTable(
  'attention_items',
  {
    id: uuid().primaryKey(),
    kind: text().$type<AttentionKind>().notNull(),
    /** The row that it is about; which table depends on the kind. */
    subjectId: uuid().notNull(),
    /** Null for what only an administrator can settle. */
    carrierId: uuid(),
    tripId: uuid(),
    facts: jsonb().$type<Record<string, unknown>>().notNull().default({}),
    /** Encrypted detail that may hold personal data. */
    sealed: text(),
    createdAt: instant().notNull(),
    settledAt: instant(),
    settledBy: uuid(),
    note: text(),
  },
  (table) => [
    uniqueIndex().on(table.kind, table.subjectId).where(sql`settled_at is null`),
    index().on(table.carrierId, table.createdAt),
  ],
);
