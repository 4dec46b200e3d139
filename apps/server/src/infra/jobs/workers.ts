import { HOUR, type Instant, SECOND } from '@river-ferry/domain/time';
import { and, eq, lte, sql } from 'drizzle-orm';
import { repeat } from '../clock.ts';
import { atInstant } from '../database/columns.ts';
import { prepared, type Slots } from '../database/prepared.ts';
import type { App, JobHandler } from '../feature.ts';
import { jobs, type Lane } from '../tables.ts';
import { deleteJob } from './queue.ts';

/** Longer than any provider may take to answer. A job whose instance died runs again after it. */
const LEASE = 60 * SECOND;
const LOOK_EVERY = SECOND / 2;
const WORKERS_PER_LANE = 4;
const ALL_LANES = jobs.lane.enumValues;

type JobRow = typeof jobs.$inferSelect;

export interface Workers {
  start(lanes?: readonly Lane[]): void;
  wake(lanes?: readonly Lane[]): void;
  /** Runs due jobs one by one until none is left, and counts them. For tests and simulations. */
  drain(lanes?: readonly Lane[]): Promise<number>;
  stop(): Promise<void>;
}

// Only known kinds are claimed, so that during an upgrade an old instance leaves new kinds alone.
const claimJob = prepared((db, slot: Slots<{ lane: Lane; kinds: string[]; now: Instant; leaseEnd: Instant }>) => {
  const next = db
    .select({ id: jobs.id })
    .from(jobs)
    .where(and(eq(jobs.lane, slot.lane), lte(jobs.runAt, atInstant(slot.now)), sql`${jobs.kind} = any(${slot.kinds})`))
    .orderBy(jobs.runAt)
    .limit(1)
    .for('update', { skipLocked: true });
  return db
    .update(jobs)
    .set({ runAt: atInstant(slot.leaseEnd), attempts: sql`${jobs.attempts} + 1` })
    .where(eq(jobs.id, next))
    .returning();
});

export function createWorkers(app: App): Workers {
  const handlers = new Map(app.features.flatMap(({ jobs = [] }) => jobs.map((handler) => [handler.kind, handler])));
  const kinds = [...handlers.keys()];
  const busy = new Map<Promise<void>, Lane>();
  let openLanes: readonly Lane[] = [];
  let stopLooking: (() => Promise<void>) | undefined;

  async function runNext(lane: Lane, onClaimed?: () => void): Promise<boolean> {
    const [job] = await app.read((scope) =>
      claimJob(scope, { lane, kinds, now: scope.now, leaseEnd: scope.now + LEASE }),
    );
    const handler = job && handlers.get(job.kind);
    if (!job || !handler) return false;
    onClaimed?.();
    try {
      const againAt = await handler.run(app, job.payload, job);
      await app.read<unknown>(async (scope) =>
        typeof againAt === 'number'
          ? scope.db.update(jobs).set({ runAt: againAt, attempts: 0 }).where(eq(jobs.id, job.id))
          : deleteJob(scope, job),
      );
    } catch (error) {
      await recordFailure(job, handler, error);
    }
    return true;
  }

  async function recordFailure(job: JobRow, { giveUp }: JobHandler, err: unknown): Promise<void> {
    app.log.warn({ err, job: job.kind, jobId: job.id, attempts: job.attempts }, 'A job failed');
    const isGivingUp = giveUp !== undefined && job.attempts >= giveUp.after;
    await app.transaction(async (tx) => {
      const runAt = isGivingUp ? null : tx.now + Math.min(HOUR, 2 ** job.attempts * SECOND);
      const lastError = err instanceof Error ? err.message.slice(0, 500) : null;
      await tx.db.update(jobs).set({ runAt, lastError }).where(eq(jobs.id, job.id));
      if (isGivingUp) await giveUp.tell(tx, job.payload, job);
    });
  }

  /** A worker that finds a job calls in another, so a lane widens with its backlog and idles at no cost. */
  function addWorker(lane: Lane): void {
    const working = [...busy.values()].filter((each) => each === lane).length;
    if (!openLanes.includes(lane) || working >= WORKERS_PER_LANE) return;
    const work = async (): Promise<void> => {
      while (openLanes.includes(lane) && (await runNext(lane, () => addWorker(lane))));
    };
    const worker = work()
      .catch((err: unknown) => app.log.warn({ err }, 'Jobs are waiting for the database'))
      .finally(() => busy.delete(worker));
    busy.set(worker, lane);
  }

  const wake = (lanes = openLanes): void => lanes.forEach(addWorker);

  return {
    start(lanes = ALL_LANES) {
      openLanes = lanes;
      stopLooking ??= repeat(app.timers, LOOK_EVERY, async () => wake());
      wake();
    },
    wake,
    async drain(lanes = ALL_LANES) {
      let count = 0;
      for (let before = -1; count > before; ) {
        before = count;
        for (const lane of lanes) while (await runNext(lane)) count += 1;
      }
      return count;
    },
    async stop() {
      openLanes = [];
      await stopLooking?.();
      stopLooking = undefined;
      await Promise.all(busy.keys());
    },
  };
}
