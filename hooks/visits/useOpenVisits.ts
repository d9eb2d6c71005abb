import { sortBy } from 'es-toolkit';
import { where } from 'firebase/firestore';
import { isBooking } from '@/domain/lifecycle/state';
import { isPlanned, isVisitAhead } from '@/domain/lifecycle/view';
import { whole } from '@/lib/server/listSources';
import type { Booking } from '@/types/application';
import type { Loadable } from '@/types/loadable';
import { useAccount } from '../accounts/useAccount';
import { useList } from '../storage/useList';
import { useNow } from '../ui/useNow';

/** Every visit of this account whose request is still assigned. Those close by themselves, so the list stays short. */
export function useOpenVisits(): Loadable<Booking[]> {
  const { id, role } = useAccount();
  const open = whole('applications', [where(`${role}Id`, '==', id), where('visit.closesAt', '!=', null)]);
  const source = useList({ key: ['openVisits'], source: open, keep: 'pinned' });
  return { ...source, data: source.data?.filter(isBooking) };
}

/** The installer's visits that are still to be done: those with no time, those ahead, then those overdue. */
export function useAgenda(): Loadable<Booking[]> {
  const now = useNow();
  const source = useOpenVisits();
  const order = [
    (booking: Booking): number => Number(!isVisitAhead(booking, now)),
    (booking: Booking): number => (isVisitAhead(booking, now) ? 1 : -1) * (booking.visit.at?.getTime() ?? 0),
  ];
  return { ...source, data: source.data && sortBy(source.data.filter(isPlanned), order) };
}
