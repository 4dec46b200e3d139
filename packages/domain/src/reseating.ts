import { kindOf, type Place } from './layout.ts';
import { type ClaimState, type Claims, peakLoad } from './places.ts';
import { Chart, costOf, hardestFirst, isStaying, type Mover } from './seating/chart.ts';
import { clusterCount, HARM, isPutAlone, notesOn, type SeatingNote } from './seating/harm.ts';
import { makeWay } from './seating/make-way.ts';
import { searchAll } from './seating/search.ts';
import type { Leg } from './trip.ts';

/** One place on one leg. A null place is a child on a lap. */
export interface Claim extends Leg {
  state: ClaimState;
  placeId: string | null;
  bookingId: string | null;
  /** Another booking for the same leg, whose party this ticket belongs to. */
  partyId?: string | undefined;
  isChild?: boolean;
  /** A place on the new vessel that an operator has set for this ticket. No two may clash. */
  byHand?: string | undefined;
}

interface Accommodation {
  places: readonly Place[];
  capacity: number;
}

export interface Reseating<C> {
  /** Each claim that stands on the new vessel, with its place there. The others end. */
  seats: Map<C, string | null>;
  /** By booking, for those that are worse off. */
  notes: Map<string | null, SeatingNote[]>;
  /** Children for whom nothing was found but a cabin with no adult of their party. Only a hand may put them there. */
  putAlone: C[];
}

type Party<C> = Mover & { state: ClaimState; claims: C[]; seated: C[] };

function partiesOf<C extends Claim>(claims: readonly C[], from: readonly Place[], to: readonly Place[]): Party<C>[] {
  const byId = (places: readonly Place[]): Map<unknown, Place> => new Map(places.map((it) => [it.placeId, it]));
  const [oldPlaces, newPlaces] = [byId(from), byId(to)];
  const groups = new Map<unknown, [C, ...C[]]>();
  for (const claim of claims) {
    const key = claim.state === 'sold' || claim.state === 'held' ? (claim.partyId ?? claim.bookingId) : claim;
    groups.set(key, [...(groups.get(key) ?? []), claim] as [C, ...C[]]);
  }
  return [...groups.values()].map((group) => {
    const seated = group.filter(({ placeId }) => placeId !== null);
    const had = seated.flatMap(({ placeId }) => oldPlaces.get(placeId) ?? []);
    const stay = seated.flatMap(({ placeId, byHand }) => newPlaces.get(byHand ?? placeId) ?? []);
    const sitters = seated.map(({ placeId, isChild = false, byHand }) => ({
      isChild,
      kind: kindOf(String(placeId)),
      chosen: newPlaces.get(byHand),
    }));
    const [{ from, to, state }] = group;
    return {
      from,
      to,
      state,
      claims: group,
      seated,
      sitters,
      stay: new Set(stay).size === seated.length ? stay : null,
      allowedClusters: Math.max(1, clusterCount(had)),
      worth: Math.max(0, ...had.map(({ supplement }) => supplement)),
    };
  });
}

/** The best seating found for the tickets, around the parties that are `spared`. */
function seatTickets(places: readonly Place[], sold: readonly Mover[], spared: readonly Mover[]): Chart | null {
  function attempt(staying: readonly Mover[], turns: readonly Mover[]): Chart | null {
    const chart = new Chart(places);
    for (const party of spared) for (const place of party.stay ?? []) chart.close(place, party);
    for (const party of sold) for (const { chosen } of party.sitters) if (chosen) chart.close(chosen, party);
    for (const party of staying) {
      const own = chart.ownPlaces(party);
      if (own) chart.put(party, own);
    }
    return chart.seatInTurn(turns.filter((party) => !chart.seated.has(party))) ? chart : null;
  }

  const turns = hardestFirst(sold);
  // In boarding order nobody is left out unless some leg is truly overfull.
  const boarding = [...turns].sort((a, b) => a.from - b.from);
  const gentle = attempt(sold, turns) ?? attempt(sold, boarding);
  if (gentle && !isHarmful(gentle)) return gentle;
  if (gentle) makeWay(gentle);
  const afresh = gentle && !isHarmful(gentle) ? null : (attempt([], turns) ?? attempt([], boarding));
  if (afresh) makeWay(afresh);
  const best = gentle && (!afresh || gentle.cost <= afresh.cost) ? gentle : afresh;
  if (best) searchAll(best);
  return best;
}

const harmIn = (chart: Chart): number => Math.floor(chart.cost / HARM.split);
const isHarmful = (chart: Chart): boolean => harmIn(chart) > 0;
const loadOf = ({ from, to, state, claims }: Party<Claim>): Claims => ({
  from,
  to,
  state,
  placeIds: claims.map(({ placeId }) => placeId),
});

/**
 * Seats every ticket on another vessel or layout with the least harm, moving others out of the way where that helps,
 * or gives null when they don't fit. Holds and places off sale keep what is left. A hold is moved only with no harm,
 * since its payment may be under way.
 */
export function reseat<C extends Claim>(
  claims: readonly C[],
  oldPlaces: readonly Place[],
  { places, capacity }: Accommodation,
): Reseating<C> | null {
  const parties = partiesOf(claims, oldPlaces, places);
  const inState = (state: ClaimState): Party<C>[] => parties.filter((party) => party.state === state);
  const sold = inState('sold');
  const aboard = sold.map(loadOf);
  if (sold.some((party) => peakLoad(aboard, party) > capacity)) return null;

  const others = [...inState('kept'), ...inState('blocked'), ...inState('held')];
  const around = seatTickets(places, sold, others);
  const over = others.length === 0 || (around && !isHarmful(around)) ? null : seatTickets(places, sold, []);
  const found = around && (!over || harmIn(around) <= harmIn(over)) ? around : over;
  if (!found) return null;

  const chart = new Chart(places);
  for (const [party, seated] of found.seated) chart.put(party, seated.places);
  function admit(party: Party<C>, find: (party: Mover) => Place[] | null): void {
    if (chart.seated.has(party)) return;
    if (party.state !== 'blocked' && peakLoad(aboard, party) + party.claims.length > capacity) return;
    const given = find(party);
    if (!given || costOf(party, given) >= HARM.split) return;
    chart.put(party, given);
    aboard.push(loadOf(party));
  }
  for (const party of others) admit(party, (it) => chart.ownPlaces(it));
  for (const party of inState('held')) admit(party, (it) => chart.bestFor(it));
  return outcomeOf(parties, chart);
}

function outcomeOf<C extends Claim>(parties: readonly Party<C>[], chart: Chart): Reseating<C> {
  const outcome: Reseating<C> = { seats: new Map(), notes: new Map(), putAlone: [] };
  for (const party of parties) {
    const { claims, seated, sitters, allowedClusters } = party;
    const { places, cost } = chart.seated.get(party) ?? {};
    if (!places) continue;
    for (const claim of claims) outcome.seats.set(claim, places[seated.indexOf(claim)]?.placeId ?? null);
    const isByHand = sitters.some(({ chosen }) => chosen);
    if (!isByHand && Number(cost) < HARM.split) continue;
    const notes = notesOn(sitters, places, allowedClusters);
    if (notes.length > 0) for (const { bookingId } of claims) outcome.notes.set(bookingId, notes);
    if (isByHand || !isStaying(party, places))
      outcome.putAlone.push(...seated.filter((_, index) => isPutAlone(sitters, places, index)));
  }
  return outcome;
}
