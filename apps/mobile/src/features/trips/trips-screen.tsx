import { type Instant, SECOND } from '@river-ferry/domain/time';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { bookingsResource, type ResourceState, useNow, useResource } from '../../data/index.ts';
import { EmptyState, SavedDataState, Screen, TripList } from '../../ui/index.ts';
import { BookingCard } from './booking-card.tsx';
import { standingsOf } from './standing.ts';
import { useTexts } from './texts.ts';

interface TripEntry {
  key: string;
  /** When it starts: the list's order. */
  at: Instant;
  isUpcoming: boolean;
  card: ReactElement;
}

/** Trips of another kind, such as taxi rides, to list among the tickets. */
export interface TripSource extends Pick<ResourceState<unknown>, 'status' | 'error' | 'refresh'> {
  entries: readonly TripEntry[];
}

export function TripsScreen({ rides }: { rides: TripSource }): ReactElement {
  const t = useTexts();
  const now = useNow(5 * SECOND);
  const bookings = useResource(bookingsResource);

  const tickets = standingsOf(bookings.data, now).map((standing) => ({
    key: standing.booking.id,
    at: standing.departAt,
    isUpcoming: standing.isUpcoming,
    card: <BookingCard standing={standing} now={now} />,
  }));
  const all: TripEntry[] = [...tickets, ...rides.entries].sort((a, b) => a.at - b.at);

  return (
    <Screen title={t('title')} back={false} scroll={false}>
      <TripList
        label={t('title')}
        trips={all}
        isPast={({ isUpcoming }) => !isUpcoming}
        refresh={() => Promise.all([bookings.refresh(), rides.refresh()])}
        keyExtractor={({ key }) => key}
        getItemType={({ card }) => String(card.type === BookingCard)}
        renderItem={({ item }) => item.card}
        whenEmpty={(tab) => (
          <SavedDataState of={bookings.status === 'ready' && !bookings.error ? rides : bookings}>
            <EmptyState
              icon={Ticket}
              title={t(all.length === 0 ? 'noTrips' : tab === 'upcoming' ? 'noUpcoming' : 'noPast')}
              message={t('emptyMessage')}
              action={{ label: t('search'), icon: Search, onPress: () => router.push('/search') }}
            />
          </SavedDataState>
        )}
      />
    </Screen>
  );
}
