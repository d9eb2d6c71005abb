import { useDeferredValue, type ReactNode } from 'react';
import { useFindAhead } from '@/hooks/find/useFindAhead';
import { useIsAfterFirstScreen } from '@/hooks/ui/useIsAfterFirstScreen';

/** So that Find's very first drawing has the saved rows. */
export function OnceFindIsRemembered({ children }: { children: ReactNode }): ReactNode {
  const { isRemembered, hasSearched } = useFindAhead();
  const isReady = Boolean(children) && isRemembered;
  // A new phone has to wait for the server. React draws a deferred value in slices, and replies get in between.
  const isReadyInSlices = useDeferredValue(isReady);
  return isReadyInSlices || (isReady && hasSearched) ? children : null;
}

export function AfterFirstScreen({ children }: { children: ReactNode }): ReactNode {
  return useIsAfterFirstScreen() ? children : null;
}
