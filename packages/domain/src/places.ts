import type { Place } from './layout.ts';
import type { Kopecks } from './money.ts';
import { clusterCount, isPutAlone, notesOn, type SeatingNote, type Sitter } from './seating/harm.ts';
import { seatParty, sittersOf } from './seating/party.ts';
import { type Leg, legsOverlap } from './trip.ts';

/** `blocked` is off sale; `kept` is for one crew phone to sell. */
export const CLAIM_STATES = ['held', 'sold', 'blocked', 'kept'] as const;
export type ClaimState = (typeof CLAIM_STATES)[number];

/** The places claimed in one way for one leg. A null is a child on a lap. */
export interface Claims extends Leg {
  state: ClaimState;
  placeIds: (string | null)[];
}

export interface Room {
  placeCount: number;
  /** People that the vessel may carry, lap children included. */
  capacity: number;
}

export interface PlaceRequest {
  leg: Leg;
  /** One for each traveller who needs a place; null leaves the choice to us. */
  wishes: readonly (string | null)[];
  /** Who each wish is for. Left out, all are adults with no kind of place in mind. */
  travellers?: readonly Pick<Sitter, 'isChild' | 'kind'>[];
  /** The places of the party's adults who have their tickets already. */
  beside?: readonly string[];
  lapChildren: number;
}

export type Allocation =
  | { outcome: 'placed'; places: Place[]; notes: SeatingNote[] }
  | { outcome: 'child_without_adult' }
  | { outcome: 'too_few_places'; wanted: number; free: number }
  | { outcome: 'place_taken' | 'unknown_place'; placeIds: string[] };

/** Each place that is claimed on any part of the leg. A hold shows only where nothing firmer stands. */
export function takenPlaces(claims: readonly Claims[], leg: Leg): Map<string, ClaimState> {
  const taken = new Map<string, ClaimState>();
  for (const { state, placeIds } of claims.filter((each) => legsOverlap(each, leg))) {
    for (const placeId of placeIds) {
      if (placeId !== null && !(state === 'held' && taken.has(placeId))) taken.set(placeId, state);
    }
  }
  return taken;
}

/** The most people aboard on any stretch of the leg. */
export function peakLoad(claims: readonly Claims[], leg: Leg): number {
  let peak = 0;
  for (let stop = leg.from; stop < leg.to; stop += 1) {
    let aboard = 0;
    for (const { from, to, state, placeIds } of claims) {
      if (state !== 'blocked' && from <= stop && stop < to) aboard += placeIds.length;
    }
    peak = Math.max(peak, aboard);
  }
  return peak;
}

export function freePlaceCount(room: Room, claims: readonly Claims[], leg: Leg): number {
  return Math.max(0, Math.min(room.placeCount - takenPlaces(claims, leg).size, room.capacity - peakLoad(claims, leg)));
}

/** What the cheapest free place adds to the fare; when none is free, the cheapest of all. */
export function lowestSupplement(places: readonly Place[], claims: readonly Claims[], leg: Leg): Kopecks {
  const taken = takenPlaces(claims, leg);
  const free = places.filter((place) => !taken.has(place.placeId));
  return Math.min(...(free.length > 0 ? free : places).map((place) => place.supplement));
}

/** Places a whole party or nobody. `pick(n)` gives a random whole number below n. */
export function allocate(
  vessel: { places: readonly Place[]; capacity: number },
  claims: readonly Claims[],
  { leg, wishes, travellers, beside = [], lapChildren }: PlaceRequest,
  pick: (below: number) => number,
): Allocation {
  const taken = takenPlaces(claims, leg);
  const wished = wishes.filter((wish) => wish !== null);
  const chosen = vessel.places.filter((place) => wished.includes(place.placeId));

  const unknown = wished.filter((id) => !chosen.some((place) => place.placeId === id));
  if (unknown.length > 0) return { outcome: 'unknown_place', placeIds: unknown };
  const gone = wished.filter((id, index) => taken.has(id) || wished.indexOf(id) < index);
  if (gone.length > 0) return { outcome: 'place_taken', placeIds: gone };

  const free = vessel.places.filter((place) => !taken.has(place.placeId));
  const headroom = Math.max(0, vessel.capacity - peakLoad(claims, leg));
  const people = wishes.length + lapChildren;
  if (free.length < wishes.length) {
    return { outcome: 'too_few_places', wanted: wishes.length, free: Math.min(free.length, headroom) };
  }
  if (headroom < people) return { outcome: 'too_few_places', wanted: people, free: headroom };

  const theirs = beside.length > 0 ? vessel.places.filter((place) => beside.includes(place.placeId)) : [];
  const party = sittersOf([
    ...wishes.map((wish, index) => ({
      ...(travellers?.[index] ?? { isChild: false, kind: null }),
      chosen: chosen.find(({ placeId }) => placeId === wish),
    })),
    ...theirs.map((place) => ({ isChild: false, kind: null, chosen: place })),
  ]);
  const open = chosen.length > 0 ? free.filter((place) => !chosen.includes(place)) : free;
  const places = seatParty(open, party, pick);
  if (party.some((_, index) => isPutAlone(party, places, index))) return { outcome: 'child_without_adult' };
  const notes = notesOn(party, places, Math.max(1, clusterCount([...chosen, ...theirs])));
  return { outcome: 'placed', places: places.slice(0, wishes.length), notes };
}
