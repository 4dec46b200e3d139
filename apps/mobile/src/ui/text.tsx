import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { useTheme } from './theme.tsx';
import { type ColorName, typeScale } from './tokens.ts';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Figures of one width, for times, money and countdowns. */
  tabular?: boolean;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

const variants = StyleSheet.create(typeScale);
const styles = StyleSheet.create({ base: { flexShrink: 1 }, tabular: { fontVariant: ['tabular-nums'] } });

export function Text({
  variant = 'body',
  color = 'text',
  align,
  tabular,
  level,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const isLarge = variant === 'display' || variant === 'title';
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? 1.5 : 2}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[
        styles.base,
        variants[variant],
        tabular && styles.tabular,
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
