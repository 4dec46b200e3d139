import type { TripStop } from '@river-ferry/contract/trips';
import { type Fare, fareFor } from '@river-ferry/domain/fares';
import { type Instant, MINUTE } from '@river-ferry/domain/time';
import { expectedArrival, expectedDeparture, type Leg, leavesAt, type Stop, stopAt } from '@river-ferry/domain/trip';
import { isoIn } from '../../infra/zones.ts';
import type { Trip } from './tables.ts';

export function stopView(stops: readonly Stop[], index: number): TripStop {
  const stop = stopAt(stops, index);
  const local = (instant: Instant): string => isoIn(stop.timeZone, instant);
  return {
    ...stop,
    index,
    arriveAt: local(expectedArrival(stop)),
    departAt: local(expectedDeparture(stop)),
    leavesAt: local(leavesAt(stops, index)),
    arrivedAt: stop.arrivedAt === null ? null : local(stop.arrivedAt),
    departedAt: stop.departedAt === null ? null : local(stop.departedAt),
  };
}

export function arrivalOf(stops: readonly Stop[], { to, arriveAt }: Pick<Fare, 'to' | 'arriveAt'>): string {
  const stop = stopAt(stops, to);
  return isoIn(stop.timeZone, (arriveAt ?? stop.arriveAt) + stop.delayMin * MINUTE);
}

export function legView(trip: Pick<Trip, 'stops' | 'fares'>, leg: Leg): { from: TripStop; to: TripStop } {
  return {
    from: stopView(trip.stops, leg.from),
    to: { ...stopView(trip.stops, leg.to), arriveAt: arrivalOf(trip.stops, fareFor(trip.fares, leg) ?? leg) },
  };
}
