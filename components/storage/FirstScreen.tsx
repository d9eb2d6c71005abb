import { useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useDeferredValue, useEffect, useRef, useState, type ReactNode } from 'react';
import { DEFAULT_RADIUS_KM, PAGE_SIZE } from '@/constants/limits';
import { searchDirectory } from '@/domain/directory/search';
import { NO_TREE } from '@/domain/directory/tree';
import { findSearch, NO_FILTERS } from '@/domain/find/search';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useBlocks } from '@/hooks/moderation/useBlocks';
import { useOrigin } from '@/hooks/places/useOrigin';
import { useRecentCalls } from '@/hooks/requests/useRecentCalls';
import { useRemembered } from '@/hooks/storage/useRemembered';
import { isLocationAllowed } from '@/lib/device/location';
import { directoryOf } from '@/lib/directory/ownDirectory';
import { serverNow } from '@/lib/server/clock';
import { allowServer } from '@/lib/server/gate';
import { afterFirstScreen, afterPaint } from '@/lib/ui/firstScreen';

/** Reads all that Find remembers at once, so that its very first drawing has the saved rows. */
export function OnceFindIsRemembered({ children }: { children: ReactNode }): ReactNode {
  const { id } = useAccount();
  const [lastSearch] = useRemembered('lastSearch.find', { secure: true });
  // Asking for permission is left to Find, where the reason shows.
  const { data: mayLocate = false } = useQuery({
    queryKey: ['isLocationAllowed'],
    queryFn: isLocationAllowed,
    enabled: lastSearch === null,
  });
  const { origin } = useOrigin({ mayLocate });
  const others = [
    useRecentCalls(),
    useRemembered('findRadius'),
    useRemembered('findTrades'),
    useRemembered('lastSearch.further', { secure: true }),
  ];
  const isReady = Boolean(children) && origin !== undefined && others.every(([value]) => value !== undefined);
  // A new phone has to wait for the server. React draws a deferred value in slices, and replies get in between.
  const isReadyInSlices = useDeferredValue(isReady);

  const isNewPhone = lastSearch === null;
  useEffect(() => {
    if (isNewPhone) allowServer();
    else if (isReady) afterPaint(allowServer);
  }, [isNewPhone, isReady]);

  // Meanwhile it fetches what its first search needs: the blocks, the tree, then the tiles. That search reports a failure.
  useBlocks();
  const tree = useRef<Promise<unknown>>(null);
  useEffect(() => {
    if (!isNewPhone) return;
    const directory = directoryOf(id);
    const filters = { ...NO_FILTERS, radiusKm: DEFAULT_RADIUS_KM };
    const search = origin && findSearch(filters, PAGE_SIZE, { origin, blocked: new Set(), now: serverNow() });
    tree.current ??= directory.tree(false).then((kept) => (kept === NO_TREE ? directory.tree(true) : kept));
    tree.current.then(() => search && searchDirectory(directory, search)).catch(noop);
  }, [id, isNewPhone, origin]);

  return isReadyInSlices || (isReady && lastSearch) ? children : null;
}

export function AfterFirstScreen({ children }: { children: ReactNode }): ReactNode {
  const [isTime, setIsTime] = useState(false);
  useEffect(() => afterFirstScreen(() => setIsTime(true)), []);
  return isTime ? children : null;
}
