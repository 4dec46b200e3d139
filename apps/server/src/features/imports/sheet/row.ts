import { DAY, HOUR, MINUTE } from '@river-ferry/domain/time';
import { LONGEST_NIGHT } from '@river-ferry/domain/timetable';
import { offsetIn } from '../../../infra/zones.ts';
import type { Findings } from '../findings.ts';
import { nameIndex, nameKey } from '../names.ts';
import type { Origin, TimetablePier, TimetableVoyage } from '../timetable.ts';
import { type Cell, type ClockTime, cellText, type Reading, readDate, readFare, readTime } from './cells.ts';
import type { Column, Header } from './columns.ts';

/** The saved piers and the carrier's vessels, which a spreadsheet refers to by name. */
export interface Known {
  piers: TimetablePier[];
  vessels: { name: string; nameEn?: string }[];
}

/** When a pier's clock shows this time: never in the hour that spring skips, twice in the one that autumn repeats. */
function instantsOf(day: number, { seconds }: ClockTime, { timeZone }: TimetablePier): number[] {
  const shown = day * DAY + seconds * 1000;
  const offsetAt = (instant: number): number => offsetIn(timeZone, instant) * MINUTE;
  const offsets = new Set([offsetAt(shown - DAY), offsetAt(shown + DAY)]);
  return [...offsets].map((offset) => shown - offset).filter((instant) => instant + offsetAt(instant) === shown);
}

/**
 * The first day on which the pier's clock shows this time after the departure. Westward, it can be the day before.
 * A time of 24 hours or more has its days in it already.
 */
function arrivalDay(departureDay: number, departAt: number, time: ClockTime, pier: TimetablePier): number {
  if (time.seconds * 1000 >= DAY) return departureDay;
  const shownAtDeparture = departAt + offsetIn(pier.timeZone, departAt) * MINUTE;
  const days = [departureDay - 1, departureDay, departureDay + 1];
  return days.find((day) => day * DAY + time.seconds * 1000 >= shownAtDeparture) ?? departureDay + 2;
}

export function rowReader(
  known: Known,
  findings: Findings,
): (cells: Cell[], header: Header, origin: Origin, countsFrom1904?: boolean) => TimetableVoyage | undefined {
  const piersNamed = nameIndex(known.piers);
  const vesselsNamed = nameIndex(known.vessels);

  return (cells, { indexes, titles }, origin, countsFrom1904) => {
    const at = (column: Column): Origin => ({ ...origin, column: titles[indexes[column]] });
    const textOf = (column: Column): string => cellText(cells[indexes[column]]);

    function read<T>(
      column: Column,
      reader: (cell: Cell) => Reading<T>,
      empty: 'empty_cell' | 'empty_fare' = 'empty_cell',
    ): T | undefined {
      const value = textOf(column);
      if (!value) return findings.problem(at(column), empty, {});
      const reading = reader(cells[indexes[column]]);
      return 'value' in reading ? reading.value : findings.problem(at(column), reading.problem, { value });
    }

    function find<T>(
      column: Column,
      named: (name: string) => T[],
      unknown: 'unknown_pier' | 'unknown_vessel',
    ): T | undefined {
      const value = textOf(column);
      if (!value) return findings.problem(at(column), 'empty_cell', {});
      const found = named(value);
      if (found.length === 1) return found[0];
      return findings.problem(at(column), found.length === 0 ? unknown : 'ambiguous_name', { value });
    }

    function instant(column: Column, day: number, time: ClockTime, pier: TimetablePier): number | undefined {
      const instants = instantsOf(day, time, pier);
      if (instants.length === 1) return instants[0];
      return findings.problem(at(column), instants.length ? 'time_twice' : 'time_skipped', { value: textOf(column) });
    }

    const day = read('date', (cell) => readDate(cell, countsFrom1904));
    const vessel = find('vessel', vesselsNamed, 'unknown_vessel');
    const from = find('from', piersNamed, 'unknown_pier');
    const to = find('to', piersNamed, 'unknown_pier');
    const departs = read('departs', readTime);
    const arrives = read('arrives', readTime);
    const [adult, child, concession] = (['adult', 'child', 'concession'] as const).map((fare) =>
      read(fare, readFare, 'empty_fare'),
    );
    if (from && from === to) return findings.problem(at('to'), 'same_pier', {});
    if (day === undefined || !vessel || !from || !to || !departs || !arrives) return undefined;
    if (adult === undefined || child === undefined || concession === undefined) return undefined;
    if ((departs.day ?? day) !== day || departs.seconds * 1000 > DAY)
      return findings.problem(at('departs'), 'other_date', { value: textOf('departs') });

    const departAt = instant('departs', day, departs, from);
    if (departAt === undefined) return undefined;
    const lastDay = arrives.day ?? arrivalDay(day, departAt, arrives, to);
    const arriveAt = instant('arrives', lastDay, arrives, to);
    if (arriveAt === undefined) return undefined;
    if (arriveAt <= departAt) return findings.problem(at('arrives'), 'no_travel_time', {});
    const isRolledOver = arrives.day === undefined && arrives.seconds * 1000 < DAY && lastDay > day;
    if (isRolledOver && arriveAt - departAt > LONGEST_NIGHT) {
      const hours = Math.round((arriveAt - departAt) / HOUR);
      findings.warn(at('arrives'), 'arrives_next_day', { value: textOf('arrives'), hours });
    }

    return {
      sourceKey: ['sheet', nameKey(vessel.name), from.id ?? from.name, to.id ?? to.name, departAt].join('|'),
      origin,
      vesselName: vessel.name,
      calls: [
        { pier: from, arriveAt: departAt, departAt, mayBoard: true, mayAlight: false },
        { pier: to, arriveAt, departAt: arriveAt, mayBoard: false, mayAlight: true },
      ],
      fares: { adult, child, concession },
    };
  };
}
