import type { Order } from '@river-ferry/contract/taxi';
import { isBoatAway, isFarePayable, isUnderWay } from '@river-ferry/domain/taxi';
import { router, useIsFocused } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useFormat } from '../../i18n/index.ts';
import { openInMaps } from '../../platform/links.ts';
import { useAwakeScreen } from '../../platform/screen-light.ts';
import { Badge, Banner, Button, Card, Entry, IconButton, Row, showFailure, Text } from '../../ui/index.ts';
import { LocationBanner, PendingBadge, useBoat } from '../captain/index.ts';
import { OrderChatButton, useIsChatOpen } from '../chat/index.ts';
import { MapScreen, pinName, routeName, routePins } from '../map/index.ts';
import { Course } from './course.tsx';
import { OtherButtons, StepButton } from './ride-buttons.tsx';
import { RideNotices } from './ride-notices.tsx';
import { RideProgress } from './ride-progress.tsx';
import { rideTitleKey } from './ride-title.ts';
import { useTexts } from './texts.ts';

const MAIN = { flexGrow: 3, flexBasis: 150 };
const SIDE = { flexGrow: 1 };

/** Who rides, for how much, and whether it is paid. */
function FareCard({ order }: { order: Order }): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const { status, settlement, fee } = order;
  const isCancelled = status === 'cancelled';
  const isCharged = isCancelled ? fee > 0 : isFarePayable(status);
  return (
    <Card>
      <Entry
        aside={
          <Text variant="title" tabular style={{ flexShrink: 0 }}>
            {format.money(isCancelled ? fee : (order.price ?? 0))}
          </Text>
        }
      >
        <Text variant="strong">{order.passenger.name}</Text>
        <Text variant="small" color="quiet">
          {isCancelled && fee > 0 ? t('fee') : t('passengers', { count: order.pax })}
        </Text>
      </Entry>
      {isCharged && (
        <Row wrap>
          <Badge tone={settlement ? 'good' : 'warn'} label={t(`paid_${settlement ?? 'not'}`)} />
          {order.rating !== null && <Badge tone="info" label={t('rated', { rating: order.rating })} />}
        </Row>
      )}
    </Card>
  );
}

export function RideScreen({ order }: { order: Order }): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const isChatOpen = useIsChatOpen(order);
  const isActive = isUnderWay(order.status);
  const { fix } = useBoat();
  useAwakeScreen(useIsFocused() && isActive);

  const boat = isActive ? fix : null;
  const target = order.status === 'on_board' ? order.dropoff : order.pickup;
  const targetName = pinName(target, format);
  const isSailing = isActive && (order.status !== 'arriving' || isBoatAway(order));

  const toMaps = (): void => void openInMaps(target, targetName).catch(showFailure);

  return (
    <MapScreen
      map={{
        pins: routePins(order, format),
        boat,
        boatTarget: isSailing ? target : null,
        fit: boat ? [boat, target] : undefined,
        fitKey: order.status,
        controls: isSailing && (
          <IconButton label={t('openInMaps')} icon={Navigation} variant="floating" onPress={toMaps} />
        ),
      }}
      title={t(rideTitleKey(order))}
      subtitle={isActive ? targetName : routeName(order, format)}
      trailing={<PendingBadge subject={order.id} />}
      footer={
        <Row wrap>
          {isChatOpen && <OrderChatButton order={order} style={SIDE} />}
          {isActive ? (
            <StepButton order={order} style={MAIN} />
          ) : (
            <Button label={t('backToOrders')} onPress={() => router.dismissTo('/orders')} style={MAIN} />
          )}
        </Row>
      }
    >
      {isActive && <LocationBanner />}
      {isSailing && boat && <Course from={boat} to={target} />}
      {order.cancelCause && <Banner tone="warn" title={t(`by_${order.cancelCause}`)} />}
      {!order.cancelCause && !order.sharedRideId && <RideProgress order={order} />}
      <RideNotices order={order} />
      <FareCard order={order} />
      <OtherButtons order={order} />
    </MapScreen>
  );
}
