import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readdir, readFile, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { DemoAccounts, DemoMail } from '../../apps/server/src/demo/messages.ts';
import { ROOT } from '../../scripts/support/commands.ts';
import { freePorts } from '../../scripts/support/ports.ts';
import { type RunningCommand, riverFerry } from './command.ts';

/** Tuesday, 06:00 in Moscow: before the day's first sailing. */
export const DEMO_NOW = '2027-06-01T03:00:00Z';

export interface DemoOptions {
  /** `DEMO_NOW` unless given. */
  now?: string;
  empty?: boolean;
  gtfs?: string;
  /** Simulated captains; off unless asked for. */
  bots?: boolean;
  env?: NodeJS.ProcessEnv;
}

export type AppName = 'passenger' | 'captain' | 'office';

export interface Demo {
  urls: Record<AppName, string>;
  dataFolder: string;
  accounts: DemoAccounts;
  output(): string;
  pid(): number | undefined;
  now(): Promise<number>;
  advance(seconds: number): Promise<number>;
  /** Oldest first. */
  mail(): Promise<DemoMail[]>;
  setBankAuto(auto: boolean): Promise<void>;
  settlePayment(paymentId: string, status: 'succeeded' | 'cancelled'): Promise<void>;
  /** Ends the server and keeps its data. */
  halt(signal?: NodeJS.Signals): Promise<void>;
  /** Starts it again on the same ports and data. */
  resume(): Promise<void>;
  /** Ends the server and deletes its data. */
  stop(): Promise<void>;
}

const SNAPSHOTS = join(ROOT, '.cache', 'demo-snapshots');
// A demo's clock runs on while it is stopped, so a snapshot is seeded early and each copy is wound up to the time.
const SNAPSHOT_LEAD_MS = 3_600_000;
const originOf = (port: number): string => `http://localhost:${port}`;
const digestOf = (text: string): string => createHash('sha1').update(text).digest('hex');

async function launch(port: number, args: string[], env?: NodeJS.ProcessEnv): Promise<RunningCommand> {
  const command = riverFerry(['demo', '--port', String(port), ...args], env);
  await command.ready(originOf(port));
  return command;
}

function seedArguments({ empty, gtfs }: DemoOptions, now: number): string[] {
  return ['--now', new Date(now).toISOString(), ...(empty ? ['--empty'] : []), ...(gtfs ? ['--gtfs', gtfs] : [])];
}

/** A data folder seeded once per build of the server: copying it is much quicker than seeding again. */
async function seededSnapshot(seed: string[]): Promise<string> {
  const build = await readFile(join(ROOT, '.cache', 'builds', 'server'), 'utf8');
  const period = Math.floor(Date.now() / (SNAPSHOT_LEAD_MS / 2));
  const snapshot = join(SNAPSHOTS, `${build}-${period}-${digestOf(seed.join(' '))}`);
  if (existsSync(snapshot)) return snapshot;

  await mkdir(SNAPSHOTS, { recursive: true });
  for (const name of await readdir(SNAPSHOTS)) {
    const [itsBuild, itsPeriod] = name.split('-');
    const isInUse = itsBuild === build && Number(itsPeriod) >= period - 1;
    if (!isInUse) await rm(join(SNAPSHOTS, name), { recursive: true, force: true });
  }
  const draft = await mkdtemp(`${snapshot}-draft-`);
  const seeding = await launch(await freePorts(3), ['--data', draft, '--no-bots', ...seed]);
  await seeding.stop();
  // Another worker may have finished the same snapshot meanwhile.
  await rename(draft, snapshot).catch(() => rm(draft, { recursive: true }));
  return snapshot;
}

/** Starts the real `river-ferry demo` on free ports, with data of its own. */
export async function startDemo(options: DemoOptions = {}): Promise<Demo> {
  const dataFolder = await mkdtemp(join(tmpdir(), 'river-ferry-test-'));
  const args = ['--data', dataFolder, ...(options.bots ? [] : ['--no-bots'])];
  const startsAt = Date.parse(options.now ?? DEMO_NOW);
  const seedsItself = Boolean(options.gtfs || options.env?.DATABASE_URL);
  const seed = seedArguments(options, seedsItself ? startsAt : startsAt - SNAPSHOT_LEAD_MS);
  if (!seedsItself) await cp(await seededSnapshot(seed), dataFolder, { recursive: true });

  const port = await freePorts(3);
  let command = await launch(port, seedsItself ? [...args, ...seed] : args, options.env);

  async function call<Reply>(method: string, path: string, body?: object): Promise<Reply> {
    const json = body && { headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
    const response = await fetch(`${originOf(port)}${path}`, { method, ...json });
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
    return (await response.json()) as Reply;
  }

  async function advance(advanceSeconds: number): Promise<number> {
    return Date.parse((await call<{ now: string }>('POST', '/demo/clock', { advanceSeconds })).now);
  }

  if (!seedsItself) await advance(Math.max(0, startsAt - (await advance(0))) / 1000);

  return {
    urls: { passenger: originOf(port), captain: originOf(port + 1), office: originOf(port + 2) },
    dataFolder,
    accounts: await call('GET', '/demo/accounts'),
    output: () => command.output(),
    pid: () => command.pid,
    now: () => advance(0),
    advance,
    mail: async () => (await call<{ items: DemoMail[] }>('GET', '/demo/mail')).items,
    setBankAuto: (auto) => call('PUT', '/demo/bank', { auto }),
    settlePayment: (paymentId, status) => call('POST', `/demo/bank/${paymentId}`, { status }),
    async halt(signal) {
      await command.stop(signal);
    },
    async resume() {
      command = await launch(port, args, options.env);
    },
    async stop() {
      await command.stop('SIGKILL');
      await rm(dataFolder, { recursive: true, force: true });
    },
  };
}
