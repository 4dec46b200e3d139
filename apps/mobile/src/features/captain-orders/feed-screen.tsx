import type { Captain } from '@river-ferry/contract/captains';
import type { Order } from '@river-ferry/contract/taxi';
import { FEED_RADIUS_KM, isUnderWay } from '@river-ferry/domain/taxi';
import { SECOND } from '@river-ferry/domain/time';
import { router } from 'expo-router';
import Anchor from 'lucide-react-native/icons/anchor';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Radar from 'lucide-react-native/icons/radar';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useIsOnline, useNow, useResource } from '../../data/index.ts';
import { captainResource } from '../../sync/resources/captain.ts';
import { captainOrdersResource } from '../../sync/resources/captain-orders.ts';
import { feedResource } from '../../sync/resources/feed.ts';
import {
  Button,
  CardList,
  Column,
  EmptyState,
  ListGroup,
  ListRow,
  SavedDataState,
  Screen,
  SwitchRow,
  space,
  usePullToRefresh,
} from '../../ui/index.ts';
import { CaptainsTab, LocationBanner, Standing, useBoat } from '../captain/index.ts';
import { ActiveRideCard, FeedCard } from './order-cards.tsx';
import { RecentRides } from './recent-rides.tsx';
import { rideTitleKey } from './ride-title.ts';
import { useTexts } from './texts.ts';
import { usePresence } from './use-presence.ts';

function ActiveRide({ captain, order }: { captain: Captain; order?: Order }): ReactElement | null {
  const t = useTexts();
  if (order) return <ActiveRideCard order={order} status={t(rideTitleKey(order))} />;
  if (captain.activeRide?.kind !== 'shared') return null;
  const path = `/ride/${captain.activeRide.id}`;
  return (
    <ListGroup>
      <ListRow icon={Users} title={t('sharedUnderWay')} onPress={() => router.push(path)} />
    </ListGroup>
  );
}

function EmptyFeed({ captain }: { captain: Captain }): ReactNode {
  const t = useTexts();
  const feed = useResource(feedResource);
  const { problem } = useBoat();
  if (!captain.online) {
    return <EmptyState icon={Anchor} tone="neutral" title={t('offlineTitle')} message={t('offlineMessage')} />;
  }
  if (problem) return null;
  return (
    <SavedDataState of={feed}>
      {feed.data?.obstacle === 'no_position' ? (
        <EmptyState icon={LocateFixed} title={t('locatingTitle')} message={t('locatingMessage')} />
      ) : (
        <EmptyState icon={Radar} title={t('noOrders')} message={t('noOrdersMessage')} />
      )}
    </SavedDataState>
  );
}

/** Nearest first when they come, and after that in their places, so that no card moves from under a finger. */
function useSteadyOrder<Item extends { id: string }>(items: readonly Item[]): Item[] {
  const [known, setKnown] = useState<string[]>([]);
  const kept = known.flatMap((id) => items.find((item) => item.id === id) ?? []);
  const shown = [...kept, ...items.filter(({ id }) => !known.includes(id))];
  if (shown.length > kept.length) setKnown(shown.map(({ id }) => id));
  return shown;
}

function Feed({ captain }: { captain: Captain }): ReactElement {
  const t = useTexts();
  const now = useNow(5 * SECOND);
  const hasNetwork = useIsOnline();
  const feed = useResource(feedResource);
  const orders = useResource(captainOrdersResource).data;
  const presence = usePresence();
  const pull = usePullToRefresh(feed.refresh);
  const active = orders.find(({ status }) => isUnderWay(status));
  const isFree = !active && captain.activeRide === null;
  const listed = captain.online && isFree ? (feed.data?.items ?? []) : [];
  const open = useSteadyOrder(listed.filter(({ expiresAt }) => Date.parse(expiresAt) > now));
  const hint = captain.online ? t('onlineHint', { km: FEED_RADIUS_KM }) : t('offlineHint');
  const goOnline = (
    <Button
      label={t('goOnline')}
      busy={presence.isChanging}
      disabled={!hasNetwork}
      onPress={() => presence.set(true)}
    />
  );

  return (
    <Screen title={t('title')} back={false} scroll={false} footer={!captain.online && isFree ? goOnline : undefined}>
      <CardList
        {...pull}
        data={open}
        extraData={now}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <FeedCard order={item} now={now} />}
        ListHeaderComponent={
          <Column style={{ paddingBottom: space.md }}>
            <ListGroup>
              <SwitchRow
                icon={captain.online ? Radar : Anchor}
                tone={captain.online ? 'good' : 'neutral'}
                title={t(captain.online ? 'online' : 'offline')}
                subtitle={hasNetwork ? hint : t('switchNeedsNetwork')}
                value={captain.online}
                disabled={!hasNetwork || presence.isChanging}
                onChange={presence.set}
              />
            </ListGroup>
            <LocationBanner />
            <ActiveRide captain={captain} order={active} />
          </Column>
        }
        ListEmptyComponent={isFree ? <EmptyFeed captain={captain} /> : null}
        ListFooterComponent={<RecentRides orders={orders} now={now} />}
        ListFooterComponentStyle={{ marginTop: space.md }}
      />
    </Screen>
  );
}

function NotVerified({ captain }: { captain: Captain }): ReactElement {
  const { refresh } = useResource(captainResource);
  const active = useResource(captainOrdersResource).data.find(({ status }) => isUnderWay(status));
  return (
    <Screen title={useTexts()('title')} back={false} onRefresh={refresh}>
      <ActiveRide captain={captain} order={active} />
      <Standing captain={captain} />
    </Screen>
  );
}

export function FeedScreen(): ReactElement {
  return (
    <CaptainsTab title={useTexts()('title')}>
      {(captain) => (captain.status === 'verified' ? <Feed captain={captain} /> : <NotVerified captain={captain} />)}
    </CaptainsTab>
  );
}
