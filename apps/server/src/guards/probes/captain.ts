import { holdPlaces } from '@river-ferry/contract/bookings';
import { getCaptain, saveCaptain, sendPosition, setPresence } from '@river-ferry/contract/captains';
import { getEarnings, listEarnedRides } from '@river-ferry/contract/earnings';
import { getPhoto, uploadPhoto } from '@river-ferry/contract/photos';
import * as shared from '@river-ferry/contract/shared-rides';
import * as taxi from '@river-ferry/contract/taxi';
import type { RideStep } from '@river-ferry/domain/taxi';
import { HOUR } from '@river-ferry/domain/time';
import { eq } from 'drizzle-orm';
import { orders } from '../../features/taxi/tables.ts';
import { holdSeats } from '../../testing/shared-rides.ts';
import { act, pay } from '../../testing/steps.ts';
import { addRide, bid, kmNorth, orderTaxi, PICKUP } from '../../testing/taxi.ts';
import { addPier } from '../../testing/voyages.ts';
import { own, type Probe, theirs } from '../probe.ts';
import { BOAT, type Scene } from '../scene.ts';

const POSITION = { ...PICKUP, heading: 90 };

export async function rideAt({ world, people }: Scene, status: 'accepted' | RideStep): Promise<{ orderId: string }> {
  const { orderId } = await addRide(world, status, people);
  return { orderId };
}

async function offerMade({ world, people }: Scene): Promise<{ orderId: string; offerId: string }> {
  const orderId = await orderTaxi(world, people.passenger);
  return { orderId, offerId: await bid(world, people.captain, orderId) };
}

async function seatBought({ world, people, sharedRide }: Scene): Promise<string> {
  return (await pay(world, people.passenger, await holdSeats(world, people.passenger, sharedRide))).id;
}

async function rideStarted({ world, people, sharedRide }: Scene): Promise<{ rideId: string }> {
  await act(world, people.captain, shared.startRide, { rideId: sharedRide.id });
  return { rideId: sharedRide.id };
}

export const captainProbes: Probe[] = [
  own(getCaptain, 'captain'),
  theirs(saveCaptain, 'captain', ({ photoId }) => ({ body: { ...BOAT, photoId } })),
  own(setPresence, 'captain', () => ({ body: { online: true, ...POSITION } })),
  own(sendPosition, 'captain', () => ({ body: POSITION })),
  own(uploadPhoto, 'captain', ({ picture }) => ({ query: {}, body: picture })),
  theirs(uploadPhoto, 'admin', ({ picture }) => ({ query: { purpose: 'news' as const }, body: picture })),
  theirs(getPhoto, ['captain', 'passenger', 'admin'], ({ photoId: id }) => ({ params: { id } })),
  own(getEarnings, 'captain'),
  own(listEarnedRides, 'captain', () => ({ query: { period: 'month' as const, date: '2027-06-01' } })),

  own(taxi.listOrders, 'passenger'),
  own(taxi.listCaptainOrders, 'captain'),
  own(taxi.getFeed, 'captain', offerMade),
  own(taxi.createOrder, 'passenger', ({ world }) => ({
    id: world.random.uuid(),
    pickup: PICKUP,
    dropoff: kmNorth(5),
    pax: 2,
  })),
  own(taxi.sendOffer, 'captain', async ({ world, people }) => ({
    id: world.random.uuid(),
    orderId: await orderTaxi(world, people.passenger),
    price: 100_000,
    etaMin: 5,
  })),
  theirs(taxi.dropOffer, ['passenger', 'captain'], offerMade),
  theirs(taxi.acceptOffer, 'passenger', async (scene) => {
    const { orderId: id, offerId } = await offerMade(scene);
    return { params: { id }, body: scene.command({ offerId }) };
  }),
  theirs(taxi.getOrder, ['passenger', 'captain'], ({ orderId: id }) => ({ params: { id } })),
  // Bidding on an order gives no right to it.
  theirs(taxi.getOrder, 'passenger', async (scene) => ({ params: { id: (await offerMade(scene)).orderId } })),
  theirs(taxi.getBoatPosition, 'passenger', async (scene) => ({
    params: { id: (await rideAt(scene, 'accepted')).orderId },
  })),
  theirs(taxi.cancelOrder, ['passenger', 'captain'], (scene) => rideAt(scene, 'accepted')),
  theirs(taxi.setRideStatus, 'captain', async (scene) => ({
    ...(await rideAt(scene, 'accepted')),
    status: 'arriving' as const,
  })),
  theirs(taxi.reportNoShow, 'captain', async (scene) => {
    const { orderId } = await rideAt(scene, 'arriving');
    await scene.world.app.transaction(async ({ db, now }) =>
      db
        .update(orders)
        .set({ waitingSince: now - HOUR })
        .where(eq(orders.id, orderId)),
    );
    return { orderId };
  }),
  theirs(taxi.markPaidDirectly, 'captain', ({ orderId }) => ({ orderId })),
  theirs(taxi.payOrder, 'passenger', async (scene) => ({
    params: { id: (await rideAt(scene, 'finished')).orderId },
    body: scene.command({ method: 'card' as const }),
  })),
  theirs(taxi.rateOrder, 'passenger', ({ orderId }) => ({ orderId, rating: 5 })),
  theirs(taxi.disputeOrder, 'passenger', ({ orderId }) => ({ orderId, reason: 'The boat never came' })),
  theirs(taxi.sendMessage, ['passenger', 'captain'], ({ orderId }) => ({ orderId, text: 'Thank you' })),
  theirs(taxi.listMessages, ['passenger', 'captain'], ({ orderId: id }) => ({ params: { id }, query: {} })),

  own(shared.searchSharedRides, 'passenger', async ({ world, voyage }) => ({
    query: { from: voyage.from, to: (await addPier(world, { lat: 55.9 })).id, date: '2027-06-01' },
  })),
  own(shared.getSharedRide, 'passenger', ({ sharedRide: { id } }) => ({ params: { id } })),
  theirs(shared.getSharedRide, 'captain', async (scene) => ({ params: { id: (await rideStarted(scene)).rideId } })),
  own(shared.listOwnRides, 'captain', ({ people, sharedRide, command }) =>
    people.passenger.api(holdPlaces, { body: command({ sharedRideId: sharedRide.id, seats: 1 }) }).then(() => ({})),
  ),
  own(shared.publishRide, 'captain', ({ world, sharedRide: { plan } }) => ({
    ...plan,
    id: world.random.uuid(),
    points: plan.points.map((point) => ({ ...point, name: 'Test Point' })),
  })),
  own(shared.publishRide, 'otherCaptain', ({ world, sharedRide }) => ({
    ...sharedRide.plan,
    id: world.random.uuid(),
    departAt: '2027-06-02T10:00:00+03:00',
    isLocalTime: true,
  })),
  theirs(shared.changeRide, 'captain', ({ sharedRide }) => ({ ...sharedRide.plan, seats: 4 })),
  theirs(taxi.sendMessage, ['passenger', 'captain'], async (scene) => ({
    bookingId: await seatBought(scene),
    text: 'By the steps',
  })),
  theirs(taxi.listBookingMessages, ['passenger', 'captain'], async (scene) => ({
    params: { id: await seatBought(scene) },
    query: {},
  })),
  theirs(shared.startRide, 'captain', ({ sharedRide }) => ({ rideId: sharedRide.id })),
  theirs(shared.finishRide, 'captain', rideStarted),
  theirs(shared.cancelRide, 'captain', ({ sharedRide }) => ({ rideId: sharedRide.id })),
];
