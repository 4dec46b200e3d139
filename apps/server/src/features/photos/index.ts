import { urlOf } from '@river-ferry/contract/client';
import { getPhoto, uploadPhoto } from '@river-ferry/contract/photos';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { DAY, HOUR } from '@river-ferry/domain/time';
import { and, eq, lte, not } from 'drizzle-orm';
import type { App, Caller, Feature } from '../../infra/feature.ts';
import { handle, handleRead } from '../../infra/handlers.ts';
import { requireQuota } from '../../infra/quota.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { cleanPhoto } from './clean.ts';
import { type PhotoRow, photos } from './tables.ts';

export const MAX_UPLOADS_PER_DAY = 50;

/** A tie between a passenger and a captain that lets the first see the second's boat. */
export type BoatViewer = (scope: Scope, passengerId: string, captainId: string) => Promise<boolean>;

function photoUrl(id: string): string {
  return urlOf(getPhoto, { params: { id } });
}

/** Puts an upload to use, which keeps it from being dropped. With `ownerId`, it must be that person's. */
export async function keepPhoto(tx: Tx, id: string, purpose: PhotoRow['purpose'], ownerId?: string): Promise<void> {
  const [kept] = await tx.db
    .update(photos)
    .set({ isUsed: true })
    .where(and(eq(photos.id, id), eq(photos.purpose, purpose), ownerId ? eq(photos.ownerId, ownerId) : undefined))
    .returning({ id: photos.id });
  if (!kept) throw commonRefusals.not_found({ what: 'photo' });
}

export async function deletePhoto(tx: Tx, id: string): Promise<void> {
  await tx.db.delete(photos).where(eq(photos.id, id));
}

async function store(app: App, caller: Caller, purpose: PhotoRow['purpose'], upload: Uint8Array): Promise<string> {
  if (purpose === 'news' && !caller.isAdmin) throw commonRefusals.forbidden();
  await app.read((scope) => requireQuota(scope, `photos of ${caller.userId}`, MAX_UPLOADS_PER_DAY, DAY));
  const jpeg = await cleanPhoto(upload);
  const id = app.random.uuid();
  await app.read(async ({ db, now }) =>
    db.insert(photos).values({ id, ownerId: caller.userId, purpose, jpeg, createdAt: now }),
  );
  return id;
}

async function dropUnused({ db, now }: Scope): Promise<void> {
  await db.delete(photos).where(and(not(photos.isUsed), lte(photos.createdAt, now - DAY)));
}

export function photosFeature(boatViewers: readonly BoatViewer[]): Feature {
  async function maySee(scope: Scope, caller: Caller, photo: PhotoRow): Promise<boolean> {
    if (caller.isAdmin || photo.ownerId === caller.userId) return true;
    if (!photo.isUsed) return false;
    if (photo.purpose === 'news') return true;
    const ties = await Promise.all(boatViewers.map((isTied) => isTied(scope, caller.userId, photo.ownerId)));
    return ties.includes(true);
  }

  return {
    endpoints: [
      handle(uploadPhoto, async (app, { caller, query, body }) => {
        const id = await store(app, caller, query.purpose, body);
        return { id, url: photoUrl(id) };
      }),
      handleRead(getPhoto, async (scope, { caller, params }) => {
        const [photo] = await scope.db.select().from(photos).where(eq(photos.id, params.id));
        if (!photo || !(await maySee(scope, caller, photo))) throw commonRefusals.not_found({ what: 'photo' });
        return { contentType: 'image/jpeg', bytes: photo.jpeg };
      }),
    ],
    chores: [{ name: 'drop unused photos', every: HOUR, run: (app) => app.read(dropUnused) }],
  };
}
