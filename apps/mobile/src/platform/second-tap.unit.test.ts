import { expect, test } from 'vitest';
import { holdOffSecondTap, isSecondTap } from './second-tap.ts';

const tap = (timestamp, pageY) => ({ nativeEvent: { timestamp, pageX: 100, pageY } });

test.each([
  ['on the same spot at once', tap(1120, 505), true],
  ['on the next row at once', tap(1120, 548), false],
  ['on the same spot later', tap(1400, 500), false],
  ['by a keyboard or a screen reader', undefined, false],
])('a press %s', (_, second, isIgnored) => {
  holdOffSecondTap(tap(1000, 500));
  expect(isSecondTap(second)).toBe(isIgnored);
});
