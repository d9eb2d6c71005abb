import { useEffect, useState, type ReactNode } from 'react';
import { NO_TREE } from '@/domain/directory/tree';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useRememberedOrigin } from '@/hooks/places/useKnownOrigin';
import { useRecentCalls } from '@/hooks/requests/useRecentCalls';
import { useRemembered } from '@/hooks/storage/useRemembered';
import { directoryOf } from '@/lib/directory/ownDirectory';
import { afterFirstScreen } from '@/lib/ui/firstScreen';

/** Reads all that Find remembers at once, so that Find is first drawn with its saved rows, not three times. */
export function OnceFindIsRemembered({ children }: { children: ReactNode }): ReactNode {
  const { id } = useAccount();
  const remembered = [
    useRememberedOrigin(),
    useRecentCalls(),
    useRemembered('findRadius'),
    useRemembered('findTrades'),
    useRemembered('lastSearch.find', { secure: true }),
    useRemembered('lastSearch.further', { secure: true }),
  ];

  // A new phone fetches the tree while it draws and finds its position. The search itself reports a failure.
  useEffect(() => {
    const directory = directoryOf(id);
    directory
      .tree(false)
      .then((kept) => kept === NO_TREE && directory.tree(true))
      .catch(() => undefined);
  }, [id]);

  return remembered.some(([value]) => value === undefined) ? null : children;
}

export function AfterFirstScreen({ children }: { children: ReactNode }): ReactNode {
  const [isTime, setIsTime] = useState(false);
  useEffect(() => afterFirstScreen(() => setIsTime(true)), []);
  return isTime ? children : null;
}
