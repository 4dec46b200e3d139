import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { openLink } from './links.ts';

/** Opens the app's page in its store. Apple numbers an app only once it is listed; until then its store opens at the front. */
export function offerUpdate(): Promise<void> {
  const { ios, android } = Constants.expoConfig ?? {};
  if (Platform.OS === 'ios') return openLink(ios?.appStoreUrl ?? 'https://apps.apple.com');
  return openLink(android?.playStoreUrl ?? `https://play.google.com/store/apps/details?id=${android?.package}`);
}
