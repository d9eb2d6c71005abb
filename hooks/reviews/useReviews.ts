import { doc, orderBy, query, where } from 'firebase/firestore';
import { callServer } from '@/lib/server/callServer';
import { table } from '@/lib/server/collections';
import { watchDocument } from '@/lib/server/documents';
import { haptics } from '@/lib/device/haptics';
import type { Loadable, Paged } from '@/types/loadable';
import type { Review, ReviewInput } from '@/types/review';
import { useRefreshInstaller } from '../installers/useInstaller';
import { useLive } from '../storage/useLive';
import { useLivePages } from '../storage/useLivePages';

/** An installer's visible reviews, newest first. */
export function useReviews(installerId: string): Paged<Review> {
  return useLivePages({
    queryKey: ['reviews', installerId],
    rows: query(
      table('reviews'),
      where('installerId', '==', installerId),
      where('hidden', '==', false),
      orderBy('createdAt', 'desc'),
    ),
    saved: true,
  });
}

/** For its author, who still sees it when it is hidden. */
export function useOwnReview(reviewId: string | null): Loadable<Review | null> {
  return useLive({
    queryKey: ['review', reviewId],
    watch: reviewId ? watchDocument(doc(table('reviews'), reviewId)) : null,
    saved: true,
  });
}

export function useSendReview(
  installerId: string,
): (call: 'createReview' | 'editReview', input: ReviewInput) => Promise<void> {
  const refreshInstaller = useRefreshInstaller();
  return async (call, input) => {
    await callServer(call, input);
    haptics.success();
    void refreshInstaller(installerId);
  };
}
