import { setImmediate } from 'node:timers/promises';
import { promisify } from 'node:util';
import { importRefusals } from '@river-ferry/contract/office/imports';
import type { FileReply } from '@river-ferry/contract/route';
import type { Fare } from '@river-ferry/domain/fares';
import { DAY, type Instant, MINUTE } from '@river-ferry/domain/time';
import { canCarry, expectedArrival, expectedDeparture, type Stop } from '@river-ferry/domain/trip';
import { stringify } from 'csv-stringify/sync';
import { eq } from 'drizzle-orm';
import { type AsyncZippable, type FlateCallback, zip } from 'fflate';
import type { Scope } from '../../../infra/scope.ts';
import { dateIn } from '../../../infra/zones.ts';
import { carriers } from '../../carriers/tables.ts';
import type { Trip } from '../../trips/tables.ts';
import { isoDay } from '../days.ts';
import { LIMITS } from '../limits.ts';
import { voyagesBetween } from '../save/saved.ts';
import { itemAt } from '../timetable.ts';
import { serviceDayStart } from './runs.ts';
import { VOYAGE_COLUMN } from './trips.ts';

type Line = (string | number)[];

const FERRY = 4;
const pack = promisify((files: AsyncZippable, done: FlateCallback) => zip(files, done));
const csv = (lines: Line[]): Buffer => Buffer.from(stringify(lines, { escape_formulas: true }));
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

/** Each vessel is a route and each date a service. Times are as now expected, and all in the first pier's zone. */
export async function exportFeed(scope: Scope, carrierId: string): Promise<FileReply> {
  const [carrier] = await scope.db.select().from(carriers).where(eq(carriers.id, carrierId));
  const trips = [csv([['route_id', 'service_id', 'trip_id', 'trip_headsign', VOYAGE_COLUMN]])];
  const stopTimes = [
    csv([['trip_id', 'arrival_time', 'departure_time', 'stop_id', 'stop_sequence', 'pickup_type', 'drop_off_type']]),
  ];
  const piers = new Map<string, Stop>();
  const routes = new Map<string, string>();
  const days = new Set<number>();
  let timeZone: string | undefined;

  for await (const page of voyagesBetween(scope, carrierId, scope.now, scope.now + LIMITS.feedDays * DAY)) {
    const [tripLines, timeLines]: [Line[], Line[]] = [[], []];
    for (const voyage of page) {
      const sold = voyage.fares.filter((fare) => canCarry(voyage, fare));
      if (voyage.status === 'cancelled' || sold.length === 0) continue;
      timeZone ??= itemAt(voyage.stops, 0).timeZone;
      let day = Date.parse(dateIn(timeZone, voyage.departAt)) / DAY;
      // When the clocks go back, the service day starts an hour after midnight.
      if (serviceDayStart(day, timeZone) > voyage.departAt) day -= 1;
      days.add(day);
      routes.set(String(voyage.vesselId), voyage.vesselName);
      for (const stop of voyage.stops) piers.set(String(stop.pierId), stop);
      for (const [index, fares] of tripsOf(voyage, sold).entries()) {
        const id = `${voyage.id}-${index + 1}`;
        const headsign = itemAt(voyage.stops, Math.max(...fares.map(({ to }) => to))).name;
        tripLines.push([String(voyage.vesselId), compactDay(day), id, headsign, voyage.id]);
        timeLines.push(...stopTimesOf(id, voyage.stops, fares, serviceDayStart(day, timeZone)));
      }
    }
    trips.push(csv(tripLines));
    stopTimes.push(csv(timeLines));
    await setImmediate();
  }
  if (!carrier || !timeZone) throw importRefusals.nothing_to_export();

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
    'calendar_dates.txt': csv([
      ['service_id', 'date', 'exception_type'],
      ...[...days].map((day) => [compactDay(day), compactDay(day), 1]),
    ]),
    'trips.txt': Buffer.concat(trips),
    'stop_times.txt': Buffer.concat(stopTimes),
  });
  return { contentType: 'application/zip', fileName: 'gtfs.zip', bytes };
}
