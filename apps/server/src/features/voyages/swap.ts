import { disruptionRefusals } from '@river-ferry/contract/office/disruptions';
import { voyageRefusals } from '@river-ferry/contract/office/voyages';
import { isOver } from '@river-ferry/domain/disruptions';
import { peakLoad } from '@river-ferry/domain/places';
import { type Reseating, reseat } from '@river-ferry/domain/reseating';
import type { Leg } from '@river-ferry/domain/trip';
import { and, eq, gt, isNull, or, sql } from 'drizzle-orm';
import type { Scope, Tx } from '../../infra/scope.ts';
import { failHolds } from '../bookings/index.ts';
import { tickets } from '../bookings/tables.ts';
import { placeClaims, type Trip } from '../trips/tables.ts';
import { readSeating } from '../vessels/index.ts';
import type { Vessel } from '../vessels/tables.ts';
import { requireFreeVessel } from './duties.ts';

export type ClaimRow = typeof placeClaims.$inferSelect & Leg;

export interface Moves {
  seats: Reseating<ClaimRow>;
  /** Those of the seated whose place is another one. */
  moved: ClaimRow[];
  /** Holds and places off sale that the vessel has no room for. */
  ended: ClaimRow[];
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
  return {
    seats,
    moved: claims.filter((claim) => seats.has(claim) && seats.get(claim) !== claim.placeId),
    ended: claims.filter((claim) => !seats.has(claim)),
  };
}

/** Call it under `lockPlaces`. */
export async function moveClaims(tx: Tx, tripId: string, { seats, moved, ended }: Moves): Promise<void> {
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
}
