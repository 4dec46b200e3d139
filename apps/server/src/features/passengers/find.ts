import type { OfficeBooking } from '@river-ferry/contract/office/passengers';
import { readScan } from '@river-ferry/domain/boarding';
import { normalizePhone } from '@river-ferry/domain/phone';
import { and, desc, eq, inArray, lt, or, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { hasWords } from '../../infra/database/names.ts';
import type { Scope } from '../../infra/scope.ts';
import { lastNumberOf, users } from '../accounts/tables.ts';
import { type BookingRecord, bookingView, quoteFor, readBookings } from '../bookings/index.ts';
import { bookings, tickets } from '../bookings/tables.ts';
import { trips } from '../trips/tables.ts';

/** Each way of searching starts from an index. */
function matching({ db }: Scope, text: string): SQL | undefined {
  if (text === '') return undefined;
  const ofTickets = (where: SQL | undefined) => db.select({ id: tickets.bookingId }).from(tickets).where(where);
  // As a join, PostgreSQL would walk every booking, newest first, hoping to meet a rare name early.
  const among = (ids: SQLWrapper): SQL => sql`${bookings.id} = any(array(${ids.getSQL()}))`;
  const code = readScan(text)?.code;
  const isNamed = hasWords(tickets.fullName, text);
  // Sixteen letters can be a name as well as a code.
  if (code) return among(ofTickets(or(eq(tickets.code, code), isNamed)));
  const phone = normalizePhone(text);
  if (!phone) return among(ofTickets(isNamed));
  const bought = db
    .select({ id: bookings.id })
    .from(bookings)
    .innerJoin(users, eq(users.id, bookings.userId))
    .where(eq(users.phone, phone));
  return among(bought.unionAll(ofTickets(eq(tickets.phone, phone))));
}

export async function search(
  scope: Scope,
  carrierId: string,
  text: string,
  before: string | undefined,
  limit: number,
): Promise<BookingRecord[]> {
  const found = await scope.db
    .select({ id: bookings.id })
    .from(bookings)
    .innerJoin(trips, eq(trips.id, bookings.tripId))
    .where(
      and(
        eq(trips.carrierId, carrierId),
        // Someone who rings about money that left their card may have only a lapsed hold, so a number finds those too.
        normalizePhone(text) ? undefined : inArray(bookings.status, ['paid', 'partly_refunded', 'refunded']),
        before ? lt(bookings.id, before) : undefined,
        matching(scope, text),
      ),
    )
    .orderBy(desc(bookings.id))
    .limit(limit);
  const ids = found.map(({ id }) => id);
  return readBookings(scope, inArray(bookings.id, ids), limit);
}

export async function officeViews(scope: Scope, records: readonly BookingRecord[]): Promise<OfficeBooking[]> {
  const userIds = records.flatMap(({ booking }) => booking.userId ?? []);
  const buyers = await scope.db.select().from(users).where(inArray(users.id, userIds));
  return records.map((record) => {
    const view = bookingView(scope, record);
    const { userId, tender, paymentId } = record.booking;
    const buyer = buyers.find((user) => user.id === userId && lastNumberOf(user) !== null);
    const paidFrom = record.payments.find(({ id }) => id === paymentId)?.receipt.email;
    return {
      ...view,
      tender,
      buyer: buyer ? { name: buyer.name, phone: buyer.phone, email: buyer.email ?? paidFrom ?? null } : null,
      tickets: record.tickets.flatMap((ticket) => {
        const issued = view.tickets.find(({ id }) => id === ticket.id);
        if (!issued) return [];
        const { refund, obstacle } = quoteFor({ ...record, ticket }, scope.now);
        return [{ ...issued, refundable: ticket.fare - ticket.refunded, byRule: obstacle ? 0 : refund }];
      }),
    };
  });
}
