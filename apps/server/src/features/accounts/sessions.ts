import type { DeviceFacts, WipeCause } from '@river-ferry/contract/devices';
import { commonRefusals, Refusal } from '@river-ferry/contract/refusal';
import { topic } from '@river-ferry/contract/topics';
import { DAY, type Instant } from '@river-ferry/domain/time';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { prepared, type Slots } from '../../infra/database/prepared.ts';
import type { App, Caller } from '../../infra/feature.ts';
import { withholdRoles } from '../../infra/http/access.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { staff } from '../carriers/tables.ts';
import { crew } from '../vessels/tables.ts';
import { challenges, knownDevices, revokedSessions, sessions, users } from './tables.ts';

const findSession = prepared((db, slot: Slots<{ tokenHash: string }>) =>
  db
    .select({
      userId: sessions.userId,
      sessionId: sessions.id,
      signedInAt: sessions.createdAt,
      usedAt: sessions.usedAt,
      isConfirmed: sessions.isConfirmed,
      name: users.name,
      email: users.email,
      language: users.language,
      consentVersion: users.consentVersion,
      expiresAt: users.expiresAt,
      isAdmin: users.isAdmin,
      staff: { carrierId: staff.carrierId, role: staff.role },
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(staff, eq(staff.userId, sessions.userId))
    .where(eq(sessions.tokenHash, slot.tokenHash)),
);

/** Gives whose token it is, or the refusal for one that opens nothing. */
export async function authenticate(scope: Scope, token: string): Promise<Caller | Refusal> {
  const tokenHash = scope.keyring.hash(token);
  const [session] = await findSession(scope, { tokenHash });
  if (!session) return refuseToken(scope, tokenHash);
  const { usedAt, consentVersion, expiresAt, isConfirmed, ...caller } = session;
  if (expiresAt !== null && scope.now >= expiresAt) return commonRefusals.not_signed_in();
  if (scope.now - usedAt > DAY) {
    await scope.db.update(sessions).set({ usedAt: scope.now }).where(eq(sessions.id, caller.sessionId));
  }
  return withholdRoles(scope, { ...caller, hasConsent: consentVersion !== null }, isConfirmed);
}

async function refuseToken({ db }: Scope, tokenHash: string): Promise<Refusal> {
  const [revoked] = await db.select().from(revokedSessions).where(eq(revokedSessions.tokenHash, tokenHash));
  const { status, body } = commonRefusals.not_signed_in();
  return new Refusal(status, { ...body, ...(revoked && { wipe: revoked.cause }) });
}

/** Keyed by the user too, so that the rows don't tell which accounts share a device. */
export function deviceHashOf({ keyring }: Scope, userId: string, { key }: DeviceFacts): string {
  return keyring.hash(`device ${userId} ${key}`);
}

/** The account's number is known to be its owner's as of now. */
export async function noteOwnerProved(tx: Tx, userId: string): Promise<void> {
  await tx.db.update(users).set({ signedInAt: tx.now, documentGuesses: 0 }).where(eq(users.id, userId));
  await tx.db.delete(challenges).where(eq(challenges.userId, userId));
}

export async function openSession(tx: Tx, userId: string, device?: DeviceFacts): Promise<string> {
  const token = tx.random.bytes(32).toString('base64url');
  const deviceHash = device && deviceHashOf(tx, userId, device);
  const about = { app: device?.app, model: device?.model || null, deviceHash, createdAt: tx.now, usedAt: tx.now };
  await noteOwnerProved(tx, userId);
  await tx.db.insert(sessions).values({ id: tx.random.uuid(), tokenHash: tx.keyring.hash(token), userId, ...about });
  if (deviceHash) await tx.db.insert(knownDevices).values({ userId, deviceHash }).onConflictDoNothing();
  return token;
}

/** Every session ends here. With a `cause`, the devices are forgotten and told to wipe themselves. Gives when each began. */
export async function endSessions(tx: Tx, userId: string, which?: SQL, cause?: WipeCause): Promise<Instant[]> {
  const ended = await tx.db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), which))
    .returning();
  tx.recheck(topic('user', userId));
  if (cause && ended.length > 0) {
    const vesselIds = (await tx.db.select().from(crew).where(eq(crew.userId, userId))).map(({ vesselId }) => vesselId);
    await tx.db.insert(revokedSessions).values(ended.map(({ tokenHash }) => ({ tokenHash, userId, cause, vesselIds })));
    const deviceHashes = ended.flatMap(({ deviceHash }) => deviceHash ?? []);
    await tx.db.delete(knownDevices).where(inArray(knownDevices.deviceHash, deviceHashes));
  }
  return ended.map(({ createdAt }) => createdAt);
}

/** For an account that goes on: other features end what rested on these sessions. */
export async function signOutSessions(app: App, tx: Tx, userId: string, which: SQL, cause?: WipeCause): Promise<void> {
  const signedInAt = await endSessions(tx, userId, which, cause);
  if (signedInAt.length === 0) return;
  for (const feature of app.features) await feature.onSessionsEnded?.(tx, userId, signedInAt);
}
