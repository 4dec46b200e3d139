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
    lane: text({ enum: ['money', 'messages', 'sms', 'push', 'mail'] }).notNull(),
    payload: jsonb().notNull(),
    /** While a job runs, the end of its lease. Null once it has given up. */
    runAt: instant(),
    attempts: integer().notNull().default(0),
    lastError: text(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.lane, table.runAt)],
);

/**
 * Each provider has a lane with workers of its own, so that its outage or backlog holds up no other. `messages` calls
 * none: it works out who must be told what.
 */
export type Lane = (typeof jobs.lane.enumValues)[number];

/** `path` names a command's route. An action has none, nor has an answer that 0.1.0 stored. */
export type Outcome = { result: unknown; path?: string } | { status: number; refusal: RefusalBody };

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
