import { cancelRide, finishRide, type OwnSharedRide, startRide } from '@river-ferry/contract/shared-rides';
import { sumOf } from '@river-ferry/domain/money';
import { EARLIEST_START, mayStartAt } from '@river-ferry/domain/shared-ride';
import { SECOND } from '@river-ferry/domain/time';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useEnqueue, useNow, useResource } from '../../data/index.ts';
import { inZoneOf, useFormat } from '../../i18n/index.ts';
import { isWaitingRide, ownRidesResource } from '../../sync/resources/own-rides.ts';
import { passengerListResource } from '../../sync/resources/passenger-list.ts';
import {
  Badge,
  Button,
  ConfirmedButton,
  IconButton,
  ListGroup,
  ListRow,
  Screen,
  Section,
  Text,
} from '../../ui/index.ts';

import { isOver, RideSummary } from './ride-summary.tsx';
import { useTexts } from './texts.ts';
import { WithRide } from './with-ride.tsx';

type Booked = OwnSharedRide['bookings'][number];

/** The saved passenger list knows of scans that the server doesn't yet. Holding it also readies the scanner. */
function useBookings(ride: OwnSharedRide): Booked[] {
  const list = useResource(passengerListResource, ride.id).data;
  if (!list) return ride.bookings;
  const aboard = list.tickets.filter(({ status }) => status === 'used');
  return ride.bookings.map((booking) => ({
    ...booking,
    boarded: aboard.filter(({ bookingId }) => bookingId === booking.id).length,
  }));
}

function BookingRow({ booking }: { booking: Booked }): ReactElement {
  const t = useTexts();
  const { name, seats, boarded, status } = booking;
  const badge =
    status === 'held' ? (
      <Badge tone="warn" label={t('paying')} />
    ) : seats === 0 ? (
      <Badge label={t('returned')} />
    ) : (
      <Badge tone={boarded === seats ? 'good' : 'neutral'} label={t('aboard', { boarded, seats })} />
    );
  const subtitle = seats > 0 ? t('seatCount', { count: seats }) : undefined;
  return <ListRow title={name ?? t('passenger')} subtitle={subtitle} below={badge} />;
}

function NextStep({ ride, boarded }: { ride: OwnSharedRide; boarded: number }): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const enqueue = useEnqueue();
  const now = useNow(5 * SECOND);
  const [rideId, departAt] = [ride.id, Date.parse(ride.departAt)];
  if (ride.status === 'departed') {
    return (
      <ConfirmedButton
        button={{ label: t('finish') }}
        title={t('finishTitle')}
        message={t('finishMessage')}
        onConfirm={() => enqueue(finishRide, { rideId }, { subject: rideId })}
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
      message={t('startMessage', { paid: ride.paidSeats, boarded })}
      onConfirm={() => enqueue(startRide, { rideId }, { subject: rideId })}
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
            <NextStep ride={ride} boarded={sumOf(bookings, ({ boarded }) => boarded)} />
          </>
        )
      }
    >
      <RideSummary ride={ride} />
      <Section title={t('bookings')}>
        {bookings.length === 0 ? (
          <Text color="quiet">{t('noBookings')}</Text>
        ) : (
          <ListGroup>
            {bookings.map((booking) => (
              <BookingRow key={booking.id} booking={booking} />
            ))}
          </ListGroup>
        )}
      </Section>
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
