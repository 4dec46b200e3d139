import type { Place } from '../layout.ts';

/** More than any row has cells. */
const ROW_STEP = 1000;

const spotOf = ({ row, column }: Place): number => row * ROW_STEP + column;

/**
 * Sorts places into those that are together: one cabin's berths, or seats that touch, across an aisle too. Two people
 * are together only side by side; `seated`, the number in the saloon, lets more of them also sit one behind another.
 * A cluster lists its seats outwards from the first, so any beginning of it is together as well.
 */
export function clustersOf(
  places: readonly Place[],
  seated = places.filter(({ kind }) => kind === 'seat').length,
): Place[][] {
  const byOrder = new Map(places.map((place) => [place.order, place]));
  const bySpot = new Map(seated > 2 ? places.map((place) => [spotOf(place), place]) : []);
  function neighboursOf(place: Place): Place[] {
    const beside = [byOrder.get(place.order - 1), byOrder.get(place.order + 1)].filter((it) => it?.row === place.row);
    const around = [...beside, bySpot.get(spotOf(place) - ROW_STEP), bySpot.get(spotOf(place) + ROW_STEP)];
    return around.filter((other): other is Place => other?.kind === 'seat');
  }

  const clusters = new Map<unknown, Place[]>();
  const seen = new Set<Place>();
  for (const first of places) {
    if (seen.has(first)) continue;
    seen.add(first);
    const cluster = [...(clusters.get(first.cabinId) ?? []), first];
    clusters.set(first.cabinId ?? first, cluster);
    if (first.kind === 'cabin') continue;
    for (const place of cluster) {
      for (const next of neighboursOf(place)) {
        if (!seen.has(next)) cluster.push(next);
        seen.add(next);
      }
    }
  }
  return [...clusters.values()];
}

/** Another row is further than any seat of the same row, and a seat between is further than an aisle. */
export function distance(one: Place, other: Place): number {
  const rows = Math.abs(one.row - other.row);
  const along = rows === 0 ? Math.abs(one.order - other.order) * 10 : rows * ROW_STEP;
  return along + Math.abs(one.group - other.group);
}
