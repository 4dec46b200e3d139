import type { SharedRide } from '@river-ferry/contract/shared-rides';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useFormat } from '../../i18n/index.ts';
import { Badge, Card, Column, Divider, JourneyLine, Row, Text } from '../../ui/index.ts';
import { CaptainLine } from '../boats/index.ts';
import { useTexts } from './texts.ts';

const FEW_SEATS = 2;

export function RideRoute({ ride, muted }: { ride: SharedRide; muted?: boolean }): ReactElement {
  const t = useTexts();
  const names = ride.points.map(useFormat().name);
  return (
    <>
      <JourneyLine
        departAt={ride.departAt}
        arriveAt={ride.arriveAt}
        from={names[0] ?? ''}
        to={names.at(-1) ?? ''}
        muted={muted}
      />
      {names.length > 2 && (
        <Text variant="small" color="quiet">
          {t('via', { places: names.slice(1, -1) })}
        </Text>
      )}
    </>
  );
}

interface RideCardProps {
  ride: SharedRide;
  /** Seats that the user holds here, which a new hold can have. */
  ownSeats: number;
  onOpen: () => void;
}

export function RideCard({ ride, ownSeats, onOpen }: RideCardProps): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const count = ride.freeSeats + ownSeats;
  return (
    <Card onPress={count > 0 ? onOpen : undefined}>
      <Row wrap>
        {count > 0 ? (
          <Badge tone={count <= FEW_SEATS ? 'warn' : 'good'} label={t('seatsLeft', { count })} />
        ) : (
          <Badge label={t(ride.status === 'full' ? 'full' : 'allHeld')} />
        )}
        {ownSeats > 0 && <Badge tone="info" icon={Timer} label={t('yourHold')} />}
      </Row>
      <RideRoute ride={ride} muted={count === 0} />
      <Divider />
      <CaptainLine captain={ride.captain} showsPhoto={false}>
        <Column gap="none" align="flex-end">
          <Text variant="heading" color={count > 0 ? 'action' : 'quiet'} tabular>
            {format.money(ride.seatPrice)}
          </Text>
          <Text variant="caption" color="quiet">
            {t('perSeat')}
          </Text>
        </Column>
      </CaptainLine>
    </Card>
  );
}
