import { daysBetween, wallClock } from '@river-ferry/domain/time';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useFormat } from '../i18n/index.ts';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { useTexts } from './texts.ts';
import { useTheme } from './theme.tsx';
import type { ColorName } from './tokens.ts';

const HEIGHT = 12;
const DOT = 3.5;

/** A line of water between two points, as wide as the room it is given. */
function WaterLine({ color = 'action' }: { color?: ColorName }): ReactElement {
  const ink = useTheme().colors[color];
  const [width, setWidth] = useState(0);
  const start = 2 * DOT + 4;
  const length = width - 2 * start;
  const crests = Math.max(2, 2 * Math.round(length / 18));
  const step = length / crests;
  const path = `M${start} ${HEIGHT / 2}q${step / 2} -5 ${step} 0${`t${step} 0`.repeat(crests - 1)}`;
  return (
    <View aria-hidden style={styles.water} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {length > 0 && (
        <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
          <Circle cx={DOT + 1} cy={HEIGHT / 2} r={DOT - 0.5} fill="none" stroke={ink} strokeWidth={1.5} />
          <Path d={path} fill="none" stroke={ink} strokeWidth={1.5} strokeLinecap="round" />
          <Circle cx={width - DOT - 1} cy={HEIGHT / 2} r={DOT} fill={ink} />
        </Svg>
      )}
    </View>
  );
}

interface JourneyLineProps {
  /** ISO times with their piers' offsets. A ride with no known arrival leaves `arriveAt` out. */
  departAt: string;
  arriveAt?: string;
  /** The piers' names. */
  from: string;
  to: string;
  /** Over the water, in place of the duration. */
  note?: string;
  large?: boolean;
  /** For a journey that is over, sold out or cancelled. */
  muted?: boolean;
}

/** A journey, always drawn this way: two times joined by water, the piers under them. */
export function JourneyLine({ departAt, arriveAt, from, to, note, large, muted }: JourneyLineProps): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const [leaves, arrives] = [wallClock(departAt), wallClock(arriveAt ?? departAt)];
  const crossesZones = leaves.offsetMinutes !== arrives.offsetMinutes;
  const laterDays = daysBetween(leaves.date, arrives.date);
  const clock = { variant: large ? 'display' : 'title', color: muted ? 'quiet' : 'text', tabular: true } as const;
  const span = arriveAt && format.duration(Date.parse(arriveAt) - Date.parse(departAt));
  return (
    <Column gap="none">
      <Row>
        <Text {...clock} style={styles.time}>
          {leaves.time}
        </Text>
        <Column gap="none" grow>
          <Text variant="caption" color="quiet" align="center" maxFontSizeMultiplier={1.3}>
            {note ?? span}
          </Text>
          <WaterLine color={muted ? 'outline' : 'action'} />
        </Column>
        {arriveAt && (
          <Text {...clock} style={styles.time}>
            {arrives.time}
          </Text>
        )}
      </Row>
      <Row align="flex-start" gap="lg">
        <Column gap="none" grow>
          <Text variant={large ? 'strong' : 'label'} color={clock.color}>
            {from}
          </Text>
          {crossesZones && (
            <Text variant="caption" color="quiet">
              {format.zone(departAt)}
            </Text>
          )}
        </Column>
        <Column gap="none" grow>
          <Text variant={large ? 'strong' : 'label'} color={clock.color} align="right">
            {to}
          </Text>
          <Row justify="flex-end" wrap style={styles.marks}>
            {laterDays > 0 && (
              <Text variant="caption" color="warn">
                {t('laterDays', { count: laterDays })}
              </Text>
            )}
            {crossesZones && arriveAt && (
              <Text variant="caption" color="quiet">
                {format.zone(arriveAt)}
              </Text>
            )}
          </Row>
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  water: { height: HEIGHT, alignSelf: 'stretch' },
  time: { flexShrink: 0 },
  marks: { rowGap: 0 },
});
