import {
  Accuracy,
  enableNetworkProviderAsync,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  getProviderStatusAsync,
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
  // With Google's location accuracy off, Android has only GPS, which a balanced request does not start.
  const hasOnlyGps = (await getProviderStatusAsync()).networkAvailable === false;
  const { coords } =
    (await getLastKnownPositionAsync(RECENT_FIX)) ??
    (await getCurrentPositionAsync({
      accuracy: hasOnlyGps ? Accuracy.High : Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    }));
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Asks for permission if it must. It never rejects: every failure leads to choosing a locality. */
async function locate({ offersSettings }: { offersSettings: boolean }): Promise<DeviceLocation> {
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return { failure: 'denied' };
    // Reading Android's dialog must not use up the time for a fix. Someone who declines it may still have GPS.
    if (offersSettings) await enableNetworkProviderAsync().catch(() => undefined);
    // The position call has no timeout of its own, and indoors it can hang.
    const point = await withinTime(position(), FIX_TIMEOUT_MS);
    return isInRomania(point) ? { point } : { failure: 'abroad' };
  } catch {
    return { failure: 'unavailable' };
  }
}

export async function isLocationAllowed(): Promise<boolean> {
  return (await getForegroundPermissionsAsync()).granted;
}

/** For a tap on "Use my location". Android offers to turn location on, or to make it more accurate. */
export function locateDevice(): Promise<DeviceLocation> {
  return locate({ offersSettings: true });
}

/** For when the app looks by itself, as it does on each return. */
export function locateDeviceQuietly(): Promise<DeviceLocation> {
  return locate({ offersSettings: false });
}
