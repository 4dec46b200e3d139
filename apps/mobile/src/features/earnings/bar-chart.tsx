import type { PeriodTotal } from '@river-ferry/contract/earnings';
import type { Period } from '@river-ferry/domain/earnings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type Format, useFormat } from '../../i18n/index.ts';
import { makeStyles, radius, space, Text, Touchable } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

const HEIGHT = 112;
const EMPTY_HEIGHT = 3;
const AXIS_STYLE = { day: 'weekday', week: 'dayMonth', month: 'shortMonth' } as const;

export function periodName(format: Format, period: Period, { start, end }: PeriodTotal): string {
  if (period === 'week') return `${format.date(start, 'dayMonth')} – ${format.date(end, 'dayMonth')}`;
  return format.date(start, period === 'day' ? 'short' : 'month');
}

interface BarChartProps {
  period: Period;
  totals: readonly PeriodTotal[];
  chosen: PeriodTotal;
  onChoose(total: PeriodTotal): void;
}

/** Each bar is a button that chooses its period. */
export function BarChart({ period, totals, chosen, onChoose }: BarChartProps): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const styles = useStyles();
  const most = Math.max(1, ...totals.map(({ net }) => net));
  return (
    <View role="radiogroup" aria-label={t('chart')} style={styles.chart}>
      {totals.map((total) => {
        const isChosen = total === chosen;
        const height = EMPTY_HEIGHT + (HEIGHT - EMPTY_HEIGHT) * (total.net / most);
        return (
          <Touchable
            key={total.start}
            role="radio"
            aria-checked={isChosen}
            aria-label={t('bar', { period: periodName(format, period, total), net: total.net })}
            onPress={() => onChoose(total)}
            style={[styles.column, isChosen && styles.chosenColumn]}
          >
            <View style={styles.track}>
              <View style={[styles.bar, { height }, !isChosen && styles.otherBar]} />
            </View>
            <Text variant="caption" color={isChosen ? 'action' : 'quiet'} align="center" maxFontSizeMultiplier={1.2}>
              {format.date(total.start, AXIS_STYLE[period]).replace(' ', '\n')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chart: { flexDirection: 'row', marginHorizontal: -space.sm },
  column: { flex: 1, gap: space.xs, paddingVertical: space.sm, borderRadius: radius.control },
  chosenColumn: { backgroundColor: colors.actionSoft },
  track: { height: HEIGHT, justifyContent: 'flex-end', alignItems: 'center' },
  bar: { width: '56%', maxWidth: 32, borderRadius: 4, backgroundColor: colors.action },
  otherBar: { backgroundColor: colors.outline },
}));
