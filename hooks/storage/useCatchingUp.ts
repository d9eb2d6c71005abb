import { useEffect } from 'react';
import { create } from 'zustand';

/** A healthy signal answers sooner, and a banner that came and went with each screen would only distract. */
const PATIENCE_MS = 2000;

const useLateViews = create(() => 0);

/** For a view that the server has yet to confirm. If that takes long, the banner says so. */
export function useCatchingUp(isUnconfirmed: boolean): void {
  useEffect(() => {
    if (!isUnconfirmed) return undefined;
    let isLate = false;
    const timer = setTimeout(() => {
      isLate = true;
      useLateViews.setState((count) => count + 1);
    }, PATIENCE_MS);
    return () => {
      clearTimeout(timer);
      if (isLate) useLateViews.setState((count) => count - 1);
    };
  }, [isUnconfirmed]);
}

export function useIsCatchingUp(): boolean {
  return useLateViews((count) => count > 0);
}
