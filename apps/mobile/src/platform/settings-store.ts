import { Storage } from 'expo-sqlite/kv-store';

/** Small device settings that the first frame needs, so they are read synchronously. They outlive a sign-out. */
export const settingsStore = {
  get: (key: string): string | null => Storage.getItemSync(key),
  set: (key: string, value: string): void => Storage.setItemSync(key, value),
};
