import * as field from './fields.ts';
import { type Feed, readTable } from './table.ts';
import type { Trip } from './trips.ts';

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const THURSDAY = 3;

/** The days on which a set of trips runs. Days are counted from 1970. */
export interface Service {
  weeks: { first: number; last: number; weekdays: boolean[] }[];
  exceptions: Map<number, boolean>;
}

export function runsOn({ weeks, exceptions }: Service, day: number): boolean {
  const weekday = (((day + THURSDAY) % 7) + 7) % 7;
  return exceptions.get(day) ?? weeks.some((week) => week.first <= day && day <= week.last && week.weekdays[weekday]);
}

export function spanOf(services: Iterable<Service>): { first: number; last: number } | undefined {
  let first = Number.POSITIVE_INFINITY;
  let last = Number.NEGATIVE_INFINITY;
  for (const { weeks, exceptions } of services) {
    const added = [...exceptions].filter(([, runs]) => runs).map(([day]) => day);
    for (const day of [...added, ...weeks.flatMap((week) => [week.first, week.last])]) {
      first = Math.min(first, day);
      last = Math.max(last, day);
    }
  }
  return first <= last ? { first, last } : undefined;
}

/** Reads the services of these trips from calendar.txt and calendar_dates.txt, either of which may be absent. */
export async function readServices(feed: Feed, trips: Trip[]): Promise<Map<string, Service>> {
  const { findings } = feed;
  const services = new Map<string, Service>();
  for (const { serviceId } of trips) services.set(serviceId, { weeks: [], exceptions: new Map() });
  const listed = new Set<string>();
  const flag = field.oneOf(0, 1);

  const weekColumns = ['service_id', ...WEEKDAYS, 'start_date', 'end_date'];
  const areWeeksRead = await readTable(feed, 'calendar.txt', weekColumns, (row) => {
    const value = row.text('service_id');
    const service = services.get(value);
    if (!service) return false;
    listed.add(value);
    const weekdays = WEEKDAYS.map((column) => row.required(column, flag) === 1);
    const first = row.required('start_date', field.date);
    const last = row.required('end_date', field.date);
    if (first === undefined || last === undefined) return false;
    if (last < first) return findings.problem(row.at('end_date'), 'ends_before_start', {});
    // Some publishers give one service several periods, which can mean only one thing.
    service.weeks.push({ first, last, weekdays });
    return true;
  });

  const kind = field.oneOf(1, 2);
  const areDatesRead = await readTable(feed, 'calendar_dates.txt', ['service_id', 'date', 'exception_type'], (row) => {
    const service = services.get(row.text('service_id'));
    if (!service) return false;
    listed.add(row.text('service_id'));
    const day = row.required('date', field.date);
    const type = row.required('exception_type', kind);
    if (day === undefined || type === undefined) return false;
    if (service.exceptions.get(day) === (type !== 1)) {
      return findings.problem(row.at('date'), 'added_and_removed', { value: row.text('date') });
    }
    service.exceptions.set(day, type === 1);
    return true;
  });

  for (const { serviceId: value, line } of areWeeksRead && areDatesRead ? trips : []) {
    if (listed.has(value)) continue;
    listed.add(value);
    const table = 'calendar.txt, calendar_dates.txt';
    findings.problem({ file: 'trips.txt', row: line, column: 'service_id' }, 'unknown_id', { value, table });
  }
  return services;
}
