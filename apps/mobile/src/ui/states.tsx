import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated, type DimensionValue, Platform, StyleSheet } from 'react-native';
import { useIsOnline } from '../data/index.ts';
import { useErrorText } from '../i18n/index.ts';
import { Button, type ButtonProps } from './button.tsx';
import { Card } from './card.tsx';
import { type Glyph, IconTile } from './icon.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { useTexts } from './texts.ts';
import { type Tone, useTheme } from './theme.tsx';
import { radius, space } from './tokens.ts';

function Skeleton({ width = '100%', height = 16 }: { width?: DimensionValue; height?: number }): ReactElement {
  const { colors } = useTheme();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 800, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.45), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);
  return (
    <Animated.View style={{ width, height, opacity, borderRadius: radius.small, backgroundColor: colors.sunken }} />
  );
}

/** Cards of grey bars, for a screen that has nothing saved yet. */
export function LoadingState({ cards = 3 }: { cards?: number }): ReactElement {
  const t = useTexts();
  return (
    <Column role="progressbar" aria-label={t('loading')} accessible>
      {Array.from({ length: cards }, (_, index) => `card-${index}`).map((key) => (
        <Card key={key}>
          <Skeleton width="40%" height={14} />
          <Row justify="space-between">
            <Skeleton width="28%" height={28} />
            <Skeleton width="28%" height={28} />
          </Row>
          <Skeleton width="70%" height={14} />
        </Card>
      ))}
    </Column>
  );
}

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  message?: string;
  tone?: Tone;
  /** What to do next. */
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  return (
    <Column align="center" justify="center" gap="lg" style={styles.state}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Column gap="xs" style={styles.words}>
        <Text variant="heading" level={2} align="center">
          {title}
        </Text>
        {message ? (
          <Text color="quiet" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

interface ErrorStateProps {
  /** Whatever was thrown: it is put into words here. */
  error: unknown;
  title?: string;
  onRetry: () => void;
}

export function ErrorState({ error, title, onRetry }: ErrorStateProps): ReactElement {
  const t = useTexts();
  const errorText = useErrorText();
  return (
    <EmptyState
      icon={CloudAlert}
      tone="bad"
      title={title ?? t('loadFailed')}
      message={errorText(error)}
      action={{ label: t('retry'), variant: 'secondary', onPress: onRetry }}
    />
  );
}

interface SavedDataStateProps {
  /** What `useResource` or `useRow` returned. */
  of: { status: 'loading' | 'ready' | 'failed' | 'offline'; error?: unknown; refresh(): Promise<unknown> };
  /** What to show when the server has said that there is none, and can still say otherwise. */
  children?: ReactNode;
}

/** For data with nothing to show: says whether it is loading, has failed, can't be checked, or is really empty. */
export function SavedDataState({ of, children }: SavedDataStateProps): ReactNode {
  const t = useTexts();
  const isOnline = useIsOnline();
  if (of.status === 'loading') return <LoadingState cards={2} />;
  if (of.status === 'ready' && !isOnline) {
    return <EmptyState icon={WifiOff} tone="neutral" title={t('cannotCheck')} message={t('cannotCheckMessage')} />;
  }
  if (of.status === 'failed' || (of.status === 'ready' && of.error))
    return <ErrorState error={of.error} onRetry={of.refresh} />;
  if (of.status === 'ready') return children;
  return <EmptyState icon={WifiOff} tone="neutral" title={t('notSaved')} message={t('notSavedMessage')} />;
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingVertical: space.xxl, paddingHorizontal: space.sm },
  words: { width: '100%', maxWidth: 340 },
  action: { minWidth: 200, maxWidth: '100%' },
});
