import { Asset } from 'expo-asset';
import { type Signal, SOUNDS } from './sounds.ts';

export function giveSignal(signal: Signal): void {
  // A browser allows neither until the page has been touched.
  if (navigator.userActivation?.hasBeenActive === false) return;
  navigator.vibrate?.(signal === 'good' ? 80 : [250, 100, 250]);
  new Audio(Asset.fromModule(SOUNDS[signal]).uri).play().catch(() => undefined);
}
