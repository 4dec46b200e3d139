import { type Booking, readHoldEnd } from '@river-ferry/contract/bookings';
import { wallClock } from '@river-ferry/domain/time';
import { router, useIsFocused } from 'expo-router';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { type ReactElement, useEffect } from 'react';
import { AppState } from 'react-native';
import { bookingsResource, useApi, useIsOnline, useSaveRow } from '../../data/index.ts';
import { Banner, Button, Card, EmptyState, Screen } from '../../ui/index.ts';
import { RefundNotice, usePaymentPolling } from '../payment/index.ts';
import { TripNotice, TripSummary } from '../ticket/index.ts';
import { useHoldTexts } from './hold-texts.ts';
import { isBeingPaid } from './own-holds.ts';
import { useTexts } from './texts.ts';
import { useCheckout } from './use-checkout.ts';

/** Takes the ended hold off Home and Trips, on every device. If that fails, it stays there to be opened again. */
function useMarkAsRead({ id, status, isEndRead }: Booking): void {
  const [api, save, isOnline, isFocused] = [useApi(), useSaveRow(bookingsResource), useIsOnline(), useIsFocused()];
  const isDue = !isEndRead && status !== 'held' && isOnline && isFocused && AppState.currentState === 'active';
  useEffect(() => {
    if (isDue) api(readHoldEnd, { params: { id } }).then(save, () => {});
  }, [api, save, id, isDue]);
}

/** A booking that ended unpaid. Its payment link still works, so money may yet come, and go back. */
export function HoldEnded({ booking, refresh }: { booking: Booking; refresh: () => Promise<void> }): ReactElement {
  const t = useTexts();
  const why = useHoldTexts();
  useMarkAsRead(booking);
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
        message={hasFailed ? why(booking.endCause ?? 'released') : t('expiredMessage')}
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
