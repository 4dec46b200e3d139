import type { App, Feature } from '../../infra/feature.ts';
import { handleJob } from '../../infra/jobs/queue.ts';
import type { Hint } from '../../providers/payments/payment-service.ts';
import { watchPaymentJob } from './attempts.ts';
import { receiptWatcher } from './fiscal-receipts.ts';
import type { Payable } from './payable.ts';
import { advanceRefund, sendRefundJob } from './refunds.ts';
import { RETURN_PATH, sendReturnPage } from './return-page.ts';
import { findPayment, settle } from './settle.ts';
import type { PaymentRow } from './tables.ts';
import { watchPayment, watchRefund } from './watch.ts';

export { NO_VAT } from '../../providers/payments/payment-service.ts';
export { handlePayment } from './attempts.ts';
export { writeLedger } from './ledger.ts';
export type { Bill, Payable } from './payable.ts';
export { refundConfirmedJob, retryRefund, settleRefundOutside, startRefund } from './refunds.ts';
export { isOverdue, paymentTurnedBackJob, type TurnedBack } from './settle.ts';
export { paymentView, refundView } from './views.ts';
export { settleStuckPayment } from './watch.ts';

export function paymentsFeature(payables: readonly Payable[]): Feature {
  function payableOf(payment: PaymentRow): Payable {
    const payable = payables.find(({ purpose }) => purpose === payment.purpose);
    if (!payable) throw new Error(`Nothing takes payments for "${payment.purpose}"`);
    return payable;
  }

  async function followHint(app: App, { about, providerId }: Hint): Promise<void> {
    if (about === 'refund') return void (await advanceRefund(app, { providerId }));
    const remote = await app.providers.payments.getStatus(providerId);
    // Found by our own id, since a callback can beat the reply that tells us the provider's.
    const { paymentId: id } = remote;
    const [payment] = id === null ? [] : await app.read((scope) => findPayment(scope, { id }));
    if (payment && (payment.providerId ?? providerId) === providerId)
      await settle(app, payableOf(payment), payment, remote);
  }

  return {
    jobs: [
      receiptWatcher,
      handleJob(watchPaymentJob, async (app, { paymentId }) => {
        const [payment] = await app.read((scope) => findPayment(scope, { id: paymentId }));
        return payment?.status === 'pending' ? watchPayment(app, payableOf(payment), payment) : undefined;
      }),
      handleJob(sendRefundJob, (app, { refundId }, job) => watchRefund(app, refundId, job)),
    ],
    mount(server, app) {
      app.providers.payments.onCallback((hint) => followHint(app, hint));
      server.get(RETURN_PATH, sendReturnPage);
    },
  };
}
