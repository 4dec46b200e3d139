import type { Itinerary, PairFare } from '@river-ferry/contract/office/itinerary';
import type { FareType } from '@river-ferry/domain/fares';
import type { Kopecks } from '@river-ferry/domain/money';
import { type ReturnRule, USUAL_RETURN_RULE } from '@river-ferry/domain/returns';
import type { Leg } from '@river-ferry/domain/trip';
import { v4 as uuid } from 'uuid';

export interface CallValues {
  /** Fares hang on this and not on a position, so they stay with their piers when a stop is inserted. */
  key: string;
  pierId: string | null;
  arrive: string | null;
  depart: string | null;
  extraDays: number;
}

/** By `pairKey`. NaN stands for a text that is no amount. */
export type FareValues = Record<string, Partial<Record<FareType, Kopecks | null>>>;

export interface ItineraryValues {
  vesselId: string | null;
  calls: CallValues[];
  fares: FareValues;
  returnRule: ReturnRule;
}

export interface Pair extends Leg {
  key: string;
}

const pairKey = (from: string, to: string): string => `${from} ${to}`;

export function pairsOf(stopKeys: readonly string[]): Pair[] {
  return stopKeys.flatMap((start, from) =>
    stopKeys.flatMap((end, to) => (to > from ? [{ from, to, key: pairKey(start, end) }] : [])),
  );
}

/** A saved stop is known by its pier and by which call there it is, so that two edits of one line agree on its key. */
export function stopKeysOf(stops: readonly { pierId: string | null }[]): string[] {
  return stops.map(
    ({ pierId }, index) => `${pierId}-${stops.slice(0, index).filter((stop) => stop.pierId === pierId).length}`,
  );
}

export function fareValuesOf(fares: readonly PairFare[], stopKeys: readonly string[]): FareValues {
  return Object.fromEntries(
    fares.map(({ from, to, ...prices }) => [pairKey(stopKeys[from] ?? '', stopKeys[to] ?? ''), prices]),
  );
}

export function faresOf(values: FareValues, stopKeys: readonly string[]): PairFare[] {
  const isAmount = (value: unknown): value is Kopecks => Number.isInteger(value);
  return pairsOf(stopKeys).flatMap(({ key, from, to }) => {
    const { adult, child, concession } = values[key] ?? {};
    return isAmount(adult) && isAmount(child) && isAmount(concession) ? [{ from, to, adult, child, concession }] : [];
  });
}

export function blankCall(): CallValues {
  return { key: uuid(), pierId: null, arrive: null, depart: null, extraDays: 0 };
}

export function itineraryValuesOf(saved?: Itinerary): ItineraryValues {
  if (!saved) return { vesselId: null, calls: [blankCall(), blankCall()], fares: {}, returnRule: USUAL_RETURN_RULE };
  const { vesselId, calls, fares, returnRule } = saved;
  const keys = stopKeysOf(calls);
  return {
    vesselId,
    returnRule,
    fares: fareValuesOf(fares, keys),
    calls: calls.map((call, index) => ({ ...call, key: keys[index] ?? '' })),
  };
}

/** The first stop has only a departure and the last only an arrival. What is still missing is empty. */
export function callsOf(calls: readonly CallValues[]): Itinerary['calls'] {
  return calls.map(({ pierId, arrive, depart, extraDays }, index) => ({
    pierId: pierId ?? '',
    arrive: (index === 0 ? depart : arrive) ?? '',
    depart: (index === calls.length - 1 ? arrive : depart) ?? '',
    extraDays: index === 0 ? 0 : extraDays,
  }));
}

export function itineraryOf({ vesselId, calls, fares, returnRule }: ItineraryValues): Itinerary {
  return {
    vesselId: vesselId ?? '',
    calls: callsOf(calls),
    fares: faresOf(
      fares,
      calls.map(({ key }) => key),
    ),
    returnRule,
  };
}
