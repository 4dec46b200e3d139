import { bookingRefusals, type SharedRideHold, type Traveller, type VoyageHold } from '@river-ferry/contract/bookings';
import { paymentRefusals, totalRefusal } from '@river-ferry/contract/payments';
import { saleRefusals } from '@river-ferry/contract/pier-sales';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { tripRefusals } from '@river-ferry/contract/trips';
import { hasTickets } from '@river-ferry/domain/booking';
import type { Fare } from '@river-ferry/domain/fares';
import type { SeatingNote } from '@river-ferry/domain/seating/harm';
import { pointsBetween } from '@river-ferry/domain/shared-ride';
import type { Instant } from '@river-ferry/domain/time';
import type { Caller } from '../../infra/feature.ts';
import type { Tx } from '../../infra/scope.ts';
import { requireProfile } from '../accounts/index.ts';
import { readDocuments } from '../documents/index.ts';
import { readPierPair } from '../piers/index.ts';
import { fareBetween, lockTrip } from '../trips/index.ts';
import type { Trip } from '../trips/tables.ts';
import { readUnpaidHolds, requireMayHold } from './hold-limits.ts';
import { issueTickets } from './issue.ts';
import { failHolds, lockPlaces } from './places.ts';
import { type BookingRecord, lockBooking, readOwnBooking } from './record.ts';
import {
  type Person,
  personNamed,
  personWith,
  type Reservation,
  type Rider,
  reserve,
  travellerKeysOf,
} from './reserve.ts';

type HoldRequest = Omit<VoyageHold, 'travellers'> | SharedRideHold;

export async function hold(tx: Tx, caller: Caller, request: VoyageHold | SharedRideHold): Promise<BookingRecord> {
  requireProfile(caller);
  const riders: Rider[] =
    'voyageId' in request
      ? await ridersOf(tx, caller.userId, request.travellers)
      : Array.from({ length: request.seats }, () => ({ person: personNamed(caller.name), fareType: 'adult' }));
  const record = await holdFor(tx, caller, request, { riders });
  return record.booking.total === 0 ? issueTickets(tx, record, null) : record;
}

/** A passenger's hold. The caller's commands take turns, so their count of holds can't race. */
export async function holdFor(
  tx: Tx,
  { userId }: Caller,
  request: HoldRequest,
  party: Pick<Reservation, 'riders' | 'exchange' | 'endsBy'>,
): Promise<BookingRecord> {
  const tripId = 'voyageId' in request ? request.voyageId : request.sharedRideId;
  // If the new hold is refused, this rolls back with it and the old one stands.
  if (request.replaces) await release(tx, userId, request.replaces, tripId);
  const [unpaid, locked, piers] = await Promise.all([
    readUnpaidHolds(tx, userId),
    lockPlaces(tx, tripId, travellerKeysOf(party.riders)),
    'sharedRideId' in request && request.from && request.to ? readPierPair(tx, request.from, request.to) : null,
  ]);
  requireMayHold(unpaid, tripId, party.riders.length, tx.now);
  if (locked.trip.captainId === userId) throw bookingRefusals.own_ride();

  const fare = fareOf(locked.trip, request, tx.now);
  const points = piers && pointsBetween(locked.trip.stops, ...piers);
  if (piers && !points) throw tripRefusals.route_not_sold();
  const record = await reserve(tx, locked, { ...party, userId, tender: 'online', fare, points });
  const { total } = record.booking;
  if ((request.total ?? total) !== total) throw bookingRefusals.total_changed({ total });
  const unpayable = totalRefusal(total);
  if (unpayable) throw unpayable;
  // A hold that costs something shows its notes on the way to paying.
  if (total === 0 && 'voyageId' in request) requireSeatingTold(record, request.seatingNotes);
  return record;
}

/** Refuses places that fall short in a way that whoever confirms wasn't told of. */
export function requireSeatingTold({ booking }: BookingRecord, told: readonly SeatingNote[] | undefined): void {
  const { seatingNotes, total } = booking;
  if (told && seatingNotes.some((note) => !told.includes(note)))
    throw saleRefusals.seating_falls_short({ seatingNotes, total });
}

/** `nextTripId` is a trip that the transaction will lock next, which must come first if its id does. */
export async function release(tx: Tx, userId: string, bookingId: string, nextTripId?: string): Promise<void> {
  const own = await readOwnBooking(tx, userId, bookingId);
  if (nextTripId && nextTripId < own.trip.id) await lockTrip(tx, nextTripId);
  const { booking } = await lockBooking(tx, own.booking);
  if (hasTickets(booking.status)) throw paymentRefusals.already_paid();
  // A new hold on the same trip stands in for the old one. Losing another trip is news.
  const isEndRead = !nextTripId || nextTripId === booking.tripId;
  await failHolds(tx, booking.tripId, [booking.id], nextTripId ? 'replaced' : 'released', isEndRead);
}

function fareOf(trip: Trip, request: HoldRequest, now: Instant): Fare {
  if ('voyageId' in request && trip.kind === 'voyage') return fareBetween(trip, request, now);
  const [wholeRide] = trip.fares;
  if ('sharedRideId' in request && trip.kind === 'shared' && wholeRide) return wholeRide;
  throw commonRefusals.not_found({ what: 'trip' });
}

async function ridersOf(tx: Tx, userId: string, travellers: readonly Traveller[]): Promise<Rider[]> {
  const namesSaved = travellers.some((traveller) => traveller.documentId ?? traveller.lapChild?.documentId);
  const saved = namesSaved ? await readDocuments(tx, userId) : [];
  function identify({ document, documentId }: Pick<Traveller, 'document' | 'documentId'>): Person {
    const details = document ?? saved.find(({ id }) => id === documentId);
    if (!details) throw commonRefusals.not_found({ what: 'document' });
    return personWith(tx, userId, details);
  }
  return travellers.map((traveller) => ({
    person: identify(traveller),
    fareType: traveller.fareType,
    placeId: traveller.placeId,
    phone: traveller.phone,
    lapChild: traveller.lapChild && identify(traveller.lapChild),
  }));
}
