import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP } from './double-tap.ts';

/** Covers the spot for a moment. Unlike a click that is ignored, a cover can be seen and waited out by a script. */
export function holdOffSecondTap(event: GestureResponderEvent | undefined): void {
  const click: unknown = event?.nativeEvent;
  if (!(click instanceof MouseEvent) || click.detail === 0) return;
  const { time, reach } = DOUBLE_TAP;
  const cover = document.createElement('div');
  cover.style.cssText = `position: fixed; z-index: 2147483647; cursor: pointer; -webkit-tap-highlight-color: transparent;
    touch-action: manipulation; left: ${click.clientX - reach}px; top: ${click.clientY - reach}px; padding: ${reach}px`;
  // The focus stays where the first tap put it.
  cover.onmousedown = (press) => press.preventDefault();
  document.body.append(cover);
  cover.animate(null, time).onfinish = () => cover.remove();
}

/** It lands on the cover and never reaches a control. */
export function isSecondTap(_: GestureResponderEvent | undefined): boolean {
  return false;
}
