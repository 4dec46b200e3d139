import type { Booking, Ticket } from '@river-ferry/contract/bookings';
import { partyOf } from '@river-ferry/domain/fares';
import { hasLinkLapsed } from '@river-ferry/domain/links';
import { formatPhone } from '@river-ferry/domain/phone';
import { MINUTE, wallClock } from '@river-ferry/domain/time';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Repeat from 'lucide-react-native/icons/repeat';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { bookingsResource, useNow, useRow } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import { openInMaps, openLink } from '../../platform/links.ts';
import { useBrightScreen } from '../../platform/screen-light.ts';
import { Button, Column, ListGroup, ListRow, Screen, showToast, Text } from '../../ui/index.ts';
import { RefundNotice } from '../payment/index.ts';
import { ShareRow } from '../sharing/index.ts';
import { BookingNotHere } from './booking-parts.tsx';
import { CaptainChatButton } from './captain-chat.tsx';
import { JourneyProgress } from './journey-progress.tsx';
import { PassPager } from './pass-pager.tsx';
import { useTexts } from './texts.ts';
import { TravellerRows } from './traveller-rows.tsx';
import { TripNotice } from './trip-notice.tsx';
import { useReturnQuote } from './use-return-quote.ts';

function searchTheWayBack({ trip: { from, to }, lines }: Booking): void {
  const party = partyOf(lines.filter((line) => !line.isLapChild));
  const params = { from: to.pierId, to: from.pierId, date: wallClock(to.arriveAt).date, ...party };
  router.push({ pathname: '/search', params });
}

function TripLinks({ booking }: { booking: Booking }): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const { from, to, supportPhone, carrierName } = booking.trip;
  const pier = format.name(from);
  const apologise = (): void => showToast(t('cannotOpen'), { tone: 'bad' });
  return (
    <ListGroup>
      <ListRow
        icon={MapPin}
        title={t('pier', { pier })}
        subtitle={t('pierHint')}
        onPress={() => openInMaps(from, pier).catch(apologise)}
      />
      {booking.kind === 'voyage' && (
        <ListRow
          icon={Repeat}
          title={t('wayBack')}
          subtitle={`${format.name(to)} — ${pier}`}
          onPress={() => searchTheWayBack(booking)}
        />
      )}
      {supportPhone && (
        <ListRow
          icon={Phone}
          title={t('callCarrier')}
          subtitle={[carrierName, formatPhone(supportPhone)].filter(Boolean).join('\n')}
          onPress={() => openLink(`tel:${supportPhone}`).catch(apologise)}
        />
      )}
    </ListGroup>
  );
}

function ChangeOfPlans({ booking, ticket }: { booking: Booking; ticket: Ticket }): ReactElement {
  const t = useTexts();
  const { obstacle } = useReturnQuote(booking, ticket);
  return (
    <Column gap="sm">
      {booking.kind === 'voyage' && (
        <Button
          label={t('changeDate')}
          icon={CalendarSync}
          variant="secondary"
          disabled={obstacle !== null}
          onPress={() => router.push(`/booking/${booking.id}/change`)}
        />
      )}
      <Button
        label={t('returnTicket')}
        icon={Undo2}
        variant="secondary"
        disabled={obstacle !== null}
        onPress={() => router.push(`/booking/${booking.id}/return?ticket=${ticket.id}`)}
      />
      {obstacle && (
        <Text variant="small" color="quiet" align="center">
          {t(obstacle)}
        </Text>
      )}
    </Column>
  );
}

function Tickets({ booking, refresh }: { booking: Booking; refresh: () => Promise<void> }): ReactElement {
  const t = useTexts();
  const { tickets, trip } = booking;
  const [index, setIndex] = useState(() =>
    Math.max(
      0,
      tickets.findIndex(({ status }) => status === 'valid'),
    ),
  );
  const ticket = tickets[index];
  const refunds = booking.refunds.filter(({ ticketId }) => ticketId === null);
  const { arrivedAt, arriveAt } = trip.to;
  const end = { endedAt: arrivedAt === null ? null : Date.parse(arrivedAt), expectedAt: Date.parse(arriveAt) };
  const isOver = hasLinkLapsed(end, useNow(MINUTE));
  useBrightScreen(tickets.some(({ status }) => status === 'valid'));
  return (
    // A return starts the screen from its top again, where the refund shows.
    <Screen key={booking.refunds.length} title={t('title', { count: tickets.length })} onRefresh={refresh}>
      <TripNotice trip={trip} />
      <JourneyProgress booking={booking} />
      <PassPager booking={booking} index={index} onTurn={setIndex} />
      {refunds.map((refund) => (
        <RefundNotice key={refund.id} refund={refund} />
      ))}
      {ticket && ticket.status !== 'refunded' && !isOver && <ShareRow key={ticket.id} kind="ticket" id={ticket.id} />}
      {booking.chatUntil && <CaptainChatButton booking={booking} />}
      <TripLinks booking={booking} />
      {ticket && <TravellerRows booking={booking} ticket={ticket} />}
      {ticket && ticket.status !== 'refunded' && <ChangeOfPlans booking={booking} ticket={ticket} />}
    </Screen>
  );
}

export function TicketScreen(): ReactElement {
  const t = useTexts();
  const { id } = useLocalSearchParams<{ id: string }>();
  const row = useRow(bookingsResource, id);
  if (!row.data) return <BookingNotHere title={t('title', { count: 1 })} row={row} />;
  if (row.data.tickets.length === 0) return <Redirect href={`/booking/${id}/pay`} />;
  return <Tickets key={id} booking={row.data} refresh={row.refresh} />;
}
