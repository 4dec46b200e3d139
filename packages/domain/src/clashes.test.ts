import fc from 'fast-check';
import { expect, test } from 'vitest';
import { type Duty, findClashes } from './clashes.ts';

const duties = fc.array(
  fc
    .tuple(fc.constantFrom('one', 'other'), fc.nat(40), fc.integer({ min: 1, max: 10 }))
    .map(([vesselId, departAt, length]) => ({ vesselId, departAt, arriveAt: departAt + length })),
  { maxLength: 8 },
);

const overlap = (a: Duty, b: Duty) =>
  a !== b && a.vesselId === b.vesselId && a.departAt < b.arriveAt && b.departAt < a.arriveAt;

test('every reported clash is real, and without those voyages no vessel is in two places', () => {
  fc.assert(
    fc.property(duties, duties, (proposed, saved) => {
      const clashes = findClashes(proposed, saved);
      expect(clashes.filter(({ voyage, other }) => !overlap(voyage, other))).toEqual([]);
      const clear = proposed.filter((voyage) => !clashes.some((clash) => clash.voyage === voyage));
      expect(clear.filter((voyage) => [...clear, ...saved].some((other) => overlap(voyage, other)))).toEqual([]);
    }),
    { seed: 7, numRuns: 1000 },
  );
});
