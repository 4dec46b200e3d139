import { setPresence } from '@river-ferry/contract/captains';
import { cancelRide, finishRide, publishRide, startRide } from '@river-ferry/contract/shared-rides';
import {
  cancelOrder,
  dropOffer,
  markPaidDirectly,
  reportNoShow,
  sendOffer,
  setRideStatus,
} from '@river-ferry/contract/taxi';
import { isUnderWay, mayCancel, nextStep } from '@river-ferry/domain/taxi';
import { isoUtc, MINUTE } from '@river-ferry/domain/time';
import { captainResource } from '../../apps/mobile/src/sync/resources/captain.ts';
import { captainOrdersResource } from '../../apps/mobile/src/sync/resources/captain-orders.ts';
import { feedResource } from '../../apps/mobile/src/sync/resources/feed.ts';
import { isWaitingRide, ownRidesResource } from '../../apps/mobile/src/sync/resources/own-rides.ts';
import { kmNorth } from '../../apps/server/src/testing/taxi.ts';
import type { Handset } from '../handset.ts';
import { always, type Behaviour, behaviour, rowsOf } from './behaviour.ts';
import { chat } from './taxi.ts';

function switchPresence(phone: Handset, online: boolean): Promise<unknown> {
  return phone.change(
    captainResource,
    async (api) => (await api(setPresence, { body: { online, ...kmNorth(1) } })).captain,
  );
}

export const captainBehaviours: Behaviour<Handset>[] = [
  behaviour(
    'make an offer',
    20,
    (phone) =>
      phone.sees(feedResource)?.items.filter(({ offer }) => offer?.status !== 'sent' || offer.etaMin > 8) ?? [],
    (phone, { id: orderId }) => {
      const { dice } = phone;
      const offer = { id: dice.uuid(), orderId, price: dice.between(500, 3000) * 100, etaMin: dice.between(1, 10) };
      return phone.enqueue(sendOffer, offer, { subject: orderId });
    },
  ),
  behaviour(
    'take an offer back',
    1,
    (phone) =>
      phone.sees(feedResource)?.items.flatMap(({ id, offer }) => (offer ? [{ orderId: id, offerId: offer.id }] : [])) ??
      [],
    (phone, offer) => phone.enqueue(dropOffer, offer, { subject: offer.orderId }),
  ),
  behaviour(
    'take the next step of a ride',
    20,
    (phone) =>
      phone.sees(captainOrdersResource).flatMap(({ id: orderId, status: now }) => {
        const status = nextStep(now);
        return status ? [{ orderId, status }] : [];
      }),
    (phone, step) => phone.enqueue(setRideStatus, step, { subject: step.orderId }),
  ),
  behaviour(
    'take cash for a ride',
    3,
    rowsOf(captainOrdersResource, ({ status, due }) => status !== 'cancelled' && due > 0),
    (phone, { id: orderId }) => phone.enqueue(markPaidDirectly, { orderId }, { subject: orderId }),
  ),
  // Whether or not the wait is over: a phone whose clock has jumped would offer it.
  behaviour(
    'report a no-show',
    4,
    rowsOf(captainOrdersResource, ({ waitingSince, status }) => status === 'arriving' && waitingSince !== null),
    (phone, { id: orderId }) => phone.enqueue(reportNoShow, { orderId }, { subject: orderId }),
  ),
  behaviour(
    'call off a ride',
    1,
    rowsOf(captainOrdersResource, ({ status }) => mayCancel(status)),
    (phone, { id: orderId }) => phone.enqueue(cancelOrder, { orderId }, { subject: orderId }),
  ),
  behaviour(
    'chat with a passenger',
    4,
    rowsOf(captainOrdersResource, ({ status }) => isUnderWay(status)),
    chat,
  ),
  behaviour(
    'go offline',
    1,
    (phone) => (phone.sees(feedResource)?.items.length ? always() : []),
    (phone) => switchPresence(phone, false),
  ),
  behaviour(
    'sign out',
    1,
    (phone) => (phone.sees(captainResource)?.online ? always() : []),
    (phone) => phone.signOut(),
  ),
  behaviour(
    'go online',
    20,
    (phone) => (phone.sees(captainResource)?.online === false ? always() : []),
    (phone) => switchPresence(phone, true),
  ),
  behaviour(
    'publish a shared ride',
    2,
    (phone) => (phone.sees(ownRidesResource).some(isWaitingRide) ? [] : always()),
    (phone, _, { sharedRideIds }) => {
      const { dice } = phone;
      const id = dice.uuid();
      const departAt = isoUtc(phone.now() + dice.pick([20, 50, 300]) * MINUTE);
      sharedRideIds.push(id);
      const plan = { id, points: [kmNorth(0), kmNorth(20)], departAt, seats: 3, seatPrice: 50_000 };
      return phone.enqueue(publishRide, plan, { subject: id });
    },
  ),
  // It is tried whatever the captain is busy with: their phone may not have heard of a ride yet.
  behaviour('start a shared ride', 2, rowsOf(ownRidesResource, isWaitingRide), (phone, { id: rideId }) =>
    phone.enqueue(startRide, { rideId }, { subject: rideId }),
  ),
  behaviour(
    'finish a shared ride',
    10,
    rowsOf(ownRidesResource, ({ status }) => status === 'departed'),
    (phone, { id: rideId }) => phone.enqueue(finishRide, { rideId }, { subject: rideId }),
  ),
  behaviour('cancel a shared ride', 1, rowsOf(ownRidesResource, isWaitingRide), (phone, { id: rideId }) =>
    phone.enqueue(cancelRide, { rideId }, { subject: rideId }),
  ),
];
