import { bookingRefusals } from '@river-ferry/contract/bookings';
import { bookingStatusAt } from '@river-ferry/domain/booking';
import { type AgeGroup, ageGroupOf, type Companion, leftAlone, unescorted } from '@river-ferry/domain/escorts';
import { DEFAULT_TRAVELLER_RULES, type FareType } from '@river-ferry/domain/fares';
import type { CalendarDate } from '@river-ferry/domain/time';
import { expectedDeparture, type Leg, leavesAt, stopAt } from '@river-ferry/domain/trip';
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
async function readOthers(
  scope: Scope,
  { trip, carrier }: TripWithCarrier,
  { id, userId }: { id?: string; userId: string | null },
): Promise<GroupedTicket[]> {
  if (userId === null) return [];
  const isLive = inArray(bookings.status, ['held', 'paid', 'partly_refunded']);
  const rows = await scope.db
    .select({ booking: bookings, tickets: ticketsOfBooking })
    .from(bookings)
    // The join makes Drizzle qualify column names, which the nested query needs.
    .innerJoin(trips, eq(trips.id, bookings.tripId))
    .where(
      and(eq(bookings.userId, userId), eq(bookings.tripId, trip.id), id ? ne(bookings.id, id) : undefined, isLive),
    );
  return rows.flatMap((other) => {
    const [status, company] = [bookingStatusAt(other.booking, scope.now), companyIn({ trip, carrier, ...other })];
    return status === 'expired' ? [] : status === 'held' ? unescorted(company) : company;
  });
}

/** The places of the account's adults who ride the whole leg: a child who is booked later is of their party. */
export async function readEscortPlaces(
  scope: Scope,
  voyage: TripWithCarrier,
  userId: string | null,
  leg: Leg,
): Promise<string[]> {
  const others = await readOthers(scope, voyage, { userId });
  const adults = others.filter(({ ageGroup, from, to }) => ageGroup === 'adult' && from <= leg.from && leg.to <= to);
  return adults.flatMap(({ placeId }) => placeId ?? []);
}

/** A child of an unpaid booking who has no adult in it or on the account's tickets. Most parties need no query. */
export async function findUnescorted(scope: Scope, party: Party): Promise<TicketRow | undefined> {
  const needy = unescorted(companyIn(party));
  if (needy.length === 0) return undefined;
  return unescorted([...needy, ...(await readOthers(scope, party, party.booking))]).find((child) =>
    needy.includes(child),
  );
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

interface Change {
  /** Of any of the account's bookings on the voyage. */
  leaving?: readonly Pick<TicketRow, 'id'>[];
  /** The booking's tickets as they would stand. */
  tickets?: TicketRow[];
}

/** The children whom a change would leave alone. Nothing counts once the vessel has sailed. */
export async function readLeftAlone(
  scope: Scope,
  party: Party,
  { leaving = [], tickets = party.tickets }: Change,
): Promise<TicketRow[]> {
  const { trip, booking } = party;
  if (trip.kind !== 'voyage' || scope.now >= leavesAt(trip.stops, booking.fromStop)) return [];
  const others = await readOthers(scope, party, booking);
  const after = [...companyIn({ ...party, tickets }), ...others];
  return leftAlone(
    [...companyIn(party), ...others],
    after.filter((ticket) => !leaving.some(({ id }) => id === ticket.id)),
  );
}

/** Call it under the trip's lock. */
export async function requireNobodyLeftAlone(scope: Scope, party: Party, change: Change): Promise<void> {
  const children = await readLeftAlone(scope, party, change);
  if (children.length > 0) throw bookingRefusals.child_left_alone({ ticketIds: children.map(({ id }) => id) });
}
