import { normalizeIP } from '@fastify/rate-limit';
import { accountRefusals, type User } from '@river-ferry/contract/accounts';
import type { Language } from '@river-ferry/contract/fields';
import { commonRefusals, Refusal } from '@river-ferry/contract/refusal';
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
import { isLoopback } from '../../infra/http/rate-limits.ts';
import { requireQuota, secondsUntil, spendQuota } from '../../infra/quota.ts';
import type { Tx } from '../../infra/scope.ts';
import type { Settings } from '../../infra/settings.ts';
import { accountFor, readProfile } from './profile.ts';
import { openSession } from './sessions.ts';
import { signIns } from './tables.ts';

/** The same rules run in both modes. Only the source of codes differs. */
export interface AuthService {
  requestCode(phone: string): Promise<void>;
  verifyCode(phone: string, code: string): Promise<{ token: string; user: User }>;
}

interface Visitor {
  address: string;
  language?: Language;
}

/** Whether the service sends SMS to this number, and so whether it can sign in. */
export function isServedPhone({ signIn }: Settings, phone: string): boolean {
  return signIn.allowedPrefixes.some((prefix) => phone.startsWith(prefix));
}

export function authServiceFor(app: App, { address, language = 'ru' }: Visitor): AuthService {
  return {
    async requestCode(phone) {
      if (!isServedPhone(app.settings, phone)) throw accountRefusals.country_not_served();
      const code = app.providers.signInCodes.create();
      await app.transaction(async (tx) => {
        await saveCode(tx, phone, code);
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

    async verifyCode(phone, code) {
      const outcome = await app.transaction(async (tx) => {
        const refusal = await spendGuess(tx, phone, code);
        if (refusal) return refusal;
        const userId = await accountFor(tx, phone, language);
        return { token: await openSession(tx, userId), user: await readProfile(tx, userId) };
      });
      if (outcome instanceof Refusal) throw outcome;
      return outcome;
    },
  };
}

async function saveCode(tx: Tx, phone: string, code: string): Promise<void> {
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
      codeHash: tx.keyring.hash(`${phone} ${code}`),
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
async function spendGuess(tx: Tx, phone: string, code: string): Promise<Refusal | null> {
  const [row] = await tx.db.select().from(signIns).where(eq(signIns.phone, phone)).for('update');
  const wait = row && waitBeforeGuess(row.history, tx.now);
  if (wait) return waitRefusal(wait, tx.now);
  if (!row || row.guessesLeft === 0 || tx.now >= row.sentAt + CODE_LIFE) return accountRefusals.code_expired();

  const isRight = row.codeHash === tx.keyring.hash(`${phone} ${code}`);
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
