import { sumOf } from '@river-ferry/domain/money';
import { z } from 'zod';

// What YooKassa documents of its requests, written apart from the adapter so that the two can disagree.

const Amount = z.strictObject({ value: z.string().regex(/^\d+\.\d\d$/), currency: z.literal('RUB') });
type Amount = { value: string };

const Receipt = z.strictObject({
  customer: z.object({
    email: z
      .string()
      .max(254)
      .regex(/@[a-z\d.-]+$/i),
  }),
  tax_system_code: z.int().min(1).max(6).optional(),
  items: z
    .array(
      z.strictObject({
        description: z.string().min(1).max(128),
        quantity: z.number(),
        amount: Amount,
        vat_code: z.int().min(1).max(12),
        measure: z.literal('piece'),
        payment_subject: z.string(),
        payment_mode: z.enum(['full_prepayment', 'full_payment']),
      }),
    )
    .min(1)
    .max(80),
});

export const PaymentBody = z.strictObject({
  amount: Amount.refine((amount) => kopecksOf(amount) >= 100 && kopecksOf(amount) <= 70_000_000),
  // The real default only holds the money, which would be our mistake.
  capture: z.literal(true),
  payment_method_data: z.object({ type: z.enum(['sbp', 'bank_card']) }),
  confirmation: z.object({
    type: z.enum(['redirect', 'qr']),
    return_url: z.url().max(2048),
    locale: z.enum(['ru_RU', 'en_US']).optional(),
  }),
  description: z.string().max(128),
  metadata: z.record(z.string().max(32), z.string().max(512)),
  receipt: Receipt,
});

export const RefundBody = z.strictObject({
  payment_id: z.string(),
  amount: Amount,
  description: z.string().max(250).optional(),
  receipt: Receipt.optional(),
});

export function kopecksOf({ value }: Amount): number {
  return Number(value.replace('.', ''));
}

export function receiptAddsUp(receipt: z.infer<typeof Receipt> | undefined, amount: Amount): boolean {
  return sumOf(receipt?.items ?? [], (item) => kopecksOf(item.amount) * item.quantity) === kopecksOf(amount);
}

/** The parameter that is wrong, if any. */
export function problemWithRefund(
  body: z.infer<typeof RefundBody>,
  paid: number,
  earlier: { amount: Amount }[],
): string | null {
  const amount = kopecksOf(body.amount);
  const left = paid - sumOf(earlier, (refund) => kopecksOf(refund.amount)) - amount;
  if (amount < 100 || (left !== 0 && left < 100)) return 'amount';
  if (amount === paid) return body.receipt ? 'receipt' : null;
  return receiptAddsUp(body.receipt, body.amount) ? null : 'receipt';
}
