import { bookingRefusals } from '@river-ferry/contract/bookings';
import { tripRefusals } from '@river-ferry/contract/trips';
import type { HoldEndCause } from '@river-ferry/domain/booking';
import { type Allocation, allocate, type Claims, type PlaceRequest } from '@river-ferry/domain/places';
import type { Instant } from '@river-ferry/domain/time';
import { type Leg, legsOverlap } from '@river-ferry/domain/trip';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import { atInstant } from '../../infra/database/columns.ts';
import { insertInto, prepared, type Slots } from '../../infra/database/prepared.ts';
import { enqueue, jobKind } from '../../infra/jobs/queue.ts';
import type { Tx } from '../../infra/scope.ts';
import { announcePlaces, liveClaims, lockTrip, type TripWithCarrier } from '../trips/index.ts';
import { placeClaims, trips } from '../trips/tables.ts';
import { readSeating } from '../vessels/index.ts';
import { tellOwner } from './record.ts';
import { type BookingRow, bookings, type TicketRow } from './tables.ts';

interface TravellerClaim extends Leg {
  travellerKey: string;
  bookingId: string;
}

/** A locked trip and all that is needed to decide who may have which place. */
export interface LockedPlaces extends TripWithCarrier {
  claims: Claims[];
  /** The live places of the travellers that were asked about. */
  travellerClaims: TravellerClaim[];
}

/** Spelled out, since PostgreSQL can't match a parameter to a partial index when it plans once. */
export const isHeld = sql`${bookings.status} = 'held'`;
export const isUnpaid = sql`${bookings.status} in ('held', 'expired', 'failed')`;
export const nextVersion = sql`${bookings.version} + 1`;

// The booking expires in the statement that frees its places, so an instance with a slower clock can't still pay it.
const dropLapsedHolds = prepared((db, slot: Slots<{ tripId: string; now: Instant }>) => {
  const lapsed = db.$with('lapsed').as(
    db
      .update(bookings)
      .set({ status: 'expired', version: nextVersion })
      .where(and(eq(bookings.tripId, slot.tripId), isHeld, lte(bookings.heldUntil, atInstant(slot.now))))
      .returning({ id: bookings.id, userId: bookings.userId }),
  );
  const lapsedIds = db.select({ id: lapsed.id }).from(lapsed);
  const freed = db
    .$with('freed')
    .as(
      db.delete(placeClaims).where(and(eq(placeClaims.tripId, slot.tripId), inArray(placeClaims.bookingId, lapsedIds))),
    );
  return db.with(lapsed, freed).select().from(lapsed);
});

const findClaims = prepared((db, slot: Slots<{ tripId: string; now: Instant; travellerKeys: string[] }>) =>
  db
    .select({
      claims: liveClaims(slot.now),
      travellerClaims: sql<TravellerClaim[]>`(
        select coalesce(json_agg(own), '[]') from (
          select from_stop as "from", to_stop as "to", traveller_key as "travellerKey", booking_id as "bookingId"
          from place_claims
          where trip_id = trips.id and traveller_key = any(${slot.travellerKeys})
        ) own)`,
    })
    .from(trips)
    .where(eq(trips.id, slot.tripId)),
);

const insertClaims = insertInto(placeClaims);

/** A hold ended unpaid, and its owner may be looking elsewhere. */
export const holdEndedJob = jobKind<{ bookingId: string }>('booking.hold_ended', 'messages');

function tellOfEnd(tx: Tx, booking: Pick<BookingRow, 'id' | 'userId'>): void {
  tellOwner(tx, booking);
  enqueue(tx, holdEndedJob, { bookingId: booking.id });
}

/** Lock, drop lapsed holds, read: sent together, and run by the database in that order. */
export async function lockPlaces(tx: Tx, tripId: string, travellerKeys: string[] = []): Promise<LockedPlaces> {
  const [locked, lapsed, [found]] = await Promise.all([
    lockTrip(tx, tripId),
    dropLapsedHolds(tx, { tripId, now: tx.now }),
    findClaims(tx, { tripId, now: tx.now, travellerKeys }),
  ]);
  for (const booking of lapsed) tellOfEnd(tx, booking);
  if (lapsed.length > 0) announcePlaces(tx, tripId);
  return { ...locked, claims: found?.claims ?? [], travellerClaims: found?.travellerClaims ?? [] };
}

export async function findPlaces(tx: Tx, { trip, claims }: LockedPlaces, request: PlaceRequest): Promise<Allocation> {
  const { places } = await readSeating(tx, trip.layoutId);
  return allocate({ places, capacity: trip.capacity }, claims, request, tx.random.below);
}

export function requirePlaced(allocation: Allocation): Extract<Allocation, { outcome: 'placed' }> {
  if (allocation.outcome === 'placed') return allocation;
  if (allocation.outcome === 'child_without_adult') throw bookingRefusals.child_without_adult();
  if (allocation.outcome === 'too_few_places') {
    throw tripRefusals.too_few_places({ wanted: allocation.wanted, free: allocation.free });
  }
  throw tripRefusals[allocation.outcome]({ placeIds: allocation.placeIds });
}

/** The booking through which this traveller already has a place on part of the leg. */
export function rivalBooking(locked: LockedPlaces, travellerKey: string | null, leg: Leg): string | undefined {
  return locked.travellerClaims.find((claim) => claim.travellerKey === travellerKey && legsOverlap(claim, leg))
    ?.bookingId;
}

export function holdClaims(tx: Tx, booking: BookingRow, tickets: readonly TicketRow[]): void {
  const { id: bookingId, tripId, fromStop, toStop, heldUntil } = booking;
  const shared = { bookingId, tripId, fromStop, toStop, heldUntil, state: 'held' } as const;
  tx.queue(
    insertClaims,
    tickets.map(({ id: ticketId, placeId, travellerKey }) => ({ ...shared, ticketId, placeId, travellerKey })),
  );
  announcePlaces(tx, tripId);
}

/**
 * Ends holds before their time, and tells each owner unless the end `isEndRead` already. Call it under their trip's
 * lock; any that is no longer live is left as it is.
 */
export async function failHolds(
  tx: Tx,
  tripId: string,
  bookingIds: string[],
  endCause: HoldEndCause,
  isEndRead = false,
): Promise<void> {
  const isLive = and(isHeld, sql`${bookings.heldUntil} > ${atInstant(tx.now)}`);
  const failed = await tx.db
    .update(bookings)
    .set({ status: 'failed', endCause, endedAt: tx.now, isEndRead, version: nextVersion })
    .where(and(inArray(bookings.id, bookingIds), isLive))
    .returning({ id: bookings.id, userId: bookings.userId });
  const failedIds = failed.map(({ id }) => id);
  await tx.db.delete(placeClaims).where(and(eq(placeClaims.tripId, tripId), inArray(placeClaims.bookingId, failedIds)));
  for (const booking of failed) (isEndRead ? tellOwner : tellOfEnd)(tx, booking);
  announcePlaces(tx, tripId);
}
