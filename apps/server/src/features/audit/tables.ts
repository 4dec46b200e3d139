import type { AuditAction, AuditFacts } from '@river-ferry/contract/office/audit';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../infra/database/columns.ts';

/** People and things go in by id and are named when the log is read, so an erased account leaves no name in it. */
export interface LoggedFacts extends AuditFacts {
  userId?: string;
  vesselId?: string;
  lineId?: string;
  tripId?: string;
  /** Positions among the voyage's stops. */
  stop?: number;
  from?: number;
  to?: number;
}

export const auditLog = pgTable(
  'audit_log',
  {
    id: uuid().primaryKey(),
    at: instant().notNull(),
    /** Null for the command line. */
    actorId: uuid(),
    carrierId: uuid(),
    action: text().$type<AuditAction>().notNull(),
    subjectId: uuid(),
    facts: jsonb().$type<LoggedFacts>().notNull(),
  },
  (table) => [index().on(table.carrierId, table.id)],
);
