import { doublePrecision, pgTable, text, uuid } from 'drizzle-orm/pg-core';

export const piers = pgTable('piers', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  nameEn: text().notNull(),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
  timeZone: text().notNull(),
});

export type PierRow = typeof piers.$inferSelect;
