import { expect, test } from 'vitest';
import { describeFailure, runSeeds, totalCounts } from './runner.ts';

const SEEDS = [1, 2, 3, 4, 5];

test('a few seeds keep every invariant, and one replays identically after the others', async () => {
  const outcomes = await runSeeds([...SEEDS, 1]);
  expect(outcomes.filter(({ violations }) => violations.length > 0).map(describeFailure)).toEqual([]);
  expect(outcomes.at(-1)).toEqual(outcomes[0]);
  expect(new Set(outcomes.map(({ fingerprint }) => fingerprint)).size).toBe(SEEDS.length);

  // A run in which every attempt was refused would keep the invariants too.
  expect(Object.keys(totalCounts(outcomes))).toEqual(
    expect.arrayContaining([
      ...['buy tickets', 'return a ticket', 'accept an offer', 'pay for a ride', 'sell aboard', 'scan a ticket'],
      ...['sell at the window', 'delay a voyage', 'action done', 'action refused', 'refused: place_taken'],
      ...[
        'change the date',
        'send a ticket',
        'share a ride',
        'sign out',
        'record a ride after all',
        'time kept from the press',
      ],
      ...['fault: reply lost', 'fault: app killed', 'fault: bank callback lost', 'fault: database out of reach'],
    ]),
  );
});
