import { HOLD_TIME, MAX_TRAVELLERS } from './booking.ts';
import { sumOf } from './money.ts';
import { DAY, HOUR, type Instant, MINUTE } from './time.ts';

/** For one account on one trip. A lap child takes no place. */
export const MAX_UNPAID_PLACES = MAX_TRAVELLERS;
/** For how long a hold that its owner let go counts against them. */
export const ABANDONED_HOLDS_COUNT_FOR = DAY;

const FREE_HOLDING_TIME = 4 * HOLD_TIME;
/** A hold counts for at least this long, or replacing it could go on without end. */
const LEAST_HOLDING_TIME = 3 * MINUTE;
const FIRST_WAIT = 30 * MINUTE;
const LONGEST_WAIT = 4 * HOUR;

/** One that its owner released, replaced or let lapse. */
export interface AbandonedHold {
  createdAt: Instant;
  endedAt: Instant;
  /** A payment for it failed, so its owner was probably trying. */
  wasDeclined: boolean;
}

/**
 * When an account may hold places on a trip again, given the holds that it has abandoned there, or null if it may at
 * once. What counts is the time for which places were off sale, so a quick change of mind costs little.
 */
export function nextHoldAt(abandoned: readonly AbandonedHold[], now: Instant): Instant | null {
  const recent = abandoned.filter(({ endedAt }) => endedAt > now - ABANDONED_HOLDS_COUNT_FOR);
  const held = sumOf(
    recent,
    ({ createdAt, endedAt, wasDeclined }) => Math.max(LEAST_HOLDING_TIME, endedAt - createdAt) / (wasDeclined ? 2 : 1),
  );
  if (held <= FREE_HOLDING_TIME) return null;
  const wait = Math.min(LONGEST_WAIT, FIRST_WAIT * 2 ** (Math.ceil((held - FREE_HOLDING_TIME) / HOLD_TIME) - 1));
  const until = Math.max(...recent.map(({ endedAt }) => endedAt)) + wait;
  return until > now ? until : null;
}
