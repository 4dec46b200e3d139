import { z } from 'zod';
import { ById, Done, Id, line, pageOf, paragraphs, queryInt, TimeInput } from '../fields.ts';
import { NewsItem } from '../news.ts';
import { route } from '../route.ts';

export const NewsInput = z.object({
  kind: NewsItem.shape.kind,
  title: line(120),
  body: paragraphs(4000),
  titleEn: line(120).nullable(),
  bodyEn: paragraphs(4000).nullable(),
  photoId: Id.nullable(),
  publishedAt: TimeInput.nullable().describe('Null for now'),
});
export type NewsInput = z.infer<typeof NewsInput>;

export const OfficeNews = NewsItem.omit({ imageUrl: true }).extend({ photoId: Id.nullable() });
export type OfficeNews = z.infer<typeof OfficeNews>;

export const listOfficeNews = route({
  method: 'GET',
  path: '/api/office/news',
  access: 'admin',
  summary: 'News and offers, newest first, with those that are dated ahead',
  query: z.object({ cursor: Id.optional(), limit: queryInt(1, 100).default(20) }),
  reply: pageOf(OfficeNews),
});

export const saveNews = route({
  method: 'PUT',
  path: '/api/office/news/:id',
  access: 'admin',
  summary: 'Add an item under a new id, or change one',
  params: ById,
  body: NewsInput,
  shown: { version: OfficeNews },
  reply: Done,
});

export const deleteNews = route({
  method: 'DELETE',
  path: '/api/office/news/:id',
  access: 'admin',
  summary: 'Delete an item with its picture',
  params: ById,
  reply: Done,
});
