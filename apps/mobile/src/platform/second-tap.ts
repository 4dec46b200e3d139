import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP } from './double-tap.ts';

let first: { x: number; y: number; at: number } | undefined;

/** Says that this tap did something, so that the second half of a double tap does nothing, whatever it lands on. */
export function holdOffSecondTap(event: GestureResponderEvent | undefined): void {
  const { pageX: x, pageY: y, timestamp: at } = event?.nativeEvent ?? {};
  first = x === undefined || y === undefined || at === undefined ? undefined : { x, y, at };
}

export function isSecondTap(event: GestureResponderEvent | undefined): boolean {
  if (!first || !event?.nativeEvent) return false;
  const { pageX, pageY, timestamp } = event.nativeEvent;
  return timestamp - first.at < DOUBLE_TAP.time && Math.hypot(pageX - first.x, pageY - first.y) < DOUBLE_TAP.reach;
}
