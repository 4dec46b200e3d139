import { distanceKm } from '@river-ferry/domain/geo';
import { expect, test } from 'vitest';
import { boundsOf, placesToName, turnTowards } from './geometry.ts';

test('a boat turns the shorter way, also across north', () => {
  expect(turnTowards(350, 30, 0.5)).toBe(10);
  expect(turnTowards(10, 330, 0.5)).toBe(350);
  expect(turnTowards(90, 180, 1)).toBe(180);
});

test('the view of one point is as wide and as high as asked', () => {
  const [west, south, east, north] = boundsOf([{ lat: 56, lon: 44 }], 5);
  expect(distanceKm({ lat: 56, lon: west }, { lat: 56, lon: east })).toBeCloseTo(5, 1);
  expect(distanceKm({ lat: south, lon: 44 }, { lat: north, lon: 44 })).toBeCloseTo(5, 1);
});

test('a pier is named only in view, and clear of pins and other names', () => {
  const [clear, crowded, underPin, outside] = [44.1, 44.15, 44.85, 46].map((lon) => ({ lat: 56.5, lon }));
  expect(placesToName([clear, crowded, underPin, outside], [{ lat: 56.5, lon: 44.9 }], [44, 56, 45, 57])).toEqual([
    clear,
  ]);
});
