import { isRefusal } from '@river-ferry/contract/refusal';
import type { Order } from '@river-ferry/contract/taxi';
import { SECOND } from '@river-ferry/domain/time';
import { router, useLocalSearchParams } from 'expo-router';
import CircleOff from 'lucide-react-native/icons/circle-off';
import type { ReactElement } from 'react';
import { useNow, useResource, useRow } from '../../data/index.ts';
import { captainOrdersResource } from '../../sync/resources/captain-orders.ts';
import { feedResource } from '../../sync/resources/feed.ts';
import { EmptyState, LoadingState, SavedDataState, Screen } from '../../ui/index.ts';
import { OrderChat } from '../chat/index.ts';
import { OfferScreen } from './offer-screen.tsx';
import { RideScreen } from './ride-screen.tsx';
import { useTexts } from './texts.ts';

/** Shows a screen for an order that this captain won. Of any other, the server says only that it isn't there. */
function WonOrder({ id, children }: { id: string; children(order: Order): ReactElement }): ReactElement {
  const t = useTexts();
  const saved = useRow(captainOrdersResource, id);
  if (saved.data) return children(saved.data);
  const action = { label: t('backToOrders'), onPress: () => router.dismissTo('/orders') };
  return (
    <Screen title={t('order')}>
      {isRefusal(saved.error, 'not_found') ? (
        <EmptyState icon={CircleOff} tone="neutral" title={t('goneTitle')} message={t('goneMessage')} action={action} />
      ) : (
        <SavedDataState of={saved} />
      )}
    </Screen>
  );
}

/** The offer while the order is in the feed, and the ride once it is won. */
export function OrderScreen(): ReactElement {
  const t = useTexts();
  const { id } = useLocalSearchParams<{ id: string }>();
  const now = useNow(5 * SECOND);
  const feed = useResource(feedResource);
  const isWon = useResource(captainOrdersResource).data.some((order) => order.id === id);
  const open = feed.data?.items.find((order) => order.id === id && Date.parse(order.expiresAt) > now);
  if (!isWon && feed.data && open) return <OfferScreen key={id} order={open} commissionPct={feed.data.commissionPct} />;
  if (!isWon && feed.status === 'loading') {
    return (
      <Screen title={t('order')}>
        <LoadingState cards={1} />
      </Screen>
    );
  }
  return <WonOrder id={id}>{(order) => <RideScreen key={id} order={order} />}</WonOrder>;
}

export function OrderChatScreen(): ReactElement {
  const t = useTexts();
  const { id } = useLocalSearchParams<{ id: string }>();
  const quickReplies = [t('onMyWay'), t('imHere'), t('runningLate'), t('whereAreYou')];
  return <WonOrder id={id}>{(order) => <OrderChat order={order} quickReplies={quickReplies} />}</WonOrder>;
}
