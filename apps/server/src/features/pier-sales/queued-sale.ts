import { type KeptSale, placesUsedBy, type sellKeptPlaces } from '@river-ferry/contract/pier-sales';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { fareFor } from '@river-ferry/domain/fares';
import { kindOf, type Place } from '@river-ferry/domain/layout';
import { sumOf } from '@river-ferry/domain/money';
import { type SaleConflict, withoutLeg } from '@river-ferry/domain/pier-sales';
import { type Claims, peakLoad, takenPlaces } from '@river-ferry/domain/places';
import { isPutAlone } from '@river-ferry/domain/seating/harm';
import { seatParty } from '@river-ferry/domain/seating/party';
import { canCarry } from '@river-ferry/domain/trip';
import { and, eq, inArray } from 'drizzle-orm';
import type { z } from 'zod';
import type { ActionCall } from '../../infra/feature.ts';
import { RecordedRefusal } from '../../infra/once.ts';
import type { Tx } from '../../infra/scope.ts';
import { raiseAttention } from '../attention/index.ts';
import { setBoarded } from '../boarding/index.ts';
import {
  type BookingRecord,
  draftBooking,
  holdClaims,
  type LockedPlaces,
  refundTickets,
  writeBooking,
} from '../bookings/index.ts';
import { tickets } from '../bookings/tables.ts';
import { readClaims } from '../trips/index.ts';
import { placeClaims, type Trip } from '../trips/tables.ts';
import { readSeating } from '../vessels/index.ts';
import { lockVoyageOfKeep } from './gone-voyage.ts';
import { tellPhone, unsoldOf } from './keeps.ts';
import { personOf, takeMoney } from './sale.ts';
import { type KeepRow, keeps } from './tables.ts';

type SaleCall = ActionCall<typeof sellKeptPlaces>;

/** Each person of the sale in the order of the booking's tickets: a lap child follows their adult. */
function peopleOf(sale: KeptSale): { code: string; fare: number }[] {
  return sale.tickets.flatMap((ticket) => [ticket, ...(ticket.lapChild ? [{ ...ticket.lapChild, fare: 0 }] : [])]);
}

/** Frees the sold leg of each place. Its other legs stay kept. */
async function unkeep(tx: Tx, own: readonly KeepRow[], sale: KeptSale): Promise<void> {
  const placeIds = placesUsedBy(sale);
  const lifted = await tx.db
    .delete(placeClaims)
    .where(and(unsoldOf(own), inArray(placeClaims.placeId, placeIds)))
    .returning();
  const legs = lifted.map((claim) => ({ ...claim, from: claim.fromStop, to: claim.toStop }));
  const left = withoutLeg(legs, placeIds, sale).map(({ from, to, ...claim }) => ({
    ...claim,
    fromStop: from,
    toStop: to,
  }));
  if (left.length > 0) await tx.db.insert(placeClaims).values(left);
}

/** The place that the phone gave, or else another, or else none: the traveller is aboard whatever we find. */
async function seat(tx: Tx, trip: Trip, before: readonly Claims[], sale: KeptSale): Promise<(Place | undefined)[]> {
  const { places } = await readSeating(tx, trip.layoutId);
  const taken = takenPlaces(before, sale);
  const free = places.filter(({ placeId }) => !taken.has(placeId));
  const party = sale.tickets.map(({ placeId, fareType }, index) => ({
    isChild: fareType === 'child',
    kind: kindOf(placeId),
    chosen: free.find(
      (place) => place.placeId === placeId && sale.tickets.findIndex((it) => it.placeId === placeId) === index,
    ),
  }));
  const open = free.filter((place) => !party.some(({ chosen }) => chosen === place));
  const unplaced = party.filter(({ chosen }) => !chosen).slice(open.length);
  const placed = party.filter((sitter) => !unplaced.includes(sitter));
  const found = seatParty(open, placed, tx.random.below);
  return party.map((sitter) => {
    const index = placed.indexOf(sitter);
    return isPutAlone(placed, found, index) ? undefined : found[index];
  });
}

/** The booking as the phone sold it: with its codes, at the fares that it had downloaded. */
function draftAsSold(tx: Tx, locked: LockedPlaces, sale: KeptSale, places: (Place | undefined)[]): BookingRecord {
  const riders = sale.tickets.map(({ fareType, lapChild, ...person }) => ({
    fareType,
    person: personOf(tx, person),
    lapChild: lapChild && personOf(tx, lapChild),
  }));
  const fare = { from: sale.from, to: sale.to, adult: 0, child: 0, concession: 0 };
  const draft = draftBooking(tx, locked, { userId: null, tender: sale.tender, fare, riders }, places);
  const people = peopleOf(sale);
  const sold = draft.tickets.map((ticket, position) => {
    const { code, fare } = people[position] ?? ticket;
    return { ...ticket, code, fare, supplement: Math.min(ticket.supplement, fare) };
  });
  return { ...draft, tickets: sold, booking: { ...draft.booking, total: sumOf(sold, ({ fare }) => fare) } };
}

function conflictsOf(
  trip: Trip,
  claims: readonly Claims[],
  sale: KeptSale,
  places: (Place | undefined)[],
): SaleConflict[] {
  // The whole fare goes back, so nothing else about the sale matters.
  if (!canCarry(trip, sale)) return ['not_carried'];
  const prices = fareFor(trip.fares, sale);
  const found: [SaleConflict, boolean][] = [
    ['place_taken', sale.tickets.some(({ placeId }, index) => places[index]?.placeId !== placeId)],
    ['over_capacity', peakLoad(claims, sale) + peopleOf(sale).length > trip.capacity],
    [
      'fare_changed',
      sale.tickets.some(
        ({ fare, fareType }, index) => !prices || fare !== prices[fareType] + (places[index]?.supplement ?? 0),
      ),
    ],
  ];
  return found.flatMap(([conflict, isSo]) => (isSo ? [conflict] : []));
}

function flag(
  tx: Tx,
  { caller, payload }: SaleCall,
  keep: KeepRow,
  subjectId: string,
  conflicts: SaleConflict[],
): Promise<void> {
  const placeIds = payload.tickets.map(({ placeId }) => placeId);
  const amount = sumOf(payload.tickets, ({ fare }) => fare);
  return raiseAttention(tx, {
    kind: 'sale_conflict',
    subjectId,
    carrierId: keep.carrierId,
    tripId: keep.tripId,
    facts: {
      conflicts,
      placeIds,
      amount,
      tender: payload.tender,
      code: payload.tickets[0]?.code,
      userId: caller.userId,
    },
    sealed: conflicts.includes('trip_gone') ? tx.keyring.seal(JSON.stringify(payload)) : null,
  });
}

/**
 * A sale that was made with no signal. The money is taken and the traveller is aboard, so no rule refuses it now, and
 * a seller who has since left the crew is still heard. Whatever is wrong with it goes to the attention list.
 */
export async function recordQueuedSale(tx: Tx, call: SaleCall): Promise<z.output<typeof sellKeptPlaces.result>> {
  const { caller, payload: sale, actedAt, clientId } = call;
  const own = await tx.db
    .select()
    .from(keeps)
    .where(and(eq(keeps.tripId, sale.tripId), eq(keeps.userId, caller.userId)))
    .orderBy(keeps.id);
  const [keep] = own;
  if (!keep) throw commonRefusals.not_found({ what: 'keep' });
  const locked = await lockVoyageOfKeep(tx, keep, sale.to);
  if (!locked) {
    throw new RecordedRefusal(commonRefusals.action_failed(), (next) =>
      flag(next, call, keep, clientId, ['trip_gone']),
    );
  }
  const codes = peopleOf(sale).map(({ code }) => code);
  const isRepeated =
    new Set(codes).size < codes.length || (await tx.db.$count(tickets, inArray(tickets.code, codes))) > 0;
  if (isRepeated) throw commonRefusals.id_taken();

  await unkeep(tx, own, sale);
  const claims = await readClaims(tx, locked.trip.id);
  const places = await seat(tx, locked.trip, claims, sale);
  const held = draftAsSold(tx, locked, sale, places);
  writeBooking(tx, held);
  holdClaims(tx, held.booking, held.tickets);
  const sold = await takeMoney(tx, { userId: caller.userId, carrierId: keep.carrierId, kind: 'aboard' }, held);
  await setBoarded(tx, sold.booking, sold.tickets, actedAt);
  tellPhone(tx, caller.userId);

  const conflicts = conflictsOf(locked.trip, claims, sale, places);
  if (conflicts.includes('not_carried')) {
    const whole = sold.tickets.map((ticket) => ({ ticket, amount: ticket.fare }));
    refundTickets(tx, sold, whole, locked.trip.status === 'cancelled' ? 'trip_cancelled' : 'stop_dropped');
  }
  if (conflicts.length > 0) await flag(tx, call, { ...keep, tripId: locked.trip.id }, sold.booking.id, conflicts);
  return { bookingId: sold.booking.id, hasConflict: conflicts.length > 0 };
}
