import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { Semaphore } from 'async-mutex';
import { x } from 'tinyexec';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const CORES = availableParallelism();

const REMINDER_MS = 20_000;
const cores = new Semaphore(CORES);
const running = new Set<string>();

setInterval(() => {
  if (running.size > 0) console.log(`  still going: ${[...running].join('; ')}`);
}, REMINDER_MS).unref();

export interface Outcome {
  ok: boolean;
  output: string;
}

export function formatSeconds(seconds: number): string {
  const whole = Math.round(seconds);
  return seconds < 60 ? `${seconds.toFixed(1)} s` : `${Math.floor(whole / 60)} min ${whole % 60} s`;
}

/** Runs a command in the project's root. Its output is kept back, so that side-by-side commands don't interleave. */
export async function runCommand([program = '', ...args]: string[], { live = false } = {}): Promise<Outcome> {
  const child = x(program, args, { nodeOptions: { cwd: ROOT, stdio: live ? 'inherit' : ['ignore', 'pipe', 'pipe'] } });
  const chunks: Buffer[] = [];
  for (const stream of [child.process?.stdout, child.process?.stderr]) stream?.on('data', (data) => chunks.push(data));
  const { exitCode } = await child;
  return { ok: exitCode === 0, output: Buffer.concat(chunks).toString() };
}

/** Waits until `weight` cores are idle, then does the work, saying when it starts and ends and that it is still going. */
export function runStep(
  label: string,
  weight: number,
  work: () => Promise<Outcome>,
): Promise<Outcome & { seconds: number }> {
  return cores.runExclusive(async () => {
    console.log(`▸ ${label}`);
    running.add(label);
    const startedAt = performance.now();
    const outcome = await work().catch((error: unknown) => ({ ok: false, output: String(error) }));
    const seconds = (performance.now() - startedAt) / 1000;
    running.delete(label);
    console.log(`${outcome.ok ? '✓' : '✗'} ${label} (${formatSeconds(seconds)})`);
    return { ...outcome, seconds };
  }, weight);
}
