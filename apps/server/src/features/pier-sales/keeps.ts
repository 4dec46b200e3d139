import { type KeepRequest, keepRefusals, type VoyageKeep } from '@river-ferry/contract/office/keeps';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { changed, topic } from '@river-ferry/contract/topics';
import { tripRefusals } from '@river-ferry/contract/trips';
import { isSoldAboard, type KeepState } from '@river-ferry/domain/pier-sales';
import { allocate } from '@river-ferry/domain/places';
import { DAY } from '@river-ferry/domain/time';
import { isOver } from '@river-ferry/domain/trip';
import { and, eq, gt, inArray, ne, or, type SQL } from 'drizzle-orm';
import type { Scope, Tx } from '../../infra/scope.ts';
import { users } from '../accounts/tables.ts';
import { type LockedPlaces, lockPlaces, requirePlaced } from '../bookings/index.ts';
import { readCrew } from '../fleet/index.ts';
import { announcePlaces } from '../trips/index.ts';
import { placeClaims, trips } from '../trips/tables.ts';
import { readSeating } from '../vessels/index.ts';
import { copyOf } from './gone-voyage.ts';
import { type KeepRow, keeps } from './tables.ts';

export function tellPhone(tx: Tx, userId: string): void {
  tx.publish(topic('user', userId), changed('stock'));
}

/** The places of these keeps that are still unsold. */
export function unsoldOf(kept: readonly Pick<KeepRow, 'id' | 'tripId'>[]): SQL | undefined {
  const [ids, tripIds] = [kept.map(({ id }) => id), kept.map(({ tripId }) => tripId)];
  return and(inArray(placeClaims.tripId, tripIds), inArray(placeClaims.bookingId, ids), eq(placeClaims.state, 'kept'));
}

export async function isInCrew(scope: Scope, vesselId: string | null, userId: string): Promise<boolean> {
  return (await readCrew(scope, vesselId)).some((member) => member.userId === userId);
}

export async function writeKeep(
  tx: Tx,
  { trip, claims }: LockedPlaces,
  keep: Pick<KeepRow, 'carrierId' | 'userId' | 'from' | 'to' | 'lineKeepId'>,
  wishes: readonly (string | null)[],
): Promise<string> {
  const { places } = await readSeating(tx, trip.layoutId);
  // No chance here: a crew finds the same places kept on every voyage.
  const { places: chosen } = requirePlaced(
    allocate({ places, capacity: trip.capacity }, claims, { leg: keep, wishes, lapChildren: 0 }, () => 0),
  );
  const id = tx.random.uuid();
  const { carrierId, userId, from, to, lineKeepId } = keep;
  const [count, tripId] = [chosen.length, trip.id];
  const voyage = copyOf(trip);
  await tx.db
    .insert(keeps)
    .values({ id, tripId, carrierId, userId, from, to, lineKeepId, count, voyage, state: 'kept' });
  const claim = { tripId, fromStop: from, toStop: to, state: 'kept', bookingId: id } as const;
  if (count > 0) await tx.db.insert(placeClaims).values(chosen.map(({ placeId }) => ({ ...claim, placeId })));
  announcePlaces(tx, tripId);
  tellPhone(tx, userId);
  return id;
}

export async function keepPlaces(
  tx: Tx,
  carrierId: string,
  tripId: string,
  request: KeepRequest & { placeIds: string[] },
): Promise<string> {
  const locked = await lockPlaces(tx, tripId);
  const { trip } = locked;
  if (trip.carrierId !== carrierId) throw commonRefusals.not_found({ what: 'trip' });
  if (isOver(trip)) throw tripRefusals.not_on_sale();
  if (request.from >= request.to || !isSoldAboard(trip, request)) throw keepRefusals.no_such_leg();
  if (!(await isInCrew(tx, trip.vesselId, request.userId))) throw keepRefusals.not_in_crew();
  const named = [...new Set(request.placeIds)];
  const wishes = Array.from({ length: Math.max(request.count, named.length) }, (_, index) => named[index] ?? null);
  return writeKeep(tx, locked, { ...request, carrierId, lineKeepId: null }, wishes);
}

/** The trip first, as for any change of places. The keep's own lock holds off a phone that is collecting it. */
async function lockKeep(tx: Tx, where: SQL | undefined): Promise<KeepRow> {
  const [found] = await tx.db.select().from(keeps).where(where);
  // Not `lockTrip`, which refuses a missing trip: a keep outlives a deleted voyage.
  if (found) await tx.db.select({ id: trips.id }).from(trips).where(eq(trips.id, found.tripId)).for('no key update');
  const [keep] = await tx.db.select().from(keeps).where(where).for('update');
  if (!keep) throw commonRefusals.not_found({ what: 'keep' });
  return keep;
}

async function setState(tx: Tx, keep: KeepRow, state: KeepState): Promise<KeepState> {
  await tx.db.update(keeps).set({ state }).where(eq(keeps.id, keep.id));
  if (state === 'returned') {
    await tx.db.delete(placeClaims).where(unsoldOf([keep]));
    announcePlaces(tx, keep.tripId);
  }
  tellPhone(tx, keep.userId);
  return state;
}

/** A phone that has the places may be selling them with no signal, so they stay off sale until it confirms. */
export async function recall(tx: Tx, carrierId: string, keepId: string): Promise<KeepState> {
  const keep = await lockKeep(tx, and(eq(keeps.id, keepId), eq(keeps.carrierId, carrierId)));
  return keep.state === 'kept' ? setState(tx, keep, keep.phoneId === null ? 'returned' : 'recalled') : keep.state;
}

/** It comes through the phone's queue, behind every sale that the phone made. */
export async function handBack(tx: Tx, userId: string, keepId: string): Promise<void> {
  const keep = await lockKeep(tx, and(eq(keeps.id, keepId), eq(keeps.userId, userId)));
  if (keep.state === 'recalled') await setState(tx, keep, 'returned');
}

/** Whatever that phone sold and has not sent may now be sold again. Should it turn up, such a sale is flagged. */
export async function giveUpPhone(tx: Tx, carrierId: string, keepId: string): Promise<void> {
  const isOwn = eq(keeps.carrierId, carrierId);
  const [named] = await tx.db
    .select()
    .from(keeps)
    .where(and(isOwn, eq(keeps.id, keepId)));
  if (!named) throw commonRefusals.not_found({ what: 'keep' });
  const { userId, phoneId } = named;
  if (phoneId === null) return;
  const onPhone = await tx.db
    .select({ id: keeps.id })
    .from(keeps)
    .innerJoin(trips, eq(trips.id, keeps.tripId))
    .where(
      and(
        isOwn,
        eq(keeps.userId, userId),
        eq(keeps.phoneId, phoneId),
        ne(keeps.state, 'returned'),
        or(gt(trips.arriveAt, tx.now - DAY), eq(keeps.id, keepId)),
      ),
    )
    .orderBy(trips.id);
  for (const { id } of onPhone) {
    const keep = await lockKeep(tx, eq(keeps.id, id));
    if (keep.phoneId !== phoneId) continue;
    await tx.db.update(keeps).set({ phoneId: null }).where(eq(keeps.id, id));
    if (keep.state === 'recalled') await setState(tx, keep, 'returned');
  }
  tellPhone(tx, userId);
}

export async function readVoyageKeeps(scope: Scope, tripId: string): Promise<VoyageKeep[]> {
  const rows = await scope.db
    .select({ keep: keeps, crewPhone: users.phone })
    .from(keeps)
    .innerJoin(users, eq(users.id, keeps.userId))
    .where(eq(keeps.tripId, tripId))
    .orderBy(keeps.id);
  const claims = await scope.db
    .selectDistinct({ keepId: placeClaims.bookingId, placeId: placeClaims.placeId })
    .from(placeClaims)
    .where(unsoldOf(rows.map(({ keep }) => keep)))
    .orderBy(placeClaims.placeId);
  return rows.map(({ keep, crewPhone }) => ({
    ...keep,
    crewPhone,
    isOnPhone: keep.phoneId !== null,
    unsold: claims.flatMap(({ keepId, placeId }) => (keepId === keep.id && placeId) || []),
  }));
}
