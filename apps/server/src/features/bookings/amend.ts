import { commonRefusals } from '@river-ferry/contract/refusal';
import { travellerRefusals } from '@river-ferry/contract/travellers';
import { freeLaps } from '@river-ferry/domain/escorts';
import { leavesAt } from '@river-ferry/domain/trip';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Tx } from '../../infra/scope.ts';
import { companyIn } from './escorts.ts';
import { isHeld } from './places.ts';
import { type BookingRecord, tellCrew, tellOwner } from './record.ts';
import { bookings, type TicketRow, tickets } from './tables.ts';

/** Call it under the trip's lock, before changing who is on a paid ticket or on its lap. */
export async function requireAmendable(tx: Tx, { booking, trip }: BookingRecord, ticket: TicketRow): Promise<void> {
  const hasLeft = tx.now >= leavesAt(trip.stops, booking.fromStop);
  if (trip.kind !== 'voyage' || ticket.status === 'refunded' || hasLeft) throw travellerRefusals.not_amendable();
  if (booking.userId === null) return;
  // A change of date has its own copy of the travellers, which this would leave behind.
  const holds = await tx.db
    .select({ exchange: bookings.exchange })
    .from(bookings)
    .where(and(eq(bookings.userId, booking.userId), isHeld, gt(bookings.heldUntil, tx.now)));
  if (holds.some(({ exchange }) => exchange?.ticketIds.includes(ticket.lapOf ?? ticket.id)))
    throw travellerRefusals.change_under_way();
}

export function requireFreeLap(record: BookingRecord, ticketId: string): TicketRow {
  const adult = freeLaps(companyIn(record)).find(({ id }) => id === ticketId);
  if (adult) return adult;
  const isKnown = record.tickets.some(({ id }) => id === ticketId);
  throw isKnown ? travellerRefusals.lap_not_free() : commonRefusals.not_found({ what: 'ticket' });
}

/** Gives the booking's tickets as they then stand. */
export async function amendTicket(
  tx: Tx,
  record: BookingRecord,
  id: string,
  changes: Partial<TicketRow>,
): Promise<TicketRow[]> {
  const [amended] = await tx.db
    .update(tickets)
    .set({ ...changes, version: sql`${tickets.version} + 1` })
    .where(eq(tickets.id, id))
    .returning();
  tellOwner(tx, record.booking);
  tellCrew(tx, record.trip.id);
  return record.tickets.map((ticket) => (ticket.id === amended?.id ? amended : ticket));
}

/** Puts a lap child on another adult's lap, under the trip's lock. Gives the booking's tickets as they then stand. */
export async function handOver(tx: Tx, record: BookingRecord, child: TicketRow, to: string): Promise<TicketRow[]> {
  const adult = requireFreeLap(record, to);
  await requireAmendable(tx, record, adult);
  // The two board and are checked out as one.
  if (adult.status === 'used' || child.status === 'used') throw travellerRefusals.lap_child_boarded();
  return amendTicket(tx, record, child.id, { lapOf: adult.id });
}
