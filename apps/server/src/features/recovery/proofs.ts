import { accountRefusals, type SignedIn } from '@river-ferry/contract/accounts';
import { authenticatorRefusals, proveByAuthenticator } from '@river-ferry/contract/office/authenticators';
import {
  proveByDocument,
  proveByEmail,
  recoveryRefusals,
  requestEmailCode,
  startFresh,
} from '@river-ferry/contract/recovery';
import type { Refusal } from '@river-ferry/contract/refusal';
import { GUESSES_PER_CODE, GUESSES_PER_DOCUMENT, lastDigitsOf } from '@river-ferry/domain/sign-in';
import { DAY } from '@river-ferry/domain/time';
import { and, eq, gt } from 'drizzle-orm';
import type { App, Call, Endpoint } from '../../infra/feature.ts';
import { commitBeforeRefusing, handle, handleWrite } from '../../infra/handlers.ts';
import { requireQuota } from '../../infra/quota.ts';
import type { Tx } from '../../infra/scope.ts';
import { randomCode } from '../../providers/sign-in-codes/sms-codes.ts';
import { accountFor, signIn } from '../accounts/index.ts';
import { challenges, sessions, type UserRow, users } from '../accounts/tables.ts';
import { spendCode } from '../authenticators/index.ts';
import { readDocuments } from '../documents/index.ts';
import { writeTo } from './letters.ts';
import { lockAccount, takeNumberFrom } from './numbers.ts';
import { TEXTS } from './texts.ts';

const LETTERS_PER_DAY = 5;
const AUTHENTICATOR_TRIES_PER_DAY = 5;

interface Challenged {
  user: UserRow;
  phone: string;
  challenge: typeof challenges.$inferSelect;
}

/** The account's row is the lock, so guesses that come together are counted one by one. */
async function lockChallenge(tx: Tx, token: string): Promise<Challenged> {
  const isIt = and(eq(challenges.tokenHash, tx.keyring.hash(token)), gt(challenges.expiresAt, tx.now));
  const [found] = await tx.db.select().from(challenges).where(isIt);
  const user = found && (await lockAccount(tx, found.userId));
  const [challenge] = await tx.db.select().from(challenges).where(isIt);
  if (!user?.phone || !challenge) throw recoveryRefusals.challenge_ended();
  return { user, phone: user.phone, challenge };
}

const emailCodeHashOf = (tx: Tx, userId: string, code: string): string => tx.keyring.hash(`${userId} ${code}`);

async function sendEmailCode(app: App, token: string): Promise<void> {
  const code = randomCode(app.random);
  const user = await app.transaction(async (tx) => {
    const { user } = await lockChallenge(tx, token);
    await requireQuota(tx, `proof letters to ${user.id}`, LETTERS_PER_DAY, DAY);
    const emailCodeHash = user.email === null ? null : emailCodeHashOf(tx, user.id, code);
    await tx.db
      .update(challenges)
      .set({ emailCodeHash, emailGuessesLeft: GUESSES_PER_CODE })
      .where(eq(challenges.userId, user.id));
    return user;
  });
  try {
    await writeTo(app, user, app.random.uuid(), (language) => {
      const { heading, paragraphs } = TEXTS[language].code;
      return { heading, paragraphs: paragraphs(code) };
    });
  } catch (err) {
    app.log.warn({ err }, 'A sign-in code was not sent by e-mail');
    throw accountRefusals.code_not_sent();
  }
}

async function guessEmailCode(tx: Tx, { body }: Call<typeof proveByEmail>): Promise<SignedIn | Refusal> {
  const { user, challenge } = await lockChallenge(tx, body.challenge);
  if (challenge.emailGuessesLeft === 0) return accountRefusals.code_expired();
  if (challenge.emailCodeHash === emailCodeHashOf(tx, user.id, body.code)) return signIn(tx, user.id, body.device);
  const guessesLeft = challenge.emailGuessesLeft - 1;
  await tx.db.update(challenges).set({ emailGuessesLeft: guessesLeft }).where(eq(challenges.userId, user.id));
  return accountRefusals.wrong_code({ guessesLeft });
}

/** An account with no document answers as if it had one. */
async function guessDocument(tx: Tx, { body }: Call<typeof proveByDocument>): Promise<SignedIn | Refusal> {
  const { user } = await lockChallenge(tx, body.challenge);
  if (user.documentGuesses >= GUESSES_PER_DOCUMENT) return recoveryRefusals.no_document_guesses();
  const [oldest] = await readDocuments(tx, user.id);
  if (oldest && lastDigitsOf(oldest.number) === body.digits) return signIn(tx, user.id, body.device);
  const documentGuesses = user.documentGuesses + 1;
  await tx.db.update(users).set({ documentGuesses }).where(eq(users.id, user.id));
  return recoveryRefusals.wrong_digits({ guessesLeft: GUESSES_PER_DOCUMENT - documentGuesses });
}

/** The tries are counted apart, or a stranger could wear the owner's authenticator out. Having none isn't told. */
async function guessAuthenticator(tx: Tx, { body }: Call<typeof proveByAuthenticator>): Promise<SignedIn | Refusal> {
  const { user } = await lockChallenge(tx, body.challenge);
  await requireQuota(tx, `authenticator proofs of ${user.id}`, AUTHENTICATOR_TRIES_PER_DAY, DAY);
  if (await spendCode(tx, user.id, body.code)) return authenticatorRefusals.wrong_or_used_code();
  const signedIn = await signIn(tx, user.id, body.device);
  const isNew = eq(sessions.tokenHash, tx.keyring.hash(signedIn.token));
  await tx.db.update(sessions).set({ isConfirmed: true }).where(isNew);
  return signedIn;
}

export const proofEndpoints: Endpoint[] = [
  handle(requestEmailCode, (app, { body }) => sendEmailCode(app, body.challenge).then(() => ({}))),
  handle(proveByEmail, (app, call) => commitBeforeRefusing(app, (tx) => guessEmailCode(tx, call))),
  handle(proveByDocument, (app, call) => commitBeforeRefusing(app, (tx) => guessDocument(tx, call))),
  handle(proveByAuthenticator, (app, call) => commitBeforeRefusing(app, (tx) => guessAuthenticator(tx, call))),
  handleWrite(startFresh, async (tx, { body }) => {
    const { user, phone } = await lockChallenge(tx, body.challenge);
    await takeNumberFrom(tx, user);
    return signIn(tx, await accountFor(tx, phone, body.language), body.device);
  }),
];
