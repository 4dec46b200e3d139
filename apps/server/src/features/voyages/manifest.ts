import type { ManifestEntry } from '@river-ferry/contract/office/voyages';
import { and, eq, isNotNull, or } from 'drizzle-orm';
import { latinNameOf } from '../../infra/latin.ts';
import type { Scope } from '../../infra/scope.ts';
import { bookings, tickets } from '../bookings/tables.ts';

/** By boarding stop, with each party together. Whoever boarded is on it, even with a ticket that was returned. */
export async function readManifest({ db, keyring }: Scope, tripId: string): Promise<ManifestEntry[]> {
  const rows = await db
    .select({ ticket: tickets, from: bookings.fromStop, to: bookings.toStop })
    .from(bookings)
    .innerJoin(tickets, eq(tickets.bookingId, bookings.id))
    .where(and(eq(bookings.tripId, tripId), or(eq(tickets.status, 'valid'), isNotNull(tickets.usedAt))))
    .orderBy(bookings.fromStop, bookings.id, tickets.position);
  return rows.map(({ ticket, ...leg }) => ({
    ...ticket,
    ...leg,
    ticketId: ticket.id,
    latinName: latinNameOf(ticket.fullName),
    documentNumber: ticket.sealedNumber && keyring.open(ticket.sealedNumber),
    isAboard: ticket.usedAt !== null,
  }));
}
