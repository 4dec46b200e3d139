import type { ReplyOf } from '@river-ferry/contract/route';
import type { searchSharedRides } from '@river-ferry/contract/shared-rides';
import { KM_PER_DEGREE, type Point } from '@river-ferry/domain/geo';
import { MATCH_RADIUS_KM, pointsBetween } from '@river-ferry/domain/shared-ride';
import { addDays, type CalendarDate } from '@river-ferry/domain/time';
import { and, eq, gt, gte, inArray, lte, type SQL } from 'drizzle-orm';
import type { Scope } from '../../infra/scope.ts';
import { dateIn, instantIn } from '../../infra/zones.ts';
import { readPierPair } from '../piers/index.ts';
import { trips } from '../trips/tables.ts';
import { isWaitingRide, readRides } from './store.ts';
import { sharedRides } from './tables.ts';
import { journeyOf, showRides } from './view.ts';

function mayPass({ lat, lon }: Point): SQL | undefined {
  const latReach = MATCH_RADIUS_KM / KM_PER_DEGREE;
  const lonReach = latReach / Math.cos((lat * Math.PI) / 180);
  const { south, north, west, east } = sharedRides;
  return and(
    lte(south, lat + latReach),
    gte(north, lat - latReach),
    lte(west, lon + lonReach),
    gte(east, lon - lonReach),
  );
}

export async function findRides(
  scope: Scope,
  { from, to, date }: { from: string; to: string; date: CalendarDate },
): Promise<ReplyOf<typeof searchSharedRides>> {
  const [origin, destination] = await readPierPair(scope, from, to);
  const { timeZone } = origin;
  const isAhead = and(gt(trips.departAt, scope.now), gte(trips.departAt, instantIn(timeZone, date)));
  const candidates = await scope.db
    .select({ id: trips.id, stops: trips.stops, departAt: trips.departAt })
    .from(trips)
    .innerJoin(sharedRides, eq(sharedRides.tripId, trips.id))
    .where(and(isWaitingRide, isAhead, mayPass(origin), mayPass(destination)))
    .orderBy(trips.departAt);
  const matches = candidates.filter(({ stops }) => pointsBetween(stops, origin, destination));
  const dayEnd = instantIn(timeZone, addDays(date, 1));
  const ids = matches.filter(({ departAt }) => departAt < dayEnd).map(({ id }) => id);
  const next = matches.find(({ departAt }) => departAt >= dayEnd);
  const rides = await readRides(scope, inArray(trips.id, ids));
  const journeys = rides.map(({ trip }) => pointsBetween(trip.stops, origin, destination));
  return {
    items: (await showRides(scope, rides)).flatMap((ride, index) => {
      const points = journeys[index];
      return points ? [{ ...ride, journey: journeyOf(points) }] : [];
    }),
    nextDate: next ? dateIn(timeZone, next.departAt) : null,
  };
}
