import type { ListedPair, TimetableVoyage } from './timetable.ts';

/** The journeys on sale: the listed pairs, or else every call that may be boarded to every later one that may be left. */
export function soldPairs({ calls, pairs }: Pick<TimetableVoyage, 'calls' | 'pairs'>): ListedPair[] {
  return (
    pairs ??
    calls.flatMap((origin, from) =>
      calls.flatMap(({ pier, mayAlight, arriveAt }, to) =>
        to > from && origin.mayBoard && mayAlight && pier !== origin.pier ? [{ from, to, arriveAt }] : [],
      ),
    )
  );
}
