import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { space, Text, useTheme } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

const EDGE = 2;
const BOW = 112;
const STERN = 44;
/** From the outside of the hull to the first place. */
export const HULL_SIDE = EDGE + space.xs;

/** A vessel from above, bow up, around its rows of places. */
export function Hull({ width, children }: { width: number; children: ReactNode }): ReactElement {
  const t = useTexts();
  const { colors } = useTheme();
  const [port, middle, starboard] = [EDGE / 2, width / 2, width - EDGE / 2];
  const across = (share: number): number => width * share;
  const bow = `M${port} ${BOW}C${port} ${BOW * 0.5} ${across(0.3)} ${BOW * 0.14} ${middle} ${EDGE}C${across(0.7)} ${BOW * 0.14} ${starboard} ${BOW * 0.5} ${starboard} ${BOW}`;
  const windscreen = `M${across(0.2)} ${BOW * 0.84}Q${middle} ${BOW * 0.42} ${across(0.8)} ${BOW * 0.84}`;
  const stern = `M${port} 0Q${port} ${STERN - EDGE} ${STERN} ${STERN - EDGE}H${width - STERN}Q${starboard} ${STERN - EDGE} ${starboard} 0`;
  const plating = { fill: colors.card, stroke: colors.outline, strokeWidth: EDGE, strokeLinejoin: 'round' } as const;
  return (
    <View style={{ width }}>
      <View aria-hidden>
        <Svg width={width} height={BOW}>
          <Path d={bow} {...plating} />
          <Path
            d={windscreen}
            fill="none"
            stroke={colors.actionSoft}
            strokeWidth={14}
            strokeDasharray={[across(0.2), 5]}
          />
        </Svg>
        <Text variant="caption" color="quiet" align="center" style={[styles.end, { top: BOW * 0.26 }]}>
          {t('bow')}
        </Text>
      </View>
      <View style={[styles.sides, { borderColor: colors.outline, backgroundColor: colors.card }]}>{children}</View>
      <View aria-hidden>
        <Svg width={width} height={STERN}>
          <Path d={stern} {...plating} />
        </Svg>
        <Text variant="caption" color="quiet" align="center" style={[styles.end, { top: space.md }]}>
          {t('stern')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { borderLeftWidth: EDGE, borderRightWidth: EDGE, gap: space.xs },
  end: { position: 'absolute', left: 0, right: 0 },
});
