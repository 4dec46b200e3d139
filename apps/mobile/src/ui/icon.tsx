import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type Tone, tones, useTheme } from './theme.tsx';
import { type ColorName, size as sizes } from './tokens.ts';

/** Import each icon from `lucide-react-native/icons/NAME`: the package's index would bundle all of them. */
export type Glyph = LucideIcon;

interface IconProps {
  icon: Glyph;
  color?: ColorName;
  size?: number;
}

/** Decoration only: the control or text beside it carries the meaning. A kind that has no icon yet gets a circle. */
export function Icon({ icon: Drawing = Circle, color = 'text', size = sizes.icon }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Drawing color={colors[color]} size={size} />
    </View>
  );
}

interface IconTileProps {
  icon: Glyph;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted square, to lead a row or an empty state. */
export function IconTile({ icon, tone = 'info', size = 40 }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { ink, ground } = tones[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: colors[ground],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={icon} color={ink} size={size / 2} />
    </View>
  );
}
