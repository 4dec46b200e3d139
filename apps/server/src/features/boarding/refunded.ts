import { mayStartAt } from '@river-ferry/domain/shared-ride';
import type { Instant } from '@river-ferry/domain/time';
import { and, eq } from 'drizzle-orm';
import type { Tx } from '../../infra/scope.ts';
import { noteSailedAfterCancel } from '../attention/index.ts';
import { refunds } from '../payments/tables.ts';
import { orders } from '../taxi/tables.ts';
import type { Trip } from '../trips/tables.ts';
import type { FoundTicket } from './check-in.ts';

/**
 * A check-in on a ticket that was refunded with its shared ride says that the ride took place, which staff decide once
 * for all its passengers. Gives false where the ticket needs an item of its own.
 */
export async function joinsRideReport(
  tx: Tx,
  { id, captainId, status, departAt }: Trip,
  { booking, ticket }: FoundTicket,
  checkedInAt: Instant,
): Promise<boolean> {
  if (captainId === null || !mayStartAt(departAt, tx.now)) return false;
  const isItsRefund = and(eq(refunds.subjectId, booking.id), eq(refunds.ticketId, ticket.id));
  if ((await tx.db.$count(refunds, and(isItsRefund, eq(refunds.reason, 'trip_cancelled')))) === 0) return false;
  if (status === 'cancelled') {
    await noteSailedAfterCancel(tx, id, { captainId, checkedInAt });
    return true;
  }
  const isItsBill = and(eq(orders.passengerId, String(booking.userId)), eq(orders.sharedRideId, id));
  return (await tx.db.$count(orders, isItsBill)) > 0;
}
