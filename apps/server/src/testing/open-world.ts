import { type Api, createApi, type Transport } from '@river-ferry/contract/client';
import type { Instant } from '@river-ferry/domain/time';
import { pino } from 'pino';
import { createInstance, type Instance } from '../app.ts';
import type { Timers } from '../infra/clock.ts';
import type { Feature } from '../infra/feature.ts';
import { injectInto } from '../infra/http/inject.ts';
import type { Random } from '../infra/random.ts';
import { DEFAULT_LIMITS, type Settings } from '../infra/settings.ts';
import { createLocalProviders, type LocalProviders } from '../providers/local.ts';
import type { PretendBank } from '../providers/payments/pretend-bank.ts';
import type { Providers } from '../providers/providers.ts';
import { borrowDatabase, type TestDatabase } from './databases.ts';
import { createFakeTime, type FakeTime, seededRandom } from './fake-time.ts';

export interface WorldOptions {
  now?: string;
  /** For a caller that needs the clock before the world exists. It overrides `now`. */
  clock?: FakeTime;
  /** Instead of one of the kind that `TEST_DATABASE` names. */
  database?: TestDatabase;
  seed?: string | number;
  settings?: Partial<Settings>;
  /** Replaces or wraps the local providers, to make them misbehave. */
  providers?: (local: LocalProviders) => Partial<Providers>;
  features?: Feature[];
  /** Instead of the fake clock's, for a test of real sockets or real workers. */
  timers?: Timers;
}

export interface TestInstance extends Instance {
  bank: PretendBank;
  /** HTTP without a port. */
  transport: Transport;
  apiFor(token: string | null): Api;
  /** Listens on a free loopback port and gives the origin. */
  listen(): Promise<string>;
}

/** The real server on a real database, with a clock that stands still and a bank that waits to be told. */
export interface World extends TestInstance {
  clock: FakeTime;
  random: Random;
  databaseUrl: string | null;
  /** Runs every due job. Nothing runs in the background. */
  settle(): Promise<void>;
  /** Moves the clock, then runs chores and due jobs. `clock.advance` moves it and runs neither. */
  advance(milliseconds: number): Promise<void>;
  /** Another server on the same database; also what a restart looks like. */
  addInstance(options?: Pick<WorldOptions, 'providers' | 'settings'>): Promise<TestInstance>;
  close(): Promise<void>;
}

export const WORLD_START: Instant = Date.parse('2027-06-01T06:00:00Z');

export async function openWorld(options: WorldOptions = {}): Promise<World> {
  const borrowed = options.database ?? (await borrowDatabase());
  const clock = options.clock ?? createFakeTime(options.now ? Date.parse(options.now) : WORLD_START);
  const random = seededRandom(options.seed ?? 1, clock);
  const closers: (() => Promise<void>)[] = [];

  async function addInstance(own: Pick<WorldOptions, 'providers' | 'settings'> = {}): Promise<TestInstance> {
    const settings: Settings = {
      mode: 'demo',
      publicUrl: 'http://localhost',
      mapStyleUrl: 'http://localhost/map/style.json',
      masterKey: Buffer.alloc(32, 1),
      dataController: { name: 'Test Ferries', email: 'privacy@example.com' },
      ...DEFAULT_LIMITS,
      signIn: { ...DEFAULT_LIMITS.signIn, sparesLoopback: true },
      ...options.settings,
      ...own.settings,
    };
    const log = pino({ level: process.env.TEST_LOG ?? 'error' });
    const parts = { database: borrowed.connect(), clock, timers: options.timers ?? clock, random, log, settings };
    closers.push(() => parts.database.close());
    const local = createLocalProviders(parts);
    const instance = await createInstance(
      { ...parts, providers: { ...local, ...own.providers?.(local) } },
      options.features,
    );
    closers.push(() => {
      local.payments.close();
      return instance.stop();
    });
    const transport = injectInto(instance.server);
    return {
      ...instance,
      bank: local.payments,
      transport,
      apiFor: (token) => createApi({ transport, token: () => token }),
      listen: () => instance.server.listen({ host: '127.0.0.1', port: 0 }),
    };
  }

  const first = await addInstance(options);
  await first.bank.setAuto(false);
  const settle = async (): Promise<void> => void (await first.workers.drain());
  return {
    ...first,
    clock,
    random,
    databaseUrl: borrowed.url,
    settle,
    async advance(milliseconds) {
      clock.advance(milliseconds);
      await first.runChores();
      await settle();
    },
    addInstance,
    async close() {
      for (const close of closers.splice(0).reverse()) await close();
      borrowed.giveBack();
    },
  };
}
