import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

/** Turns the screen to full brightness, and returns the way back. */
export async function raiseBrightness(): Promise<() => Promise<void>> {
  const before = await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
  return () =>
    Platform.OS === 'android' ? Brightness.restoreSystemBrightnessAsync() : Brightness.setBrightnessAsync(before);
}
