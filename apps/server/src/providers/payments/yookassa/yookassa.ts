import type { Language } from '@river-ferry/domain/language';
import { sumOf } from '@river-ferry/domain/money';
import { MIN_ONLINE_SUM, roundRefund } from '@river-ferry/domain/payments';
import { HOUR, isoUtc } from '@river-ferry/domain/time';
import type { z } from 'zod';
import type { Feature } from '../../../infra/feature.ts';
import type { Services } from '../../../infra/services.ts';
import { ProviderRefused } from '../../providers.ts';
import type { Hint, PaymentService, ProviderPayment } from '../payment-service.ts';
import { callbackRoute } from './callbacks.ts';
import { createYooKassaHttp, type Shop, ShopRefused } from './http.ts';
import {
  type FiscalSettings,
  fiscalReceipt,
  readPayment,
  readRefund,
  roubles,
  shortened,
  YooPayment,
  YooRefund,
} from './messages.ts';

export const YOOKASSA_URL = 'https://api.yookassa.ru/v3';

export interface YooKassaSettings extends Shop, FiscalSettings {
  /** `qr` gives a link that a bank app's scanner reads, but not every shop is allowed it. */
  sbpConfirmation: 'redirect' | 'qr';
  /** Address ranges that may call back. */
  callbackSenders: readonly string[];
}

export interface YooKassa extends PaymentService {
  /** The route for YooKassa's callbacks. */
  feature: Feature;
}

/** A key is remembered for 24 hours; after that the same request counts as a new one. */
const KEY_LIFE = 23 * HOUR;
const LOCALES: Record<Language, string> = { en: 'en_US', ru: 'ru_RU' };

/** A refusal of the shop, or of the look-up, says nothing of an earlier attempt whose answer was lost. */
function unknownOutcome(cause: unknown): never {
  throw new Error(`The refund's outcome is unknown: ${cause instanceof Error ? cause.message : cause}`, { cause });
}

export function createYooKassa(
  settings: YooKassaSettings,
  parts: Pick<Services, 'clock' | 'timers' | 'random' | 'log'>,
): YooKassa {
  const http = createYooKassaHttp(settings, parts);
  const isTestShop = settings.secretKey.startsWith('test_');
  let listener: ((hint: Hint) => Promise<void>) | undefined;

  function checked(payment: z.infer<typeof YooPayment>): ProviderPayment {
    if (payment.test !== isTestShop) throw new Error(`Payment ${payment.id} mixes test money with real`);
    return readPayment(payment);
  }

  return {
    async createPayment({ paymentId, method, amount, description, returnUrl, language, receipt, createdAt }) {
      // No answer ever brought a link, so nobody can have paid, and giving up loses nothing.
      if (parts.clock.now() - createdAt > KEY_LIFE) throw new ProviderRefused('never_answered');
      const body = {
        amount: roubles(amount),
        capture: true,
        payment_method_data: { type: method === 'sbp' ? 'sbp' : 'bank_card' },
        confirmation: {
          type: method === 'sbp' ? settings.sbpConfirmation : 'redirect',
          return_url: returnUrl,
          locale: language && LOCALES[language],
        },
        description: shortened(description),
        metadata: { paymentId },
        receipt: fiscalReceipt(receipt, settings),
      };
      return checked(await http.post('/payments', paymentId, body, YooPayment));
    },

    getStatus: async (providerId) => checked(await http.get(`/payments/${encodeURIComponent(providerId)}`, YooPayment)),

    async refund({ refundId, idempotencyKey, providerPaymentId, amount, paid, receipt }) {
      // A key protects for a day only, and not at all once staff have retried. Looking first protects always.
      const description = `Возврат ${refundId}`;
      const earlier = await http.list('/refunds', { payment_id: providerPaymentId }, YooRefund).catch(unknownOutcome);
      const standing = earlier.filter(({ status }) => status !== 'canceled');
      const made = standing.find((refund) => refund.description === description);
      if (made) return readRefund(made);
      const left = paid - sumOf(standing, (refund) => refund.amount.value);
      if (amount <= left && (amount < MIN_ONLINE_SUM || roundRefund(amount, left) !== amount))
        throw new ProviderRefused('under_minimum');
      const body = {
        payment_id: providerPaymentId,
        amount: roubles(amount),
        description,
        receipt: receipt ? fiscalReceipt(receipt, settings) : undefined,
      };
      return http
        .post('/refunds', idempotencyKey, body, YooRefund)
        .then(readRefund, (error: unknown) =>
          error instanceof ShopRefused ? unknownOutcome(error) : Promise.reject(error),
        );
    },

    getRefund: async (providerId) =>
      readRefund(await http.get(`/refunds/${encodeURIComponent(providerId)}`, YooRefund)),

    async readBooks(from, until) {
      const period = { 'created_at.gte': isoUtc(from), 'created_at.lt': isoUtc(until) };
      return {
        payments: (await http.list('/payments', period, YooPayment)).map(readPayment),
        refunds: (await http.list('/refunds', period, YooRefund)).map(readRefund),
      };
    },

    onCallback(next) {
      listener = next;
    },

    feature: callbackRoute(settings.callbackSenders, async (hint) => listener?.(hint)),
  };
}
