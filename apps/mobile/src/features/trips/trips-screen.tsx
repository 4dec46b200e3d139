import { type Instant, SECOND } from '@river-ferry/domain/time';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { bookingsResource, useNow, useResource } from '../../data/index.ts';
import { CardList, EmptyState, SavedDataState, Screen, Segmented, space, usePullToRefresh } from '../../ui/index.ts';
import { BookingCard } from './booking-card.tsx';
import { standingsOf } from './standing.ts';
import { useTexts } from './texts.ts';

export interface TripEntry {
  key: string;
  /** When it starts: the list's order. */
  at: Instant;
  isUpcoming: boolean;
  card: ReactElement;
}

/** Trips of another kind, such as taxi rides, to list among the tickets. */
export interface TripSource {
  entries: readonly TripEntry[];
  refresh(): Promise<unknown>;
}

const TABS = ['upcoming', 'past'] as const;

export function TripsScreen({ rides }: { rides?: TripSource }): ReactElement {
  const t = useTexts();
  const now = useNow(5 * SECOND);
  const bookings = useResource(bookingsResource);
  const [tab, setTab] = useState<(typeof TABS)[number]>('upcoming');
  const pull = usePullToRefresh(() => Promise.all([bookings.refresh(), rides?.refresh()]));

  const tickets = standingsOf(bookings.data, now).map((standing) => ({
    key: standing.booking.id,
    at: standing.departAt,
    isUpcoming: standing.isUpcoming,
    card: <BookingCard standing={standing} now={now} />,
  }));
  const all: TripEntry[] = [...tickets, ...(rides?.entries ?? [])];
  const showsUpcoming = tab === 'upcoming';
  const shown = all
    .filter(({ isUpcoming }) => isUpcoming === showsUpcoming)
    .sort((a, b) => (showsUpcoming ? a.at - b.at : b.at - a.at));

  return (
    <Screen title={t('title')} back={false} scroll={false}>
      <View style={{ paddingHorizontal: space.lg, paddingBottom: space.sm }}>
        <Segmented
          kind="tabs"
          label={t('title')}
          options={TABS.map((value) => ({ value, label: t(value) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      <CardList
        key={tab}
        {...pull}
        data={shown}
        keyExtractor={({ key }) => key}
        getItemType={({ card }) => String(card.type === BookingCard)}
        renderItem={({ item }) => item.card}
        ListEmptyComponent={
          <SavedDataState of={bookings}>
            <EmptyState
              icon={Ticket}
              title={t(all.length === 0 ? 'noTrips' : showsUpcoming ? 'noUpcoming' : 'noPast')}
              message={t('emptyMessage')}
              action={{ label: t('search'), icon: Search, onPress: () => router.push('/search') }}
            />
          </SavedDataState>
        }
      />
    </Screen>
  );
}
