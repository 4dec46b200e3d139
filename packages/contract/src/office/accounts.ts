import { z } from 'zod';
import { STAFF_ROLES } from '../accounts.ts';
import { ById, Done, Id, line, listOf, Phone, Time } from '../fields.ts';
import { route } from '../route.ts';

export const MAX_ACCOUNTS_FOUND = 200;

export const AccountRow = z.object({
  id: Id,
  name: z.string().nullable(),
  email: z.string().nullable(),
  phone: z.string().describe('For an account that has lost its number, the one that it had'),
  hasLostNumber: z.boolean(),
  isAdmin: z.boolean(),
  staffRole: z.enum(STAFF_ROLES).nullable(),
  hasAuthenticator: z.boolean(),
  signedInAt: Time.nullable(),
});
export type AccountRow = z.infer<typeof AccountRow>;

export const findAccounts = route({
  method: 'POST',
  path: '/api/office/accounts/search',
  access: 'admin',
  summary: 'Accounts with this number, lost number or e-mail. With no text, the operators and administrators',
  body: z.object({ text: line(254, 0) }),
  reply: listOf(AccountRow),
});

export const giveNumber = route({
  method: 'PUT',
  path: '/api/office/accounts/:id/phone',
  access: 'admin',
  summary: "Vouch that a number, new or present, is the owner's: an SMS code to it then opens the account",
  params: ById,
  body: z.object({
    phone: Phone,
    reason: line(300).describe('How the owner was recognised'),
  }),
  shown: { version: AccountRow.pick({ phone: true, hasLostNumber: true }) },
  reply: Done,
});

export const issueAuthenticatorLink = route({
  method: 'POST',
  path: '/api/office/accounts/:id/authenticator-link',
  access: 'admin',
  summary: "A one-time link that sets up an authenticator. Another person's present one stops at once",
  params: ById,
  reply: z.object({ url: z.string(), expiresAt: Time }),
});
