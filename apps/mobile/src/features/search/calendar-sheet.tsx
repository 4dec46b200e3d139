import { addDays, type CalendarDate } from '@river-ferry/domain/time';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../i18n/index.ts';
import { IconButton, makeStyles, Row, radius, Sheet, size, space, Text, Touchable } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

const WEEKS = 6;

const firstOfMonth = (day: CalendarDate): CalendarDate => `${day.slice(0, 8)}01`;

interface CalendarSheetProps {
  /** No earlier day can be picked. */
  today: CalendarDate;
  value: CalendarDate;
  onPick: (day: CalendarDate) => void;
  onClose: () => void;
}

/** A month at a time, with weeks from Monday. It is open for as long as it is rendered. */
export function CalendarSheet({ today, value, onPick, onClose }: CalendarSheetProps): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const styles = useStyles();
  const [month, setMonth] = useState(firstOfMonth(value));
  const monday = addDays(month, 1 - getISODay(parseISO(month)));
  const days = Array.from({ length: WEEKS * 7 }, (_, index) => addDays(monday, index));

  function renderDay(day: CalendarDate): ReactElement {
    if (firstOfMonth(day) !== month) return <View key={day} style={styles.day} />;
    const isPast = day < today;
    return (
      <Touchable
        key={day}
        role="radio"
        aria-checked={day === value}
        aria-label={format.date(day, 'long')}
        disabled={isPast}
        onPress={() => onPick(day)}
        style={[styles.day, day === today && styles.today, day === value && styles.chosen, isPast && styles.past]}
      >
        <Text variant="strong" color={day === value ? 'onAction' : 'text'} tabular>
          {Number(day.slice(8))}
        </Text>
      </Touchable>
    );
  }

  return (
    <Sheet visible title={t('days')} onClose={onClose}>
      <Row justify="space-between">
        <IconButton
          label={t('previousMonth')}
          icon={ChevronLeft}
          repeats
          disabled={month <= today}
          onPress={() => setMonth(firstOfMonth(addDays(month, -1)))}
        />
        <Text variant="strong" aria-live="polite" style={styles.month}>
          {format.date(month, 'month')}
        </Text>
        <IconButton
          label={t('nextMonth')}
          icon={ChevronRight}
          repeats
          onPress={() => setMonth(firstOfMonth(addDays(month, 31)))}
        />
      </Row>
      <View role="radiogroup" aria-label={format.date(month, 'month')} style={styles.grid}>
        {days.slice(0, 7).map((day) => (
          <Text key={`name-${day}`} aria-hidden variant="caption" color="quiet" align="center" style={styles.weekday}>
            {format.date(day, 'weekday')}
          </Text>
        ))}
        {days.map(renderDay)}
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  month: { textTransform: 'capitalize' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.md },
  weekday: { width: '14.28%', paddingBottom: space.sm },
  day: {
    width: '14.28%',
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  today: { backgroundColor: colors.actionSoft },
  chosen: { backgroundColor: colors.action },
  past: { opacity: 0.35 },
}));
