import type { OwnSharedRide } from '@river-ferry/contract/shared-rides';
import { SECOND } from '@river-ferry/domain/time';
import { stopAt } from '@river-ferry/domain/trip';
import type { ReactElement } from 'react';
import { useNow } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import { isWaitingRide } from '../../sync/resources/own-rides.ts';
import { Badge, Card, Divider, JourneyLine, Row, Text } from '../../ui/index.ts';
import { PendingBadge } from '../captain/index.ts';
import { useTexts } from './texts.ts';

const TONES = {
  open: 'info',
  full: 'good',
  departed: 'good',
  done: 'neutral',
  cancelled: 'bad',
  overdue: 'warn',
} as const;

export function isOver({ status }: OwnSharedRide): boolean {
  return status === 'done' || status === 'cancelled';
}

export function RideSummary({ ride, onPress }: { ride: OwnSharedRide; onPress?: () => void }): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const now = useNow(10 * SECOND);
  const status = isWaitingRide(ride) && now >= Date.parse(ride.departAt) ? 'overdue' : ride.status;
  const names = ride.points.map(format.name);
  return (
    <Card onPress={onPress}>
      <Row justify="space-between" wrap>
        <Text variant="label">{format.date(ride.departAt)}</Text>
        <Row gap="xs" wrap style={{ flexShrink: 1 }}>
          <PendingBadge subject={ride.id} />
          <Badge tone={TONES[status]} label={t(status)} />
        </Row>
      </Row>
      <JourneyLine
        departAt={ride.departAt}
        arriveAt={ride.arriveAt}
        from={stopAt(names, 0)}
        to={stopAt(names, names.length - 1)}
        muted={isOver(ride)}
      />
      {names.length > 2 && (
        <Text variant="small" color="quiet">
          {t('via', { names: names.slice(1, -1) })}
        </Text>
      )}
      {(ride.startedAt ?? ride.finishedAt) && (
        <Text variant="small" color="quiet">
          {[
            ride.startedAt && t('startedAt', { time: format.time(ride.startedAt) }),
            ride.finishedAt && t('finishedAt', { time: format.time(ride.finishedAt) }),
          ]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      )}
      <Divider />
      <Row justify="space-between" wrap>
        <Text variant="label">
          {ride.afterCancel === 'recorded' ? t('seeEarnings') : t('sold', { paid: ride.paidSeats, seats: ride.seats })}
        </Text>
        <Text variant="small" color="quiet" tabular>
          {t('perSeat', { price: ride.seatPrice })}
        </Text>
      </Row>
    </Card>
  );
}
