import { commonRefusals } from '@river-ferry/contract/refusal';
import { changed, topic } from '@river-ferry/contract/topics';
import type { Leg } from '@river-ferry/domain/trip';
import { eq, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../infra/database/database.ts';
import { nestedRows, prepared, type Slots, wholeRow, wholeRowOrNull } from '../../infra/database/prepared.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { carriers } from '../carriers/tables.ts';
import { type PaymentRow, payments, type RefundRow, refunds, type Trail } from '../payments/tables.ts';
import { lockTrip, type TripWithCarrier } from '../trips/index.ts';
import { trips } from '../trips/tables.ts';
import { type BookingRow, bookings, type TicketRow, tickets } from './tables.ts';

/** A booking with all that belongs to it, from one snapshot. */
export interface BookingRecord extends TripWithCarrier {
  booking: BookingRow;
  tickets: TicketRow[];
  payments: PaymentRow[];
  refunds: RefundRow[];
}

export const ticketsOfBooking = nestedRows(tickets, eq(tickets.bookingId, bookings.id), sql`${tickets.position}`);

const selectRecords = (db: Db, where: SQL | undefined) =>
  db
    .select({
      booking: wholeRow(bookings),
      trip: wholeRow(trips),
      carrier: wholeRowOrNull(carriers),
      tickets: ticketsOfBooking,
      payments: nestedRows(payments, eq(payments.subjectId, bookings.id), sql`${payments.attempt}`),
      refunds: nestedRows(refunds, eq(refunds.subjectId, bookings.id), sql`${refunds.id}`),
    })
    .from(bookings)
    .innerJoin(trips, eq(trips.id, bookings.tripId))
    .leftJoin(carriers, eq(carriers.id, trips.carrierId))
    .where(where);

const findRecord = prepared((db, slot: Slots<{ id: string }>) => selectRecords(db, eq(bookings.id, slot.id)));

export async function readBooking(scope: Scope, id: string): Promise<BookingRecord> {
  const [record] = await findRecord(scope, { id });
  if (!record) throw commonRefusals.not_found({ what: 'booking' });
  return record;
}

export async function readOwnBooking(scope: Scope, userId: string, id: string): Promise<BookingRecord> {
  const record = await readBooking(scope, id);
  if (record.booking.userId !== userId) throw commonRefusals.not_found({ what: 'booking' });
  return record;
}

/** Newest first. */
export async function readBookings(scope: Scope, where: SQL | undefined, limit: number): Promise<BookingRecord[]> {
  return selectRecords(scope.db, where).orderBy(sql`${bookings.id} desc`).limit(limit);
}

/** Takes the trip's lock and reads the booking again, as it stands under that lock. */
export async function lockBooking(tx: Tx, { id, tripId }: Pick<BookingRow, 'id' | 'tripId'>): Promise<BookingRecord> {
  const [, record] = await Promise.all([lockTrip(tx, tripId), readBooking(tx, id)]);
  return record;
}

export function legOf(booking: Pick<BookingRow, 'fromStop' | 'toStop'>): Leg {
  return { from: booking.fromStop, to: booking.toStop };
}

export function trailOfBooking({ booking, trip }: Pick<BookingRecord, 'booking' | 'trip'>): Trail {
  const { carrierId, captainId } = trip;
  return { purpose: 'booking', subjectId: booking.id, userId: booking.userId, tripId: trip.id, carrierId, captainId };
}

export function tellOwner(tx: Tx, { id, userId }: Pick<BookingRow, 'id' | 'userId'>): void {
  if (userId) tx.publish(topic('user', userId), changed('booking', id));
}

export function tellCrew(tx: Tx, tripId: string): void {
  tx.publish(topic('trip_crew', tripId), changed('manifest', tripId));
}
