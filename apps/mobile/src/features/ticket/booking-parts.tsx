import type { Booking } from '@river-ferry/contract/bookings';
import { describeReturnRule } from '@river-ferry/domain/return-words';
import type { ReturnRule } from '@river-ferry/domain/returns';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import type { ResourceState } from '../../data/index.ts';
import { useFormat, useLanguage } from '../../i18n/index.ts';
import { Card, Column, Icon, JourneyLine, Row, SavedDataState, Screen, Text } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

type Leg = Pick<Booking['trip'], 'from' | 'to'>;

export function LegLine({ leg: { from, to }, muted }: { leg: Leg; muted?: boolean }): ReactElement {
  const t = useTexts();
  const format = useFormat();
  // A shared ride may promise no time of arrival.
  const arriveAt = Date.parse(to.arriveAt) > Date.parse(from.departAt) ? to.arriveAt : undefined;
  return (
    <JourneyLine
      departAt={from.departAt}
      arriveAt={arriveAt}
      from={format.name(from)}
      to={format.name(to)}
      note={from.isEstimate ? t('estimated') : undefined}
      muted={muted}
    />
  );
}

/** The day, the vessel and the journey, to head a card. */
export function TripSummary({ trip }: { trip: Leg & { vesselName: string } }): ReactElement {
  const format = useFormat();
  return (
    <Column gap="sm">
      <Text variant="label" color="quiet">
        {`${format.date(trip.from.departAt)} · ${trip.vesselName}`}
      </Text>
      <LegLine leg={trip} />
    </Column>
  );
}

export function ReturnRuleCard({ rule }: { rule: ReturnRule }): ReactElement {
  const t = useTexts();
  return (
    <Card>
      <Row>
        <Icon icon={Undo2} color="action" size={20} />
        <Text variant="strong" level={2}>
          {t('returnRule')}
        </Text>
      </Row>
      <Column gap="xs">
        {describeReturnRule(rule, useLanguage()).map((step) => (
          <Text key={step} variant="small">
            {step}
          </Text>
        ))}
      </Column>
    </Card>
  );
}

/** The screen for a booking that isn't on the phone yet. */
export function BookingNotHere({ title, row }: { title: string; row: ResourceState<unknown> }): ReactElement {
  return (
    <Screen title={title}>
      <SavedDataState of={row} />
    </Screen>
  );
}
