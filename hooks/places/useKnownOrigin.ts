import type { Slot } from '@/lib/storage/remembered';
import type { Origin } from '@/types/search';
import { useRemembered, type Remembered } from '../storage/useRemembered';

/** In the secure store, as it may be the household's exact position. */
export const FIND_ORIGIN: Slot = { name: 'findOrigin', secure: true };

export function useRememberedOrigin(): Remembered<Origin> {
  return useRemembered<Origin>(FIND_ORIGIN);
}

/** Where Find last measured from. It never asks the device. */
export function useKnownOrigin(): Origin | null {
  return useRememberedOrigin()[0] ?? null;
}
