import type { Instant } from '@river-ferry/domain/time';
import { and, eq, gte, inArray, lte, sql } from 'drizzle-orm';
import { atInstant } from '../../../infra/database/columns.ts';
import type { Scope } from '../../../infra/scope.ts';
import { type Trip, trips } from '../../trips/tables.ts';
import { batchesOf } from '../pace.ts';

/** A carrier's voyages that are under way at some time in a period, a page at a time. */
export async function* voyagesBetween(
  { db }: Scope,
  carrierId: string,
  from: Instant,
  until: Instant,
): AsyncGenerator<Trip[]> {
  const inPeriod = and(eq(trips.carrierId, carrierId), gte(trips.arriveAt, from), lte(trips.departAt, until));
  // Ids first: a voyage delayed between two pages is then neither missed nor seen twice.
  const listed = await db.select({ id: trips.id }).from(trips).where(inPeriod).orderBy(trips.departAt, trips.id);
  for (const ids of batchesOf(listed.map(({ id }) => id))) {
    yield await db.select().from(trips).where(inArray(trips.id, ids)).orderBy(trips.departAt, trips.id);
  }
}

export interface Use {
  /** Tickets that stand, or live holds. */
  hasTickets: boolean;
  /** Those, or places taken off sale: all are tied to the vessel's layout. */
  hasClaims: boolean;
  /** Those, or any booking that there has ever been: all are tied to the list of stops. */
  hasHistory: boolean;
}

export async function readUse({ db, now }: Scope, ids: string[]): Promise<Map<string, Use>> {
  const live = sql`select 1 from place_claims where trip_id = trips.id and coalesce(held_until > ${atInstant(now)}, true)`;
  const rows = await db
    .select({
      id: trips.id,
      hasTickets: sql<boolean>`exists (${live} and state in ('held', 'sold'))`,
      hasClaims: sql<boolean>`exists (${live})`,
      hasHistory: sql<boolean>`exists (select 1 from bookings where trip_id = trips.id) or exists (${live})`,
    })
    .from(trips)
    .where(inArray(trips.id, ids));
  return new Map(rows.map(({ id, ...use }) => [id, use]));
}
