import { type NotificationSettings, THEMES } from '@river-ferry/contract/accounts';
import { LANGUAGES } from '@river-ferry/contract/fields';
import type { SignInHistory } from '@river-ferry/domain/sign-in';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../infra/database/columns.ts';

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  /** Null once the account is deleted. */
  phone: text().unique(),
  name: text(),
  email: text(),
  role: text({ enum: ['passenger', 'captain'] })
    .notNull()
    .default('passenger'),
  isAdmin: boolean().notNull().default(false),
  theme: text({ enum: THEMES }).notNull().default('system'),
  language: text({ enum: LANGUAGES }).notNull().default('ru'),
  notifications: jsonb().$type<NotificationSettings>().notNull().default({ boarding: true, status: true, offer: true }),
  consentVersion: integer(),
  consentAt: instant(),
  version: integer().notNull().default(1),
  createdAt: instant().notNull(),
});

export type UserRow = typeof users.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    tokenHash: text().notNull().unique(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull(),
    /** Moved on once a day at most. */
    usedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** One row for each number that asked for a code lately, whether or not it has an account. */
export const signIns = pgTable('sign_ins', {
  phone: text().primaryKey(),
  codeHash: text(),
  sentAt: instant().notNull(),
  guessesLeft: integer().notNull().default(0),
  history: jsonb().$type<SignInHistory>().notNull().default({ sentAt: [], wrongAt: [], resendAt: null }),
});
