import { useEffect, useEffectEvent } from 'react';
import { releaseLocalCopies } from '@/lib/photos/uploads';
import type { DraftPhoto } from '@/types/photo';

/** For a form that keeps no draft: the phone's copies of its photos go when it does. */
export function useReleasedOnClose(photos: DraftPhoto[]): void {
  const release = useEffectEvent(() => releaseLocalCopies(photos));
  useEffect(() => () => void release(), []);
}
