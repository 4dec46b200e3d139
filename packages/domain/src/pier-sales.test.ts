import { expect, it } from 'vitest';
import { placesOf, saloonLayout } from './layout.ts';
import { pairLapChildren, seatInKept } from './pier-sales.ts';

it('puts lap children with adults and concessions in order, and never with a child', () => {
  const people = ['adult', 'child', 'concession', 'concession', 'lap', 'lap'].map((kind, index) => ({ kind, index }));
  expect(pairLapChildren(people).map(({ fareType, lapChild }) => [fareType, lapChild?.index])).toEqual([
    ['adult', 4],
    ['child', undefined],
    ['concession', 5],
    ['concession', undefined],
  ]);
});

it('a crew with no signal sells a family kept places that are together, and is told when none are', () => {
  const kept = (...ids) =>
    placesOf(saloonLayout(12, 4))
      .filter(({ placeId }) => ids.includes(placeId))
      .map((spot) => ({ placeId: spot.placeId, supplement: 0, from: 0, to: 1, spot }));
  const family = (...ids) => seatInKept(kept(...ids), ['adult', 'child']);
  expect(family('1D', '3A', '3B')).toMatchObject({ places: [{ placeId: '3A' }, { placeId: '3B' }], notes: [] });
  expect(family('1D', '3A').notes).toEqual(['split']);
});
