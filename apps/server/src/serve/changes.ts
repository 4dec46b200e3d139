import { formatPhone } from '@river-ferry/domain/phone';
import { isoUtc } from '@river-ferry/domain/time';
import { eq } from 'drizzle-orm';
import { accountFor, isServedPhone, updateUser } from '../features/accounts/index.ts';
import { users } from '../features/accounts/tables.ts';
import { auditCommand } from '../features/audit/index.ts';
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
  return `${formatPhone(phone)} is an administrator, and signs in to the back office with a code by SMS.`;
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
