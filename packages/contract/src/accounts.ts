import { compact } from '@river-ferry/domain/look-alikes';
import { CODE_LENGTH } from '@river-ferry/domain/sign-in';
import { z } from 'zod';
import { DeviceFacts } from './devices.ts';
import { Done, Email, Id, Language, Phone, personName, Time, Version } from './fields.ts';
import { refusals } from './refusal.ts';
import { action, route } from './route.ts';

/** Raise it when the consent's wording changes. */
export const CONSENT_VERSION = 1;

export const THEMES = ['light', 'dark', 'system'] as const;
export const STAFF_ROLES = ['operator', 'cashier'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

export const NotificationSettings = z.object({ boarding: z.boolean(), status: z.boolean(), offer: z.boolean() });
export type NotificationSettings = z.infer<typeof NotificationSettings>;

export const User = z.object({
  id: Id,
  phone: z.string().describe('For an account that has lost its number, the one that it had'),
  hasLostNumber: z.boolean().default(false),
  name: z.string().nullable(),
  email: z.string().nullable(),
  role: z.enum(['passenger', 'captain']),
  theme: z.enum(THEMES),
  language: Language,
  notifications: NotificationSettings,
  hasConsent: z.boolean(),
  isAdmin: z.boolean(),
  staff: z.object({ carrierId: Id, role: z.enum(STAFF_ROLES) }).nullable(),
  createdAt: Time,
  version: Version,
});
export type User = z.infer<typeof User>;

export const ProfileChange = z
  .object({
    name: personName(100),
    email: Email.nullable(),
    consent: z.literal(true),
    theme: User.shape.theme,
    language: Language,
    notifications: NotificationSettings.partial(),
  })
  .partial();
export type ProfileChange = z.infer<typeof ProfileChange>;

export const SignedIn = z.object({ token: z.string(), user: User });
export type SignedIn = z.infer<typeof SignedIn>;

export const digits = (length: number): z.ZodString =>
  z
    .string()
    .max(20)
    .overwrite(compact)
    .regex(new RegExp(`^\\d{${length}}$`), `Must be ${length} digits`);
export const Code = digits(CODE_LENGTH);
export const Secret = z.string().max(100);

const Wait = z.object({ retryAfterSeconds: z.int() });

export const accountRefusals = refusals({
  country_not_served: { status: 422, message: 'Codes are not sent to numbers of this kind or country.' },
  resend_too_soon: { status: 429, message: 'Ask for a new code in {retryAfterSeconds} s.', facts: Wait },
  too_many_codes: { status: 429, message: 'Too many codes. Try again in {retryAfterSeconds} s.', facts: Wait },
  too_many_guesses: { status: 429, message: 'Too many wrong codes. Try again in {retryAfterSeconds} s.', facts: Wait },
  code_not_sent: { status: 424, message: "Couldn't send code, try again" },
  wrong_code: { status: 400, message: 'The code is wrong.', facts: z.object({ guessesLeft: z.int() }) },
  code_expired: { status: 400, message: 'This code is no longer valid. Ask for a new one.' },
  proof_needed: {
    status: 403,
    message: 'This number has not signed in for a long time. Give a second proof, or start a fresh account.',
    facts: z.object({ challenge: z.string() }),
  },
  link_ended: { status: 400, message: 'This link has been used, was replaced or has expired.' },
  profile_incomplete: { status: 409, message: 'Give your name and your consent first.' },
  email_required: { status: 409, message: 'Give an e-mail address for the receipt first.' },
});

export const requestCode = route({
  method: 'POST',
  path: '/api/auth/code',
  access: 'public',
  summary: 'Send a sign-in code to a phone',
  body: z.object({ phone: Phone, language: Language.optional() }),
  reply: z.object({ phone: z.string(), resendInSeconds: z.int() }),
});

export const verifyCode = route({
  method: 'POST',
  path: '/api/auth/verify',
  access: 'public',
  summary: 'Exchange a code for a session',
  body: z.object({
    phone: Phone,
    code: Code,
    device: DeviceFacts.optional(),
    language: Language.optional().describe("A new account's language"),
  }),
  reply: SignedIn,
});

export const signOut = route({
  method: 'DELETE',
  path: '/api/me/session',
  access: 'user',
  summary: 'End this session',
  reply: Done,
});

export const getMe = route({ method: 'GET', path: '/api/me', access: 'user', summary: 'The profile', reply: User });

export const updateMe = route({
  method: 'PATCH',
  path: '/api/me',
  access: 'user',
  summary: 'Change the profile, or give consent',
  body: ProfileChange,
  reply: User,
});

export const updateProfile = action({ name: 'profile.update', payload: ProfileChange, result: Done });
