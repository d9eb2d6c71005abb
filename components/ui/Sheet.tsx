import type { ReactElement } from 'react';
import { askToDiscard } from '@/hooks/useUnsavedGuard';
import { ModalFrame, type ModalFrameProps } from './ModalFrame';
import { Overlays } from './Overlays';

type SheetProps = ModalFrameProps & {
  /** Asks before closing. */
  hasUnsavedWork?: boolean;
};

/** A sheet or dialog, open for as long as it is rendered. */
export function Sheet({ hasUnsavedWork, onClose, ...frame }: SheetProps): ReactElement {
  const close = async (): Promise<void> => {
    if (!hasUnsavedWork || (await askToDiscard())) onClose();
  };
  return <ModalFrame {...frame} onClose={close} overlays={<Overlays />} />;
}
