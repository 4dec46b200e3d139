import { z } from 'zod';
import { Code, Secret, SignedIn } from '../accounts.ts';
import { Done } from '../fields.ts';
import { Entry } from '../recovery.ts';
import { refusals } from '../refusal.ts';
import { route } from '../route.ts';

export const authenticatorRefusals = refusals({
  authenticator_needed: { status: 403, message: 'Give a code from your authenticator app first.' },
  no_authenticator: { status: 409, message: 'Ask an administrator for a link that sets up an authenticator app.' },
  wrong_or_used_code: { status: 400, message: 'This code is wrong, or has been used.' },
  code_used: { status: 400, message: 'This code has been used. Wait for the next one.' },
  not_for_authenticator: { status: 409, message: 'Only operators and administrators use an authenticator.' },
});

export const getSessionNeed = route({
  method: 'GET',
  path: '/api/me/session',
  access: 'user',
  summary: "What this session lacks for an operator's or administrator's work",
  reply: z.object({ need: z.enum(['sign_in', 'authenticator_code', 'authenticator_link']).nullable() }),
});

export const confirmSession = route({
  method: 'POST',
  path: '/api/me/session/authenticator',
  access: 'user',
  summary: "Open an operator's or administrator's work to this session",
  body: z.object({ code: Code }),
  reply: Done,
});

export const readAuthenticatorLink = route({
  method: 'POST',
  path: '/api/auth/authenticator/offer',
  access: 'public',
  summary: 'The key that a one-time link offers to an authenticator app',
  body: z.object({ link: Secret }),
  reply: z.object({ key: z.string(), uri: z.string(), qr: z.string().describe('The URI as a picture, in a data URL') }),
});

export const setUpAuthenticator = route({
  method: 'POST',
  path: '/api/auth/authenticator',
  access: 'public',
  summary: "Use up the link, with the app's first code",
  body: z.object({ link: Secret, code: Code }),
  reply: Done,
});

export const proveByAuthenticator = route({
  method: 'POST',
  path: '/api/auth/proof/authenticator',
  access: 'public',
  summary: "Open a dormant account with its authenticator's code, which also admits the session to the back office",
  body: Entry.extend({ code: Code }),
  reply: SignedIn,
});
