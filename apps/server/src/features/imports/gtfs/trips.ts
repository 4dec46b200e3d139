import * as field from './fields.ts';
import { type Feed, type Row, readTable } from './table.ts';

export interface Route {
  vesselName: string;
  agency: Agency;
}

export interface Agency {
  name: string;
  timeZone: string;
}

export interface StopTime {
  line: number;
  sequence: number;
  stopId: string;
  arrive?: number;
  depart?: number;
  /** The feed says that the time is approximate. */
  isEstimate: boolean;
  mayBoard: boolean;
  mayAlight: boolean;
}

export interface Trip {
  id: string;
  line: number;
  route: Route;
  serviceId: string;
  /** Our own export ties together the trips of one voyage, which leaves nothing to guess. */
  voyageId?: string;
  stopTimes: StopTime[];
  isOnRequest?: boolean;
  isFlexible?: boolean;
  hasFaults?: boolean;
  /** Start times from frequencies.txt, in seconds. */
  repeats: { start: number; end: number; headway: number; isExact: boolean }[];
}

/** Ferry trips by id. Every other trip is there as null, so that an unknown id can be told from a bus. */
export type Trips = Map<string, Trip | null>;

export const VOYAGE_COLUMN = 'river_ferry_voyage_id';

const isWater = (type: number): boolean => type === 4 || type === 1200 || (type >= 1000 && type <= 1099);

/** Reads agency.txt and routes.txt. Like `Trips`, the result has null for a route that is not a ferry. */
export async function readRoutes(feed: Feed): Promise<Map<string, Route | null> | undefined> {
  const { findings } = feed;
  const agencyRows: Row[] = [];
  const columns = ['agency_name', 'agency_url', 'agency_timezone'];
  if (!(await readTable(feed, 'agency.txt', columns, (row) => agencyRows.push(row) > 0))) return undefined;
  if (agencyRows.length === 0) return findings.problem({ file: 'agency.txt' }, 'no_rows', {});
  const rowById = new Map(agencyRows.map((row) => [row.text('agency_id'), row]));
  const agencies = new Map<Row, Agency | undefined>();

  function agencyOf(route: Row): Agency | undefined {
    const value = route.text('agency_id');
    const row = agencyRows.length === 1 ? agencyRows[0] : value && rowById.get(value);
    if (!row) {
      const at = route.at('agency_id');
      if (!value) return findings.problem(at, 'agency_needed', {});
      return findings.problem(at, 'unknown_id', { value, table: 'agency.txt' });
    }
    if (!agencies.has(row)) {
      const name = row.required('agency_name', field.name);
      const timeZone = row.required('agency_timezone', field.timeZone);
      row.required('agency_url', field.id);
      agencies.set(row, name && timeZone ? { name, timeZone } : undefined);
    }
    return agencies.get(row);
  }

  const routes = new Map<string, Route | null>();
  let others = 0;
  const isRead = await readTable(feed, 'routes.txt', ['route_id', 'route_type'], (row) => {
    const value = row.text('route_id');
    const type = field.count.read(row.text('route_type')) ?? row.required('route_type', field.count);
    const isFerry = type !== undefined && isWater(type);
    if (routes.has(value) && (isFerry || routes.get(value))) {
      return findings.problem(row.at('route_id'), 'repeated_id', { value });
    }
    routes.set(value, null);
    if (!isFerry) return ++others > 0;
    row.required('route_id', field.id);
    const agency = agencyOf(row);
    const nameColumn = ['route_long_name', 'route_short_name'].find((column) => row.text(column));
    if (!nameColumn) return findings.problem(row.at('route_long_name'), 'route_unnamed', {});
    const vesselName = row.required(nameColumn, field.name);
    if (agency && vesselName) routes.set(value, { vesselName, agency });
    return true;
  });
  if (!isRead) return undefined;
  if (others === routes.size && findings.problemCount === 0) {
    return findings.problem({ file: 'routes.txt' }, 'no_ferries', {});
  }
  if (others > 0) findings.warn({ file: 'routes.txt' }, 'other_routes', { count: others });
  return routes;
}

export async function readTrips(feed: Feed, routes: Map<string, Route | null>): Promise<Trips | undefined> {
  const trips: Trips = new Map();
  const isRead = await readTable(feed, 'trips.txt', ['route_id', 'service_id', 'trip_id'], (row) => {
    const id = row.text('trip_id');
    const route = routes.get(row.text('route_id'));
    if (trips.has(id) && (route || trips.get(id))) {
      return feed.findings.problem(row.at('trip_id'), 'repeated_id', { value: id });
    }
    trips.set(id, null);
    if (route === undefined) unknownId(feed, row, 'route_id', 'routes.txt');
    // The id is saved with its voyages, so it is held to what a name may be.
    if (route && row.required('trip_id', field.name)) {
      const serviceId = row.required('service_id', field.id);
      const voyageId = row.text(VOYAGE_COLUMN) || undefined;
      if (serviceId) trips.set(id, { id, line: row.line, route, serviceId, voyageId, stopTimes: [], repeats: [] });
    }
    return true;
  });
  return isRead ? trips : undefined;
}

function unknownId({ findings }: Feed, row: Row, column: string, table: string): undefined {
  const value = row.required(column, field.id);
  if (value) findings.problem(row.at(column), 'unknown_id', { value, table });
}

const NOT_AVAILABLE = 1;
const availability = field.oneOf(0, 1, 2, 3);

export function readStopTimes(feed: Feed, trips: Trips): Promise<boolean> {
  return readTable(feed, 'stop_times.txt', ['trip_id', 'stop_id', 'stop_sequence'], (row) => {
    const trip = trips.get(row.text('trip_id'));
    if (trip === undefined) return unknownId(feed, row, 'trip_id', 'trips.txt');
    if (trip === null) return false;
    if (row.text('start_pickup_drop_off_window')) {
      trip.isFlexible = true;
      return false;
    }
    const problemsBefore = feed.findings.problemCount;
    const stopId = row.required('stop_id', field.id);
    const sequence = row.required('stop_sequence', field.count);
    const arrive = row.optional('arrival_time', field.time);
    const depart = row.optional('departure_time', field.time);
    const pickup = row.optional('pickup_type', availability) ?? 0;
    const dropOff = row.optional('drop_off_type', availability) ?? 0;
    if (row.text('timepoint') === '1' && !row.text('arrival_time') && !row.text('departure_time')) {
      feed.findings.problem(row.at('arrival_time'), 'time_needed', {});
    }
    if (feed.findings.problemCount > problemsBefore) trip.hasFaults = true;
    if (stopId === undefined || sequence === undefined) return false;
    if (pickup > NOT_AVAILABLE || dropOff > NOT_AVAILABLE) trip.isOnRequest = true;
    trip.stopTimes.push({
      line: row.line,
      sequence,
      stopId,
      arrive: arrive ?? depart,
      depart: depart ?? arrive,
      isEstimate: row.text('timepoint') === '0',
      mayBoard: pickup !== NOT_AVAILABLE,
      mayAlight: dropOff !== NOT_AVAILABLE,
    });
    return true;
  });
}

export function readFrequencies(feed: Feed, trips: Trips): Promise<boolean> {
  return readTable(feed, 'frequencies.txt', ['trip_id', 'start_time', 'end_time', 'headway_secs'], (row) => {
    const trip = trips.get(row.text('trip_id'));
    if (trip === undefined) return unknownId(feed, row, 'trip_id', 'trips.txt');
    if (trip === null) return false;
    const start = row.required('start_time', field.time);
    const end = row.required('end_time', field.time);
    const headway = row.required('headway_secs', field.count);
    const isExact = row.optional('exact_times', field.oneOf(0, 1)) === 1;
    if (start === undefined || end === undefined || headway === undefined) return false;
    if (headway === 0) return feed.findings.problem(row.at('headway_secs'), 'zero_headway', {});
    if (end < start) return feed.findings.problem(row.at('end_time'), 'ends_before_start', {});
    if (end === start) return feed.findings.warn(row.at('end_time'), 'empty_period', {});
    trip.repeats.push({ start, end, headway, isExact });
    return true;
  });
}
