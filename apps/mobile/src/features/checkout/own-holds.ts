import type { Booking } from '@river-ferry/contract/bookings';
import { bookingStatusAt, MAX_LIVE_HOLDS } from '@river-ferry/domain/booking';
import type { Instant } from '@river-ferry/domain/time';
import type { Sailing } from './draft.ts';

export function isHeldAt({ status, heldUntil }: Booking, now: Instant): boolean {
  return bookingStatusAt({ status, heldUntil: Date.parse(heldUntil) }, now) === 'held';
}

export function isBeingPaid({ payments }: Booking): boolean {
  return payments.some(({ status }) => status === 'pending');
}

export function holdOn(voyageId: string, holds: readonly Booking[]): Booking | undefined {
  return holds.find((hold) => hold.voyageId === voyageId);
}

/**
 * The own hold that a new one supersedes: the one on this voyage, or the oldest if there is no room for more. The seat
 * map says so first. A hold on another voyage is left alone while it is being paid for.
 */
export function holdToReplace(
  { voyageId }: Pick<Sailing, 'voyageId'>,
  newestFirst: readonly Booking[],
): Booking | undefined {
  const oldestIdle = newestFirst.filter((hold) => !isBeingPaid(hold)).at(-1);
  return holdOn(voyageId, newestFirst) ?? (newestFirst.length >= MAX_LIVE_HOLDS ? oldestIdle : undefined);
}
