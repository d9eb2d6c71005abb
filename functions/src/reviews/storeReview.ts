import { ratingFrom } from '@/domain/reviews/ratings';
import type { Review } from '@/types/review';
import { storeProfile } from '../directory/storeProfile';
import { table } from '../platform/collections';
import type { Work } from '../platform/work';

type ReviewChange = { before?: Review; after: Review } | { before: Review; after?: undefined };

function countedStars(review: Review | undefined): number | undefined {
  return review?.hidden ? undefined : review?.stars;
}

/** The one way to write or delete a review, so that a rating always equals the visible reviews. */
export async function storeReview(work: Work, change: ReviewChange): Promise<void> {
  const { id, installerId } = change.after ?? change.before;
  if (change.after) work.set(table('reviews').doc(id), change.after);
  else work.delete(table('reviews').doc(id));

  const [removed, added] = [countedStars(change.before), countedStars(change.after)];
  const profile = removed !== added && (await work.read(table('installers').doc(installerId)));
  if (!profile) return;
  const starCounts = profile.starCounts.map(
    (count, index) => count + Number(added === index + 1) - Number(removed === index + 1),
  );
  await storeProfile(work, profile, { ...profile, starCounts, ...ratingFrom(starCounts) });
}
