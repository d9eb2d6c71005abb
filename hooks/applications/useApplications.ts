import { doc, orderBy, query, where } from 'firebase/firestore';
import { sortApplications, type ApplicationOrder } from '@/domain/applications/order';
import { isBooking, isCounted } from '@/domain/lifecycle/state';
import { table } from '@/lib/server/collections';
import { watchDocument } from '@/lib/server/documents';
import type { Application, Booking } from '@/types/application';
import type { Loadable, Paged } from '@/types/loadable';
import type { ServiceRequest } from '@/types/request';
import { useAccount } from '../accounts/useAccount';
import { useLive } from '../storage/useLive';
import { useLivePages } from '../storage/useLivePages';
import { useNow } from '../ui/useNow';
import { useOpenVisits } from '../visits/useOpenVisits';

/** The applications to a household's request, live, but for the accepted one. */
export function useApplications(
  { id, acceptedApplicationId }: ServiceRequest,
  order: ApplicationOrder,
): Paged<Application> {
  const now = useNow();
  const pages = useLivePages({
    queryKey: ['applications', id],
    rows: query(
      table('applications'),
      where('householdId', '==', useAccount().id),
      where('requestId', '==', id),
      orderBy('createdAt'),
    ),
    saved: true,
  });
  const others = pages.data?.filter(
    (application) => application.id !== acceptedApplicationId && isCounted(application),
  );
  return { ...pages, data: others && sortApplications(others, order, now) };
}

/** The application that the household accepted, with its visit. Null when there is none. */
export function useBooking({ id, acceptedApplicationId }: ServiceRequest): Loadable<Booking | null> {
  const open = useOpenVisits().data?.find(({ requestId }) => requestId === id);
  const source = useLive({
    queryKey: ['acceptedApplication', id],
    watch: acceptedApplicationId ? watchDocument(doc(table('applications'), acceptedApplicationId)) : null,
    saved: true,
  });
  // Offline, the list of open visits is newer than what was saved when this request was last opened.
  const accepted = acceptedApplicationId ? (open ?? source.data) : null;
  return { ...source, data: accepted === undefined || isBooking(accepted) ? accepted : null };
}
