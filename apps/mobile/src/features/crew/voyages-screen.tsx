import type { CrewTripSummary } from '@river-ferry/contract/boarding';
import { foldName } from '@river-ferry/domain/look-alikes';
import { MINUTE } from '@river-ferry/domain/time';
import { router } from 'expo-router';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Ship from 'lucide-react-native/icons/ship';
import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { useAccount, useNow, useRefreshOnFocus, useResource } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import { isOver } from '../../sync/list-downloads.ts';
import { crewTripsResource } from '../../sync/resources/crew-trips.ts';
import { passengerListResource } from '../../sync/resources/passenger-list.ts';
import {
  Badge,
  Card,
  Chip,
  Column,
  Divider,
  EmptyState,
  Entry,
  FilterField,
  JourneyLine,
  Row,
  SavedDataState,
  Screen,
  space,
  Text,
  TripList,
} from '../../ui/index.ts';
import { StatusBadge } from './status-badge.tsx';
import { useTexts } from './texts.ts';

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
    <Card onPress={() => router.push(`/${trip.kind === 'shared' ? 'ride' : 'trip'}/${trip.id}`)}>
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
      <Entry aside={saved && <Badge tone="info" icon={CloudCheck} label={t('saved')} />}>
        <Text variant="label">{t('passengers', { count: passengers })}</Text>
        <Text variant="small" color="quiet">
          {trip.vesselName}
        </Text>
      </Entry>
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
  const trips = useResource(crewTripsResource);

  const [typed, setTyped] = useState('');
  const [onlyBooked, setOnlyBooked] = useState(false);
  useRefreshOnFocus(crewTripsResource);

  const voyages = trips.data.filter(({ kind }) => kind !== 'shared');
  const words = foldName(typed).split(' ');
  const shown = voyages.filter((trip) => (!onlyBooked || trip.passengers > 0) && (!typed || matches(trip, words)));
  const isFiltered = typed !== '' || onlyBooked;

  return (
    <Screen title={t('title')} back={false} scroll={false}>
      <TripList
        label={t('title')}
        trips={shown}
        isPast={(trip) => isOver(trip, now)}
        hasTabs={voyages.length > 0}
        refresh={trips.refresh}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <VoyageCard trip={item} />}
        ListHeaderComponent={
          voyages.length > A_SCREENFUL || isFiltered ? (
            <Column gap="sm" style={{ paddingBottom: space.md }}>
              <FilterField label={t('filter')} value={typed} onChangeText={setTyped} />
              <Row>
                <Chip label={t('withPassengers')} selected={onlyBooked} onPress={() => setOnlyBooked(!onlyBooked)} />
              </Row>
            </Column>
          ) : null
        }
        whenEmpty={(tab) => (
          <SavedDataState of={trips}>
            <EmptyState
              icon={Ship}
              title={t(isFiltered ? 'noMatch' : 'noVoyages')}
              message={isFiltered ? undefined : t(tab === 'past' ? 'nothingOver' : 'noVoyagesMessage')}
              action={
                voyages.length > 0
                  ? undefined
                  : { label: t('orders'), variant: 'secondary', onPress: () => router.navigate('/orders') }
              }
            />
          </SavedDataState>
        )}
      />
    </Screen>
  );
}
