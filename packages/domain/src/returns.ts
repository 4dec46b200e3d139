import type { TicketStatus } from './booking.ts';
import { type Kopecks, percentOf } from './money.ts';
import { roundRefund } from './payments.ts';
import { HOUR, type Instant } from './time.ts';

export type ReturnRule = readonly { hoursBefore: number; refundPct: number }[];

/** What a voyage gets until its carrier says otherwise. */
export const USUAL_RETURN_RULE: ReturnRule = [
  { hoursBefore: 24, refundPct: 90 },
  { hoursBefore: 2, refundPct: 50 },
  { hoursBefore: 0, refundPct: 0 },
];

export const RETURN_OBSTACLES = ['used', 'already_returned', 'lap_child', 'departed', 'too_late'] as const;
export type ReturnObstacle = (typeof RETURN_OBSTACLES)[number];

/** How the carrier has moved a stop's time. */
export interface Shift {
  delayMin: number;
  /** An earlier announcement allowed a full return. Passengers have acted on it, so taking it back changes nothing. */
  wasMoved?: boolean;
}

export interface ReturnableTicket extends Shift {
  status: TicketStatus;
  fare: Kopecks;
  isLapChild: boolean;
  rule: ReturnRule;
  /** When the vessel leaves the ticket's own stop. */
  leavesAt: Instant;
}

export interface ReturnQuote {
  refund: Kopecks;
  refundPct: number;
  /** Why it can't be returned, or null when it can. */
  obstacle: ReturnObstacle | null;
}

export function sortedRule(rule: ReturnRule): ReturnRule {
  return [...rule].sort((a, b) => b.hoursBefore - a.hoursBefore);
}

/** A delay of an hour or more, or an earlier departure, is the carrier's doing. */
export function allowsFullReturn({ delayMin, wasMoved = false }: Shift): boolean {
  return wasMoved || delayMin >= 60 || delayMin < 0;
}

export function shifted<Stop extends Shift>(stop: Stop, delayMin: number): Stop {
  return { ...stop, delayMin, ...(allowsFullReturn(stop) && { wasMoved: true }) };
}

export function quoteReturn(ticket: ReturnableTicket, now: Instant): ReturnQuote {
  const refuse = (obstacle: ReturnObstacle): ReturnQuote => ({ refund: 0, refundPct: 0, obstacle });
  if (ticket.status === 'refunded') return refuse('already_returned');
  if (ticket.status === 'used') return refuse('used');
  if (ticket.isLapChild) return refuse('lap_child');
  if (now >= ticket.leavesAt) return refuse('departed');

  const row = sortedRule(ticket.rule).find(({ hoursBefore }) => hoursBefore * HOUR <= ticket.leavesAt - now);
  const refundPct = allowsFullReturn(ticket) ? 100 : (row?.refundPct ?? 0);
  const refund = roundRefund(percentOf(ticket.fare, refundPct), ticket.fare);
  return refundPct > 0 ? { refund, refundPct, obstacle: null } : refuse('too_late');
}
