import type { listOfficeVoyages, OfficeVoyage, VoyageLabel, VoyageRow } from '@river-ferry/contract/office/voyages';
import { commonRefusals } from '@river-ferry/contract/refusal';
import type { ParsedRequestOf, ReplyOf } from '@river-ferry/contract/route';
import { sumOf } from '@river-ferry/domain/money';
import { type ClaimState, type Claims, peakLoad } from '@river-ferry/domain/places';
import { DAY } from '@river-ferry/domain/time';
import { expectedDeparture, type Stop, servedEnds } from '@river-ferry/domain/trip';
import { and, eq, gt, gte, lt, type SQL, sql } from 'drizzle-orm';
import { atInstant } from '../../infra/database/columns.ts';
import type { Scope } from '../../infra/scope.ts';
import { isoIn } from '../../infra/zones.ts';
import { liveClaims, readTrip, readUse, stopView } from '../trips/index.ts';
import { type Trip, trips } from '../trips/tables.ts';
import { readSeating } from '../vessels/index.ts';

/** Beyond this, a voyage that left is taken to have arrived, which lets a query start from an index. */
export const LONGEST_VOYAGE = 30 * DAY;

/** A trip never changes its carrier, so this check still holds under a lock that is taken after it. */
export async function readOwnVoyage(scope: Scope, carrierId: string, id: string): Promise<Trip> {
  const { trip } = await readTrip(scope, id);
  if (trip.carrierId !== carrierId) throw commonRefusals.not_found({ what: 'trip' });
  return trip;
}

export function labelOf({ id = null, stops }: { id?: string | null; stops: readonly Stop[] }): VoyageLabel {
  const [from, to] = servedEnds(stops);
  return { id, from, to, departAt: isoIn(from.timeZone, expectedDeparture(from)) };
}

type Row = VoyageRow & { departAt: number; claims: Claims[] };

/** Voyages with their loads, by departure. */
export async function officeVoyageRows({ db, now }: Scope, where: SQL | undefined, limit: number): Promise<Row[]> {
  const { id, status, lineId, vesselId, vesselName, capacity, notice, stops, departAt } = trips;
  const aboard = sql<number>`(
    select count(*)::int from bookings join tickets on tickets.booking_id = bookings.id
    where bookings.trip_id = trips.id and tickets.used_at is not null)`;
  const rows = await db
    .select({
      id,
      status,
      lineId,
      vesselId,
      vesselName,
      capacity,
      notice,
      stops,
      departAt,
      aboard,
      claims: liveClaims(now),
    })
    .from(trips)
    .where(where)
    .orderBy(departAt, id)
    .limit(limit);
  return rows.map((row) => {
    const claimsOf = (state: ClaimState): Claims[] => row.claims.filter((claims) => claims.state === state);
    const count = (state: ClaimState): number => sumOf(claimsOf(state), ({ placeIds }) => placeIds.length);
    return {
      ...row,
      stops: row.stops.map((_, index) => stopView(row.stops, index)),
      sold: count('sold'),
      held: count('held'),
      peak: peakLoad(claimsOf('sold'), { from: 0, to: row.stops.length - 1 }),
    };
  });
}

type Listing = typeof listOfficeVoyages;

export async function pageOfVoyages(
  scope: Scope,
  carrierId: string,
  { from, to, lineId, vesselId, cursor, limit }: ParsedRequestOf<Listing>['query'],
): Promise<ReplyOf<Listing>> {
  const day = sql`(${trips.departAt} at time zone (${trips.stops} -> 0 ->> 'timeZone'))::date`;
  const [afterTime, afterId] = cursor?.split('_') ?? [];
  // Each test of the pier's day comes with a looser one that an index can serve.
  const conditions = [
    eq(trips.carrierId, carrierId),
    from && and(gte(trips.departAt, Date.parse(from) - DAY), sql`${day} >= ${from}::date`),
    to && and(lt(trips.departAt, Date.parse(to) + 2 * DAY), sql`${day} <= ${to}::date`),
    !from && !to && and(gte(trips.departAt, scope.now - LONGEST_VOYAGE), gt(trips.arriveAt, scope.now)),
    lineId && eq(trips.lineId, lineId),
    vesselId && eq(trips.vesselId, vesselId),
    cursor && gte(trips.departAt, Number(afterTime)),
    cursor && sql`(${trips.departAt}, ${trips.id}) > (${atInstant(Number(afterTime))}, ${afterId}::uuid)`,
  ];
  const rows = await officeVoyageRows(scope, and(...conditions.map((condition) => condition || undefined)), limit + 1);
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: last ? `${last.departAt}_${last.id}` : null };
}

/** A line would only make its voyage again, and bookings keep their voyage for good. */
export async function canDelete(scope: Scope, trip: Trip): Promise<boolean> {
  return trip.lineId === null && !(await readUse(scope, [trip.id])).get(trip.id)?.hasHistory;
}

export async function voyageView(scope: Scope, trip: Trip): Promise<OfficeVoyage> {
  const [row] = await officeVoyageRows(scope, eq(trips.id, trip.id), 1);
  if (!row) throw commonRefusals.not_found({ what: 'trip' });
  const { layout } = await readSeating(scope, trip.layoutId);
  return { ...row, fares: trip.fares, returnRule: trip.returnRule, layout, canDelete: await canDelete(scope, trip) };
}
