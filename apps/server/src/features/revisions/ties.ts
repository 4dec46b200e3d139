import { mapLeg, mapStops, mapStretch } from '@river-ferry/domain/stop-map';
import type { Leg } from '@river-ferry/domain/trip';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { insertInto } from '../../infra/database/prepared.ts';
import { groupBy } from '../../infra/groups.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { bookings } from '../bookings/tables.ts';
import { keeps } from '../pier-sales/tables.ts';
import { placeClaims, type Trip } from '../trips/tables.ts';

type Claim = typeof placeClaims.$inferSelect;
type Course = Pick<Trip, 'id' | 'stops'>;

/** What names the stops and places of a voyage that has no tickets. */
export interface Ties {
  /** Places off sale or kept for a crew. */
  places: Claim[];
  /** Of bookings that were returned or never paid. */
  bookedLegs: Leg[];
}

export const NO_TIES: Ties = { places: [], bookedLegs: [] };

const insertClaims = insertInto(placeClaims);

export async function readTies({ db }: Scope, ids: string[]): Promise<Map<string, Ties>> {
  if (ids.length === 0) return new Map();
  const claims = await db
    .select()
    .from(placeClaims)
    .where(and(inArray(placeClaims.tripId, ids), inArray(placeClaims.state, ['blocked', 'kept'])))
    .orderBy(placeClaims.placeId);
  const legs = await db
    .selectDistinct({ tripId: bookings.tripId, from: bookings.fromStop, to: bookings.toStop })
    .from(bookings)
    .where(inArray(bookings.tripId, ids));
  const [places, bookedLegs] = [groupBy(claims, ({ tripId }) => tripId), groupBy(legs, ({ tripId }) => tripId)];
  return new Map(ids.map((id) => [id, { places: places.get(id) ?? [], bookedLegs: bookedLegs.get(id) ?? [] }]));
}

/** A booking names its stops by position for good, so its voyage can't be without them. */
export function outlivesBookings({ bookedLegs }: Ties, before: Course, after: Pick<Course, 'stops'>): boolean {
  const map = mapStops(before.stops, after.stops);
  return bookedLegs.every((leg) => mapLeg(map, leg));
}

/** The places that stay off sale, by their positions among the new stops. */
export function carriedPlaces({ places }: Ties, before: Course, after: Course): Claim[] {
  const map = mapStops(before.stops, after.stops);
  return places.flatMap((claim) => {
    const stretch = mapStretch(map, after.stops.length, { from: claim.fromStop, to: claim.toStop });
    return stretch ? [{ ...claim, tripId: after.id, fromStop: stretch.from, toStop: stretch.to }] : [];
  });
}

export interface Rerouting {
  before: Course;
  /** Under another id when it takes the place of one that its bookings keep. */
  after: Course;
  ties: Ties;
}

/** Renumbers the stops in all that is tied to these locked voyages. */
export async function carryTies(tx: Tx, moves: readonly Rerouting[]): Promise<void> {
  if (moves.length === 0) return;
  const ids = moves.map(({ before }) => before.id);
  await tx.db.delete(placeClaims).where(inArray(placeClaims.tripId, ids));
  await insertClaims(
    tx,
    moves.flatMap(({ ties, before, after }) => carriedPlaces(ties, before, after)),
  );

  const kept = groupBy(await tx.db.select().from(keeps).where(inArray(keeps.tripId, ids)), ({ tripId }) => tripId);
  const rewrites: { id: string; set: Partial<typeof keeps.$inferInsert> }[] = [];
  for (const { before, after, ties } of moves) {
    const map = mapStops(before.stops, after.stops);
    for (const keep of kept.get(before.id) ?? []) {
      const stretch = mapStretch(map, after.stops.length, keep) ?? { state: 'returned' as const };
      rewrites.push({ id: keep.id, set: { ...stretch, ...(after.id !== before.id && { tripId: after.id }) } });
    }
    if (after.id !== before.id || ties.bookedLegs.length === 0) continue;
    const positions = sql`(${sql.param(map.map((position) => position ?? null))}::int[])`;
    await tx.db
      .update(bookings)
      .set({ fromStop: sql`${positions}[from_stop + 1]`, toStop: sql`${positions}[to_stop + 1]` })
      .where(eq(bookings.tripId, before.id));
  }
  // A keep's copy of its voyage must number the stops as the keep does.
  const stops = sql`(select stops::jsonb from trips where trips.id = keeps.trip_id)`;
  for (const alike of groupBy(rewrites, ({ set }) => JSON.stringify(set)).values()) {
    const keepIds = alike.map(({ id }) => id);
    await tx.db.update(keeps).set(alike[0].set).where(inArray(keeps.id, keepIds));
    await tx.db
      .update(keeps)
      .set({ voyage: sql`jsonb_set(voyage::jsonb, '{stops}', ${stops})::json` })
      .where(inArray(keeps.id, keepIds));
  }
}
