import { useSyncExternalStore } from 'react';
import { settingsStore } from './settings-store.ts';

export interface DeviceSetting<Value> {
  get(): Value;
  set(value: Value): void;
  useValue(): Value;
}

/** One choice among `options` that this device remembers, such as the theme. */
export function deviceSetting<Value extends string>(
  key: string,
  options: readonly Value[],
  fallback: Value,
): DeviceSetting<Value> {
  const saved = settingsStore.get(key);
  let current = options.find((option) => option === saved) ?? fallback;
  const listeners = new Set<() => void>();
  const get = (): Value => current;
  const subscribe = (listener: () => void): (() => void) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  return {
    get,
    set(value) {
      current = value;
      settingsStore.set(key, value);
      for (const listener of listeners) listener();
    },
    useValue: () => useSyncExternalStore(subscribe, get),
  };
}
