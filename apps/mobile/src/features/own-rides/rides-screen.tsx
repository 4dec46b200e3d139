import type { Captain } from '@river-ferry/contract/captains';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useResource } from '../../data/index.ts';
import { ownRidesResource } from '../../sync/resources/own-rides.ts';
import { Button, EmptyState, SavedDataState, Screen, TripList } from '../../ui/index.ts';
import { CaptainsTab, Standing } from '../captain/index.ts';
import { isOver, RideSummary } from './ride-summary.tsx';
import { useTexts } from './texts.ts';

function Rides({ captain }: { captain: Captain }): ReactElement {
  const t = useTexts();

  const rides = useResource(ownRidesResource);

  const isVerified = captain.status === 'verified';

  const noRides = isVerified ? (
    <EmptyState icon={Users} title={t('noRides')} message={t('noRidesMessage')} />
  ) : (
    <Standing captain={captain} />
  );

  return (
    <Screen
      title={t('title')}
      back={false}
      scroll={false}
      footer={
        isVerified ? <Button label={t('publishRide')} icon={Plus} onPress={() => router.push('/rides/new')} /> : null
      }
    >
      <TripList
        label={t('title')}
        trips={rides.data}
        isPast={isOver}
        hasTabs={rides.data.length > 0}
        refresh={rides.refresh}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <RideSummary ride={item} onPress={() => router.push(`/ride/${item.id}`)} />}
        whenEmpty={(tab) => (
          <SavedDataState of={rides}>
            {tab === 'past' ? <EmptyState icon={Users} tone="neutral" title={t('nothingOver')} /> : noRides}
          </SavedDataState>
        )}
      />
    </Screen>
  );
}

export function RidesScreen(): ReactElement {
  return <CaptainsTab title={useTexts()('title')}>{(captain) => <Rides captain={captain} />}</CaptainsTab>;
}
