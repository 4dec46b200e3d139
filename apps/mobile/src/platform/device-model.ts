import { Platform } from 'react-native';

/** What its owner would call this device in a list of theirs. */
export function deviceModel(): string {
  if (Platform.OS === 'ios') return Platform.isPad ? 'iPad' : 'iPhone';
  return (Platform.OS === 'android' && Platform.constants.Model) || 'Android';
}
