import { expect, test } from 'vitest';
import { changingParty } from './changing-party.ts';

const booking = (id, ageGroups, { to = 1, status = 'valid' } = {}) => ({
  id,
  trip: { id: 'voyage', from: { index: 0 }, to: { index: to } },
  tickets: ageGroups.map((ageGroup) => ({ id: `${id} ${ageGroup}`, ageGroup, status, isLapChild: false })),
});
const offered = (...all) => changingParty(all[0], all).map(({ id }) => id);

test('a parent and a young child who were booked apart are offered together, from either booking', () => {
  const [parent, child] = [booking('a', ['adult']), booking('b', ['needs_adult'])];
  expect(offered(parent, child)).toEqual(['a adult', 'b needs_adult']);
  expect(offered(child, parent)).toEqual(['b needs_adult', 'a adult']);
});

test.each([
  ['can travel by itself', booking('b', ['adult', 'needs_adult'])],
  ['is for another ride', booking('b', ['needs_adult'], { to: 2 })],
  ['was returned', booking('b', ['needs_adult'], { status: 'refunded' })],
])('a booking that %s is left out', (_, other) => {
  expect(offered(booking('a', ['adult']), other)).toEqual(['a adult']);
});
