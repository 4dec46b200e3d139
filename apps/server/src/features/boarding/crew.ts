import { commonRefusals } from '@river-ferry/contract/refusal';
import { and, eq, or, type SQL, sql } from 'drizzle-orm';
import type { Scope, Tx } from '../../infra/scope.ts';
import { lockTrip } from '../trips/index.ts';
import { type Trip, trips } from '../trips/tables.ts';
import { crew } from '../vessels/tables.ts';

/** The crew of a voyage is its vessel's; of a shared ride, its captain. */
export function crewedBy({ db }: Scope, userId: string): SQL | undefined {
  const vesselIds = db.select({ id: crew.vesselId }).from(crew).where(eq(crew.userId, userId));
  // Beside an `or`, only an array lets the indexes be used; `in` would read every trip.
  return or(eq(trips.captainId, userId), sql`${trips.vesselId} = any(array${vesselIds})`);
}

export async function isCrew(scope: Scope, userId: string, tripId: string): Promise<boolean> {
  return (await scope.db.$count(trips, and(eq(trips.id, tripId), crewedBy(scope, userId)))) > 0;
}

export async function requireCrew(scope: Scope, userId: string, tripId: string): Promise<void> {
  if (!(await isCrew(scope, userId, tripId))) throw commonRefusals.not_found({ what: 'trip' });
}

export async function lockCrewedTrip(tx: Tx, userId: string, tripId: string): Promise<Trip> {
  await requireCrew(tx, userId, tripId);
  return (await lockTrip(tx, tripId)).trip;
}
