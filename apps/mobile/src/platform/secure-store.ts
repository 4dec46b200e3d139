import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

// A captain's position goes out while the phone is locked, and needs the token then.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * Android's keystore can fail on an item for good, and saved tickets must still open, as with an expired session.
 * An iPhone fails only until it is first unlocked, so there the start is tried again.
 */
function lostOnAndroid(error: unknown): null {
  if (Platform.OS !== 'android') throw error;
  return null;
}

/** The keychain. For tokens only: some iOS versions refuse values over 2 KB. */
export const secureStore = {
  get: (key: string): Promise<string | null> => SecureStore.getItemAsync(key, options).catch(lostOnAndroid),
  set: (key: string, value: string): Promise<void> => SecureStore.setItemAsync(key, value, options),
  remove: (key: string): Promise<void> => SecureStore.deleteItemAsync(key, options),
};
