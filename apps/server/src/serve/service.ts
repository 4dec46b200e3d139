import { DAY } from '@river-ferry/domain/time';
import type { Logger } from 'pino';
import type { z } from 'zod';
import { createInstance, type Instance } from '../app.ts';
import { systemClock, systemTimers } from '../infra/clock.ts';
import type { Database } from '../infra/database/database.ts';
import type { Feature } from '../infra/feature.ts';
import { secureRandom } from '../infra/random.ts';
import type { Tx } from '../infra/scope.ts';
import type { Settings } from '../infra/settings.ts';
import { createSmtpMailer } from '../providers/mail/smtp.ts';
import { createYooKassa, type YooKassa } from '../providers/payments/yookassa/yookassa.ts';
import { createExpoPush } from '../providers/push/expo-push.ts';
import { smsCodes } from '../providers/sign-in-codes/sms-codes.ts';
import { createSmsRu } from '../providers/sms/sms-ru.ts';
import { connect } from './database.ts';
import { readVariables, Variables, type YooKassaVariables } from './environment.ts';
import { createLog } from './log.ts';

const system = { clock: systemClock, timers: systemTimers, random: secureRandom(systemClock) };

function settingsFrom(variables: Variables): Settings {
  return {
    mode: 'serve',
    publicUrl: variables.PUBLIC_URL,
    mapStyleUrl: variables.MAP_STYLE_URL,
    mapOrigins: variables.MAP_ORIGINS,
    masterKey: variables.MASTER_KEY,
    previousMasterKey: variables.PREVIOUS_MASTER_KEY,
    signIn: {
      allowedPrefixes: variables.PHONE_PREFIXES,
      codesPerAddressHour: variables.CODES_PER_ADDRESS_HOUR,
      codesPerDay: variables.CODES_PER_DAY,
      sparesLoopback: false,
    },
    travellerRetention: variables.TRAVELLER_RETENTION_DAYS * DAY,
    dataController: {
      name: variables.CONTROLLER_NAME ?? new URL(variables.PUBLIC_URL).hostname,
      address: variables.CONTROLLER_ADDRESS,
      email: variables.CONTROLLER_EMAIL ?? variables.MAIL_FROM.replace(/^.*<|>$/g, ''),
    },
    disruptionSmsPerDay: variables.DISRUPTION_SMS_PER_DAY,
    trustedProxies: variables.TRUSTED_PROXIES,
    requestLimits: {
      perAddress: variables.REQUESTS_PER_ADDRESS_MINUTE,
      perAccount: variables.REQUESTS_PER_ACCOUNT_MINUTE,
    },
    minAppVersion: variables.MIN_APP_VERSION,
    takesCrashReports: variables.CRASH_REPORTS_DSN !== undefined,
  };
}

export function openYooKassa(variables: z.infer<typeof YooKassaVariables>, log: Logger): YooKassa {
  const shop = {
    baseUrl: variables.YOOKASSA_URL,
    shopId: variables.YOOKASSA_SHOP_ID,
    secretKey: variables.YOOKASSA_SECRET_KEY,
    paymentMode: variables.YOOKASSA_PAYMENT_MODE,
    taxSystemCode: variables.YOOKASSA_TAX_SYSTEM_CODE,
    sbpConfirmation: variables.YOOKASSA_SBP_CONFIRMATION,
    callbackSenders: variables.YOOKASSA_CALLBACK_SENDERS,
  };
  return createYooKassa(shop, { ...system, log });
}

/** Migrates the database and puts an instance together on the real providers. Its `stop` closes the database too. */
export async function openService(
  variables: Variables,
  { database, log }: { database: Database; log: Logger },
  features: Feature[] = [],
): Promise<Instance> {
  await database.migrate();
  const payments = openYooKassa(variables, log);
  const sms = createSmsRu(
    { baseUrl: variables.SMS_RU_URL, apiId: variables.SMS_RU_API_ID, from: variables.SMS_RU_FROM },
    log,
  );
  const mail = createSmtpMailer({ url: variables.SMTP_URL, from: variables.MAIL_FROM });
  const push = createExpoPush({ accessToken: variables.EXPO_ACCESS_TOKEN }, log);
  const providers = { payments, sms, mail, push, signInCodes: smsCodes(sms, system.random) };
  const parts = { ...system, database, log, providers, settings: settingsFrom(variables) };
  const instance = await createInstance(parts, [payments.feature, ...features]);
  return {
    ...instance,
    async stop() {
      await instance.stop();
      mail.close();
      await database.close();
    },
  };
}

/** For a command that makes one change and ends. Running instances hear of it as of any other. */
export async function changeOnce<T>(environment: NodeJS.ProcessEnv, work: (tx: Tx) => Promise<T>): Promise<T> {
  const variables = readVariables(Variables, environment);
  const log = createLog('warn');
  const service = await openService(variables, { database: await connect(variables, log), log });
  try {
    return await service.app.transaction(work);
  } finally {
    await service.stop();
  }
}
