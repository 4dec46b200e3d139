import { type KeepRequest, keepRefusals, type listLineKeeps } from '@river-ferry/contract/office/keeps';
import { commonRefusals } from '@river-ferry/contract/refusal';
import type { ReplyOf } from '@river-ferry/contract/route';
import { isSoldAboard } from '@river-ferry/domain/pier-sales';
import { freePlaceCount } from '@river-ferry/domain/places';
import { and, eq, gt, inArray, isNull, type SQL, sql } from 'drizzle-orm';
import type { App, Caller } from '../../infra/feature.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { users } from '../accounts/tables.ts';
import { audit } from '../audit/index.ts';
import { lockPlaces } from '../bookings/index.ts';
import { readCrew } from '../fleet/index.ts';
import { readOwnLine } from '../lines/index.ts';
import { piers } from '../piers/tables.ts';
import { isUnfinished, trips } from '../trips/tables.ts';
import { readSeating } from '../vessels/index.ts';
import { crew } from '../vessels/tables.ts';
import { isInCrew, recall, writeKeep } from './keeps.ts';
import { keeps, type LineKeepRow, lineKeeps } from './tables.ts';

function isComingVoyage({ now }: Scope): SQL | undefined {
  return and(
    eq(trips.carrierId, lineKeeps.carrierId),
    eq(trips.lineId, lineKeeps.lineId),
    gt(trips.departAt, now),
    isUnfinished,
  );
}

const isItsKeep = and(eq(keeps.lineKeepId, lineKeeps.id), eq(keeps.tripId, trips.id));

export async function readLineKeeps(
  scope: Scope,
  carrierId: string,
  lineId: string,
): Promise<ReplyOf<typeof listLineKeeps>> {
  const line = await readOwnLine(scope, carrierId, lineId);
  const pierIds = line.calls.map(({ pierId }) => pierId);
  const called = await scope.db.select().from(piers).where(inArray(piers.id, pierIds));
  const kept = sql`case when ${keeps.state} = 'kept' then ${keeps.count} else 0 end`;
  const rows = await scope.db
    .select({
      rule: lineKeeps,
      crewPhone: users.phone,
      voyages: sql<number>`count(${trips.id}) filter (where ${kept} > 0)::int`,
      shortVoyages: sql<number>`count(${trips.id}) filter (where ${kept} < ${lineKeeps.count})::int`,
    })
    .from(lineKeeps)
    .innerJoin(users, eq(users.id, lineKeeps.userId))
    .leftJoin(trips, isComingVoyage(scope))
    .leftJoin(keeps, isItsKeep)
    .where(eq(lineKeeps.lineId, lineId))
    .groupBy(lineKeeps.id, users.id)
    .orderBy(lineKeeps.id);
  return {
    crew: await readCrew(scope, line.vesselId),
    stops: pierIds.map((id) => called.find((pier) => pier.id === id) ?? { name: '', nameEn: '' }),
    items: rows.map(({ rule, ...counts }) => ({ ...rule, ...counts })),
  };
}

export async function addLineKeep(tx: Tx, carrierId: string, lineId: string, request: KeepRequest): Promise<string> {
  const line = await readOwnLine(tx, carrierId, lineId);
  const { userId, from, to, count } = request;
  if (from >= to || to >= line.calls.length) throw keepRefusals.no_such_leg();
  if (!(await isInCrew(tx, line.vesselId, userId))) throw keepRefusals.not_in_crew();
  const id = tx.random.uuid();
  await tx.db.insert(lineKeeps).values({ id, lineId, carrierId, userId, from, to, count });
  return id;
}

/** Where too few places are free it keeps what there is, and the operator sees that voyage counted as short. */
async function applyTo(tx: Tx, rule: LineKeepRow, tripId: string): Promise<void> {
  const [stands] = await tx.db.select().from(lineKeeps).where(eq(lineKeeps.id, rule.id)).for('share');
  if (!stands) return;
  const locked = await lockPlaces(tx, tripId);
  if ((await tx.db.$count(keeps, and(eq(keeps.lineKeepId, rule.id), eq(keeps.tripId, tripId)))) > 0) return;
  const { trip, claims } = locked;
  const room = { placeCount: (await readSeating(tx, trip.layoutId)).places.length, capacity: trip.capacity };
  const count = isSoldAboard(trip, rule) ? Math.min(rule.count, freePlaceCount(room, claims, rule)) : 0;
  await writeKeep(tx, locked, { ...rule, lineKeepId: rule.id }, Array(count).fill(null));
}

/** A voyage at a time, nearest first, so that a long season holds up nobody's purchase. */
export async function applyLineKeeps(app: App, ruleId?: string): Promise<void> {
  const due = await app.read(async (scope) =>
    scope.db
      .select({ rule: lineKeeps, tripId: trips.id })
      .from(lineKeeps)
      .innerJoin(trips, isComingVoyage(scope))
      .innerJoin(crew, and(eq(crew.vesselId, trips.vesselId), eq(crew.userId, lineKeeps.userId)))
      .leftJoin(keeps, isItsKeep)
      .where(and(isNull(keeps.id), ruleId ? eq(lineKeeps.id, ruleId) : undefined))
      .orderBy(trips.departAt),
  );
  for (const { rule, tripId } of due) await app.transaction((tx) => applyTo(tx, rule, tripId));
}

/** The rule goes last, once none of its voyages is left, so an interrupted call can simply be repeated. */
export async function endLineKeep(app: App, caller: Caller, carrierId: string, id: string): Promise<void> {
  const isIt = and(eq(lineKeeps.id, id), eq(lineKeeps.carrierId, carrierId));
  for (;;) {
    const left = await app.transaction(async (tx) => {
      const [rule] = await tx.db.select().from(lineKeeps).where(isIt).for('update');
      if (!rule) throw commonRefusals.not_found({ what: 'keep' });
      const kept = await tx.db
        .select({ id: keeps.id })
        .from(keeps)
        .where(and(eq(keeps.lineKeepId, id), eq(keeps.state, 'kept')));
      if (kept.length === 0) {
        await tx.db.delete(lineKeeps).where(isIt);
        audit(tx, caller, 'lineKeep.end', id, { lineId: rule.lineId });
      }
      return kept;
    });
    if (left.length === 0) return;
    for (const keep of left) await app.transaction((tx) => recall(tx, carrierId, keep.id));
  }
}
