import { type findSales, MAX_SALES_FOUND } from '@river-ferry/contract/office/window';
import type { ReplyOf } from '@river-ferry/contract/route';
import { readScan } from '@river-ferry/domain/boarding';
import { DAY } from '@river-ferry/domain/time';
import { and, eq, gt, inArray, ne, or, type SQL } from 'drizzle-orm';
import { hasWords } from '../../infra/database/names.ts';
import type { Call } from '../../infra/feature.ts';
import type { Scope } from '../../infra/scope.ts';
import { readBookings } from '../bookings/index.ts';
import { bookings, tickets } from '../bookings/tables.ts';
import { refunds } from '../payments/tables.ts';
import { trips } from '../trips/tables.ts';
import { readSellers, saleView } from './sale-view.ts';

/** A code finds a ticket of any age, and so does a name while money is owed. */
const NAMES_REACH_BACK = 30 * DAY;

function matching({ db, now }: Scope, text: string, isOwed: SQL): SQL | undefined {
  const isRecent = or(gt(trips.arriveAt, now - NAMES_REACH_BACK), isOwed);
  if (text === '') return and(ne(bookings.tender, 'online'), isRecent);
  const code = readScan(text)?.code;
  const ofTickets = (where: SQL | undefined): SQL =>
    inArray(bookings.id, db.select({ id: tickets.bookingId }).from(tickets).where(where));
  const isNamed = hasWords(tickets.fullName, text);
  // Sixteen letters can be a name as well as a code.
  return code ? ofTickets(or(eq(tickets.code, code), isNamed)) : and(isRecent, ofTickets(isNamed));
}

export async function lookUp(
  scope: Scope,
  { caller, body }: Call<typeof findSales>,
): Promise<ReplyOf<typeof findSales>> {
  const isOwed = inArray(
    bookings.id,
    scope.db.select({ id: refunds.subjectId }).from(refunds).where(eq(refunds.status, 'owed')),
  );
  const where = and(
    eq(trips.carrierId, caller.staff.carrierId),
    inArray(bookings.status, ['paid', 'partly_refunded', 'refunded']),
    body.onlyOwed ? isOwed : undefined,
    matching(scope, body.text, isOwed),
  );
  const records = await readBookings(scope, where, MAX_SALES_FOUND + 1);
  const sellers = await readSellers(scope, records);
  return {
    items: records
      .slice(0, MAX_SALES_FOUND)
      .map((record) => saleView(scope, caller, record, sellers.get(record.booking.id))),
    hasMore: records.length > MAX_SALES_FOUND,
  };
}
