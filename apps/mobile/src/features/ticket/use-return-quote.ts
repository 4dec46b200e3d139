import type { Booking, Ticket } from '@river-ferry/contract/bookings';
import { quoteExchange } from '@river-ferry/domain/exchanges';
import { quoteReturn, type ReturnableTicket, type ReturnQuote } from '@river-ferry/domain/returns';
import { bookingsResource, useNow, useResource } from '../../data/index.ts';

function returnable({ returnRule, trip: { from } }: Booking, ticket: Ticket): ReturnableTicket {
  const { delayMin, wasMoved } = from;
  return { ...ticket, rule: returnRule, leavesAt: Date.parse(from.leavesAt), delayMin, wasMoved };
}

/** What returning the ticket would bring at this moment of the server's clock. It needs no network. */
export function useReturnQuote(booking: Booking, ticket: Ticket): ReturnQuote {
  return quoteReturn(returnable(booking, ticket), useNow());
}

/** The same for tickets that are given up together for another date, from whichever of the user's bookings. */
export function useExchangeQuote(tickets: readonly Ticket[]): ReturnQuote {
  const given = useResource(bookingsResource).data.flatMap((booking) =>
    booking.tickets.filter((each) => tickets.some(({ id }) => id === each.id)).map((each) => returnable(booking, each)),
  );
  return quoteExchange(given, useNow());
}
