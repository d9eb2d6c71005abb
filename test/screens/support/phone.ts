import { CLUJ } from '@/dev/sampleDocuments';
import type { Point } from '@/types/place';

/** What the doubled native modules hold, for a test to set and read. */
export const phone = {
  keychain: new Map<string, string>(),
  /** Null denies the permission. */
  position: CLUJ as Point | null,
  calendar: [] as object[],
  openedUrls: [] as string[],
  canCall: true,
  /** What Android's date and time dialogs give back. */
  dialogAnswer: new Date(),
  networkListeners: new Set<(state: { isConnected: boolean }) => void>(),

  setConnected(isConnected: boolean) {
    phone.networkListeners.forEach((listener) => listener({ isConnected }));
  },
  reset() {
    Object.assign(phone, { position: CLUJ, openedUrls: [], canCall: true });
  },
};
