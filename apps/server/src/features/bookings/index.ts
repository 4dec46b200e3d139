import {
  type Booking,
  getBooking,
  getReturnQuote,
  holdPlaces,
  listBookings,
  payBooking,
  readHoldEnd,
  releaseHold,
  returnTicket,
} from '@river-ferry/contract/bookings';
import { holdExchange } from '@river-ferry/contract/exchanges';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { DAY, SECOND } from '@river-ferry/domain/time';
import { and, eq, exists, gt, inArray, lt, ne, not, or } from 'drizzle-orm';
import type { App, Call, Caller, Feature } from '../../infra/feature.ts';
import { handle, handleCommand, handleRead, handleWrite } from '../../infra/handlers.ts';
import { requireAccess } from '../../infra/http/access.ts';
import { pageFrom } from '../../infra/paging.ts';
import type { Scope } from '../../infra/scope.ts';
import { handlePayment } from '../payments/index.ts';
import { payments } from '../payments/tables.ts';
import { holdInExchange } from './exchange.ts';
import { hold, release } from './hold.ts';
import { lockForReturn, markEndRead, sweepHolds } from './hold-endings.ts';
import { bookingPayable } from './pay.ts';
import { isHeld } from './places.ts';
import { type BookingRecord, readBooking, readBookings } from './record.ts';
import { type MayTouch, quoteFor, readTicket, returnUnderRule } from './return.ts';
import { bookings } from './tables.ts';
import { bookingView } from './view.ts';

export * from './amend.ts';
export * from './escorts.ts';
export { requireSeatingTold } from './hold.ts';
export { bookingPaidJob, issueTickets } from './issue.ts';
export { chatEndOf, journeyView } from './journey.ts';
export { bookingPayable } from './pay.ts';
export {
  failHolds,
  holdClaims,
  holdEndedJob,
  type LockedPlaces,
  lockPlaces,
  requirePlaced,
  rivalBooking,
} from './places.ts';
export * from './record.ts';
export { refundTickets } from './refund.ts';
export * from './reserve.ts';
export * from './return.ts';
export * from './trip-changes.ts';
export { bookingView } from './view.ts';

function ownedBy(caller: Caller): MayTouch {
  return ({ booking }) => booking.userId === caller.userId;
}

/** A sale at the pier has no owner, so it is its carrier's staff who may read it. */
function showBooking(app: App, { caller, params }: Call<typeof getBooking>): Promise<Booking> {
  return app.read(async (scope) => {
    const record = await readBooking(scope, params.id);
    const { booking, trip } = record;
    if (booking.userId === null && trip.carrierId === (caller.withheld ?? caller).staff?.carrierId)
      requireAccess(app, 'cashier', caller);
    else if (booking.userId !== caller.userId) throw commonRefusals.not_found({ what: 'booking' });
    return bookingView(scope, record);
  });
}

const UNREAD_END_SHOWS_FOR = 30 * DAY;

/** A hold that ended unpaid is of no further interest once that is read, unless money came for it or still may. */
function readWorthShowing(
  scope: Scope,
  userId: string,
  { cursor: before, limit, ended }: Call<typeof listBookings>['query'],
): Promise<BookingRecord[]> {
  const moneyMoved = scope.db
    .select({ id: payments.id })
    .from(payments)
    .where(and(eq(payments.subjectId, bookings.id), ne(payments.status, 'cancelled')));
  const isWorthShowing = or(
    inArray(bookings.status, ['paid', 'partly_refunded', 'refunded']),
    and(isHeld, gt(bookings.heldUntil, scope.now)),
    exists(moneyMoved),
    ended && and(not(bookings.isEndRead), gt(bookings.heldUntil, scope.now - UNREAD_END_SHOWS_FOR)),
  );
  return readBookings(
    scope,
    and(eq(bookings.userId, userId), before ? lt(bookings.id, before) : undefined, isWorthShowing),
    limit + 1,
  );
}

export const bookingsFeature: Feature = {
  endpoints: [
    handleCommand(holdPlaces, async (tx, { caller, body }) => bookingView(tx, await hold(tx, caller, body))),
    handleCommand(holdExchange, async (tx, { caller, body }) =>
      bookingView(tx, await holdInExchange(tx, caller, body)),
    ),
    handleCommand(releaseHold, async (tx, { caller, params }) => {
      await release(tx, caller.userId, params.id);
      return bookingView(tx, await readBooking(tx, params.id));
    }),
    handleWrite(readHoldEnd, (tx, { caller, params }) => markEndRead(tx, caller.userId, params.id)),
    handle(getBooking, showBooking),
    handleRead(listBookings, async (scope, { caller, query }) => {
      const records = await readWorthShowing(scope, caller.userId, query);
      const views = records.map((record) => bookingView(scope, record));
      return pageFrom(views, query.limit);
    }),
    handlePayment(payBooking, bookingPayable),
    handleRead(getReturnQuote, async (scope, { caller, params }) =>
      quoteFor(await readTicket(scope, params.id, ownedBy(caller)), scope.now),
    ),
    handleCommand(returnTicket, async (tx, { caller, params, body }) =>
      returnUnderRule(tx, await lockForReturn(tx, caller.userId, params.id, ownedBy(caller)), body),
    ),
  ],
  chores: [{ name: 'sweep lapsed holds', every: 2 * SECOND, run: sweepHolds }],
};
