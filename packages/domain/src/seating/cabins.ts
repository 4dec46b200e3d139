import type { Place } from '../layout.ts';
import type { Kopecks } from '../money.ts';
import { clustersOf, distance } from './clusters.ts';
import { HARM, type Sitter } from './harm.ts';

export interface Berthing {
  forAdults: Place[];
  forChildren: Place[];
  harm: number;
  /** How far the supplements are from what the party should get. */
  price: Kopecks;
}

export function isBetter(one: { harm: number; price: Kopecks }, other?: { harm: number; price: Kopecks }): boolean {
  return !other || one.harm < other.harm || (one.harm === other.harm && one.price < other.price);
}

/** Each cabin's open berths, the nearest to `anchor` first. Of cabins that are alike, no more than a party can use. */
function cabinsWorthTrying(open: readonly Place[], party: readonly Sitter[], anchor: Place): Place[][] {
  const alike = new Map<string, number>();
  return clustersOf(open)
    .sort(([a = anchor], [b = anchor]) => distance(anchor, a) - distance(anchor, b))
    .filter((berths) => {
      const [{ cabinId, supplement } = anchor] = berths;
      if (party.some(({ chosen }) => chosen?.cabinId === cabinId)) return true;
      const key = `${Math.min(berths.length, party.length)} ${supplement}`;
      alike.set(key, (alike.get(key) ?? 0) + 1);
      return Number(alike.get(key)) <= party.length;
    });
}

/**
 * The best berths for each number of the party's unplaced adults and children, as `table[adults][children]`: a
 * knapsack over the cabins.
 */
export function berthings(
  open: readonly Place[],
  party: readonly Sitter[],
  { anchor, worth }: { anchor: Place; worth: Kopecks },
): (Berthing | undefined)[][] {
  const movers = party.filter(({ chosen }) => !chosen);
  const children = movers.filter(({ isChild }) => isChild).length;
  const adults = movers.length - children;
  const shunsSupplements = movers.every(({ kind }) => kind === null);
  let table: (Berthing | undefined)[][] = Array.from({ length: adults + 1 }, () => []);
  table[0]?.push({ forAdults: [], forChildren: [], harm: 0, price: 0 });

  for (const berths of cabinsWorthTrying(open, party, anchor)) {
    const [{ cabinId, supplement } = anchor] = berths;
    const inside = party.filter(({ chosen }) => chosen?.cabinId === cabinId);
    const hasAdult = inside.some(({ isChild }) => !isChild);
    function harmOfAdding(grown: number, young: number): number {
      const company = hasAdult ? 0 : grown > 0 ? -inside.length * HARM.childApart : young * HARM.childPutAlone;
      const unwanted = shunsSupplements && supplement > 0 ? (grown + young) * HARM.otherKind : 0;
      return company + unwanted + (inside.length > 0 ? 0 : HARM.split);
    }
    const before = table;
    table = before.map((row) => [...row]);
    for (const [toAdults, row] of table.entries()) {
      for (let toChildren = 0; toChildren <= children; toChildren += 1) {
        for (let grown = 0; grown <= Math.min(toAdults, berths.length); grown += 1) {
          for (let young = grown === 0 ? 1 : 0; young <= Math.min(toChildren, berths.length - grown); young += 1) {
            const base = before[toAdults - grown]?.[toChildren - young];
            if (!base) continue;
            const harm = base.harm + harmOfAdding(grown, young);
            const price = base.price + (grown + young) * Math.abs(supplement - worth);
            if (!isBetter({ harm, price }, row[toChildren])) continue;
            const forAdults = [...base.forAdults, ...berths.slice(0, grown)];
            const forChildren = [...base.forChildren, ...berths.slice(grown, grown + young)];
            row[toChildren] = { forAdults, forChildren, harm, price };
          }
        }
      }
    }
  }
  return table;
}
