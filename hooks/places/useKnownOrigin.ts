import type { Origin } from '@/types/search';
import { useRemembered, type Remembered } from '../storage/useRemembered';

/** In the secure store, as it may be the household's exact position. */
export function useRememberedOrigin(): Remembered<Origin> {
  return useRemembered<Origin>('findOrigin', { secure: true });
}

/** Where Find last measured from. It never asks the device. */
export function useKnownOrigin(): Origin | null {
  return useRememberedOrigin()[0] ?? null;
}
