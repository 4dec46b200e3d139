import fc from 'fast-check';
import { expect, it } from 'vitest';
import { bearing, distanceKm, KM_PER_DEGREE, nearestOf, passesOf, pointBetween } from './geo.ts';
import { pointsBetween } from './shared-ride.ts';
import { plannedStop } from './trip.ts';

const at = (east, north) => ({ lat: 60 + north / KM_PER_DEGREE, lon: 40 + (2 * east) / KM_PER_DEGREE });

it('measures and steers', () => {
  expect(distanceKm(at(0, 0), at(3, 4))).toBeCloseTo(5, 1);
  const courses = [at(0, 1), at(1, 0), at(0, -1), at(-1, 0)].map((to) => Math.round(bearing(at(0, 0), to)));
  expect(courses).toEqual([0, 90, 180, 270]);
});

it('finds the nearest place, if it is near enough', () => {
  const places = [at(0, 2), at(0, 0.9), at(0, 5)];
  expect(nearestOf(places, at(0, 0), 1)).toBe(places[1]);
  expect(nearestOf(places, at(0, -1), 1)).toBeNull();
});

it('counts a bend as one pass, and a return as another', () => {
  expect(passesOf([at(0, 0), at(10, 0), at(10, 10)], at(11, -1), 3)).toEqual([1, 1]);
  expect(passesOf([at(0, 0), at(10, 0), at(0, 0)], at(5, 2), 3)).toEqual([expect.closeTo(0.5), expect.closeTo(1.5)]);
  expect(passesOf([at(0, 0), at(10, 0)], at(5, 3.1), 3)).toEqual([]);
});

it('never matches a one-way route backwards, however near the two piers are', () => {
  const share = fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100);
  const along = (part) => ({ ...pointBetween(at(0, 0), at(8, 6), part), pierId: `pier ${part}` });
  const route = [0, 0.1, 0.45, 0.5, 1].map((part) => plannedStop(along(part), part, part));
  fc.assert(
    fc.property(
      share,
      share,
      (one, other) => (pointsBetween(route, along(one), along(other)) !== null) === one < other,
    ),
    { seed: 1, numRuns: 500 },
  );
});
