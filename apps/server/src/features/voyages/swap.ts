import { disruptionRefusals } from '@river-ferry/contract/office/disruptions';
import { voyageRefusals } from '@river-ferry/contract/office/voyages';
import type { Kopecks } from '@river-ferry/domain/money';
import { peakLoad } from '@river-ferry/domain/places';
import { type Reseating, reseat } from '@river-ferry/domain/reseating';
import type { Leg } from '@river-ferry/domain/trip';
import { isOver } from '@river-ferry/domain/trip';
import { and, eq, gt, isNull, or, sql } from 'drizzle-orm';
import type { Scope, Tx } from '../../infra/scope.ts';
import { failHolds, readLiveBookings, trailOfBooking } from '../bookings/index.ts';
import { type BookingRow, tickets } from '../bookings/tables.ts';
import { startRefund } from '../payments/index.ts';
import { placeClaims, type Trip } from '../trips/tables.ts';
import { readSeating } from '../vessels/index.ts';
import type { Vessel } from '../vessels/tables.ts';
import { requireFreeVessel } from './duties.ts';

export type ClaimRow = typeof placeClaims.$inferSelect & Leg;

interface Rebate {
  booking: BookingRow;
  amount: Kopecks;
}

export interface Moves {
  seats: Reseating<ClaimRow>;
  /** Those of the seated whose place is another one. */
  moved: ClaimRow[];
  /** Holds and places off sale that the vessel has no room for. */
  ended: ClaimRow[];
  /** By ticket: the part of its supplement that its new place is not worth. */
  rebates: Map<string, Rebate>;
}

/** Also for the voyage's own vessel, to move its passengers into a layout that has since changed. */
export async function planSwap(scope: Scope, trip: Trip, vessel: Vessel): Promise<Moves> {
  if (isOver(trip)) throw voyageRefusals.voyage_is_over();
  if (vessel.id !== trip.vesselId) await requireFreeVessel(scope, { ...trip, vesselId: vessel.id });
  else if (vessel.layoutId === trip.layoutId && vessel.capacity === trip.capacity)
    throw disruptionRefusals.nothing_changes();

  const rows = await scope.db
    .select()
    .from(placeClaims)
    .where(
      and(eq(placeClaims.tripId, trip.id), or(isNull(placeClaims.heldUntil), gt(placeClaims.heldUntil, scope.now))),
    )
    .orderBy(placeClaims.ticketId, placeClaims.placeId, placeClaims.fromStop);
  const claims = rows.map((row) => ({ ...row, from: row.fromStop, to: row.toStop }));
  const { places } = await readSeating(scope, vessel.layoutId);
  const seats = reseat(claims, { places, capacity: vessel.capacity });
  if (!seats) {
    const sold = claims
      .filter(({ state }) => state === 'sold')
      .map((claim) => ({ ...claim, placeIds: [claim.placeId] }));
    const people = peakLoad(sold, { from: 0, to: trip.stops.length - 1 });
    throw disruptionRefusals.passengers_do_not_fit({ people, places: places.length, capacity: vessel.capacity });
  }

  const supplements = new Map<unknown, Kopecks>(places.map((place) => [place.placeId, place.supplement]));
  const claimOf = new Map(claims.map((claim) => [claim.ticketId, claim]));
  const rebates = new Map<string, Rebate>();
  for (const { booking, tickets: party } of await readLiveBookings(scope, trip.id)) {
    const due = party.flatMap(({ id, placeId, supplement, refunded }) => {
      const claim = claimOf.get(id);
      const newPlaceId = claim && seats.get(claim);
      const amount =
        newPlaceId && newPlaceId !== placeId ? supplement - refunded - (supplements.get(newPlaceId) ?? 0) : 0;
      return amount > 0 ? [{ id, amount }] : [];
    });
    if (booking.status !== 'held') for (const { id, amount } of due) rebates.set(id, { booking, amount });
    // A payment for the old price may be under way, so such a hold ends instead.
    else if (due.length > 0)
      for (const claim of claims.filter(({ bookingId }) => bookingId === booking.id)) seats.delete(claim);
  }
  return {
    seats,
    rebates,
    moved: claims.filter((claim) => seats.has(claim) && seats.get(claim) !== claim.placeId),
    ended: claims.filter((claim) => !seats.has(claim)),
  };
}

/** Call it under `lockPlaces`. */
export async function moveClaims(tx: Tx, trip: Trip, { seats, moved, ended, rebates }: Moves): Promise<void> {
  const tripId = trip.id;
  const endedHolds = ended.flatMap(({ state, bookingId }) => (state === 'held' && bookingId) || []);
  if (endedHolds.length > 0) await failHolds(tx, tripId, endedHolds);

  // All out, then all in: moving one at a time would put two on a place midway.
  await tx.db.delete(placeClaims).where(eq(placeClaims.tripId, tripId));
  const rows = [...seats].map(([claim, placeId]) => ({ ...claim, placeId }));
  while (rows.length > 0) await tx.db.insert(placeClaims).values(rows.splice(0, 1000));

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
