import { createContext, use, useEffect, useState, type ReactElement } from 'react';
import { askToDiscard } from '@/hooks/forms/useUnsavedGuard';
import { useIsOnTop } from '@/lib/ui/overlays';
import { useOpenSheet } from '@/lib/ui/sheets';
import { ModalFrame, type ModalFrameProps } from './ModalFrame';
import { Overlays } from './Overlays';
import { Toast } from './Toast';

type SheetProps = ModalFrameProps & {
  /** Asks before closing. */
  hasUnsavedWork?: boolean;
};

const GuardContext = createContext<((hasUnsavedWork: boolean) => void) | null>(null);

/** A sheet or dialog, open for as long as it is rendered. */
export function Sheet({ hasUnsavedWork, onClose, ...frame }: SheetProps): ReactElement {
  const [isGuarded, setIsGuarded] = useState(false);
  const close = async (): Promise<boolean> => {
    if ((hasUnsavedWork || isGuarded) && !(await askToDiscard())) return false;
    onClose();
    return true;
  };
  const id = useOpenSheet(close);

  return (
    <GuardContext value={setIsGuarded}>
      <ModalFrame
        {...frame}
        onClose={close}
        toast={<Toast isOnTop={useIsOnTop(id)} />}
        overlays={<Overlays sheetId={id} />}
      />
    </GuardContext>
  );
}

/** For a form that keeps its own state: makes the sheet around it, if there is one, ask before closing. */
export function useSheetGuard(hasUnsavedWork: boolean): void {
  const guard = use(GuardContext);
  useEffect(() => {
    guard?.(hasUnsavedWork);
    return () => guard?.(false);
  }, [guard, hasUnsavedWork]);
}
