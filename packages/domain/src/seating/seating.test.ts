import fc from 'fast-check';
import { expect, test } from 'vitest';
import { placesOf, seatRows } from '../layout.ts';
import { allocate } from '../places.ts';
import { reseat } from '../reseating.ts';
import { legsOverlap } from '../trip.ts';

const leg = { from: 0, to: 1 };
const cabin = (id, berths = 2, supplement = 500) => ({ kind: 'cabin', id: String(id), berths, supplement });
const vesselOf = (...rows) => ({ places: placesOf({ decks: [{ name: '', nameEn: '', rows }] }), capacity: 1000 });
const sold = (placeIds) => [{ ...leg, state: 'sold', placeIds }];
const [ADULT, CHILD] = [false, true].map((isChild) => ({ isChild, kind: null }));
const ticket = (bookingId, placeId, more = {}) => ({ ...leg, state: 'sold', bookingId, placeId, ...more });

function choose(vessel, taken, travellers, wishes = travellers.map(() => null)) {
  const found = allocate(vessel, sold(taken), { leg, wishes, travellers, lapChildren: 0 }, () => 0);
  return found.outcome === 'placed'
    ? [found.places.map(({ placeId }) => placeId).join(), ...found.notes]
    : found.outcome;
}

function move(claims, from, to) {
  const { seats, notes, putAlone } = reseat(claims, from.places, to);
  return { places: claims.map((claim) => seats.get(claim)), notes: Object.fromEntries(notes), putAlone };
}

test('one berth chosen for a family brings the others into cabins, and each child has an adult', () => {
  const vessel = vesselOf([cabin(1, 4), cabin(2), cabin(3)], ...seatRows(8, 4));
  expect(choose(vessel, [], [ADULT, ADULT, CHILD], ['1-2', null, null])).toEqual(['1-2,1-1,1-3']);
  expect(choose(vessel, ['1-1', '1-2'], [ADULT, ADULT, CHILD], ['2-1', null, null])).toEqual(['2-1,1-3,2-2', 'split']);
  expect(choose(vessel, ['1-1', '1-2'], [CHILD, ADULT, ADULT], ['2-1', null, null])[0]).toContain('2-2');
});

test('a change of kind is noted, and a child is never given a berth among strangers', () => {
  const berthed = [ADULT, CHILD].map((each) => ({ ...each, kind: 'cabin' }));
  const cabins = [cabin(1), cabin(2)];
  expect(choose(vesselOf(cabins, ...seatRows(2, 2)), ['1-1', '2-1'], berthed)).toEqual(['1A,1B', 'seat_for_berth']);
  expect(choose(vesselOf(cabins), ['1-1', '2-1'], berthed)).toBe('child_without_adult');
  expect(choose(vesselOf(cabins), [], [CHILD], ['1-1'])).toEqual(['1-1', 'child_apart']);
});

test('in a split saloon each child sits by an adult', () => {
  const taken = ['1C', '1D', '2A', '2B', '2C', '2D', '3A', '3B'];
  expect(choose(vesselOf(...seatRows(12, 4)), taken, [ADULT, ADULT, CHILD, CHILD])).toEqual(['1A,3C,1B,3D', 'split']);
});

test.each([0, 40])('one stranger makes way for a parent and child, beside %i seats', (seats) => {
  const claims = [
    ticket('one', '101-1'),
    ticket('other', '102-1'),
    ticket('family', '103-1'),
    ticket('family', '103-2', { isChild: true }),
  ];
  const vessel = (...ids) =>
    vesselOf(
      ids.map((id) => cabin(id)),
      ...seatRows(seats, 4),
    );
  const { places, notes } = move(claims, vessel(101, 102, 103), vessel(101, 102));
  expect([
    ['101-1', '101-2', '102-1', '102-2'],
    ['102-2', '102-1', '101-1', '101-2'],
  ]).toContainEqual(places);
  expect(notes).toEqual({});
});

test('a place set by hand stands: its holder makes way, and a child follows their adult', () => {
  const vessel = vesselOf([cabin(1), cabin(2)]);
  const claims = [
    ticket('family', '1-1', { byHand: '2-1' }),
    ticket('family', '1-2', { isChild: true }),
    ticket('other', '2-1'),
  ];
  expect(move(claims, vessel, vessel)).toEqual({ places: ['2-1', '2-2', '1-1'], notes: {}, putAlone: [] });
});

// The judge shares no code with the seating: it reads places by their names.
const cabinIn = (id) => (id.includes('-') ? id.split('-')[0] : null);
function groupsIn(ids) {
  const seats = ids.filter((id) => !cabinIn(id)).length;
  function touch(a, b) {
    if (cabinIn(a) || cabinIn(b)) return cabinIn(a) === cabinIn(b);
    const [rows, letters] = [0, 1].map((at) => Math.abs(a.charCodeAt(at) - b.charCodeAt(at)));
    return (rows === 0 && letters === 1) || (seats > 2 && rows === 1 && letters === 0);
  }
  const join = (groups, id) => {
    const isNear = (group) => group.some((other) => touch(id, other));
    return [...groups.filter((group) => !isNear(group)), [id, ...groups.filter(isNear).flat()]];
  };
  return ids.reduce(join, []).length;
}

/** As digits of one number: children put alone in a cabin, children otherwise apart, wrong kinds, extra groups. */
function judge(party, ids, allowedGroups = 1) {
  let score = Math.max(0, groupsIn(ids) - allowedGroups);
  for (const [index, { isChild, kind, isChosen }] of party.entries()) {
    const room = cabinIn(ids[index]);
    if (!isChosen && (kind === 'cabin') !== (room !== null)) score += 100;
    const adultRooms = ids.filter((_, other) => !party[other].isChild).map(cabinIn);
    if (!isChild || adultRooms.includes(room)) continue;
    if (room !== null && !isChosen) score += 1_000_000;
    else if (room !== null || adultRooms.length > 0) score += 10_000;
  }
  return score;
}

function* arrangements(ids, count) {
  if (count === 0) yield [];
  else
    for (const rest of arrangements(ids, count - 1)) for (const id of ids) if (!rest.includes(id)) yield [...rest, id];
}

const vessels = (maxCabins, maxSeats) =>
  fc
    .record({
      cabins: fc.array(fc.tuple(fc.integer({ min: 1, max: 3 }), fc.constantFrom(300, 500)), { maxLength: maxCabins }),
      seats: fc.nat(maxSeats),
      perRow: fc.integer({ min: 2, max: 4 }),
    })
    .map(({ cabins, seats, perRow }) =>
      vesselOf(
        cabins.map(([berths, price], id) => cabin(id + 1, berths, price)),
        ...seatRows(seats, perRow),
      ),
    );
const idsOf = ({ places }) => places.map(({ placeId }) => placeId);

test('no arrangement of the free places serves a party better than the one picked', () => {
  const traveller = fc.record({ isChild: fc.boolean(), kind: fc.constantFrom('seat', 'cabin') });
  const run = fc.property(
    vessels(3, 9),
    fc.array(fc.nat(17), { maxLength: 9 }),
    fc.array(traveller, { minLength: 1, maxLength: 4 }),
    fc.constantFrom('skipped', 'changed', 'half-made'),
    fc.nat(),
    (vessel, takenAt, people, choice, draw) => {
      const taken = idsOf(vessel).filter((_, index) => takenAt.includes(index));
      const free = idsOf(vessel).filter((id) => !taken.includes(id));
      fc.pre(free.length >= people.length && free.length <= 11);
      const wish = choice === 'half-made' ? free[draw % free.length] : null;
      const travellers = people.map((each) => ({ ...each, kind: choice === 'changed' ? each.kind : null }));
      const wishes = people.map((_, index) => (index === 0 ? wish : null));
      const party = travellers.map(({ isChild, kind }, index) => ({
        isChild,
        kind: wish && cabinIn(wish) ? 'cabin' : kind,
        isChosen: wishes[index] !== null,
      }));
      let least = Infinity;
      for (const ids of arrangements(free, party.length))
        if (!wish || ids[0] === wish) least = Math.min(least, judge(party, ids));

      const found = allocate(vessel, sold(taken), { leg, wishes, travellers, lapChildren: 0 }, (below) => draw % below);
      expect(found.outcome).toBe(least >= 1_000_000 ? 'child_without_adult' : 'placed');
      if (found.outcome !== 'placed') return;
      const ids = idsOf(found);
      expect(new Set(ids.filter((id) => free.includes(id))).size).toBe(party.length);
      expect(judge(party, ids)).toBe(least);
      expect(found.notes.includes('split')).toBe(groupsIn(ids) > 1);
    },
  );
  fc.assert(run, { seed: 6, numRuns: 600 });
});

test('no arrangement on the new vessel serves its passengers better than the reseating', () => {
  const booking = fc.record({
    people: fc.array(fc.boolean(), { maxLength: 2 }),
    ride: fc.constantFrom({ from: 0, to: 2 }, { from: 0, to: 2 }, { from: 0, to: 1 }, { from: 1, to: 2 }),
    at: fc.nat(),
  });
  const run = fc.property(
    vessels(3, 4),
    vessels(2, 3),
    fc.array(booking, { minLength: 2, maxLength: 4 }),
    (from, to, all) => {
      let unsold = idsOf(from);
      const parties = all.flatMap(({ people, ride, at }, index) => {
        const ids = unsold.slice(at % unsold.length).slice(0, people.length + 1);
        unsold = unsold.filter((id) => !ids.includes(id));
        const party = ids.map((id, person) =>
          ticket(`b${index}`, id, {
            ...ride,
            isChild: people[person - 1] ?? false,
            kind: cabinIn(id) ? 'cabin' : 'seat',
          }),
        );
        return party.length > 0 ? [party] : [];
      });
      fc.pre(to.places.length <= 7 && parties.length > 1);
      function scoreOf(party, ids) {
        const had = party.map(({ placeId }) => placeId);
        return had.join() === ids.join() ? 0 : judge(party, ids, groupsIn(had));
      }
      function leastFor([party, ...rest], given) {
        if (!party) return 0;
        const free = idsOf(to).filter((id) => !given.some((other) => other.id === id && legsOverlap(other, party[0])));
        let least = Infinity;
        for (const ids of arrangements(free, party.length)) {
          const score = scoreOf(party, ids);
          if (score < least)
            least = Math.min(least, score + leastFor(rest, [...given, ...ids.map((id) => ({ ...party[0], id }))]));
        }
        return least;
      }

      const least = leastFor(parties, []);
      const found = reseat(parties.flat(), from.places, to);
      expect(found === null).toBe(least === Infinity);
      if (!found) return;
      const scores = parties.map((party) =>
        scoreOf(
          party,
          party.map((claim) => found.seats.get(claim)),
        ),
      );
      expect(scores.reduce((a, b) => a + b)).toBe(least);
      expect(parties.map(([{ bookingId }]) => found.notes.has(bookingId))).toEqual(scores.map((score) => score > 0));
      expect(found.putAlone).toHaveLength(Math.floor(least / 1_000_000));
    },
  );
  fc.assert(run, { seed: 6, numRuns: 600 });
});

test('a full vessel of 500 places is reseated with every family in a cabin and every party together', () => {
  const shipOf = (firstCabin, perRow) =>
    vesselOf(...Array.from({ length: 50 }, (_, row) => [cabin(firstCabin + row, 4)]), ...seatRows(300, perRow));
  const [from, to] = [shipOf(100, 6), shipOf(120, 4)];
  const claims = from.places.map(({ placeId, kind, order }) => {
    const block = kind === 'cabin' ? [0, 0, 0, 1][order % 4] + 2 * Math.floor(order / 4) : 1000 + Math.floor(order / 2);
    return ticket(`b${block}`, placeId, { isChild: order % 4 === 1 });
  });
  const { places, notes } = move(claims, from, to);
  expect(new Set(places).size).toBe(500);
  expect(notes).toEqual({});
});
