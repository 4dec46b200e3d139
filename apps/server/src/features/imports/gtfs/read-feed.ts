import { DAY } from '@river-ferry/domain/time';
import { forEachPaced } from '../../../infra/pace.ts';
import { isoDay } from '../days.ts';
import { Findings, UnreadableFile } from '../findings.ts';
import { LIMITS } from '../limits.ts';
import { itemAt, startOf, type Timetable, type TimetableVoyage } from '../timetable.ts';
import type { PackedFile } from '../zip.ts';
import { findFeed } from './files.ts';
import { type Pattern, patternOf } from './pattern.ts';
import { readPiers } from './piers.ts';
import { serviceDayStart, unroll } from './runs.ts';
import { readServices, type Service, spanOf } from './services.ts';
import type { Feed } from './table.ts';
import { readFrequencies, readRoutes, readStopTimes, readTrips } from './trips.ts';
import { voyagesOf } from './voyages.ts';

export interface FeedOptions {
  /** Voyages that nobody can board from this instant on are left out. */
  from: Date;
  /** And so are those that start at this instant or later. */
  until?: Date;
  /** The same bounds as whole days (`YYYY-MM-DD`) in the agency's zone. */
  firstDay?: string;
  lastDay?: string;
  /** False takes every listed trip for a boat of its own. */
  mergePairs?: boolean;
}

const REQUIRED = ['agency.txt', 'routes.txt', 'trips.txt', 'stop_times.txt', 'stops.txt'] as const;

async function readSchedule(feed: Feed): Promise<{ patterns: Pattern[]; services: Map<string, Service> } | undefined> {
  const { files, findings } = feed;
  for (const file of REQUIRED) if (!files.has(file)) findings.problem({ file }, 'missing_file', { value: file });
  if (!files.has('calendar.txt') && !files.has('calendar_dates.txt')) {
    findings.problem({ file: 'calendar.txt' }, 'missing_calendar', {});
  }
  const routes = findings.problemCount === 0 && (await readRoutes(feed));
  const trips = routes && (await readTrips(feed, routes));
  if (!trips || !(await readStopTimes(feed, trips))) return undefined;
  await readFrequencies(feed, trips);
  const ferries = [...trips.values()].filter((trip) => trip !== null);
  const services = await readServices(feed, ferries);
  const piers = await readPiers(feed, ferries);
  const patterns: Pattern[] = [];
  await forEachPaced(ferries, (trip) => {
    const pattern = patternOf(trip, piers, findings);
    if (pattern) patterns.push(pattern);
    trip.stopTimes = [];
  });
  if (findings.problemCount > 0) return undefined;
  if (patterns.length === 0) return findings.problem({ file: 'trips.txt' }, 'no_ferry_trips', {});
  return { patterns, services };
}

function windowOf(options: FeedOptions, timeZone: string): { from: number; until: number; mayShorten: boolean } {
  const midnight = (day: string, later: number): number => serviceDayStart(Date.parse(day) / DAY + later, timeZone);
  const from = Math.max(options.from.getTime(), options.firstDay ? midnight(options.firstDay, 0) : 0);
  const until = options.lastDay ? midnight(options.lastDay, 1) : options.until?.getTime();
  const farthest = from + LIMITS.feedDays * DAY;
  if (until !== undefined && until > farthest) throw new UnreadableFile('too_many_days', { limit: LIMITS.feedDays });
  const aYearOn = serviceDayStart(Math.floor(from / DAY) + 367, timeZone);
  return { from, until: until ?? aYearOn, mayShorten: until === undefined };
}

function noteGuesses(voyages: TimetableVoyage[], patterns: Pattern[], findings: Findings): void {
  const merged = voyages.filter((voyage) => voyage.isGuess).length;
  const approximate = voyages.filter((voyage) => voyage.isApproximate).length;
  const onRequest = patterns.filter(({ trip }) => trip.isOnRequest).length;
  if (merged > 0) findings.warn({}, 'merged_trips', { count: merged });
  if (approximate > 0) findings.warn({}, 'approximate_times', { count: approximate });
  if (onRequest > 0) findings.warn({ file: 'stop_times.txt' }, 'stops_on_request', { count: onRequest });
}

/** Reads a GTFS feed's ferries. A feed with any problem gives no voyages. */
export async function readFeed(files: PackedFile[], options: FeedOptions): Promise<Timetable> {
  const findings = new Findings();
  const schedule = await readSchedule({ files: findFeed(files), findings });
  if (!schedule) return { kind: 'gtfs', voyages: [], period: { from: 0, until: 0 }, findings };

  const { patterns, services } = schedule;
  const { timeZone } = itemAt(patterns, 0).trip.route.agency;
  const window = windowOf(options, timeZone);
  const { runs, until } = await unroll(patterns, services, window);
  const voyages = (await voyagesOf(runs, options.mergePairs ?? true)).filter(
    (voyage) => startOf(voyage) < until && voyage.calls.some((call) => call.mayBoard && call.departAt >= window.from),
  );

  noteGuesses(voyages, patterns, findings);
  const span = spanOf(services.values());
  if (!span) findings.problem({ file: 'calendar_dates.txt' }, 'no_ferry_trips', {});
  else if (voyages.length === 0) {
    findings.problem({}, 'nothing_in_window', { first: isoDay(span.first), last: isoDay(span.last) });
  } else if (window.mayShorten && serviceDayStart(span.last, timeZone) >= until) {
    const lastRead = Math.round((until - serviceDayStart(span.last, timeZone)) / DAY) + span.last - 1;
    findings.warn({}, 'feed_goes_on', { until: isoDay(lastRead), last: isoDay(span.last) });
  }
  // A feed says nothing of the days outside its calendar, which another edition may cover.
  const from = Math.max(window.from, span ? serviceDayStart(span.first, timeZone) : 0);
  const period = { from, until: Math.min(until, span ? serviceDayStart(span.last + 1, timeZone) : 0) };
  return { kind: 'gtfs', voyages, period, findings };
}
