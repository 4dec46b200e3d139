import { fork } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { MINUTE } from '@river-ferry/domain/time';
import { bundleServer, type SourceEdit } from '../scripts/support/bundle-server.ts';
import { ROOT } from '../scripts/support/commands.ts';
import type { Outcome } from './simulate.ts';
import { INVARIANTS } from './stage.ts';

/** A new worker loses several seconds to warming up, and an old one slowly grows. */
const SEEDS_PER_WORKER = 100;
/** Real time, many times what a seed takes. Only code that spins while the injected clock stands still gets there. */
const SEED_LIMIT = 3 * MINUTE;

export interface RunOptions {
  workers?: number;
  isTraced?: boolean;
  /** Changes the source on its way into the workers' bundle. */
  edit?: SourceEdit;
  /** Returning true ends the run early. */
  onOutcome?(outcome: Outcome): boolean | undefined;
}

/** Runs the seeds in child processes, on the source as it is now. */
export async function runSeeds(seeds: readonly number[], options: RunOptions = {}): Promise<Outcome[]> {
  const { workers = 1, isTraced = false, edit, onOutcome } = options;
  const out = join(ROOT, '.cache', `simulation-${process.pid}`);
  await bundleServer({ worker: 'simulation/worker.ts' }, out, edit);
  const waiting = [...seeds];
  const outcomes: Outcome[] = [];

  async function work(): Promise<void> {
    const child = fork(join(out, 'worker.js'), { execArgv: ['--max-semi-space-size=32'] });
    const died = once(child, 'exit').then(() => null);
    for (let left = SEEDS_PER_WORKER; left > 0 && waiting.length > 0; left -= 1) {
      const seed = Number(waiting.shift());
      child.send({ seed, isTraced });
      const watchdog = setTimeout(() => child.kill(), SEED_LIMIT);
      const reply = await Promise.race([once(child, 'message'), died]);
      clearTimeout(watchdog);
      const violations = [{ invariant: 'errors', detail: 'The run got stuck, or died with the error above' }] as const;
      const outcome: Outcome = reply?.[0] ?? { seed, violations, fingerprint: '', counts: {} };
      outcomes.push(outcome);
      if (onOutcome?.(outcome)) waiting.length = 0;
      if (!reply) break;
    }
    child.kill();
    if (waiting.length > 0) await work();
  }

  await Promise.all(Array.from({ length: Math.min(workers, seeds.length) }, work));
  await rm(out, { recursive: true });
  return outcomes;
}

export function describeFailure({ seed, violations }: Outcome): string {
  const lines = violations.slice(0, 5).map(({ invariant, detail }) => `  ${INVARIANTS[invariant]}: ${detail}`);
  return [`Seed ${seed} failed. Replay it: npm run simulate -- --from ${seed} --seeds 1 --trace`, ...lines].join('\n');
}

export function totalCounts(outcomes: readonly Outcome[]): Record<string, number> {
  const totals: Record<string, number> = {};
  const counted = outcomes.flatMap(({ counts }) => Object.entries(counts)).sort(([a], [b]) => a.localeCompare(b));
  for (const [what, count] of counted) totals[what] = (totals[what] ?? 0) + count;
  return totals;
}
