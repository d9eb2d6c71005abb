import { useEffect } from 'react';
import { wakeServer } from '@/lib/server/callServer';
import type { CallName } from '@/types/calls';

/** Wakes the function that a form will call, so that its cold start passes while the form is filled in. */
export function useWake(name: CallName): void {
  useEffect(() => wakeServer(name), [name]);
}
