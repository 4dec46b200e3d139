import type { Place } from '../layout.ts';
import { sumOf } from '../money.ts';
import { type Chart, costOf, hardestFirst, type Mover } from './chart.ts';

/** On a small vessel one party's luck hangs on all the others', and there are few enough arrangements to try. */
const SMALL_VESSEL = 16;
const STEP_LIMIT = 300_000;
const MAX_OPTIONS = 5000;

interface Option {
  places: Place[];
  /** A bit for each place. */
  mask: number;
  cost: number;
}

/** Every way to seat a party, the cheapest first. Of people who are alike, only one order is tried. */
function optionsFor(chart: Chart, mover: Mover): Option[] {
  const { sitters, stay } = mover;
  const usable = chart.places.filter((place) => !chart.isClosed(place, mover));
  let ways: Place[][] = [[]];
  for (const [index, { chosen, isChild, kind }] of sitters.entries()) {
    const twin = sitters.findLastIndex(
      (other, at) => at < index && !other.chosen && other.isChild === isChild && other.kind === kind,
    );
    ways = ways.slice(0, MAX_OPTIONS).flatMap((way) => {
      const next = chosen ? [chosen] : usable.filter((it) => !way.includes(it) && it.order > (way[twin]?.order ?? -1));
      return next.map((place) => [...way, place]);
    });
  }
  const mayStay = stay?.every((place, index) => sitters[index]?.chosen || usable.includes(place));
  return [...(stay && mayStay ? [stay] : []), ...ways.slice(0, MAX_OPTIONS)]
    .map((places) => ({ places, mask: sumOf(places, ({ order }) => 1 << order), cost: costOf(mover, places) }))
    .sort((a, b) => a.cost - b.cost);
}

/** Replaces the chart's seating with the best there is, by branch and bound. A large vessel is left as it is. */
export function searchAll(chart: Chart): void {
  if (chart.places.length > SMALL_VESSEL) return;
  const movers = hardestFirst([...chart.seated.keys()]);
  const options = movers.map((mover) => optionsFor(chart, mover));
  const leastFrom = movers.map((_, index) => sumOf(options.slice(index), ([first]) => first?.cost ?? 0));
  const reached = new Map<string, number>();
  let best = { cost: chart.cost, path: [] as Option[] };
  let steps = 0;

  /** `taken` has a mask of places for each stretch between two stops. */
  function extend(path: Option[], taken: number[], cost: number): void {
    const mover = movers[path.length];
    if (!mover) {
      best = { cost, path };
      return;
    }
    const state = `${path.length} ${taken}`;
    if (Number(reached.get(state)) <= cost) return;
    reached.set(state, cost);
    const busy = taken.slice(mover.from, mover.to).reduce((all, mask) => all | mask, 0);
    for (const option of options[path.length] ?? []) {
      steps += 1;
      if (steps > STEP_LIMIT || cost + option.cost + (leastFrom[path.length + 1] ?? 0) >= best.cost) return;
      if (option.mask & busy) continue;
      const next = taken.map((mask, stop) => (mover.from <= stop && stop < mover.to ? mask | option.mask : mask));
      extend([...path, option], next, cost + option.cost);
    }
  }

  extend([], Array<number>(Math.max(0, ...movers.map(({ to }) => to))).fill(0), 0);
  if (best.path.length === 0) return;
  for (const mover of movers) chart.lift(mover);
  for (const [index, mover] of movers.entries()) chart.put(mover, best.path[index]?.places ?? []);
}
