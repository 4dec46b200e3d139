import { isIP } from 'node:net';
import { APP_VERSION, isEarlier, VERSION_PATTERN } from '@river-ferry/contract/versions';
import { DAY } from '@river-ferry/domain/time';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { DEFAULT_LIMITS, StartError } from '../infra/settings.ts';
import { YOOKASSA_SENDERS } from '../providers/payments/yookassa/callbacks.ts';
import { PAYMENT_MODES } from '../providers/payments/yookassa/messages.ts';
import { YOOKASSA_URL } from '../providers/payments/yookassa/yookassa.ts';
import { SMS_RU_URL } from '../providers/sms/sms-ru.ts';

const LOOPBACK_NAMES = ['localhost', '127.0.0.1', '::1', '[::1]'];
const LOOPBACK_RANGES = ['127.0.0.0/8', '::1/128'];

const text = z.string({ error: 'is not set' });
const textThat = (isRight: (value: string) => boolean, wanted: string) => text.refine(isRight, `must be ${wanted}`);
const oneOf = <const T extends readonly string[]>(choices: T) =>
  z.enum(choices, `must be one of ${choices.join(', ')}`);
const listOf = (item: z.ZodType<string, string>) =>
  text.transform((value) => value.split(/[\s,]+/).filter(Boolean)).pipe(z.array(item).min(1, 'must not be empty'));

const whole = (least: number, most = 1e9) =>
  textThat(
    (value) => /^\d+$/.test(value) && +value >= least && +value <= most,
    `a whole number from ${least} to ${most}`,
  ).transform(Number);

const urlThat = (isRight: (url: URL) => boolean, wanted: string) =>
  textThat((value) => URL.canParse(value) && isRight(new URL(value)), wanted);

/** Secrets and passengers' data may travel in the clear only within this machine. */
const isSecure = ({ protocol, hostname }: URL): boolean =>
  protocol === 'https:' || (protocol === 'http:' && LOOPBACK_NAMES.includes(hostname));

const serviceUrl = urlThat(isSecure, 'an https URL').transform((value) => value.replace(/\/+$/, ''));
const origin = urlThat(
  (url) => isSecure(url) && url.href === `${url.origin}/` && /^[\w.*:[\]-]+$/.test(url.host),
  'an https address with no path, such as https://ferry.example',
).transform((value) => new URL(value).origin);

const masterKey = textThat(
  (value) => /^[A-Za-z0-9+/]{43}=$/.test(value),
  '32 random bytes in base64, as "openssl rand -base64 32" prints them',
).transform((value) => Buffer.from(value, 'base64'));

const addressRange = textThat(
  (value) =>
    isIP(value) !== 0 || (isIP(value.split('/')[0] ?? '') !== 0 && ipaddr.isValidCIDR(value) && !value.endsWith('/0')),
  'addresses or ranges, such as 10.0.0.0/8, and not the whole internet',
).transform((value) => (isIP(value) ? `${value}/${isIP(value) === 4 ? 32 : 128}` : value));

export const DatabaseVariables = z.object({
  DATABASE_URL: urlThat(({ protocol }) => /^postgres(ql)?:$/.test(protocol), 'like postgres://user:password@host/name'),
  DATABASE_POOL_SIZE: whole(2, 1000).default(20),
});

export const YooKassaVariables = z.object({
  YOOKASSA_SHOP_ID: textThat((value) => /^\d+$/.test(value), "the shop's number"),
  YOOKASSA_SECRET_KEY: textThat(
    (value) => !value.startsWith('test_'),
    "a live shop's key: a test shop pays with pretend money",
  ),
  YOOKASSA_PAYMENT_MODE: oneOf(PAYMENT_MODES).default('full_payment'),
  YOOKASSA_TAX_SYSTEM_CODE: whole(1, 6).optional(),
  YOOKASSA_SBP_CONFIRMATION: oneOf(['redirect', 'qr']).default('redirect'),
  YOOKASSA_CALLBACK_SENDERS: listOf(addressRange).default(YOOKASSA_SENDERS),
  YOOKASSA_URL: serviceUrl.default(YOOKASSA_URL),
});

/** Every setting of `serve`. A test keeps docs/settings.md in step with it. */
export const Variables = z.object({
  ...DatabaseVariables.shape,
  MASTER_KEY: masterKey,
  PREVIOUS_MASTER_KEY: masterKey.optional(),
  PUBLIC_URL: origin,
  MAP_STYLE_URL: urlThat(isSecure, 'an https URL'),
  MAP_ORIGINS: listOf(origin).optional(),
  HOST: text.default('localhost'),
  PORT: whole(1, 65_532).default(3000),
  TRUSTED_PROXIES: listOf(addressRange).default(LOOPBACK_RANGES),
  METRICS_HOST: text.default('127.0.0.1'),
  METRICS_PORT: whole(1, 65_535).optional(),
  DRAIN_SECONDS: whole(0, 60).default(5),
  LOG_LEVEL: oneOf(['error', 'warn', 'info']).default('info'),
  CRASH_REPORTS_DSN: urlThat(
    (url) => isSecure(url) && url.username !== '' && /\/\d+$/.test(url.pathname),
    'like https://key@host/1',
  ).optional(),
  MIN_APP_VERSION: textThat((value) => VERSION_PATTERN.test(value), 'like 0.2.0')
    .refine((value) => !isEarlier(APP_VERSION, value), `must not be later than this release, ${APP_VERSION}`)
    .optional(),
  ...YooKassaVariables.shape,
  SMS_RU_API_ID: text,
  SMS_RU_FROM: text.optional(),
  SMS_RU_URL: serviceUrl.default(SMS_RU_URL),
  SMTP_URL: urlThat(
    ({ protocol, host }) => /^smtps?:$/.test(protocol) && host !== '',
    'like smtps://user:password@host',
  ),
  MAIL_FROM: textThat(
    (value) => /^([^<>\n]*<[^\s@<>]+@[^\s@<>]+>|[^\s@<>]+@[^\s@<>]+)$/.test(value),
    'like River Ferry <tickets@ferry.example>',
  ),
  EXPO_ACCESS_TOKEN: text.optional(),
  // Only checked here: Expo's SDK reads it from the environment itself.
  EXPO_BASE_URL: serviceUrl.optional(),
  CONTROLLER_NAME: text.optional(),
  CONTROLLER_ADDRESS: text.optional(),
  CONTROLLER_EMAIL: textThat((value) => /^[^\s@<>]+@[^\s@<>]+$/.test(value), 'like privacy@ferry.example').optional(),
  // No less than the 90 days for which a request's answer is stored, and as long again for a late refund's.
  TRAVELLER_RETENTION_DAYS: whole(180, 36_500).default(DEFAULT_LIMITS.travellerRetention / DAY),
  PHONE_PREFIXES: listOf(textThat((value) => /^\+\d+$/.test(value), 'like +79')).default([
    ...DEFAULT_LIMITS.signIn.allowedPrefixes,
  ]),
  CODES_PER_ADDRESS_HOUR: whole(1).default(DEFAULT_LIMITS.signIn.codesPerAddressHour),
  CODES_PER_DAY: whole(1).default(DEFAULT_LIMITS.signIn.codesPerDay),
  DISRUPTION_SMS_PER_DAY: whole(0).default(DEFAULT_LIMITS.disruptionSmsPerDay),
  REQUESTS_PER_ADDRESS_MINUTE: whole(1).default(DEFAULT_LIMITS.requestLimits.perAddress),
  REQUESTS_PER_ACCOUNT_MINUTE: whole(1).default(DEFAULT_LIMITS.requestLimits.perAccount),
});
export type Variables = z.infer<typeof Variables>;

/** Names every fault at once, and quotes no value, since many are secrets. A blank variable counts as unset. */
export function readVariables<Shape extends z.ZodObject>(shape: Shape, environment: NodeJS.ProcessEnv): z.infer<Shape> {
  const given = Object.fromEntries(
    Object.keys(shape.shape).map((name) => [name, environment[name]?.trim() || undefined]),
  );
  const parsed = shape.safeParse(given);
  const faults = new Set(parsed.error?.issues.map(({ path, message }) => `${String(path[0])} ${message}`));
  // Behind an unknown proxy every visitor would share one address, and so one set of limits.
  if (given.HOST && !LOOPBACK_NAMES.includes(given.HOST) && !given.TRUSTED_PROXIES) {
    faults.add('TRUSTED_PROXIES must name the TLS proxy when HOST is not loopback');
  }
  if (parsed.success && faults.size === 0) return parsed.data;
  throw new StartError(['These settings need attention (see docs/settings.md):', ...faults].join('\n  '));
}
