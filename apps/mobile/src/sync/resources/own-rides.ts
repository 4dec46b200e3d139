import {
  cancelRide,
  changeRide,
  finishRide,
  listOwnRides,
  MAX_TERMS_SEEN,
  OwnSharedRide,
  publishRide,
  type RidePlan,
  type RideTerms,
  startRide,
} from '@river-ferry/contract/shared-rides';
import { coordinatesText } from '@river-ferry/domain/geo';
import { timedStops } from '@river-ferry/domain/shared-ride';
import { isoWithOffset, wallClock } from '@river-ferry/domain/time';
import { stopAt } from '@river-ferry/domain/trip';
import { isUnsent, type OutboxItem, type Pending } from '../outbox-item.ts';
import { compareText, defineList } from '../resource.ts';

const ACTIONS = [publishRide, changeRide, startRide, finishRide, cancelRide];
const NO_SALES = {
  paidSeats: 0,
  heldSeats: 0,
  bookings: [],
  returnRule: [],
  startedAt: null,
  finishedAt: null,
  afterCancel: null,
  version: 0,
};

/** The shared rides that this captain runs, by departure. */
export const ownRidesResource = defineList({
  name: 'own-rides',
  schema: OwnSharedRide,
  key: (ride) => ride.id,
  compare: (a, b) => Date.parse(a.departAt) - Date.parse(b.departAt) || compareText(a.id, b.id),
  fetch: async ({ api }) => (await api(listOwnRides)).items,
  refreshOn: ['shared_ride'],
  actions: ACTIONS,
  overlay(saved, pending) {
    const rides = new Map(saved.map((ride) => [ride.id, ride]));
    for (const item of pending) {
      const ride = layOver(rides.get('rideId' in item.payload ? item.payload.rideId : item.payload.id), item);
      if (ride) rides.set(ride.id, ride);
    }
    return [...rides.values()];
  },
});

export function isWaitingRide({ status }: OwnSharedRide): boolean {
  return status === 'open' || status === 'full';
}

/** What an edit of the ride rests on. An unsent edit may yet be refused, so what that one rested on counts too. */
export function termsSeen(ride: OwnSharedRide, outbox: readonly OutboxItem[]): RideTerms[] {
  const last = outbox.findLast((item) => item.action === changeRide.name && item.subject === ride.id && isUnsent(item));
  const earlier = changeRide.payload.safeParse(last?.payload).data?.seen ?? [];
  const { departAt, seats, seatPrice } = ride;
  const points = ride.points.map(({ lat, lon, name }) => ({ lat, lon, name }));
  return [...earlier, { points, departAt, seats, seatPrice }].slice(-MAX_TERMS_SEEN);
}

function layOver(ride: OwnSharedRide | undefined, item: Pending<(typeof ACTIONS)[number]>): OwnSharedRide | undefined {
  if (item.action === 'sharedRide.publish') return ride ?? planned(item.payload, NO_SALES);
  if (!ride || ride.status === 'done' || ride.status === 'cancelled') return ride;
  const at = isoWithOffset(item.createdAt, wallClock(ride.departAt).offsetMinutes);
  switch (item.action) {
    case 'sharedRide.change':
      return isWaitingRide(ride) ? planned(item.payload, ride) : ride;
    case 'sharedRide.start':
      return { ...ride, status: 'departed', startedAt: ride.startedAt ?? at };
    case 'sharedRide.finish':
      return ride.status === 'departed' ? { ...ride, status: 'done', finishedAt: at } : ride;
    case 'sharedRide.cancel':
      return { ...ride, status: 'cancelled' };
  }
}

function planned(plan: RidePlan, sales: Pick<OwnSharedRide, keyof typeof NO_SALES>): OwnSharedRide {
  const { id, departAt, seats, seatPrice } = plan;
  const points = plan.points.map((point) => {
    const name = point.name || coordinatesText(point);
    return { ...point, name, nameEn: name, pierId: null, timeZone: '' };
  });
  const { arriveAt } = stopAt(timedStops(points, Date.parse(departAt)), points.length - 1);
  return {
    ...sales,
    id,
    status: sales.paidSeats >= seats ? 'full' : 'open',
    points,
    departAt,
    arriveAt: isoWithOffset(arriveAt, wallClock(departAt).offsetMinutes),
    seats,
    freeSeats: seats - sales.paidSeats - sales.heldSeats,
    seatPrice,
  };
}
