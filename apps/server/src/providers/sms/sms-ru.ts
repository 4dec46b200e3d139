import ipaddr from 'ipaddr.js';
import type { Logger } from 'pino';
import { z } from 'zod';
import { ProviderRefused } from '../providers.ts';
import type { Sms, SmsSender } from './sms-sender.ts';

export interface SmsRuSettings {
  baseUrl: string;
  apiId: string;
  /** An approved sender name. */
  from?: string;
  timeout?: number;
}

export const SMS_RU_URL = 'https://sms.ru';

const ACCEPTED = 100;
const PASSING_FAULTS = [220, 500];
/** Too many messages to this number, or from this address, for now. */
const TRY_LATER = [230, 231, 232, 233, 501, 502, 503, 504, 505, 506];
/** A bad login, no money, the account's cap or an unapproved sender: nobody gets a message until someone acts. */
const ACCOUNT_FAULTS = [200, 201, 204, 206, 221, 300, 301, 302];

const Status = z.object({ status_code: z.number() });
const Reply = Status.extend({ sms: z.record(z.string(), Status).optional() });
const NeverSent = z.object({
  cause: z.object({
    code: z.enum(['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'ENETUNREACH', 'EHOSTUNREACH', 'UND_ERR_CONNECT_TIMEOUT']),
  }),
});

export function createSmsRu({ baseUrl, apiId, from, timeout = 10_000 }: SmsRuSettings, log: Logger): SmsSender {
  /** Gives the status for the number, or null when the outcome is unknown. */
  async function post({ phone, text, lifeMinutes, address }: Sms): Promise<number | null> {
    const to = phone.replace('+', '');
    const body = new URLSearchParams({ api_id: apiId, to, msg: text, json: '1' });
    if (from) body.set('from', from);
    if (lifeMinutes) body.set('ttl', String(lifeMinutes));
    // A private address is refused with 507.
    const visitor = address && ipaddr.isValid(address) ? ipaddr.process(address) : null;
    if (visitor?.range() === 'unicast') body.set('ip', visitor.toString());
    try {
      const response = await fetch(`${baseUrl}/sms/send`, {
        method: 'POST',
        body,
        signal: AbortSignal.timeout(timeout),
      });
      const reply = Reply.parse(await response.json());
      // The top level says only that the request was understood.
      return reply.status_code === ACCEPTED ? Status.parse(reply.sms?.[to]).status_code : reply.status_code;
    } catch (error) {
      if (NeverSent.safeParse(error).success) throw new Error('SMS.ru could not be reached');
      return null;
    }
  }

  return {
    async send(sms) {
      let status = await post(sms);
      if (status !== null && PASSING_FAULTS.includes(status)) status = await post(sms);
      if (status === null) return log.warn('SMS.ru gave no usable answer; the message may have gone out');
      if (status === ACCEPTED) return;
      if (ACCOUNT_FAULTS.includes(status)) log.error({ status }, 'The SMS.ru account needs attention');
      const message = `SMS.ru answered ${status}`;
      const mayPass = [...PASSING_FAULTS, ...TRY_LATER, ...ACCOUNT_FAULTS].includes(status);
      throw mayPass ? new Error(message) : new ProviderRefused(message);
    },
  };
}
