import { DAY } from '@river-ferry/domain/time';
import { and, eq, gt, notBetween } from 'drizzle-orm';
import { groupBy } from '../../../infra/groups.ts';
import type { Scope } from '../../../infra/scope.ts';
import { isSpokenFor } from '../../revisions/index.ts';
import { readUse } from '../../trips/index.ts';
import { type Trip, trips } from '../../trips/tables.ts';
import { itemAt, startOf, type Timetable } from '../timetable.ts';
import { type Draft, sourceOf } from './draft.ts';
import {
  asTimetabled,
  Matching,
  overlaps,
  routeOf,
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
  /** Voyages of an earlier edition in whose place this one has others. */
  dropped: Trip[];
  /** Imported voyages in the file's days that it merely leaves out, as a file of weekdays does the weekends. */
  missing: Trip[];
  /** An earlier edition's voyages on other days. */
  beyond: Trip[];
}

/** A file corrects an import's vessel if it has this many of its departures for each one in which they differ. */
const ALIKE_PER_DIFFERENT = 3;

const vesselsOf = ({ drafts }: Reading): Set<string | null> => new Set(drafts.map(({ vessel }) => vessel.vesselId));
const importOf = (trip: Trip): string | null => trip.importId;
const comingOf = ({ unmatched }: Matching, { now }: Scope): Draft[] =>
  unmatched.filter(({ voyage }) => startOf(voyage) > now);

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
 * The voyages of an earlier edition that were mistyped: on their route the file has one new row for each that it lacks.
 * It has not just moved on if those rows fall among the earlier days, or if no such voyage borders on its own days.
 */
function mistypedOf(lacking: Trip[], earlier: Trip[], added: Draft[], { drafts, timetable }: Reading): Trip[] {
  const { from, until } = timetable.period;
  const times = [...earlier, ...lacking].map(({ departAt }) => departAt).sort((a, b) => a - b);
  const isAmongEarlier = ({ voyage }: Draft): boolean =>
    startOf(voyage) > itemAt(times, 0) && startOf(voyage) < itemAt(times, -1);
  const starts = drafts.map(({ voyage }) => startOf(voyage)).sort((a, b) => a - b);
  const widestGap = starts.reduce(
    (widest, start, index) => Math.max(widest, start - (starts[index - 1] ?? start)),
    DAY,
  );
  function borders({ departAt }: Trip): boolean {
    const distance = Math.max(from - departAt, departAt - until);
    return distance >= 0 && distance <= widestGap;
  }

  const addedOn = groupBy(added, routeOf);
  return [...groupBy(lacking, (trip) => asTimetabled(trip).piers)].flatMap(([route, gone]) => {
    const rows = addedOn.get(route) ?? [];
    return rows.length === gone.length && (rows.every(isAmongEarlier) || !gone.some(borders)) ? gone : [];
  });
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
  // A file that repeats nothing may be another boat's, which shares some of the departures.
  await matching.pairBy(sameButVessel, (trip) => isImported.has(trip));
  const added = comingOf(matching, scope).length;
  for (const [id, earlier] of groupBy(imported, importOf)) {
    const count = earlier.filter((trip) => !matching.left.has(trip)).length;
    if (id === null || count === 0 || related.has(id)) continue;
    const unlisted = earlier.filter((trip) => matching.left.has(trip) && isOpen(trip));
    const lacking = unlisted.length + (await readBeyond(scope, reading, id, count)).length;
    if (Math.max(lacking, added) * ALIKE_PER_DIFFERENT <= count) related.add(id);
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
  const { matches, left } = matching;
  const added = comingOf(matching, scope);

  const vessels = new Set([...vesselsOf(reading), ...[...matches.values()].map((trip) => asTimetabled(trip).vesselId)]);
  const routes = new Set(drafts.map(routeOf));
  function speaksFor(trip: Trip, isOtherFile: boolean): boolean {
    if (timetable.kind === 'gtfs') return true;
    const { vesselId, piers } = asTimetabled(trip);
    return vessels.has(vesselId) && (!isOtherFile || routes.has(piers));
  }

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
    const mistyped = new Set(isEdition ? mistypedOf([...unlisted, ...beyond], earlier, added, reading) : []);
    // A file that repeats the way there says nothing of the way back, which came in a file of its own.
    const isOtherFile = repeated === 0 && matches.size > 0;
    for (const trip of unlisted) {
      if (mistyped.has(trip)) found.dropped.push(trip);
      else if (speaksFor(trip, isOtherFile)) found.missing.push(trip);
    }
    if (!isEdition) continue;
    found.importId ??= id;
    for (const trip of beyond) found[mistyped.has(trip) ? 'dropped' : 'beyond'].push(trip);
  }
  return found;
}
