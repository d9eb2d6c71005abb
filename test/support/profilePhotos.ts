import { mediaKeeper } from '@/adapters/media/server';
import { Work } from '@/functions/src/platform/work';
import { changeProfile } from './profiles';

/** Puts uploads on a profile. Under Playwright a handler has no media adapter, so `saveProfile` would refuse them. */
export async function showOnProfile({ id }: { id: string }, photoKey: string, workPhotoKeys: string[]) {
  const change = { ownerId: id, usedBy: `installers/${id}`, before: [], after: [photoKey, ...workPhotoKeys] };
  await Work.run((work) => mediaKeeper.changePhotos(work, change));
  await changeProfile({ id }, { photoKey, workPhotoKeys });
}
