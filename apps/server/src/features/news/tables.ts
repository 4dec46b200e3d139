import type { NewsItem } from '@river-ferry/contract/news';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../infra/database/columns.ts';
import { photos } from '../photos/tables.ts';

export const news = pgTable(
  'news',
  {
    id: uuid().primaryKey(),
    kind: text().$type<NewsItem['kind']>().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    titleEn: text(),
    bodyEn: text(),
    photoId: uuid().references(() => photos.id, { onDelete: 'set null' }),
    /** An item dated ahead stays out of the feed until then. */
    publishedAt: instant().notNull(),
  },
  (table) => [index().on(table.publishedAt)],
);
