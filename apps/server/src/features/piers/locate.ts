import { nearestOf, PIER_SNAP_KM, type Point } from '@river-ferry/domain/geo';
import type { Scope } from '../../infra/scope.ts';
import { type PierRow, piers } from './tables.ts';

/** For a service that has no piers yet. */
export const FALLBACK_ZONE = 'Europe/Moscow';

export interface Surroundings {
  /** The zone of the nearest pier, however far it is. */
  zoneAt(point: Point): string;
  /** The pier that is near enough to give the point its name. */
  pierAt(point: Point): PierRow | null;
}

export async function readSurroundings(scope: Scope): Promise<Surroundings> {
  const all = await scope.db.select().from(piers);
  return {
    zoneAt: (point) => nearestOf(all, point)?.timeZone ?? FALLBACK_ZONE,
    pierAt: (point) => nearestOf(all, point, PIER_SNAP_KM),
  };
}
