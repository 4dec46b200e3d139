import type { FlashListProps } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList } from './list.tsx';
import { usePullToRefresh } from './screen.tsx';
import { Segmented } from './segmented.tsx';
import { useTexts } from './texts.ts';
import { space } from './tokens.ts';

const TABS = ['upcoming', 'past'] as const;

interface TripListProps<Trip> extends Omit<FlashListProps<Trip>, 'data' | 'onRefresh' | 'ListEmptyComponent'> {
  /** Names the tabs for screen readers. */
  label: string;
  /** Earliest first. */
  trips: readonly Trip[];
  isPast(trip: Trip): boolean;
  /** False where there are no trips at all, and so nothing to switch between. */
  hasTabs?: boolean;
  refresh(): Promise<unknown>;
  whenEmpty(tab: (typeof TABS)[number]): ReactElement;
}

/** Trips of any kind under Upcoming and Past, each tab starting with the one nearest to now. */
export function TripList<Trip>(props: TripListProps<Trip>): ReactElement {
  const { label, trips, isPast, hasTabs = true, refresh, whenEmpty, ...list } = props;
  const t = useTexts();
  const pull = usePullToRefresh(refresh);
  const [chosen, choose] = useState<(typeof TABS)[number]>('upcoming');
  const tab = hasTabs ? chosen : 'upcoming';
  const shown = tab === 'past' ? trips.filter(isPast).reverse() : trips.filter((trip) => !isPast(trip));
  const options = TABS.map((value) => ({ value, label: t(value) }));
  return (
    <>
      {hasTabs && (
        <View style={styles.tabs}>
          <Segmented kind="tabs" label={label} options={options} value={tab} onChange={choose} />
        </View>
      )}
      <CardList key={tab} {...pull} {...list} data={shown} ListEmptyComponent={whenEmpty(tab)} />
    </>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
