import { Captain, getCaptain } from '@river-ferry/contract/captains';
import { cancelRide, finishRide, startRide } from '@river-ferry/contract/shared-rides';
import { cancelOrder, reportNoShow, setRideStatus } from '@river-ferry/contract/taxi';
import type { Pending } from '../outbox-item.ts';
import { defineValue } from '../resource.ts';

const ACTIONS = [setRideStatus, cancelOrder, reportNoShow, startRide, finishRide, cancelRide];
type ActiveRide = Captain['activeRide'];

/** Null before onboarding. */
export const captainResource = defineValue({
  name: 'captain',
  schema: Captain,
  fetch: async ({ api }) => (await api(getCaptain)).captain,
  refreshOn: ['captain'],
  actions: ACTIONS,
  overlay: (saved, pending) => saved && { ...saved, activeRide: pending.reduce(activeRideAfter, saved.activeRide) },
});

function activeRideAfter(ride: ActiveRide, { action, payload }: Pending<(typeof ACTIONS)[number]>): ActiveRide {
  if (action === 'sharedRide.start') return ride ?? { kind: 'shared', id: payload.rideId };
  if (action === 'ride.status' && payload.status !== 'finished') return ride;
  return ride?.id === ('rideId' in payload ? payload.rideId : payload.orderId) ? null : ride;
}

/** The boat's position is followed only then. */
export function isOnDuty(captain: Captain | null): boolean {
  return captain !== null && (captain.online || captain.activeRide !== null);
}
