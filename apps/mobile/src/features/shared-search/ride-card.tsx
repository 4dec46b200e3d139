import type { FoundRide } from '@river-ferry/contract/shared-rides';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useFormat } from '../../i18n/index.ts';
import { Badge, Card, Column, Divider, JourneyLine, Row, Text } from '../../ui/index.ts';
import { CaptainLine } from '../boats/index.ts';
import { useTexts } from './texts.ts';

const FEW_SEATS = 2;

export function RideRoute({ ride, muted }: { ride: FoundRide; muted?: boolean }): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const { from, to } = ride.journey;
  const names = ride.points.map(format.name);
  const isWhole = from.position === 0 && to.position === names.length - 1;
  return (
    <>
      <JourneyLine
        departAt={from.at}
        arriveAt={to.at}
        from={format.name(from)}
        to={format.name(to)}
        note={from.position > 0 ? t('estimated') : undefined}
        muted={muted}
      />
      {(!isWhole || names.length > 2) && (
        <Text variant="small" color="quiet">
          {isWhole
            ? t('via', { places: names.slice(1, -1) })
            : t('partOf', { route: names.join(' — '), time: format.time(ride.departAt) })}
        </Text>
      )}
    </>
  );
}

interface RideCardProps {
  ride: FoundRide;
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
