import { FieldValue } from 'firebase-admin/firestore';
import type { MediaKeeper, PhotoChange } from '@/functions/src/gateways/MediaKeeper';
import { forEachFound } from '@/functions/src/platform/forEachFound';
import { refusal } from '@/functions/src/platform/refusal';
import { settings } from '@/functions/src/platform/settings';
import { Work } from '@/functions/src/platform/work';
import { photoUrl } from '../protocol';
import { photoFor } from './access';
import { erase, isReport, media } from './documents';
import { readPhoto } from './readPhoto';

// One transaction can change a photo's uses twice, and its reads never see its own writes.
// So uses change by array operations, and only the sweep decides that none is left.

async function addUse(work: Work, key: string, { ownerId, usedBy }: PhotoChange): Promise<void> {
  const ref = media.doc(key);
  if ((await work.read(ref))?.ownerId === ownerId) {
    work.update(ref, { usedBy: FieldValue.arrayUnion(usedBy), sweepAt: null });
  } else if (!isReport(usedBy)) {
    throw refusal('failed-precondition', 'photo_missing');
  }
}

async function endUse(work: Work, key: string, usedBy: string): Promise<void> {
  const ref = media.doc(key);
  if (await work.read(ref)) work.update(ref, { usedBy: FieldValue.arrayRemove(usedBy), sweepAt: work.now });
}

async function disown(work: Work, key: string): Promise<void> {
  const ref = media.doc(key);
  const reports = (await work.read(ref))?.usedBy.filter(isReport) ?? [];
  if (reports.length > 0) work.update(ref, { ownerId: null, usedBy: reports });
  else erase(work, key);
}

export const mediaKeeper: MediaKeeper = {
  changePhotos: async (work, change) => {
    const { before, after, usedBy } = change;
    await Promise.all([
      ...after.filter((key) => !before.includes(key)).map((key) => addUse(work, key, change)),
      ...before.filter((key) => !after.includes(key)).map((key) => endUse(work, key, usedBy)),
    ]);
  },
  removeAllOf: async (ownerId) => {
    await forEachFound(media.where('ownerId', '==', ownerId), ({ id }) =>
      Work.run((work) => disown(work, id)),
    );
  },
  urlOf: (key) => photoUrl(settings().FUNCTIONS_URL, key),
  photoFor,
  publicPhoto: readPhoto,
};
