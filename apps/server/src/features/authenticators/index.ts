import { accountRefusals } from '@river-ferry/contract/accounts';
import {
  authenticatorRefusals,
  confirmSession,
  getSessionNeed,
  readAuthenticatorLink,
  setUpAuthenticator,
} from '@river-ferry/contract/office/authenticators';
import type { Refusal } from '@river-ferry/contract/refusal';
import { topic } from '@river-ferry/contract/topics';
import { GUESSES_PER_AUTHENTICATOR } from '@river-ferry/domain/sign-in';
import { and, eq, gt, sql } from 'drizzle-orm';
import QRCode from 'qrcode';
import type { Caller, Feature } from '../../infra/feature.ts';
import { commitBeforeRefusing, handle, handleRead, handleWrite } from '../../infra/handlers.ts';
import { holdsHighRole } from '../../infra/http/access.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { endLink, type IssuedLink, issueLink, lockLink, readProfile } from '../accounts/index.ts';
import { authenticators, sessions } from '../accounts/tables.ts';
import { newKey, stepOf, uriOf } from './totp.ts';

/** One that has run out of guesses counts as none. */
export const isWorking = gt(authenticators.guessesLeft, 0);

export async function hasAuthenticator({ db }: Scope, userId: string): Promise<boolean> {
  return (await db.$count(authenticators, and(eq(authenticators.userId, userId), isWorking))) > 0;
}

export async function offerAuthenticator(tx: Tx, userId: string): Promise<IssuedLink> {
  if (!holdsHighRole(await readProfile(tx, userId))) throw authenticatorRefusals.not_for_authenticator();
  return issueLink(tx, userId, 'authenticator', tx.keyring.seal(newKey(tx.random)));
}

/** Whoever got in with it is out. */
export async function dropAuthenticator(tx: Tx, userId: string): Promise<void> {
  await tx.db.delete(authenticators).where(eq(authenticators.userId, userId));
  await tx.db.update(sessions).set({ isConfirmed: false }).where(eq(sessions.userId, userId));
  tx.recheck(topic('user', userId));
}

/** Uses up a right code, or gives the refusal. Counting a wrong one is left to the caller. */
export async function spendCode(tx: Tx, userId: string, code: string): Promise<Refusal | null> {
  const isOwn = eq(authenticators.userId, userId);
  const [own] = await tx.db.select().from(authenticators).where(and(isOwn, isWorking)).for('update');
  if (!own) return authenticatorRefusals.no_authenticator();
  const step = stepOf(tx.keyring.open(own.sealedSecret), code, tx.now);
  if (step === null) return accountRefusals.wrong_code({ guessesLeft: own.guessesLeft - 1 });
  if (step <= own.lastStep) return authenticatorRefusals.code_used();
  await tx.db.update(authenticators).set({ lastStep: step, guessesLeft: GUESSES_PER_AUTHENTICATOR }).where(isOwn);
  return null;
}

async function confirm(tx: Tx, { userId, sessionId }: Caller, code: string): Promise<Refusal | Record<string, never>> {
  const refusal = await spendCode(tx, userId, code);
  if (refusal?.code === 'wrong_code') {
    const guessesLeft = sql`${authenticators.guessesLeft} - 1`;
    await tx.db.update(authenticators).set({ guessesLeft }).where(eq(authenticators.userId, userId));
  }
  if (refusal) return refusal;
  await tx.db.update(sessions).set({ isConfirmed: true }).where(eq(sessions.id, sessionId));
  return {};
}

async function readOffer(tx: Tx, link: string): Promise<{ userId: string; key: string }> {
  const { userId, sealedSecret } = await lockLink(tx, 'authenticator', link);
  return { userId, key: tx.keyring.open(sealedSecret ?? '') };
}

export const authenticatorsFeature: Feature = {
  endpoints: [
    handleRead(getSessionNeed, async (scope, { caller: { userId, withheld } }) => {
      if (withheld?.until !== 'authenticator_code') return { need: withheld?.until ?? null };
      return { need: (await hasAuthenticator(scope, userId)) ? withheld.until : ('authenticator_link' as const) };
    }),
    handle(confirmSession, (app, { caller, body }) =>
      commitBeforeRefusing(app, (tx) => confirm(tx, caller, body.code)),
    ),
    handleWrite(readAuthenticatorLink, async (tx, { body }) => {
      const { userId, key } = await readOffer(tx, body.link);
      const uri = uriOf(key, (await readProfile(tx, userId)).phone);
      return { key, uri, qr: await QRCode.toDataURL(uri, { scale: 6 }) };
    }),
    handleWrite(setUpAuthenticator, async (tx, { body }) => {
      const { userId, key } = await readOffer(tx, body.link);
      const lastStep = stepOf(key, body.code, tx.now);
      // The link's holder has the key, so there is nothing to guess.
      if (lastStep === null) throw accountRefusals.wrong_code({ guessesLeft: GUESSES_PER_AUTHENTICATOR });
      await dropAuthenticator(tx, userId);
      await tx.db
        .insert(authenticators)
        .values({ userId, sealedSecret: tx.keyring.seal(key), lastStep, guessesLeft: GUESSES_PER_AUTHENTICATOR });
      await endLink(tx, userId, 'authenticator');
      return {};
    }),
  ],
};
