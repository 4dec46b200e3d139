import type { Booking, Ticket } from '@river-ferry/contract/bookings';
import { type Kopecks, sumOf } from '@river-ferry/domain/money';
import { quoteReturn, type ReturnQuote } from '@river-ferry/domain/returns';
import { useNow } from '../../data/index.ts';

/** The fare less what has gone back already, such as the supplement for a berth that became a seat. */
export function fareStillPaid({ refunds }: Booking, { id, fare }: Ticket): Kopecks {
  return fare - sumOf(refunds, ({ ticketId, amount }) => (ticketId === id ? amount : 0));
}

/** What returning the ticket would bring at this moment of the server's clock. It needs no network. */
export function useReturnQuote(booking: Booking, ticket: Ticket): ReturnQuote {
  const { leavesAt, delayMin } = booking.trip.from;
  const terms = { rule: booking.returnRule, leavesAt: Date.parse(leavesAt), delayMin };
  return quoteReturn({ ...ticket, ...terms, fare: fareStillPaid(booking, ticket) }, useNow());
}
