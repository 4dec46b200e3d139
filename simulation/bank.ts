import { sumOf } from '@river-ferry/domain/money';
import { SECOND } from '@river-ferry/domain/time';
import type {
  Hint,
  NewPayment,
  NewRefund,
  PaymentService,
  ProviderBooks,
  ProviderPayment,
  ProviderRefund,
} from '../apps/server/src/providers/payments/payment-service.ts';
import { ProviderRefused } from '../apps/server/src/providers/providers.ts';
import type { Dice } from './dice.ts';
import type { Stage } from './stage.ts';

type Refund = ProviderRefund & { providerPaymentId: string };

/**
 * A payment provider whose books are sound and whose manners are not. It is slow, fails before or after it has acted,
 * answers with stale news, and loses, doubles and delays its callbacks. Its books are apart from our database.
 */
export class UnrulyBank implements PaymentService {
  readonly #stage: Stage;
  readonly #dice: Dice;
  /** By idempotency key. */
  readonly #payments = new Map<string, ProviderPayment>();
  readonly #refunds = new Map<string, Refund>();
  #listener: ((hint: Hint) => Promise<void>) | undefined;

  constructor(stage: Stage) {
    this.#stage = stage;
    this.#dice = stage.dice('bank');
  }

  createPayment({ paymentId, amount }: NewPayment): Promise<ProviderPayment> {
    return this.#call(() => {
      const providerId = `payment-${this.#payments.size}`;
      const blank = { status: 'pending', currency: 'RUB', failure: null, receipt: 'none' } as const;
      const fresh = { ...blank, providerId, paymentId, amount, payUrl: `http://localhost/${providerId}` };
      if (!this.#payments.has(paymentId)) this.#payments.set(paymentId, fresh);
      return this.#payments.get(paymentId);
    });
  }

  getStatus(providerId: string): Promise<ProviderPayment> {
    return this.#call(() => withId(this.#payments, providerId));
  }

  refund(request: NewRefund): Promise<ProviderRefund> {
    return this.#call(() => this.#refunds.get(request.idempotencyKey) ?? this.#startRefund(request));
  }

  getRefund(providerId: string): Promise<ProviderRefund> {
    return this.#call(() => withId(this.#refunds, providerId));
  }

  async readBooks(): Promise<ProviderBooks> {
    return structuredClone({ payments: [...this.#payments.values()], refunds: [...this.#refunds.values()] });
  }

  onCallback(listener: (hint: Hint) => Promise<void>): void {
    this.#listener = listener;
  }

  /** The payer's side of a link. */
  decide(paymentId: string, status: 'succeeded' | 'cancelled'): void {
    const payment = this.#payments.get(paymentId);
    if (payment?.status !== 'pending') return;
    Object.assign(payment, { status, failure: status === 'cancelled' ? 'general_decline' : null });
    this.#stage.note(`bank: payment ${paymentId} ${status}`);
    this.#callBack({ about: 'payment', providerId: payment.providerId });
  }

  expireLinks(): void {
    for (const paymentId of this.#payments.keys()) this.decide(paymentId, 'cancelled');
  }

  #startRefund({ idempotencyKey, providerPaymentId, amount }: NewRefund): Refund {
    const payment = withId(this.#payments, providerPaymentId);
    const earlier = [...this.#refunds.values()].filter(
      (refund) => refund.providerPaymentId === providerPaymentId && refund.status !== 'cancelled',
    );
    if (payment?.status !== 'succeeded' || amount > payment.amount - sumOf(earlier, (refund) => refund.amount)) {
      this.#stage.violate('money', `${providerPaymentId} was asked to give back more than it took`);
      throw new ProviderRefused('exceeds_payment');
    }
    const providerId = `refund-${this.#refunds.size}`;
    const blank = { status: 'pending', failure: null, isWorthRetrying: false, receipt: 'none' } as const;
    const refund: Refund = { ...blank, providerId, providerPaymentId, amount };
    this.#refunds.set(idempotencyKey, refund);

    const finish = (): void => {
      const failure = { status: 'cancelled', failure: 'general_decline', isWorthRetrying: this.#dice.chance(0.7) };
      Object.assign(refund, this.#happens('refund declined', 0.15) ? failure : { status: 'succeeded' });
      this.#stage.note(`bank: ${providerId} ${refund.status}`);
      this.#callBack({ about: 'refund', providerId });
    };
    if (this.#happens('refund slow', 0.3)) this.#stage.after(this.#dice.between(SECOND, 30 * SECOND), finish);
    else finish();
    return refund;
  }

  #happens(fault: string, probability: number): boolean {
    const happens = this.#stage.isStormy && this.#dice.chance(probability);
    if (happens) this.#stage.count(`fault: bank ${fault}`);
    return happens;
  }

  async #call<Answer>(work: () => Answer | undefined): Promise<Answer> {
    if (this.#happens('call delayed', 0.15)) await this.#stage.wait(this.#dice.between(100, 8 * SECOND));
    if (this.#happens('call lost', 0.1)) throw new Error('The provider did not answer');
    const answer = structuredClone(work());
    if (this.#happens('answer delayed', 0.15)) await this.#stage.wait(this.#dice.between(100, 8 * SECOND));
    if (this.#happens('answer lost', 0.15)) throw new Error('The provider did not answer');
    if (answer === undefined) throw new ProviderRefused('not_found');
    return answer;
  }

  /** One that our side fails to handle is never sent again. */
  #callBack(hint: Hint): void {
    if (this.#happens('callback lost', 0.3)) return;
    const soon = this.#dice.between(0, 2 * SECOND);
    const delays = this.#happens('callback doubled', 0.4) ? [soon, this.#dice.pick([soon, soon, 20 * SECOND])] : [soon];
    for (const delay of delays) this.#stage.after(delay, () => void this.#listener?.(hint).catch(() => undefined));
  }
}

function withId<Row extends { providerId: string }>(rows: Map<string, Row>, providerId: string): Row | undefined {
  return [...rows.values()].find((row) => row.providerId === providerId);
}
