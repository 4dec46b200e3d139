import type { ImportChange } from '@river-ferry/contract/office/imports';
import type { Prices } from '@river-ferry/domain/fares';
import type { ReturnRule } from '@river-ferry/domain/returns';
import { DAY, type Instant } from '@river-ferry/domain/time';
import { eq } from 'drizzle-orm';
import { forEachPaced } from '../../../infra/pace.ts';
import type { Scope } from '../../../infra/scope.ts';
import { landingAt } from '../../piers/index.ts';
import { type PierRow, piers } from '../../piers/tables.ts';
import { differsFrom, type VoyageRevision } from '../../revisions/index.ts';
import type { Trip } from '../../trips/tables.ts';
import { type Vessel, vessels } from '../../vessels/tables.ts';
import { nameKey } from '../names.ts';
import { endOf, startOf, type Timetable } from '../timetable.ts';
import { type Draft, offerTo } from './draft.ts';
import { type Recognition, recognise } from './edition.ts';
import { planPiers } from './piers.ts';
import { voyagesBetween } from './saved.ts';

export interface ImportTerms {
  carrierId: string;
  /** For the voyages that have none of their own. */
  prices?: Prices;
  returnRule?: ReturnRule;
  changeSold?: boolean;
  removeMissing?: boolean;
  addOnly?: boolean;
}

export interface Entry extends Draft {
  change: ImportChange;
  saved?: Trip;
  /** Set by the review, where the saved voyage differs. */
  revision?: VoyageRevision;
}

export interface Fleet {
  piers: PierRow[];
  vessels: Vessel[];
}

/** What saving a timetable would do. The preview shows it and the import carries it out. */
export interface Plan extends Omit<Recognition, 'matches'> {
  timetable: Timetable;
  terms: ImportTerms;
  entries: Entry[];
  vessels: Vessel[];
  newPiers: PierRow[];
  newVessels: { id: string; name: string }[];
  /** The carrier's voyages at the time. */
  saved: Trip[];
}

export async function readFleet({ db }: Scope, carrierId: string): Promise<Fleet> {
  return {
    piers: await db.select().from(piers),
    vessels: await db.select().from(vessels).where(eq(vessels.carrierId, carrierId)).orderBy(vessels.id),
  };
}

function entryOf(draft: Draft, saved: Trip | undefined, now: Instant): Entry {
  const hasLeft = !draft.voyage.calls.some((call) => call.mayBoard && call.departAt > now);
  if (hasLeft) return { saved, change: 'past', ...draft };
  if (!saved) return { saved, change: 'new', ...draft };
  const differs = saved.status === 'cancelled' || differsFrom(saved, offerTo(saved, draft));
  return { saved, change: differs ? 'changed' : 'unchanged', ...draft };
}

export async function planImport(scope: Scope, timetable: Timetable, terms: ImportTerms): Promise<Plan> {
  const { voyages, period } = timetable;
  const fleet = await readFleet(scope, terms.carrierId);
  const pierPlan = planPiers(scope, voyages, fleet.piers);
  const landings = new Map([...pierPlan.rows].map(([pier, row]) => [pier, landingAt(row)]));
  const byKey = new Map<string, Draft['vessel']>(
    fleet.vessels.map(({ id, name, layoutId }) => [nameKey(name), { vesselId: id, vesselName: name, layoutId }]),
  );
  const newVessels: Plan['newVessels'] = [];
  const byName = new Map<string, Draft['vessel']>();
  function vesselNamed(name: string): Draft['vessel'] {
    let vessel = byName.get(name) ?? byKey.get(nameKey(name));
    if (!vessel) {
      vessel = { vesselId: scope.random.uuid(), vesselName: name };
      newVessels.push({ id: vessel.vesselId, name });
      byKey.set(nameKey(name), vessel);
    }
    byName.set(name, vessel);
    return vessel;
  }

  const drafts: Draft[] = [];
  let { from, until } = period;
  await forEachPaced(voyages, (voyage) => {
    drafts.push({
      voyage,
      piers: voyage.calls.flatMap(({ pier }) => landings.get(pier) ?? []),
      vessel: vesselNamed(voyage.vesselName),
      prices: voyage.fares ?? terms.prices,
      returnRule: terms.returnRule,
    });
    [from, until] = [Math.min(from, startOf(voyage)), Math.max(until, endOf(voyage))];
  });

  const saved: Trip[] = [];
  if (voyages.length > 0) {
    for await (const page of voyagesBetween(scope, terms.carrierId, from - DAY, until + DAY)) saved.push(...page);
  }
  const { matches, ...earlier } = await recognise(scope, { ...terms, timetable, drafts }, saved);
  const entries: Entry[] = [];
  await forEachPaced(drafts, (draft) => entries.push(entryOf(draft, matches.get(draft), scope.now)));
  return { ...earlier, timetable, terms, entries, vessels: fleet.vessels, newPiers: pierPlan.added, newVessels, saved };
}
