import {
  acceptOffer,
  cancelOrder,
  createOrder,
  disputeOrder,
  dropOffer,
  type Offer,
  type Order,
  payOrder,
  rateOrder,
  sendMessage,
} from '@river-ferry/contract/taxi';
import { isActive, isOpen, isUnderWay, mayCancel, mayDispute, ORDER_LIFETIME } from '@river-ferry/domain/taxi';
import { messagesResource } from '../../apps/mobile/src/sync/resources/messages.ts';
import { ordersResource } from '../../apps/mobile/src/sync/resources/orders.ts';
import { kmNorth, PICKUP } from '../../apps/server/src/testing/taxi.ts';
import type { Handset } from '../handset.ts';
import { always, type Behaviour, behaviour, rowsOf } from './behaviour.ts';
import { openPayLink } from './tickets.ts';

function offersOn(phone: Handset): { order: Order; offer: Offer }[] {
  return rowsOf(ordersResource, ({ status }) => isOpen(status))(phone).flatMap((order) =>
    order.offers.filter(({ status }) => status === 'sent').map((offer) => ({ order, offer })),
  );
}

export async function chat(phone: Handset, { id: orderId }: Order): Promise<void> {
  phone.follow(messagesResource, orderId);
  for (let left = phone.dice.between(1, 3); left > 0; left -= 1) {
    await phone.enqueue(sendMessage, { orderId, text: `Message ${phone.dice.below(1000)}` }, { subject: orderId });
  }
}

export const taxiBehaviours: Behaviour<Handset>[] = [
  behaviour(
    'order a taxi',
    10,
    (phone) =>
      rowsOf(ordersResource, ({ status, due }) => isActive(status) || due > 0)(phone).length > 0 ? [] : always(),
    (phone) => {
      const order = { id: phone.dice.uuid(), pickup: PICKUP, dropoff: kmNorth(5), pax: 2 };
      return phone.enqueue(createOrder, order, { subject: order.id, askAfter: ORDER_LIFETIME });
    },
  ),
  behaviour('accept an offer', 40, offersOn, async (phone, { order: { id }, offer }) => {
    const order = await phone.change(ordersResource, (api, clientId) =>
      api(acceptOffer, { params: { id }, body: { clientId, offerId: offer.id } }),
    );
    if (order.price !== offer.price) phone.stage.violate('rides', `${id} costs ${order.price}, not ${offer.price}`);
  }),
  behaviour('decline an offer', 2, offersOn, (phone, { order, offer }) =>
    phone.enqueue(dropOffer, { orderId: order.id, offerId: offer.id }, { subject: order.id }),
  ),
  behaviour(
    'cancel an order',
    1,
    rowsOf(ordersResource, ({ status }) => mayCancel(status)),
    (phone, { id: orderId, fee }) => phone.enqueue(cancelOrder, { orderId, fee }, { subject: orderId }),
  ),
  behaviour(
    'chat with a captain',
    6,
    rowsOf(ordersResource, ({ status }) => isUnderWay(status)),
    chat,
  ),
  behaviour(
    'pay for a ride',
    15,
    rowsOf(ordersResource, ({ due }) => due > 0),
    async (phone, { id }, town) => {
      const payment = await phone.insist((api, clientId) =>
        api(payOrder, { params: { id }, body: { clientId, method: 'sbp' } }),
      );
      openPayLink(phone, payment, town);
    },
  ),
  behaviour(
    'rate a ride',
    4,
    rowsOf(ordersResource, ({ status, rating }) => status === 'finished' && rating === null),
    (phone, { id: orderId }) =>
      phone.enqueue(rateOrder, { orderId, rating: phone.dice.between(1, 5) }, { subject: orderId }),
  ),
  behaviour(
    'dispute a ride',
    2,
    rowsOf(ordersResource, (order) => mayDispute(order, order.dispute !== null)),
    (phone, { id: orderId }) => phone.enqueue(disputeOrder, { orderId, reason: 'Too slow' }, { subject: orderId }),
  ),
  behaviour(
    'answer about a stale order',
    40,
    ({ account }) => account.outbox.items.filter(({ state }) => state === 'held'),
    (phone, item, { log }) =>
      phone.dice.chance(0.5) ? phone.account.outbox.confirm(item.clientId) : log.discard(phone, item),
  ),
];
