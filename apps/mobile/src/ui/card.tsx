import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from './theme.tsx';
import { radius, space } from './tokens.ts';
import { Touchable } from './touchable.tsx';

export interface CardProps extends ViewProps {
  /** Makes the whole card one button; it must then hold no other control. */
  onPress?: () => void;
  /** No padding or gap, for rows and pictures that reach the edges. */
  flush?: boolean;
}

export function Card({ onPress, flush, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const look = [styles.card, flush ? styles.flush : styles.padded, style];
  return onPress ? <Touchable {...props} onPress={onPress} style={look} /> : <View {...props} style={look} />;
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    boxShadow: `0 1px 2px ${colors.shadow}, 0 4px 16px ${colors.shadow}`,
  },
  padded: { padding: space.lg, gap: space.md },
  flush: { overflow: 'hidden' },
}));
