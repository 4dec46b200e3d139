import { addTo } from '../../../infra/groups.ts';
import { forEachPaced } from '../../../infra/pace.ts';
import { itemAt, startOf, type TimetableVoyage } from '../timetable.ts';
import { arrivalOf, departureOf, keyOf, type Run } from './runs.ts';
import { findSailings, layOut, namedSailing, type Sailing } from './sailings.ts';
import type { Agency } from './trips.ts';

function voyageOf(run: Run): TimetableVoyage {
  const { pattern, shift } = run;
  return {
    sourceKey: keyOf(run),
    origin: { file: 'trips.txt', row: pattern.trip.line },
    vesselName: pattern.trip.route.vesselName,
    calls: pattern.calls.map((call) => ({ ...call, arriveAt: call.arriveAt + shift, departAt: call.departAt + shift })),
    isApproximate: run.isApproximate,
  };
}

function voyageOfSailing(sailing: Sailing, isGuess: boolean): TimetableVoyage {
  const first = itemAt(sailing.runs, 0);
  if (sailing.runs.length === 1) return voyageOf(first);
  // The trip that goes farthest from the first stop gives the sailing its name.
  const longest = sailing.runs
    .filter((run) => departureOf(run) === departureOf(first))
    .reduce((best, run) => (arrivalOf(run) > arrivalOf(best) ? run : best));
  const isApproximate = sailing.runs.some((run) => run.isApproximate);
  return { ...voyageOf(longest), ...layOut(sailing), isApproximate, isGuess };
}

/** A trip that overlapping services list twice for one day is still one boat with one set of seats. */
function withoutRepeats(voyages: TimetableVoyage[]): TimetableVoyage[] {
  const byStart = new Map<number, TimetableVoyage[]>();
  return voyages.filter((voyage) => {
    const twin = byStart.get(startOf(voyage))?.find((other) => isSameJourney(other, voyage));
    if (twin) twin.isGuess = true;
    else addTo(byStart, startOf(voyage), voyage);
    return !twin;
  });
}

function isSameJourney(a: TimetableVoyage, b: TimetableVoyage): boolean {
  return (
    a.vesselName === b.vesselName &&
    a.calls.length === b.calls.length &&
    a.calls.every((call, index) => {
      const { pier, departAt, mayBoard, mayAlight } = itemAt(b.calls, index);
      return (
        call.pier === pier && call.departAt === departAt && call.mayBoard === mayBoard && call.mayAlight === mayAlight
      );
    })
  );
}

/** Turns dated trips into voyages, by departure. */
export async function voyagesOf(runs: Run[], mergePairs: boolean): Promise<TimetableVoyage[]> {
  const whole: TimetableVoyage[] = [];
  const voyages: TimetableVoyage[] = [];
  const named = new Map<string, Run[]>();
  const byAgency = new Map<Agency, Run[]>();
  await forEachPaced(runs, (run) => {
    const { trip, calls } = run.pattern;
    if (trip.voyageId && calls.length === 2) addTo(named, `${trip.voyageId} ${run.day}`, run);
    else if (trip.voyageId || !mergePairs) voyages.push(voyageOf(run));
    else if (calls.length === 2) addTo(byAgency, trip.route.agency, run);
    else whole.push(voyageOf(run));
  });
  await forEachPaced(withoutRepeats(whole), (voyage) => voyages.push(voyage));
  await forEachPaced(named.values(), (pairs) => voyages.push(voyageOfSailing(namedSailing(pairs), false)));
  for (const pairs of byAgency.values()) {
    await forEachPaced(await findSailings(pairs), (sailing) => voyages.push(voyageOfSailing(sailing, true)));
  }
  return voyages.sort((a, b) => startOf(a) - startOf(b) || (a.sourceKey < b.sourceKey ? -1 : 1));
}
