import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { MediaFile } from '../gateways/MediaStore';
import type { DevicePhotos } from './DevicePhotos';

const MIME_TYPES: MediaFile['mimeType'][] = ['image/jpeg', 'image/png'];

// The cache folder is left out of backups. iOS moves it on an update, so no draft remembers a path.
function copiesFolder(): Directory {
  return new Directory(Paths.cache, 'draft-photos');
}

function copyFile(key: string, mimeType: MediaFile['mimeType']): File {
  return new File(copiesFolder(), `${key}.${mimeType.replace('image/', '')}`);
}

function deleteIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const onDevice: DevicePhotos = {
  sizeOf: async (uri) => new File(uri).size,
  dropScratch: (uri) => {
    // Anything outside our cache could be the person's own original.
    if (uri.startsWith(Paths.cache.uri)) deleteIfThere(new File(uri));
  },
  keepCopy: async (key, { uri, mimeType }) => {
    copiesFolder().create({ idempotent: true });
    await new File(uri).move(copyFile(key, mimeType));
  },
  copyOf: async (key) => {
    const mimeType = MIME_TYPES.find((type) => copyFile(key, type).exists);
    return mimeType ? { uri: copyFile(key, mimeType).uri, mimeType } : null;
  },
  dropCopy: async (key) => MIME_TYPES.forEach((type) => deleteIfThere(copyFile(key, type))),
  // The headers change with each new token, so they are left out of the cache's key.
  cached: async (uri, headers) => ({ uri, headers, cacheKey: uri }),
  forgetSeen: async () => {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
  wipe: async () => {
    deleteIfThere(copiesFolder());
    await onDevice.forgetSeen();
  },
};
