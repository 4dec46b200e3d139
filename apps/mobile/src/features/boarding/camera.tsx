import { SECOND } from '@river-ferry/domain/time';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { AppState, Linking, Platform, StyleSheet } from 'react-native';
import { prepareQrReader } from '../../platform/qr-reader.ts';

/** A code that has been out of view for this long is being shown anew. */
const GONE_AFTER = 2.5 * SECOND;
const TICK = SECOND / 4;
const QR_ONLY = { barcodeTypes: ['qr' as const] };

export interface CameraAccess {
  state: 'starting' | 'on' | 'off';
  /** Asks again, or opens the settings where the system no longer will. */
  allow(): void;
  fail(): void;
}

export function useCameraAccess(): CameraAccess {
  const [permission, request, reread] = useCameraPermissions({ request: true });
  const [reader, setReader] = useState<CameraAccess['state']>('starting');
  const fail = useCallback(() => setReader('off'), []);
  const start = useCallback(() => prepareQrReader().then(() => setReader('on'), fail), [fail]);
  useEffect(() => {
    void start();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && void reread());
    return () => subscription.remove();
  }, [start, reread]);

  return {
    state: permission === null || permission.granted ? (permission ? reader : 'starting') : 'off',
    fail,
    allow() {
      if (permission?.canAskAgain === false && Platform.OS !== 'web') void Linking.openSettings();
      else void request().then(start, fail);
    },
  };
}

interface CameraProps {
  hasTorch: boolean;
  /** While a sheet is open, new codes wait. */
  isPaused: boolean;
  onCode(text: string): void;
  onFail(): void;
}

/** A code held in front of it counts as one scan. */
export function Camera({ hasTorch, onFail, ...props }: CameraProps): ReactElement | null {
  const isFocused = useIsFocused();
  // On the web the scanner keeps the first callback that it is given.
  const latest = useRef(props);
  useLayoutEffect(() => {
    latest.current = props;
  });
  // Counted in ticks, not by the clock: a phone that stalls reads no frames, and the code may have been there all along.
  const [unseenFor] = useState(() => new Map<string, number>());
  useEffect(() => {
    const timer = setInterval(() => {
      for (const [text, time] of unseenFor) {
        if (time >= GONE_AFTER) unseenFor.delete(text);
        else unseenFor.set(text, time + TICK);
      }
    }, TICK);
    return () => clearInterval(timer);
  }, [unseenFor]);
  function onScanned({ data }: { data: string }): void {
    const isNew = !unseenFor.has(data);
    if (isNew && latest.current.isPaused) return;
    unseenFor.set(data, 0);
    if (isNew) latest.current.onCode(data);
  }
  if (!isFocused) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={hasTorch}
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={onScanned}
      onMountError={onFail}
    />
  );
}
