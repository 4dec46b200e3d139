import type { Booking, Ticket } from '@river-ferry/contract/bookings';
import { getTicketHolder, type TicketHolder } from '@river-ferry/contract/travellers';
import type { CalendarDate } from '@river-ferry/domain/time';
import { MINUTE, wallClock } from '@river-ferry/domain/time';
import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { bookingsResource, useApi, useNow, useRow } from '../../data/index.ts';
import { inZoneOf } from '../../i18n/index.ts';
import { ErrorState, LoadingState, Screen } from '../../ui/index.ts';
import { BookingNotHere } from './booking-parts.tsx';

export interface HolderProps {
  booking: Booking;
  ticket: Ticket;
  holder: TicketHolder;
  /** At the pier. */
  today: CalendarDate;
  reread(): void;
}

interface WithHolderProps {
  title: string;
  screen: ComponentType<HolderProps>;
}

/** Opens a screen on the ticket that the address names. Its document is fetched each time, and never saved. */
export function WithHolder({ title, screen: Loaded }: WithHolderProps): ReactElement {
  const api = useApi();
  const now = useNow(MINUTE);
  const { id, ticket: ticketId = '' } = useLocalSearchParams<{ id: string; ticket?: string }>();
  const row = useRow(bookingsResource, id);
  const ticket = row.data?.tickets.find((each) => each.id === ticketId);
  const holder = useQuery({
    queryKey: ['ticket holder', ticketId],
    queryFn: () => api(getTicketHolder, { params: { id: ticketId } }),
    enabled: ticket !== undefined,
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: 0,
    networkMode: 'always',
  });
  const reread = (): void => void holder.refetch();

  if (!row.data) return <BookingNotHere title={title} row={row} />;
  if (!ticket) return <Redirect href={`/booking/${id}`} />;
  if (!holder.data) {
    return (
      <Screen title={title}>
        {holder.isError ? <ErrorState error={holder.error} onRetry={reread} /> : <LoadingState cards={2} />}
      </Screen>
    );
  }
  const today = wallClock(inZoneOf(row.data.trip.from.departAt, now)).date;
  return <Loaded booking={row.data} ticket={ticket} holder={holder.data} today={today} reread={reread} />;
}
