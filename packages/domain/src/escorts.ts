import { ageOn } from './documents.ts';
import type { FareType, TravellerRules } from './fares.ts';
import type { CalendarDate } from './time.ts';
import type { Leg } from './trip.ts';

export const ADULT_AGE = 18;

/** A `minor` needs no adult of their own, but can't be one for somebody else. */
export const AGE_GROUPS = ['adult', 'minor', 'needs_adult'] as const;
export type AgeGroup = (typeof AGE_GROUPS)[number];

export interface Companion extends Leg {
  ageGroup: AgeGroup;
}

/**
 * The birth date decides, whatever the fare; only a sale with no documents goes by the fare. A lap child's adult is the
 * one who holds them.
 */
export function ageGroupOf(
  travelsAs: FareType | 'lap',
  birthDate: CalendarDate | null,
  departureDate: CalendarDate,
  { aloneFromAge }: Pick<TravellerRules, 'aloneFromAge'>,
): AgeGroup {
  if (travelsAs === 'lap') return 'minor';
  if (birthDate === null) return travelsAs === 'child' ? 'minor' : 'adult';
  const age = ageOn(birthDate, departureDate);
  return age >= ADULT_AGE ? 'adult' : age < aloneFromAge ? 'needs_adult' : 'minor';
}

/** The children who would have no adult aboard for some stretch of their way. */
export function unescorted<Person extends Companion>(company: readonly Person[]): Person[] {
  const adults = company.filter(({ ageGroup }) => ageGroup === 'adult');
  const hasAdultFrom = (stop: number): boolean => adults.some(({ from, to }) => from <= stop && stop < to);
  return company.filter(
    ({ ageGroup, from, to }) =>
      ageGroup === 'needs_adult' && !Array.from({ length: to - from }, (_, index) => from + index).every(hasAdultFrom),
  );
}

/** The children whom a change leaves alone. One who was alone before it, under other terms, stands in no one's way. */
export function leftAlone<Person extends Companion & { id: string }>(
  before: readonly Person[],
  after: readonly Person[],
): Person[] {
  const wereAlone = new Set(unescorted(before).map(({ id }) => id));
  return unescorted(after).filter(({ id }) => !wereAlone.has(id));
}

interface LapTicket {
  id: string;
  status: string;
  fareType: FareType;
  lapOf: string | null;
  ageGroup: AgeGroup;
}

/** Those of a booking's travellers who could take a child on their lap. */
export function freeLaps<Ticket extends LapTicket>(tickets: readonly Ticket[]): Ticket[] {
  const standing = tickets.filter(({ status }) => status !== 'refunded');
  return standing.filter(
    ({ id, ageGroup, fareType }) =>
      ageGroup === 'adult' && fareType !== 'child' && !standing.some(({ lapOf }) => lapOf === id),
  );
}

/** The adults that a lap child could move to. The two board as one, so neither side may have boarded. */
export function lapsFor<Ticket extends LapTicket>(tickets: readonly Ticket[], child: Ticket | undefined): Ticket[] {
  const canMove = child?.lapOf && child.status === 'valid';
  return canMove ? freeLaps(tickets).filter(({ status }) => status === 'valid') : [];
}
