import { STAFF_ROLES } from '@river-ferry/contract/accounts';
import { DEFAULT_TRAVELLER_RULES } from '@river-ferry/domain/fares';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../infra/database/columns.ts';
import { users } from '../accounts/tables.ts';

export const carriers = pgTable('carriers', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  /** Its reports count days in it. */
  timeZone: text().notNull().default('Europe/Moscow'),
  supportPhone: text(),
  childUnderAge: integer().notNull().default(DEFAULT_TRAVELLER_RULES.childUnderAge),
  lapChildMaxAge: integer().notNull().default(DEFAULT_TRAVELLER_RULES.lapChildMaxAge),
  aloneFromAge: integer().notNull().default(DEFAULT_TRAVELLER_RULES.aloneFromAge),
  needsSexAndCitizenship: boolean().notNull().default(DEFAULT_TRAVELLER_RULES.needsSexAndCitizenship),
  concessionText: text().notNull().default(''),
  concessionTextEn: text().notNull().default(''),
  /** For fiscal receipts, in the provider's numbering, where 1 is "no VAT". */
  vatCode: integer().notNull().default(1),
  createdAt: instant().notNull(),
});

export type Carrier = typeof carriers.$inferSelect;

/** A person works for one carrier at most. */
export const staff = pgTable(
  'staff',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    carrierId: uuid()
      .notNull()
      .references(() => carriers.id),
    role: text({ enum: STAFF_ROLES }).notNull(),
  },
  (table) => [index().on(table.carrierId)],
);
