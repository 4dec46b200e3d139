import { setPresence } from '@river-ferry/contract/captains';
import {
  acceptOffer,
  cancelOrder,
  createOrder,
  disputeOrder,
  dropOffer,
  getBoatPosition,
  getFeed,
  getOrder,
  listCaptainOrders,
  listOrders,
  markPaidDirectly,
  payOrder,
  rateOrder,
  reportNoShow,
  sendOffer,
  setRideStatus,
} from '@river-ferry/contract/taxi';
import { MINUTE, SECOND } from '@river-ferry/domain/time';
import type { Feature } from '../../infra/feature.ts';
import { handleAction, handleCommand, handleRead, handleWrite } from '../../infra/handlers.ts';
import { requireProfile } from '../accounts/index.ts';
import { handlePayment } from '../payments/index.ts';
import { noticeBoats } from './arrival.ts';
import { openDispute } from './disputes.ts';
import { readFeed } from './feed.ts';
import { orderPayable, takeDirectly } from './money.ts';
import { accept, dropOwnOffer, makeOffer } from './offers.ts';
import { placeOrder, sweepLapsedOrders } from './orders.ts';
import { changePresence, goOffDuty } from './presence.ts';
import { cancel, finishForgottenRides, giveUpWaiting, rate, takeStep } from './ride.ts';
import { readOwnOrder } from './store.ts';
import { taxiTopics } from './topics.ts';
import { readBoatPosition, showOrder, showOrders } from './view.ts';

export { billForRide } from './bill.ts';
export { orderChat } from './chat.ts';
export { settleDispute } from './disputes.ts';
export { orderPaidJob, orderPayable } from './money.ts';
export { notifyLeftCancelled } from './notices.ts';
export { hasOfferFrom, voidOffersOf } from './offers.ts';
export { readDebts } from './orders.ts';
export { callOffUnlessAboard } from './ride.ts';
export { lockOrder, type OrderRecord, readOrder, readOrders } from './store.ts';
export { cancelledTaxiRides } from './took-place.ts';
export { readBoatPosition, showOrder, showOrders } from './view.ts';

export const taxiFeature: Feature = {
  endpoints: [
    handleWrite(setPresence, (tx, { caller, body }) => changePresence(tx, caller, body)),
    handleRead(getFeed, (scope, { caller }) => readFeed(scope, caller.userId)),
    handleRead(listOrders, (scope, { caller, query }) => showOrders(scope, caller.userId, 'passengerId', query)),
    handleRead(listCaptainOrders, (scope, { caller, query }) => showOrders(scope, caller.userId, 'captainId', query)),
    handleRead(getOrder, async (scope, { caller: { userId }, params }) =>
      showOrder(scope, userId, await readOwnOrder(scope, userId, 'either', params.id)),
    ),
    handleCommand(acceptOffer, async (tx, { caller: { userId }, params, body }) =>
      showOrder(tx, userId, await accept(tx, userId, params.id, body.offerId)),
    ),
    handlePayment(payOrder, orderPayable),
    handleRead(getBoatPosition, async (scope, { caller, params }) => {
      const { order } = await readOwnOrder(scope, caller.userId, 'passenger', params.id);
      return { position: await readBoatPosition(scope, order) };
    }),
  ],
  actions: [
    handleAction(createOrder, async (tx, { caller, payload }) => {
      requireProfile(caller);
      await placeOrder(tx, caller.userId, payload);
      return { id: payload.id };
    }),
    handleAction(cancelOrder, async (tx, { caller, payload, actedAt }) => ({
      fee: await cancel(tx, caller.userId, payload.orderId, payload.fee, actedAt),
    })),
    handleAction(sendOffer, async (tx, { caller, payload, actedAt }) => {
      await makeOffer(tx, caller, payload, actedAt);
      return { id: payload.id };
    }),
    handleAction(dropOffer, (tx, { caller, payload }) =>
      dropOwnOffer(tx, caller.userId, payload.orderId, payload.offerId),
    ),
    handleAction(setRideStatus, (tx, { caller, payload, actedAt }) =>
      takeStep(tx, caller.userId, payload.orderId, payload.status, { actedAt, position: payload.position }),
    ),
    handleAction(reportNoShow, (tx, { caller, payload, actedAt }) =>
      giveUpWaiting(tx, caller.userId, payload.orderId, { actedAt, position: payload.position }),
    ),
    handleAction(markPaidDirectly, (tx, { caller, payload, actedAt }) =>
      takeDirectly(tx, caller.userId, payload.orderId, actedAt),
    ),
    handleAction(rateOrder, (tx, { caller, payload }) => rate(tx, caller.userId, payload.orderId, payload.rating)),
    handleAction(disputeOrder, (tx, { caller, payload, actedAt }) => openDispute(tx, caller.userId, payload, actedAt)),
  ],
  topics: taxiTopics,
  onSessionsEnded: goOffDuty,
  chores: [
    { name: 'sweep lapsed orders', every: 2 * SECOND, run: sweepLapsedOrders },
    { name: 'notice boats at their pickups', every: SECOND, run: noticeBoats },
    { name: 'finish forgotten rides', every: MINUTE, run: finishForgottenRides },
  ],
};
