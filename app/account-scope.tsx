import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { OnceFindIsRemembered } from '@/components/storage/FirstScreen';
import { AccountContext } from '@/hooks/accounts/useAccount';
import { createQueryClient } from '@/lib/storage/queryClient';
import { savedListsOf } from '@/lib/storage/savedLists';
import type { User } from '@/types/user';

type AccountScopeProps = { account: User | null; children: ReactNode };

/** The data of one account, or of nobody. Key it by the account, so that the next one starts afresh. */
export function AccountScope({ account, children }: AccountScopeProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [savedLists] = useState(() => savedListsOf(account?.id));
  return (
    <AccountContext value={account}>
      <PersistQueryClientProvider client={queryClient} persistOptions={savedLists}>
        <OnceRestored>
          {account?.role === 'household' ? <OnceFindIsRemembered>{children}</OnceFindIsRemembered> : children}
        </OnceRestored>
      </PersistQueryClientProvider>
    </AccountContext>
  );
}

function OnceRestored({ children }: { children: ReactNode }): ReactNode {
  const queryClient = useQueryClient();
  // Inside the provider, so that it has stopped saving before the cache is emptied.
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return useIsRestoring() ? null : children;
}
