import { isDeepStrictEqual } from 'node:util';
import { type RefitOutcome, type VesselInput, vesselRefusals } from '@river-ferry/contract/office/vessels';
import { MAX_NAMED_VOYAGES } from '@river-ferry/contract/office/voyages';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { placesOf } from '@river-ferry/domain/layout';
import { foldName } from '@river-ferry/domain/look-alikes';
import { peakLoad } from '@river-ferry/domain/places';
import { and, eq, gt, inArray, notInArray, type SQL } from 'drizzle-orm';
import type { Scope, Tx } from '../../infra/scope.ts';
import { liveClaims, saveTrips } from '../trips/index.ts';
import { placeClaims, type Trip, trips } from '../trips/tables.ts';
import { createVessel, lockOwnVessel, readSeating, saveLayout } from '../vessels/index.ts';
import { type Vessel, vessels } from '../vessels/tables.ts';
import { labelOf } from '../voyages/index.ts';

interface Fit {
  trip: Trip;
  /** Sold, held or kept places that the new layout lacks. */
  missingPlaceIds: string[];
  fits: boolean;
}

function isAhead({ now }: Scope, vesselId: string): SQL | undefined {
  return and(eq(trips.vesselId, vesselId), gt(trips.departAt, now), eq(trips.status, 'scheduled'));
}

/** The vessel with this id, or undefined if it is new. Imports find vessels by name, so two can't share one. */
async function findVessel({ db }: Scope, carrierId: string, id: string, name: string): Promise<Vessel | undefined> {
  const [vessel] = await db.select().from(vessels).where(eq(vessels.id, id));
  if (vessel && vessel.carrierId !== carrierId) throw commonRefusals.not_found({ what: 'vessel' });
  if (vessel?.name === name) return vessel;
  const fleet = await db.select().from(vessels).where(eq(vessels.carrierId, carrierId));
  if (fleet.some((other) => other.id !== id && foldName(other.name) === foldName(name)))
    throw vesselRefusals.vessel_name_taken();
  return vessel;
}

async function isRefit(scope: Scope, vessel: Vessel, { layout, capacity }: VesselInput): Promise<boolean> {
  return capacity !== vessel.capacity || !isDeepStrictEqual(layout, (await readSeating(scope, vessel.layoutId)).layout);
}

async function fitsOf(scope: Scope, vesselId: string, { layout, capacity }: VesselInput): Promise<Fit[]> {
  const placeIds = new Set(placesOf(layout).map((place) => place.placeId));
  const rows = await scope.db
    .select({ trip: trips, claims: liveClaims(scope.now) })
    .from(trips)
    .where(isAhead(scope, vesselId))
    .orderBy(trips.departAt);
  return rows.map(({ trip, claims }) => {
    const taken = claims
      .filter(({ state }) => state !== 'blocked')
      .flatMap((claim) => claim.placeIds.flatMap((id) => id ?? []));
    const missingPlaceIds = [...new Set(taken)].filter((id) => !placeIds.has(id)).sort();
    const fits = missingPlaceIds.length === 0 && peakLoad(claims, { from: 0, to: trip.stops.length - 1 }) <= capacity;
    return { trip, missingPlaceIds, fits };
  });
}

function outcomeOf(all: readonly Fit[]): RefitOutcome {
  const kept = all.filter(({ fits }) => !fits);
  return {
    updated: all.length - kept.length,
    keptCount: kept.length,
    kept: kept.slice(0, MAX_NAMED_VOYAGES).map(({ trip, missingPlaceIds }) => ({ ...labelOf(trip), missingPlaceIds })),
  };
}

export async function previewRefit(
  scope: Scope,
  carrierId: string,
  id: string,
  input: VesselInput,
): Promise<RefitOutcome> {
  const vessel = await findVessel(scope, carrierId, id, input.name);
  return outcomeOf(vessel && (await isRefit(scope, vessel, input)) ? await fitsOf(scope, id, input) : []);
}

async function lockVoyagesAhead(tx: Tx, vesselId: string): Promise<void> {
  await tx.db.select({ id: trips.id }).from(trips).where(isAhead(tx, vesselId)).orderBy(trips.id).for('no key update');
}

/** Holds still all that `previewRefit` reads. */
export async function lockRefit(tx: Tx, carrierId: string, id: string, input: VesselInput): Promise<void> {
  if (!(await findVessel(tx, carrierId, id, input.name))) return;
  if (await isRefit(tx, await lockOwnVessel(tx, carrierId, id), input)) await lockVoyagesAhead(tx, id);
}

/** Future voyages take the new layout only where every taken place is still in it. */
export async function refit(tx: Tx, carrierId: string, id: string, input: VesselInput): Promise<RefitOutcome> {
  if (!(await findVessel(tx, carrierId, id, input.name))) {
    await createVessel(tx, { ...input, id, carrierId });
    return outcomeOf([]);
  }
  const vessel = await lockOwnVessel(tx, carrierId, id);
  const { name, regNumber, capacity, layout } = input;
  const changesRoom = await isRefit(tx, vessel, input);
  const layoutId = changesRoom ? await saveLayout(tx, layout) : vessel.layoutId;
  await tx.db.update(vessels).set({ name, regNumber, capacity, layoutId }).where(eq(vessels.id, id));
  if (!changesRoom && name === vessel.name) return outcomeOf([]);

  // The claims are read in a later statement, which sees every sale that these locks waited for.
  await lockVoyagesAhead(tx, id);
  const all = await fitsOf(tx, id, input);
  const placeIds = placesOf(layout).map((place) => place.placeId);
  const refitted = new Set(all.filter(({ fits }) => changesRoom && fits).map(({ trip }) => trip.id));
  await saveTrips(
    tx,
    all.map(({ trip }) => ({
      before: trip,
      changes: { vesselName: name, ...(refitted.has(trip.id) && { layoutId, capacity }) },
    })),
  );
  const isGone = and(eq(placeClaims.state, 'blocked'), notInArray(placeClaims.placeId, placeIds));
  await tx.db.delete(placeClaims).where(and(inArray(placeClaims.tripId, [...refitted]), isGone));
  return outcomeOf(changesRoom ? all : []);
}
