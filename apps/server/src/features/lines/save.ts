import { type LineInput, lineRefusals, MAX_LINES, type SeasonOutcome } from '@river-ferry/contract/office/lines';
import { voyageRefusals } from '@river-ferry/contract/office/voyages';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { haveSamePiers, mapStops, mapStretch } from '@river-ferry/domain/stop-map';
import { eq } from 'drizzle-orm';
import type { Scope, Tx } from '../../infra/scope.ts';
import { lineKeeps } from '../pier-sales/tables.ts';
import { applyRevisions } from '../revisions/index.ts';
import { createTrips, type NewTrip, readUse, sailedBy } from '../trips/index.ts';
import { trips } from '../trips/tables.ts';
import { lockOwnVessel, readOwnVessel, tellCrews } from '../vessels/index.ts';
import { reviseSeason } from './outcome.ts';
import { type LineEdit, type SeasonPart, selectOutlines } from './plan.ts';
import { type LineRecord, lines } from './tables.ts';

const selectLine = ({ db }: Scope, id: string) => db.select().from(lines).where(eq(lines.id, id));

function ownOrNone(carrierId: string, [line]: LineRecord[]): LineRecord | undefined {
  if (line && line.carrierId !== carrierId) throw commonRefusals.not_found({ what: 'line' });
  return line;
}

function own(carrierId: string, found: LineRecord[]): LineRecord {
  const line = ownOrNone(carrierId, found);
  if (!line) throw commonRefusals.not_found({ what: 'line' });
  return line;
}

export async function readOwnLine(scope: Scope, carrierId: string, id: string): Promise<LineRecord> {
  return own(carrierId, await selectLine(scope, id));
}

async function requireRoom(scope: Scope, { before, vessel }: LineEdit): Promise<void> {
  const isFull = !before && (await scope.db.$count(lines, eq(lines.carrierId, vessel.carrierId))) >= MAX_LINES;
  if (isFull) throw lineRefusals.too_many_lines();
}

function unlessEmpty({ before }: LineEdit, outcome: SeasonOutcome): SeasonOutcome {
  if (!before && outcome.added === 0) throw lineRefusals.season_is_empty();
  return outcome;
}

export async function previewSeason(
  scope: Scope,
  carrierId: string,
  id: string,
  line: LineInput,
): Promise<SeasonOutcome> {
  const vessel = await readOwnVessel(scope, carrierId, line.vesselId);
  const edit = { id, before: ownOrNone(carrierId, await selectLine(scope, id)), line, vessel };
  await requireRoom(scope, edit);
  return unlessEmpty(edit, await reviseSeason(scope, edit, await selectOutlines(scope, id)));
}

export async function lockSeason(tx: Tx, carrierId: string, id: string, line: LineInput): Promise<LineEdit> {
  const vessel = await lockOwnVessel(tx, carrierId, line.vesselId);
  return { id, before: ownOrNone(carrierId, await selectLine(tx, id).for('no key update')), line, vessel };
}

/** Places that the line keeps for a crew stay between the same piers. */
async function carryLineKeeps({ db }: Tx, { id, before, line }: LineEdit): Promise<void> {
  if (!before || haveSamePiers(before.calls, line.calls)) return;
  const map = mapStops(before.calls, line.calls);
  for (const rule of await db.select().from(lineKeeps).where(eq(lineKeeps.lineId, id))) {
    const stretch = mapStretch(map, line.calls.length, rule);
    if (stretch) await db.update(lineKeeps).set(stretch).where(eq(lineKeeps.id, rule.id));
    else await db.delete(lineKeeps).where(eq(lineKeeps.id, rule.id));
  }
}

async function writePart(tx: Tx, { id, line, vessel }: LineEdit, { added, revisions }: SeasonPart): Promise<string[]> {
  const { fares, returnRule } = line;
  const common = { kind: 'voyage', lineId: id, ...sailedBy(vessel), fares, returnRule } as const;
  const drafts = added.map(({ sourceKey, stops }): NewTrip => ({ ...common, sourceKey, stops }));
  return [...(await applyRevisions(tx, revisions, () => vessel)), ...(await createTrips(tx, drafts))];
}

/** It writes as it goes, and a refusal at the end takes it all back. */
export async function saveSeason(tx: Tx, carrierId: string, id: string, line: LineInput): Promise<SeasonOutcome> {
  const edit = await lockSeason(tx, carrierId, id, line);
  const { before, vessel } = edit;
  await requireRoom(tx, edit);
  if (before) await tx.db.update(lines).set(line).where(eq(lines.id, id));
  else await tx.db.insert(lines).values({ ...line, id, carrierId });
  await carryLineKeeps(tx, edit);

  const outlines = await selectOutlines(tx, id).for('no key update');
  const outcome = unlessEmpty(edit, await reviseSeason(tx, edit, outlines, (part) => writePart(tx, edit, part)));
  const other = outcome.clashes[0]?.other;
  if (other) throw voyageRefusals.vessel_busy({ voyageId: other.id, departAt: other.departAt });
  await tellCrews(tx, [...new Set([vessel.id, ...outlines.flatMap(({ vesselId }) => vesselId ?? [])])]);
  return outcome;
}

export async function removeLine(tx: Tx, carrierId: string, id: string): Promise<LineRecord> {
  const line = own(carrierId, await selectLine(tx, id).for('update'));
  const made = await tx.db
    .select({ id: trips.id })
    .from(trips)
    .where(eq(trips.lineId, id))
    .orderBy(trips.id)
    .for('update');
  const uses = await readUse(
    tx,
    made.map((trip) => trip.id),
  );
  if ([...uses.values()].some((use) => use.hasHistory)) throw lineRefusals.line_has_bookings();
  await tx.db.delete(trips).where(eq(trips.lineId, id));
  await tx.db.delete(lines).where(eq(lines.id, id));
  return line;
}
