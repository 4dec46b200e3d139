import { type LineInput, lineRefusals, MAX_LINES } from '@river-ferry/contract/office/lines';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { DAY } from '@river-ferry/domain/time';
import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Scope, Tx } from '../../infra/scope.ts';
import { changeTrip } from '../bookings/index.ts';
import { createTrips, readUse, saveTrips } from '../trips/index.ts';
import { type Trip, trips } from '../trips/tables.ts';
import { lockOwnVessel, readOwnVessel, tellCrews } from '../vessels/index.ts';
import { vesselBusy } from '../voyages/index.ts';
import { type LineEdit, planSeason, type SeasonPlan } from './plan.ts';
import { type LineRecord, lines } from './tables.ts';

const selectLine = ({ db }: Scope, id: string) => db.select().from(lines).where(eq(lines.id, id));

/** Today's voyages count even when they have left, so that none is made twice. */
const selectMade = ({ db, now }: Scope, lineId: string) =>
  db
    .select()
    .from(trips)
    .where(and(eq(trips.lineId, lineId), gt(trips.departAt, now - 3 * DAY)))
    .orderBy(trips.id);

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

async function checkedPlan(scope: Scope, edit: LineEdit): Promise<SeasonPlan> {
  const plan = await planSeason(scope, edit);
  if (edit.before) return plan;
  if (plan.added.length === 0) throw lineRefusals.season_is_empty();
  const count = await scope.db.$count(lines, eq(lines.carrierId, edit.vessel.carrierId));
  if (count >= MAX_LINES) throw lineRefusals.too_many_lines();
  return plan;
}

export async function previewSeason(scope: Scope, carrierId: string, id: string, line: LineInput): Promise<SeasonPlan> {
  const vessel = await readOwnVessel(scope, carrierId, line.vesselId);
  const before = ownOrNone(carrierId, await selectLine(scope, id));
  return checkedPlan(scope, { id, before, line, vessel, made: await selectMade(scope, id) });
}

export async function lockSeason(tx: Tx, carrierId: string, id: string, line: LineInput): Promise<LineEdit> {
  const vessel = await lockOwnVessel(tx, carrierId, line.vesselId);
  const before = ownOrNone(carrierId, await selectLine(tx, id).for('no key update'));
  return { id, before, line, vessel, made: await selectMade(tx, id).for('no key update') };
}

export async function saveSeason(tx: Tx, carrierId: string, id: string, line: LineInput): Promise<SeasonPlan> {
  const edit = await lockSeason(tx, carrierId, id, line);
  const { before, vessel } = edit;
  const plan = await checkedPlan(tx, edit);
  if (plan.clashes[0]) throw vesselBusy(plan.clashes[0].other);

  if (before) await tx.db.update(lines).set(line).where(eq(lines.id, id));
  else await tx.db.insert(lines).values({ ...line, id, carrierId });
  await deleteTrips(
    tx,
    plan.removed.filter(({ hasHistory }) => !hasHistory).map(({ trip }) => trip),
  );
  for (const { trip } of plan.removed.filter(({ hasHistory }) => hasHistory)) {
    await changeTrip(tx, trip, { status: 'cancelled', sourceKey: null });
  }
  await saveTrips(
    tx,
    plan.changed.map(({ trip, changes }) => ({ before: trip, changes })),
  );
  await createTrips(tx, plan.added);
  await tellCrews(tx, [vessel.id, before?.vesselId ?? vessel.id]);
  return plan;
}

async function deleteTrips(tx: Tx, doomed: readonly Pick<Trip, 'id'>[]): Promise<void> {
  await tx.db.delete(trips).where(
    inArray(
      trips.id,
      doomed.map(({ id }) => id),
    ),
  );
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
  await deleteTrips(tx, made);
  await tx.db.delete(lines).where(eq(lines.id, id));
  return line;
}
