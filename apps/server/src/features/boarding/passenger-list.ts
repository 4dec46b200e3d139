import { LIST_PARTS, type ListedTicket, type PassengerList } from '@river-ferry/contract/boarding';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { PASSENGER_LIST_LIFE } from '@river-ferry/domain/boarding';
import type { TicketStatus } from '@river-ferry/domain/booking';
import { ageOn } from '@river-ferry/domain/documents';
import { wallClock } from '@river-ferry/domain/time';
import { stopAt } from '@river-ferry/domain/trip';
import { and, eq, inArray, ne, type SQL, sql } from 'drizzle-orm';
import { latinNameOf } from '../../infra/latin.ts';
import type { Scope } from '../../infra/scope.ts';
import { isoIn } from '../../infra/zones.ts';
import { bookings, tickets } from '../bookings/tables.ts';
import { readTrip, stopView } from '../trips/index.ts';
import type { Trip } from '../trips/tables.ts';
import { requireCrew } from './crew.ts';

// The last byte of an id is random, so the parts come out even.
const part = sql<number>`get_byte(uuid_send(${tickets.id}), 15) % ${sql.raw(String(LIST_PARTS))}`;

function issuedFor(tripId: string): SQL | undefined {
  return and(eq(bookings.tripId, tripId), ne(tickets.status, 'reserved'));
}

/** Issuing a ticket adds its version to its part, and every later change raises that version. */
async function readTally({ db }: Scope, tripId: string): Promise<number[]> {
  const sums = await db
    .select({ part, versions: sql<number>`sum(${tickets.version})::int` })
    .from(tickets)
    .innerJoin(bookings, eq(bookings.id, tickets.bookingId))
    .where(issuedFor(tripId))
    .groupBy(part);
  const tally: number[] = Array(LIST_PARTS).fill(0);
  for (const sum of sums) tally[sum.part] = sum.versions;
  return tally;
}

async function readParts({ db }: Scope, trip: Trip, parts: number[]): Promise<ListedTicket[]> {
  if (parts.length === 0) return [];
  const { id, bookingId, code, usedAt, fullName, birthDate, fareType, placeId, lapOf } = tickets;
  const status = sql<TicketStatus>`${tickets.status}`;
  const leg = { from: bookings.fromStop, to: bookings.toStop };
  const rows = await db
    .select({ id, bookingId, code, status, usedAt, fullName, birthDate, fareType, placeId, lapOf, part, ...leg })
    .from(tickets)
    .innerJoin(bookings, eq(bookings.id, tickets.bookingId))
    .where(and(issuedFor(trip.id), inArray(part, parts)));
  const stops = trip.stops.map((_, index) => stopView(trip.stops, index));
  return rows.map(({ birthDate, ...row }) => {
    const { departAt, timeZone } = stopAt(stops, row.from);
    return {
      ...row,
      latinName: latinNameOf(row.fullName),
      usedAt: row.usedAt === null ? null : isoIn(timeZone, row.usedAt),
      age: birthDate === null ? null : ageOn(birthDate, wallClock(departAt).date),
      placeId: trip.kind === 'voyage' ? row.placeId : null,
    };
  });
}

/** `known` is the tally of the phone's copy. */
export async function readPassengerList(
  scope: Scope,
  userId: string,
  tripId: string,
  known: readonly number[],
): Promise<PassengerList> {
  await requireCrew(scope, userId, tripId);
  const { trip } = await readTrip(scope, tripId);
  if (scope.now >= trip.arriveAt + PASSENGER_LIST_LIFE) throw commonRefusals.not_found({ what: 'trip' });

  // The tally is read first. A change that slips in between is then sent now and once more, never missed.
  const tally = await readTally(scope, tripId);
  const changed = tally.flatMap((versions, index) => (versions === (known[index] ?? 0) ? [] : [index]));
  const { id, kind, status, vesselName, notice, version } = trip;
  const stops = trip.stops.map((_, index) => stopView(trip.stops, index));
  return {
    trip: { id, kind, status, vesselName, notice, version, stops },
    keys: scope.keyring.signingKeys().map(({ id, publicKey }) => ({ id, publicKey })),
    tally,
    tickets: await readParts(scope, trip, changed),
  };
}
