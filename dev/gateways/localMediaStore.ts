import { Directory, File, Paths } from 'expo-file-system';
import type { MediaStore } from '@/lib/gateways/MediaStore';

function fileOf(key: string): File {
  const folder = new Directory(Paths.document, 'local-media');
  folder.create({ idempotent: true });
  return new File(folder, key);
}

/** Copies photos into the phone's document folder, so they are seen on this phone alone. */
export const mediaStore: MediaStore = {
  upload: async ({ uri }, key) => {
    const stored = fileOf(key);
    if (!stored.exists) await new File(uri).copy(stored);
    return stored.uri;
  },
  get: async (key) => {
    const { uri } = fileOf(key);
    return { uri, thumbnailUri: uri };
  },
  remove: async (key) => {
    const stored = fileOf(key);
    if (stored.exists) stored.delete();
  },
};
