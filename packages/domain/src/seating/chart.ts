import type { Place } from '../layout.ts';
import { type Kopecks, sumOf } from '../money.ts';
import { type Leg, legsOverlap } from '../trip.ts';
import { clusterCount, HARM, harmOf, type Sitter } from './harm.ts';
import { seatParty } from './party.ts';

/** A party that has places on one vessel and needs them on another. */
export interface Mover extends Leg {
  sitters: Sitter[];
  /** Its places by the same names on the new vessel, or those set by hand. Null if one is missing. */
  stay: Place[] | null;
  /** A party that was split already, or is split by hand, is no worse off for it. */
  allowedClusters: number;
  /** What a berth cost it. */
  worth: Kopecks;
}

export function isStaying({ stay }: Mover, places: readonly Place[]): boolean {
  return stay?.every((place, index) => place === places[index]) ?? false;
}

/** What a party has been living with is no harm, unless a hand has changed its places. */
export function costOf(mover: Mover, places: readonly Place[]): number {
  const { sitters, allowedClusters } = mover;
  if (!isStaying(mover, places)) return harmOf(sitters, places, allowedClusters) + HARM.moved;
  if (sitters.some(({ chosen }) => chosen)) return harmOf(sitters, places, places.length);
  return Math.max(0, clusterCount(places) - allowedClusters) * HARM.split;
}

/** Who has which of a vessel's places while a reseating is worked out. */
export class Chart {
  readonly seated = new Map<Mover, { places: Place[]; cost: number }>();
  readonly places: readonly Place[];
  /** Places looked at so far: the measure by which a search is cut short, the same on any machine. */
  work = 0;
  private readonly occupants: Mover[][];
  /** By place, the legs on which it can be given to nobody else. */
  private readonly closed: Leg[][];

  constructor(places: readonly Place[]) {
    this.places = places;
    this.occupants = places.map(() => []);
    this.closed = places.map(() => []);
  }

  get cost(): number {
    return sumOf([...this.seated.values()], ({ cost }) => cost);
  }

  close(place: Place, leg: Leg): void {
    this.closed[place.order]?.push(leg);
  }

  isClosed(place: Place, leg: Leg): boolean {
    return this.closed[place.order]?.some((other) => legsOverlap(other, leg)) ?? true;
  }

  isOpen(place: Place, leg: Leg): boolean {
    return !this.isClosed(place, leg) && !this.occupants[place.order]?.some((other) => legsOverlap(other, leg));
  }

  occupantsOf(places: readonly Place[], leg: Leg): Mover[] {
    const all = places.flatMap(({ order }) => this.occupants[order] ?? []);
    return [...new Set(all.filter((other) => legsOverlap(other, leg)))];
  }

  put(mover: Mover, places: Place[]): void {
    this.seated.set(mover, { places, cost: costOf(mover, places) });
    for (const { order } of places) this.occupants[order]?.push(mover);
  }

  lift(mover: Mover): void {
    for (const { order } of this.seated.get(mover)?.places ?? []) {
      this.occupants[order] = this.occupants[order]?.filter((other) => other !== mover) ?? [];
    }
    this.seated.delete(mover);
  }

  /** The party's own places, if they are open and staying does it no harm. */
  ownPlaces(mover: Mover): Place[] | null {
    const { stay, sitters } = mover;
    const isFree = stay?.every((place, index) => sitters[index]?.chosen || this.isOpen(place, mover));
    return stay && isFree && costOf(mover, stay) === 0 ? stay : null;
  }

  /** No chance is involved, so a preview shows the very places that the change will give. */
  bestAmong(open: readonly Place[], { sitters, worth }: Mover): Place[] | null {
    this.work += open.length + sitters.length * 20;
    if (open.length < sitters.filter(({ chosen }) => !chosen).length) return null;
    return seatParty(open, sitters, () => 0, worth);
  }

  /** The best that is open, or null if too little is. */
  bestFor(mover: Mover): Place[] | null {
    const own = this.ownPlaces(mover);
    if (own) return own;
    this.work += this.places.length;
    return this.bestAmong(
      this.places.filter((place) => this.isOpen(place, mover)),
      mover,
    );
  }

  /** Seats parties in turn, each as well as what is left allows. False if one of them finds too little. */
  seatInTurn(movers: readonly Mover[]): boolean {
    return movers.every((mover) => {
      const places = this.bestFor(mover);
      if (places) this.put(mover, places);
      return places !== null;
    });
  }
}

/** Families choose first, then cabins' passengers, then the larger parties: they have the fewest good options. */
export function hardestFirst(movers: readonly Mover[]): Mover[] {
  const isFamily = ({ sitters }: Mover): number => Number(sitters.some((it) => it.isChild && it.kind === 'cabin'));
  const hasBerths = ({ sitters }: Mover): number => Number(sitters.some(({ kind }) => kind === 'cabin'));
  return [...movers].sort(
    (a, b) =>
      isFamily(b) - isFamily(a) ||
      hasBerths(b) - hasBerths(a) ||
      b.sitters.length - a.sitters.length ||
      b.worth - a.worth,
  );
}
