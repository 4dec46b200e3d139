import {
  getPassengerList,
  ListedTicket,
  ListHeader,
  markVoyage,
  type PassengerList,
  scanTicket,
  undoCheckIn,
} from '@river-ferry/contract/boarding';
import { type KeptSale, sellKeptPlaces } from '@river-ferry/contract/pier-sales';
import { topic } from '@river-ferry/contract/topics';
import { PASSENGER_LIST_LIFE, readScan, seatOwner, statusWhen } from '@river-ferry/domain/boarding';
import { withMark } from '@river-ferry/domain/marks';
import type { TicketClaim } from '@river-ferry/domain/ticket-qr';
import { type Instant, isoWithOffset, SECOND, wallClock } from '@river-ferry/domain/time';
import { z } from 'zod';
import type { Pending } from '../outbox-item.ts';
import type { FetchContext, Resource } from '../resource.ts';

const ACTIONS = [scanTicket, undoCheckIn, markVoyage, sellKeptPlaces];
type Queued = Pending<(typeof ACTIONS)[number]>;

// Each ticket is a row of its own, so that a scan writes one row and not a thousand.
const Row = z.union([ListedTicket, ListHeader]);
type Row = z.infer<typeof Row>;
const isTicket = (row: Row): row is ListedTicket => 'code' in row;

/** A trip with its tickets, by the trip's id. */
export const passengerListResource: Resource<PassengerList | null, Row, string> = {
  name: 'passenger-list',
  schema: Row,
  key: (row) => (isTicket(row) ? row.code : ''),
  toRows: (list) => (list ? [{ trip: list.trip, keys: list.keys, tally: list.tally }, ...list.tickets] : []),
  fromRows(rows) {
    const header = rows.find((row): row is ListHeader => !isTicket(row));
    return header ? { ...header, tickets: rows.filter(isTicket) } : null;
  },
  fetch: fetchChanges,
  topics: ({ params }) => [topic('trip_crew', params)],
  refreshOn: ['trip', 'manifest'],
  minInterval: SECOND,
  expiresAt: (list) => list && Date.parse(list.trip.stops.at(-1)?.arriveAt ?? '') + PASSENGER_LIST_LIFE,
  actions: ACTIONS,
  overlay: (saved, pending) => saved && layOver(saved, pending as Queued[]),
};

async function fetchChanges(context: FetchContext<PassengerList | null, string>): Promise<PassengerList> {
  const known = context.refreshedAt === null ? null : context.saved;
  const query = { tally: known?.tally.join('.') };
  const changes = await context.api(getPassengerList, { params: { id: context.params }, query });
  const unchanged = known?.tickets.filter(({ part }) => known.tally[part] === changes.tally[part]) ?? [];
  return { ...changes, tickets: [...unchanged, ...changes.tickets] };
}

/** Stands in for a ticket that was sold after the download, until the list has it. */
export function ticketFromClaim({ code, from, to, placeId, fareType }: Omit<TicketClaim, 'keyId'>): ListedTicket {
  const unknown = { usedAt: null, fullName: null, age: null, lapOf: null, part: -1 };
  return { ...unknown, id: code, bookingId: code, code, status: 'valid', from, to, placeId, fareType };
}

function ticketsSold(sale: KeptSale, usedAt: string): ListedTicket[] {
  return sale.tickets.flatMap((ticket) =>
    [ticket, ticket.lapChild].flatMap((person) => {
      if (!person) return [];
      const terms = person === ticket ? ticket : { placeId: null, fareType: 'child' as const };
      const fullName = person.document?.fullName ?? person.fullName ?? null;
      const lapOf = person === ticket ? null : ticket.code;
      return [
        {
          ...ticketFromClaim({ ...sale, ...terms, code: person.code }),
          fullName,
          lapOf,
          usedAt,
          status: 'used' as const,
        },
      ];
    }),
  );
}

function layOver(saved: PassengerList, pending: Queued[]): PassengerList {
  const tickets = new Map(saved.tickets.map((ticket) => [ticket.code, ticket]));
  const lapChildren = saved.tickets.filter(({ lapOf }) => lapOf !== null);
  let { trip } = saved;
  const timeAt = (stop: number, at: Instant): string =>
    isoWithOffset(at, wallClock(trip.stops[stop]?.departAt ?? '').offsetMinutes);

  function setBoarded(text: string, at: Instant | null): void {
    const { code = '', signed } = readScan(text) ?? {};
    if (!tickets.has(code) && signed && at !== null) tickets.set(code, ticketFromClaim(signed.claim));
    const shown = tickets.get(code);
    if (!shown) return;
    const owner = seatOwner(shown);
    const adult = shown.lapOf === null ? shown : [...tickets.values()].find(({ id }) => id === owner);
    for (const member of [adult, ...lapChildren.filter(({ lapOf }) => lapOf === owner)]) {
      const ticket = member && tickets.get(member.code);
      if (!ticket) continue;
      const usedAt = at === null ? null : (ticket.usedAt ?? timeAt(ticket.from, at));
      tickets.set(ticket.code, { ...ticket, usedAt, status: statusWhen(usedAt !== null, ticket.status) });
    }
  }

  for (const item of pending.filter(({ payload }) => payload.tripId === trip.id)) {
    if (item.action === 'ticket.scan' && item.payload.admitted) setBoarded(item.payload.code, item.createdAt);
    if (item.action === 'ticket.undoCheckIn') {
      setBoarded(item.payload.code, null);
      if (item.result?.usedAt) setBoarded(item.payload.code, Date.parse(item.result.usedAt));
    }
    if (item.action === 'ticket.sellAboard') {
      const sold = ticketsSold(item.payload, timeAt(item.payload.from, item.createdAt)).filter(
        ({ code }) => !tickets.has(code),
      );
      for (const ticket of sold) tickets.set(ticket.code, ticket);
      lapChildren.push(...sold.filter(({ lapOf }) => lapOf !== null));
    }
    if (item.action === 'voyage.mark') {
      trip = { ...trip, ...withMark(trip, item.payload, timeAt(item.payload.stop, item.createdAt)) };
    }
  }
  return { ...saved, trip, tickets: [...tickets.values()] };
}
