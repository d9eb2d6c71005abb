import { uniqBy } from 'es-toolkit';
import { orderBy, where, type QueryConstraint } from 'firebase/firestore';
import { inPages, whole } from '@/lib/server/listSources';
import type { Application } from '@/types/application';
import type { Loadable, Paged } from '@/types/loadable';
import { useAccount } from '../accounts/useAccount';
import { useList } from '../storage/useList';
import { useRecords } from '../storage/useRecords';
import { useOpenVisits } from '../visits/useOpenVisits';

function useOwn(narrowing: () => QueryConstraint): () => QueryConstraint[] {
  const { id } = useAccount();
  return () => [where('installerId', '==', id), narrowing()];
}

export function usePendingApplications(): Loadable<Application[]> {
  const source = whole(
    'applications',
    useOwn(() => where('status', '==', 'pending')),
  );
  return useList({ key: ['pendingApplications'], source, keep: 'saved' });
}

/** The signed-in installer's applications, newest first. Those under way are there whatever their page. */
export function useOwnApplications(): Paged<Application> {
  const source = inPages(
    'applications',
    useOwn(() => orderBy('createdAt', 'desc')),
  );
  const paged = useList({ key: ['ownApplications'], source, keep: 'saved' });
  const known = uniqBy(
    [paged, useOpenVisits(), usePendingApplications()].flatMap(({ data }) => data ?? []),
    ({ id }) => id,
  );
  return { ...paged, data: paged.data || known.length > 0 ? known : undefined };
}

/** The signed-in installer's application to one request; null when they have not applied. */
export function useOwnApplication(requestId: string): Loadable<Application | null> {
  // A query, because the rules deny reading a document that does not exist.
  const source = whole(
    'applications',
    useOwn(() => where('requestId', '==', requestId)),
  );
  const list = useList({ key: ['ownApplication', requestId], source, keep: 'saved' });
  const known = Object.values(useRecords('applications')).find(
    (application) => application?.requestId === requestId,
  );
  return { ...list, data: known ?? (list.data && null) };
}
