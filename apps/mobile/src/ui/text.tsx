import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet, useWindowDimensions } from 'react-native';
import { textScale } from '../platform/text-scale.ts';
import { useTheme } from './theme.tsx';
import { type ColorName, mostGrowth, typeScale } from './tokens.ts';

interface TextProps extends NativeTextProps {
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

/** How many times larger than usual the user has made the type, for what must make room for it. */
export function useTextGrowth(): number {
  return Math.min(mostGrowth.body, useWindowDimensions().fontScale * textScale);
}

/** Whether things that stand side by side should give each other the whole width. */
export function useIsTextLarge(): boolean {
  return useTextGrowth() > 1.3;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  tabular,
  level,
  style,
  maxFontSizeMultiplier = mostGrowth[variant],
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const { fontSize, lineHeight } = typeScale[variant];
  const scale = Math.min(textScale, maxFontSizeMultiplier ?? textScale);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[
        styles.base,
        variants[variant],
        scale > 1 && { fontSize: fontSize * scale, lineHeight: lineHeight * scale },
        tabular && styles.tabular,
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
