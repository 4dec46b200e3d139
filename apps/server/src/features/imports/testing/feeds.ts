import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { strToU8, zipSync } from 'fflate';

export type FeedText = Record<string, string | Uint8Array | undefined>;

/** A small sound feed: one trip up three piers, daily in 2027. */
export const SMALL_FEED = {
  'agency.txt': 'agency_id,agency_name,agency_url,agency_timezone\nx,Test Lines,https://example.com,Europe/Berlin',
  'stops.txt':
    'stop_id,stop_name,stop_lat,stop_lon\na,Alder,50.0,8.0\nb,Birch,50.1,8.0\nc,Cedar,50.4,8.0\nd,Dogwood,50.5,8',
  'routes.txt': 'route_id,agency_id,route_short_name,route_long_name,route_type\nr,x,1,River line,4',
  'trips.txt': 'route_id,service_id,trip_id\nr,daily,t',
  'stop_times.txt': stopTimes('t,08:00:00,08:00:00,a,1', 't,08:20:00,08:25:00,b,2', 't,09:00:00,09:00:00,c,3'),
  'calendar.txt':
    'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date\n' +
    'daily,1,1,1,1,1,1,1,20270101,20271231',
};

export function stopTimes(...rows: string[]): string {
  return ['trip_id,arrival_time,departure_time,stop_id,stop_sequence,pickup_type,drop_off_type', ...rows].join('\n');
}

/** Trips written as `a 08:00 b 08:20`, each listed as a two-stop trip of its own. */
export function pairTrips(...pairs: string[]): FeedText {
  const rows = pairs.flatMap((pair, trip) => {
    const [from, departs, to, arrives] = pair.split(' ');
    return [`t${trip},${departs}:00,${departs}:00,${from},1`, `t${trip},${arrives}:00,${arrives}:00,${to},2`];
  });
  return {
    'trips.txt': ['route_id,service_id,trip_id', ...pairs.map((_, trip) => `r,daily,t${trip}`)].join('\n'),
    'stop_times.txt': stopTimes(...rows),
  };
}

export function zipOf(files: FeedText, folder = ''): Buffer {
  const entries = Object.entries(files).flatMap(([name, content]) =>
    content === undefined ? [] : [[folder + name, typeof content === 'string' ? strToU8(content) : content]],
  );
  return Buffer.from(zipSync(Object.fromEntries(entries)));
}

export const feedZip = (changes: FeedText = {}): Buffer => zipOf({ ...SMALL_FEED, ...changes });

/** Published feeds are not ours to redistribute, so they are read from beside the repository. */
const PUBLISHED =
  process.env.GTFS_FEEDS ?? fileURLToPath(new URL('../../../../../../../shared/data/gtfs', import.meta.url));

export const publishedFeeds = {
  areAbsent: !existsSync(`${PUBLISHED}/expected.json`),
  absenceNote: `The published feeds are not in ${PUBLISHED}; set GTFS_FEEDS to their folder`,
  paths: {
    'nyc-ferry': `${PUBLISHED}/nyc-ferry/gtfs_data.zip`,
    wsf: `${PUBLISHED}/wsf/20240807-20240929.zip`,
    'balaton-bahart': `${PUBLISHED}/balaton-bahart`,
  },
  expected(): ExpectedDepartures[] {
    return JSON.parse(readFileSync(`${PUBLISHED}/expected.json`, 'utf8'));
  },
};

interface ExpectedDepartures {
  feed: 'nyc-ferry' | 'wsf' | 'balaton-bahart';
  timeZone: string;
  from: string;
  to: string;
  date: string;
  departures: string[];
}
