import type { Booking, Ticket } from '@river-ferry/contract/bookings';
import { quoteExchange } from '@river-ferry/domain/exchanges';
import { quoteReturn, type ReturnableTicket, type ReturnQuote } from '@river-ferry/domain/returns';
import { useNow } from '../../data/index.ts';

function returnable({ returnRule, trip: { from } }: Booking, ticket: Ticket): ReturnableTicket {
  const { delayMin, wasMoved } = from;
  return { ...ticket, rule: returnRule, leavesAt: Date.parse(from.leavesAt), delayMin, wasMoved };
}

/** What returning the ticket would bring at this moment of the server's clock. It needs no network. */
export function useReturnQuote(booking: Booking, ticket: Ticket): ReturnQuote {
  return quoteReturn(returnable(booking, ticket), useNow());
}

/** The same for tickets that are given up together, for another date. */
export function useExchangeQuote(booking: Booking, tickets: readonly Ticket[]): ReturnQuote {
  return quoteExchange(
    tickets.map((ticket) => returnable(booking, ticket)),
    useNow(),
  );
}
