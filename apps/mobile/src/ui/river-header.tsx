import { type ReactElement, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { Cloud, Ferry, Firs, Launch, Ripples, Town } from './river-parts.tsx';
import { useTheme } from './theme.tsx';
import { size, space } from './tokens.ts';

const HEIGHT = 132;

const RIPPLES = [
  [-420, 96],
  [-300, 106],
  [-150, 100],
  [-118, 84],
  [112, 86],
  [140, 104],
  [290, 94],
  [440, 104],
] as const;

function Sky(): ReactElement {
  const { scenery } = useTheme();
  const id = `sky${useId().replace(/\W/g, '')}`;
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={scenery.skyTop} />
          <Stop offset="0.75" stopColor={scenery.skyLow} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}

/** Drawn far wider than a phone and cropped about its middle, so that nothing stretches on a tablet. */
function River(): ReactElement {
  const { scenery, colors, role } = useTheme();
  return (
    <Svg width="100%" height={HEIGHT} viewBox={`-1400 0 2800 ${HEIGHT}`} preserveAspectRatio="xMidYMax slice">
      <Circle cx={118} cy={36} r={20} fill={scenery.sun} />
      <Cloud x={152} y={32} />
      <Cloud x={-20} y={22} scale={0.7} />
      <Cloud x={-330} y={24} />
      <Path d={`M-1400 52q100 -26 200 -4${'t200 0'.repeat(13)}V80H-1400z`} fill={scenery.farBank} />
      <Town x={-112} y={50} />
      <Path
        d="M-1400 62Q-700 50 -300 58Q-200 44 -110 51T20 74H-1400zM70 74Q160 52 300 56T1400 60V74z"
        fill={scenery.nearBank}
      />
      <Firs x={-178} y={56} scale={0.9} />
      <Firs x={-62} y={64} scale={0.6} />
      <Firs x={172} y={64} scale={0.8} />
      <Firs x={330} y={62} />
      <Rect x={-1400} y={72} width={2800} height={HEIGHT - 72} fill={scenery.water} />
      <Path d={`M-1400 108q70 -12 140 0${'t140 0'.repeat(19)}V${HEIGHT}H-1400z`} fill={scenery.deepWater} />
      <Ripples at={RIPPLES} />
      {role === 'captain' ? <Launch x={24} y={95} scale={1.7} /> : <Ferry x={24} y={94} />}
      <Path d={`M-1400 124q50 -10 100 0${'t100 0'.repeat(27)}V${HEIGHT + 1}H-1400z`} fill={colors.ground} />
    </Svg>
  );
}

/** The drawn river, by day or by night with the theme, under words set in its sky. It starts under the status bar. */
export function RiverHeader({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View>
      <View aria-hidden style={styles.sky}>
        <Sky />
      </View>
      <View style={[styles.words, { paddingTop: top + space.xl }]}>{children}</View>
      <View aria-hidden>
        <River />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', top: 0, left: 0, right: 0, bottom: space.lg },
  words: { width: '100%', maxWidth: size.column, alignSelf: 'center', gap: space.xs, paddingHorizontal: space.lg },
});
