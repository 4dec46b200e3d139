import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { importRefusals } from '@river-ferry/contract/office/imports';
import type { FileReply } from '@river-ferry/contract/route';
import type { Fare } from '@river-ferry/domain/fares';
import { type Instant, MINUTE } from '@river-ferry/domain/time';
import { expectedArrival, expectedDeparture, type Stop } from '@river-ferry/domain/trip';
import { stringify } from 'csv-stringify/sync';
import { eq } from 'drizzle-orm';
import { type AsyncZippable, type FlateCallback, zip } from 'fflate';
import { forEachPaced } from '../../../infra/pace.ts';
import type { Scope } from '../../../infra/scope.ts';
import { carriers } from '../../carriers/tables.ts';
import type { Trip } from '../../trips/tables.ts';
import { isoDay } from '../days.ts';
import { itemAt } from '../timetable.ts';
import { type Departure, readDepartures } from './departures.ts';
import { VOYAGE_COLUMN } from './trips.ts';

type Line = (string | number)[];

const FERRY = 4;
const pack = promisify((files: AsyncZippable, done: FlateCallback) => zip(files, done));
const csv = (lines: Line[]): Buffer => Buffer.from(stringify(lines, { escape_formulas: true }));
/** The same in every export, so that whoever reads the next one can tell what has changed. */
const idOf = (text: string): string => createHash('sha256').update(text).digest('hex').slice(0, 16);
const compactDay = (day: number): string => isoDay(day).replaceAll('-', '');

function clock(milliseconds: number): string {
  const seconds = Math.round(milliseconds / 1000);
  const parts = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** A GTFS trip sells every boarding to every later landing. Where the voyage doesn't, each pair is a trip of its own. */
function tripsOf({ stops }: Trip, sold: Fare[]): Fare[][] {
  const [starts, ends] = [new Set(sold.map((fare) => fare.from)), new Set(sold.map((fare) => fare.to))];
  const isJourney = (from: number, to: number): boolean =>
    to > from && itemAt(stops, from).pierId !== itemAt(stops, to).pierId;
  const implied = [...starts].flatMap((from) => [...ends].filter((to) => isJourney(from, to)));
  const isPlain = implied.length === sold.length && sold.every((fare) => fare.arriveAt === undefined);
  return isPlain ? [sold] : sold.map((fare) => [fare]);
}

function stopTimesOf(tripId: string, stops: Stop[], sold: Fare[], dayStart: Instant): Line[] {
  return stops.flatMap((stop, index) => {
    const [boards, lands] = [sold.some(({ from }) => from === index), sold.find(({ to }) => to === index)];
    if (!boards && !lands) return [];
    const ownArrival = lands?.arriveAt === undefined ? undefined : lands.arriveAt + stop.delayMin * MINUTE;
    const times = [ownArrival ?? expectedArrival(stop), ownArrival ?? expectedDeparture(stop)];
    const clocks = times.map((time) => clock(Math.max(0, time - dayStart)));
    return [[tripId, ...clocks, String(stop.pierId), index, boards ? 0 : 1, lands ? 0 : 1]];
  });
}

/** Each vessel is a route, and each set of dates a service. */
export async function exportFeed(scope: Scope, carrierId: string): Promise<FileReply> {
  const [carrier] = await scope.db.select().from(carriers).where(eq(carriers.id, carrierId));
  const { timeZone, departures } = await readDepartures(scope, carrierId);
  if (!carrier || !timeZone) throw importRefusals.nothing_to_export();

  const trips = [csv([['route_id', 'service_id', 'trip_id', 'trip_headsign', VOYAGE_COLUMN]])];
  const stopTimes = [
    csv([['trip_id', 'arrival_time', 'departure_time', 'stop_id', 'stop_sequence', 'pickup_type', 'drop_off_type']]),
  ];
  const calendar = [csv([['service_id', 'date', 'exception_type']])];
  const piers = new Map<string, Stop>();
  const routes = new Map<string, string>();
  const services = new Set<string>();

  function write([key, { voyage, sold, dayStart, days }]: [string, Departure]): void {
    const [id, service] = [idOf(key), idOf([...days].join())];
    if (!services.has(service)) calendar.push(csv([...days].map((day) => [service, compactDay(day), 1])));
    services.add(service);
    routes.set(String(voyage.vesselId), voyage.vesselName);
    for (const stop of voyage.stops) piers.set(String(stop.pierId), stop);
    for (const [index, fares] of tripsOf(voyage, sold).entries()) {
      const tripId = `${id}-${index + 1}`;
      const headsign = itemAt(voyage.stops, Math.max(...fares.map(({ to }) => to))).name;
      trips.push(csv([[String(voyage.vesselId), service, tripId, headsign, id]]));
      stopTimes.push(csv(stopTimesOf(tripId, voyage.stops, fares, dayStart)));
    }
  }
  await forEachPaced(departures, write, 100);
  const days = new Set([...departures.values()].flatMap((departure) => [...departure.days]));

  const { publicUrl } = scope.settings;
  const bytes = await pack({
    'agency.txt': csv([
      ['agency_id', 'agency_name', 'agency_url', 'agency_timezone', 'agency_lang'],
      [carrier.id, carrier.name, publicUrl, timeZone, 'ru'],
    ]),
    'feed_info.txt': csv([
      ['feed_publisher_name', 'feed_publisher_url', 'feed_lang', 'feed_start_date', 'feed_end_date'],
      [carrier.name, publicUrl, 'ru', compactDay(Math.min(...days)), compactDay(Math.max(...days))],
    ]),
    'stops.txt': csv([
      ['stop_id', 'stop_name', 'stop_lat', 'stop_lon', 'stop_timezone'],
      ...[...piers].map(([id, pier]) => [id, pier.name, pier.lat, pier.lon, pier.timeZone]),
    ]),
    'translations.txt': csv([
      ['table_name', 'field_name', 'language', 'translation', 'record_id'],
      ...[...piers].map(([id, pier]) => ['stops', 'stop_name', 'en', pier.nameEn || pier.name, id]),
    ]),
    'routes.txt': csv([
      ['route_id', 'agency_id', 'route_long_name', 'route_type'],
      ...[...routes].map(([id, name]) => [id, carrier.id, name, FERRY]),
    ]),
    'calendar_dates.txt': Buffer.concat(calendar),
    'trips.txt': Buffer.concat(trips),
    'stop_times.txt': Buffer.concat(stopTimes),
  });
  return { contentType: 'application/zip', fileName: 'gtfs.zip', bytes };
}
