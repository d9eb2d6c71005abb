import { debounce } from 'es-toolkit';
import { create } from 'zustand';
import { onAccountLeft } from '../accounts/session';
import { hideToast, useToast } from './toast';

export type Question = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

export type OpenSheet = {
  id: string;
  /** Resolves to false if the person chooses to keep editing. */
  close(): Promise<boolean> | void;
};

type Overlays = {
  /** Oldest first. The dialogs and the toast are drawn in the newest: a native modal covers whatever is outside it. */
  sheets: OpenSheet[];
  question: (Question & { answer(yes: boolean): void }) | null;
  /** The number to show with a Copy button, when this device cannot call it. */
  undialled: string | null;
  /** Just after one has opened or closed, the second tap of a double tap would land on something else. */
  isSettling: boolean;
};

const DOUBLE_TAP_MS = 350;

/** Everything that is open above the screen. */
export const useOverlays = create<Overlays>(() => ({
  sheets: [],
  question: null,
  undialled: null,
  isSettling: false,
}));

/** Of a sheet, or with null of the screen under them all. */
export function useIsOnTop(sheetId: string | null): boolean {
  return useOverlays(({ sheets }) => (sheets.at(-1)?.id ?? null) === sheetId);
}

const settleSoon = debounce(() => useOverlays.setState({ isSettling: false }), DOUBLE_TAP_MS);

export function changeOverlays(change: Partial<Overlays>): void {
  useOverlays.setState({ ...change, isSettling: true });
  settleSoon();
}

onAccountLeft(() => {
  if (useToast.getState().toast?.action) hideToast();
  useOverlays.getState().question?.answer(false);
  useOverlays.setState({ undialled: null });
});
