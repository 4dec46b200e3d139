export interface Point {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_KM = 6371;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;
const degrees = (angle: number): number => (angle * 180) / Math.PI;

export const KM_PER_DEGREE = radians(EARTH_RADIUS_KM);
/** A pin this near to a pier takes its name. */
export const PIER_SNAP_KM = 1;
/** Two points nearer than this are one place. */
const SAME_PLACE_KM = 0.03;
/** What estimates assume of a small boat. */
export const CRUISE_KMH = 25;

/** Along the great circle. */
export function distanceKm(one: Point, other: Point): number {
  const haversine =
    Math.sin(radians(other.lat - one.lat) / 2) ** 2 +
    Math.cos(radians(one.lat)) * Math.cos(radians(other.lat)) * Math.sin(radians(other.lon - one.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function isSamePlace(one: Point, other: Point): boolean {
  return distanceKm(one, other) < SAME_PLACE_KM;
}

/** The course to steer, in degrees clockwise from north. */
export function bearing(from: Point, to: Point): number {
  const [start, end, turn] = [radians(from.lat), radians(to.lat), radians(to.lon - from.lon)];
  const east = Math.sin(turn) * Math.cos(end);
  const north = Math.cos(start) * Math.sin(end) - Math.sin(start) * Math.cos(end) * Math.cos(turn);
  return (degrees(Math.atan2(east, north)) + 360) % 360;
}

/** The point that lies a share, 0 to 1, of the way along a straight line on the map. */
export function pointBetween(from: Point, to: Point, share: number): Point {
  return { lat: from.lat + (to.lat - from.lat) * share, lon: from.lon + (to.lon - from.lon) * share };
}

/** At least one minute. */
export function sailingMinutes(from: Point, to: Point): number {
  return Math.max(1, Math.round((distanceKm(from, to) / CRUISE_KMH) * 60));
}

export function nearestOf<T extends Point>(places: readonly T[], point: Point, withinKm = Infinity): T | null {
  let nearest: T | null = null;
  let least = withinKm;
  for (const place of places) {
    const distance = distanceKm(place, point);
    if (distance <= least) [nearest, least] = [place, distance];
  }
  return nearest;
}

export function coordinatesText({ lat, lon }: Point): string {
  return `${lat.toFixed(4)}, ${lon.toFixed(4)}`;
}

/** How far along a straight stretch, 0 to 1, it comes nearest to a point. */
function nearestShare(from: Point, to: Point, point: Point): number {
  const squeeze = Math.cos(radians(point.lat));
  const [east, north] = [(to.lon - from.lon) * squeeze, to.lat - from.lat];
  const along = ((point.lon - from.lon) * squeeze * east + (point.lat - from.lat) * north) / (east ** 2 + north ** 2);
  return Math.min(1, Math.max(0, along || 0));
}

/** Each place where a route passes a point within a distance: 1.5 is halfway along its second stretch. */
export function passesOf(route: readonly Point[], point: Point, withinKm: number): number[] {
  const stretches = route.flatMap((from, index) => {
    const to = route[index + 1];
    return to ? [{ from, to, share: nearestShare(from, to, point) }] : [];
  });
  return stretches.flatMap(({ from, to, share }, index) => {
    const wasNearerBefore = share === 0 && (stretches[index - 1]?.share ?? 1) < 1;
    const getsNearerAfter = share === 1 && (stretches[index + 1]?.share ?? 0) > 0;
    const isNear = distanceKm(pointBetween(from, to, share), point) <= withinKm;
    return isNear && !wasNearerBefore && !getsNearerAfter ? [index + share] : [];
  });
}
