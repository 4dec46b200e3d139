import { pino } from 'pino';
import { onTestFinished } from 'vitest';
import { createSmtpMailer } from '../../providers/mail/smtp.ts';
import { createSmsRu } from '../../providers/sms/sms-ru.ts';
import type { World } from '../index.ts';
import { type SmsRuSimulator, startSmsRu } from './sms-ru.ts';
import { type SmtpSimulator, startSmtp } from './smtp.ts';
import type { YooKassaSimulator } from './yookassa.ts';
import { createWorldOnYooKassa } from './yookassa-world.ts';

interface GatewaysWorld {
  world: World;
  shop: YooKassaSimulator;
  smtp: SmtpSimulator;
  smsGateway: SmsRuSimulator;
}

/** A world whose payments, letters and SMS all go through the real adapters to simulators. */
export async function createWorldOnGateways(paymentTimeout?: number): Promise<GatewaysWorld> {
  const [smtp, smsGateway] = [await startSmtp(), await startSmsRu()];
  const mail = createSmtpMailer({ url: smtp.url, from: 'River Ferry <tickets@ferry.example>' });
  const sms = createSmsRu(smsGateway, pino({ level: 'silent' }));
  onTestFinished(async () => {
    mail.close();
    await Promise.all([smtp.close(), smsGateway.close()]);
  });
  const { world, shop } = await createWorldOnYooKassa({ timeout: paymentTimeout }, { mail, sms });
  world.app.log.level = 'silent';
  return { world, shop, smtp, smsGateway };
}
