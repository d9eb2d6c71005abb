import { mediaStore } from '@gateway/media-store';
import type { ImageSource } from 'expo-image';
import type { PhotoSize } from '@/types/photo';
import { Refusal } from '../server/errors';
import type { MediaStore } from '../gateways/MediaStore';
import { serverAllowed } from '../server/gate';
import { onDevice } from './onDevice';

export const arePhotosAvailable = mediaStore !== null;

export function chosenStore(): MediaStore {
  if (!mediaStore) throw new Refusal('photos_unavailable');
  return mediaStore;
}

/** A draft's own copy while there is one, and the stored photo otherwise. */
export async function photoSource(key: string, size: PhotoSize): Promise<ImageSource> {
  const copy = await onDevice.copyOf(key);
  if (copy) return { uri: copy.uri };
  await serverAllowed;
  const { uri, thumbnailUri, headers } = await chosenStore().get(key);
  return onDevice.cached(size === 'full' ? uri : thumbnailUri, headers);
}
