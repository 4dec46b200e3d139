import { seatOwner, statusWhen } from '@river-ferry/domain/boarding';
import type { TicketStatus } from '@river-ferry/domain/booking';
import type { Instant } from '@river-ferry/domain/time';
import { and, eq, inArray, isNull, ne, sql } from 'drizzle-orm';
import type { Scope, Tx } from '../../infra/scope.ts';
import { tellCrew, tellOwner, ticketsOfBooking } from '../bookings/index.ts';
import { type BookingRow, bookings, type TicketRow, tickets } from '../bookings/tables.ts';
import { type ScanRow, scans } from './tables.ts';

type Issued = TicketRow & { status: TicketStatus };

export interface FoundTicket {
  booking: BookingRow;
  ticket: Issued;
  /** The ticket with its lap child or its adult. */
  together: Issued[];
}

export async function findByCode(scope: Scope, code: string): Promise<FoundTicket | null> {
  const owner = scope.db
    .select({ id: tickets.bookingId })
    .from(tickets)
    .where(and(eq(tickets.code, code), ne(tickets.status, 'reserved')))
    .as('owner');
  const [found] = await scope.db
    .select({ booking: bookings, party: ticketsOfBooking })
    .from(bookings)
    .innerJoin(owner, eq(owner.id, bookings.id));
  const party = (found?.party ?? []).filter((each): each is Issued => each.status !== 'reserved');
  const ticket = party.find((each) => each.code === code);
  if (!found || !ticket) return null;
  return { booking: found.booking, ticket, together: party.filter((each) => seatOwner(each) === seatOwner(ticket)) };
}

/** The scans on which these people are aboard, earliest first. */
export async function standingScans(scope: Scope, { booking, together }: FoundTicket): Promise<ScanRow[]> {
  const ticketIds = together.map(({ id }) => id);
  return scope.db
    .select()
    .from(scans)
    .where(
      and(
        eq(scans.tripId, booking.tripId),
        inArray(scans.ticketId, ticketIds),
        eq(scans.boarded, true),
        isNull(scans.undoneAt),
      ),
    )
    .orderBy(scans.scannedAt);
}

/** Checks tickets of one booking in, or with null out again. Call it under the trip's lock. */
export async function setBoarded(
  tx: Tx,
  booking: BookingRow,
  party: readonly Pick<TicketRow, 'id' | 'status'>[],
  usedAt: Instant | null,
): Promise<void> {
  for (const { id, status } of party) {
    if (status === 'reserved') continue;
    await tx.db
      .update(tickets)
      .set({ usedAt, status: statusWhen(usedAt !== null, status), version: sql`${tickets.version} + 1` })
      .where(eq(tickets.id, id));
  }
  tellOwner(tx, booking);
  tellCrew(tx, booking.tripId);
}
