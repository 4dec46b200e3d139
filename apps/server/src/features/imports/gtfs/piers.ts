import { distanceKm } from '@river-ferry/domain/geo';
import { addTo } from '../../../infra/groups.ts';
import { forEachPaced } from '../../../infra/pace.ts';
import { nameKey } from '../names.ts';
import type { TimetablePier } from '../timetable.ts';
import * as field from './fields.ts';
import { type Feed, type Row, readTable } from './table.ts';
import type { Trip } from './trips.ts';

/** Berths that a feed lists as separate stops of one name lie closer together than this. */
const SAME_PIER_KM = 0.5;
const STATION = 1;

type Translate = (stop: Row, language: 'en' | 'ru') => string | undefined;

async function readTranslations(feed: Feed): Promise<Translate> {
  const names = new Map<string, string>();
  // No column is required: many feeds still carry the older layout of trans_id, lang and translation.
  await readTable(feed, 'translations.txt', [], (row) => {
    const language = /^(en|ru)\b/i.exec(row.text('language') || row.text('lang'))?.[1]?.toLowerCase();
    const isStopName = row.text('table_name') === 'stops' && row.text('field_name') === 'stop_name';
    const name = field.name.read(row.text('translation'));
    if (!language || !name || !(isStopName || row.text('trans_id'))) return false;
    const id = row.text('record_id');
    names.set(
      id ? `${language} id ${id}` : `${language} name ${row.text('field_value') || row.text('trans_id')}`,
      name,
    );
    return true;
  });
  return (stop, language) =>
    names.get(`${language} id ${stop.text('stop_id')}`) ?? names.get(`${language} name ${stop.text('stop_name')}`);
}

/** The pier of each stop that these trips call at: a station is a pier, and its stops are berths. */
export async function readPiers(feed: Feed, trips: Trip[]): Promise<Map<string, TimetablePier | undefined>> {
  const { findings } = feed;
  const firstUse = new Map<string, { line: number; timeZone: string }>();
  await forEachPaced(trips, ({ stopTimes, route }) => {
    for (const { stopId, line } of stopTimes) {
      if (!firstUse.has(stopId)) firstUse.set(stopId, { line, timeZone: route.agency.timeZone });
    }
  });

  const rows = new Map<string, Row>();
  const piers = new Map<string, TimetablePier | undefined>();
  const isRead = await readTable(feed, 'stops.txt', ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'], (row) => {
    const value = row.text('stop_id');
    if (firstUse.has(value) && rows.has(value)) return findings.problem(row.at('stop_id'), 'repeated_id', { value });
    return (
      (firstUse.has(value) || field.count.read(row.text('location_type')) === STATION) && Boolean(rows.set(value, row))
    );
  });
  if (!isRead) return piers;
  const translate = await readTranslations(feed);

  function pierOf(row: Row, agencyZone: string): TimetablePier | undefined {
    const name = row.required('stop_name', field.name);
    const lat = row.required('stop_lat', field.degrees(90));
    const lon = row.required('stop_lon', field.degrees(180));
    const timeZone = row.optional('stop_timezone', field.timeZone) ?? agencyZone;
    if (name === undefined || lat === undefined || lon === undefined) return undefined;
    return { name: translate(row, 'ru') ?? name, nameEn: translate(row, 'en') ?? name, lat, lon, timeZone };
  }

  const pierByRow = new Map<Row, TimetablePier | undefined>();
  await forEachPaced(firstUse, ([value, { line, timeZone }]) => {
    const at = { file: 'stop_times.txt', row: line, column: 'stop_id' };
    const stop = rows.get(value);
    if (!stop) return findings.problem(at, 'unknown_id', { value, table: 'stops.txt' });
    if ((stop.optional('location_type', field.count) ?? 0) > STATION)
      return findings.problem(at, 'not_a_stop', { value });
    const stationId = stop.text('parent_station');
    if (stationId && !rows.has(stationId)) findings.warn(stop.at('parent_station'), 'no_station', { value: stationId });
    const row = rows.get(stationId) ?? stop;
    if (!pierByRow.has(row)) pierByRow.set(row, pierOf(row, timeZone));
    piers.set(value, pierByRow.get(row));
  });
  await joinNamesakes(piers, trips);
  return piers;
}

/** Makes one pier of nearby stops with one name, unless a trip joins them: then they are a crossing's two banks. */
async function joinNamesakes(piers: Map<string, TimetablePier | undefined>, trips: Trip[]): Promise<void> {
  const banks = new Set<TimetablePier | undefined>();
  await forEachPaced(trips, ({ stopTimes }) => {
    const called = new Set(stopTimes.map(({ stopId }) => piers.get(stopId)));
    if (new Set([...called].map((pier) => pier && nameKey(pier.name))).size === 1 && called.size > 1) {
      for (const pier of called) banks.add(pier);
    }
  });
  const byName = new Map<string, TimetablePier[]>();
  await forEachPaced(piers, ([stopId, pier]) => {
    if (!pier || banks.has(pier)) return;
    const key = nameKey(pier.name);
    const twin = byName.get(key)?.find((other) => distanceKm(other, pier) < SAME_PIER_KM);
    if (twin) piers.set(stopId, twin);
    else addTo(byName, key, pier);
  });
}
