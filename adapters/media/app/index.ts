import { httpsCallable } from 'firebase/functions';
import { auth, functions, functionsUrl } from '@/lib/firebase';
import type { MediaStore, StoredMedia } from '@/lib/gateways/MediaStore';
import { photoUrl, type UploadInput } from '../protocol';
import { readBase64 } from './readBase64';

async function viewerHeaders(): Promise<StoredMedia['headers']> {
  await auth.authStateReady();
  // An expired token cannot be renewed offline, and a cached photo needs none.
  const token = await auth.currentUser?.getIdToken().catch(() => undefined);
  return token ? { Authorization: `Bearer ${token}` } : undefined;
}

/** Keeps photos behind the `media` functions, so that they reach other devices. */
export const mediaStore: MediaStore = {
  upload: async ({ uri }, key) => {
    await httpsCallable<UploadInput>(functions, 'media-upload')({ key, base64: await readBase64(uri) });
    return photoUrl(functionsUrl, key);
  },
  get: async (key) => ({
    uri: photoUrl(functionsUrl, key),
    thumbnailUri: photoUrl(functionsUrl, key, 'thumbnail'),
    headers: await viewerHeaders(),
  }),
  remove: async (key) => {
    await httpsCallable(functions, 'media-remove')({ key });
  },
};
