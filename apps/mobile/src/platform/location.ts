import type { Point } from '@river-ferry/domain/geo';
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

export type Whereabouts = Point | 'denied' | 'unavailable';

/** Asks for permission if it must, then for one fix. */
export async function locate(): Promise<Whereabouts> {
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return 'denied';
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
    return { lat: coords.latitude, lon: coords.longitude };
  } catch {
    return 'unavailable';
  }
}
