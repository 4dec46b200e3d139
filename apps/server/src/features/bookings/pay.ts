import { bookingRefusals } from '@river-ferry/contract/bookings';
import { paymentRefusals } from '@river-ferry/contract/payments';
import { bookingStatusAt, hasTickets } from '@river-ferry/domain/booking';
import type { RefundReason } from '@river-ferry/domain/payments';
import { wallClock } from '@river-ferry/domain/time';
import { isOnSale, stopAt } from '@river-ferry/domain/trip';
import { eq } from 'drizzle-orm';
import type { Caller } from '../../infra/feature.ts';
import type { Tx } from '../../infra/scope.ts';
import { isoIn } from '../../infra/zones.ts';
import { requireEmail } from '../accounts/index.ts';
import { type Bill, NO_VAT, type Payable } from '../payments/index.ts';
import { issueTickets } from './issue.ts';
import { findPlaces, holdClaims, lockPlaces, rivalBooking } from './places.ts';
import { type BookingRecord, legOf, lockBooking, readOwnBooking, trailOfBooking } from './record.ts';
import { tickets } from './tables.ts';

export async function billForBooking(tx: Tx, caller: Caller, bookingId: string): Promise<Bill> {
  const record = await readOwnBooking(tx, caller.userId, bookingId);
  const { booking, trip, carrier } = record;
  if (hasTickets(booking.status)) throw paymentRefusals.already_paid();
  if (bookingStatusAt(booking, tx.now) !== 'held') throw bookingRefusals.hold_ended();

  // In Russian, as a fiscal receipt must be.
  const [from, to] = [stopAt(trip.stops, booking.fromStop), stopAt(trip.stops, booking.toStop)];
  const { date, time } = wallClock(isoIn(from.timeZone, from.departAt));
  const description = `Билет ${from.name} — ${to.name}, ${date.split('-').reverse().join('.')} ${time}`;
  const items = record.tickets.filter(({ fare }) => fare > 0).map(({ fare }) => ({ description, amount: fare }));
  const receipt = { email: requireEmail(caller), vatCode: carrier?.vatCode ?? NO_VAT, items };
  return { ...trailOfBooking(record), description, receipt };
}

export const bookingPayable: Payable = {
  purpose: 'booking',
  async lock(tx, payment) {
    const record = await lockBooking(tx, { id: payment.subjectId, tripId: String(payment.tripId) });
    return {
      async receive() {
        const obstacle = await secureTickets(tx, record);
        if (obstacle === null) issueTickets(tx, record, payment.id);
        return obstacle;
      },
    };
  },
};

/** Makes sure that the booking has its places, or says why the money must go back. */
async function secureTickets(tx: Tx, record: BookingRecord): Promise<RefundReason | null> {
  const status = bookingStatusAt(record.booking, tx.now);
  if (status === 'held') return null;
  if (hasTickets(status)) return 'paid_twice';
  if (record.trip.status === 'cancelled') return 'trip_cancelled';
  if (status === 'failed' || !isOnSale(record.trip, legOf(record.booking), tx.now)) return 'booking_ended';
  return (await holdAgain(tx, record)) ? null : 'places_gone';
}

/** A payment link outlives the hold, so money can come for places that were let go. */
async function holdAgain(tx: Tx, { booking, trip, tickets: party }: BookingRecord): Promise<boolean> {
  const leg = legOf(booking);
  const travellerKeys = party.flatMap((ticket) => ticket.travellerKey ?? []);
  const locked = await lockPlaces(tx, trip.id, travellerKeys);
  if (travellerKeys.some((key) => rivalBooking(locked, key, leg))) return false;

  const seated = party.filter((ticket) => ticket.lapOf === null);
  // A shared ride's places are hidden, so any will do.
  const wishes = seated.map((ticket) => (trip.kind === 'shared' ? null : ticket.placeId));
  const allocation = await findPlaces(tx, locked, { leg, wishes, lapChildren: party.length - seated.length });
  if (allocation.outcome !== 'placed') return false;

  const placed = party.map((ticket) => ({
    ...ticket,
    placeId: allocation.places[seated.indexOf(ticket)]?.placeId ?? null,
  }));
  for (const { id, placeId } of placed) await tx.db.update(tickets).set({ placeId }).where(eq(tickets.id, id));
  holdClaims(tx, booking, placed);
  return true;
}
