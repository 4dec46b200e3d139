import { commonRefusals } from '@river-ferry/contract/refusal';
import { sumOf } from '@river-ferry/domain/money';
import type { Claims } from '@river-ferry/domain/places';
import { ABANDONED_AFTER, type SharedRideStatus, sharedRideStatusAt } from '@river-ferry/domain/shared-ride';
import type { Instant } from '@river-ferry/domain/time';
import { eq, type SQL, sql } from 'drizzle-orm';
import type { Scope, Tx } from '../../infra/scope.ts';
import { lockCaptain } from '../captains/index.ts';
import { liveClaims, lockTrip } from '../trips/index.ts';
import { type Trip, trips } from '../trips/tables.ts';
import { sharedRides } from './tables.ts';

export interface Ride {
  trip: Trip;
  captainId: string;
  commissionPct: number;
  afterCancel: typeof sharedRides.$inferSelect.afterCancel;
  status: SharedRideStatus;
  heldSeats: number;
  paidSeats: number;
  hasScan: boolean;
}

/** Neither started nor cancelled. Spelled out to match a partial index. */
export const isWaitingRide = sql`${trips.kind} = 'shared' and ${trips.status} in ('scheduled', 'boarding')`;

export const isRideUnderWay = sql`${trips.kind} = 'shared' and ${trips.status} = 'departed'`;

/** A scan made after the ride was abandoned doesn't bring it back. */
const hasScan = sql<boolean>`exists (
  select from bookings join tickets on tickets.booking_id = bookings.id
  where bookings.trip_id = trips.id and
    tickets.used_at < trips.depart_at + ${ABANDONED_AFTER}::float8 * interval '1 millisecond')`;

/** Unless its captain starts it, it will be cancelled and refunded. */
export const isUnstartedRide = sql`${isWaitingRide} and not ${hasScan}`;

function seatsIn(claims: readonly Claims[], state: Claims['state']): number {
  return sumOf(claims, (group) => (group.state === state ? group.placeIds.length : 0));
}

function statusOf(trip: Trip, paidSeats: number, isScanned: boolean, now: Instant): SharedRideStatus {
  return sharedRideStatusAt({ ...trip, seats: trip.capacity, paidSeats, hasScan: isScanned }, now);
}

/** By departure. */
export async function readRides(scope: Scope, where: SQL | undefined): Promise<Ride[]> {
  const { commissionPct, afterCancel } = sharedRides;
  const rows = await scope.db
    .select({ trip: trips, commissionPct, afterCancel, claims: liveClaims(scope.now), hasScan })
    .from(trips)
    .innerJoin(sharedRides, eq(sharedRides.tripId, trips.id))
    .where(where)
    .orderBy(trips.departAt, trips.id);
  return rows.map(({ claims, ...row }) => {
    const [heldSeats, paidSeats] = [seatsIn(claims, 'held'), seatsIn(claims, 'sold')];
    const status = statusOf(row.trip, paidSeats, row.hasScan, scope.now);
    return { ...row, captainId: String(row.trip.captainId), status, heldSeats, paidSeats };
  });
}

export async function readRide(scope: Scope, id: string): Promise<Ride> {
  const [ride] = await readRides(scope, eq(trips.id, id));
  if (!ride) throw commonRefusals.not_found({ what: 'ride' });
  return ride;
}

export async function lockRide(tx: Tx, id: string): Promise<Ride> {
  await lockTrip(tx, id);
  return readRide(tx, id);
}

/** Locks the captain, then their ride. */
export async function lockOwnRide(tx: Tx, captainId: string, id: string): Promise<Ride> {
  if ((await readRide(tx, id)).captainId !== captainId) throw commonRefusals.not_found({ what: 'ride' });
  await lockCaptain(tx, captainId);
  return lockRide(tx, id);
}
