import { bookingRefusals } from '@river-ferry/contract/bookings';
import type { DocumentDetails } from '@river-ferry/contract/documents';
import { tripRefusals } from '@river-ferry/contract/trips';
import { holdDeadline } from '@river-ferry/domain/booking';
import { documentIdentity } from '@river-ferry/domain/documents';
import { ageGroupOf } from '@river-ferry/domain/escorts';
import { type Fare, type FareType, travellerProblem } from '@river-ferry/domain/fares';
import type { Place } from '@river-ferry/domain/layout';
import { sumOf } from '@river-ferry/domain/money';
import type { Tender } from '@river-ferry/domain/payments';
import { newTicketCode } from '@river-ferry/domain/ticket-code';
import type { Instant } from '@river-ferry/domain/time';
import { isOnSale, leavesAt } from '@river-ferry/domain/trip';
import { insertInto } from '../../infra/database/prepared.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { boardingDate, readEscortPlaces, requireEscorts } from './escorts.ts';
import { findPlaces, holdClaims, type LockedPlaces, requirePlaced, rivalBooking } from './places.ts';
import { type BookingRecord, tellOwner } from './record.ts';
import { type BookingRow, bookings, type Exchange, type TicketRow, tickets } from './tables.ts';

/** Someone to put on a ticket. A shared ride or a sale at the pier may know little of them. */
export type Person = Pick<
  TicketRow,
  'fullName' | 'birthDate' | 'documentType' | 'sealedNumber' | 'sex' | 'citizenship' | 'travellerKey'
>;

export interface Rider {
  person: Person;
  fareType: FareType;
  placeId?: string | null;
  /** The kind of place that they had, for a change of date. */
  kind?: Place['kind'];
  phone?: string;
  lapChild?: Person;
}

export interface Reservation {
  /** Null for a sale at the pier. */
  userId: string | null;
  tender: Tender;
  fare: Fare;
  riders: readonly Rider[];
  exchange?: Exchange;
  /** At the pier, where no account ties two sales together, the seller vouches for a young child's adult. */
  hasAdultElsewhere?: boolean;
  points?: BookingRow['points'];
  /** The hold ends by then, however much of its time is left. */
  endsBy?: Instant;
}

const insertBookings = insertInto(bookings);
const insertTickets = insertInto(tickets);

export function personNamed(fullName: string | null): Person {
  const unknown = { birthDate: null, documentType: null, sealedNumber: null, sex: null, citizenship: null };
  return { ...unknown, fullName, travellerKey: null };
}

export function personWith({ keyring }: Scope, userId: string | null, document: DocumentDetails): Person {
  const { type, number, fullName, birthDate, sex = null, citizenship = null } = document;
  const travellerKey = userId && keyring.hash(`${userId} ${documentIdentity(type, number)}`);
  return {
    fullName,
    birthDate,
    documentType: type,
    sealedNumber: keyring.seal(number),
    sex,
    citizenship,
    travellerKey,
  };
}

export function travellerKeysOf(riders: readonly Rider[]): string[] {
  return riders.flatMap(({ person, lapChild }) =>
    [person.travellerKey, lapChild?.travellerKey].flatMap((key) => key ?? []),
  );
}

/** Holds places for a whole party or refuses. Every sale of every kind starts here. */
export async function reserve(tx: Tx, locked: LockedPlaces, reservation: Reservation): Promise<BookingRecord> {
  if (!isOnSale(locked.trip, reservation.fare, tx.now)) throw tripRefusals.not_on_sale();
  return placeParty(tx, locked, reservation);
}

/** `reserve` whatever the time, for a crew that sells after the vessel has left. */
export async function placeParty(tx: Tx, locked: LockedPlaces, reservation: Reservation): Promise<BookingRecord> {
  const { userId, fare, riders } = reservation;
  checkTravellers(locked, reservation);
  const wishes = riders.map((rider) => rider.placeId ?? null);
  const lapChildren = riders.filter((rider) => rider.lapChild).length;
  const isYoung = childrenOn(locked, fare.from);
  const travellers = riders.map(({ person, fareType, kind = null }) => ({
    isChild: isYoung({ fareType, birthDate: person.birthDate }),
    kind,
  }));
  const beside = travellers.every(({ isChild }) => isChild) ? await readEscortPlaces(tx, locked, userId, fare) : [];
  const request = { leg: fare, wishes, travellers, beside, lapChildren };
  const { places, notes } = requirePlaced(await findPlaces(tx, locked, request));
  checkDocumentsAreFree(locked, reservation);

  const record = draftBooking(tx, locked, reservation, places);
  await requireEscorts(tx, record, reservation.hasAdultElsewhere);
  // A shared ride's places are hidden.
  if (locked.trip.kind === 'voyage') record.booking.seatingNotes = notes;
  writeBooking(tx, record);
  holdClaims(tx, record.booking, record.tickets);
  return record;
}

/** Tells who, of those who board at a stop, is not yet an adult, whatever their fare. */
export function childrenOn(
  { trip, carrier }: Pick<LockedPlaces, 'trip' | 'carrier'>,
  stop: number,
): (traveller: Pick<TicketRow, 'fareType' | 'birthDate'>) => boolean {
  const date = boardingDate({ trip }, stop);
  return ({ fareType, birthDate }) => carrier !== null && ageGroupOf(fareType, birthDate, date, carrier) !== 'adult';
}

/** The rows of a held booking, not yet written. */
export function draftBooking(
  tx: Tx,
  { trip, carrier }: Pick<LockedPlaces, 'trip' | 'carrier'>,
  { userId, tender, fare, riders, exchange, points = null, endsBy = Infinity }: Reservation,
  places: readonly (Place | undefined)[],
): BookingRecord {
  const bookingId = tx.random.uuid();
  const rows: TicketRow[] = [];
  function addTicket(person: Person, terms: Pick<TicketRow, 'fareType' | 'fare'> & Partial<TicketRow>): string {
    const id = tx.random.uuid();
    const blank = { placeId: null, previousPlaceId: null, lapOf: null, phone: null, usedAt: null, supplement: 0 };
    const fresh = {
      code: newTicketCode(tx.random.below),
      status: 'reserved',
      refunded: 0,
      wasCorrected: false,
      changedTo: null,
      version: 1,
    } as const;
    rows.push({ id, bookingId, position: rows.length, ...blank, ...fresh, ...person, ...terms });
    return id;
  }
  for (const [index, { person, fareType, phone = null, lapChild }] of riders.entries()) {
    const { placeId = null, supplement = 0 } = places[index] ?? {};
    const lapOf = addTicket(person, { fareType, fare: fare[fareType] + supplement, supplement, placeId, phone });
    if (lapChild) addTicket(lapChild, { fareType: 'child', fare: 0, lapOf });
  }

  const booking: BookingRow = {
    id: bookingId,
    userId,
    tripId: trip.id,
    fromStop: fare.from,
    toStop: fare.to,
    status: 'held',
    total: sumOf(rows, (ticket) => ticket.fare),
    heldUntil: holdDeadline(tx.now, Math.min(endsBy, leavesAt(trip.stops, fare.from))),
    returnRule: trip.returnRule,
    tender,
    paymentId: null,
    exchange: exchange ?? null,
    points,
    seatingNotes: [],
    endCause: null,
    endedAt: null,
    isEndRead: false,
    version: 1,
    createdAt: tx.now,
  };
  return { booking, trip, carrier, tickets: rows, payments: [], refunds: [] };
}

export function writeBooking(tx: Tx, record: BookingRecord): void {
  tx.queue(insertBookings, [record.booking]);
  tx.queue(insertTickets, record.tickets);
  tellOwner(tx, record.booking);
}

function everyone(riders: readonly Rider[]): { person: Person; travelsAs: FareType | 'lap'; traveller: number }[] {
  return riders.flatMap(({ person, fareType, lapChild }, traveller) => [
    { person, travelsAs: fareType, traveller },
    ...(lapChild ? [{ person: lapChild, travelsAs: 'lap' as const, traveller }] : []),
  ]);
}

function checkTravellers({ trip, carrier }: LockedPlaces, { fare, riders }: Reservation): void {
  const date = boardingDate({ trip }, fare.from);
  for (const { person, travelsAs, traveller } of everyone(riders)) {
    const { documentType: type, birthDate } = person;
    if (!carrier || !type || !birthDate) continue;
    const problem = travellerProblem(travelsAs, { ...person, type, birthDate }, date, carrier);
    if (problem) throw bookingRefusals[problem]({ traveller, isLapChild: travelsAs === 'lap' });
  }
}

function checkDocumentsAreFree(locked: LockedPlaces, { fare, riders }: Reservation): void {
  const seen = new Set<string>();
  for (const { person, travelsAs, traveller } of everyone(riders)) {
    if (person.travellerKey === null) continue;
    const bookingId = rivalBooking(locked, person.travellerKey, fare) ?? null;
    if (bookingId || seen.has(person.travellerKey)) {
      throw bookingRefusals.document_in_use({ traveller, isLapChild: travelsAs === 'lap', bookingId });
    }
    seen.add(person.travellerKey);
  }
}
