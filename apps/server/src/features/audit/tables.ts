import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../infra/database/columns.ts';

export const auditLog = pgTable(
  'audit_log',
  {
    id: uuid().primaryKey(),
    at: instant().notNull(),
    actorId: uuid().notNull(),
    carrierId: uuid(),
    /** `thing.verb`, such as `voyage.cancel`. */
    action: text().notNull(),
    subjectId: uuid(),
    facts: jsonb().$type<object>().notNull(),
  },
  (table) => [index().on(table.carrierId, table.id)],
);
