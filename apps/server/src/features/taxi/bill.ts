import type { Tx } from '../../infra/scope.ts';
import type { TookPlace } from '../attention/index.ts';
import { notifyBoth } from './notices.ts';
import { saveOrder } from './store.ts';
import { type OrderRow, offers, orders } from './tables.ts';

type Carriage = Pick<OrderRow, 'passengerId' | 'pickup' | 'dropoff' | 'pax' | 'timeZone' | 'commissionPct'> &
  Record<'price' | 'startedAt' | 'endedAt', number> &
  Record<'captainId' | 'sharedRideId', string>;

/**
 * Charges one party for a shared ride whose tickets were refunded, as a finished order. So its fare is paid, marked as paid directly,
 * disputed and earned like any other.
 */
export async function billForRide(tx: Tx, ride: Carriage, settlement: TookPlace['settlement']): Promise<void> {
  const { captainId, price, commissionPct, startedAt, endedAt } = ride;
  const [id, acceptedOfferId] = [tx.random.uuid(), tx.random.uuid()];
  const times = { createdAt: startedAt, expiresAt: startedAt, acceptedAt: startedAt, endReceivedAt: tx.now };
  const [made] = await tx.db
    .insert(orders)
    .values({ ...ride, ...times, id, acceptedOfferId, endedAt: null, status: 'finished', afterCancel: 'recorded' })
    .returning();
  if (!made) throw new Error('The order was not written');
  const terms = { captainId, price, commissionPct, etaMin: 1, cancelFee: 0, createdAt: startedAt };
  await tx.db.insert(offers).values({ ...terms, id: acceptedOfferId, orderId: id, number: 1, status: 'accepted' });
  const paid = settlement === 'direct' ? { settlement, settledAt: endedAt } : {};
  await notifyBoth(tx, await saveOrder(tx, made, { ...paid, endedAt }), `recorded_${settlement}`);
}
