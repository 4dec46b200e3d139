import type { Booking } from '@river-ferry/contract/bookings';
import type { Instant } from '@river-ferry/domain/time';

export type Progress = 'boarding' | 'approaching' | 'underWay' | 'left' | 'arrived' | 'ended' | 'notStarted';

/** What a ticket says of its journey. It goes by the crew's marks, so it never claims a departure from the clock. */
export function progressOf({ kind, trip, tickets }: Booking, now: Instant): Progress | null {
  const { stage, status, from, to } = trip;
  if (tickets.every((ticket) => ticket.status === 'refunded')) return null;
  if (stage === 'arrived') return kind === 'shared' ? 'ended' : 'arrived';
  if (status === 'cancelled' || from.dropped || to.dropped) return null;
  if (stage === 'departed') return tickets.some(({ usedAt }) => usedAt !== null) ? 'underWay' : 'left';
  if (stage !== 'waiting') return stage;
  const isOverdue = kind === 'shared' && now >= Date.parse(from.leavesAt);
  return isOverdue && tickets.every(({ usedAt }) => usedAt === null) ? 'notStarted' : null;
}
