import type { Instant } from '@river-ferry/domain/time';
import { and, eq, gte, lte, sql } from 'drizzle-orm';
import { batchesOf } from '../../../infra/pace.ts';
import type { Scope } from '../../../infra/scope.ts';
import { type Trip, trips } from '../../trips/tables.ts';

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
    yield await db
      .select()
      .from(trips)
      .where(sql`${trips.id} = any(${sql.param(ids)}::uuid[])`)
      .orderBy(trips.departAt, trips.id);
  }
}
