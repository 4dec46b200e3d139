import { commonRefusals } from '@river-ferry/contract/refusal';
import { changed, topic } from '@river-ferry/contract/topics';
import { afterSetting } from '@river-ferry/domain/inheritance';
import { expectedArrival, expectedDeparture, type Stop, stopAt } from '@river-ferry/domain/trip';
import { eq, inArray } from 'drizzle-orm';
import type { Db } from '../../infra/database/database.ts';
import { insertInto, prepared, type Slots, wholeRow, wholeRowOrNull } from '../../infra/database/prepared.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { type Carrier, carriers } from '../carriers/tables.ts';
import type { Vessel } from '../vessels/tables.ts';
import { indexForSearch } from './search-index.ts';
import { departures, type Trip, trips } from './tables.ts';

export interface TripWithCarrier {
  trip: Trip;
  /** Null for a shared ride. */
  carrier: Carrier | null;
}

type Derived = 'departAt' | 'arriveAt' | 'version';
export type NewTrip = Omit<typeof trips.$inferInsert, 'id' | Derived> & { id?: string };
export type TripChanges = Partial<Omit<Trip, 'id' | 'kind' | 'carrierId' | Derived>>;

const ROWS_PER_INSERT = 500;
const insertTrips = insertInto(trips);
const overwriteTrips = insertInto(trips, trips.id);

const selectTrip = (db: Db, slot: Slots<{ id: string }>) =>
  db
    .select({ trip: wholeRow(trips), carrier: wholeRowOrNull(carriers) })
    .from(trips)
    .leftJoin(carriers, eq(carriers.id, trips.carrierId))
    .where(eq(trips.id, slot.id));
const findTrip = prepared(selectTrip);
const findAndLockTrip = prepared((db, slot: Slots<{ id: string }>) =>
  selectTrip(db, slot).for('no key update', { of: trips }),
);

function theTrip([found]: TripWithCarrier[]): TripWithCarrier {
  if (!found) throw commonRefusals.not_found({ what: 'trip' });
  return found;
}

export function readTrip(scope: Scope, id: string): Promise<TripWithCarrier> {
  return findTrip(scope, { id }).then(theTrip);
}

/**
 * Whatever changes a trip, its places or its tickets takes this lock first. Two trips are locked in id order.
 * A captain's list of shared rides shows all three, so this is where the captain is told.
 */
export async function lockTrip(tx: Tx, id: string): Promise<TripWithCarrier> {
  const locked = theTrip(await findAndLockTrip(tx, { id }));
  tellCaptain(tx, locked.trip);
  return locked;
}

export function tellCaptain(tx: Tx, { id, captainId }: Pick<Trip, 'id' | 'captainId'>): void {
  if (captainId) tx.publish(topic('user', captainId), changed('shared_ride', id));
}

/** The part of a voyage that its vessel decides. */
export function sailedBy(
  vessel: Vessel,
): Pick<Trip, 'carrierId' | 'vesselId' | 'vesselName' | 'capacity' | 'layoutId'> {
  const { carrierId, id: vesselId, name: vesselName, capacity, layoutId } = vessel;
  return { carrierId, vesselId, vesselName, capacity, layoutId };
}

export async function createTrips(tx: Tx, drafts: readonly NewTrip[]): Promise<string[]> {
  const ids: string[] = [];
  for (let start = 0; start < drafts.length; start += ROWS_PER_INSERT) {
    const rows = drafts.slice(start, start + ROWS_PER_INSERT).map((draft) => ({
      ...draft,
      ...span(draft.stops),
      id: draft.id ?? tx.random.uuid(),
      status: draft.status ?? 'scheduled',
    }));
    await insertTrips(tx, rows);
    await indexForSearch(tx, rows);
    ids.push(...rows.map((row) => row.id));
  }
  return ids;
}

/** Saves a locked trip. A change that can touch a hold or a ticket goes through `changeTrip` in bookings. */
export async function saveTrip(tx: Tx, before: Trip, changes: TripChanges): Promise<Trip> {
  const written = withDerived(before, changes);
  const trip = { ...before, ...written };
  await tx.db.update(trips).set(written).where(eq(trips.id, trip.id));
  await followSave(tx, [trip]);
  return trip;
}

/** `saveTrip` for hundreds of locked trips at once. It writes whole rows, so each `before` must be current. */
export async function saveTrips(tx: Tx, edits: readonly { before: Trip; changes: TripChanges }[]): Promise<void> {
  const saved = edits.map(({ before, changes }) => ({ ...before, ...withDerived(before, changes) }));
  await overwriteTrips(tx, saved);
  await followSave(tx, saved);
}

/** A timetable says what the voyage inherits. Any other change of vessel, fares or return rule is the voyage's own. */
function withDerived(before: Trip, changes: TripChanges): TripChanges & Pick<Trip, Derived> {
  const isByHand = before.kind === 'voyage' && changes.inherited === undefined;
  const own = isByHand && { inherited: afterSetting(before, changes) };
  return { ...changes, ...own, ...span(changes.stops ?? before.stops), version: before.version + 1 };
}

async function followSave(tx: Tx, saved: readonly Trip[]): Promise<void> {
  const ids = saved.map(({ id }) => id);
  await tx.db.delete(departures).where(inArray(departures.tripId, ids));
  await indexForSearch(tx, saved);
  for (const id of ids) {
    announcePlaces(tx, id);
    tx.publish(topic('trip_crew', id), changed('trip', id));
  }
}

export function announcePlaces(tx: Tx, tripId: string): void {
  tx.publish(topic('trip_places', tripId), changed('places', tripId));
}

function span(stops: readonly Stop[]): Pick<Trip, 'departAt' | 'arriveAt'> {
  return { departAt: expectedDeparture(stopAt(stops, 0)), arriveAt: expectedArrival(stopAt(stops, stops.length - 1)) };
}
