import type { WholeRequest } from '@/domain/requests/draft';
import { contactRef } from '@/lib/server/collections';
import { watchDocument } from '@/lib/server/documents';
import type { Loadable } from '@/types/loadable';
import type { ServiceRequest } from '@/types/request';
import { useRecord } from '../storage/useList';
import { useLive } from '../storage/useLive';

export function useRequest(requestId: string): Loadable<ServiceRequest | null> {
  return useRecord('requests', requestId);
}

/** A household's own request with its exact address, which stays in memory only. */
export function useWholeRequest(request: ServiceRequest): Loadable<WholeRequest> {
  const isErased = Boolean(request.erasedAt);
  const { data, ...state } = useLive({
    queryKey: ['ownContact', request.id],
    watch: isErased ? null : watchDocument(contactRef(request.id)),
  });
  const contact = isErased ? null : data;
  return { ...state, data: contact === undefined ? undefined : { request, contact } };
}
