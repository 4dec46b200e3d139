import type { Booking, Ticket } from '@river-ferry/contract/bookings';
import { quoteReturn, type ReturnQuote } from '@river-ferry/domain/returns';
import { useNow } from '../../data/index.ts';

/** What returning the ticket would bring at this moment of the server's clock. It needs no network. */
export function useReturnQuote({ returnRule, trip: { from } }: Booking, ticket: Ticket): ReturnQuote {
  const terms = { rule: returnRule, leavesAt: Date.parse(from.leavesAt), delayMin: from.delayMin };
  return quoteReturn({ ...ticket, ...terms }, useNow());
}
