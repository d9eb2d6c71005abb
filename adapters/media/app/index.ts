import { httpsCallable } from 'firebase/functions';
import { UPLOAD_TIMEOUT_MS } from '@/constants/photos';
import { renewToken } from '@/lib/server/callServer';
import { functions, functionsUrl } from '@/lib/server/functions';
import type { MediaStore, StoredMedia } from '@/lib/gateways/MediaStore';
import { photoUrl, type UploadInput } from '../protocol';
import { readBase64 } from './readBase64';

async function viewerHeaders(): Promise<StoredMedia['headers']> {
  // An expired token cannot be renewed offline, and a cached photo needs none.
  const token = await renewToken().catch(() => undefined);
  return token ? { Authorization: `Bearer ${token}` } : undefined;
}

/** Keeps photos behind the `media` functions, so that they reach other devices. */
export const mediaStore: MediaStore = {
  upload: async ({ uri }, key) => {
    const send = httpsCallable<UploadInput>(functions, 'media-upload', { timeout: UPLOAD_TIMEOUT_MS });
    await renewToken();
    await send({ key, base64: await readBase64(uri) });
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
