import { expect, test } from 'vitest';
import { happenedAt } from './action-time.ts';

test.each([
  ['an honest clock is believed', 50, [10, 20], 50],
  ['a slow clock stops at the latest earlier event', 5, [20, null, 10], 20],
  ['a fast clock stops at the arrival', 500, [10], 100],
  ['nothing holds back the first event of a subject', 5, [null], 5],
  ['nothing happens after its arrival, whatever came before', 50, [200], 100],
])('%s', (_, actedAt, earlier, expected) => {
  expect(happenedAt(actedAt, 100, earlier)).toBe(expected);
});
