import { isEqual, sumBy } from 'es-toolkit';
import { ratingFrom } from '@/domain/reviews/ratings';
import type { Review } from '@/types/review';
import { storeProfile } from '../directory/storeProfile';
import { table } from '../platform/collections';
import type { Work } from '../platform/work';
import { copyToPage, type ReviewChange } from './copyToPage';

function countsAs(review: Review | undefined, stars: number): number {
  return Number(review?.stars === stars && !review.hidden);
}

/**
 * The one way to write or delete a review, so that a rating and a public page always equal the visible reviews.
 * One work's changes to one installer's reviews must come in one call.
 */
export async function storeReview(work: Work, ...changes: [ReviewChange, ...ReviewChange[]]): Promise<void> {
  for (const change of changes) {
    if (change.after) work.set(table('reviews').doc(change.after.id), change.after);
    else work.delete(table('reviews').doc(change.before.id));
  }

  const [first] = changes;
  const { installerId } = first.after ?? first.before;
  const profile = await work.read(table('installers').doc(installerId));
  if (!profile) return;
  if (profile.publicPage) await copyToPage(work, installerId, changes);

  const starCounts = profile.starCounts.map(
    (count, index) =>
      count + sumBy(changes, ({ before, after }) => countsAs(after, index + 1) - countsAs(before, index + 1)),
  );
  if (!isEqual(starCounts, profile.starCounts))
    await storeProfile(work, profile, { ...profile, starCounts, ...ratingFrom(starCounts) });
}
