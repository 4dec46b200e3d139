import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';

/** Only the settings that an administrator has changed. */
export const serviceSettings = pgTable('service_settings', { name: text().primaryKey(), value: jsonb().notNull() });
