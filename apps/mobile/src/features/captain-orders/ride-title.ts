import type { Order } from '@river-ferry/contract/taxi';

/** An order that a captain has won is never open or expired. */
export function rideTitleKey({ status }: Order): 'accepted' | 'arriving' | 'on_board' | 'finished' | 'cancelled' {
  return status === 'searching' || status === 'offered' || status === 'expired' ? 'cancelled' : status;
}
