import fc from 'fast-check';
import { expect, test } from 'vitest';
import { placesOf, saloonLayout } from './layout.ts';
import { peakLoad } from './places.ts';
import { reseat } from './reseating.ts';
import { legsOverlap } from './trip.ts';

const vesselWith = (seats, perRow, capacity = seats) => ({ places: placesOf(saloonLayout(seats, perRow)), capacity });
const claim = (bookingId, placeId, state = 'sold', from = 0, to = 1) => ({ bookingId, placeId, state, from, to });

test('tickets are refused exactly when some leg is overfull, and no place is given twice', () => {
  const party = fc.record({
    from: fc.nat(3),
    legs: fc.integer({ min: 1, max: 3 }),
    seats: fc.uniqueArray(fc.nat(23), { minLength: 1, maxLength: 4 }),
  });
  const old = vesselWith(24, 6).places;
  fc.assert(
    fc.property(fc.array(party, { maxLength: 12 }), fc.integer({ min: 1, max: 14 }), (parties, size) => {
      const claims = parties.flatMap(({ from, legs, seats }, index) =>
        seats.map((seat) => claim(`b${index}`, old[seat].placeId, 'sold', from, from + legs)),
      );
      const vessel = vesselWith(size, 4);
      const seats = reseat(claims, old, vessel)?.seats ?? null;
      const peak = peakLoad(
        claims.map((each) => ({ ...each, placeIds: [each.placeId] })),
        { from: 0, to: 6 },
      );
      expect(seats === null).toBe(peak > size);
      if (!seats) return;
      for (const one of claims) {
        expect(vessel.places.map((place) => place.placeId)).toContain(seats.get(one));
        expect(claims.filter((other) => legsOverlap(one, other) && seats.get(other) === seats.get(one))).toHaveLength(
          1,
        );
      }
    }),
    { seed: 4, numRuns: 400 },
  );
});

test('a party moves as one, around those who can stay and around places off sale', () => {
  const claims = [claim('pair', '1D'), claim('pair', '1E'), claim('alone', '1A'), claim(null, '1C', 'blocked')];
  expect(claims.map((each) => reseat(claims, vesselWith(24, 6).places, vesselWith(8, 4)).seats.get(each))).toEqual([
    '2A',
    '2B',
    '1A',
    '1C',
  ]);
});

test('a ticket outranks a place off sale and a hold', () => {
  const claims = [
    claim('ticket', '9A'),
    claim('other', '9B'),
    claim('hold', '1A', 'held'),
    claim(null, '1B', 'blocked'),
  ];
  expect([...reseat(claims, vesselWith(18, 2).places, vesselWith(2, 2)).seats.keys()]).toEqual(claims.slice(0, 2));
});

test('berths go to berths, and a lap child counts toward the capacity', () => {
  const rows = [
    [
      { kind: 'seat', id: '1A' },
      { kind: 'cabin', id: '7', berths: 2, supplement: 100 },
    ],
  ];
  const places = placesOf({ decks: [{ name: '', nameEn: '', rows }] });
  const claims = [claim('seat', '5A'), claim('berth', '3-1'), claim('berth', null)];
  expect(claims.map((each) => reseat(claims, [], { places, capacity: 3 }).seats.get(each))).toEqual([
    '1A',
    '7-1',
    null,
  ]);
  expect(reseat(claims, [], { places, capacity: 2 })).toBeNull();
});
