import { router, usePathname, useSegments } from 'expo-router';
import { type ReactElement, useEffect, useId, useSyncExternalStore } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams, type ToastShowParams } from 'react-native-toast-message';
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

/** Kept here because the library's own copy goes with its host, whenever a sheet opens or closes. */
let showing: ToastShowParams | null = null;

function hideToast(): void {
  showing = null;
  Toast.hide();
}

/** A passing notice; a bad one stays until the next press. Whatever the user must act on belongs in a `Banner` or beside its field. */
export function showToast(title: string, { message, tone = 'good', opens }: ToastOptions = {}): void {
  // TalkBack reads a live region when it changes, not when it appears.
  if (Platform.OS === 'android') AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
  const toast: ToastShowParams = {
    type: 'notice',
    text1: title,
    text2: message,
    props: { tone, opens },
    autoHide: tone !== 'bad',
    visibilityTime: message ? 6000 : 3000,
    onHide() {
      if (showing === toast) showing = null;
    },
  };
  showing = toast;
  Toast.show(toast);
}

/** Says why something that the user just did has failed. */
export function showFailure(error: unknown): void {
  showToast(errorText(error), { tone: 'bad' });
}

function Notice({ text1 = '', text2, props: { tone, opens } }: ToastConfigParams<ToastOptions>): ReactElement {
  const isOpened = usePathname() === opens;
  const hasBackButton = !useSegments().includes('(tabs)');
  useEffect(() => void (isOpened && hideToast()), [isOpened]);
  const stays = tone === 'bad';
  useEffect(() => (stays ? presses.listen(() => hideToast()) : undefined), [stays]);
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
          onDismiss={stays && opens === undefined ? () => hideToast() : undefined}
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
export function ToastHost({ sheetInsets }: { sheetInsets?: { top: number } }): ReactElement | null {
  const screenInsets = useSafeAreaInsets();
  const { top } = sheetInsets ?? screenInsets;
  const isInSheet = sheetInsets !== undefined;
  const id = useId();
  useEffect(() => {
    setHosts(isInSheet ? [...hosts, id] : [id, ...hosts]);
    return () => setHosts(hosts.filter((each) => each !== id));
  }, [id, isInSheet]);
  const isTopmost = useSyncExternalStore(hostsChanged.listen, () => hosts.at(-1) === id);
  useEffect(() => void (isTopmost && showing && Toast.show(showing)), [isTopmost]);
  if (!isTopmost) return null;
  return <Toast config={config} type="notice" topOffset={top + space.xs} />;
}

const styles = StyleSheet.create({
  bar: { width: '100%', maxWidth: size.column, paddingHorizontal: space.sm, pointerEvents: 'box-none' },
  besideBack: { paddingLeft: size.touch + space.xs },
  toast: { borderRadius: radius.control },
  untouchable: { pointerEvents: 'none' },
});
