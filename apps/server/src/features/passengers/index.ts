import {
  findBookings,
  getOfficeBooking,
  MAX_RESENDS_PER_HOUR,
  type OfficeBooking,
  passengerRefusals,
  refundOutsideRule,
  resendTickets,
} from '@river-ferry/contract/office/passengers';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { hasReached } from '@river-ferry/domain/disruptions';
import { sumOf } from '@river-ferry/domain/money';
import { roundRefund } from '@river-ferry/domain/payments';
import { HOUR } from '@river-ferry/domain/time';
import { expectedArrival, stopAt } from '@river-ferry/domain/trip';
import type { Call, Feature } from '../../infra/feature.ts';
import { handleCommand, handleRead } from '../../infra/handlers.ts';
import { enqueue } from '../../infra/jobs/queue.ts';
import { pageFrom } from '../../infra/paging.ts';
import { requireQuota } from '../../infra/quota.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { audit } from '../audit/index.ts';
import {
  type BookingRecord,
  bookingDisruptedJob,
  bookingPaidJob,
  lockBooking,
  readBooking,
  refundTickets,
  requireNobodyLeftAlone,
} from '../bookings/index.ts';
import { officeViews, search } from './find.ts';

type BookingCall = Call<typeof getOfficeBooking>;

async function readOwn(scope: Scope, { caller, params }: BookingCall): Promise<BookingRecord> {
  const record = await readBooking(scope, params.id);
  if (record.trip.carrierId !== caller.staff.carrierId) throw commonRefusals.not_found({ what: 'booking' });
  return record;
}

async function lockOwn(tx: Tx, call: BookingCall): Promise<BookingRecord> {
  return lockBooking(tx, (await readOwn(tx, call)).booking);
}

async function viewOwn(scope: Scope, call: BookingCall): Promise<OfficeBooking> {
  const [view] = await officeViews(scope, [await readOwn(scope, call)]);
  if (!view) throw new Error('A booking gave no view');
  return view;
}

async function refund(tx: Tx, call: Call<typeof refundOutsideRule>): Promise<{ refunded: number }> {
  const record = await lockOwn(tx, call);
  const { stops } = record.trip;
  const { toStop } = record.booking;
  const hasLanded = hasReached(stops, toStop) || tx.now >= expectedArrival(stopAt(stops, toStop));
  const refunds = call.body.tickets.map(({ id, amount }) => {
    const ticket = record.tickets.find((each) => each.id === id && each.status !== 'reserved');
    if (!ticket) throw commonRefusals.not_found({ what: 'ticket' });
    if (ticket.lapOf !== null) throw passengerRefusals.lap_child_goes_with_adult();
    if (ticket.status === 'used' && !hasLanded) throw passengerRefusals.traveller_is_aboard();
    const refundable = ticket.fare - ticket.refunded;
    if (amount > refundable) throw passengerRefusals.beyond_fare({ ticketId: id, refundable });
    const nearest = record.booking.tender === 'online' ? roundRefund(amount, refundable) : amount;
    if (amount !== nearest) throw passengerRefusals.refund_under_minimum({ ticketId: id, nearest });
    return { ticket, amount };
  });
  await requireNobodyLeftAlone(tx, record, { leaving: call.body.tickets });
  refundTickets(tx, record, refunds, 'by_carrier');
  if (refunds.some(({ ticket }) => ticket.status === 'valid'))
    enqueue(tx, bookingDisruptedJob, { bookingId: record.booking.id, cause: 'ticket_voided', shiftMin: 0 });
  const amount = sumOf(refunds, (each) => each.amount);
  audit(tx, call.caller, 'booking.refund', record.booking.id, {
    amount,
    count: refunds.length,
    ticketCodes: refunds.map(({ ticket }) => ticket.code),
    reason: call.body.reason,
  });
  return { refunded: amount };
}

export const passengersFeature: Feature = {
  endpoints: [
    handleRead(findBookings, async (scope, { caller, body, query: { cursor, limit } }) => {
      const records = await search(scope, caller.staff.carrierId, body.text, cursor, limit + 1);
      return pageFrom(await officeViews(scope, records), limit);
    }),
    handleRead(getOfficeBooking, viewOwn),
    handleCommand(resendTickets, async (tx, call) => {
      const { id, buyer, tickets } = await viewOwn(tx, call);
      if (tickets.every(({ status }) => status === 'refunded')) throw passengerRefusals.nothing_to_send();
      if (!buyer?.email) throw passengerRefusals.nowhere_to_send();
      await requireQuota(tx, `resends of ${id}`, MAX_RESENDS_PER_HOUR, HOUR);
      enqueue(tx, bookingPaidJob, { bookingId: id });
      audit(tx, call.caller, 'booking.resend', id);
      return {};
    }),
    handleCommand(refundOutsideRule, refund, { lock: lockOwn, version: viewOwn }),
  ],
};
