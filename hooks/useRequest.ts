import { doc } from 'firebase/firestore';
import { table } from '@/lib/collections';
import { watchDocument } from '@/lib/documents';
import { isDenied } from '@/lib/errors';
import type { Loadable } from '@/types/loadable';
import type { ServiceRequest } from '@/types/request';
import { useLive } from './useLive';

/** Live and saved. Null for a request that is gone or another household's: the rules deny both alike. */
export function useRequest(requestId: string): Loadable<ServiceRequest | null> {
  const watch = watchDocument(doc(table('requests'), requestId));
  return useLive<ServiceRequest | null>({
    queryKey: ['request', requestId],
    watch: (onData, onError) => watch(onData, (error) => (isDenied(error) ? onData(null) : onError(error))),
    saved: true,
  });
}
