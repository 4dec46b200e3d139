import type { Language } from '@river-ferry/contract/fields';
import {
  IMPORT_PROGRESS,
  type ImportNeed,
  type ImportProgress,
  type ImportResult,
  importRefusals,
  importTimetable,
} from '@river-ferry/contract/office/imports';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { topic } from '@river-ferry/contract/topics';
import { type Layout, saloonLayout } from '@river-ferry/domain/layout';
import type { App, Call } from '../../infra/feature.ts';
import { requireAsShown } from '../../infra/shown.ts';
import { audit } from '../audit/index.ts';
import { readSeating } from '../vessels/index.ts';
import { describeFinding, UnreadableFile } from './findings.ts';
import { readTimetable } from './read-timetable.ts';
import { applyPlan, planLocked } from './save/apply.ts';
import { type Fleet, type ImportTerms, type Plan, planImport, readFleet } from './save/plan.ts';
import { review, revisionOf } from './save/review.ts';
import { findingViews, summaryOf, voyageViews } from './views.ts';

type ImportCall = Call<typeof importTimetable>;

const SEATS_PER_ROW = 6;

async function chosenLayout(
  app: App,
  { seats, layoutOf }: ImportCall['query'],
  fleet: Fleet,
): Promise<Layout | undefined> {
  if (!layoutOf)
    return seats === undefined ? undefined : saloonLayout(seats, Math.max(SEATS_PER_ROW, Math.ceil(seats / 100)));
  const model = fleet.vessels.find(({ id }) => id === layoutOf);
  if (!model) throw commonRefusals.not_found({ what: 'vessel' });
  return app.read(async (scope) => (await readSeating(scope, model.layoutId)).layout);
}

function needsOf({ timetable, terms, newVessels }: Plan, layout: Layout | undefined): ImportNeed[] {
  if (timetable.kind !== 'gtfs') return [];
  const given = { fares: terms.prices, layout: layout ?? newVessels.length === 0, returnRule: terms.returnRule };
  return (['fares', 'layout', 'returnRule'] as const).filter((need) => !given[need]);
}

function asRefusal(error: unknown, language: Language): never {
  if (!(error instanceof UnreadableFile)) throw error;
  throw importRefusals.unreadable_file({ reason: error.code, cause: error.wording[language] });
}

export async function importFile(app: App, call: ImportCall): Promise<ImportResult> {
  const { caller, query, body } = call;
  const { carrierId } = caller.staff;
  const {
    adult,
    child,
    concession,
    returnRule,
    changeSold,
    removeMissing,
    addOnly,
    language = caller.language,
  } = query;
  const hasFares = adult !== undefined && child !== undefined && concession !== undefined;
  const prices = hasFares ? { adult, child, concession } : undefined;
  const terms: ImportTerms = { carrierId, prices, returnRule, changeSold, removeMissing, addOnly };
  const fleet = await app.read((scope) => readFleet(scope, carrierId));
  const layout = await chosenLayout(app, query, fleet);
  const bytes = Buffer.from(body.buffer, body.byteOffset, body.byteLength);
  const timetable = await readTimetable(bytes, fleet, { ...query, from: new Date(app.clock.now()) }).catch((error) =>
    asRefusal(error, language),
  );

  if (query.dryRun) {
    const [plan, reviewed] = await app.read(async (scope) => {
      const planned = await planImport(scope, timetable, terms);
      return [planned, await review(scope, planned)] as const;
    });
    const lists = { voyages: await voyageViews(plan), revision: await revisionOf(plan, reviewed) };
    return { ...summaryOf(plan, reviewed, language), needs: needsOf(plan, layout), ...lists };
  }

  const onProgress = (data: ImportProgress): void =>
    app.hub.publish(topic('user', caller.userId), { kind: 'data', what: IMPORT_PROGRESS, data });
  return app.transaction(async (tx) => {
    // A retry after a deadlock must not find the first try's findings.
    const findings = timetable.findings.copy();
    const [plan, reviewed] = await planLocked(tx, { ...timetable, findings }, terms);
    if (findings.problems[0]) {
      const cause = describeFinding(findings.problems[0]);
      throw importRefusals.import_has_problems({ cause, problems: findingViews(findings.problems, language) });
    }
    const needs = needsOf(plan, layout);
    if (needs.length > 0) throw importRefusals.import_incomplete({ needs });

    const summary = summaryOf(plan, reviewed, language);
    await requireAsShown(tx, importTimetable, call, {
      figures: async () => ({ ...summary, revision: await revisionOf(plan, reviewed) }),
    });
    await applyPlan(tx, plan, reviewed, { layout, onProgress });
    const { kind, counts } = summary;
    const voyages = { added: counts.new, changed: counts.changed, removed: summary.removedCount };
    audit(tx, caller, 'timetable.import', carrierId, { kind, ...voyages, changeSold });
    return { ...summary, needs, voyages: [] };
  });
}
