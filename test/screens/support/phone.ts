import { CLUJ } from '@/dev/sampleDocuments';
import type { Point } from '@/types/place';

/** What the doubled native modules hold, for a test to set and read. */
export const phone = {
  keychain: new Map<string, string>(),
  /** The code with which every read of it fails. */
  keychainError: null as string | null,
  /** Null denies the permission. */
  position: CLUJ as Point | null,
  hasOnlyGps: false,
  accuracyDialogs: 0,
  calendar: [] as object[],
  openedUrls: [] as string[],
  canCall: true,
  /** The link that started the current activity. */
  launchUrl: null as string | null,
  /** What Android's date and time dialogs give back. */
  dialogAnswer: new Date(),
  /** Set directly, it is a change that NetInfo missed. */
  isConnected: true,
  networkListeners: new Set<(state: { isConnected: boolean }) => void>(),

  setConnected(isConnected: boolean) {
    phone.isConnected = isConnected;
    phone.networkListeners.forEach((listener) => listener({ isConnected }));
  },
  reset() {
    Object.assign(phone, {
      position: CLUJ,
      openedUrls: [],
      canCall: true,
      isConnected: true,
      hasOnlyGps: false,
      accuracyDialogs: 0,
      keychainError: null,
    });
  },
};
