import { bookingRefusals } from '@river-ferry/contract/bookings';
import { type Correction, type TicketHolder, travellerRefusals } from '@river-ferry/contract/travellers';
import { DEFAULT_TRAVELLER_RULES } from '@river-ferry/domain/fares';
import { and, eq } from 'drizzle-orm';
import { enqueue } from '../../infra/jobs/queue.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import {
  amendTicket,
  companyIn,
  lockPlaces,
  type Person,
  personWith,
  requireAmendable,
  requireNobodyLeftAlone,
  type TicketRecord,
  travelsAs,
} from '../bookings/index.ts';
import { placeClaims } from '../trips/tables.ts';
import { ticketsAmendedJob } from './amended.ts';
import { onlyTraveller, requireDocumentFree, requireFitFor } from './checks.ts';

export function holderOf({ keyring }: Scope, { ticket, carrier }: TicketRecord): TicketHolder {
  const { fullName, documentType: type, sealedNumber, birthDate, sex, citizenship } = ticket;
  const { needsSexAndCitizenship, lapChildMaxAge } = carrier ?? DEFAULT_TRAVELLER_RULES;
  const hasDocument = fullName && type && sealedNumber && birthDate;
  return {
    fullName,
    document: hasDocument ? { type, number: keyring.open(sealedNumber), fullName, birthDate, sex, citizenship } : null,
    needsSexAndCitizenship,
    lapChildMaxAge,
  };
}

/** Corrects a locked ticket. False if there was nothing to correct, which uses up nothing. */
export async function correct(
  tx: Tx,
  record: TicketRecord,
  { fullName, document }: Correction,
  by: 'buyer' | 'operator',
): Promise<boolean> {
  const { ticket, booking } = record;
  await requireAmendable(tx, record, ticket);
  const was = holderOf(tx, record);
  const given = document && {
    ...document,
    sex: document.sex ?? ticket.sex,
    citizenship: document.citizenship ?? ticket.citizenship,
  };
  const isSame = given
    ? Object.entries(given).every(([field, value]) => was.document?.[field as keyof typeof given] === value)
    : fullName === was.fullName;
  if (isSame) return false;
  if (by === 'buyer' && ticket.wasCorrected) throw travellerRefusals.already_corrected();

  const person = given && personWith(tx, booking.userId, given);
  if (person) await takeDocument(tx, record, person);
  const wasCorrected = ticket.wasCorrected || by === 'buyer';
  await amendTicket(tx, record, ticket.id, { fullName, ...person, wasCorrected });
  enqueue(tx, ticketsAmendedJob, { bookingId: booking.id, amendment: 'corrected', byStaff: by === 'operator' });
  return true;
}

/** What a hold asks of a document. The carrier's terms may have changed since the sale, so only what differs is judged. */
async function takeDocument(tx: Tx, record: TicketRecord, person: Person): Promise<void> {
  const { ticket, trip } = record;
  if (person.birthDate !== ticket.birthDate || person.documentType !== ticket.documentType) {
    requireFitFor(travelsAs(ticket), record, person);
    const after = record.tickets.map((each) => (each.id === ticket.id ? { ...each, ...person } : each));
    const company = companyIn({ ...record, tickets: after });
    const isAdult = company.some(({ id, ageGroup }) => id === ticket.id && ageGroup === 'adult');
    if (!isAdult && company.some(({ lapOf }) => lapOf === ticket.id))
      throw bookingRefusals.lap_needs_adult(onlyTraveller('lap'));
    await requireNobodyLeftAlone(tx, record, { tickets: after });
  }
  const { travellerKey } = person;
  if (travellerKey === null || travellerKey === ticket.travellerKey) return;
  requireDocumentFree(travelsAs(ticket), record, await lockPlaces(tx, trip.id, [travellerKey]), person);
  await tx.db
    .update(placeClaims)
    .set({ travellerKey })
    .where(and(eq(placeClaims.tripId, trip.id), eq(placeClaims.ticketId, ticket.id)));
}
