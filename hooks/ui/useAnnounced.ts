import { useEffect } from 'react';
import { announce } from '@/lib/device/announce';

/** Has a screen reader say each new message. */
export function useAnnounced(message: string | false | undefined): void {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
}
