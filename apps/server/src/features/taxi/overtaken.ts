import { taxiRefusals } from '@river-ferry/contract/taxi';
import { RecordedRefusal } from '../../infra/once.ts';
import { noteSailedAfterCancel, type SailingReport } from '../attention/index.ts';
import { lockOrder, saveOrder } from './store.ts';
import type { OrderRow } from './tables.ts';

/**
 * Refuses a captain's word that they carried the passenger, if someone else cancelled the ride before it arrived,
 * and passes it on to staff: nobody would be charged for that ride.
 */
export function refuseIfOvertaken(order: OrderRow, said: Omit<SailingReport, 'captainId' | 'price'>): void {
  const { id, captainId, price, cancelCause } = order;
  if (!captainId || (cancelCause !== 'passenger' && cancelCause !== 'service')) return;
  throw new RecordedRefusal(taxiRefusals.order_cancelled({ context: 'reported' }), async (tx) => {
    const { order: locked } = await lockOrder(tx, id);
    if (locked.status !== 'cancelled') return;
    if (locked.afterCancel === null) await saveOrder(tx, locked, { afterCancel: 'reported' });
    await noteSailedAfterCancel(tx, id, { captainId, price, ...said });
  });
}
