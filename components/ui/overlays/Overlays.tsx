import type { ReactElement } from 'react';
import { useOverlays } from '@/lib/ui/overlays';
import { ConfirmDialog } from './ConfirmDialog';
import { NumberDialog } from './NumberDialog';
import { TapShield } from './TapShield';
import { Toast } from './Toast';

/** The toast and the dialogs. The app's root, whose id is null, and every sheet hold one, and only the newest draws. */
export function Overlays({ sheetId }: { sheetId: string | null }): ReactElement {
  const isOnTop = useOverlays(({ sheets }) => (sheets.at(-1)?.id ?? null) === sheetId);
  return (
    <>
      <Toast isOnTop={isOnTop} />
      <TapShield />
      {isOnTop && <ConfirmDialog />}
      {isOnTop && <NumberDialog />}
    </>
  );
}
