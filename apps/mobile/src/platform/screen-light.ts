import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { raiseBrightness } from './brightness.ts';

type Effect = () => Promise<() => Promise<void>>;

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

// One after another, or a screen that opens as another closes would take full brightness for the user's own.
let changes: Promise<unknown> = Promise.resolve();

function useWhileOnScreen(apply: Effect, isEnabled: boolean): void {
  const isFocused = useIsFocused();
  const isInFront = useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active');
  const isOn = isEnabled && isFocused && isInFront;
  useEffect(() => {
    if (!isOn) return;
    // A device may refuse either (battery saver, an old browser); the screen works all the same.
    const applied = changes.then(apply).catch(() => undefined);
    changes = applied;
    return () => {
      changes = Promise.all([applied, changes])
        .then(([undo]) => undo?.())
        .catch(() => undefined);
    };
  }, [apply, isOn]);
}

let wakeLocks = 0;

async function stayAwake(): Promise<() => Promise<void>> {
  const tag = `screen-${wakeLocks++}`;
  await activateKeepAwakeAsync(tag);
  return () => deactivateKeepAwake(tag);
}

/** Keeps the display on while this screen is the one in front. */
export function useAwakeScreen(isEnabled = true): void {
  useWhileOnScreen(stayAwake, isEnabled);
}

/** Keeps the display on and at full brightness while this screen is in front, for a code that a scanner must read. */
export function useBrightScreen(isEnabled = true): void {
  useAwakeScreen(isEnabled);
  useWhileOnScreen(raiseBrightness, isEnabled);
}
