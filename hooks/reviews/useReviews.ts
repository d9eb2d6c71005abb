import { orderBy, where } from 'firebase/firestore';
import { useRef } from 'react';
import { signedInUid } from '@/lib/accounts/session';
import { haptics } from '@/lib/device/haptics';
import { callServer } from '@/lib/server/callServer';
import { refusalOf } from '@/lib/server/errors';
import { emptyIfDenied, inPages } from '@/lib/server/listSources';
import type { Loadable, Paged } from '@/types/loadable';
import type { Review, ReviewInput } from '@/types/review';
import { useList, useRecord } from '../storage/useList';

/** An installer's visible reviews, newest first. */
export function useReviews(installerId: string): Paged<Review> {
  const pages = inPages('reviews', () => [
    where('installerId', '==', installerId),
    where('hidden', '==', false),
    orderBy('createdAt', 'desc'),
  ]);
  // The rules deny the reviews of an installer who has left.
  const source = signedInUid() === installerId ? pages : emptyIfDenied(pages);
  const list = useList({ key: ['reviewsOf', installerId], source, keep: 'saved' });
  // Its author may have learnt that one on an earlier page is hidden.
  return { ...list, data: list.data?.filter(({ hidden }) => !hidden) };
}

/** One review, live. Its author still sees it when it is hidden. */
export function useReview(reviewId: string | null): Loadable<Review | null> {
  return useRecord('reviews', reviewId);
}

export function useSendReview(isEdit: boolean): (input: ReviewInput) => Promise<void> {
  const mayHaveArrived = useRef(false);
  return async (input) => {
    await callServer(isEdit ? 'editReview' : 'createReview', input).catch((error: unknown) => {
      // The review that is there is this form's own first try, whose reply was lost.
      if (mayHaveArrived.current && refusalOf(error) === 'already_reviewed')
        return callServer('editReview', input);
      mayHaveArrived.current ||= !refusalOf(error);
      throw error;
    });
    haptics.success();
  };
}
