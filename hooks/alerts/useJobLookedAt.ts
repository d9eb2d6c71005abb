import { useQuery } from '@tanstack/react-query';
import { isOpen } from '@/domain/lifecycle/state';
import { callServer } from '@/lib/server/callServer';
import { useIsOnline } from '@/lib/server/connection';
import type { ServiceRequest } from '@/types/request';
import { useNow } from '../ui/useNow';

/** Counts this installer among those who have looked at an open request. A failure is nothing to trouble them with. */
export function useJobLookedAt(request: ServiceRequest | null | undefined): void {
  const now = useNow();
  const isOnline = useIsOnline();
  const requestId = request && isOpen(request, now) ? request.id : '';
  // As a query, it is sent once however often the screen opens, and when the signal is back.
  useQuery({
    queryKey: ['lookedAt', requestId],
    queryFn: () => callServer('lookAtRequest', { requestId }).then(() => true),
    enabled: requestId !== '' && isOnline,
    staleTime: 'static',
  });
}
