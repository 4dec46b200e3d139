import type { Captain } from '@river-ferry/contract/captains';
import { router, useFocusEffect } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useCallback, useState } from 'react';
import { useAccount, useResource } from '../../data/index.ts';
import { ownRidesResource } from '../../sync/resources/own-rides.ts';
import {
  Button,
  CardList,
  Column,
  EmptyState,
  SavedDataState,
  Screen,
  Segmented,
  space,
  usePullToRefresh,
} from '../../ui/index.ts';
import { CaptainsTab, Standing } from '../captain/index.ts';
import { isOver, RideSummary } from './ride-summary.tsx';
import { useTexts } from './texts.ts';

const TABS = ['coming', 'over'] as const;

function Rides({ captain }: { captain: Captain }): ReactElement {
  const t = useTexts();
  const account = useAccount();
  const rides = useResource(ownRidesResource);
  const pull = usePullToRefresh(rides.refresh);
  const [tab, setTab] = useState<(typeof TABS)[number]>('coming');
  // Sales are told only on each ride's own topic.
  useFocusEffect(useCallback(() => account.open(ownRidesResource).invalidate(), [account]));

  const isVerified = captain.status === 'verified';
  const shown = rides.data.filter((ride) => isOver(ride) === (tab === 'over'));
  if (tab === 'over') shown.reverse();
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
      {rides.data.length > 0 && (
        <Column style={{ paddingHorizontal: space.lg, paddingBottom: space.sm }}>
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
        renderItem={({ item }) => <RideSummary ride={item} onPress={() => router.push(`/ride/${item.id}`)} />}
        ListEmptyComponent={
          <SavedDataState of={rides}>
            {tab === 'over' ? <EmptyState icon={Users} tone="neutral" title={t('nothingOver')} /> : noRides}
          </SavedDataState>
        }
      />
    </Screen>
  );
}

export function RidesScreen(): ReactElement {
  return <CaptainsTab title={useTexts()('title')}>{(captain) => <Rides captain={captain} />}</CaptainsTab>;
}
