import type { CrewTripSummary } from '@river-ferry/contract/boarding';
import { PASSENGER_LIST_LIFE, RUNS_LATE_BY } from '@river-ferry/domain/boarding';
import { and, asc, desc, eq, exists, gt, inArray, lte, ne, type SQL, sql } from 'drizzle-orm';
import type { Scope } from '../../infra/scope.ts';
import { bookings, tickets } from '../bookings/tables.ts';
import { stopView } from '../trips/index.ts';
import { trips } from '../trips/tables.ts';
import { LONGEST_VOYAGE } from '../voyages/index.ts';
import { crewedBy } from './crew.ts';

const MOST_COMING = 150;
const MOST_PAST = 30;

/** One crew may have a whole timetable, so the list is bounded, and trips with passengers have a share of their own. */
async function chooseTrips(scope: Scope, userId: string): Promise<string[]> {
  const { db, now } = scope;
  const since = now - PASSENGER_LIST_LIFE;
  const isListed = and(crewedBy(scope, userId), gt(trips.arriveAt, since), gt(trips.departAt, since - LONGEST_VOYAGE));
  const take = (where: SQL | undefined, order: SQL, limit: number): Promise<{ id: string }[]> =>
    db.select({ id: trips.id }).from(trips).where(and(isListed, where)).orderBy(order, trips.id).limit(limit);
  const isComing = gt(trips.arriveAt, now - RUNS_LATE_BY);
  const hasPassengers = exists(
    db
      .select({ id: bookings.id })
      .from(bookings)
      .where(and(eq(bookings.tripId, trips.id), inArray(bookings.status, ['paid', 'partly_refunded']))),
  );
  const chosen = await Promise.all([
    take(isComing, asc(trips.departAt), MOST_COMING),
    take(and(isComing, hasPassengers), asc(trips.departAt), MOST_COMING),
    take(lte(trips.arriveAt, now - RUNS_LATE_BY), desc(trips.departAt), MOST_PAST),
  ]);
  return [...new Set(chosen.flat().map(({ id }) => id))];
}

export async function readCrewTrips(scope: Scope, userId: string): Promise<CrewTripSummary[]> {
  const { id, kind, status, vesselName, stops } = trips;
  const rows = await scope.db
    .select({
      id,
      kind,
      status,
      vesselName,
      stops,
      passengers: sql<number>`count(*) filter (where ${tickets.status} = 'valid' or ${tickets.usedAt} is not null)::int`,
      listVersion: sql<number>`(${trips.version} + coalesce(sum(${tickets.version}), 0))::int`,
    })
    .from(trips)
    .leftJoin(bookings, eq(bookings.tripId, trips.id))
    .leftJoin(tickets, and(eq(tickets.bookingId, bookings.id), ne(tickets.status, 'reserved')))
    .where(inArray(trips.id, await chooseTrips(scope, userId)))
    .groupBy(trips.id)
    .orderBy(trips.departAt, trips.id);

  return rows.map(({ stops, ...trip }) => {
    const served = stops.flatMap((stop, index) => (stop.dropped ? [] : [index]));
    const [from, to] = [stopView(stops, served[0] ?? 0), stopView(stops, served.at(-1) ?? stops.length - 1)];
    const { departAt, delayMin } = from;
    return { ...trip, from, to, departAt, arriveAt: to.arriveAt, delayMin, stopsBetween: served.slice(1, -1).length };
  });
}
