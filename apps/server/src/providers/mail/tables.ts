import { bigserial, json, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../infra/database/columns.ts';
import type { Attachment } from './mailer.ts';

/** The demo's mailbox. */
export const localMail = pgTable('local_mail', {
  id: text().primaryKey(),
  position: bigserial({ mode: 'number' }),
  to: text().notNull(),
  subject: text().notNull(),
  text: text().notNull(),
  html: text().notNull(),
  attachments: json().$type<(Omit<Attachment, 'content'> & { base64: string })[]>().notNull(),
  sentAt: instant().notNull(),
});
