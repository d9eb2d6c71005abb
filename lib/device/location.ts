import {
  Accuracy,
  enableNetworkProviderAsync,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { isInRomania } from '@/domain/places/border';
import type { Point } from '@/types/place';
import { withinTime } from '@/utils/timeout';

export type LocationFailure = 'denied' | 'unavailable' | 'abroad';
export type DeviceLocation =
  { point: Point; failure?: undefined } | { point?: undefined; failure: LocationFailure };

const RECENT_FIX = { maxAge: 5 * 60_000, requiredAccuracy: 200 };
const FIX_TIMEOUT_MS = 8000;

async function position(): Promise<Point> {
  const { coords } =
    (await getLastKnownPositionAsync(RECENT_FIX)) ??
    (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced }));
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Asks for permission if it must. It never rejects: every failure leads to choosing a locality. */
export async function locateDevice(): Promise<DeviceLocation> {
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return { failure: 'denied' };
    // Android may ask to turn location on, and reading that must not use up the time for a fix.
    await enableNetworkProviderAsync();
    // The position call has no timeout of its own, and indoors it can hang.
    const point = await withinTime(position(), FIX_TIMEOUT_MS);
    return isInRomania(point) ? { point } : { failure: 'abroad' };
  } catch {
    return { failure: 'unavailable' };
  }
}
