import { listNews } from '@river-ferry/contract/news';
import { isoUtc } from '@river-ferry/domain/time';
import { desc, lte } from 'drizzle-orm';
import type { Feature } from '../../infra/feature.ts';
import { handleRead } from '../../infra/handlers.ts';
import { news } from './tables.ts';

export const FEED_LENGTH = 30;

export const newsFeature: Feature = {
  endpoints: [
    handleRead(listNews, async ({ db, now }) => {
      const rows = await db
        .select()
        .from(news)
        .where(lte(news.publishedAt, now))
        .orderBy(desc(news.publishedAt), desc(news.id))
        .limit(FEED_LENGTH);
      return { items: rows.map((item) => ({ ...item, publishedAt: isoUtc(item.publishedAt) })) };
    }),
  ],
};
