import { limit, orderBy, query, where, type Query } from 'firebase/firestore';
import { instantAt, shiftDay, wallClock } from '@/utils/romanianTime';
import { applicationAt } from '@/domain/lifecycle/state';
import { table } from '@/lib/collections';
import { watchList } from '@/lib/documents';
import type { Application } from '@/types/application';
import type { Loadable, Paged } from '@/types/loadable';
import { useAccount } from './useAccount';
import { useLive } from './useLive';
import { useLivePages } from './useLivePages';
import { useNow } from './useNow';

const MAX_UNDER_WAY = 100;
/** Work can outlast its window, but many households never mark it completed. */
const OVERDUE_DAYS = 7;

function useOwnRows(): Query<Application> {
  return query(table('applications'), where('installerId', '==', useAccount().id));
}

/** The signed-in installer's applications, newest first. Those under way are there whatever their page. */
export function useOwnApplications(): Paged<Application> {
  const now = useNow();
  const own = useOwnRows();
  const source = useLivePages({
    queryKey: ['ownApplications'],
    rows: query(own, orderBy('createdAt', 'desc')),
    saved: true,
  });
  const { data: agenda = [] } = useAgenda();
  const { data: pending = [] } = useLive({
    queryKey: ['pendingApplications'],
    watch: source.hasNextPage
      ? watchList(query(own, where('status', '==', 'pending'), limit(MAX_UNDER_WAY)))
      : null,
    saved: true,
  });
  const paged = source.data ?? [];
  const rows = source.hasNextPage ? [...paged, ...agenda, ...pending] : paged;
  const byId = new Map<string, Application>();
  for (const row of rows) if (!byId.has(row.id)) byId.set(row.id, applicationAt(row, now));
  return { ...source, data: source.data && [...byId.values()] };
}

/** Accepted jobs that are still to be done, soonest first. */
export function useAgenda(): Loadable<Application[]> {
  const since = instantAt(shiftDay(wallClock(useNow()).day, -OVERDUE_DAYS), '00:00');
  const ahead = query(
    useOwnRows(),
    where('status', '==', 'accepted'),
    where('outcome', '==', null),
    where('proposedAt', '>=', since),
    orderBy('proposedAt'),
    limit(MAX_UNDER_WAY),
  );
  return useLive({ queryKey: ['agenda'], watch: watchList(ahead), variant: since.getTime(), saved: true });
}

/** The signed-in installer's application to one request; null when they have not applied. */
export function useOwnApplication(requestId: string): Loadable<Application | null> {
  const now = useNow();
  const planned = useAgenda().data?.find((application) => application.requestId === requestId);
  // A query, because the rules deny reading a document that does not exist.
  const source = useLive({
    queryKey: ['ownApplication', requestId],
    watch: watchList(query(useOwnRows(), where('requestId', '==', requestId), limit(1))),
    saved: true,
  });
  // Offline, the agenda is newer than what was saved when this job was last opened.
  const application = planned ?? (source.data && (source.data[0] ?? null));
  return { ...source, data: application && applicationAt(application, now) };
}
