import type { Itinerary, Tariff } from '@river-ferry/contract/office/itinerary';
import { voyageRefusals } from '@river-ferry/contract/office/voyages';
import { commonRefusals } from '@river-ferry/contract/refusal';
import type { CalendarDate } from '@river-ferry/domain/time';
import { instantLeg, type PierClock, startingAt, timesOf } from '@river-ferry/domain/timetable';
import { type Landing, plannedStop, type Stop, stopAt } from '@river-ferry/domain/trip';
import { inArray } from 'drizzle-orm';
import type { Scope } from '../../infra/scope.ts';
import { instantIn } from '../../infra/zones.ts';
import { landingAt } from '../piers/index.ts';
import { piers } from '../piers/tables.ts';

export interface Course {
  /** The first pier's. */
  timeZone: string;
  /** The stops of a day's voyages, one list for each `HH:MM` at the first pier. */
  stopsOn(date: CalendarDate, starts: readonly string[]): Stop[][];
}

export function requireFaresWithin(fares: Tariff['fares'], stopCount: number): void {
  if (fares.some(({ to }) => to >= stopCount)) throw voyageRefusals.no_such_stop();
}

export async function readCourse({ db }: Scope, { calls, fares }: Pick<Itinerary, 'calls' | 'fares'>): Promise<Course> {
  requireFaresWithin(fares, calls.length);
  const rows = await db
    .select()
    .from(piers)
    .where(
      inArray(
        piers.id,
        calls.map((call) => call.pierId),
      ),
    );
  function landingOf(pierId: string): Landing {
    const pier = rows.find(({ id }) => id === pierId);
    if (!pier) throw commonRefusals.not_found({ what: 'pier' });
    return landingAt(pier);
  }
  const landings = calls.map((call) => landingOf(call.pierId));
  const { timeZone } = stopAt(landings, 0);
  const clock: PierClock = (pierId, date, time) => instantIn(landingOf(pierId).timeZone, date, time);

  return {
    timeZone,
    stopsOn(date, starts) {
      const times = timesOf(calls, date, clock);
      const tooQuick = instantLeg(times);
      if (tooQuick >= 0) throw voyageRefusals.leg_takes_no_time({ stop: tooQuick + 1 });
      return starts.map((start) =>
        startingAt(times, instantIn(timeZone, date, start)).map(({ arriveAt, departAt }, index) =>
          plannedStop(stopAt(landings, index), arriveAt, departAt),
        ),
      );
    },
  };
}
