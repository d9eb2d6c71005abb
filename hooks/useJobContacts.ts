import { useEffect } from 'react';
import { useIsOnline } from '@/lib/connection';
import { watchContact, watchContacts, type JobContacts } from '@/lib/jobs/watchContacts';
import { showError } from '@/lib/toast';
import type { Application } from '@/types/application';
import type { JobContact } from '@/types/job';
import type { Loadable } from '@/types/loadable';
import { useLive } from './useLive';
import { useRemembered } from './useRemembered';

function useSecureCopy(): ReturnType<typeof useRemembered<JobContacts>> {
  return useRemembered<JobContacts>('jobContacts', { secure: true });
}

/**
 * Keeps the agenda's addresses and phone numbers in the secure store, for use offline. The copy is always
 * written whole, so a job that leaves the agenda or is no longer shared leaves the phone too.
 */
export function useAgendaContacts(agenda: Application[] | undefined): JobContacts {
  const [kept, keep] = useSecureCopy();
  const isOnline = useIsOnline();
  const requestIds = agenda?.map(({ requestId }) => requestId).join();

  useEffect(() => {
    if (!isOnline || requestIds === undefined) return;
    return watchContacts(requestIds.split(',').filter(Boolean))(keep, showError);
  }, [isOnline, requestIds, keep]);

  return kept ?? {};
}

/** The address and phone number of an accepted job; null once they are no longer shared. */
export function useJobContact(requestId: string): Loadable<JobContact | null> {
  const [kept] = useSecureCopy();
  const live = useLive({ queryKey: ['jobContact', requestId], watch: watchContact(requestId) });
  return useIsOnline() && live.data !== undefined ? live : { ...live, data: kept?.[requestId] };
}
