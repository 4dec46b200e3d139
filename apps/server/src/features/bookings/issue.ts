import { and, eq, sql } from 'drizzle-orm';
import { prepared, type Slots } from '../../infra/database/prepared.ts';
import { enqueue, jobKind } from '../../infra/jobs/queue.ts';
import type { Tx } from '../../infra/scope.ts';
import { announcePlaces } from '../trips/index.ts';
import { placeClaims } from '../trips/tables.ts';
import { nextVersion } from './places.ts';
import { type BookingRecord, tellCrew, tellOwner } from './record.ts';
import { bookings, tickets } from './tables.ts';

/** A passenger's tickets are issued, and they are due a receipt. */
export const bookingPaidJob = jobKind<{ bookingId: string }>('booking.paid', 'mail');

const markPaid = prepared((db, slot: Slots<{ id: string; tripId: string; paymentId: string | null }>) =>
  db
    .with(
      db.$with('issued').as(db.update(tickets).set({ status: 'valid' }).where(eq(tickets.bookingId, slot.id))),
      db.$with('sold').as(
        db
          .update(placeClaims)
          .set({ state: 'sold', heldUntil: null })
          .where(and(eq(placeClaims.tripId, slot.tripId), eq(placeClaims.bookingId, slot.id))),
      ),
    )
    .update(bookings)
    .set({ status: 'paid', paymentId: sql`${slot.paymentId}`, version: nextVersion })
    .where(eq(bookings.id, slot.id)),
);

/** Turns a hold into tickets. Call it under the trip's lock, while the booking has its claims. */
export function issueTickets<Held extends Pick<BookingRecord, 'booking' | 'tickets'>>(
  tx: Tx,
  held: Held,
  paymentId: string | null,
): Held {
  const booking = { ...held.booking, status: 'paid', paymentId, version: held.booking.version + 1 } as const;
  tx.queue(markPaid, booking);
  if (booking.userId) enqueue(tx, bookingPaidJob, { bookingId: booking.id });
  tellOwner(tx, booking);
  tellCrew(tx, booking.tripId);
  announcePlaces(tx, booking.tripId);
  return { ...held, booking, tickets: held.tickets.map((ticket) => ({ ...ticket, status: 'valid' })) };
}
