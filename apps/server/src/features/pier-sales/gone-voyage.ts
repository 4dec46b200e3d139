import { eq } from 'drizzle-orm';
import type { Tx } from '../../infra/scope.ts';
import { type LockedPlaces, lockPlaces } from '../bookings/index.ts';
import { createTrips } from '../trips/index.ts';
import { type Trip, trips } from '../trips/tables.ts';
import { vessels } from '../vessels/tables.ts';
import type { KeepRow, KeptVoyage } from './tables.ts';

export function copyOf({ vesselId, vesselName, capacity, layoutId, stops, returnRule }: Trip): KeptVoyage {
  return { vesselId, vesselName, capacity, layoutId, stops, returnRule };
}

async function lockIfThere(tx: Tx, id: string): Promise<LockedPlaces | null> {
  const [found] = await tx.db.select({ id: trips.id }).from(trips).where(eq(trips.id, id)).for('no key update');
  return found ? lockPlaces(tx, id) : null;
}

/**
 * The voyage on which to record a sale of kept places up to the stop `to`. If that was deleted or has lost the stop, it
 * is a cancelled copy of what the phone had, under the keep's id, so the cash is counted and its refund is owed.
 */
export async function lockVoyageOfKeep(tx: Tx, keep: KeepRow, to: number): Promise<LockedPlaces | null> {
  const own = await lockIfThere(tx, keep.tripId);
  if (own?.trip.stops[to]) return own;
  const { id, carrierId, voyage } = keep;
  if (!voyage?.stops[to]) return null;
  const copy = await lockIfThere(tx, id);
  if (copy) return copy;
  const hasVessel = voyage.vesselId !== null && (await tx.db.$count(vessels, eq(vessels.id, voyage.vesselId))) > 0;
  const vesselId = hasVessel ? voyage.vesselId : null;
  await createTrips(tx, [{ ...voyage, id, kind: 'voyage', status: 'cancelled', carrierId, vesselId, fares: [] }]);
  return lockPlaces(tx, id);
}
