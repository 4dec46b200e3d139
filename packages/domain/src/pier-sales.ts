import type { FareType } from './fares.ts';
import { cabinOf, kindOf, type Place, type Spot } from './layout.ts';
import { harmOf, notesOn, type SeatingNote } from './seating/harm.ts';
import { seatParty } from './seating/party.ts';
import { MINUTE } from './time.ts';
import { isOver, type Leg, legsOverlap, type TripStatus } from './trip.ts';

export const PIER_TENDERS = ['cash', 'terminal'] as const;
export type PierTender = (typeof PIER_TENDERS)[number];

/** `recalled` waits for the phone to confirm that it has stopped selling. */
export const KEEP_STATES = ['kept', 'recalled', 'returned'] as const;
export type KeepState = (typeof KEEP_STATES)[number];

export const SALE_CONFLICTS = ['place_taken', 'over_capacity', 'fare_changed', 'not_carried', 'trip_gone'] as const;
export type SaleConflict = (typeof SALE_CONFLICTS)[number];

/** How long a cashier may void their own sale: a declined card, a wrong key. */
export const VOID_WITHIN = 15 * MINUTE;

/** A place that is kept for a crew phone on these legs and not yet sold. */
export type KeptPlace = Leg & Pick<Place, 'placeId' | 'supplement'> & { spot?: Spot | undefined };

/** What stays kept once a place is sold for a leg. Taking the same leg out twice changes nothing. */
export function withoutLeg<Kept extends Leg & { placeId: string | null }>(
  kept: readonly Kept[],
  placeIds: readonly string[],
  leg: Leg,
): Kept[] {
  return kept.flatMap((place) => {
    if (place.placeId === null || !placeIds.includes(place.placeId) || !legsOverlap(place, leg)) return [place];
    return [
      { ...place, to: leg.from },
      { ...place, from: leg.to },
    ].filter(({ from, to }) => from < to);
  });
}

/** The kept places that cover a leg: the cheapest first, then the tightest fit, which leaves long rides possible. */
export function keptFor(kept: readonly KeptPlace[], leg: Leg): KeptPlace[] {
  return kept
    .filter(({ from, to }) => from <= leg.from && leg.to <= to)
    .sort((a, b) => a.supplement - b.supplement || a.to - b.to || b.from - a.from);
}

/**
 * Seats a party in kept places, which `keptFor` has listed and which are enough. The first ones are taken unless others
 * serve the party better.
 */
export function seatInKept(
  kept: readonly KeptPlace[],
  fareTypes: readonly FareType[],
): { places: Place[]; notes: SeatingNote[] } {
  const open = kept.map(({ placeId, supplement, spot }, order): Place => {
    // With no plan of the vessel, the list stands in for a row.
    const where = spot ?? { order, row: 0, column: order, group: 0 };
    return { placeId, supplement, kind: kindOf(placeId), cabinId: cabinOf(placeId), ...where };
  });
  const party = fareTypes.map((fareType) => ({ isChild: fareType === 'child', kind: null }));
  const first = open.slice(0, party.length);
  const best = seatParty(
    open.sort((a, b) => a.order - b.order),
    party,
    () => 0,
  );
  const places = harmOf(party, best) < harmOf(party, first) ? best : first;
  return { places, notes: notesOn(party, places) };
}

interface Landed {
  arrivedAt: unknown;
  departedAt: unknown;
  dropped: boolean;
}

/** Aboard, a ride is sold after its stop was left too, until the vessel reaches its end. */
export function isSoldAboard(trip: { status: TripStatus; stops: readonly Landed[] }, leg: Leg): boolean {
  const isServed = [leg.from, leg.to].every((index) => trip.stops[index]?.dropped === false);
  return (
    !isOver(trip) && isServed && trip.stops.slice(leg.to).every((stop) => (stop.arrivedAt ?? stop.departedAt) === null)
  );
}

/** Gives each lap child to the next adult or concession traveller. Lap children get no entry of their own. */
export function pairLapChildren<Person extends { kind: FareType | 'lap' }>(
  people: readonly Person[],
): { person: Person; fareType: FareType; lapChild: Person | undefined }[] {
  const laps = people.filter(({ kind }) => kind === 'lap');
  return people.flatMap((person) => {
    const fareType: FareType | 'lap' = person.kind;
    if (fareType === 'lap') return [];
    return [{ person, fareType, lapChild: fareType === 'child' ? undefined : laps.shift() }];
  });
}
