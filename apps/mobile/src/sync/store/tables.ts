import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const settings = sqliteTable('settings', {
  name: text('name').primaryKey(),
  scope: text('scope', { enum: ['device', 'account'] }).notNull(),
  json: text('json').notNull(),
});

/** One saved resource under one set of parameters, such as the passenger list of one trip. */
export const collections = sqliteTable('collections', {
  id: text('id').primaryKey(),
  refreshedAt: integer('refreshed_at'),
  /** The outbox's count of delivered batches when the last refresh began. */
  mark: integer('mark').notNull(),
  expiresAt: integer('expires_at'),
});

export const rows = sqliteTable(
  'rows',
  { collection: text('collection').notNull(), key: text('key').notNull(), json: text('json').notNull() },
  (table) => [primaryKey({ columns: [table.collection, table.key] })],
);

export const outbox = sqliteTable('outbox', {
  seq: integer('seq').primaryKey(),
  userId: text('user_id').notNull(),
  json: text('json').notNull(),
});
