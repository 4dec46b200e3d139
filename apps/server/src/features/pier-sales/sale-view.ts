import type { Sale, sellAtWindow } from '@river-ferry/contract/office/window';
import { type Kopecks, sumOf } from '@river-ferry/domain/money';
import { VOID_WITHIN } from '@river-ferry/domain/pier-sales';
import { and, inArray, isNotNull, isNull } from 'drizzle-orm';
import type { Call } from '../../infra/feature.ts';
import type { Scope } from '../../infra/scope.ts';
import { type BookingRecord, bookingView, quoteFor } from '../bookings/index.ts';
import { ledger } from '../payments/tables.ts';
import type { Seller } from './shifts.ts';

export type Cashier = Call<typeof sellAtWindow>['caller'];

export function atWindow({ userId, staff }: Cashier): Seller {
  return { userId, carrierId: staff.carrierId, kind: 'window' };
}

export function owedFor({ refunds }: BookingRecord): Kopecks {
  return sumOf(refunds, ({ status, amount }) => (status === 'owed' ? amount : 0));
}

function voidRefundFor(
  { now }: Scope,
  caller: Cashier,
  { booking, tickets }: BookingRecord,
  soldBy?: string | null,
): Kopecks | null {
  const live = tickets.filter(({ status }) => status !== 'refunded');
  const isOwnSlip =
    soldBy === caller.userId && now < booking.createdAt + VOID_WITHIN && live.every(({ status }) => status === 'valid');
  const mayVoid = booking.tender !== 'online' && live.length > 0 && (isOwnSlip || caller.staff.role === 'operator');
  return mayVoid ? sumOf(live, ({ fare, refunded }) => fare - refunded) : null;
}

export function saleView(scope: Scope, caller: Cashier, record: BookingRecord, soldBy?: string | null): Sale {
  const view = bookingView(scope, record);
  return {
    ...view,
    // A link to pay is the payer's own.
    payments: view.payments.map((payment) => ({ ...payment, payUrl: null })),
    tender: record.booking.tender,
    quotes: Object.fromEntries(record.tickets.map((ticket) => [ticket.id, quoteFor({ ...record, ticket }, scope.now)])),
    owed: owedFor(record),
    voidRefund: voidRefundFor(scope, caller, record, soldBy),
  };
}

export async function readSellers(
  { db }: Scope,
  records: readonly BookingRecord[],
): Promise<Map<string, string | null>> {
  const ids = records.map(({ booking }) => booking.id);
  const rows = await db
    .select({ id: ledger.subjectId, takenBy: ledger.takenBy })
    .from(ledger)
    .where(and(inArray(ledger.subjectId, ids), isNotNull(ledger.takenBy), isNull(ledger.refundId)));
  return new Map(rows.map(({ id, takenBy }) => [id, takenBy]));
}

export async function readSaleView(scope: Scope, caller: Cashier, record: BookingRecord): Promise<Sale> {
  return saleView(scope, caller, record, (await readSellers(scope, [record])).get(record.booking.id));
}
