import type { Prices } from '@river-ferry/domain/fares';
import type { Layout } from '@river-ferry/domain/layout';
import type { ReturnRule } from '@river-ferry/domain/returns';
import type { Instant } from '@river-ferry/domain/time';
import type { Tx } from '../../infra/scope.ts';
import { StartError } from '../../infra/settings.ts';
import { describeFinding, type Findings, UnreadableFile } from './findings.ts';
import { readFeedAt } from './read-timetable.ts';
import { applyPlan, planLocked } from './save/apply.ts';

export interface FeedSeed {
  carrierId: string;
  /** What departs from now until then is saved. */
  until: Instant;
  layout: Layout;
  prices: Prices;
  returnRule: ReturnRule;
}

const PROBLEMS_SHOWN = 10;

function stopOnProblems(path: string, { problems, problemCount }: Findings): void {
  if (problemCount === 0) return;
  const lines = problems.slice(0, PROBLEMS_SHOWN).map(describeFinding);
  if (problemCount > lines.length) lines.push(`and ${problemCount - lines.length} more`);
  throw new StartError(`Nothing was imported from ${path}:${lines.length > 1 ? '\n  ' : ' '}${lines.join('\n  ')}`);
}

/** Imports a GTFS zip or folder named on the command line. A broken feed throws a `StartError` that says why. */
export async function seedFeed(
  tx: Tx,
  path: string,
  { until, layout, ...terms }: FeedSeed,
): Promise<{ voyageCount: number; vesselIds: string[] }> {
  const timetable = await readFeedAt(path, { from: new Date(tx.now), until: new Date(until) }).catch((error) => {
    throw error instanceof UnreadableFile
      ? new StartError(`Nothing was imported from ${path}: ${error.message}`)
      : error;
  });
  const [plan, reviewed] = await planLocked(tx, timetable, terms);
  stopOnProblems(path, timetable.findings);
  await applyPlan(tx, plan, reviewed, { layout });
  return {
    voyageCount: plan.entries.length,
    vesselIds: [...new Set(plan.entries.map((entry) => entry.vessel.vesselId))],
  };
}
