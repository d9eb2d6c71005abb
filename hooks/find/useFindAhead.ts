import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { PAGE_SIZE } from '@/constants/limits';
import { searchDirectory } from '@/domain/directory/search';
import { DEFAULT_FILTERS, findSearch } from '@/domain/find/search';
import { isLocationAllowed } from '@/lib/device/location';
import { directoryOf } from '@/lib/directory/ownDirectory';
import { serverNow } from '@/lib/server/clock';
import { allowServer } from '@/lib/server/gate';
import { useAccount } from '../accounts/useAccount';
import { blocksOf } from '../moderation/useBlocks';
import { useRememberedOrigin } from '../places/useKnownOrigin';
import { DEVICE_POSITION } from '../places/useOrigin';
import { useRecentCalls } from '../requests/useRecentCalls';
import { useRememberedRadius, useRememberedTrades } from './useFindChoices';
import { useLastSearch } from './useInstallerSearch';

async function fetchFirstSearch(queryClient: QueryClient, userId: string): Promise<void> {
  const directory = directoryOf(userId);
  const [device] = await Promise.all([
    // Asking for permission is left to Find, where the reason shows.
    isLocationAllowed().then((isAllowed) => (isAllowed ? queryClient.fetchQuery(DEVICE_POSITION) : null)),
    directory.tree(true),
  ]);
  if (!device?.point) return;
  const asker = { origin: device.point, blocked: new Set<string>(), now: serverNow() };
  await searchDirectory(directory, findSearch(DEFAULT_FILTERS, PAGE_SIZE, asker));
}

/** Reads all that Find remembers. A phone that has never searched also fetches what its first search needs. */
export function useFindAhead(): { isRemembered: boolean; hasSearched: boolean } {
  const { id } = useAccount();
  const queryClient = useQueryClient();
  const [lastSearch] = useLastSearch('find');
  const others = [useRememberedOrigin(), useRememberedRadius(), useRememberedTrades(), useRecentCalls()];

  const isFirstSearch = lastSearch === null;
  useEffect(() => {
    if (!isFirstSearch) return undefined;
    allowServer();
    // Find's own search reports a failure.
    fetchFirstSearch(queryClient, id).catch(noop);
    // Firestore hands the answer on to Find's own listener.
    return blocksOf(id).source.watchHead(noop, noop);
  }, [id, isFirstSearch, queryClient]);

  return {
    isRemembered: lastSearch !== undefined && others.every(([value]) => value !== undefined),
    hasSearched: Boolean(lastSearch),
  };
}
