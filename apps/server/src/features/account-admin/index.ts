import {
  type AccountRow,
  findAccounts,
  giveNumber,
  issueAuthenticatorLink,
  MAX_ACCOUNTS_FOUND,
} from '@river-ferry/contract/office/accounts';
import { normalizePhone } from '@river-ferry/domain/phone';
import { isoUtc } from '@river-ferry/domain/time';
import { and, eq, or, type SQL, sql } from 'drizzle-orm';
import type { Feature } from '../../infra/feature.ts';
import { handleRead, handleWrite } from '../../infra/handlers.ts';
import type { Scope } from '../../infra/scope.ts';
import { readProfile } from '../accounts/index.ts';
import { authenticators, lastNumberOf, users } from '../accounts/tables.ts';
import { auditAdmin } from '../audit/index.ts';
import { dropAuthenticator, isWorking, offerAuthenticator } from '../authenticators/index.ts';
import { staff } from '../carriers/tables.ts';
import { lockAccount, moveToNumber } from '../recovery/index.ts';

/** Only whole numbers and addresses match, so that the passengers can't be browsed. */
function matching(text: string): SQL | undefined {
  if (text === '') return or(eq(users.isAdmin, true), eq(staff.role, 'operator'));
  const phone = normalizePhone(text);
  return phone ? or(eq(users.phone, phone), eq(users.lostPhone, phone)) : sql`lower(${users.email}) = lower(${text})`;
}

async function find({ db }: Scope, text: string): Promise<AccountRow[]> {
  const rows = await db
    .select({ user: users, staffRole: staff.role, authenticatorOf: authenticators.userId })
    .from(users)
    .leftJoin(staff, eq(staff.userId, users.id))
    .leftJoin(authenticators, and(eq(authenticators.userId, users.id), isWorking))
    .where(matching(text))
    // Those who still need a link come first.
    .orderBy(sql`${authenticators.userId} is not null`, users.createdAt, users.id)
    .limit(MAX_ACCOUNTS_FOUND);
  return rows.map(({ user, staffRole, authenticatorOf }) => ({
    ...user,
    phone: lastNumberOf(user) ?? '',
    hasLostNumber: user.lostPhone !== null,
    staffRole,
    hasAuthenticator: authenticatorOf !== null,
    signedInAt: user.signedInAt === null ? null : isoUtc(user.signedInAt),
  }));
}

export const accountAdminFeature: Feature = {
  endpoints: [
    handleRead(findAccounts, async (scope, { body }) => ({ items: await find(scope, body.text) })),
    handleWrite(
      giveNumber,
      async (tx, { caller, params: { id }, body: { phone, reason } }) => {
        await moveToNumber(tx, await lockAccount(tx, id), phone);
        auditAdmin(tx, caller, 'account.number', id, { userId: id, reason });
        return {};
      },
      { lock: (tx, { params }) => lockAccount(tx, params.id), version: (tx, { params }) => readProfile(tx, params.id) },
    ),
    handleWrite(issueAuthenticatorLink, async (tx, { caller, params }) => {
      const { id } = await lockAccount(tx, params.id);
      const { url, expiresAt } = await offerAuthenticator(tx, id);
      // One's own lasts until the link is used, or the page that shows the link would close.
      if (id !== caller.userId) await dropAuthenticator(tx, id);
      auditAdmin(tx, caller, 'account.authenticator', id, { userId: id });
      return { url, expiresAt: isoUtc(expiresAt) };
    }),
  ],
};
