import type { Language } from '@river-ferry/contract/fields';
import {
  type Finding as FindingView,
  IMPORT_CHANGES,
  type ImportedVoyage,
  type ImportResult,
} from '@river-ferry/contract/office/imports';
import { forEachPaced } from '../../infra/pace.ts';
import { isoIn } from '../../infra/zones.ts';
import type { Finding } from './findings.ts';
import type { Entry, Plan } from './save/plan.ts';
import type { Review } from './save/review.ts';
import { itemAt, startOf } from './timetable.ts';

const NO_FARES = { adult: null, child: null, concession: null };

export function findingViews(findings: Finding[], language: Language): FindingView[] {
  return findings
    .toSorted((a, b) => (a.file ?? '').localeCompare(b.file ?? '') || (a.row ?? 0) - (b.row ?? 0))
    .map(({ code, file = null, row = null, column = null, message }) => ({
      code,
      file,
      row,
      column,
      message: message[language],
    }));
}

function voyageView({ voyage, piers, prices, change, saved, revision }: Entry): ImportedVoyage {
  const parts = revision ? [...revision.changed, ...revision.held] : [];
  const hasMoved = saved && parts.includes('stops') && saved.departAt !== startOf(voyage);
  return {
    row: voyage.origin.row ?? null,
    vesselName: voyage.vesselName,
    stops: voyage.calls.map((call, index) => {
      const { timeZone } = itemAt(piers, index);
      const arriveAt = isoIn(timeZone, call.arriveAt);
      const departAt = call.departAt === call.arriveAt ? arriveAt : isoIn(timeZone, call.departAt);
      return { pierName: call.pier.name, pierNameEn: call.pier.nameEn, arriveAt, departAt };
    }),
    fares: prices ?? NO_FARES,
    change,
    movedFrom: hasMoved ? isoIn(itemAt(piers, 0).timeZone, saved.departAt) : undefined,
    isGuess: voyage.isGuess ?? false,
    isApproximate: voyage.isApproximate ?? false,
  };
}

export async function voyageViews({ entries }: Plan): Promise<ImportedVoyage[]> {
  const views: ImportedVoyage[] = [];
  await forEachPaced(entries, (entry) => views.push(voyageView(entry)));
  return views;
}

export function summaryOf(
  plan: Plan,
  review: Review,
  language: Language,
): Omit<ImportResult, 'voyages' | 'revision' | 'needs'> {
  const { kind, findings } = plan.timetable;
  const counts = IMPORT_CHANGES.map((name) => [name, plan.entries.filter(({ change }) => change === name).length]);
  return {
    kind,
    problems: findingViews(findings.problems, language),
    problemCount: findings.problemCount,
    warnings: findingViews(findings.warnings, language),
    counts: Object.fromEntries(counts),
    soldCount: review.soldCount,
    missingCount: review.missingCount,
    removedCount: review.revisions.filter(({ fate }) => fate === 'removed').length,
    isEdition: plan.importId !== undefined,
    newPiers: plan.newPiers.map((pier) => (language === 'ru' ? pier.name : pier.nameEn)),
    newVessels: plan.newVessels.map(({ name }) => name),
  };
}
