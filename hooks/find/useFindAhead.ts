import { useQueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { PAGE_SIZE } from '@/constants/limits';
import { DEFAULT_FILTERS, findSearch } from '@/domain/find/search';
import { signedInUid } from '@/lib/accounts/session';
import { isLocationAllowed } from '@/lib/device/location';
import { directoryOf } from '@/lib/directory/ownDirectory';
import { searchAndSave } from '@/lib/directory/savedRows';
import { serverNow } from '@/lib/server/clock';
import type { Page } from '@/lib/storage/followList';
import { afterFirstScreen } from '@/lib/ui/firstScreen';
import { useAccount } from '../accounts/useAccount';
import { blocksOf } from '../moderation/useBlocks';
import { useRememberedOrigin } from '../places/useKnownOrigin';
import { DEVICE_POSITION } from '../places/useOrigin';
import { useRecentCalls } from '../requests/useRecentCalls';
import { useRememberedRadius, useRememberedTrades } from './useFindChoices';
import { useLastSearch } from './useInstallerSearch';

/** Reads all that Find remembers. A phone that has never searched does so now, while the screen is being drawn. */
export function useFindAhead(): { isRemembered: boolean; hasSearched: boolean } {
  const { id } = useAccount();
  const queryClient = useQueryClient();
  const [lastSearch, rememberLast] = useLastSearch('find');
  const others = [useRememberedOrigin(), useRememberedRadius(), useRememberedTrades(), useRecentCalls()];

  const search = useEffectEvent(async (blocks: Promise<Page<'blocks'>>, overtaken: AbortSignal) => {
    const [device, { found }] = await Promise.all([
      // Asking for permission is left to Find, where the reason shows.
      isLocationAllowed().then((isAllowed) => (isAllowed ? queryClient.fetchQuery(DEVICE_POSITION) : null)),
      blocks,
      directoryOf(id).tree(true),
    ]);
    const origin = device?.point;
    if (!origin || overtaken.aborted) return;
    const blocked = new Set(found.flatMap(({ document }) => document?.blockedId ?? []));
    await searchAndSave(
      queryClient,
      id,
      findSearch(DEFAULT_FILTERS, PAGE_SIZE, { origin, blocked, now: serverNow() }),
    );
    if (!overtaken.aborted) rememberLast({ origin, filters: DEFAULT_FILTERS, pageSize: PAGE_SIZE });
  });

  const isFirstSearch = lastSearch === null;
  useEffect(() => {
    if (!isFirstSearch) return undefined;
    const overtaking = new AbortController();
    let stop = noop;
    const blocks = new Promise<Page<'blocks'>>((...ends) => (stop = blocksOf(id).source.watchHead(...ends)));
    // Find's own search reports a failure.
    search(blocks, overtaking.signal).catch(noop);
    return (): void => {
      overtaking.abort();
      // Meanwhile Firestore hands the same answer to Find's own listener, and bills it once.
      if (signedInUid() === id) afterFirstScreen(stop);
      else stop();
    };
  }, [id, isFirstSearch]);

  return {
    isRemembered: lastSearch !== undefined && others.every(([value]) => value !== undefined),
    hasSearched: Boolean(lastSearch),
  };
}
