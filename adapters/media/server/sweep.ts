import { forEachFound } from '@/functions/src/platform/forEachFound';
import { scheduled } from '@/functions/src/platform/schedule';
import { Work } from '@/functions/src/platform/work';
import { erase, media } from './documents';

async function eraseIfUnused(work: Work, key: string): Promise<void> {
  const ref = media.doc(key);
  const stored = await work.read(ref);
  // It may have been used, or uploaded again, since the query found it.
  if (!stored?.sweepAt || stored.sweepAt > work.now) return;
  if (stored.usedBy.length === 0) erase(work, key);
  else work.update(ref, { sweepAt: null });
}

export const sweep = scheduled('media-sweep', 'every 60 minutes', (now) =>
  forEachFound(media.where('sweepAt', '<=', now), ({ id }) => Work.run((work) => eraseIfUnused(work, id))),
);
