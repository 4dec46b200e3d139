import type { TicketStatus } from './booking.ts';
import { normalizeTicketCode } from './ticket-code.ts';
import { readTicketQr, type SignedTicket } from './ticket-qr.ts';
import { DAY, HOUR } from './time.ts';
import type { Leg } from './trip.ts';

export const VERDICTS = ['accepted', 'already_used', 'returned', 'wrong_trip', 'wrong_stop', 'unknown'] as const;
export type Verdict = (typeof VERDICTS)[number];

/** How long after its trip a crew may have the passenger list. */
export const PASSENGER_LIST_LIFE = DAY;
/** A late vessel is still at work on a voyage that the timetable says has ended. */
export const RUNS_LATE_BY = 2 * HOUR;

export interface Reading {
  code: string;
  /** Null for a bare code. Its signature has not been checked. */
  signed: SignedTicket | null;
}

/** Takes a QR's text, or a code as people type it. Null for anything else. */
export function readScan(text: string): Reading | null {
  const signed = readTicketQr(text);
  const code = signed?.claim.code ?? normalizeTicketCode(text);
  return code === null ? null : { code, signed };
}

export interface Gangway {
  tripId: string;
  /** Left out, no stop is checked. */
  stop?: number;
}

export interface ShownTicket {
  tripId: string;
  from: number;
  status: TicketStatus;
}

/** The phone judges by its list or a signed QR, and the server by its database. */
export function verdictOn(ticket: ShownTicket | null, gangway: Gangway): Verdict {
  if (!ticket) return 'unknown';
  if (ticket.tripId !== gangway.tripId) return 'wrong_trip';
  if (ticket.status === 'refunded') return 'returned';
  if (ticket.status === 'used') return 'already_used';
  return (gangway.stop ?? ticket.from) === ticket.from ? 'accepted' : 'wrong_stop';
}

/** A returned ticket stays returned, although its holder may be aboard. */
export function statusWhen(isAboard: boolean, status: TicketStatus): TicketStatus {
  if (status === 'refunded') return status;
  return isAboard ? 'used' : 'valid';
}

interface Seated {
  id: string;
  lapOf: string | null;
}

/** An adult and their lap child board as one, whichever ticket is shown. Both have this id. */
export function seatOwner(ticket: Seated): string {
  return ticket.lapOf ?? ticket.id;
}

export interface Boarder extends Leg {
  status: TicketStatus;
  usedAt: unknown;
}

function hasBoarded(ticket: Boarder): boolean {
  return ticket.usedAt !== null;
}

export function isExpected(ticket: Boarder): boolean {
  return ticket.status !== 'refunded' || hasBoarded(ticket);
}

export interface Headcount {
  /** Ticketed to board here, and how many of them have. */
  boarding: number;
  boarded: number;
  alighting: number;
  /** On leaving this stop. */
  expected: number;
  aboard: number;
}

/**
 * `reached` is the stop that the vessel is at or heading for. Whoever missed a stop before it is no longer expected,
 * and whoever was let on early counts from there.
 */
export function headcountAt(tickets: readonly Boarder[], stop: number, reached = stop): Headcount {
  const holders = tickets.filter(isExpected);
  const boarding = holders.filter(({ from }) => from === stop);
  const travelling = holders.filter((ticket) => hasBoarded(ticket) || ticket.from >= reached);
  const startOf = (ticket: Boarder): number => (hasBoarded(ticket) ? Math.min(ticket.from, reached) : ticket.from);
  const onward = travelling.filter((ticket) => startOf(ticket) <= stop && stop < ticket.to);
  return {
    boarding: boarding.length,
    boarded: boarding.filter(hasBoarded).length,
    alighting: travelling.filter(({ to }) => to === stop).length,
    expected: onward.length,
    aboard: onward.filter(hasBoarded).length,
  };
}
