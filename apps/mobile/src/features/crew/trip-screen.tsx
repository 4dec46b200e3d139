import { isExpected } from '@river-ferry/domain/boarding';
import { currentStop } from '@river-ferry/domain/marks';
import { servedEnds, stopAt } from '@river-ferry/domain/trip';
import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useFormat } from '../../i18n/index.ts';
import { Banner, Button, Card, Column, ListGroup, ListRow, Row, Screen, Section, Text } from '../../ui/index.ts';
import { type ListProps, PassengerSheet, useAboardText, useListStatus, WithPassengerList } from '../boarding/index.ts';
import { SellRow } from '../selling/index.ts';
import { MarkButton } from './mark-button.tsx';
import { StatusBadge } from './status-badge.tsx';
import { StopList } from './stop-list.tsx';
import { useTexts } from './texts.ts';

function Trip(props: ListProps): ReactElement {
  const { list, refresh } = props;
  const { trip, tickets } = list;
  const t = useTexts();
  const format = useFormat();
  const [showsEverybody, showEverybody] = useState(false);
  const [first, last] = servedEnds(trip.stops);
  const reached = stopAt(trip.stops, currentStop(trip));
  // Under way, those who will get off at the next stop are still aboard.
  const isUnderWay =
    reached.index > 0 && (reached.arrivedAt === null || reached === last) && trip.status !== 'boarding';
  const aboard = useAboardText(list, trip.kind === 'shared' ? 0 : reached.index - Number(isUnderWay));
  const status = useListStatus(props);
  const passengers = t('passengers', { count: tickets.filter(isExpected).length });

  return (
    <Screen
      title={`${format.name(first)} — ${format.name(last)}`}
      subtitle={`${format.dateTime(first.departAt)} · ${trip.vesselName}`}
      onRefresh={refresh}
      footer={
        <>
          <MarkButton list={list} />
          <Button label={t('scan')} icon={ScanLine} onPress={() => router.push(`/trip/${trip.id}/scan`)} />
        </>
      }
    >
      {trip.status === 'cancelled' ? (
        <Banner tone="bad" title={t('cancelled')} message={trip.notice ?? t('cancelledMessage')} />
      ) : (
        <Card>
          <Row justify="space-between" align="flex-start" wrap>
            <Column gap="none" style={{ flexShrink: 1 }}>
              <Text variant="title" tabular>
                {trip.status === 'arrived' ? passengers : aboard}
              </Text>
              <Text variant="small" color="quiet">
                {status}
              </Text>
            </Column>
            <StatusBadge
              status={trip.status}
              delayMin={reached.delayMin}
              departAt={first.departAt}
              arriveAt={last.arriveAt}
            />
          </Row>
          {trip.notice && <Banner tone="warn" title={trip.notice} />}
        </Card>
      )}
      <ListGroup>
        <ListRow icon={Users} title={t('everybody')} subtitle={passengers} onPress={() => showEverybody(true)} />
        {trip.kind === 'voyage' && <SellRow trip={trip} />}
      </ListGroup>
      <Section title={t('stops')}>
        <StopList list={list} />
      </Section>
      {showsEverybody && <PassengerSheet trip={trip} tickets={tickets} onClose={() => showEverybody(false)} />}
    </Screen>
  );
}

export function TripScreen(): ReactElement {
  return <WithPassengerList screen={Trip} />;
}
