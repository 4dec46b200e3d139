import type { Line, LineInput } from '@river-ferry/contract/office/lines';
import { type ItineraryValues, itineraryOf, itineraryValuesOf } from '../itinerary/values.ts';

export interface LineValues extends ItineraryValues {
  name: string;
  /** As typed. */
  otherStarts: string | null;
  season: LineInput['season'];
}

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** A date that falls on this weekday, to take its name from. */
export function dateOnWeekday(weekday: number): string {
  return `2024-01-0${weekday}`;
}

export function startsOf(typed: string | null): string[] {
  return (typed?.match(/[^\s,;]+/g) ?? []).map((time) => time.replace(/[.-]/, ':').padStart(5, '0'));
}

export function lineValuesOf(line?: Line): LineValues {
  return {
    ...itineraryValuesOf(line),
    name: line?.name ?? '',
    otherStarts: line?.otherStarts.join(', ') ?? '',
    season: line?.season ?? { firstDay: '', lastDay: '', weekdays: WEEKDAYS, except: [], also: [] },
  };
}

/** The same piers and fares in the other direction, with the times left to fill in. */
export function wayBackOf(line: Line): LineValues {
  const last = line.calls.length - 1;
  const fares = line.fares.map((fare) => ({ ...fare, from: last - fare.to, to: last - fare.from }));
  const calls = line.calls.map(({ pierId }) => ({ pierId, arrive: '', depart: '', extraDays: 0 })).reverse();
  return lineValuesOf({ ...line, name: '', otherStarts: [], calls, fares });
}

export function lineOf(values: LineValues): LineInput {
  const { name, otherStarts, season } = values;
  // The calendar shows only the season's own days, so an exception outside them would be out of sight.
  const within = (dates: string[]): string[] =>
    dates.filter((date) => date >= season.firstDay && date <= season.lastDay);
  return {
    ...itineraryOf(values),
    name,
    otherStarts: startsOf(otherStarts),
    season: { ...season, except: within(season.except), also: within(season.also) },
  };
}
