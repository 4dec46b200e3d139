import { disruptionRefusals, type PlaceByHand } from '@river-ferry/contract/office/disruptions';
import { voyageRefusals } from '@river-ferry/contract/office/voyages';
import { hasReached } from '@river-ferry/domain/disruptions';
import type { Place } from '@river-ferry/domain/layout';
import type { Kopecks } from '@river-ferry/domain/money';
import { roundRefund } from '@river-ferry/domain/payments';
import { peakLoad } from '@river-ferry/domain/places';
import { type Claim, type Reseating, reseat } from '@river-ferry/domain/reseating';
import { isOver } from '@river-ferry/domain/trip';
import { and, eq, gt, inArray, isNotNull, isNull, or, sql } from 'drizzle-orm';
import type { Scope, Tx } from '../../infra/scope.ts';
import {
  childrenOn,
  failHolds,
  type LiveBooking,
  readLiveBookings,
  tellCrew,
  trailOfBooking,
} from '../bookings/index.ts';
import { type BookingRow, tickets } from '../bookings/tables.ts';
import { startRefund } from '../payments/index.ts';
import { announcePlaces, readTrip } from '../trips/index.ts';
import { placeClaims, type Trip } from '../trips/tables.ts';
import { readSeating } from '../vessels/index.ts';
import type { Vessel } from '../vessels/tables.ts';
import { withPlacesByHand } from './by-hand.ts';
import { requireFreeVessel } from './duties.ts';

export type ClaimRow = typeof placeClaims.$inferSelect & Claim;

interface Rebate {
  booking: BookingRow;
  amount: Kopecks;
}

export interface Moves extends Reseating<ClaimRow> {
  /** Of the vessel that they move to. */
  places: readonly Place[];
  /** Those of the seated whose place is another one. */
  moved: ClaimRow[];
  /** Holds and places off sale that the vessel has no room for. */
  ended: ClaimRow[];
  /** By ticket: the part of its supplement that its new place is not worth. */
  rebates: Map<string, Rebate>;
}

async function readClaimRows(scope: Scope, trip: Trip, live: readonly LiveBooking[]): Promise<ClaimRow[]> {
  const { carrier } = await readTrip(scope, trip.id);
  const children = new Set<unknown>(
    live.flatMap(({ booking, tickets }) =>
      tickets.filter(childrenOn({ trip, carrier }, booking.fromStop)).map(({ id }) => id),
    ),
  );
  const hasAdult = ({ tickets }: LiveBooking): boolean =>
    tickets.some(({ id, status }) => status !== 'refunded' && !children.has(id));
  const escorts = live.filter((each) => each.booking.status !== 'held' && each.booking.userId && hasAdult(each));
  // A child whose ticket was bought later is of the party of the account's adults on that ride.
  const partyIds = new Map<unknown, string | undefined>(
    live
      .filter((each) => each.booking.status !== 'held' && !hasAdult(each))
      .map(({ booking: { id, userId, fromStop, toStop } }) => [
        id,
        escorts.find(
          ({ booking }) => booking.userId === userId && booking.fromStop === fromStop && booking.toStop === toStop,
        )?.booking.id,
      ]),
  );
  const rows = await scope.db
    .select()
    .from(placeClaims)
    .where(
      and(eq(placeClaims.tripId, trip.id), or(isNull(placeClaims.heldUntil), gt(placeClaims.heldUntil, scope.now))),
    )
    .orderBy(placeClaims.ticketId, placeClaims.placeId, placeClaims.fromStop);
  return rows.map((row) => ({
    ...row,
    from: row.fromStop,
    to: row.toStop,
    isChild: children.has(row.ticketId),
    partyId: partyIds.get(row.bookingId),
  }));
}

/**
 * `vessel` may be the voyage's own, to move its passengers into a layout that has since changed. With none, they stay
 * in the layout that the voyage has, and only the places set by hand move anyone.
 */
export async function planMoves(
  scope: Scope,
  trip: Trip,
  vessel: Vessel | null,
  byHand: readonly PlaceByHand[] = [],
): Promise<Moves> {
  if (isOver(trip)) throw voyageRefusals.voyage_is_over();
  // A sale with no signal may have overfilled the vessel, and a change of places makes that no worse.
  const { layoutId, capacity } = vessel ?? { layoutId: trip.layoutId, capacity: Number.POSITIVE_INFINITY };
  if (vessel && vessel.id !== trip.vesselId) await requireFreeVessel(scope, { ...trip, vesselId: vessel.id });
  else if (vessel && layoutId === trip.layoutId && capacity === trip.capacity)
    throw disruptionRefusals.nothing_changes();

  const live = await readLiveBookings(scope, trip.id);
  const { places } = await readSeating(scope, layoutId);
  const claims = withPlacesByHand(await readClaimRows(scope, trip, live), byHand, places);
  const reseating = reseat(claims, (await readSeating(scope, trip.layoutId)).places, { places, capacity });
  if (!reseating) {
    const sold = claims
      .filter(({ state }) => state === 'sold')
      .map((claim) => ({ ...claim, placeIds: [claim.placeId] }));
    const people = peakLoad(sold, { from: 0, to: trip.stops.length - 1 });
    throw disruptionRefusals.passengers_do_not_fit({ people, places: places.length, capacity });
  }

  const { seats } = reseating;
  const supplements = new Map<unknown, Kopecks>(places.map((place) => [place.placeId, place.supplement]));
  const claimOf = new Map(claims.map((claim) => [claim.ticketId, claim]));
  const rebates = new Map<string, Rebate>();
  for (const { booking, tickets: party } of live) {
    if (hasReached(trip.stops, booking.toStop)) continue;
    const due = party.flatMap(({ id, placeId, fare, supplement, refunded }) => {
      const claim = claimOf.get(id);
      const newPlaceId = claim && seats.get(claim);
      // On another vessel a cabin of the same number is another cabin.
      const isElsewhere = newPlaceId && (vessel !== null || newPlaceId !== placeId);
      const amount = isElsewhere ? supplement - refunded - (supplements.get(newPlaceId) ?? 0) : 0;
      if (amount <= 0) return [];
      return [{ id, amount: booking.tender === 'online' ? roundRefund(amount, fare - refunded) : amount }];
    });
    if (booking.status !== 'held') for (const { id, amount } of due) rebates.set(id, { booking, amount });
    // A payment for the old price may be under way, so such a hold ends instead.
    else if (due.length > 0)
      for (const claim of claims.filter(({ bookingId }) => bookingId === booking.id)) seats.delete(claim);
  }
  return {
    ...reseating,
    places,
    rebates,
    moved: claims.filter((claim) => seats.has(claim) && seats.get(claim) !== claim.placeId),
    ended: claims.filter((claim) => !seats.has(claim)),
  };
}

/** Call it under `lockPlaces`. The bookings that are `told` of it hear of this move alone, not of an earlier one. */
export async function moveClaims(
  tx: Tx,
  trip: Trip,
  { seats, moved, ended, rebates }: Moves,
  told: string[],
): Promise<void> {
  const tripId = trip.id;
  const endedHolds = ended.flatMap(({ state, bookingId }) => (state === 'held' && bookingId) || []);
  if (endedHolds.length > 0) await failHolds(tx, tripId, endedHolds, 'no_room');

  // All out, then all in: moving one at a time would put two on a place midway.
  await tx.db.delete(placeClaims).where(eq(placeClaims.tripId, tripId));
  const rows = [...seats].map(([claim, placeId]) => ({ ...claim, placeId }));
  while (rows.length > 0) await tx.db.insert(placeClaims).values(rows.splice(0, 1000));

  await tx.db
    .update(tickets)
    .set({ previousPlaceId: null, version: sql`${tickets.version} + 1` })
    .where(and(inArray(tickets.bookingId, told), isNotNull(tickets.previousPlaceId)));
  announcePlaces(tx, tripId);
  tellCrew(tx, tripId);
  for (const claim of moved) {
    await tx.db
      .update(tickets)
      .set({ placeId: seats.get(claim), previousPlaceId: claim.placeId, version: sql`${tickets.version} + 1` })
      .where(eq(tickets.id, String(claim.ticketId)));
  }
  for (const [ticketId, { booking, amount }] of rebates) {
    await tx.db
      .update(tickets)
      .set({ refunded: sql`${tickets.refunded} + ${amount}` })
      .where(eq(tickets.id, ticketId));
    startRefund(tx, trailOfBooking({ booking, trip }), {
      paymentId: booking.paymentId,
      ticketId,
      amount,
      reason: 'by_carrier',
    });
  }
}
