import { ById } from '@river-ferry/contract/fields';
import { listNews } from '@river-ferry/contract/news';
import { deleteNews, listOfficeNews, saveNews } from '@river-ferry/contract/office/news';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { changed, NEWS_FEED_ID, NEWS_TOPIC } from '@river-ferry/contract/topics';
import { isoUtc } from '@river-ferry/domain/time';
import { and, desc, eq, lte, type SQL, sql } from 'drizzle-orm';
import { lockRow } from '../../infra/database/lock-row.ts';
import type { Feature } from '../../infra/feature.ts';
import { handleRead, handleWrite } from '../../infra/handlers.ts';
import { enqueue, handleJobOnce, jobKind } from '../../infra/jobs/queue.ts';
import { pageFrom } from '../../infra/paging.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { auditAdmin, editedParts } from '../audit/index.ts';
import { deletePhoto, keepPhoto } from '../photos/index.ts';
import { photos } from '../photos/tables.ts';
import { news } from './tables.ts';

export const FEED_LENGTH = 30;

/** Outside `/api`, since an image element sends no token. Only a published item's picture is there. */
const PICTURES = '/news-pictures';

type Item = Omit<typeof news.$inferSelect, 'publishedAt'> & { publishedAt: string };

async function readNews({ db }: Scope, where: SQL | undefined, limit: number): Promise<Item[]> {
  const rows = await db.select().from(news).where(where).orderBy(desc(news.publishedAt), desc(news.id)).limit(limit);
  return rows.map((item) => ({ ...item, publishedAt: isoUtc(item.publishedAt) }));
}

async function readPicture({ db, now }: Scope, id: string): Promise<Uint8Array | undefined> {
  const [picture] = await db
    .select({ jpeg: photos.jpeg })
    .from(news)
    .innerJoin(photos, eq(photos.id, news.photoId))
    .where(and(eq(news.photoId, id), lte(news.publishedAt, now)))
    .limit(1);
  return picture?.jpeg;
}

async function dropIfUnused(tx: Tx, photoId: string | null | undefined): Promise<void> {
  if (photoId && (await tx.db.$count(news, eq(news.photoId, photoId))) === 0) await deletePhoto(tx, photoId);
}

const newsDueJob = jobKind<Record<string, never>>('news.due', 'messages');

async function tellReaders(tx: Tx): Promise<void> {
  tx.publish(NEWS_TOPIC, changed('news'));
}

export const newsFeature: Feature = {
  topics: [{ kind: 'news', mayFollow: async (_scope, _caller, id) => id === NEWS_FEED_ID }],
  jobs: [handleJobOnce(newsDueJob, tellReaders)],
  endpoints: [
    handleRead(listNews, async (scope) => {
      const items = await readNews(scope, lte(news.publishedAt, scope.now), FEED_LENGTH);
      return { items: items.map((item) => ({ ...item, imageUrl: item.photoId && `${PICTURES}/${item.photoId}` })) };
    }),
    handleRead(listOfficeNews, async (scope, { query: { cursor, limit } }) => {
      const isPastCursor = sql`(published_at, id) < (select published_at, id from news where id = ${cursor})`;
      return pageFrom(await readNews(scope, cursor ? isPastCursor : undefined, limit + 1), limit);
    }),
    handleWrite(
      saveNews,
      async (tx, { caller, params: { id }, body }) => {
        const [before] = await tx.db.select().from(news).where(eq(news.id, id)).for('update');
        if (body.photoId) await keepPhoto(tx, body.photoId, 'news');
        const item = { ...body, publishedAt: body.publishedAt ? Date.parse(body.publishedAt) : tx.now };
        await tx.db
          .insert(news)
          .values({ ...item, id })
          .onConflictDoUpdate({ target: news.id, set: item });
        await dropIfUnused(tx, before?.photoId);
        await tellReaders(tx);
        if (item.publishedAt > tx.now) enqueue(tx, newsDueJob, {}, { runAt: item.publishedAt });
        auditAdmin(tx, caller, 'news.save', id, {
          name: body.title,
          publishedAt: isoUtc(item.publishedAt),
          edited: editedParts(before, item),
        });
        return {};
      },
      {
        lock: (tx, { params }) => lockRow(tx, news, params.id),
        async version(tx, { params }) {
          const [item] = await readNews(tx, eq(news.id, params.id), 1);
          if (!item) throw commonRefusals.not_found({ what: 'news' });
          return item;
        },
      },
    ),
    handleWrite(deleteNews, async (tx, { caller, params: { id } }) => {
      const [gone] = await tx.db.delete(news).where(eq(news.id, id)).returning();
      if (!gone) throw commonRefusals.not_found({ what: 'news' });
      await dropIfUnused(tx, gone.photoId);
      await tellReaders(tx);
      auditAdmin(tx, caller, 'news.delete', id, { name: gone.title });
      return {};
    }),
  ],
  mount(server, app) {
    server.get(`${PICTURES}/:id`, async (request, reply) => {
      const id = ById.safeParse(request.params).data?.id;
      const jpeg = id && (await app.read((scope) => readPicture(scope, id)));
      if (!jpeg) throw commonRefusals.not_found({ what: 'picture' });
      return reply.type('image/jpeg').header('cache-control', 'public, max-age=86400').send(Buffer.from(jpeg));
    });
  },
};
