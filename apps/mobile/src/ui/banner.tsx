import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useAnnouncement } from './announce.ts';
import { Button, IconButton } from './button.tsx';
import { type Glyph, Icon } from './icon.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { useTexts } from './texts.ts';
import { type Tone, tones, useTheme } from './theme.tsx';
import { radius, space } from './tokens.ts';

const ICONS: Record<Tone, Glyph> = {
  neutral: Info,
  info: Info,
  good: CircleCheck,
  warn: TriangleAlert,
  bad: CircleAlert,
};

export interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: Glyph;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ title, message, tone = 'info', icon, action, onDismiss, style }: BannerProps): ReactElement {
  const t = useTexts();
  const { colors } = useTheme();
  const { ink, ground } = tones[tone];
  useAnnouncement(message ? `${title}. ${message}` : title);
  return (
    <Row
      role={tone === 'bad' ? 'alert' : 'status'}
      aria-live="polite"
      gap="md"
      style={[styles.banner, { backgroundColor: colors[ground] }, style]}
    >
      <Icon icon={icon ?? ICONS[tone]} color={ink} size={20} />
      <Row grow wrap justify="space-between">
        <Column gap="none" style={styles.words}>
          <Text variant="label" color={tone === 'neutral' ? 'text' : ink}>
            {title}
          </Text>
          {message ? <Text variant="small">{message}</Text> : null}
        </Column>
        {action && <Button {...action} variant="floating" compact />}
      </Row>
      {onDismiss && <IconButton label={t('dismiss')} icon={X} onPress={onDismiss} style={styles.dismiss} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: space.md, borderRadius: radius.control },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  dismiss: { margin: -space.sm },
});
