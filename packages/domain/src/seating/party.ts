import type { Place } from '../layout.ts';
import type { Kopecks } from '../money.ts';
import { type Berthing, berthings, isBetter } from './cabins.ts';
import { harmOf, type Sitter } from './harm.ts';
import { type Draw, seatsTogether, shareSeats } from './saloon.ts';

const NO_BERTHS: Berthing = { forAdults: [], forChildren: [], harm: 0, price: 0 };

/**
 * The places of least harm for one party, one for each sitter in order. Every pick that the service makes is made
 * here. `open` is in the vessel's order, leaves out the chosen places and has enough for everyone else. Among equals,
 * the berths' supplement is the nearest to `worth`.
 */
export function seatParty(open: readonly Place[], party: readonly Sitter[], pick: Draw, worth: Kopecks = 0): Place[] {
  const chosen = party.flatMap((sitter) => sitter.chosen ?? []);
  const movers = party.filter((sitter) => !sitter.chosen);
  if (movers.length === 0) return chosen;
  const seats = open.filter(({ kind }) => kind === 'seat');
  const chosenSeats = chosen.filter(({ kind }) => kind === 'seat');
  const berthsFirst = [...movers].sort((a, b) => Number(b.kind === 'cabin') - Number(a.kind === 'cabin'));
  const adults = movers.filter(({ isChild }) => !isChild).length;
  const saloons = new Map<number, Place[]>();

  /** Those who get none of these berths go to the saloon. */
  function withBerths({ forAdults, forChildren, price }: Berthing): { places: Place[]; harm: number; price: Kopecks } {
    const count = movers.length - forAdults.length - forChildren.length;
    const saloon = saloons.get(count) ?? seatsTogether(seats, count, chosenSeats, pick);
    saloons.set(count, saloon);
    const shared = shareSeats(saloon, adults - forAdults.length, party);
    const [grown, young] = [
      [forAdults, shared.forAdults],
      [forChildren, shared.forChildren],
    ].map((lists) => (berthsFirst[0]?.kind === 'cabin' ? lists : lists.reverse()).flat());
    const given = new Map(berthsFirst.map((sitter) => [sitter, (sitter.isChild ? young : grown)?.shift()]));
    const places = party.flatMap((sitter) => sitter.chosen ?? given.get(sitter) ?? []);
    return { places, harm: harmOf(party, places), price };
  }

  let best = seats.length >= movers.length ? withBerths(NO_BERTHS) : undefined;
  if (best && (best.harm === 0 || seats.length === open.length)) return best.places;

  const berths = open.filter(({ kind }) => kind === 'cabin');
  const anchor = chosen.find(({ kind }) => kind === 'cabin') ?? berths[pick(berths.length)];
  for (const berthing of anchor ? berthings(berths, party, { anchor, worth }).flat() : []) {
    if (!berthing || movers.length - berthing.forAdults.length - berthing.forChildren.length > seats.length) continue;
    const option = withBerths(berthing);
    if (isBetter(option, best)) best = option;
  }
  return best?.places ?? [];
}

/** Those whose place is left to the service follow the others' choice: to a cabin if anyone chose a berth. */
export function sittersOf(party: readonly Sitter[]): Sitter[] {
  const kinds = party.flatMap(({ chosen }) => chosen?.kind ?? []);
  const followed = kinds.includes('cabin') ? 'cabin' : kinds[0];
  return party.map((sitter) => ({ ...sitter, kind: followed ?? sitter.kind }));
}
