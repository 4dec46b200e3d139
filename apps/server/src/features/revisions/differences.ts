import type { Difference, Losses } from '@river-ferry/contract/office/revisions';
import type { Fare, Prices } from '@river-ferry/domain/fares';
import { type Heir, isOwn } from '@river-ferry/domain/inheritance';
import { ownDelayAt } from '@river-ferry/domain/inherited-stops';
import { mapLeg, mapStops } from '@river-ferry/domain/stop-map';
import { type Instant, wallClock } from '@river-ferry/domain/time';
import { expectedArrival, expectedDeparture, type Leg, type Stop, stopAt } from '@river-ferry/domain/trip';
import { isoIn } from '../../infra/zones.ts';
import type { VoyageRevision } from './revise.ts';
import { carriedPlaces } from './ties.ts';

type Of<Part> = Extract<Difference, { part: Part }>;
export type Priced = Pick<Heir, 'stops' | 'fares'>;

type Pier = Pick<Stop, 'name' | 'nameEn'>;

export const pierOf = ({ name, nameEn }: Pier): Pier => ({ name, nameEn });
const pricesOf = ({ adult, child, concession }: Fare): Prices => ({ adult, child, concession });
const keyOf = ({ from, to }: Leg): string => `${from} ${to}`;
const endsOf = (stops: readonly Stop[], { from, to }: Leg): Pick<Of<'fares'>['pairs'][number], 'from' | 'to'> => ({
  from: pierOf(stopAt(stops, from)),
  to: pierOf(stopAt(stops, to)),
});

export function callsOf(stops: readonly Stop[]): Of<'stops'>['was'] {
  const served = stops.filter(({ dropped }) => !dropped);
  return served.map((stop) => {
    const clock = (at: Instant): string => wallClock(isoIn(stop.timeZone, at)).time;
    return { ...pierOf(stop), arrive: clock(expectedArrival(stop)), depart: clock(expectedDeparture(stop)) };
  });
}

/** The pairs of piers whose fares differ, come or go. */
export function farePairs(was: Priced, now: Priced): Of<'fares'>['pairs'] {
  const map = mapStops(was.stops, now.stops);
  const coming = new Map(now.fares.map((fare) => [keyOf(fare), fare]));
  const pairs: Of<'fares'>['pairs'] = [];
  for (const fare of was.fares) {
    const leg = mapLeg(map, fare);
    const next = leg && coming.get(keyOf(leg));
    if (leg) coming.delete(keyOf(leg));
    const pair = { ...endsOf(was.stops, fare), was: pricesOf(fare), now: next ? pricesOf(next) : null };
    if (JSON.stringify(pair.was) !== JSON.stringify(pair.now)) pairs.push(pair);
  }
  const added = [...coming.values()].map((fare) => ({ ...endsOf(now.stops, fare), was: null, now: pricesOf(fare) }));
  return [...pairs, ...added];
}

/** Undefined when all that was set on the voyage outlives the revision. */
export function lossesOf({ before, after, fate, changed, ties }: VoyageRevision): Losses | undefined {
  const isRemoved = fate === 'removed';
  if (!isRemoved && !changed.includes('stops')) return undefined;
  const stops = isRemoved ? [] : after.stops;
  const map = mapStops(before.stops, stops);
  const schedule = { stops: before.stops, movedMin: before.inherited?.movedMin };
  const minutes = before.stops.map((_, index) => ownDelayAt(schedule, index)).find((delay) => delay !== 0);
  const carried = isRemoved ? [] : carriedPlaces(ties, before, { id: before.id, stops });
  const stillOffSale = new Set(carried.map(({ placeId }) => placeId));

  const fares = isOwn(before, 'fares') ? before.fares.filter((fare) => !mapLeg(map, fare)) : [];
  const isServedAgain = (index: number): boolean => stops[map[index] ?? -1]?.dropped === false;
  const dropped = before.stops.filter((stop, index) => stop.dropped && (isRemoved || isServedAgain(index)));
  const placeIds = [...new Set(ties.places.flatMap(({ placeId }) => (!stillOffSale.has(placeId) && placeId) || []))];
  const losses: Losses = {
    ...(isRemoved && isOwn(before, 'vesselId') && { vesselName: before.vesselName }),
    ...(isRemoved && isOwn(before, 'returnRule') && { returnRule: before.returnRule }),
    ...(fares.length > 0 && { fares: fares.map((fare) => ({ ...endsOf(before.stops, fare), ...pricesOf(fare) })) }),
    ...(minutes && stops.every((stop) => stop.delayMin === 0) && { delay: { minutes, reason: before.notice } }),
    ...(dropped.length > 0 && { droppedStops: dropped.map(pierOf) }),
    ...(placeIds.length > 0 && { placeIds }),
  };
  return Object.keys(losses).length > 0 ? losses : undefined;
}
