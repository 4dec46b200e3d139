import { type Instant, SECOND } from '@river-ferry/domain/time';
import { Secret, TOTP } from 'otpauth';
import type { Random } from '../../infra/random.ts';

/** RFC 4226 recommends 160 bits. */
const KEY_BYTES = 20;

/** In base 32, as people type it into an authenticator app. */
export function newKey(random: Random): string {
  return Secret.fromHex(random.bytes(KEY_BYTES).toString('hex')).base32;
}

export function uriOf(key: string, label: string): string {
  return new TOTP({ issuer: 'River Ferry', label, secret: key }).toString();
}

/** The time step that the code belongs to, allowing one step of drift either way. Null for a wrong code. */
export function stepOf(key: string, code: string, now: Instant): number | null {
  const totp = new TOTP({ secret: key });
  const drift = totp.validate({ token: code, timestamp: now, window: 1 });
  return drift === null ? null : Math.floor(now / (totp.period * SECOND)) + drift;
}
