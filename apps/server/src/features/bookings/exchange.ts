import { bookingRefusals } from '@river-ferry/contract/bookings';
import { type ExchangeHold, exchangeRefusals } from '@river-ferry/contract/exchanges';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { bookingStatusAt } from '@river-ferry/domain/booking';
import { quoteExchange, settledRefundPct } from '@river-ferry/domain/exchanges';
import { kindOf } from '@river-ferry/domain/layout';
import { percentOf } from '@river-ferry/domain/money';
import { leavesAt } from '@river-ferry/domain/trip';
import { inArray } from 'drizzle-orm';
import type { Caller } from '../../infra/feature.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { lockTrip, readTrip } from '../trips/index.ts';
import { readLeftAlone, requireNobodyLeftAlone, without } from './escorts.ts';
import { holdFor } from './hold.ts';
import { issueTickets } from './issue.ts';
import { type BookingRecord, readBooking, readOwnBooking } from './record.ts';
import { refundTickets, type TicketRefund } from './refund.ts';
import type { Person, Rider } from './reserve.ts';
import { returnableOf } from './return.ts';
import { type TicketRow, tickets } from './tables.ts';

/** The old tickets of a change of date, with what each brings back. */
export interface Surrender {
  record: BookingRecord;
  refunds: TicketRefund[];
}

/** Holds new places for the travellers of some tickets, and fixes what those tickets will bring back. */
export async function holdInExchange(tx: Tx, caller: Caller, request: ExchangeHold): Promise<BookingRecord> {
  const old = await lockOldBooking(tx, caller.userId, request);
  if (old.trip.kind !== 'voyage' || old.trip.id === request.voyageId) throw exchangeRefusals.not_exchangeable();
  const ticketIds = request.tickets.map(({ ticketId }) => ticketId);
  const given = ticketsOf(old, ticketIds);
  const { refund, refundPct, obstacle } = quoteExchange(
    given.map((ticket) => returnableOf({ ...old, ticket })),
    tx.now,
  );
  if (obstacle) throw bookingRefusals.not_returnable({ obstacle });
  if (refund !== request.refund) throw bookingRefusals.refund_changed({ refund, refundPct });
  await requireNobodyLeftAlone(tx, old, without(old, given));

  const { carrier } = await readTrip(tx, request.voyageId);
  const copy = (ticket: TicketRow): Person => personOn(ticket, carrier?.needsSexAndCitizenship ?? false);
  const riders = given.map((ticket, index): Rider => {
    const lapChild = old.tickets.find(({ lapOf, status }) => lapOf === ticket.id && status !== 'refunded');
    const { placeId } = request.tickets[index] ?? {};
    const phone = ticket.phone ?? undefined;
    const kind = kindOf(ticket.placeId ?? '');
    return {
      person: copy(ticket),
      fareType: ticket.fareType,
      placeId,
      kind,
      phone,
      lapChild: lapChild && copy(lapChild),
    };
  });
  const record = await holdFor(tx, caller, request, {
    riders,
    exchange: { bookingId: old.booking.id, tripId: old.trip.id, ticketIds, refundPct, refund },
    // The promised refund can't outlive the old ticket.
    endsBy: leavesAt(old.trip.stops, old.booking.fromStop),
  });
  if (record.booking.total > 0) return record;
  await surrender(tx, { record: old, refunds: refundsAt(refundPct, given) }, record.booking.id);
  return issueTickets(tx, record, null);
}

/** What paying for this booking now would give up: nothing for a plain purchase, and null if it is too late. */
export async function readSurrender(
  scope: Scope,
  { booking, tickets }: BookingRecord,
): Promise<Surrender | 'nothing' | null> {
  if (!booking.exchange) return 'nothing';
  const record = await readBooking(scope, booking.exchange.bookingId);
  const given = ticketsOf(record, booking.exchange.ticketIds);
  const refundPct = settledRefundPct(
    given.map((ticket) => returnableOf({ ...record, ticket })),
    { refundPct: booking.exchange.refundPct, isHeld: bookingStatusAt(booking, scope.now) === 'held' },
    scope.now,
  );
  if (refundPct === null || !areSamePeople(record, given, tickets)) return null;
  const stranded = await readLeftAlone(scope, record, without(record, given));
  return stranded.length > 0 ? null : { record, refunds: refundsAt(refundPct, given) };
}

/** Money can come after the hold has ended, and by then a name may have been corrected or a lap child added. */
function areSamePeople(old: BookingRecord, given: readonly TicketRow[], copies: readonly TicketRow[]): boolean {
  const moving = old.tickets.filter(({ id, lapOf }) => given.some((ticket) => ticket.id === (lapOf ?? id)));
  const roll = (party: readonly TicketRow[]): string =>
    JSON.stringify(party.map(({ fullName, birthDate, travellerKey }) => [fullName, birthDate, travellerKey]).sort());
  return roll(moving) === roll(copies);
}

/** Call it under the old trip's lock. */
export async function surrender(tx: Tx, { record, refunds }: Surrender, changedTo: string): Promise<void> {
  refundTickets(tx, record, refunds, 'returned');
  const ids = refunds.map(({ ticket }) => ticket.id);
  const changed = record.tickets.filter(({ id, lapOf }) => ids.includes(lapOf ?? id)).map(({ id }) => id);
  await tx.db.update(tickets).set({ changedTo }).where(inArray(tickets.id, changed));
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

function ticketsOf(record: BookingRecord, ids: readonly string[]): TicketRow[] {
  return ids.map((id) => {
    const ticket = record.tickets.find((each) => each.id === id && each.status !== 'reserved');
    if (!ticket) throw commonRefusals.not_found({ what: 'ticket' });
    return ticket;
  });
}

function refundsAt(refundPct: number, given: readonly TicketRow[]): TicketRefund[] {
  return given.map((ticket) => ({ ticket, amount: percentOf(ticket.fare - ticket.refunded, refundPct) }));
}

/** The new voyage may be another carrier's, which learns sex and citizenship only if it asks for them. */
function personOn(ticket: TicketRow, tellsAll: boolean): Person {
  const { fullName, birthDate, documentType, sealedNumber, travellerKey } = ticket;
  const { sex = null, citizenship = null } = tellsAll ? ticket : {};
  return { fullName, birthDate, documentType, sealedNumber, travellerKey, sex, citizenship };
}
