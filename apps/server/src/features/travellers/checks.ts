import { bookingRefusals } from '@river-ferry/contract/bookings';
import { type FareType, travellerProblem } from '@river-ferry/domain/fares';
import {
  boardingDate,
  type LockedPlaces,
  legOf,
  type Person,
  rivalBooking,
  type TicketRecord,
} from '../bookings/index.ts';

/** The refusals of a hold name a position in its request, and here there is only one. */
export function onlyTraveller(travelsAs: FareType | 'lap'): { traveller: number; isLapChild: boolean } {
  return { traveller: 0, isLapChild: travelsAs === 'lap' };
}

export function requireFitFor(travelsAs: FareType | 'lap', record: TicketRecord, person: Person): void {
  const { documentType: type, birthDate } = person;
  if (!record.carrier || !type || !birthDate) return;
  const date = boardingDate(record, record.booking.fromStop);
  const problem = travellerProblem(travelsAs, { ...person, type, birthDate }, date, record.carrier);
  if (problem) throw bookingRefusals[problem](onlyTraveller(travelsAs));
}

export function requireDocumentFree(
  travelsAs: FareType | 'lap',
  { booking }: TicketRecord,
  locked: LockedPlaces,
  { travellerKey }: Person,
): void {
  const bookingId = rivalBooking(locked, travellerKey, legOf(booking));
  if (bookingId) throw bookingRefusals.document_in_use({ ...onlyTraveller(travelsAs), bookingId });
}
