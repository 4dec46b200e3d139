import { cabinOf, type Place } from './layout.ts';
import { allocate, type ClaimState, type Claims, peakLoad, takenPlaces } from './places.ts';
import type { Leg } from './trip.ts';

/** One place on one leg. A null place is a child on a lap. */
export interface Claim extends Leg {
  state: ClaimState;
  placeId: string | null;
  bookingId: string | null;
}

interface Accommodation {
  places: readonly Place[];
  capacity: number;
}

/** Each claim that stands on the new vessel, with its place there. The others end. */
export type Reseating<C> = Map<C, string | null>;

function partiesOf<C extends Claim>(claims: readonly C[], state: ClaimState): C[][] {
  const parties = new Map<unknown, C[]>();
  for (const claim of claims.filter((each) => each.state === state)) {
    const key = state === 'sold' || state === 'held' ? claim.bookingId : claim;
    parties.set(key, [...(parties.get(key) ?? []), claim]);
  }
  return [...parties.values()];
}

const isInCabin = (claim: Claim): boolean => cabinOf(claim.placeId) !== null;

class Chart<C extends Claim> {
  readonly seats: Reseating<C> = new Map();
  private readonly claims: Claims[] = [];
  private readonly vessel: Accommodation;

  constructor(vessel: Accommodation) {
    this.vessel = vessel;
  }

  /** Leaves the whole party where it is, if those places exist and are free. */
  keep(party: readonly C[]): boolean {
    const [first] = party;
    if (!first) return true;
    const taken = takenPlaces(this.claims, first);
    const isOpen = ({ placeId }: C): boolean =>
      placeId === null || (!taken.has(placeId) && this.vessel.places.some((place) => place.placeId === placeId));
    if (!party.every(isOpen) || !this.hasRoomFor(party)) return false;
    this.seat(
      party,
      party.map((claim) => claim.placeId),
    );
    return true;
  }

  /** Moves the party together: berths to berths and seats to seats. */
  moveAlike(party: readonly C[]): boolean {
    const seated = party.filter((claim) => claim.placeId !== null);
    const berths = this.find(seated.filter(isInCabin), (place) => place.kind === 'cabin');
    const seats = this.find(
      seated.filter((claim) => !isInCabin(claim)),
      (place) => place.kind === 'seat',
    );
    if (!berths || !seats || !this.hasRoomFor(party)) return false;
    this.seat(
      party,
      party.map((claim) => (claim.placeId && (isInCabin(claim) ? berths : seats).shift()) ?? null),
    );
    return true;
  }

  moveAnywhere(party: readonly C[]): boolean {
    const found = this.find(
      party.filter((claim) => claim.placeId !== null),
      () => true,
    );
    if (!found || !this.hasRoomFor(party)) return false;
    this.seat(
      party,
      party.map((claim) => (claim.placeId && found.shift()) ?? null),
    );
    return true;
  }

  private hasRoomFor(party: readonly C[]): boolean {
    const [first] = party;
    return !first || first.state === 'blocked' || peakLoad(this.claims, first) + party.length <= this.vessel.capacity;
  }

  private find(movers: readonly C[], isWanted: (place: Place) => boolean): string[] | null {
    const [leg] = movers;
    if (!leg) return [];
    const vessel = { ...this.vessel, places: this.vessel.places.filter(isWanted) };
    // No chance is involved, so the preview shows the very places that the change will give.
    const found = allocate(vessel, this.claims, { leg, wishes: movers.map(() => null), lapChildren: 0 }, () => 0);
    return found.outcome === 'placed' ? found.places.map((place) => place.placeId) : null;
  }

  private seat(party: readonly C[], placeIds: (string | null)[]): void {
    for (const [index, claim] of party.entries()) this.seats.set(claim, placeIds[index] ?? null);
    const [first] = party;
    if (first) this.claims.push({ from: first.from, to: first.to, state: first.state, placeIds });
  }
}

/**
 * Seats every ticket on another vessel or layout, or gives null when they don't fit. It moves as few parties as it
 * can, each together. Holds and places off sale keep what is left.
 */
export function reseat<C extends Claim>(claims: readonly C[], vessel: Accommodation): Reseating<C> | null {
  const boardsAt = (party: C[]): number => party[0]?.from ?? 0;
  const sold = partiesOf(claims, 'sold').sort(
    (a, b) => boardsAt(a) - boardsAt(b) || Number(b.some(isInCabin)) - Number(a.some(isInCabin)) || b.length - a.length,
  );
  const offSale = [...partiesOf(claims, 'kept'), ...partiesOf(claims, 'blocked')];
  const held = partiesOf(claims, 'held');

  function attempt(staying: C[][]): Reseating<C> | null {
    const chart = new Chart<C>(vessel);
    const settled = new Set(staying.filter((party) => chart.keep(party)));
    const isLeft = (party: C[]): boolean => !settled.has(party);
    const place = (party: C[]): boolean => chart.keep(party) || chart.moveAlike(party);
    if (!sold.filter(isLeft).every((party) => place(party) || chart.moveAnywhere(party))) return null;
    for (const party of offSale.filter(isLeft)) chart.keep(party);
    for (const party of held.filter(isLeft)) place(party);
    return chart.seats;
  }

  // The last try seats everyone in boarding order, which fails only when some leg is truly overfull.
  return attempt([...sold, ...offSale, ...held]) ?? attempt(sold) ?? attempt([]);
}
