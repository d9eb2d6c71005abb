import { addMilliseconds } from 'date-fns/addMilliseconds';
import { object, string } from 'yup';
import { MAX_PHOTO_BYTES, UNUSED_UPLOAD_LIFE_MS, UPLOAD_TIMEOUT_MS } from '@/constants/photos';
import { idField } from '@/domain/input/fields';
import { longCall, transactionCall } from '@/functions/src/platform/calls';
import { refusal } from '@/functions/src/platform/refusal';
import { Work } from '@/functions/src/platform/work';
import { erase, fileRef, media, PHOTO_SIZES } from './documents';
import { encodePhoto } from './encode';

const CALLS_PER_HOUR = 120;
const MAX_UNUSED_UPLOADS = 60;

async function refuseIfHoarding(ownerId: string): Promise<void> {
  // Counted outside the transaction, so that one account's uploads never wait on each other.
  const unused = await media.where('ownerId', '==', ownerId).where('usedBy', '==', []).count().get();
  if (unused.data().count >= MAX_UNUSED_UPLOADS) throw refusal('resource-exhausted', 'too_many_uploads');
}

export async function storePhoto(ownerId: string, key: string, file: Buffer): Promise<void> {
  const jpegs = await encodePhoto(file);
  await Work.run(async (work) => {
    const ref = media.doc(key);
    const sweepAt = addMilliseconds(work.now, UNUSED_UPLOAD_LIFE_MS);
    const stored = await work.read(ref);
    if (stored && stored.ownerId !== ownerId) throw refusal('permission-denied', 'photo_missing');
    // A key never changes its picture, so devices may cache it and a report can rely on it.
    if (stored) return work.update(ref, { sweepAt });

    await refuseIfHoarding(ownerId);
    work.set(ref, { ownerId, usedBy: [], sweepAt, createdAt: work.now });
    PHOTO_SIZES.forEach((size) => work.set(fileRef(key, size), { jpeg: jpegs[size], isWhole: true }));
  });
}

export const upload = longCall(
  {
    name: 'media-upload',
    who: 'member',
    perHour: CALLS_PER_HOUR,
    schema: object({ key: idField(), base64: string().defined() }),
    // Wider than base64 needs, so that a photo somewhat over the limit is refused in words about photos.
    maxCharacters: MAX_PHOTO_BYTES * 2,
    runtime: { timeoutSeconds: UPLOAD_TIMEOUT_MS / 1000, memory: '1GiB', concurrency: 4 },
  },
  (caller, { key, base64 }) => storePhoto(caller.id, key, Buffer.from(base64, 'base64')),
);

/** Leaves alone a photo that something shows: that one goes when its last use does. */
export const remove = transactionCall(
  { name: 'media-remove', who: 'member', perHour: CALLS_PER_HOUR, schema: object({ key: idField() }) },
  async (work, caller, { key }) => {
    const stored = await work.read(media.doc(key));
    if (stored?.ownerId === caller.id && stored.usedBy.length === 0) erase(work, key);
  },
);
