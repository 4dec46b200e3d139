import { createHash } from 'node:crypto';
import { type Layout, type Place, placesOf } from '@river-ferry/domain/layout';
import { eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Scope, Tx } from '../../infra/scope.ts';
import { layouts } from './tables.ts';

export interface Seating {
  layout: Layout;
  places: readonly Place[];
  hasCabins: boolean;
}

// An id is a hash of its layout, so an entry is never stale.
const seatings = new LRUCache<string, Seating>({
  maxSize: 100_000,
  sizeCalculation: ({ places }) => places.length + 1,
});

export async function saveLayout(tx: Tx, layout: Layout): Promise<string> {
  const id = createHash('sha256').update(JSON.stringify(layout)).digest('base64url').slice(0, 22);
  await tx.db.insert(layouts).values({ id, layout }).onConflictDoNothing();
  return id;
}

export async function readSeating(scope: Scope, layoutId: string): Promise<Seating> {
  const known = seatings.get(layoutId);
  if (known) return known;
  const [row] = await scope.db.select().from(layouts).where(eq(layouts.id, layoutId));
  if (!row) throw new Error(`Layout ${layoutId} is missing`);
  const places = placesOf(row.layout);
  const seating = { layout: row.layout, places, hasCabins: places.some((place) => place.kind === 'cabin') };
  seatings.set(layoutId, seating);
  return seating;
}
