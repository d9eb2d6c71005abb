import { useSyncExternalStore } from 'react';
import { clock } from '@/lib/server/clock';

/** The time for what is shown. It moves on by itself, so that a request expires on the screen too. */
export function useNow(): Date {
  return useSyncExternalStore(clock.subscribe, clock.read);
}
