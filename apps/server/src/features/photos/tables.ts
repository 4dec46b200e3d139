import { PHOTO_PURPOSES } from '@river-ferry/contract/photos';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant } from '../../infra/database/columns.ts';
import { users } from '../accounts/tables.ts';

export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    purpose: text({ enum: PHOTO_PURPOSES }).notNull(),
    jpeg: bytes().notNull(),
    /** False until a boat or a news item shows it. */
    isUsed: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId), index().on(table.createdAt).where(sql`not is_used`)],
);

export type PhotoRow = typeof photos.$inferSelect;
