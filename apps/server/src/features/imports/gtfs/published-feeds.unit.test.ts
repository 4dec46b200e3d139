import { readFileSync } from 'node:fs';
import { DAY } from '@river-ferry/domain/time';
import { legsOverlap } from '@river-ferry/domain/trip';
import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import { beforeEach, expect, test } from 'vitest';
import { addTo } from '../../../infra/groups.ts';
import { soldPairs } from '../legs.ts';
import { readFeedAt } from '../read-timetable.ts';
import { publishedFeeds } from '../testing/feeds.ts';
import { itemAt } from '../timetable.ts';
import { serviceDayStart } from './runs.ts';

beforeEach(({ skip }) => skip(publishedFeeds.areAbsent, publishedFeeds.absenceNote));

test('the shuttle buses of the New York feed are left out', async () => {
  const { voyages, findings } = await readFeedAt(publishedFeeds.paths['nyc-ferry'], { from: new Date('2025-07-15') });
  expect(findings.problems).toEqual([]);
  expect(findings.warnings.map(({ code }) => code)).toEqual(expect.arrayContaining(['other_routes', 'feed_goes_on']));
  expect(new Set(voyages.map((voyage) => voyage.vesselName))).not.toContain('Rockaway East');
  expect(Math.max(...voyages.map((voyage) => voyage.calls.length))).toBe(8);
});

test('every Washington trip is on sale once, at its own times, and no vessel sells a seat twice', async () => {
  const path = publishedFeeds.paths.wsf;
  const { voyages, findings } = await readFeedAt(path, { from: new Date('2024-08-01') });
  expect(findings.problems).toEqual([]);
  const sold = new Map<string, { voyage: number; from: number; to: number }[]>();
  for (const [voyage, { calls, pairs }] of voyages.entries()) {
    for (const { from, to, arriveAt } of soldPairs({ calls, pairs })) {
      const [start, end] = [itemAt(calls, from), itemAt(calls, to)];
      expect(from).toBeLessThan(to);
      addTo(sold, [start.pier.name, start.departAt, end.pier.name, arriveAt].join(), { voyage, from, to });
    }
  }

  // This feed ends each block_id with the vessel's number, which the importer knows nothing of.
  const files = unzipSync(readFileSync(path));
  const table = (name: string) =>
    parse<Record<string, string>>(Buffer.from(files[name] ?? []), { columns: true, trim: true });
  const names = new Map(table('stops.txt').map((stop) => [stop.stop_id, stop.stop_name]));
  const stopTimes = new Map<string | undefined, Record<string, string>[]>();
  for (const row of table('stop_times.txt')) addTo(stopTimes, row.trip_id, row);
  const listed = new Set<string>();
  const byVesselDay = new Map<
    string,
    { key: string; from?: string; to?: string; departAt: number; arriveAt: number }[]
  >();
  for (const { trip_id, service_id = '', block_id = '' } of table('trips.txt')) {
    const day = Date.parse(service_id.replace(/(....)(..)(..)/, '$1-$2-$3')) / DAY;
    const [departAt = 0, arriveAt = 0] = (stopTimes.get(trip_id) ?? []).map(({ arrival_time = '' }) => {
      const seconds = arrival_time.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);
      return serviceDayStart(day, 'America/Los_Angeles') + seconds * 1000;
    });
    const [from, to] = (stopTimes.get(trip_id) ?? []).map((row) => names.get(row.stop_id));
    const key = [from, departAt, to, arriveAt].join();
    listed.add(key);
    addTo(byVesselDay, `${service_id} ${block_id.split('_')[1]}`, { key, from, to, departAt, arriveAt });
  }
  expect([...sold].filter(([key, offers]) => !listed.has(key) || offers.length > 1)).toEqual([]);
  expect(sold.size).toBe(listed.size);

  const soldTwice = [...byVesselDay.values()].flatMap((trips) =>
    trips.flatMap((one, index) =>
      trips.slice(index + 1).flatMap((other) => {
        if (one.arriveAt <= other.departAt || other.arriveAt <= one.departAt) return [];
        // Some arrivals are listed a few minutes after the vessel leaves that pier again, by when they have landed.
        if (one.to === other.from || other.to === one.from) return [];
        const [a, b] = [itemAt(sold.get(one.key) ?? [], 0), itemAt(sold.get(other.key) ?? [], 0)];
        return a.voyage === b.voyage && legsOverlap(a, b) ? [] : [`${one.key} with ${other.key}`];
      }),
    ),
  );
  expect(soldTwice).toEqual([]);
}, 60_000);
