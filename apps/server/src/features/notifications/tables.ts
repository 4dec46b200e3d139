import { APPS, NOTIFICATION_TYPES } from '@river-ferry/contract/notifications';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../infra/database/columns.ts';
import { users } from '../accounts/tables.ts';

/** A row lives until a phone has shown it, or for an hour. */
export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    type: text({ enum: NOTIFICATION_TYPES }).notNull(),
    refId: uuid().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    app: text({ enum: APPS }).notNull(),
    path: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.createdAt)],
);

export type NotificationRow = typeof notifications.$inferSelect;
