import type { Booking } from '@river-ferry/contract/bookings';
import { wallClock } from '@river-ferry/domain/time';
import { router } from 'expo-router';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';
import { Banner, Button, Card, EmptyState, Screen } from '../../ui/index.ts';
import { RefundNotice, usePaymentPolling } from '../payment/index.ts';
import { TripNotice, TripSummary } from '../ticket/index.ts';
import { isBeingPaid } from './own-holds.ts';
import { useTexts } from './texts.ts';
import { useCheckout } from './use-checkout.ts';

/** A booking that ended unpaid. Its payment link still works, so money may yet come, and go back. */
export function HoldEnded({ booking, refresh }: { booking: Booking; refresh: () => Promise<void> }): ReactElement {
  const t = useTexts();
  const checkout = useCheckout();
  const { trip, refunds } = booking;
  const hasFailed = booking.status === 'failed';
  const mayStillBePaid = isBeingPaid(booking);
  usePaymentPolling(mayStillBePaid, refresh);

  function bookAgain(): void {
    const isInDraft = checkout.getSnapshot().context.sent?.bookingId === booking.id && trip.status !== 'cancelled';
    const params = { from: trip.from.pierId, to: trip.to.pierId, date: wallClock(trip.from.departAt).date };
    if (booking.exchange) router.dismissTo(`/booking/${booking.exchange.bookingId}`);
    else if (booking.kind === 'shared') router.dismissTo('/shared');
    else router.dismissTo(isInDraft ? '/checkout/seats' : { pathname: '/search', params });
  }

  return (
    <Screen
      title={t('paymentTitle')}
      footer={<Button label={t(booking.exchange ? 'backToOld' : 'bookAgain')} onPress={bookAgain} />}
    >
      {trip.status === 'cancelled' && <TripNotice trip={trip} />}
      <EmptyState
        icon={TimerOff}
        tone="warn"
        title={t(booking.exchange ? 'notChanged' : hasFailed ? 'failed' : 'expired')}
        message={t(hasFailed ? 'failedMessage' : 'expiredMessage')}
      />
      {refunds.map((refund) => (
        <RefundNotice key={refund.id} refund={refund} />
      ))}
      {mayStillBePaid && (
        <Banner title={t('latePayment')} message={t(hasFailed ? 'latePaymentFailed' : 'latePaymentExpired')} />
      )}
      <Card>
        <TripSummary trip={trip} />
      </Card>
    </Screen>
  );
}
