import type { Booking } from '@river-ferry/contract/bookings';
import { bookingStatusAt, hasTickets } from '@river-ferry/domain/booking';
import { HOUR, type Instant } from '@river-ferry/domain/time';

/** A vessel can run late with nobody announcing it, and its ticket must stay at hand meanwhile. */
const LATENESS = 2 * HOUR;

export type Phase = 'held' | 'unpaid' | 'cancelled' | 'returned' | 'completed' | 'aboard' | 'booked';

export interface Standing {
  booking: Booking;
  phase: Phase;
  isUpcoming: boolean;
  departAt: Instant;
}

function phaseOf(booking: Booking, now: Instant): Phase {
  const { trip, tickets } = booking;
  const status = bookingStatusAt({ status: booking.status, heldUntil: Date.parse(booking.heldUntil) }, now);
  if (status === 'held') return 'held';
  if (!hasTickets(status)) return 'unpaid';
  const hasArrived = trip.status === 'arrived' || trip.to.arrivedAt !== null;
  if (trip.from.dropped || trip.to.dropped || (trip.status === 'cancelled' && !hasArrived)) return 'cancelled';
  if (status === 'refunded') return 'returned';
  if (hasArrived || now >= Date.parse(trip.to.arriveAt) + LATENESS) return 'completed';
  return tickets.some((ticket) => ticket.status === 'valid') ? 'booked' : 'aboard';
}

/** Where each booking stands, soonest departure first. A hold that lapsed with no money moved is left out. */
export function standingsOf(bookings: readonly Booking[], now: Instant): Standing[] {
  return bookings
    .map((booking) => {
      const phase = phaseOf(booking, now);
      const departAt = Date.parse(booking.trip.from.departAt);
      // A cancellation stays in view until the hour of the trip, or the passenger might still come to the pier.
      const isUpcoming = phase === 'cancelled' ? now < departAt : ['held', 'booked', 'aboard'].includes(phase);
      return { booking, phase, isUpcoming, departAt };
    })
    .filter(({ phase, booking }) => phase !== 'unpaid' || booking.payments.some(({ status }) => status === 'succeeded'))
    .sort((a, b) => a.departAt - b.departAt);
}
