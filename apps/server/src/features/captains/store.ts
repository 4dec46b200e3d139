import { type Captain, type CaptainCard, captainRefusals } from '@river-ferry/contract/captains';
import { changed, topic } from '@river-ferry/contract/topics';
import type { RideKind } from '@river-ferry/domain/captain';
import { eq, inArray } from 'drizzle-orm';
import type { Db } from '../../infra/database/database.ts';
import { prepared, type Slots } from '../../infra/database/prepared.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { users } from '../accounts/tables.ts';
import { boatPositions, type CaptainRow, captains, type PositionRow } from './tables.ts';

export interface CaptainRecord extends CaptainRow {
  name: string;
  position: PositionRow | null;
}

const selectCaptains = (db: Db) =>
  db
    .select({ captain: captains, name: users.name, position: boatPositions })
    .from(captains)
    .innerJoin(users, eq(users.id, captains.id))
    .leftJoin(boatPositions, eq(boatPositions.captainId, captains.id));

const findById = prepared((db, slot: Slots<{ id: string }>) => selectCaptains(db).where(eq(captains.id, slot.id)));
const lockById = prepared((db, slot: Slots<{ id: string }>) =>
  db.select({ id: captains.id }).from(captains).where(eq(captains.id, slot.id)).for('no key update'),
);

function recordOf(row: { captain: CaptainRow; name: string | null; position: PositionRow | null }): CaptainRecord {
  return { ...row.captain, name: row.name ?? '', position: row.position };
}

export async function findCaptain(scope: Scope, id: string): Promise<CaptainRecord | null> {
  const [row] = await findById(scope, { id });
  return row ? recordOf(row) : null;
}

export async function readCaptain(scope: Scope, id: string): Promise<CaptainRecord> {
  const captain = await findCaptain(scope, id);
  if (!captain) throw captainRefusals.not_a_captain();
  return captain;
}

/** Whatever makes an offer, or starts or ends a ride, takes this lock before the order's or the trip's. */
export async function lockCaptain(tx: Tx, id: string): Promise<CaptainRecord> {
  const [, captain] = await Promise.all([lockById(tx, { id }), readCaptain(tx, id)]);
  return captain;
}

export function requireVerified({ status }: CaptainRow): void {
  if (status === 'blocked') throw captainRefusals.captain_blocked();
  if (status === 'pending') throw captainRefusals.captain_not_verified();
}

/** Saves a locked captain. One who is neither online nor on a ride leaves no position behind. */
export async function updateCaptain(
  tx: Tx,
  before: CaptainRecord,
  changes: Partial<Omit<CaptainRow, 'id' | 'version'>>,
): Promise<CaptainRecord> {
  const written = { ...changes, version: before.version + 1 };
  const captain = { ...before, ...written };
  await tx.db.update(captains).set(written).where(eq(captains.id, captain.id));
  tx.publish(topic('user', captain.id), changed('captain'));
  tellFeed(tx, captain.id);
  if (captain.status !== before.status) tx.recheck(topic('order_feed', captain.id));
  if (captain.online || captain.rideId !== null) return captain;
  await tx.db.delete(boatPositions).where(eq(boatPositions.captainId, captain.id));
  return { ...captain, position: null };
}

export async function occupyCaptain(tx: Tx, captain: CaptainRecord, rideKind: RideKind, rideId: string): Promise<void> {
  if (captain.rideId !== null) throw captainRefusals.captain_on_ride();
  await updateCaptain(tx, captain, { rideKind, rideId });
}

/** Does nothing unless this is their active ride. Phones choose the ids, so an order and a trip may share one. */
export async function freeCaptain(tx: Tx, captainId: string, rideKind: RideKind, rideId: string): Promise<void> {
  const captain = await lockCaptain(tx, captainId);
  if (captain.rideKind !== rideKind || captain.rideId !== rideId) return;
  await updateCaptain(tx, captain, { rideKind: null, rideId: null });
  tx.recheck(topic('boat_position', captainId));
}

export function tellFeed(publisher: Pick<Tx, 'publish'>, captainId: string): void {
  publisher.publish(topic('order_feed', captainId), changed('feed'));
}

function cardOf(captain: CaptainRecord): CaptainCard {
  const { id, name, ratingSum, ratingCount, boatName, regNumber, capacity, photoId } = captain;
  const rating = ratingCount === 0 ? null : Math.round((10 * ratingSum) / ratingCount) / 10;
  return { id, name, rating, ratingCount, boat: { name: boatName, regNumber, capacity, photoId } };
}

export function captainView(scope: Scope, captain: CaptainRecord): Captain {
  const { status, statusNote, online, rideKind, rideId, version } = captain;
  const activeRide = rideKind && rideId ? { kind: rideKind, id: rideId } : null;
  const licenceNumber = scope.keyring.open(captain.sealedLicence);
  return { ...cardOf(captain), status, statusNote, licenceNumber, online, activeRide, version };
}

export type CardFinder = (captainId: string) => CaptainCard;

/** Reads the cards of many captains at once. */
export async function readCards(scope: Scope, ids: readonly string[]): Promise<CardFinder> {
  const rows = ids.length === 0 ? [] : await selectCaptains(scope.db).where(inArray(captains.id, [...new Set(ids)]));
  const cards = new Map(rows.map((row) => [row.captain.id, cardOf(recordOf(row))]));
  return (id) => {
    const card = cards.get(id);
    if (!card) throw new Error(`Captain ${id} was not read`);
    return card;
  };
}
