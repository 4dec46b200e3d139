import { getReady } from '@river-ferry/contract/service';
import { isoUtc, SECOND } from '@river-ferry/domain/time';
import type { FastifyInstance } from 'fastify';
import { authenticate } from './features/accounts/index.ts';
import { allFeatures } from './features/all.ts';
import { repeat } from './infra/clock.ts';
import type { App, Chore, Feature } from './infra/feature.ts';
import { handle } from './infra/handlers.ts';
import { notReady } from './infra/http/errors.ts';
import { createHttpServer } from './infra/http/server.ts';
import { createHub } from './infra/hub.ts';
import { createWorkers, type Workers } from './infra/jobs/workers.ts';
import { learnNewKeys, loadKeyring } from './infra/keyring.ts';
import { claimMode } from './infra/mode.ts';
import { forgetOldAnswers } from './infra/once.ts';
import type { Services } from './infra/services.ts';
import { createDataAccess } from './infra/transaction.ts';

export interface Instance {
  app: App;
  /** Not listening yet. */
  server: FastifyInstance;
  workers: Workers;
  /** Starts jobs and chores, and makes `/api/ready` answer 200. */
  start(): void;
  /** Makes `/api/ready` answer 503, so that a proxy sends no more requests. All else goes on. */
  withdraw(): void;
  /** Runs every chore once. */
  runChores(): Promise<void>;
  /** Finishes the requests and jobs under way. The database stays open: it is the caller's. */
  stop(): Promise<void>;
}

/** So that an hourly chore still runs on instances that never live for an hour. */
const FIRST_CHORE_WITHIN = 30 * SECOND;

/** Puts one server together on a migrated database. */
export async function createInstance(
  parts: Omit<Services, 'keyring' | 'hub'>,
  extraFeatures: readonly Feature[] = [],
): Promise<Instance> {
  const { database, settings, clock, timers, random, log } = parts;
  const keyring = await database.withConnection(async ({ db }) => {
    await claimMode(db, settings.mode);
    return loadKeyring(db, settings, random, clock);
  });
  const hub = await createHub(random.uuid(), database.channel, timers, log);
  const services = { ...parts, keyring, hub };

  let isReady = false;
  const ready = handle(getReady, async () => {
    if (!isReady || !(await database.isUp())) throw notReady();
    const { mode, mapStyleUrl, takesCrashReports } = settings;
    return { mode, now: isoUtc(clock.now()), mapStyleUrl, takesCrashReports };
  });
  const features = [...allFeatures, ...extraFeatures, { endpoints: [ready], chores: [learnNewKeys, forgetOldAnswers] }];
  const app: App = {
    ...services,
    ...createDataAccess({ ...services, wakeJobs: (lane) => workers.wake([lane]) }),
    features,
  };
  const workers = createWorkers(app);
  const server = await createHttpServer(app, authenticate);

  const chores = features.flatMap((feature) => feature.chores ?? []);
  let stopChores: (() => Promise<void>)[] = [];
  async function runLogged(chore: Chore): Promise<void> {
    await chore.run(app).catch((err: unknown) => log.warn({ err, chore: chore.name }, 'A chore failed'));
  }

  return {
    app,
    server,
    workers,
    start() {
      workers.start();
      stopChores = chores.map((chore) =>
        repeat(timers, chore.every, () => runLogged(chore), Math.min(chore.every, FIRST_CHORE_WITHIN)),
      );
      isReady = true;
    },
    withdraw() {
      isReady = false;
    },
    async runChores() {
      for (const chore of chores) await chore.run(app);
    },
    async stop() {
      isReady = false;
      await server.close();
      await Promise.all([workers.stop(), ...stopChores.map((stop) => stop())]);
      await hub.flush();
    },
  };
}
