import type { ImportChange } from '@river-ferry/contract/office/imports';
import type { Prices } from '@river-ferry/domain/fares';
import type { ReturnRule } from '@river-ferry/domain/returns';
import { DAY, type Instant } from '@river-ferry/domain/time';
import { eq } from 'drizzle-orm';
import { forEachPaced } from '../../../infra/pace.ts';
import type { Scope } from '../../../infra/scope.ts';
import { type PierRow, piers } from '../../piers/tables.ts';
import type { Trip } from '../../trips/tables.ts';
import { type Vessel, vessels } from '../../vessels/tables.ts';
import { nameKey } from '../names.ts';
import { endOf, startOf, type Timetable } from '../timetable.ts';
import { type Difference, type Draft, differences } from './draft.ts';
import { matchVoyages, sourceOf } from './match.ts';
import { planPiers } from './piers.ts';
import { voyagesBetween } from './saved.ts';

export interface ImportTerms {
  carrierId: string;
  /** For the voyages that have none of their own. */
  prices?: Prices;
  returnRule?: ReturnRule;
  changeSold?: boolean;
  removeMissing?: boolean;
}

export interface Entry extends Draft {
  change: ImportChange;
  saved?: Trip;
  differences: Difference[];
  hasTickets?: boolean;
}

export interface Fleet {
  piers: PierRow[];
  vessels: Vessel[];
}

/** What saving a timetable would do. The preview shows it and the import carries it out. */
export interface Plan {
  timetable: Timetable;
  terms: ImportTerms;
  entries: Entry[];
  vessels: Vessel[];
  newPiers: PierRow[];
  newVessels: { id: string; name: string }[];
  /** The carrier's other voyages at the time. */
  others: Trip[];
  /** Those of them that an earlier edition of this file brought and this one has dropped. */
  missing: Trip[];
}

export async function readFleet({ db }: Scope, carrierId: string): Promise<Fleet> {
  return {
    piers: await db.select().from(piers),
    vessels: await db.select().from(vessels).where(eq(vessels.carrierId, carrierId)).orderBy(vessels.id),
  };
}

function entryOf(draft: Draft, saved: Trip | undefined, now: Instant): Entry {
  const hasLeft = !draft.voyage.calls.some((call) => call.mayBoard && call.departAt > now);
  if (hasLeft) return { ...draft, saved, change: 'past', differences: [] };
  if (!saved) return { ...draft, change: 'new', differences: [] };
  const found = differences(draft, saved);
  const isSame = found.length === 0 && saved.status !== 'cancelled';
  return { ...draft, saved, differences: found, change: isSame ? 'unchanged' : 'changed' };
}

export async function planImport(scope: Scope, timetable: Timetable, terms: ImportTerms): Promise<Plan> {
  const { voyages, period } = timetable;
  const fleet = await readFleet(scope, terms.carrierId);
  const pierPlan = planPiers(scope, voyages, fleet.piers);
  const vesselIds = new Map(fleet.vessels.map(({ id, name }) => [nameKey(name), id]));
  const newVessels: Plan['newVessels'] = [];
  const idByName = new Map<string, string>();
  for (const name of new Set(voyages.map((voyage) => voyage.vesselName))) {
    const id = vesselIds.get(nameKey(name)) ?? scope.random.uuid();
    if (!vesselIds.has(nameKey(name))) newVessels.push({ id, name });
    vesselIds.set(nameKey(name), id);
    idByName.set(name, id);
  }

  const drafts: Draft[] = [];
  const sources = new Set<string | undefined>();
  let { from, until } = period;
  await forEachPaced(voyages, (voyage) => {
    drafts.push({
      voyage,
      piers: voyage.calls.flatMap(({ pier }) => pierPlan.rows.get(pier) ?? []),
      vesselId: String(idByName.get(voyage.vesselName)),
      prices: voyage.fares ?? terms.prices,
      returnRule: terms.returnRule,
    });
    sources.add(sourceOf(voyage.sourceKey));
    [from, until] = [Math.min(from, startOf(voyage)), Math.max(until, endOf(voyage))];
  });

  const saved: Trip[] = [];
  if (voyages.length > 0) {
    for await (const page of voyagesBetween(scope, terms.carrierId, from - DAY, until + DAY)) saved.push(...page);
  }
  const mayHaveChanged = (trip: Trip): boolean =>
    trip.status === 'scheduled' &&
    trip.departAt > Math.max(scope.now, period.from - 1) &&
    trip.departAt < period.until &&
    sources.has(sourceOf(trip.sourceKey));
  const matches = await matchVoyages(drafts, saved, mayHaveChanged);
  const entries: Entry[] = [];
  await forEachPaced(drafts, (draft) => entries.push(entryOf(draft, matches.get(draft), scope.now)));

  const matched = new Set(matches.values());
  const others = saved.filter((trip) => !matched.has(trip));
  // A feed is its agency's whole timetable, while a spreadsheet speaks only for the vessels that it names.
  const named = new Set<string | null>(idByName.values());
  const missing = others.filter(
    (trip) => mayHaveChanged(trip) && (timetable.kind === 'gtfs' || named.has(trip.vesselId)),
  );
  return { timetable, terms, entries, vessels: fleet.vessels, newPiers: pierPlan.added, newVessels, others, missing };
}
