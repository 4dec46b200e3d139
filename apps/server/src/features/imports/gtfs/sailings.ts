import { MINUTE } from '@river-ferry/domain/time';
import { addTo, groupBy } from '../../../infra/groups.ts';
import { forEachPaced } from '../../../infra/pace.ts';
import { LIMITS } from '../limits.ts';
import { type Call, itemAt, type ListedPair, type TimetablePier } from '../timetable.ts';
import { arrivalOf, departureOf, type Run } from './runs.ts';

/** A sailing pieced together from two-stop trips. */
export interface Sailing {
  runs: Run[];
  visits: Visit[];
  pairs: { from: Visit; to: Visit; arriveAt: number }[];
}

/** A call in the making. It has no departure until a trip is found that leaves from it. */
interface Visit {
  sailing: Sailing;
  pier: TimetablePier;
  arriveAt: number;
  departAt?: number;
}

const originOf = (run: Run): TimetablePier => itemAt(run.pattern.calls, 0).pier;
const destinationOf = (run: Run): TimetablePier => itemAt(run.pattern.calls, 1).pier;
const minuteOf = (instant: number): number => Math.floor(instant / MINUTE);

/** The call at this run's destination that the sailing has yet to make when the run leaves. */
function callAhead({ visits }: Sailing, run: Run): Visit | undefined {
  return visits.find((visit) => visit.pier === destinationOf(run) && visit.arriveAt > departureOf(run));
}

/** Two trips from one call to one pier that arrive at different times are a fast boat and a slow one. */
function fits(from: Visit, run: Run): boolean {
  const twin = from.sailing.pairs.find((pair) => pair.from === from && pair.to.pier === destinationOf(run));
  return twin ? twin.arriveAt === arrivalOf(run) : from.sailing.visits.length < LIMITS.callsPerVoyage;
}

function join(from: Visit, run: Run): Visit | undefined {
  const { sailing } = from;
  const [departAt, arriveAt] = [departureOf(run), arrivalOf(run)];
  const known = callAhead(sailing, run);
  const to = known ?? { sailing, pier: destinationOf(run), arriveAt };
  from.departAt ??= departAt;
  if (!known) sailing.visits.push(to);
  if (!sailing.pairs.some((pair) => pair.from === from && pair.to === to)) {
    sailing.pairs.push({ from, to, arriveAt });
  }
  sailing.runs.push(run);
  return known ? undefined : to;
}

/** Of the sailings lying at the run's origin and bound for its destination, the one whose arrival agrees best. */
function bestCarrier(lying: Visit[], run: Run): Visit | undefined {
  let best: { visit: Visit; gap: number } | undefined;
  for (const visit of lying) {
    const ahead = callAhead(visit.sailing, run);
    if (!ahead || !fits(visit, run)) continue;
    const gap = Math.abs(ahead.arriveAt - arrivalOf(run));
    if (!best || gap < best.gap) best = { visit, gap };
  }
  return best?.visit;
}

/**
 * Some feeds list one sailing as a trip for every pair of its stops. As separate voyages those would sell each seat
 * several times, so trips that leave one pier in the same minute are taken as one sailing, and so is a trip between
 * two of its later calls. Give it one agency's two-stop trips.
 */
export async function findSailings(runs: Run[]): Promise<Sailing[]> {
  const order = (a: Run, b: Run): number =>
    minuteOf(departureOf(a)) - minuteOf(departureOf(b)) ||
    arrivalOf(a) - arrivalOf(b) ||
    (a.pattern.trip.id < b.pattern.trip.id ? -1 : 1);
  const byMinute = groupBy(runs.toSorted(order), (run) => minuteOf(departureOf(run)));

  const sailings: Sailing[] = [];
  const expected = new Map<TimetablePier, Visit[]>();

  function depart(pier: TimetablePier, minute: number, leaving: Run[]): void {
    const open = (expected.get(pier) ?? []).filter(
      ({ departAt, sailing }) => departAt === undefined && sailing.visits.some((v) => minuteOf(v.arriveAt) > minute),
    );
    expected.set(pier, open);
    const lying = open.filter((visit) => minuteOf(visit.arriveAt) <= minute);
    const claims = leaving.map((run) => bestCarrier(lying, run));
    const boats = claims.filter((visit) => visit !== undefined);
    for (const [index, run] of leaving.entries()) {
      let from = [claims[index], ...boats].find((visit) => visit && fits(visit, run));
      if (!from) {
        const sailing: Sailing = { runs: [], visits: [], pairs: [] };
        from = { sailing, pier, arriveAt: departureOf(run) };
        sailing.visits.push(from);
        sailings.push(sailing);
        boats.push(from);
      }
      const added = join(from, run);
      if (added) addTo(expected, added.pier, added);
    }
  }

  await forEachPaced(byMinute, ([minute, runsOfMinute]) => {
    for (const [pier, leaving] of groupBy(runsOfMinute, originOf)) depart(pier, minute, leaving);
  });
  const lastSeen = (visit: Visit): number => Math.max(visit.arriveAt, visit.departAt ?? 0);
  for (const { visits } of sailings) visits.sort((a, b) => lastSeen(a) - lastSeen(b));
  return sailings;
}

/** The trips that our own export makes of one voyage carry its stop numbers, so nothing needs guessing. */
export function namedSailing(runs: Run[]): Sailing {
  const sailing: Sailing = { runs: runs.toSorted((a, b) => departureOf(a) - departureOf(b)), visits: [], pairs: [] };
  const visits = new Map<number, Visit>();
  for (const run of sailing.runs) {
    const [start, end] = run.pattern.ends;
    const from = visits.get(start) ?? { sailing, pier: originOf(run), arriveAt: departureOf(run) };
    const to = visits.get(end) ?? { sailing, pier: destinationOf(run), arriveAt: arrivalOf(run) };
    from.departAt = departureOf(run);
    visits.set(start, from).set(end, to);
    sailing.pairs.push({ from, to, arriveAt: arrivalOf(run) });
  }
  sailing.visits = [...visits].sort(([a], [b]) => a - b).map(([, visit]) => visit);
  return sailing;
}

/** The sailing's calls, and its listed pairs by their indexes. */
export function layOut({ visits, pairs }: Sailing): { calls: Call[]; pairs: ListedPair[] } {
  let clock = 0;
  const calls = visits.map((visit) => {
    const arriveAt = Math.max(clock, visit.arriveAt);
    clock = Math.max(arriveAt, visit.departAt ?? 0);
    return {
      pier: visit.pier,
      arriveAt,
      departAt: clock,
      mayBoard: pairs.some(({ from }) => from === visit),
      mayAlight: pairs.some(({ to }) => to === visit),
    };
  });
  return {
    calls,
    pairs: pairs.map((pair) => ({ ...pair, from: visits.indexOf(pair.from), to: visits.indexOf(pair.to) })),
  };
}
