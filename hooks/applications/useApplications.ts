import { orderBy, where } from 'firebase/firestore';
import { sortApplications, type ApplicationOrder } from '@/domain/applications/order';
import { withNewestApplicant } from '@/domain/installers/knownInstaller';
import { isBooking, isCounted } from '@/domain/lifecycle/state';
import { whole } from '@/lib/server/listSources';
import type { Application, Booking } from '@/types/application';
import type { Loadable } from '@/types/loadable';
import type { ServiceRequest } from '@/types/request';
import { useAccount } from '../accounts/useAccount';
import { useList } from '../storage/useList';
import { useRecords } from '../storage/useRecords';
import { useNow } from '../ui/useNow';

type RequestApplications = {
  /** The accepted one, with its visit. Null when there is none. */
  booking: Loadable<Booking | null>;
  others: Loadable<Application[]>;
};

/** All the applications to a household's request, so that any order is the order of them all. */
export function useApplications(
  { id, acceptedApplicationId }: ServiceRequest,
  order: ApplicationOrder,
): RequestApplications {
  const now = useNow();
  const householdId = useAccount().id;
  const source = whole('applications', () => [
    where('householdId', '==', householdId),
    where('requestId', '==', id),
    orderBy('createdAt'),
  ]);
  const list = useList({ key: ['applicationsTo', id], source, keep: 'saved' });
  const installers = useRecords('installers');
  const newest = (application: Application): Application =>
    withNewestApplicant(application, installers[application.installerId]);

  const stored = useRecords('applications')[acceptedApplicationId ?? ''];
  const accepted = stored && newest(stored);
  const others = list.data?.filter(
    (application) => application.id !== acceptedApplicationId && isCounted(application),
  );
  return {
    booking: {
      ...list,
      data: acceptedApplicationId === null ? null : isBooking(accepted) ? accepted : undefined,
    },
    others: { ...list, data: others && sortApplications(others.map(newest), order, now) },
  };
}
