import type { Feed } from '@river-ferry/contract/taxi';
import { distanceKm, KM_PER_DEGREE, type Point } from '@river-ferry/domain/geo';
import { type Bidder, bidObstacle, FEED_RADIUS_KM, feedObstacle } from '@river-ferry/domain/taxi';
import { and, between, eq, gt, inArray, isNull, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import type { Scope, Tx } from '../../infra/scope.ts';
import { findCaptain, tellFeed } from '../captains/index.ts';
import { boatPositions, type CaptainRow, captains, type PositionRow } from '../captains/tables.ts';
import { readServiceSettings } from '../service-settings/index.ts';
import { isSearching, type OrderRow, offers, orders } from './tables.ts';
import { bidView, requestView } from './view.ts';

const FEED_LENGTH = 100;

export function bidderOf(captain: CaptainRow, position: PositionRow | null): Bidder {
  return { ...captain, isOnRide: captain.rideId !== null, position };
}

/** A coarse sieve that spares the rule most rows. */
function isInLatitudeBand(latitude: SQLWrapper, { lat }: Point): SQL {
  const reach = FEED_RADIUS_KM / KM_PER_DEGREE;
  return between(latitude, lat - reach, lat + reach);
}

export async function readFeed(scope: Scope, userId: string): Promise<Feed> {
  const [captain, { commissionPct }] = await Promise.all([findCaptain(scope, userId), readServiceSettings(scope)]);
  if (!captain) return { items: [], obstacle: 'not_verified', commissionPct };
  const bidder = bidderOf(captain, captain.position);
  const { position } = bidder;
  const obstacle = feedObstacle(bidder, scope.now);
  if (obstacle || !position) return { items: [], obstacle, commissionPct };

  const latitude = sql`(${orders.pickup} ->> 'lat')::float8`;
  const open = await scope.db
    .select()
    .from(orders)
    .where(and(isSearching, gt(orders.expiresAt, scope.now), isInLatitudeBand(latitude, position)));
  const shown = open
    .filter((order) => bidObstacle(bidder, order, scope.now) === null)
    .map((order) => ({ order, distance: distanceKm(position, order.pickup) }))
    .sort((a, b) => a.distance - b.distance)
    .slice(0, FEED_LENGTH);
  const ids = shown.map(({ order }) => order.id);
  const own = await scope.db
    .select()
    .from(offers)
    .where(and(inArray(offers.orderId, ids), eq(offers.captainId, userId)))
    .orderBy(offers.number);
  const latest = new Map(own.map((offer) => [offer.orderId, offer]));
  const items = shown.map(({ order, distance }) => {
    const offer = latest.get(order.id);
    return { ...requestView(order), distanceKm: distance, offer: offer ? bidView(offer, order.timeZone) : null };
  });
  return { items, obstacle: null, commissionPct };
}

/** Tells the captains whose feed has or had this order. Gives their ids, nearest first. */
export async function tellFeedsOf(tx: Tx, order: OrderRow): Promise<string[]> {
  const nearby = await tx.db
    .select({ captain: captains, position: boatPositions })
    .from(boatPositions)
    .innerJoin(captains, eq(captains.id, boatPositions.captainId))
    .where(and(captains.online, isNull(captains.rideId), isInLatitudeBand(boatPositions.lat, order.pickup)));
  const ids = nearby
    .filter(({ captain, position }) => bidObstacle(bidderOf(captain, position), order, tx.now) === null)
    .sort((a, b) => distanceKm(a.position, order.pickup) - distanceKm(b.position, order.pickup))
    .map(({ captain }) => captain.id);
  for (const id of ids) tellFeed(tx, id);
  return ids;
}
