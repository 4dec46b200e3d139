import { commonRefusals } from '@river-ferry/contract/refusal';
import { type Instant, SECOND } from '@river-ferry/domain/time';
import { sql } from 'drizzle-orm';
import { atInstant } from './database/columns.ts';
import type { Scope } from './scope.ts';
import { quotas } from './tables.ts';

/** Spends one use of a limit that all instances share. Gives the time to wait for, or null within the limit. */
export async function spendQuota(scope: Scope, name: string, limit: number, span: number): Promise<Instant | null> {
  const isOver = sql`${quotas.resetsAt} <= ${atInstant(scope.now)}`;
  const [quota] = await scope.db
    .insert(quotas)
    .values({ name, used: 1, resetsAt: scope.now + span })
    .onConflictDoUpdate({
      target: quotas.name,
      set: {
        used: sql`case when ${isOver} then 1 else ${quotas.used} + 1 end`,
        resetsAt: sql`case when ${isOver} then excluded.resets_at else ${quotas.resetsAt} end`,
      },
    })
    .returning();
  return quota && quota.used > limit ? quota.resetsAt : null;
}

/** Spends one use of a limit, and refuses the request past it. */
export async function requireQuota(scope: Scope, name: string, limit: number, span: number): Promise<void> {
  const until = await spendQuota(scope, name, limit, span);
  if (until !== null) throw commonRefusals.rate_limited({ retryAfterSeconds: secondsUntil(until, scope.now) });
}

export function secondsUntil(until: Instant, now: Instant): number {
  return Math.ceil((until - now) / SECOND);
}
