import { type Instant, MINUTE } from './time.ts';

export const HOLD_TIME = 15 * MINUTE;
export const MAX_TRAVELLERS = 10;
export const MAX_LIVE_HOLDS = 3;

export const BOOKING_STATUSES = ['held', 'paid', 'failed', 'expired', 'refunded', 'partly_refunded'] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

/** Why a hold ended before its time. */
export const HOLD_END_CAUSES = [
  'released',
  'replaced',
  'not_carried',
  'no_room',
  'old_ticket_gone',
  'child_left_alone',
] as const;
export type HoldEndCause = (typeof HOLD_END_CAUSES)[number];

export const TICKET_STATUSES = ['valid', 'used', 'refunded'] as const;
export type TicketStatus = (typeof TICKET_STATUSES)[number];

export function holdDeadline(now: Instant, leavesAt: Instant): Instant {
  return Math.min(now + HOLD_TIME, leavesAt);
}

/** A hold ends at its instant, whether or not anything has recorded that yet. */
export function bookingStatusAt(booking: { status: BookingStatus; heldUntil: Instant }, now: Instant): BookingStatus {
  return booking.status === 'held' && booking.heldUntil <= now ? 'expired' : booking.status;
}

export function hasTickets(status: BookingStatus): boolean {
  return status === 'paid' || status === 'partly_refunded' || status === 'refunded';
}

export function paidBookingStatus(tickets: readonly { status: string }[]): BookingStatus {
  const refunded = tickets.filter((ticket) => ticket.status === 'refunded').length;
  if (refunded === 0) return 'paid';
  return refunded === tickets.length ? 'refunded' : 'partly_refunded';
}
