import type { PassengerList } from '@river-ferry/contract/boarding';
import type { TripStop } from '@river-ferry/contract/trips';
import { headcountAt, isExpected } from '@river-ferry/domain/boarding';
import { currentStop, nextMark } from '@river-ferry/domain/marks';
import { servedEnds } from '@river-ferry/domain/trip';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../i18n/index.ts';
import {
  Badge,
  Card,
  Column,
  Icon,
  makeStyles,
  Row,
  radius,
  Segmented,
  space,
  Text,
  Touchable,
} from '../../ui/index.ts';
import { PassengerSheet } from '../boarding/index.ts';
import { useTexts } from './texts.ts';

const DOT = 14;

interface StopProps {
  list: PassengerList;
  stop: TripStop;
}

function StopBadge({ list: { trip }, stop }: StopProps): ReactElement | null {
  const t = useTexts();
  const format = useFormat();
  const next = nextMark(trip);
  if (stop.dropped) return <Badge tone="bad" label={t('dropped')} />;
  if (next?.stop === stop.index && next.mark === 'departed') return <Badge tone="good" label={t('here')} />;
  if (next?.stop === stop.index && next.mark === 'arrived') return <Badge tone="info" label={t('next')} />;
  if (stop.departedAt) return <Badge label={t('leftAt', { time: format.time(stop.departedAt) })} />;
  return stop.arrivedAt ? <Badge label={t('cameAt', { time: format.time(stop.arrivedAt) })} /> : null;
}

function StopRow({ list, stop, onPress }: StopProps & { onPress(): void }): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const styles = useStyles();
  const { stops } = list.trip;
  const reached = currentStop(list.trip);
  const count = headcountAt(list.tickets, stop.index, reached);
  const [isFirst, isLast] = servedEnds(stops).map(({ index }) => index === stop.index);
  const time = isLast ? stop.arriveAt : stop.departAt;
  const start = stops[0]?.departAt ?? time;
  const traffic = [
    (isFirst || count.boarding > 0) && t('getOn', count),
    (isLast || count.alighting > 0) && t('getOff', { count: count.alighting }),
  ];
  return (
    <Touchable onPress={onPress} disabled={stop.dropped} style={styles.row}>
      <View aria-hidden style={styles.rail}>
        <View style={[styles.above, !isFirst && styles.water]} />
        <View style={[styles.dot, stop.index <= reached && !stop.dropped && styles.reached]} />
        <View style={[styles.below, !isLast && styles.water]} />
      </View>
      <Column gap="xs" grow style={styles.words}>
        <Row wrap>
          <Text variant="heading" tabular color={stop.dropped ? 'quiet' : 'text'}>
            {format.time(time)}
          </Text>
          <Text variant="strong" color={stop.dropped ? 'quiet' : 'text'}>
            {format.name(stop)}
          </Text>
          <StopBadge list={list} stop={stop} />
        </Row>
        {!stop.dropped && (
          <Text variant="small" color="quiet" tabular>
            {[
              time.slice(0, 10) !== start.slice(0, 10) && format.date(time, 'dayMonth'),
              format.zone(time) !== format.zone(start) && format.zone(time),
              ...traffic,
              !isFirst && !isLast && t('onward', count),
            ]
              .filter((part) => part !== false)
              .map((part) => part.replaceAll(' ', '\u00A0'))
              .join(' · ')}
          </Text>
        )}
      </Column>
      {!stop.dropped && <Icon icon={ChevronRight} color="quiet" size={18} />}
    </Touchable>
  );
}

function StopPassengers({ list, stop, onClose }: StopProps & { onClose(): void }): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const [end, setEnd] = useState<'from' | 'to'>(stop.index === list.trip.stops.length - 1 ? 'to' : 'from');
  const tickets = useMemo(
    () => list.tickets.filter((ticket) => ticket[end] === stop.index && isExpected(ticket)),
    [list.tickets, end, stop.index],
  );
  const options = [
    { value: 'from', label: t('whoBoards') },
    { value: 'to', label: t('whoAlights') },
  ] as const;
  return (
    <PassengerSheet trip={list.trip} tickets={tickets} title={format.name(stop)} onClose={onClose}>
      <Segmented kind="tabs" label={t('who')} options={options} value={end} onChange={setEnd} />
    </PassengerSheet>
  );
}

export function StopList({ list }: { list: PassengerList }): ReactElement {
  const [opened, open] = useState<TripStop | null>(null);
  return (
    <Card flush>
      {list.trip.stops.map((stop) => (
        <StopRow key={stop.index} list={list} stop={stop} onPress={() => open(stop)} />
      ))}
      {opened && <StopPassengers list={list} stop={opened} onClose={() => open(null)} />}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.lg },
  words: { paddingVertical: space.md },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  above: { width: 2, height: space.md + 5 },
  below: { width: 2, flex: 1 },
  water: { backgroundColor: colors.outline },
  dot: { width: DOT, height: DOT, borderRadius: radius.round, borderWidth: 2, borderColor: colors.action },
  reached: { backgroundColor: colors.action },
}));
