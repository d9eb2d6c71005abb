import type { ReactElement } from 'react';
import { useIsOnTop } from '@/lib/ui/overlays';
import { ConfirmDialog } from './ConfirmDialog';
import { NumberDialog } from './NumberDialog';
import { TapShield } from './TapShield';

/** The dialogs. The app's root, whose id is null, and every sheet hold one, and only the newest draws. */
export function Overlays({ sheetId }: { sheetId: string | null }): ReactElement {
  const isOnTop = useIsOnTop(sheetId);
  return (
    <>
      <TapShield />
      {isOnTop && <ConfirmDialog />}
      {isOnTop && <NumberDialog />}
    </>
  );
}
