import { findClashes } from '@river-ferry/domain/clashes';
import { batchesOf } from '../../../infra/pace.ts';
import type { Scope } from '../../../infra/scope.ts';
import { isoIn } from '../../../infra/zones.ts';
import { readUse, type Use } from '../../trips/index.ts';
import type { Trip } from '../../trips/tables.ts';
import { endOf, itemAt, startOf } from '../timetable.ts';
import type { Entry, Plan } from './plan.ts';

export interface Review {
  /** Voyages with tickets whose times or fares differ. */
  soldCount: number;
  /** The missing voyages that nobody has ever booked. */
  removable: Trip[];
}

/** The saved voyages that an import would write to. */
export function touchedBy({ entries, missing }: Plan): Trip[] {
  return [...entries.flatMap(({ change, saved }) => (change === 'changed' && saved ? [saved] : [])), ...missing];
}

function labelOf(trip: Trip): { value: string; at: string } {
  const [first, last] = [itemAt(trip.stops, 0), itemAt(trip.stops, -1)];
  return { value: `${first.name} – ${last.name}`, at: isoIn(first.timeZone, trip.departAt) };
}

type Obstacle = 'kept_cancelled' | 'kept_under_way' | 'kept_booked';

function obstacleTo({ differences }: Entry, saved: Trip, use: Use | undefined, now: number): Obstacle | undefined {
  if (saved.status === 'cancelled') return 'kept_cancelled';
  if (saved.status !== 'scheduled' || saved.departAt <= now) return 'kept_under_way';
  if (differences.includes('piers') && use?.hasHistory) return 'kept_booked';
  return differences.includes('vessel') && use?.hasClaims ? 'kept_booked' : undefined;
}

function checkClashes({ entries, others, vessels, timetable }: Plan, removed: Set<Trip>): void {
  const real = new Set(vessels.filter((vessel) => !vessel.isFromFeed).map(({ id }) => id));
  const movesVessel = ({ change, differences }: Entry): boolean =>
    change === 'new' || (change === 'changed' && differences.some((what) => what !== 'fares' && what !== 'returnRule'));
  const proposed = entries
    .filter((entry) => movesVessel(entry) && real.has(entry.vesselId))
    .map(({ vesselId, voyage }) => ({ vesselId, departAt: startOf(voyage), arriveAt: endOf(voyage), voyage }));
  const standing = [...others, ...entries.flatMap((entry) => (entry.saved && !movesVessel(entry) ? [entry.saved] : []))]
    .filter((trip) => trip.status !== 'cancelled' && !removed.has(trip) && real.has(String(trip.vesselId)))
    .map((trip) => ({ vesselId: String(trip.vesselId), departAt: trip.departAt, arriveAt: trip.arriveAt, trip }));

  for (const { voyage: proposal, other } of findClashes(proposed, standing)) {
    const { origin } = proposal.voyage;
    if ('trip' in other) timetable.findings.problem(origin, 'vessel_busy', labelOf(other.trip));
    else timetable.findings.problem(origin, 'vessel_twice', { row: other.voyage.origin.row ?? 0 });
  }
}

/** Holds back the changes that would surprise a passenger, and reports a vessel in two places at once. */
export async function review(scope: Scope, plan: Plan): Promise<Review> {
  const { findings } = plan.timetable;
  const uses = new Map<string, Use>();
  for (const batch of batchesOf(touchedBy(plan).map(({ id }) => id))) {
    for (const [id, use] of await readUse(scope, batch)) uses.set(id, use);
  }

  let soldCount = 0;
  for (const entry of plan.entries) {
    if (entry.change !== 'changed' || !entry.saved) continue;
    const use = uses.get(entry.saved.id);
    const obstacle = obstacleTo(entry, entry.saved, use, scope.now);
    entry.hasTickets = use?.hasTickets;
    if (!obstacle && entry.hasTickets) soldCount += 1;
    const reason = obstacle ?? (entry.hasTickets && !plan.terms.changeSold && 'kept_sold');
    if (!reason) continue;
    entry.change = 'kept';
    findings.warn(entry.voyage.origin, reason, labelOf(entry.saved));
  }

  const past = plan.entries.filter(({ change }) => change === 'past');
  if (past[0]) findings.warn(past[0].voyage.origin, 'past_voyages', { count: past.length });
  const removable = plan.missing.filter((trip) => !uses.get(trip.id)?.hasHistory);
  for (const trip of plan.missing) {
    const unbooked = plan.terms.removeMissing ? 'missing_removed' : 'missing_stays';
    findings.warn({}, uses.get(trip.id)?.hasHistory ? 'missing_booked' : unbooked, labelOf(trip));
  }
  checkClashes(plan, new Set(plan.terms.removeMissing ? removable : []));
  return { soldCount, removable };
}
