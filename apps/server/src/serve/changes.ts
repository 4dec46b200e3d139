import { formatPhone } from '@river-ferry/domain/phone';
import { eq } from 'drizzle-orm';
import { accountFor, isServedPhone, updateUser } from '../features/accounts/index.ts';
import { users } from '../features/accounts/tables.ts';
import type { Tx } from '../infra/scope.ts';
import { StartError } from '../infra/settings.ts';

export async function addAdministrator(tx: Tx, phone: string): Promise<string> {
  if (!isServedPhone(tx.settings, phone)) {
    throw new StartError(`${formatPhone(phone)} could not sign in: it has none of the PHONE_PREFIXES.`);
  }
  await updateUser(tx, await accountFor(tx, phone), { isAdmin: true });
  return `${formatPhone(phone)} is an administrator, and signs in to the back office with a code by SMS.`;
}

export async function removeAdministrator(tx: Tx, phone: string): Promise<string> {
  const [user] = await tx.db.select().from(users).where(eq(users.phone, phone));
  if (!user?.isAdmin) throw new StartError(`${formatPhone(phone)} is not an administrator.`);
  await updateUser(tx, user.id, { isAdmin: false });
  return `${formatPhone(phone)} is no longer an administrator.`;
}
