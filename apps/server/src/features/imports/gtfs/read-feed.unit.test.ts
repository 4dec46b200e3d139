import { tzOffset } from '@date-fns/tz';
import { isoWithOffset } from '@river-ferry/domain/time';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { soldPairs } from '../legs.ts';
import { readTimetable } from '../read-timetable.ts';
import { type FeedText, feedZip, pairTrips, SMALL_FEED, stopTimes, zipOf } from '../testing/feeds.ts';
import type { Call, TimetableVoyage } from '../timetable.ts';
import type { FeedOptions } from './read-feed.ts';

const JUNE_1 = { firstDay: '2027-06-01', lastDay: '2027-06-01' };

function read(feed: FeedText | Buffer, options: Partial<FeedOptions> = JUNE_1) {
  const bytes = Buffer.isBuffer(feed) ? feed : feedZip(feed);
  return readTimetable(bytes, { piers: [], vessels: [] }, { from: new Date('2027-01-01'), ...options });
}

const local = ({ pier }: Call, at: number) => isoWithOffset(at, tzOffset(pier.timeZone, new Date(at)));

/** Each voyage's journeys on sale, as `Alder 08:00 Birch 08:20`. */
function journeys(voyage: TimetableVoyage) {
  return soldPairs(voyage).map(({ from, to, arriveAt }) => {
    const [start, end] = [voyage.calls[from], voyage.calls[to]] as [Call, Call];
    const times = [local(start, start.departAt), local(end, arriveAt)].map((time) => time.slice(11, 16));
    return `${start.pier.name} ${times[0]} ${end.pier.name} ${times[1]}`;
  });
}

async function onSale(feed: FeedText | Buffer, options?: Partial<FeedOptions>) {
  const { voyages, findings } = await read(feed, options);
  expect(findings.problems).toEqual([]);
  return voyages.map(journeys);
}

async function starts(feed: FeedText, firstDay: string, lastDay = firstDay) {
  const { voyages } = await read(feed, { firstDay, lastDay });
  return voyages.map(({ calls: [first] }) => first && local(first, first.departAt));
}

const PLAIN = [['Alder 08:00 Birch 08:20', 'Alder 08:00 Cedar 09:00', 'Birch 08:25 Cedar 09:00']];
const everyFile = (change: (text: string) => string) =>
  Object.fromEntries(Object.entries(SMALL_FEED).map(([name, text]) => [name, change(text)]));

describe('a feed as publishers pack it', () => {
  test.each<[string, FeedText | Buffer]>([
    ['plain', {}],
    ['with a BOM and CRLF', everyFile((text) => `\uFEFF${text.replaceAll('\n', '\r\n')}\r\n\r\n`)],
    ['with mixed line ends', everyFile((text) => text.replace('\n', '\r\n'))],
    ['with spaces around values', everyFile((text) => text.replaceAll(',', ' , '))],
    ['with everything quoted', everyFile((text) => text.replace(/[^,\n]+/g, '"$& "'))],
    ['with trailing commas', everyFile((text) => `${text.replaceAll('\n', ',,\n')},,\n,,,`)],
    ['in a folder, from a Mac', zipOf({ ...SMALL_FEED, '__MACOSX/stops.txt': '\0\0' }, 'export/')],
    ['with whole numbers saved as decimals', { 'calendar.txt': SMALL_FEED['calendar.txt'].replace(/\d+/g, '$&.0') }],
    ['with an extended route type', { 'routes.txt': 'route_id,route_short_name,route_type\nr,1,1008' }],
    [
      'with stops out of order, gaps in their numbers, short hours and one time of two',
      { 'stop_times.txt': stopTimes('t,9:00:00,,c,100', 't,,8:00:00,a,0', 't,8:20:00,8:25:00,b,20') },
    ],
    [
      'beside a bus line full of faults',
      {
        'routes.txt': `${SMALL_FEED['routes.txt']}\nbus,nobody,,,3`,
        'trips.txt': `${SMALL_FEED['trips.txt']}\nbus,never,u\nbus,never,u`,
        'stop_times.txt': `${SMALL_FEED['stop_times.txt']}\nu,soon,,nowhere,x,9,9,9`,
        'stops.txt': `${SMALL_FEED['stops.txt']}\nkerb,,north,`,
        'calendar.txt': `${SMALL_FEED['calendar.txt']}\nnever,7`,
      },
    ],
  ])('%s', async (_, feed) => expect(await onSale(feed)).toEqual(PLAIN));
});

describe('stops', () => {
  test('a blank time is estimated by distance and flagged', async () => {
    const { voyages } = await read({ 'stop_times.txt': stopTimes('t,08:00:00,,a,1', 't,,,b,2', 't,09:00:00,,c,3') });
    expect(voyages.flatMap(journeys)).toContain('Birch 08:15 Cedar 09:00');
    expect(voyages[0]?.isApproximate).toBe(true);
  });

  test.each([
    ['0', true],
    ['1', false],
    ['', false],
  ])('with a timepoint of "%s", whether the time counts as an estimate is %s', async (timepoint, isApproximate) => {
    const rows = ['t,08:00:00,,a,1,,,1', `t,08:20:00,,b,2,,,${timepoint}`, 't,09:00:00,,c,3,,,1'];
    const file = stopTimes(...rows).replace('drop_off_type', '$&,timepoint');
    const { voyages, findings } = await read({ 'stop_times.txt': file });
    expect(Boolean(voyages[0]?.isApproximate)).toBe(isApproximate);
    expect(findings.warnings.some(({ code }) => code === 'approximate_times')).toBe(isApproximate);
  });

  test('nobody is sold a boarding or a landing that the feed forbids', async () => {
    const rows = ['t,08:00:00,,a,1', 't,08:20:00,,b,2,1,0', 't,08:40:00,,c,3,3,1', 't,09:00:00,,d,4'];
    expect(await onSale({ 'stop_times.txt': stopTimes(...rows) })).toEqual([
      ['Alder 08:00 Birch 08:20', 'Alder 08:00 Dogwood 09:00', 'Cedar 08:40 Dogwood 09:00'],
    ]);
  });

  test('a loop calls at its first pier again', async () => {
    const rows = ['t,08:00:00,,a,1', 't,08:20:00,,b,2', 't,08:40:00,,a,3'];
    expect(await onSale({ 'stop_times.txt': stopTimes(...rows) })).toEqual([
      ['Alder 08:00 Birch 08:20', 'Birch 08:20 Alder 08:40'],
    ]);
  });

  test("a station is one pier, shown in its own zone, while times stay in the agency's", async () => {
    const feed = {
      'stops.txt': `stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station,stop_timezone
a,Alder,50,8
b,Berth 1,50.1,8,0,port,Asia/Tokyo
c,Berth 2,50.1,8,0,port
port,Port,50.1,8,1,,Europe/London`,
    };
    expect(await onSale(feed)).toEqual([['Alder 08:00 Port 07:20']]);
  });

  const TWO_BERTHS = `stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station
a,Berth 1,50,8,0.0,port
b,Berth 2,50,8,0.0,port
c,Cedar,50.4,8
port,Port,50,8,1.0`;

  test('a station is known by a type that was saved as a decimal', async () => {
    expect(await onSale({ 'stops.txt': TWO_BERTHS })).toEqual([['Port 08:25 Cedar 09:00']]);
  });

  test("a frequency times a trip's first stop, also when that is one of two berths", async () => {
    const frequencies = 'trip_id,start_time,end_time,headway_secs\nt,10:00:00,10:01:00,600';
    const feed = { 'stops.txt': TWO_BERTHS.replaceAll('.0', ''), 'frequencies.txt': frequencies };
    expect(await onSale(feed)).toEqual([['Port 10:25 Cedar 11:00']]);
  });

  test('nearby stops of one name are one pier, unless a ferry crosses between them', async () => {
    const stops = 'stop_id,stop_name,stop_lat,stop_lon\na,Alder,50,8\nb,Alder,50.001,8\nc,Cedar,50.4,8';
    const piers = async (...trips: string[]) => {
      const { voyages } = await read({ 'stops.txt': stops, ...pairTrips(...trips) });
      return new Set(voyages.flatMap(({ calls }) => calls.map((call) => call.pier))).size;
    };
    expect(await piers('a 08:00 c 09:00', 'c 10:00 b 11:00')).toBe(2);
    expect(await piers('a 08:00 b 08:05')).toBe(2);
  });

  test('translations give a pier both its names', async () => {
    const header = 'table_name,field_name,language,translation,record_id,field_value';
    const rows = 'stops,stop_name,ru,Ольха,a,\nstops,stop_name,ru-RU,Берёза,,Birch\nstops,stop_name,de,Zeder,c,';
    const { voyages } = await read({ 'translations.txt': `${header}\n${rows}` });
    const names = voyages[0]?.calls.map(({ pier }) => `${pier.name}/${pier.nameEn}`);
    expect(names).toEqual(['Ольха/Alder', 'Берёза/Birch', 'Cedar/Cedar']);
  });
});

describe('days and times', () => {
  const dates = (...rows: string[]) => ['service_id,date,exception_type', ...rows].join('\n');

  test('calendar_dates.txt removes days, and can stand alone', async () => {
    const removed = { 'calendar_dates.txt': dates('daily,20270602,2') };
    const alone = { 'calendar.txt': undefined, 'calendar_dates.txt': dates('daily,20270601,1', 'daily,20270603,1') };
    for (const feed of [removed, alone]) {
      expect(await starts(feed, '2027-06-01', '2027-06-03')).toEqual([
        '2027-06-01T08:00:00+02:00',
        '2027-06-03T08:00:00+02:00',
      ]);
    }
  });

  test('times past 24:00 and 48:00 fall on later days', async () => {
    const feed = {
      ...pairTrips('a 24:50 b 25:30', 'c 49:00 d 75:00'),
      'calendar.txt': undefined,
      'calendar_dates.txt': dates('daily,20270816,1'),
    };
    expect(await starts(feed, '2027-08-17')).toEqual(['2027-08-17T00:50:00+02:00']);
    expect(await starts(feed, '2027-08-18')).toEqual(['2027-08-18T01:00:00+02:00']);
  });

  test('on the days when clocks change, times count from noon less twelve hours', async () => {
    const feed = pairTrips('a 01:30 b 01:50', 'a 08:00 b 08:20');
    expect(await starts(feed, '2027-03-28')).toEqual(['2027-03-28T00:30:00+01:00', '2027-03-28T08:00:00+02:00']);
    expect(await starts(feed, '2027-10-31')).toEqual(['2027-10-31T02:30:00+02:00', '2027-10-31T08:00:00+01:00']);
  });

  test('a frequency repeats a trip from its start time and stops before its end time', async () => {
    const frequencies = 'trip_id,start_time,end_time,headway_secs\nt,10:00:00,11:00:00,1800\nt,11:00:00,11:01:00,600';
    const sold = await onSale({ 'frequencies.txt': frequencies });
    expect(sold.map((voyage) => voyage[2])).toEqual([
      'Birch 10:25 Cedar 11:00',
      'Birch 10:55 Cedar 11:30',
      'Birch 11:25 Cedar 12:00',
    ]);
  });

  test('a voyage under way is kept for its later stops, with the key that it has in any window', async () => {
    const late = await read(
      {},
      { from: new Date('2027-06-01T08:10+02:00'), until: new Date('2027-06-02T08:00+02:00') },
    );
    expect(late.voyages).toEqual((await read({})).voyages);
  });
});

describe('a sailing listed as every pair of its stops', () => {
  test('is one voyage, marked as a guess, that sells only the listed pairs at their own times', async () => {
    const feed = pairTrips(
      'a 08:00 b 08:20',
      'a 08:00 c 09:00',
      'a 08:00 d 09:30',
      'b 08:25 c 08:55',
      'b 08:25 d 09:30',
    );
    const { voyages, findings } = await read(feed);
    expect(voyages.map(journeys)).toEqual([
      [
        'Alder 08:00 Birch 08:20',
        'Alder 08:00 Cedar 09:00',
        'Alder 08:00 Dogwood 09:30',
        'Birch 08:25 Cedar 08:55',
        'Birch 08:25 Dogwood 09:30',
      ],
    ]);
    expect(voyages[0]?.isGuess).toBe(true);
    expect(findings.warnings.map(({ code }) => code)).toEqual(['merged_trips']);
    expect(await onSale(feed, { ...JUNE_1, mergePairs: false })).toHaveLength(5);
  });

  test('whatever pairs are listed, exactly those are on sale, each once and in order', async () => {
    const clock = (step: number) => new Date((480 + step * 5) * 60_000).toISOString().slice(11, 16);
    const pair = fc
      .tuple(fc.shuffledSubarray([...'abcd'], { minLength: 2, maxLength: 2 }), fc.nat(6), fc.nat(5))
      .map(([[from, to], start, length]) => `${from} ${clock(start)} ${to} ${clock(start + length)}`);
    await fc.assert(
      fc.asyncProperty(fc.uniqueArray(pair, { minLength: 1, maxLength: 14 }), async (pairs) => {
        const { voyages } = await read(pairTrips(...pairs));
        const sold = voyages.flatMap(journeys).map((text) => text.replace(/([A-D])[a-z]+/g, '$1').toLowerCase());
        expect(sold.sort()).toEqual(pairs.toSorted());
        expect(voyages.flatMap(soldPairs).filter(({ from, to }) => from >= to)).toEqual([]);
      }),
      { seed: 24_053, numRuns: 150 },
    );
  });

  test('leaves alone a connection, a return, and a slow boat beside a fast one', async () => {
    const feed = pairTrips('a 08:00 b 08:20', 'a 08:00 b 08:50', 'b 08:20 c 09:00', 'c 09:00 b 09:40');
    expect(await onSale(feed)).toHaveLength(4);
  });

  test("never joins two agencies' boats", async () => {
    const feed = {
      ...pairTrips('a 08:00 b 08:20', 'a 08:00 c 09:00'),
      'agency.txt': `${SMALL_FEED['agency.txt']}\ny,Other Lines,https://example.com,Europe/Berlin`,
      'routes.txt': `${SMALL_FEED['routes.txt']}\ns,y,2,,4`,
      'trips.txt': 'route_id,service_id,trip_id\nr,daily,t0\ns,daily,t1',
    };
    expect(await onSale(feed)).toHaveLength(2);
  });
});

describe('a broken feed names the file, the line and the cause, and gives no voyages', () => {
  const edit = (file: keyof typeof SMALL_FEED, from: string | RegExp, to: string) => ({
    [file]: SMALL_FEED[file].replace(from, to),
  });

  test.each<[string, FeedText]>([
    ['stops.txt - missing_file', { 'stops.txt': undefined }],
    ['calendar.txt - missing_calendar', { 'calendar.txt': undefined }],
    ['agency.txt 2 bad_time_zone', edit('agency.txt', 'Europe/Berlin', 'Europe/Bonn')],
    ['agency.txt 2 empty_cell', edit('agency.txt', 'https://example.com', '')],
    ['routes.txt 1 missing_column', edit('routes.txt', 'route_type', 'kind')],
    ['routes.txt 1 not_commas', edit('routes.txt', /,/g, ';')],
    ['routes.txt 2 route_unnamed', edit('routes.txt', '1,River line', ',')],
    ['routes.txt - no_ferries', edit('routes.txt', ',4', ',3')],
    ['trips.txt 2 unknown_id', edit('trips.txt', 'daily', 'weekly')],
    ['trips.txt 3 repeated_id', edit('trips.txt', /$/, '\nr,daily,t')],
    ['trips.txt 3 bad_name', edit('trips.txt', /$/, '\nr,daily,u\0')],
    ['trips.txt 3 bad_name', edit('trips.txt', /$/, `\nr,daily,${'u'.repeat(3_000)}`)],
    ['stop_times.txt 3 bad_feed_time', edit('stop_times.txt', '08:20:00', '08:60:00')],
    ['stop_times.txt 3 unknown_id', edit('stop_times.txt', ',b,', ',z,')],
    ['stop_times.txt 3 unknown_id', edit('stop_times.txt', 't,08:20', 'u,08:20')],
    ['stop_times.txt 3 repeated_sequence', edit('stop_times.txt', 'b,2', 'b,1')],
    ['stop_times.txt 3 leaves_before_arriving', edit('stop_times.txt', '08:25:00', '08:15:00')],
    ['stop_times.txt 4 time_goes_back', edit('stop_times.txt', /09:00/g, '00:10')],
    ['stop_times.txt 4 time_needed', edit('stop_times.txt', /09:00:00/g, '')],
    ['stops.txt 3 bad_coordinate', edit('stops.txt', '50.1', '500.1')],
    ['stops.txt 3 extra_cells', edit('stops.txt', '50.1,8.0', '50,1,8,0')],
    ['stops.txt 3 broken_quotes', edit('stops.txt', 'Birch', '"Birch')],
    ['stops.txt 3 bad_name', { 'stops.txt': Buffer.from(SMALL_FEED['stops.txt'].replace('Birch', 'Björk'), 'latin1') }],
    ['calendar.txt 2 bad_feed_date', edit('calendar.txt', '20271231', '20270231')],
    [
      'frequencies.txt 2 zero_headway',
      { 'frequencies.txt': 'trip_id,start_time,end_time,headway_secs\nt,8:00:00,9:00:00,0' },
    ],
    ['- - nothing_in_window', edit('calendar.txt', '20271231', '20270131')],
  ])('%s', async (expected, feed) => {
    const { voyages, findings } = await read(feed);
    expect(findings.problems.map(({ file, row, code }) => `${file ?? '-'} ${row ?? '-'} ${code}`)).toEqual([expected]);
    expect(voyages).toEqual([]);
  });
});

describe('refused whole', () => {
  /** Rewrites the size that the directory declares for the last file. */
  function declaring(size: number): Buffer {
    const zip = feedZip();
    zip.writeUInt32LE(size, zip.lastIndexOf('PK\x01\x02') + 24);
    return zip;
  }
  const everySecond = 'trip_id,start_time,end_time,headway_secs\nt,0:00:00,99:00:00,1';

  test.each<[string, Buffer]>([
    ['unpacked_too_large', declaring(2_000_000_000)],
    ['zip_damaged', declaring(10)],
    ['zip_damaged', feedZip().subarray(0, 300)],
    ['not_a_timetable', zipOf({ 'letter.doc': 'Dear sirs' })],
    ['several_feeds', zipOf({ 'one/stops.txt': '', 'two/stops.txt': '' })],
    ['too_many_voyages', feedZip({ 'frequencies.txt': everySecond })],
  ])('%s', (code, bytes) => expect(read(bytes)).rejects.toMatchObject({ code }));
});
