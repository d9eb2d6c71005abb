import { Work } from '@/functions/src/platform/work';
import type { PhotoSize } from '@/types/photo';
import { fileRef } from './documents';
import { encodePhoto } from './encode';

async function redrawThumbnail(key: string): Promise<Buffer | undefined> {
  const full = await readPhoto(key, 'full');
  if (!full) return undefined;
  const { thumbnail: jpeg } = await encodePhoto(full);
  const ref = fileRef(key, 'thumbnail');
  // The photo may have been erased meanwhile.
  await Work.run(async (work) => (await work.read(ref)) && work.set(ref, { jpeg, isWhole: true }));
  return jpeg;
}

/** For a caller that has checked who is asking. The migrations know no adapter, so a cropped thumbnail is mended here, once. */
export async function readPhoto(key: string, size: PhotoSize): Promise<Buffer | undefined> {
  const file = (await fileRef(key, size).get()).data();
  return file && size === 'thumbnail' && !file.isWhole ? redrawThumbnail(key) : file?.jpeg;
}
