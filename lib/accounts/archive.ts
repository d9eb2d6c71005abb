import { strToU8, zipSync, type Zippable } from 'fflate';
import { UPLOAD_TIMEOUT_MS } from '@/constants/photos';
import type { CallResult } from '@/types/calls';
import { withinTime } from '@/utils/timeout';
import { arePhotosAvailable, chosenStore } from '../photos/sources';
import { Refusal } from '../server/errors';

/** Null for a photo that is no longer stored. Any other failure fails the archive, which would lack it unnoticed. */
async function photoBytes(key: string): Promise<Uint8Array | null> {
  const { uri, headers } = await chosenStore().get(key);
  const response = await fetch(uri, { headers });
  if (response.status === 404) return null;
  if (!response.ok) throw new Refusal('server_failed');
  return new Uint8Array(await response.arrayBuffer());
}

/** A ZIP file of `data.json` and `photos/<key>.jpg`. */
export async function archiveOf({
  json,
  photoKeys,
}: CallResult<'exportMyData'>): Promise<Uint8Array<ArrayBuffer>> {
  const files: Zippable = { 'data.json': strToU8(json) };
  // One at a time, as downloads that share a weak signal time out together.
  for (const key of arePhotosAvailable ? photoKeys : []) {
    const jpeg = await withinTime(photoBytes(key), UPLOAD_TIMEOUT_MS);
    if (jpeg) files[`photos/${key}.jpg`] = [jpeg, { level: 0 }];
  }
  return zipSync(files) as Uint8Array<ArrayBuffer>;
}
