import { accountRefusals, CONSENT_VERSION, type ProfileChange, type User } from '@river-ferry/contract/accounts';
import type { Language } from '@river-ferry/contract/fields';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { changed, topic } from '@river-ferry/contract/topics';
import { isoUtc } from '@river-ferry/domain/time';
import { eq, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Caller } from '../../infra/feature.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { staff } from '../carriers/tables.ts';
import { lastNumberOf, users } from './tables.ts';

export async function readProfile(scope: Scope, userId: string): Promise<User> {
  const [row] = await scope.db
    .select({ user: users, staff: { carrierId: staff.carrierId, role: staff.role } })
    .from(users)
    .leftJoin(staff, eq(staff.userId, users.id))
    .where(eq(users.id, userId));
  const phone = row && lastNumberOf(row.user);
  if (!row || !phone) throw commonRefusals.not_signed_in();
  const { user } = row;
  return {
    ...user,
    phone,
    hasLostNumber: user.lostPhone !== null,
    hasConsent: user.consentVersion !== null,
    staff: row.staff,
    createdAt: isoUtc(user.createdAt),
  };
}

/** With no changes it still raises the version, for when something shown in the profile changed elsewhere. */
export async function updateUser(
  tx: Tx,
  userId: string,
  changes: Omit<PgUpdateSetSource<typeof users>, 'id'> = {},
): Promise<void> {
  await tx.db
    .update(users)
    .set({ ...changes, version: sql`${users.version} + 1` })
    .where(eq(users.id, userId));
  tx.publish(topic('user', userId), changed('user'));
}

export function changeProfile(
  tx: Tx,
  userId: string,
  { consent, notifications, ...changes }: ProfileChange,
): Promise<void> {
  return updateUser(tx, userId, {
    ...changes,
    ...(notifications && {
      notifications: sql`${users.notifications} || ${JSON.stringify(notifications)}::text::jsonb`,
    }),
    ...(consent && { consentVersion: CONSENT_VERSION, consentAt: tx.now }),
  });
}

/** The account for a number, made if there is none, so that staff and crew can be named before they sign in. */
export async function accountFor(tx: Tx, phone: string, language?: Language): Promise<string> {
  const [user] = await tx.db
    .insert(users)
    .values({ id: tx.random.uuid(), phone, language, createdAt: tx.now })
    .onConflictDoUpdate({ target: users.phone, set: { phone } })
    .returning({ id: users.id, expiresAt: users.expiresAt });
  if (!user) throw new Error('The upsert returned no row');
  // A reviewer's code is known to strangers, so that account takes no post.
  if (user.expiresAt !== null) throw accountRefusals.country_not_served();
  return user.id;
}

/** Booking and ordering need a name and consent. */
export function requireProfile(caller: Caller): void {
  if (caller.name === null || !caller.hasConsent) throw accountRefusals.profile_incomplete();
}

export function requireEmail(caller: Caller): string {
  if (caller.email === null) throw accountRefusals.email_required();
  return caller.email;
}
