import { bookingRefusals } from '@river-ferry/contract/bookings';
import { exchangeRefusals } from '@river-ferry/contract/exchanges';
import { paymentRefusals } from '@river-ferry/contract/payments';
import { bookingStatusAt, hasTickets } from '@river-ferry/domain/booking';
import type { RefundReason } from '@river-ferry/domain/payments';
import { type Instant, wallClock } from '@river-ferry/domain/time';
import { isOnSale, stopAt } from '@river-ferry/domain/trip';
import { eq, sql } from 'drizzle-orm';
import { prepared, type Slots } from '../../infra/database/prepared.ts';
import type { Caller } from '../../infra/feature.ts';
import type { Tx } from '../../infra/scope.ts';
import { isoIn } from '../../infra/zones.ts';
import { requireEmail } from '../accounts/index.ts';
import { type Bill, NO_VAT, type Payable } from '../payments/index.ts';
import { tellCaptain } from '../trips/index.ts';
import { trips } from '../trips/tables.ts';
import { findUnescorted } from './escorts.ts';
import { readSurrender, surrender } from './exchange.ts';
import { issueTickets } from './issue.ts';
import { failHolds, findPlaces, holdClaims, lockPlaces, rivalBooking } from './places.ts';
import { type BookingRecord, legOf, readBooking, readOwnBooking, trailOfBooking } from './record.ts';
import { tickets } from './tables.ts';

async function billForBooking(tx: Tx, caller: Caller, bookingId: string): Promise<Bill> {
  const record = await readOwnBooking(tx, caller.userId, bookingId);
  const { booking, trip, carrier } = record;
  if (hasTickets(booking.status)) throw paymentRefusals.already_paid();
  if (booking.endCause === 'old_ticket_gone') throw exchangeRefusals.exchange_ended();
  if (bookingStatusAt(booking, tx.now) !== 'held') throw bookingRefusals.hold_ended();
  const old = await readSurrender(tx, record);
  if ('ticketIds' in old) throw bookingRefusals.child_left_alone({ ticketIds: old.ticketIds });
  if ('cause' in old) throw exchangeRefusals.exchange_ended();

  // In Russian, as a fiscal receipt must be.
  const { from, to } = booking.points ?? {
    from: stopAt(trip.stops, booking.fromStop),
    to: stopAt(trip.stops, booking.toStop),
  };
  const { date, time } = wallClock(isoIn(from.timeZone, 'at' in from ? from.at : from.departAt));
  const description = `Билет ${from.name} — ${to.name}, ${date.split('-').reverse().join('.')} ${time}`;
  const items = record.tickets.filter(({ fare }) => fare > 0).map(({ fare }) => ({ description, amount: fare }));
  const receipt = { email: requireEmail(caller), vatCode: carrier?.vatCode ?? NO_VAT, items };
  return { ...trailOfBooking(record), description, receipt };
}

/** The booking's trip and, for a change of date, the old one: in id order, and with no round trip to find it. */
const lockTripsOf = prepared((db, slot: Slots<{ id: string; tripId: string }>) => {
  const oldTripId = sql`(select (exchange ->> 'tripId')::uuid from bookings where bookings.id = ${slot.id})`;
  return db
    .select({ id: trips.id })
    .from(trips)
    .where(sql`${trips.id} = any(array[${slot.tripId}::uuid, ${oldTripId}])`)
    .orderBy(trips.id)
    .for('no key update');
});

export const bookingPayable: Payable = {
  purpose: 'booking',
  bill: billForBooking,
  async lock(tx, payment) {
    const { subjectId: id, tripId } = payment;
    const [, record] = await Promise.all([lockTripsOf(tx, { id, tripId: String(tripId) }), readBooking(tx, id)]);
    tellCaptain(tx, record.trip);
    return { receive: () => deliver(tx, record, payment.id) };
  },
};

/** Issues the tickets and returns those that they replace, or says why the money must go back. */
async function deliver(tx: Tx, record: BookingRecord, paymentId: string): Promise<RefundReason | null> {
  const { booking } = record;
  const obstacle = obstacleTo(record, tx.now);
  if (obstacle) return obstacle;
  const old = await readSurrender(tx, record);
  if ('cause' in old) {
    await failHolds(tx, booking.tripId, [booking.id], old.cause);
    return 'exchange_failed';
  }
  const hasLapsed = bookingStatusAt(booking, tx.now) !== 'held';
  if (hasLapsed && (await findUnescorted(tx, record))) return 'booking_ended';
  if (hasLapsed && !(await holdAgain(tx, record))) return 'places_gone';
  await surrender(tx, old, booking.id);
  issueTickets(tx, record, paymentId);
  return null;
}

function obstacleTo(record: BookingRecord, now: Instant): RefundReason | null {
  const status = bookingStatusAt(record.booking, now);
  if (status === 'held') return null;
  if (hasTickets(status)) return 'paid_twice';
  if (record.booking.endCause === 'old_ticket_gone') return 'exchange_failed';
  if (record.trip.status === 'cancelled') return 'trip_cancelled';
  // The travellers' details are erased once no payment is expected, and a ticket can't be issued without them.
  const isErased = record.trip.kind === 'voyage' && record.tickets.every(({ fullName }) => fullName === null);
  return status === 'failed' || isErased || !isOnSale(record.trip, legOf(record.booking), now) ? 'booking_ended' : null;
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
  // After a swap, a cabin of the same number may be worth less than was paid.
  if (allocation.places.some(({ supplement }, index) => supplement < (seated[index]?.supplement ?? 0))) return false;

  const placed = party.map((ticket) => ({
    ...ticket,
    placeId: allocation.places[seated.indexOf(ticket)]?.placeId ?? null,
  }));
  for (const { id, placeId } of placed) await tx.db.update(tickets).set({ placeId }).where(eq(tickets.id, id));
  holdClaims(tx, booking, placed);
  return true;
}
