import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

export interface HostLook {
  choice: 'light' | 'dark' | 'system';
  ground: string;
  language: string;
}

/** Dresses what the app doesn't draw itself (keyboard, system dialogs, the window behind it) to match. */
export function dressHost({ choice, ground }: HostLook): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  void setBackgroundColorAsync(ground);
}

/** An installed app already starts with no network. */
export function keepAppOnDevice(): void {}
