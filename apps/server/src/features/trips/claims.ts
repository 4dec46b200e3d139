import type { Claims } from '@river-ferry/domain/places';
import type { Instant } from '@river-ferry/domain/time';
import { eq, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { atInstant } from '../../infra/database/columns.ts';
import { prepared, type Slots } from '../../infra/database/prepared.ts';
import type { Scope } from '../../infra/scope.ts';
import { trips } from './tables.ts';

/** The live claims of the `trips` row in an outer query, grouped as the rules take them. */
export function liveClaims(now: Instant | Placeholder): SQL<Claims[]> {
  return sql`(
    select coalesce(json_agg(grouped), '[]') from (
      select from_stop as "from", to_stop as "to", state, array_agg(place_id) as "placeIds"
      from place_claims
      where trip_id = trips.id and (held_until is null or held_until > ${atInstant(now)})
      group by 1, 2, 3
    ) grouped)`;
}

const findClaims = prepared((db, slot: Slots<{ tripId: string; now: Instant }>) =>
  db
    .select({ claims: liveClaims(slot.now) })
    .from(trips)
    .where(eq(trips.id, slot.tripId)),
);

export async function readClaims(scope: Scope, tripId: string): Promise<Claims[]> {
  const [row] = await findClaims(scope, { tripId, now: scope.now });
  return row?.claims ?? [];
}
