import { LINK_KINDS } from '@river-ferry/domain/links';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.ts';

/** One link for a ticket or a ride. Whether it has lapsed is read from the trip, which may yet be delayed. */
export const shareLinks = pgTable(
  'share_links',
  {
    kind: text({ enum: LINK_KINDS }).notNull(),
    subjectId: uuid().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Keyed; a visit is looked up by it. */
    tokenHash: text().notNull().unique(),
    /** Encrypted, so that the owner can send the same link again. */
    sealedToken: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.subjectId] }), index().on(table.userId)],
);
