import { DAY, HOUR, type Instant, MINUTE, SECOND } from './time.ts';

export const CODE_LENGTH = 6;
export const CODE_LIFE = 5 * MINUTE;
export const RESEND_WAIT = 60 * SECOND;
const CODES_PER_HOUR = 5;
export const GUESSES_PER_CODE = 5;
const GUESSES_PER_DAY = 20;

/** One phone number's recent past, oldest first. */
export interface SignInHistory {
  sentAt: readonly Instant[];
  wrongAt: readonly Instant[];
  /** Null once a sign-in has ended the wait. */
  resendAt: Instant | null;
}

export interface SignInWait {
  cause: 'resend_too_soon' | 'too_many_codes' | 'too_many_guesses';
  until: Instant;
}

export function within(times: readonly Instant[], span: number, now: Instant): Instant[] {
  return times.filter((time) => time > now - span);
}

function windowWait(cause: SignInWait['cause'], recent: Instant[], limit: number, span: number): SignInWait | null {
  const oldest = recent[recent.length - limit];
  return oldest === undefined ? null : { cause, until: oldest + span };
}

export function waitBeforeGuess(history: SignInHistory, now: Instant): SignInWait | null {
  return windowWait('too_many_guesses', within(history.wrongAt, DAY, now), GUESSES_PER_DAY, DAY);
}

export function waitBeforeCode(history: SignInHistory, now: Instant): SignInWait | null {
  const { sentAt, resendAt } = history;
  return (
    waitBeforeGuess(history, now) ??
    windowWait('too_many_codes', within(sentAt, HOUR, now), CODES_PER_HOUR, HOUR) ??
    (resendAt !== null && now < resendAt ? { cause: 'resend_too_soon', until: resendAt } : null)
  );
}

/** After this long with no sign-in, the number may have been given to someone else. */
export const DORMANT_AFTER = 90 * DAY;
export const DOCUMENT_DIGITS = 4;
export const GUESSES_PER_DOCUMENT = 5;
/** From the right SMS code to the second proof: time enough for a slow letter. */
export const PROOF_TIME = 30 * MINUTE;
export const GUESSES_PER_AUTHENTICATOR = 10;
export const LINK_LIFE = { number: 7 * DAY, authenticator: 2 * DAY };

export function isDormant(signedInAt: Instant, now: Instant): boolean {
  return now - signedInAt >= DORMANT_AFTER;
}

export function lastDigitsOf(documentNumber: string): string {
  return documentNumber.replace(/\D/g, '').slice(-DOCUMENT_DIGITS);
}
