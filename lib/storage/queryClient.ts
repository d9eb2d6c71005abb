import { QueryCache, QueryClient } from '@tanstack/react-query';
import { showIfDenied } from '../ui/toast';
import { LIST_KEY } from './followList';
import { RECORDS_KEY } from './records';

/** Each account gets its own, so that nothing read for one is ever shown to the next. */
export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: showIfDenied }),
    defaultOptions: {
      // Firestore retries by itself until our timeout; after that, the person decides.
      queries: { retry: false, staleTime: 30_000 },
      // By default a write made offline would wait and be replayed later.
      mutations: { networkMode: 'always', gcTime: 0 },
      hydrate: { queries: { gcTime: Infinity } },
    },
  });
  for (const key of [RECORDS_KEY, [LIST_KEY]])
    queryClient.setQueryDefaults(key, { gcTime: Infinity, structuralSharing: key !== RECORDS_KEY });
  return queryClient;
}
