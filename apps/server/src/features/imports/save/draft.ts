import type { Fare, Prices } from '@river-ferry/domain/fares';
import { type ReturnRule, shifted } from '@river-ferry/domain/returns';
import { MINUTE } from '@river-ferry/domain/time';
import { expectedArrival, expectedDeparture, plannedStop, type Stop } from '@river-ferry/domain/trip';
import { landingAt } from '../../piers/index.ts';
import type { PierRow } from '../../piers/tables.ts';
import type { Trip } from '../../trips/tables.ts';
import { soldPairs } from '../legs.ts';
import { itemAt, type TimetableVoyage } from '../timetable.ts';

/** A voyage of the file with its piers and vessel looked up. */
export interface Draft {
  voyage: TimetableVoyage;
  piers: PierRow[];
  vesselId: string;
  /** Either may be unknown while a feed is only previewed. */
  prices?: Prices;
  returnRule?: ReturnRule;
}

export function stopsOf({ voyage, piers }: Draft): Stop[] {
  return voyage.calls.map((call, index) => plannedStop(landingAt(itemAt(piers, index)), call.arriveAt, call.departAt));
}

/** A pair's own arrival is kept as so much before or after its stop's, wherever `stops` put that. */
export function faresOf({ voyage }: Draft, prices: Prices, stops: readonly Stop[]): Fare[] {
  return soldPairs(voyage).map(({ from, to, arriveAt }) => {
    const apart = arriveAt - itemAt(voyage.calls, to).arriveAt;
    return { from, to, ...prices, ...(apart !== 0 && { arriveAt: itemAt(stops, to).arriveAt + apart }) };
  });
}

/**
 * The file's times as a delay on a voyage with tickets. Passengers are then told, see what moved, and get the
 * return rights that any other delay or earlier departure gives.
 */
export function asDelay({ voyage }: Draft, saved: readonly Stop[]): Stop[] {
  return saved.map((stop, index) => {
    const { arriveAt, departAt } = itemAt(voyage.calls, index);
    const delayMin = Math.round((departAt - stop.departAt) / MINUTE);
    return {
      ...shifted(stop, delayMin),
      arriveAt: arriveAt - delayMin * MINUTE,
      departAt: departAt - delayMin * MINUTE,
    };
  });
}

export type Difference = 'piers' | 'vessel' | 'times' | 'fares' | 'returnRule';

const fareText = (fares: readonly Fare[]): string =>
  fares
    .map((fare) => [fare.from, fare.to, fare.adult, fare.child, fare.concession, fare.arriveAt].join())
    .sort()
    .join(' ');

const ruleText = (rule: ReturnRule): string =>
  rule
    .map((row) => `${row.hoursBefore} ${row.refundPct}`)
    .sort()
    .join();

/** A delay announced since the last import is no difference: the file may give either time. */
export function differences(draft: Draft, saved: Trip): Difference[] {
  const { voyage, piers, prices, returnRule } = draft;
  if (saved.stops.map((stop) => stop.pierId).join() !== piers.map((pier) => pier.id).join()) return ['piers'];
  const agrees = (arrival: (stop: Stop) => number, departure: (stop: Stop) => number): boolean =>
    saved.stops.every((stop, index) => {
      const call = itemAt(voyage.calls, index);
      const arrives = index === 0 || call.arriveAt === arrival(stop);
      return arrives && (index === piers.length - 1 || call.departAt === departure(stop));
    });
  const isOnTime =
    agrees(
      (stop) => stop.arriveAt,
      (stop) => stop.departAt,
    ) || agrees(expectedArrival, expectedDeparture);

  const found: Difference[] = [];
  if (saved.vesselId !== draft.vesselId) found.push('vessel');
  if (!isOnTime) found.push('times');
  if (prices && fareText(faresOf(draft, prices, saved.stops)) !== fareText(saved.fares)) found.push('fares');
  if (returnRule && ruleText(returnRule) !== ruleText(saved.returnRule)) found.push('returnRule');
  return found;
}
