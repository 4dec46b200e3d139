import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { makeStyles, useTheme } from './theme.tsx';
import { space } from './tokens.ts';

const NOTCH = 8;

/** A ticket's tear line, with a notch at each edge. It reaches across a padded `Card`. */
export function Perforation(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.line}>
      <View style={[styles.notch, styles.left]} />
      <View style={styles.dashes}>
        <Svg width="100%" height={2}>
          <Line x1="0" y1="1" x2="100%" y2="1" stroke={colors.line} strokeWidth={2} strokeDasharray="5 5" />
        </Svg>
      </View>
      <View style={[styles.notch, styles.right]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -space.lg, marginVertical: -space.xs },
  dashes: { flex: 1, marginHorizontal: space.sm },
  notch: { width: NOTCH, height: 2 * NOTCH, borderWidth: 1, borderColor: colors.line, backgroundColor: colors.ground },
  left: { borderLeftWidth: 0, borderTopRightRadius: NOTCH, borderBottomRightRadius: NOTCH },
  right: { borderRightWidth: 0, borderTopLeftRadius: NOTCH, borderBottomLeftRadius: NOTCH },
}));
