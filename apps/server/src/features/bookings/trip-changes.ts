import { bookingStatusAt } from '@river-ferry/domain/booking';
import { hasReached } from '@river-ferry/domain/disruptions';
import { canCarry, leavesAt, stopAt } from '@river-ferry/domain/trip';
import { and, eq, inArray } from 'drizzle-orm';
import { enqueue, jobKind } from '../../infra/jobs/queue.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { saveTrip, type TripChanges } from '../trips/index.ts';
import { placeClaims, type Trip, trips } from '../trips/tables.ts';
import { failHolds, nextVersion } from './places.ts';
import { legOf, tellOwner, ticketsOfBooking } from './record.ts';
import { refundTickets, type TicketRefund } from './refund.ts';
import { type BookingRow, bookings, type TicketRow } from './tables.ts';

export type Disruption =
  | 'trip_cancelled'
  | 'stop_dropped'
  | 'rescheduled'
  | 'arrival_changed'
  | 'vessel_changed'
  | 'left_ashore'
  | 'place_changed'
  | 'ticket_voided';

export interface BookingDisruption {
  bookingId: string;
  cause: Disruption;
  /** How far this change moved the booking's departure. */
  shiftMin: number;
  /** Given for this very change; the trip's notice may also hold earlier ones. */
  reason?: string;
}

/** A ticket holder must be told. */
export const bookingDisruptedJob = jobKind<BookingDisruption>('booking.disrupted', 'messages');

export interface LiveBooking {
  booking: BookingRow;
  tickets: TicketRow[];
}

export interface Impact extends LiveBooking {
  cause: Disruption;
  shiftMin: number;
  /** Empty unless the booking can no longer be carried. */
  refunds: TicketRefund[];
}

/** The trip's live holds, and its bookings that still have a ticket. */
export async function readLiveBookings(scope: Scope, tripId: string): Promise<LiveBooking[]> {
  const rows = await scope.db
    .select({ booking: bookings, tickets: ticketsOfBooking })
    .from(bookings)
    // The join makes Drizzle qualify column names, which the nested query needs.
    .innerJoin(trips, eq(trips.id, bookings.tripId))
    .where(and(eq(bookings.tripId, tripId), inArray(bookings.status, ['held', 'paid', 'partly_refunded'])))
    .orderBy(bookings.id);
  return rows.filter(({ booking }) => bookingStatusAt(booking, scope.now) !== 'expired');
}

/** What a change means for each ticket holder. The back office previews with the function that decides. */
export function impactsOf(before: Trip, after: Trip, live: readonly LiveBooking[]): Impact[] {
  return live.flatMap(({ booking, tickets }): Impact[] => {
    if (booking.status === 'held') return [];
    const [was, is] = [stopAt(before.stops, booking.fromStop), stopAt(after.stops, booking.fromStop)];
    const impact = { booking, tickets, shiftMin: is.delayMin - was.delayMin, refunds: [] };
    if (!canCarry(after, legOf(booking))) {
      const refunds = tickets
        .filter((ticket) => ticket.status !== 'refunded')
        .map((ticket) => ({ ticket, amount: ticket.fare - ticket.refunded }));
      return [{ ...impact, refunds, cause: after.status === 'cancelled' ? 'trip_cancelled' : 'stop_dropped' }];
    }
    if (hasReached(after.stops, booking.toStop)) return [];
    if (impact.shiftMin !== 0) return [{ ...impact, cause: 'rescheduled' }];
    if (stopAt(before.stops, booking.toStop).delayMin !== stopAt(after.stops, booking.toStop).delayMin)
      return [{ ...impact, cause: 'arrival_changed' }];
    return before.vesselId === after.vesselId ? [] : [{ ...impact, cause: 'vessel_changed' }];
  });
}

/**
 * Saves a change to a locked trip with all that follows from it: holds end or shorten, tickets that can't be
 * carried are refunded in full, and their holders are told.
 */
export async function changeTrip(
  tx: Tx,
  before: Trip,
  changes: TripChanges,
  reason = changes.notice ?? '',
): Promise<Trip> {
  const trip = await saveTrip(tx, before, changes);
  const live = await readLiveBookings(tx, trip.id);

  const holds = live.map(({ booking }) => booking).filter(({ status }) => status === 'held');
  const stranded = holds.filter((booking) => !canCarry(trip, legOf(booking))).map(({ id }) => id);
  if (stranded.length > 0) await failHolds(tx, trip.id, stranded, 'not_carried');
  for (const booking of holds.filter(({ id }) => !stranded.includes(id))) await shortenHold(tx, trip, booking);

  for (const { booking, tickets, cause, shiftMin, refunds } of impactsOf(before, trip, live)) {
    if (cause === 'trip_cancelled' || cause === 'stop_dropped')
      refundTickets(tx, { booking, trip, tickets }, refunds, cause);
    enqueue(tx, bookingDisruptedJob, { bookingId: booking.id, cause, shiftMin, reason });
  }
  for (const { booking } of live) tellOwner(tx, booking);
  return trip;
}

/** A hold never lasts past its departure. */
async function shortenHold(tx: Tx, trip: Trip, booking: BookingRow): Promise<void> {
  const heldUntil = leavesAt(trip.stops, booking.fromStop);
  if (heldUntil >= booking.heldUntil) return;
  await tx.db.update(bookings).set({ heldUntil, version: nextVersion }).where(eq(bookings.id, booking.id));
  await tx.db
    .update(placeClaims)
    .set({ heldUntil })
    .where(and(eq(placeClaims.tripId, trip.id), eq(placeClaims.bookingId, booking.id)));
}
