import type { Order } from '@river-ferry/contract/taxi';
import { isBoatAway } from '@river-ferry/domain/taxi';

/** An order that a captain has won is never open or expired. */
export function rideTitleKey(
  order: Order,
): 'accepted' | 'arriving' | 'on_board' | 'finished' | 'cancelled' | 'sharedRide' {
  if (order.sharedRideId) return 'sharedRide';
  const status = isBoatAway(order) ? 'accepted' : order.status;
  return status === 'searching' || status === 'offered' || status === 'expired' ? 'cancelled' : status;
}
