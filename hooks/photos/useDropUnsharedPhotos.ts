import { isEqual, pickBy } from 'es-toolkit';
import { useEffect } from 'react';
import { onDevice } from '@/lib/photos/onDevice';
import { showError } from '@/lib/ui/toast';
import type { Application } from '@/types/application';
import { useRemembered } from '../storage/useRemembered';
import { useNow } from '../ui/useNow';

/** By request id. Remembered, as sharing can end while the app is closed, or after the job has left the list. */
type SharedUntil = Partial<Record<string, Date | null>>;

/** Drops an installer's copies of a job's photos when they lose them. expo-image can only empty its cache whole. */
export function useDropUnsharedPhotos(applications: Application[] | undefined): void {
  const [known, remember] = useRemembered<SharedUntil>({ name: 'sharedPhotos' });
  const now = useNow();

  useEffect(() => {
    if (known === undefined || !applications) return;
    const latest: SharedUntil = {
      ...known,
      ...Object.fromEntries(applications.map(({ requestId, visit }) => [requestId, visit?.sharedUntil])),
    };
    const shared = pickBy(latest, (until) => Boolean(until && now < until));
    if (Object.keys(known ?? {}).some((id) => !shared[id]))
      onDevice.forgetSeen().then(() => remember(shared), showError);
    else if (!isEqual(shared, known ?? {})) remember(shared);
  }, [applications, known, now, remember]);
}
