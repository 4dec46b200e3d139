import type { Instant } from './time.ts';

/**
 * Pairs as many of two lists of departures as the shorter has, keeping their order in time and moving them least.
 * So 08:00, 12:00 and 16:00 stay the first, second and third when all leave three hours later.
 */
export function pairInOrder<One extends { departAt: Instant }, Other extends { departAt: Instant }>(
  ones: readonly One[],
  others: readonly Other[],
): [One, Other][] {
  if (ones.length > others.length) return pairInOrder(others, ones).map(([other, one]) => [one, other]);
  const byTime = (a: { departAt: Instant }, b: { departAt: Instant }): number => a.departAt - b.departAt;
  const [few, many] = [[...ones].sort(byTime), [...others].sort(byTime)];
  const spare = many.length - few.length;
  // The least movement for `few` from one on, once so many of `many` have been passed over.
  const table = new Float64Array((few.length + 1) * (spare + 1));
  const least = (index: number, passed: number): number =>
    passed > spare ? Number.POSITIVE_INFINITY : (table[index * (spare + 1) + passed] ?? 0);
  const ifPaired = (index: number, passed: number): number =>
    Math.abs(Number(few[index]?.departAt) - Number(many[index + passed]?.departAt)) + least(index + 1, passed);
  for (let index = few.length - 1; index >= 0; index--) {
    for (let passed = spare; passed >= 0; passed--) {
      table[index * (spare + 1) + passed] = Math.min(ifPaired(index, passed), least(index, passed + 1));
    }
  }
  let passed = 0;
  return few.flatMap((one, index): [One, Other][] => {
    while (ifPaired(index, passed) > least(index, passed + 1)) passed++;
    const other = many[index + passed];
    return other ? [[one, other]] : [];
  });
}
