import { cancelRide, finishRide, type OwnSharedRide, startRide } from '@river-ferry/contract/shared-rides';
import { sumOf } from '@river-ferry/domain/money';
import { EARLIEST_START, mayStartAt, type RideStep, stillDue } from '@river-ferry/domain/shared-ride';
import { type Instant, SECOND } from '@river-ferry/domain/time';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useEnqueue, useNow, useResource } from '../../data/index.ts';
import { inZoneOf, useFormat } from '../../i18n/index.ts';
import { isWaitingRide, ownRidesResource } from '../../sync/resources/own-rides.ts';
import { Button, ConfirmedButton, IconButton, Screen, Text } from '../../ui/index.ts';
import { AfterCancelBanner } from '../captain/index.ts';
import { type Booked, Bookings, useBookings } from './bookings.tsx';
import { isOver, RideSummary } from './ride-summary.tsx';
import { useTexts } from './texts.ts';
import { WithRide } from './with-ride.tsx';

/** The server holds the same rule. Gives how many may still come, and until when. */
function awaited(bookings: Booked[], step: RideStep, now: Instant): { count: number; until: string } | null {
  const ashore = bookings.flatMap(({ status, seats, boarded, journey }) => {
    if (status === 'held' || !journey || boarded >= seats) return [];
    const { position, at } = journey.from;
    return [{ count: seats - boarded, until: at, from: { position, at: Date.parse(at) } }];
  });
  const due = stillDue(ashore, step, now);
  const last = due.at(-1);
  return last ? { count: sumOf(due, ({ count }) => count), until: last.until } : null;
}

function NextStep({ ride, bookings }: { ride: OwnSharedRide; bookings: Booked[] }): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const enqueue = useEnqueue();
  const now = useNow(5 * SECOND);
  const [rideId, departAt] = [ride.id, Date.parse(ride.departAt)];
  const bookingIds = bookings.filter(({ status, seats }) => status !== 'held' && seats > 0).map(({ id }) => id);
  const step = ride.status === 'departed' ? 'finish' : 'start';
  const due = (step === 'finish' || mayStartAt(departAt, now)) && awaited(bookings, step, now);
  if (due) {
    return (
      <Text variant="small" color="quiet" align="center">
        {t(step === 'start' ? 'startOnceAboard' : 'finishOnceAboard', {
          ashore: due.count,
          time: format.time(due.until),
        })}
      </Text>
    );
  }
  if (step === 'finish') {
    return (
      <ConfirmedButton
        button={{ label: t('finish') }}
        title={t('finishTitle')}
        message={t('finishMessage')}
        onConfirm={() => enqueue(finishRide, { rideId, bookingIds }, { subject: rideId })}
      />
    );
  }
  if (!mayStartAt(departAt, now)) {
    const earliest = inZoneOf(ride.departAt, departAt - EARLIEST_START);
    return (
      <Text variant="small" color="quiet" align="center">
        {t('startFrom', { time: format.dateTime(earliest) })}
      </Text>
    );
  }
  return (
    <ConfirmedButton
      button={{ label: t('start') }}
      title={t('startTitle')}
      message={t('startMessage', { paid: ride.paidSeats, boarded: sumOf(bookings, ({ boarded }) => boarded) })}
      onConfirm={() => enqueue(startRide, { rideId, bookingIds }, { subject: rideId })}
    />
  );
}

function Ride({ ride }: { ride: OwnSharedRide }): ReactElement {
  const t = useTexts();
  const enqueue = useEnqueue();
  const { refresh } = useResource(ownRidesResource);
  const bookings = useBookings(ride);
  const rideId = ride.id;

  return (
    <Screen
      title={t('ride')}
      onRefresh={refresh}
      actions={
        isWaitingRide(ride) && (
          <IconButton label={t('change')} icon={Pencil} onPress={() => router.push(`/ride/${rideId}/edit`)} />
        )
      }
      footer={
        isOver(ride) ? null : (
          <>
            <Button
              label={t('scan')}
              icon={ScanLine}
              variant="secondary"
              onPress={() => router.push(`/trip/${rideId}/scan`)}
            />
            <NextStep ride={ride} bookings={bookings} />
          </>
        )
      }
    >
      <AfterCancelBanner state={ride.afterCancel} ifRecorded={t('billedAfresh')} />
      <RideSummary ride={ride} />
      <Bookings ride={ride} bookings={bookings} />
      {!isOver(ride) && (
        <ConfirmedButton
          button={{ label: t('cancel'), variant: 'plain' }}
          title={t('cancelTitle')}
          message={t('cancelMessage', { paidSeats: ride.paidSeats })}
          cancelLabel={t('keep')}
          destructive
          onConfirm={() => enqueue(cancelRide, { rideId, paidSeats: ride.paidSeats }, { subject: rideId })}
        />
      )}
    </Screen>
  );
}

export function RideScreen(): ReactElement {
  return <WithRide>{(ride) => <Ride ride={ride} />}</WithRide>;
}
