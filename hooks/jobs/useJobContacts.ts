import { pick } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { isShared } from '@/domain/lifecycle/state';
import { daysAfter } from '@/domain/lifecycle/timers';
import { useIsOnline } from '@/lib/server/connection';
import { watchContact, watchContacts, type JobContacts } from '@/lib/jobs/watchContacts';
import { showError } from '@/lib/ui/toast';
import type { Booking } from '@/types/application';
import type { JobContact } from '@/types/job';
import type { Loadable } from '@/types/loadable';
import { useLive } from '../storage/useLive';
import { useNow } from '../ui/useNow';
import { useRemembered } from '../storage/useRemembered';

/** Work can outlast its day. Older visits' addresses are read only when their job is opened. */
const OVERDUE_DAYS = 7;

export function useSavedContacts(): ReturnType<typeof useRemembered<JobContacts>> {
  return useRemembered<JobContacts>({ name: 'jobContacts', secure: true });
}

/**
 * Keeps the agenda's addresses and phone numbers in the secure store, for use offline. The copy is always
 * written whole, so a job that leaves the agenda or is no longer shared leaves the phone too.
 */
export function useKeepContacts(agenda: Booking[] | undefined): void {
  const [kept, keep] = useSavedContacts();
  const now = useNow();
  const isOnline = useIsOnline();
  const needed = agenda
    ?.filter((booking) => isShared(booking, now) && (booking.visit.at ?? now) > daysAfter(now, -OVERDUE_DAYS))
    .map(({ requestId }) => requestId);
  const requestIds = needed?.sort().join();

  useEffect(() => {
    if (!isOnline || requestIds === undefined) return;
    return watchContacts(requestIds.split(',').filter(Boolean))(keep, showError);
  }, [isOnline, requestIds, keep]);

  // Sharing ends on its date, with or without a signal.
  const isOutdated = !isOnline && needed && Object.keys(kept ?? {}).some((id) => !needed.includes(id));
  const dropOutdated = useEffectEvent(() => keep(pick(kept ?? {}, needed ?? [])));
  useEffect(() => {
    if (isOutdated) dropOutdated();
  }, [isOutdated]);
}

/** The address and phone number of an accepted job; null once they are no longer shared. */
export function useJobContact(booking: Booking): Loadable<JobContact | null> {
  const { requestId } = booking;
  const [kept] = useSavedContacts();
  const isOnline = useIsOnline();
  const mayRead = isShared(booking, useNow());
  const live = useLive({
    queryKey: ['jobContact', requestId],
    watch: mayRead ? watchContact(requestId) : null,
  });
  if (!mayRead) return { ...live, data: null };
  return isOnline && live.data !== undefined ? live : { ...live, data: kept?.[requestId] };
}
