import type { ServiceInfo } from '@river-ferry/contract/service';
import { useCallback, useSyncExternalStore } from 'react';
import { serviceSetting } from '../sync/link.ts';
import type { Setting } from '../sync/settings.ts';
import { usePhone } from './provider.tsx';

export function useSetting<Value>(setting: Setting<Value>): [Value, (value: Value) => Promise<void>] {
  const { settings } = usePhone();
  const value = useSyncExternalStore(settings.changed.listen, () => settings.get(setting));
  return [value, useCallback((next) => settings.set(setting, next), [settings, setting])];
}

/** Null until this phone has reached the server once. */
export function useServiceInfo(): Omit<ServiceInfo, 'now'> | null {
  return useSetting(serviceSetting)[0];
}
