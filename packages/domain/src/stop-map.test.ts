import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pairInOrder } from './pairing.ts';
import { mapStops, mapStretch } from './stop-map.ts';

const calling = (piers: string) => [...piers].map((pierId) => ({ pierId }));
const course = fc.string({ unit: fc.constantFrom(...'abcde'), minLength: 2, maxLength: 7 });

test('a loop’s two calls at one pier are told apart', () => {
  expect(mapStops(calling('abca'), calling('axbca'))).toEqual([0, 2, 3, 4]);
  expect(mapStops(calling('abca'), calling('aca'))).toEqual([0, undefined, 1, 2]);
});

test('stops keep their piers and their order, and stretches that met do not come to overlap', () => {
  fc.assert(
    fc.property(course, course, (before, after) => {
      const map = mapStops(calling(before), calling(after));
      const kept = [...before].flatMap((pier, index) => (map[index] === undefined ? [] : [[pier, map[index]]]));
      for (const [order, [pier, position]] of kept.entries()) {
        expect(after[position]).toBe(pier);
        expect(position).toBeGreaterThan(kept[order - 1]?.[1] ?? -1);
      }
      for (let middle = 1; middle < before.length - 1; middle++) {
        const first = mapStretch(map, after.length, { from: 0, to: middle });
        const second = mapStretch(map, after.length, { from: middle, to: before.length - 1 });
        expect(first?.to ?? 0).toBeLessThanOrEqual(second?.from ?? after.length);
      }
    }),
    { seed: 5 },
  );
});

test('departures are paired in their order, and the farthest is the one left over', () => {
  const at = (...hours: number[]) => hours.map((departAt) => ({ departAt }));
  const paired = (one, other) => pairInOrder(one, other).map(([a, b]) => `${a.departAt}>${b.departAt}`);
  expect(paired(at(16, 8, 12), at(11, 15, 19))).toEqual(['8>11', '12>15', '16>19']);
  expect(paired(at(8, 12, 16), at(13, 17))).toEqual(['12>13', '16>17']);
  expect(paired(at(9), at())).toEqual([]);
});
