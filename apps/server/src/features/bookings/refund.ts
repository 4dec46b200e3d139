import { paidBookingStatus } from '@river-ferry/domain/booking';
import type { Kopecks } from '@river-ferry/domain/money';
import type { RefundReason } from '@river-ferry/domain/payments';
import { and, eq, sql } from 'drizzle-orm';
import { prepared, type Slots } from '../../infra/database/prepared.ts';
import type { Tx } from '../../infra/scope.ts';
import { startRefund } from '../payments/index.ts';
import { announcePlaces } from '../trips/index.ts';
import { placeClaims } from '../trips/tables.ts';
import { nextVersion } from './places.ts';
import { type BookingRecord, tellCrew, tellOwner, trailOfBooking } from './record.ts';
import { bookings, type TicketRow, tickets } from './tables.ts';

export interface TicketRefund {
  ticket: TicketRow;
  amount: Kopecks;
}

const voidTicket = prepared((db, slot: Slots<{ id: string; tripId: string; amount: Kopecks }>) =>
  db
    .with(
      db
        .$with('freed')
        .as(db.delete(placeClaims).where(and(eq(placeClaims.tripId, slot.tripId), eq(placeClaims.ticketId, slot.id)))),
    )
    .update(tickets)
    .set({
      status: 'refunded',
      refunded: sql`${tickets.refunded} + ${slot.amount}`,
      version: sql`${tickets.version} + 1`,
    })
    .where(eq(tickets.id, slot.id)),
);

const setStatus = prepared((db, slot: Slots<{ id: string; status: string }>) =>
  db
    .update(bookings)
    .set({ status: sql`${slot.status}`, version: nextVersion })
    .where(eq(bookings.id, slot.id)),
);

/**
 * Voids tickets with their lap children, puts their places on sale and starts the refunds, whose ids it gives.
 * `record` must have been read under the trip's lock.
 */
export function refundTickets(
  tx: Tx,
  record: Pick<BookingRecord, 'booking' | 'trip' | 'tickets'>,
  refunds: readonly TicketRefund[],
  reason: RefundReason,
): string[] {
  const { booking } = record;
  const amounts = new Map(refunds.map(({ ticket, amount }) => [ticket.id, amount]));
  const voided = record.tickets.filter(({ id, lapOf }) => amounts.has(id) || (lapOf !== null && amounts.has(lapOf)));
  const refundIds: string[] = [];
  for (const { id } of voided) {
    const amount = amounts.get(id) ?? 0;
    tx.queue(voidTicket, { id, tripId: booking.tripId, amount });
    const order = { paymentId: booking.paymentId, ticketId: id, amount, reason };
    if (amount > 0) refundIds.push(startRefund(tx, trailOfBooking(record), order));
  }

  const after = record.tickets.map((ticket) => (voided.includes(ticket) ? { status: 'refunded' } : ticket));
  tx.queue(setStatus, { id: booking.id, status: paidBookingStatus(after) });
  tellOwner(tx, booking);
  tellCrew(tx, booking.tripId);
  announcePlaces(tx, booking.tripId);
  return refundIds;
}
