import { ed25519 } from '@noble/curves/ed25519.js';
import { type ListedTicket, type PassengerList, scanTicket, undoCheckIn } from '@river-ferry/contract/boarding';
import { readScan, seatOwner, type Verdict, verdictOn } from '@river-ferry/domain/boarding';
import type { SignedTicket, TicketClaim } from '@river-ferry/domain/ticket-qr';
import { base64urlnopad } from '@scure/base';
import type { Outbox } from './outbox.ts';
import type { OutboxItem } from './outbox-item.ts';
import { ticketFromClaim } from './resources/passenger-list.ts';

/** What the phone made of a scan, by its saved list alone. */
export interface Judgement {
  tripId: string;
  stop: number | undefined;
  /** Empty for something that is no ticket: a stray QR could hold anything. */
  text: string;
  verdict: Verdict;
  /** As it stood before the scan. Null unless it is a ticket for this trip. */
  ticket: ListedTicket | null;
}

function vouchedFor({ keys }: PassengerList, { claim, message, signature }: SignedTicket): TicketClaim | null {
  const key = keys.find(({ id }) => id === claim.keyId);
  return key && ed25519.verify(signature, message, base64urlnopad.decode(key.publicKey)) ? claim : null;
}

/** The list overrules the QR wherever it knows the code. Nothing here waits for the network or the disk. */
export function judge(list: PassengerList, text: string, stop?: number): Judgement {
  const reading = readScan(text);
  const listed = list.tickets.find(({ code }) => code === reading?.code);
  const claim = !listed && reading?.signed ? vouchedFor(list, reading.signed) : null;
  const ticket = listed ?? (claim && ticketFromClaim(claim));
  const gangway = { tripId: list.trip.id, stop };
  const verdict = verdictOn(ticket && { ...ticket, tripId: claim?.tripId ?? gangway.tripId }, gangway);
  return { ...gangway, text: reading ? text.trim() : '', verdict, ticket: verdict === 'wrong_trip' ? null : ticket };
}

/** Queues a scan, whatever its verdict, and gives its `clientId`. A `reason` admits a ticket for another stop. */
export function recordScan(outbox: Outbox, judgement: Judgement, reason?: string): Promise<string> {
  const { tripId, stop, text: code, verdict } = judgement;
  const outcome = verdict === 'accepted' ? { admitted: true, reason } : { turnedAway: true };
  return outbox.enqueue(scanTicket, { tripId, stop, code, ...outcome });
}

/** Queues an undo. Another phone's scan goes only if the crew has agreed, and only the one that they were shown. */
export function recordUndo(outbox: Outbox, tripId: string, ticket: ListedTicket, isAgreed: boolean): Promise<string> {
  return outbox.enqueue(undoCheckIn, { tripId, code: ticket.code, checkedInAt: isAgreed ? ticket.usedAt : null });
}

/** The undos among answered actions. `usedAt` is set where another phone's scan keeps the passenger aboard. */
export function undoOutcomes(answered: readonly OutboxItem[]): { code: string; usedAt: string | null }[] {
  return answered.flatMap(({ action, state, payload, result }) => {
    if (action !== undoCheckIn.name || state !== 'done') return [];
    return [{ code: undoCheckIn.payload.parse(payload).code, ...undoCheckIn.result.parse(result) }];
  });
}

/** The adult or lap child who boards as one with this ticket. */
export function companionsOf({ tickets }: PassengerList, ticket: ListedTicket): ListedTicket[] {
  return tickets.filter((other) => other.code !== ticket.code && seatOwner(other) === seatOwner(ticket));
}

/** Those of the same booking who are still ashore, lap children included. */
export function restOfParty({ tickets }: PassengerList, ticket: ListedTicket): ListedTicket[] {
  return tickets.filter(
    (other) =>
      other.bookingId === ticket.bookingId && other.status === 'valid' && seatOwner(other) !== seatOwner(ticket),
  );
}
