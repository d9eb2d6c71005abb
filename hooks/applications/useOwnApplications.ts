import { uniqBy } from 'es-toolkit';
import { limit, orderBy, query, where, type Query } from 'firebase/firestore';
import { table } from '@/lib/server/collections';
import { watchList } from '@/lib/server/documents';
import { watchAll } from '@/lib/server/watchPages';
import type { Application } from '@/types/application';
import type { Loadable, Paged } from '@/types/loadable';
import { useAccount } from '../accounts/useAccount';
import { useLive } from '../storage/useLive';
import { useLivePages } from '../storage/useLivePages';
import { useOpenVisits } from '../visits/useOpenVisits';

function useOwnRows(): Query<Application> {
  return query(table('applications'), where('installerId', '==', useAccount().id));
}

/** The signed-in installer's applications, newest first. Those under way are there whatever their page. */
export function useOwnApplications(): Paged<Application> {
  const own = useOwnRows();
  const source = useLivePages({
    queryKey: ['ownApplications'],
    rows: query(own, orderBy('createdAt', 'desc')),
    saved: true,
  });
  const { data: visits = [] } = useOpenVisits();
  const { data: pending = [] } = useLive({
    queryKey: ['pendingApplications'],
    watch: source.hasNextPage ? watchAll(query(own, where('status', '==', 'pending'))) : null,
    saved: true,
  });
  const paged = source.data ?? [];
  const rows = source.hasNextPage ? [...paged, ...visits, ...pending] : paged;
  return { ...source, data: source.data && uniqBy(rows, ({ id }) => id) };
}

/** The signed-in installer's application to one request; null when they have not applied. */
export function useOwnApplication(requestId: string): Loadable<Application | null> {
  const planned = useOpenVisits().data?.find((application) => application.requestId === requestId);
  // A query, because the rules deny reading a document that does not exist.
  const source = useLive({
    queryKey: ['ownApplication', requestId],
    watch: watchList(query(useOwnRows(), where('requestId', '==', requestId), limit(1))),
    saved: true,
  });
  // Offline, the agenda is newer than what was saved when this job was last opened.
  return { ...source, data: planned ?? (source.data && (source.data[0] ?? null)) };
}
