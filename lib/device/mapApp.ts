import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import type { Point } from '@/types/place';

/** As any map app reads them when pasted, in either language. Five decimals are about a metre. */
export function coordinatesOf({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Hands a point to the phone's own map app, through no web service. It rejects if there is no such app. */
export async function openInMapApp(point: Point): Promise<void> {
  const at = coordinatesOf(point).replace(' ', '');
  await openURL(Platform.OS === 'ios' ? `maps://?ll=${at}&q=${at}` : `geo:${at}?q=${at}`);
}
