import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { errorText } from '../i18n/index.ts';
import { Banner } from './banner.tsx';
import { Card } from './card.tsx';
import type { Tone } from './theme.tsx';
import { radius, size, space } from './tokens.ts';

interface ToastOptions {
  message?: string;
  tone?: Tone;
  onPress?: () => void;
}

/** A passing notice. Whatever the user must act on belongs in a `Banner` or beside its field. */
export function showToast(title: string, { message, tone = 'good', onPress }: ToastOptions = {}): void {
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
  Toast.show({
    type: 'notice',
    text1: title,
    text2: message,
    props: { tone, onPress },
    visibilityTime: tone === 'bad' || message ? 6000 : 3000,
  });
}

/** Says why something that the user just did has failed. */
export function showFailure(error: unknown): void {
  showToast(errorText(error), { tone: 'bad' });
}

function Notice({ isVisible, text1 = '', text2, props, hide }: ToastConfigParams<ToastOptions>): ReactElement | null {
  // The library only moves a toast off screen, where screen readers would still find it.
  if (!isVisible) return null;
  const open = (): void => {
    hide();
    props.onPress?.();
  };
  return (
    <Card flush onPress={props.onPress && open} pointerEvents={props.onPress ? 'auto' : 'none'} style={styles.toast}>
      <Banner title={text1} message={text2} tone={props.tone} />
    </Card>
  );
}

const config: ToastConfig = { notice: (params) => <Notice {...params} /> };

/** Under the screen's title bar, so that a toast never covers the way back. */
export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return <Toast config={config} type="notice" topOffset={top + size.touch + 2 * space.lg} />;
}

const styles = StyleSheet.create({
  toast: { width: '92%', maxWidth: size.column, borderRadius: radius.control },
});
