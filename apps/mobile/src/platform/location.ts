import type { Point } from '@river-ferry/domain/geo';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { isExact, type LocationProblem } from './accuracy.ts';

function problemOf({ granted, ios, android }: Location.LocationPermissionResponse): LocationProblem | null {
  if (!granted) return 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : null;
}

/**
 * What keeps the app from an exact position, if anything. Only a tap asks a second time: on Android each request takes
 * the app off the screen and back, even with no dialog, so asking on every return would never end.
 */
export async function locationObstacle(isByTap: boolean): Promise<LocationProblem | null> {
  // First, since an iPhone with location off says that the app was denied.
  if (!(await Location.hasServicesEnabledAsync())) {
    if (isByTap && Platform.OS === 'android') await Location.enableNetworkProviderAsync().catch(() => undefined);
    if (!(await Location.hasServicesEnabledAsync())) return 'switched_off';
  }
  const permission = await Location.getForegroundPermissionsAsync();
  const problem = problemOf(permission);
  const mayAsk = isByTap || permission.status === Location.PermissionStatus.UNDETERMINED;
  return problem && mayAsk ? problemOf(await Location.requestForegroundPermissionsAsync()) : problem;
}

/** One fix that is good enough for a pin, or why there is none. */
export async function locate(isByTap: boolean): Promise<Point | LocationProblem> {
  try {
    const obstacle = await locationObstacle(isByTap);
    if (obstacle) return obstacle;
    const options = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: isByTap };
    const { coords } = await Location.getCurrentPositionAsync(options);
    return isExact(coords) ? { lat: coords.latitude, lon: coords.longitude } : 'inexact';
  } catch {
    return 'unavailable';
  }
}
