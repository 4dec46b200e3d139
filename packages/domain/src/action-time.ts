import type { Instant } from './time.ts';

/**
 * When a queued action happened: the time on its phone, kept between the earlier events of its subject and its own
 * arrival at the server. Screens, earnings and disputes use this. Deadlines and fees go by `arrivedAt`, so that nobody
 * gains by a false clock.
 */
export function happenedAt(actedAt: Instant, arrivedAt: Instant, earlier: readonly (Instant | null)[]): Instant {
  return Math.min(Math.max(actedAt, ...earlier.filter((instant) => instant !== null)), arrivedAt);
}
