import type { TripStop } from '@river-ferry/contract/trips';
import { type JourneyStage, journeyStage } from '@river-ferry/domain/marks';
import { expectedAt, pointsOf, type RidePoint, rideChatEnd } from '@river-ferry/domain/shared-ride';
import type { Instant } from '@river-ferry/domain/time';
import { isoIn } from '../../infra/zones.ts';
import { legView } from '../trips/index.ts';
import type { Trip } from '../trips/tables.ts';
import { type BookingRecord, legOf } from './record.ts';
import type { BookingRow } from './tables.ts';

/** Where a booking's travellers get on and off. Sales and returns of a shared ride close at its start, for all. */
export function journeyView(trip: Trip, booking: BookingRow): { from: TripStop; to: TripStop } {
  const ends = legView(trip, legOf(booking));
  if (trip.kind === 'voyage') return ends;
  function shown(end: TripStop, point: RidePoint): TripStop {
    if (point.position === 0) return end;
    const { position: _, at: __, ...landing } = point;
    const time = isoIn(point.timeZone, expectedAt(trip.stops, point));
    return { ...end, ...landing, arriveAt: time, departAt: time, departedAt: null, isEstimate: true };
  }
  const { from, to } = pointsOf(trip.stops, booking.points);
  return { from: shown(ends.from, from), to: shown(ends.to, to) };
}

/** Nobody marks a shared ride's points on the way, so there it is a check-in that shows the boat has come. */
export function stageOf({ trip, booking, tickets }: Pick<BookingRecord, 'trip' | 'booking' | 'tickets'>): JourneyStage {
  const stage = journeyStage(trip, legOf(booking));
  const isWaitingOnTheWay = (booking.points?.from.position ?? 0) > 0 && tickets.every(({ usedAt }) => usedAt === null);
  return stage === 'departed' && isWaitingOnTheWay ? 'approaching' : stage;
}

/** Null where nobody can write: on a voyage, and with no ticket that stands. */
export function chatEndOf(
  trip: Pick<Trip, 'kind' | 'arriveAt'>,
  { status }: Pick<BookingRow, 'status'>,
): Instant | null {
  const hasTicket = status === 'paid' || status === 'partly_refunded';
  return trip.kind === 'shared' && hasTicket ? rideChatEnd(trip.arriveAt) : null;
}
