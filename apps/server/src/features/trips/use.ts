import { sql } from 'drizzle-orm';
import { atInstant } from '../../infra/database/columns.ts';
import type { Scope } from '../../infra/scope.ts';
import { trips } from './tables.ts';

export interface Use {
  /** Tickets that stand, live holds, or lapsed ones whose payment may yet buy tickets. */
  hasTickets: boolean;
  /** Those, or places taken off sale: all are tied to the vessel's layout. */
  hasClaims: boolean;
  /** Those, or any booking that there has ever been: all are tied to the list of stops. */
  hasHistory: boolean;
  /** A crew's phone has places of it, and may have sold them with no signal. */
  isOnPhone: boolean;
}

export async function readUse({ db, now }: Scope, ids: string[]): Promise<Map<string, Use>> {
  const live = sql`select 1 from place_claims where trip_id = trips.id and coalesce(held_until > ${atInstant(now)}, true)`;
  const isBeingPaid = sql`exists (
    select 1 from bookings join payments on payments.subject_id = bookings.id
    where bookings.trip_id = trips.id and bookings.status in ('held', 'expired') and payments.status = 'pending')`;
  const rows = await db
    .select({
      id: trips.id,
      hasTickets: sql<boolean>`exists (${live} and state in ('held', 'sold')) or ${isBeingPaid}`,
      hasClaims: sql<boolean>`exists (${live}) or ${isBeingPaid}`,
      hasHistory: sql<boolean>`exists (select 1 from bookings where trip_id = trips.id) or exists (${live})`,
      isOnPhone: sql<boolean>`exists (
        select 1 from keeps where trip_id = trips.id and phone_id is not null and state <> 'returned')`,
    })
    .from(trips)
    .where(sql`${trips.id} = any(${sql.param(ids)}::uuid[])`);
  return new Map(rows.map(({ id, ...use }) => [id, use]));
}
