import { setImmediate } from 'node:timers/promises';
import type { ImportProgress } from '@river-ferry/contract/office/imports';
import type { Layout } from '@river-ferry/domain/layout';
import { USUAL_RETURN_RULE } from '@river-ferry/domain/returns';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { batchesOf } from '../../../infra/pace.ts';
import type { Tx } from '../../../infra/scope.ts';
import { piers } from '../../piers/tables.ts';
import { applyRevisions } from '../../revisions/index.ts';
import { createTrips, type NewTrip, sailedBy } from '../../trips/index.ts';
import { trips } from '../../trips/tables.ts';
import { createVessel, tellCrews } from '../../vessels/index.ts';
import { type Vessel, vessels } from '../../vessels/tables.ts';
import type { Timetable } from '../timetable.ts';
import { faresOf, savedKey, stopsOf } from './draft.ts';
import { type Entry, type ImportTerms, type Plan, planImport } from './plan.ts';
import { type Review, review, touchedBy } from './review.ts';

const IMPORT_LOCK = 7_401_002;

/** Locks the voyages that the plan writes to, and tells whether all are still as it saw them. */
async function lockTouched(tx: Tx, plan: Plan): Promise<boolean> {
  const seen = new Map(touchedBy(plan).map(({ id, version }) => [id, version]));
  let unchanged = 0;
  for (const ids of batchesOf([...seen.keys()].sort())) {
    const query = tx.db.select({ id: trips.id, version: trips.version }).from(trips).where(inArray(trips.id, ids));
    const locked = await query.orderBy(trips.id).for('no key update');
    unchanged += locked.filter(({ id, version }) => seen.get(id) === version).length;
  }
  return unchanged === seen.size;
}

/** Plans under locks, so that a ticket sold since the preview still protects its voyage. */
export async function planLocked(tx: Tx, timetable: Timetable, terms: ImportTerms): Promise<[Plan, Review]> {
  // Piers are shared by all carriers, so imports take turns.
  await tx.db.execute(sql`select pg_advisory_xact_lock(${IMPORT_LOCK})`);
  const real = and(eq(vessels.carrierId, terms.carrierId), eq(vessels.isFromFeed, false));
  await tx.db.select({ id: vessels.id }).from(vessels).where(real).orderBy(vessels.id).for('no key update');
  for (;;) {
    const plan = await planImport(tx, timetable, terms);
    if (await lockTouched(tx, plan)) return [plan, await review(tx, plan)];
  }
}

function known<T>(value: T | undefined, what: string): T {
  if (value === undefined) throw new Error(`An import cannot be saved without ${what}`);
  return value;
}

function newTrip(entry: Entry, id: string, importId: string, vessel: Vessel): NewTrip {
  return {
    id,
    kind: 'voyage',
    ...sailedBy(vessel),
    importId,
    sourceKey: savedKey(entry.voyage.sourceKey, id),
    stops: stopsOf(entry),
    fares: faresOf(entry, known(entry.prices, 'fares')),
    returnRule: entry.returnRule ?? USUAL_RETURN_RULE,
  };
}

export interface Saving {
  /** For the vessels that a feed brings. */
  layout?: Layout;
  onProgress?(progress: ImportProgress): void;
}

/** Carries out a plan that `planLocked` made in this transaction and that has no problems. */
export async function applyPlan(
  tx: Tx,
  plan: Plan,
  { revisions }: Review,
  { layout, onProgress }: Saving,
): Promise<void> {
  const { carrierId } = plan.terms;
  for (const batch of batchesOf(plan.newPiers)) await tx.db.insert(piers).values(batch);
  const fleet = new Map(plan.vessels.map((vessel) => [vessel.id, vessel]));
  for (const { id, name } of plan.newVessels) {
    fleet.set(id, await createVessel(tx, { id, name, carrierId, layout: known(layout, 'a layout'), isFromFeed: true }));
  }
  const vesselOf = (id: string): Vessel => known(fleet.get(id), 'its vessels');

  const added = plan.entries.filter(({ change }) => change === 'new');
  const progress = { done: 0, total: added.length + revisions.length };
  async function inBatches<T>(items: T[], write: (batch: T[]) => Promise<unknown>): Promise<void> {
    for (const batch of batchesOf(items)) {
      await write(batch);
      progress.done += batch.length;
      onProgress?.({ ...progress });
      // The embedded database answers without ever letting the event loop turn.
      await setImmediate();
    }
  }

  await inBatches(revisions, (batch) => applyRevisions(tx, batch, vesselOf));
  const importId = plan.importId ?? tx.random.uuid();
  await inBatches(added, (batch) =>
    createTrips(
      tx,
      batch.map((entry) => newTrip(entry, tx.random.uuid(), importId, vesselOf(entry.vessel.vesselId))),
    ),
  );
  await tellCrews(tx, [...fleet.keys()]);
}
