import { voyageRefusals } from '@river-ferry/contract/office/voyages';
import { tripRefusals } from '@river-ferry/contract/trips';
import { takenPlaces } from '@river-ferry/domain/places';
import type { Leg } from '@river-ferry/domain/trip';
import { isOver } from '@river-ferry/domain/trip';
import { and, eq, gt, inArray, lt } from 'drizzle-orm';
import type { Tx } from '../../infra/scope.ts';
import { lockPlaces } from '../bookings/index.ts';
import { announcePlaces } from '../trips/index.ts';
import { placeClaims } from '../trips/tables.ts';
import { readSeating } from '../vessels/index.ts';

/** All of the places or none. */
export async function setOnSale(
  tx: Tx,
  tripId: string,
  leg: Leg,
  wanted: readonly string[],
  onSale: boolean,
): Promise<void> {
  const { trip, claims } = await lockPlaces(tx, tripId);
  if (isOver(trip)) throw voyageRefusals.voyage_is_over();
  if (leg.from >= leg.to || leg.to >= trip.stops.length) throw voyageRefusals.no_such_stop();
  const placeIds = [...new Set(wanted)];
  const known = new Set((await readSeating(tx, trip.layoutId)).places.map((place) => place.placeId));
  const unknown = placeIds.filter((id) => !known.has(id));
  if (unknown.length > 0) throw tripRefusals.unknown_place({ placeIds: unknown });
  const taken = takenPlaces(
    claims.filter(({ state }) => state !== 'blocked'),
    leg,
  );
  const gone = placeIds.filter((id) => taken.has(id));
  if (!onSale && gone.length > 0) throw tripRefusals.place_taken({ placeIds: gone });

  const lifted = await tx.db
    .delete(placeClaims)
    .where(
      and(
        eq(placeClaims.tripId, tripId),
        eq(placeClaims.state, 'blocked'),
        inArray(placeClaims.placeId, placeIds),
        lt(placeClaims.fromStop, leg.to),
        gt(placeClaims.toStop, leg.from),
      ),
    )
    .returning();
  const outsideLeg = lifted
    .flatMap((claim) => [
      { ...claim, toStop: leg.from },
      { ...claim, fromStop: leg.to },
    ])
    .filter(({ fromStop, toStop }) => fromStop < toStop);
  const blocked = { tripId, fromStop: leg.from, toStop: leg.to, state: 'blocked' } as const;
  const rows = [...outsideLeg, ...(onSale ? [] : placeIds.map((placeId) => ({ ...blocked, placeId })))];
  if (rows.length > 0) await tx.db.insert(placeClaims).values(rows);
  announcePlaces(tx, tripId);
}
