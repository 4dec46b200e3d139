import { bookingRefusals } from '@river-ferry/contract/bookings';
import { bookingStatusAt } from '@river-ferry/domain/booking';
import { type AgeGroup, ageGroupOf, type Companion, leftAlone, unescorted } from '@river-ferry/domain/escorts';
import { DEFAULT_TRAVELLER_RULES, type FareType } from '@river-ferry/domain/fares';
import type { CalendarDate } from '@river-ferry/domain/time';
import { expectedDeparture, leavesAt, stopAt } from '@river-ferry/domain/trip';
import { and, eq, inArray, ne } from 'drizzle-orm';
import type { Scope } from '../../infra/scope.ts';
import { dateIn } from '../../infra/zones.ts';
import type { TripWithCarrier } from '../trips/index.ts';
import { trips } from '../trips/tables.ts';
import { type BookingRecord, legOf, ticketsOfBooking } from './record.ts';
import { bookings, type TicketRow } from './tables.ts';

type Party = Pick<BookingRecord, 'booking' | 'trip' | 'carrier' | 'tickets'>;
export type GroupedTicket = TicketRow & Companion;

/** The day at the pier, on which a traveller's age is counted. */
export function boardingDate({ trip }: Pick<TripWithCarrier, 'trip'>, stop: number): CalendarDate {
  const origin = stopAt(trip.stops, stop);
  return dateIn(origin.timeZone, expectedDeparture(origin));
}

export function travelsAs({ lapOf, fareType }: TicketRow): FareType | 'lap' {
  return lapOf === null ? fareType : 'lap';
}

export function ageGroupOn(ticket: TicketRow, date: CalendarDate, carrier: Party['carrier']): AgeGroup {
  return ageGroupOf(travelsAs(ticket), ticket.birthDate, date, carrier ?? DEFAULT_TRAVELLER_RULES);
}

/** The booking's tickets that are not void. */
export function companyIn(party: Party): GroupedTicket[] {
  const date = boardingDate(party, party.booking.fromStop);
  return party.tickets
    .filter(({ status }) => status !== 'refunded')
    .map((ticket) => ({ ...ticket, ...legOf(party.booking), ageGroup: ageGroupOn(ticket, date, party.carrier) }));
}

/** The account's other travellers on the voyage. An unpaid adult is nobody's escort, but a held child needs one. */
async function readOthers(scope: Scope, party: Party): Promise<GroupedTicket[]> {
  const { id, userId, tripId } = party.booking;
  if (userId === null) return [];
  const isLive = inArray(bookings.status, ['held', 'paid', 'partly_refunded']);
  const rows = await scope.db
    .select({ booking: bookings, tickets: ticketsOfBooking })
    .from(bookings)
    // The join makes Drizzle qualify column names, which the nested query needs.
    .innerJoin(trips, eq(trips.id, bookings.tripId))
    .where(and(eq(bookings.userId, userId), eq(bookings.tripId, tripId), ne(bookings.id, id), isLive));
  return rows.flatMap((other) => {
    const [status, company] = [bookingStatusAt(other.booking, scope.now), companyIn({ ...party, ...other })];
    return status === 'expired' ? [] : status === 'held' ? unescorted(company) : company;
  });
}

/** A child of an unpaid booking who has no adult in it or on the account's tickets. Most parties need no query. */
export async function findUnescorted(scope: Scope, party: Party): Promise<TicketRow | undefined> {
  const needy = unescorted(companyIn(party));
  if (needy.length === 0) return undefined;
  return unescorted([...needy, ...(await readOthers(scope, party))]).find((child) => needy.includes(child));
}

/** Refuses a new booking whose lap child has no adult to hold them, or whose young child has none to travel with. */
export async function requireEscorts(scope: Scope, party: Party, hasAdultElsewhere = false): Promise<void> {
  const seated = companyIn(party).filter(({ lapOf }) => lapOf === null);
  const holder = seated.findIndex(
    ({ id, ageGroup }) => ageGroup !== 'adult' && party.tickets.some(({ lapOf }) => lapOf === id),
  );
  if (holder >= 0) throw bookingRefusals.lap_needs_adult({ traveller: holder, isLapChild: true });
  const child = hasAdultElsewhere ? undefined : await findUnescorted(scope, party);
  if (!child || !party.carrier) return;
  const traveller = seated.findIndex(({ id }) => id === child.id);
  throw bookingRefusals.child_needs_adult({ traveller, isLapChild: false, age: party.carrier.aloneFromAge });
}

/** The children who would be left alone if the booking had only these tickets. Nothing counts once it has sailed. */
export async function readLeftAlone(scope: Scope, party: Party, after: TicketRow[]): Promise<TicketRow[]> {
  const { trip, booking } = party;
  if (trip.kind !== 'voyage' || scope.now >= leavesAt(trip.stops, booking.fromStop)) return [];
  const others = await readOthers(scope, party);
  return leftAlone([...companyIn(party), ...others], [...companyIn({ ...party, tickets: after }), ...others]);
}

export function without({ tickets }: Party, leaving: readonly Pick<TicketRow, 'id'>[]): TicketRow[] {
  return tickets.filter((ticket) => !leaving.some(({ id }) => id === ticket.id));
}

/** Call it under the trip's lock. */
export async function requireNobodyLeftAlone(scope: Scope, party: Party, after: TicketRow[]): Promise<void> {
  const children = await readLeftAlone(scope, party, after);
  if (children.length > 0) throw bookingRefusals.child_left_alone({ ticketIds: children.map(({ id }) => id) });
}
