import { requestCode, verifyCode } from '@river-ferry/contract/accounts';
import type { DeviceFacts } from '@river-ferry/contract/devices';
import { readAuthenticatorLink, setUpAuthenticator } from '@river-ferry/contract/office/authenticators';
import { isRefusal } from '@river-ferry/contract/refusal';
import type { ReplyOf } from '@river-ferry/contract/route';
import type { Instant } from '@river-ferry/domain/time';
import { TOTP } from 'otpauth';
import { offerAuthenticator } from '../features/authenticators/index.ts';
import { FIXED_CODE } from '../providers/sign-in-codes/fixed-code.ts';
import type { World } from './open-world.ts';
import type { TestPerson } from './people.ts';
import { mailTo } from './steps.ts';

/** Has a code sent, and gives what a request needs to show that it holds the number. */
export async function holdNumber(world: World, phone: string): Promise<{ phone: string; code: string }> {
  await world.apiFor(null)(requestCode, { body: { phone } });
  return { phone, code: FIXED_CODE };
}

export async function signInBySms(
  world: World,
  phone: string,
  device?: DeviceFacts,
): Promise<ReplyOf<typeof verifyCode>> {
  return world.apiFor(null)(verifyCode, { body: { ...(await holdNumber(world, phone)), device } });
}

/** Signs in as far as the second proof. */
export function challengeFor(world: World, phone: string, device?: DeviceFacts): Promise<string> {
  return signInBySms(world, phone, device).then(
    () => Promise.reject(new Error('The SMS code alone opened the account')),
    (error: unknown) => (isRefusal(error, 'proof_needed') ? String(error.facts.challenge) : Promise.reject(error)),
  );
}

export async function codeMailedTo(world: World, email: string): Promise<string> {
  return /\d{6}/.exec((await mailTo(world, email)).at(-1)?.text ?? '')?.[0] ?? '';
}

export function linkIn(text: string): string {
  return /\/account\/\w+#([\w-]+)/.exec(text)?.[1] ?? '';
}

/** What an authenticator app would show. */
export function authenticatorCode(key: string, now: Instant): string {
  return new TOTP({ secret: key }).generate({ timestamp: now });
}

export async function offerLink(world: World, { userId }: TestPerson): Promise<{ link: string; key: string }> {
  const link = linkIn((await world.app.transaction((tx) => offerAuthenticator(tx, userId))).url);
  return { link, key: (await world.apiFor(null)(readAuthenticatorLink, { body: { link } })).key };
}

/** Gives the key. The present code is spent on setting it up. */
export async function addAuthenticator(world: World, person: TestPerson): Promise<string> {
  const { link, key } = await offerLink(world, person);
  await world.apiFor(null)(setUpAuthenticator, { body: { link, code: authenticatorCode(key, world.clock.now()) } });
  return key;
}
