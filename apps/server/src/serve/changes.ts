import { formatPhone } from '@river-ferry/domain/phone';
import { DAY, isoUtc } from '@river-ferry/domain/time';
import { eq } from 'drizzle-orm';
import { accountFor, addReviewer, isServedPhone, readProfile, updateUser } from '../features/accounts/index.ts';
import { users } from '../features/accounts/tables.ts';
import { auditCommand } from '../features/audit/index.ts';
import { dropAuthenticator, hasAuthenticator, offerAuthenticator } from '../features/authenticators/index.ts';
import { holdsHighRole } from '../infra/http/access.ts';
import { addSigningKey } from '../infra/keyring.ts';
import type { Tx } from '../infra/scope.ts';
import { StartError } from '../infra/settings.ts';

export async function addAdministrator(tx: Tx, phone: string): Promise<string> {
  if (!isServedPhone(tx.settings, phone)) {
    throw new StartError(`${formatPhone(phone)} could not sign in: it has none of the PHONE_PREFIXES.`);
  }
  const userId = await accountFor(tx, phone);
  await updateUser(tx, userId, { isAdmin: true });
  auditCommand(tx, 'admin.add', userId);
  const made = `${formatPhone(phone)} is an administrator, and signs in to the back office with a code by SMS and one from an authenticator app.`;
  return (await hasAuthenticator(tx, userId)) ? made : `${made}\n${await linkFor(tx, userId)}`;
}

async function linkFor(tx: Tx, userId: string): Promise<string> {
  const { url, expiresAt } = await offerAuthenticator(tx, userId);
  auditCommand(tx, 'account.authenticator', userId);
  return `This link sets up the authenticator app. It works once, until ${isoUtc(expiresAt)}:\n${url}`;
}

export async function resetAuthenticator(tx: Tx, phone: string): Promise<string> {
  const [user] = await tx.db.select().from(users).where(eq(users.phone, phone));
  if (!user || !holdsHighRole(await readProfile(tx, user.id))) {
    throw new StartError(`${formatPhone(phone)} is neither an administrator nor an operator.`);
  }
  await dropAuthenticator(tx, user.id);
  return linkFor(tx, user.id);
}

export async function addStoreReviewer(tx: Tx, days: number): Promise<string> {
  const expiresAt = tx.now + days * DAY;
  const { phone, code } = await addReviewer(tx, expiresAt);
  auditCommand(tx, 'account.reviewer');
  return `Phone number: ${phone}\nCode: ${code}\nNo SMS is sent. The account works until ${isoUtc(expiresAt)}.`;
}

export async function removeAdministrator(tx: Tx, phone: string): Promise<string> {
  const [user] = await tx.db.select().from(users).where(eq(users.phone, phone));
  if (!user?.isAdmin) throw new StartError(`${formatPhone(phone)} is not an administrator.`);
  await updateUser(tx, user.id, { isAdmin: false });
  auditCommand(tx, 'admin.remove', user.id);
  return `${formatPhone(phone)} is no longer an administrator.`;
}

export async function rotateSigningKey(tx: Tx, isUrgent: boolean): Promise<string> {
  const { id, usedFrom } = await addSigningKey(tx, isUrgent);
  auditCommand(tx, 'signingKey.add');
  return `Key ${id} goes out to crews now, and signs tickets from ${isoUtc(usedFrom)}. Tickets already sold stay good.`;
}
