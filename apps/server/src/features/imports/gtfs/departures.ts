import type { Fare } from '@river-ferry/domain/fares';
import { DAY, type Instant, MINUTE } from '@river-ferry/domain/time';
import { canCarry, expectedArrival, expectedDeparture } from '@river-ferry/domain/trip';
import { forEachPaced } from '../../../infra/pace.ts';
import type { Scope } from '../../../infra/scope.ts';
import { dateIn } from '../../../infra/zones.ts';
import type { Trip } from '../../trips/tables.ts';
import { LIMITS } from '../limits.ts';
import { voyagesBetween } from '../save/saved.ts';
import { itemAt } from '../timetable.ts';
import { serviceDayStart } from './runs.ts';

/** The voyages that differ only in their date, which a feed lists once. */
export interface Departure {
  /** The first of them, with its fares that are on sale and the start of its service day. */
  voyage: Trip;
  sold: Fare[];
  dayStart: Instant;
  days: Set<number>;
}

interface ServiceDay {
  day: number;
  start: Instant;
}

function serviceDayOf(instant: Instant, timeZone: string): ServiceDay {
  const date = Date.parse(dateIn(timeZone, instant)) / DAY;
  // When the clocks go back, the service day starts an hour after midnight.
  const day = serviceDayStart(date, timeZone) > instant ? date - 1 : date;
  return { day, start: serviceDayStart(day, timeZone) };
}

/** All that a feed says of a voyage, but for its date. */
function keyOf({ vesselId, stops }: Trip, sold: Fare[], dayStart: Instant): string {
  const calls = stops.map((stop) => [
    stop.pierId,
    expectedArrival(stop) - dayStart,
    expectedDeparture(stop) - dayStart,
  ]);
  const pairs = sold.map(({ from, to, arriveAt }) => [
    from,
    to,
    arriveAt && arriveAt + itemAt(stops, to).delayMin * MINUTE - dayStart,
  ]);
  return JSON.stringify([vesselId, calls, pairs]);
}

/** A carrier's coming voyages as now expected, all timed in the zone of the first one's pier. */
export async function readDepartures(
  scope: Scope,
  carrierId: string,
): Promise<{ timeZone: string | undefined; departures: Map<string, Departure> }> {
  const departures = new Map<string, Departure>();
  let timeZone: string | undefined;
  let current: ServiceDay | undefined;

  function add(voyage: Trip): void {
    const sold = voyage.fares.filter((fare) => canCarry(voyage, fare));
    if (voyage.status === 'cancelled' || sold.length === 0) return;
    timeZone ??= itemAt(voyage.stops, 0).timeZone;
    // Voyages come by departure, and asking a zone for its offset is slow.
    if (!current || voyage.departAt < current.start || voyage.departAt >= current.start + DAY) {
      current = serviceDayOf(voyage.departAt, timeZone);
    }
    let key = keyOf(voyage, sold, current.start);
    // A feed's "vessel" is a route, on which two boats can leave together.
    while (departures.get(key)?.days.has(current.day)) key += '+';
    const departure = departures.get(key) ?? { voyage, sold, dayStart: current.start, days: new Set() };
    departure.days.add(current.day);
    departures.set(key, departure);
  }

  for await (const page of voyagesBetween(scope, carrierId, scope.now, scope.now + LIMITS.feedDays * DAY)) {
    await forEachPaced(page, add);
  }
  return { timeZone, departures };
}
