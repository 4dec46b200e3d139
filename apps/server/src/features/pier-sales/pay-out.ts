import { bookingRefusals } from '@river-ferry/contract/bookings';
import type { AuditAction } from '@river-ferry/contract/office/audit';
import { type returnAtWindow, type Sale, windowRefusals } from '@river-ferry/contract/office/window';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { sumOf } from '@river-ferry/domain/money';
import { and, eq, inArray } from 'drizzle-orm';
import type { Call } from '../../infra/feature.ts';
import type { Tx } from '../../infra/scope.ts';
import { audit } from '../audit/index.ts';
import { setBoarded } from '../boarding/index.ts';
import {
  type BookingRecord,
  lockBooking,
  lockTicket,
  readBooking,
  refundTickets,
  returnUnderRule,
} from '../bookings/index.ts';
import { refunds } from '../payments/tables.ts';
import { atWindow, type Cashier, owedFor, readSaleView } from './sale-view.ts';
import { enterInShift } from './shifts.ts';

type PayOutCall = Call<typeof returnAtWindow>;

async function lockSale(tx: Tx, { caller, params }: PayOutCall): Promise<BookingRecord> {
  const { booking, trip } = await readBooking(tx, params.id);
  if (trip.carrierId !== caller.staff.carrierId) throw commonRefusals.not_found({ what: 'booking' });
  return lockBooking(tx, booking);
}

/** Hands over refunds that wait at the window, in the tender that they were paid in. */
async function payOut(
  tx: Tx,
  caller: Cashier,
  record: BookingRecord,
  refundIds: string[],
  action: AuditAction,
): Promise<Sale> {
  const paid = await tx.db
    .update(refunds)
    .set({ status: 'succeeded' })
    .where(and(inArray(refunds.id, refundIds), eq(refunds.status, 'owed')))
    .returning();
  for (const { id, amount } of paid)
    await enterInShift(tx, atWindow(caller), record, { amount: -amount, refundId: id });
  const ticketCodes = record.tickets
    .filter(({ id }) => paid.some(({ ticketId }) => ticketId === id))
    .map(({ code }) => code);
  audit(tx, caller, action, record.booking.id, { refund: sumOf(paid, ({ amount }) => amount), ticketCodes });
  return readSaleView(tx, caller, await readBooking(tx, record.booking.id));
}

export async function returnTicket(tx: Tx, { caller, params, body }: PayOutCall): Promise<Sale> {
  const record = await lockTicket(tx, params.id, ({ trip }) => trip.carrierId === caller.staff.carrierId);
  if (record.booking.tender === 'online') throw windowRefusals.sold_online();
  const { refundIds } = await returnUnderRule(tx, record, body);
  return payOut(tx, caller, record, refundIds, 'sale.return');
}

export async function payWhatIsOwed(tx: Tx, call: PayOutCall): Promise<Sale> {
  const record = await lockSale(tx, call);
  const refund = owedFor(record);
  if (refund === 0) throw windowRefusals.nothing_owed();
  if (refund !== call.body.refund) throw bookingRefusals.refund_changed({ refund, refundPct: 100 });
  const refundIds = record.refunds.map(({ id }) => id);
  return payOut(tx, call.caller, record, refundIds, 'sale.payOut');
}

export async function voidWholeSale(tx: Tx, call: PayOutCall): Promise<Sale> {
  const record = await lockSale(tx, call);
  const { voidRefund: refund } = await readSaleView(tx, call.caller, record);
  if (refund === null) throw windowRefusals.cannot_void();
  if (refund !== call.body.refund) throw bookingRefusals.refund_changed({ refund, refundPct: 100 });

  const live = record.tickets.filter(({ status }) => status !== 'refunded');
  await setBoarded(tx, record.booking, live, null);
  const whole = live.map((ticket) => ({ ticket, amount: ticket.fare - ticket.refunded }));
  return payOut(tx, call.caller, record, refundTickets(tx, record, whole, 'by_carrier'), 'sale.void');
}
