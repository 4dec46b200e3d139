import { type CaptainStatus, isPositionFresh } from './captain.ts';
import { distanceKm, type Point } from './geo.ts';
import { type Kopecks, percentOf } from './money.ts';
import { DAY, type Instant, MINUTE } from './time.ts';

export const ORDER_LIFETIME = 10 * MINUTE;
export const NO_SHOW_WAIT = 10 * MINUTE;
/** A ride that is never finished ends this long after its start, since its passenger can't order until it does. */
export const LONGEST_RIDE = DAY;
export const CHAT_AFTER_RIDE = DAY;
export const FEED_RADIUS_KM = 15;
/** A boat that is farther than this from the pickup has not arrived, whatever its captain says. */
const AT_PICKUP_METRES = 1000;
export const MAX_PARTY = 20;
export const MAX_ETA_MIN = 180;
/** 1 ₽, the least that a payment provider takes. */
export const MIN_FARE: Kopecks = 100;
/** 100,000 ₽. */
export const MAX_FARE: Kopecks = 10_000_000;
export const MAX_MESSAGE_LENGTH = 1000;

export const ORDER_STATUSES = [
  'searching',
  'offered',
  'accepted',
  'arriving',
  'on_board',
  'finished',
  'cancelled',
  'expired',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** The captain's buttons in their order: arrived, started, finished. */
export const RIDE_STEPS = ['arriving', 'on_board', 'finished'] as const;
export type RideStep = (typeof RIDE_STEPS)[number];

export const OFFER_STATUSES = ['sent', 'accepted', 'declined', 'void'] as const;

/** What became of a captain's word that a cancelled ride took place: it waits for staff, or they have decided. */
export const AFTER_CANCEL_STATES = ['reported', 'declined', 'recorded'] as const;

/** The moments at which the boat's position is kept, for whoever judges a dispute. */
export const RIDE_MOMENTS = ['accepted', 'arrived', 'started', 'ended'] as const;
export type RideMoment = (typeof RIDE_MOMENTS)[number];

/** `service` is the blocking of the captain. */
export const CANCEL_CAUSES = ['passenger', 'captain', 'no_show', 'service'] as const;
export type CancelCause = (typeof CANCEL_CAUSES)[number];

/** How a fare or fee ceased to be due. */
export const SETTLEMENTS = ['online', 'direct', 'waived'] as const;
export type Settlement = (typeof SETTLEMENTS)[number];

export const DISPUTE_STATUSES = ['open', 'upheld', 'waived'] as const;
export type DisputeStatus = (typeof DISPUTE_STATUSES)[number];

/** Waiting for a captain. */
export function isOpen(status: OrderStatus): boolean {
  return status === 'searching' || status === 'offered';
}

/** A captain is on the way, waiting or sailing. */
export function isUnderWay(status: OrderStatus): boolean {
  return status === 'accepted' || status === 'arriving' || status === 'on_board';
}

export function isActive(status: OrderStatus): boolean {
  return isOpen(status) || isUnderWay(status);
}

/** An order expires at its instant, whether or not anything has recorded that yet. */
export function orderStatusAt(order: { status: OrderStatus; expiresAt: Instant }, now: Instant): OrderStatus {
  return isOpen(order.status) && order.expiresAt <= now ? 'expired' : order.status;
}

const NEXT_STEP: Partial<Record<OrderStatus, RideStep>> = {
  accepted: 'arriving',
  arriving: 'on_board',
  on_board: 'finished',
};

/** The only button that the captain may press now. */
export function nextStep(status: OrderStatus): RideStep | null {
  return NEXT_STEP[status] ?? null;
}

export function mayCancel(status: OrderStatus): boolean {
  return isActive(status) && status !== 'on_board';
}

/** A fee that no provider would take is dropped, since unpaid it would bar the passenger's next order. */
export function cancelFeeOf(price: Kopecks, percent: number): Kopecks {
  const fee = percentOf(price, percent);
  return fee < MIN_FARE ? 0 : fee;
}

/** A boat whose position is unknown is taken at its captain's word. */
export function isAwayFrom(pickup: Point, boat: Point | null): boolean {
  return boat !== null && Math.round(distanceKm(boat, pickup) * 1000) > AT_PICKUP_METRES;
}

/** The captain has said "I have arrived", but the server has yet to see the boat at the pickup. */
export function isBoatAway<Time>(order: {
  status: OrderStatus;
  arrivedAt: Time | null;
  waitingSince: Time | null;
}): boolean {
  return order.status === 'arriving' && order.arrivedAt !== null && order.waitingSince === null;
}

interface Waiting {
  status: OrderStatus;
  /** Since when the server has known the boat to be at the pickup, with its captain's "I have arrived". */
  waitingSince: Instant | null;
}

/** What cancelling costs the passenger now. `cancelFee` is the one shown with the accepted offer. */
export function feeToCancel({ status, waitingSince, cancelFee }: Waiting & { cancelFee: Kopecks }): Kopecks {
  return status === 'arriving' && waitingSince !== null ? cancelFee : 0;
}

export function mayReportNoShow({ status, waitingSince }: Waiting, now: Instant): boolean {
  return status === 'arriving' && waitingSince !== null && now - waitingSince >= NO_SHOW_WAIT;
}

export function isFarePayable(status: OrderStatus): boolean {
  return status === 'on_board' || status === 'finished';
}

interface Charged {
  status: OrderStatus;
  price: Kopecks | null;
  fee: Kopecks;
  settlement: Settlement | null;
}

/** What the order costs: the fare from boarding on, or the fee once cancelled. */
export function chargeOf({ status, price, fee }: Omit<Charged, 'settlement'>): Kopecks {
  if (status === 'cancelled') return fee;
  return isFarePayable(status) ? (price ?? 0) : 0;
}

export function amountDue(order: Charged): Kopecks {
  return order.settlement === null ? chargeOf(order) : 0;
}

/** Once for each order, after it has ended. Money handed to the captain is not the service's to give back. */
export function mayDispute(order: Charged, hasDispute: boolean): boolean {
  const isOurs = order.settlement === null || order.settlement === 'online';
  return !isActive(order.status) && chargeOf(order) > 0 && isOurs && !hasDispute;
}

/** A waived fare that the captain took by hand is theirs to give back: the service holds none of it. */
export function isOwedBackByCaptain(settlement: Settlement | null, dispute: DisputeStatus | null | undefined): boolean {
  return settlement === 'direct' && dispute === 'waived';
}

export function isChatOpen(
  order: { acceptedAt: Instant | null; endReceivedAt: Instant | null },
  now: Instant,
): boolean {
  return order.acceptedAt !== null && (order.endReceivedAt === null || now < order.endReceivedAt + CHAT_AFTER_RIDE);
}

export const FEED_OBSTACLES = ['not_verified', 'offline', 'on_ride', 'no_position'] as const;
export type FeedObstacle = (typeof FEED_OBSTACLES)[number];

export interface Bidder {
  id: string;
  status: CaptainStatus;
  online: boolean;
  isOnRide: boolean;
  capacity: number;
  position: (Point & { at: Instant }) | null;
}

/** Why a captain sees no orders at all. */
export function feedObstacle(captain: Bidder, now: Instant): FeedObstacle | null {
  if (captain.status !== 'verified') return 'not_verified';
  if (captain.isOnRide) return 'on_ride';
  if (!captain.online) return 'offline';
  return captain.position && isPositionFresh(captain.position.at, now) ? null : 'no_position';
}

export const BID_OBSTACLES = [...FEED_OBSTACLES, 'own_order', 'too_far', 'boat_too_small'] as const;
export type BidObstacle = (typeof BID_OBSTACLES)[number];

/** Why a captain neither sees an open order nor may bid on it. */
export function bidObstacle(
  captain: Bidder,
  order: { passengerId: string; pickup: Point; pax: number },
  now: Instant,
): BidObstacle | null {
  if (captain.id === order.passengerId) return 'own_order';
  const obstacle = feedObstacle(captain, now);
  if (obstacle || !captain.position) return obstacle;
  if (distanceKm(captain.position, order.pickup) > FEED_RADIUS_KM) return 'too_far';
  return captain.capacity < order.pax ? 'boat_too_small' : null;
}
