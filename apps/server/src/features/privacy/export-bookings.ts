import { bookingStatusAt } from '@river-ferry/domain/booking';
import { type Instant, isoUtc } from '@river-ferry/domain/time';
import { expectedDeparture, type Stop } from '@river-ferry/domain/trip';
import { and, eq, sql } from 'drizzle-orm';
import { nestedRows } from '../../infra/database/prepared.ts';
import { forEachPaced } from '../../infra/pace.ts';
import type { Scope } from '../../infra/scope.ts';
import { isoIn } from '../../infra/zones.ts';
import { auditLog } from '../audit/tables.ts';
import { ticketsOfBooking } from '../bookings/index.ts';
import { type BookingRow, bookings, type TicketRow } from '../bookings/tables.ts';
import { refundView } from '../payments/index.ts';
import { type PaymentRow, payments, refunds } from '../payments/tables.ts';
import { trips } from '../trips/tables.ts';

function travellerOf({ keyring }: Scope, ticket: TicketRow): object {
  const { fullName, birthDate, documentType, sealedNumber, sex, citizenship, phone } = ticket;
  const { id, status, code, fareType, placeId, fare, usedAt, wasCorrected } = ticket;
  const documentNumber = sealedNumber && keyring.open(sealedNumber);
  const issued = status === 'reserved' ? null : { id, code, status, usedAt: usedAt && isoUtc(usedAt) };
  return {
    fullName,
    birthDate,
    documentType,
    documentNumber,
    sex,
    citizenship,
    phone,
    fareType,
    placeId,
    fare,
    wasCorrectedByBuyer: wasCorrected,
    ticket: issued,
  };
}

function paymentOf({ method, status, amount, receipt, createdAt }: PaymentRow): object {
  return { method, status, amount, receiptEmail: receipt.email, createdAt: isoUtc(createdAt) };
}

/** What operators corrected on the user's tickets, and why. */
export async function gatherCorrections({ db }: Scope, userId: string): Promise<object[]> {
  const rows = await db
    .select({ bookingId: bookings.id, at: auditLog.at, facts: auditLog.facts })
    .from(auditLog)
    .innerJoin(bookings, eq(bookings.id, auditLog.subjectId))
    .where(and(eq(auditLog.action, 'booking.correct'), eq(bookings.userId, userId)))
    .orderBy(auditLog.id);
  return rows.map(({ bookingId, at, facts }) => ({ bookingId, at: isoUtc(at), reason: facts.reason }));
}

/** Null for a booking that is held or was paid. */
function holdEndOf(
  booking: Pick<BookingRow, 'status' | 'heldUntil' | 'endCause' | 'endedAt'>,
  now: Instant,
): object | null {
  if (!['expired', 'failed'].includes(bookingStatusAt(booking, now))) return null;
  return { cause: booking.endCause ?? 'lapsed', at: isoUtc(booking.endedAt ?? booking.heldUntil) };
}

/** Newest first. It reads two stops of each trip and signs no QR, which is most of what showing a booking costs. */
export async function gatherBookings(scope: Scope, userId: string): Promise<object[]> {
  const { id, status, total, heldUntil, endCause, endedAt, createdAt, points } = bookings;
  const rows = await scope.db
    .select({
      booking: { id, status, total, heldUntil, endCause, endedAt, createdAt, points },
      vesselName: trips.vesselName,
      from: sql<Stop>`${trips.stops} -> ${bookings.fromStop}`,
      to: sql<string>`${trips.stops} -> ${bookings.toStop} ->> 'name'`,
      tickets: ticketsOfBooking,
      payments: nestedRows(payments, eq(payments.subjectId, bookings.id), sql`${payments.attempt}`),
      refunds: nestedRows(refunds, eq(refunds.subjectId, bookings.id), sql`${refunds.id}`),
    })
    .from(bookings)
    .innerJoin(trips, eq(trips.id, bookings.tripId))
    .where(eq(bookings.userId, userId))
    .orderBy(sql`${bookings.id} desc`);

  const gathered: object[] = [];
  await forEachPaced(rows, ({ booking, vesselName, from, to, ...parts }) =>
    gathered.push({
      id: booking.id,
      createdAt: isoUtc(booking.createdAt),
      status: bookingStatusAt(booking, scope.now),
      holdEnded: holdEndOf(booking, scope.now),
      total: booking.total,
      vesselName,
      from: booking.points?.from.name ?? from.name,
      to: booking.points?.to.name ?? to,
      departAt: isoIn(from.timeZone, booking.points?.from.at ?? expectedDeparture(from)),
      travellers: parts.tickets.map((ticket) => travellerOf(scope, ticket)),
      payments: parts.payments.map(paymentOf),
      refunds: parts.refunds.map(refundView),
    }),
  );
  return gathered;
}
