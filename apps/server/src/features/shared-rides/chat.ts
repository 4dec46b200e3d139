import { commonRefusals } from '@river-ferry/contract/refusal';
import { stopAt } from '@river-ferry/domain/trip';
import { and, eq, or, sql } from 'drizzle-orm';
import type { Scope } from '../../infra/scope.ts';
import { chatEndOf } from '../bookings/index.ts';
import { type BookingRow, bookings } from '../bookings/tables.ts';
import type { Chat, ChatHost } from '../chat/index.ts';
import { messages } from '../chat/tables.ts';
import { lockTrip } from '../trips/index.ts';
import { type Trip, trips } from '../trips/tables.ts';

async function find(
  scope: Scope,
  userId: string,
  id: string,
): Promise<(Chat & { trip: Trip; booking: BookingRow }) | null> {
  const isParty = or(eq(bookings.userId, userId), eq(trips.captainId, userId));
  const [found] = await scope.db
    .select({ booking: bookings, trip: trips })
    .from(bookings)
    .innerJoin(trips, eq(trips.id, bookings.tripId))
    .where(and(eq(bookings.id, id), eq(trips.kind, 'shared'), isParty));
  if (!found) return null;
  const { booking, trip } = found;
  const isOpen = scope.now < (chatEndOf(trip, booking) ?? 0);
  return { isOpen, timeZone: stopAt(trip.stops, 0).timeZone, trip, booking };
}

/** Each booking on a shared ride has a chat of its own. */
export const bookingChat: ChatHost = {
  find,

  async lock(tx, userId, id) {
    const chat = await find(tx, userId, id);
    if (!chat) throw commonRefusals.not_found({ what: 'booking' });
    const { trip, booking, isOpen } = chat;
    const passengerId = String(booking.userId);
    await lockTrip(tx, trip.id);
    const [counts = { total: 0, own: 0 }] = await tx.db
      .select({
        total: sql`coalesce(max(${messages.number}), 0)`.mapWith(Number),
        own: sql`count(*) filter (where ${messages.senderId} = ${userId})`.mapWith(Number),
      })
      .from(messages)
      .where(eq(messages.bookingId, id));
    const toCaptain = { app: 'captain', path: `/ride/${trip.id}/chat/${id}` } as const;
    const toPassenger = { app: 'passenger', path: `/booking/${id}/chat` } as const;
    const reader =
      userId === passengerId
        ? { userId: String(trip.captainId), opens: toCaptain }
        : { userId: passengerId, opens: toPassenger };
    return { isOpen, openedAt: booking.createdAt, ...counts, reader };
  },
};
