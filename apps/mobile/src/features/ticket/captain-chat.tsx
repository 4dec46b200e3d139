import type { Booking } from '@river-ferry/contract/bookings';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { bookingsResource, useRow } from '../../data/index.ts';
import { type Chat, ChatButton, ChatScreen, useBookingChat } from '../chat/index.ts';
import { BookingNotHere } from './booking-parts.tsx';
import { useTexts } from './texts.ts';

function useCaptainChat(booking: Booking): Chat {
  const ridePath = `/booking/${booking.id}`;
  const { vesselName: role, from } = booking.trip;
  const name = useTexts()('captain');
  return useBookingChat(booking, { name, role, zoneOf: from.departAt, path: `${ridePath}/chat`, ridePath });
}

export function CaptainChatButton({ booking }: { booking: Booking }): ReactElement {
  return <ChatButton chat={useCaptainChat(booking)} label={useTexts()('chat')} />;
}

function CaptainChat({ booking }: { booking: Booking }): ReactElement {
  const t = useTexts();
  const isMeeting = booking.trip.stage !== 'arrived' && booking.tickets.some(({ status }) => status === 'valid');
  return (
    <ChatScreen chat={useCaptainChat(booking)} quickReplies={isMeeting ? [t('replyHere'), t('replyWhere')] : []} />
  );
}

export function CaptainChatScreen(): ReactElement {
  const t = useTexts();
  const { id } = useLocalSearchParams<{ id: string }>();
  const row = useRow(bookingsResource, id);
  return row.data ? <CaptainChat booking={row.data} /> : <BookingNotHere title={t('captain')} row={row} />;
}
