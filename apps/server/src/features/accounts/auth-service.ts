import { normalizeIP } from '@fastify/rate-limit';
import { accountRefusals, type SignedIn } from '@river-ferry/contract/accounts';
import type { DeviceFacts } from '@river-ferry/contract/devices';
import type { Language } from '@river-ferry/contract/fields';
import { commonRefusals, type Refusal } from '@river-ferry/contract/refusal';
import {
  CODE_LIFE,
  GUESSES_PER_CODE,
  RESEND_WAIT,
  type SignInWait,
  waitBeforeCode,
  waitBeforeGuess,
  within,
} from '@river-ferry/domain/sign-in';
import { DAY, HOUR, type Instant } from '@river-ferry/domain/time';
import { eq, sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import type { App } from '../../infra/feature.ts';
import { commitBeforeRefusing } from '../../infra/handlers.ts';
import { isLoopback } from '../../infra/http/rate-limits.ts';
import { requireQuota, secondsUntil, spendQuota } from '../../infra/quota.ts';
import type { Tx } from '../../infra/scope.ts';
import type { Settings } from '../../infra/settings.ts';
import { needsSecondProof, openChallenge } from './dormancy.ts';
import { accountFor, readProfile } from './profile.ts';
import { codeHashOf, findFixedCodeHash } from './reviewers.ts';
import { openSession } from './sessions.ts';
import { signIns, users } from './tables.ts';

/** The same rules run in both modes. Only the source of codes differs. */
export interface AuthService {
  requestCode(phone: string): Promise<void>;
  verifyCode(phone: string, code: string): Promise<SignedIn>;
}

interface Visitor {
  address: string;
  language?: Language;
  device?: DeviceFacts;
}

/** Whether the service sends SMS to this number, and so whether it can sign in. */
export function isServedPhone(settings: Settings, phone: string): boolean {
  return settings.signIn.allowedPrefixes.some((prefix) => phone.startsWith(prefix));
}

export function authServiceFor(app: App, { address, language = 'ru', device }: Visitor): AuthService {
  return {
    async requestCode(phone) {
      const fixedHash = await app.read((scope) => findFixedCodeHash(scope, phone));
      if (fixedHash) return app.transaction((tx) => saveCode(tx, phone, fixedHash));
      if (!isServedPhone(app.settings, phone)) throw accountRefusals.country_not_served();
      const code = app.providers.signInCodes.create();
      await app.transaction(async (tx) => {
        await saveCode(tx, phone, codeHashOf(tx, phone, code));
        await guardSmsBill(tx, address, app.log);
      });
      try {
        await app.providers.signInCodes.deliver({ phone, code, language, address });
      } catch (err) {
        app.log.warn({ err }, 'A sign-in code was not sent');
        // "Try again" must work at once. The attempt still counts toward the hour's five.
        const history = sql`${signIns.history} || '{"resendAt": null}'`;
        await app.transaction(async (tx) => tx.db.update(signIns).set({ history }).where(eq(signIns.phone, phone)));
        throw accountRefusals.code_not_sent();
      }
    },

    verifyCode: (phone, code) =>
      commitBeforeRefusing(app, async (tx) => {
        const refusal = await spendGuess(tx, phone, code);
        if (refusal) return refusal;
        const [user] = await tx.db.select().from(users).where(eq(users.phone, phone)).for('no key update');
        if (!user) return signIn(tx, await accountFor(tx, phone, language), device);
        if (user.expiresAt !== null && tx.now >= user.expiresAt) return accountRefusals.code_expired();
        if (!(await needsSecondProof(tx, user, device))) return signIn(tx, user.id, device);
        return accountRefusals.proof_needed({ challenge: await openChallenge(tx, user.id) });
      }),
  };
}

export async function signIn(tx: Tx, userId: string, device?: DeviceFacts): Promise<SignedIn> {
  return { token: await openSession(tx, userId, device), user: await readProfile(tx, userId) };
}

async function saveCode(tx: Tx, phone: string, codeHash: string): Promise<void> {
  const [row] = await tx.db
    .insert(signIns)
    .values({ phone, sentAt: tx.now })
    .onConflictDoUpdate({ target: signIns.phone, set: { phone } })
    .returning();
  if (!row) throw new Error('The upsert returned no row');
  const wait = waitBeforeCode(row.history, tx.now);
  if (wait) throw waitRefusal(wait, tx.now);

  const sentAt = [...within(row.history.sentAt, HOUR, tx.now), tx.now];
  await tx.db
    .update(signIns)
    .set({
      codeHash,
      sentAt: tx.now,
      guessesLeft: GUESSES_PER_CODE,
      history: { ...row.history, sentAt, resendAt: tx.now + RESEND_WAIT },
    })
    .where(eq(signIns.phone, phone));
}

async function guardSmsBill(tx: Tx, address: string, log: Logger): Promise<void> {
  const limits = tx.settings.signIn;
  if (limits.sparesLoopback && isLoopback(address)) return;
  // One host has a whole IPv6 /64 to draw addresses from.
  const network = tx.keyring.hash(normalizeIP(address));
  await requireQuota(tx, `codes to ${network}`, limits.codesPerAddressHour, HOUR);
  const until = await spendQuota(tx, 'codes', limits.codesPerDay, DAY);
  if (until === null) return;
  log.error({ cap: limits.codesPerDay }, 'The daily cap on sign-in codes is reached: nobody can sign in');
  throw commonRefusals.rate_limited({ retryAfterSeconds: secondsUntil(until, tx.now) });
}

/** Gives the refusal rather than throwing it, since a wrong guess must be committed. */
export async function spendGuess(tx: Tx, phone: string, code: string): Promise<Refusal | null> {
  const [row] = await tx.db.select().from(signIns).where(eq(signIns.phone, phone)).for('update');
  const wait = row && waitBeforeGuess(row.history, tx.now);
  if (wait) return waitRefusal(wait, tx.now);
  if (!row || row.guessesLeft === 0 || tx.now >= row.sentAt + CODE_LIFE) return accountRefusals.code_expired();

  const isRight = row.codeHash === codeHashOf(tx, phone, code);
  const guessesLeft = isRight ? 0 : row.guessesLeft - 1;
  const history = isRight
    ? { ...row.history, resendAt: null }
    : { ...row.history, wrongAt: [...within(row.history.wrongAt, DAY, tx.now), tx.now] };
  await tx.db.update(signIns).set({ guessesLeft, history }).where(eq(signIns.phone, phone));
  return isRight ? null : accountRefusals.wrong_code({ guessesLeft });
}

function waitRefusal({ cause, until }: SignInWait, now: Instant): Refusal {
  return accountRefusals[cause]({ retryAfterSeconds: secondsUntil(until, now) });
}
