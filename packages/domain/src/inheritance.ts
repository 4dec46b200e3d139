import type { Fare } from './fares.ts';
import { asDelay, haveSameTimes, withOwnDisruptions } from './inherited-stops.ts';
import { type ReturnRule, sortedRule } from './returns.ts';
import { haveSamePiers, mapLeg, mapStops, type StopMap } from './stop-map.ts';
import { type Leg, type Stop, stopAt } from './trip.ts';

/** What a voyage takes from its line or file, unless it was set on the voyage itself. */
export interface Settings {
  vesselId: string | null;
  fares: Fare[];
  returnRule: ReturnRule;
}

export type Setting = keyof Settings;
export const SETTINGS = ['vesselId', 'fares', 'returnRule'] as const satisfies Setting[];

/**
 * What the timetable gives where a voyage has something else. A setting named here is the voyage's own; its value is
 * null while the timetable's is unknown. Delays and dropped stops need no entry, since a stop holds them apart.
 */
export type Inherited = { [Name in Setting]?: Settings[Name] | null } & {
  /** For each stop, the part of its delay that is the timetable moving a voyage with tickets. */
  movedMin?: readonly number[];
};

export interface Heir extends Settings {
  stops: Stop[];
  inherited: Inherited | null;
}

/** A voyage as its timetable gives it. A file may be silent on fares or the return rule. */
export interface Timetabled extends Partial<Settings> {
  stops: readonly Stop[];
}

const byLeg = (a: Leg, b: Leg): number => a.from - b.from || a.to - b.to;

export function areSameFares(one: readonly Fare[], other: readonly Fare[]): boolean {
  const inOrder = (left: readonly Fare[], right: readonly Fare[]): boolean =>
    left.every((fare, index) => {
      const { from, to, adult, child, concession, arriveAt } = right[index] ?? fare;
      const isSamePair = fare.from === from && fare.to === to && fare.arriveAt === arriveAt;
      return isSamePair && fare.adult === adult && fare.child === child && fare.concession === concession;
    });
  return one.length === other.length && (inOrder(one, other) || inOrder([...one].sort(byLeg), [...other].sort(byLeg)));
}

const ruleText = (rule: ReturnRule): string =>
  sortedRule(rule)
    .map((row) => `${row.hoursBefore}:${row.refundPct}`)
    .join();

const EQUALS: { [Name in Setting]: (one: Settings[Name], other: Settings[Name]) => boolean } = {
  vesselId: (one, other) => one === other,
  fares: areSameFares,
  returnRule: (one, other) => ruleText(one) === ruleText(other),
};

export function isSame<Name extends Setting>(
  name: Name,
  one: Settings[Name],
  other: Settings[Name] | null | undefined,
): boolean {
  return other !== null && other !== undefined && EQUALS[name](one, other);
}

export const isOwn = ({ inherited }: Pick<Heir, 'inherited'>, name: Setting): boolean =>
  inherited?.[name] !== undefined;

const orNull = (inherited: Inherited): Inherited | null => (Object.keys(inherited).length > 0 ? inherited : null);

/** Notes what is set on a voyage as its own. Setting the timetable's value again makes it follow the timetable again. */
export function afterSetting(voyage: Omit<Heir, 'stops'>, changes: Partial<Settings>): Inherited | null {
  const inherited = { ...voyage.inherited };
  for (const name of SETTINGS) {
    const value = changes[name];
    if (value === undefined || isSame(name, value, voyage[name])) continue;
    if (!isOwn(voyage, name)) Object.assign(inherited, { [name]: voyage[name] });
    else if (isSame(name, value, inherited[name])) delete inherited[name];
  }
  return orNull(inherited);
}

/** Fares between the same piers on another list of stops. A pair's own arrival stays as far from its stop's. */
function mapFares(fares: readonly Fare[], from: readonly Stop[], to: readonly Stop[], map: StopMap): Fare[] {
  return fares.flatMap((fare) => {
    const leg = mapLeg(map, fare);
    if (!leg) return [];
    if (fare.arriveAt === undefined) return [leg.from === fare.from && leg.to === fare.to ? fare : { ...fare, ...leg }];
    return [
      { ...fare, ...leg, arriveAt: fare.arriveAt + stopAt(to, leg.to).arriveAt - stopAt(from, fare.to).arriveAt },
    ];
  });
}

interface Priced {
  stops: readonly Stop[];
  fares: Fare[];
}

/** Fares for the stops of `base`: those of `preferred` between the piers that both have, and its own for the rest. */
function faresOver(base: Priced, preferred: Priced): Fare[] {
  if (base.stops === preferred.stops) return preferred.fares;
  const isTimeless = preferred.fares.length > 0 && preferred.fares.every(({ arriveAt }) => arriveAt === undefined);
  if (isTimeless && haveSamePiers(base.stops, preferred.stops)) return preferred.fares;
  const map = mapStops(preferred.stops, base.stops);
  const shared = new Set(map);
  const rest = base.fares.filter(({ from, to }) => !shared.has(from) || !shared.has(to));
  const fares = [...mapFares(preferred.fares, preferred.stops, base.stops, map), ...rest];
  return fares.length > 0 ? fares : base.fares;
}

export type Part = Setting | 'stops';

/** How far a voyage may follow its timetable. */
export interface Leeway {
  stops: 'any' | 'times_as_delay' | 'none';
  vesselId: boolean;
  fares: boolean;
  returnRule: boolean;
}

export interface Inheritance {
  after: Heir;
  /** What the timetable offers for each part, taken or not. Its fares are for the stops of `after`. */
  offered: Omit<Heir, 'inherited'>;
  changed: Part[];
  /** Differ from the timetable for want of leeway. */
  held: Part[];
  /** The voyage's own, where the timetable has changed under them. */
  overridden: Setting[];
}

/** A voyage under a new edition of its timetable. */
export function inherit(voyage: Heir, given: Timetabled, leeway: Leeway): Inheritance {
  const inherited = { ...voyage.inherited };
  const outcome: Omit<Inheritance, 'after' | 'offered'> = { changed: [], held: [], overridden: [] };

  const schedule = { stops: voyage.stops, movedMin: inherited.movedMin };
  const wanted = withOwnDisruptions(schedule, given.stops, mapStops(voyage.stops, given.stops)) as Stop[];
  const samePiers = haveSamePiers(voyage.stops, wanted);
  let { stops } = voyage;
  if (!samePiers || !haveSameTimes(stops, wanted)) {
    const mayMove = leeway.stops === 'any' || (samePiers && leeway.stops === 'times_as_delay');
    outcome[mayMove ? 'changed' : 'held'].push('stops');
    if (mayMove && leeway.stops === 'times_as_delay') {
      const moved = asDelay(stops, wanted);
      [stops, inherited.movedMin] = [[...moved.stops], moved.movedMin];
    } else if (mayMove) {
      stops = wanted;
      delete inherited.movedMin;
    }
  }

  // Each list of fares is restated for the stops that the voyage ends up with.
  const timetable = { stops: given.stops, fares: given.fares ?? [] };
  const newPairs = samePiers || stops === voyage.stops ? [] : faresOver({ stops, fares: [] }, timetable);
  const { vesselId, returnRule } = voyage;
  const current = { vesselId, returnRule, fares: faresOver({ stops, fares: newPairs }, voyage) };
  const offered = {
    stops: wanted,
    vesselId: given.vesselId ?? vesselId,
    fares: given.fares ? faresOver({ stops, fares: current.fares }, timetable) : current.fares,
    returnRule: given.returnRule ?? returnRule,
  };

  const after: Heir = { stops, inherited: null, ...current };
  for (const name of SETTINGS.filter((name) => given[name] !== undefined)) {
    const value = offered[name];
    const agrees = isSame(name, value, current[name]);
    if (isOwn(voyage, name)) {
      if (!agrees && !isSame(name, value, inherited[name])) outcome.overridden.push(name);
      if (agrees && inherited[name] === null) delete inherited[name];
      else Object.assign(inherited, { [name]: value });
    } else if (!agrees) {
      outcome[leeway[name] ? 'changed' : 'held'].push(name);
      if (leeway[name]) Object.assign(after, { [name]: value });
    }
  }
  after.inherited = orNull(inherited);
  return { after, offered, ...outcome };
}
