import type { scanTicket, undoCheckIn } from '@river-ferry/contract/boarding';
import { commonRefusals } from '@river-ferry/contract/refusal';
import type { AttentionKind } from '@river-ferry/domain/attention';
import { readScan, verdictOn } from '@river-ferry/domain/boarding';
import { type Instant, isoUtc } from '@river-ferry/domain/time';
import { stopAt } from '@river-ferry/domain/trip';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { z } from 'zod';
import type { ActionCall } from '../../infra/feature.ts';
import type { Tx } from '../../infra/scope.ts';
import { isoIn } from '../../infra/zones.ts';
import { raiseAttention } from '../attention/index.ts';
import { attentionItems } from '../attention/tables.ts';
import type { Trip } from '../trips/tables.ts';
import { type FoundTicket, findByCode, setBoarded, standingScans } from './check-in.ts';
import { lockCrewedTrip } from './crew.ts';
import { joinsRideReport } from './refunded.ts';
import { scans } from './tables.ts';

type ScanResult = z.output<typeof scanTicket.result>;
type UndoResult = z.output<typeof undoCheckIn.result>;
const NO_SUCH_STOP = -1;

/** On a loop a pier is called at twice, and then the ticket's own call is meant. */
function stopIndexOf(trip: Trip, stop: number | string | null | undefined, own?: number): number | undefined {
  if (typeof stop !== 'string') return stop ?? undefined;
  const calls = trip.stops.flatMap(({ pierId }, index) => (pierId === stop ? [index] : []));
  return calls.find((index) => index === own) ?? calls[0] ?? NO_SUCH_STOP;
}

/** Under the trip's lock, so that a scan and a return of one ticket take turns. */
export async function scan(tx: Tx, { caller, payload, actedAt }: ActionCall<typeof scanTicket>): Promise<ScanResult> {
  const trip = await lockCrewedTrip(tx, caller.userId, payload.tripId);
  const code = readScan(payload.code)?.code ?? null;
  const found = code === null ? null : await findByCode(tx, code);
  const shown = found && { tripId: found.booking.tripId, from: found.booking.fromStop, status: found.ticket.status };
  const stop = stopIndexOf(trip, payload.stop, shown?.from);
  const judged = verdictOn(shown, { tripId: trip.id, stop });
  const verdict = payload.admitted && judged === 'wrong_stop' ? 'accepted' : judged;

  const own = judged === 'wrong_trip' ? null : found;
  const boarded = own !== null && (payload.admitted || (verdict === 'accepted' && !payload.turnedAway));
  const usedAt = own && boarded ? await board(tx, trip, own, actedAt) : (own?.ticket.usedAt ?? null);
  await tx.db.insert(scans).values({
    id: tx.random.uuid(),
    tripId: trip.id,
    code,
    ticketId: found?.ticket.id,
    stop: stop === NO_SUCH_STOP ? null : stop,
    verdict: judged,
    boarded,
    reason: payload.reason,
    scannedBy: caller.userId,
    sessionId: caller.sessionId,
    scannedAt: actedAt,
    receivedAt: tx.now,
  });
  return { verdict, usedAt: own && boardingTime(trip, own, usedAt) };
}

function boardingTime(trip: Trip, { booking }: FoundTicket, usedAt: Instant | null): string | null {
  return usedAt === null ? null : isoIn(stopAt(trip.stops, booking.fromStop).timeZone, usedAt);
}

/** Gives the time that stands: that of the earliest scan, in whatever order the phones sync. */
async function board(tx: Tx, trip: Trip, found: FoundTicket, scannedAt: Instant): Promise<Instant> {
  const { booking, ticket, together } = found;
  const usedAt = Math.min(ticket.usedAt ?? scannedAt, scannedAt);
  if (usedAt !== ticket.usedAt) await setBoarded(tx, booking, together, usedAt);

  const item = { subjectId: ticket.id, carrierId: trip.carrierId, tripId: trip.id };
  const facts = { bookingId: booking.id, code: ticket.code, placeId: ticket.placeId, scannedAt: isoUtc(usedAt) };
  if (ticket.status === 'refunded' && !(await joinsRideReport(tx, trip, found, usedAt))) {
    await raiseAttention(tx, { ...item, kind: 'returned_but_boarded', facts: { ...facts, amount: ticket.refunded } });
  }
  // An adult's and their lap child's tickets may each be scanned once.
  const rival = ticket.usedAt !== null && (await standingScans(tx, found)).find((each) => each.ticketId === ticket.id);
  if (rival) {
    const againAt = isoUtc(Math.max(rival.scannedAt, scannedAt));
    await raiseAttention(tx, { ...item, kind: 'double_scan', facts: { ...facts, againAt } });
  }
  return usedAt;
}

/**
 * An undo may arrive late, so it takes back only what its sender could have meant: that phone's own scans or, if
 * it has none, the check-in that it names. Any other scan still stands.
 */
export async function undo(tx: Tx, { caller, payload, actedAt }: ActionCall<typeof undoCheckIn>): Promise<UndoResult> {
  const trip = await lockCrewedTrip(tx, caller.userId, payload.tripId);
  const code = readScan(payload.code)?.code;
  const found = code ? await findByCode(tx, code) : null;
  if (found?.booking.tripId !== trip.id) throw commonRefusals.not_found({ what: 'ticket' });

  const standing = await standingScans(tx, found);
  const named = payload.checkedInAt && Date.parse(payload.checkedInAt);
  const others = standing.filter(({ scannedAt }) => (named === undefined ? scannedAt <= actedAt : scannedAt === named));
  const own = standing.filter(({ sessionId, scannedBy }) =>
    sessionId === null ? scannedBy === caller.userId : sessionId === caller.sessionId,
  );
  const undoneIds = (own.length > 0 ? own : others).map(({ id }) => id);
  await tx.db.update(scans).set({ undoneAt: tx.now, undoneBy: caller.userId }).where(inArray(scans.id, undoneIds));

  const left = standing.filter(({ id }) => !undoneIds.includes(id));
  const usedAt = left[0]?.scannedAt ?? null;
  if (usedAt !== found.ticket.usedAt) await setBoarded(tx, found.booking, found.together, usedAt);
  if (left.length === 0) await dropConflict(tx, caller.userId, found, 'returned_but_boarded');
  if (left.length <= 1) await dropConflict(tx, caller.userId, found, 'double_scan');
  return { usedAt: boardingTime(trip, found, usedAt) };
}

async function dropConflict(tx: Tx, userId: string, { together }: FoundTicket, kind: AttentionKind): Promise<void> {
  const ticketIds = together.map(({ id }) => id);
  await tx.db
    .update(attentionItems)
    .set({ settledAt: tx.now, settledBy: userId })
    .where(
      and(
        eq(attentionItems.kind, kind),
        inArray(attentionItems.subjectId, ticketIds),
        isNull(attentionItems.settledAt),
      ),
    );
}
