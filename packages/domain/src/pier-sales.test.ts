import { expect, it } from 'vitest';
import { pairLapChildren } from './pier-sales.ts';

it('puts lap children with adults and concessions in order, and never with a child', () => {
  const people = ['adult', 'child', 'concession', 'concession', 'lap', 'lap'].map((kind, index) => ({ kind, index }));
  expect(pairLapChildren(people).map(({ fareType, lapChild }) => [fareType, lapChild?.index])).toEqual([
    ['adult', 4],
    ['child', undefined],
    ['concession', 5],
    ['concession', undefined],
  ]);
});
