import type { Leg } from './trip.ts';

/** For each stop of one list, its position in another, or undefined where that has no such stop. */
export type StopMap = readonly (number | undefined)[];

type Calling = readonly { pierId: string | null }[];

export function haveSamePiers(one: Calling, other: Calling): boolean {
  return one.length === other.length && one.every(({ pierId }, index) => pierId === other[index]?.pierId);
}

/** The most stops that both lists make in the same order. */
export function mapStops(from: Calling, to: Calling): StopMap {
  if (haveSamePiers(from, to)) return [...from.keys()];
  const width = to.length + 1;
  const table = new Uint8Array((from.length + 1) * width);
  const shared = (i: number, j: number): number => table[i * width + j] ?? 0;
  const isSame = (i: number, j: number): boolean => from[i]?.pierId === to[j]?.pierId;
  for (let i = from.length - 1; i >= 0; i--) {
    for (let j = to.length - 1; j >= 0; j--) {
      table[i * width + j] = isSame(i, j) ? shared(i + 1, j + 1) + 1 : Math.max(shared(i + 1, j), shared(i, j + 1));
    }
  }
  let next = 0;
  return from.map((_, i) => {
    while (next < to.length && !isSame(i, next) && shared(i, next + 1) > shared(i + 1, next)) next++;
    return next < to.length && isSame(i, next) ? next++ : undefined;
  });
}

/** The ride between the same two piers, if both are still there. */
export function mapLeg(map: StopMap, leg: Leg): Leg | undefined {
  const [from, to] = [map[leg.from], map[leg.to]];
  return from === undefined || to === undefined ? undefined : { from, to };
}

/**
 * The stretch for which a place stays off sale. The whole voyage remains the whole voyage, and an end whose stop is
 * gone moves on to the next, so stretches that did not overlap never come to.
 */
export function mapStretch(map: StopMap, stopCount: number, { from, to }: Leg): Leg | undefined {
  const last = stopCount - 1;
  if (from === 0 && to === map.length - 1) return { from, to: last };
  const onward = (index: number): number => map.slice(index).find((position) => position !== undefined) ?? last;
  const stretch = { from: from === 0 && map[0] === undefined ? 0 : onward(from), to: onward(to) };
  return stretch.from < stretch.to ? stretch : undefined;
}
