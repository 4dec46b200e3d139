import { z } from 'zod';
import { Id, listOf, Time } from './fields.ts';
import { route } from './route.ts';

export const NewsItem = z.object({
  id: Id,
  kind: z.enum(['news', 'offer']),
  title: z.string(),
  body: z.string(),
  titleEn: z.string().nullable(),
  bodyEn: z.string().nullable(),
  imageUrl: z.string().nullable(),
  publishedAt: Time,
});
export type NewsItem = z.infer<typeof NewsItem>;

export const listNews = route({
  method: 'GET',
  path: '/api/news',
  access: 'user',
  summary: 'News and offers, newest first',
  reply: listOf(NewsItem),
});
