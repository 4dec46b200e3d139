import { distanceKm, KM_PER_DEGREE, type Point } from '@river-ferry/domain/geo';
import type { Bounds } from '../../platform/map-parts.ts';

/** Beyond this the map's projection has no room. */
const MAX_LATITUDE = 85;
const MAX_NAMES = 12;
/** A name needs about this share of the map's width to itself. */
const NAME_ROOM = 0.25;

/** The box around some points, grown about its middle to at least `leastKm` each way. */
export function boundsOf(points: readonly Point[], leastKm: number): Bounds {
  const spread = (values: number[], least: number): [number, number] => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    const extra = Math.max(0, least - (high - low)) / 2;
    return [low - extra, high + extra];
  };
  const drawable = (lat: number): number => Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  const [south, north] = spread(
    points.map(({ lat }) => drawable(lat)),
    leastKm / KM_PER_DEGREE,
  );
  const [west, east] = spread(
    points.map(({ lon }) => lon),
    leastKm / KM_PER_DEGREE / Math.cos((((south + north) / 2) * Math.PI) / 180),
  );
  return [west, south, east, north];
}

/** The places in view whose names run into neither a pin nor each other. */
export function placesToName<T extends Point>(places: readonly T[], pins: readonly Point[], view: Bounds): T[] {
  const [west, south, east, north] = view;
  const room = distanceKm({ lat: south, lon: west }, { lat: south, lon: east }) * NAME_ROOM;
  const named: T[] = [];
  for (const place of places) {
    const isInView = place.lon > west && place.lon < east && place.lat > south && place.lat < north;
    if (isInView && [...pins, ...named].every((other) => distanceKm(other, place) > room)) named.push(place);
    if (named.length === MAX_NAMES) break;
  }
  return named;
}

/** A heading part of the way to another, by the shorter turn. */
export function turnTowards(from: number, to: number, share: number): number {
  const turn = ((to - from + 540) % 360) - 180;
  return (from + turn * share + 360) % 360;
}
