import { DOCUMENT_DIGITS } from '@river-ferry/domain/sign-in';
import { z } from 'zod';
import { Code, digits, Secret, SignedIn, User } from './accounts.ts';
import { DeviceFacts } from './devices.ts';
import { Done, Email, Language, Phone } from './fields.ts';
import { refusals } from './refusal.ts';
import { route } from './route.ts';

export const recoveryRefusals = refusals({
  challenge_ended: { status: 400, message: 'This sign-in has lapsed. Ask for a new SMS code.' },
  wrong_digits: { status: 400, message: 'The digits are wrong.', facts: z.object({ guessesLeft: z.int() }) },
  no_document_guesses: { status: 403, message: 'This account has no tries left for its document.' },
  number_in_use: { status: 409, message: 'Another account signs in with this number.' },
});

const Challenge = z.object({ challenge: Secret.describe('From the `proof_needed` refusal') });
export const Entry = Challenge.extend({ device: DeviceFacts.optional() });

export const requestEmailCode = route({
  method: 'POST',
  path: '/api/auth/proof/letter',
  access: 'public',
  summary: "Send a code to a dormant account's e-mail. The reply is the same if it has none",
  body: Challenge,
  reply: Done,
});

export const proveByEmail = route({
  method: 'POST',
  path: '/api/auth/proof/email',
  access: 'public',
  summary: 'Open a dormant account with the code from its e-mail',
  body: Entry.extend({ code: Code }),
  reply: SignedIn,
});

export const proveByDocument = route({
  method: 'POST',
  path: '/api/auth/proof/document',
  access: 'public',
  summary: 'Open a dormant account with the last digits of its oldest saved document',
  body: Entry.extend({ digits: digits(DOCUMENT_DIGITS) }),
  reply: SignedIn,
});

export const startFresh = route({
  method: 'POST',
  path: '/api/auth/fresh',
  access: 'public',
  summary: 'Take the number for a new, empty account. The dormant one keeps all else',
  body: Entry.extend({ language: Language.optional() }),
  reply: SignedIn,
});

const NewNumber = z.object({ phone: Phone, code: Code.describe('Sent to that number by `POST /api/auth/code`') });

export const changeMyNumber = route({
  method: 'PUT',
  path: '/api/me/phone',
  access: 'user',
  summary: 'Move the account to a new number',
  body: NewNumber,
  reply: User,
});

export const requestNumberLink = route({
  method: 'POST',
  path: '/api/auth/number/letter',
  access: 'public',
  summary: 'Send a new link to an account that lost its number. The reply is the same if there is none',
  body: z.object({ email: Email }),
  reply: Done,
});

export const changeNumberByLink = route({
  method: 'POST',
  path: '/api/auth/number',
  access: 'public',
  summary: 'Give a new number to an account that lost its own, with the link from its e-mail',
  body: NewNumber.extend({ link: Secret }),
  reply: Done,
});
