import { ageOn, type DocumentType } from './documents.ts';
import type { Kopecks } from './money.ts';
import type { CalendarDate, Instant } from './time.ts';
import type { Leg } from './trip.ts';

export const FARE_TYPES = ['adult', 'child', 'concession'] as const;
export type FareType = (typeof FARE_TYPES)[number];
export type Prices = Record<FareType, Kopecks>;
export type Party = Record<FareType, number>;

/** A pair of stops with no fare is not sold. */
export interface Fare extends Leg, Prices {
  /** A published timetable may give this pair an arrival of its own, apart from the stop's. */
  arriveAt?: Instant;
}

/** What a carrier asks of its travellers. */
export interface TravellerRules {
  childUnderAge: number;
  lapChildMaxAge: number;
  /** Anyone younger travels only with an adult. */
  aloneFromAge: number;
  needsSexAndCitizenship: boolean;
}

export const DEFAULT_TRAVELLER_RULES: TravellerRules = {
  childUnderAge: 14,
  lapChildMaxAge: 5,
  aloneFromAge: 10,
  needsSexAndCitizenship: false,
};

export interface TravellerFacts {
  type: DocumentType;
  birthDate: CalendarDate;
  sex?: string | null;
  citizenship?: string | null;
}

export type TravellerProblem =
  | 'born_after_departure'
  | 'too_old_for_child_fare'
  | 'too_old_for_lap'
  | 'concession_needs_certificate'
  | 'sex_and_citizenship_required';

export function fareFor(fares: readonly Fare[], leg: Leg): Fare | undefined {
  return fares.find((fare) => fare.from === leg.from && fare.to === leg.to);
}

export function partyOf(travellers: readonly { fareType: FareType }[]): Party {
  const count = (type: FareType): number => travellers.filter(({ fareType }) => fareType === type).length;
  return { adult: count('adult'), child: count('child'), concession: count('concession') };
}

export function partySize(party: Party): number {
  return party.adult + party.child + party.concession;
}

export function partyPrice(prices: Prices, party: Party): Kopecks {
  return party.adult * prices.adult + party.child * prices.child + party.concession * prices.concession;
}

/** The fare to advertise: an adult's, unless none is travelling. A child's would mislead a family. */
export function headlineFareType(party: Party): FareType {
  return FARE_TYPES.find((type) => party[type] > 0) ?? 'adult';
}

/** Why this person can't travel this way. `departureDate` is the date at the boarding pier. */
export function travellerProblem(
  travelsAs: FareType | 'lap',
  document: TravellerFacts,
  departureDate: CalendarDate,
  rules: TravellerRules,
): TravellerProblem | null {
  const age = ageOn(document.birthDate, departureDate);
  if (age < 0) return 'born_after_departure';
  if (travelsAs === 'child' && age >= rules.childUnderAge) return 'too_old_for_child_fare';
  if (travelsAs === 'lap' && age > rules.lapChildMaxAge) return 'too_old_for_lap';
  if (travelsAs === 'concession' && document.type !== 'other') return 'concession_needs_certificate';
  if (rules.needsSexAndCitizenship && !(document.sex && document.citizenship)) return 'sex_and_citizenship_required';
  return null;
}
