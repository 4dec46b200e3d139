import type { BoatPosition, PositionReport } from '@river-ferry/contract/captains';
import { topic } from '@river-ferry/contract/topics';
import { isPositionFresh } from '@river-ferry/domain/captain';
import { type Instant, isoUtc } from '@river-ferry/domain/time';
import { sql } from 'drizzle-orm';
import { prepared, type Slots } from '../../infra/database/prepared.ts';
import type { App } from '../../infra/feature.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { tellFeed } from './store.ts';
import { boatPositions, type PositionRow } from './tables.ts';

type Publisher = Pick<Tx, 'publish'>;

// In id order, so that two instances' batches can't deadlock. The last subquery still sees the row as it was.
const upsertPositions = prepared((db, slot: Slots<{ rows: string }>) =>
  db
    .insert(boatPositions)
    .select(sql`
      select "captainId", lat, lon, heading, to_timestamp(at / 1000)
      from json_to_recordset(${slot.rows}::text::json)
        as reported("captainId" uuid, lat float8, lon float8, heading float8, at float8)
      join captains on captains.id = "captainId" and (online or ride_id is not null)
      order by 1`)
    .onConflictDoUpdate({
      target: boatPositions.captainId,
      set: { lat: sql`excluded.lat`, lon: sql`excluded.lon`, heading: sql`excluded.heading`, at: sql`excluded.at` },
      setWhere: sql`excluded.at >= boat_positions.at`,
    })
    .returning({
      captainId: boatPositions.captainId,
      previousAt: sql<Instant | null>`(
        select extract(epoch from earlier.at)::float8 * 1000 from boat_positions earlier
        where earlier.captain_id = boat_positions.captain_id)`,
    }),
);

export function positionView({ lat, lon, heading, at }: PositionRow): BoatPosition {
  return { lat, lon, heading, at: isoUtc(at) };
}

/** Needs no check: the topic's guard admits only the passenger of this captain's active ride. */
function announce(publisher: Publisher, captainId: string, report: PositionReport, at: Instant): PositionRow {
  const row = { captainId, lat: report.lat, lon: report.lon, heading: report.heading ?? null, at };
  publisher.publish(topic('boat_position', captainId), { kind: 'data', what: 'position', data: positionView(row) });
  return row;
}

async function save(scope: Scope, publisher: Publisher, rows: readonly PositionRow[]): Promise<void> {
  for (const { captainId, previousAt } of await upsertPositions(scope, { rows: JSON.stringify(rows) })) {
    if (previousAt === null || !isPositionFresh(previousAt, scope.now)) tellFeed(publisher, captainId);
  }
}

export function savePosition(tx: Tx, captainId: string, report: PositionReport): Promise<void> {
  return save(tx, tx, [announce(tx, captainId, report, tx.now)]);
}

const unsaved = new WeakMap<App, Map<string, PositionRow>>();

/** For the socket: the passenger hears at once, and the database with the next batch. A crash loses one report. */
export function relayPosition(app: App, captainId: string, report: PositionReport): void {
  const batch = unsaved.get(app) ?? new Map();
  unsaved.set(app, batch.set(captainId, announce(app.hub, captainId, report, app.clock.now())));
}

export async function saveRelayedPositions(app: App): Promise<void> {
  const batch = unsaved.get(app);
  unsaved.delete(app);
  if (batch) await app.read((scope) => save(scope, app.hub, [...batch.values()]));
}
