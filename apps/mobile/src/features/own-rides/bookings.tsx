import type { OwnSharedRide } from '@river-ferry/contract/shared-rides';
import { useLocalSearchParams } from 'expo-router';
import CircleOff from 'lucide-react-native/icons/circle-off';
import type { ReactElement } from 'react';
import { useResource } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import { passengerListResource } from '../../sync/resources/passenger-list.ts';
import { Badge, Card, Column, EmptyState, Row, Screen, Section, Text } from '../../ui/index.ts';
import { type Chat, ChatButton, ChatScreen, useBookingChat } from '../chat/index.ts';
import { useTexts } from './texts.ts';
import { WithRide } from './with-ride.tsx';

export type Booked = OwnSharedRide['bookings'][number];

interface BookedProps {
  ride: OwnSharedRide;
  booking: Booked;
}

/**
 * In the order of picking up. The saved passenger list knows of scans that the server doesn't yet, and holding it also
 * readies the scanner.
 */
export function useBookings(ride: OwnSharedRide): Booked[] {
  const aboard = useResource(passengerListResource, ride.id).data?.tickets.filter(({ status }) => status === 'used');
  return ride.bookings
    .map((booking) => ({
      ...booking,
      boarded: aboard?.filter(({ bookingId }) => bookingId === booking.id).length ?? booking.boarded,
    }))
    .sort((a, b) => (a.journey?.from.position ?? 0) - (b.journey?.from.position ?? 0));
}

function usePassengerChat({ ride, booking }: BookedProps): Chat {
  const format = useFormat();
  const ridePath = `/ride/${ride.id}`;
  const { name, journey } = booking;
  const role = journey ? `${format.name(journey.from)} — ${format.name(journey.to)}` : undefined;
  return useBookingChat(booking, {
    name,
    role,
    zoneOf: ride.departAt,
    path: `${ridePath}/chat/${booking.id}`,
    ridePath,
  });
}

function BookingCard(props: BookedProps): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const chat = usePassengerChat(props);
  const { name, seats, boarded, status, journey } = props.booking;
  const badge =
    status === 'held' ? (
      <Badge tone="warn" label={t('paying')} />
    ) : seats === 0 ? (
      <Badge label={t('returned')} />
    ) : (
      <Badge tone={boarded === seats ? 'good' : 'neutral'} label={t('aboard', { boarded, seats })} />
    );
  return (
    <Card>
      <Column gap="none">
        <Text variant="strong">{name ?? t('passenger')}</Text>
        {journey && seats > 0 && (
          <>
            <Text variant="small">
              {t(journey.from.position === 0 ? 'boardsAt' : 'boardsAbout', {
                place: format.name(journey.from),
                time: format.time(journey.from.at),
              })}
            </Text>
            <Text variant="small" color="quiet">
              {t('getsOff', { place: format.name(journey.to), time: format.time(journey.to.at) })}
            </Text>
          </>
        )}
      </Column>
      <Row justify="space-between" wrap>
        {badge}
        {chat.isOpen && <ChatButton chat={chat} compact />}
      </Row>
    </Card>
  );
}

/** Who waits where. */
export function Bookings({ ride, bookings }: { ride: OwnSharedRide; bookings: Booked[] }): ReactElement {
  const t = useTexts();
  return (
    <Section title={t('bookings')}>
      {bookings.length === 0 && <Text color="quiet">{t('noBookings')}</Text>}
      {bookings.map((booking) => (
        <BookingCard key={booking.id} ride={ride} booking={booking} />
      ))}
    </Section>
  );
}

function PassengerChat(props: BookedProps): ReactElement {
  const t = useTexts();
  return <ChatScreen chat={usePassengerChat(props)} quickReplies={[t('onMyWay'), t('imHere'), t('runningLate')]} />;
}

export function PassengerChatScreen(): ReactElement {
  const t = useTexts();
  const { booking: id } = useLocalSearchParams<{ booking: string }>();
  return (
    <WithRide>
      {(ride) => {
        const booking = ride.bookings.find((each) => each.id === id);
        if (booking) return <PassengerChat ride={ride} booking={booking} />;
        return (
          <Screen title={t('ride')}>
            <EmptyState icon={CircleOff} tone="neutral" title={t('noSuchBooking')} />
          </Screen>
        );
      }}
    </WithRide>
  );
}
