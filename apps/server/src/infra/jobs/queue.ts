import type { Instant } from '@river-ferry/domain/time';
import { and, eq, gt, isNotNull } from 'drizzle-orm';
import { insertInto, prepared, type Slots } from '../database/prepared.ts';
import type { JobHandler } from '../feature.ts';
import type { Tx } from '../scope.ts';
import { jobs, type Lane } from '../tables.ts';

/** One feature may declare a kind and another handle it, which keeps the first from importing the second. */
export interface JobKind<Payload> {
  name: string;
  lane: Lane;
  /** Never set; it carries the type. */
  payload?: Payload;
}

export function jobKind<Payload extends object>(name: string, lane: Lane): JobKind<Payload> {
  return { name, lane };
}

const insertJobs = insertInto(jobs);

export const deleteJob = prepared((db, slot: Slots<{ id: string }>) =>
  db.delete(jobs).where(eq(jobs.id, slot.id)).returning({ id: jobs.id }),
);

/** The job exists only if the transaction commits. Payloads hold ids, not personal data. */
export function enqueue<Payload>(
  tx: Tx,
  kind: JobKind<Payload>,
  payload: NoInfer<Payload>,
  { id = tx.random.uuid(), runAt = tx.now }: { id?: string; runAt?: Instant } = {},
): void {
  tx.queue(insertJobs, [{ id, kind: kind.name, lane: kind.lane, payload, runAt, createdAt: tx.now }]);
  if (runAt <= tx.now) tx.wakeJobs(kind.lane);
}

/** Starts a job over, also one that gave up. False if it is gone. */
export async function runJobNow(tx: Tx, id: string): Promise<boolean> {
  const [job] = await tx.db.update(jobs).set({ runAt: tx.now, attempts: 0 }).where(eq(jobs.id, id)).returning();
  if (job) tx.wakeJobs(job.lane);
  return job !== undefined;
}

/** For a server that starts alone: the jobs that it died in need not wait out their lease. */
export async function resumeJobs(tx: Tx): Promise<void> {
  await tx.db
    .update(jobs)
    .set({ runAt: tx.now })
    .where(and(gt(jobs.attempts, 0), isNotNull(jobs.runAt)));
}

/** For work outside the database. It runs at least once, so it must bear repeating. */
export function handleJob<Payload>(
  kind: JobKind<Payload>,
  run: JobHandler<Payload>['run'],
  giveUp?: JobHandler<Payload>['giveUp'],
): JobHandler {
  return { kind: kind.name, run, giveUp };
}

/** For work inside the database. It commits together with the job's removal, so it happens exactly once. */
export function handleJobOnce<Payload>(
  kind: JobKind<Payload>,
  run: (tx: Tx, payload: Payload) => Promise<void>,
): JobHandler {
  return handleJob(kind, (app, payload, { id }) =>
    app.transaction(async (tx) => {
      if ((await deleteJob(tx, { id })).length > 0) await run(tx, payload);
    }),
  );
}
