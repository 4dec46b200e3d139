import { sumOf } from './money.ts';
import { quoteReturn, type ReturnableTicket, type ReturnQuote } from './returns.ts';
import type { Instant } from './time.ts';

/** What some tickets bring when they are given up together. Where their rules differ, the percentage is of their sum. */
export function quoteExchange(tickets: readonly ReturnableTicket[], now: Instant): ReturnQuote {
  const quotes = tickets.map((ticket) => quoteReturn(ticket, now));
  const refund = sumOf(quotes, (quote) => quote.refund);
  const [shared = 0, ...differing] = new Set(quotes.map((quote) => quote.refundPct));
  const paid = sumOf(tickets, ({ fare }) => fare);
  const refundPct = differing.length > 0 && paid > 0 ? Math.round((100 * refund) / paid) : shared;
  return quotes.find((quote) => quote.obstacle) ?? { refund, refundPct, obstacle: null };
}

/**
 * The percentage at which the old tickets go back now that the new ones are paid, or null if they must stay.
 * A live hold keeps its promise. Money that comes later changes the date only on terms that are no worse.
 */
export function settledRefundPct(
  tickets: readonly ReturnableTicket[],
  promise: { refundPct: number; isHeld: boolean },
  now: Instant,
): number | null {
  if (tickets.some((ticket) => ticket.status !== 'valid')) return null;
  const { refundPct } = quoteExchange(tickets, now);
  if (refundPct >= promise.refundPct) return refundPct;
  return promise.isHeld ? promise.refundPct : null;
}
