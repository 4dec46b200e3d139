import { useSyncExternalStore } from 'react';
import { Signal } from '../sync/signal.ts';
import { settingsStore } from './settings-store.ts';

export interface DeviceSetting<Value> {
  get(): Value;
  set(value: Value): void;
  /** False while it follows its fallback. */
  isChosen(): boolean;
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
  const changed = new Signal();
  const get = (): Value => current;

  return {
    get,
    set(value) {
      // A profile from a newer server may name a choice that this version lacks.
      if (!options.includes(value)) return;
      current = value;
      settingsStore.set(key, value);
      changed.emit();
    },
    isChosen: () => settingsStore.get(key) !== null,
    useValue: () => useSyncExternalStore(changed.listen, get),
  };
}
