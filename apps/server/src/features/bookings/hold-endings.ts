import type { Booking } from '@river-ferry/contract/bookings';
import { bookingStatusAt } from '@river-ferry/domain/booking';
import { and, eq, gt, lte, type SQL, sql } from 'drizzle-orm';
import type { App } from '../../infra/feature.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { lockTrip } from '../trips/index.ts';
import { failHolds, isHeld, lockPlaces, nextVersion } from './places.ts';
import { readBooking, readOwnBooking, tellOwner } from './record.ts';
import { lockTicket, type MayTouch, readTicket, type TicketRecord } from './return.ts';
import { type BookingRow, bookings } from './tables.ts';
import { bookingView } from './view.ts';

type Hold = Pick<BookingRow, 'id' | 'tripId'>;

const oldTicketIds = sql`array(select json_array_elements_text(bookings.exchange -> 'ticketIds')::uuid)`;
const hasLostOldTicket = sql`exists(select from tickets where tickets.id = any(${oldTicketIds}) and tickets.status <> 'valid')`;

function readChangesOfDate({ db, now }: Scope, where: SQL | undefined): Promise<Hold[]> {
  return db
    .select({ id: bookings.id, tripId: bookings.tripId })
    .from(bookings)
    .where(and(isHeld, gt(bookings.heldUntil, now), sql`${bookings.exchange} is not null`, where));
}

/** Locks an own ticket that is about to be returned, and ends the changes of date that count on it. */
export async function lockForReturn(tx: Tx, userId: string, id: string, mayTouch: MayTouch): Promise<TicketRecord> {
  const changes = await readChangesOfDate(
    tx,
    and(eq(bookings.userId, userId), sql`${id}::uuid = any(${oldTicketIds})`),
  );
  if (changes.length > 0) {
    const { trip } = await readTicket(tx, id, mayTouch);
    for (const tripId of [trip.id, ...changes.map((change) => change.tripId)].sort()) await lockTrip(tx, tripId);
    for (const change of changes) await failHolds(tx, change.tripId, [change.id], 'old_ticket_gone');
  }
  return lockTicket(tx, id, mayTouch);
}

/**
 * Reads and sales already ignore lapsed holds, and a change of date whose old ticket is gone can't be paid. Sweeping
 * them is what tells their owners and open seat maps. Whoever scans or voids the old ticket holds another trip's lock.
 */
export async function sweepHolds(app: App): Promise<void> {
  const lapsed = await app.read(async ({ db, now }) =>
    db
      .selectDistinct({ tripId: bookings.tripId })
      .from(bookings)
      .where(and(isHeld, lte(bookings.heldUntil, now))),
  );
  for (const { tripId } of lapsed) await app.transaction((tx) => lockPlaces(tx, tripId));
  for (const { id, tripId } of await app.read((scope) => readChangesOfDate(scope, hasLostOldTicket))) {
    await app.transaction(async (tx) => {
      await lockTrip(tx, tripId);
      await failHolds(tx, tripId, [id], 'old_ticket_gone');
    });
  }
}

export async function markEndRead(tx: Tx, userId: string, id: string): Promise<Booking> {
  const { booking } = await readOwnBooking(tx, userId, id);
  if (!booking.isEndRead && ['expired', 'failed'].includes(bookingStatusAt(booking, tx.now))) {
    await tx.db.update(bookings).set({ isEndRead: true, version: nextVersion }).where(eq(bookings.id, id));
    tellOwner(tx, booking);
  }
  return bookingView(tx, await readBooking(tx, id));
}
