import type { Kopecks } from '@river-ferry/domain/money';
import type { PaymentMethod, PaymentStatus } from '@river-ferry/domain/payments';

/** The VAT code for a seller who charges none. */
export const NO_VAT = 1;

/** What the fiscal receipt says. It names no traveller. */
export interface Receipt {
  email: string;
  vatCode: number;
  items: { description: string; amount: Kopecks }[];
}

export interface NewPayment {
  /** Our id. It is also the idempotency key, and the provider echoes it. */
  paymentId: string;
  method: PaymentMethod;
  amount: Kopecks;
  description: string;
  returnUrl: string;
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
}

export interface NewRefund {
  /** A retry after a refusal takes a new one; a retry after an unknown outcome, the same. */
  idempotencyKey: string;
  providerPaymentId: string;
  amount: Kopecks;
  /** Null when the whole payment goes back. */
  receipt: Receipt | null;
}

export interface ProviderRefund {
  providerId: string;
  status: PaymentStatus;
  failure: string | null;
}

/** A callback says only where to look. Nothing else in it is believed. */
export interface Hint {
  about: 'payment' | 'refund';
  providerId: string;
}

export interface PaymentService {
  createPayment(payment: NewPayment): Promise<ProviderPayment>;
  getStatus(providerId: string): Promise<ProviderPayment>;
  refund(refund: NewRefund): Promise<ProviderRefund>;
  getRefund(providerId: string): Promise<ProviderRefund>;
  onCallback(listener: (hint: Hint) => Promise<void>): void;
}
