import { dirname } from 'node:path';
import { globSync } from 'tinyglobby';
import { ALL_TARGETS, type TargetName } from './builds.ts';
import { CORES, ROOT } from './commands.ts';
import { chromiumProgram, nodeLtsProgram, type Program, postgresProgram } from './programs.ts';

export interface Tier {
  name: string;
  /** Run one after another; each runs even when an earlier one failed. */
  commands: string[][];
  /** How many cores it keeps busy; one unless given. */
  weight?: number;
  programs?: Program[];
  builds?: TargetName[];
}

const WORKERS = Math.min(CORES, 8);
// A journey keeps a server and several pages busy.
const JOURNEY_WORKERS = Math.max(2, Math.floor(WORKERS / 2));

function vitest(name: string, weight = 1): Tier {
  return { name, weight, commands: [['vitest', 'run', '--project', name, `--maxWorkers=${weight}`]] };
}

function playwright(name: string): Tier {
  const commands = [['playwright', 'test', '--project', name, `--workers=${JOURNEY_WORKERS}`]];
  return { name, commands, weight: WORKERS, programs: [chromiumProgram], builds: ALL_TARGETS };
}

function typeCheck(config: string): string[] {
  return ['tsc', '-p', config, '--incremental', '--tsBuildInfoFile', `.cache/types/${dirname(config)}/tsbuildinfo`];
}

export const TIERS: Tier[] = [
  { name: 'lint', commands: [['biome', 'check', '--error-on-warnings', '.']] },
  { name: 'types', commands: globSync(['tsconfig.json', 'apps/*/tsconfig.json'], { cwd: ROOT }).map(typeCheck) },
  vitest('rules'),
  vitest('sync'),
  vitest('simulation'),
  vitest('office'),
  { name: 'native', commands: [['npm', 'run', 'test:native', '-w', 'apps/mobile']] },
  { name: 'export', commands: [['npm', 'run', 'test:export', '-w', 'apps/mobile']] },
  vitest('pglite', WORKERS),
  { ...vitest('postgres', WORKERS), programs: [postgresProgram] },
  { ...vitest('outside', WORKERS), builds: ['server'], programs: [postgresProgram] },
  playwright('journeys'),
];

/** The slow checks, for `npm run test:release`. */
export const RELEASE_TIERS: Tier[] = [
  { ...vitest('release', WORKERS), builds: ALL_TARGETS, programs: [postgresProgram, nodeLtsProgram] },
  { ...playwright('release-journeys'), programs: [chromiumProgram, postgresProgram] },
];
