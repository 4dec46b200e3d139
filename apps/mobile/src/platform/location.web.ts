import type { Point } from '@river-ferry/domain/geo';
import { isExact, type LocationProblem } from './accuracy.ts';

/** The browser decides when to ask, and tells of approximate location only through the fix's accuracy. */
export function locate(_isByTap: boolean): Promise<Point | LocationProblem> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve(isExact(coords) ? { lat: coords.latitude, lon: coords.longitude } : 'inexact'),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
      { enableHighAccuracy: true },
    ),
  );
}
