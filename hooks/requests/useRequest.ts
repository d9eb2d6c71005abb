import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { doc } from 'firebase/firestore';
import type { WholeRequest } from '@/domain/requests/draft';
import { contactRef, table } from '@/lib/server/collections';
import { watchDocument } from '@/lib/server/documents';
import { isDenied } from '@/lib/server/errors';
import type { Loadable } from '@/types/loadable';
import type { ServiceRequest } from '@/types/request';
import { useLive } from '../storage/useLive';

function requestKey(requestId: string): QueryKey {
  return ['request', requestId];
}

/** Live and saved. Null for a request that is gone or another household's: the rules deny both alike. */
export function useRequest(requestId: string): Loadable<ServiceRequest | null> {
  const watch = watchDocument(doc(table('requests'), requestId));
  return useLive<ServiceRequest | null>({
    queryKey: requestKey(requestId),
    watch: (onData, onError) => watch(onData, (error) => (isDenied(error) ? onData(null) : onError(error))),
    saved: true,
  });
}

/** Hands a list's row to `useRequest`, so that its screen opens at once, and offline too. */
export function usePrimeRequest(): (request: ServiceRequest) => void {
  const queryClient = useQueryClient();
  return (request) => void queryClient.setQueryData(requestKey(request.id), request);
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
