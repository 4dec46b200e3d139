import { commonRefusals } from '@river-ferry/contract/refusal';
import {
  cancelRide,
  changeRide,
  finishRide,
  getSharedRide,
  listOwnRides,
  publishRide,
  searchSharedRides,
  startRide,
} from '@river-ferry/contract/shared-rides';
import { isWaiting } from '@river-ferry/domain/shared-ride';
import { SECOND } from '@river-ferry/domain/time';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Feature } from '../../infra/feature.ts';
import { handleAction, handleRead } from '../../infra/handlers.ts';
import type { Scope } from '../../infra/scope.ts';
import { bookings } from '../bookings/tables.ts';
import { trips } from '../trips/tables.ts';
import { publish, replan } from './plan.ts';
import { cancel, finish, start, sweepForgottenRides } from './run.ts';
import { findRides } from './search.ts';
import { readRide } from './store.ts';
import { showOwnRides, showRides } from './view.ts';

export { bookingChat } from './chat.ts';
export { publish as publishSharedRides } from './plan.ts';
export { cancelFutureRides } from './run.ts';
export { isUnstartedRide } from './store.ts';
export { cancelledSharedRides } from './took-place.ts';

async function hasBooked(scope: Scope, userId: string, where: SQL | undefined): Promise<boolean> {
  const [found] = await scope.db
    .select({ id: bookings.id })
    .from(bookings)
    .innerJoin(trips, eq(trips.id, bookings.tripId))
    .where(and(eq(bookings.userId, userId), where))
    .limit(1);
  return found !== undefined;
}

export function hasTicketFrom(scope: Scope, passengerId: string, captainId: string): Promise<boolean> {
  const hasTicket = inArray(bookings.status, ['paid', 'partly_refunded']);
  return hasBooked(scope, passengerId, and(eq(trips.captainId, captainId), hasTicket));
}

export const sharedRidesFeature: Feature = {
  endpoints: [
    handleRead(searchSharedRides, (scope, { query }) => findRides(scope, query)),
    handleRead(getSharedRide, async (scope, { caller: { userId }, params: { id } }) => {
      const ride = await readRide(scope, id);
      const isOnSale = isWaiting(ride.trip.status) && scope.now < ride.trip.departAt;
      const maySee = isOnSale || ride.captainId === userId || (await hasBooked(scope, userId, eq(trips.id, id)));
      const [shown] = maySee ? await showRides(scope, [ride]) : [];
      if (!shown) throw commonRefusals.not_found({ what: 'ride' });
      return shown;
    }),
    handleRead(listOwnRides, async (scope, { caller }) => ({ items: await showOwnRides(scope, caller.userId) })),
  ],
  actions: [
    handleAction(publishRide, async (tx, { caller, payload }) => {
      await publish(tx, caller.userId, [payload]);
      return { id: payload.id };
    }),
    handleAction(changeRide, (tx, { caller, payload }) => replan(tx, caller.userId, payload)),
    handleAction(startRide, start),
    handleAction(finishRide, finish),
    handleAction(cancelRide, (tx, { caller, payload }) => cancel(tx, caller.userId, payload.rideId, payload.paidSeats)),
  ],
  chores: [{ name: 'end forgotten shared rides', every: 2 * SECOND, run: sweepForgottenRides }],
};
