import type { RefusalBody } from '@river-ferry/contract/refusal';
import { index, integer, json, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './database/columns.ts';

/** What the database remembers about itself, such as its mode. */
export const serverFacts = pgTable('server_facts', { name: text().primaryKey(), value: text().notNull() });

export const keys = pgTable('keys', {
  id: text().primaryKey(),
  purpose: text({ enum: ['sealing', 'hashing', 'signing'] }).notNull(),
  /** Encrypted with the master key. */
  wrapped: text().notNull(),
  /** In the future for a signing key that is published but signs nothing yet. */
  usedFrom: instant().notNull(),
});

export const jobs = pgTable(
  'jobs',
  {
    id: uuid().primaryKey(),
    kind: text().notNull(),
    lane: text({ enum: ['money', 'messages'] }).notNull(),
    payload: jsonb().notNull(),
    /** While a job runs, the end of its lease. Null once it has given up. */
    runAt: instant(),
    attempts: integer().notNull().default(0),
    lastError: text(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.lane, table.runAt)],
);

export type Outcome = { result: unknown } | { status: number; refusal: RefusalBody };

/** The first answer to each `clientId`. */
export const answers = pgTable(
  'answers',
  {
    userId: uuid().notNull(),
    clientId: uuid().notNull(),
    fingerprint: text().notNull(),
    outcome: json().$type<Outcome>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.clientId] }), index().using('brin', table.createdAt)],
);

export const quotas = pgTable('quotas', {
  name: text().primaryKey(),
  used: integer().notNull(),
  resetsAt: instant().notNull(),
});
