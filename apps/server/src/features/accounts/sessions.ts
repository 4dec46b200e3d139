import { topic } from '@river-ferry/contract/topics';
import { DAY } from '@river-ferry/domain/time';
import { eq } from 'drizzle-orm';
import { prepared, type Slots } from '../../infra/database/prepared.ts';
import type { App, Caller } from '../../infra/feature.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { staff } from '../carriers/tables.ts';
import { sessions, users } from './tables.ts';

const findSession = prepared((db, slot: Slots<{ tokenHash: string }>) =>
  db
    .select({
      userId: sessions.userId,
      sessionId: sessions.id,
      signedInAt: sessions.createdAt,
      usedAt: sessions.usedAt,
      name: users.name,
      email: users.email,
      language: users.language,
      consentVersion: users.consentVersion,
      isAdmin: users.isAdmin,
      staff: { carrierId: staff.carrierId, role: staff.role },
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(staff, eq(staff.userId, sessions.userId))
    .where(eq(sessions.tokenHash, slot.tokenHash)),
);

export async function authenticate(scope: Scope, token: string): Promise<Caller | null> {
  const [session] = await findSession(scope, { tokenHash: scope.keyring.hash(token) });
  if (!session) return null;
  const { usedAt, consentVersion, ...caller } = session;
  if (scope.now - usedAt > DAY) {
    await scope.db.update(sessions).set({ usedAt: scope.now }).where(eq(sessions.id, caller.sessionId));
  }
  return { ...caller, hasConsent: consentVersion !== null };
}

export async function openSession(tx: Tx, userId: string): Promise<string> {
  const token = tx.random.bytes(32).toString('base64url');
  await tx.db
    .insert(sessions)
    .values({ id: tx.random.uuid(), tokenHash: tx.keyring.hash(token), userId, createdAt: tx.now, usedAt: tx.now });
  return token;
}

export async function endSession(app: App, tx: Tx, { sessionId, userId, signedInAt }: Caller): Promise<void> {
  await tx.db.delete(sessions).where(eq(sessions.id, sessionId));
  for (const feature of app.features) await feature.onSessionsEnded?.(tx, userId, [signedInAt]);
  tx.recheck(topic('user', userId));
}
