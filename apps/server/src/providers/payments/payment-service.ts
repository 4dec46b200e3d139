import type { Language } from '@river-ferry/domain/language';
import type { Kopecks } from '@river-ferry/domain/money';
import type { PaymentMethod, PaymentStatus } from '@river-ferry/domain/payments';
import type { Instant } from '@river-ferry/domain/time';

/** The VAT code for a seller who charges none. */
export const NO_VAT = 1;

/** What the fiscal receipt says. It names no traveller. */
export interface Receipt {
  email: string;
  vatCode: number;
  items: { description: string; amount: Kopecks }[];
}

/** A fiscal receipt is registered apart from its money, and can fail alone. */
export type ReceiptState = 'none' | 'pending' | 'registered' | 'failed';

export interface NewPayment {
  /** Our id. It is also the idempotency key, and the provider echoes it. */
  paymentId: string;
  method: PaymentMethod;
  amount: Kopecks;
  description: string;
  returnUrl: string;
  /** Of the provider's form. Left out, the provider chooses. */
  language?: Language;
  /** When we first asked, which tells the adapter whether the provider still remembers the key. */
  createdAt: Instant;
  receipt: Receipt;
}

export interface ProviderPayment {
  providerId: string;
  /** Null for a payment that we didn't create. */
  paymentId: string | null;
  status: PaymentStatus;
  amount: Kopecks;
  currency: string;
  payUrl: string | null;
  failure: string | null;
  receipt: ReceiptState;
}

export interface NewRefund {
  refundId: string;
  /** A retry after a refusal takes a new one; a retry after an unknown outcome, the same. */
  idempotencyKey: string;
  providerPaymentId: string;
  amount: Kopecks;
  /** The whole payment. */
  paid: Kopecks;
  /** Null when the whole payment goes back. */
  receipt: Receipt | null;
}

export interface ProviderRefund {
  providerId: string;
  status: PaymentStatus;
  amount: Kopecks;
  failure: string | null;
  /** It was cancelled for a passing reason, and should be sent again under a new key. */
  isWorthRetrying: boolean;
  receipt: ReceiptState;
}

/** All that was created in a period, in any status. */
export interface ProviderBooks {
  payments: ProviderPayment[];
  refunds: ProviderRefund[];
}

/** A callback says only where to look. Nothing else in it is believed. */
export interface Hint {
  about: 'payment' | 'refund';
  providerId: string;
}

export interface PaymentService {
  createPayment(payment: NewPayment): Promise<ProviderPayment>;
  getStatus(providerId: string): Promise<ProviderPayment>;
  /** Rejects with `ProviderRefused` only when it is certain that this refund has not been made. */
  refund(refund: NewRefund): Promise<ProviderRefund>;
  getRefund(providerId: string): Promise<ProviderRefund>;
  readBooks(from: Instant, until: Instant): Promise<ProviderBooks>;
  onCallback(listener: (hint: Hint) => Promise<void>): void;
}
