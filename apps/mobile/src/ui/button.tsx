import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type Glyph, Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.tsx';
import { type ColorName, radius, size, space } from './tokens.ts';
import { Touchable, type TouchableProps } from './touchable.tsx';

interface Look {
  ink: ColorName;
  ground?: ColorName;
}

const LOOKS = {
  primary: { ink: 'onAction', ground: 'action' },
  secondary: { ink: 'action', ground: 'actionSoft' },
  plain: { ink: 'action' },
  danger: { ink: 'bad', ground: 'badSoft' },
  /** Over a map or a picture. */
  floating: { ink: 'action', ground: 'card' },
} satisfies Record<string, Look>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  icon?: Glyph;
  disabled?: boolean;
  /** Shows a spinner and takes no second tap. */
  busy?: boolean;
  /** As low as a thumb allows, for a button inside a card or a banner. */
  compact?: boolean;
  /** What a screen reader says, where the label alone is ambiguous. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

function useLook(variant: keyof typeof LOOKS, disabled?: boolean): { ink: ColorName; fill: ViewStyle } {
  const { colors } = useTheme();
  const { ink, ground }: Look = LOOKS[variant];
  return {
    ink: disabled ? 'quiet' : ink,
    fill: {
      backgroundColor: ground && colors[disabled ? 'sunken' : ground],
      boxShadow: variant === 'floating' ? `0 2px 8px ${colors.shadow}, 0 0 0 1px ${colors.line}` : undefined,
    },
  };
}

export function Button({
  label,
  variant = 'primary',
  icon,
  disabled,
  busy,
  compact,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors, controlHeight } = useTheme();
  const { ink, fill } = useLook(variant, disabled);
  return (
    <Touchable
      {...props}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, fill, compact ? styles.compact : { minHeight: controlHeight }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} color={ink} size={20} />
      )}
      <Text variant={compact ? 'label' : 'strong'} color={ink} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** Says, above a main action, what keeps it from working. */
export function Hindrance({ children }: { children: string }): ReactElement {
  return (
    <Text role="status" variant="label" color="warn" align="center">
      {children}
    </Text>
  );
}

type IconButtonProps = Pick<ButtonProps, 'label' | 'onPress' | 'variant' | 'disabled' | 'style'> &
  Pick<TouchableProps, 'repeats'> & { icon: Glyph };

export function IconButton({ label, icon, variant = 'plain', style, ...props }: IconButtonProps): ReactElement {
  const { ink, fill } = useLook(variant, props.disabled);
  return (
    <Touchable {...props} aria-label={label} style={[styles.round, fill, props.disabled && styles.faded, style]}>
      <Icon icon={icon} color={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.md },
  round: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  faded: { opacity: 0.55 },
});
