import { bookingRefusals } from '@river-ferry/contract/bookings';
import { type ExchangeHold, exchangeRefusals } from '@river-ferry/contract/exchanges';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { bookingStatusAt } from '@river-ferry/domain/booking';
import { quoteExchange, settledRefundPct } from '@river-ferry/domain/exchanges';
import { kindOf } from '@river-ferry/domain/layout';
import { percentOf } from '@river-ferry/domain/money';
import type { ReturnableTicket } from '@river-ferry/domain/returns';
import { leavesAt } from '@river-ferry/domain/trip';
import { and, eq, inArray } from 'drizzle-orm';
import type { Caller } from '../../infra/feature.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { lockTrip, readTrip } from '../trips/index.ts';
import { readLeftAlone, requireNobodyLeftAlone } from './escorts.ts';
import { holdFor } from './hold.ts';
import { issueTickets } from './issue.ts';
import { type BookingRecord, readBooking, readBookings, readOwnBooking } from './record.ts';
import { refundTickets } from './refund.ts';
import type { Person, Rider } from './reserve.ts';
import { returnableOf, type TicketRecord } from './return.ts';
import { bookings, type TicketRow, tickets } from './tables.ts';

/** One old booking's tickets in a change of date, and the share of their fares that comes back. */
export interface Surrender {
  record: BookingRecord;
  given: TicketRow[];
  refundPct: number;
}

type Hindrance = { cause: 'old_ticket_gone' } | { cause: 'child_left_alone'; ticketIds: string[] };

/** Holds new places for the travellers of some tickets, and fixes what those tickets will bring back. */
export async function holdInExchange(tx: Tx, caller: Caller, request: ExchangeHold): Promise<BookingRecord> {
  const old = await lockOldBooking(tx, caller.userId, request);
  if (old.trip.kind !== 'voyage' || old.trip.id === request.voyageId) throw exchangeRefusals.not_exchangeable();
  const ticketIds = request.tickets.map(({ ticketId }) => ticketId);
  const records = await readOwners(tx, old, ticketIds);
  const named = ticketIds.map((id) => ticketIn(records, id));
  const { refund, refundPct, obstacle } = quoteExchange(named.map(returnableOf), tx.now);
  if (obstacle) throw bookingRefusals.not_returnable({ obstacle });
  if (refund !== request.refund) throw bookingRefusals.refund_changed({ refund, refundPct });
  await requireNobodyLeftAlone(tx, old, { leaving: named.map(({ ticket }) => ticket) });

  const { carrier } = await readTrip(tx, request.voyageId);
  const copy = (ticket: TicketRow): Person => personOn(ticket, carrier?.needsSexAndCitizenship ?? false);
  const riders = named.map(({ ticket, tickets }, index): Rider => {
    const lapChild = tickets.find(({ lapOf, status }) => lapOf === ticket.id && status !== 'refunded');
    return {
      person: copy(ticket),
      fareType: ticket.fareType,
      placeId: request.tickets[index]?.placeId,
      kind: kindOf(ticket.placeId ?? ''),
      phone: ticket.phone ?? undefined,
      lapChild: lapChild && copy(lapChild),
    };
  });
  const parts = records.map((record): Surrender => {
    const given = givenIn(record, ticketIds);
    return { record, given, refundPct: quoteExchange(returnables(record, given), tx.now).refundPct };
  });
  const [first, ...others] = parts.map(({ record, refundPct }) => ({ bookingId: record.booking.id, refundPct }));
  const record = await holdFor(tx, caller, request, {
    riders,
    exchange: first && { ...first, others, tripId: old.trip.id, ticketIds, refund },
    // The promised refund can't outlive the old ticket.
    endsBy: leavesAt(old.trip.stops, old.booking.fromStop),
  });
  if (record.booking.total > 0) return record;
  await surrender(tx, parts, record.booking.id);
  return issueTickets(tx, record, null);
}

/** What paying for this booking now would give up, which is nothing for a plain purchase, or why it is too late. */
export async function readSurrender(
  scope: Scope,
  { booking, tickets }: BookingRecord,
): Promise<Surrender[] | Hindrance> {
  const { exchange } = booking;
  if (!exchange) return [];
  const isHeld = bookingStatusAt(booking, scope.now) === 'held';
  const parts: Surrender[] = [];
  for (const promise of [exchange, ...(exchange.others ?? [])]) {
    const record = await readBooking(scope, promise.bookingId);
    const given = givenIn(record, exchange.ticketIds);
    const refundPct = settledRefundPct(returnables(record, given), { ...promise, isHeld }, scope.now);
    if (refundPct === null) return { cause: 'old_ticket_gone' };
    parts.push({ record, given, refundPct });
  }
  const leaving = parts.flatMap(withLapChildren);
  if (!parts[0] || !areSamePeople(leaving, tickets)) return { cause: 'old_ticket_gone' };
  const children = await readLeftAlone(scope, parts[0].record, { leaving });
  return children.length > 0 ? { cause: 'child_left_alone', ticketIds: children.map(({ id }) => id) } : parts;
}

/** Money can come after the hold has ended, and by then a name may have been corrected or a lap child added. */
function areSamePeople(moving: readonly TicketRow[], copies: readonly TicketRow[]): boolean {
  const roll = (party: readonly TicketRow[]): string =>
    JSON.stringify(party.map(({ fullName, birthDate, travellerKey }) => [fullName, birthDate, travellerKey]).sort());
  return roll(moving) === roll(copies);
}

/** Call it under the old trip's lock. */
export async function surrender(tx: Tx, parts: readonly Surrender[], changedTo: string): Promise<void> {
  for (const { record, given, refundPct } of parts) {
    const refunds = given.map((ticket) => ({ ticket, amount: percentOf(ticket.fare - ticket.refunded, refundPct) }));
    refundTickets(tx, record, refunds, 'returned');
  }
  const changed = parts.flatMap(withLapChildren).map(({ id }) => id);
  if (changed.length > 0) await tx.db.update(tickets).set({ changedTo }).where(inArray(tickets.id, changed));
}

/** Takes every trip that the request touches, in id order, so that two changes in opposite directions can't deadlock. */
async function lockOldBooking(tx: Tx, userId: string, request: ExchangeHold): Promise<BookingRecord> {
  const tripIds = [request.voyageId];
  for (const id of [request.bookingId, request.replaces]) {
    if (id) tripIds.push((await readOwnBooking(tx, userId, id)).trip.id);
  }
  for (const id of tripIds.sort()) await lockTrip(tx, id);
  return readBooking(tx, request.bookingId);
}

/** The bookings that have these tickets. A child's may have been bought apart from their adult's, for the same ride. */
async function readOwners(tx: Tx, old: BookingRecord, ticketIds: string[]): Promise<BookingRecord[]> {
  if (givenIn(old, ticketIds).length === ticketIds.length) return [old];
  const { userId, tripId, fromStop, toStop } = old.booking;
  const owners = tx.db.select({ id: tickets.bookingId }).from(tickets).where(inArray(tickets.id, ticketIds));
  const isSameRide = and(eq(bookings.tripId, tripId), eq(bookings.fromStop, fromStop), eq(bookings.toStop, toStop));
  const where = and(eq(bookings.userId, String(userId)), isSameRide, inArray(bookings.id, owners));
  return (await readBookings(tx, where, ticketIds.length)).reverse();
}

function givenIn({ tickets }: BookingRecord, ticketIds: readonly string[]): TicketRow[] {
  return tickets.filter(({ id, status }) => ticketIds.includes(id) && status !== 'reserved');
}

function ticketIn(records: readonly BookingRecord[], id: string): TicketRecord {
  const [found] = records.flatMap((record) => givenIn(record, [id]).map((ticket) => ({ ...record, ticket })));
  if (!found) throw commonRefusals.not_found({ what: 'ticket' });
  return found;
}

function returnables(record: BookingRecord, given: readonly TicketRow[]): ReturnableTicket[] {
  return given.map((ticket) => returnableOf({ ...record, ticket }));
}

function withLapChildren({ record, given }: Surrender): TicketRow[] {
  return record.tickets.filter(({ id, lapOf }) => given.some((ticket) => ticket.id === (lapOf ?? id)));
}

/** The new voyage may be another carrier's, which learns sex and citizenship only if it asks for them. */
function personOn(ticket: TicketRow, tellsAll: boolean): Person {
  const { fullName, birthDate, documentType, sealedNumber, travellerKey } = ticket;
  const { sex = null, citizenship = null } = tellsAll ? ticket : {};
  return { fullName, birthDate, documentType, sealedNumber, travellerKey, sex, citizenship };
}
