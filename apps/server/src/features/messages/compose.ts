import type { Booking } from '@river-ferry/contract/bookings';
import type { Language } from '@river-ferry/domain/language';
import { eq } from 'drizzle-orm';
import type { Scope } from '../../infra/scope.ts';
import { lastNumberOf, users } from '../accounts/tables.ts';
import { type BookingDisruption, bookingView, readBooking } from '../bookings/index.ts';
import { type PaymentRow, payments, refunds, type Trail } from '../payments/tables.ts';
import { readOrder } from '../taxi/index.ts';
import { disruptionLetter, isOvertaken } from './disruptions.ts';
import type { Letter } from './letter.ts';
import { refundReceipt, rideReceipt, ticketReceipt } from './receipts.ts';

/** A letter made from the rows as they stand when it is sent, so a late retry never carries a stale time. */
export interface Draft {
  about: Pick<Trail, 'userId' | 'carrierId' | 'tripId' | 'subjectId'>;
  /** Null when nobody is left to write to, or nothing to say. */
  to: string | null;
  letter: Letter;
  booking?: Booking;
}

async function readerOf(
  scope: Scope,
  userId: string | null,
  payment?: PaymentRow,
): Promise<{ to: string | null; language: Language }> {
  const [user] = userId === null ? [] : await scope.db.select().from(users).where(eq(users.id, userId));
  if (!user || lastNumberOf(user) === null) return { to: null, language: 'ru' };
  return { to: user.email ?? payment?.receipt.email ?? null, language: user.language };
}

async function aboutBooking(
  scope: Scope,
  bookingId: string,
  write: (booking: Booking, payment: PaymentRow | undefined, language: Language) => Letter,
): Promise<Required<Draft>> {
  const record = await readBooking(scope, bookingId);
  const { userId, tripId, paymentId } = record.booking;
  const payment = record.payments.find(({ id }) => id === paymentId);
  const { to, language } = await readerOf(scope, userId, payment);
  const booking = bookingView(scope, record);
  const about = { userId, tripId, carrierId: record.trip.carrierId, subjectId: bookingId };
  return { about, to, booking, letter: write(booking, payment, language) };
}

export function draftTicketReceipt(scope: Scope, { bookingId }: { bookingId: string }): Promise<Draft> {
  return aboutBooking(scope, bookingId, ticketReceipt);
}

export async function draftDisruption(
  scope: Scope,
  { bookingId, cause, reason }: Omit<BookingDisruption, 'shiftMin'>,
): Promise<Draft> {
  const draft = await aboutBooking(scope, bookingId, (booking, _, language) =>
    disruptionLetter(booking, cause, language, reason),
  );
  return isOvertaken(draft.booking, cause) ? { ...draft, to: null } : draft;
}

export async function draftRideReceipt(scope: Scope, { paymentId }: { paymentId: string }): Promise<Draft> {
  const [payment] = await scope.db.select().from(payments).where(eq(payments.id, paymentId));
  if (!payment) throw new Error(`Payment ${paymentId} is missing`);
  const { to, language } = await readerOf(scope, payment.userId, payment);
  const { order } = await readOrder(scope, payment.subjectId);
  return { about: payment, to, letter: rideReceipt(order, payment, language) };
}

export async function draftRefundReceipt(scope: Scope, { refundId }: { refundId: string }): Promise<Draft> {
  const [found] = await scope.db
    .select({ refund: refunds, payment: payments })
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .where(eq(refunds.id, refundId));
  if (!found) throw new Error(`Refund ${refundId} is missing`);
  const { refund, payment } = found;
  const { to, language } = await readerOf(scope, refund.userId, payment);
  const booking =
    refund.purpose === 'booking' ? bookingView(scope, await readBooking(scope, refund.subjectId)) : undefined;
  return { about: refund, to, letter: refundReceipt(refund, payment, booking, language) };
}
