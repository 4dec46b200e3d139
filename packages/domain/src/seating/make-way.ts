import type { Place } from '../layout.ts';
import { sumOf } from '../money.ts';
import { type Chart, costOf, hardestFirst, type Mover } from './chart.ts';
import { HARM } from './harm.ts';

/** In places looked at, on top of the first seating. It bounds the time for which a swap holds its voyage's lock. */
const WORK_LIMIT = 400_000;
const TRIES_FOR_A_PARTY = 12;

/** Stretches of the vessel where the party would be better off, those that displace the fewest people first. */
function betterSpots(chart: Chart, mover: Mover, cost: number): Place[][] {
  const usable = chart.places.filter((place) => !chart.isClosed(place, mover));
  const size = mover.sitters.filter(({ chosen }) => !chosen).length;
  const spots = usable.flatMap((_, start) => {
    const places = chart.bestAmong(usable.slice(start, start + size), mover);
    const gain = places ? cost - costOf(mover, places) : 0;
    if (!places || gain < HARM.split / 2) return [];
    const others = chart.occupantsOf(places, mover).filter((other) => other !== mover);
    const largest = Math.max(0, ...others.map(({ sitters }) => sitters.length));
    return [{ places, gain, largest, displaced: sumOf(others, ({ sitters }) => sitters.length) }];
  });
  return spots
    .sort((a, b) => b.gain - a.gain || a.largest - b.largest || a.displaced - b.displaced)
    .slice(0, TRIES_FOR_A_PARTY)
    .map(({ places }) => places);
}

/** Gives the party these places and seats whoever was there elsewhere, unless that is no better on the whole. */
function displace(chart: Chart, mover: Mover, places: Place[]): boolean {
  const others = chart.occupantsOf(places, mover).filter((other) => other !== mover);
  const before = [mover, ...others].map((each) => ({ each, was: chart.seated.get(each) }));
  const cost = (): number => sumOf(before, ({ each }) => chart.seated.get(each)?.cost ?? 0);
  const costBefore = cost();
  for (const { each } of before) chart.lift(each);
  chart.put(mover, places);
  if (chart.seatInTurn(hardestFirst(others)) && cost() < costBefore) return true;
  for (const { each } of before) chart.lift(each);
  for (const { each, was } of before) chart.put(each, was?.places ?? []);
  return false;
}

/** Moves other passengers out of the way of the parties that came off badly, the worst first, while that helps. */
export function makeWay(chart: Chart): void {
  const limit = chart.work + WORK_LIMIT;
  const costNow = (mover: Mover): number => chart.seated.get(mover)?.cost ?? 0;
  for (let hasHelped = true; hasHelped; ) {
    hasHelped = false;
    for (const mover of [...chart.seated.keys()].sort((a, b) => costNow(b) - costNow(a))) {
      if (chart.work > limit) return;
      if (costNow(mover) < HARM.split) continue;
      if (betterSpots(chart, mover, costNow(mover)).some((places) => displace(chart, mover, places))) hasHelped = true;
    }
  }
}
