import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useDeferredValue, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccountContext } from '@/hooks/accounts/useAccount';
import { prepareFind } from '@/hooks/find/prepareFind';
import { createQueryClient } from '@/lib/storage/queryClient';
import { savedListsOf } from '@/lib/storage/savedLists';
import type { User } from '@/types/user';

type AccountScopeProps = { account: User | null; children: ReactNode };

/** The data of one account, or of nobody. Key it by the account, so that the next one starts afresh. */
export function AccountScope({ account, children }: AccountScopeProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [savedLists] = useState(() => savedListsOf(account?.id));
  const [isSearching, setIsSearching] = useState(false);
  const prepare = async (): Promise<void> => {
    if (account?.role === 'household') setIsSearching(await prepareFind(queryClient, account.id));
  };
  return (
    <AccountContext value={account}>
      <PersistQueryClientProvider client={queryClient} persistOptions={savedLists} onSuccess={prepare}>
        <OnceRestored inSlices={isSearching}>{children}</OnceRestored>
      </PersistQueryClientProvider>
    </AccountContext>
  );
}

function OnceRestored({ inSlices, children }: { inSlices: boolean; children: ReactNode }): ReactNode {
  const queryClient = useQueryClient();
  // Inside the provider, so that it has stopped saving before the cache is emptied.
  useEffect(() => () => queryClient.clear(), [queryClient]);
  const isReady = !useIsRestoring() && Boolean(children);
  // React draws a deferred value in slices, and the server's replies get in between.
  const isReadyInSlices = useDeferredValue(isReady);
  return (inSlices ? isReadyInSlices : isReady) ? children : null;
}
