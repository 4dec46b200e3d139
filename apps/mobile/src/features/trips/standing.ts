import type { Booking } from '@river-ferry/contract/bookings';
import { bookingStatusAt } from '@river-ferry/domain/booking';
import { type Kopecks, sumOf } from '@river-ferry/domain/money';
import { HOUR, type Instant } from '@river-ferry/domain/time';

/** A vessel can run late with nobody announcing it, and its ticket must stay at hand meanwhile. */
const LATENESS = 2 * HOUR;

export type Phase =
  'held' | 'ended' | 'unpaid' | 'cancelled' | 'changed' | 'returned' | 'completed' | 'aboard' | 'booked';

export interface Standing {
  booking: Booking;
  phase: Phase;
  isUpcoming: boolean;
  departAt: Instant;
}

/** Whether every ticket that no longer stands went in a change of date. */
export function isChanged({ tickets }: Booking): boolean {
  return tickets.every(({ status, changedTo }) => status !== 'refunded' || changedTo);
}

/** What the tickets that stand are worth, or what came back when none does. */
export function amountOf({ tickets, refunds, total }: Booking): { amount: Kopecks; isRefund: boolean } {
  const standing = tickets.filter(({ status }) => status !== 'refunded');
  if (standing.length > 0) return { amount: sumOf(standing, ({ fare }) => fare), isRefund: false };
  if (tickets.length + refunds.length === 0) return { amount: total, isRefund: false };
  return { amount: sumOf(refunds, ({ amount }) => amount), isRefund: true };
}

/** The phone may hear of the old ticket before it hears that the change has ended. */
function hasLostOldTicket({ id, exchange }: Booking, all: readonly Booking[]): boolean {
  if (!exchange) return false;
  const given = all.flatMap(({ tickets }) => tickets).filter((ticket) => exchange.ticketIds.includes(ticket.id));
  return given.some(({ status, changedTo }) => status !== 'valid' && changedTo !== id);
}

/** Whoever has booked the trip again since a hold lapsed knows that it did. */
function isBookedAgain({ trip, heldUntil }: Booking, all: readonly Booking[]): boolean {
  return all.some((other) => other.trip.id === trip.id && Date.parse(other.createdAt) >= Date.parse(heldUntil));
}

function phaseOf(booking: Booking, all: readonly Booking[], now: Instant): Phase {
  const { trip, tickets } = booking;
  const status = bookingStatusAt({ status: booking.status, heldUntil: Date.parse(booking.heldUntil) }, now);
  if (status === 'held') return hasLostOldTicket(booking, all) ? 'ended' : 'held';
  if (tickets.length === 0) return booking.isEndRead || isBookedAgain(booking, all) ? 'unpaid' : 'ended';
  // What becomes of the voyage afterwards is nothing to someone who has left it.
  if (status === 'refunded' && isChanged(booking)) return 'changed';
  const hasArrived = trip.status === 'arrived' || trip.to.arrivedAt !== null;
  if (trip.from.dropped || trip.to.dropped || (trip.status === 'cancelled' && !hasArrived)) return 'cancelled';
  if (status === 'refunded') return 'returned';
  if (hasArrived || now >= Date.parse(trip.to.arriveAt) + LATENESS) return 'completed';
  return tickets.every((ticket) => ticket.status === 'used' || ticket.status === 'refunded') ? 'aboard' : 'booked';
}

/** Where each booking stands, soonest departure first. A hold that ended with no money moved stays until it is read. */
export function standingsOf(bookings: readonly Booking[], now: Instant): Standing[] {
  return bookings
    .map((booking) => {
      const phase = phaseOf(booking, bookings, now);
      const departAt = Date.parse(booking.trip.from.departAt);
      // A cancellation stays in view until the hour of the trip, or the passenger might still come to the pier.
      const isUpcoming = phase === 'cancelled' ? now < departAt : ['held', 'ended', 'booked', 'aboard'].includes(phase);
      return { booking, phase, isUpcoming, departAt };
    })
    .filter(({ phase, booking }) => phase !== 'unpaid' || booking.payments.some(({ status }) => status === 'succeeded'))
    .sort((a, b) => a.departAt - b.departAt);
}
