import { commonRefusals } from '@river-ferry/contract/refusal';
import type { ReplyOf } from '@river-ferry/contract/route';
import type { searchSharedRides } from '@river-ferry/contract/shared-rides';
import { KM_PER_DEGREE, type Point } from '@river-ferry/domain/geo';
import { MATCH_RADIUS_KM, servesJourney } from '@river-ferry/domain/shared-ride';
import { addDays, type CalendarDate } from '@river-ferry/domain/time';
import { and, eq, gt, gte, inArray, lte, type SQL } from 'drizzle-orm';
import type { Scope } from '../../infra/scope.ts';
import { dateIn, instantIn } from '../../infra/zones.ts';
import { piers } from '../piers/tables.ts';
import { trips } from '../trips/tables.ts';
import { isWaitingRide, readRides } from './store.ts';
import { sharedRides } from './tables.ts';
import { showRides } from './view.ts';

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
  const ends = await scope.db
    .select()
    .from(piers)
    .where(inArray(piers.id, [from, to]));
  const [origin, destination] = [from, to].map((id) => ends.find((pier) => pier.id === id));
  if (!origin || !destination) throw commonRefusals.not_found({ what: 'pier' });

  const { timeZone } = origin;
  const isAhead = and(gt(trips.departAt, scope.now), gte(trips.departAt, instantIn(timeZone, date)));
  const candidates = await scope.db
    .select({ id: trips.id, stops: trips.stops, departAt: trips.departAt })
    .from(trips)
    .innerJoin(sharedRides, eq(sharedRides.tripId, trips.id))
    .where(and(isWaitingRide, isAhead, mayPass(origin), mayPass(destination)))
    .orderBy(trips.departAt);
  const matches = candidates.filter(({ stops }) => servesJourney(stops, origin, destination));
  const dayEnd = instantIn(timeZone, addDays(date, 1));
  const ids = matches.filter(({ departAt }) => departAt < dayEnd).map(({ id }) => id);
  const next = matches.find(({ departAt }) => departAt >= dayEnd);
  return {
    items: await showRides(scope, await readRides(scope, inArray(trips.id, ids))),
    nextDate: next ? dateIn(timeZone, next.departAt) : null,
  };
}
