import type { Language } from '@river-ferry/contract/fields';
import { formats } from '@river-ferry/domain/format';
import type { Kopecks } from '@river-ferry/domain/money';
import { chargeOf } from '@river-ferry/domain/taxi';
import type { Tx } from '../../infra/scope.ts';
import { notify } from '../notifications/index.ts';
import type { OfferRow, OrderRow } from './tables.ts';
import { LEFT_CANCELLED, OFF_DUTY, TO_CAPTAIN, TO_PASSENGER, type Wording } from './wordings.ts';

function worded({ en, ru }: Wording, amount: Kopecks): Record<'title' | 'body', Record<Language, string>> {
  const part = (index: 0 | 1): Record<Language, string> => ({
    en: en[index].replace('{amount}', formats.en.money(amount)),
    ru: ru[index].replace('{amount}', formats.ru.money(amount)),
  });
  return { title: part(0), body: part(1) };
}

export function notifyPassenger(
  tx: Tx,
  { id, passengerId }: OrderRow,
  notice: keyof typeof TO_PASSENGER,
  amount: Kopecks = 0,
): Promise<void> {
  return notify(tx, passengerId, {
    ...worded(TO_PASSENGER[notice], amount),
    type: notice === 'offer' ? 'offer' : 'status',
    refId: id,
    opens: { app: 'passenger', path: `/order/${id}` },
  });
}

export async function notifyCaptain(
  tx: Tx,
  { id, captainId }: Pick<OrderRow, 'id' | 'captainId'>,
  notice: keyof typeof TO_CAPTAIN,
  amount: Kopecks = 0,
): Promise<void> {
  if (!captainId) return;
  await notify(tx, captainId, {
    ...worded(TO_CAPTAIN[notice], amount),
    type: notice === 'order' ? 'offer' : 'status',
    refId: id,
    opens: { app: 'captain', path: notice === 'order' ? '/orders' : `/order/${id}` },
  });
}

/** Tells the passenger and the captain, each in their own words, what became of the order's charge. */
export async function notifyBoth(
  tx: Tx,
  order: OrderRow,
  notice: keyof typeof TO_PASSENGER & keyof typeof TO_CAPTAIN,
): Promise<void> {
  await notifyPassenger(tx, order, notice, chargeOf(order));
  await notifyCaptain(tx, order, notice, chargeOf(order));
}

export type Bid = Pick<OfferRow, 'orderId' | 'captainId' | 'price'>;

/** Tells captains how offers ended that they didn't end themselves. */
export async function notifyBidders(
  tx: Tx,
  bids: readonly Bid[],
  notice: keyof typeof TO_CAPTAIN & `bid_${string}`,
): Promise<void> {
  await Promise.all(bids.map((bid) => notifyCaptain(tx, { ...bid, id: bid.orderId }, notice, bid.price)));
}

/** Answers a captain's word that a cancelled ride took place. `page` is the kind of page that the ride has. */
export function notifyLeftCancelled(tx: Tx, captainId: string, page: 'order' | 'ride', id: string): Promise<void> {
  return notify(tx, captainId, {
    ...worded(LEFT_CANCELLED, 0),
    type: 'status',
    refId: id,
    opens: { app: 'captain', path: `/${page}/${id}` },
  });
}

export function notifyOffDuty(tx: Tx, captainId: string): Promise<void> {
  return notify(tx, captainId, {
    ...worded(OFF_DUTY, 0),
    type: 'status',
    refId: captainId,
    opens: { app: 'captain', path: '/orders' },
  });
}
