import type { Fare } from '@river-ferry/domain/fares';
import { wallClock } from '@river-ferry/domain/time';
import { directLegs, expectedDeparture, isOnSale, leavesAt, stopAt } from '@river-ferry/domain/trip';
import { insertInto } from '../../infra/database/prepared.ts';
import type { Tx } from '../../infra/scope.ts';
import { isoIn } from '../../infra/zones.ts';
import { readSeating } from '../vessels/index.ts';
import { departures, type ListedLeg, type Trip } from './tables.ts';
import { arrivalOf } from './views.ts';

type Indexed = Pick<Trip, 'id' | 'kind' | 'status' | 'stops' | 'fares' | 'layoutId'>;

const insertDepartures = insertInto(departures);

function listed(trip: Indexed, fare: Fare, arrivals: readonly string[]): [pierId: string, leg: ListedLeg] {
  const { from, to, adult, child, concession } = fare;
  const stopsBetween = trip.stops.slice(from + 1, to).filter((stop) => !stop.dropped).length;
  const arriveAt = fare.arriveAt === undefined ? stopAt(arrivals, to) : arrivalOf(trip.stops, fare);
  const leg = { to, adult, child, concession, arriveAt, stopsBetween };
  return [String(stopAt(trip.stops, to).pierId), leg];
}

export async function indexForSearch(tx: Tx, saved: readonly Indexed[]): Promise<void> {
  const rows: (typeof departures.$inferInsert)[] = [];
  for (const trip of saved.filter(({ kind }) => kind === 'voyage')) {
    const { places } = await readSeating(tx, trip.layoutId);
    const supplement = Math.min(...places.map((place) => place.supplement));
    const onSale = directLegs(trip.stops, trip.fares).filter((fare) => isOnSale(trip, fare, tx.now));
    const arrivals = trip.stops.map((_, to) => arrivalOf(trip.stops, { to }));
    for (const [fromStop, stop] of trip.stops.entries()) {
      const fares = onSale.filter((fare) => fare.from === fromStop);
      if (stop.pierId === null || fares.length === 0) continue;
      const departAt = isoIn(stop.timeZone, expectedDeparture(stop));
      rows.push({
        tripId: trip.id,
        fromStop,
        pierId: stop.pierId,
        date: wallClock(departAt).date,
        leavesAt: leavesAt(trip.stops, fromStop),
        departAt,
        delayMin: stop.delayMin,
        supplement,
        legs: Object.fromEntries(fares.map((fare) => listed(trip, fare, arrivals))),
      });
    }
  }
  if (rows.length > 0) await insertDepartures(tx, rows);
}
