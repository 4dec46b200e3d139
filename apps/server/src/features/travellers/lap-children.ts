import { type PierPerson, saleRefusals } from '@river-ferry/contract/pier-sales';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { travellerRefusals } from '@river-ferry/contract/travellers';
import { peakLoad } from '@river-ferry/domain/places';
import { newTicketCode } from '@river-ferry/domain/ticket-code';
import { enqueue } from '../../infra/jobs/queue.ts';
import type { Tx } from '../../infra/scope.ts';
import {
  handOver,
  legOf,
  lockPlaces,
  personNamed,
  personWith,
  requireAmendable,
  requireFreeLap,
  type TicketRecord,
  tellCrew,
  tellOwner,
} from '../bookings/index.ts';
import { tickets } from '../bookings/tables.ts';
import { announcePlaces } from '../trips/index.ts';
import { placeClaims } from '../trips/tables.ts';
import { ticketsAmendedJob } from './amended.ts';
import { requireDocumentFree, requireFitFor } from './checks.ts';

/** Issues a free ticket on the lap of a locked one. If that adult has boarded, so has the child. */
export async function addToLap(tx: Tx, record: TicketRecord, child: PierPerson, byStaff: boolean): Promise<void> {
  const { booking, trip, carrier, ticket: adult } = record;
  await requireAmendable(tx, record, adult);
  requireFreeLap(record, adult.id);
  const { document, fullName = null } = child;
  if (!document && carrier?.needsSexAndCitizenship) throw saleRefusals.documents_required();
  const person = document ? personWith(tx, booking.userId, document) : personNamed(fullName);
  const { travellerKey } = person;
  requireFitFor('lap', record, person);
  const locked = await lockPlaces(tx, trip.id, travellerKey ? [travellerKey] : []);
  requireDocumentFree('lap', record, locked, person);
  if (peakLoad(locked.claims, legOf(booking)) >= trip.capacity) throw travellerRefusals.vessel_full();

  const { id: bookingId, tripId, fromStop, toStop } = booking;
  const ticketId = tx.random.uuid();
  await tx.db.insert(tickets).values({
    ...person,
    id: ticketId,
    bookingId,
    position: record.tickets.length,
    code: newTicketCode(tx.random.below),
    status: adult.status,
    usedAt: adult.usedAt,
    fareType: 'child',
    fare: 0,
    supplement: 0,
    lapOf: adult.id,
  });
  await tx.db
    .insert(placeClaims)
    .values({ tripId, bookingId, ticketId, fromStop, toStop, travellerKey, state: 'sold' });
  tellOwner(tx, booking);
  tellCrew(tx, tripId);
  announcePlaces(tx, tripId);
  enqueue(tx, ticketsAmendedJob, { bookingId, amendment: 'lap_child_added', byStaff });
}

/** Moves the lap child of a locked ticket. False if they were there already. */
export async function moveToLap(tx: Tx, record: TicketRecord, to: string): Promise<boolean> {
  const { ticket: child } = record;
  if (child.lapOf === null) throw commonRefusals.not_found({ what: 'lap child' });
  await requireAmendable(tx, record, child);
  if (child.lapOf === to) return false;
  await handOver(tx, record, child, to);
  return true;
}
