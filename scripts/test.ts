// npm test [-- TIER…] and npm run test:release [-- TIER…]
import { parseArgs } from 'node:util';
import { buildStale } from './support/builds.ts';
import { formatSeconds, type Outcome, runCommand, runStep } from './support/commands.ts';
import type { Program } from './support/programs.ts';
import { RELEASE_TIERS, TIERS, type Tier } from './support/tiers.ts';

interface Result {
  name: string;
  verdict: 'passed' | 'FAILED' | 'NOT RUN';
  detail: string;
}

function chooseTiers(): Tier[] {
  const { values, positionals } = parseArgs({ options: { release: { type: 'boolean' } }, allowPositionals: true });
  const tiers = values.release ? RELEASE_TIERS : TIERS;
  const names = tiers.map((tier) => tier.name);
  const unknown = positionals.find((name) => !names.includes(name));
  if (unknown) {
    console.error(`There is no tier named "${unknown}". Choose from: ${names.join(', ')}.`);
    process.exit(2);
  }
  return tiers.filter((tier) => positionals.length === 0 || positionals.includes(tier.name));
}

async function runCommands(commands: string[][], live = false): Promise<Outcome> {
  const outcomes: Outcome[] = [];
  for (const command of commands) outcomes.push(await runCommand(command, { live }));
  return { ok: outcomes.every(({ ok }) => ok), output: outcomes.map(({ output }) => output).join('') };
}

async function installIfMissing(program: Program): Promise<void> {
  if (program.find()) return;
  for (const commands of program.installers()) {
    const { output } = await runStep(`Installing ${program.name}`, 1, () => runCommands(commands));
    if (program.find()) return;
    console.error(output);
  }
}

async function runTier(tier: Tier, live: boolean): Promise<Result> {
  const { name } = tier;
  const missing = tier.programs?.find((program) => !program.find());
  if (missing) return { name, verdict: 'NOT RUN', detail: `needs ${missing.name}: ${missing.remedy}` };
  if (!(await buildStale(tier.builds ?? []))) return { name, verdict: 'FAILED', detail: 'a build failed; see above' };

  const { ok, output, seconds } = await runStep(name, tier.weight ?? 1, () => runCommands(tier.commands, live));
  if (output.trim()) console.log(`${output.trimEnd().replaceAll(/^/gm, '    ')}\n`);
  return { name, verdict: ok ? 'passed' : 'FAILED', detail: formatSeconds(seconds) };
}

const tiers = chooseTiers();
// One at a time: package managers hold a lock.
for (const program of new Set(tiers.flatMap((tier) => tier.programs ?? []))) await installIfMissing(program);
const results = await Promise.all(tiers.map((tier) => runTier(tier, tiers.length === 1)));

console.log();
for (const { name, verdict, detail } of results) console.log(`${name.padEnd(18)}${verdict.padEnd(9)}${detail}`);
console.log(`${'in all'.padEnd(27)}${formatSeconds(process.uptime())}`);

const isCi = !['', '0', 'false'].includes(process.env.CI ?? '');
const isFailure = ({ verdict }: Result): boolean => verdict === 'FAILED' || (verdict === 'NOT RUN' && isCi);
if (results.some(isFailure)) process.exitCode = 1;
