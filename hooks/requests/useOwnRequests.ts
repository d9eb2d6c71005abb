import { uniqBy } from 'es-toolkit';
import { orderBy, where, type QueryConstraint } from 'firebase/firestore';
import { CLOSED, UNDER_WAY } from '@/domain/lifecycle/state';
import { inPages, whole } from '@/lib/server/listSources';
import type { Paged } from '@/types/loadable';
import type { RequestStatus, ServiceRequest } from '@/types/request';
import { useAccount } from '../accounts/useAccount';
import { useList } from '../storage/useList';
import { useRecords } from '../storage/useRecords';

function ownIn(householdId: string, statuses: readonly RequestStatus[]): QueryConstraint[] {
  return [
    where('householdId', '==', householdId),
    where('status', 'in', statuses),
    orderBy('createdAt', 'desc'),
  ];
}

export function useRequestsUnderWay(): Paged<ServiceRequest> {
  const { id } = useAccount();
  return useList({
    key: ['ownRequests', ...UNDER_WAY],
    source: whole('requests', () => ownIn(id, UNDER_WAY)),
    keep: 'pinned',
  });
}

/** Closed requests are paged apart, so that no number of them hides one that is still under way. */
export function useOwnRequests(): Paged<ServiceRequest> {
  const householdId = useAccount().id;
  const underWay = useRequestsUnderWay();
  const closed = useList({
    key: ['ownRequests', ...CLOSED],
    source: inPages('requests', () => ownIn(householdId, CLOSED)),
    keep: 'saved',
  });
  const known = underWay.data && uniqBy([...underWay.data, ...(closed.data ?? [])], ({ id }) => id);
  return {
    ...closed,
    // It takes both to say that there are none.
    data: closed.data || known?.length ? known : undefined,
    error: underWay.error ?? closed.error,
    refetch: () => [underWay, closed].forEach((source) => source.refetch()),
  };
}

/** Whether a draft reached the server after all. A query, as the rules deny getting a missing request. */
export function useIsPosted(draftId: string | null): boolean {
  const { id } = useAccount();
  const source = whole('requests', () => [where('householdId', '==', id), where('id', '==', draftId)]);
  useList({ key: ['postedDraft', draftId], source, enabled: draftId !== null });
  return Boolean(useRecords('requests')[draftId ?? '']);
}
