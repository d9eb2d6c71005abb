import { limit, orderBy, query, where, type Query } from 'firebase/firestore';
import { CLOSED, UNDER_WAY } from '@/domain/lifecycle/state';
import { table } from '@/lib/server/collections';
import { watchList } from '@/lib/server/documents';
import type { Paged } from '@/types/loadable';
import type { RequestStatus, ServiceRequest } from '@/types/request';
import { useAccount } from '../accounts/useAccount';
import { useLive } from '../storage/useLive';
import { useLivePages } from '../storage/useLivePages';

function useOwnQuery(): Query<ServiceRequest> {
  return query(table('requests'), where('householdId', '==', useAccount().id));
}

function useRequestsIn(...statuses: RequestStatus[]): Paged<ServiceRequest> {
  return useLivePages({
    queryKey: ['ownRequests', ...statuses],
    rows: query(useOwnQuery(), where('status', 'in', statuses), orderBy('createdAt', 'desc')),
    saved: true,
  });
}

export function useRequestsUnderWay(): Paged<ServiceRequest> {
  return useRequestsIn(...UNDER_WAY);
}

/** Closed requests are paged apart, so that no number of them hides one that is still under way. */
export function useOwnRequests(): Paged<ServiceRequest> {
  const underWay = useRequestsUnderWay();
  const closed = useRequestsIn(...CLOSED);
  // For a moment, one that has just closed can be in both.
  const closedIds = new Set(closed.data?.map(({ id }) => id));
  const known = underWay.data?.filter(({ id }) => !closedIds.has(id)).concat(closed.data ?? []);
  return {
    ...(underWay.hasNextPage ? underWay : closed),
    // It takes both to say that there are none.
    data: closed.data || known?.length ? known : undefined,
    error: underWay.error ?? closed.error,
    refetch: () => [underWay, closed].forEach((source) => source.refetch()),
  };
}

/** Whether a draft reached the server after all. A query, as the rules deny getting a missing request. */
export function useIsPosted(draftId: string | null): boolean {
  const posted = query(useOwnQuery(), where('id', '==', draftId), limit(1));
  const { data } = useLive({ queryKey: ['postedDraft', draftId], watch: draftId ? watchList(posted) : null });
  return Boolean(data?.length);
}
