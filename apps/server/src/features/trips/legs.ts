import { tripRefusals } from '@river-ferry/contract/trips';
import type { Fare } from '@river-ferry/domain/fares';
import type { Instant } from '@river-ferry/domain/time';
import { directLegs, isOnSale, stopAt } from '@river-ferry/domain/trip';
import type { Trip } from './tables.ts';

export interface PierPair {
  from: string;
  to: string;
  fromStop?: number;
}

/** The priced leg between two piers. Where a loop has several, the one named, or else the next to leave. */
export function fareBetween(trip: Pick<Trip, 'status' | 'stops' | 'fares'>, pair: PierPair, now: Instant): Fare {
  const matches = directLegs(trip.stops, trip.fares)
    .filter((leg) => stopAt(trip.stops, leg.from).pierId === pair.from && stopAt(trip.stops, leg.to).pierId === pair.to)
    .filter((leg) => leg.from === (pair.fromStop ?? leg.from))
    .sort((a, b) => a.from - b.from);
  const fare = matches.find((leg) => isOnSale(trip, leg, now)) ?? matches[0];
  if (!fare) throw tripRefusals.route_not_sold();
  return fare;
}
