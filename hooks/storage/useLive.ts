import { hashKey, skipToken, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { TIMEOUT_MS } from '@/constants/limits';
import { useIsOnline } from '@/lib/server/connection';
import type { Watch } from '@/lib/server/documents';
import { SAVED } from '@/lib/storage/savedLists';
import { showIfDenied } from '@/lib/ui/toast';
import type { Loadable } from '@/types/loadable';
import { TimeoutError } from '@/utils/timeout';

type LiveOptions<T> = {
  /** The listener restarts when the key changes. */
  queryKey: QueryKey;
  /** Null while there is nothing to listen to. */
  watch: Watch<T> | null;

  saved?: boolean;
};

/** A listener for what has no record of its own, such as an address. Documents come through `useList`. */
export function useLive<T>({ queryKey, watch, saved = false }: LiveOptions<T>): Loadable<T> {
  const queryClient = useQueryClient();
  const { data } = useQuery<T>({ queryKey, queryFn: skipToken, ...(saved && SAVED) });
  const [attempt, setAttempt] = useState(0);
  const [failure, setFailure] = useState<{ listener: string; error: Error } | null>(null);
  const listener = useIsOnline() && watch ? hashKey([queryKey, attempt]) : null;

  const listen = useEffectEvent((name: string) => {
    const timer = setTimeout(() => setFailure({ listener: name, error: new TimeoutError() }), TIMEOUT_MS);
    const stop = watch?.(
      (next) => {
        clearTimeout(timer);
        setFailure(null);
        queryClient.setQueryData(queryKey, () => next);
      },
      (error) => {
        clearTimeout(timer);
        setFailure({ listener: name, error });
        showIfDenied(error);
      },
    );
    return (): void => {
      clearTimeout(timer);
      stop?.();
    };
  });

  useEffect(() => (listener ? listen(listener) : undefined), [listener]);

  return {
    data,
    error: failure?.listener === listener ? failure.error : null,
    refetch: () => setAttempt((count) => count + 1),
  };
}
