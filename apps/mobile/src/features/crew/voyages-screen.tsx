import type { CrewTripSummary } from '@river-ferry/contract/boarding';
import { foldName } from '@river-ferry/domain/look-alikes';
import { MINUTE } from '@river-ferry/domain/time';
import { router, useFocusEffect } from 'expo-router';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Search from 'lucide-react-native/icons/search';
import Ship from 'lucide-react-native/icons/ship';
import { type ReactElement, useCallback, useState, useSyncExternalStore } from 'react';
import { useAccount, useNow, useResource } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import { isOver } from '../../sync/list-downloads.ts';
import { crewTripsResource } from '../../sync/resources/crew-trips.ts';
import { passengerListResource } from '../../sync/resources/passenger-list.ts';
import {
  Badge,
  Card,
  CardList,
  Chip,
  Column,
  Divider,
  EmptyState,
  JourneyLine,
  Row,
  SavedDataState,
  Screen,
  Segmented,
  space,
  Text,
  TextField,
  usePullToRefresh,
} from '../../ui/index.ts';
import { StatusBadge } from './status-badge.tsx';
import { useTexts } from './texts.ts';

const TABS = ['coming', 'over'] as const;
/** More voyages than this get a filter. */
const A_SCREENFUL = 8;

function VoyageCard({ trip }: { trip: CrewTripSummary }): ReactElement {
  const t = useTexts();
  const format = useFormat();
  // Only looks at what is saved: scrolling past a voyage must not download it.
  const list = useAccount().open(passengerListResource, trip.id);
  const saved = useSyncExternalStore(list.changed.listen, () => list.view().data);
  const passengers = Math.max(
    trip.passengers,
    saved?.tickets.filter(({ status }) => status !== 'refunded').length ?? 0,
  );
  return (
    <Card onPress={() => router.push(`/trip/${trip.id}`)}>
      <Row justify="space-between" wrap>
        <Text variant="label">{format.date(trip.departAt)}</Text>
        <StatusBadge {...trip} />
      </Row>
      <JourneyLine
        departAt={trip.departAt}
        arriveAt={trip.arriveAt}
        from={format.name(trip.from)}
        to={format.name(trip.to)}
        muted={trip.status === 'cancelled' || trip.status === 'arrived'}
      />
      <Divider />
      <Row>
        <Column gap="none" grow>
          <Text variant="label">{t('passengers', { count: passengers })}</Text>
          <Text variant="small" color="quiet">
            {trip.vesselName}
          </Text>
        </Column>
        {saved && <Badge tone="info" icon={CloudCheck} label={t('saved')} />}
      </Row>
    </Card>
  );
}

function matches({ from, to, vesselName, departAt }: CrewTripSummary, words: string[]): boolean {
  const text = foldName([from.name, from.nameEn, to.name, to.nameEn, vesselName, departAt.slice(11, 16)].join(' '));
  return words.every((word) => text.includes(word));
}

export function VoyagesScreen(): ReactElement {
  const t = useTexts();
  const now = useNow(MINUTE);
  const account = useAccount();
  const trips = useResource(crewTripsResource);
  const pull = usePullToRefresh(trips.refresh);
  const [tab, setTab] = useState<(typeof TABS)[number]>('coming');
  const [typed, setTyped] = useState('');
  const [onlyBooked, setOnlyBooked] = useState(false);
  useFocusEffect(useCallback(() => account.open(crewTripsResource).invalidate(), [account]));

  const voyages = trips.data.filter(({ kind }) => kind === 'voyage');
  const words = foldName(typed).split(' ');
  const shown = voyages
    .filter((trip) => isOver(trip, now) === (tab === 'over'))
    .filter((trip) => (!onlyBooked || trip.passengers > 0) && (!typed || matches(trip, words)));
  if (tab === 'over') shown.reverse();
  const isFiltered = typed !== '' || onlyBooked;

  return (
    <Screen title={t('title')} back={false} scroll={false}>
      {voyages.length > 0 && (
        <Column gap="sm" style={{ paddingHorizontal: space.lg, paddingBottom: space.sm }}>
          <Segmented
            kind="tabs"
            label={t('title')}
            options={TABS.map((value) => ({ value, label: t(value) }))}
            value={tab}
            onChange={setTab}
          />
        </Column>
      )}
      <CardList
        key={tab}
        {...pull}
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <VoyageCard trip={item} />}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          voyages.length > A_SCREENFUL || isFiltered ? (
            <Column gap="sm" style={{ paddingBottom: space.md }}>
              <TextField
                label={t('filter')}
                placeholder={t('filter')}
                hideLabel
                icon={Search}
                value={typed}
                onChangeText={setTyped}
                autoCorrect={false}
                maxLength={100}
              />
              <Row>
                <Chip label={t('withPassengers')} selected={onlyBooked} onPress={() => setOnlyBooked(!onlyBooked)} />
              </Row>
            </Column>
          ) : null
        }
        ListEmptyComponent={
          <SavedDataState of={trips}>
            <EmptyState
              icon={Ship}
              title={t(isFiltered ? 'noMatch' : 'noVoyages')}
              message={isFiltered ? undefined : t(tab === 'over' ? 'nothingOver' : 'noVoyagesMessage')}
              action={
                voyages.length > 0
                  ? undefined
                  : { label: t('orders'), variant: 'secondary', onPress: () => router.navigate('/orders') }
              }
            />
          </SavedDataState>
        }
      />
    </Screen>
  );
}
