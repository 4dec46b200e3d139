import { router, usePathname, useSegments } from 'expo-router';
import { type ReactElement, useEffect, useId, useSyncExternalStore } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { errorText } from '../i18n/index.ts';
import { Signal } from '../sync/signal.ts';
import { Banner } from './banner.tsx';
import { Card } from './card.tsx';
import type { Tone } from './theme.tsx';
import { radius, size, space } from './tokens.ts';
import { presses } from './touchable.tsx';

interface ToastOptions {
  message?: string;
  tone?: Tone;
  /** The screen that it tells of. A tap opens that, and opening it any other way ends the toast too. */
  opens?: string;
}

/** A passing notice; a bad one stays until the next press. Whatever the user must act on belongs in a `Banner` or beside its field. */
export function showToast(title: string, { message, tone = 'good', opens }: ToastOptions = {}): void {
  // TalkBack reads a live region when it changes, not when it appears.
  if (Platform.OS === 'android') AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
  Toast.show({
    type: 'notice',
    text1: title,
    text2: message,
    props: { tone, opens },
    autoHide: tone !== 'bad',
    visibilityTime: message ? 6000 : 3000,
  });
}

/** Says why something that the user just did has failed. */
export function showFailure(error: unknown): void {
  showToast(errorText(error), { tone: 'bad' });
}

function Notice({ text1 = '', text2, props: { tone, opens } }: ToastConfigParams<ToastOptions>): ReactElement {
  const isOpened = usePathname() === opens;
  const hasBackButton = !useSegments().includes('(tabs)');
  useEffect(() => void (isOpened && Toast.hide()), [isOpened]);
  const stays = tone === 'bad';
  useEffect(() => (stays ? presses.listen(() => Toast.hide()) : undefined), [stays]);
  return (
    <View style={[styles.bar, hasBackButton && styles.besideBack]}>
      <Card
        flush
        onPress={opens === undefined ? undefined : () => router.navigate(opens)}
        style={[styles.toast, opens === undefined && !stays && styles.untouchable]}
      >
        <Banner
          title={text1}
          message={text2}
          tone={tone}
          onDismiss={stays && opens === undefined ? () => Toast.hide() : undefined}
        />
      </Card>
    </View>
  );
}

// The library only moves a toast off screen, where screen readers would still find it.
const config: ToastConfig = { notice: (params) => params.isVisible && <Notice {...params} /> };

// The library shows a toast in whichever host rendered last, so only the topmost one is given to it.
let hosts: string[] = [];
const hostsChanged = new Signal();

function setHosts(next: string[]): void {
  hosts = next;
  hostsChanged.emit();
}

/** Over the screen's title, so that a toast covers neither the way back nor what has just changed. */
export function ToastHost(): ReactElement | null {
  const { top } = useSafeAreaInsets();
  const id = useId();
  useEffect(() => {
    setHosts([...hosts, id]);
    return () => setHosts(hosts.filter((each) => each !== id));
  }, [id]);
  const isCovered = useSyncExternalStore(hostsChanged.listen, () => hosts.slice(0, -1).includes(id));
  if (isCovered) return null;
  return <Toast config={config} type="notice" topOffset={top + space.xs} />;
}

const styles = StyleSheet.create({
  bar: { width: '100%', maxWidth: size.column, paddingHorizontal: space.sm, pointerEvents: 'box-none' },
  besideBack: { paddingLeft: size.touch + space.xs },
  toast: { borderRadius: radius.control },
  untouchable: { pointerEvents: 'none' },
});
