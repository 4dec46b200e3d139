import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cabinOf, placesOf, saloonLayout } from './layout.ts';
import { allocate, freePlaceCount, takenPlaces } from './places.ts';

const leg = { from: 0, to: 1 };
const sold = (...placeIds) => [{ ...leg, state: 'sold', placeIds }];
const vesselOf = (layout) => ({ places: placesOf(layout), capacity: 1000 });

function everyChoice(vessel, claims, wishes) {
  const choices = new Set();
  for (let draw = 0; draw < 20; draw += 1) {
    const { places } = allocate(vessel, claims, { leg, wishes, lapChildren: 0 }, (below) => draw % below);
    choices.add(places.map((place) => place.placeId).join());
  }
  return [...choices];
}

test('a pair sits side by side, at random among the best', () => {
  expect(everyChoice(vesselOf(saloonLayout(12, 4)), sold('1A', '2B', '3C'), [null, null])).toEqual([
    '1C,1D',
    '2C,2D',
    '3A,3B',
  ]);
});

test('the rest of a party sits beside the place that was chosen', () => {
  expect(everyChoice(vesselOf(saloonLayout(12, 4)), [], [null, '2D'])).toEqual(['2C,2D']);
});

test('a supplement is charged only for those who fit nowhere else, and the lowest one', () => {
  const cabin = (id, supplement) => ({ kind: 'cabin', id, berths: 2, supplement });
  const rows = [[cabin('1', 900), cabin('2', 500)], [{ kind: 'seat', id: 'A' }], [{ kind: 'seat', id: 'B' }]];
  const vessel = vesselOf({ decks: [{ name: '', nameEn: '', rows }] });
  expect(everyChoice(vessel, [], [null, null])).toEqual(['A,B']);
  expect(everyChoice(vessel, [], [null, null, null, null])).toEqual(['A,B,2-1,2-2']);
  expect(vessel.places.map(({ placeId }) => cabinOf(placeId))).toEqual(vessel.places.map(({ cabinId }) => cabinId));
});

test("one place can't be wished twice", () => {
  const allocation = allocate(vesselOf(saloonLayout(4, 4)), [], { leg, wishes: ['1A', '1A'], lapChildren: 0 }, () => 0);
  expect(allocation).toEqual({ outcome: 'place_taken', placeIds: ['1A'] });
});

test('a place sold on one part of a ride and held on another shows as sold', () => {
  const claims = [...sold('1A'), { from: 1, to: 2, state: 'held', placeIds: ['1A'] }];
  expect(takenPlaces(claims, { from: 0, to: 2 }).get('1A')).toBe('sold');
  expect(takenPlaces(claims, { from: 1, to: 2 }).get('1A')).toBe('held');
});

test('any run of sales shares no place, overloads no stretch and refuses only who does not fit', () => {
  const sale = fc.record({
    from: fc.nat(3),
    length: fc.integer({ min: 1, max: 4 }),
    size: fc.integer({ min: 1, max: 4 }),
    laps: fc.nat(1),
    draw: fc.nat(),
  });
  const vessel = { places: placesOf(saloonLayout(10, 4)), capacity: 11 };
  const run = fc.property(fc.array(sale, { maxLength: 30, size: 'max' }), (sales) => {
    const claims = [];
    const stretches = Array.from({ length: 8 }, () => []);
    for (const { from, length, size, laps, draw } of sales) {
      const ride = { from, to: from + length };
      const crossed = stretches.slice(ride.from, ride.to);
      const open = vessel.places.filter(({ placeId }) => !crossed.flat().includes(placeId)).length;
      const room = 11 - Math.max(...crossed.map((aboard) => aboard.length));
      expect(freePlaceCount({ placeCount: 10, capacity: 11 }, claims, ride)).toBe(Math.min(open, room));

      const allocation = allocate(
        vessel,
        claims,
        { leg: ride, wishes: Array(size).fill(null), lapChildren: laps },
        (below) => draw % below,
      );
      expect(allocation.outcome).toBe(size <= open && size + laps <= room ? 'placed' : 'too_few_places');
      if (allocation.outcome !== 'placed') continue;
      const placeIds = allocation.places.map(({ placeId }) => placeId);
      expect(new Set(placeIds).size).toBe(size);
      expect(crossed.flat().filter((id) => placeIds.includes(id))).toEqual([]);
      const people = [...placeIds, ...Array(laps).fill(null)];
      claims.push({ ...ride, state: 'sold', placeIds: people });
      for (const aboard of crossed) aboard.push(...people);
    }
  });
  fc.assert(run, { seed: 1 });
});
