import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type Glyph, Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { makeStyles, type Tone, tones, useTheme } from './theme.tsx';
import { radius, size, space } from './tokens.ts';
import { Touchable } from './touchable.tsx';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: Glyph;
  /** Given at all, it makes the chip a checkbox; left out, the chip is a button. */
  selected?: boolean;
  disabled?: boolean;
}

export function Chip({ label, icon, selected, ...props }: ChipProps): ReactElement {
  const styles = useStyles();
  const ink = selected ? 'onAction' : props.disabled ? 'quiet' : 'text';
  return (
    <Touchable
      {...props}
      {...(selected !== undefined && { role: 'checkbox', 'aria-checked': selected })}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon icon={icon} color={ink} size={size.smallIcon} />}
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A status in a word. In a column, wrap it in a `Row` so that it doesn't stretch. */
export function Badge({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: Glyph }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { ink, ground } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[ground] }]}>
      {icon && <Icon icon={icon} color={ink} size={14} />}
      <Text variant="caption" color={ink} tabular>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: size.touch,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: size.touch / 2,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.action, borderColor: colors.action },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.small,
  },
}));
