import { SEXES } from '@river-ferry/contract/documents';
import { DOCUMENT_TYPES } from '@river-ferry/domain/documents';
import { date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../infra/database/columns.ts';
import { users } from '../accounts/tables.ts';

export const documents = pgTable(
  'documents',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    type: text({ enum: DOCUMENT_TYPES }).notNull(),
    sealedNumber: text().notNull(),
    fullName: text().notNull(),
    birthDate: date().notNull(),
    sex: text({ enum: SEXES }),
    citizenship: text(),
    version: integer().notNull().default(1),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
