import type { Kopecks } from '@river-ferry/domain/money';
import type { PaymentStatus } from '@river-ferry/domain/payments';
import { z } from 'zod';
import { withAsciiDomain } from '../../mail/address.ts';
import type { ProviderPayment, ProviderRefund, Receipt, ReceiptState } from '../payment-service.ts';

export const PAYMENT_MODES = ['full_payment', 'full_prepayment'] as const;

export interface FiscalSettings {
  /** Which one a ticket is, the seller's accountant decides. */
  paymentMode: (typeof PAYMENT_MODES)[number];
  /** Only some third-party cash registers need it. */
  taxSystemCode?: number;
}

const MAX_DESCRIPTION = 128;

export function roubles(amount: Kopecks): { value: string; currency: 'RUB' } {
  return { value: `${Math.trunc(amount / 100)}.${String(amount % 100).padStart(2, '0')}`, currency: 'RUB' };
}

export function shortened(description: string): string {
  return [...description].slice(0, MAX_DESCRIPTION).join('');
}

export function fiscalReceipt(
  { email, vatCode, items }: Receipt,
  { paymentMode, taxSystemCode }: FiscalSettings,
): object {
  return {
    customer: { email: withAsciiDomain(email) },
    tax_system_code: taxSystemCode,
    items: items.map(({ description, amount }) => ({
      description: shortened(description),
      quantity: 1,
      amount: roubles(amount),
      vat_code: vatCode,
      measure: 'piece',
      payment_subject: 'service',
      payment_mode: paymentMode,
    })),
  };
}

const Amount = z.object({
  value: z
    .string()
    .regex(/^\d+(\.\d{1,2})?$/)
    .transform((value) => Math.round(Number(value) * 100)),
  currency: z.string(),
});

const common = {
  id: z.string(),
  amount: Amount,
  // `waiting_for_capture` is for two-stage payments, which we never ask for.
  status: z.enum(['pending', 'waiting_for_capture', 'succeeded', 'canceled']),
  cancellation_details: z.object({ reason: z.string() }).optional(),
  receipt_registration: z.enum(['pending', 'succeeded', 'canceled']).optional(),
};

export const YooPayment = z.object({
  ...common,
  test: z.boolean(),
  confirmation: z
    .object({ confirmation_url: z.string().optional(), confirmation_data: z.string().optional() })
    .optional(),
  metadata: z.record(z.string(), z.unknown()).optional(),
});

export const YooRefund = z.object({ ...common, description: z.string().optional() });

export const YooCallback = z.object({ event: z.string(), object: z.object({ id: z.string().regex(/^[\w-]{1,64}$/) }) });

const STATUSES: Record<z.infer<typeof common.status>, PaymentStatus> = {
  pending: 'pending',
  waiting_for_capture: 'pending',
  succeeded: 'succeeded',
  canceled: 'cancelled',
};

const RECEIPTS: Record<string, ReceiptState> = { pending: 'pending', succeeded: 'registered', canceled: 'failed' };

function readCommon(object: z.infer<z.ZodObject<typeof common>>): Omit<ProviderRefund, 'isWorthRetrying'> {
  return {
    providerId: object.id,
    status: STATUSES[object.status],
    amount: object.amount.value,
    failure: object.cancellation_details?.reason ?? null,
    receipt: RECEIPTS[object.receipt_registration ?? ''] ?? 'none',
  };
}

export function readPayment(payment: z.infer<typeof YooPayment>): ProviderPayment {
  return {
    ...readCommon(payment),
    paymentId: z.guid().safeParse(payment.metadata?.paymentId).data ?? null,
    currency: payment.amount.currency,
    payUrl: payment.confirmation?.confirmation_url ?? payment.confirmation?.confirmation_data ?? null,
  };
}

export function readRefund(refund: z.infer<typeof YooRefund>): ProviderRefund {
  return { ...readCommon(refund), isWorthRetrying: refund.cancellation_details?.reason === 'rejected_by_timeout' };
}
