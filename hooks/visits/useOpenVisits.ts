import { where } from 'firebase/firestore';
import { isBooking } from '@/domain/lifecycle/state';
import { isPlanned } from '@/domain/lifecycle/view';
import { whole } from '@/lib/server/listSources';
import type { Booking } from '@/types/application';
import type { Loadable } from '@/types/loadable';
import { useAccount } from '../accounts/useAccount';
import { useList } from '../storage/useList';

/** Every visit of this account whose request is still assigned. Those close by themselves, so the list stays short. */
export function useOpenVisits(): Loadable<Booking[]> {
  const { id, role } = useAccount();
  const open = whole('applications', () => [
    where(`${role}Id`, '==', id),
    where('visit.closesAt', '!=', null),
  ]);
  const source = useList({ key: ['openVisits'], source: open, keep: 'pinned' });
  return { ...source, data: source.data?.filter(isBooking) };
}

/** The installer's visits that are still to be done. */
export function usePlannedVisits(): Loadable<Booking[]> {
  const source = useOpenVisits();
  return { ...source, data: source.data?.filter(isPlanned) };
}
