import { useEffect, useId, type ReactElement } from 'react';
import { create } from 'zustand';
import { ConfirmDialog } from './ConfirmDialog';
import { NumberDialog } from './NumberDialog';
import { Toast } from './Toast';

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * Toasts and questions. The app's root and every sheet hold one, and only the newest draws: a native
 * modal covers whatever is outside it.
 */
export function Overlays(): ReactElement | null {
  const id = useId();
  const isOnTop = useHosts(({ ids }) => ids.at(-1) === id);

  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  return (
    <>
      <Toast isOnTop={isOnTop} />
      {isOnTop && <ConfirmDialog />}
      {isOnTop && <NumberDialog />}
    </>
  );
}
