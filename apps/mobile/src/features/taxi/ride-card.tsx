import { chargeOf, isBoatAway } from '@river-ferry/domain/taxi';
import { router } from 'expo-router';
import Sailboat from 'lucide-react-native/icons/sailboat';
import type { ReactElement } from 'react';
import { useFormat } from '../../i18n/index.ts';
import { isProvisional } from '../../sync/resources/orders.ts';
import { Badge, Card, Entry, Icon, Perforation, Row, Text, type Tone } from '../../ui/index.ts';
import { RouteSteps } from './order-parts.tsx';
import { isCurrent, isOwed, type Stage, type Standing } from './standing.ts';
import { useTexts } from './texts.ts';

const TONES: Record<Stage, Tone> = {
  queued: 'warn',
  held: 'warn',
  searching: 'info',
  offered: 'good',
  accepted: 'info',
  arriving: 'good',
  on_board: 'info',
  finished: 'neutral',
  cancelled: 'neutral',
  expired: 'neutral',
};

export function RideCard({ standing }: { standing: Standing }): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const { order, stage } = standing;
  const amount = isCurrent(standing) ? (order.price ?? 0) : chargeOf(order);
  const party = t('party', { count: order.pax });
  return (
    <Card onPress={() => router.push(`/order/${order.id}`)}>
      <Row justify="space-between" wrap>
        <Text variant="label">
          {isCurrent(standing) || isProvisional(order) ? t('now') : format.dateTime(order.createdAt)}
        </Text>
        {isOwed(standing) ? (
          <Badge tone="warn" label={t('unpaid')} />
        ) : (
          <Badge tone={TONES[stage]} label={t(isBoatAway(order) ? 'stage_away' : `stage_${stage}`)} />
        )}
      </Row>
      <RouteSteps order={order} />
      <Perforation />
      <Entry
        lead={<Icon icon={Sailboat} color="quiet" size={20} />}
        aside={
          amount > 0 && (
            <Text variant="heading" tabular>
              {format.money(amount)}
            </Text>
          )
        }
      >
        <Text variant="label">{t(order.sharedRideId ? 'sharedRide' : 'title')}</Text>
        <Text variant="small" color="quiet">
          {order.captain ? `${order.captain.boat.name} · ${party}` : party}
        </Text>
      </Entry>
    </Card>
  );
}
