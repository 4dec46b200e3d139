import type { DeviceFacts } from '@river-ferry/contract/devices';
import { isDormant, PROOF_TIME } from '@river-ferry/domain/sign-in';
import { and, eq, exists, or, type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Scope, Tx } from '../../infra/scope.ts';
import { bookings } from '../bookings/tables.ts';
import { captains } from '../captains/tables.ts';
import { staff } from '../carriers/tables.ts';
import { documents } from '../documents/tables.ts';
import { orders } from '../taxi/tables.ts';
import { crew } from '../vessels/tables.ts';
import { deviceHashOf } from './sessions.ts';
import { challenges, knownDevices, type UserRow, users } from './tables.ts';

/** Its own documents and trips, or a post. */
async function hasAnythingToGuard({ db, settings }: Scope, { id, signedInAt }: UserRow): Promise<boolean> {
  const any = (table: PgTable, where: SQL | undefined): SQL =>
    exists(db.select({ one: sql`1` }).from(table).where(where));
  const own = [
    any(documents, eq(documents.userId, id)),
    any(bookings, eq(bookings.userId, id)),
    any(orders, eq(orders.passengerId, id)),
    any(captains, eq(captains.id, id)),
  ];
  const posts = [any(crew, eq(crew.userId, id)), any(staff, and(eq(staff.userId, id), eq(staff.role, 'cashier')))];
  const highRoles = [eq(users.isAdmin, true), any(staff, and(eq(staff.userId, id), eq(staff.role, 'operator')))];
  const guarded = [
    ...own,
    // Someone who was named to a post and has yet to sign in has no second proof to give.
    ...(signedInAt === null ? [] : posts),
    // These have one: their authenticator, which is set up by a link with no signing in.
    ...(settings.mode === 'serve' ? highRoles : []),
  ];
  return (await db.$count(users, and(eq(users.id, id), or(...guarded)))) > 0;
}

/** Whether the number may have passed to someone else. */
export function mayHaveLostNumber({ now, settings }: Scope, user: UserRow): boolean {
  const isSeeded = user.phone !== null && settings.seededPhones?.includes(user.phone);
  return !isSeeded && isDormant(user.signedInAt ?? user.createdAt, now);
}

export async function needsSecondProof(scope: Scope, user: UserRow, device?: DeviceFacts): Promise<boolean> {
  if (!mayHaveLostNumber(scope, user)) return false;
  const isIt =
    device && and(eq(knownDevices.userId, user.id), eq(knownDevices.deviceHash, deviceHashOf(scope, user.id, device)));
  const isKnown = isIt !== undefined && (await scope.db.$count(knownDevices, isIt)) > 0;
  return !isKnown && hasAnythingToGuard(scope, user);
}

/** Gives the secret that stands for the SMS code in the steps that follow. */
export async function openChallenge(tx: Tx, userId: string): Promise<string> {
  const token = tx.random.bytes(32).toString('base64url');
  const fresh = {
    tokenHash: tx.keyring.hash(token),
    expiresAt: tx.now + PROOF_TIME,
    emailCodeHash: null,
    emailGuessesLeft: 0,
  };
  await tx.db
    .insert(challenges)
    .values({ userId, ...fresh })
    .onConflictDoUpdate({ target: challenges.userId, set: fresh });
  return token;
}
