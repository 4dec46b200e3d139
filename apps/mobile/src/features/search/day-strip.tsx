import type { Kopecks } from '@river-ferry/domain/money';
import { addDays, type CalendarDate, daysBetween } from '@river-ferry/domain/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { useFormat } from '../../i18n/index.ts';
import { Icon, makeStyles, Row, radius, size, space, Text, Touchable, useTextGrowth } from '../../ui/index.ts';
import { CalendarSheet } from './calendar-sheet.tsx';
import { STRIP_DAYS, stripStart } from './days.ts';
import { useTexts } from './texts.ts';

const DAY_WIDTH = 72;

interface DayStripProps {
  today: CalendarDate;
  value: CalendarDate;
  onChange: (day: CalendarDate) => void;
  /** The days that have trips, from `stripStart` on. Left out, the strip shows dates alone. */
  prices?: readonly { date: CalendarDate; lowestPrice: Kopecks }[];
}

/** Nearby days with their lowest prices, and a calendar for any other. */
export function DayStrip({ today, value, onChange, prices }: DayStripProps): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const styles = useStyles();
  const strip = useRef<ScrollView>(null);
  const [showsCalendar, setShowsCalendar] = useState(false);
  const width = DAY_WIDTH * useTextGrowth();
  const start = stripStart(today, value);
  const offset = Math.max(0, daysBetween(start, value) - 1) * (width + space.sm);
  useEffect(() => strip.current?.scrollTo({ x: offset }), [offset]);

  function renderDay(day: CalendarDate): ReactElement {
    const price = prices?.find(({ date }) => date === day)?.lowestPrice;
    const name = format.date(day, 'long');
    const priced = price === undefined ? t('dayWithoutTrips', { day: name }) : t('dayWithPrice', { day: name, price });
    const isChosen = day === value;
    return (
      <Touchable
        key={day}
        role="radio"
        aria-checked={isChosen}
        aria-label={prices ? priced : name}
        onPress={() => onChange(day)}
        style={[styles.tile, { width }, isChosen && styles.chosen]}
      >
        <Text variant="caption" color={isChosen ? 'onAction' : 'quiet'}>
          {day === today ? t('today') : format.date(day, 'weekday')}
        </Text>
        <Text variant="label" color={isChosen ? 'onAction' : 'text'} numberOfLines={1}>
          {format.date(day, 'dayMonth')}
        </Text>
        {prices && (
          <Text variant="caption" color={isChosen ? 'onAction' : price === undefined ? 'quiet' : 'action'} tabular>
            {price === undefined ? '—' : format.money(price)}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <Row align="stretch">
      <ScrollView ref={strip} horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
        <Row role="radiogroup" aria-label={t('days')} align="stretch">
          {Array.from({ length: STRIP_DAYS }, (_, index) => renderDay(addDays(start, index)))}
        </Row>
      </ScrollView>
      <Touchable aria-label={t('calendar')} onPress={() => setShowsCalendar(true)} style={[styles.tile, styles.more]}>
        <Icon icon={CalendarDays} color="action" />
      </Touchable>
      {showsCalendar && (
        <CalendarSheet
          today={today}
          value={value}
          onClose={() => setShowsCalendar(false)}
          onPick={(day) => {
            setShowsCalendar(false);
            onChange(day);
          }}
        />
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: { flex: 1, borderRadius: radius.control },
  tile: {
    minHeight: 66,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.action, borderColor: colors.action },
  more: { width: size.control, backgroundColor: colors.actionSoft, borderColor: colors.actionSoft },
}));
