import { APPS } from '@river-ferry/contract/notifications';
import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sessions } from '../accounts/tables.ts';

/** A session is one app on one device, and signing out takes its token along. */
export const pushTokens = pgTable('push_tokens', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  token: text().notNull().unique(),
  app: text({ enum: APPS }).notNull(),
});
