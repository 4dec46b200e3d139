import type { Instant } from '@river-ferry/domain/time';
import { and, eq, gt } from 'drizzle-orm';
import type { Scope, Tx } from '../../infra/scope.ts';
import { randomCode } from '../../providers/sign-in-codes/sms-codes.ts';
import { users } from './tables.ts';

/** In each North American area, 555-0100 to 555-0199 are set aside for fiction, so no SMS is meant for anyone. */
const AREAS = ['202', '212', '213', '305', '312', '404', '415', '503', '617', '702'];

export function codeHashOf({ keyring }: Scope, phone: string, code: string): string {
  return keyring.hash(`${phone} ${code}`);
}

/** An ordinary passenger account on a made-up number, whose code never changes and is never sent. */
export async function addReviewer(tx: Tx, expiresAt: Instant): Promise<{ phone: string; code: string }> {
  const phone = `+1${AREAS[tx.random.below(AREAS.length)]}555${String(100 + tx.random.below(100)).padStart(4, '0')}`;
  const code = randomCode(tx.random);
  const account = { phone, language: 'en', fixedCodeHash: codeHashOf(tx, phone, code), expiresAt } as const;
  const added = await tx.db
    .insert(users)
    .values({ ...account, id: tx.random.uuid(), createdAt: tx.now })
    .onConflictDoNothing()
    .returning();
  return added.length > 0 ? { phone, code } : addReviewer(tx, expiresAt);
}

export async function findFixedCodeHash({ db, now }: Scope, phone: string): Promise<string | null> {
  const [reviewer] = await db
    .select({ hash: users.fixedCodeHash })
    .from(users)
    .where(and(eq(users.phone, phone), gt(users.expiresAt, now)));
  return reviewer?.hash ?? null;
}
