import { topic } from '@river-ferry/contract/topics';
import { haveSamePiers } from '@river-ferry/domain/stop-map';
import { inArray } from 'drizzle-orm';
import type { Tx } from '../../infra/scope.ts';
import { changeTrip } from '../bookings/index.ts';
import { createTrips, sailedBy, saveTrips, type TripChanges } from '../trips/index.ts';
import { type Trip, trips } from '../trips/tables.ts';
import type { Vessel } from '../vessels/tables.ts';
import { needsWriting, type VoyageRevision } from './revise.ts';
import { carryTies, type Rerouting } from './ties.ts';

function changesOf(
  { after, changed, sourceKey, isByHand }: VoyageRevision,
  vesselOf: (id: string) => Vessel,
): TripChanges {
  const { stops, fares, returnRule, inherited } = after;
  return {
    ...{ stops, fares, returnRule, sourceKey },
    ...(changed.includes('vesselId') && sailedBy(vesselOf(String(after.vesselId)))),
    ...(!isByHand && { inherited }),
  };
}

/** Without its source key the timetable is free to make that departure again. */
const withdraw = (tx: Tx, trip: Trip): Promise<Trip> => changeTrip(tx, trip, { status: 'cancelled', sourceKey: null });

/**
 * Carries out a batch that `reviseVoyages` made of voyages locked in this transaction.
 * Returns the ids of the voyages that it made in place of others.
 */
export async function applyRevisions(
  tx: Tx,
  revisions: readonly VoyageRevision[],
  vesselOf: (id: string) => Vessel,
): Promise<string[]> {
  const deleted: string[] = [];
  const made: string[] = [];
  const edits: { before: Trip; changes: TripChanges }[] = [];
  const reroutings: Rerouting[] = [];
  for (const revision of revisions) {
    const { before, use, ties, changed } = revision;
    if (revision.fate === 'removed') {
      if (use.hasHistory) await withdraw(tx, before);
      else deleted.push(before.id);
    } else if (needsWriting(revision)) {
      const changes = changesOf(revision, vesselOf);
      const after = { id: revision.isReplaced ? tx.random.uuid() : before.id, stops: revision.after.stops };
      if (revision.isReplaced) {
        await withdraw(tx, before);
        made.push(...(await createTrips(tx, [{ ...before, ...changes, id: after.id }])));
      } else if (use.hasTickets && changed.includes('stops')) await changeTrip(tx, before, changes);
      else edits.push({ before, changes });
      if (use.hasHistory && !haveSamePiers(before.stops, after.stops)) reroutings.push({ before, after, ties });
      if (changed.includes('vesselId')) tx.recheck(topic('trip_crew', before.id));
    }
  }
  if (deleted.length > 0) await tx.db.delete(trips).where(inArray(trips.id, deleted));
  if (edits.length > 0) await saveTrips(tx, edits);
  await carryTies(tx, reroutings);
  return made;
}
