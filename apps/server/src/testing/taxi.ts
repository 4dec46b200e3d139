import { setPresence } from '@river-ferry/contract/captains';
import type { Payment } from '@river-ferry/contract/payments';
import {
  acceptOffer,
  createOrder,
  getOrder,
  type NewOrder,
  type Order,
  payOrder,
  sendOffer,
  setRideStatus,
} from '@river-ferry/contract/taxi';
import { KM_PER_DEGREE, type Point } from '@river-ferry/domain/geo';
import { RIDE_STEPS, type RideStep } from '@river-ferry/domain/taxi';
import { and, eq } from 'drizzle-orm';
import { verifyCaptain } from '../features/captain-review/index.ts';
import { onboard } from '../features/captains/index.ts';
import { notifications } from '../features/notifications/tables.ts';
import type { World } from './open-world.ts';
import { addPerson, type TestPerson } from './people.ts';
import { act } from './steps.ts';

export const PICKUP: Point = { lat: 55.77, lon: 49.09 };

export function kmNorth(km: number): Point {
  return { lat: PICKUP.lat + km / KM_PER_DEGREE, lon: PICKUP.lon };
}

export interface CaptainOptions {
  capacity?: number;
  /** Online there; 1 km from `PICKUP` unless given, and offline if null. */
  at?: Point | null;
  isVerified?: boolean;
}

export async function addCaptain(world: World, options: CaptainOptions = {}): Promise<TestPerson> {
  const { capacity = 6, at = kmNorth(1), isVerified = true } = options;
  const captain = await addPerson(world, { name: 'Test Captain' });
  await world.app.transaction(async (tx) => {
    const papers = { regNumber: 'TEST 1', licenceNumber: 'TEST-1', photoId: null };
    await onboard(tx, captain.userId, { boatName: 'Test Boat', capacity, ...papers });
    if (isVerified) await verifyCaptain(tx, captain.userId);
  });
  if (at && isVerified) await goOnline(captain, at);
  return captain;
}

export async function goOnline(captain: TestPerson, at: Point = kmNorth(1)): Promise<void> {
  await captain.api(setPresence, { body: { online: true, ...at } });
}

/** Gives the order's id. */
export async function orderTaxi(world: World, passenger: TestPerson, details: Partial<NewOrder> = {}): Promise<string> {
  const order = { id: world.random.uuid(), pickup: PICKUP, dropoff: kmNorth(5), pax: 2, ...details };
  return (await act(world, passenger, createOrder, order)).id;
}

/** Gives the offer's id. */
export async function bid(world: World, captain: TestPerson, orderId: string, price = 100_000): Promise<string> {
  return (await act(world, captain, sendOffer, { id: world.random.uuid(), orderId, price, etaMin: 5 })).id;
}

export function acceptBid(world: World, passenger: TestPerson, id: string, offerId: string): Promise<Order> {
  return passenger.api(acceptOffer, { params: { id }, body: { clientId: world.random.uuid(), offerId } });
}

export function fetchOrder(person: TestPerson, id: string): Promise<Order> {
  return person.api(getOrder, { params: { id } });
}

export function startPayingOrder(world: World, passenger: TestPerson, id: string): Promise<Payment> {
  return passenger.api(payOrder, { params: { id }, body: { clientId: world.random.uuid(), method: 'sbp' } });
}

export async function payForOrder(world: World, passenger: TestPerson, id: string): Promise<void> {
  await world.bank.decide((await startPayingOrder(world, passenger, id)).id, 'succeeded');
}

/** The notifications about an order that wait for a person, oldest first. */
export async function toldOf(world: World, { userId }: TestPerson, orderId: string): Promise<string[]> {
  const isTheirs = and(eq(notifications.userId, userId), eq(notifications.refId, orderId));
  const rows = await world.app.read(async ({ db }) =>
    db.select().from(notifications).where(isTheirs).orderBy(notifications.id),
  );
  return rows.map(({ title, body }) => `${title}: ${body}`.replaceAll('\u00A0', ' '));
}

export interface TestRide {
  orderId: string;
  passenger: TestPerson;
  captain: TestPerson;
}

/** A taxi ride, taken as far as `status`. */
export async function addRide(
  world: World,
  status: 'accepted' | RideStep,
  given: Partial<Omit<TestRide, 'orderId'>> & { price?: number } = {},
): Promise<TestRide> {
  const passenger = given.passenger ?? (await addPerson(world));
  const captain = given.captain ?? (await addCaptain(world, { at: null }));
  await goOnline(captain);
  const orderId = await orderTaxi(world, passenger);
  await acceptBid(world, passenger, orderId, await bid(world, captain, orderId, given.price));
  const steps = status === 'accepted' ? [] : RIDE_STEPS.slice(0, RIDE_STEPS.indexOf(status) + 1);
  for (const step of steps) await act(world, captain, setRideStatus, { orderId, status: step });
  return { orderId, passenger, captain };
}
