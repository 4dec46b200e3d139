import type { Place } from '../layout.ts';
import { clustersOf, distance } from './clusters.ts';
import { clusterCount, type Sitter } from './harm.ts';

/** `pick(n)` gives a whole number below n, to choose among equals. */
export type Draw = (below: number) => number;

/** `count` of the open seats, in as few clusters as can be together with the seats that the party has `chosen`. */
export function seatsTogether(open: readonly Place[], count: number, chosen: readonly Place[], pick: Draw): Place[] {
  if (count === 0) return [];
  const run = tightestRun(open, count, chosen[0], pick);
  if (clusterCount([...chosen, ...run]) === 1) return run;

  const clusters = clustersOf([...chosen, ...open], count + chosen.length);
  const isOwn = (cluster: Place[]): boolean => chosen.some((place) => cluster.includes(place));
  const seats = clusters
    .filter(isOwn)
    .flat()
    .filter((place) => !chosen.includes(place));
  const others = clusters.filter((cluster) => !isOwn(cluster));
  while (seats.length < count) {
    const [near] = [...chosen, ...seats];
    const fill = (cluster: Place[]): number => Math.min(cluster.length, count - seats.length);
    const far = ([first]: Place[]): number => (near && first ? distance(near, first) : 0);
    others.sort((a, b) => fill(b) - fill(a) || far(a) - far(b) || a.length - b.length);
    const next = others.shift();
    if (!next) break;
    seats.push(...next);
  }
  return seats.slice(0, count).sort((a, b) => a.order - b.order);
}

/** The open seats in a run that lie closest to each other and to `companion`. One pass, for nearly every sale ends here. */
function tightestRun(open: readonly Place[], count: number, companion: Place | undefined, pick: Draw): Place[] {
  let best: number[] = [];
  let leastSpread = Number.POSITIVE_INFINITY;
  for (const [start, first] of open.entries()) {
    const last = open[start + count - 1];
    if (!last) break;
    const spread = distance(first, last) + (companion ? distance(companion, first) + distance(companion, last) : 0);
    if (spread < leastSpread) [best, leastSpread] = [[], spread];
    if (spread === leastSpread) best.push(start);
  }
  const start = best[pick(best.length)] ?? 0;
  return open.slice(start, start + count);
}

/** Shares seats out so that, where a party is split, its children sit by an adult as far as the adults go round. */
export function shareSeats(
  seats: readonly Place[],
  adults: number,
  party: readonly Sitter[],
): { forAdults: Place[]; forChildren: Place[] } {
  const seated = party.filter(({ chosen }) => chosen?.kind === 'seat');
  if (adults === seats.length || (seated.length === 0 && clusterCount(seats) === 1))
    return { forAdults: seats.slice(0, adults), forChildren: seats.slice(adults) };
  const clusters = clustersOf([...seated.flatMap(({ chosen }) => chosen ?? []), ...seats]);
  const [forAdults, forChildren]: [Place[], Place[]] = [[], []];
  const has = (cluster: Place[], isChild: boolean): boolean =>
    seated.some((sitter) => sitter.isChild === isChild && cluster.some((place) => place === sitter.chosen));
  const need = (cluster: Place[]): number => (has(cluster, true) ? seats.length : 0) + cluster.length;
  for (const cluster of clusters.sort((a, b) => need(b) - need(a))) {
    for (const [index, seat] of cluster.filter((place) => seats.includes(place)).entries()) {
      const needsAdult = index === 0 && !has(cluster, false) && forAdults.length < adults;
      (needsAdult || forChildren.length === seats.length - adults ? forAdults : forChildren).push(seat);
    }
  }
  return { forAdults, forChildren };
}
