import { PAGE_REVIEW_COUNT, pageReviewsOf } from '@/domain/reviews/pageReviews';
import type { Review } from '@/types/review';
import { table } from '../platform/collections';
import type { Work } from '../platform/work';

export type ReviewChange = { before?: Review; after: Review } | { before: Review; after?: undefined };

/** Puts a public page's reviews into one document. A read never sees its own work's writes, so those are passed in. */
export async function copyToPage(
  work: Work,
  installerId: string,
  changes: ReviewChange[] = [],
): Promise<void> {
  const stored = await work.list(
    table('reviews')
      .where('hidden', '==', false)
      .where('installerId', '==', installerId)
      .orderBy('createdAt', 'desc')
      .limit(PAGE_REVIEW_COUNT + changes.length),
  );
  const changedIds = changes.map((change) => (change.after ?? change.before).id);
  const newest = pageReviewsOf([
    ...stored.filter(({ id }) => !changedIds.includes(id)),
    ...changes.flatMap(({ after }) => after ?? []),
  ]);
  work.set(table('pageReviews').doc(installerId), { installerId, newest });
}
