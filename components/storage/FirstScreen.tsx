import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { NO_TREE } from '@/domain/directory/tree';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useOrigin } from '@/hooks/places/useOrigin';
import { useRecentCalls } from '@/hooks/requests/useRecentCalls';
import { useRemembered } from '@/hooks/storage/useRemembered';
import { isLocationAllowed } from '@/lib/device/location';
import { directoryOf } from '@/lib/directory/ownDirectory';
import { afterFirstScreen } from '@/lib/ui/firstScreen';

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

  // It also fetches the tree meanwhile. The search itself reports a failure.
  useEffect(() => {
    const directory = directoryOf(id);
    directory
      .tree(false)
      .then((kept) => (kept === NO_TREE ? directory.tree(true) : kept))
      .catch(() => undefined);
  }, [id]);

  return isReadyInSlices || (isReady && lastSearch) ? children : null;
}

export function AfterFirstScreen({ children }: { children: ReactNode }): ReactNode {
  const [isTime, setIsTime] = useState(false);
  useEffect(() => afterFirstScreen(() => setIsTime(true)), []);
  return isTime ? children : null;
}
