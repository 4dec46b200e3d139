import { bookingRefusals } from '@river-ferry/contract/bookings';
import { commonRefusals } from '@river-ferry/contract/refusal';
import type { Kopecks } from '@river-ferry/domain/money';
import { quoteReturn, type ReturnableTicket, type ReturnQuote } from '@river-ferry/domain/returns';
import type { Instant } from '@river-ferry/domain/time';
import { leavesAt, stopAt } from '@river-ferry/domain/trip';
import { and, eq, ne } from 'drizzle-orm';
import type { Scope, Tx } from '../../infra/scope.ts';
import { lockTrip } from '../trips/index.ts';
import { handOver } from './amend.ts';
import { requireNobodyLeftAlone } from './escorts.ts';
import { type BookingRecord, readBooking } from './record.ts';
import { refundTickets } from './refund.ts';
import { type TicketRow, tickets } from './tables.ts';

export interface TicketRecord extends BookingRecord {
  ticket: TicketRow;
}

/** Whether the caller has anything to do with this booking. If not, its tickets don't exist for them. */
export type MayTouch = (record: BookingRecord) => boolean;

export async function readTicket(scope: Scope, ticketId: string, mayTouch: MayTouch): Promise<TicketRecord> {
  const [issued] = await scope.db
    .select({ bookingId: tickets.bookingId })
    .from(tickets)
    .where(and(eq(tickets.id, ticketId), ne(tickets.status, 'reserved')));
  const record = issued && (await readBooking(scope, issued.bookingId));
  const ticket = record?.tickets.find(({ id }) => id === ticketId);
  if (!record || !ticket || !mayTouch(record)) throw commonRefusals.not_found({ what: 'ticket' });
  return { ...record, ticket };
}

export async function lockTicket(tx: Tx, ticketId: string, mayTouch: MayTouch): Promise<TicketRecord> {
  const { trip } = await readTicket(tx, ticketId, mayTouch);
  await lockTrip(tx, trip.id);
  return readTicket(tx, ticketId, mayTouch);
}

export function returnableOf({ ticket, booking, trip }: TicketRecord): ReturnableTicket {
  const { delayMin, wasMoved } = stopAt(trip.stops, booking.fromStop);
  return {
    status: ticket.status === 'reserved' ? 'refunded' : ticket.status,
    // A supplement may have come back already, after a move to a cheaper place.
    fare: ticket.fare - ticket.refunded,
    isLapChild: ticket.lapOf !== null,
    rule: booking.returnRule,
    leavesAt: leavesAt(trip.stops, booking.fromStop),
    delayMin,
    wasMoved,
  };
}

export function quoteFor(record: TicketRecord, now: Instant): ReturnQuote {
  return quoteReturn(returnableOf(record), now);
}

/** Returns a locked ticket under its rule, but only for the amount that the passenger was shown. */
export async function returnUnderRule(
  tx: Tx,
  record: TicketRecord,
  { refund: shown, lapChildTo }: { refund: Kopecks; lapChildTo?: string },
): Promise<ReturnQuote & { refundIds: string[] }> {
  const quote = quoteFor(record, tx.now);
  const { refund, refundPct, obstacle } = quote;
  if (obstacle) throw bookingRefusals.not_returnable({ obstacle });
  if (refund !== shown) throw bookingRefusals.refund_changed({ refund, refundPct });
  const { ticket } = record;
  await requireNobodyLeftAlone(tx, record, { leaving: [ticket] });
  const lapChild = record.tickets.find(({ lapOf }) => lapOf === ticket.id);
  const party = lapChild && lapChildTo ? await handOver(tx, record, lapChild, lapChildTo) : record.tickets;
  const refundIds = refundTickets(tx, { ...record, tickets: party }, [{ ticket, amount: refund }], 'returned');
  return { ...quote, refundIds };
}
