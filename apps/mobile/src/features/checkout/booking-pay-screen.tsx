import { type Booking, payBooking, releaseHold } from '@river-ferry/contract/bookings';
import { HOLD_TIME, hasTickets } from '@river-ferry/domain/booking';
import { shownName } from '@river-ferry/domain/names';
import { MINUTE, SECOND } from '@river-ferry/domain/time';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement, useEffect, useState } from 'react';
import {
  bookingsResource,
  useCommand,
  useCountdown,
  useIsOnline,
  useNow,
  useRow,
  useSaveRow,
} from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import {
  Button,
  Card,
  ConfirmDialog,
  Divider,
  FailureBanner,
  Icon,
  LoadingState,
  Row,
  radius,
  Screen,
  showToast,
  space,
  Text,
  tones,
  useTheme,
} from '../../ui/index.ts';
import { PaymentScreen, PriceLines } from '../payment/index.ts';
import {
  BookingNotHere,
  ReturnRuleCard,
  SeatingNotice,
  TripNotice,
  TripSummary,
  useTicketWords,
} from '../ticket/index.ts';
import { ExchangeCost } from './exchange-cost.tsx';
import { HoldEnded } from './hold-ended.tsx';
import { isHeldAt } from './own-holds.ts';
import { useTexts } from './texts.ts';
import { EXCHANGE, PURCHASE, useCheckout } from './use-checkout.ts';

const RUNNING_OUT = 2 * MINUTE;

function Countdown({ heldUntil }: { heldUntil: string }): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const { colors } = useTheme();
  // The phone's idea of the server's clock lags by the time that a reply takes.
  const left = Math.min(HOLD_TIME, useCountdown(Date.parse(heldUntil)) * SECOND);
  const { ink, ground } = tones[left > RUNNING_OUT ? 'info' : 'warn'];
  return (
    <Row role="timer" style={{ padding: space.md, borderRadius: radius.control, backgroundColor: colors[ground] }}>
      <Icon icon={Timer} color={ink} size={20} />
      <Text variant="label" color={ink} style={{ flex: 1 }}>
        {t('heldFor')}
      </Text>
      <Text variant="heading" color={ink} tabular>
        {format.countdown(left)}
      </Text>
    </Row>
  );
}

function Bill({ booking: { trip, lines, total } }: { booking: Booking }): ReactElement {
  const t = useTexts();
  const words = useTicketWords();
  const priced = lines.map((line, index) => {
    const supplement = line.supplement > 0 && t('withSupplement', { amount: line.supplement });
    return {
      key: String(index),
      label: shownName(line) ?? t('passenger', { number: index + 1 }),
      detail: [`${words.fare(line.fareType)} · ${words.placeOf(line)}`, supplement].filter(Boolean).join('\n'),
      amount: line.fare,
    };
  });
  return (
    <Card>
      <TripSummary trip={trip} />
      <Divider />
      <PriceLines lines={priced} total={total} />
    </Card>
  );
}

function Release({ id }: { id: string }): ReactElement {
  const t = useTexts();
  const isOnline = useIsOnline();
  const [isAsking, setAsking] = useState(false);
  const reminder = { what: t('releasing'), done: t('releasedLate') };
  const release = useCommand(releaseHold, reminder, { onSuccess: useSaveRow(bookingsResource) });
  return (
    <>
      <Button label={t('release')} variant="plain" disabled={!isOnline} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          visible
          destructive
          title={t('releaseTitle')}
          message={t('releaseMessage')}
          confirmLabel={t('release')}
          cancelLabel={t('keepHold')}
          busy={release.isPending}
          onConfirm={() => release.mutate({ params: { id }, body: {} })}
          onCancel={() => {
            setAsking(false);
            release.reset();
          }}
        >
          <FailureBanner error={release.error} />
        </ConfirmDialog>
      )}
    </>
  );
}

/** Swaps the whole checkout for the ticket, so that going back from it leads home. */
function Paid({ booking: { id, exchange } }: { booking: Booking }): ReactElement {
  const t = useTexts();
  const isExchange = exchange !== null;
  const checkout = useCheckout(isExchange ? EXCHANGE : PURCHASE);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    if (router.canDismiss()) {
      router.dismissAll();
      router.push(`/booking/${id}`);
    } else {
      // Opened by a link. Left under the ticket, this screen would open it again on every step back.
      router.replace(`/booking/${id}`);
    }
    checkout.send({ type: 'paid', bookingId: id });
    if (isExchange) showToast(useTexts.now('changed'), { message: useTexts.now('changedMessage') });
  }, [checkout, id, isExchange, isFocused]);
  return (
    <Screen title={t('paymentTitle')}>
      <LoadingState cards={1} />
    </Screen>
  );
}

/** Pays for a voyage or a shared ride. */
export function BookingPayScreen(): ReactElement {
  const t = useTexts();
  const now = useNow();
  const { id } = useLocalSearchParams<{ id: string }>();
  const row = useRow(bookingsResource, id);
  const booking = row.data;
  if (!booking) return <BookingNotHere title={t('paymentTitle')} row={row} />;
  if (hasTickets(booking.status)) return <Paid booking={booking} />;
  if (!isHeldAt(booking, now)) return <HoldEnded booking={booking} refresh={row.refresh} />;
  return (
    <PaymentScreen
      key={id}
      path={`/booking/${id}/pay`}
      amount={booking.total}
      payments={booking.payments}
      route={payBooking}
      id={id}
      refresh={row.refresh}
      notice={
        <>
          <Countdown heldUntil={booking.heldUntil} />
          <SeatingNotice notes={booking.seatingNotes} />
        </>
      }
    >
      <TripNotice trip={booking.trip} />
      {booking.exchange && <ExchangeCost price={booking.total} refund={booking.exchange.refund} />}
      <Bill booking={booking} />
      <ReturnRuleCard rule={booking.returnRule} />
      <Release id={id} />
    </PaymentScreen>
  );
}
