import AsyncStorage from '@react-native-async-storage/async-storage';
import { openURL } from 'expo-linking';
import { doc } from 'firebase/firestore';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { APP_ID } from '@/constants/app';
import { isOlderVersion } from '@/domain/storage/versions';
import type { Release } from '@/types/documents';
import { table } from './collections';
import { watchDocument } from './documents';
import { settings } from '../settings';

/** Kept, so that an app that was told to update does not start reading newer data again. */
const useRelease = create<Release>()(
  persist((): Release => ({ oldestAppVersion: '0' }), {
    name: 'release',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function syncRelease(): () => void {
  return watchDocument(doc(table('service'), 'release'))(
    (release) => useRelease.setState(release ?? useRelease.getInitialState()),
    // The last answer stands.
    () => undefined,
  );
}

export function useIsOutdated(): boolean {
  return useRelease(({ oldestAppVersion }) => isOlderVersion(settings.version, oldestAppVersion));
}

export function openUpdate(): unknown {
  if (Platform.OS === 'web') return location.reload();
  return openURL(
    Platform.OS === 'ios' ? settings.appStoreUrl : `https://play.google.com/store/apps/details?id=${APP_ID}`,
  );
}
