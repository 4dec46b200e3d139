import { zodResolver } from '@hookform/resolvers/zod';
import type { payBooking } from '@river-ferry/contract/bookings';
import { Email } from '@river-ferry/contract/fields';
import type { Payment } from '@river-ferry/contract/payments';
import { isRefusal } from '@river-ferry/contract/refusal';
import type { payOrder } from '@river-ferry/contract/taxi';
import type { Kopecks } from '@river-ferry/domain/money';
import { MAX_PAYMENT, methodsFor, PAYMENT_METHODS, type PaymentMethod } from '@river-ferry/domain/payments';
import { useMachine } from '@xstate/react';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { z } from 'zod';
import { useAccount, useIsOnline, useSession } from '../../data/index.ts';
import {
  Banner,
  Button,
  FailureBanner,
  Hindrance,
  ListGroup,
  RadioRow,
  Screen,
  submitter,
  Text,
} from '../../ui/index.ts';
import { EmailField } from '../profile/index.ts';
import { paymentMachine } from './payment-machine.ts';
import { openPayment, PendingPayment } from './pending-payment.tsx';
import { useComeBackHere } from './resume-payment.tsx';
import { useTexts } from './texts.ts';
import { usePaymentPolling } from './use-polling.ts';

const ICONS = { sbp: Landmark, card: CreditCard };
const WORDED_FAILURES = [
  'insufficient_funds',
  'card_expired',
  'payment_method_limit_exceeded',
  'expired_on_confirmation',
] as const;
const ReceiptForm = z.object({ email: Email });

export interface PaymentScreenProps {
  /** This screen's own address, to come back to if the app is killed in the bank app. */
  path: string;
  amount: Kopecks;
  /** The bill's attempts, oldest first. */
  payments: readonly Payment[];
  /** The bill's own payment route, and its id there. */
  route: typeof payBooking | typeof payOrder;
  id: string;
  /** Fetches the bill again. */
  refresh(): Promise<unknown>;
  /** Above everything, such as a countdown. */
  notice?: ReactNode;
  /** What is being paid for. */
  children?: ReactNode;
}

/** Takes the money for any bill. Render it while the bill is open, and something else once it is paid or has lapsed. */
export function PaymentScreen(props: PaymentScreenProps): ReactElement {
  const { path, route, id, amount, payments, refresh, notice, children } = props;
  const t = useTexts();
  const { commands } = useAccount();
  const isOnline = useIsOnline();
  const { user, saveProfile } = useSession();
  // A saved address that no letter can reach is asked for again. It may look right, so its error shows at once.
  const savedEmail = Email.safeParse(user?.email).data;
  const isUnreachable = Boolean(user?.email) && !savedEmail;
  const form = useForm({
    defaultValues: { email: user?.email ?? '' },
    resolver: zodResolver(ReceiptForm),
    mode: isUnreachable ? 'onChange' : 'onSubmit',
  });
  useEffect(() => void (isUnreachable && form.trigger()), [isUnreachable, form]);
  const typedEmail = useRef<string | null>(null);
  const opensCardForm = useRef(false);

  async function start(method: PaymentMethod): Promise<Payment> {
    try {
      if (typedEmail.current) await saveProfile({ email: typedEmail.current });
      const earlier = await commands.takeUp(route, { id });
      const payment =
        earlier?.status === 'pending' && earlier.method === method
          ? earlier
          : await commands.send(
              route,
              { params: { id }, body: { method, returnTo: Platform.OS === 'web' ? 'web' : 'phone' } },
              { what: t('opening') },
            );
      // The bank app is next, and ours may be killed behind it: save the attempt with the bill now.
      void refresh();
      return payment;
    } catch (error) {
      // "Already paid" and "the hold has ended" are news about the bill.
      if (isRefusal(error)) void refresh();
      throw error;
    }
  }

  const [state, send] = useMachine(paymentMachine, { input: { payments, start } });
  const { method, attempt, error } = state.context;
  const awaited = state.matches('waiting') ? attempt : null;
  useEffect(() => send({ type: 'seen', payments }), [send, payments]);
  usePaymentPolling(awaited !== null || payments.some(({ status }) => status === 'pending'), refresh);
  useComeBackHere(path, !state.matches('choosing'));
  useEffect(() => {
    if (!opensCardForm.current || !awaited?.payUrl) return;
    opensCardForm.current = false;
    if (awaited.status === 'pending') openPayment(awaited);
  }, [awaited]);

  function pay(email: string | null): void {
    typedEmail.current = email;
    opensCardForm.current = method === 'card';
    send({ type: 'pay' });
  }

  if (awaited) {
    const footer = (
      <>
        <Button
          label={t(awaited.method === 'sbp' ? 'openBank' : 'openCard')}
          icon={ICONS[awaited.method]}
          disabled={awaited.payUrl === null}
          onPress={() => openPayment(awaited)}
        />
        <Button label={t('otherWay')} variant="plain" compact onPress={() => send({ type: 'payAnotherWay' })} />
      </>
    );
    return (
      <Screen key="waiting" title={t('title')} footer={footer}>
        {notice}
        <PendingPayment payment={awaited} />
        {children}
      </Screen>
    );
  }

  const methods = methodsFor(amount);
  const submit = savedEmail ? () => pay(null) : submitter(form, ({ email }) => pay(email));
  const failure = WORDED_FAILURES.find((reason) => reason === attempt?.failure) ?? 'declinedGeneral';
  const footer = (
    <>
      {isOnline && <FailureBanner error={error} />}
      {!isOnline && <Hindrance>{t('offline')}</Hindrance>}
      <Button label={t('pay', { amount })} disabled={!isOnline} busy={state.matches('starting')} onPress={submit} />
    </>
  );
  return (
    <Screen key="choosing" title={t('title')} footer={footer}>
      {notice}
      {attempt?.status === 'cancelled' && <Banner tone="bad" title={t('declined')} message={t(failure)} />}
      <ListGroup role="radiogroup" aria-label={t('method')}>
        {PAYMENT_METHODS.map((option) => (
          <RadioRow
            key={option}
            icon={ICONS[option]}
            title={t(option)}
            subtitle={methods.includes(option) ? t(`${option}Hint`) : t('upTo', { limit: MAX_PAYMENT[option] })}
            disabled={!methods.includes(option)}
            selected={option === method}
            onPress={() => send({ type: 'choose', method: option })}
          />
        ))}
      </ListGroup>
      {savedEmail ? (
        <Text variant="small" color="quiet">
          {t('receiptTo', { email: savedEmail })}
        </Text>
      ) : (
        <EmailField control={form.control} name="email" label={t('email')} />
      )}
      {children}
    </Screen>
  );
}
