import { type Instant, MINUTE, SECOND } from './time.ts';

export const CAPTAIN_STATUSES = ['pending', 'verified', 'blocked'] as const;
export type CaptainStatus = (typeof CAPTAIN_STATUSES)[number];

export const RIDE_KINDS = ['taxi', 'shared'] as const;
export type RideKind = (typeof RIDE_KINDS)[number];

export const MAX_BOAT_CAPACITY = 50;

export const POSITION_INTERVAL = 5 * SECOND;
/** A passenger is shown the age of a position older than this. */
export const POSITION_AGE_SHOWN_AFTER = 30 * SECOND;
/** A captain whose position is this old sees no orders. */
const POSITION_LIFETIME = 2 * MINUTE;

export function isPositionFresh(at: Instant, now: Instant): boolean {
  return now - at < POSITION_LIFETIME;
}
