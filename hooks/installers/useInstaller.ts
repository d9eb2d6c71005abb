import {
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';
import { doc } from 'firebase/firestore';
import { table } from '@/lib/server/collections';
import { readDocument, watchDocument } from '@/lib/server/documents';
import { isDenied } from '@/lib/server/errors';
import { SAVED } from '@/lib/storage/savedLists';
import type { InstallerProfile } from '@/types/installer';
import type { Loadable } from '@/types/loadable';
import { useAccount } from '../accounts/useAccount';
import { useLive } from '../storage/useLive';

/** Gives null for an installer who is hidden or deleted: others cannot tell the two apart. */
export function installerQuery(installerId: string): UseQueryOptions<InstallerProfile | null> {
  return {
    ...SAVED,
    queryKey: ['installer', installerId],
    queryFn: () =>
      readDocument(doc(table('installers'), installerId)).catch((error: unknown) => {
        if (isDenied(error)) return null;
        throw error;
      }),
  };
}

export function useInstaller(installerId: string): UseQueryResult<InstallerProfile | null> {
  return useQuery(installerQuery(installerId));
}

/** Fetches profiles ahead, so that their numbers can be called offline. */
export function useProfilesReady(installerIds: string[]): void {
  useQueries({
    queries: [...new Set(installerIds)].map((id) => ({
      ...installerQuery(id),
      staleTime: millisecondsInHour,
      notifyOnChangeProps: [],
    })),
  });
}

/** For after an action that changes a profile, whose saved copy would otherwise still count as fresh. */
export function useRefreshInstaller(): (installerId: string) => Promise<void> {
  const queryClient = useQueryClient();
  return (installerId) => queryClient.invalidateQueries({ queryKey: installerQuery(installerId).queryKey });
}

/** The signed-in installer's own profile, live; null until it is first saved. */
export function useOwnProfile(): Loadable<InstallerProfile | null> {
  const { id } = useAccount();
  return useLive({
    queryKey: ['ownProfile'],
    watch: watchDocument(doc(table('installers'), id)),
    saved: true,
  });
}
