import { sharedRideRefusals } from '@river-ferry/contract/shared-rides';
import { pointsOf, type RidePoint, type RideStep, stillDue } from '@river-ferry/domain/shared-ride';
import type { Instant } from '@river-ferry/domain/time';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { enqueue } from '../../infra/jobs/queue.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { isoIn } from '../../infra/zones.ts';
import { bookingDisruptedJob, type LiveBooking, refundTickets, ticketsOfBooking } from '../bookings/index.ts';
import { bookings, type TicketRow } from '../bookings/tables.ts';
import { ledger } from '../payments/tables.ts';
import type { Trip } from '../trips/tables.ts';

export interface Party extends LiveBooking {
  from: RidePoint;
  to: RidePoint;
  soldAt: Instant;
}

/** Everybody who has had tickets, returned ones too. */
export async function readParties({ db }: Scope, trip: Trip): Promise<Party[]> {
  const rows = await db
    .select({ booking: bookings, tickets: ticketsOfBooking, paidAt: ledger.at })
    .from(bookings)
    .leftJoin(ledger, and(eq(ledger.paymentId, bookings.paymentId), isNull(ledger.refundId)))
    .where(and(eq(bookings.tripId, trip.id), inArray(bookings.status, ['paid', 'partly_refunded', 'refunded'])))
    .orderBy(bookings.id);
  return rows.map(({ booking, tickets, paidAt }) => ({
    booking,
    tickets,
    ...pointsOf(trip.stops, booking.points),
    soldAt: paidAt ?? booking.createdAt,
  }));
}

export function checkInTimes(parties: readonly Party[]): Instant[] {
  return parties.flatMap(({ tickets }) => tickets.flatMap(({ usedAt }) => usedAt ?? []));
}

function ashoreOf({ tickets }: Party): TicketRow[] {
  return tickets.filter(({ status }) => status === 'valid');
}

/** While somebody's time has yet to come, the captain can still wait for them. */
export function requireNobodyDue(parties: readonly Party[], step: RideStep, now: Instant): void {
  const due = stillDue(parties, step, now).filter((party) => ashoreOf(party).length > 0);
  const [last] = due.map(({ from }) => from).sort((a, b) => b.at - a.at);
  if (!last) return;
  const until = isoIn(last.timeZone, last.at);
  throw sharedRideRefusals.passengers_still_due({ count: due.flatMap(ashoreOf).length, until });
}

/** Refunds in full, and tells, whoever of these parties is not checked in. */
export function refundLeftAshore(tx: Tx, trip: Trip, parties: readonly Party[]): void {
  for (const party of new Set(parties)) {
    const refunds = ashoreOf(party).map((ticket) => ({ ticket, amount: ticket.fare - ticket.refunded }));
    if (refunds.length === 0) continue;
    refundTickets(tx, { ...party, trip }, refunds, 'left_ashore');
    enqueue(tx, bookingDisruptedJob, { bookingId: party.booking.id, cause: 'left_ashore', shiftMin: 0 });
  }
}
