import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { PhotoOrigin, PickedPhoto } from '@/types/photo';
import { accountStorage } from '../storage/accountStorage';
import { Refusal } from '../server/errors';

/** Which account's field opened the picker. */
type Opener = { uid: string; field: string };

const OPENER_NAME = 'photoPickerOpener';

function launch(origin: PhotoOrigin, room: number): Promise<ImagePickerResult> {
  if (origin === 'camera') return launchCameraAsync();
  // The system's own picker hands over only what was chosen, so the gallery needs no question first.
  return launchImageLibraryAsync({
    allowsMultipleSelection: room > 1,
    selectionLimit: room,
    orderedSelection: true,
  });
}

/** `room` must be at least 1, as 0 means no limit. Some pickers ignore it, and give more. */
export async function pickPhotos(
  { uid, field }: Opener,
  origin: PhotoOrigin,
  room: number,
): Promise<PickedPhoto[] | 'denied'> {
  if (origin === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  await accountStorage(uid).setItem(OPENER_NAME, field);
  try {
    return (await launch(origin, room)).assets ?? [];
  } catch (error) {
    if (String((error as { code?: unknown }).code).includes('PERMISSION')) return 'denied';
    throw new Refusal(origin === 'camera' ? 'camera_unavailable' : 'photo_unreadable');
  }
}

/** What was picked for this field while Android had closed the app behind the picker. Given only once. */
export async function recoverPickedPhotos({ uid, field }: Opener): Promise<PickedPhoto[]> {
  if ((await accountStorage(uid).getItem(OPENER_NAME)) !== field) return [];
  const result = await getPendingResultAsync();
  return (result && 'assets' in result && result.assets) || [];
}
