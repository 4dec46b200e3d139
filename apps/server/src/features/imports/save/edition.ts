import { DAY } from '@river-ferry/domain/time';
import { and, eq, gt, notBetween } from 'drizzle-orm';
import { groupBy } from '../../../infra/groups.ts';
import type { Scope } from '../../../infra/scope.ts';
import { isSpokenFor } from '../../revisions/index.ts';
import { readUse } from '../../trips/index.ts';
import { type Trip, trips } from '../../trips/tables.ts';
import { startOf, type Timetable } from '../timetable.ts';
import { type Draft, sourceOf } from './draft.ts';
import {
  asTimetabled,
  Matching,
  overlaps,
  sameButPiers,
  sameButVessel,
  sameDay,
  sameDayButVessel,
  sharesPier,
} from './match.ts';

export interface Reading {
  timetable: Timetable;
  drafts: readonly Draft[];
  carrierId: string;
  changeSold?: boolean;
  removeMissing?: boolean;
  addOnly?: boolean;
}

/** How a file stands to what earlier files brought. */
export interface Recognition {
  matches: Map<Draft, Trip>;
  /** The earlier import that the file is a new edition of; the one that it repeats most, if there are several. */
  importId?: string;
  /** Voyages of an earlier edition that this one has done away with. */
  dropped: Trip[];
  /** Imported voyages in the file's days that it does not list, though nothing shows that it speaks for them. */
  missing: Trip[];
  /** An earlier edition's voyages on other days. */
  beyond: Trip[];
}

const vesselsOf = ({ drafts }: Reading): Set<string | null> => new Set(drafts.map(({ vessel }) => vessel.vesselId));
const importOf = (trip: Trip): string | null => trip.importId;

/** Up to `limit` of an import's voyages that are still to sail, outside a spreadsheet's days. */
function readBeyond({ db, now }: Scope, { timetable, carrierId }: Reading, id: string, limit: number): Promise<Trip[]> {
  // A feed is read through a window, so its other days are simply unread.
  if (timetable.kind === 'gtfs') return Promise.resolve([]);
  const { from, until } = timetable.period;
  const isAhead = and(eq(trips.status, 'scheduled'), gt(trips.departAt, now));
  return db
    .select()
    .from(trips)
    .where(
      and(eq(trips.carrierId, carrierId), eq(trips.importId, id), isAhead, notBetween(trips.departAt, from, until - 1)),
    )
    .orderBy(trips.departAt, trips.id)
    .limit(limit);
}

/**
 * Voyages outside the file's days were mistyped, and not merely left to an earlier file, when new rows take their
 * place and the file has not just moved on: a new row falls among the earlier edition's days, or they lie further
 * from the file than any of its days from the next.
 */
function areStrays(beyond: Trip[], earlier: Trip[], added: Draft[], { drafts, timetable }: Reading): boolean {
  if (beyond.length > added.length) return false;
  const times = [...earlier, ...beyond].map(({ departAt }) => departAt).sort((a, b) => a - b);
  if (added.some(({ voyage }) => startOf(voyage) > Number(times[0]) && startOf(voyage) < Number(times.at(-1))))
    return true;
  const starts = drafts.map(({ voyage }) => startOf(voyage)).sort((a, b) => a - b);
  const widestGap = starts.reduce(
    (widest, start, index) => Math.max(widest, start - (starts[index - 1] ?? start)),
    DAY,
  );
  const { from, until } = timetable.period;
  return beyond.every(({ departAt }) => Math.max(from - departAt, departAt - until) > widestGap);
}

/** Pairs the voyages whose vessel, pier or time of day the file corrects. */
async function pairCorrected(
  scope: Scope,
  reading: Reading,
  matching: Matching,
  imported: Trip[],
  isOpen: (trip: Trip) => boolean,
): Promise<void> {
  const related = new Set([...matching.matches.values()].map(importOf));
  const isImported = new Set(imported);
  // A file that repeats nothing may be another boat's. It corrects the vessel if it has most of an import's voyages.
  await matching.pairBy(sameButVessel, (trip) => isImported.has(trip));
  for (const [id, earlier] of groupBy(imported, importOf)) {
    const count = earlier.filter((trip) => !matching.left.has(trip)).length;
    if (id === null || count === 0 || related.has(id)) continue;
    const unlisted = earlier.filter((trip) => matching.left.has(trip) && isOpen(trip));
    if (unlisted.length + (await readBeyond(scope, reading, id, count + 1)).length <= count) related.add(id);
    else matching.release((trip) => trip.importId === id);
  }

  const mayHaveMoved = (trip: Trip): boolean => isOpen(trip) && related.has(trip.importId);
  await matching.pairBy(sameButPiers, mayHaveMoved, sharesPier);
  // One that would be removed for lack of a row had better take a new row's time.
  const isAtStake = (trip: Trip): boolean => mayHaveMoved(trip) || (isOpen(trip) && reading.removeMissing === true);
  const undecided = matching.unmatched.length > 0 && !reading.changeSold ? [...matching.left].filter(isAtStake) : [];
  const uses = await readUse(
    scope,
    undecided.map(({ id }) => id),
  );
  // One that has to stay takes a new time from another only where its vessel could not sail at both.
  const isSold = (trip: Trip): boolean => isSpokenFor(uses.get(trip.id));
  await matching.pairBy(sameDay, isSold, overlaps);
  await matching.pairMoved((trip) => isAtStake(trip) && !isSold(trip), scope.now);
  await matching.pairMoved((trip) => mayHaveMoved(trip) && isSold(trip), scope.now);
  await matching.pairBy(sameDay, isOpen, overlaps);
  const vessels = vesselsOf(reading);
  await matching.pairBy(
    sameDayButVessel,
    mayHaveMoved,
    (draft, trip) => overlaps(draft, trip) || vessels.has(trip.vesselId),
  );
}

/** `saved` are the carrier's voyages around the file's days. */
export async function recognise(scope: Scope, reading: Reading, saved: Trip[]): Promise<Recognition> {
  const { drafts, timetable } = reading;
  const { from, until } = timetable.period;
  const sources = new Set(drafts.map(({ voyage }) => sourceOf(voyage.sourceKey)));
  const imported = saved.filter((trip) => trip.importId !== null && sources.has(sourceOf(trip.sourceKey)));
  const open = new Set(
    imported.filter(
      ({ status, departAt }) => status === 'scheduled' && departAt > Math.max(scope.now, from - 1) && departAt < until,
    ),
  );

  const matching = new Matching(drafts, saved);
  await matching.pairRepeated();
  if (!reading.addOnly) await pairCorrected(scope, reading, matching, imported, (trip) => open.has(trip));
  const { matches, left, unmatched: added } = matching;

  const vessels = vesselsOf(reading);
  const routes = new Set(drafts.map(({ piers }) => piers.map((pier) => pier.pierId).join()));
  const hasItsVessel = (trip: Trip): boolean => vessels.has(asTimetabled(trip).vesselId);
  // A feed's route is its vessel. A file that leaves out a whole route does not speak for it.
  const hasItsRoute = (trip: Trip): boolean =>
    timetable.kind === 'gtfs' ? hasItsVessel(trip) : routes.has(asTimetabled(trip).piers);

  const matched = new Set([...matches.values()].map(({ id }) => id));
  const isUnmatched = ({ id }: Trip): boolean => !matched.has(id);
  const found: Recognition = { matches, dropped: [], missing: [], beyond: [] };
  const byImport = [...groupBy(imported, importOf)]
    .map(([id, earlier]) => ({ id: String(id), earlier, repeated: earlier.filter((trip) => !left.has(trip)).length }))
    .sort((a, b) => b.repeated - a.repeated);
  for (const { id, earlier, repeated } of byImport) {
    const unlisted = earlier.filter((trip) => left.has(trip) && open.has(trip));
    const mayBeEdition = !reading.addOnly && repeated > 0;
    const beyond = mayBeEdition ? (await readBeyond(scope, reading, id, 2 * repeated + 1)).filter(isUnmatched) : [];
    // A new edition has most of the earlier one, or half of it and something in place of the rest.
    const lacking = unlisted.length + beyond.length;
    const isEdition = mayBeEdition && (repeated > lacking || (repeated === lacking && added.length > 0));
    for (const trip of unlisted) {
      if (isEdition && hasItsRoute(trip)) found.dropped.push(trip);
      else if (timetable.kind === 'gtfs' || hasItsVessel(trip)) found.missing.push(trip);
    }
    if (!isEdition) continue;
    found.importId ??= id;
    const areTypos = beyond.every(hasItsRoute) && areStrays(beyond, earlier, added, reading);
    for (const trip of beyond) found[areTypos ? 'dropped' : 'beyond'].push(trip);
  }
  return found;
}
