import { voyageRefusals } from '@river-ferry/contract/office/voyages';
import type { Refusal } from '@river-ferry/contract/refusal';
import { type Clash, findClashes } from '@river-ferry/domain/clashes';
import { dutySpan } from '@river-ferry/domain/disruptions';
import type { Stop } from '@river-ferry/domain/trip';
import { and, eq, gt, inArray, lt } from 'drizzle-orm';
import type { Scope } from '../../infra/scope.ts';
import { isUnfinished, trips } from '../trips/tables.ts';
import { vessels } from '../vessels/tables.ts';
import { labelOf } from './rows.ts';

/** A voyage as it would be; it has an id if it is already saved. */
export interface Sailing {
  id?: string;
  vesselId: string | null;
  stops: readonly Stop[];
}

/** The sailings that would put a vessel in two places at once, from now on. `leaving` are voyages about to go. */
export async function clashesOf(
  { db, now }: Scope,
  sailings: readonly Sailing[],
  leaving: readonly string[] = [],
): Promise<Clash<Sailing, Sailing>[]> {
  const duty = (sailing: Sailing): Sailing & { vesselId: string; departAt: number; arriveAt: number } => ({
    ...sailing,
    ...dutySpan(sailing.stops),
    vesselId: String(sailing.vesselId),
  });
  const real = await db
    .select({ id: vessels.id })
    .from(vessels)
    .where(
      and(
        inArray(vessels.id, [...new Set(sailings.flatMap(({ vesselId }) => vesselId ?? []))]),
        eq(vessels.isFromFeed, false),
      ),
    );
  const realIds = real.map(({ id }) => id);
  const proposed = sailings.map(duty).filter(({ vesselId, arriveAt }) => realIds.includes(vesselId) && arriveAt > now);
  if (proposed.length === 0) return [];

  const saved = await db
    .select({ id: trips.id, vesselId: trips.vesselId, stops: trips.stops })
    .from(trips)
    .where(
      and(
        inArray(trips.vesselId, realIds),
        isUnfinished,
        gt(trips.arriveAt, Math.max(now, Math.min(...proposed.map(({ departAt }) => departAt)))),
        lt(trips.departAt, Math.max(...proposed.map(({ arriveAt }) => arriveAt))),
      ),
    );
  const replaced = new Set([...leaving, ...sailings.map(({ id }) => id)]);
  return findClashes(proposed, saved.filter(({ id }) => !replaced.has(id)).map(duty));
}

function vesselBusy(other: Sailing): Refusal {
  const { id, departAt } = labelOf(other);
  return voyageRefusals.vessel_busy({ voyageId: id, departAt });
}

export async function requireFreeVessel(scope: Scope, sailing: Sailing): Promise<void> {
  const [clash] = await clashesOf(scope, [sailing]);
  if (clash) throw vesselBusy(clash.other);
}
