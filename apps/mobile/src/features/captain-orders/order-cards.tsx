import type { FeedOrder, Order } from '@river-ferry/contract/taxi';
import { distanceKm } from '@river-ferry/domain/geo';
import { ORDER_LIFETIME } from '@river-ferry/domain/taxi';
import type { Instant } from '@river-ferry/domain/time';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useFormat } from '../../i18n/index.ts';
import { Badge, Card, Column, Icon, Row, Text, useTheme } from '../../ui/index.ts';
import { PendingBadge } from '../captain/index.ts';
import { PinMark, routePins } from '../map/index.ts';
import { useTexts } from './texts.ts';

type Route = Pick<Order, 'pickup' | 'dropoff' | 'pax'>;

function RouteLines({ order }: { order: Route }): ReactElement {
  return (
    <Column gap="xs">
      {routePins(order, useFormat()).map(({ kind, label }) => (
        <Row key={kind} gap="md">
          <PinMark kind={kind} />
          <Text variant="strong">{label}</Text>
        </Row>
      ))}
    </Column>
  );
}

export function useRideFacts({ pickup, dropoff, pax }: Route): string {
  const t = useTexts();
  const distance = useFormat().distance(1000 * distanceKm(pickup, dropoff));
  return `${t('passengers', { count: pax })} · ${t('rideLength', { distance })}`;
}

export function FeedCard({ order, now }: { order: FeedOrder; now: Instant }): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const { offer } = order;
  return (
    <Card onPress={() => router.push(`/order/${order.id}`)}>
      <Row justify="space-between" wrap>
        <Text variant="heading" tabular>
          {t('away', { distance: format.distance(1000 * order.distanceKm) })}
        </Text>
        <Text variant="small" color="quiet" tabular>
          {t('timeLeft', { wait: format.wait(Math.min(ORDER_LIFETIME, Date.parse(order.expiresAt) - now)) })}
        </Text>
      </Row>
      <Row>
        <Column grow>
          <RouteLines order={order} />
        </Column>
        <Icon icon={ChevronRight} color="action" />
      </Row>
      <Text color="quiet">{useRideFacts(order)}</Text>
      {offer && offer.status !== 'void' && (
        <Row wrap>
          {offer.status === 'declined' ? (
            <Badge tone="bad" label={t('declined', offer)} />
          ) : (
            <Badge tone="info" icon={Send} label={t('yourOffer', { price: offer.price, minutes: offer.etaMin })} />
          )}
          <PendingBadge subject={order.id} />
        </Row>
      )}
    </Card>
  );
}

export function ActiveRideCard({ order, status }: { order: Order; status: string }): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const { colors } = useTheme();
  return (
    <Card onPress={() => router.push(`/order/${order.id}`)} style={{ borderWidth: 2, borderColor: colors.action }}>
      <Row>
        <Column gap="none" grow>
          <Text variant="label" color="action">
            {`${t('activeRide')} · ${format.money(order.price ?? 0)}`}
          </Text>
          <Text variant="heading">{status}</Text>
        </Column>
        <Icon icon={ChevronRight} color="action" />
      </Row>
      <RouteLines order={order} />
    </Card>
  );
}
