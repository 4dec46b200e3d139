import { listNews, NewsItem } from '@river-ferry/contract/news';
import { NEWS_TOPIC } from '@river-ferry/contract/topics';
import { SECOND } from '@river-ferry/domain/time';
import { defineList } from '../resource.ts';

export const newsResource = defineList({
  name: 'news',
  schema: NewsItem,
  key: (item) => item.id,
  compare: (a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt),
  fetch: async ({ api }) => (await api(listNews)).items,
  topics: () => [NEWS_TOPIC],
  refreshOn: ['news'],
  minInterval: 5 * SECOND,
});
