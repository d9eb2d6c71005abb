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
export function useWholeRequest(requestId: string): Loadable<WholeRequest | null> {
  const source = useRequest(requestId);
  const request = source.data;
  const { data, ...state } = useLive({
    queryKey: ['ownContact', requestId],
    watch: request && !request.erasedAt ? watchDocument(contactRef(requestId)) : null,
  });
  if (!request) return { ...source, data: request };
  const contact = request.erasedAt ? null : data;
  return { ...state, data: contact === undefined ? undefined : { request, contact } };
}
