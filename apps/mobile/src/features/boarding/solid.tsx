import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { fixed, type Glyph, radius, size, space, Text, Touchable } from '../../ui/index.ts';

/** Text over the camera or a verdict, which look the same in both themes. */
export function SolidText({ style, ...props }: Parameters<typeof Text>[0]): ReactElement {
  return <Text align="center" {...props} style={[{ color: fixed.onSolid }, style]} />;
}

interface SolidButtonProps {
  label: string;
  onPress(): void;
  icon?: Glyph;
  /** White with dark text, for the likeliest action. */
  filled?: boolean;
  iconOnly?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SolidButton({
  label,
  icon: Drawing,
  filled,
  iconOnly,
  style,
  onPress,
}: SolidButtonProps): ReactElement {
  const color = filled ? fixed.night : fixed.onSolid;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, filled && styles.filled, iconOnly && styles.round, style]}
    >
      {Drawing && (
        <View aria-hidden>
          <Drawing color={color} size={size.icon} />
        </View>
      )}
      {!iconOnly && (
        <SolidText variant="strong" style={{ color }}>
          {label}
        </SolidText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.captainControl,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: fixed.onSolid,
  },
  filled: { backgroundColor: fixed.onSolid },
  round: { width: size.captainControl, paddingHorizontal: 0, borderRadius: radius.round, borderWidth: 0 },
});
